package localpay

import (
	"context"
	"embed"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"

	"cloudkv/licence"
	"cloudkv/licence/api"
)

//go:embed assets
var assets embed.FS

var templates = template.Must(template.ParseFS(assets, "assets/*.html"))

type pages struct {
	shop *licence.Shop
}

// Pages serves the checkout form, and the receipt at the same address afterwards.
func Pages(shop *licence.Shop) http.Handler {
	p := pages{shop: shop}
	r := chi.NewRouter()
	r.Get("/style.css", func(w http.ResponseWriter, r *http.Request) {
		http.ServeFileFS(w, r, assets, "assets/style.css")
	})
	r.Get("/{id}", p.show)
	r.Post("/{id}", p.submit)
	return r
}

func (p pages) show(w http.ResponseWriter, r *http.Request) {
	order, err := p.shop.CheckOrder(r.Context(), chi.URLParam(r, "id"))
	if err != nil {
		p.fail(w, err)
		return
	}
	render(w, http.StatusOK, string(order.State), order)
}

func (p pages) submit(w http.ResponseWriter, r *http.Request) {
	submitted := licence.Paid
	if r.URL.Query().Has("cancel") {
		submitted = licence.Declined
	}
	ctx := context.WithValue(r.Context(), submissionKey{}, submitted)
	order, err := p.shop.CheckOrder(ctx, chi.URLParam(r, "id"))
	if err != nil {
		p.fail(w, err)
		return
	}
	next := order.ReturnURL
	if next == "" {
		// Relative, so that it also holds behind a proxy that adds a path prefix.
		next = order.ID
	}
	w.Header().Set("Location", next)
	w.WriteHeader(http.StatusSeeOther)
}

func (p pages) fail(w http.ResponseWriter, err error) {
	status, _ := api.Report(p.shop.Log, err)
	page := "failed"
	if status == http.StatusNotFound {
		page = "expired"
	}
	render(w, status, page, nil)
}

func render(w http.ResponseWriter, status int, page string, data any) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(status)
	// Writing fails only when the client has gone, and then nobody is left to tell.
	_ = templates.ExecuteTemplate(w, page+".html", data)
}

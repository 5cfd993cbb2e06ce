// Package api serves the shop over HTTP.
package api

import (
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/go-chi/httprate"

	"cloudkv/licence"
)

const (
	maxBodyBytes = 4 << 10
	// The app asks about its order every few seconds during a checkout.
	pollingAllowance = 10
)

// Options are the router's settings.
type Options struct {
	// AllowedOrigins are the web origins that may call the API. Phones need none.
	AllowedOrigins []string
	// TrustedProxies are the networks whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// RateLimit is how many checkouts, and how many look-ups, a client gets in a minute.
	RateLimit int
	// CheckoutPages is mounted at /checkout, for a gateway that hosts its pages here.
	CheckoutPages http.Handler
}

// NewRouter returns the whole HTTP interface of the server.
func NewRouter(shop *licence.Shop, options Options) http.Handler {
	h := handlers{shop: shop}
	r := chi.NewRouter()
	r.Use(middleware.Recoverer, securityHeaders, middleware.RequestSize(maxBodyBytes), clientIP(options.TrustedProxies))
	// Given no origins, the library would allow them all.
	if len(options.AllowedOrigins) > 0 {
		r.Use(cors.Handler(cors.Options{AllowedOrigins: options.AllowedOrigins, AllowedHeaders: []string{"Content-Type", "Cache-Control"}}))
	}

	r.Get("/healthz", h.health)
	r.Get("/price", h.price)
	r.With(h.limit(options.RateLimit)).Post("/licenses/checkout", h.startCheckout)
	r.With(h.limit(options.RateLimit)).Get("/licenses/{code}", h.findLicence)
	r.With(h.limit(options.RateLimit*pollingAllowance)).Get("/orders/{id}", h.checkOrder)
	if options.CheckoutPages != nil {
		r.With(h.limit(options.RateLimit*pollingAllowance)).Mount("/checkout", options.CheckoutPages)
	}
	return r
}

func (h handlers) limit(perMinute int) func(http.Handler) http.Handler {
	byClient := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
	}
	refuse := func(w http.ResponseWriter, _ *http.Request) { h.fail(w, errTooManyRequests) }
	return httprate.LimitBy(perMinute, time.Minute, byClient, httprate.WithLimitHandler(refuse))
}

func clientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

func securityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		// No form-action: browsers apply it to the redirect back to the app as well.
		header.Set("Content-Security-Policy", "default-src 'none'; style-src 'self'; base-uri 'none'; frame-ancestors 'none'")
		header.Set("X-Content-Type-Options", "nosniff")
		// Paths and replies hold order IDs and codes.
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r)
	})
}

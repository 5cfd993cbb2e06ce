package api

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"cloudkv/licence"
)

type handlers struct {
	shop *licence.Shop
}

type licenceReply struct {
	Code  licence.Code `json:"code,omitempty"`
	Token string       `json:"token,omitempty"`
}

type orderReply struct {
	State licence.State `json:"state"`
	licenceReply
}

func (h handlers) health(w http.ResponseWriter, _ *http.Request) {
	reply(w, http.StatusOK, map[string]string{"status": "ok"})
}

func (h handlers) price(w http.ResponseWriter, _ *http.Request) {
	reply(w, http.StatusOK, map[string]string{"price": h.shop.Price})
}

func (h handlers) startCheckout(w http.ResponseWriter, r *http.Request) {
	var request struct {
		ReturnURL string `json:"returnUrl"`
	}
	if err := readOptionalJSON(r, &request); err != nil {
		h.fail(w, err)
		return
	}
	order, checkoutURL, err := h.shop.StartCheckout(r.Context(), request.ReturnURL)
	if err != nil {
		h.fail(w, err)
		return
	}
	reply(w, http.StatusCreated, map[string]string{"orderId": order.ID, "checkoutUrl": checkoutURL})
}

func (h handlers) checkOrder(w http.ResponseWriter, r *http.Request) {
	order, err := h.shop.CheckOrder(r.Context(), chi.URLParam(r, "id"))
	if err != nil {
		h.fail(w, err)
		return
	}
	reply(w, http.StatusOK, orderReply{order.State, licenceReply(order.Licence)})
}

func (h handlers) findLicence(w http.ResponseWriter, r *http.Request) {
	// chi leaves a segment escaped when the client escaped more than it had to.
	typed, err := url.PathUnescape(chi.URLParam(r, "code"))
	if err != nil {
		h.fail(w, licence.ErrMalformedCode)
		return
	}
	found, err := h.shop.FindLicence(r.Context(), typed)
	if err != nil {
		h.fail(w, err)
		return
	}
	reply(w, http.StatusOK, licenceReply(found))
}

func readOptionalJSON(r *http.Request, into any) error {
	body, err := io.ReadAll(r.Body)
	if _, tooLarge := errors.AsType[*http.MaxBytesError](err); tooLarge {
		return errBodyTooLarge
	}
	if err != nil || len(body) > 0 && json.Unmarshal(body, into) != nil {
		return errMalformedBody
	}
	return nil
}

func reply(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// Writing fails only when the client has gone, and then nobody is left to tell.
	_ = json.NewEncoder(w).Encode(body)
}

package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"cloudkv/licence"
)

var (
	errMalformedBody   = errors.New("the body must be empty, or a JSON object with a returnUrl string")
	errBodyTooLarge    = errors.New("the body is larger than 4 KiB")
	errTooManyRequests = errors.New("too many requests; try again in a minute")
)

// The first match wins. A gateway's failure may wrap any error, and must not
// pass for a missing order: the app forgets an order that is not found.
var statuses = []struct {
	err    error
	status int
}{
	{context.Canceled, http.StatusRequestTimeout},
	{licence.ErrGatewayFailed, http.StatusBadGateway},
	{errMalformedBody, http.StatusBadRequest},
	{licence.ErrMalformedCode, http.StatusBadRequest},
	{licence.ErrUnknownReturnURL, http.StatusBadRequest},
	{licence.ErrOrderNotFound, http.StatusNotFound},
	{licence.ErrLicenceNotFound, http.StatusNotFound},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge},
	{errTooManyRequests, http.StatusTooManyRequests},
}

// Report turns an error into a status and a message that a client may see.
// The detail of the server's own failures goes to the log instead.
func Report(log *slog.Logger, err error) (status int, message string) {
	status, message = http.StatusInternalServerError, "internal error"
	for _, known := range statuses {
		if errors.Is(err, known.err) {
			status, message = known.status, known.err.Error()
			break
		}
	}
	if status >= http.StatusInternalServerError {
		log.Error("request failed", "error", err)
	}
	return status, message
}

func (h handlers) fail(w http.ResponseWriter, err error) {
	status, message := Report(h.shop.Log, err)
	reply(w, status, map[string]string{"error": message})
}

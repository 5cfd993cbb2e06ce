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

var statuses = map[error]int{
	errMalformedBody:            http.StatusBadRequest,
	licence.ErrMalformedCode:    http.StatusBadRequest,
	licence.ErrUnknownReturnURL: http.StatusBadRequest,
	licence.ErrOrderNotFound:    http.StatusNotFound,
	licence.ErrLicenceNotFound:  http.StatusNotFound,
	context.Canceled:            http.StatusRequestTimeout,
	errBodyTooLarge:             http.StatusRequestEntityTooLarge,
	errTooManyRequests:          http.StatusTooManyRequests,
	licence.ErrGatewayFailed:    http.StatusBadGateway,
}

// Report turns an error into a status and a message that a client may see.
// The detail of the server's own failures goes to the log instead.
func Report(log *slog.Logger, err error) (status int, message string) {
	status, message = http.StatusInternalServerError, "internal error"
	for known, knownStatus := range statuses {
		if errors.Is(err, known) {
			status, message = knownStatus, known.Error()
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

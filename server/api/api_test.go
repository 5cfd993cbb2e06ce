package api_test

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence"
	"cloudkv/licence/api"
	"cloudkv/licence/internal/shoptest"
)

type response struct {
	status int
	header http.Header
	body   map[string]string
}

func call(router http.Handler, method, path, body string, headers ...string) response {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	for i := 0; i < len(headers); i += 2 {
		request.Header.Set(headers[i], headers[i+1])
	}
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	got := response{status: recorder.Code, header: recorder.Header()}
	_ = json.Unmarshal(recorder.Body.Bytes(), &got.body)
	return got
}

func newRouter(t testing.TB, options api.Options) (http.Handler, *shoptest.Gateway) {
	shop, gateway := shoptest.New(t)
	return api.NewRouter(shop, options), gateway
}

var unlimited = api.Options{RateLimit: 100_000_000}

func TestPurchaseThenRestore(t *testing.T) {
	router, gateway := newRouter(t, unlimited)
	assert.Equal(t, "$19", call(router, "GET", "/price", "").body["price"])

	checkout := call(router, "POST", "/licenses/checkout", "")
	require.Equal(t, http.StatusCreated, checkout.status)
	assert.Equal(t, "https://pay.example/checkout", checkout.body["checkoutUrl"])
	orderPath := "/orders/" + checkout.body["orderId"]
	assert.Equal(t, map[string]string{"state": "pending"}, call(router, "GET", orderPath, "").body)

	gateway.Decide(checkout.body["orderId"], licence.Paid)
	paid := call(router, "GET", orderPath, "").body
	require.Equal(t, "paid", paid["state"])

	for _, dash := range []string{"-", "", "%20", "%2D"} {
		typed := strings.ReplaceAll(strings.ToLower(paid["code"]), "-", dash)
		restored := call(router, "GET", "/licenses/"+typed, "")
		assert.Equal(t, map[string]string{"code": paid["code"], "token": paid["token"]}, restored.body, typed)
	}
}

func TestRefusalsNameTheirCause(t *testing.T) {
	router, _ := newRouter(t, unlimited)
	for _, c := range []struct {
		method, path, body string
		status             int
		cause              string
	}{
		{"GET", "/licenses/0000-0000-0000-0000-0000", "", 404, "no licence"},
		{"GET", "/licenses/short", "", 400, "20 letters and digits"},
		{"GET", "/orders/unknown", "", 404, "no such order"},
		{"POST", "/licenses/checkout", `{"returnUrl":1}`, 400, "JSON object"},
		{"POST", "/licenses/checkout", `{} {}`, 400, "JSON object"},
		{"POST", "/licenses/checkout", `{"returnUrl":"https://elsewhere.example"}`, 400, "return address"},
		{"POST", "/licenses/checkout", `{"returnUrl":"cloudkv://purchase.elsewhere.example"}`, 400, "return address"},
		{"POST", "/licenses/checkout", strings.Repeat(" ", 5000) + "{}", 413, "4 KiB"},
	} {
		got := call(router, c.method, c.path, c.body)
		assert.Equal(t, c.status, got.status, c.cause)
		assert.Contains(t, got.body["error"], c.cause)
		assert.Equal(t, "no-store", got.header.Get("Cache-Control"))
		assert.Contains(t, got.header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
	}
}

func TestAGatewayFailureKeepsItsDetailFromTheClient(t *testing.T) {
	router, gateway := newRouter(t, unlimited)
	gateway.Outage = errors.New("merchant account suspended")

	got := call(router, "POST", "/licenses/checkout", "")

	assert.Equal(t, http.StatusBadGateway, got.status)
	assert.Equal(t, "the payment gateway failed", got.body["error"])
}

func TestAGatewayFailureNeverPassesForAMissingOrder(t *testing.T) {
	router, gateway := newRouter(t, unlimited)
	orderPath := "/orders/" + call(router, "POST", "/licenses/checkout", "").body["orderId"]
	gateway.Outage = licence.ErrOrderNotFound

	assert.Equal(t, http.StatusBadGateway, call(router, "GET", orderPath, "").status)
}

func TestLookUpsAndCheckoutsAreRateLimited(t *testing.T) {
	router, _ := newRouter(t, api.Options{RateLimit: 2})
	for method, path := range map[string]string{"POST": "/licenses/checkout", "GET": "/licenses/guess"} {
		for range 2 {
			assert.NotEqual(t, http.StatusTooManyRequests, call(router, method, path, "").status)
		}
		// The window slides, so the turn of a minute can let one more through.
		call(router, method, path, "")
		refused := call(router, method, path, "", "X-Forwarded-For", "198.51.100.7")
		assert.Equal(t, http.StatusTooManyRequests, refused.status)
		assert.NotEmpty(t, refused.header.Get("Retry-After"))
	}
	assert.Equal(t, http.StatusOK, call(router, "GET", "/healthz", "").status)
}

func TestClientsBehindATrustedProxyAreLimitedApart(t *testing.T) {
	// httptest's requests come from 192.0.2.1.
	router, _ := newRouter(t, api.Options{RateLimit: 1, TrustedProxies: []string{"192.0.2.0/24"}})
	for _, client := range []string{"198.51.100.7", "198.51.100.8"} {
		assert.Equal(t, http.StatusCreated, call(router, "POST", "/licenses/checkout", "", "X-Forwarded-For", client).status)
	}
}

func TestOnlyConfiguredOriginsMayReadReplies(t *testing.T) {
	allowedFor := func(origin string, configured ...string) string {
		router, _ := newRouter(t, api.Options{RateLimit: 1, AllowedOrigins: configured})
		return call(router, "GET", "/price", "", "Origin", origin).header.Get("Access-Control-Allow-Origin")
	}
	assert.Equal(t, "https://app.example", allowedFor("https://app.example", "https://app.example"))
	assert.Empty(t, allowedFor("https://elsewhere.example", "https://app.example"))
	assert.Empty(t, allowedFor("https://elsewhere.example"))
}

func TestShutdownLetsARequestInFlightFinish(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	served := make(chan error)
	go func() {
		served <- api.Serve(ctx, listener, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			shutDown()
			for isListening(listener.Addr()) {
			}
			io.WriteString(w, "finished")
		}))
	}()

	reply, err := http.Get("http://" + listener.Addr().String())
	require.NoError(t, err)
	defer reply.Body.Close()
	body, _ := io.ReadAll(reply.Body)

	assert.Equal(t, "finished", string(body))
	assert.NoError(t, <-served)
}

func isListening(address net.Addr) bool {
	connection, err := net.Dial("tcp", address.String())
	if err == nil {
		connection.Close()
	}
	return err == nil
}

func FuzzStartCheckout(f *testing.F) {
	router, _ := newRouter(f, unlimited)
	for _, body := range []string{"", "null", `{"returnUrl":"cloudkv://purchase"}`, `{"returnUrl":"//a"}`, strings.Repeat("[", 4000)} {
		f.Add(body)
	}
	f.Fuzz(func(t *testing.T, body string) {
		got := call(router, "POST", "/licenses/checkout", body)
		if got.status == http.StatusCreated {
			assert.Equal(t, "pending", call(router, "GET", "/orders/"+got.body["orderId"], "").body["state"])
			return
		}
		assert.Contains(t, []int{400, 413}, got.status)
		assert.NotEmpty(t, got.body["error"])
	})
}

func FuzzLookUps(f *testing.F) {
	router, gateway := newRouter(f, unlimited)
	id := call(router, "POST", "/licenses/checkout", "").body["orderId"]
	gateway.Decide(id, licence.Paid)
	require.NotEmpty(f, call(router, "GET", "/orders/"+id, "").body["token"])
	for _, guess := range []string{"0000-0000-0000-0000-0000", "%", "' OR 1=1 --", "../price", "\x00"} {
		f.Add(guess)
	}
	f.Fuzz(func(t *testing.T, guess string) {
		for _, route := range []string{"/licenses/", "/orders/"} {
			got := call(router, "GET", route+url.PathEscape(guess), "")
			assert.Contains(t, []int{400, 404, 405}, got.status)
			assert.Empty(t, got.body["token"])
		}
	})
}

// Package shoptest builds a shop for tests: real SQLite and real signatures,
// with a gateway that completes or declines orders on demand.
package shoptest

import (
	"context"
	"crypto/ed25519"
	"log/slog"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"cloudkv/licence"
	"cloudkv/licence/sqlite"
	"cloudkv/licence/token"
)

// ReturnURL is the one return address that the shop accepts.
const ReturnURL = "cloudkv://purchase"

// Signer has an all-zero seed, so its tokens are the same in every run.
var Signer = token.Signer{Key: ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize))}

// New returns a shop with an empty database, and its gateway.
func New(t testing.TB) (*licence.Shop, *Gateway) {
	orders, err := sqlite.Open(t.Context(), filepath.Join(t.TempDir(), "licences.db"))
	require.NoError(t, err)
	t.Cleanup(func() { orders.Close() })
	gateway := &Gateway{}
	return &licence.Shop{
		Orders:     orders,
		Gateway:    gateway,
		Signer:     Signer,
		Now:        time.Now,
		Log:        slog.New(slog.DiscardHandler),
		Price:      "$19",
		ReturnURLs: []string{ReturnURL},
	}, gateway
}

// Gateway is a fake licence.PaymentGateway.
type Gateway struct {
	// Outage, when set, is what every call fails with.
	Outage error
	states sync.Map
}

// Decide sets what the gateway says of an order's payment.
func (g *Gateway) Decide(orderID string, state licence.State) {
	g.states.Store("ref-"+orderID, state)
}

func (g *Gateway) CreateCheckout(_ context.Context, order licence.Order) (licence.Checkout, error) {
	return licence.Checkout{URL: "https://pay.example/checkout", PaymentRef: "ref-" + order.ID}, g.Outage
}

func (g *Gateway) ConfirmPayment(_ context.Context, order licence.Order) (licence.State, error) {
	state, _ := g.states.LoadOrStore(order.PaymentRef, licence.Pending)
	return state.(licence.State), g.Outage
}

// Package localpay is a payment gateway that takes no money: an order is paid
// by submitting a form. It gives a licence to anyone who can reach it.
package localpay

import (
	"context"

	"cloudkv/licence"
)

// Gateway implements licence.PaymentGateway.
type Gateway struct {
	// PagesURL is the address at which buyers reach Pages.
	PagesURL string
}

// The form's submission is the whole payment, so it travels with that one request.
type submissionKey struct{}

func (g Gateway) CreateCheckout(_ context.Context, order licence.Order) (licence.Checkout, error) {
	return licence.Checkout{URL: g.PagesURL + "/" + order.ID}, nil
}

func (Gateway) ConfirmPayment(ctx context.Context, _ licence.Order) (licence.State, error) {
	if submitted, ok := ctx.Value(submissionKey{}).(licence.State); ok {
		return submitted, nil
	}
	return licence.Pending, nil
}

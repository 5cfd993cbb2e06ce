package licence

import "context"

// PaymentGateway takes the buyer's money. Its errors are logged, so they must
// not quote an order's ID or anything about the buyer.
type PaymentGateway interface {
	// CreateCheckout opens a checkout for a new order.
	CreateCheckout(ctx context.Context, order Order) (Checkout, error)
	// ConfirmPayment says where the order's payment stands. It is asked again,
	// also concurrently, for as long as it answers Pending.
	ConfirmPayment(ctx context.Context, order Order) (State, error)
}

// Checkout is a page on which one order can be paid.
type Checkout struct {
	URL string
	// PaymentRef is stored with the order for ConfirmPayment.
	PaymentRef string
}

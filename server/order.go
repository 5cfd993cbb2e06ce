package licence

import (
	"context"
	"time"
)

// State is where an order stands. It leaves Pending once and then never changes.
type State string

const (
	Pending  State = "pending"
	Paid     State = "paid"
	Declined State = "declined"
)

// Order is one attempt to buy a licence.
type Order struct {
	// ID is a secret: whoever holds it can collect the licence.
	ID    string
	State State
	// Price is the text that the buyer was shown, such as "$19".
	Price string
	// ReturnURL is where the buyer's browser goes after checkout. It may be empty.
	ReturnURL string
	// PaymentRef is the gateway's own name for the checkout.
	PaymentRef string
	CreatedAt  time.Time
	// Licence is set exactly when State is Paid.
	Licence Licence
}

// OrderStore keeps orders. What a method has written survives a crash once it returns.
type OrderStore interface {
	Create(ctx context.Context, order Order) error
	// Find returns ErrOrderNotFound for an unknown ID.
	Find(ctx context.Context, id string) (Order, error)
	// FindLicence returns ErrLicenceNotFound for an unknown code.
	FindLicence(ctx context.Context, code Code) (Licence, error)
	// Settle ends an order if it is still pending, and reports whether it was.
	Settle(ctx context.Context, id string, state State, issued Licence) (bool, error)
	// UnpaidBefore lists the IDs of the unpaid orders created before a time.
	UnpaidBefore(ctx context.Context, cutoff time.Time) ([]string, error)
	// DeleteUnpaid removes an order unless it is paid, and reports whether it did.
	DeleteUnpaid(ctx context.Context, id string) (bool, error)
}

package licence

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"
)

// UnpaidOrderLifetime is how long a buyer has to finish a checkout.
const UnpaidOrderLifetime = 24 * time.Hour

// Shop sells licences.
type Shop struct {
	Orders  OrderStore
	Gateway PaymentGateway
	Signer  Signer
	Now     func() time.Time
	Log     *slog.Logger

	Price string
	// ReturnURLs are the only addresses to which a buyer is ever redirected.
	ReturnURLs []string
}

// StartCheckout opens an order and returns it with the address of its checkout page.
func (s *Shop) StartCheckout(ctx context.Context, returnURL string) (Order, string, error) {
	if returnURL != "" && !slices.Contains(s.ReturnURLs, returnURL) {
		return Order{}, "", ErrUnknownReturnURL
	}
	order := Order{ID: rand.Text(), State: Pending, Price: s.Price, ReturnURL: returnURL, CreatedAt: s.Now()}
	checkout, err := s.Gateway.CreateCheckout(ctx, order)
	if err != nil {
		return Order{}, "", fmt.Errorf("%w: %w", ErrGatewayFailed, err)
	}
	order.PaymentRef = checkout.PaymentRef
	return order, checkout.URL, s.Orders.Create(ctx, order)
}

// CheckOrder returns an order as it stands now. A pending one is first put to
// the gateway, so that a payment counts even if no browser ever came back.
func (s *Shop) CheckOrder(ctx context.Context, id string) (Order, error) {
	order, err := s.Orders.Find(ctx, id)
	if err != nil || order.State != Pending {
		return order, err
	}
	state, err := s.Gateway.ConfirmPayment(ctx, order)
	if err != nil {
		return Order{}, fmt.Errorf("%w: %w", ErrGatewayFailed, err)
	}
	if state == Pending {
		return order, nil
	}
	if err := s.settle(ctx, id, state); err != nil {
		return Order{}, err
	}
	// Of several concurrent confirmations one wins, and all report what it stored.
	return s.Orders.Find(ctx, id)
}

func (s *Shop) settle(ctx context.Context, id string, state State) (err error) {
	var issued Licence
	if state == Paid {
		issued.Code = NewCode()
		if issued.Token, err = s.Signer.Sign(issued.Code, s.Now()); err != nil {
			return err
		}
	}
	settled, err := s.Orders.Settle(ctx, id, state, issued)
	if settled {
		s.Log.Info("order settled", "state", state)
	}
	return err
}

// FindLicence looks a licence up by its code, as typed.
func (s *Shop) FindLicence(ctx context.Context, typed string) (Licence, error) {
	code, err := ParseCode(typed)
	if err != nil {
		return Licence{}, err
	}
	return s.Orders.FindLicence(ctx, code)
}

// ClearStaleOrders deletes the unpaid orders that have outlived
// UnpaidOrderLifetime. One that the gateway cannot answer for is kept.
func (s *Shop) ClearStaleOrders(ctx context.Context) (cleared int, err error) {
	ids, err := s.Orders.UnpaidBefore(ctx, s.Now().Add(-UnpaidOrderLifetime))
	for _, id := range ids {
		// It may have been paid without anyone having asked since.
		if _, checkErr := s.CheckOrder(ctx, id); checkErr != nil {
			err = errors.Join(err, checkErr)
			continue
		}
		deleted, deleteErr := s.Orders.DeleteUnpaid(ctx, id)
		if deleteErr != nil {
			return cleared, deleteErr
		}
		if deleted {
			cleared++
		}
	}
	return cleared, err
}

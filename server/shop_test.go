package licence_test

import (
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence"
	"cloudkv/licence/internal/shoptest"
)

func startOrder(t *testing.T, shop *licence.Shop) string {
	order, _, err := shop.StartCheckout(t.Context(), "")
	require.NoError(t, err)
	return order.ID
}

func checkOrder(t *testing.T, shop *licence.Shop, id string) licence.Order {
	order, err := shop.CheckOrder(t.Context(), id)
	assert.NoError(t, err)
	return order
}

func TestAPaidOrderYieldsOneLicenceHoweverOftenItIsConfirmed(t *testing.T) {
	shop, gateway := shoptest.New(t)
	id := startOrder(t, shop)
	gateway.Decide(id, licence.Paid)

	seen := make([]licence.Licence, 32)
	var confirmations sync.WaitGroup
	for i := range seen {
		confirmations.Go(func() { seen[i] = checkOrder(t, shop, id).Licence })
	}
	confirmations.Wait()

	issued := checkOrder(t, shop, id).Licence
	assert.Equal(t, []licence.Licence{issued}, slices.Compact(seen))
	assert.Regexp(t, codePattern, issued.Code)
	assert.True(t, shoptest.Signer.Signed(issued.Token))
	found, err := shop.FindLicence(t.Context(), string(issued.Code))
	require.NoError(t, err)
	assert.Equal(t, issued, found)
}

func TestAnUnfinishedOrDeclinedOrderYieldsNone(t *testing.T) {
	for _, state := range []licence.State{licence.Pending, licence.Declined} {
		shop, gateway := shoptest.New(t)
		id := startOrder(t, shop)
		gateway.Decide(id, state)

		order := checkOrder(t, shop, id)
		assert.Equal(t, state, order.State)
		assert.Zero(t, order.Licence)
	}
}

func TestASettledOrderNeverChanges(t *testing.T) {
	for first, then := range map[licence.State]licence.State{licence.Paid: licence.Declined, licence.Declined: licence.Paid} {
		shop, gateway := shoptest.New(t)
		id := startOrder(t, shop)
		gateway.Decide(id, first)
		settled := checkOrder(t, shop, id)

		gateway.Decide(id, then)
		assert.Equal(t, settled, checkOrder(t, shop, id))
	}
}

func TestOnlyStaleUnpaidOrdersAreCleared(t *testing.T) {
	shop, gateway := shoptest.New(t)
	abandoned, declined, paidUnnoticed := startOrder(t, shop), startOrder(t, shop), startOrder(t, shop)
	gateway.Decide(declined, licence.Declined)
	gateway.Decide(paidUnnoticed, licence.Paid)
	shop.Now = func() time.Time { return time.Now().Add(licence.UnpaidOrderLifetime + time.Minute) }
	fresh := startOrder(t, shop)

	cleared, err := shop.ClearStaleOrders(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 2, cleared)
	for _, id := range []string{abandoned, declined} {
		_, err := shop.CheckOrder(t.Context(), id)
		assert.ErrorIs(t, err, licence.ErrOrderNotFound)
	}
	assert.Equal(t, licence.Paid, checkOrder(t, shop, paidUnnoticed).State)
	assert.Equal(t, licence.Pending, checkOrder(t, shop, fresh).State)
}

func TestAStaleOrderIsKeptWhileTheGatewayIsDown(t *testing.T) {
	shop, gateway := shoptest.New(t)
	id := startOrder(t, shop)
	gateway.Decide(id, licence.Paid)
	shop.Now = func() time.Time { return time.Now().Add(2 * licence.UnpaidOrderLifetime) }

	gateway.Outage = errors.New("down")
	_, err := shop.ClearStaleOrders(t.Context())
	assert.ErrorIs(t, err, licence.ErrGatewayFailed)

	gateway.Outage = nil
	assert.Equal(t, licence.Paid, checkOrder(t, shop, id).State)
}

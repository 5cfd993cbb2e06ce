package localpay_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence"
	"cloudkv/licence/internal/shoptest"
	"cloudkv/licence/localpay"
)

func newShop(t testing.TB) *licence.Shop {
	shop, _ := shoptest.New(t)
	shop.Gateway = localpay.Gateway{}
	return shop
}

func startCheckout(t testing.TB, shop *licence.Shop, returnURL string) (id, page string) {
	order, page, err := shop.StartCheckout(t.Context(), returnURL)
	require.NoError(t, err)
	return order.ID, page
}

func visit(shop *licence.Shop, method, target string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	localpay.Pages(shop).ServeHTTP(recorder, httptest.NewRequest(method, target, nil))
	return recorder
}

func TestTheFormChargesNothingAndAsksForNothing(t *testing.T) {
	shop := newShop(t)
	shop.Price = "<b>9 €"
	id, page := startCheckout(t, shop, "")

	form := visit(shop, "GET", page).Body.String()

	assert.Contains(t, form, "No money is charged")
	assert.Contains(t, form, "Complete purchase")
	assert.Contains(t, form, "&lt;b&gt;9 €")
	assert.NotContains(t, form, "<input")
	order, _ := shop.CheckOrder(t.Context(), id)
	assert.Equal(t, licence.Pending, order.State, "looking is not paying")
}

func TestSubmittingPaysAndLeadsToTheReceipt(t *testing.T) {
	shop := newShop(t)
	id, page := startCheckout(t, shop, "")

	submitted := visit(shop, "POST", page)

	assert.Equal(t, http.StatusSeeOther, submitted.Code)
	assert.Equal(t, id, submitted.Header().Get("Location"))
	order, _ := shop.CheckOrder(t.Context(), id)
	require.Equal(t, licence.Paid, order.State)
	assert.Contains(t, visit(shop, "GET", page).Body.String(), order.Licence.Code)
}

func TestCancellingDeclinesForGood(t *testing.T) {
	shop := newShop(t)
	_, page := startCheckout(t, shop, "")

	visit(shop, "POST", page+"?cancel")
	visit(shop, "POST", page)

	assert.Contains(t, visit(shop, "GET", page).Body.String(), "No license was issued")
}

func TestAnUnknownOrderSaysWhatToDo(t *testing.T) {
	got := visit(newShop(t), "GET", "/unknown")

	assert.Equal(t, http.StatusNotFound, got.Code)
	assert.Contains(t, got.Body.String(), "tap Buy")
}

func FuzzSubmitRedirectsOnlyToTheOrdersReturnAddress(f *testing.F) {
	shop := newShop(f)
	_, page := startCheckout(f, shop, shoptest.ReturnURL)
	f.Add("returnUrl", "https://elsewhere.example")
	f.Add("cancel", "\r\nLocation: x")
	f.Fuzz(func(t *testing.T, name, value string) {
		query := "?" + url.Values{name: {value}}.Encode()
		assert.Equal(t, shoptest.ReturnURL, visit(shop, "POST", page+query).Header().Get("Location"))

		stranger := visit(shop, "POST", "/"+url.PathEscape(value)+query)
		assert.Contains(t, []int{404, 405}, stranger.Code)
	})
}

package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/playstore"
	"dilo.app/server/internal/billing"
)

const purchaseToken = "abcdefgh.AO-J1Oz_test"

func createSubscription() playstore.Subscription {
	return playstore.NewSubscription("basePrice", time.Now().AddDate(0, 1, 0))
}

func verifySubscription(t *testing.T, play *playstore.Server, subscription playstore.Subscription) (billing.Purchase, error) {
	play.SetSubscription(purchaseToken, subscription)
	return verifyReceipt(t, play.Config, api.StoreGoogle, purchaseToken)
}

func TestGoogleAcknowledgesPurchaseOnce(t *testing.T) {
	play := playstore.StartServer(t)
	play.SetSubscription(purchaseToken, createSubscription())

	for range 2 {
		_, err := verifyReceipt(t, play.Config, api.StoreGoogle, purchaseToken)
		require.NoError(t, err)
	}

	require.Equal(t, 1, play.CountAcknowledgements())
}

func TestGoogleDoesNotAcknowledgePendingPurchase(t *testing.T) {
	play := playstore.StartServer(t)
	subscription := createSubscription()
	subscription.SubscriptionState = "SUBSCRIPTION_STATE_PENDING"

	_, err := verifySubscription(t, play, subscription)

	require.NoError(t, err)
	require.Zero(t, play.CountAcknowledgements())
}

func TestGoogleUsesLineItemInEffectDuringDeferredPlanChange(t *testing.T) {
	subscription := createSubscription()
	subscription.LineItems = []playstore.LineItem{{ProductID: billing.AnnualProductID}, subscription.LineItems[0]}

	purchase, err := verifySubscription(t, playstore.StartServer(t), subscription)

	require.NoError(t, err)
	require.Equal(t, billing.MonthlyProductID, purchase.ProductID)
}

func TestGoogleRejectsTestPurchaseUnlessAllowed(t *testing.T) {
	subscription := createSubscription()
	subscription.TestPurchase = &struct{}{}

	_, err := verifySubscription(t, playstore.StartServer(t), subscription)

	requireInvalidReceipt(t, err, "test purchases are not allowed")
}

func TestGoogleAcceptsTestPurchaseWhenAllowed(t *testing.T) {
	play := playstore.StartServer(t)
	play.Config.AllowTestPurchases = true
	subscription := createSubscription()
	subscription.TestPurchase = &struct{}{}

	_, err := verifySubscription(t, play, subscription)

	require.NoError(t, err)
}

func TestGoogleRejectsTokenOfAnotherApp(t *testing.T) {
	play := playstore.StartServer(t)
	play.Config.GooglePlayPackageName = "com.example"

	_, err := verifySubscription(t, play, createSubscription())

	requireInvalidReceipt(t, err, "404")
}

func TestGoogleRejectsSubscriptionWithoutLineItems(t *testing.T) {
	_, err := verifySubscription(t, playstore.StartServer(t), playstore.Subscription{})

	requireInvalidReceipt(t, err, "lineItems is empty")
}

func TestGoogleRejectsTokenWithURLSyntax(t *testing.T) {
	play := playstore.StartServer(t)
	play.SetSubscription(purchaseToken, createSubscription())

	for _, receipt := range []string{"..", "../tokens/" + purchaseToken, purchaseToken + "?a", purchaseToken + "#", purchaseToken + "\n"} {
		_, err := verifyReceipt(t, play.Config, api.StoreGoogle, receipt)

		requireInvalidReceipt(t, err, "does not match")
	}
}

func TestGoogleDistinguishesInvalidTokenFromOutage(t *testing.T) {
	for status, expectedError := range map[int]error{
		http.StatusBadRequest:          billing.ErrInvalidReceipt,
		http.StatusGone:                billing.ErrInvalidReceipt,
		http.StatusUnauthorized:        billing.ErrStoreUnavailable,
		http.StatusTooManyRequests:     billing.ErrStoreUnavailable,
		http.StatusInternalServerError: billing.ErrStoreUnavailable,
	} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			play := playstore.StartServer(t)
			play.SetErrorStatus(http.MethodGet, status)

			_, err := verifySubscription(t, play, createSubscription())

			require.ErrorIs(t, err, expectedError)
		})
	}
}

func TestGoogleConnectionErrorOmitsPurchaseToken(t *testing.T) {
	play := playstore.StartServer(t)
	play.Close()

	_, err := verifySubscription(t, play, createSubscription())

	require.ErrorIs(t, err, billing.ErrStoreUnavailable)
	require.NotContains(t, err.Error(), purchaseToken)
}

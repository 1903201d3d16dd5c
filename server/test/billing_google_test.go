package test

import (
	"net/http"
	"testing"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/playstore"
	"dilo.app/server/test/apitest"
)

type googleFixture struct {
	play   *playstore.Server
	server *apitest.Server
	user   apitest.User
}

func createGoogleFixture(t *testing.T) googleFixture {
	play := playstore.StartServer(t)
	server := startProductionBillingServer(t, play.Config)
	return googleFixture{play: play, server: server, user: server.CreateUser()}
}

// recordSubscription sets the state of purchaseToken in the store, and submits the token.
func (f googleFixture) recordSubscription(purchaseToken string, subscription playstore.Subscription) apitest.Response {
	f.play.SetSubscription(purchaseToken, subscription)
	response := submitPurchase(f.user, api.StoreGoogle, purchaseToken)
	response.RequireStatus(http.StatusOK)
	return response
}

func createPlaySubscription(state string, endDay int) playstore.Subscription {
	subscription := playstore.NewSubscription("basePrice", getTimeAtDay(endDay))
	subscription.SubscriptionState = "SUBSCRIPTION_STATE_" + state
	return subscription
}

func TestGoogleTrialGrantsTrialStatus(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)

	response := fixture.recordSubscription("token", playstore.NewSubscription("freeTrial", getTimeAtDay(7)))

	requireEntitlement(t, response, "trial", getTimeAtDay(7))
}

func TestGoogleTrialConvertsToActive(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("token", playstore.NewSubscription("freeTrial", getTimeAtDay(0)))

	response := fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 30))

	requireEntitlement(t, response, "active", getTimeAtDay(30))
}

func TestGoogleRenewalExtendsExpiry(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 1))

	response := fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 31))

	requireEntitlement(t, response, "active", getTimeAtDay(31))
}

func TestGoogleRefundEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 20))

	response := fixture.recordSubscription("token", createPlaySubscription("EXPIRED", -1))

	requireEntitlement(t, response, "expired", getTimeAtDay(-1))
}

func TestGoogleCanceledSubscriptionExpiresAtExpiryTime(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)

	response := fixture.recordSubscription("token", createPlaySubscription("CANCELED", -1))

	requireEntitlement(t, response, "expired", getTimeAtDay(-1))
}

func TestGoogleStateDeterminesStatusBeforeExpiryTime(t *testing.T) {
	t.Parallel()
	for state, expectedStatus := range map[string]api.EntitlementStatus{
		"CANCELED":                  "active",
		"IN_GRACE_PERIOD":           "active",
		"ON_HOLD":                   "expired",
		"PAUSED":                    "expired",
		"EXPIRED":                   "expired",
		"PENDING":                   "none",
		"PENDING_PURCHASE_CANCELED": "none",
	} {
		t.Run(state, func(t *testing.T) {
			response := createGoogleFixture(t).recordSubscription("token", createPlaySubscription(state, 3))

			requireEntitlementStatus(t, response, expectedStatus)
		})
	}
}

func TestGoogleReplacedTokenGrantsNothingToAnotherAccount(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.play.SetSubscription("old-token", createPlaySubscription("ACTIVE", 20))
	upgrade := createPlaySubscription("ACTIVE", 365)
	upgrade.LinkedPurchaseToken = "old-token"
	fixture.recordSubscription("new-token", upgrade)

	response := submitPurchase(fixture.server.CreateUser(), api.StoreGoogle, "old-token")

	requireEntitlementStatus(t, response, "none")
}

func TestGooglePlanChangeSupersedesLinkedPurchase(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("old-token", createPlaySubscription("ACTIVE", 300))
	downgrade := createPlaySubscription("ACTIVE", 150)
	downgrade.LinkedPurchaseToken = "old-token"

	response := fixture.recordSubscription("new-token", downgrade)

	requireEntitlement(t, response, "active", getTimeAtDay(150))
}

func TestGooglePendingPlanChangeKeepsLinkedPurchase(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("old-token", createPlaySubscription("ACTIVE", 20))
	upgrade := createPlaySubscription("PENDING", 365)
	upgrade.LinkedPurchaseToken = "old-token"

	response := fixture.recordSubscription("new-token", upgrade)

	requireEntitlement(t, response, "active", getTimeAtDay(20))
}

func TestGoogleInterruptedPurchaseCompletesOnResubmission(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.play.SetSubscription("token", createPlaySubscription("ACTIVE", 30))
	fixture.play.SetErrorStatus(http.MethodPost, http.StatusInternalServerError)
	submitPurchase(fixture.user, api.StoreGoogle, "token").RequireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)
	fixture.play.SetErrorStatus(http.MethodPost, 0)

	response := submitPurchase(fixture.user, api.StoreGoogle, "token")

	requireEntitlement(t, response, "active", getTimeAtDay(30))
}

func TestGooglePurchaseAfterLapseUnlocksTaggedAccount(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("old-token", createPlaySubscription("EXPIRED", -10))
	buyer := fixture.server.CreateUser()
	subscription := createPlaySubscription("ACTIVE", 30)
	subscription.ExternalAccountIdentifiers = map[string]string{"obfuscatedExternalAccountId": buyer.ID.String()}
	fixture.play.SetSubscription("new-token", subscription)

	response := submitPurchase(fixture.user, api.StoreGoogle, "new-token")

	response.RequireError(http.StatusConflict, api.ErrorCodePurchaseAlreadyLinked)
	requireEntitlement(t, buyer.Get("/entitlement"), "active", getTimeAtDay(30))
}

func TestGoogleRefundSubmittedByAnotherAccountEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := createGoogleFixture(t)
	fixture.recordSubscription("token", createPlaySubscription("ACTIVE", 355))
	fixture.play.SetSubscription("token", createPlaySubscription("EXPIRED", -1))

	submitPurchase(fixture.server.CreateUser(), api.StoreGoogle, "token").RequireStatus(http.StatusConflict)

	requireEntitlement(t, fixture.user.Get("/entitlement"), "expired", getTimeAtDay(-1))
}

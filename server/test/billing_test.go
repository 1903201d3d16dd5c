package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/billing"
	"dilo.app/server/test/apitest"
)

var billingReferenceTime = time.Now().Truncate(time.Second)

func getTimeAtDay(dayOffset int) time.Time {
	return billingReferenceTime.AddDate(0, 0, dayOffset)
}

// startProductionBillingServer starts a server that, like cmd/server, has no verifier for store "dev".
func startProductionBillingServer(t *testing.T, config billing.Config) *apitest.Server {
	return apitest.StartServer(t, func(options *app.Options) {
		options.Config.Billing = config
		options.ExtraVerifiers = nil
	})
}

func submitPurchase(user apitest.User, store api.Store, receipt string) apitest.Response {
	return user.Post("/entitlement/purchases", api.Purchase{Store: store, Receipt: receipt})
}

func requireEntitlementStatus(t *testing.T, response apitest.Response, expectedStatus api.EntitlementStatus) api.Entitlement {
	t.Helper()
	entitlement := apitest.Decode[api.Entitlement](response, http.StatusOK)
	require.Equal(t, expectedStatus, entitlement.Status)
	return entitlement
}

func requireEntitlement(t *testing.T, response apitest.Response, expectedStatus api.EntitlementStatus, expectedExpiry time.Time) {
	t.Helper()
	entitlement := requireEntitlementStatus(t, response, expectedStatus)
	require.WithinDuration(t, expectedExpiry, *entitlement.ExpiresAt, 0)
}

func TestNewUserHasFreeEntitlement(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	entitlement := apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK)

	assert.Equal(t, api.Entitlement{
		Status:               api.EntitlementStatusNone,
		FreeLimits:           api.FreeLimits{OwnWordCount: 3, TrialCallMinutes: 3},
		IsTrialCallAvailable: true,
	}, entitlement)
}

func TestEntitlementNamesFreeCollection(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user, collectionID := server.CreateUser(), uuid.New()
	require.NoError(t, server.App.DB.Exec("UPDATE users SET free_collection_id = ?", collectionID).Error)

	entitlement := apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK)

	assert.Equal(t, &collectionID, entitlement.FreeCollectionID)
}

func TestDevReceiptSetsEntitlementStatus(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	for _, status := range []api.EntitlementStatus{"trial", "active", "expired", "none"} {
		submitPurchase(user, api.StoreDev, string(status)).RequireStatus(http.StatusOK)

		requireEntitlementStatus(t, user.Get("/entitlement"), status)
	}
}

func TestDevStoreCanRefuseSecondAccount(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	submitPurchase(user, api.StoreDev, "otherAccount").RequireError(http.StatusConflict, api.ErrorCodePurchaseAlreadyLinked)
}

func TestOnlyTrialAndActiveCountAsSubscription(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	for status, expected := range map[string]bool{"none": false, "trial": true, "active": true, "expired": false} {
		submitPurchase(user, api.StoreDev, status).RequireStatus(http.StatusOK)

		hasSubscription, err := billing.HasSubscription(t.Context(), server.App.DB, user.ID)

		require.NoError(t, err)
		assert.Equal(t, expected, hasSubscription, "status %s", status)
	}
}

func TestInvalidReceiptKeepsEntitlement(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	submitPurchase(user, api.StoreDev, "active").RequireStatus(http.StatusOK)

	submitPurchase(user, api.StoreDev, "malformed").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)

	requireEntitlementStatus(t, user.Get("/entitlement"), "active")
}

func TestProductionCompositionRefusesDevStore(t *testing.T) {
	t.Parallel()
	user := startProductionBillingServer(t, billing.Config{AllowTestPurchases: true}).CreateUser()

	submitPurchase(user, api.StoreDev, "active").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)

	requireEntitlementStatus(t, user.Get("/entitlement"), "none")
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	t.Parallel()
	user := startProductionBillingServer(t, billing.Config{}).CreateUser()

	for _, store := range []api.Store{api.StoreApple, api.StoreGoogle} {
		body := apitest.Decode[api.ErrorBody](submitPurchase(user, store, "receipt"), http.StatusServiceUnavailable)

		assert.Equal(t, api.ErrorBody{Code: api.ErrorCodeStoreUnavailable, Message: "store is not configured on this server"}, body)
	}
}

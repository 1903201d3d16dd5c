package test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/appstore"
	"dilo.app/server/internal/billing"
	"dilo.app/server/test/apitest"
)

type appleFixture struct {
	signer *appstore.Signer
	server *apitest.Server
	user   apitest.User
}

func createAppleFixture(t *testing.T) appleFixture {
	signer := appstore.NewSigner(t)
	server := startProductionBillingServer(t, signer.Config)
	return appleFixture{signer: signer, server: server, user: server.CreateUser()}
}

func (f appleFixture) withNewUser() appleFixture {
	f.user = f.server.CreateUser()
	return f
}

func (f appleFixture) submitTransaction(transaction appstore.Transaction) apitest.Response {
	return submitPurchase(f.user, api.StoreApple, f.signer.SignTransaction(transaction))
}

func (f appleFixture) recordTransactions(transactions ...appstore.Transaction) {
	for _, transaction := range transactions {
		f.submitTransaction(transaction).RequireStatus(http.StatusOK)
	}
}

func createPaidTransaction(startDay, endDay int) appstore.Transaction {
	return appstore.NewTransaction(getTimeAtDay(startDay), getTimeAtDay(endDay))
}

func createTrialTransaction(startDay, endDay int) appstore.Transaction {
	transaction := createPaidTransaction(startDay, endDay)
	transaction.OfferDiscountType = "FREE_TRIAL"
	return transaction
}

func refundTransaction(transaction appstore.Transaction, refundDay int) appstore.Transaction {
	transaction.RevocationDate = getTimeAtDay(refundDay).UnixMilli()
	transaction.SignedDate = transaction.RevocationDate
	return transaction
}

func TestAppleTrialGrantsTrialStatus(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)

	response := fixture.submitTransaction(createTrialTransaction(0, 7))

	requireEntitlement(t, response, "trial", getTimeAtDay(7))
}

func TestAppleTrialConvertsToActive(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	fixture.recordTransactions(createTrialTransaction(-7, 0))

	response := fixture.submitTransaction(createPaidTransaction(0, 30))

	requireEntitlement(t, response, "active", getTimeAtDay(30))
}

func TestAppleRenewalExtendsExpiry(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	fixture.recordTransactions(createPaidTransaction(-29, 1))

	response := fixture.submitTransaction(createPaidTransaction(1, 31))

	requireEntitlement(t, response, "active", getTimeAtDay(31))
}

func TestAppleRefundEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 20)
	fixture.recordTransactions(transaction)

	response := fixture.submitTransaction(refundTransaction(transaction, -1))

	requireEntitlement(t, response, "expired", getTimeAtDay(-1))
}

func TestAppleTrialExpiresWithoutAnotherReceipt(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	fixture.recordTransactions(createTrialTransaction(0, 7))

	require.NoError(t, fixture.server.App.DB.Exec("UPDATE purchases SET expires_at = expires_at - interval '8 days'").Error)

	requireEntitlementStatus(t, fixture.user.Get("/entitlement"), "expired")
}

func TestAppleReplayDoesNotUndoRefund(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 20)
	fixture.recordTransactions(transaction, refundTransaction(transaction, -1))

	response := fixture.submitTransaction(transaction)

	requireEntitlement(t, response, "expired", getTimeAtDay(-1))
}

func TestAppleEarlierPeriodDoesNotUndoRenewal(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	earlierPeriod := createPaidTransaction(-40, -10)
	fixture.recordTransactions(earlierPeriod, createPaidTransaction(-10, 20))

	fixture.recordTransactions(earlierPeriod, refundTransaction(earlierPeriod, -1))

	requireEntitlement(t, fixture.user.Get("/entitlement"), "active", getTimeAtDay(20))
}

func TestAppleRefundReversalRestoresAccess(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 20)
	fixture.recordTransactions(refundTransaction(transaction, -2))
	transaction.SignedDate = getTimeAtDay(-1).UnixMilli()

	response := fixture.submitTransaction(transaction)

	requireEntitlement(t, response, "active", getTimeAtDay(20))
}

func TestEntitlementUsesPurchaseThatExpiresLast(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	annual := createPaidTransaction(-100, 265)
	annual.OriginalTransactionID, annual.ProductID = "2000000000000002", billing.AnnualProductID

	fixture.recordTransactions(annual, createPaidTransaction(-40, -10))

	entitlement := requireEntitlementStatus(t, fixture.user.Get("/entitlement"), "active")
	assert.Equal(t, billing.AnnualProductID, entitlement.ProductID)
}

func TestPurchaseOfUnknownProductIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(0, 30)
	transaction.ProductID = "dilo_weekly"

	fixture.submitTransaction(transaction).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
}

func TestPurchaseOfAnotherAccountIsRejected(t *testing.T) {
	t.Parallel()
	owner := createAppleFixture(t)
	other := owner.withNewUser()
	transaction := createPaidTransaction(0, 30)
	owner.recordTransactions(transaction)

	other.submitTransaction(transaction).RequireError(http.StatusConflict, api.ErrorCodePurchaseAlreadyLinked)

	requireEntitlementStatus(t, owner.user.Get("/entitlement"), "active")
	requireEntitlementStatus(t, other.user.Get("/entitlement"), "none")
}

func TestAppleUntaggedPurchaseAfterLapseUnlocksSubmitter(t *testing.T) {
	t.Parallel()
	first := createAppleFixture(t)
	first.recordTransactions(createPaidTransaction(-40, -10))

	response := first.withNewUser().submitTransaction(createPaidTransaction(0, 30))

	requireEntitlement(t, response, "active", getTimeAtDay(30))
	requireEntitlementStatus(t, first.user.Get("/entitlement"), "none")
}

func TestAppleUpgradeBySecondAccountUnlocksIt(t *testing.T) {
	t.Parallel()
	first := createAppleFixture(t)
	first.recordTransactions(first.createTaggedTransaction(-10, 20))
	second := first.withNewUser()

	response := second.submitTransaction(second.createTaggedTransaction(0, 365))

	requireEntitlement(t, response, "active", getTimeAtDay(365))
}

func TestAppleFormerOwnerCannotReclaimPurchase(t *testing.T) {
	t.Parallel()
	first := createAppleFixture(t)
	second := first.withNewUser()
	lapsed, current := first.createTaggedTransaction(-40, -10), second.createTaggedTransaction(0, 30)
	first.recordTransactions(lapsed)

	for _, transaction := range []appstore.Transaction{current, lapsed} {
		first.submitTransaction(transaction).RequireError(http.StatusConflict, api.ErrorCodePurchaseAlreadyLinked)
	}

	requireEntitlement(t, second.user.Get("/entitlement"), "active", getTimeAtDay(30))
}

func TestAppleRefundSubmittedByAnotherAccountEndsAccess(t *testing.T) {
	t.Parallel()
	owner := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 355)
	owner.recordTransactions(transaction)

	owner.withNewUser().submitTransaction(refundTransaction(transaction, -1)).RequireStatus(http.StatusConflict)

	requireEntitlement(t, owner.user.Get("/entitlement"), "expired", getTimeAtDay(-1))
}

func TestConcurrentSubmissionsLinkPurchaseToOneAccount(t *testing.T) {
	const accountCount = 8
	fixture := createAppleFixture(t)
	accounts := make([]appleFixture, accountCount)
	for index := range accounts {
		accounts[index] = fixture.withNewUser()
	}

	statuses := make([]int, accountCount)
	var waitGroup sync.WaitGroup
	for index, account := range accounts {
		waitGroup.Go(func() { statuses[index] = account.submitTransaction(createPaidTransaction(0, 30)).Status })
	}
	waitGroup.Wait()

	expectedStatuses := append(slices.Repeat([]int{http.StatusConflict}, accountCount-1), http.StatusOK)
	assert.ElementsMatch(t, expectedStatuses, statuses)
}

func TestPurchaseOfDeletedAccountCanBeRestored(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(0, 30)
	fixture.recordTransactions(transaction)
	fixture.user.Delete("/me").RequireStatus(http.StatusNoContent)

	response := fixture.withNewUser().submitTransaction(transaction)

	requireEntitlement(t, response, "active", getTimeAtDay(30))
}

func TestAccountDeletionDoesNotUndoRefund(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 20)
	fixture.recordTransactions(refundTransaction(transaction, -1))
	fixture.user.Delete("/me").RequireStatus(http.StatusNoContent)

	response := fixture.withNewUser().submitTransaction(transaction)

	requireEntitlementStatus(t, response, "expired")
}

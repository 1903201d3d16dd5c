package test

import (
	"crypto/x509"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/appstore"
	"dilo.app/server/internal/billing"
	"dilo.app/server/test/apitest"
)

func postNotification(server *apitest.Server, signedPayload string) apitest.Response {
	return server.Post("/app-store/notifications", api.AppStoreNotification{SignedPayload: signedPayload})
}

func (f appleFixture) sendNotifications(notifications ...appstore.Notification) {
	for _, notification := range notifications {
		postNotification(f.server, f.signer.SignNotification(notification)).RequireStatus(http.StatusOK)
	}
}

func (f appleFixture) createTaggedTransaction(startDay, endDay int) appstore.Transaction {
	transaction := createPaidTransaction(startDay, endDay)
	transaction.AppAccountToken = f.user.ID.String()
	return transaction
}

func createGraceNotification(transaction appstore.Transaction, endDay int) appstore.Notification {
	transaction.SignedDate = transaction.ExpiresDate
	return appstore.Notification{Type: "DID_FAIL_TO_RENEW", Transaction: transaction, GraceExpiresAt: getTimeAtDay(endDay)}
}

func TestAppleNotificationGrantsPurchaseThatAppNeverSubmitted(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)

	fixture.sendNotifications(appstore.Notification{Type: "SUBSCRIBED", Transaction: fixture.createTaggedTransaction(0, 30)})

	requireEntitlement(t, fixture.user.Get("/entitlement"), "active", getTimeAtDay(30))
}

func TestAppleNotificationRenewsUntaggedPurchaseAfterLapse(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	fixture.recordTransactions(createPaidTransaction(-35, -5))

	fixture.sendNotifications(appstore.Notification{Type: "DID_RENEW", Transaction: createPaidTransaction(0, 30)})

	requireEntitlement(t, fixture.user.Get("/entitlement"), "active", getTimeAtDay(30))
}

func TestAppleRefundNotificationEndsAccess(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 355)
	fixture.recordTransactions(transaction)

	fixture.sendNotifications(appstore.Notification{Type: "REFUND", Transaction: refundTransaction(transaction, -1)})

	requireEntitlement(t, fixture.user.Get("/entitlement"), "expired", getTimeAtDay(-1))
}

func TestAppleRefundNotificationAppliesToLaterSubmission(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := createPaidTransaction(-10, 355)
	fixture.sendNotifications(appstore.Notification{Type: "REFUND", Transaction: refundTransaction(transaction, -1)})

	requireEntitlementStatus(t, fixture.submitTransaction(transaction), "expired")
}

func TestAppleAccessLastsUntilGracePeriodEnds(t *testing.T) {
	t.Parallel()
	for expectedStatus, endDay := range map[api.EntitlementStatus]int{"active": 12, "expired": -1} {
		t.Run(string(expectedStatus), func(t *testing.T) {
			fixture := createAppleFixture(t)
			transaction := createTrialTransaction(-11, -4)
			fixture.recordTransactions(transaction)

			fixture.sendNotifications(createGraceNotification(transaction, endDay))

			requireEntitlement(t, fixture.user.Get("/entitlement"), expectedStatus, getTimeAtDay(endDay))
		})
	}
}

func TestAppleNewerReceiptKeepsGracePeriod(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	transaction := fixture.createTaggedTransaction(-32, -2)
	fixture.sendNotifications(createGraceNotification(transaction, 14))
	transaction.SignedDate = getTimeAtDay(0).UnixMilli()

	requireEntitlement(t, fixture.submitTransaction(transaction), "active", getTimeAtDay(14))
}

func TestAppleNotificationsGiveOneResultInAnyOrderAndWhenReplayed(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	for _, order := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}, {0, 1, 2, 2, 1, 0}} {
		buyer := fixture.withNewUser()
		unpaid, recovered := buyer.createTaggedTransaction(-35, -5), buyer.createTaggedTransaction(-3, 25)
		unpaid.OriginalTransactionID, recovered.OriginalTransactionID = fmt.Sprint(order), fmt.Sprint(order)
		notifications := []appstore.Notification{
			createGraceNotification(unpaid, 11),
			{Type: "DID_RENEW", Transaction: recovered},
			{Type: "REFUND", Transaction: refundTransaction(recovered, -1)},
		}

		for _, index := range order {
			buyer.sendNotifications(notifications[index])
		}

		requireEntitlement(t, buyer.user.Get("/entitlement"), "expired", getTimeAtDay(-1))
	}
}

func TestAppleSecondAccountObtainsPurchaseWhoseNotificationArrivesFirst(t *testing.T) {
	t.Parallel()
	first := createAppleFixture(t)
	first.recordTransactions(first.createTaggedTransaction(-40, -10))
	second := first.withNewUser()
	transaction := second.createTaggedTransaction(0, 30)
	second.sendNotifications(appstore.Notification{Type: "SUBSCRIBED", Transaction: transaction})

	requireEntitlement(t, second.submitTransaction(transaction), "active", getTimeAtDay(30))
}

func TestAppleTestNotificationIsAccepted(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)

	response := postNotification(fixture.server, fixture.signer.SignNotification(appstore.Notification{Type: "TEST"}))

	response.RequireStatus(http.StatusOK)
}

func TestAppleNotificationWithLargeCertificatesFitsBodyLimit(t *testing.T) {
	t.Parallel()
	signer := appstore.NewSigner(t, func(leaf, _ *x509.Certificate) { leaf.Subject.CommonName = strings.Repeat("a", 2500) })
	signedPayload := signer.SignNotification(appstore.Notification{Type: "SUBSCRIBED", Transaction: createPaidTransaction(0, 30)})
	require.Greater(t, len(signedPayload), 20_000)

	postNotification(startProductionBillingServer(t, signer.Config), signedPayload).RequireStatus(http.StatusOK)
}

func TestAppleNotificationOfAnotherSignerIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	notification := appstore.Notification{Type: "SUBSCRIBED", Transaction: fixture.createTaggedTransaction(0, 30)}

	response := postNotification(fixture.server, appstore.NewSigner(t).SignNotification(notification))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
	requireEntitlementStatus(t, fixture.user.Get("/entitlement"), "none")
}

func TestAppleNotificationOfAnotherAppIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createAppleFixture(t)
	notification := appstore.Notification{Type: "SUBSCRIBED", Transaction: fixture.createTaggedTransaction(0, 30)}
	notification.Transaction.BundleID = "com.example"

	response := postNotification(fixture.server, fixture.signer.SignNotification(notification))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidReceipt)
}

func TestAppleNotificationFailsWhileStoreIsUnconfigured(t *testing.T) {
	t.Parallel()

	response := postNotification(startProductionBillingServer(t, billing.Config{}), "payload")

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeStoreUnavailable)
}

package appstore

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// Notification is an event of App Store Server Notifications V2.
type Notification struct {
	// Type is the notificationType. A notification of type "TEST" has no transaction.
	Type        string
	Transaction Transaction
	// GraceExpiresAt is zero outside a billing grace period.
	GraceExpiresAt time.Time
}

// SignNotification returns the signedPayload of notification, which nests a signed transaction and renewal info.
func (s *Signer) SignNotification(notification Notification) string {
	transaction := notification.Transaction
	renewalInfo := jwt.MapClaims{
		"originalTransactionId": transaction.OriginalTransactionID,
		"productId":             transaction.ProductID,
		"environment":           transaction.Environment,
		"signedDate":            transaction.SignedDate,
	}
	if !notification.GraceExpiresAt.IsZero() {
		renewalInfo["isInBillingRetryPeriod"] = true
		renewalInfo["gracePeriodExpiresDate"] = notification.GraceExpiresAt.UnixMilli()
	}
	data := map[string]any{"bundleId": bundleID, "environment": "Production"}
	if notification.Type != "TEST" {
		data["signedTransactionInfo"] = s.SignTransaction(transaction)
		data["signedRenewalInfo"] = s.signPayload(renewalInfo)
	}
	return s.signPayload(jwt.MapClaims{
		"notificationType": notification.Type,
		"notificationUUID": uuid.NewString(),
		"version":          "2.0",
		"signedDate":       time.Now().UnixMilli(),
		"data":             data,
	})
}

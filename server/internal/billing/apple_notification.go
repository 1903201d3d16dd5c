package billing

import "time"

// appleNotification holds the fields of Apple's ResponseBodyV2DecodedPayload. Its notificationType is not read,
// because the transaction and the renewal info are the complete state after any event.
type appleNotification struct {
	appleClaims
	Data struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// appleRenewalInfo holds the fields of Apple's JWSRenewalInfoDecodedPayload.
type appleRenewalInfo struct {
	appleClaims
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

// verifyNotification returns no purchase for a notification without a transaction, such as one of type TEST.
func (v appleVerifier) verifyNotification(signedPayload string) (purchase Purchase, hasPurchase bool, err error) {
	var notification appleNotification
	if err := v.decodePayload(signedPayload, &notification); err != nil || notification.Data.SignedTransactionInfo == "" {
		return Purchase{}, false, err
	}
	if purchase, err = v.verifyTransaction(notification.Data.SignedTransactionInfo); err != nil {
		return Purchase{}, false, err
	}
	if notification.Data.SignedRenewalInfo == "" {
		return purchase, true, nil
	}
	var renewalInfo appleRenewalInfo
	if err := v.decodePayload(notification.Data.SignedRenewalInfo, &renewalInfo); err != nil {
		return Purchase{}, false, err
	}
	if renewalInfo.GracePeriodExpiresDate != 0 {
		purchase.GraceExpiresAt = new(time.UnixMilli(renewalInfo.GracePeriodExpiresDate))
	}
	return purchase, true, nil
}

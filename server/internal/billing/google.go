package billing

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// purchaseTokenPattern admits only text that is one literal URL path segment.
var purchaseTokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

// googleVerifier looks up purchase tokens in the Play Developer API.
type googleVerifier struct {
	client             playClient
	allowTestPurchases bool
}

func newGoogleVerifier(config Config) (Verifier, error) {
	if config.GooglePlayKeyFile == "" {
		return unconfiguredVerifier{variableName: "GOOGLE_PLAY_KEY_FILE"}, nil
	}
	if config.GooglePlayPackageName == "" {
		return nil, errors.New("GOOGLE_PLAY_PACKAGE_NAME is required when GOOGLE_PLAY_KEY_FILE is set")
	}
	client, err := newPlayClient(config)
	if err != nil {
		return nil, fmt.Errorf("load GOOGLE_PLAY_KEY_FILE: %w", err)
	}
	return googleVerifier{client: client, allowTestPurchases: config.AllowTestPurchases}, nil
}

// VerifyReceipt also acknowledges a new purchase, which Google otherwise refunds after three days.
func (v googleVerifier) VerifyReceipt(ctx context.Context, _ uuid.UUID, purchaseToken string) (Purchase, error) {
	if !purchaseTokenPattern.MatchString(purchaseToken) {
		return Purchase{}, fmt.Errorf("%w: purchase token does not match %s", ErrInvalidReceipt, purchaseTokenPattern)
	}
	// Taken before the request, so that a delayed response does not overwrite a newer state.
	requestedAt := time.Now()
	subscription, err := v.client.getSubscription(ctx, purchaseToken)
	if err != nil {
		return Purchase{}, err
	}
	if subscription.TestPurchase != nil && !v.allowTestPurchases {
		return Purchase{}, fmt.Errorf("%w: test purchases are not allowed", ErrInvalidReceipt)
	}
	if len(subscription.LineItems) == 0 {
		return Purchase{}, fmt.Errorf("%w: lineItems is empty", ErrInvalidReceipt)
	}
	purchase := convertSubscription(subscription, purchaseToken, requestedAt)
	if subscription.grantsAccess() && subscription.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING" {
		if err := v.client.acknowledgeSubscription(ctx, purchase.ProductID, purchaseToken); err != nil {
			return Purchase{}, err
		}
	}
	return purchase, nil
}

func convertSubscription(subscription playSubscription, purchaseToken string, now time.Time) Purchase {
	// A deferred plan change lists both products; the one in effect expires last.
	lineItem := slices.MaxFunc(subscription.LineItems, func(a, b playLineItem) int {
		return a.ExpiryTime.Compare(b.ExpiryTime)
	})
	purchase := Purchase{
		ID:         hashPurchaseToken(purchaseToken),
		BuyerID:    parseBuyerID(subscription.ExternalAccountIdentifiers.ObfuscatedExternalAccountID),
		Token:      purchaseToken,
		ProductID:  lineItem.ProductID,
		ReportedAt: now,
	}
	if subscription.isUnpaid() {
		return purchase
	}
	purchase.IsTrial = lineItem.OfferPhase.FreeTrial != nil
	purchase.ExpiresAt = &lineItem.ExpiryTime
	if !subscription.grantsAccess() && lineItem.ExpiryTime.After(now) {
		purchase.ExpiresAt = &now
	}
	if subscription.LinkedPurchaseToken != "" {
		purchase.ReplacedID = hashPurchaseToken(subscription.LinkedPurchaseToken)
	}
	return purchase
}

// hashPurchaseToken returns a key of fixed length for a token of any length.
func hashPurchaseToken(purchaseToken string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(purchaseToken)))
}

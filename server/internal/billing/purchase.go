package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

// The subscription products, which have the same IDs in both stores.
const (
	MonthlyProductID = "dilo_monthly"
	AnnualProductID  = "dilo_annual"
)

// The errors that a Verifier wraps.
var (
	ErrInvalidReceipt   = apierror.New(api.ErrorCodeInvalidReceipt, "receipt is not a valid purchase of this app")
	ErrStoreUnavailable = apierror.New(api.ErrorCodeStoreUnavailable, "store is unavailable")
)

// Purchase is the state of one subscription as its store reported it.
type Purchase struct {
	// ID identifies the subscription within its store, and is constant across renewals.
	ID string
	// ReplacedID is the ID of the purchase that this one supersedes, or empty.
	ReplacedID string
	// BuyerID is the user whom the app named to the store when buying. That account may have been deleted.
	BuyerID uuid.NullUUID
	// Token is Google's purchase token, with which the server reads later states. It is empty for other stores.
	Token     string
	ProductID string
	IsTrial   bool
	IsRevoked bool
	// ExpiresAt is the end of access, which a revocation moves earlier. It is nil until the first payment completes.
	ExpiresAt *time.Time
	// GraceExpiresAt extends access while Apple retries a failed renewal, unless the purchase is revoked.
	GraceExpiresAt *time.Time
	// PeriodStartedAt, then ReportedAt, order the states of one subscription. PeriodStartedAt is zero
	// for a store that only reports the current billing period.
	PeriodStartedAt time.Time
	ReportedAt      time.Time
}

// parseBuyerID returns NULL for a purchase without a tag, such as one made outside the app.
func parseBuyerID(tag string) uuid.NullUUID {
	buyerID, err := uuid.Parse(tag)
	return uuid.NullUUID{UUID: buyerID, Valid: err == nil}
}

// Verifier authenticates the receipts of one store.
type Verifier interface {
	// VerifyReceipt returns the purchase for a receipt that userID submitted.
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Purchase, error)
}

// Verifiers holds the verifier of each supported store.
type Verifiers map[api.Store]Verifier

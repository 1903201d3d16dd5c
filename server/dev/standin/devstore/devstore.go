// Package devstore is the store "dev", whose receipt is the entitlement status to grant.
package devstore

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/billing"
)

const (
	trialDays = 7
	// otherAccountReceipt stands for a purchase that belongs to another user.
	otherAccountReceipt = "otherAccount"
)

// Verifier is a billing.Verifier that gives each user one purchase, which every receipt overwrites.
type Verifier struct{}

// VerifyReceipt returns a purchase that results in the status named by receipt.
func (Verifier) VerifyReceipt(_ context.Context, userID uuid.UUID, receipt string) (billing.Purchase, error) {
	now := time.Now()
	purchase := billing.Purchase{ID: userID.String(), ProductID: billing.AnnualProductID, ReportedAt: now}
	switch api.EntitlementStatus(receipt) {
	case api.EntitlementStatusNone:
		purchase.ExpiresAt = nil
	case api.EntitlementStatusTrial:
		purchase.IsTrial = true
		purchase.ExpiresAt = new(now.AddDate(0, 0, trialDays))
	case api.EntitlementStatusActive:
		purchase.ExpiresAt = new(now.AddDate(1, 0, 0))
	case api.EntitlementStatusExpired:
		purchase.ExpiresAt = new(now.AddDate(0, 0, -1))
	case otherAccountReceipt:
		return billing.Purchase{}, billing.ErrPurchaseAlreadyLinked
	default:
		return billing.Purchase{}, fmt.Errorf("%w: expected none, trial, active, expired or otherAccount", billing.ErrInvalidReceipt)
	}
	return purchase, nil
}

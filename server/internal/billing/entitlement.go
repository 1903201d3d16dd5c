// Package billing verifies store purchases and derives each user's entitlement from them.
package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
)

// The limits of a user without a subscription.
const (
	FreeOwnWordCount = 3
	TrialCallMinutes = 3
)

// Entitlement is a user's subscription state at the time of the query.
type Entitlement struct {
	Status    api.EntitlementStatus
	ProductID string
	ExpiresAt *time.Time
}

// GetEntitlement returns the entitlement of userID. db may be a transaction.
func GetEntitlement(ctx context.Context, db *gorm.DB, userID uuid.UUID) (Entitlement, error) {
	var entitlements []Entitlement
	if err := db.WithContext(ctx).Where("user_id = ?", userID).Find(&entitlements).Error; err != nil {
		return Entitlement{}, fmt.Errorf("get entitlement of user %s: %w", userID, err)
	}
	if len(entitlements) == 0 {
		return Entitlement{Status: api.EntitlementStatusNone}, nil
	}
	return entitlements[0], nil
}

// HasSubscription reports whether the status of userID is trial or active. db may be a transaction.
func HasSubscription(ctx context.Context, db *gorm.DB, userID uuid.UUID) (bool, error) {
	entitlement, err := GetEntitlement(ctx, db, userID)
	if err != nil {
		return false, err
	}
	return entitlement.Status == api.EntitlementStatusTrial || entitlement.Status == api.EntitlementStatusActive, nil
}

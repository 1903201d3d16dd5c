package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// The limits of a user without a subscription.
const (
	FreeOwnWordCount = 3
	TrialCallMinutes = 3
)

// GetFreeCollectionID returns the built-in collection that userID may study without a subscription,
// or nil before their first enrollment.
func GetFreeCollectionID(ctx context.Context, db *gorm.DB, userID uuid.UUID) (*uuid.UUID, error) {
	var user struct{ FreeCollectionID *uuid.UUID }
	err := db.WithContext(ctx).Raw("SELECT free_collection_id FROM users WHERE id = ?", userID).Scan(&user).Error
	if err != nil {
		return nil, fmt.Errorf("get free collection of user %s: %w", userID, err)
	}
	return user.FreeCollectionID, nil
}

// Package quota counts what each user stores, so that a limit needs no scan of their rows.
package quota

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Quota is the maximum amount of a resource that one user may store.
type Quota struct {
	Resource  string
	MaxAmount int
}

// Usage holds the stored amounts of one user, and the additions that Save has yet to write.
type Usage struct {
	userID        uuid.UUID
	storedAmounts map[string]int
	addedAmounts  map[string]int
}

// LoadUsage returns the usage of userID. Quotas are exact when db holds the user's lock.
func LoadUsage(db *gorm.DB, userID uuid.UUID) (Usage, error) {
	var rows []struct {
		Resource string
		Amount   int
	}
	if err := db.Table("quota_usage").Find(&rows, "user_id = ?", userID).Error; err != nil {
		return Usage{}, fmt.Errorf("load quota usage of user %s: %w", userID, err)
	}
	usage := Usage{userID: userID, storedAmounts: map[string]int{}, addedAmounts: map[string]int{}}
	for _, row := range rows {
		usage.storedAmounts[row.Resource] = row.Amount
	}
	return usage, nil
}

// HasReached reports whether the user may add nothing more to quota.
func (u Usage) HasReached(quota Quota) bool {
	return u.storedAmounts[quota.Resource]+u.addedAmounts[quota.Resource] >= quota.MaxAmount
}

// AddAmount counts amount toward quota.
func (u Usage) AddAmount(quota Quota, amount int) {
	u.addedAmounts[quota.Resource] += amount
}

// Save writes the additions. It must be called once.
func (u Usage) Save(db *gorm.DB) error {
	for resource, amount := range u.addedAmounts {
		err := db.Exec(`INSERT INTO quota_usage (user_id, resource, amount) VALUES (?, ?, ?)
			ON CONFLICT (user_id, resource) DO UPDATE SET amount = quota_usage.amount + excluded.amount`, u.userID, resource, amount).Error
		if err != nil {
			return fmt.Errorf("add %d to %s of user %s: %w", amount, resource, u.userID, err)
		}
	}
	return nil
}

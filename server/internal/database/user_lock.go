package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

// ErrUserDeleted makes the app erase its copy of the account.
var ErrUserDeleted = apierror.New(api.ErrorCodeUnauthorized, "account was deleted")

// UserTx is a transaction that holds the row lock of one user.
type UserTx struct {
	*gorm.DB
	UserID uuid.UUID
}

// WithUserLock runs write in a transaction that holds the user's row lock. Transactions of one user run one at a
// time on all instances, so a limit checked inside write holds, and change numbers commit in ascending order.
func WithUserLock(ctx context.Context, db *gorm.DB, userID uuid.UUID, write func(tx UserTx) error) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Unlike FOR UPDATE, this lock does not block inserts that only reference the user.
		result := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", userID)
		if result.Error != nil {
			return fmt.Errorf("lock user %s: %w", userID, result.Error)
		}
		if result.RowsAffected == 0 {
			return ErrUserDeleted
		}
		return write(UserTx{DB: tx, UserID: userID})
	})
}

// ReserveChangeNumbers advances the user's change counter by count and returns the first reserved number.
// Each changed row stores a number of its own in its change_number column.
func (tx UserTx) ReserveChangeNumbers(count int) (int64, error) {
	var lastNumber int64
	err := tx.Raw("UPDATE users SET change_counter = change_counter + ? WHERE id = ? RETURNING change_counter",
		count, tx.UserID).Scan(&lastNumber).Error
	if err != nil {
		return 0, fmt.Errorf("reserve %d change numbers: %w", count, err)
	}
	return lastNumber - int64(count) + 1, nil
}

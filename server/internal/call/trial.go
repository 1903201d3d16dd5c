package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/database"
)

var errTrialCallSpent = apierror.New(api.ErrorCodeSubscriptionRequired, "trial call is spent; further calls require a subscription")

// A trial call is spent at its first learner turn or used word.
const spentTrialCallsQuery = `
	SELECT status FROM calls
	WHERE user_id = ? AND is_trial AND (
		EXISTS (SELECT FROM call_turns WHERE call_id = calls.id AND speaker = 'user')
		OR EXISTS (SELECT FROM call_used_words WHERE call_id = calls.id)
	)`

// IsTrialCallAvailable reports whether userID has spent no trial call, or only one that failed.
// An unfinished call counts as failed, because a new call fails it. db may be a transaction.
func IsTrialCallAvailable(ctx context.Context, db *gorm.DB, userID uuid.UUID) (bool, error) {
	var statuses []api.CallStatus
	if err := db.WithContext(ctx).Raw(spentTrialCallsQuery, userID).Scan(&statuses).Error; err != nil {
		return false, fmt.Errorf("list spent trial calls of user %s: %w", userID, err)
	}
	isRetry := len(statuses) == 1 && statuses[0] != api.CallStatusEnded
	return len(statuses) == 0 || isRetry, nil
}

// applyEntitlement turns the call of a non-subscriber into the trial call, or refuses it.
func applyEntitlement(ctx context.Context, tx database.UserTx, row *callRow) error {
	hasSubscription, err := billing.HasSubscription(ctx, tx.DB, tx.UserID)
	if err != nil || hasSubscription {
		return err
	}
	isAvailable, err := IsTrialCallAvailable(ctx, tx.DB, tx.UserID)
	if err != nil {
		return err
	}
	if !isAvailable {
		return errTrialCallSpent
	}
	row.IsTrial, row.LengthMinutes = true, billing.TrialCallMinutes
	return nil
}

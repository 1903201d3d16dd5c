package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/jobs"
)

// RecheckPurchasesTask reads the current state of the Google purchases that are due for it.
const RecheckPurchasesTask = "billing:recheck-purchases"

const (
	recheckTaskInterval   = time.Minute
	maxRecheckCountPerRun = 200
)

type duePurchase struct {
	UserID        uuid.UUID
	PurchaseToken string
}

// RegisterTasks makes worker follow the renewals, refunds and grace periods of Google purchases.
func (s *Service) RegisterTasks(worker *jobs.Worker) error {
	return worker.ScheduleTask(RecheckPurchasesTask, recheckTaskInterval, s.recheckPurchases)
}

// recheckPurchases stops at the first failure, so that an outage of Google Play does not occupy the worker.
func (s *Service) recheckPurchases(ctx context.Context) error {
	for range maxRecheckCountPerRun {
		purchase, isFound, err := s.claimDuePurchase(ctx)
		if err != nil || !isFound {
			return err
		}
		err = s.SubmitPurchase(ctx, purchase.UserID, api.StoreGoogle, purchase.PurchaseToken)
		// Google Play invalidates a token 60 days after its subscription ends.
		if err != nil && !errors.Is(err, ErrInvalidReceipt) {
			return fmt.Errorf("recheck Google purchase of user %s: %w", purchase.UserID, err)
		}
	}
	return nil
}

// claimDuePurchase sets checked_at first, so that instances share the work and a failing purchase blocks no other.
// A paused subscription can resume three months after its expiry.
func (s *Service) claimDuePurchase(ctx context.Context) (purchase duePurchase, isFound bool, err error) {
	result := s.options.DB.WithContext(ctx).Raw(`
		UPDATE purchases SET checked_at = now()
		WHERE (store, id) = (
			SELECT store, id FROM purchases
			WHERE purchase_token <> '' AND user_id IS NOT NULL AND NOT is_replaced
				AND expires_at > now() - interval '100 days'
				AND checked_at < now() - CASE
					WHEN expires_at BETWEEN now() - interval '1 day' AND now() + interval '1 hour' THEN interval '10 minutes'
					ELSE interval '6 hours'
				END
			ORDER BY checked_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING user_id, purchase_token`).Scan(&purchase)
	if result.Error != nil {
		return duePurchase{}, false, fmt.Errorf("claim a Google purchase to recheck: %w", result.Error)
	}
	return purchase, result.RowsAffected > 0, nil
}

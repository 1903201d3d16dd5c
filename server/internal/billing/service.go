package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

// Service records verified purchases.
type Service struct {
	db        *gorm.DB
	verifiers Verifiers
}

// NewService returns a Service that accepts receipts only for the stores in verifiers.
func NewService(db *gorm.DB, verifiers Verifiers) *Service {
	return &Service{db: db, verifiers: verifiers}
}

// SubmitPurchase verifies receipt and links its purchase to userID. Receipts may be replayed in any order.
func (s *Service) SubmitPurchase(ctx context.Context, userID uuid.UUID, store api.Store, receipt string) error {
	verifier, isSupported := s.verifiers[store]
	if !isSupported {
		return apierror.New(api.ErrorCodeInvalidReceipt, "this server does not accept store %q", store)
	}
	purchase, err := verifier.VerifyReceipt(ctx, userID, receipt)
	if err != nil {
		return err
	}
	if purchase.ProductID != MonthlyProductID && purchase.ProductID != AnnualProductID {
		return fmt.Errorf("%w: unknown product ID %q", ErrInvalidReceipt, purchase.ProductID)
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := linkPurchase(tx, store, purchase.ID, userID); err != nil {
			return err
		}
		if purchase.ReplacedID != "" {
			if err := markPurchaseReplaced(tx, store, purchase.ReplacedID); err != nil {
				return err
			}
		}
		return updatePurchaseIfNewer(tx, store, purchase)
	})
}

// linkPurchase is one upsert, so that only one of several concurrent users obtains the purchase.
func linkPurchase(tx *gorm.DB, store api.Store, purchaseID string, userID uuid.UUID) error {
	result := tx.Exec(`
		INSERT INTO purchases (store, id, user_id) VALUES (?, ?, ?)
		ON CONFLICT (store, id) DO UPDATE SET user_id = excluded.user_id
		WHERE purchases.user_id IS NULL OR purchases.user_id = excluded.user_id`,
		store, purchaseID, userID)
	if result.Error != nil {
		return fmt.Errorf("link %s purchase to user %s: %w", store, userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.New(api.ErrorCodePurchaseAlreadyLinked, "purchase is linked to another account")
	}
	return nil
}

// markPurchaseReplaced inserts a missing row, because the replaced receipt may be submitted later.
func markPurchaseReplaced(tx *gorm.DB, store api.Store, purchaseID string) error {
	err := tx.Exec(`
		INSERT INTO purchases (store, id, is_replaced) VALUES (?, ?, true)
		ON CONFLICT (store, id) DO UPDATE SET is_replaced = true`,
		store, purchaseID).Error
	if err != nil {
		return fmt.Errorf("mark %s purchase as replaced: %w", store, err)
	}
	return nil
}

func updatePurchaseIfNewer(tx *gorm.DB, store api.Store, purchase Purchase) error {
	err := tx.Table("purchases").
		Where("store = ? AND id = ?", store, purchase.ID).
		Where("(period_started_at, reported_at) < (?, ?)", purchase.PeriodStartedAt, purchase.ReportedAt).
		Updates(map[string]any{
			"product_id":        purchase.ProductID,
			"is_trial":          purchase.IsTrial,
			"expires_at":        purchase.ExpiresAt,
			"period_started_at": purchase.PeriodStartedAt,
			"reported_at":       purchase.ReportedAt,
		}).Error
	if err != nil {
		return fmt.Errorf("update %s purchase: %w", store, err)
	}
	return nil
}

package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

// ErrPurchaseAlreadyLinked reports a valid receipt whose purchase belongs to another user.
var ErrPurchaseAlreadyLinked = apierror.New(api.ErrorCodePurchaseAlreadyLinked, "purchase is linked to another account")

// Options holds the dependencies of a Service.
type Options struct {
	DB        *gorm.DB
	Verifiers Verifiers
}

// Service records verified purchases.
type Service struct {
	options Options
}

// NewService returns a Service that accepts receipts only for the stores in options.Verifiers.
func NewService(options Options) *Service {
	return &Service{options: options}
}

// SubmitPurchase verifies and records receipt, even if its purchase belongs to a user other than userID.
// Receipts may be replayed in any order.
func (s *Service) SubmitPurchase(ctx context.Context, userID uuid.UUID, store api.Store, receipt string) error {
	verifier, isSupported := s.options.Verifiers[store]
	if !isSupported {
		return apierror.New(api.ErrorCodeInvalidReceipt, "this server does not accept store %q", store)
	}
	purchase, err := verifier.VerifyReceipt(ctx, userID, receipt)
	if err != nil {
		return err
	}
	if err := s.recordPurchase(ctx, store, purchase, uuid.NullUUID{UUID: userID, Valid: true}); err != nil {
		return err
	}
	return s.requireOwner(ctx, store, purchase.ID, userID)
}

// RecordAppleNotification verifies and records an App Store Server Notification. Like receipts, notifications may be
// replayed in any order.
func (s *Service) RecordAppleNotification(ctx context.Context, signedPayload string) error {
	verifier, isConfigured := s.options.Verifiers[api.StoreApple].(appleVerifier)
	if !isConfigured {
		return errStoreNotConfigured
	}
	purchase, hasPurchase, err := verifier.verifyNotification(signedPayload)
	if err != nil || !hasPurchase {
		return err
	}
	return s.recordPurchase(ctx, api.StoreApple, purchase, uuid.NullUUID{})
}

func (s *Service) recordPurchase(ctx context.Context, store api.Store, purchase Purchase, submitterID uuid.NullUUID) error {
	if purchase.ProductID != MonthlyProductID && purchase.ProductID != AnnualProductID {
		return fmt.Errorf("%w: unknown product ID %q", ErrInvalidReceipt, purchase.ProductID)
	}
	return s.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := linkPurchase(tx, store, purchase, submitterID); err != nil {
			return err
		}
		if purchase.ReplacedID != "" {
			if err := markPurchaseReplaced(tx, store, purchase.ReplacedID); err != nil {
				return err
			}
		}
		if purchase.GraceExpiresAt != nil {
			if err := extendGracePeriod(tx, store, purchase); err != nil {
				return err
			}
		}
		return updatePurchaseIfNewer(tx, store, purchase)
	})
}

func (s *Service) requireOwner(ctx context.Context, store api.Store, purchaseID string, userID uuid.UUID) error {
	var rowCount int64
	err := s.options.DB.WithContext(ctx).Table("purchases").
		Where("store = ? AND id = ? AND user_id = ?", store, purchaseID, userID).Count(&rowCount).Error
	if err != nil {
		return fmt.Errorf("find owner of %s purchase: %w", store, err)
	}
	if rowCount == 0 {
		return ErrPurchaseAlreadyLinked
	}
	return nil
}

// linkPurchase gives a purchase that has no user, or that restarts after a lapse, to its buyer or else its submitter.
// It is one upsert, so that only one of several concurrent users obtains the purchase.
func linkPurchase(tx *gorm.DB, store api.Store, purchase Purchase, submitterID uuid.NullUUID) error {
	err := tx.Exec(`
		INSERT INTO purchases (store, id, user_id) VALUES (?, ?, coalesce((SELECT id FROM users WHERE id = ?), ?))
		ON CONFLICT (store, id) DO UPDATE SET user_id = coalesce(excluded.user_id, purchases.user_id)
		WHERE purchases.user_id IS NULL OR purchases.access_ends_at < ?`,
		store, purchase.ID, purchase.BuyerID, submitterID, purchase.PeriodStartedAt).Error
	if err != nil {
		return fmt.Errorf("link %s purchase: %w", store, err)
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

// extendGracePeriod ignores the order of states, because a newer receipt omits the grace period of a notification.
func extendGracePeriod(tx *gorm.DB, store api.Store, purchase Purchase) error {
	err := tx.Exec("UPDATE purchases SET grace_expires_at = greatest(grace_expires_at, ?) WHERE store = ? AND id = ?",
		purchase.GraceExpiresAt, store, purchase.ID).Error
	if err != nil {
		return fmt.Errorf("extend grace period of %s purchase: %w", store, err)
	}
	return nil
}

func updatePurchaseIfNewer(tx *gorm.DB, store api.Store, purchase Purchase) error {
	err := tx.Table("purchases").
		Where("store = ? AND id = ?", store, purchase.ID).
		Where("(period_started_at, reported_at) < (?, ?)", purchase.PeriodStartedAt, purchase.ReportedAt).
		Updates(map[string]any{
			"user_id":           gorm.Expr("coalesce((SELECT id FROM users WHERE id = ?), user_id)", purchase.BuyerID),
			"purchase_token":    purchase.Token,
			"product_id":        purchase.ProductID,
			"is_trial":          purchase.IsTrial,
			"is_revoked":        purchase.IsRevoked,
			"expires_at":        purchase.ExpiresAt,
			"period_started_at": purchase.PeriodStartedAt,
			"reported_at":       purchase.ReportedAt,
			"checked_at":        gorm.Expr("now()"),
		}).Error
	if err != nil {
		return fmt.Errorf("update %s purchase: %w", store, err)
	}
	return nil
}

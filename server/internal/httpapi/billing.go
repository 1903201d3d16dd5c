package httpapi

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/vocabulary"
)

// BillingHandler serves /entitlement and the notifications of the App Store.
type BillingHandler struct {
	DB         *gorm.DB
	Billing    *billing.Service
	Vocabulary *vocabulary.Store
}

// GetEntitlement serves GET /entitlement.
func (h BillingHandler) GetEntitlement(ctx context.Context, _ api.GetEntitlementRequestObject) (api.GetEntitlementResponseObject, error) {
	entitlement, err := h.loadEntitlement(ctx, getCurrentUser(ctx).ID)
	return api.GetEntitlement200JSONResponse(entitlement), err
}

// SubmitPurchase serves POST /entitlement/purchases.
func (h BillingHandler) SubmitPurchase(ctx context.Context, request api.SubmitPurchaseRequestObject) (api.SubmitPurchaseResponseObject, error) {
	userID := getCurrentUser(ctx).ID
	if err := h.Billing.SubmitPurchase(ctx, userID, request.Body.Store, request.Body.Receipt); err != nil {
		return nil, err
	}
	entitlement, err := h.loadEntitlement(ctx, userID)
	return api.SubmitPurchase200JSONResponse(entitlement), err
}

// ReceiveAppStoreNotification serves POST /app-store/notifications. Apple's signature authenticates the request.
func (h BillingHandler) ReceiveAppStoreNotification(ctx context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	return api.ReceiveAppStoreNotification200Response{}, h.Billing.RecordAppleNotification(ctx, request.Body.SignedPayload)
}

func (h BillingHandler) loadEntitlement(ctx context.Context, userID uuid.UUID) (api.Entitlement, error) {
	entitlement, err := billing.GetEntitlement(ctx, h.DB, userID)
	if err != nil {
		return api.Entitlement{}, err
	}
	freeCollectionID, err := h.Vocabulary.GetFreeCollectionID(ctx, userID)
	if err != nil {
		return api.Entitlement{}, err
	}
	isTrialCallAvailable, err := call.IsTrialCallAvailable(ctx, h.DB, userID)
	if err != nil {
		return api.Entitlement{}, err
	}
	return api.Entitlement{
		Status:               entitlement.Status,
		ProductID:            entitlement.ProductID,
		ExpiresAt:            entitlement.ExpiresAt,
		FreeLimits:           api.FreeLimits{OwnWordCount: billing.FreeOwnWordCount, TrialCallMinutes: billing.TrialCallMinutes},
		FreeCollectionID:     freeCollectionID,
		IsTrialCallAvailable: isTrialCallAvailable,
	}, nil
}

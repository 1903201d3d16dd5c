package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// BillingHandler serves /entitlement.
type BillingHandler struct{}

// GetEntitlement is not implemented yet.
func (BillingHandler) GetEntitlement(context.Context, api.GetEntitlementRequestObject) (api.GetEntitlementResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// SubmitPurchase is not implemented yet.
func (BillingHandler) SubmitPurchase(context.Context, api.SubmitPurchaseRequestObject) (api.SubmitPurchaseResponseObject, error) {
	return nil, errors.ErrUnsupported
}

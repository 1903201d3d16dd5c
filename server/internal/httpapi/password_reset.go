package httpapi

import (
	"context"

	"dilo.app/server/api"
)

// RequestPasswordReset serves POST /auth/password-reset.
func (h AccountHandler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, *request.Body)
}

// ConfirmPasswordReset serves POST /auth/password-reset/confirm.
func (h AccountHandler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	session, err := h.Accounts.ConfirmPasswordReset(ctx, *request.Body)
	return api.ConfirmPasswordReset200JSONResponse(session), err
}

package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// RequestPasswordReset is not implemented yet.
func (AccountHandler) RequestPasswordReset(context.Context, api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// ConfirmPasswordReset is not implemented yet.
func (AccountHandler) ConfirmPasswordReset(context.Context, api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	return nil, errors.ErrUnsupported
}

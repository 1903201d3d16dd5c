package httpapi

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/audio"
)

// AccountHandler serves /auth and /me.
type AccountHandler struct {
	Accounts *account.Service
	Audio    *audio.Service
}

// SignUp serves POST /auth/sign-up.
func (h AccountHandler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.Accounts.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// SignIn serves POST /auth/sign-in.
func (h AccountHandler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := h.Accounts.SignIn(ctx, *request.Body)
	return api.SignIn200JSONResponse(session), err
}

// RefreshSession serves POST /auth/refresh.
func (h AccountHandler) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, getBearerToken(ctx))
	return api.RefreshSession200JSONResponse(session), err
}

// SignOut serves POST /auth/sign-out.
func (h AccountHandler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.SignOut(ctx, getBearerToken(ctx))
}

// GetUser serves GET /me.
func (AccountHandler) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	return api.GetUser200JSONResponse(getCurrentUser(ctx)), nil
}

// UpdateUser serves PATCH /me.
func (h AccountHandler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateUser(ctx, getCurrentUser(ctx).ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

// DeleteUser serves DELETE /me. A running call stops at its next heartbeat, which finds the call's row gone.
func (h AccountHandler) DeleteUser(ctx context.Context, _ api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	userID := getCurrentUser(ctx).ID
	if err := h.Accounts.DeleteUser(ctx, userID); err != nil {
		return nil, err
	}
	h.Audio.DeleteUserAudio(ctx, userID)
	return api.DeleteUser204Response{}, nil
}

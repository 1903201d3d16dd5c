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
func (handler AccountHandler) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := handler.Accounts.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// SignIn serves POST /auth/sign-in.
func (handler AccountHandler) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := handler.Accounts.SignIn(ctx, *request.Body)
	return api.SignIn200JSONResponse(session), err
}

// RefreshSession serves POST /auth/refresh.
func (handler AccountHandler) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := handler.Accounts.RefreshSession(ctx, getBearerToken(ctx))
	return api.RefreshSession200JSONResponse(session), err
}

// SignOut serves POST /auth/sign-out.
func (handler AccountHandler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, handler.Accounts.SignOut(ctx, getBearerToken(ctx))
}

// GetUser serves GET /me.
func (AccountHandler) GetUser(ctx context.Context, _ api.GetUserRequestObject) (api.GetUserResponseObject, error) {
	return api.GetUser200JSONResponse(getCurrentUser(ctx)), nil
}

// UpdateUser serves PATCH /me.
func (handler AccountHandler) UpdateUser(ctx context.Context, request api.UpdateUserRequestObject) (api.UpdateUserResponseObject, error) {
	user, err := handler.Accounts.UpdateUser(ctx, getCurrentUser(ctx).ID, *request.Body)
	return api.UpdateUser200JSONResponse(user), err
}

// DeleteUser serves DELETE /me. A running call stops at its next heartbeat, which finds the call's row gone.
func (handler AccountHandler) DeleteUser(ctx context.Context, _ api.DeleteUserRequestObject) (api.DeleteUserResponseObject, error) {
	userID := getCurrentUser(ctx).ID
	if err := handler.Accounts.DeleteUser(ctx, userID); err != nil {
		return nil, err
	}
	handler.Audio.DeleteUserAudio(ctx, userID)
	return api.DeleteUser204Response{}, nil
}

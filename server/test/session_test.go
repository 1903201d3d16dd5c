package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/test/apitest"
)

// signSessionToken returns a token without a session ID, as release 1.0 issued.
func signSessionToken(t *testing.T, user apitest.User, method jwt.SigningMethod, key any, lifetime time.Duration) string {
	claims := jwt.RegisteredClaims{Subject: user.ID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(lifetime))}
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestInvalidTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	for name, token := range map[string]string{
		"malformed":    "not-a-token",
		"expired":      signSessionToken(t, user, jwt.SigningMethodHS256, []byte(server.Config.JWTSecret), -time.Minute),
		"other secret": signSessionToken(t, user, jwt.SigningMethodHS256, []byte("another-secret-of-at-least-32-bytes"), time.Hour),
		"unsigned":     signSessionToken(t, user, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, time.Hour),
	} {
		assert.Equal(t, http.StatusUnauthorized, server.WithToken(token).Get("/me").Status, name)
	}
}

func TestRefreshReturnsTokenWithLaterExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	oldToken := signSessionToken(t, server.CreateUser(), jwt.SigningMethodHS256, []byte(server.Config.JWTSecret), time.Hour)

	session := apitest.Decode[api.Session](server.WithToken(oldToken).Post("/auth/refresh", nil), http.StatusOK)

	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(session.Token, &claims)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(60*24*time.Hour), claims.ExpiresAt.Time, time.Hour)
	server.WithToken(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesEveryTokenOfTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	for name, firstToken := range map[string]string{
		"current":     user.Token,
		"release 1.0": signSessionToken(t, user, jwt.SigningMethodHS256, []byte(server.Config.JWTSecret), time.Hour),
	} {
		refreshedToken := apitest.Decode[api.Session](server.WithToken(firstToken).Post("/auth/refresh", nil), http.StatusOK).Token

		server.WithToken(refreshedToken).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

		assert.Equal(t, http.StatusUnauthorized, server.WithToken(firstToken).Get("/me").Status, name)
		assert.Equal(t, http.StatusUnauthorized, server.WithToken(refreshedToken).Get("/me").Status, name)
	}
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	otherSession := server.SignIn(user.Email, apitest.Password)

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	otherSession.Get("/me").RequireStatus(http.StatusOK)
}

func TestRevocationIsDeletedOnlyAfterItsTokensExpire(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateUser().Post("/auth/sign-out", nil)
	require.NoError(t, server.App.DB.Exec("UPDATE revoked_sessions SET revoked_at = now() - interval '61 days'").Error)
	user := server.CreateUser()
	user.Post("/auth/sign-out", nil)

	runPeriodicTask(t, server, account.DeleteExpiredRowsTask)

	var userIDs []string
	require.NoError(t, server.App.DB.Table("revoked_sessions").Pluck("user_id", &userIDs).Error)
	assert.Equal(t, []string{user.ID.String()}, userIDs)
}

func TestSignOutEndsRunningCall(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	call := startCall(t, user)
	call.completeTextTurn("Hola")

	user.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.EndReasonUserEnded, call.readEndReason())
}

func TestPasswordResetEndsRunningCall(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	call := startCall(t, user)
	call.completeTextTurn("Hola")

	confirmPasswordReset(server, user.Email, receiveResetCode(server, user.Email)).RequireStatus(http.StatusOK)

	assert.Equal(t, api.EndReasonUserEnded, call.readEndReason())
}

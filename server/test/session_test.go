package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

func signSessionToken(t *testing.T, user apitest.User, method jwt.SigningMethod, key any, lifetime time.Duration) string {
	claims := jwt.RegisteredClaims{Subject: user.ID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(lifetime))}
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestInvalidTokenIsRefused(t *testing.T) {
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
	server := apitest.StartServer(t)
	oldToken := signSessionToken(t, server.CreateUser(), jwt.SigningMethodHS256, []byte(server.Config.JWTSecret), time.Hour)

	session := apitest.Decode[api.Session](server.WithToken(oldToken).Post("/auth/refresh", nil), http.StatusOK)

	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(session.Token, &claims)
	require.NoError(t, err)
	assert.WithinDuration(t, time.Now().Add(60*24*time.Hour), claims.ExpiresAt.Time, time.Hour)
	server.WithToken(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

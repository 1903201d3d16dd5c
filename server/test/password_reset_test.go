package test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

const replacementPassword = "replacement-password"

func requestPasswordReset(server *apitest.Server, email string) apitest.Response {
	return server.Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func receiveResetCode(server *apitest.Server, email string) string {
	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)
	return regexp.MustCompile(`\b\d{6}\b`).FindString(server.WaitForMail().Body)
}

func confirmPasswordReset(server *apitest.Server, email, code string) apitest.Response {
	return server.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: email, Code: code, Password: replacementPassword})
}

func TestResetCodeReplacesPassword(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateUser()

	confirmPasswordReset(server, user.Email, receiveResetCode(server, user.Email)).RequireStatus(http.StatusOK)

	assert.Equal(t, user.User, server.SignIn(user.Email, replacementPassword).User)
	server.Post("/auth/sign-in", api.Credentials{Email: user.Email, Password: apitest.Password}).RequireStatus(http.StatusUnauthorized)
}

func TestPasswordResetRevokesOnlyEarlierTokens(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateUser()

	session := apitest.Decode[api.Session](confirmPasswordReset(server, user.Email, receiveResetCode(server, user.Email)), http.StatusOK)

	user.Post("/auth/refresh", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	server.WithToken(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestResetRequestAnswersUnknownEmailLikeKnownEmail(t *testing.T) {
	server := apitest.StartServer(t)

	requestPasswordReset(server, "unknown@dilo.test").RequireStatus(http.StatusNoContent)
	requestPasswordReset(server, server.CreateUser().Email).RequireStatus(http.StatusNoContent)
}

func TestResetMailUsesInterfaceLanguage(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateUser()
	user.Patch("/me", api.UserPatch{InterfaceLang: new(api.TargetLanguageEs)})

	requestPasswordReset(server, user.Email)

	message := server.WaitForMail()
	assert.Equal(t, user.Email, message.Recipient)
	assert.Contains(t, message.Subject, "contraseña")
}

func TestResetCodeWorksOnce(t *testing.T) {
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	code := receiveResetCode(server, email)
	confirmPasswordReset(server, email, code).RequireStatus(http.StatusOK)

	confirmPasswordReset(server, email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func TestResetCodeDoesNotWorkForAnotherEmail(t *testing.T) {
	server := apitest.StartServer(t)
	code := receiveResetCode(server, server.CreateUser().Email)

	for _, email := range []string{server.CreateUser().Email, "unknown@dilo.test"} {
		confirmPasswordReset(server, email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
	}
}

func TestResetCodeAllowsFiveAttempts(t *testing.T) {
	server := apitest.StartServer(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		email := server.CreateUser().Email
		code := receiveResetCode(server, email)

		runInParallel(failureCount, func(int) { confirmPasswordReset(server, email, "incorrect") })

		confirmPasswordReset(server, email, code).RequireStatus(expectedStatus)
	}
}

func TestNewResetCodeRestoresAttempts(t *testing.T) {
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	receiveResetCode(server, email)
	runInParallel(5, func(int) { confirmPasswordReset(server, email, "incorrect") })

	confirmPasswordReset(server, email, receiveResetCode(server, email)).RequireStatus(http.StatusOK)
}

func TestExpiredResetCodeIsRefused(t *testing.T) {
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	code := receiveResetCode(server, email)

	require.NoError(t, server.App.DB.Exec("UPDATE password_resets SET expires_at = expires_at - interval '15 minutes'").Error)

	confirmPasswordReset(server, email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

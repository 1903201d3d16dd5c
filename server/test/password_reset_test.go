package test

import (
	"net/http"
	"regexp"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/mailsink"
	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
)

const replacementPassword = "replacement-password"

func requestPasswordReset(server *apitest.Server, email string) apitest.Response {
	return server.Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func receiveResetCode(server *apitest.Server, email string) string {
	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)
	return waitForResetCode(server)
}

func waitForResetCode(server *apitest.Server) string {
	return regexp.MustCompile(`\b\d{6}\b`).FindString(server.WaitForMail().Body)
}

func confirmPasswordReset(server *apitest.Server, email, code string) apitest.Response {
	return server.Post("/auth/password-reset/confirm", api.PasswordResetConfirmation{Email: email, Code: code, Password: replacementPassword})
}

// startPasswordReset requests a code under a new reset ID, and returns its valid confirmation.
func startPasswordReset(server *apitest.Server, email string) api.PasswordResetConfirmation {
	resetID := uuid.New()
	server.Post("/auth/password-reset", api.PasswordResetRequest{Email: email, ResetID: resetID}).RequireStatus(http.StatusNoContent)
	return api.PasswordResetConfirmation{Email: email, ResetID: resetID, Code: waitForResetCode(server), Password: replacementPassword}
}

func TestResetCodeReplacesPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	confirmPasswordReset(server, user.Email, receiveResetCode(server, user.Email)).RequireStatus(http.StatusOK)

	assert.Equal(t, user.User, server.SignIn(user.Email, replacementPassword).User)
	server.Post("/auth/sign-in", api.Credentials{Email: user.Email, Password: apitest.Password}).RequireStatus(http.StatusUnauthorized)
}

func TestPasswordResetRevokesOnlyEarlierTokens(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	session := apitest.Decode[api.Session](confirmPasswordReset(server, user.Email, receiveResetCode(server, user.Email)), http.StatusOK)

	user.Post("/auth/refresh", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	server.WithToken(session.Token).Get("/me").RequireStatus(http.StatusOK)
}

func TestResetRequestAnswersUnknownEmailLikeKnownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	requestPasswordReset(server, "unknown@dilo.test").RequireStatus(http.StatusNoContent)
	requestPasswordReset(server, server.CreateUser().Email).RequireStatus(http.StatusNoContent)
}

func TestResetMailUsesInterfaceLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	user.Patch("/me", api.UserPatch{InterfaceLang: new(api.TargetLanguageEs)})

	requestPasswordReset(server, user.Email)

	message := server.WaitForMail()
	assert.Equal(t, user.Email, message.Recipient)
	assert.Contains(t, message.Subject, "contraseña")
}

func TestResetCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	code := receiveResetCode(server, email)
	confirmPasswordReset(server, email, code).RequireStatus(http.StatusOK)

	confirmPasswordReset(server, email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func TestResetCodeDoesNotWorkForAnotherEmail(t *testing.T) {
	t.Parallel()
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
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	code := receiveResetCode(server, email)

	require.NoError(t, server.App.DB.Exec("UPDATE password_resets SET expires_at = expires_at - interval '15 minutes'").Error)

	confirmPasswordReset(server, email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func TestAnotherClientCannotInvalidateResetCode(t *testing.T) {
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	confirmation := startPasswordReset(server, email)

	receiveResetCode(server, email)
	runInParallel(5, func(int) { confirmPasswordReset(server, email, "incorrect") })

	server.Post("/auth/password-reset/confirm", confirmation).RequireStatus(http.StatusOK)
}

func TestPasswordResetRevokesOtherResetCodes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.CreateUser().Email
	earlierConfirmation := startPasswordReset(server, email)

	server.Post("/auth/password-reset/confirm", startPasswordReset(server, email)).RequireStatus(http.StatusOK)

	server.Post("/auth/password-reset/confirm", earlierConfirmation).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidResetCode)
}

func TestResetCodeIsDeliveredAfterRelayRecovers(t *testing.T) {
	t.Parallel()
	var hasRefused atomic.Bool
	mails := make(chan mailsink.Message, 1)
	relayURL, stopRelay, err := mailsink.Start(func(message mailsink.Message) error {
		if !hasRefused.Swap(true) {
			return &smtp.SMTPError{Code: 451, Message: "try again later"}
		}
		mails <- message
		return nil
	})
	require.NoError(t, err)
	t.Cleanup(stopRelay)
	server := apitest.StartServer(t, func(options *app.Options) { options.Config.Mail.URL = relayURL })
	server.Mails = mails
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: server.Redis.Addr()})
	defer inspector.Close()
	email := server.CreateUser().Email

	requestPasswordReset(server, email).RequireStatus(http.StatusNoContent)
	// Skips the delay of at least 15 s before the retry.
	server.WaitUntil(func() bool {
		taskCount, err := inspector.RunAllRetryTasks("default")
		return err == nil && taskCount == 1
	})

	confirmPasswordReset(server, email, waitForResetCode(server)).RequireStatus(http.StatusOK)
}

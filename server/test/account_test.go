package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

func TestSignUpReturnsTokenOfNewUser(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	assert.Equal(t, user.User, apitest.Decode[api.User](user.Get("/me"), http.StatusOK))
	assert.False(t, user.IsOnboarded)
}

func TestSignUpRefusesInvalidCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for _, testCase := range []struct {
		email, password string
		expectedCode    api.ErrorCode
	}{
		{"ana", apitest.Password, api.ErrorCodeInvalidEmail},
		{"Ana <ana@dilo.test>", apitest.Password, api.ErrorCodeInvalidEmail},
		{"ana\x00@dilo.test", apitest.Password, api.ErrorCodeInvalidEmail},
		{"ana@dilo.test\r\nBcc: eva@dilo.test", apitest.Password, api.ErrorCodeInvalidEmail},
		{"ana@dilo.test", strings.Repeat("ñ", 7), api.ErrorCodePasswordTooShort},
		{"ana@dilo.test", strings.Repeat("ñ", 37), api.ErrorCodePasswordTooLong},
	} {
		response := server.Post("/auth/sign-up", api.Credentials{Email: testCase.email, Password: testCase.password})

		response.RequireError(http.StatusBadRequest, testCase.expectedCode)
	}
}

func TestSignUpRefusesTakenEmailInAnyCase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	credentials := api.Credentials{Email: strings.ToUpper(server.CreateUser().Email), Password: apitest.Password}

	server.Post("/auth/sign-up", credentials).RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestSignInIgnoresEmailCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	response := server.Post("/auth/sign-in", api.Credentials{Email: " " + strings.ToUpper(user.Email) + " ", Password: apitest.Password})

	assert.Equal(t, user.ID, apitest.Decode[api.Session](response, http.StatusOK).User.ID)
}

func TestSignInAnswersUnknownEmailLikeIncorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	incorrectPassword := server.Post("/auth/sign-in", api.Credentials{Email: server.CreateUser().Email, Password: "incorrect"})
	unknownEmail := server.Post("/auth/sign-in", api.Credentials{Email: "unknown@dilo.test", Password: ""})

	unknownEmail.RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, incorrectPassword.Body, unknownEmail.Body)
}

func TestSignInRefusesPasswordThatMatchesOnlyInFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	credentials := api.Credentials{Email: "ana@dilo.test", Password: strings.Repeat("a", 72)}
	server.Post("/auth/sign-up", credentials).RequireStatus(http.StatusCreated)

	credentials.Password += "b"

	server.Post("/auth/sign-in", credentials).RequireError(http.StatusBadRequest, api.ErrorCodePasswordTooLong)
}

func TestUpdateUserKeepsAbsentFields(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Patch("/me", map[string]any{"reminderTime": "19:00"}).RequireStatus(http.StatusOK)

	user.Patch("/me", api.UserPatch{Level: new(api.LevelB2)}).RequireStatus(http.StatusOK)

	expected := user.User
	expected.ReminderTime, expected.Level = new("19:00"), api.LevelB2
	updatedUser := apitest.Decode[api.User](user.Get("/me"), http.StatusOK)
	expected.SettingTimes = updatedUser.SettingTimes
	assert.Equal(t, expected, updatedUser)
}

func TestUpdateUserStoresDailyNewWordCount(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Patch("/me", map[string]any{"dailyNewWordCount": 10}).RequireStatus(http.StatusOK)

	updatedUser := apitest.Decode[api.User](user.Get("/me"), http.StatusOK)
	assert.Equal(t, new(api.DailyNewWordCount(10)), updatedUser.DailyNewWordCount)
}

func TestUpdateUserClearsNullField(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Patch("/me", map[string]any{"reminderTime": "19:00"}).RequireStatus(http.StatusOK)

	user.Patch("/me", map[string]any{"reminderTime": nil}).RequireStatus(http.StatusOK)

	assert.Nil(t, apitest.Decode[api.User](user.Get("/me"), http.StatusOK).ReminderTime)
}

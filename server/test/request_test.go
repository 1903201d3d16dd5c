package test

import (
	"context"
	"io"
	"net/http"
	"runtime"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
)

func TestRequestThatViolatesContractIsRefused(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	for name, response := range map[string]apitest.Response{
		"malformed JSON":    user.Put("/words", strings.NewReader(`{"words": [`)),
		"missing field":     user.Put("/words", map[string]any{}),
		"too many rows":     user.Put("/words", api.WordBatch{Words: apitest.BuildWords(uuid.New(), 2001)}),
		"unknown enum":      user.Patch("/me", map[string]any{"level": "D1"}),
		"unlisted number":   user.Patch("/me", map[string]any{"dailyNewWordCount": 7}),
		"pattern mismatch":  user.Patch("/me", map[string]any{"reminderTime": "25:00"}),
		"malformed body ID": user.Patch("/me", map[string]any{"widgetCollectionId": "1"}),
		"malformed path ID": user.Get("/calls/1"),
		"malformed cursor":  user.Get("/words?cursor=-1"),
	} {
		assert.Equal(t, api.ErrorCodeInvalidRequest, apitest.Decode[api.ErrorBody](response, http.StatusBadRequest).Code, name)
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	body := `{"email": "ana@dilo.test", "password": "` + strings.Repeat("a", 70_000) + `"}`
	withContentLength, chunked := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

	for _, reader := range []io.Reader{withContentLength, chunked} {
		server.Post("/auth/sign-in", reader).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
	}
}

func TestBodyWithTooManyValuesIsRefusedInLittleMemory(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()
	body := strings.NewReader(`{"words":[` + strings.Repeat(`{"":0},`, 1_190_000) + `{}]}`)
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)

	response := user.Put("/words", body)

	runtime.ReadMemStats(&after)
	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
	assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(50e6))
}

func TestJSONPunctuationInTextIsNotCountedAsValues(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	words := apitest.BuildWords(user.CreateCollection().ID, 300)
	for index := range words {
		words[index].Definition = new(`"` + strings.Repeat("{[,", 160) + `\`)
	}

	assert.Empty(t, user.PushWords(words...))
}

func TestConcurrentRequestsOfOneUserDoNotBlockOthers(t *testing.T) {
	const acceptedCount, refusedCount = 100, 20
	server := apitest.StartServer(t)
	user, otherUser := server.CreateUser(), server.CreateUser()
	statuses := make(chan int, acceptedCount+refusedCount)

	// The lock keeps the accepted requests from finishing.
	require.NoError(t, database.WithUserLock(t.Context(), server.App.DB, user.ID, func(database.UserTx) error {
		for range acceptedCount + refusedCount {
			go func() { statuses <- user.Put("/words", api.WordBatch{Words: []api.Word{}}).Status }()
		}
		for range refusedCount {
			assert.Equal(t, http.StatusTooManyRequests, <-statuses)
		}
		assert.Empty(t, otherUser.PushCollections(apitest.BuildCollection()))
		return nil
	}))

	for range acceptedCount {
		assert.Equal(t, http.StatusOK, <-statuses)
	}
}

func TestUnknownRouteAnswersNotFound(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).Get("/dev/status").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPanicIsLoggedButNotShown(t *testing.T) {
	t.Parallel()
	server := startServerWithWordSynthesizer(t, wordSynthesizerFunc(func(context.Context, language.Code, string) ([]byte, error) {
		panic("internal detail")
	}))

	response := requestAudio(server.CreateUser(), builtinAudioText)

	server.Stop()
	response.RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)
	assert.NotContains(t, string(response.Body), "internal detail")
	assert.Contains(t, server.Logs.String(), "internal detail")
}

func TestLogContainsRequestIDOfResponse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	requestID := server.Get("/healthz").Header.Get("X-Request-Id")

	server.Stop()
	assert.NoError(t, uuid.Validate(requestID))
	assert.Contains(t, server.Logs.String(), requestID)
}

func TestLogContainsNoCredentialsOrUserText(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner := createDataOwner(server)
	owner.Get("/lookup?lang=es&to=en&term=privateterm")
	owner.Get("/audio?lang=invalid&text=privateterm")
	server.Post("/auth/sign-up", api.Credentials{Email: owner.Email, Password: apitest.Password})
	server.Post("/auth/sign-in", map[string]any{"password": apitest.Password})
	confirmPasswordReset(server, owner.Email, receiveResetCode(server, owner.Email))

	server.Stop()

	assert.Contains(t, server.Logs.String(), "/auth/password-reset/confirm")
	for _, privateText := range []string{
		apitest.Password, replacementPassword, owner.Token, owner.Email, owner.word.Term, ownerScenario, "privateterm",
	} {
		assert.NotContains(t, server.Logs.String(), privateText)
	}
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	request := user.NewRequest(http.MethodGet, "/builtin-collections?nativeLang=en", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	assert.Equal(t, "gzip", user.Do(request).Header.Get("Content-Encoding"))
}

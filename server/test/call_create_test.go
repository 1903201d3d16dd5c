package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
)

func startServerWithoutRecognizer(t *testing.T) *apitest.Server {
	url, stop := devspeech.StartServer(http.NotFoundHandler())
	t.Cleanup(stop)
	return apitest.StartServer(t, withRecognizerURL(url))
}

// createCallsConcurrently sends one request per element of users and counts the responses by status.
func createCallsConcurrently(users []apitest.User) map[int]int {
	statuses := make(chan int, len(users))
	for _, user := range users {
		go func() { statuses <- user.Post("/calls", newCallRequest()).Status }()
	}
	counts := map[int]int{}
	for range users {
		counts[<-statuses]++
	}
	return counts
}

func countCalls(t *testing.T, server *apitest.Server, status api.CallStatus) (callCount int) {
	require.NoError(t, server.App.DB.Raw("SELECT count(*) FROM calls WHERE status = ?", status).Scan(&callCount).Error)
	return callCount
}

func TestCreatedCallHasTheRequestedSettings(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	request := newCallRequest()
	request.Scenario, request.CustomScenario, request.LengthMinutes = api.ScenarioCustom, new(" Renting\x00a flat\n"), 15
	request.LocalDate = &api.LocalDate{Time: time.Date(2026, time.October, 25, 0, 0, 0, 0, time.UTC)}

	created := apitest.Decode[api.Call](user.Post("/calls", request), http.StatusCreated)

	assert.Equal(t, api.CallStatusConnecting, created.Status)
	assert.Equal(t, new("Renting a flat"), created.CustomScenario)
	assert.Equal(t, 15, created.LengthMinutes)
	assert.Equal(t, *request.LocalDate, created.LocalDate)
	assert.Equal(t, created, apitest.Decode[api.Call](user.Get("/calls/"+created.ID.String()), http.StatusOK))
}

func TestCustomCallRequiresADescription(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	request := newCallRequest()
	request.Scenario, request.CustomScenario = api.ScenarioCustom, new("  ")

	user.Post("/calls", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestCallSuggestsOnlyBuiltinAndOwnWordsOfItsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	ownID, builtInID := createCallWord(user, "la cucharilla"), getCafeWordID(t, server, language.Spanish, "milk")
	otherUsersID, englishID := createCallWord(server.CreateUser(), "el secreto"), getCafeWordID(t, server, language.English, "milk")

	c := createCall(t, user, ownID, otherUsersID, uuid.New(), englishID, builtInID)

	assert.Equal(t, []uuid.UUID{ownID, builtInID}, c.SuggestedWordIds)
}

func TestVoiceCallWithoutRecognizerCreatesNothing(t *testing.T) {
	t.Parallel()
	server := startServerWithoutRecognizer(t)

	response := server.CreateSubscriber().Post("/calls", newCallRequest())

	response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeSpeechUnavailable)
	assert.Zero(t, countCalls(t, server, api.CallStatusConnecting))
}

func TestTypedCallNeedsNoRecognizer(t *testing.T) {
	t.Parallel()
	user := startServerWithoutRecognizer(t).CreateSubscriber()
	request := newCallRequest()
	request.InputMode = api.InputModeText

	user.Post("/calls", request).RequireStatus(http.StatusCreated)
}

func TestConcurrentCallsOfOneUserLeaveOneUnfinished(t *testing.T) {
	server := apitest.StartServer(t)

	statusCounts := createCallsConcurrently(slices.Repeat([]apitest.User{server.CreateUser()}, 10))

	assert.Equal(t, map[int]int{http.StatusCreated: 10}, statusCounts)
	assert.Equal(t, 1, countCalls(t, server, api.CallStatusConnecting))
}

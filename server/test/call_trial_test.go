package test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
	"dilo.app/server/test/testaudio"
)

func isTrialCallAvailable(user apitest.User) bool {
	return apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK).IsTrialCallAvailable
}

func TestTrialCallLasts3Minutes(t *testing.T) {
	t.Parallel()
	c := createCall(t, apitest.StartServer(t).CreateUser())

	assert.True(t, c.IsTrial)
	assert.Equal(t, 3, c.LengthMinutes)
}

func TestTrialCallIsNotSpentByTheGreeting(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	startCall(t, user).endCall()

	assert.True(t, isTrialCallAvailable(user))
}

func TestTrialCallIsSpentByTheFirstLearnerTurn(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	c := startCall(t, user)

	c.completeTextTurn("Un café, por favor.")
	c.endCall()

	assert.False(t, isTrialCallAvailable(user))
	user.Post("/calls", newCallRequest()).RequireError(http.StatusPaymentRequired, api.ErrorCodeSubscriptionRequired)
}

func TestTrialCallIsSpentByTheFirstUsedWord(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	c := startCall(t, user, getCafeWordID(t, server, language.Spanish, "milk"))

	c.StartTurn()
	c.SendAudio(testaudio.GenerateSpeech(2*time.Second, calltest.SampleRate))
	c.readEvent(calltest.HasType("word_used"))
	// Another instance ends the call without storing the utterance in progress as a turn.
	apitest.StartInstance(t, server.Config).WithToken(user.Token).Post(c.getPath()+"/end", nil).RequireStatus(http.StatusOK)

	assert.False(t, isTrialCallAvailable(user))
}

func TestTrialRetryIsAvailableBeforeTheServerNoticesTheDrop(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	startCall(t, user).completeTextTurn("Un café, por favor.")

	assert.True(t, isTrialCallAvailable(user))
}

func TestFailedTrialCallCanBeRetriedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	for range 2 {
		c := startCall(t, user)
		c.completeTextTurn("Un café, por favor.")
		c.dropSocket(server)
	}

	user.Post("/calls", newCallRequest()).RequireError(http.StatusPaymentRequired, api.ErrorCodeSubscriptionRequired)
}

func TestConcurrentRequestsDuringTheTrialRetryAreRefusedAndLeaveItRunning(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()
	startCall(t, user).completeTextTurn("Un café, por favor.")
	retry := startCall(t, user)
	retry.completeTextTurn("Un té, por favor.")

	statusCounts := createCallsConcurrently(slices.Repeat([]apitest.User{user}, 10))

	assert.Equal(t, map[int]int{http.StatusPaymentRequired: 10}, statusCounts)
	assert.Equal(t, api.CallStatusActive, retry.getSummary().Status)
}

func TestSubscriptionAllowsCallsAfterTheTrialCall(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	trial := startCall(t, user)
	trial.completeTextTurn("Un café, por favor.")
	trial.endCall()

	user.SetSubscriptionStatus(api.EntitlementStatusActive)

	assert.False(t, createCall(t, user).IsTrial)
}

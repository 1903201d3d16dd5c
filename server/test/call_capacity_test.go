package test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
)

func startServerWithCapacity(t *testing.T, capacity int) *apitest.Server {
	return apitest.StartServer(t, withScriptedRecognizer, func(options *app.Options) { options.Config.MaxConcurrentCalls = capacity })
}

func startTypedCall(t *testing.T, user apitest.User) {
	request := newCallRequest()
	request.InputMode = api.InputModeText
	c := testCall{t: t, user: user, Call: apitest.Decode[api.Call](user.Post("/calls", request), http.StatusCreated)}
	c.connectStream(&websocket.Dialer{})
}

func TestConnectedVoiceCallHoldsCapacityUntilItEnds(t *testing.T) {
	t.Parallel()
	server := startServerWithCapacity(t, 1)
	first, otherUser := startCall(t, server.CreateUser()), server.CreateUser()
	otherUser.Post("/calls", newCallRequest()).RequireError(http.StatusServiceUnavailable, api.ErrorCodeCallCapacityReached)
	requireCallCloseReason(t, startSpeaking(t, otherUser, coffeeExpectation), api.ErrorCodeSpeechUnavailable)

	first.endCall()

	assert.Equal(t, api.CallStatusActive, startCall(t, otherUser).getSummary().Status)
}

func TestUnconnectedAndTypedCallsNeedNoCapacity(t *testing.T) {
	t.Parallel()
	server := startServerWithCapacity(t, 1)
	createCall(t, server.CreateUser())
	startTypedCall(t, server.CreateUser())

	startCall(t, server.CreateSubscriber())
	startTypedCall(t, server.CreateUser())

	assert.Equal(t, 3, countCalls(t, server, api.CallStatusActive))
}

func TestCapacityHoldsWhenCallsConnectConcurrently(t *testing.T) {
	t.Parallel()
	server := startServerWithCapacity(t, 3)
	calls := make([]*testCall, 10)
	for index := range calls {
		calls[index] = createCall(t, server.CreateUser())
	}

	runInParallel(len(calls), func(index int) {
		stream := calls[index].dialStream(&websocket.Dialer{}, server.URL)
		stream.SendToken(calls[index].user.Token)
		event, err := stream.ReadUntil(func(calltest.Event) bool { return true })
		if assert.NoError(t, err) && event.Type != "tutor_text" {
			assert.Equal(t, api.EndReasonCapacityReached, event.Reason)
			assert.Equal(t, new(api.EndReasonCapacityReached), calls[index].getSummary().EndReason)
		}
	})

	assert.Equal(t, 3, countCalls(t, server, api.CallStatusActive))
}

func TestSpeakingStreamOfAnotherInstanceHoldsCapacityUntilItExpires(t *testing.T) {
	t.Parallel()
	server := startServerWithCapacity(t, 1)
	startUnfinishedAttempt(t, server.CreateUser())
	caller := apitest.StartInstance(t, server.Config).CreateUser()
	caller.Post("/calls", newCallRequest()).RequireError(http.StatusServiceUnavailable, api.ErrorCodeCallCapacityReached)

	require.NoError(t, server.App.DB.Exec("UPDATE speaking_streams SET expires_at = ?", apitest.BaseTime).Error)

	caller.Post("/calls", newCallRequest()).RequireStatus(http.StatusCreated)
}

package test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
)

func requireFailedCall(t *testing.T, summary api.Call, expectedLearnerTexts ...string) {
	t.Helper()
	require.Equal(t, api.CallStatusFailed, summary.Status)
	require.Equal(t, expectedLearnerTexts, listCallTexts(summary, api.SpeakerUser))
}

// startCallWithSecondInstance returns a running call, and its user's client of another instance.
func startCallWithSecondInstance(t *testing.T) (*testCall, *apitest.Client) {
	server := apitest.StartServer(t)
	c := startCall(t, server.CreateSubscriber())
	return c, apitest.StartInstance(t, server.Config).WithToken(c.user.Token)
}

func TestDroppedSocketFailsTheCallAndKeepsTheTranscript(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := startCall(t, server.CreateSubscriber())
	c.completeTextTurn("Buenos días.")
	interruptedText := c.sendIncompleteUtterance()

	c.dropSocket(server)

	requireFailedCall(t, c.endCall(), "Buenos días.", interruptedText)
}

func TestCallContinuesByTypingAfterARecognizerOutage(t *testing.T) {
	t.Parallel()
	var isDown atomic.Bool
	recognizer := scriptedspeech.NewHandler([]string{"hola"})
	url, stop := devspeech.StartServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if !isDown.Load() {
			recognizer.ServeHTTP(writer, request)
		}
	}))
	t.Cleanup(stop)
	c := startCall(t, apitest.StartServer(t, withRecognizerURL(url)).CreateSubscriber())
	c.completeTextTurn("Buenos días.")

	isDown.Store(true)
	c.StartTurn()

	c.readEvent(calltest.HasType("speech_unavailable"))
	c.completeTextTurn("Un café.")
	assert.Equal(t, []string{"Buenos días.", "Un café."}, listCallTexts(c.endCall(), api.SpeakerUser))
}

func TestShutdownEndsCallsAndKeepsTheirTranscripts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := startCall(t, server.CreateSubscriber())
	interruptedText := c.sendIncompleteUtterance()

	server.Stop()

	assert.Equal(t, api.EndReasonServerError, c.readEndReason())
	c.user.Client = apitest.StartInstance(t, server.Config).WithToken(c.user.Token)
	requireFailedCall(t, c.getSummary(), interruptedText)
}

func TestCallOfAKilledServerFailsAtItsLastHeartbeat(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())

	require.NoError(t, server.App.DB.Exec(`UPDATE calls
			SET status = 'active', started_at = now() - interval '60 minutes', heartbeat_at = now() - interval '58 minutes'`).Error)

	server.WaitUntil(func() bool { return len(listCallPage(c.user, "").Calls) == 1 })
	requireFailedCall(t, c.getSummary())
	assert.Equal(t, 120, c.getSummary().DurationSec)
}

func TestCallThatNeverConnectsFailsWithoutDuration(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())
	createdAt := time.Now().Add(-2 * time.Minute)

	require.NoError(t, server.App.DB.Exec("UPDATE calls SET started_at = ?, heartbeat_at = ?", createdAt, createdAt).Error)

	server.WaitUntil(func() bool { return c.getSummary().Status == api.CallStatusFailed })
	assert.Zero(t, c.getSummary().DurationSec)
}

func TestEndCallOnAnotherInstanceStopsTheStream(t *testing.T) {
	t.Parallel()
	c, otherInstance := startCallWithSecondInstance(t)

	otherInstance.Post(c.getPath()+"/end", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, api.EndReasonUserEnded, c.readEndReason())
}

func TestCallEndedOnAnotherInstanceStoresNoFurtherTurn(t *testing.T) {
	t.Parallel()
	c, otherInstance := startCallWithSecondInstance(t)
	summary := apitest.Decode[api.Call](otherInstance.Post(c.getPath()+"/end", nil), http.StatusOK)

	c.SendText("Un café, por favor.")
	c.readEndReason()

	assert.Equal(t, summary, c.getSummary())
}

func TestNewCallOnAnotherInstanceReplacesTheRunningCall(t *testing.T) {
	t.Parallel()
	c, otherInstance := startCallWithSecondInstance(t)
	c.completeTextTurn("Buenos días.")

	otherInstance.Post("/calls", newCallRequest()).RequireStatus(http.StatusCreated)

	c.readEndReason()
	requireFailedCall(t, c.getSummary(), "Buenos días.")
}

func TestAccountDeletionOnAnotherInstanceStopsTheCallStream(t *testing.T) {
	t.Parallel()
	c, otherInstance := startCallWithSecondInstance(t)

	otherInstance.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.EndReasonUserEnded, c.readEndReason())
}

func TestSecondStreamOfACallIsRefused(t *testing.T) {
	t.Parallel()
	c, otherInstance := startCallWithSecondInstance(t)
	secondStream := c.dialStream(&websocket.Dialer{}, otherInstance.URL)

	secondStream.SendToken(c.user.Token)

	requireCallCloseReason(t, secondStream, api.ErrorCodeInvalidRequest)
}

func TestCallContinuesAfterItsSecondStreamIsRefused(t *testing.T) {
	t.Parallel()
	c, otherInstance := startCallWithSecondInstance(t)
	secondStream := c.dialStream(&websocket.Dialer{}, otherInstance.URL)
	secondStream.SendToken(c.user.Token)
	requireCallCloseReason(t, secondStream, api.ErrorCodeInvalidRequest)

	assert.NotEmpty(t, c.completeTextTurn("Buenos días."))
}

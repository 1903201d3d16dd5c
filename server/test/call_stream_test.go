package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
)

func TestCallStreamRefusesAnyoneButTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())
	for firstFrame, expectedReason := range map[string]api.ErrorCode{
		`{"type":"authenticate"}`:                                             api.ErrorCodeUnauthorized,
		`{"type":"authenticate","token":"invalid"}`:                           api.ErrorCodeUnauthorized,
		`{"type":"text_turn","text":"hola"}`:                                  api.ErrorCodeUnauthorized,
		`{"type":"authenticate","token":"` + server.CreateUser().Token + `"}`: api.ErrorCodeNotFound,
	} {
		stream := c.dialStream(&websocket.Dialer{}, server.URL)

		stream.SendFrame(websocket.TextMessage, []byte(firstFrame))

		requireCallCloseReason(t, stream, expectedReason)
		assert.Equal(t, api.CallStatusConnecting, c.getSummary().Status)
	}
}

func TestCallStreamRefusesAFinishedCall(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	c := createCall(t, user)
	c.endCall()
	stream := c.dialStream(&websocket.Dialer{}, user.URL)

	stream.SendToken(user.Token)

	requireCallCloseReason(t, stream, api.ErrorCodeCallFinished)
}

func TestCallStreamRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()

	user.Get(createCall(t, user).getPath()+"/stream").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestCallStreamRefusesAnInvalidCommand(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	for name, command := range map[string]string{
		"malformed JSON":      `{"type":`,
		"null":                `null`,
		"unknown type":        `{"type":"audio"}`,
		"recognizer command":  `{"eof" : 1}`,
		"missing sample rate": `{"type":"start_turn"}`,
		"low sample rate":     `{"type":"start_turn","sampleRate":15999}`,
		"high sample rate":    `{"type":"start_turn","sampleRate":48001}`,
		"sample rate as text": `{"type":"start_turn","sampleRate":"16000"}`,
		"empty text":          `{"type":"text_turn","text":""}`,
		"long text":           `{"type":"text_turn","text":"` + strings.Repeat("ñ", 501) + `"}`,
	} {
		t.Run(name, func(t *testing.T) {
			c := startCall(t, user)

			c.SendFrame(websocket.TextMessage, []byte(command))

			requireCallCloseReason(t, c.Stream, api.ErrorCodeInvalidRequest)
			assert.Equal(t, api.CallStatusFailed, c.getSummary().Status)
		})
	}
}

func TestCallStreamRefusesFramesBeyondItsLimits(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	for name, testCase := range map[string]struct {
		messageType    int
		data           []byte
		frameCount     int
		expectedReason api.ErrorCode
	}{
		"odd-length PCM":               {websocket.BinaryMessage, make([]byte, 3201), 1, api.ErrorCodeInvalidRequest},
		"oversized audio":              {websocket.BinaryMessage, make([]byte, 4<<20), 1, api.ErrorCodeRequestTooLarge},
		"oversized text":               {websocket.TextMessage, make([]byte, 1<<20), 1, api.ErrorCodeRequestTooLarge},
		"two minutes of audio at once": {websocket.BinaryMessage, make([]byte, 3200), 1200, api.ErrorCodeRateLimited},
		"flood of empty audio":         {websocket.BinaryMessage, nil, 50_000, api.ErrorCodeRateLimited},
		"flood of text turns":          {websocket.TextMessage, []byte(`{"type":"text_turn","text":"sí"}`), 100, api.ErrorCodeRateLimited},
		"flood of commands":            {websocket.TextMessage, []byte(`{"type":"pause_turn"}`), 500, api.ErrorCodeRateLimited},
	} {
		t.Run(name, func(t *testing.T) {
			c := startCall(t, user)
			c.StartTurn()

			for range testCase.frameCount {
				c.SendFrame(testCase.messageType, testCase.data)
			}

			requireCallCloseReason(t, c.Stream, testCase.expectedReason)
		})
	}
}

// It is not parallel, because goleak sees the goroutines of every test.
func TestNoGoroutineOutlivesItsCall(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	for name, finishCall := range map[string]func(c *testCall){
		"ended":    func(c *testCall) { c.endCall() },
		"dropped":  func(c *testCall) { c.dropSocket(server) },
		"refused":  func(c *testCall) { c.SendText("") },
		"replaced": func(c *testCall) { createCall(c.t, user) },
	} {
		t.Run(name, func(t *testing.T) {
			existingGoroutines := goleak.IgnoreCurrent()
			c := startCall(t, user)
			c.sendIncompleteUtterance()

			finishCall(c)
			_, err := c.ReadUntil(calltest.HasType("tutor_text"))

			require.Error(t, err)
			// The task worker opens its connections to the Redis stand-in at any time.
			goleak.VerifyNone(t, existingGoroutines, goleak.IgnoreAnyFunction("github.com/alicebob/miniredis/v2/server.(*Server).servePeer"),
				goleak.IgnoreAnyFunction("github.com/alicebob/miniredis/v2/server.readArray"))
		})
	}
}

func TestCallLogsHoldNoTokenOrTranscript(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := startCall(t, server.CreateSubscriber())
	c.completeTextTurn("Me llamo Anastasia.")

	server.Stop()

	assert.Contains(t, server.Logs.String(), c.ID.String())
	assert.NotContains(t, server.Logs.String(), "Anastasia")
	assert.NotContains(t, server.Logs.String(), c.user.Token)
}

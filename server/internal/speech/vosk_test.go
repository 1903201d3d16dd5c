package speech_test

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type fakeVoskServer struct {
	*httptest.Server
	recognizer *speech.VoskRecognizer
	messages   chan string
}

// startFakeVoskServer answers the messages after the first with replies, in order, and then stops answering.
func startFakeVoskServer(t *testing.T, replies ...string) fakeVoskServer {
	messages := make(chan string, 10)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
		if !assert.NoError(t, err) {
			return
		}
		defer connection.Close()
		for replyIndex := -1; ; replyIndex++ {
			_, message, err := connection.ReadMessage()
			if err != nil {
				return
			}
			messages <- string(message)
			if replyIndex >= 0 && replyIndex < len(replies) {
				assert.NoError(t, connection.WriteMessage(websocket.TextMessage, []byte(replies[replyIndex])))
			}
		}
	}))
	t.Cleanup(server.Close)
	urls := map[language.Code]string{language.English: "ws://" + server.Listener.Addr().String()}
	return fakeVoskServer{Server: server, recognizer: speech.NewVoskRecognizer(urls), messages: messages}
}

func (s fakeVoskServer) openStream(ctx context.Context, t *testing.T) speech.Stream {
	stream, err := s.recognizer.OpenStream(ctx, speech.StreamConfig{Language: language.English, SampleRate: 44100})
	require.NoError(t, err)
	t.Cleanup(stream.Close)
	return stream
}

func TestStreamSendsConfigThenAudioThenTheExactEOFMessage(t *testing.T) {
	server := startFakeVoskServer(t, `{"partial": ""}`, `{"text": ""}`)
	stream := server.openStream(t.Context(), t)

	_, err := stream.Recognize([]byte("pcm!"))
	require.NoError(t, err)
	_, err = stream.Finish()
	require.NoError(t, err)

	assert.JSONEq(t, `{"config":{"sample_rate":44100,"words":true,"max_alternatives":30}}`, <-server.messages)
	assert.Equal(t, "pcm!", <-server.messages)
	assert.Equal(t, `{"eof" : 1}`, <-server.messages)
}

func TestStreamParsesEachKindOfReply(t *testing.T) {
	for reply, expected := range map[string]speech.Result{
		`{"partial": ""}`:    {Alternatives: []string{""}},
		`{"partial": "the"}`: {Alternatives: []string{"the"}},
		`{"text": ""}`:       {IsFinal: true, Alternatives: []string{""}},
		`{"alternatives": [{"text": " bill", "confidence": 9.5}, {"text": " bell"}]}`: {IsFinal: true, Alternatives: []string{"bill", "bell"}},
	} {
		t.Run(reply, func(t *testing.T) {
			result, err := startFakeVoskServer(t, reply).openStream(t.Context(), t).Recognize([]byte{0, 0})

			require.NoError(t, err)
			assert.Equal(t, expected, result)
		})
	}
}

func TestStreamRejectsAMalformedReply(t *testing.T) {
	_, err := startFakeVoskServer(t, `{"partial"`).openStream(t.Context(), t).Recognize([]byte{0, 0})

	assert.ErrorContains(t, err, "read vosk-server reply")
}

func TestCancellingTheContextInterruptsAPendingReply(t *testing.T) {
	server := startFakeVoskServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	stream := server.openStream(ctx, t)
	go func() {
		<-server.messages
		<-server.messages
		cancel()
	}()

	_, err := stream.Recognize([]byte{0, 0})

	assert.ErrorIs(t, err, net.ErrClosed)
}

func TestARunningServerIsAvailable(t *testing.T) {
	assert.NoError(t, startFakeVoskServer(t).recognizer.CheckAvailability(t.Context(), language.English))
}

func TestAStoppedServerIsUnavailable(t *testing.T) {
	server := startFakeVoskServer(t)
	server.Close()

	assert.ErrorContains(t, server.recognizer.CheckAvailability(t.Context(), language.English), "connect to vosk-server")
}

func TestALanguageWithoutAURLIsUnavailable(t *testing.T) {
	err := speech.NewVoskRecognizer(nil).CheckAvailability(t.Context(), language.Spanish)

	assert.EqualError(t, err, `no vosk-server URL for language "es"`)
}

package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
	"dilo.app/server/test/testaudio"
	"dilo.app/server/test/testspeech"
)

var coffeeExpectation = api.Expectation{Lang: api.TargetLanguageEs, Sentence: "Quisiera un café con leche, por favor.", Term: "la leche"}

func withScriptedRecognizer(options *app.Options) {
	options.Recognizer = scriptedspeech.Recognizer{}
}

func startSpeaking(t *testing.T, user apitest.User, expectation api.Expectation) *calltest.Stream {
	t.Helper()
	stream, err := calltest.StartSpeaking(user.URL, user.Token, expectation)
	require.NoError(t, err)
	t.Cleanup(stream.Close)
	return stream
}

func readSpeakingEvent(t *testing.T, stream *calltest.Stream, eventType string) calltest.Event {
	t.Helper()
	event, err := stream.ReadUntil(calltest.HasType(eventType))
	require.NoError(t, err)
	return event
}

// startUnfinishedAttempt returns after the first word has been recognized.
func startUnfinishedAttempt(t *testing.T, user apitest.User) *calltest.Stream {
	t.Helper()
	stream := startSpeaking(t, user, coffeeExpectation)
	stream.SendAudio(testaudio.GenerateSpeech(600*time.Millisecond, calltest.SampleRate))
	assert.Contains(t, readSpeakingEvent(t, stream, "progress").WordIndexes, 0)
	return stream
}

func TestSpeakingStream(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withScriptedRecognizer)

	t.Run("accepts a non-subscriber's sentence without waiting for silence", func(t *testing.T) {
		stream := startSpeaking(t, server.CreateUser(), coffeeExpectation)

		stream.SendAudio(testaudio.GenerateSpeech(1700*time.Millisecond, calltest.SampleRate))

		assert.Equal(t, api.SpeakingVerdictAccepted, readSpeakingEvent(t, stream, "verdict").Verdict)
	})
	t.Run("reports silence as no speech", func(t *testing.T) {
		stream := startSpeaking(t, server.CreateUser(), coffeeExpectation)

		stream.SendAudio(generateCallSilence(8 * time.Second))

		assert.Equal(t, api.SpeakingVerdictNoSpeech, readSpeakingEvent(t, stream, "verdict").Verdict)
	})
	t.Run("refuses an invalid token", func(t *testing.T) {
		stream, err := calltest.StartSpeaking(server.URL, "invalid", coffeeExpectation)
		require.NoError(t, err)
		defer stream.Close()

		requireCallCloseReason(t, stream, api.ErrorCodeUnauthorized)
	})
	for name, expectation := range map[string]api.Expectation{
		"another language":     {Lang: "fr", Term: "pain"},
		"a text without words": {Lang: api.TargetLanguageEs, Sentence: "¿?"},
		"a long sentence":      {Lang: api.TargetLanguageEs, Sentence: strings.Repeat("a", 501)},
	} {
		t.Run("refuses "+name, func(t *testing.T) {
			requireCallCloseReason(t, startSpeaking(t, server.CreateUser(), expectation), api.ErrorCodeInvalidRequest)
		})
	}
	t.Run("has the frame limit of a call", func(t *testing.T) {
		stream := startSpeaking(t, server.CreateUser(), coffeeExpectation)

		stream.SendFrame(websocket.BinaryMessage, make([]byte, 130<<10))

		requireCallCloseReason(t, stream, api.ErrorCodeRequestTooLarge)
	})
	t.Run("refuses a user's fourth stream", func(t *testing.T) {
		user := server.CreateUser()
		for range 3 {
			startUnfinishedAttempt(t, user)
		}

		requireCallCloseReason(t, startSpeaking(t, user, coffeeExpectation), api.ErrorCodeRateLimited)
	})
}

func TestSpeakingCapacityIsHeldUntilTheVerdict(t *testing.T) {
	t.Parallel()
	server := startServerWithCapacity(t, 1)
	stream, otherUser := startUnfinishedAttempt(t, server.CreateUser()), server.CreateUser()
	requireCallCloseReason(t, startSpeaking(t, otherUser, coffeeExpectation), api.ErrorCodeSpeechUnavailable)

	stream.SendCommand(api.EndTurnCommand{Type: api.EndTurnCommandTypeEndTurn})
	requireCallCloseReason(t, stream, "")

	startUnfinishedAttempt(t, otherUser)
}

func TestSpeakingWithoutRecognizer(t *testing.T) {
	t.Parallel()
	url, stop := devspeech.StartServer(http.NotFoundHandler())
	defer stop()
	user := apitest.StartServer(t, withRecognizerURL(url)).CreateUser()

	requireCallCloseReason(t, startSpeaking(t, user, coffeeExpectation), api.ErrorCodeSpeechUnavailable)
	user.Get("/speaking/support?lang=es&term=leche").RequireError(http.StatusServiceUnavailable, api.ErrorCodeSpeechUnavailable)
}

func TestSpeakingWithVosk(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withRecognizerURL(testspeech.StartVosk(t, language.Spanish)), func(options *app.Options) {
		options.WordSynthesizer, _ = devspeech.NewSynthesizers(nil)
	})
	user := server.CreateUser()

	for _, testCase := range []struct {
		name, fileName string
		expectation    api.Expectation
		expected       api.SpeakingVerdict
	}{
		{"accepts the expected sentence", "es-cafe-order.wav", coffeeExpectation, api.SpeakingVerdictAccepted},
		{"misses another sentence", "es-airport.wav", coffeeExpectation, api.SpeakingVerdictMissed},
		{
			"misses a repeated mistake", "es-learner-error.wav",
			api.Expectation{Lang: api.TargetLanguageEs, Sentence: "Yo tengo veinte años", IncorrectSentence: "Yo soy veinte años"},
			api.SpeakingVerdictMissed,
		},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			stream := startSpeaking(t, user, testCase.expectation)

			stream.SendAudio(testspeech.ReadFixture(t, testCase.fileName), generateCallSilence(4*time.Second))

			assert.Equal(t, testCase.expected, readSpeakingEvent(t, stream, "verdict").Verdict)
		})
	}
	for term, expected := range map[string]bool{"la+leche": true, "el+zarrapastrín": false, "%3F%3F": false} {
		t.Run("checks support for "+term, func(t *testing.T) {
			support := apitest.Decode[api.SpeakingSupport](user.Get("/speaking/support?lang=es&term="+term), http.StatusOK)

			assert.Equal(t, expected, support.IsSupported)
		})
	}
}

package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
	"dilo.app/server/test/testaudio"
	"dilo.app/server/test/testspeech"
)

// voskTestCall is a call with "milk" as its first suggested word, on a server with real Vosk.
type voskTestCall struct {
	*testCall
	server *apitest.Server
}

// runWithVosk runs test in both languages with a call that is not connected yet.
func runWithVosk(t *testing.T, test func(t *testing.T, c voskTestCall)) {
	for _, lang := range []language.Code{language.English, language.Spanish} {
		t.Run(string(lang), func(t *testing.T) {
			server := apitest.StartServer(t, withRecognizerURL(testspeech.StartVosk(t, lang)))
			user := server.CreateSubscriber()
			user.Patch("/me", api.UserPatch{TargetLang: new(api.TargetLanguage(lang))}).RequireStatus(http.StatusOK)
			var wordIDs []uuid.UUID
			for _, key := range []string{"milk", "sugar", "bill"} {
				wordIDs = append(wordIDs, getCafeWordID(t, server, lang, key))
			}
			test(t, voskTestCall{testCall: createCall(t, user, wordIDs...), server: server})
		})
	}
}

func (c voskTestCall) readClip(name string) []byte {
	return testspeech.ReadFixture(c.t, string(c.Lang)+"-"+name+".wav")
}

func TestAcceptanceCheck8SpokenWordIsReportedAndListedInTheCallSummary(t *testing.T) {
	t.Parallel()
	runWithVosk(t, func(t *testing.T, c voskTestCall) {
		c.connectStream(&websocket.Dialer{})

		c.StartTurn()
		c.SendAudio(c.readClip("cafe-order"), generateCallSilence(2*time.Second))

		event := c.readEvent(calltest.HasType("word_used"))
		c.readEvent(calltest.HasType("tutor_text"))
		summary := c.endCall()
		assert.Equal(t, c.SuggestedWordIds[:1], summary.UsedWordIds)
		assert.Equal(t, []api.UsedWord{event.UsedWord}, summary.UsedWords)
	})
}

func TestCallIgnoresTheEchoOfASuggestedWord(t *testing.T) {
	t.Parallel()
	runWithVosk(t, func(t *testing.T, c voskTestCall) {
		c.connectStream(&websocket.Dialer{})

		c.SendAudio(c.readClip("cafe-order"))
		c.StartTurn()
		c.SendAudio(generateCallSilence(2 * time.Second))
		c.SendCommand(api.EndTurnCommand{Type: api.EndTurnCommandTypeEndTurn})

		assert.Empty(t, c.readEvent(calltest.IsFinalTranscript).Text)
		summary := c.endCall()
		assert.Empty(t, summary.UsedWords)
		assert.Empty(t, listCallTexts(summary, api.SpeakerUser))
	})
}

func TestCallWaitsThroughAPauseInAnIncompleteSentence(t *testing.T) {
	t.Parallel()
	runWithVosk(t, func(t *testing.T, c voskTestCall) {
		c.connectStream(&websocket.Dialer{})
		pause := generateCallSilence(2 * time.Second)

		c.StartTurn()
		c.SendAudio(c.readClip("incomplete"), pause, c.readClip("continuation"), pause)

		expectedTexts := map[api.TargetLanguage]string{"en": "i would like some orange juice please", "es": "quiero un café con leche por favor"}
		assert.Equal(t, expectedTexts[c.Lang], c.readEvent(calltest.IsFinalTranscript).Text)
		c.readEvent(calltest.HasType("tutor_text"))
		assert.Len(t, c.endCall().Turns, 3)
	})
}

func TestCallPromptsASilentLearner20SecondsAfterPlayback(t *testing.T) {
	t.Parallel()
	runWithVosk(t, func(_ *testing.T, c voskTestCall) {
		c.runWithFakeClock(c.server, func(t *testing.T, dialer *websocket.Dialer) {
			c.connectStream(dialer)
			<-time.After(15 * time.Second)
			playbackEnd := time.Now()

			c.StartTurn()
			c.SendAudio(generateCallSilence(5 * time.Second))

			assert.Equal(t, 20*time.Second, c.readEvent(calltest.HasType("tutor_text")).ReceivedAt.Sub(playbackEnd))
		})
	})
}

func TestCallPromptsAndHangsUpDespiteACough(t *testing.T) {
	t.Parallel()
	runWithVosk(t, func(_ *testing.T, c voskTestCall) {
		c.runWithFakeClock(c.server, func(t *testing.T, dialer *websocket.Dialer) {
			c.connectStream(dialer)
			startTime := time.Now()
			isTextEvent := func(event calltest.Event) bool { return event.Type != "tutor_audio" }
			cough := testaudio.GenerateNoise(400*time.Millisecond, calltest.SampleRate, 6000)

			c.StartTurn()
			<-time.After(10 * time.Second)
			c.SendAudio(generateCallSilence(5*time.Second), cough, generateCallSilence(4*time.Second))

			assert.Equal(t, "tutor_text", c.readEvent(isTextEvent).Type)
			assert.Equal(t, 20*time.Second, time.Since(startTime))
			c.StartTurn()
			assert.Equal(t, api.EndReasonSilenceTimeout, c.readEvent(isTextEvent).Reason)
			assert.Equal(t, time.Minute, time.Since(startTime))
		})
	})
}

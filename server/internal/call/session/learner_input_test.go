package session

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/tutor"
)

func TestSilenceAfterSpeechEndsTheTurn(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()

		c.sendSpeech("quiero un café")
		c.sendSilence(2 * time.Second)

		assert.Equal(t, []string{"quiero un café"}, c.listFinalTranscripts())
		assert.Equal(t, tutor.Utterance{Text: "quiero un café", Alternatives: []string{"quiero un café"}}, getLast(c.responder.requests).Utterance)
	})
}

func TestPauseAfterAPrepositionGivesOneTurnAndOneReply(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()

		c.sendSpeech("quiero un café con")
		c.sendSilence(2 * time.Second)
		c.sendSpeech("leche por favor")
		c.sendSilence(2 * time.Second)

		assert.Equal(t, []string{"quiero un café con leche por favor"}, c.recorder.learnerTexts)
		assert.Equal(t, []tutor.TurnKind{tutor.KindGreeting, tutor.KindReply}, c.responder.listKinds())
	})
}

func TestEchoOfTheTutorMakesNoTurnAndUsesNoWord(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		c.sendSpeech("lo quiere con leche")
		c.startTurn()
		c.sendSilence(5 * time.Second)

		assert.Empty(t, listEvents[api.TranscriptEvent](c))
		assert.Empty(t, c.recorder.usedWords)
	})
}

func TestPausedTurnKeepsItsTranscriptAndDropsAudio(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("quiero un café")

		c.pauseTurn()
		c.sendSpeech("conversación privada")
		c.startTurn()
		c.sendSpeech("por favor")
		c.endTurn()

		assert.Equal(t, []string{"quiero un café por favor"}, c.recorder.learnerTexts)
	})
}

func TestSilenceDoesNotEndAManualTurn(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.sendInput(socket.Input{Type: socket.InputStartTurn, SampleRate: sampleRate, IsManual: true})

		c.sendSpeech("quiero un café")
		c.sendSilence(30 * time.Second)

		assert.Equal(t, []tutor.TurnKind{tutor.KindGreeting}, c.responder.listKinds())
	})
}

func TestTypedTextCompletesThePausedSpeech(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("necesito una")
		c.pauseTurn()

		c.sendText("cucharilla")

		assert.Equal(t, tutor.Utterance{Text: "necesito una cucharilla"}, getLast(c.responder.requests).Utterance)
	})
}

func TestEndTurnWithoutSpeechSendsAnEmptyTranscriptAndStoresNoTurn(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()

		c.endTurn()

		assert.Equal(t, []string{""}, c.listFinalTranscripts())
		assert.Empty(t, c.recorder.learnerTexts)
		assert.Equal(t, []tutor.TurnKind{tutor.KindGreeting}, c.responder.listKinds())
	})
}

func TestEndTurnAfterSilenceClosedTheTurnIsIgnored(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("hola")
		c.sendSilence(2 * time.Second)

		c.endTurn()

		assert.Equal(t, []string{"hola"}, c.listFinalTranscripts())
	})
}

func TestTypedCallOpensNoRecognizerStream(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.setup.InputMode = api.InputModeText

		c.startSessionAndTurn()

		assert.Zero(t, c.recognizer.openStreamCount)
	})
}

func TestTurnThatCannotBeStoredIsNotAcknowledged(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.recorder.err = errUnavailable

		c.sendText("hola")

		assert.ErrorIs(t, c.err, errUnavailable)
		assert.Empty(t, c.listFinalTranscripts())
	})
}

func TestCancellationStoresTheUtteranceInProgress(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("quiero un")

		c.cancelSession()

		assert.Equal(t, []string{"quiero un"}, c.recorder.learnerTexts)
	})
}

func TestCancellationClosesTheRecognizerStream(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		require.Equal(t, 1, c.recognizer.openStreamCount)

		c.cancelSession()

		assert.Zero(t, c.recognizer.openStreamCount)
	})
}

func TestCallContinuesByTypingAfterARecognizerFailure(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("quiero un")

		c.recognizer.err = errUnavailable
		c.sendSilence(time.Second)
		c.sendText("un café")

		assert.Len(t, listEvents[api.SpeechUnavailableEvent](c), 1)
		assert.Equal(t, []string{"un café"}, c.recorder.learnerTexts)
	})
}

func TestTutorSaysThatSheDidNotCatchSpeechWithoutWords(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()

		c.sendSpeech("")
		c.sendSilence(4 * time.Second)

		assert.Equal(t, []tutor.TurnKind{tutor.KindGreeting, tutor.KindNotHeard}, c.responder.listKinds())
		assert.Empty(t, c.listFinalTranscripts())
	})
}

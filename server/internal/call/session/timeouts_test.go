package session

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/tutor"
	"dilo.app/server/test/testaudio"
)

// requireTutorTurnAfter advances the clock by delay and requires a tutor turn of expectedKind exactly then.
func requireTutorTurnAfter(t *testing.T, c *testCall, delay time.Duration, expectedKind tutor.TurnKind) {
	t.Helper()
	earlierKinds := c.responder.listKinds()
	advanceClock(delay - time.Millisecond)
	require.Equal(t, earlierKinds, c.responder.listKinds())
	advanceClock(time.Millisecond)
	require.Equal(t, append(earlierKinds, expectedKind), c.responder.listKinds())
}

// requireSilenceTimeoutAfter advances the clock by delay and requires the call to end exactly then.
func requireSilenceTimeoutAfter(t *testing.T, c *testCall, delay time.Duration) {
	t.Helper()
	advanceClock(delay - time.Millisecond)
	require.Empty(t, c.getEndReason())
	advanceClock(time.Millisecond)
	require.Equal(t, api.EndReasonSilenceTimeout, c.endReason)
}

// startNearTimeLimit returns after a tutor turn, with remainingTime left of the call's 5 minutes.
func startNearTimeLimit(c *testCall, remainingTime time.Duration) {
	c.startSession()
	for range 2 {
		advanceClock((5*time.Minute - remainingTime) / 2)
		c.sendText("sí")
	}
}

func TestSilencePromptComes20SecondsAfterPlaybackEnds(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		advanceClock(15 * time.Second)

		c.startTurn()

		requireTutorTurnAfter(t, c, 20*time.Second, tutor.KindSilencePrompt)
	})
}

func TestSilenceAccumulatesAcrossThePromptAndEndsTheCallAt60Seconds(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		advanceClock(25 * time.Second)

		c.startTurn()

		requireSilenceTimeoutAfter(t, c, 40*time.Second)
	})
}

func TestCoughMakesNoTurnAndResetsNoSilenceTimer(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSilence(5 * time.Second)

		c.recognizer.segmentText = "huh"
		c.sendAudio(testaudio.GenerateNoise(300*time.Millisecond, sampleRate, 6000))
		c.sendSilence(4700 * time.Millisecond)

		requireTutorTurnAfter(t, c, 10*time.Second, tutor.KindSilencePrompt)
		c.startTurn()
		requireSilenceTimeoutAfter(t, c, 40*time.Second)
		assert.Empty(t, listEvents[api.TranscriptEvent](c))
	})
}

func TestCompletedTurnResetsTheSilenceTimers(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		advanceClock(20 * time.Second)

		c.sendText("hola")
		c.startTurn()

		requireTutorTurnAfter(t, c, 20*time.Second, tutor.KindSilencePrompt)
	})
}

func TestPausedTimeIsNotSilence(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		advanceClock(15 * time.Second)

		c.pauseTurn()
		advanceClock(2 * time.Minute)
		c.startTurn()

		requireTutorTurnAfter(t, c, 5*time.Second, tutor.KindSilencePrompt)
	})
}

func TestCallWithoutStartTurnEndsAfter3Minutes(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		requireSilenceTimeoutAfter(t, c, 3*time.Minute)
	})
}

func TestPausedCallEndsAfter3Minutes(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		advanceClock(10 * time.Second)

		c.pauseTurn()

		requireSilenceTimeoutAfter(t, c, 3*time.Minute)
	})
}

func TestUtteranceWhoseAudioStopsArrivingEndsAfter60Seconds(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("quiero un")

		advanceClock(time.Minute)

		assert.Equal(t, []string{"quiero un"}, c.listFinalTranscripts())
	})
}

func TestSilentLearnerGetsTheWrapUpAtTheTimeLimit(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		startNearTimeLimit(c, 10*time.Second)

		c.startTurn()

		requireTutorTurnAfter(t, c, 10*time.Second, tutor.KindWrapUp)
		assert.Equal(t, api.EndReasonTimeLimit, c.endReason)
	})
}

func TestWrapUpWaitsForTheUtteranceInProgress(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		startNearTimeLimit(c, 2*time.Second)
		c.startTurn()

		for range 30 {
			c.sendSpeech("hablo")
			c.sendSilence(frameDuration)
		}
		require.Empty(t, c.endReason)
		c.endTurn()

		assert.Equal(t, api.EndReasonTimeLimit, c.endReason)
		assert.Equal(t, getLast(c.recorder.learnerTexts), getLast(c.responder.requests).Utterance.Text)
	})
}

func TestWrapUpLeavesTimeToAnswerTheLastQuestion(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		startNearTimeLimit(c, 2*time.Second)
		advanceClock(5 * time.Second)

		c.startTurn()

		requireTutorTurnAfter(t, c, lastAnswerTimeout, tutor.KindWrapUp)
	})
}

func TestWrapUpWaitsForTypingDuringTheGracePeriodOnly(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		startNearTimeLimit(c, 2*time.Second)

		requireTutorTurnAfter(t, c, 2*time.Second+wrapUpGracePeriod, tutor.KindWrapUp)
	})
}

func TestManualTurnThatIsNeverOpenedGetsThePromptAndEndsTheCall(t *testing.T) {
	for hasExtendedTimeout, expectedDuration := range map[bool]time.Duration{false: time.Minute, true: 3 * time.Minute} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			input := socket.Input{Type: socket.InputAwaitTurn, HasExtendedTimeout: hasExtendedTimeout}
			c.startSession()

			c.sendInput(input)
			requireTutorTurnAfter(t, c, 20*time.Second, tutor.KindSilencePrompt)
			c.sendInput(input)

			requireSilenceTimeoutAfter(t, c, expectedDuration-20*time.Second)
		})
	}
}

func TestOpeningAManualTurnRestartsTheSilenceTimeout(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.sendInput(socket.Input{Type: socket.InputAwaitTurn})
		advanceClock(19 * time.Second)

		c.startTurn()

		requireTutorTurnAfter(t, c, 20*time.Second, tutor.KindSilencePrompt)
	})
}

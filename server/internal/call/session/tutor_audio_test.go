package session

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor"
)

func blockSynthesisOf(blockedSentence string) synthesizerFunc {
	return func(ctx context.Context, sentence string) ([]byte, error) {
		if sentence == blockedSentence {
			<-ctx.Done()
		}
		return []byte(sentence), ctx.Err()
	}
}

func TestEachSentenceHasItsOwnAudio(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		line := listEvents[api.TutorTextEvent](c)[0]
		assert.True(t, line.HasAudio)
		assert.Equal(t, []api.TutorAudioEvent{
			{Type: "tutor_audio", TurnID: line.TurnID, SentenceIndex: 0, WavBase64: []byte("Muy bien.")},
			{Type: "tutor_audio", TurnID: line.TurnID, SentenceIndex: 1, WavBase64: []byte("¿Algo más?"), IsLast: true},
		}, listEvents[api.TutorAudioEvent](c))
	})
}

func TestFirstSentenceDoesNotWaitForTheSecond(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.synthesizer = blockSynthesisOf("¿Algo más?")

		c.startSession()

		assert.Len(t, listEvents[api.TutorAudioEvent](c), 1)
	})
}

func TestLineHasNoAudioWhenSynthesisFails(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.synthesizer = func(context.Context, string) ([]byte, error) { return nil, errUnavailable }

		c.startSession()

		assert.False(t, listEvents[api.TutorTextEvent](c)[0].HasAudio)
		assert.Empty(t, listEvents[api.TutorAudioEvent](c))
	})
}

func TestTimeoutOfALaterSentenceEndsTheAudioWithSilence(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.reply.Text = "Uno. Dos. Tres."
		c.synthesizer = blockSynthesisOf("Dos.")
		c.startSession()

		advanceClock(synthesisTimeout)

		audio := listEvents[api.TutorAudioEvent](c)
		require.Len(t, audio, 2)
		assert.True(t, audio[1].IsLast)
		assert.Equal(t, silentWAV, audio[1].WavBase64)
	})
}

func TestStartOfAStreamedLineIsSpokenBeforeItsEnd(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		completion := make(chan tutor.Reply, 1)
		c.responder.reply = tutor.Reply{Text: "Hola.", Completion: completion}
		c.startSession()
		require.Len(t, listEvents[api.TutorAudioEvent](c), 1)

		completion <- tutor.Reply{Text: "Hola. ¿Qué tal?"}
		advanceClock(0)

		assert.Equal(t, "Hola. ¿Qué tal?", getLast(listEvents[api.TutorTextUpdateEvent](c)).Text)
		assert.Equal(t, []string{"Hola. ¿Qué tal?"}, c.recorder.updatedTexts)
		assert.Equal(t, "¿Qué tal?", string(getLast(listEvents[api.TutorAudioEvent](c)).WavBase64))
	})
}

func TestStreamedLineThatBreaksOffStillHasALastAudioEvent(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		completion := make(chan tutor.Reply, 1)
		c.responder.reply = tutor.Reply{Text: "Hola.", Completion: completion}
		c.startSession()

		completion <- tutor.Reply{Text: "Hola."}
		advanceClock(0)

		assert.True(t, getLast(listEvents[api.TutorAudioEvent](c)).IsLast)
	})
}

package session

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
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

func TestSentencesEndAtPunctuationExceptInAbbreviationsAndNumbers(t *testing.T) {
	for text, expected := range map[string][]string{
		"¡Hola! ¿Qué tal?":                   {"¡Hola!", "¿Qué tal?"},
		"I'm Dr. Luna. Come at 9 a.m. sharp": {"I'm Dr. Luna.", "Come at 9 a.m. sharp"},
		"That's $3.50. Say “milk.” Good.":    {"That's $3.50.", "Say “milk.”", "Good."},
		" ":                                  nil,
	} {
		assert.Equal(t, expected, splitSentences(text))
	}
}

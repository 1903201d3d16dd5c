package session

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/tutor"
)

func TestPredictedFirstSentenceIsSynthesizedOnceDuringTheSilenceTimeout(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		var sentences []string
		c.synthesizer = func(_ context.Context, sentence string) ([]byte, error) {
			sentences = append(sentences, sentence)
			return nil, nil
		}
		c.responder.reply.Text, c.predictor.reply.Text = "Hola.", "Un café. ¿Grande?"
		c.startSessionAndTurn()

		c.sendSpeech("un café")
		c.sendSilence(time.Second)

		assert.Equal(t, []string{"Hola.", "Un café."}, sentences)
	})
}

func TestNoReplyIsPredictedDuringSpeech(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()

		c.sendSpeech("un café")

		assert.Empty(t, c.predictor.requests)
	})
}

func TestReplyDoesNotWaitForTheAudioOfAWrongPrediction(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.predictor.reply.Text, c.synthesizer = "Un té.", blockSynthesisOf("Un té.")
		c.startSessionAndTurn()

		c.sendSpeech("un café")
		c.sendSilence(2 * time.Second)

		assert.Equal(t, tutor.KindReply, getLast(c.responder.listKinds()))
	})
}

func TestCallContinuesAfterAPanicOfThePrefetch(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.predictor.reply.Text = "Un té."
		c.synthesizer = func(_ context.Context, sentence string) ([]byte, error) {
			if sentence == "Un té." {
				panic("synthesizer failure")
			}
			return nil, nil
		}
		c.startSessionAndTurn()

		c.sendSpeech("un café")
		c.sendSilence(2 * time.Second)

		assert.Equal(t, tutor.KindReply, getLast(c.responder.listKinds()))
	})
}

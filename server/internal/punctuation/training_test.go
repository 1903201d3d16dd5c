package punctuation

import (
	"math"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const trainingTurn = "red green. blue black?"

func trainTestModel() *Model {
	return Train(language.English, slices.Repeat([]Example{{Text: trainingTurn}}, 30*batchSize))
}

func TestTrainLearnsThePunctuationOfItsExamples(t *testing.T) {
	assert.Equal(t, trainingTurn, formatSentences(trainTestModel().SplitTurn("red green blue black", false)))
}

func TestUnmarshalBinaryRestoresATrainedModel(t *testing.T) {
	data, err := trainTestModel().MarshalBinary()
	require.NoError(t, err)
	model := newModel(language.English)

	require.NoError(t, model.UnmarshalBinary(data))

	assert.Equal(t, trainingTurn, formatSentences(model.SplitTurn("red green blue black", false)))
}

func TestUnmarshalBinaryRejectsTruncatedWeights(t *testing.T) {
	assert.ErrorContains(t, newModel(language.English).UnmarshalBinary([]byte("first last\nabc")), "has 3 weights")
}

func TestReadLabelsEndsASentenceAtTheCommaAfterNo(t *testing.T) {
	const text = "No, gracias, ¿y tú?"

	labels := readLabels(text, lemma.AnalyzeText(language.Spanish, text))

	assert.Equal(t, []labelValues{{1, 1, 0}, {1, 1, 0}, {1, 1, 1}, {0, 0, 1}}, labels)
}

func TestBackpropagationAgreesWithFiniteDifferences(t *testing.T) {
	const delta = 0.01
	features, expected := [][]string{{"a"}, {"b"}, {"a", "c"}}, []labelValues{{1, 1, 0}, {0, 1, 0}, {1, 1, 1}}
	trainer := newTrainer(language.English)
	trainer.addGradients(features, expected)
	trainer.updateWeights(20)
	computeLoss := func() (loss float64) {
		for index, logits := range trainer.model.computeActivations(features).logits {
			for label, logit := range logits {
				loss += math.Log1p(math.Exp(float64(logit))) - float64(logit*expected[index][label])
			}
		}
		return loss
	}

	trainer.addGradients(features, expected)

	for _, checked := range []*parameter{trainer.embeddings["a"], trainer.layers[0], trainer.output} {
		for index, weight := range checked.weights[:vectorSize] {
			checked.weights[index] = weight + delta
			upperLoss := computeLoss()
			checked.weights[index] = weight - delta
			assert.InDelta(t, (upperLoss-computeLoss())/(2*delta), checked.gradients[index], 2e-4)
			checked.weights[index] = weight
		}
	}
}

package punctuation

import (
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strings"

	"gonum.org/v1/gonum/blas"
	"gonum.org/v1/gonum/blas/blas32"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const (
	batchSize             = 16
	layerLearningRate     = 0.004
	embeddingLearningRate = 0.012
	// wordDropoutRate is the share of words that lose their lexical features, so that the model also learns from word classes.
	wordDropoutRate = 0.1
	// minUpdateCount bounds the size of the model: the embedding of a feature that occurs in fewer batches is discarded.
	minUpdateCount = 12
)

// Example is a correctly punctuated turn.
type Example struct {
	Text       string
	IsRolePlay bool
}

// Train fits a model in one pass over examples, with a learning rate that falls linearly to zero. Its random seed is fixed.
func Train(lang language.Code, examples []Example) *Model {
	t := newTrainer(lang)
	remainingCount := len(examples)
	for batch := range slices.Chunk(examples, batchSize) {
		for _, example := range batch {
			words := lemma.AnalyzeText(lang, example.Text)
			t.addGradients(t.dropWords(extractFeatures(words, example.IsRolePlay)), readLabels(example.Text, words))
		}
		t.updateWeights(float32(remainingCount) / float32(len(examples)))
		remainingCount -= len(batch)
	}
	maps.DeleteFunc(t.model.embeddings, func(feature string, _ []float32) bool { return t.embeddings[feature].updateCount < minUpdateCount })
	return t.model
}

// readLabels returns the labels that the punctuation of text gives to words. The comma of "No, tengo…" also ends a
// sentence, because it reverses the meaning.
func readLabels(text string, words []lemma.Word) []labelValues {
	labels := make([]labelValues, len(words))
	isQuestion := len(words) > 0 && strings.Contains(text[words[len(words)-1].End:], "?")
	for index, word := range slices.Backward(words) {
		if isQuestion {
			labels[index][labelQuestion] = 1
		}
		previous := lemma.GetWord(words, index-1)
		separator := text[previous.End:word.Start]
		hasComma := strings.Contains(separator, ",")
		if index == 0 || strings.ContainsAny(separator, ".!?¿") || (hasComma && previous.Is("no")) {
			labels[index][labelSentenceStart], labels[index][labelPhraseStart] = 1, 1
			isQuestion = strings.Contains(separator, "?")
		} else if hasComma {
			labels[index][labelPhraseStart] = 1
		}
	}
	return labels
}

type trainer struct {
	model      *Model
	random     *rand.Rand
	embeddings map[string]*parameter
	// batchEmbeddings is the set of embeddings that have a gradient.
	batchEmbeddings map[*parameter]bool
	layers          [layerCount]*parameter
	output          *parameter
}

func newTrainer(lang language.Code) *trainer {
	const initialDeviation = 0.1
	t := &trainer{model: newModel(lang), random: rand.New(rand.NewPCG(1, 1)), embeddings: map[string]*parameter{}, batchEmbeddings: map[*parameter]bool{}}
	for _, weights := range t.model.listWeights(nil) {
		for index := range weights {
			weights[index] = float32(t.random.NormFloat64() * initialDeviation)
		}
	}
	for index, weights := range t.model.layers {
		t.layers[index] = newParameter(weights)
	}
	t.output = newParameter(t.model.output)
	return t
}

func (t *trainer) dropWords(wordFeatures [][]string) [][]string {
	for index, features := range wordFeatures {
		if t.random.Float64() < wordDropoutRate {
			wordFeatures[index] = slices.DeleteFunc(features, func(feature string) bool { return strings.HasPrefix(feature, lexicalPrefix) })
		}
	}
	return wordFeatures
}

// addGradients backpropagates the cross-entropy loss of one turn.
func (t *trainer) addGradients(wordFeatures [][]string, expected []labelValues) {
	result := t.model.computeActivations(wordFeatures)
	gradients := make([]vector, len(wordFeatures))
	var logitGradients labelValues
	for index, logits := range result.logits {
		for label, logit := range logits {
			logitGradients[label] = computeSigmoid(logit) - expected[index][label]
		}
		blas32.Ger(1, wrapVector(logitGradients[:]), wrapVector(result.vectors[index][:]), wrapMatrix(t.output.gradients, vectorSize))
		blas32.Gemv(blas.Trans, 1, wrapMatrix(t.output.weights, vectorSize), wrapVector(logitGradients[:]), 0, wrapVector(gradients[index][:]))
	}
	for index, layer := range slices.Backward(t.layers[:]) {
		backpropagateLayer(layer.weights, layer.gradients, result.steps[index], gradients)
		slices.Reverse(gradients)
	}
	for index, features := range wordFeatures {
		for _, feature := range features {
			embedding := t.getOrCreateEmbedding(feature)
			addVector(embedding.gradients, gradients[index][:])
			t.batchEmbeddings[embedding] = true
		}
	}
}

func (t *trainer) getOrCreateEmbedding(feature string) *parameter {
	embedding, found := t.embeddings[feature]
	if !found {
		embedding = newParameter(make([]float32, vectorSize))
		t.embeddings[feature], t.model.embeddings[feature] = embedding, embedding.weights
	}
	return embedding
}

func (t *trainer) updateWeights(rateFactor float32) {
	for _, layer := range t.layers {
		layer.applyGradients(rateFactor * layerLearningRate)
	}
	t.output.applyGradients(rateFactor * layerLearningRate)
	for embedding := range t.batchEmbeddings {
		embedding.applyGradients(rateFactor * embeddingLearningRate)
	}
	clear(t.batchEmbeddings)
}

// parameter is a slice of the model's weights, with the state of their optimizer.
type parameter struct {
	weights, gradients []float32
	meanSquares        []float32
	updateCount        int
}

func newParameter(weights []float32) *parameter {
	return &parameter{weights: weights, gradients: make([]float32, len(weights)), meanSquares: make([]float32, len(weights))}
}

// applyGradients takes a step of RMSProp with weight decay, and resets the gradients.
func (p *parameter) applyGradients(learningRate float32) {
	const averagingWindow, weightDecay, epsilon = 200, 0.03, 1e-4
	p.updateCount++
	averagingRate := 1 / float32(min(p.updateCount, averagingWindow))
	for index, gradient := range p.gradients {
		p.meanSquares[index] += averagingRate * (gradient*gradient - p.meanSquares[index])
		p.weights[index] -= learningRate * (gradient/(float32(math.Sqrt(float64(p.meanSquares[index])))+epsilon) + weightDecay*p.weights[index])
	}
	clear(p.gradients)
}

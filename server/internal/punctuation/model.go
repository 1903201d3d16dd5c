package punctuation

import (
	"slices"

	"gonum.org/v1/gonum/blas"
	"gonum.org/v1/gonum/blas/blas32"

	"dilo.app/server/internal/language"
)

// layerCount must be even, so that the reversals between the layers restore the order of the words.
const layerCount = 2

// The labels that the model predicts for each word.
const (
	// labelSentenceStart marks the first word of a sentence.
	labelSentenceStart = iota
	// labelPhraseStart marks the first word of a sentence, and the word after a comma.
	labelPhraseStart
	// labelQuestion marks every word of a question.
	labelQuestion
	labelCount
)

type labelValues = [labelCount]float32

// Model labels the words of a turn. It sums the embeddings of each word's features, runs LSTM layers over them in
// alternating directions, and maps each result to one logit per label.
type Model struct {
	lang       language.Code
	embeddings map[string][]float32
	layers     [layerCount][]float32
	output     []float32
}

func newModel(lang language.Code) *Model {
	model := &Model{lang: lang, embeddings: map[string][]float32{}, output: make([]float32, labelCount*vectorSize)}
	for index := range model.layers {
		model.layers[index] = make([]float32, stepInputSize*gatesSize)
	}
	return model
}

type activations struct {
	steps   [layerCount][]step
	vectors []vector
	logits  []labelValues
}

func (m *Model) computeActivations(wordFeatures [][]string) activations {
	result := activations{vectors: make([]vector, len(wordFeatures)), logits: make([]labelValues, len(wordFeatures))}
	for index, features := range wordFeatures {
		for _, feature := range features {
			if embedding, found := m.embeddings[feature]; found {
				addVector(result.vectors[index][:], embedding)
			}
		}
	}
	for index, weights := range m.layers {
		slices.Reverse(result.vectors)
		result.steps[index] = runLayer(weights, result.vectors)
	}
	for index := range result.vectors {
		blas32.Gemv(blas.NoTrans, 1, wrapMatrix(m.output, vectorSize), wrapVector(result.vectors[index][:]), 0, wrapVector(result.logits[index][:]))
	}
	return result
}

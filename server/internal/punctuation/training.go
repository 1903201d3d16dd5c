package punctuation

import (
	"math"
	"math/rand/v2"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const (
	epochCount   = 6
	learningRate = 0.08
)

// Example is a correctly punctuated turn.
type Example struct {
	Text       string
	IsRolePlay bool
}

// Train fits a model to examples by stochastic gradient ascent, with AdaGrad. The result is deterministic.
func Train(lang language.Code, examples []Example) *Model {
	t := trainer{model: newModel(lang), squaredGradients: make([][moodCount + 1]float64, bucketCount)}
	random := rand.New(rand.NewPCG(1, 1))
	for range epochCount {
		for _, index := range random.Perm(len(examples)) {
			text := examples[index].Text
			// Learners omit accents, and the recognizer confuses "qué" and "que".
			if random.IntN(2) == 0 {
				text = lemma.FoldAccents(lemma.Normalize(text))
			}
			words := lemma.AnalyzeText(lang, text)
			segments := readSegments(text, words)
			if !slices.ContainsFunc(segments, func(s segment) bool { return s.end-s.start > maxSentenceLength }) {
				t.fitTurn(extractFeatures(words, examples[index].IsRolePlay), segments)
			}
		}
	}
	return t.model
}

// readSegments returns the sentences that the punctuation of text marks. The comma of "No, tengo…" also ends
// one, because it reverses the meaning.
func readSegments(text string, words []lemma.Word) []segment {
	var segments []segment
	start := 0
	for index, word := range words {
		separator, isLast := text[word.End:], index == len(words)-1
		if !isLast {
			separator = text[word.End:words[index+1].Start]
		}
		if isLast || strings.ContainsAny(separator, ".!?¿") || (word.Is("no") && strings.Contains(separator, ",")) {
			sentenceMood := moodStatement
			if strings.Contains(separator, "?") {
				sentenceMood = moodQuestion
			}
			segments, start = append(segments, segment{start, index + 1, sentenceMood}), index+1
		}
	}
	return segments
}

type trainer struct {
	model *Model
	// squaredGradients has a sum for each mood, and a last one for both moods together.
	squaredGradients [][moodCount + 1]float64
}

// fitTurn adds the features of the expected segments, and subtracts those of every segment in proportion to its probability.
func (t trainer) fitTurn(features turnFeatures, expected []segment) {
	const minGradient = 1e-3
	candidates := listSegments(len(features.words))
	wordGradients := make([][positionCount][moodCount]float64, len(features.words))
	for index, probability := range t.model.scoreTurn(features).listProbabilities(candidates) {
		candidate, gradient := candidates[index], [moodCount]float64{}
		if gradient[candidate.mood] = -probability; slices.Contains(expected, candidate) {
			gradient[candidate.mood]++
		}
		if math.Abs(gradient[candidate.mood]) < minGradient {
			continue
		}
		t.updateWeights(features.listSegmentFeatures(candidate), gradient)
		for wordIndex, wordPosition := range candidate.listPositions() {
			wordGradients[wordIndex][wordPosition][candidate.mood] += gradient[candidate.mood]
		}
	}
	for index, word := range features.words {
		for wordPosition, gradient := range wordGradients[index] {
			t.updateWeights(word.byPosition[wordPosition], gradient)
		}
	}
}

// updateWeights also moves both moods by their common gradient, so that evidence for a boundary applies to either mood.
func (t trainer) updateWeights(features []feature, gradient [moodCount]float64) {
	const smoothing = 0.1
	for _, bucket := range features {
		var steps [moodCount + 1]float64
		for index, value := range [...]float64{gradient[moodStatement], gradient[moodQuestion], gradient[moodStatement] + gradient[moodQuestion]} {
			t.squaredGradients[bucket][index] += value * value
			steps[index] = learningRate * value / math.Sqrt(t.squaredGradients[bucket][index]+smoothing)
		}
		for sentenceMood := range moodCount {
			t.model.weights[bucket][sentenceMood] += float32(steps[sentenceMood] + steps[moodCount])
		}
	}
}

// listProbabilities returns the marginal probability of each of candidates, by the forward-backward algorithm.
func (s turnScores) listProbabilities(candidates []segment) []float64 {
	wordCount := len(s.words)
	factors, forward, backward := make([]float64, len(candidates)), make([]float64, wordCount+1), make([]float64, wordCount+1)
	forward[0], backward[wordCount] = 1, 1
	for index, candidate := range candidates {
		factors[index] = math.Exp(s.scoreSegment(candidate))
		forward[candidate.end] += forward[candidate.start] * factors[index]
	}
	probabilities := make([]float64, len(candidates))
	for index, candidate := range slices.Backward(candidates) {
		backward[candidate.start] += factors[index] * backward[candidate.end]
		probabilities[index] = forward[candidate.start] * factors[index] * backward[candidate.end] / forward[wordCount]
	}
	return probabilities
}

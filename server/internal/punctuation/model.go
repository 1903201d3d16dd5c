package punctuation

import (
	"fmt"
	"iter"
	"math"
	"slices"

	"dilo.app/server/internal/language"
)

const (
	// bucketCount is the number of weights of each mood. A feature selects one by its hash.
	bucketCount    = 1 << bucketBitCount
	bucketBitCount = 18
	// weightScale is the number of steps per unit in a stored weight, which is an int8.
	weightScale = 32
	// maxSentenceLength bounds the number of segments of a turn.
	maxSentenceLength = 32
	// statementBoundaryPenalty favors precision, because a statement that is cut in two loses its meaning.
	statementBoundaryPenalty = 0.8
)

type mood int

const (
	moodStatement mood = iota
	moodQuestion
	moodCount
)

// segment is a candidate sentence: a half-open range of word indexes, with its mood.
type segment struct {
	start, end int
	mood       mood
}

// Model is a semi-Markov conditional random field. The score of a way to split a turn is the sum of the
// weights of its segments' features.
type Model struct {
	lang    language.Code
	weights [][moodCount]float32
}

func newModel(lang language.Code) *Model {
	return &Model{lang: lang, weights: make([][moodCount]float32, bucketCount)}
}

// MarshalBinary implements encoding.BinaryMarshaler.
func (m *Model) MarshalBinary() ([]byte, error) {
	var data []byte
	for _, bucket := range m.weights {
		for _, weight := range bucket {
			data = append(data, byte(int8(max(math.MinInt8, min(math.MaxInt8, math.Round(float64(weight)*weightScale))))))
		}
	}
	return data, nil
}

// UnmarshalBinary implements encoding.BinaryUnmarshaler.
func (m *Model) UnmarshalBinary(data []byte) error {
	const weightCount = bucketCount * int(moodCount)
	if len(data) != weightCount {
		return fmt.Errorf("punctuation weights have %d bytes, expected %d", len(data), weightCount)
	}
	for index, value := range data {
		m.weights[index/int(moodCount)][index%int(moodCount)] = float32(int8(value)) / weightScale
	}
	return nil
}

func (m *Model) sumWeights(features []feature, sentenceMood mood) (sum float64) {
	for _, bucket := range features {
		sum += float64(m.weights[bucket][sentenceMood])
	}
	return sum
}

// turnScores caches the score of each word in each position and mood.
type turnScores struct {
	model    *Model
	features turnFeatures
	words    [][positionCount][moodCount]float64
}

func (m *Model) scoreTurn(features turnFeatures) turnScores {
	scores := turnScores{model: m, features: features, words: make([][positionCount][moodCount]float64, len(features.words))}
	for index, word := range features.words {
		for wordPosition := range positionCount {
			for sentenceMood := range moodCount {
				scores.words[index][wordPosition][sentenceMood] = m.sumWeights(word.byPosition[wordPosition], sentenceMood)
			}
		}
	}
	return scores
}

func (s turnScores) scoreSegment(candidate segment) float64 {
	score := s.model.sumWeights(s.features.listSegmentFeatures(candidate), candidate.mood)
	for index, wordPosition := range candidate.listPositions() {
		score += s.words[index][wordPosition][candidate.mood]
	}
	return score
}

// listPositions yields each word index with its position. The last word has two positions.
func (s segment) listPositions() iter.Seq2[int, position] {
	return func(yield func(int, position) bool) {
		if !yield(s.start, positionFirst) {
			return
		}
		for index := s.start + 1; index < s.end; index++ {
			if !yield(index, positionInside) {
				return
			}
		}
		yield(s.end-1, positionLast)
	}
}

// listSegments returns every segment of a turn, ordered by end.
func listSegments(wordCount int) []segment {
	var segments []segment
	for end := 1; end <= wordCount; end++ {
		for start := max(0, end-maxSentenceLength); start < end; start++ {
			segments = append(segments, segment{start, end, moodStatement}, segment{start, end, moodQuestion})
		}
	}
	return segments
}

// findBestSegments returns the split with the highest score, by the Viterbi algorithm.
func (s turnScores) findBestSegments() []segment {
	// Both slices are indexed by the end of a prefix of the turn.
	prefixScores, lastSegments := make([]float64, len(s.words)+1), make([]segment, len(s.words)+1)
	for _, candidate := range listSegments(len(s.words)) {
		score := prefixScores[candidate.start] + s.scoreSegment(candidate)
		if candidate.start > 0 && candidate.mood == moodStatement {
			score -= statementBoundaryPenalty
		}
		if lastSegments[candidate.end].end == 0 || score > prefixScores[candidate.end] {
			prefixScores[candidate.end], lastSegments[candidate.end] = score, candidate
		}
	}
	var segments []segment
	for end := len(s.words); end > 0; end = lastSegments[end].start {
		segments = append(segments, lastSegments[end])
	}
	slices.Reverse(segments)
	return segments
}

// Package punctuation finds the sentences and questions of a turn that has no punctuation, such as a
// recognizer's transcript. docs/punctuation.md describes how its weights are trained.
package punctuation

import (
	"embed"
	"fmt"
	"math"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const (
	// minBoundaryScore favors precision, because a sentence that is cut in two loses its meaning.
	minBoundaryScore = 0.7
	// moodChangeWeight scales the change in question probability between two words, which is evidence of a boundary.
	moodChangeWeight = 0.6
)

//go:embed weights
var weightFiles embed.FS

// Sentence is a part of a turn.
type Sentence struct {
	Text                string
	QuestionProbability float64
}

// Load returns the trained model of lang.
func Load(lang language.Code) (*Model, error) {
	data, err := weightFiles.ReadFile("weights/" + string(lang) + ".bin")
	if err != nil {
		return nil, fmt.Errorf("read punctuation weights: %w", err)
	}
	model := newModel(lang)
	return model, model.UnmarshalBinary(data)
}

// SplitTurn returns the most probable sentences of text. In a role play, more questions have the form of
// a statement: "tiene ascensor".
func (m *Model) SplitTurn(text string, isRolePlay bool) []Sentence {
	words := lemma.AnalyzeText(m.lang, text)
	logits := m.computeActivations(extractFeatures(words, isRolePlay)).logits
	var sentences []Sentence
	start, textStart := 0, 0
	for end := 1; end <= len(words); end++ {
		textEnd := len(text)
		if end < len(words) {
			if scoreBoundary(logits[end-1], logits[end]) < minBoundaryScore {
				continue
			}
			textEnd = words[end].Start
		}
		sentences = append(sentences, Sentence{Text: text[textStart:textEnd], QuestionProbability: computeQuestionProbability(logits[start:end])})
		start, textStart = end, textEnd
	}
	return sentences
}

func scoreBoundary(previous, next labelValues) float64 {
	startProbability := (computeSigmoid(next[labelSentenceStart]) + computeSigmoid(next[labelPhraseStart])) / 2
	moodChange := computeSigmoid(next[labelQuestion]) - computeSigmoid(previous[labelQuestion])
	return float64(startProbability) + moodChangeWeight*math.Abs(float64(moodChange))
}

func computeQuestionProbability(wordLogits []labelValues) float64 {
	var sum float32
	for _, logits := range wordLogits {
		sum += logits[labelQuestion]
	}
	return float64(computeSigmoid(sum / float32(len(wordLogits))))
}

// Package punctuation finds the sentences and questions of a turn that has no punctuation, such as a
// recognizer's transcript. docs/tutor.md describes how its weights are trained.
package punctuation

//go:generate go run ./train

import (
	"embed"
	"fmt"
	"math"
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// temperature calibrates the probability of a question, which is overconfident on text unlike the training turns.
const temperature = 2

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
	scores := m.scoreTurn(extractFeatures(words, isRolePlay))
	var sentences []Sentence
	textEnd := len(text)
	for _, best := range slices.Backward(scores.findBestSegments()) {
		textStart := words[best.start].Start
		if best.start == 0 {
			textStart = 0
		}
		logOdds := scores.scoreSegment(segment{best.start, best.end, moodQuestion}) - scores.scoreSegment(segment{best.start, best.end, moodStatement})
		sentences = append(sentences, Sentence{Text: text[textStart:textEnd], QuestionProbability: 1 / (1 + math.Exp(-logOdds/temperature))})
		textEnd = textStart
	}
	slices.Reverse(sentences)
	return sentences
}

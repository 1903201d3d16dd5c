package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/internal/punctuation"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/tutor/pattern"
)

const (
	// A sentence whose odds of being a question lie between these gets no final mark.
	maxStatementOdds = 0.35
	minQuestionOdds  = 2.5
	// maxTaskStatementOdds applies in a mission, where an answer to a statement about the scene does little harm.
	maxTaskStatementOdds = 0.15
	// invitedQuestionFactor multiplies the odds after "Do you have any questions?".
	invitedQuestionFactor = 3
)

// punctuateTurn adds the marks that speech lacks. It leaves a sentence that the learner punctuated as it is.
func (a *analyzer) punctuateTurn(text string) string {
	var result strings.Builder
	for _, typed := range sentence.SplitText(text) {
		words := strings.TrimRight(typed, ".!?…\"')")
		if words != typed && (typed != strings.ToLower(typed) || strings.ContainsAny(typed, ",¿")) {
			result.WriteString(typed + "\n")
			continue
		}
		parts := a.punctuationModels[a.Language].SplitTurn(words, a.scene.IsFormal)
		for index, part := range parts {
			mark := a.selectFinalMark(part)
			if index == len(parts)-1 && words != typed {
				mark = typed[len(words):]
			}
			result.WriteString(strings.TrimRight(part.Text, ", ") + mark + "\n")
		}
	}
	return result.String()
}

func (a *analyzer) selectFinalMark(part punctuation.Sentence) string {
	odds := part.QuestionProbability / (1 - part.QuestionProbability)
	if a.isInvitation(a.step) {
		odds *= invitedQuestionFactor
	}
	input := pattern.NewInput(a.Language, part.Text, nil)
	exclusions := a.cues.NotQuestion.FindAll(input)
	if !a.scene.IsFormal {
		exclusions = append(exclusions, a.cues.ThirdPerson.FindAll(input)...)
	}
	startsAsStatement := slices.ContainsFunc(exclusions, func(match pattern.Match) bool { return match.Start == input.FindFirstWord() })
	switch {
	case odds <= maxTaskStatementOdds, odds <= maxStatementOdds && (a.mission == nil || startsAsStatement):
		return "."
	case odds >= minQuestionOdds && !startsAsStatement:
		return "?"
	default:
		return ""
	}
}

// expandToSentence widens span to the sentences that it touches.
func (a *analyzer) expandToSentence(span pattern.Span) pattern.Span {
	for _, other := range a.input.ListSentences() {
		if other.Overlaps(span) {
			span = pattern.Span{Start: min(span.Start, other.Start), End: max(span.End, other.End)}
		}
	}
	return span
}

// getFinalToken returns the last token of the sentence in which span ends.
func (a *analyzer) getFinalToken(span pattern.Span) *pattern.Token {
	return &a.input.Tokens[a.expandToSentence(span).End-1]
}

package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/internal/punctuation"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

const (
	// A sentence whose odds of being a question lie between these gets no final mark.
	maxStatementOdds = 0.35
	minQuestionOdds  = 1.5
	// maxTaskStatementOdds applies in a mission, where an answer to a statement about the scene does little harm.
	maxTaskStatementOdds = 0.07
	// invitedQuestionFactor multiplies the odds after "Do you have any questions?".
	invitedQuestionFactor = 5
	// noOpenerFactor multiplies them for a sentence in statement order, because the model has seen few ungrammatical statements.
	noOpenerFactor = 0.45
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
		parts := a.splitTurn(words)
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

func (a *analyzer) splitTurn(text string) (parts []punctuation.Sentence) {
	for _, part := range a.punctuationModels[a.Language].SplitTurn(text, a.scene.IsFormal) {
		if last := len(parts) - 1; last >= 0 && !strings.Contains(parts[last].Text, ",") && a.splitsPhrase(parts[last].Text, part.Text) {
			parts[last].Text += part.Text
		} else {
			parts = append(parts, part)
		}
	}
	return parts
}

func (a *analyzer) selectFinalMark(part punctuation.Sentence) string {
	odds := part.QuestionProbability / (1 - part.QuestionProbability)
	if a.isInvitation(a.step) {
		odds *= invitedQuestionFactor
	}
	input := pattern.NewInput(a.Language, part.Text, nil)
	openers := []dialogue.Phrases{a.cues.Request, a.cues.OpenQuestion, a.cues.Question, a.cues.UninvertedQuestion, a.cues.SecondPerson}
	exclusions := a.cues.NotQuestion.FindAll(input)
	if a.scene.IsFormal {
		openers = append(openers, a.cues.WeakQuestion)
	} else {
		exclusions = append(exclusions, a.cues.ThirdPerson.FindAll(input)...)
	}
	if !slices.ContainsFunc(openers, func(cue dialogue.Phrases) bool { return len(cue.FindAll(input)) > 0 }) {
		odds *= noOpenerFactor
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

// splitsPhrase reports that before and after meet between unknown words, inside a phrase of the cue unsplit ("no", "sugar"),
// or inside words that one of the scene's answers names in sequence ("my start", "date").
func (a *analyzer) splitsPhrase(before, after string) bool {
	const minPhraseLength, maxReach = 3, 5
	index, input := len(pattern.NewInput(a.Language, before, nil).Tokens), pattern.NewInput(a.Language, before+after, nil)
	window := pattern.Span{Start: max(0, index-maxReach), End: min(len(input.Tokens), index+maxReach)}
	phrases := a.cues.Unsplit.FindWithin(input, window)
	for _, rule := range a.scene.Answers {
		phrases = append(phrases, slices.DeleteFunc(rule.Match.FindWithin(input, window), func(match pattern.Match) bool {
			return match.WordCount < max(minPhraseLength, match.Length())
		})...)
	}
	isNonsense := index < len(input.Tokens) && input.Tokens[index-1].IsUnknown() && input.Tokens[index].IsUnknown()
	return isNonsense || slices.ContainsFunc(phrases, func(match pattern.Match) bool { return match.Start < index && index < match.End })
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

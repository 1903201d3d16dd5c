package tutor

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// listTroubleSpans returns the words with which the learner's statements report something unpleasant.
func (a *analyzer) listTroubleSpans() []pattern.Span {
	// "Have you ever had an accident?" asks for it, and its reactions allow for it.
	if a.saysAny(a.step.Ask, a.cues.Trouble, a.cues.TroubleQuestion) {
		return nil
	}
	return slices.DeleteFunc(listSpans(a.cues.Trouble.FindAffirmed(a.input)), func(span pattern.Span) bool {
		return a.isInInquiry(span) || a.hasCue(a.expandToSentence(span), a.cues.NotTrouble)
	})
}

// findContrast returns the statement that qualifies an answer, or an empty span: "but I sold my car" after "yes".
func (a *analyzer) findContrast() pattern.Span {
	const minLength = 4
	for _, match := range a.cues.Contrast.FindAll(a.input) {
		span := pattern.Span{Start: match.Start, End: a.expandToSentence(match.Span).End}
		if match.Start > 0 && span.Length() >= minLength && !a.isInQuestion(span) {
			return span
		}
	}
	return pattern.Span{}
}

// saysAny reports whether the English line of wording has a phrase of one of cues.
func (c *conversation) saysAny(wording dialogue.Wording, cues ...dialogue.Phrases) bool {
	input := pattern.NewInput(language.English, wording.SelectLine(c.band, 0).English, nil)
	return slices.ContainsFunc(cues, func(cue dialogue.Phrases) bool { return len(cue.FindAll(input)) > 0 })
}

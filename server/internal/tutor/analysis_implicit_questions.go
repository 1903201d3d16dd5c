package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/pattern"
)

// matchImplicitQuestion applies the scene's answers to a wish, a bare noun phrase or a sentence without a final mark:
// "I need the wifi", "the toilet, please", "the stove is gas or electric".
func (a *analyzer) matchImplicitQuestion() {
	if a.expectsStatement() && len(a.goals) == 0 {
		return
	}
	var spans []pattern.Span
	for _, wish := range a.cues.Want.FindAffirmed(a.input) {
		spans = append(spans, a.expandToClause(wish.Span))
	}
	wishCount := len(spans)
	if !a.isSmallTalk(a.step) && a.step.Otherwise == nil && len(a.slots.spans) == 0 && a.isFragment(nil) {
		spans = append(spans, a.input.GetSpan())
	}
	for _, span := range a.input.ListSentences() {
		if !a.getFinalToken(span).PrecedesPeriod && a.hasVerb(span) && !a.hasCue(span, a.cues.Statement) && !a.isInQuestion(span) && !overlapsAny(span, a.troubleSpans) {
			spans = append(spans, span)
		}
	}
	for index, span := range spans {
		if overlapsAny(span, a.claimedSpans) || overlapsAny(span, a.slots.spans) || a.isInInquiry(span) {
			continue
		}
		if answer := a.findLongestRule(a.scene.Answers, span, nil); answer != nil && (index < wishCount || !a.isIncidentalMatch(answer)) {
			a.questions = append(a.questions, question{Span: span, kind: questionRequest})
			a.addAnswer(answer, span)
			a.hasAnsweredWish = true
		}
	}
}

// matchKeywordAnswer applies the scene's answers to a statement without a reaction, because an unpunctuated
// question can have the word order of a statement: "el vuelo sale a tiempo".
func (a *analyzer) matchKeywordAnswer() {
	if !a.scene.AnswersKeywords || a.isSmallTalk(a.step) || a.expectsStatement() || a.hasSpecificReaction() {
		return
	}
	span := a.input.GetSpan()
	if answer := a.findLongestRule(a.scene.Answers, span, nil); answer != nil && !a.isIncidentalMatch(answer) {
		a.questions = append(a.questions, question{Span: span, kind: questionRequest})
		a.addAnswer(answer, span)
	}
}

// isIncidentalMatch reports that answer's words stand in a story, a reason, one of the scene's exceptions, or a sentence
// with too many other keywords to be about them: "my brother sells internet cables".
func (a *analyzer) isIncidentalMatch(answer *ruleMatch) bool {
	maxUnexplainedCount := answer.wordCount
	sentence := a.expandToSentence(answer.span)
	exceptions := slices.Concat(a.cues.Narration.FindWithin(a.input, sentence), a.scene.KeywordExceptions.FindWithin(a.input, sentence),
		a.cues.Reason.FindWithin(a.input, pattern.Span{End: answer.span.Start}))
	return len(a.goals) == 0 && !a.isRepair && (len(exceptions) > 0 || len(a.listUnexplainedKeywords(sentence, answer)) > maxUnexplainedCount)
}

// hasSpecificReaction ignores courtesies, and a reaction to yes or no that only waits for more.
func (a *analyzer) hasSpecificReaction() bool {
	outcome := getPolarityOutcome(a.step, a.polarity)
	return a.news != nil || a.stepReply != nil || a.frame != nil || len(a.answers) > 0 || len(a.slots.newNames) > 0 ||
		a.requests.saysGoodbye || (outcome != nil && !outcome.OmitsPrompt) ||
		slices.ContainsFunc(a.goals, func(match goalMatch) bool { return match.isSpoken() }) ||
		slices.ContainsFunc(a.reactions, func(match *ruleMatch) bool { return !match.isShared || !match.KeepsStep })
}

package tutor

import (
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// matchDeferral gives the last of unanswered a fallback, unless another answer or reaction covers it.
func (a *analyzer) matchDeferral(unanswered []question) {
	for _, q := range slices.Backward(unanswered) {
		if !overlapsAny(q.Span, a.claimedSpans) && !a.isIncidental(q) && !a.isRestatement(q) {
			a.addAnswer(a.findFallbackAnswer(q), q.Span)
			return
		}
	}
}

// isIncidental reports a question that needs no answer of its own: a part of a farewell or of an argument, a hesitant value
// ("maybe three?"), or the alternative or reason that continues an answered question ("is it far? I have a heavy bag?").
func (a *analyzer) isIncidental(q question) bool {
	first := &a.input.Tokens[a.expandToSentence(q.Span).Start]
	isArgument := a.step.Kind == dialogue.StepPushback && a.stepReply != nil
	isHesitantValue := q.kind == questionMarkOnly && !first.Is("and", "y") && (q.End < len(a.input.Tokens) || len(a.reactions) > 0)
	isContinuation := first.Is("or", "o") || (q.opener.Length() == 0 && a.hasCue(q.Span, a.cues.Statement))
	return a.requests.saysGoodbye || isArgument || isHesitantValue || (len(a.answers) > 0 && isContinuation)
}

// isRestatement reports a question that adds no noun to what the turn already got: "I need a pillow, could you send one".
func (a *analyzer) isRestatement(q question) bool {
	keywords, isOpen := a.listSpecificKeywords(q.Span, nil), a.hasCue(q.Span, a.cues.Interrogative, a.cues.SecondPerson)
	matches := slices.Clone(a.answers)
	for _, reaction := range a.reactions {
		if q.kind == questionRequest || overlapsGoal(q.Span, a.goals) || (len(keywords) == 0 && !isOpen && !reaction.isShared) || a.containsKeyword(reaction.Say.ListLines(a.band), keywords) {
			matches = append(matches, reaction)
		}
	}
	if a.stepReply != nil && a.step.Kind != dialogue.StepSmallTalk && !isOpen && a.followsDirectly(q, a.stepReply) {
		matches = append(matches, a.stepReply)
	}
	return len(matches) > 0 && a.countUnexplainedNouns(q.Span, append(matches, a.listGoalMatches()...)...) == 0
}

// followsDirectly reports that no other subject stands between match and q.
func (a *analyzer) followsDirectly(q question, match *ruleMatch) bool {
	return match.span.Length() == 0 || !slices.ContainsFunc(a.listSpecificKeywords(pattern.Span{Start: match.span.End, End: q.Start}, a.slots.spans), func(keyword *pattern.Token) bool {
		return isUnambiguousNoun(*keyword)
	})
}

func (a *analyzer) findFallbackAnswer(q question) *ruleMatch {
	// A practice sentence can be a question without being meant as one.
	if a.usesTerm && !a.hasSeveralSentences && a.step.Hint.HasPlaceholder(a.band, dialogue.VariableTerm) {
		return newSayMatch(a.script.Responses.PracticeQuestion)
	}
	a.hasUnknownQuestion = !q.isComplete
	// The "do you have" of "what wines do you have" must not get a yes or no.
	isOpen := a.hasCue(q.Span, a.cues.Interrogative)
	fitsQuestionType := func(_ *dialogue.Trigger, span pattern.Span) bool {
		first := &a.input.Tokens[span.Start]
		startsVerbGroup := first.Is("do", "have", "te", "le") || first.CanBe(lemma.Modal) || (first.CanBe(lemma.Verb) && !first.CanBe(lemma.Noun))
		return !isOpen || span.Start <= q.Start || !startsVerbGroup
	}
	for _, rules := range [][]*dialogue.Rule{a.scene.FallbackAnswers, a.script.FallbackAnswers} {
		if answer := a.findLongestRule(rules, q.Span, fitsQuestionType); answer != nil {
			answer.isFallback = true
			return answer
		}
	}
	return newSayMatch(a.script.Responses.UnknownQuestion)
}

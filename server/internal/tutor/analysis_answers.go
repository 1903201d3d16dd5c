package tutor

import (
	"slices"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

const (
	// maxAnswerCount keeps a reply short enough to listen to.
	maxAnswerCount = 2
	// maxPossibleQuestionLength separates "hay wifi" from an open answer such as "hay mucha gente en mi equipo".
	maxPossibleQuestionLength = 3
)

// matchAnswers answers each question that has no reaction yet, and returns those that no rule knows.
func (a *analyzer) matchAnswers() (unanswered []question) {
	for _, q := range a.questions {
		if overlapsAny(q.Span, a.claimedSpans) || (q.kind == questionPossible && a.isProbableAnswer(q)) {
			continue
		}
		if answer := a.findAnswer(q); answer != nil {
			a.addAnswer(a.keepRole(answer, q), q.Span)
			a.matchConjunctAnswer(q, answer)
		} else if q.kind != questionPossible && !overlapsAny(q.Span, a.slots.spans) && !a.isRhetorical(q) {
			unanswered = append(unanswered, q)
		}
	}
	return unanswered
}

func (a *analyzer) findAnswer(q question) *ruleMatch {
	if answer := a.findFrontedAnswer(q); answer != nil {
		return answer
	}
	if answer := a.findSpecificAnswer(q); answer != nil {
		return answer
	}
	return a.findContextAnswer(q)
}

// matchDeferral gives the last of unanswered a fallback, unless another answer or reaction covers it.
func (a *analyzer) matchDeferral(unanswered []question) {
	for _, q := range slices.Backward(unanswered) {
		if !overlapsAny(q.Span, a.claimedSpans) && !a.isRestatement(q) {
			a.addAnswer(a.findFallbackAnswer(q), q.Span)
			return
		}
	}
}

// findContextAnswer returns the scene's answer about the sentence before q, if q has no keyword of its own, or nil:
// "my boyfriend might move in, would that be a problem".
func (a *analyzer) findContextAnswer(q question) *ruleMatch {
	start := a.expandToSentence(q.Span).Start
	if start == 0 || q.isComplete || q.kind == questionPossible || len(a.listSpecificKeywords(q.Span, listSpans(a.cues.PermissionTag.FindAll(a.input)))) > 0 {
		return nil
	}
	context := a.expandToSentence(pattern.Span{Start: start - 1, End: start})
	if overlapsAny(context, slices.Concat(a.claimedSpans, a.slots.spans)) {
		return nil
	}
	if answer := a.findLongestRule(a.scene.Answers, context, nil); answer != nil && !a.missesSubject(answer, context) {
		return answer
	}
	return nil
}

// isProbableAnswer reports a possible question that opens the reply to an open question.
func (a *analyzer) isProbableAnswer(q question) bool {
	opensReply := a.expandToSentence(q.Span).Start <= a.input.FindFirstWord() && q.Length() > maxPossibleQuestionLength
	return opensReply && a.expectsStatement() && len(a.goals) == 0
}

func overlapsGoal(span pattern.Span, goals []goalMatch) bool {
	return slices.ContainsFunc(goals, func(match goalMatch) bool { return match.span.Overlaps(span) })
}

// isRestatement reports a question that adds no noun to what the turn already got: "I need a pillow, could you send one".
func (a *analyzer) isRestatement(q question) bool {
	matches := slices.Clone(a.answers)
	if q.kind == questionRequest || overlapsGoal(q.Span, a.goals) {
		matches = append(matches, a.reactions...)
	}
	if a.stepReply != nil && a.step.Kind != dialogue.StepSmallTalk && !a.hasCue(q.Span, a.cues.Interrogative, a.cues.SecondPerson) && a.followsDirectly(q, a.stepReply) {
		matches = append(matches, a.stepReply)
	}
	isHesitantValue := q.kind == questionMarkOnly && (q.End < len(a.input.Tokens) || len(a.reactions) > 0)
	isAlternative := len(a.answers) > 0 && a.input.Tokens[q.Start].Is("or", "o")
	return a.requests.saysGoodbye || isHesitantValue || isAlternative || (len(matches) > 0 && a.countUnexplainedNouns(q.Span, append(matches, a.listGoalMatches()...)...) == 0)
}

// followsDirectly reports that no other subject stands between match and q.
func (a *analyzer) followsDirectly(q question, match *ruleMatch) bool {
	return match.span.Length() == 0 || !slices.ContainsFunc(a.listSpecificKeywords(pattern.Span{Start: match.span.End, End: q.Start}, a.slots.spans), func(keyword *pattern.Token) bool {
		return isUnambiguousNoun(*keyword)
	})
}

func (a analysis) listGoalMatches() (matches []*ruleMatch) {
	for _, goal := range a.goals {
		matches = append(matches, goal.ruleMatch)
	}
	return matches
}

// keepRole replaces an answer that describes the tutor as an AI during a mission, unless q asks whether she is one.
func (a *analyzer) keepRole(answer *ruleMatch, q question) *ruleMatch {
	if a.mission == nil || a.hasCue(q.Span, a.cues.IdentityQuestion) || a.isSceneAnswer(answer) {
		return answer
	}
	if a.saysAny(answer.Say, a.cues.OutOfRole) {
		return newSayMatch(a.script.Responses.InRoleAnswer)
	}
	return answer
}

func (c *conversation) isSceneAnswer(answer *ruleMatch) bool {
	return slices.ContainsFunc(slices.Concat(c.scene.Answers, c.scene.FallbackAnswers), func(rule *dialogue.Rule) bool { return &rule.Trigger == answer.trigger })
}

// expectsStatement reports an open question, whose answer can contain any keyword.
func (a *analyzer) expectsStatement() bool {
	return a.step.Otherwise != nil && a.step.Slot == "" && !a.step.Otherwise.OmitsPrompt || a.state.pending.term != ""
}

func (a *analyzer) addAnswer(answer *ruleMatch, span pattern.Span) {
	a.claimedSpans = append(a.claimedSpans, span)
	isRepeated := slices.ContainsFunc(a.answers, func(other *ruleMatch) bool { return other.Say.GetID() == answer.Say.GetID() })
	if len(a.answers) < maxAnswerCount && !isRepeated {
		a.answers = append(a.answers, answer)
	}
}

// isRhetorical reports a tag after a statement ("..., is that okay?") or a hesitant answer ("yes?").
func (a *analyzer) isRhetorical(q question) bool {
	for _, tag := range a.cues.TagQuestion.FindWithin(a.input, q.Span) {
		if tag.Start > 0 && (tag.Start == q.Start || q.kind == questionMarkOnly) && len(a.listTokensOutside([]pattern.Span{tag.Span})) > 0 {
			return true
		}
	}
	return q.kind == questionMarkOnly && a.polarity != "" && q.Start == 0 && q.Length() <= 2
}

func (a *analyzer) findSpecificAnswer(q question) *ruleMatch {
	if a.hasCue(q.Span, a.cues.ReturnQuestion) {
		if wording := a.selectOwnStatement(); !wording.IsEmpty() {
			return newSayMatch(wording)
		}
	}
	isOutsideSlots := func(_ *dialogue.Trigger, span pattern.Span) bool { return !overlapsAny(span, a.slots.spans) }
	for _, rules := range [][]*dialogue.Rule{a.scene.Answers, a.script.Answers} {
		if answer := a.findLongestRule(rules, q.Span, isOutsideSlots); answer != nil && (overlapsGoal(q.Span, a.goals) || !a.missesSubject(answer, q.Span)) {
			head := a.findHeadBefore(q.Span, answer.span)
			if headAnswer := a.findLongestRule(rules, head, isOutsideSlots); headAnswer != nil || a.hasOwnSubject(head) {
				return headAnswer
			}
			return answer
		}
	}
	// In small talk, "le gusta cocinar" tells more often than it asks.
	if q.kind == questionPossible && a.mission == nil {
		return nil
	}
	if answer := a.findOwnAnswer(q); answer != nil {
		return answer
	}
	return a.findTopicAnswer(q)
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
		startsVerbGroup := first.Is("do", "have", "can", "te", "le") || (first.CanBe(lemma.Verb, lemma.Modal) && !first.CanBe(lemma.Noun))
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

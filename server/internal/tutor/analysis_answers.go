package tutor

import (
	"slices"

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
	switch {
	case !a.saysAny(answer.Say, a.cues.OutOfRole):
		return answer
	case q.kind == questionRequest:
		return a.findFallbackAnswer(q)
	default:
		return newSayMatch(a.script.Responses.InRoleAnswer)
	}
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

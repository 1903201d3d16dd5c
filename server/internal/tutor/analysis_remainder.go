package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// remainder describes the parts of an utterance that no rule reacts to, so that the reply does not ignore them.
type remainder struct {
	// hasWish reports a wish, or a statement that asks for permission: "I'll pay late, if you don't mind".
	hasWish bool
	// aside is a statement on a new subject after the answer, or empty: "anyway, I have to sell my car".
	aside pattern.Span
	// topics are those that the statements of small talk mention.
	topics []*dialogue.Topic
	// deniesTopic reports that the current topic occurs only negated: "I don't dance".
	deniesTopic bool
	// anticipatedSteps are the questions of those topics that the statements already answer.
	anticipatedSteps []*dialogue.Step
}

func (a *analyzer) analyzeRemainder() remainder {
	covered := slices.Concat(a.claimedSpans, a.slots.spans)
	for _, match := range a.goals {
		covered = append(covered, match.span)
	}
	result := remainder{hasWish: a.detectUncoveredWish(covered), aside: a.findAside(covered)}
	if !a.isSmallTalk(a.step) {
		return result
	}
	for _, mention := range a.listStatedMentions() {
		if !a.hasOtherObject(mention) {
			result.topics = append(result.topics, mention.topic)
		}
	}
	if current := a.findTopic(a.state.topic.id); current != nil && !slices.Contains(result.topics, current) {
		result.deniesTopic = a.step.IfNo == nil && a.stepReply == nil && slices.ContainsFunc(current.Match.FindAll(a.input), func(match pattern.Match) bool { return match.IsNegated })
	}
	for _, topic := range a.listTopics() {
		if topic.ID == a.state.topic.id || slices.Contains(result.topics, topic) {
			result.anticipatedSteps = append(result.anticipatedSteps, a.listAnticipatedSteps(topic)...)
		}
	}
	return result
}

func (a *analyzer) detectUncoveredWish(covered []pattern.Span) bool {
	if !a.isService() || a.isSmallTalk(a.step) || a.hasUnknownQuestion {
		return false
	}
	var clauses []pattern.Span
	for _, wish := range a.cues.Wish.FindAffirmed(a.input) {
		// "I want to grow" answers an interviewer's question.
		if !a.expectsStatement() && (a.stepReply == nil || a.stepReply.span.Length() > 0) {
			clauses = append(clauses, a.expandToClause(wish.Span))
		}
	}
	for _, tag := range a.cues.PermissionTag.FindAll(a.input) {
		clauses = append(clauses, a.expandToClause(pattern.Span{Start: max(0, tag.Start-1), End: tag.End}))
	}
	return slices.ContainsFunc(clauses, func(clause pattern.Span) bool {
		isReason := a.hasCue(pattern.Span{Start: a.expandToSentence(clause).Start, End: clause.End}, a.cues.Reason)
		return !isReason && !overlapsAny(clause, covered) && len(a.listSpecificKeywords(clause, nil)) > 0
	})
}

func (a *analyzer) findAside(covered []pattern.Span) pattern.Span {
	const minKeywordCount = 2
	for _, marker := range a.cues.Aside.FindAll(a.input) {
		rest := pattern.Span{Start: marker.End, End: len(a.input.Tokens)}
		if a.isSmallTalk(a.step) && !a.isInQuestion(rest) && !overlapsAny(rest, covered) && len(a.listSpecificKeywords(rest, nil)) >= minKeywordCount {
			return rest
		}
	}
	return pattern.Span{}
}

// listAnticipatedSteps returns the steps of topic that have a reply for words of the turn, other than the topic's own words and
// the answer to the pending step: "in a school, with my husband" before "Who do you dance with?".
func (a *analyzer) listAnticipatedSteps(topic *dialogue.Topic) []*dialogue.Step {
	explained := listSpans(topic.Match.FindAll(a.input))
	if a.stepReply != nil {
		explained = append(explained, a.stepReply.span)
	}
	isVolunteered := func(_ *dialogue.Trigger, span pattern.Span) bool {
		return !a.isInQuestion(span) && !overlapsAny(span, explained) && len(a.listKeywords(a.input, span, nil)) > 0
	}
	return slices.DeleteFunc(slices.Clone(topic.Steps), func(step *dialogue.Step) bool {
		return step == a.step || a.findLongestRule(step.Replies, a.input.GetSpan(), isVolunteered) == nil
	})
}

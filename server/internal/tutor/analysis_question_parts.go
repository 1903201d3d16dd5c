package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// matchConjunctAnswer answers the conjunct of q that first does not cover: "how much is the rent and the deposit".
func (a *analyzer) matchConjunctAnswer(q question, first *ruleMatch) {
	offset := slices.IndexFunc(a.input.Tokens[q.Start:q.End], func(token pattern.Token) bool { return token.Is("and", "y") })
	if offset <= 0 || !a.isSceneAnswer(first) {
		return
	}
	for _, conjunct := range []pattern.Span{{Start: q.Start, End: q.Start + offset}, {Start: q.Start + offset, End: q.End}} {
		if conjunct.Overlaps(first.span) || overlapsAny(conjunct, a.slots.spans) {
			continue
		}
		if answer := a.findLongestRule(a.scene.Answers, conjunct, nil); answer != nil {
			a.addAnswer(answer, conjunct)
		}
	}
}

// findHeadBefore returns the part of within before the adjunct that contains span: "is there a toilet" in
// "is there a toilet in the station". It is empty when span is in no adjunct.
func (a *analyzer) findHeadBefore(within, span pattern.Span) pattern.Span {
	for _, adjunct := range a.cues.Adjunct.FindWithin(a.input, within) {
		if adjunct.Start <= span.Start && span.Start <= adjunct.End {
			return pattern.Span{Start: within.Start, End: adjunct.Start}
		}
	}
	return pattern.Span{}
}

// hasOwnSubject reports that head is a yes-or-no question about a noun, which the adjunct after it only locates:
// "are there towels" before "at the pool".
func (a *analyzer) hasOwnSubject(head pattern.Span) bool {
	return head.Length() > 0 && a.input.Tokens[head.End].Is("in", "on", "at", "en") &&
		!a.hasCue(head, a.cues.Interrogative) && a.hasCue(head, a.cues.NounSubject)
}

// matchGoalAnswers answers a question that completed a goal, when no rule matched its words: "recto y luego a la izquierda está lejos".
func (a *analyzer) matchGoalAnswers() {
	for _, match := range a.goals {
		isQuestionGoal := strings.HasSuffix(match.goal.Hint.SelectLine(language.BandA, 0).English, "?")
		hasReaction := slices.ContainsFunc(slices.Concat(a.answers, a.reactions, []*ruleMatch{a.stepReply}), func(other *ruleMatch) bool {
			return other != nil && other.span.Overlaps(match.span)
		})
		if !isQuestionGoal || hasReaction || match.isSpoken() || overlapsAny(match.span, a.slots.spans) ||
			slices.ContainsFunc(a.questions, func(q question) bool { return q.Overlaps(match.span) && len(a.answers) > 0 }) {
			continue
		}
		overlapsGoal := func(_ *dialogue.Trigger, span pattern.Span) bool { return span.Overlaps(match.span) }
		rest := pattern.Span{Start: match.span.Start, End: a.expandToClause(match.span).End}
		if answer := a.findLongestRule(a.scene.Answers, rest, overlapsGoal); answer != nil {
			a.addAnswer(answer, rest)
		}
	}
}

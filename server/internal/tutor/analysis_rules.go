package tutor

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// ruleMatch is an outcome with the part of the utterance that triggered it.
type ruleMatch struct {
	dialogue.Outcome
	trigger *dialogue.Trigger
	// span is empty for a trigger without phrases.
	span      pattern.Span
	wordCount int
	captures  dialogue.Variables
	// isShared marks a shared reaction. One that keeps the step is a courtesy, such as "hello".
	isShared bool
	// isFallback marks a rule about the form of a turn, whose follow-up suits any subject.
	isFallback bool
}

type goalMatch struct {
	*ruleMatch
	goal *dialogue.Goal
}

// spanFilter reports whether trigger may match at span. A nil filter accepts everything.
type spanFilter func(trigger *dialogue.Trigger, span pattern.Span) bool

func newSayMatch(wording dialogue.Wording) *ruleMatch {
	return &ruleMatch{Outcome: dialogue.Outcome{Say: wording}}
}

func (a *analyzer) matchRules() {
	a.news = a.claimSpan(a.findStatementRule(a.scene.News))
	a.matchGoals()
	if !slices.ContainsFunc(a.goals, func(match goalMatch) bool { return &match.goal.Step == a.step && match.isSpoken() }) {
		a.stepReply = a.findStepReply()
	}
	// A small-talk reply such as "<pet>" must not hide the news in "my dog died".
	if a.news == nil && a.step.Kind == dialogue.StepSmallTalk {
		a.news = a.claimSpan(a.findStatementRule(a.script.News))
	}
	if a.claimSpan(a.stepReply) != nil && a.step.Kind == dialogue.StepPushback {
		// A question in the reply is part of the argument: "would you settle for two?".
		a.claimedSpans = append(a.claimedSpans, a.stepReply.span)
	}
	a.matchSceneReactions()
	if a.news == nil {
		a.news = a.claimSpan(a.findStatementRule(a.script.News))
	}
	hasReaction := a.news != nil || a.stepReply != nil || len(a.reactions) > 0 || len(a.goals) > 0
	unanswered := a.matchAnswers()
	explicitQuestionCount := len(a.questions)
	a.matchImplicitQuestion()
	a.matchDeferral(unanswered)
	a.frame = a.findFrame()
	if !hasReaction && !a.slots.isEchoed {
		// A courtesy gives way to a frame: "hello, I love football".
		if reaction := a.findStatementRule(a.script.Reactions); reaction != nil && (a.frame == nil || !reaction.KeepsStep) {
			reaction.isShared = true
			a.reactions = append(a.reactions, reaction)
		}
	}
	a.matchKeywordAnswer()
	a.matchGoalAnswers()
	for _, q := range a.questions[explicitQuestionCount:] {
		a.matchImplicitGoals(q)
	}
	if a.step.Otherwise != nil && !a.isOffTopic {
		a.variables[dialogue.VariableOpenQuestion] = dialogue.NewLabelItems(dialogue.VariableOpenQuestion)
	}
	if a.fallback = a.findStatementRule(a.scene.FallbackReactions); a.fallback == nil {
		a.fallback = a.findStatementRule(a.script.FallbackReactions)
	}
	if a.fallback != nil {
		a.fallback.isFallback = true
	}
}

// matchSceneReactions finds up to two reactions, each to another clause.
func (a *analyzer) matchSceneReactions() {
	first := a.claimSpan(a.findStatementRule(a.scene.Reactions))
	if first == nil {
		return
	}
	a.reactions = append(a.reactions, first)
	firstClause := a.expandToClause(a.locateTrigger(first.trigger, first.span))
	second := a.findLongestRule(a.scene.Reactions, a.input.GetSpan(), func(trigger *dialogue.Trigger, span pattern.Span) bool {
		sharesSlot := slices.ContainsFunc(a.slots.newNames, func(name string) bool {
			return trigger.If.RequiresLabel(dialogue.VariableNew, name) && first.trigger.If.RequiresLabel(dialogue.VariableNew, name)
		})
		return trigger != first.trigger && !sharesSlot && a.isFreeStatement(trigger, span) && !a.locateTrigger(trigger, span).Overlaps(firstClause)
	})
	// A step reply and two remarks would be too long, and tend to contradict each other.
	if second != nil && second.Say.GetID() != first.Say.GetID() && (a.stepReply == nil || !second.isRemark()) {
		a.reactions = append(a.reactions, a.claimSpan(second))
	}
}

// locateTrigger returns span. For a trigger without phrases it returns the words of its new slot, or else the whole turn.
func (a *analyzer) locateTrigger(trigger *dialogue.Trigger, span pattern.Span) pattern.Span {
	if span.Length() > 0 {
		return span
	}
	for index, name := range a.slots.newNames {
		if trigger.If.RequiresLabel(dialogue.VariableNew, name) {
			return a.slots.newSpans[index]
		}
	}
	return a.input.GetSpan()
}

// isRemark reports a reaction to a phrase that changes nothing in the call.
func (m *ruleMatch) isRemark() bool {
	return m.span.Length() > 0 && len(m.captures) == 0 && len(m.Set) == 0 && m.Then == nil && !m.IsExclusive
}

func (m *ruleMatch) isPushback() bool {
	return m.Then != nil && m.Then.GetStep().Kind == dialogue.StepPushback
}

func (m *ruleMatch) isSpoken() bool {
	return !m.Say.IsEmpty() || m.Then != nil
}

// claimSpan claims the clause of a match that the tutor reacts to, and returns match, which can be nil.
func (a *analyzer) claimSpan(match *ruleMatch) *ruleMatch {
	if match == nil || !match.isSpoken() || match.span.Length() == 0 {
		return match
	}
	clause := a.expandToClause(match.span)
	// Unpunctuated speech can continue with a question, which still needs its answer.
	for _, q := range a.questions {
		if q.Start >= match.span.End || (q.kind == questionInquiry && q.Start > match.span.Start && a.input.Tokens[q.Start].StartsSentence) {
			clause.End = min(clause.End, q.Start)
		} else if q.End <= match.span.Start {
			clause.Start = max(clause.Start, q.End)
		}
	}
	a.claimedSpans = append(a.claimedSpans, clause)
	return match
}

// matchGoals replaces a goal's reaction with its pushback in band C.
func (a *analyzer) matchGoals() {
	for _, goal := range a.listOpenGoals(a.state) {
		for _, trigger := range goal.When {
			match := a.matchTrigger(trigger, dialogue.Outcome{}, a.input.GetSpan(), nil)
			if match == nil {
				continue
			}
			match.Outcome = goal.Outcome
			if goal.Pushback != nil && a.band == language.BandC && goal.Pushback.If.Holds(a.variables) {
				match.Outcome = dialogue.Outcome{Set: goal.Set, Then: dialogue.NewStepRef(goal.Pushback)}
			}
			a.goals = append(a.goals, goalMatch{ruleMatch: a.claimSpan(match), goal: goal})
			break
		}
	}
}

// matchImplicitGoals completes the goals that require a question, once the answered statement q counts as one.
// They add no reaction to its answer.
func (a *analyzer) matchImplicitGoals(q question) {
	for _, goal := range a.listOpenGoals(a.state) {
		for _, trigger := range goal.When {
			match := a.matchTrigger(trigger, dialogue.Outcome{Set: goal.Set}, q.Span, nil)
			if match != nil && match.span.Length() > 0 && !slices.ContainsFunc(a.goals, func(other goalMatch) bool { return other.goal == goal }) {
				a.goals = append(a.goals, goalMatch{ruleMatch: match, goal: goal})
			}
		}
	}
}

// findStepReply returns the first of the pending step's replies that applies. Any intelligible
// turn but an inquiry answers a pushback.
func (a *analyzer) findStepReply() *ruleMatch {
	for _, span := range a.listReplySpans() {
		for _, rule := range a.step.Replies {
			match := a.matchTrigger(&rule.Trigger, rule.Outcome, span, a.isFreeStatement)
			if match != nil && (match.span.Length() > 0 || span == a.input.GetSpan()) && !a.isInOtherRequest(match) {
				return match
			}
		}
	}
	if a.step.Kind != dialogue.StepPushback || countUnknownTokens(a.input)*2 > len(a.input.Tokens) {
		return nil
	}
	match := &ruleMatch{Outcome: a.step.Otherwise.Outcome, span: a.input.GetSpan()}
	if outcome := getPolarityOutcome(a.step, a.polarity); outcome != nil {
		match.Outcome = outcome.Outcome
	}
	for _, q := range a.questions {
		if q.kind == questionInquiry && (a.findSpecificAnswer(q) != nil || (q.Start > 0 && a.hasCue(q.Span, a.cues.Interrogative))) {
			match.span.End = min(match.span.End, q.Start)
		}
	}
	if match.span.Length() == 0 {
		return nil
	}
	return match
}

// isInOtherRequest reports a reply that matched general words of a request about something else: "can I take this bottle".
func (a *analyzer) isInOtherRequest(reply *ruleMatch) bool {
	return slices.ContainsFunc(a.questions, func(q question) bool {
		return q.kind == questionRequest && q.Overlaps(reply.span) && a.missesSubject(reply, q.Span)
	})
}

// listReplySpans puts the first sentence of a small-talk answer before the others, and both before a reason or
// contrast, which can name the rejected choice: "the city because the countryside is boring".
func (a *analyzer) listReplySpans() []pattern.Span {
	whole := a.input.GetSpan()
	if a.step.Kind != dialogue.StepSmallTalk {
		return []pattern.Span{whole}
	}
	answer := whole
	for _, match := range slices.Concat(a.cues.Reason.FindAll(a.input), a.cues.Contrast.FindAll(a.input)) {
		if a.polarity == "" {
			answer.End = min(answer.End, match.Start)
		}
	}
	return []pattern.Span{{End: min(answer.End, a.input.ListSentences()[0].End)}, answer, whole}
}

func getPolarityOutcome(step *dialogue.Step, answer polarity) *dialogue.ShortOutcome {
	return map[polarity]*dialogue.ShortOutcome{polarityYes: step.IfYes, polarityNo: step.IfNo}[answer]
}

func (a *analyzer) findStatementRule(rules []*dialogue.Rule) *ruleMatch {
	return a.findLongestRule(rules, a.input.GetSpan(), a.isFreeStatement)
}

// isFreeStatement rejects claimed words, and words of an inquiry unless the trigger is written for one.
func (a *analyzer) isFreeStatement(trigger *dialogue.Trigger, span pattern.Span) bool {
	return !overlapsAny(span, a.claimedSpans) && !slices.ContainsFunc(a.questions, func(q question) bool {
		return q.kind == questionInquiry && q.Overlaps(span) && span.Start > q.Start && !trigger.If.Requires(dialogue.VariableTurn)
	})
}

// findLongestRule returns the rule that names the most words of within. The first one wins a tie.
func (a *analyzer) findLongestRule(rules []*dialogue.Rule, within pattern.Span, filter spanFilter) *ruleMatch {
	var best *ruleMatch
	for _, rule := range rules {
		if match := a.matchTrigger(&rule.Trigger, rule.Outcome, within, filter); match != nil && (best == nil || match.wordCount > best.wordCount) {
			best = match
		}
	}
	return best
}

// matchTrigger returns the longest affirmed match for which the condition holds and outcome can be said, or nil.
func (a *analyzer) matchTrigger(trigger *dialogue.Trigger, outcome dialogue.Outcome, within pattern.Span, filter spanFilter) *ruleMatch {
	matches := []pattern.Match{{}}
	if !trigger.Match.IsEmpty() {
		matches = trigger.Match.FindWithin(a.input, within)
	}
	if len(matches) == 0 || len(trigger.Unless.FindAll(a.input)) > 0 {
		return nil
	}
	slices.SortStableFunc(matches, func(a, b pattern.Match) int { return b.WordCount - a.WordCount })
	for _, match := range matches {
		// A negative question still asks: "don't you have wifi?".
		if (match.IsNegated && !a.isInInquiry(match.Span)) || (filter != nil && !filter(trigger, match.Span)) {
			continue
		}
		captures := a.script.ResolveCaptures(match.Captures)
		variables := a.variables.Merge(captures)
		variables[dialogue.VariableTurn] = a.labelSpan(match.Span, within)
		if trigger.If.Holds(variables) && outcome.Say.CanRender(a.band, variables) {
			return &ruleMatch{Outcome: outcome, trigger: trigger, span: match.Span, wordCount: match.WordCount, captures: captures}
		}
	}
	return nil
}

// labelSpan returns the variable "turn" for span, or for within when span is empty.
func (a *analyzer) labelSpan(span, within pattern.Span) []dialogue.Item {
	if span.Length() == 0 {
		span = within
	}
	label := turnStatement
	if index := slices.IndexFunc(a.questions, func(q question) bool { return q.Overlaps(span) }); index >= 0 {
		if label = turnQuestion; a.questions[index].kind == questionRequest {
			label = turnRequest
		}
	}
	if a.usesTerm {
		return dialogue.NewLabelItems(label, turnTerm)
	}
	return dialogue.NewLabelItems(label)
}

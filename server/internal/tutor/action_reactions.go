package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// reactToActs says the reaction to each dialogue act: news, the task, and then the learner's questions.
func (s *selector) reactToActs() {
	result := s.analysis
	var matches []*ruleMatch
	if result.news != nil {
		matches = append(matches, result.news)
	}
	if reply := s.selectStepReply(); reply != nil {
		matches = append(matches, s.allowForContrast(reply))
		if s.keepsStep = reply.KeepsStep; !s.keepsStep && (s.previousStep.Kind != dialogue.StepGoal || (reply.Then == nil && !reply.OmitsPrompt)) {
			s.closePreviousStep()
		}
	}
	matches = append(matches, result.listGoalMatches()...)
	matches = append(matches, s.listReactions(len(matches) > 0)...)
	if index := slices.IndexFunc(matches, func(match *ruleMatch) bool { return match.IsExclusive }); index >= 0 {
		s.applyOutcome(matches[index])
		return
	}
	// The confirmation precedes a goal's reaction, which can be the price of what was just ordered.
	echoIndex := slices.IndexFunc(matches, func(match *ruleMatch) bool { return match.Say.HasPlaceholder(s.band, dialogue.VariableTotal) })
	if echoIndex < 0 {
		echoIndex = len(matches)
	}
	if echo := s.selectEcho(slices.Concat(matches, result.answers)); echo != nil {
		matches = slices.Insert(matches, echoIndex, echo)
	}
	for _, match := range matches {
		s.applyOutcome(s.matchTone(match))
	}
	s.reactToFrame()
	if len(s.lines) == 0 && s.followUp == nil && result.hasStatement && !result.requests.saysGoodbye {
		s.reactToOpenAnswer()
	}
	s.reactToRemainder()
	for _, answer := range result.answers {
		// "Of course, what do you need?" is needless when the turn goes on to say it.
		if !answer.OmitsPrompt || len(s.lines) == 0 || len(result.goals) == 0 || overlapsGoal(answer.span, result.goals) {
			s.applyOutcome(answer)
		}
	}
}

// listReactions drops a courtesy when the turn also answers the step ("yes, thank you"), and a remark that
// the last turn had or that a pushback or a contrast overrides ("it fits, but it is too long").
func (s *selector) listReactions(hasOtherReaction bool) []*ruleMatch {
	contrast := s.analysis.contrast
	reactsToContrast := slices.ContainsFunc(append(slices.Clip(s.analysis.reactions), s.analysis.stepReply), func(match *ruleMatch) bool {
		return match != nil && match.span.Overlaps(contrast)
	})
	return slices.DeleteFunc(slices.Clone(s.analysis.reactions), func(match *ruleMatch) bool {
		isRepeated := !match.isShared && hasWording(s.state.lastLines, match.Say)
		followsPushback := slices.ContainsFunc(s.analysis.goals, func(goal goalMatch) bool {
			return goal.isPushback() && goal.span.Length() > 0 && goal.span.End <= match.span.Start
		})
		if match.isRemark() && (isRepeated || followsPushback || (reactsToContrast && match.span.End <= contrast.Start)) {
			return true
		}
		if match.isShared && match.Topic != "" && s.analysis.hasUnknownQuestion {
			return true
		}
		return match.isShared && match.KeepsStep &&
			(hasOtherReaction || s.analysis.hasStatement || s.analysis.requests.saysGoodbye || (match.OmitsPrompt && len(s.analysis.answers) > 0))
	})
}

// selectStepReply returns the step's matching reply, or its reaction to yes or no.
// In small talk, news, a repair and a new topic take their place.
func (s *selector) selectStepReply() *ruleMatch {
	result, step := s.analysis, s.previousStep
	if step.Kind == dialogue.StepSmallTalk && (result.news != nil || result.isRepair) {
		return nil
	}
	if result.stepReply != nil {
		return result.stepReply
	}
	outcome := getPolarityOutcome(step, result.polarity)
	hasValue := slices.Contains(result.slots.newNames, step.Slot) || result.slots.isReplacement
	completesGoal := slices.ContainsFunc(result.goals, func(match goalMatch) bool { return match.isSpoken() })
	hasSceneReaction := step.Kind != dialogue.StepSmallTalk && slices.ContainsFunc(result.reactions, func(match *ruleMatch) bool { return !match.isShared })
	if outcome == nil || hasValue || (result.hasAnsweredWish && result.polarity == polarityNo) {
		return nil
	}
	// "Yes, I am a taxi driver" gets the comment on the job.
	hasOwnComment := s.isSmallTalk(step) && outcome.Then == nil && !outcome.EndsCall && len(result.slots.newNames) > 0 && len(result.reactions) > 0
	if hasOwnComment || (step.Kind == dialogue.StepSmallTalk && s.hasOtherTopic()) {
		return nil
	}
	// In "yes, where is the toilet?" the rest of the turn says what the learner wants, so the outcome's question is not needed.
	if completesGoal || hasSceneReaction || (len(result.answers) > 0 && outcome.OmitsPrompt) || (result.slots.isEchoed && outcome.Then == nil) {
		return &ruleMatch{Outcome: dialogue.Outcome{Set: outcome.Set, KeepsStep: outcome.KeepsStep || outcome.OmitsPrompt}}
	}
	if step.Kind == dialogue.StepGoal && result.polarity == polarityNo && outcome.OmitsPrompt && s.state.useCounts[outcome.Say.GetID()] > 0 {
		return s.selectRepeatedRefusalReply(outcome.Say)
	}
	return &ruleMatch{Outcome: outcome.Outcome}
}

// selectRepeatedRefusalReply replaces a goal's ifNo wording that was already said. After a question it returns nil,
// so that the goal is asked with its hint. After a reminder it returns a silent reply, which defers the goal.
func (s *selector) selectRepeatedRefusalReply(wording dialogue.Wording) *ruleMatch {
	if strings.HasSuffix(wording.SelectLine(s.band, 0).English, "?") {
		return nil
	}
	return &ruleMatch{}
}

func (s *selector) hasOtherTopic() bool {
	frame := s.analysis.frame
	return frame != nil && frame.topic.ID != s.state.topic.id && !frame.frame.RejectsTopic && (s.analysis.polarity != polarityYes || s.state.topic.id == "")
}

// selectEcho confirms the changed slots that no other line of the turn says. It is silent during a pushback.
func (s *selector) selectEcho(others []*ruleMatch) *ruleMatch {
	update := s.analysis.slots
	var items []dialogue.Item
	var fragments []dialogue.Line
	for _, slot := range s.listSlots() {
		isSaid := slices.ContainsFunc(others, func(match *ruleMatch) bool {
			return match.isPushback() || (match.Say.HasPlaceholder(s.band, slot.Name) && (match.captures[slot.Name] == nil || overlapsAny(match.span, update.spans)))
		})
		if isSaid || len(update.changes[slot.Name]) == 0 {
			continue
		}
		fragment := slot.Echo.RenderFragment(update.variables.Merge(update.changes))
		if slot.IsMany && slot.Of == "" {
			items = append(items, dialogue.NewTextItems(fragment)...)
		} else if !fragment.IsEmpty() {
			fragments = append(fragments, fragment)
		}
	}
	if len(items) > 0 {
		fragments = slices.Insert(fragments, 0, dialogue.DescribeItems(items))
	}
	echo := newSayMatch(s.responses.Confirmation)
	echo.captures = dialogue.Variables{dialogue.VariableDetails: dialogue.NewTextItems(joinFragments(fragments))}
	switch {
	case len(fragments) == 0 && (len(update.removedItems) == 0 || len(others) > 0):
		return nil
	case len(fragments) == 0:
		echo.Say, echo.captures[dialogue.VariableDetails] = s.responses.Removal, update.removedItems
	case update.isReplacement || len(update.removedItems) > 0:
		echo.Say = s.responses.Replacement
	}
	return echo
}

func joinFragments(fragments []dialogue.Line) dialogue.Line {
	return dialogue.NewLine(func(lang language.Code) string {
		var texts []string
		for _, fragment := range fragments {
			texts = append(texts, fragment.Text(lang))
		}
		return strings.Join(texts, ", ")
	})
}

// applyOutcome ignores a move into small talk while the mission has a step to ask.
func (s *selector) applyOutcome(match *ruleMatch) {
	s.addLine(match.Say, match.captures)
	match.Set.Apply(s.state.variables, s.state.variables.Merge(match.captures))
	s.endsCall = s.endsCall || match.EndsCall
	s.omitsPrompt = s.omitsPrompt || match.OmitsPrompt

	if match.isFallback {
		s.reopenFollowUp(match.Then.GetStep())
	}
	allowsSmallTalk := s.findTaskStep() == nil || s.state.topic.isRequested
	if step := match.Then.GetStep(); step != nil && s.canFollowUp(step, match.captures) && (allowsSmallTalk || step.Kind != dialogue.StepSmallTalk) {
		if s.followUp == nil {
			s.followUp, s.followUpCaptures = step, match.captures
		} else if step.Kind != dialogue.StepSmallTalk {
			s.state.suspendedStepIDs = append(s.state.suspendedStepIDs, step.ID)
		}
	}
	if topic := s.findTopic(match.Topic); topic != nil && allowsSmallTalk && topic.ID != s.state.topic.id {
		s.startTopic(topic, currentTopic{isFromLearner: true})
		// The opener returns the learner's question. After a statement it is already answered.
		if topic.Opener != nil && topic.Opener != s.followUp && !slices.Contains(s.analysis.answers, match) {
			s.state.closeStep(topic.Opener)
		}
	}
}

// reopenFollowUp lets a general question such as "How did it go?" be asked again about another subject. step can be nil.
func (s *selector) reopenFollowUp(step *dialogue.Step) {
	const minTurnDistance = 3
	if step == nil || step.Kind != dialogue.StepSmallTalk {
		return
	}
	if progress := s.state.steps[step.ID]; progress.askCount > 0 && s.state.turnCount >= progress.askedAt+minTurnDistance {
		delete(s.state.steps, step.ID)
	}
}

// canFollowUp lets a task ask a step again, as for a second offer. Small talk asks each step once.
func (s *selector) canFollowUp(step *dialogue.Step, captures dialogue.Variables) bool {
	progress := s.state.steps[step.ID]
	isVolunteered := (progress.isDone && progress.askCount == 0) || s.hasSingleValue(step.Slot)
	switch {
	case step.Kind == dialogue.StepPushback:
		return true
	case isVolunteered, step.Kind == dialogue.StepSmallTalk && progress.askCount > 0, step.Kind != dialogue.StepTask && s.state.isAnswered(step):
		return false
	default:
		// A step's condition is about the slots, which a capture of the same name would hide.
		variables := s.collectVariables(s.state)
		return step.If.Holds(variables) && step.Ask.CanRender(s.band, variables.Merge(captures))
	}
}

func (s *selector) hasSingleValue(slotName string) bool {
	return len(s.state.variables[slotName]) > 0 &&
		slices.ContainsFunc(s.listSlots(), func(slot *dialogue.Slot) bool { return slot.Name == slotName && !slot.IsMany })
}

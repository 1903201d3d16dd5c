package tutor

import "dilo.app/server/internal/tutor/dialogue"

// reactToFrame follows the learner's topic. It speaks only when the turn has no other reaction.
func (s *selector) reactToFrame() {
	match := s.analysis.frame
	if match == nil || s.hasNewTopic || s.analysis.requests.saysGoodbye || s.analysis.hasUnknownQuestion {
		return
	}
	if s.analysis.news != nil || (len(s.analysis.troubleSpans) > 0 && !match.frame.RejectsTopic) {
		if match.topic.Opener != nil {
			s.state.closeStep(match.topic.Opener)
		}
		return
	}
	reaction := &ruleMatch{Outcome: dialogue.Outcome{Say: match.frame.Say, Then: match.frame.Then}}
	if outcome := match.topic.Frames[match.frame.ID]; outcome != nil && s.state.useCounts[outcome.Say.GetID()] == 0 {
		reaction.Outcome = outcome.Outcome
	}
	reaction.captures = dialogue.Variables{dialogue.VariableTopic: newTopicItems(match.topic)}
	isCurrentTopic := match.topic.ID == s.state.topic.id
	// Within the current topic, and for an open task question, the step's own reaction fits better.
	prefersStep := !match.frame.RejectsTopic && (isCurrentTopic || (s.previousStep.Kind == dialogue.StepTask && s.previousStep.Otherwise != nil))
	switch {
	case match.frame.RejectsTopic:
		s.rejectTopic(match.topic)
	case !isCurrentTopic && !reaction.Say.IsEmpty() && len(s.lines) == 0 && (s.findTaskStep() == nil || s.previousStep == s.script.Prompts.ChooseTopic):
		s.startTopic(match.topic, currentTopic{frameID: match.frame.ID, isFromLearner: true, isRequested: s.previousStep == s.script.Prompts.ChooseTopic})
	case match.topic.Opener != nil:
		s.state.closeStep(match.topic.Opener)
	}
	if len(s.lines) == 0 && s.followUp == nil && !prefersStep && !s.analysis.hasTopicOpinion() {
		s.applyOutcome(reaction)
	}
}

// reactToOpenAnswer handles a statement that no rule recognized.
func (s *selector) reactToOpenAnswer() {
	result, step := s.analysis, s.previousStep
	switch {
	case result.isUnintelligible, result.hasTopicOpinion(), result.requests.skipsStep:
	case result.isRepair && step.Kind == dialogue.StepSmallTalk:
		s.addLine(s.responses.Misunderstanding, nil)
	case result.polarity == polarityUnsure && !result.isLong:
		if len(result.answers) == 0 {
			s.state.pending.missCount++
			s.addLine(s.responses.Unsure, nil)
		}
	case result.hasUnknownQuestion && step.Kind == dialogue.StepSmallTalk:
		// The statement probably introduces the question, which no rule recognized either.
	case step.Otherwise != nil && !result.isOffTopic && (result.fallback == nil || step.Kind != dialogue.StepSmallTalk) && !result.isBarePolarity:
		s.applyOutcome(s.matchTone(s.allowForContrast(&ruleMatch{Outcome: step.Otherwise.Outcome})))
		if s.keepsStep = step.Otherwise.KeepsStep; !s.keepsStep && step.Kind != dialogue.StepGoal {
			s.closePreviousStep()
		}
		s.state.pending.missCount++
	case len(result.answers) > 0 && (len(result.keywords) == 0 || (len(result.goals) == 0 && (len(result.troubleSpans) == 0 || s.isService()))):
		// The answer to the learner's question is a better start than a general remark.
	case result.fallback != nil && (len(result.answers) == 0 || len(result.goals) > 0):
		s.applyOutcome(s.matchTone(result.fallback))
	case len(result.troubleSpans) > 0:
		s.addLine(s.selectSympathy(), nil)
	}
}

// reactToRemainder adds the fallback for an aside, or a deferral for a wish, unless the turn has an answer or its fallback already.
func (s *selector) reactToRemainder() {
	result, fallback := s.analysis, s.analysis.fallback
	switch {
	case len(result.answers) > 0, fallback != nil && hasWording(s.lines, fallback.Say):
	case result.remainder.hasWish && len(result.goals) == 0 && (len(s.lines) > 0 || s.previousStep.Kind != dialogue.StepGoal):
		s.addLine(s.responses.UnknownRequest, nil)
	case fallback != nil && fallback.span.Overlaps(result.remainder.aside) && s.followUp == nil && !s.hasNewTopic:
		s.applyOutcome(s.matchTone(fallback))
	}
}

package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
)

const (
	// An open goal is raised again deferralTurnCount turns after it was set aside, up to maxDeferralCount times.
	deferralTurnCount = 3
	maxDeferralCount  = 2
)

// askNextStep ends the turn with the question that has the highest priority.
func (s *selector) askNextStep() {
	if s.followUp != nil {
		s.askStep(s.followUp)
		return
	}
	if s.omitsPrompt {
		return
	}
	step, reactionCount := s.findNextStep(), len(s.lines)
	if check := s.findClosingCheck(); check != nil {
		if check == s.script.Prompts.Clarification {
			// "I see" would contradict it.
			s.lines = nil
		}
		s.askStep(check)
		return
	}
	if s.askWordPrompt(step) {
		return
	}
	if s.returnsToTask() && (step == nil || step.Kind == dialogue.StepSmallTalk) {
		step = s.script.Prompts.AnythingElse
	} else if s.mission != nil && len(s.listOpenGoals(s.state)) == 0 && s.findTaskStep() == nil {
		s.addLineOnce(s.mission.Closing)
		if check := s.script.Prompts.ChatCheck; s.analysis.hasThanks && s.isService() && (s.isMiss || len(s.lines) > reactionCount) && s.isUnasked(check) {
			step = check
		}
	}
	// A closing line would separate the follow-up from its subject.
	if len(s.lines) == reactionCount && s.needsElaboration(step) {
		if step = s.script.Prompts.TellMore; s.analysis.isOffTopic && !s.state.topic.isRequested {
			s.state.topic = currentTopic{}
		}
	}
	if step == nil {
		step = s.raiseTopic(len(s.lines) > reactionCount)
	}
	if step == s.previousStep && s.omitsRepetition {
		return
	}
	if step != s.previousStep && s.state.steps[step.ID].deferralCount > 0 && s.previousStep.Kind == dialogue.StepSmallTalk {
		s.addLine(s.responses.ResumeMission, nil)
	}
	// The same question alone would get the same unrecognized answer.
	needsHint := step == s.previousStep && step.Kind == dialogue.StepGoal && s.isMiss
	s.askStep(step)
	if needsHint {
		s.suggestHint()
	}
}

// findClosingCheck returns the question that delays small talk when the last turn of a service scene's task
// is an unrecognized statement, which can be a request. Otherwise it returns nil.
func (s *selector) findClosingCheck() *dialogue.Step {
	result, prompts := s.analysis, &s.script.Prompts
	isShortRefusal := result.polarity == polarityNo && !result.isLong
	switch {
	case !s.isService() || !s.isMiss || !result.hasStatement || result.isBarePolarity || isShortRefusal || s.findTaskStep() != nil:
		return nil
	case s.previousStep.Kind != dialogue.StepSmallTalk:
		return prompts.AnythingElse
	case s.previousStep == prompts.AnythingElse && !result.isUnintelligible && (result.polarity == polarityYes || result.hasWish):
		return prompts.Clarification
	default:
		return nil
	}
}

// needsElaboration reports that asking next, which can be nil, would ignore news or a long unrecognized statement in small talk.
func (s *selector) needsElaboration(next *dialogue.Step) bool {
	result := s.analysis
	if !s.isSmallTalk(s.previousStep) || next == s.script.Prompts.AnythingElse || s.previousStep == s.script.Prompts.TellMore || s.hasNewTopic || len(result.answers) > 0 ||
		s.findTaskStep() != nil || s.state.pending.term != "" {
		return false
	}
	isUnknownStatement := s.isMiss && !result.isUnintelligible && (result.isLong || result.isOffTopic || next != s.findTopicStep()) && len(result.keywords) > 1
	return result.news != nil || (len(result.troubleSpans) > 0 && result.stepReply == nil) || s.hasSympathy ||
		(isUnknownStatement && (next == nil || result.polarity == "" || next != s.findTopicStep()))
}

// returnsToTask reports that the learner of a service scene is busy with its business, so that small talk would interrupt.
func (s *selector) returnsToTask() bool {
	result := s.analysis
	hasSceneReaction := slices.ContainsFunc(result.reactions, func(match *ruleMatch) bool { return !match.isShared })
	raisesBusiness := result.hasRequest || (result.hasWish && !s.isSmallTalk(s.previousStep) && result.stepReply == nil) || result.slots.isEchoed || slices.ContainsFunc(result.answers, s.isSceneAnswer) ||
		(hasSceneReaction && result.stepReply == nil && s.previousStep.Kind == dialogue.StepSmallTalk)
	missesGoal := s.previousStep.Kind == dialogue.StepGoal && s.state.pending.missCount >= maxMissCount && result.polarity != polarityNo
	completesMission := len(result.goals) > 0 && len(s.listOpenGoals(s.state)) == 0
	return s.isService() && !s.hasNewTopic && !completesMission && (raisesBusiness || missesGoal || result.isRepair || len(result.troubleSpans) > 0)
}

// findNextStep returns nil when only a new topic is left.
func (s *selector) findNextStep() *dialogue.Step {
	topicStep := s.findTopicStep()
	isPreviousOpen := s.previousStep.ID != "" && s.canAskStep(s.previousStep)
	if topicStep != nil && (s.hasNewTopic || (s.state.topic.isRequested && (s.mission != nil || !isPreviousOpen))) {
		return topicStep
	}
	if step := s.findTaskStep(); step != nil {
		return step
	}
	if isPreviousOpen {
		return s.previousStep
	}
	if topicStep != nil {
		return topicStep
	}
	// The opening questions of a call do not return after a topic.
	for _, ref := range s.scene.Plan {
		if step := ref.GetStep(); len(s.state.closedTopicIDs) == 0 && s.isUnasked(step) {
			return step
		}
	}
	return nil
}

// findTaskStep returns the unanswered follow-up, the first open step of the plan, or a deferred goal that is due.
func (s *selector) findTaskStep() *dialogue.Step {
	if s.mission == nil {
		return nil
	}
	var plan, followUps []*dialogue.Step
	for _, ref := range s.mission.Plan {
		plan = append(plan, ref.GetStep())
	}
	for _, id := range slices.Backward(append(slices.Clip(s.state.suspendedStepIDs), s.state.pending.id)) {
		if step := s.script.FindStep(id); step != nil && step.Kind != dialogue.StepSmallTalk && !slices.Contains(plan, step) {
			followUps = append(followUps, step)
		}
	}
	var deferredGoal *dialogue.Step
	for _, step := range slices.Concat(followUps, plan) {
		switch {
		case !s.canAskStep(step):
		case s.state.steps[step.ID].deferralCount == 0:
			return step
		case deferredGoal == nil:
			deferredGoal = step
		}
	}
	return deferredGoal
}

func (s *selector) canAskStep(step *dialogue.Step) bool {
	progress := s.state.steps[step.ID]
	isDeferred := progress.deferralCount > maxDeferralCount || (progress.deferralCount > 0 && s.state.turnCount < progress.deferredAt+deferralTurnCount)
	if isDeferred || s.state.isAnswered(step) {
		return false
	}
	variables := s.collectVariables(s.state)
	return step.If.Holds(variables) && step.Ask.CanRender(s.band, variables)
}

func (s *selector) isUnasked(step *dialogue.Step) bool {
	return step != nil && s.state.steps[step.ID].askCount == 0 && s.canAskStep(step)
}

// askStep makes step pending and says it, in other words than the last time.
func (s *selector) askStep(step *dialogue.Step) {
	if step.ID != s.state.pending.id || step == s.followUp {
		if previous := s.previousStep; previous.ID != "" && previous.Kind != dialogue.StepSmallTalk && !s.state.isAnswered(previous) {
			s.state.suspendedStepIDs = append(s.state.suspendedStepIDs, previous.ID)
		}
		s.state.pending = pendingStep{id: step.ID}
	}
	progress := s.state.steps[step.ID]
	if progress.isDone {
		progress = stepProgress{}
	}
	if len(s.analysis.answers) > 0 && s.analysis.polarity == polarityYes && step == s.followUp && !step.Again.IsEmpty() {
		// The answer to "yes, what do you have?" has said what Ask would offer.
		progress.askCount = 1
	}
	if progress.askCount == 0 {
		// The lead of an opener announces a topic, which is needless when the learner raised it.
		if topic := s.findTopic(s.state.topic.id); !s.state.topic.isFromLearner || topic.Opener != step {
			s.addLine(step.Lead, s.followUpCaptures)
		}
		s.addLine(step.Ask, s.followUpCaptures)
		s.state.topic.questionCount++
	} else {
		s.addLine(selectRewording(step, progress.askCount), s.followUpCaptures)
	}
	progress.askCount++
	s.state.pending.isStale = false
	s.state.steps[step.ID] = progress
}

// selectRewording alternates between two wordings. Ask is the last choice, because it can refer to its moment in the scene.
func selectRewording(step *dialogue.Step, askCount int) dialogue.Wording {
	wordings := slices.DeleteFunc([]dialogue.Wording{step.Again, step.Simple, step.Ask}, dialogue.Wording.IsEmpty)
	return wordings[(askCount-1)%min(2, len(wordings))]
}

package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
)

const (
	// An open goal is raised again deferralTurnCount turns after it was set aside, up to maxDeferralCount times.
	deferralTurnCount = 3
	maxDeferralCount  = 2
	// maxOpeningTurnCount is the last turn after which a scene without missions asks a step of its plan.
	maxOpeningTurnCount = 4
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
	step := s.findNextStep()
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
	step = s.selectTransition(step)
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
	// The opening questions of a call do not return once it has a subject.
	hasSubject := len(s.state.closedTopicIDs) > 0 || s.state.turnCount > maxOpeningTurnCount ||
		(s.state.turnCount > 1 && (s.analysis.hasUnknownQuestion || s.interruptsStory()))
	for _, ref := range s.scene.Plan {
		if step := ref.GetStep(); !hasSubject && s.isUnasked(step) {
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
	progress.askCount, progress.askedAt = progress.askCount+1, s.state.turnCount
	s.state.pending.isStale = false
	s.state.steps[step.ID] = progress
}

// selectRewording alternates between two wordings. Ask is the last choice, because it can refer to its moment in the scene.
func selectRewording(step *dialogue.Step, askCount int) dialogue.Wording {
	wordings := slices.DeleteFunc([]dialogue.Wording{step.Again, step.Simple, step.Ask}, dialogue.Wording.IsEmpty)
	return wordings[(askCount-1)%min(2, len(wordings))]
}

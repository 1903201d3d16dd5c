package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

const (
	// maxMissCount is the number of turns without a recognized answer after which a step is set aside.
	maxMissCount = 2
	// maxDigressionCount is the same limit for turns that got a reaction of their own.
	maxDigressionCount = 5
	// maxOptionalDigressionCount replaces it for a step of the plan that is no goal and fills no slot.
	maxOptionalDigressionCount = 3
)

// resolvePreviousStep decides whether the step stays pending, and acknowledges a turn that has no reaction.
func (s *selector) resolvePreviousStep() {
	result, pending := s.analysis, &s.state.pending
	hasReaction := len(s.lines) > 0 || s.followUp != nil
	isRecognized := hasReaction || len(result.goals) > 0 || len(result.slots.newNames) > 0
	switch {
	case slices.Contains(result.slots.newNames, s.previousStep.Slot):
		pending.digressionCount = 0
	case isRecognized || result.isOtherLanguage:
		pending.digressionCount++
		// A learner who keeps digressing is not given the same question after every reaction.
		s.omitsRepetition = (pending.digressionCount%2 == 0 || s.offersValues()) && len(s.lines) > 0 && len(result.goals) == 0 && len(result.slots.newNames) == 0
	default:
		pending.missCount++
		s.isMiss = true
	}
	isClosed := s.answersPreviousStep(isRecognized) || s.abandonsPreviousStep(isRecognized)
	if isClosed {
		s.closePreviousStep()
	}
	switch {
	case result.isOtherLanguage:
		s.addLine(s.responses.OtherLanguage, nil)
	case result.isUnintelligible && !isRecognized:
		s.addLine(s.responses.NotUnderstood, nil)
	case s.missesInvitedTurn() && result.hasThanks:
		s.addLine(s.responses.Welcome, nil)
	case s.missesInvitedTurn() && len(result.keywords) > 1:
		s.addLine(s.responses.Notice, nil)
	case !hasReaction && (isClosed || isRecognized || !result.isBarePolarity):
		s.addLine(s.responses.Acknowledgement, nil)
	}
}

// answersPreviousStep counts an unrecognized statement as an answer, because it can be one in unknown words.
// Only a goal is asked again after it.
func (s *selector) answersPreviousStep(isRecognized bool) bool {
	result, step := s.analysis, s.previousStep
	isOpenQuestion := step.Kind == dialogue.StepSmallTalk || (step.Kind == dialogue.StepTask && step.Slot == "" && step.IfYes == nil)
	switch {
	case step.Kind == dialogue.StepGoal || s.keepsStep:
		return false
	case result.usesTerm || slices.Contains(result.slots.newNames, step.Slot):
		return true
	case !result.hasStatement || (result.isUnintelligible && !isRecognized):
		return false
	default:
		return isOpenQuestion || (!isRecognized && !result.isBarePolarity) || (result.startsWithOpenAnswer && step.Slot == "" && len(result.goals) > 0)
	}
}

// abandonsPreviousStep lets small talk move on after a digression, unless the step has a wording for resuming.
func (s *selector) abandonsPreviousStep(isRecognized bool) bool {
	step, pending := s.previousStep, s.state.pending
	if step.Kind == dialogue.StepSmallTalk && isRecognized && (pending.digressionCount > 1 || (step.Again.IsEmpty() && !s.keepsStep)) {
		return true
	}
	if step.Kind == dialogue.StepTask && step.Slot == "" && pending.digressionCount >= maxOptionalDigressionCount && !s.keepsStep {
		return true
	}
	// A goal that was set aside before is raised once each time.
	if step.Kind == dialogue.StepGoal && s.state.steps[step.ID].deferralCount > 0 && isRecognized && !s.keepsStep && !s.omitsPrompt {
		return true
	}
	return pending.missCount >= maxMissCount || pending.digressionCount >= maxDigressionCount
}

// closePreviousStep also closes what a no declines with it: the topic of an opener, or the goal that expects the same slot.
func (s *selector) closePreviousStep() {
	step, isDeclined := s.previousStep, s.analysis.polarity == polarityNo
	if step.ID == "" {
		return
	}
	s.state.closeStep(step)
	if topic := s.findTopic(s.state.topic.id); topic != nil && topic.Opener == step && !s.hasNewTopic && (isDeclined || !s.analysis.hasStatement) {
		s.rejectTopic(topic)
	}
	for _, goal := range s.listOpenGoals(s.state) {
		if isDeclined && step.Slot != "" && goal.Slot == step.Slot {
			s.state.closeStep(&goal.Step)
		}
	}
}

// offersValues reports that an answer has listed values of the expected slot, which asks for one well enough.
func (s *selector) offersValues() bool {
	const minValueCount = 2
	return slices.ContainsFunc(s.scene.Slots, func(slot *dialogue.Slot) bool {
		return slot.Name == s.previousStep.Slot && slices.ContainsFunc(s.analysis.answers, func(answer *ruleMatch) bool {
			text := answer.Say.SelectLine(s.band, 0).English
			return strings.Contains(text, ",") && len(slot.FindValues(pattern.NewInput(language.English, text, nil), false)) >= minValueCount
		})
	})
}

// missesInvitedTurn reports an unrecognized turn after "Anything else?" in a service scene.
func (s *selector) missesInvitedTurn() bool {
	return s.isMiss && s.isService() && s.isInvitation(s.previousStep)
}

package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
)

// selectTransition returns next, which can be nil, or the question that the learner's turn calls for in its place.
// It says the mission's closing before the first small talk.
func (s *selector) selectTransition(next *dialogue.Step) *dialogue.Step {
	prompts, reactionCount := &s.script.Prompts, len(s.lines)
	if s.returnsToTask() && (next == nil || next.Kind == dialogue.StepSmallTalk) {
		return prompts.AnythingElse
	}
	isMissionOver := s.mission != nil && len(s.listOpenGoals(s.state)) == 0 && s.findTaskStep() == nil
	if isMissionOver {
		s.addLineOnce(s.mission.Closing)
	}
	hasClosing := len(s.lines) > reactionCount
	mayBeLeaving := isMissionOver && s.isService() && s.analysis.hasThanks && (s.isMiss || hasClosing || s.declinesInvitation())
	switch {
	case mayBeLeaving && s.isUnasked(prompts.ChatCheck):
		return prompts.ChatCheck
	case !hasClosing && s.needsElaboration(next):
		if s.analysis.isOffTopic && !s.state.topic.isRequested {
			s.state.topic = currentTopic{}
		}
		return prompts.TellMore
	case next == nil && s.mission == nil && s.analysis.hasUnknownQuestion && s.previousStep != prompts.ChooseTopic:
		// A topic of the tutor's own would look like an evasion.
		return prompts.ChooseTopic
	case (next == nil || s.previousStep == prompts.TellMore) && s.interruptsStory():
		return prompts.SubjectCheck
	case next == nil:
		return s.raiseTopic(hasClosing)
	case next == s.findTopicStep():
		s.state.topic.discussedAt = s.state.turnCount
		return next
	default:
		return next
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
	case s.missesInvitedTurn() && result.hasThanks && result.endsAsStatement:
		return nil
	case s.missesInvitedTurn() && !result.endsAsStatement && !result.hasThanks && !result.isUnintelligible && len(result.keywords) > 0:
		return prompts.Clarification
	case s.previousStep.Kind != dialogue.StepSmallTalk:
		return prompts.AnythingElse
	case s.previousStep == prompts.AnythingElse && !result.isUnintelligible && (result.polarity == polarityYes || result.hasWish):
		return prompts.Clarification
	case s.previousStep == prompts.AnythingElse && len(result.keywords) > 1 && !result.hasThanks && s.state.pending.missCount < maxMissCount:
		return prompts.AnythingElse
	default:
		return nil
	}
}

// needsElaboration reports that asking next, which can be nil, would ignore news or a long unrecognized statement in small talk.
func (s *selector) needsElaboration(next *dialogue.Step) bool {
	result, prompts := s.analysis, &s.script.Prompts
	hasOwnContinuation := s.hasNewTopic || len(result.answers) > 0 || s.findTaskStep() != nil || next == prompts.AnythingElse
	if !s.isSmallTalk(s.previousStep) || s.previousStep == prompts.TellMore || s.state.pending.term != "" || hasOwnContinuation {
		return false
	}
	isUnknownStatement := s.isMiss && !result.isUnintelligible && (result.isLong || result.isOffTopic || next != s.findTopicStep()) && len(result.keywords) > 1
	return result.news != nil || (len(result.troubleSpans) > 0 && result.stepReply == nil) || s.hasSympathy || result.remainder.aside.Length() > 0 ||
		(isUnknownStatement && (next == nil || result.polarity == "" || next != s.findTopicStep()))
}

// interruptsStory reports a turn of free talk that no rule recognized, and that follows TellMore or is detailed and outside any topic.
// It is false soon after the last SubjectCheck, which would become tedious.
func (s *selector) interruptsStory() bool {
	const minTurnDistance = 4
	check := s.state.steps[s.script.Prompts.SubjectCheck.ID]
	isStory := s.previousStep == s.script.Prompts.TellMore || (s.state.topic.id == "" && s.state.pending.term == "" && s.analysis.isDetailed)
	isRecognized := s.analysis.stepReply != nil || len(s.analysis.answers) > 0 || s.analysis.isBarePolarity || s.hasNewTopic
	return s.mission == nil && isStory && !isRecognized && (check.askCount == 0 || s.state.turnCount >= check.askedAt+minTurnDistance)
}

// returnsToTask reports that the learner of a service scene is busy with its business, so that small talk would interrupt.
func (s *selector) returnsToTask() bool {
	result := s.analysis
	hasSceneReaction := slices.ContainsFunc(result.reactions, func(match *ruleMatch) bool { return !match.isShared })
	digressesToScene := result.stepReply == nil && !s.declinesInvitation() &&
		((result.hasWish && !s.isSmallTalk(s.previousStep)) || (hasSceneReaction && s.previousStep.Kind == dialogue.StepSmallTalk))
	isUnsatisfied := !s.isSmallTalk(s.previousStep) && (result.hasUnknownQuestion || (result.frame != nil && result.frame.frame.RejectsTopic))
	raisesBusiness := result.hasRequest || result.remainder.hasWish || isUnsatisfied || result.slots.isEchoed || digressesToScene || slices.ContainsFunc(result.answers, s.isSceneAnswer)
	missesGoal := s.previousStep.Kind == dialogue.StepGoal && s.state.pending.missCount >= maxMissCount && result.polarity != polarityNo
	completesMission := len(result.goals) > 0 && len(s.listOpenGoals(s.state)) == 0
	return s.isService() && !s.hasNewTopic && !completesMission && !result.requests.endsBusiness &&
		(raisesBusiness || missesGoal || result.isRepair || len(result.troubleSpans) > 0)
}

// declinesInvitation reports "no, that's all" after "Anything else?".
func (s *selector) declinesInvitation() bool {
	return s.analysis.polarity == polarityNo && s.isInvitation(s.previousStep)
}

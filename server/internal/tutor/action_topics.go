package tutor

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

const (
	// The tutor stays longer on a topic that the learner raised.
	maxTopicQuestionCount        = 4
	maxLearnerTopicQuestionCount = 6
	// topicStride spreads the first topics of consecutive calls over the list.
	topicStride = 7
)

func (s *selector) findTopicStep() *dialogue.Step {
	topic := s.findTopic(s.state.topic.id)
	maxCount := maxTopicQuestionCount
	if s.state.topic.isFromLearner && s.mission == nil {
		maxCount = maxLearnerTopicQuestionCount
	}
	if topic == nil || s.state.topic.questionCount >= maxCount && (s.mission != nil || !s.state.topic.isRequested) {
		return nil
	}
	steps := append([]*dialogue.Step{topic.Opener}, topic.Steps...)
	if s.state.topic.isRequested && s.mission == nil {
		steps = append(steps, s.script.Prompts.TopicSteps...)
	}
	if index := slices.IndexFunc(steps, func(step *dialogue.Step) bool {
		return s.isUnasked(step) && (step == topic.Opener || !s.isPreempted(step, topic))
	}); index >= 0 {
		return steps[index]
	}
	return nil
}

// leaveAbandonedTopic ends the current topic when the learner corrects the tutor, moves on, denies it or has long talked of other things.
func (s *selector) leaveAbandonedTopic() {
	const maxDigressionTurnCount = 2
	result, current := s.analysis, &s.state.topic
	if slices.Contains(result.remainder.topics, s.findTopic(current.id)) {
		current.discussedAt = s.state.turnCount
	}
	isStale := !current.isRequested && s.state.turnCount > current.discussedAt+maxDigressionTurnCount
	if result.isRepair || result.requests.skipsStep || result.remainder.deniesTopic || isStale {
		*current = currentTopic{}
	}
}

// isPreempted reports that the learner has said every keyword that step adds to topic, and so has probably answered it:
// "he sleeps in my bed" before "Where does your pet sleep?".
func (s *selector) isPreempted(step *dialogue.Step, topic *dialogue.Topic) bool {
	ask := pattern.NewInput(s.Language, step.Ask.SelectLine(language.BandA, 0).SelectRegister(false).Text(s.Language), nil)
	keywords := s.listAbsentKeywords([]dialogue.Line{topic.Name}, s.listKeywords(ask, ask.GetLastSentence(), listSpans(topic.Match.FindAll(ask))))
	return len(keywords) > 0 && !slices.ContainsFunc(keywords, func(keyword *pattern.Token) bool {
		return !slices.ContainsFunc(s.state.recentKeywords, keyword.SharesLemma)
	})
}

// startTopic makes topic current. A learner who requested it or spoke about it is not asked its opener.
func (s *selector) startTopic(topic *dialogue.Topic, current currentTopic) {
	current.id, current.discussedAt = topic.ID, s.state.turnCount
	s.state.topic, s.hasNewTopic = current, true
	s.state.closedTopicIDs = append(s.state.closedTopicIDs, topic.ID)
	if topic.Opener != nil && (current.isRequested || current.frameID != "") {
		s.state.closeStep(topic.Opener)
	}
}

func (s *selector) rejectTopic(topic *dialogue.Topic) {
	s.state.closedTopicIDs = append(s.state.closedTopicIDs, topic.ID)
	if s.state.topic.id == topic.ID {
		s.state.topic = currentTopic{}
	}
}

// raiseTopic starts the scene's next topic, or a shared one that has an opener, and returns its first step.
// It announces the change, unless hasTransition reports a line that already does.
func (s *selector) raiseTopic(hasTransition bool) *dialogue.Step {
	shared := s.script.Topics
	offset := s.Variation * topicStride % len(shared)
	for index, topic := range slices.Concat(s.scene.Topics, shared[offset:], shared[:offset]) {
		isSceneTopic := index < len(s.scene.Topics)
		if slices.Contains(s.state.closedTopicIDs, topic.ID) || (!s.isUnasked(topic.Opener) && (!isSceneTopic || topic.Opener != nil)) {
			continue
		}
		if allowedIDs := s.scene.SharedTopicIDs; !isSceneTopic && len(allowedIDs) > 0 && !slices.Contains(allowedIDs, topic.ID) {
			continue
		}
		s.startTopic(topic, currentTopic{})
		if step := s.findTopicStep(); step != nil {
			if !hasTransition && step.Lead.IsEmpty() && s.previousStep.Kind == dialogue.StepSmallTalk && s.Kind == KindReply {
				s.addLine(s.responses.NewTopic, nil)
			}
			return step
		}
	}
	s.state.topic = currentTopic{}
	return s.script.Prompts.ChooseTopic
}

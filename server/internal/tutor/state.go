package tutor

import (
	"maps"
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// State is all that the built-in tutor knows about a call. A turn returns a new State and leaves
// its input unchanged. The zero value is the start of a call.
type State struct {
	turnCount int
	// variables holds the slots and flags.
	variables dialogue.Variables

	pending pendingStep
	// suspendedStepIDs are unanswered task steps that another question replaced, oldest first.
	suspendedStepIDs []string
	steps            map[string]stepProgress
	completedGoalIDs []string

	topic currentTopic
	// closedTopicIDs are the topics that were raised or rejected, which the tutor does not raise again.
	closedTopicIDs []string

	// recentKeywords are the last content words of the learner's statements.
	recentKeywords []*pattern.Token

	promptedTerms          []string
	isWordPromptPostponed  bool
	areWordPromptsDeclined bool

	// useCounts is keyed by wording ID.
	useCounts map[string]int
	// lastLines is the last turn without help lines, for a repetition.
	lastLines []selectedLine
}

type pendingStep struct {
	id string
	// term is the suggested word that the step elicits, or empty.
	term string
	// isStale reports that the tutor's last turn did not ask the step, so that "okay" does not answer it.
	isStale bool
	// The counts are of consecutive learner turns that did not answer the step.
	digressionCount, missCount, lostCount int
}

type stepProgress struct {
	askCount int
	// askedAt is the turn in which the step was last asked.
	askedAt int
	isDone  bool
	// deferralCount is the number of times that an open goal was set aside, last in the turn deferredAt.
	deferralCount, deferredAt int
}

type currentTopic struct {
	id      string
	frameID string
	// isRequested gives the topic priority over the mission.
	isRequested   bool
	isFromLearner bool
	questionCount int
	// discussedAt is the last turn in which the tutor asked about the topic or the learner mentioned it.
	discussedAt int
}

func (s State) clone() State {
	s.variables, s.steps, s.useCounts = maps.Clone(s.variables), maps.Clone(s.steps), maps.Clone(s.useCounts)
	s.suspendedStepIDs, s.completedGoalIDs = slices.Clone(s.suspendedStepIDs), slices.Clone(s.completedGoalIDs)
	s.closedTopicIDs, s.promptedTerms = slices.Clone(s.closedTopicIDs), slices.Clone(s.promptedTerms)
	return s
}

// closeStep marks step as done. An open goal is only deferred, at most once in a turn.
func (s State) closeStep(step *dialogue.Step) {
	progress := s.steps[step.ID]
	if step.Kind != dialogue.StepGoal {
		progress.isDone = true
	} else if progress.deferralCount == 0 || progress.deferredAt < s.turnCount {
		progress.deferralCount, progress.deferredAt = progress.deferralCount+1, s.turnCount
	}
	s.steps[step.ID] = progress
}

// isAnswered reports that step needs no asking: its goal is complete, its slot is known, or it is done.
func (s State) isAnswered(step *dialogue.Step) bool {
	if step.Kind == dialogue.StepGoal {
		return slices.Contains(s.completedGoalIDs, step.Name)
	}
	return s.steps[step.ID].isDone || len(s.variables[step.Slot]) > 0
}

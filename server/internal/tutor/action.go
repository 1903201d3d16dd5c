package tutor

import (
	"fmt"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor/dialogue"
)

// maxRecentKeywordCount covers about the last six turns.
const maxRecentKeywordCount = 24

// action is a tutor turn before it is worded.
type action struct {
	lines []selectedLine
	hints []selectedLine
	// step is pending after the turn. It is nil at the end of the call.
	step         *dialogue.Step
	openGoals    []*dialogue.Goal
	promptedTerm string
	endsCall     bool
}

// selectedLine is one variant of a wording, with the values of its placeholders.
type selectedLine struct {
	wording      dialogue.Wording
	variantIndex int
	variables    dialogue.Variables
}

func hasWording(lines []selectedLine, wording dialogue.Wording) bool {
	return slices.ContainsFunc(lines, func(line selectedLine) bool { return line.wording.GetID() == wording.GetID() })
}

// selector holds the intermediate results of selectAction.
type selector struct {
	*conversation
	action
	state     State
	analysis  analysis
	responses *dialogue.Responses
	// previousStep was pending when the learner spoke.
	previousStep *dialogue.Step

	// followUp is the step that a reaction asks next, with the reaction's captures.
	followUp         *dialogue.Step
	followUpCaptures dialogue.Variables
	omitsPrompt      bool
	omitsRepetition  bool
	// keepsStep reports that the previous step's own reply left it open.
	keepsStep bool
	// isMiss reports that no rule, goal or slot recognized the turn.
	isMiss bool
	// hasSympathy reports that Responses.Sympathy replaced a reaction.
	hasSympathy bool
	// hasNewTopic reports that the learner chose the current topic in this turn.
	hasNewTopic bool
}

// selectAction is the second stage of a turn. It selects the reactions and the next prompt.
func (c *conversation) selectAction(state State, result analysis) (action, State, error) {
	s := &selector{conversation: c, state: state.clone(), analysis: result, responses: &c.script.Responses, previousStep: c.getPendingStep(state)}
	switch c.Kind {
	case KindGreeting:
		s.greetLearner()
	case KindReply:
		s.replyToUtterance()
	case KindWrapUp:
		s.applyAnalysis()
		s.reactToActs()
		s.addLine(s.responses.TimeLimit, nil)
		s.endCall()
	case KindSilencePrompt, KindRepeat, KindSlower, KindLost, KindExplanation, KindNotHeard:
		s.giveHelp()
	default:
		return action{}, State{}, fmt.Errorf("unknown turn kind %q", c.Kind)
	}
	if c.Kind == KindGreeting || c.Kind == KindReply {
		s.state.lastLines = slices.DeleteFunc(slices.Clone(s.lines), func(line selectedLine) bool {
			return len(s.lines) > 1 && line.wording.GetID() == s.responses.Acknowledgement.GetID()
		})
	}
	if !s.endsCall {
		s.step, s.openGoals = c.getPendingStep(s.state), c.listOpenGoals(s.state)
		s.hints = s.listHints()
	}
	return s.action, s.state, nil
}

func (s *selector) greetLearner() {
	s.state.variables[dialogue.VariableRecalledFact] = dialogue.NewLabelItems(string(s.selectRecalledFact()))
	switch {
	case s.mission != nil:
		s.addLine(s.mission.Greeting, nil)
	case s.customTopic != nil:
		s.startTopic(s.customTopic, currentTopic{isRequested: true})
		s.addLine(s.responses.TopicGreeting, nil)
		for _, ref := range s.scene.Plan {
			s.state.closeStep(ref.GetStep())
		}
		for _, step := range s.analyzeUtterance(s.state, s.CustomScenario).answeredSteps {
			s.state.closeStep(step)
		}
	case s.Scenario == api.ScenarioCustom:
		s.addLine(s.responses.NoMatchGreeting, nil)
	default:
		s.addLine(s.scene.Greeting, nil)
	}
	s.askNextStep()
}

// selectRecalledFact rotates the personal facts, so that consecutive calls mention different ones. It returns "" without facts.
func (s *selector) selectRecalledFact() FactKind {
	facts := slices.DeleteFunc(slices.Clone(s.Facts), func(fact Fact) bool { return fact.Kind == FactUsualOrder })
	if len(facts) == 0 {
		return ""
	}
	return facts[s.Variation%len(facts)].Kind
}

func (s *selector) replyToUtterance() {
	s.applyAnalysis()
	requests := s.analysis.requests
	if requests.asksForWord {
		s.closePreviousStep()
		s.teachWord(s.selectRequestedWord())
		return
	}
	if requests.changesSubject() {
		s.changeSubject()
		for _, answer := range s.analysis.answers {
			s.applyOutcome(answer)
		}
		s.askNextStep()
		return
	}
	s.leaveAbandonedTopic()
	s.reactToActs()
	switch {
	case s.endsCall, requests.saysGoodbye && (requests.isGoodbyeCertain || s.previousStep == s.script.Prompts.GoodbyeCheck):
		s.endCall()
	case requests.saysGoodbye:
		s.askStep(s.script.Prompts.GoodbyeCheck)
	default:
		s.resolvePreviousStep()
		s.askNextStep()
	}
}

// applyAnalysis stores what the utterance established, whatever the tutor says about it.
func (s *selector) applyAnalysis() {
	s.state.turnCount++
	s.state.pending.lostCount, s.state.pending.isStale = 0, true
	s.state.variables = s.analysis.slots.variables
	keywords := slices.Concat(s.state.recentKeywords, s.analysis.keywords)
	s.state.recentKeywords = keywords[max(0, len(keywords)-maxRecentKeywordCount):]
	goalIDs := slices.Concat(s.state.completedGoalIDs, s.CompletedGoalIDs)
	for _, match := range s.analysis.goals {
		goalIDs = append(goalIDs, match.goal.Name)
	}
	s.state.completedGoalIDs = slices.Compact(slices.Sorted(slices.Values(goalIDs)))
	for _, step := range slices.Concat(s.analysis.answeredSteps, s.analysis.remainder.anticipatedSteps) {
		s.state.closeStep(step)
	}
}

func (s *selector) changeSubject() {
	requests := s.analysis.requests
	if s.previousStep.Kind == dialogue.StepSmallTalk {
		s.state.closeStep(s.previousStep)
	}
	if requests.declinesWords {
		s.state.areWordPromptsDeclined = true
		s.addLine(s.responses.DeclineWords, nil)
	}
	switch {
	case requests.proposesTopic && requests.topic != nil:
		s.startTopic(requests.topic, currentTopic{isRequested: true})
		s.addLine(s.responses.AcceptTopic, nil)
	case requests.proposesTopic:
		s.state.topic, s.followUp = currentTopic{}, s.script.Prompts.UnknownTopic
	case requests.rejectsTopic:
		s.state.topic, s.followUp = currentTopic{}, s.script.Prompts.ChooseTopic
		if !requests.declinesWords {
			s.addLine(s.responses.ChangeTopic, nil)
		}
	case s.mission == nil:
		s.followUp = s.script.Prompts.ChooseTopic
	}
}

func (s *selector) endCall() {
	s.addLine(s.scene.Farewell, nil)
	s.endsCall, s.hints = true, []selectedLine{{wording: s.responses.FarewellHint}}
}

// addLine appends the next variant of wording. It does nothing when wording is empty or lacks a value.
func (s *selector) addLine(wording dialogue.Wording, captures dialogue.Variables) {
	variables := s.collectVariables(s.state).Merge(captures)
	if wording.IsEmpty() || !wording.CanRender(s.band, variables) {
		return
	}
	s.lines = append(s.lines, selectedLine{wording: wording, variantIndex: s.Variation + s.state.useCounts[wording.GetID()], variables: variables})
	s.state.useCounts[wording.GetID()]++
}

// addLineOnce is addLine for a wording that a call has at most once.
func (s *selector) addLineOnce(wording dialogue.Wording) {
	if s.state.useCounts[wording.GetID()] == 0 {
		s.addLine(wording, nil)
	}
}

// listHints returns the pending step's hint, and in small talk also that of the first open goal.
func (s *selector) listHints() []selectedLine {
	hints := []selectedLine{s.selectHint()}
	if len(s.openGoals) > 0 && s.step.Kind == dialogue.StepSmallTalk {
		hints = append(hints, selectedLine{wording: s.openGoals[0].Hint})
	}
	return hints
}

// selectHint prefers the example of a prompted word to the generic hint of its invitation.
func (s *selector) selectHint() selectedLine {
	step := s.getPendingStep(s.state)
	hint := selectedLine{wording: step.Hint, variantIndex: s.Variation, variables: s.collectVariables(s.state)}
	if step.Hint.HasPlaceholder(s.band, dialogue.VariableTerm) {
		hint.variables[dialogue.VariableTerm] = newQuotedItems(getFirstForm(s.Language, s.state.pending.term))
		if example := s.findExample(s.state.pending.term); !example.IsEmpty() {
			hint.wording, hint.variables = verbatimWording, dialogue.Variables{dialogue.VariableHint: dialogue.NewTextItems(example)}
		}
	}
	return hint
}

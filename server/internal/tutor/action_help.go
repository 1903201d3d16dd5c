package tutor

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// maxLostCount is the number of consecutive KindLost turns at which the tutor moves on.
const maxLostCount = 2

// giveHelp handles silence, unrecognized speech and requests for help.
func (s *selector) giveHelp() {
	switch s.Kind {
	case KindRepeat:
		s.addLine(s.responses.Repeat, nil)
		s.lines = append(s.lines, s.state.lastLines...)
	case KindSlower:
		s.slowDown()
	case KindSilencePrompt:
		s.addLine(s.responses.Silence, nil)
		s.suggestHint()
	case KindLost:
		s.simplifyStep()
	case KindExplanation:
		s.answerTermQuestion()
	default:
		s.addLine(s.responses.NotHeard, nil)
		s.repeatStep()
	}
}

// repeatStep says the last line again if it is the pending question, and otherwise a rewording of that question.
func (s *selector) repeatStep() {
	step := s.previousStep
	if count := len(s.state.lastLines); count > 0 && !s.state.isAnswered(step) {
		last := s.state.lastLines[count-1]
		if id := last.wording.GetID(); id == step.Ask.GetID() || id == step.Again.GetID() || id == step.Simple.GetID() {
			s.lines = append(s.lines, last)
		} else {
			s.addLine(selectRewording(step, 1), nil)
		}
	}
}

func (s *selector) simplifyStep() {
	step := s.previousStep
	if s.state.pending.lostCount++; s.state.pending.lostCount >= maxLostCount || step.ID == "" {
		s.closePreviousStep()
		s.addLine(s.responses.SkipStep, nil)
		s.askNextStep()
	} else {
		s.addLine(s.responses.Lost, nil)
		if s.addLine(step.Simple, nil); step.Simple.IsEmpty() {
			s.addLine(dialogue.NewWording(step.Ask.SelectLine(language.BandA, 0)), nil)
		}
		s.suggestHint()
	}
	s.state.lastLines = s.lines[1:]
}

func (s *selector) suggestHint() {
	s.addLine(s.responses.Suggestion, dialogue.Variables{dialogue.VariableHint: dialogue.NewTextItems(s.renderLine(s.selectHint()))})
}

// slowDown moves on when the turn also answers the step: "fish with rice, can you speak more slowly?"
func (s *selector) slowDown() {
	s.addLine(s.responses.Slower, nil)
	if s.analysis.stepReply == nil || s.analysis.stepReply.span.Length() == 0 || !s.canLeaveStep() {
		s.lines = append(s.lines, s.state.lastLines...)
		return
	}
	s.reactToAnswer()
	s.askNextStep()
	s.state.lastLines = s.lines[1:]
}

// answerTermQuestion moves on when the turn also answers the step: "yes, an aspirin. How do you say blood pressure?"
func (s *selector) answerTermQuestion() {
	result := s.analysis
	hasAnswer := result.polarity != "" || result.stepReply != nil || slices.Contains(result.slots.newNames, s.previousStep.Slot)
	if !hasAnswer || !result.hasSeveralSentences || !s.canLeaveStep() {
		s.explainTerm()
		s.repeatStep()
		return
	}
	s.reactToAnswer()
	s.explainTerm()
	s.askNextStep()
	s.state.lastLines = s.lines
}

// canLeaveStep is false for a goal or a word prompt, because the session records neither in a request for help.
func (s *selector) canLeaveStep() bool {
	return len(s.analysis.goals) == 0 && s.previousStep.Kind != dialogue.StepGoal && s.state.pending.term == ""
}

// reactToAnswer ignores the turn's questions, which are the request for help.
func (s *selector) reactToAnswer() {
	s.analysis.answers = nil
	s.applyAnalysis()
	s.reactToActs()
	s.resolvePreviousStep()
}

func (s *selector) explainTerm() {
	wording := map[ExplanationKind]dialogue.Wording{
		ExplanationMeaning:     s.responses.Meaning,
		ExplanationTranslation: s.responses.Translation,
		ExplanationExample:     s.responses.Example,
	}[s.Explanation.Kind]
	text, lineCount := newQuotedItems(s.Explanation.Text), len(s.lines)
	s.addLine(wording, dialogue.Variables{
		dialogue.VariableTerm: newQuotedItems(s.Explanation.Term), dialogue.VariableMeaning: text, dialogue.VariableExample: text,
	})
	if len(s.lines) == lineCount {
		s.addLine(s.responses.UnknownTerm, nil)
	}
}

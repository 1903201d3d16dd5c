package tutor

import (
	"slices"

	"dilo.app/server/internal/tutor/dialogue"
)

type questionKind int

const (
	// questionKindExternal is a turn of another Responder.
	questionKindExternal questionKind = iota
	questionKindStep
	questionKindScenePrompt
	// questionKindInvitation asks explicitly for a word, in a lesson or outside one.
	questionKindInvitation
	questionKindGoodbyeCheck
)

// question is one wording of a step, ready to be spoken.
type question struct {
	kind questionKind
	line dialogue.Line
	hint dialogue.Line
	step dialogue.Step
	// stepIndex is the index in plan.steps of a questionKindStep.
	stepIndex int
	// theme and aboutTutor come from the episode of a questionKindStep.
	theme      string
	aboutTutor dialogue.Line
	// word is the suggested word that the question elicits, or nil.
	word *Word
}

// listQuestions returns every question that the call can contain.
func (c *conversation) listQuestions() []question {
	questions := c.listGoodbyeChecks()
	for index := range c.SuggestedWords {
		questions = append(questions, c.listWordPrompts(&c.SuggestedWords[index])...)
	}
	for index := range c.plan.steps {
		questions = append(questions, c.listStepWordings(index)...)
	}
	return questions
}

// listWordings returns a copy of base for each wording of base.step, this call's choice first.
func (c *conversation) listWordings(base question) []question {
	band := c.Level.Band()
	var wordings []question
	for _, line := range rotateItems(base.step.Ask[band], c.Variation) {
		base.line, base.hint = line, rotateItems(base.step.Hint[band], c.Variation)[0]
		wordings = append(wordings, base)
	}
	return wordings
}

func (c *conversation) listStepWordings(index int) []question {
	return c.listWordings(c.plan.steps[index])
}

func (c *conversation) listGoodbyeChecks() []question {
	return c.listWordings(question{kind: questionKindGoodbyeCheck, step: c.script.GoodbyeCheck})
}

func (c *conversation) findNextQuestion() question {
	if c.WordToPrompt != nil {
		return c.selectWordPrompt(c.WordToPrompt)
	}
	if lesson, found := c.findNextLesson(); found {
		return lesson
	}
	for index := c.nextStepIndex; index < len(c.plan.steps); index++ {
		if !c.isStepSkipped(c.plan.steps[index].step) {
			return c.listStepWordings(index)[0]
		}
	}
	// The plan is exhausted, which takes at least 80 turns.
	return c.listStepWordings(c.plan.smallTalkIndex)[0]
}

func (c *conversation) isStepSkipped(step dialogue.Step) bool {
	if step.SkipAfterNo && c.stepPolarity == dialogue.PolarityNo {
		return true
	}
	return slices.ContainsFunc(step.SkipIf, func(slot string) bool {
		_, isSet := c.remembered[slot]
		return isSet
	})
}

// rewordCurrentQuestion returns an unspoken wording of the current step, without its lead.
func (c *conversation) rewordCurrentQuestion() (question, bool) {
	if c.current.kind != questionKindStep || c.isStepSkipped(c.current.step) {
		return question{}, false
	}
	reworded := c.selectLeastAsked(c.listStepWordings(c.current.stepIndex))
	reworded.step.Lead = dialogue.Line{}
	return reworded, c.isUnspoken(reworded.line)
}

func (c *conversation) selectLeastAsked(questions []question) question {
	return slices.MinFunc(questions, func(a, b question) int {
		return c.countOccurrences(a.line) - c.countOccurrences(b.line)
	})
}

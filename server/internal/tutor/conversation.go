package tutor

import (
	"slices"
	"strings"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor/dialogue"
)

// conversation is the state of a call, restored from Request.History for one tutor turn.
type conversation struct {
	*BuiltIn
	Request
	scene *dialogue.Scene
	plan  plan

	// tutorTranscript is the text of all earlier tutor turns.
	tutorTranscript string
	lastTutorText   string
	// current is the question that the learner is answering.
	current question
	// nextStepIndex is the index in plan.steps after the last step that was asked.
	nextStepIndex int
	// stepPolarity is the learner's yes or no to the last step that was asked.
	stepPolarity      dialogue.Polarity
	remembered        dialogue.Values
	prefersSlowSpeech bool
	// notUnderstoodCount counts the learner's "I don't understand" for the current question.
	notUnderstoodCount int
}

// learnerTurn is the analysis of one learner turn.
type learnerTurn struct {
	input    dialogue.Input
	intent   intent
	polarity dialogue.Polarity
	// changedSlots names the remembered slots that the turn set.
	changedSlots []string
}

func (tutor *BuiltIn) restoreConversation(request Request) *conversation {
	c := &conversation{BuiltIn: tutor, Request: request}
	c.scene = selectScene(tutor.script, request.Setup)
	c.plan = buildPlan(tutor.script, c.scene, request.Setup)
	c.remembered = dialogue.Values{"topic": newTopicValue(request.CustomScenario)}

	questions := c.listQuestions()
	for index, turn := range request.History {
		if turn.Speaker == api.SpeakerUser {
			c.applyLearnerTurn(turn.Text)
			continue
		}
		c.tutorTranscript += turn.Text + "\n"
		c.lastTutorText = turn.Text
		isSilencePrompt := index > 0 && request.History[index-1].Speaker == api.SpeakerTutor
		if !isSilencePrompt {
			c.applyTutorTurn(turn.Text, questions)
		}
	}
	return c
}

func (c *conversation) applyTutorTurn(text string, questions []question) {
	isInText := func(candidate question) bool {
		return strings.Contains(text, candidate.line.Text(c.Language))
	}
	if !c.current.line.IsEmpty() && isInText(c.current) {
		return
	}
	c.notUnderstoodCount = 0
	index := slices.IndexFunc(questions, isInText)
	if index < 0 {
		// Another Responder produced the turn. Advancing the plan avoids restarting the scene.
		c.current = question{line: dialogue.Line{English: text, Spanish: text}}
		c.nextStepIndex++
		return
	}
	c.current = questions[index]
	if c.current.kind == questionKindStep {
		c.nextStepIndex = c.current.stepIndex + 1
	}
}

func (c *conversation) applyLearnerTurn(text string) learnerTurn {
	input := dialogue.NewInput(c.Language, text)
	turn := learnerTurn{input: input, intent: c.detectIntent(text, input), polarity: c.script.DetectPolarity(input)}
	if c.current.kind == questionKindStep {
		c.stepPolarity = turn.polarity
	}
	switch turn.intent {
	case intentSlowDown:
		c.prefersSlowSpeech = true
	case intentNotUnderstood:
		c.notUnderstoodCount++
	case intentNone:
		turn.changedSlots = c.rememberMentions(text, input)
	}
	return turn
}

// rememberMentions stores the slot values in text and returns the names of the changed slots.
func (c *conversation) rememberMentions(text string, input dialogue.Input) []string {
	var changedSlots []string
	for _, slot := range c.scene.Remember {
		if !c.isSlotWritable(slot, input) {
			continue
		}
		for _, value := range c.script.FindMentions(slot, c.Language, text) {
			if value.Say != c.remembered[slot].Say {
				c.remembered[slot] = value
				changedSlots = append(changedSlots, slot)
				break
			}
		}
	}
	return changedSlots
}

// isSlotWritable limits writes to the opening, so "a large family" in small talk changes no order.
func (c *conversation) isSlotWritable(slot string, input dialogue.Input) bool {
	if c.current.step.Replaces == slot {
		return true
	}
	if c.nextStepIndex > c.plan.openingStepCount {
		return false
	}
	_, isSet := c.remembered[slot]
	isAboutScene := c.current.word == nil || c.script.Cues.Request.MatchesAnywhere(input)
	return (!isSet && isAboutScene) || c.script.Cues.Change.MatchesAnywhere(input)
}

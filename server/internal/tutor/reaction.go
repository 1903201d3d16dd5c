package tutor

import (
	"cmp"
	"slices"
	"strings"

	"dilo.app/server/internal/tutor/dialogue"
)

// selectReaction returns the most specific unspoken reaction to turn. It returns an empty line
// when nothing in turn was understood, so the tutor never approves of a garbled answer.
func (c *conversation) selectReaction(turn learnerTurn) dialogue.Line {
	if c.script.HasIntent(turn.input, c.script.Intents.Unsure) && len(turn.changedSlots) == 0 {
		return c.selectUnspokenLine(c.script.Responses.Unsure, nil)
	}
	step := c.current.step
	candidates := []dialogue.Line{c.confirmSlots(turn.changedSlots)}
	if !c.script.IsQuestion(turn.input) {
		candidates = append(candidates, c.renderEcho(step.Echo))
		switch turn.polarity {
		case dialogue.PolarityYes:
			candidates = append(candidates, step.IfYes)
		case dialogue.PolarityNo:
			candidates = append(candidates, step.IfNo)
		}
	}
	return c.findUnspokenLine(append(candidates, c.acknowledgeWordUse())...)
}

func (c *conversation) confirmSlots(changedSlots []string) dialogue.Line {
	isChanged := func(slot string) bool { return slices.Contains(changedSlots, slot) }
	for _, template := range c.scene.Confirmations {
		line := template.Render(c.remembered)
		if !line.IsEmpty() && slices.ContainsFunc(template.ListPlaceholders(), isChanged) {
			return line
		}
	}
	return dialogue.Line{}
}

// renderEcho skips an answer with several values of a slot, whose choice is unknown.
func (c *conversation) renderEcho(template dialogue.Line) dialogue.Line {
	values := dialogue.Values{}
	for _, slot := range template.ListPlaceholders() {
		if mentions := c.script.FindMentions(slot, c.Language, c.Utterance.Text); len(mentions) == 1 {
			values[slot] = mentions[0]
		}
	}
	return template.Render(values)
}

func (c *conversation) acknowledgeWordUse() dialogue.Line {
	if c.current.kind != questionKindInvitation || !c.current.word.IsUsed {
		return dialogue.Line{}
	}
	return c.selectUnspokenLine(c.script.Responses.WordUsed, nil)
}

// selectAnswer returns the answer to a question or a greeting in turn, or an empty line.
func (c *conversation) selectAnswer(turn learnerTurn) dialogue.Line {
	for _, answer := range slices.Concat(c.scene.Answers, c.script.Answers) {
		if answer.Match.MatchesAnywhere(turn.input) {
			return answer.Say
		}
	}
	if c.script.HasIntent(turn.input, c.script.Intents.Greeting) {
		return c.selectLine(c.script.Responses.Greeting, nil)
	}
	if c.script.Cues.AndYou.MatchesSuffix(turn.input) {
		return cmp.Or(c.findUnspokenLine(c.current.aboutTutor), c.selectLine(c.script.Responses.AboutTutor, nil))
	}
	isQuestion := c.script.IsQuestion(turn.input) ||
		(strings.HasSuffix(c.Utterance.Text, "?") && turn.polarity == dialogue.PolarityUnknown)
	// "Do you have tea?" is an order, and a sentence made for a word prompt needs no answer.
	if isQuestion && len(turn.changedSlots) == 0 && c.current.kind != questionKindInvitation {
		return cmp.Or(c.findUnspokenLine(c.scene.FallbackAnswers...), c.selectUnspokenLine(c.script.Responses.UnknownQuestion, nil))
	}
	return dialogue.Line{}
}

// findLastAnswer returns the answer in the previous tutor turn, or an empty line.
func (c *conversation) findLastAnswer() dialogue.Line {
	for _, answer := range slices.Concat(c.scene.Answers, c.script.Answers) {
		if strings.Contains(c.lastTutorText, answer.Say.Text(c.Language)) {
			return answer.Say
		}
	}
	return dialogue.Line{}
}

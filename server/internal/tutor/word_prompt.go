package tutor

import (
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor/dialogue"
)

// listWordPrompts returns every question that elicits word.
func (c *conversation) listWordPrompts(word *Word) []question {
	prompts := c.listInvitations(word, c.script.Invitations)
	if first, found := c.findFirstPrompt(word); found {
		prompts = append(prompts, first)
	}
	return prompts
}

// selectWordPrompt prefers the word's own prompt, then the invitation least used for any word.
func (c *conversation) selectWordPrompt(word *Word) question {
	if first, found := c.findFirstPrompt(word); found && c.isUnspoken(first.line) {
		return first
	}
	invitations := c.listInvitations(word, c.script.Invitations)
	useCounts := make([]int, len(invitations))
	for _, suggestedWord := range c.SuggestedWords {
		for index, invitation := range c.listInvitations(&suggestedWord, c.script.Invitations) {
			useCounts[index] += c.countOccurrences(invitation.line)
		}
	}
	return invitations[slices.Index(useCounts, slices.Min(useCounts))]
}

// findFirstPrompt returns the word's lesson in free talk, and its in-scene question elsewhere.
func (c *conversation) findFirstPrompt(word *Word) (question, bool) {
	if c.Scenario == api.ScenarioFreeTalk {
		return c.buildLesson(word), true
	}
	prompt, found := c.findScenePrompt(word, c.scene)
	prompt.step.Lead = c.selectUnspokenLine(c.script.Responses.Aside, nil)
	return prompt, found
}

func (c *conversation) findScenePrompt(word *Word, scene *dialogue.Scene) (question, bool) {
	for _, entry := range c.glossary.findEntries(c.Language, word.Term) {
		step, found := scene.WordPrompts[entry.Key]
		if found && entry.Theme == scene.Theme {
			return c.listWordings(question{kind: questionKindScenePrompt, step: step, word: word})[0], true
		}
	}
	return question{}, false
}

// listInvitations renders steps for word. A built-in example replaces the steps' generic hints.
func (c *conversation) listInvitations(word *Word, steps []dialogue.Step) []question {
	values := dialogue.Values{"word": newQuotedValue(word.Term)}
	entry, isBuiltIn := c.glossary.findSense(c.Language, *word)
	var invitations []question
	for _, step := range rotateItems(steps, c.Variation) {
		for _, invitation := range c.listWordings(question{kind: questionKindInvitation, step: step, word: word}) {
			invitation.line = invitation.line.Render(values)
			if isBuiltIn {
				invitation.hint = entry.example
			} else {
				invitation.hint = invitation.hint.Render(values)
			}
			invitations = append(invitations, invitation)
		}
	}
	return invitations
}

// removeUnspeakableWords drops the suggested words that consist of symbols only.
func removeUnspeakableWords(request Request) Request {
	isUnspeakable := func(word Word) bool { return sanitizeText(word.Term) == "" }
	request.SuggestedWords = slices.DeleteFunc(slices.Clone(request.SuggestedWords), isUnspeakable)
	if request.WordToPrompt != nil && isUnspeakable(*request.WordToPrompt) {
		request.WordToPrompt = nil
	}
	return request
}

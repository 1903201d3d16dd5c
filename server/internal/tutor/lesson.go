package tutor

import (
	"cmp"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// findNextLesson returns the lesson on the first unused suggested word that has not had one.
// Lessons start after the first step of free talk.
func (c *conversation) findNextLesson() (question, bool) {
	if c.Scenario != api.ScenarioFreeTalk || c.nextStepIndex == 0 {
		return question{}, false
	}
	for _, word := range c.SuggestedWords {
		if lesson := c.buildLesson(&word); !word.IsUsed && c.isUnspoken(lesson.line) {
			return lesson, true
		}
	}
	return question{}, false
}

// buildLesson introduces word, explains it and asks a question with it.
func (c *conversation) buildLesson(word *Word) question {
	wordIndex := max(0, slices.IndexFunc(c.SuggestedWords, func(other Word) bool { return other.Term == word.Term }))
	introductions := rotateItems(c.script.Lesson.Introductions, c.Variation)
	introduction := introductions[wordIndex%len(introductions)].Render(dialogue.Values{"word": newQuotedValue(word.Term)})

	lesson := c.selectLessonQuestion(word, wordIndex)
	lesson.line = dialogue.JoinLines(introduction, c.explainWord(word), lesson.line)
	return lesson
}

// selectLessonQuestion alternates between a role-play question, where a scene has one for word,
// and a generic question.
func (c *conversation) selectLessonQuestion(word *Word, wordIndex int) question {
	_, isBuiltIn := c.glossary.findSense(c.Language, *word)
	if isBuiltIn && (wordIndex+c.Variation)%2 == 0 {
		for _, scene := range listSortedValues(c.script.Scenes) {
			if prompt, found := c.findScenePrompt(word, scene); found {
				prompt.line = dialogue.JoinLines(scene.LessonLead, prompt.line)
				return prompt
			}
		}
	}
	questions := c.listInvitations(word, c.script.Lesson.Questions)
	return questions[wordIndex%len(questions)]
}

// explainWord prefers the example in band A, where a definition is often harder than its word.
func (c *conversation) explainWord(word *Word) dialogue.Line {
	values := dialogue.Values{
		"definition":  newQuotedValue(word.Definition),
		"example":     newQuotedValue(word.Example),
		"translation": newQuotedValue(word.Translation),
	}
	if entry, found := c.glossary.findSense(c.Language, *word); found {
		values["definition"], values["example"] = newSanitizedValue(entry.definition), newSanitizedValue(entry.example)
	}
	lesson := c.script.Lesson
	preferred, fallback := lesson.Definition, lesson.Example
	if c.Level.Band() == language.BandA {
		preferred, fallback = fallback, preferred
	}
	return cmp.Or(preferred.Render(values), fallback.Render(values), lesson.Translation.Render(values))
}

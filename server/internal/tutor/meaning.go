package tutor

import (
	"cmp"
	"strings"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/dialogue"
)

// explainMeaning answers "What does X mean?" and returns to the current question.
func (c *conversation) explainMeaning() response {
	word, found := c.lookUpSubject(c.findMeaningSubject())
	if !found {
		return c.repeatQuestion(c.selectLine(c.script.Responses.UnknownMeaning, nil))
	}
	values := dialogue.Values{"word": newQuotedValue(word.Term), "meaning": newQuotedValue(word.Translation)}
	result := c.repeatQuestion(c.selectLine(c.script.Responses.Meaning, values))
	result.explainedWord = &word
	return result
}

// findMeaningSubject prefers the alternative whose subject the tutor has just said, because an
// unfamiliar word is the most likely one to be misrecognized.
func (c *conversation) findMeaningSubject() string {
	for _, alternative := range c.Utterance.Alternatives {
		if subject, found := detection.FindMeaningQuestion(c.Language, alternative); found {
			if _, isInLastTurn := detection.FindTerm(c.Language, subject, c.lastTutorText); isInLastTurn {
				return subject
			}
		}
	}
	subject, _ := detection.FindMeaningQuestion(c.Language, c.Utterance.Text)
	return subject
}

// lookUpSubject drops trailing fillers, as in the unpunctuated "qué significa cuenta por favor".
func (c *conversation) lookUpSubject(subject string) (Word, bool) {
	words := strings.Fields(subject)
	for length := len(words); length > 0; length-- {
		suffix := dialogue.NewInput(c.Language, strings.Join(words[length:], " "))
		if length < len(words) && !c.script.Cues.Fillers.MatchesWhole(suffix, nil, 0) {
			continue
		}
		if word, found := c.lookUpTerm(strings.Join(words[:length], " ")); found {
			return word, true
		}
	}
	return Word{}, false
}

// lookUpTerm tries the learner's own cards, the scene's sense of term, and then the dictionary.
func (c *conversation) lookUpTerm(term string) (Word, bool) {
	for _, words := range [][]Word{c.SuggestedWords, c.listThemeWords(c.scene.Theme, language.BandA), c.listExpressions()} {
		for _, word := range words {
			if word.Translation != "" && normalizeTerm(word.Term) == normalizeTerm(term) {
				return word, true
			}
		}
	}
	entry, _ := c.dictionary.LookUp(term, c.Language, c.NativeLanguage)
	if meaning := cmp.Or(entry.Translation, entry.Definition); meaning != "" {
		return Word{Term: term, Translation: meaning, Example: entry.Example}, true
	}
	// In "How do you say X?", term is in the other language.
	entry, _ = c.dictionary.LookUp(term, getOtherLanguage(c.Language), c.Language)
	return Word{Term: entry.Translation, Translation: term}, entry.Translation != ""
}

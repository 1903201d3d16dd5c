package tutor

import (
	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
)

func (c *conversation) buildHelp(result response) Help {
	help := Help{
		Language:    getOtherLanguage(c.Language),
		Translation: result.line.Translation(c.Language),
		NewWords:    c.listNewWords(result),
	}
	if !result.hint.IsEmpty() {
		help.Hints = []api.Hint{{Text: result.hint.Text(c.Language), Translation: new(result.hint.Translation(c.Language))}}
	}
	if corrected, found := c.checker.Check(c.Language, c.Utterance.Text, c.Utterance.Alternatives); found {
		help.Correction = &api.Correction{
			OriginalText:  corrected.OriginalText,
			CorrectedText: corrected.CorrectedText,
			Explanation:   corrected.Explanation,
		}
	}
	return help
}

// listNewWords returns the word that the learner asked about, and the words of the current theme
// that the turn contains and that are not below the learner's band. Other themes are excluded
// because they can hold another sense of a term.
func (c *conversation) listNewWords(result response) []api.NewWord {
	var newWords []api.NewWord
	if result.explainedWord != nil {
		newWords = append(newWords, toNewWord(*result.explainedWord))
	}
	text := result.line.Text(c.Language) + " " + result.hint.Text(c.Language)
	for _, word := range c.catalog.ListThemeWords(c.Language, result.theme) {
		if word.Level.Band() < c.Level.Band() {
			continue
		}
		if _, found := detection.FindTerm(c.Language, word.Term, text); found {
			newWords = append(newWords, toNewWord(c.translateWord(word)))
		}
	}
	return newWords
}

func (c *conversation) listSceneWords() []Word {
	var words []Word
	for _, word := range c.catalog.ListThemeWords(c.Language, c.scene.Theme) {
		words = append(words, c.translateWord(word))
	}
	return words
}

func (c *conversation) translateWord(word content.Word) Word {
	translation, _ := word.Translate(c.NativeLanguage)
	return Word{Term: word.Term, Translation: translation, Example: word.Example}
}

func toNewWord(word Word) api.NewWord {
	newWord := api.NewWord{Term: word.Term, Translation: word.Translation}
	if word.Example != "" {
		newWord.Example = &word.Example
	}
	return newWord
}

func getOtherLanguage(lang language.Code) language.Code {
	if lang == language.English {
		return language.Spanish
	}
	return language.English
}

package tutor

import (
	"cmp"
	"slices"

	"dilo.app/server/api"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
)

// listNewWords returns the word that the learner asked about, and the script's expressions and
// the current theme's words that the turn contains. Other themes can hold another sense of a term.
func (c *conversation) listNewWords(result response) []api.NewWord {
	candidates := slices.Concat(c.listThemeWords(result.theme, c.Level.Band()), c.listExpressions())
	wordsByTerm := map[string]Word{}
	var terms []detection.Term
	for _, word := range candidates {
		wordsByTerm[word.Term] = word
		terms = append(terms, detection.Term{ID: word.Term, Text: word.Term})
	}

	var newWords []api.NewWord
	if result.explainedWord != nil {
		newWords = c.appendNewWord(newWords, *result.explainedWord)
	}
	for _, match := range detection.NewMatcher(c.Language, terms).FindMatches(result.line.Text(c.Language)) {
		newWords = c.appendNewWord(newWords, wordsByTerm[match.TermID])
	}
	return newWords
}

// listThemeWords returns the words of theme from minBand up, translated for the learner.
func (c *conversation) listThemeWords(theme string, minBand language.Band) []Word {
	var words []Word
	for _, word := range c.catalog.ListThemeWords(c.Language, theme) {
		if word.Level.Band() >= minBand {
			translation, _ := word.Translate(c.NativeLanguage)
			words = append(words, Word{Term: word.Term, Translation: translation, Example: word.Example})
		}
	}
	return words
}

// listExpressions leaves Translation empty for a native language that the script does not have.
func (c *conversation) listExpressions() []Word {
	var words []Word
	for _, expression := range c.script.Expressions[c.Level.Band()] {
		word := Word{Term: expression.Text(c.Language)}
		if c.NativeLanguage == getOtherLanguage(c.Language) {
			word.Translation = expression.Translation(c.Language)
		}
		words = append(words, word)
	}
	return words
}

// appendNewWord takes a missing translation from the dictionary, and omits word if it has none.
func (c *conversation) appendNewWord(newWords []api.NewWord, word Word) []api.NewWord {
	newWord := api.NewWord{Term: word.Term, Translation: word.Translation}
	if newWord.Translation == "" {
		entry, _ := c.dictionary.LookUp(word.Term, c.Language, c.NativeLanguage)
		newWord.Translation = cmp.Or(entry.Translation, entry.Definition)
	}
	if newWord.Translation == "" {
		return newWords
	}
	if word.Example != "" {
		newWord.Example = &word.Example
	}
	return append(newWords, newWord)
}

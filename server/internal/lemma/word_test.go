package lemma_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

func TestAnalyzeTextKeepsEachSpellingAndTheOffsets(t *testing.T) {
	word := lemma.AnalyzeText(language.Spanish, "¿Comió?")[0]

	assert.Equal(t, lemma.Token{Text: "comió", Start: 2, End: 8}, word.Token)
	assert.Equal(t, "Comió", word.Written)
	assert.Equal(t, "comio", word.Folded)
	assert.True(t, word.IsKnown)
}

func TestAnalyzeTextRestoresMissingAccentsAndApostrophes(t *testing.T) {
	for _, testCase := range []struct {
		lang              language.Code
		text, form, lemma string
	}{
		{language.Spanish, "azucar", "azúcar", "azúcar"},
		{language.Spanish, "manana", "mañana", "mañana"},
		{language.English, "dont", "don't", "do"},
		{language.English, "youre", "you're", "you"},
	} {
		t.Run(testCase.text, func(t *testing.T) {
			word := lemma.AnalyzeText(testCase.lang, testCase.text)[0]

			assert.False(t, word.IsKnown)
			assert.True(t, word.Is(testCase.form))
			assert.True(t, word.HasLemma(testCase.lemma))
		})
	}
}

func TestAnalyzeTextReadsAPossessiveAsItsNoun(t *testing.T) {
	word := lemma.AnalyzeText(language.English, "brother’s")[0]

	assert.Equal(t, "'s", word.Clitic)
	assert.True(t, word.CanBe(lemma.Noun))
}

func TestGetWordReturnsAWordWithoutReadingsOutsideTheText(t *testing.T) {
	words := lemma.AnalyzeText(language.English, "went")

	assert.True(t, lemma.GetWord(words, 0).HasTense(lemma.Past))
	assert.False(t, lemma.GetWord(words, 1).HasTense(lemma.Past))
}

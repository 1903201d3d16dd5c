package lemma_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

func TestTokenizeNormalizesCaseApostrophesAndCombiningAccents(t *testing.T) {
	assert.Equal(t, []string{"you're", "at", "the", "café", "check", "in"}, lemma.Tokenize("You’re at the CAFE\u0301 'check-in'!"))
}

func TestFindTokensReturnsOffsetsInTheOriginalText(t *testing.T) {
	assert.Equal(t, []lemma.Token{{Text: "qué", Start: 2, End: 6}, {Text: "tal", Start: 7, End: 10}}, lemma.FindTokens("¿Qué tal?"))
}

func TestFoldAccentsKeepsTheLetterEnye(t *testing.T) {
	assert.Equal(t, "pinguino compañia", lemma.FoldAccents("pingüino compañía"))
}

func TestAnalyzeReturnsEveryReadingWithItsFeatures(t *testing.T) {
	assert.ElementsMatch(t, []lemma.Analysis{
		{Form: "pago", Lemma: "pago", PartOfSpeech: lemma.Noun, Gender: lemma.Masculine, Number: lemma.Singular},
		{Form: "pago", Lemma: "pagar", PartOfSpeech: lemma.Verb, Tense: lemma.Present, Person: lemma.FirstPerson, Number: lemma.Singular},
	}, lemma.Analyze(language.Spanish, "pago"))
}

func TestAnalyzeResolvesIrregularForms(t *testing.T) {
	assert.Equal(t, []lemma.Analysis{{Form: "children", Lemma: "child", PartOfSpeech: lemma.Noun, Number: lemma.Plural}},
		lemma.Analyze(language.English, "children"))
}

func TestAnalyzeStripsSpanishEnclitics(t *testing.T) {
	for form, expected := range map[string]string{
		"dámelo": "dar", "levantarse": "levantar", "diciéndoselo": "decir", "vámonos": "ir", "oírlo": "oír",
	} {
		t.Run(form, func(t *testing.T) {
			analyses := lemma.Analyze(language.Spanish, form)

			require.NotEmpty(t, analyses)
			assert.Equal(t, expected, analyses[0].Lemma)
			assert.True(t, analyses[0].HasEnclitic)
		})
	}
}

func TestAnalyzeReturnsNilForAnUnknownTokenOrLanguage(t *testing.T) {
	assert.Nil(t, lemma.Analyze(language.Spanish, "zzzlo"))
	assert.Nil(t, lemma.Analyze(language.Spanish, ""))
	assert.Nil(t, lemma.Analyze("fr", "maison"))
}

func TestListFormsReturnsEveryInflection(t *testing.T) {
	var forms []string
	for _, analysis := range lemma.ListForms(language.Spanish, "camarero") {
		forms = append(forms, analysis.Form)
	}

	assert.ElementsMatch(t, []string{"camarero", "camarera", "camareros", "camareras"}, forms)
}

func TestRestoreAccentsFindsTheKnownSpelling(t *testing.T) {
	assert.Equal(t, []string{"azúcar"}, lemma.RestoreAccents(language.Spanish, "azucar"))
}

func TestEnglishFormsAreSpelledCorrectly(t *testing.T) {
	for _, lemmaText := range []string{"permit", "teach", "refresh", "city", "modern", "guarantee"} {
		for _, analysis := range lemma.ListForms(language.English, lemmaText) {
			assert.True(t, lemma.IsEnglishSpelling(analysis.Form), analysis.Form)
		}
	}
}

func TestIsEnglishSpellingAcceptsVariantsAndNames(t *testing.T) {
	for _, form := range []string{"colored", "coloured", "beatles", "entrees"} {
		assert.True(t, lemma.IsEnglishSpelling(form), form)
	}
}

func TestIsEnglishSpellingRejectsAMisspelling(t *testing.T) {
	assert.False(t, lemma.IsEnglishSpelling("permited"))
}

package help

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup"
)

var (
	spanishLearner = Learner{Lang: language.Spanish, NativeLang: language.English}
	englishLearner = Learner{Lang: language.English, NativeLang: language.Spanish}
)

func createProvider(t testing.TB) *Provider {
	catalog, err := content.Load()
	require.NoError(t, err)
	dictionary, err := lookup.Load(catalog)
	require.NoError(t, err)
	provider, err := NewProvider(catalog, dictionary)
	require.NoError(t, err)
	return provider
}

func TestWordHasTheSenseOfItsLineInDictionaryForm(t *testing.T) {
	provider := createProvider(t)
	for _, testCase := range []struct {
		learner                                    Learner
		line                                       Line
		subject, expectedTerm, expectedTranslation string
	}{
		{spanishLearner, Line{"¿Qué te pasa hoy?", "What's the matter today?"}, "pasa", "pasar", "to happen"},
		{spanishLearner, Line{"Lleva una pasa.", "It has a raisin."}, "pasa", "la pasa", "raisin"},
		{spanishLearner, Line{"¿Pequeña o mediana?", "Small or medium?"}, "mediana", "mediano", "medium"},
		{spanishLearner, Line{"Muchos trasnochan.", "Many stay up late."}, "trasnochan", "trasnochar", "to stay up late"},
		{spanishLearner, Line{"Cuéntame más.", "Tell me more."}, "cuentame", "contar", "to tell"},
		{spanishLearner, Line{"No me di cuenta.", "I didn't notice."}, "cuenta", "darse cuenta", "to realize"},
		{spanishLearner, Line{"Traigo agua.", "I'll bring water."}, "agua", "el agua", "water"},
		{spanishLearner, Line{"¿Qué quiere tomar?", "What would you like to drink?"}, "quiere", "querer", "to want"},
		{spanishLearner, Line{"Sí, vivo aquí.", "Yes, I live here."}, "vivo", "vivir", "to live"},
		{englishLearner, Line{"What can I bring you?", "¿Qué les traigo?"}, "can", "can", "poder"},
		{englishLearner, Line{"Let's start.", "Empecemos."}, "lets", "let's", "vamos a"},
		{englishLearner, Line{"Where would you go?", "¿Adónde irías?"}, "would", "would", "condicional"},
		{englishLearner, Line{"I booked it.", "Lo reservé."}, "booked", "to book", "reservar"},
		{englishLearner, Line{"Your boarding pass, please.", "Su tarjeta de embarque, por favor."}, "pass", "boarding pass", "tarjeta de embarque"},
		{Learner{Lang: language.English, NativeLang: "fr"}, Line{"Here is the bill.", "Aquí está la cuenta."}, "bill", "bill", "addition"},
	} {
		meaning, _ := provider.FindMeaning(testCase.learner, testCase.line, testCase.subject)

		assert.Equal(t, testCase.expectedTerm, meaning.Term, testCase.line.Text)
		assert.Contains(t, meaning.Translation, testCase.expectedTranslation, testCase.line.Text)
	}
}

func TestOwnCardComesBeforeTheDictionary(t *testing.T) {
	learner := spanishLearner
	learner.Cards = []Card{{Term: "las esposas", Translation: "handcuffs"}}

	meaning, _ := createProvider(t).FindMeaning(learner, Line{}, "esposas")

	assert.Equal(t, "handcuffs", meaning.Translation)
}

func TestTappedWordHasItsSentenceAsTheExample(t *testing.T) {
	line := Line{"¡Muy bien! ¿Quiere dos maletas?", "Very good! Do you want two suitcases?"}

	meaning, _ := createProvider(t).FindMeaningAt(spanishLearner, line, strings.Index(line.Text, "letas"))

	expected := Meaning{Text: "maletas", Term: "la maleta", Translation: "suitcase", TranslationLang: "en", Example: "¿Quiere dos maletas?"}
	assert.Equal(t, expected, meaning)
}

func TestExampleDoesNotEndInsideAQuotation(t *testing.T) {
	line := Line{Text: `Bien. Por ejemplo: "¡Buenos días! ¿Cómo estás?".`}

	meaning, _ := createProvider(t).FindMeaningAt(spanishLearner, line, strings.Index(line.Text, "ejemplo"))

	assert.Equal(t, `Por ejemplo: "¡Buenos días! ¿Cómo estás?".`, meaning.Example)
}

func TestUnknownWordHasNoMeaning(t *testing.T) {
	provider := createProvider(t)
	for _, subject := range []string{"xqzt", "leche xqzt", "", "..."} {
		_, found := provider.FindMeaning(spanishLearner, Line{}, subject)

		assert.False(t, found, subject)
	}
}

func TestTermIsFoundFromTheLearnersLanguage(t *testing.T) {
	provider := createProvider(t)
	for nativeLang, subject := range map[language.Code]string{"en": "suitcase", "fr": "valise"} {
		meaning, _ := provider.FindTerm(Learner{Lang: language.Spanish, NativeLang: nativeLang}, subject)

		assert.Equal(t, "la maleta", meaning.Term, subject)
	}
}

func TestSubjectOfATranslationIsNotReadAsATargetWord(t *testing.T) {
	meaning, _ := createProvider(t).FindTerm(spanishLearner, "red")

	assert.Equal(t, "rojo", meaning.Term)
}

func TestExampleDiffersFromTheTutorsLine(t *testing.T) {
	line := Line{"Is that your suitcase?", "¿Es esa su maleta?"}

	assert.Equal(t, "My suitcase is very heavy.", createProvider(t).FindExample(englishLearner, line, "suitcase"))
}

func TestNewWordIsAtOrAboveTheLearnersLevel(t *testing.T) {
	provider := createProvider(t)
	line := Line{"Here is your passport.", "Aquí tiene su pasaporte."}
	for level, expected := range map[language.Level]string{"A1": "passport", "B1": ""} {
		meaning, _ := provider.SelectNewWord(englishLearner, line, level)

		assert.Equal(t, expected, meaning.Term, level)
	}
}

func TestDefinitionIsInTheTargetLanguage(t *testing.T) {
	provider := createProvider(t)
	for _, testCase := range []struct {
		learner           Learner
		subject, expected string
	}{
		{englishLearner, "give in", "to finally agree to what you had refused"},
		{englishLearner, "receipt", "a paper that proves you have paid"},
		{spanishLearner, "leche", "bebida blanca que dan las vacas"},
	} {
		meaning, _ := provider.FindMeaning(testCase.learner, Line{}, testCase.subject)

		assert.Equal(t, testCase.expected, provider.FindDefinition(testCase.learner.Lang, meaning), testCase.subject)
	}
}

package lookup

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
)

func loadDictionary(t *testing.T) *Dictionary {
	t.Helper()
	catalog, err := content.Load()
	require.NoError(t, err)
	dictionary, err := Load(catalog)
	require.NoError(t, err)
	return dictionary
}

// assertTranslations checks the first translation of each term from lang into the other target language.
func assertTranslations(t *testing.T, lang language.Code, expectedByTerm map[string]string) {
	t.Helper()
	dictionary := loadDictionary(t)
	for term, expected := range expectedByTerm {
		result, _ := dictionary.LookUp(term, lang, pairedLanguages[lang])
		assert.Equal(t, expected, result.Translation, "term %q", term)
	}
}

func TestBuiltinWordHasItsOwnDefinitionAndExample(t *testing.T) {
	result, found := loadDictionary(t).LookUp("boarding pass", "en", "es")

	require.True(t, found)
	assert.Equal(t, "la tarjeta de embarque", result.Translation)
	assert.Equal(t, "the card that you show to get on a plane", result.Definition)
	assert.Equal(t, "I have my boarding pass on my phone.", result.Example)
}

func TestEverydaySenseRanksBeforeTheNarrowSenseOfATheme(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("to go", "en", "es")

	assert.Equal(t, "ir", result.Translation)
	assert.Contains(t, result.OtherTranslations, "para llevar")
	assert.NotContains(t, result.Example, "coffees")
}

func TestOverrideKeepsTheThemeSenseOfItsSpanishTerm(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("hablar", "es", "fr")

	assert.Equal(t, "parler", result.Translation)
}

func TestRegionalVariantsAreSeparateTranslations(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("juice", "en", "es")

	assert.Equal(t, "el zumo", result.Translation)
	assert.Contains(t, result.OtherTranslations, "el jugo")
}

func TestNotationOfATermIsParsed(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"to give sth up": "rendirse", "zebra (n.)": "la cebra"})
	assertTranslations(t, "es", map[string]string{"cansado/a": "tired", "el/la estudiante": "student", "rezar (por)": "to pray"})
}

func TestLexiconTranslatesPhrasesAndFunctionWords(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"by the way": "por cierto", "give up": "rendirse", "the": "el", "a lot": "mucho"})
	assertTranslations(t, "es", map[string]string{"de nada": "you're welcome", "echar de menos": "to miss", "la": "the"})
}

func TestDictionariesTranslateWordsOutsideTheLexicon(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"zebra": "la cebra", "eagle": "el águila", "actress": "la actriz"})
	assertTranslations(t, "es", map[string]string{"martillo": "hammer", "rezar": "to pray", "Inglaterra": "England"})
}

func TestCommonDictionaryTranslationRanksFirst(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"presidente": "president", "estilo": "style", "piel": "skin"})
}

func TestCasePunctuationAndSpacingAreIgnored(t *testing.T) {
	assertTranslations(t, "en", map[string]string{" Boarding  PASS ": "la tarjeta de embarque", "You’re welcome!": "de nada"})
	assertTranslations(t, "es", map[string]string{"¿Qué hora es?": "what time is it?", "azu\u0301car": "sugar"})
}

func TestLeadingArticleIsOptional(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"maleta": "suitcase", "la maleta": "suitcase", "una maleta": "suitcase"})
	assertTranslations(t, "en", map[string]string{"a suitcase": "la maleta", "eat": "comer"})
}

func TestPrefixSelectsTheSense(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"to book": "reservar", "a book": "el libro", "season": "la estación"})
	assertTranslations(t, "es", map[string]string{"mañana": "tomorrow", "la mañana": "morning", "el policía": "police officer"})
}

func TestMissingAccentsAreTolerated(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"azucar": "sugar", "medico": "doctor", "montana": "mountain", "comi": "to eat"})
}

func TestAccentsDistinguishWords(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"papa": "potato", "papá": "dad", "si": "if", "sí": "yes", "trabajó": "to work"})
}

func TestInflectedWordGivesItsBaseForm(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"went": "ir", "booked": "reservar", "knives": "el cuchillo", "blueberries": "el arándano"})
	assertTranslations(t, "es", map[string]string{
		"comimos": "to eat", "dámelo": "to give", "bonitas": "pretty", "niñas": "girl", "razones": "reason",
	})
}

func TestInflectedPhraseGivesItsBaseForm(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"woke up": "despertarse", "boarding passes": "la tarjeta de embarque"})
	assertTranslations(t, "es", map[string]string{"me di cuenta": "to realize", "tengo hambre": "to be hungry"})
}

func TestOtherTranslationsAreDistinctAndFew(t *testing.T) {
	dictionary := loadDictionary(t)

	potato, _ := dictionary.LookUp("potato", "en", "es")
	you, _ := dictionary.LookUp("you", "en", "es")

	assert.Equal(t, []string{"la papa"}, potato.OtherTranslations)
	assert.Len(t, you.OtherTranslations, maxTranslationCount-1)
}

func TestEnglishDefinitionHasThePartOfSpeechOfTheTranslation(t *testing.T) {
	dictionary := loadDictionary(t)

	noun, _ := dictionary.LookUp("a comb", "en", "es")
	verb, _ := dictionary.LookUp("to comb", "en", "es")

	assert.Equal(t, "a flat device with narrow pointed teeth on one edge; disentangles or arranges hair", noun.Definition)
	assert.Equal(t, "straighten with a comb", verb.Definition)
}

func TestWordWithoutATranslationStillHasItsDefinition(t *testing.T) {
	result, found := loadDictionary(t).LookUp("serendipity", "en", "es")

	require.True(t, found)
	assert.Equal(t, Result{Definition: "good luck in making unexpected and fortunate discoveries"}, result)
}

func TestBuiltinWordIsTranslatedIntoFurtherLanguages(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("maletas", "es", "de")

	assert.Equal(t, "der Koffer", result.Translation)
}

func TestUnsupportedOrIdenticalLanguageGivesNoTranslation(t *testing.T) {
	dictionary := loadDictionary(t)

	for _, to := range []language.Code{"ja", "es"} {
		result, _ := dictionary.LookUp("leche", "es", to)

		assert.Equal(t, Result{Definition: "bebida blanca que dan las vacas", Example: "Un café con leche, por favor."}, result)
	}
}

func TestUnknownPhraseIsNotTranslatedWordByWord(t *testing.T) {
	result, found := loadDictionary(t).LookUp("green suitcase", "en", "es")

	assert.False(t, found)
	assert.Zero(t, result)
}

func TestTextWithoutAKnownWordIsNotFound(t *testing.T) {
	dictionary := loadDictionary(t)

	for _, term := range []string{"", " ", "???", "\t", "\xff", "🙂", "zzxqy"} {
		_, found := dictionary.LookUp(term, "en", "es")

		assert.False(t, found, "term %q", term)
	}
}

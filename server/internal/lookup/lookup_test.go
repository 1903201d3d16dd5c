package lookup

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
)

var loadSharedDictionary = sync.OnceValues(func() (*Dictionary, error) {
	catalog, err := content.Load()
	if err != nil {
		return nil, err
	}
	return Load(catalog)
})

func loadDictionary(t *testing.T) *Dictionary {
	t.Helper()
	dictionary, err := loadSharedDictionary()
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
	assert.Contains(t, result.ListTranslations(), "para llevar")
	assert.NotContains(t, result.Example, "coffees")
}

func TestEverydaySenseRanksFirstWithoutBeingInATheme(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"top": "la parte superior", "branch": "la rama", "to return": "volver", "loose": "suelto"})
}

func TestBuiltinDefinitionBelongsOnlyToItsOwnTranslation(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("bank", "en", "es")

	assert.Contains(t, result.Definition, "money")
	assert.Contains(t, result.OtherSenses, Sense{Translation: "la orilla"})
}

func TestModalDoesNotGetTheDefinitionOfItsHomonym(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("can", "en", "es")

	assert.Equal(t, "poder", result.Translation)
	assert.NotContains(t, result.Definition, "container")
}

func TestWordNetDefinitionHasTheEverydaySense(t *testing.T) {
	data := loadDictionary(t).sources

	for text, expected := range map[string]string{"queen": "female sovereign", "tiger": "feline", "calculator": "machine"} {
		assert.Contains(t, data.findWordNetSenses(text, "en").findMainSense("noun").definition, expected)
	}
}

func TestEachTranslationHasTheDefinitionOfItsOwnSense(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("spring", "en", "es")

	definitions := map[string]string{}
	for _, other := range result.OtherSenses {
		definitions[other.Translation] = other.Definition
	}
	assert.Contains(t, definitions["la fuente"], "water")
	assert.Contains(t, definitions["saltar"], "leap")
}

func TestInfinitiveNeverGetsTheTranslationOfANoun(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"to hedge": "cubrirse", "hedge": "el seto", "to cough": "toser", "to zebra": ""})
}

func TestNativeDictionariesTranslateFromBothTargetLanguages(t *testing.T) {
	dictionary := loadDictionary(t)

	for to, expected := range map[language.Code]string{
		"fr": "mosquée", "de": "Moschee", "it": "moschea", "pt": "mesquita", "ca": "mesquita", "nl": "moskee", "pl": "meczet", "tr": "cami",
		"ru": "мечеть", "id": "masjid", "zh": "清真寺",
	} {
		fromEnglish, _ := dictionary.LookUp("mosque", "en", to)
		fromSpanish, _ := dictionary.LookUp("la mezquita", "es", to)

		assert.Equal(t, []string{expected, expected}, []string{fromEnglish.Translation, fromSpanish.Translation}, to)
	}
}

func TestInfinitiveSelectsTheVerbInANativeDictionary(t *testing.T) {
	dictionary := loadDictionary(t)

	noun, _ := dictionary.LookUp("a comb", "en", "de")
	verb, _ := dictionary.LookUp("to comb", "en", "de")

	assert.Contains(t, noun.Translation, "Kamm")
	assert.Equal(t, "kämmen", verb.Translation)
}

func TestOnlyAPhraseKeepsItsSpanishArticle(t *testing.T) {
	dictionary := loadDictionary(t)

	for term, expected := range map[string]string{
		"last week": "la semana pasada", "next year": "el año que viene", "the die is cast": "la suerte está echada",
		"boarding pass": "tarjeta de embarque", "the suitcase": "maleta", "last name": "apellido",
	} {
		result, _ := dictionary.LookUp(term, "en", "es")

		assert.Equal(t, expected, result.FormatTranslation("es"))
	}
}

func TestRegionalVariantsAreSeparateTranslations(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("juice", "en", "es")

	assert.Equal(t, "el zumo", result.Translation)
	assert.Contains(t, result.ListTranslations(), "el jugo")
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

func TestEnglishTranslationHasTheAmericanSpelling(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"kilómetro": "kilometer", "civilización": "civilization"})
}

func TestTranslationsAreDistinct(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("potato", "en", "es")

	assert.Equal(t, []string{"la patata", "la papa"}, result.ListTranslations())
}

func TestTranslationCountIsLimited(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("you", "en", "es")

	assert.Len(t, result.ListTranslations(), maxTranslationCount)
}

func TestCachedResultBelongsToItsPairOfLanguages(t *testing.T) {
	dictionary := loadDictionary(t)

	for _, langs := range [][2]language.Code{{"es", "en"}, {"es", "fr"}, {"en", "fr"}, {"es", "en"}} {
		expected, _ := dictionary.lookUpVariants("pan", langs[0], langs[1])
		result, _ := dictionary.LookUp("pan", langs[0], langs[1])
		assert.Equal(t, expected, result)
	}
}

func TestEnglishDefinitionHasThePartOfSpeechOfTheTranslation(t *testing.T) {
	dictionary := loadDictionary(t)

	noun, _ := dictionary.LookUp("a bomb", "en", "es")
	verb, _ := dictionary.LookUp("to bomb", "en", "es")

	assert.Contains(t, noun.Definition, "explosive device")
	assert.Contains(t, verb.Definition, "attack with bombs")
}

func TestWordWithoutATranslationStillHasItsDefinition(t *testing.T) {
	result, found := loadDictionary(t).LookUp("serendipitous", "en", "es")

	require.True(t, found)
	assert.Equal(t, Sense{Definition: "lucky in making unexpected and fortunate discoveries"}, result.Sense)
}

func TestBuiltinWordIsTranslatedIntoFurtherLanguages(t *testing.T) {
	result, _ := loadDictionary(t).LookUp("maletas", "es", "de")

	assert.Equal(t, "der Koffer", result.Translation)
}

func TestUnsupportedOrIdenticalLanguageGivesNoTranslation(t *testing.T) {
	dictionary := loadDictionary(t)

	for _, to := range []language.Code{"ko", "es"} {
		result, _ := dictionary.LookUp("leche", "es", to)

		assert.Equal(t, Sense{Definition: "bebida blanca que dan las vacas", Example: "Un café con leche, por favor."}, result.Sense)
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

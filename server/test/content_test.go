package test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

func getBuiltinContent(user apitest.User, query string) api.BuiltinContent {
	return apitest.Decode[api.BuiltinContent](user.Get("/builtin-collections?"+query), http.StatusOK)
}

// findBuiltinMilk returns the Spanish café collection and its word "la leche".
func findBuiltinMilk(t *testing.T, builtin api.BuiltinContent) (api.BuiltinCollection, api.BuiltinWord) {
	t.Helper()
	collectionIndex := slices.IndexFunc(builtin.Collections, func(collection api.BuiltinCollection) bool {
		return collection.Theme == "cafe" && collection.Lang == "es"
	})
	require.NotEqual(t, -1, collectionIndex)
	collection := builtin.Collections[collectionIndex]
	wordIndex := slices.IndexFunc(collection.Words, func(word api.BuiltinWord) bool { return word.Term == "la leche" })
	require.NotEqual(t, -1, wordIndex)
	return collection, collection.Words[wordIndex]
}

func TestBuiltinContentHasEveryThemeInBothTargetLanguages(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	themesByLang := map[api.TargetLanguage][]string{}
	for _, collection := range getBuiltinContent(user, "nativeLang=en").Collections {
		themesByLang[collection.Lang] = append(themesByLang[collection.Lang], collection.Theme)
	}

	assert.GreaterOrEqual(t, len(themesByLang["es"]), 16)
	assert.Equal(t, themesByLang["es"], themesByLang["en"])
}

func TestBuiltinCollectionHasTitlesAndALevelRange(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	collection, _ := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=en"))

	assert.Equal(t, api.LocalizedText{En: "Café and restaurant", Es: "Cafetería y restaurante"}, collection.Titles)
	assert.Equal(t, []api.Level{"A1", "C2"}, []api.Level{collection.MinLevel, collection.MaxLevel})
}

func TestBuiltinCollectionHasItsLevelAndScene(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	collection, _ := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=en"))

	assert.Equal(t, api.Level("A1"), collection.Level)
	assert.Equal(t, "cafe", *collection.Scene)
}

func TestBuiltinContentHasPicturesAndTheirHue(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	collection, word := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=en"))

	assert.Equal(t, "hot-beverage", collection.Picture)
	assert.Equal(t, "glass-of-milk", *word.Picture)
	assert.Equal(t, api.ThemeHue("warning"), collection.Hue)
}

func TestBuiltinExampleIsTranslatedOnlyIntoTheOtherTargetLanguage(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	_, englishCard := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=en"))
	_, germanCard := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=de"))

	assert.Equal(t, "A coffee with milk, please.", *englishCard.ExampleTranslation)
	assert.Nil(t, germanCard.ExampleTranslation)
}

func TestBuiltinWordKeepsItsIDAcrossNativeLanguages(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	_, englishCard := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=en"))
	_, germanCard := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=de"))

	assert.Equal(t, englishCard.ID, germanCard.ID)
	assert.Equal(t, "milk", englishCard.Translation)
	assert.Equal(t, "die Milch", germanCard.Translation)
}

func TestBuiltinWordShowsItsDefinitionForAnUnsupportedNativeLanguage(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	_, word := findBuiltinMilk(t, getBuiltinContent(user, "nativeLang=ja"))

	assert.Equal(t, word.Definition, word.Translation)
	assert.Equal(t, "es", word.TranslationLang)
}

func TestKnownBuiltinVersionIsNotSentAgain(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	version := getBuiltinContent(user, "nativeLang=en").Version

	user.Get("/builtin-collections?nativeLang=en&knownVersion=" + version).RequireStatus(http.StatusNoContent)
}

func TestBuiltinContentIsSentAgainAfterTheNativeLanguageChanges(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	version := getBuiltinContent(user, "nativeLang=en").Version

	user.Get("/builtin-collections?nativeLang=fr&knownVersion=" + version).RequireStatus(http.StatusOK)
}

package content

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
)

// Users' review states and enrollments refer to these IDs, so they must never change.
var (
	spanishCafeID = uuid.MustParse("e886ab75-b41a-5e9b-8d9f-a9f8e2ccc919")
	spanishMilkID = uuid.MustParse("f91d1455-e3b3-5750-b31f-707d0fcdc42e")
	englishMilkID = uuid.MustParse("af60e8ba-73a9-5a73-ae8e-09efa9ea4c78")
)

func loadCatalog(tb testing.TB) *Catalog {
	tb.Helper()
	catalog, err := Load()
	require.NoError(tb, err)
	return catalog
}

func TestCollectionsAreSortedByLevelThenPosition(t *testing.T) {
	expected := []string{"basics", "family", "cafe", "food", "airport", "interview"}

	var themes []string
	for _, collection := range loadCatalog(t).ListCollections() {
		if collection.Lang == language.Spanish && slices.Contains(expected, collection.Theme) {
			themes = append(themes, collection.Theme)
		}
	}

	assert.Equal(t, expected, themes)
}

func TestEveryReleasedWordKeepsItsID(t *testing.T) {
	rows, err := os.ReadFile("testdata/released_word_ids.tsv")
	require.NoError(t, err)

	for row := range strings.Lines(string(rows)) {
		columns := strings.Fields(row)
		path, ids := columns[0], columns[1:]
		for _, id := range ids {
			_, found := loadCatalog(t).FindWord(uuid.MustParse(id))

			assert.True(t, found, "%s no longer has the ID %s", path, id)
		}
	}
}

func TestEachLanguageOfAnEntryHasItsOwnID(t *testing.T) {
	catalog := loadCatalog(t)

	spanishWord, _ := catalog.FindWord(spanishMilkID)
	englishWord, _ := catalog.FindWord(englishMilkID)

	assert.Equal(t, "la leche", spanishWord.Term)
	assert.Equal(t, "milk", englishWord.Term)
}

func TestCollectionIDsAreStable(t *testing.T) {
	collection, found := loadCatalog(t).FindCollection(spanishCafeID)

	require.True(t, found)
	assert.Equal(t, "cafe", collection.Theme)
	assert.Equal(t, language.Spanish, collection.Lang)
	assert.Equal(t, spanishCafeID, collection.Words[0].CollectionID)
}

func TestUnknownIDIsNotFound(t *testing.T) {
	catalog := loadCatalog(t)

	_, isWord := catalog.FindWord(spanishCafeID)
	_, isCollection := catalog.FindCollection(spanishMilkID)

	assert.False(t, isWord)
	assert.False(t, isCollection)
}

func TestUnknownThemeHasNoWords(t *testing.T) {
	assert.Empty(t, loadCatalog(t).ListThemeWords(language.Spanish, "free_talk"))
}

func TestTranslateUsesTheNativeLanguage(t *testing.T) {
	word, _ := loadCatalog(t).FindWord(spanishMilkID)

	for nativeLang, expected := range map[language.Code]string{"en": "milk", "de": "die Milch"} {
		text, textLang := word.Translate(nativeLang)

		assert.Equal(t, expected, text)
		assert.Equal(t, nativeLang, textLang)
	}
}

func TestTranslateReturnsTheDefinitionForAnUnsupportedOrIdenticalLanguage(t *testing.T) {
	word, _ := loadCatalog(t).FindWord(spanishMilkID)

	for _, nativeLang := range []language.Code{"ja", "es"} {
		text, textLang := word.Translate(nativeLang)

		assert.Equal(t, "bebida blanca que dan las vacas", text)
		assert.Equal(t, language.Spanish, textLang)
	}
}

func TestContainsTextMatchesCardTextInItsOwnLanguage(t *testing.T) {
	catalog := loadCatalog(t)

	assert.True(t, catalog.ContainsText("es", "la leche"))
	assert.True(t, catalog.ContainsText("fr", "le lait"))
	assert.True(t, catalog.ContainsText("es", "bebida blanca que dan las vacas"))
	assert.False(t, catalog.ContainsText("en", "la leche"))
	assert.False(t, catalog.ContainsText("es", "mi palabra"))
}

func TestVersionIsTheSameAcrossLoads(t *testing.T) {
	themes, err := readThemes()
	require.NoError(t, err)

	reloadedCatalog, err := newCatalog(themes)

	require.NoError(t, err)
	assert.Equal(t, loadCatalog(t).Version("fr"), reloadedCatalog.Version("fr"))
}

func TestVersionChangesWithTheNativeLanguage(t *testing.T) {
	catalog := loadCatalog(t)

	assert.NotEqual(t, catalog.Version("fr"), catalog.Version("de"))
}

func TestVersionChangesWithTheContent(t *testing.T) {
	themes, err := readThemes()
	require.NoError(t, err)
	themes[0].Entries[0].English.Example = "An edited example."

	editedCatalog, err := newCatalog(themes)

	require.NoError(t, err)
	assert.NotEqual(t, loadCatalog(t).Version("fr"), editedCatalog.Version("fr"))
}

package content

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

var levels = []language.Level{"A1", "A2", "B1", "B2", "C1", "C2"}

func listWords(tb testing.TB) []Word {
	tb.Helper()
	var words []Word
	for _, collection := range loadCatalog(tb).ListCollections() {
		words = append(words, collection.Words...)
	}
	return words
}

func assertLength(t *testing.T, text string, maxLength int, word Word) {
	t.Helper()
	assert.NotEmpty(t, text, "%s/%s has an empty field", word.Theme, word.Key)
	assert.LessOrEqual(t, utf8.RuneCountInString(text), maxLength, text)
}

func assertUnique(t *testing.T, values []string) {
	t.Helper()
	isSeen := map[string]bool{}
	for _, value := range values {
		assert.False(t, isSeen[value], "duplicate %q", value)
		isSeen[value] = true
	}
}

func TestThemesHaveAPictureAHueAndALevel(t *testing.T) {
	for _, collection := range loadCatalog(t).ListCollections() {
		assert.NotEmpty(t, collection.Picture, collection.Theme)
		assert.True(t, api.ThemeHue(collection.Hue).Valid(), "%s has hue %q", collection.Theme, collection.Hue)
		assert.Contains(t, levels, collection.Level, collection.Theme)
	}
}

func TestPositionsAreUniqueWithinALevel(t *testing.T) {
	themes, err := readThemes()
	require.NoError(t, err)

	var positions []string
	for _, source := range themes {
		assert.Positive(t, source.Position, source.Key)
		positions = append(positions, fmt.Sprintf("%s/%d", source.Level, source.Position))
	}

	assertUnique(t, positions)
}

func TestThemesNameExactlyTheCallScenes(t *testing.T) {
	scenes := map[string]bool{}
	for _, collection := range loadCatalog(t).ListCollections() {
		if collection.Scene != "" {
			scenes[collection.Scene] = true
		}
	}

	expected := []string{"airport", "cafe", "directions", "doctor", "hotel", "interview", "meeting", "renting", "shop"}
	assert.Equal(t, expected, slices.Sorted(maps.Keys(scenes)))
}

func TestThemesHaveATitleInBothInterfaceLanguages(t *testing.T) {
	for _, collection := range loadCatalog(t).ListCollections() {
		assert.Regexp(t, `^.{1,50}$`, collection.Titles[language.English], collection.Theme)
		assert.Regexp(t, `^.{1,50}$`, collection.Titles[language.Spanish], collection.Theme)
	}
}

func TestThemesHaveAtLeastThirtyEntries(t *testing.T) {
	for _, collection := range loadCatalog(t).ListCollections() {
		assert.GreaterOrEqual(t, len(collection.Words), 30, collection.Theme)
	}
}

func TestEntriesAreSortedByLevel(t *testing.T) {
	compareLevels := func(a, b Word) int { return strings.Compare(string(a.Level), string(b.Level)) }
	for _, collection := range loadCatalog(t).ListCollections() {
		assert.True(t, slices.IsSortedFunc(collection.Words, compareLevels), collection.Theme)
	}
}

func TestTwoThemesAreWhollyA1(t *testing.T) {
	var beginnerThemes []string
	for _, collection := range loadCatalog(t).ListCollections() {
		if _, maxLevel := collection.LevelRange(); maxLevel == "A1" {
			beginnerThemes = append(beginnerThemes, collection.Theme)
		}
	}

	assert.Subset(t, beginnerThemes, []string{"basics", "family"})
}

func TestEveryLevelHasItsMinimumEntryCount(t *testing.T) {
	minEntryCounts := map[language.Level]int{"A1": 550, "A2": 500, "B1": 450, "B2": 400, "C1": 300, "C2": 200}
	entryCounts := map[language.Level]int{}
	for _, word := range listWords(t) {
		if word.Lang == language.English {
			entryCounts[word.Level]++
		}
	}

	require.Equal(t, levels, slices.Sorted(maps.Keys(entryCounts)))
	for level, entryCount := range entryCounts {
		assert.GreaterOrEqual(t, entryCount, minEntryCounts[level], "level %s", level)
	}
}

func TestKeysAreUniqueWithinATheme(t *testing.T) {
	var paths []string
	for _, word := range listWords(t) {
		assert.Regexp(t, `^[a-z_]+$`, word.Key)
		paths = append(paths, string(word.Lang)+"/"+word.Theme+"/"+word.Key)
	}

	assertUnique(t, paths)
}

func TestNoTermIsInTwoThemes(t *testing.T) {
	var terms []string
	for _, word := range listWords(t) {
		terms = append(terms, string(word.Lang)+"/"+lemma.Normalize(word.Term))
	}

	assertUnique(t, terms)
}

func TestNoTwoWordsOfACollectionHaveTheSameTranslation(t *testing.T) {
	var translations []string
	for _, word := range listWords(t) {
		for _, nativeLang := range []language.Code{"en", "es", "fr", "de", "it", "pt"} {
			text, _ := word.Translate(nativeLang)
			translations = append(translations, strings.Join([]string{string(word.Lang), word.Theme, string(nativeLang), text}, "/"))
		}
	}

	assertUnique(t, translations)
}

func TestWordsExistInSixLanguages(t *testing.T) {
	for _, word := range listWords(t) {
		langs := append(slices.Collect(maps.Keys(word.Translations)), word.Lang)

		assert.ElementsMatch(t, []language.Code{"en", "es", "fr", "de", "it", "pt"}, langs, word.Term)
	}
}

func TestTextsFitTheWordLimits(t *testing.T) {
	for _, word := range listWords(t) {
		assertLength(t, word.Term, api.MaxTermLength, word)
		assertLength(t, word.Example, api.MaxExampleLength, word)
		// A definition replaces a missing translation, so it has the same limit.
		assertLength(t, word.Definition, api.MaxTranslationLength, word)
		for _, translation := range word.Translations {
			assertLength(t, translation, api.MaxTranslationLength, word)
		}
	}
}

func TestExamplesUseTheirTerm(t *testing.T) {
	for _, word := range listWords(t) {
		_, isUsed := detection.FindTerm(word.Lang, word.Term, word.Example)

		assert.True(t, isUsed, "%q is not detected in %q", word.Term, word.Example)
	}
}

func TestDefinitionsDoNotUseTheirTerm(t *testing.T) {
	for _, word := range listWords(t) {
		_, isUsed := detection.FindTerm(word.Lang, word.Term, word.Definition)

		assert.False(t, isUsed, "%q is detected in %q", word.Term, word.Definition)
	}
}

func TestSpanishNounsOtherThanMonthsHaveAnArticle(t *testing.T) {
	for _, word := range listWords(t) {
		if word.Lang != language.Spanish || isMonthName(word.Translations[language.English]) {
			continue
		}
		for _, alternative := range term.ParseTerm(word.Lang, word.Term).Alternatives {
			assert.False(t, isOnlyPartOfSpeech(alternative, lemma.Noun), "%q has no article", alternative)
		}
	}
}

func TestEnglishVerbsStartWithTo(t *testing.T) {
	for _, word := range listWords(t) {
		alternative := term.ParseTerm(word.Lang, word.Term).Alternatives[0]
		// "hay" is a lemma of the form table, but not an infinitive.
		if word.Lang == language.Spanish && alternative.Text != "hay" && isOnlyPartOfSpeech(alternative, lemma.Verb) {
			assert.Regexp(t, "^to ", word.Translations[language.English])
		}
	}
}

func isMonthName(text string) bool {
	_, err := time.Parse("January", text)
	return err == nil
}

// isOnlyPartOfSpeech reports whether the Spanish form is a single lemma whose every reading has partOfSpeech.
func isOnlyPartOfSpeech(form term.Form, partOfSpeech lemma.PartOfSpeech) bool {
	analyses := lemma.Analyze(language.Spanish, form.String())
	return analyses != nil && !slices.ContainsFunc(analyses, func(analysis lemma.Analysis) bool {
		return analysis.PartOfSpeech != partOfSpeech || analysis.Lemma != form.String()
	})
}

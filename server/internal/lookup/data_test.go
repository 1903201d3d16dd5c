package lookup

import (
	"io/fs"
	"path"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
)

// These are the limits of a word in openapi.yaml.
const (
	maxTranslationLength = 120
	maxExampleLength     = 200
	maxDefinitionLength  = 500
)

func requireFieldLengths(t *testing.T, tables map[language.Code]table.Table, maxLengths ...int) {
	t.Helper()
	for _, lines := range tables {
		for _, line := range lines {
			// The fields follow the search key and the weight.
			fields := strings.Split(line, "\t")[2:]
			require.Len(t, fields, len(maxLengths), line)
			for index, field := range fields {
				if length := utf8.RuneCountInString(field); length > maxLengths[index] {
					t.Fatalf("field %q has %d characters, maximum is %d", field, length, maxLengths[index])
				}
			}
		}
	}
}

func TestDictionaryRowsFitTheWordLimits(t *testing.T) {
	data := loadDictionary(t).sources

	requireFieldLengths(t, data.apertium, maxTranslationLength, maxTranslationLength)
	requireFieldLengths(t, data.freeDict, maxTranslationLength, maxTranslationLength)
	requireFieldLengths(t, data.wordNet, len("noun"), maxDefinitionLength, maxExampleLength, len("unknown"))
}

func TestEveryNativeTableIsValidAndHasALicense(t *testing.T) {
	paths, err := fs.Glob(dataFiles, "data/*/*-*.tsv.gz")
	require.NoError(t, err)
	require.NotEmpty(t, paths)

	for _, filePath := range paths {
		rows, err := readTable(filePath)

		require.NoError(t, err)
		require.Greater(t, len(rows), 500, filePath)
		require.False(t, slices.ContainsFunc(rows, func(line string) bool { return strings.Count(line, "\t") != 4 }), filePath)
		require.FileExists(t, path.Join(path.Dir(filePath), "LICENSE"))
	}
}

func TestLexiconTranslationsAreTrimmedAndFitTheWordLimits(t *testing.T) {
	for lang, sensesByKey := range loadDictionary(t).lexicon {
		for _, senses := range sensesByKey {
			for _, meaning := range senses {
				translation := meaning.translations[pairedLanguages[lang]]

				require.NotEmpty(t, translation, meaning.text)
				require.Equal(t, strings.Trim(translation, "; "), translation)
				require.LessOrEqual(t, utf8.RuneCountInString(translation), maxTranslationLength, translation)
			}
		}
	}
}

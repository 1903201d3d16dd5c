package lookup

import (
	"math"
	"path"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/lookup/table"
)

func TestEveryTableIsValidAndFitsTheWordLimits(t *testing.T) {
	for tableName, tables := range loadDictionary(t).sources {
		for sourceName, blocks := range tables {
			maxLengths := []int{api.MaxTranslationLength, api.MaxTranslationLength}
			if sourceName == "wordnet" {
				maxLengths = []int{len("noun"), len("other"), api.MaxDefinitionLength, api.MaxExampleLength, math.MaxInt}
			} else if strings.Contains(tableName, "-") {
				maxLengths = append(maxLengths, len(otherWordClass))
			}

			rows, err := blocks.ListRows()

			require.NoError(t, err)
			require.Greater(t, len(rows), 500, "%s/%s", sourceName, tableName)
			require.Empty(t, slices.DeleteFunc(rows, func(row table.Row) bool { return slices.EqualFunc(row.Fields, maxLengths, fitsLength) }))
		}
	}
}

func fitsLength(field string, maxLength int) bool {
	return utf8.RuneCountInString(field) <= maxLength
}

func TestEverySourceHasALicense(t *testing.T) {
	directories, err := dataFiles.ReadDir("data")

	require.NoError(t, err)
	for _, directory := range directories {
		require.FileExists(t, path.Join("data", directory.Name(), "LICENSE"))
	}
}

func TestLexiconTranslationsAreTrimmedAndFitTheWordLimits(t *testing.T) {
	for _, sensesByKey := range loadDictionary(t).lexicon {
		for _, senses := range sensesByKey {
			for _, meaning := range senses {
				translation := meaning.pairedTerm

				require.NotEmpty(t, translation, meaning.text)
				require.Equal(t, strings.Trim(translation, "; "), translation)
				require.LessOrEqual(t, utf8.RuneCountInString(translation), api.MaxTranslationLength, translation)
			}
		}
	}
}

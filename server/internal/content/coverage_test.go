package content

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/term"
)

// wordListRow is one line of a word list. level holds a frequency rank in the Spanish list, which is sorted by it.
type wordListRow struct {
	headword, partOfSpeech, level string
}

// BenchmarkWordListCoverage reports the percentage of each word list's headwords that have a card.
func BenchmarkWordListCoverage(b *testing.B) {
	englishRows, spanishRows := readWordList(b, "word-list-en.tsv"), readWordList(b, "word-list-es.tsv")
	for _, wordList := range []struct {
		name string
		lang language.Code
		rows []wordListRow
	}{
		{"en-A1", language.English, selectContentWords(englishRows, "A1")},
		{"en-A2", language.English, selectContentWords(englishRows, "A2")},
		{"es-first-500", language.Spanish, spanishRows[:500]},
		{"es-first-1000", language.Spanish, spanishRows[:1000]},
	} {
		b.Run(wordList.name, func(b *testing.B) {
			coveredCount, headwordCount := countCoveredHeadwords(wordList.rows, collectHeadwords(b, wordList.lang))
			b.ReportMetric(100*float64(coveredCount)/float64(headwordCount), "%covered")
			b.ReportMetric(float64(headwordCount), "headwords")
			b.ReportMetric(0, "ns/op")
		})
	}
}

func readWordList(b *testing.B, fileName string) []wordListRow {
	b.Helper()
	corpusDirectory := os.Getenv("CORPUS_DIRECTORY")
	if corpusDirectory == "" {
		b.Skip("CORPUS_DIRECTORY is not set")
	}
	data, err := os.ReadFile(filepath.Join(corpusDirectory, fileName))
	require.NoError(b, err)

	var rows []wordListRow
	_, body, _ := strings.Cut(string(data), "\n")
	for line := range strings.Lines(body) {
		columns := strings.Split(strings.TrimSpace(line), "\t")
		require.Len(b, columns, 3, fileName)
		rows = append(rows, wordListRow{headword: columns[0], partOfSpeech: columns[1], level: columns[2]})
	}
	return rows
}

func selectContentWords(rows []wordListRow, level string) []wordListRow {
	return slices.DeleteFunc(slices.Clone(rows), func(row wordListRow) bool {
		return row.level != level || !slices.Contains([]string{"noun", "verb", "adjective", "adverb"}, row.partOfSpeech)
	})
}

// collectHeadwords returns each alternative of each term, in lower case and without its article or "to".
func collectHeadwords(b *testing.B, lang language.Code) map[string]bool {
	b.Helper()
	headwords := map[string]bool{}
	for _, word := range listWords(b) {
		if word.Lang != lang {
			continue
		}
		for _, alternative := range term.ParseTerm(lang, word.Term).Alternatives {
			headwords[strings.ToLower(alternative.Text)] = true
		}
	}
	return headwords
}

// countCoveredHeadwords counts a headword once, in any of its listed spellings: "color/colour".
func countCoveredHeadwords(rows []wordListRow, cardHeadwords map[string]bool) (coveredCount, headwordCount int) {
	headwords, coveredHeadwords := map[string]bool{}, map[string]bool{}
	for _, row := range rows {
		headwords[row.headword] = true
		for spelling := range strings.SplitSeq(strings.ToLower(row.headword), "/") {
			if cardHeadwords[spelling] {
				coveredHeadwords[row.headword] = true
			}
		}
	}
	return len(coveredHeadwords), len(headwords)
}

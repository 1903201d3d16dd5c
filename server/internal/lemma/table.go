package lemma

import (
	"compress/gzip"
	"embed"
	"fmt"
	"io"
	"slices"
	"strings"
	"sync"

	"dilo.app/server/internal/language"
)

//go:embed data/*.tsv.gz
var dataFiles embed.FS

type row struct {
	form, lemma string
	// features is shared by all rows with the same tags, and has no Form or Lemma.
	features *Analysis
}

// rowIndex searches rows that are sorted by getKey. The rows load on first use.
type rowIndex struct {
	getKey   func(row) string
	loadRows func() []row
}

type formTable struct {
	byForm, byLemma rowIndex
}

var tables = map[language.Code]formTable{
	language.English: newFormTable("data/en.tsv.gz"),
	language.Spanish: newFormTable("data/es.tsv.gz"),
}

func newFormTable(path string) formTable {
	loadRowsByForm := sync.OnceValue(func() []row {
		text, err := decompressFile(path)
		if err != nil {
			panic(fmt.Errorf("read embedded form table %s: %w", path, err))
		}
		return parseRows(text)
	})
	loadRowsByLemma := sync.OnceValue(func() []row {
		rows := slices.Clone(loadRowsByForm())
		slices.SortStableFunc(rows, func(a, b row) int { return strings.Compare(a.lemma, b.lemma) })
		return rows
	})
	return formTable{
		byForm:  rowIndex{getKey: func(r row) string { return r.form }, loadRows: loadRowsByForm},
		byLemma: rowIndex{getKey: func(r row) string { return r.lemma }, loadRows: loadRowsByLemma},
	}
}

// findAnalyses returns the distinct analyses of the rows with the given key.
func (i rowIndex) findAnalyses(key string) []Analysis {
	rows := i.loadRows()
	start, _ := slices.BinarySearchFunc(rows, key, func(candidate row, key string) int {
		return strings.Compare(i.getKey(candidate), key)
	})
	var analyses []Analysis
	for _, candidate := range rows[start:] {
		if i.getKey(candidate) != key {
			break
		}
		if analysis := newAnalysis(candidate); !slices.Contains(analyses, analysis) {
			analyses = append(analyses, analysis)
		}
	}
	return analyses
}

func decompressFile(path string) (string, error) {
	file, err := dataFiles.Open(path)
	if err != nil {
		return "", err
	}
	defer file.Close()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(reader)
	return string(content), err
}

func parseRows(text string) []row {
	rows := make([]row, 0, strings.Count(text, "\n")+1)
	featuresByTags := map[string]*Analysis{}
	for line := range strings.SplitSeq(text, "\n") {
		form, remainder, _ := strings.Cut(line, "\t")
		lemma, tags, _ := strings.Cut(remainder, "\t")
		if featuresByTags[tags] == nil {
			featuresByTags[tags] = parseFeatures(strings.Fields(tags))
		}
		rows = append(rows, row{form: form, lemma: lemma, features: featuresByTags[tags]})
	}
	return rows
}

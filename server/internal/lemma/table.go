package lemma

import (
	"cmp"
	"compress/gzip"
	"embed"
	"fmt"
	"io"
	"slices"
	"strings"
	"sync"

	"dilo.app/server/internal/language"
)

//go:embed data/*.gz
var dataFiles embed.FS

// rowOffset is the byte offset of a line in rowData.text. It takes a tenth of the memory of a parsed row.
type rowOffset uint32

// rowData holds the lines "form, lemma, tags" of one language, which are sorted by form.
type rowData struct {
	text    string
	offsets []rowOffset
	// featuresByTags has no Form or Lemma in its values.
	featuresByTags map[string]*Analysis
}

// rowIndex searches rows whose offsets are sorted by getKey. The rows load on first use.
type rowIndex struct {
	getKey   func(rowData, rowOffset) string
	loadRows func() rowData
}

type formTable struct {
	byForm, byLemma rowIndex
}

var tables = map[language.Code]formTable{
	language.English: newFormTable("data/en.tsv.gz"),
	language.Spanish: newFormTable("data/es.tsv.gz"),
}

// LoadTables builds all indexes now, so that no request has to wait for one.
func LoadTables() {
	for _, table := range tables {
		table.byLemma.loadRows()
	}
	loadEnglishSpellings()
}

func newFormTable(path string) formTable {
	loadRowsByForm := sync.OnceValue(func() rowData {
		text, err := decompressFile(path)
		if err != nil {
			panic(fmt.Errorf("read embedded form table %s: %w", path, err))
		}
		return parseRows(text)
	})
	loadRowsByLemma := sync.OnceValue(func() rowData {
		rows := loadRowsByForm()
		rows.offsets = slices.SortedFunc(slices.Values(rows.offsets), func(a, b rowOffset) int {
			return cmp.Or(strings.Compare(rows.getLemma(a), rows.getLemma(b)), cmp.Compare(a, b))
		})
		return rows
	})
	return formTable{
		byForm:  rowIndex{getKey: rowData.getForm, loadRows: loadRowsByForm},
		byLemma: rowIndex{getKey: rowData.getLemma, loadRows: loadRowsByLemma},
	}
}

// findAnalyses returns the distinct analyses of the rows with the given key.
func (i rowIndex) findAnalyses(key string) []Analysis {
	rows := i.loadRows()
	start, _ := slices.BinarySearchFunc(rows.offsets, key, func(offset rowOffset, key string) int {
		return strings.Compare(i.getKey(rows, offset), key)
	})
	var analyses []Analysis
	for _, offset := range rows.offsets[start:] {
		if i.getKey(rows, offset) != key {
			break
		}
		if analysis := rows.getAnalysis(offset); !slices.Contains(analyses, analysis) {
			analyses = append(analyses, analysis)
		}
	}
	return analyses
}

func (r rowData) getForm(offset rowOffset) string {
	form, _, _ := strings.Cut(r.text[offset:], "\t")
	return form
}

func (r rowData) getLemma(offset rowOffset) string {
	_, lemma, _ := splitRow(r.text[offset:])
	return lemma
}

func (r rowData) getAnalysis(offset rowOffset) Analysis {
	form, lemma, tags := splitRow(r.text[offset:])
	return newAnalysis(form, lemma, r.featuresByTags[tags])
}

// splitRow returns the columns of the first line of text.
func splitRow(text string) (form, lemma, tags string) {
	line, _, _ := strings.Cut(text, "\n")
	form, remainder, _ := strings.Cut(line, "\t")
	lemma, tags, _ = strings.Cut(remainder, "\t")
	return form, lemma, tags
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

func parseRows(text string) rowData {
	rows := rowData{text: text, featuresByTags: map[string]*Analysis{}}
	offset := 0
	for line := range strings.Lines(text) {
		if _, _, tags := splitRow(line); rows.featuresByTags[tags] == nil {
			rows.featuresByTags[tags] = parseFeatures(strings.Fields(tags))
		}
		rows.offsets = append(rows.offsets, rowOffset(offset))
		offset += len(line)
	}
	return rows
}

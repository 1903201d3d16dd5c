// Package table reads and writes dictionary files: gzip-compressed, tab-separated rows sorted by a search key.
package table

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

// maxWeight is the largest weight that fits in one digit.
const maxWeight = 9

// Table holds the sorted lines of one file. Each line has a search key, a one-digit weight and the fields.
type Table []string

// FormatKey returns the search key of term, which ignores case, punctuation and diacritics.
func FormatKey(term string) string {
	return strings.ReplaceAll(lemma.FoldAccents(strings.Join(lemma.Tokenize(term), " ")), "ñ", "n")
}

// Row is a record stored under the search key of Term.
type Row struct {
	Term string
	// Weight ranks the rows of one key. Encode caps it at maxWeight.
	Weight int
	Fields []string
}

// Encode returns the file content for rows. The result does not depend on their order.
func Encode(rows []Row) ([]byte, error) {
	lines := make([]string, len(rows))
	for index, row := range rows {
		lines[index] = fmt.Sprintf("%s\t%d\t%s", FormatKey(row.Term), min(row.Weight, maxWeight), strings.Join(row.Fields, "\t"))
	}
	slices.Sort(lines)

	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, strings.Join(lines, "\n"))
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}

// Decode parses the result of Encode.
func Decode(data []byte) (Table, error) {
	reader, err := gzip.NewReader(bytes.NewReader(data))
	if err != nil {
		return nil, err
	}
	text, err := io.ReadAll(reader)
	if err != nil {
		return nil, err
	}
	return strings.Split(string(text), "\n"), nil
}

// FindRows returns the rows that have the search key of term.
func (t Table) FindRows(term string) []Row {
	prefix := FormatKey(term) + "\t"
	start, _ := slices.BinarySearch(t, prefix)
	var rows []Row
	for _, line := range t[start:] {
		columns, found := strings.CutPrefix(line, prefix)
		if !found {
			break
		}
		weight, fields, _ := strings.Cut(columns, "\t")
		rows = append(rows, Row{Term: term, Weight: int(weight[0] - '0'), Fields: strings.Split(fields, "\t")})
	}
	return rows
}

// Package table reads and writes dictionary files. A file is a ZIP archive of small blocks of tab-separated rows, sorted by
// a search key, so a search decompresses one block and the table never has to be in memory.
package table

import (
	"bytes"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"github.com/klauspost/compress/zip"

	"dilo.app/server/internal/lemma"
)

const (
	// MaxWeight is the largest weight that fits in one digit.
	MaxWeight = 9
	// minBlockSize, in bytes, trades the time of a search against the size of the file.
	minBlockSize = 8 << 10
)

// Table holds the blocks of one file. The name of a block is its last search key.
type Table []*zip.File

// FormatKey returns the search key of term, which ignores case, punctuation and diacritics.
func FormatKey(term string) string {
	return strings.ReplaceAll(lemma.FoldAccents(strings.Join(lemma.Tokenize(term), " ")), "ñ", "n")
}

// Row is a record stored under the search key of Term.
type Row struct {
	Term string
	// Weight ranks the rows of one key. Encode caps it at MaxWeight.
	Weight int
	Fields []string
}

// Encode returns the file content for rows, whatever their order. method is zip.Store or zip.Deflate.
func Encode(rows []Row, method uint16) ([]byte, error) {
	linesByKey := map[string][]string{}
	for _, row := range rows {
		key := FormatKey(row.Term)
		linesByKey[key] = append(linesByKey[key], fmt.Sprintf("%s\t%d\t%s\n", key, min(row.Weight, MaxWeight), strings.Join(row.Fields, "\t")))
	}

	var archive, block bytes.Buffer
	writer := zip.NewWriter(&archive)
	for index, key := range slices.Sorted(maps.Keys(linesByKey)) {
		block.WriteString(strings.Join(slices.Sorted(slices.Values(linesByKey[key])), ""))
		if block.Len() < minBlockSize && index < len(linesByKey)-1 {
			continue
		}
		file, err := writer.CreateHeader(&zip.FileHeader{Name: key, Method: method})
		if err != nil {
			return nil, err
		}
		if _, err := block.WriteTo(file); err != nil {
			return nil, err
		}
	}
	err := writer.Close()
	return archive.Bytes(), err
}

// Open reads the block index of a result of Encode, which has size bytes.
func Open(file io.ReaderAt, size int64) (Table, error) {
	reader, err := zip.NewReader(file, size)
	if err != nil {
		return nil, err
	}
	return reader.File, nil
}

// FindRows returns the rows that have the search key of term.
func (t Table) FindRows(term string) ([]Row, error) {
	key := FormatKey(term)
	index, _ := slices.BinarySearchFunc(t, key, func(block *zip.File, key string) int { return strings.Compare(block.Name, key) })
	return t[index:min(index+1, len(t))].readRows(key + "\t")
}

// ListRows returns all rows.
func (t Table) ListRows() ([]Row, error) {
	return t.readRows("")
}

// readRows parses the lines that start with prefix. The Term of each row is its search key.
func (t Table) readRows(prefix string) ([]Row, error) {
	var rows []Row
	for _, block := range t {
		text, err := readBlock(block)
		if err != nil {
			return nil, fmt.Errorf("read block %q: %w", block.Name, err)
		}
		for line := range bytes.Lines(text) {
			if bytes.HasPrefix(line, []byte(prefix)) {
				columns := strings.Split(strings.TrimSuffix(string(line), "\n"), "\t")
				rows = append(rows, Row{Term: columns[0], Weight: int(columns[1][0] - '0'), Fields: columns[2:]})
			}
		}
	}
	return rows, nil
}

func readBlock(block *zip.File) ([]byte, error) {
	reader, err := block.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	text := make([]byte, block.UncompressedSize64)
	_, err = io.ReadFull(reader, text)
	return text, err
}

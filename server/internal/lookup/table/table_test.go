package table

import (
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/klauspost/compress/zip"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createTable(t *testing.T, rows ...Row) Table {
	t.Helper()
	data, err := Encode(rows, zip.Deflate)
	require.NoError(t, err)
	table, err := Open(bytes.NewReader(data), int64(len(data)))
	require.NoError(t, err)
	return table
}

func findRows(t *testing.T, table Table, term string) []Row {
	t.Helper()
	rows, err := table.FindRows(term)
	require.NoError(t, err)
	return rows
}

func TestKeyIgnoresCasePunctuationAndDiacritics(t *testing.T) {
	assert.Equal(t, "hasta manana senor perez", FormatKey("¡Hasta mañana,  señor Pérez!"))
}

func TestFindRowsMatchesTheWholeKey(t *testing.T) {
	car := Row{Term: "car", Weight: 5, Fields: []string{"el coche", ""}}
	table := createTable(t, Row{Term: "card", Fields: []string{"la tarjeta"}}, car, Row{Term: "car park"})

	assert.Equal(t, []Row{car}, findRows(t, table, "car"))
	assert.Empty(t, findRows(t, table, "ca"))
}

func TestEncodeCapsTheWeight(t *testing.T) {
	table := createTable(t, Row{Term: "be", Weight: 15})

	assert.Equal(t, MaxWeight, findRows(t, table, "be")[0].Weight)
}

func TestFindRowsSearchesEveryBlock(t *testing.T) {
	var rows []Row
	for index := range 20 {
		rows = append(rows, Row{Term: fmt.Sprint("term ", index), Fields: []string{strings.Repeat("a", minBlockSize/3)}})
	}
	table := createTable(t, rows...)

	require.Len(t, table, 7)
	for _, row := range rows {
		assert.Equal(t, []Row{row}, findRows(t, table, row.Term))
	}
}

func TestKeyAfterTheLastBlockHasNoRows(t *testing.T) {
	assert.Empty(t, findRows(t, createTable(t, Row{Term: "car"}), "zebra"))
}

func TestOpenRejectsOtherFormats(t *testing.T) {
	file := strings.NewReader("car\t5\tel coche")

	_, err := Open(file, file.Size())

	assert.Error(t, err)
}

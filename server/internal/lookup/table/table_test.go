package table

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createTable(t *testing.T, rows ...Row) Table {
	t.Helper()
	data, err := Encode(rows)
	require.NoError(t, err)
	table, err := Decode(data)
	require.NoError(t, err)
	return table
}

func TestKeyIgnoresCasePunctuationAndDiacritics(t *testing.T) {
	assert.Equal(t, "hasta manana senor perez", FormatKey("¡Hasta mañana,  señor Pérez!"))
}

func TestFindRowsMatchesTheWholeKey(t *testing.T) {
	car := Row{Term: "car", Weight: 5, Fields: []string{"el coche", ""}}
	table := createTable(t, Row{Term: "card", Fields: []string{"la tarjeta"}}, car, Row{Term: "car park"})

	assert.Equal(t, []Row{car}, table.FindRows("car"))
	assert.Empty(t, table.FindRows("ca"))
}

func TestEncodeCapsTheWeight(t *testing.T) {
	table := createTable(t, Row{Term: "be", Weight: 15})

	assert.Equal(t, maxWeight, table.FindRows("be")[0].Weight)
}

func TestDecodeRejectsUncompressedData(t *testing.T) {
	_, err := Decode([]byte("car\t5\tel coche"))

	assert.Error(t, err)
}

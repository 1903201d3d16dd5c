package lookup

import (
	"embed"
	"fmt"
	"io"
	"io/fs"
	"path"
	"strings"

	"dilo.app/server/internal/lookup/table"
)

//go:embed data/*/*.zip
var dataFiles embed.FS

// sources holds the third-party tables that scripts/dictionary builds, by table name ("en-fr") and then by source name ("wikdict").
type sources map[string]map[string]table.Table

func loadSources() (sources, error) {
	paths, err := fs.Glob(dataFiles, "data/*/*.zip")
	if err != nil {
		return nil, err
	}
	data := sources{}
	for _, filePath := range paths {
		sourceName, tableName := path.Base(path.Dir(filePath)), strings.TrimSuffix(path.Base(filePath), ".zip")
		if data[tableName] == nil {
			data[tableName] = map[string]table.Table{}
		}
		if data[tableName][sourceName], err = openTable(filePath); err != nil {
			return nil, fmt.Errorf("open %s: %w", filePath, err)
		}
	}
	return data, nil
}

// openTable does not copy the embedded file to the heap, as ReadFile would.
func openTable(filePath string) (table.Table, error) {
	file, err := dataFiles.Open(filePath)
	if err != nil {
		return nil, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	return table.Open(file.(io.ReaderAt), info.Size())
}

// findRows returns nil for an unknown table. It panics on a corrupt embedded file, which a test rules out.
func (s sources) findRows(sourceName, tableName, text string) []table.Row {
	rows, err := s[tableName][sourceName].FindRows(text)
	if err != nil {
		panic(fmt.Errorf("search table %s of %s: %w", tableName, sourceName, err))
	}
	return rows
}

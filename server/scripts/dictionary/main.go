// Command dictionary builds the files in internal/lookup/data. docs/lookup.md lists the Debian packages
// that it needs. Run it in server/:
//
//	go run ./scripts/dictionary
package main

import (
	"flag"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
)

func main() {
	sourceDirectory := flag.String("source", "/usr/share", "parent directory of apertium/, dictd/, doc/ and wordnet/")
	outputDirectory := flag.String("output", "internal/lookup/data", "directory of the dictionary files")
	flag.Parse()

	files, err := buildFiles(*sourceDirectory)
	if err != nil {
		log.Fatal(err)
	}
	for name, rows := range files {
		if err := writeTable(filepath.Join(*outputDirectory, name), rows); err != nil {
			log.Fatal(err)
		}
		log.Printf("%s: %d rows", name, len(rows))
	}

	builder := nativeBuilder{sourceDirectory: *sourceDirectory, outputDirectory: *outputDirectory, isEnglishTerm: map[string]bool{}}
	for _, row := range slices.Concat(files["wordnet/en.tsv.gz"], files["apertium/en.tsv.gz"]) {
		builder.isEnglishTerm[strings.ToLower(row.Term)] = true
	}
	if err := builder.writeSources(); err != nil {
		log.Fatal(err)
	}
}

// buildFiles returns the rows of each output file, by its relative path.
func buildFiles(sourceDirectory string) (map[string][]table.Row, error) {
	// The glosses of eng-jpn are those of the English Wiktionary.
	_, referenceEntries, err := readDictd(filepath.Join(sourceDirectory, "dictd", "freedict-eng-jpn"))
	if err != nil {
		return nil, err
	}
	definitions, err := readWordNet(filepath.Join(sourceDirectory, "wordnet"), referenceEntries)
	if err != nil {
		return nil, err
	}
	apertiumPairs, err := readApertium(filepath.Join(sourceDirectory, "apertium", "apertium-eng-spa"))
	if err != nil {
		return nil, err
	}
	freeDictPairs, err := readFreeDict(filepath.Join(sourceDirectory, "dictd"))
	if err != nil {
		return nil, err
	}
	removeMisspelledPairs(freeDictPairs, definitions)
	return map[string][]table.Row{
		"apertium/en.tsv.gz": apertiumPairs.listRows(language.English),
		"apertium/es.tsv.gz": apertiumPairs.listRows(language.Spanish),
		"freedict/en.tsv.gz": freeDictPairs.listRows(language.English),
		"freedict/es.tsv.gz": freeDictPairs.listRows(language.Spanish),
		"wordnet/en.tsv.gz":  definitions,
	}, nil
}

func writeTable(path string, rows []table.Row) error {
	data, err := table.Encode(rows)
	if err != nil {
		return fmt.Errorf("encode %s: %w", path, err)
	}
	return os.WriteFile(path, data, 0o644)
}

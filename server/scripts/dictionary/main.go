// Command dictionary builds the files in internal/lookup/data. docs/lookup.md lists the packages
// that it needs. Run it in server/:
//
//	go run ./scripts/dictionary -cedict /path/to/cedict.js
package main

import (
	"archive/zip"
	"errors"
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

// uncompressedTables are searched hundreds of times for each line of a call.
var uncompressedTables = strings.Fields("apertium/en apertium/es freedict/en freedict/es wikdict/en-es wikdict/es-en")

// builder writes one directory per source.
type builder struct {
	prefixDirectory, cedictPath, outputDirectory string
	// knownTerms limits the size of the tables, to the terms that have a definition or a translation into the other target language.
	knownTerms map[language.Code]map[string]bool
}

func main() {
	b := builder{knownTerms: map[language.Code]map[string]bool{language.English: {}, language.Spanish: {}}}
	flag.StringVar(&b.prefixDirectory, "prefix", "/usr", "installation prefix of the Debian packages")
	flag.StringVar(&b.cedictPath, "cedict", "", "path of a file that contains CC-CEDICT")
	flag.StringVar(&b.outputDirectory, "output", "internal/lookup/data", "directory of the dictionary files")
	flag.Parse()

	wiktionary, err := readWikDict(b.getSourcePath("dictd"))
	if err != nil {
		log.Fatal(err)
	}
	triangulatedTables := wiktionary.triangulate()
	if err := b.writeTargetSources(wiktionary, triangulatedTables); err != nil {
		log.Fatal(err)
	}
	if err := errors.Join(b.writeSource("wikdict", wiktionary.notice, triangulatedTables), b.writeNativeSources()); err != nil {
		log.Fatal(err)
	}
}

func (b builder) getSourcePath(elements ...string) string {
	return filepath.Join(b.prefixDirectory, "share", filepath.Join(elements...))
}

// writeTargetSources writes the dictionaries between English and Spanish and the definitions, and fills knownTerms.
func (b builder) writeTargetSources(wiktionary wikDict, triangulatedTables nativeTables) error {
	apertiumPairs, err := readApertium(b.getSourcePath("apertium", "apertium-eng-spa"))
	if err != nil {
		return err
	}
	freeDictPairs, err := readFreeDict(b.getSourcePath("dictd"))
	if err != nil {
		return err
	}
	entries, err := readWordNet(b.getSourcePath("wordnet"))
	if err != nil {
		return err
	}
	triangulatedPairs := triangulatedTables[direction{language.English, language.Spanish}]
	definitions := listDefinitionRows(entries, wiktionary, listSpanishTexts(triangulatedPairs, apertiumPairs, freeDictPairs))
	removeMisspelledPairs(freeDictPairs, definitions)
	b.addKnownTerms(language.English, slices.Concat(definitions, apertiumPairs.listRows(language.English)), triangulatedPairs)
	b.addKnownTerms(language.Spanish, apertiumPairs.listRows(language.Spanish), triangulatedTables[direction{language.Spanish, language.English}])
	return errors.Join(
		b.writeTable("apertium", "en", apertiumPairs.listRows(language.English)),
		b.writeTable("apertium", "es", apertiumPairs.listRows(language.Spanish)),
		b.writeTable("freedict", "en", freeDictPairs.listRows(language.English)),
		b.writeTable("freedict", "es", freeDictPairs.listRows(language.Spanish)),
		b.writeTable("wordnet", "en", definitions),
	)
}

func (b builder) addKnownTerms(lang language.Code, rows []table.Row, pairs nativeWeights) {
	for _, row := range rows {
		b.knownTerms[lang][strings.ToLower(row.Term)] = true
	}
	for wordPair := range pairs {
		b.knownTerms[lang][wordPair.term] = true
	}
}

func (b builder) writeTable(sourceName, tableName string, rows []table.Row) error {
	path := filepath.Join(b.outputDirectory, sourceName, tableName+".zip")
	method := zip.Deflate
	if slices.Contains(uncompressedTables, sourceName+"/"+tableName) {
		method = zip.Store
	}
	data, err := table.Encode(rows, method)
	if err != nil {
		return fmt.Errorf("encode %s: %w", path, err)
	}
	log.Printf("%s: %d rows", path, len(rows))
	return os.WriteFile(path, data, 0o644)
}

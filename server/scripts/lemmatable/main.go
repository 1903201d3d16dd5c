// Command lemmatable builds the data of internal/lemma from Apertium's morphological analysers and SCOWL's word lists.
// It needs the Debian packages apertium-eng-spa, lttoolbox-dev, wamerican-large and wbritish-large. Run it in server/:
//
//	go run ./scripts/lemmatable
package main

import (
	"bytes"
	"compress/gzip"
	"errors"
	"flag"
	"fmt"
	"io"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

var analyserFiles = map[language.Code]string{
	language.English: "eng-spa.automorf.bin",
	language.Spanish: "spa-eng.automorf.bin",
}

var partOfSpeechTags = strings.Fields(
	"n vblex vbser vbhaver vbmod vbdo vaux adj adv preadv det predet prn rel pr cnjcoo cnjsub cnjadv ij num")

// pathPattern matches an lt-paradigm line for a single word, such as "child<n><pl>:children".
// The analysis of a contraction ("de<pr>+el<det><def><m><sg>:del") is that of its first part.
var pathPattern = regexp.MustCompile(`^(\pL+)<([\w<>]+)>(?:\+[^:]+)?:(\pL+(?:'\pL+)?)$`)

// excludedPathPattern matches Roman numerals, such as "mi", "di" and "vi", and a singular "students".
var excludedPathPattern = regexp.MustCompile(`^([ivxlcdm]+<num><mf><sg>|students<n>)`)

func main() {
	sourceDirectory := flag.String("source", "/usr/share/apertium/apertium-eng-spa", "directory of the analysers")
	wordListDirectory := flag.String("word-lists", "/usr/share/dict", "directory of the English word lists")
	outputDirectory := flag.String("output", "internal/lemma/data", "directory of the form tables")
	flag.Parse()

	spellings, err := listEnglishSpellings(*wordListDirectory)
	if err != nil {
		log.Fatal(err)
	}
	if err := writeTable(filepath.Join(*outputDirectory, "en-spellings.txt.gz"), spellings); err != nil {
		log.Fatal(err)
	}
	for lang, analyserFile := range analyserFiles {
		rows, err := listRows(filepath.Join(*sourceDirectory, analyserFile))
		if err != nil {
			log.Fatal(err)
		}
		if rows, err = applyAdditions(lang, rows); err != nil {
			log.Fatal(err)
		}
		if lang == language.English {
			rows = correctInflections(rows, spellings)
		}
		slices.Sort(rows)
		rows = slices.Compact(rows)
		if err := writeTable(filepath.Join(*outputDirectory, string(lang)+".tsv.gz"), rows); err != nil {
			log.Fatal(err)
		}
		log.Printf("%s: %d rows", lang, len(rows))
	}
}

// listRows returns the "form, lemma, tags" rows of an analyser.
func listRows(analyserPath string) ([]string, error) {
	var queries strings.Builder
	for _, tag := range partOfSpeechTags {
		fmt.Fprintf(&queries, "*<%[1]s><*>\n*<%[1]s><*>+not<adv>\n*<%[1]s>+el<*>\n", tag)
	}
	// Excludes enclitics, which lemma.Analyze strips, acronyms, and the obsolete future subjunctive.
	command := exec.Command("lt-paradigm", "--analyser", "-e", "enc", "-e", "acr", "-e", "fts", analyserPath)
	command.Stdin = strings.NewReader(queries.String())
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run lt-paradigm on %s: %w", analyserPath, err)
	}

	var rows []string
	for line := range strings.SplitSeq(strings.ToLower(string(output)), "\n") {
		if groups := pathPattern.FindStringSubmatch(line); groups != nil && !excludedPathPattern.MatchString(line) {
			rows = append(rows, formatRow(correctSpelling(groups[3], groups[1]), groups[1], strings.Split(groups[2], "><")))
		}
	}
	return rows, nil
}

func formatRow(form, lemma string, tags []string) string {
	// Apertium gives all personal pronouns one artificial lemma.
	if lemma == "prpers" {
		lemma = form
	}
	// A pronominal verb ("levantarse") is stored under its plain infinitive.
	if index := slices.Index(tags, "pron"); index >= 0 {
		lemma = strings.TrimSuffix(lemma, "se")
		tags = slices.Delete(tags, index, index+1)
	}
	return form + "\t" + lemma + "\t" + strings.Join(tags, " ")
}

func writeTable(path string, rows []string) error {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := io.WriteString(writer, strings.Join(rows, "\n"))
	if err := errors.Join(err, writer.Close()); err != nil {
		return fmt.Errorf("compress %s: %w", path, err)
	}
	return os.WriteFile(path, compressed.Bytes(), 0o644)
}

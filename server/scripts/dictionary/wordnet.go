package main

import (
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

// These are the limits of a word in openapi.yaml.
const (
	maxExampleLength    = 200
	maxDefinitionLength = 500
)

var (
	// indexLinePattern captures the word, the tagged sense count and the synset offsets of an index line.
	indexLinePattern     = regexp.MustCompile(`(?m)^([a-z][a-z_'-]+) .*? (\d+)((?: \d{8})+) *$`)
	quotedExamplePattern = regexp.MustCompile(`"([^"]+)"`)
	// adjectiveMarkerPattern matches the syntactic marker in "afraid(p)".
	adjectiveMarkerPattern = regexp.MustCompile(`\(\w+\)`)
)

// partsOfSpeech is keyed by file extension. Look-up distinguishes only nouns and verbs from other words.
var partsOfSpeech = map[string]lemma.PartOfSpeech{"noun": lemma.Noun, "verb": lemma.Verb, "adj": "", "adv": ""}

// readWordNet returns one "part of speech, definition, example" row per term and part of speech,
// weighted by how many of its senses occur in WordNet's tagged corpus. The file formats are described in wndb(5WN).
func readWordNet(directory string) ([]table.Row, error) {
	var rows []table.Row
	for extension, partOfSpeech := range partsOfSpeech {
		index, err := os.ReadFile(filepath.Join(directory, "index."+extension))
		if err != nil {
			return nil, err
		}
		data, err := os.ReadFile(filepath.Join(directory, "data."+extension))
		if err != nil {
			return nil, err
		}
		fileRows, err := parseWordNet(partOfSpeech, string(index), string(data))
		if err != nil {
			return nil, err
		}
		rows = append(rows, fileRows...)
	}
	return rows, nil
}

func parseWordNet(partOfSpeech lemma.PartOfSpeech, index, data string) ([]table.Row, error) {
	synsetsByOffset := map[string]string{}
	for line := range strings.Lines(data) {
		offset, synset, _ := strings.Cut(line, " ")
		synsetsByOffset[offset] = synset
	}
	var rows []table.Row
	for _, groups := range indexLinePattern.FindAllStringSubmatch(index, -1) {
		word, offsets := groups[1], strings.Fields(groups[3])
		taggedSenseCount, err := strconv.Atoi(groups[2])
		if err != nil {
			return nil, fmt.Errorf("parse the tagged sense count of %q: %w", word, err)
		}
		if isExcludedWord(word, partOfSpeech, taggedSenseCount) {
			continue
		}
		text := strings.ReplaceAll(word, "_", " ")
		definition, example := parseGloss(findGloss(word, offsets, synsetsByOffset), text)
		if definition != "" && len(definition) <= maxDefinitionLength {
			fields := []string{string(partOfSpeech), definition, example}
			rows = append(rows, table.Row{Term: text, Weight: taggedSenseCount, Fields: fields})
		}
	}
	return rows, nil
}

// isExcludedWord reports unattested compound nouns, which are mostly names of species,
// and two-letter words other than verbs, which are mostly abbreviations.
func isExcludedWord(word string, partOfSpeech lemma.PartOfSpeech, taggedSenseCount int) bool {
	if strings.Contains(word, "_") {
		return partOfSpeech == lemma.Noun && taggedSenseCount == 0
	}
	return len(word) == 2 && partOfSpeech != lemma.Verb
}

// findGloss returns the gloss of the most frequent sense that spells word in lower case, which excludes proper names.
func findGloss(word string, offsets []string, synsetsByOffset map[string]string) string {
	for _, offset := range offsets {
		header, gloss, _ := strings.Cut(synsetsByOffset[offset], " | ")
		if slices.Contains(strings.Fields(adjectiveMarkerPattern.ReplaceAllString(header, "")), word) {
			return gloss
		}
	}
	return ""
}

// parseGloss returns the definition in gloss, and its first example that contains text.
func parseGloss(gloss, text string) (definition, example string) {
	definition, _, _ = strings.Cut(gloss, `"`)
	definition = strings.TrimRight(definition, ";: \n")
	for _, groups := range quotedExamplePattern.FindAllStringSubmatch(gloss, -1) {
		containsTerm := strings.Contains(" "+table.FormatKey(groups[1]), " "+table.FormatKey(text))
		if containsTerm && len(groups[1]) <= maxExampleLength {
			return definition, groups[1]
		}
	}
	return definition, ""
}

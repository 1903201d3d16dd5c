package main

import (
	"fmt"
	"math/bits"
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
	// indexLinePattern captures the word and the synset offsets of an index line.
	indexLinePattern = regexp.MustCompile(`(?m)^([a-z][a-z_'-]+) .*?((?: \d{8})+) *$`)
	// countLinePattern captures "run%1" and the tag count of a line such as "run%1:04:01:: 1 18".
	countLinePattern     = regexp.MustCompile(`(?m)^(\S+%\d)\S* \d+ (\d+)$`)
	quotedExamplePattern = regexp.MustCompile(`"([^"]+)"`)
	// adjectiveMarkerPattern matches the syntactic marker in "afraid(p)".
	adjectiveMarkerPattern = regexp.MustCompile(`\(\w+\)`)
)

// wordClass describes one pair of WordNet index and data files.
type wordClass struct {
	extension string
	// senseTypes holds the digits that mark the class in a sense key.
	senseTypes string
	// partOfSpeech is empty for adjectives and adverbs, which look-up does not distinguish.
	partOfSpeech lemma.PartOfSpeech
}

var wordClasses = []wordClass{{"noun", "1", lemma.Noun}, {"verb", "2", lemma.Verb}, {"adj", "35", ""}, {"adv", "4", ""}}

// readWordNet returns one "part of speech, definition, example" row per word and class. Its weight is
// the binary logarithm of its count in WordNet's tagged corpus. See wndb(5WN) for the file formats.
func readWordNet(directory string) ([]table.Row, error) {
	tagCounts, err := readTagCounts(filepath.Join(directory, "cntlist.rev"))
	if err != nil {
		return nil, err
	}
	var rows []table.Row
	for _, class := range wordClasses {
		index, err := os.ReadFile(filepath.Join(directory, "index."+class.extension))
		if err != nil {
			return nil, err
		}
		data, err := os.ReadFile(filepath.Join(directory, "data."+class.extension))
		if err != nil {
			return nil, err
		}
		rows = append(rows, parseWordClass(class, string(index), string(data), tagCounts)...)
	}
	return rows, nil
}

// readTagCounts sums the counts of all senses by word and sense type.
func readTagCounts(path string) (map[string]uint64, error) {
	text, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	tagCounts := map[string]uint64{}
	for _, groups := range countLinePattern.FindAllStringSubmatch(string(text), -1) {
		count, err := strconv.ParseUint(groups[2], 10, 64)
		if err != nil {
			return nil, fmt.Errorf("parse the tag count of %q: %w", groups[1], err)
		}
		tagCounts[groups[1]] += count
	}
	return tagCounts, nil
}

func parseWordClass(class wordClass, index, data string, tagCounts map[string]uint64) []table.Row {
	synsetsByOffset := map[string]string{}
	for line := range strings.Lines(data) {
		offset, synset, _ := strings.Cut(line, " ")
		synsetsByOffset[offset] = synset
	}
	var rows []table.Row
	for _, groups := range indexLinePattern.FindAllStringSubmatch(index, -1) {
		word, offsets := groups[1], strings.Fields(groups[2])
		var tagCount uint64
		for _, senseType := range class.senseTypes {
			tagCount += tagCounts[word+"%"+string(senseType)]
		}
		text := strings.ReplaceAll(word, "_", " ")
		definition, example := parseGloss(findGloss(word, offsets, synsetsByOffset), text)
		if definition == "" || len(definition) > maxDefinitionLength || isExcludedWord(word, class.partOfSpeech, tagCount) {
			continue
		}
		fields := []string{string(class.partOfSpeech), definition, example}
		rows = append(rows, table.Row{Term: text, Weight: bits.Len64(tagCount), Fields: fields})
	}
	return rows
}

// isExcludedWord reports unattested compound nouns, which are mostly names of species,
// and two-letter words other than verbs, which are mostly abbreviations.
func isExcludedWord(word string, partOfSpeech lemma.PartOfSpeech, tagCount uint64) bool {
	if strings.Contains(word, "_") {
		return partOfSpeech == lemma.Noun && tagCount == 0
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

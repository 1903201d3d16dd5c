package main

import (
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"

	"dilo.app/server/api"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

var (
	// indexLinePattern captures the word and the synset offsets of an index line.
	indexLinePattern = regexp.MustCompile(`(?m)^([a-z][a-z_'-]+) .*?((?: \d{8})+) *$`)
	// countLinePattern captures "run%1", the sense number and the tag count of a line such as "run%1:04:01:: 1 18".
	countLinePattern     = regexp.MustCompile(`(?m)^(\S+%\d)\S*( \d+) (\d+)$`)
	quotedExamplePattern = regexp.MustCompile(`"([^"]+)"`)
	// synonymPattern captures a word of a synset, which has an optional marker and a hexadecimal ID: "afraid(p) 0".
	synonymPattern = regexp.MustCompile(`([A-Za-z][\w'.-]+)(?:\(\w+\))? [\da-f]\b`)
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

// wordNetEntry holds the senses of a word in one class, in WordNet's order and without proper names.
type wordNetEntry struct {
	text         string
	partOfSpeech lemma.PartOfSpeech
	senses       []synset
	// tagCount is the number of uses in WordNet's tagged corpus.
	tagCount uint64
}

// readWordNet reads the files that wndb(5WN) describes.
func readWordNet(directory string) ([]wordNetEntry, error) {
	tagCounts, err := readTagCounts(filepath.Join(directory, "cntlist.rev"))
	if err != nil {
		return nil, err
	}
	var entries []wordNetEntry
	for _, class := range wordClasses {
		index, err := os.ReadFile(filepath.Join(directory, "index."+class.extension))
		if err != nil {
			return nil, err
		}
		data, err := os.ReadFile(filepath.Join(directory, "data."+class.extension))
		if err != nil {
			return nil, err
		}
		entries = append(entries, parseWordClass(class, string(index), string(data), tagCounts)...)
	}
	return entries, nil
}

// readTagCounts returns the counts by word, sense type and sense number, such as "run%1 2".
func readTagCounts(path string) (map[string]uint64, error) {
	text, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	tagCounts := map[string]uint64{}
	for _, groups := range countLinePattern.FindAllStringSubmatch(string(text), -1) {
		count, err := strconv.ParseUint(groups[3], 10, 64)
		if err != nil {
			return nil, fmt.Errorf("parse the tag count of %q: %w", groups[1], err)
		}
		tagCounts[groups[1]+groups[2]] += count
	}
	return tagCounts, nil
}

func parseWordClass(class wordClass, index, data string, tagCounts map[string]uint64) []wordNetEntry {
	synsetsByOffset := map[string]string{}
	for line := range strings.Lines(data) {
		offset, record, _ := strings.Cut(line, " ")
		synsetsByOffset[offset] = record
	}
	var entries []wordNetEntry
	for _, groups := range indexLinePattern.FindAllStringSubmatch(index, -1) {
		word, offsets := groups[1], strings.Fields(groups[2])
		var tagCount uint64
		var senses []synset
		for senseIndex, offset := range offsets {
			sense, isCommonWord := parseSynset(synsetsByOffset[offset], word)
			for _, senseType := range class.senseTypes {
				sense.tagCount += tagCounts[fmt.Sprintf("%s%%%c %d", word, senseType, senseIndex+1)]
			}
			tagCount += sense.tagCount
			if isCommonWord && sense.definition != "" && len(sense.definition) <= api.MaxDefinitionLength {
				senses = append(senses, sense)
			}
		}
		// Two-letter words other than verbs are mostly abbreviations.
		if len(senses) > 0 && (len(word) > 2 || class.partOfSpeech == lemma.Verb) {
			entries = append(entries, wordNetEntry{restoreSpaces(word), class.partOfSpeech, senses, tagCount})
		}
	}
	return entries
}

func restoreSpaces(word string) string {
	return strings.ReplaceAll(word, "_", " ")
}

// parseSynset also reports whether record spells word in lower case, which excludes proper names.
func parseSynset(record, word string) (sense synset, isCommonWord bool) {
	header, gloss, _ := strings.Cut(record, " | ")
	sense.definition, sense.example = parseGloss(gloss, restoreSpaces(word))
	for _, groups := range synonymPattern.FindAllStringSubmatch(header, -1) {
		if groups[1] == word {
			isCommonWord = true
		} else {
			sense.synonyms = append(sense.synonyms, restoreSpaces(groups[1]))
		}
	}
	return sense, isCommonWord
}

// parseGloss returns the definition in gloss, and its first example that contains text.
func parseGloss(gloss, text string) (definition, example string) {
	definition, _, _ = strings.Cut(gloss, `"`)
	definition = strings.TrimRight(definition, ";: \n")
	for _, groups := range quotedExamplePattern.FindAllStringSubmatch(gloss, -1) {
		containsTerm := strings.Contains(" "+table.FormatKey(groups[1]), " "+table.FormatKey(text))
		if containsTerm && len(groups[1]) <= api.MaxExampleLength {
			return definition, groups[1]
		}
	}
	return definition, ""
}

package main

import (
	"cmp"
	"math/bits"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

var spanishArticlePattern = regexp.MustCompile(`^(?:el|la|los|las) `)

// listSpanishTexts returns the Spanish translations that any source has, by English term.
func listSpanishTexts(triangulatedPairs nativeWeights, sources ...pairSet) map[string][]string {
	texts := map[string][]string{}
	for wordPair := range triangulatedPairs {
		texts[wordPair.term] = append(texts[wordPair.term], spanishArticlePattern.ReplaceAllString(wordPair.translation, ""))
	}
	for _, pairs := range sources {
		for wordPair := range pairs {
			texts[wordPair.english.text] = append(texts[wordPair.english.text], wordPair.spanish.text)
		}
	}
	return texts
}

// listDefinitionRows returns rows of "part of speech, role, definition, example, translations" for the main sense of each entry and
// for each other sense that fits one of spanishTexts. The weight is the binary logarithm of the entry's count in WordNet's corpus.
func listDefinitionRows(entries []wordNetEntry, wiktionary wikDict, spanishTexts map[string][]string) []table.Row {
	var rows []table.Row
	for _, entry := range entries {
		// Compound nouns without a use or a translation are mostly names of species.
		if entry.partOfSpeech == lemma.Noun && strings.Contains(entry.text, " ") && entry.tagCount == 0 && spanishTexts[entry.text] == nil {
			continue
		}
		word := graphWord{"eng", entry.text, cmp.Or(string(entry.partOfSpeech), "other")}
		mainIndex := selectMainSense(entry.text, entry.senses, wiktionary.findGeneralEvidence(word))
		for index, keys := range assignTranslations(word, entry.senses, wiktionary, spanishTexts[entry.text]) {
			role, sense := "other", entry.senses[index]
			if index == mainIndex {
				role = "main"
			} else if len(keys) == 0 {
				continue
			}
			fields := []string{string(entry.partOfSpeech), role, sense.definition, sense.example, strings.Join(keys, ";")}
			rows = append(rows, table.Row{Term: entry.text, Weight: bits.Len64(entry.tagCount), Fields: fields})
		}
	}
	return rows
}

// assignTranslations returns the search keys of the spanishTexts that fit each of senses. "*" stands for any translation.
func assignTranslations(word graphWord, senses []synset, wiktionary wikDict, spanishTexts []string) [][]string {
	if len(senses) == 1 {
		return [][]string{{"*"}}
	}
	keys := make([][]string, len(senses))
	for _, text := range slices.Compact(slices.Sorted(slices.Values(spanishTexts))) {
		if index, isClear := selectSense(word.text, senses, wiktionary.findEvidence(word, text)); isClear {
			keys[index] = append(keys[index], table.FormatKey(text))
		}
	}
	return keys
}

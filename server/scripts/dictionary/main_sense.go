package main

import (
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

const (
	// dominantTagCount is the least number of tagged uses from which a majority shows a word's main sense.
	dominantTagCount = 3
	stemLength       = 5
)

var glossStopWords = strings.Fields(`a an and any are as at be by especially etc for from has have in into is it its not of on one or
	other something someone such that the to used usually when which who with`)

// synset is one WordNet sense of a word.
type synset struct {
	synonyms, gloss string
	tagCount        uint64
}

// selectMainSense returns the everyday one of senses, which are in WordNet's order, and how certain that choice is:
// "only", "main", "likely" or "unknown". WordNet's order comes from a small corpus, in which a queen is mostly an insect,
// so the choice also considers referenceGloss, which is Wiktionary's first sense or empty.
func selectMainSense(word string, senses []synset, referenceGloss string) (synset, string) {
	if len(senses) == 1 {
		return senses[0], "only"
	}
	referenceStems := listStems(referenceGloss, word)
	overlaps := make([]int, len(senses))
	var totalTagCount uint64
	for index, sense := range senses {
		definition, _ := parseGloss(sense.gloss, word)
		for _, stem := range listStems(sense.synonyms+" "+definition, word) {
			if slices.Contains(referenceStems, stem) {
				overlaps[index]++
			}
		}
		totalTagCount += sense.tagCount
	}
	bestIndex := slices.Index(overlaps, slices.Max(overlaps))
	// One shared word is too little evidence for a sense that the corpus lacks.
	isBestAttested := overlaps[bestIndex] > 1 || senses[bestIndex].tagCount > 0
	isFirstDominant := senses[0].tagCount >= dominantTagCount && senses[0].tagCount*2 > totalTagCount
	switch {
	case bestIndex > 0 && overlaps[bestIndex] > 1 && senses[bestIndex].tagCount > 0:
		return senses[bestIndex], "main"
	case overlaps[0] > 0 && (bestIndex == 0 || isFirstDominant):
		return senses[0], "main"
	case bestIndex > 0 && isBestAttested:
		return senses[bestIndex], "likely"
	case isFirstDominant:
		return senses[0], "likely"
	default:
		return senses[0], "unknown"
	}
}

// listStems returns the distinct beginnings of the content words in text other than word.
func listStems(text, word string) []string {
	var stems []string
	for _, token := range lemma.Tokenize(text) {
		if stem := strings.TrimSuffix(token, "s"); token != word && stem != word && !slices.Contains(glossStopWords, token) {
			stems = append(stems, stem[:min(len(stem), stemLength)])
		}
	}
	return slices.Compact(slices.Sorted(slices.Values(stems)))
}

package punctuation

import (
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

// lexicalPrefix starts the features that identify a word. The others describe its class or its context.
const lexicalPrefix = "="

// extractFeatures returns the names of the embeddings of each word. A name has no whitespace.
func extractFeatures(words []lemma.Word, isRolePlay bool) [][]string {
	features := make([][]string, len(words))
	for index, word := range words {
		features[index] = listWordFeatures(word)
		if isRolePlay {
			features[index] = append(features[index], "role-play")
		}
		if index == 0 {
			features[index] = append(features[index], "first")
		}
		if index == len(words)-1 {
			features[index] = append(features[index], "last")
		}
	}
	return features
}

func listWordFeatures(word lemma.Word) []string {
	const suffixLength = 2
	letters := []rune(word.Folded)
	features := []string{lexicalPrefix + word.Folded, lexicalPrefix + word.Text, "clitic:" + word.Clitic, "suffix:" + string(letters[max(0, len(letters)-suffixLength):])}
	var partsOfSpeech []string
	for _, reading := range word.Readings {
		partsOfSpeech = append(partsOfSpeech, string(reading.PartOfSpeech))
		features = append(features, lexicalPrefix+"lemma:"+reading.Lemma,
			"reading:"+string(reading.PartOfSpeech)+string(reading.Tense)+string(reading.Person)+string(reading.Number))
	}
	slices.Sort(partsOfSpeech)
	features = append(features, "class:"+strings.Join(slices.Compact(partsOfSpeech), ","))
	slices.Sort(features)
	return slices.Compact(features)
}

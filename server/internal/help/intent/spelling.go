package intent

import (
	"slices"

	"github.com/hbollon/go-edlib"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// minCorrectedLength excludes short words, which are one edit away from many others.
const minCorrectedLength = 5

// correctSpelling returns the word of requests.yaml that a folded word stands for, or word itself.
func correctSpelling(word string) string {
	for spelling, variants := range grammar.SpellingVariants {
		if slices.Contains(variants, word) {
			return spelling
		}
	}
	return correctTypo(word, grammar.MisspelledWords)
}

// correctTypo returns the first of spellings that is one edit away from an unknown word, or word itself.
func correctTypo(word string, spellings []string) string {
	if len(word) < minCorrectedLength || isKnownWord(language.English, word) || isKnownWord(language.Spanish, word) {
		return word
	}
	for _, spelling := range spellings {
		if edlib.OSADamerauLevenshteinDistance(foldWord(lemma.Normalize(word)), foldWord(lemma.Normalize(spelling))) == 1 {
			return spelling
		}
	}
	return word
}

func isKnownWord(lang language.Code, word string) bool {
	word = lemma.Normalize(word)
	return lemma.Analyze(lang, word) != nil || len(lemma.RestoreAccents(lang, word)) > 0
}

package turn

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/hbollon/go-edlib"

	"dilo.app/server/internal/lemma"
)

const (
	// A speaker is well understood when both transcripts have minSharedWordCount words, and minSharedWordRatio of the
	// words beside the keyword.
	minSharedWordCount = 6
	minSharedWordRatio = 0.75
)

// isSubstituted reports whether a well understood speaker said a dissimilar word in the position of keyword. The second
// recognizer completes an expected phrase with its keyword, whatever was said there.
func isSubstituted(keyword, keywordText, openText string) bool {
	listWords := func(text string) []string { return strings.Fields(lemma.FoldAccents(text)) }
	before, after, _ := strings.Cut(" "+keywordText+" ", " "+keyword+" ")
	contextWords, openWords := listWords(before+" "+after), listWords(openText)
	sharedWords := slices.DeleteFunc(slices.Clone(contextWords), func(word string) bool { return !slices.Contains(openWords, word) })
	if len(sharedWords) < minSharedWordCount || float64(len(sharedWords)) < minSharedWordRatio*float64(len(contextWords)) {
		return false
	}
	substitute := skipWords(openWords, listWords(before))
	if endIndex := slices.IndexFunc(substitute, func(word string) bool { return slices.Contains(listWords(after), word) }); endIndex >= 0 {
		substitute = substitute[:endIndex]
	}
	return len(substitute) > 0 && !areSimilar(strings.Join(substitute, ""), strings.Join(listWords(keyword), ""))
}

// skipWords returns the part of words that follows those of prefix, which can have words that words lacks.
func skipWords(words, prefix []string) []string {
	for _, word := range prefix {
		words = words[slices.Index(words, word)+1:]
	}
	return words
}

// areSimilar requires fewer edits than half of the letters.
func areSimilar(first, second string) bool {
	return 2*edlib.LevenshteinDistance(first, second) < max(utf8.RuneCountInString(first), utf8.RuneCountInString(second))
}

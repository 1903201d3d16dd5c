// Package sentence normalizes text and splits it into sentences.
package sentence

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	sentenceEndPattern  = regexp.MustCompile(`[.!?…]["'”’»)]*$`)
	abbreviationPattern = regexp.MustCompile(`^(Mrs?|Ms|Dra?|Sra?|Srta|St|Uds?|(\pL\.)+\pL)\.$`)
)

// SplitText returns the sentences of text, with one space between their words.
func SplitText(text string) []string {
	var sentences []string
	words := strings.Fields(text)
	startIndex := 0
	for index, word := range words {
		isSentenceEnd := sentenceEndPattern.MatchString(word) && !abbreviationPattern.MatchString(word)
		if isSentenceEnd || index == len(words)-1 {
			sentences = append(sentences, strings.Join(words[startIndex:index+1], " "))
			startIndex = index + 1
		}
	}
	return sentences
}

// NormalizeWhitespace trims text and replaces each run of whitespace and control characters with
// one space. PostgreSQL cannot store U+0000.
func NormalizeWhitespace(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}

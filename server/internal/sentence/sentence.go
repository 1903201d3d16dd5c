// Package sentence splits the tutor's lines into sentences.
package sentence

import (
	"regexp"
	"strings"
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

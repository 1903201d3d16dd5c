package detection

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// Sentence is a text that transcripts are aligned with.
type Sentence struct {
	grammar *grammar
	text    string
	words   []lemma.Word
}

// Alignment describes the longest sequence of words that a Sentence and a transcript have in common.
type Alignment struct {
	// WordIndexes are the matched words of the sentence, which is split at whitespace.
	WordIndexes []int
	// Coverage is the matched fraction of the sentence.
	Coverage float64
	// Distance is the number of unmatched words in both texts.
	Distance    int
	HasLastWord bool
}

// NewSentence parses text. lang must be a target language.
func NewSentence(lang language.Code, text string) Sentence {
	return Sentence{grammar: grammars[lang], text: text, words: grammars[lang].parseWords(text)}
}

// ListPhrases returns the sentence in lower case, as it is written and, if that differs, in standardized spelling.
func (s Sentence) ListPhrases() []string {
	var spellings []string
	for _, word := range s.words {
		spellings = append(spellings, word.Text)
	}
	return slices.Compact([]string{strings.Join(lemma.Tokenize(s.text), " "), strings.Join(spellings, " ")})
}

// AlignTranscript matches words by their sound. A repeated word matches at its earliest position.
func (s Sentence) AlignTranscript(transcript string) Alignment {
	spokenWords := s.grammar.parseWords(transcript)
	// matches[j] is the best result for the remaining words of the sentence and spokenWords[j:].
	matches := make([][]int, len(spokenWords)+1)
	for i, word := range slices.Backward(s.words) {
		withoutWord := slices.Clone(matches)
		for j, spokenWord := range slices.Backward(spokenWords) {
			if haveSameSpelling(word, spokenWord) || s.grammar.areHomophones(word.Text, spokenWord.Text) {
				matches[j] = append([]int{i}, withoutWord[j+1]...)
			} else if len(matches[j+1]) >= len(matches[j]) {
				matches[j] = matches[j+1]
			}
		}
	}

	matchCount := len(matches[0])
	alignment := Alignment{
		WordIndexes: []int{},
		Coverage:    float64(matchCount) / float64(max(1, len(s.words))),
		Distance:    len(s.words) + len(spokenWords) - 2*matchCount,
		HasLastWord: slices.Contains(matches[0], len(s.words)-1),
	}
	for _, index := range matches[0] {
		alignment.WordIndexes = append(alignment.WordIndexes, len(strings.Fields(s.text[:s.words[index].End]))-1)
	}
	alignment.WordIndexes = slices.Compact(alignment.WordIndexes)
	return alignment
}

package turn

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const (
	leadingAlternativeCount = 3
	// minUnvoicedWordCount admits whispers, and speech that is barely louder than the noise.
	minUnvoicedWordCount = 3
)

var (
	fillers = strings.Fields("uh um er erm ah eh em oh hm hmm mm mmm huh ha")

	// functionWords lists the articles, possessives, prepositions and conjunctions that rarely end a sentence.
	functionWords = map[language.Code][]string{
		language.English: strings.Fields(`a an the some any my your our their i
			about at between by for from in into near of on than to under until with without
			although and because but if or so unless when where which while`),
		language.Spanish: strings.Fields(`el la los las lo un una unos unas mi mis tu tus su sus me se
			a al con contra de del desde durante en entre hacia hasta para por según sin sobre
			aunque como cuando e mientras ni o pero porque pues que u y este`),
	}
)

// transcript holds the speech of a turn: the alternatives of each final segment, then the partial segment.
type transcript struct {
	segments [][]string
	partial  string
}

// joinText returns the whole turn, with each segment's alternative of the given rank, or its last one.
func (t *transcript) joinText(rank int) string {
	var parts []string
	for _, alternatives := range t.segments {
		parts = append(parts, alternatives[min(rank, len(alternatives)-1)])
	}
	return strings.Join(strings.Fields(strings.Join(append(parts, t.partial), " ")), " ")
}

// listAlternatives returns up to count distinct texts of the whole turn, best first.
func (t *transcript) listAlternatives(count int) []string {
	var alternatives []string
	for rank := range count {
		if text := t.joinText(rank); text != "" && !slices.Contains(alternatives, text) {
			alternatives = append(alternatives, text)
		}
	}
	return alternatives
}

// isSpeech rejects the words that a recognizer returns for noise, and a segment of nothing but fillers.
func isSpeech(segmentText string, hasVoice bool) bool {
	words := slices.DeleteFunc(lemma.Tokenize(segmentText), func(token string) bool { return slices.Contains(fillers, token) })
	return len(words) > 0 && (hasVoice || len(slices.Compact(words)) >= minUnvoicedWordCount)
}

// isIncomplete reports whether text ends in a function word or filler.
func isIncomplete(lang language.Code, text string) bool {
	tokens := lemma.Tokenize(text)
	if len(tokens) == 0 {
		return false
	}
	lastToken := tokens[len(tokens)-1]
	return slices.Contains(fillers, lastToken) || slices.Contains(functionWords[lang], lastToken)
}

package detection

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// gapKind says which words of an utterance can come before an element.
type gapKind int

const (
	noGap gapKind = iota
	// modifierGap precedes the complement of a verb: "tengo mucha hambre".
	modifierGap
	// objectGap replaces a placeholder: "take my family for granted".
	objectGap
	// openGap replaces an ellipsis: "no solo ... sino también".
	openGap
)

var maxGapLengths = map[gapKind]int{modifierGap: 3, objectGap: 3, openGap: 8}

// pattern is the words of a term, in order.
type pattern []element

func (p pattern) String() string {
	var texts []string
	for _, e := range p {
		texts = append(texts, e.Text)
	}
	return strings.Join(texts, " ")
}

// matchPattern returns the index after the last word of a match that begins at words[start].
func (g *grammar) matchPattern(elements pattern, words []lemma.Word, start int) (end int, found bool) {
	if len(elements) == 0 {
		return start, true
	}
	for index := start; index <= start+maxGapLengths[elements[0].gap] && index < len(words); index++ {
		wordCount := g.matchElement(elements[0], words, index)
		if wordCount > 0 && g.isValidGap(words[start:index], elements, lemma.GetWord(words, index+1)) {
			if end, found := g.matchPattern(elements[1:], words, index+wordCount); found {
				return end, true
			}
		}
	}
	return 0, false
}

// matchElement returns the number of words from words[index] that say the element, or 0.
func (g *grammar) matchElement(e element, words []lemma.Word, index int) int {
	if e.isReflexive && !hasReflexivePronoun(words, index) {
		return 0
	}
	previous, candidate, next := lemma.GetWord(words, index-1), words[index], lemma.GetWord(words, index+1)
	if haveSameSpelling(e.Word, candidate) || addsEnclitic(candidate, e.Word) || isUnaccentedNoun(e, previous, candidate) {
		return 1
	}
	for _, partOfSpeech := range g.listInflectedPartsOfSpeech(e, candidate) {
		if g.isPlausibleReading(partOfSpeech, words, index) {
			return 1
		}
	}
	// English compounds are spelled open or closed: "take away", "takeaway".
	if g.lang == language.English && len(candidate.Text) > 1 && len(next.Text) > 1 && candidate.Text+next.Text == e.Text {
		return 2
	}
	return 0
}

// isValidGap accepts modifiers before a verb's complement, and an object for a placeholder or before a
// particle ("pick my bag up").
func (g *grammar) isValidGap(gap []lemma.Word, remainingElements pattern, following lemma.Word) bool {
	e := remainingElements[0]
	if len(gap) == 0 || e.gap == openGap {
		return true
	}
	if !g.particles.contains(e.Text) {
		return (e.gap == objectGap && isObject(gap)) || !slices.ContainsFunc(gap, func(w lemma.Word) bool { return !isModifier(w) })
	}
	startsOtherPhrase := len(remainingElements) == 1 && g.prepositionalParticles.contains(e.Text) &&
		following.CanBe(lemma.Article, lemma.Determiner)
	return isObject(gap) && !startsOtherPhrase
}

func isModifier(w lemma.Word) bool {
	return w.CanBe(lemma.Article, lemma.Determiner, lemma.Numeral, lemma.Adjective, lemma.Adverb, lemma.Pronoun) &&
		!w.CanBe(lemma.Preposition)
}

// isObject reports whether words are a pronoun or a short noun phrase.
func isObject(words []lemma.Word) bool {
	if len(words) == 1 {
		return words[0].CanBe(lemma.Pronoun)
	}
	last := words[len(words)-1]
	return words[0].CanBe(lemma.Article, lemma.Determiner) && (last.CanBe(lemma.Noun, lemma.Pronoun) || !last.IsKnown)
}

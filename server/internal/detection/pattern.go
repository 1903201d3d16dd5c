package detection

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const maxGapWords = 3

// pattern is the words of a term, in order.
type pattern []element

// matchPattern returns the index after the last word of a match that begins at words[start].
func (g *grammar) matchPattern(elements pattern, words []word, start int) (end int, found bool) {
	if len(elements) == 0 {
		return start, true
	}
	for index := start; index <= start+maxGapWords && index < len(words); index++ {
		wordCount := g.matchElement(elements[0], words, index)
		if wordCount > 0 && g.isValidGap(words[start:index], elements[0], getWord(words, index+1)) {
			if end, found := g.matchPattern(elements[1:], words, index+wordCount); found {
				return end, true
			}
		}
		if !elements[0].allowsGap {
			break
		}
	}
	return 0, false
}

// matchElement returns the number of words from words[index] that say the element, or 0.
func (g *grammar) matchElement(e element, words []word, index int) int {
	if e.isReflexive && !hasReflexivePronoun(words, index) {
		return 0
	}
	previous, candidate, next := getWord(words, index-1), words[index], getWord(words, index+1)
	if e.hasSameSpelling(candidate) || candidate.addsEncliticTo(e.word) || isUnaccentedNoun(e, previous, candidate) {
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

// isValidGap accepts modifiers before a verb's complement ("tengo mucha hambre"), and an object before
// a particle ("pick my bag up").
func (g *grammar) isValidGap(gap []word, e element, following word) bool {
	if len(gap) == 0 {
		return true
	}
	if !g.particles.contains(e.Text) {
		return !slices.ContainsFunc(gap, func(w word) bool { return !isModifier(w) })
	}
	startsPhrase := g.prepositionalParticles.contains(e.Text) && following.canBe(lemma.Article, lemma.Determiner)
	return isObject(gap) && !startsPhrase
}

func isModifier(w word) bool {
	return w.canBe(lemma.Article, lemma.Determiner, lemma.Numeral, lemma.Adjective, lemma.Adverb, lemma.Pronoun) &&
		!w.canBe(lemma.Preposition)
}

// isObject reports whether words are a pronoun or a short noun phrase.
func isObject(words []word) bool {
	if len(words) == 1 {
		return words[0].canBe(lemma.Pronoun)
	}
	last := words[len(words)-1]
	return words[0].canBe(lemma.Article, lemma.Determiner) && (last.canBe(lemma.Noun, lemma.Pronoun) || !last.isKnown)
}

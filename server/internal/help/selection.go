package help

import (
	"math"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

const maxJoinedSenseCount = 3

// The weights of the evidence for a sense. A senseSource adds its own value.
const (
	// translationWeight applies in full when the sense's translation is at the same position of the translated line.
	translationWeight = 8
	// phraseWordWeight applies to each word after the first.
	phraseWordWeight = 3
	// listedPhraseWeight lets a phrase of the glossary or a card outweigh the literal translation of its words.
	listedPhraseWeight = 10
	syntaxWeight       = 2.5
	// rankWeight counts against each position in the dictionary's order.
	rankWeight = 0.4
)

// selectSense returns the best supported candidate for the word at index, and the earliest among equals.
func (l analyzedLine) selectSense(index int) (best candidate, found bool) {
	bestScore := math.Inf(-1)
	candidates := l.listCandidates(index)
	for _, current := range candidates {
		if score := l.scoreCandidate(current) - rankWeight*float64(current.rank); score > bestScore {
			best, bestScore, found = current, score, true
		}
	}
	if best.source == sourceGlossary && l.Translation != "" && l.measureSupport(best) == 0 {
		best.translation = joinGlossaryTranslations(candidates, best.term)
	}
	return best, found
}

// joinGlossaryTranslations lists the senses of a term between which nothing decides: "I'm" is "soy / estoy".
func joinGlossaryTranslations(candidates []candidate, termText string) string {
	var translations []string
	for _, c := range candidates {
		if c.source == sourceGlossary && c.term == termText && !slices.Contains(translations, c.translation) {
			translations = append(translations, c.translation)
		}
	}
	return strings.Join(translations[:min(len(translations), maxJoinedSenseCount)], " / ")
}

func (l analyzedLine) scoreCandidate(c candidate) float64 {
	support := l.measureSupport(c)
	score := translationWeight*support + syntaxWeight*l.measureSyntacticFit(c) + float64(c.source)
	if c.needsInfinitive() {
		score += syntaxWeight
	}
	switch {
	case len(c.tokens) == 1:
		return score
	case c.source > sourceDictionary:
		score += listedPhraseWeight
	case support == 0 && l.hasLiteralWord(c):
		// Adjacent words can spell a phrase by chance: "go on" in "go on vacation".
		return -translationWeight
	}
	return score + phraseWordWeight*float64(len(c.tokens)-1)
}

// hasLiteralWord reports whether the translated line has a content word of the phrase in that word's own sense.
func (l analyzedLine) hasLiteralWord(phrase candidate) bool {
	for index := phrase.start; index < phrase.end; index++ {
		isSupported := func(c candidate) bool { return l.measureSupport(c) > 0 }
		if !l.words[index].CanBe(functionWordClasses...) && slices.ContainsFunc(l.lookUpWord(index), isSupported) {
			return true
		}
	}
	return false
}

// measureSupport returns 0 unless the translated line has the candidate's translation where its part of speech is possible,
// and otherwise about 1: less when their relative positions differ, and more when its part of speech fits there.
func (l analyzedLine) measureSupport(c candidate) (support float64) {
	for alternative := range strings.SplitSeq(c.translation, " / ") {
		text, _, _ := strings.Cut(alternative, " (")
		tokens := lemma.Tokenize(term.SplitArticle(l.pairedLang, text).Text)
		if len(tokens) > 0 && l.pairedLang == language.Spanish && isPronominal(tokens[0]) {
			tokens[0] = strings.TrimSuffix(tokens[0], "se")
		}
		for start := 0; len(tokens) > 0 && start+len(tokens) <= len(l.translatedWords); start++ {
			if slices.EqualFunc(tokens, l.translatedWords[start:start+len(tokens)], isFormOf) {
				distance := float64(l.words[c.start].Start)/float64(len(l.Text)) - float64(l.translatedWords[start].Start)/float64(len(l.Translation))
				fit := measurePositionFit(l.pairedLang, l.translatedWords, start, l.getPartOfSpeech(c.sense))
				if fit > -1 {
					support = max(support, 1-math.Abs(distance)/2+fit/4)
				}
			}
		}
	}
	return support
}

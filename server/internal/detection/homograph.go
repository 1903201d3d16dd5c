package detection

import (
	"regexp"
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// maxPronounDistance covers "me voy a levantar" and "me tengo que levantar".
const maxPronounDistance = 3

var (
	reflexivePronouns        = wordList{"me", "te", "se", "nos", "os"}
	reflexiveEncliticPattern = regexp.MustCompile(`(?:me|te|se|nos|ros|doos)(?:l[ao]s?)?$`)
	// spanishVerbCues precede a verb, and hardly ever a function word with the same spelling.
	spanishVerbCues = append(wordList{"yo", "tú", "él", "ella", "usted", "lo", "la", "los", "las", "siempre"}, reflexivePronouns...)
)

// isPlausibleReading rejects an inflection that is more probably another word: "de nada" is no form of "nadar".
func (g *grammar) isPlausibleReading(partOfSpeech lemma.PartOfSpeech, previous, candidate word) bool {
	switch {
	case partOfSpeech == lemma.Noun:
		return true
	case isNounAfterDeterminer(previous, candidate):
		return false
	case partOfSpeech == lemma.Verb && g.lang == language.Spanish:
		return g.isPlausibleSpanishVerb(previous, candidate)
	default:
		return true
	}
}

func (g *grammar) isPlausibleSpanishVerb(previous, candidate word) bool {
	switch {
	case candidate.canBe(lemma.Preposition, lemma.Conjunction, lemma.Pronoun, lemma.Article):
		return spanishVerbCues.contains(previous.Text) // "yo como", not "alto como"
	case previous.canBe(lemma.Preposition) && !previous.canBe(lemma.Conjunction):
		return g.isInfinitive(candidate) // "sin venir", not "con vino"
	case candidate.canBe(lemma.Noun) && candidate.hasTense(lemma.Participle):
		return previous.hasLemma("haber") // "he pedido", not "quiero comida"
	default:
		return true
	}
}

// isNounAfterDeterminer uses gender to separate "la cuenta" (the bill) from "la pago" (I pay it).
func isNounAfterDeterminer(previous, candidate word) bool {
	// These stand alone in "this works" and "lo pago".
	if previous.Text == "lo" || (previous.canBe(lemma.Pronoun, lemma.Adverb) && !previous.canBe(lemma.Article)) {
		return false
	}
	return slices.ContainsFunc(previous.analyses, func(determiner lemma.Analysis) bool {
		isDeterminer := determiner.PartOfSpeech == lemma.Article || determiner.PartOfSpeech == lemma.Determiner
		return isDeterminer && slices.ContainsFunc(candidate.analyses, func(noun lemma.Analysis) bool {
			return noun.PartOfSpeech == lemma.Noun && haveCompatibleGender(determiner, noun)
		})
	})
}

// isUnaccentedNoun accepts "un te" for "el té": after an article, the pronoun "te" is impossible.
func isUnaccentedNoun(e element, previous, candidate word) bool {
	return previous.canBe(lemma.Article) && e.canBe(lemma.Noun) && !candidate.canBe(lemma.Noun) &&
		candidate.Text == lemma.FoldAccents(e.Text)
}

// hasReflexivePronoun separates "me llamo" (llamarse) from "llamo" (llamar).
func hasReflexivePronoun(words []word, index int) bool {
	verb := words[index]
	canHaveEnclitic := verb.analyses == nil || verb.analyses[0].HasEnclitic
	if canHaveEnclitic && reflexiveEncliticPattern.MatchString(verb.Text) {
		return true
	}
	return slices.ContainsFunc(words[max(0, index-maxPronounDistance):index], func(w word) bool {
		return reflexivePronouns.contains(w.Text)
	})
}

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
	auxiliaryLemmas          = wordList{"be", "get", "have"}
	reflexivePronouns        = wordList{"me", "te", "se", "nos", "os"}
	reflexiveEncliticPattern = regexp.MustCompile(`(?:me|te|se|nos|ros|doos)(?:l[ao]s?)?$`)
	// spanishVerbCues precede a verb, and hardly ever a function word with the same spelling.
	spanishVerbCues = append(wordList{"yo", "tú", "él", "ella", "usted", "lo", "la", "los", "las", "siempre"}, reflexivePronouns...)
)

// isPlausibleReading rejects an inflection that is more probably another word: "de nada" is no form of "nadar".
func (g *grammar) isPlausibleReading(partOfSpeech lemma.PartOfSpeech, words []word, index int) bool {
	previous, candidate := getWord(words, index-1), words[index]
	switch {
	case partOfSpeech == lemma.Noun:
		return true
	case isNounAfterDeterminer(previous, candidate):
		return false
	case partOfSpeech != lemma.Verb:
		return true
	case g.lang == language.Spanish:
		return g.isPlausibleSpanishVerb(words, index)
	default:
		return isPlausibleEnglishVerb(words, index)
	}
}

func isPlausibleEnglishVerb(words []word, index int) bool {
	previous, candidate := getWord(words, index-1), words[index]
	switch {
	case previous.canBe(lemma.Adjective) && !previous.canBe(lemma.Noun, lemma.Pronoun, lemma.Verb, lemma.Adverb):
		return !candidate.canBe(lemma.Noun) // "busy packing", not "a tall building"
	case isMainVerb(words, index-1):
		return !candidate.canBe(lemma.Adverb) // "the train left", not "turn left"
	default:
		return true
	}
}

func (g *grammar) isPlausibleSpanishVerb(words []word, index int) bool {
	previous, candidate := getWord(words, index-1), words[index]
	switch {
	case candidate.canBe(lemma.Preposition, lemma.Conjunction, lemma.Pronoun, lemma.Article):
		return spanishVerbCues.contains(previous.Text) // "yo como", not "alto como"
	case previous.canBe(lemma.Preposition) && !previous.canBe(lemma.Conjunction):
		return g.isInfinitive(candidate) // "sin venir", not "con vino"
	case candidate.canBe(lemma.Noun) && candidate.hasTense(lemma.Participle):
		return previous.hasLemma("haber") // "he pedido", not "quiero comida"
	case candidate.canBe(lemma.Noun, lemma.Adverb) && isMainVerb(words, index-1):
		return g.isInfinitive(candidate) // "quiero poder", not "quiero vino"
	default:
		return true
	}
}

// isMainVerb reports whether words[index] is a verb other than an auxiliary.
func isMainVerb(words []word, index int) bool {
	candidate := getWord(words, index)
	return candidate.canBe(lemma.Verb) && !slices.ContainsFunc(auxiliaryLemmas, candidate.hasLemma) &&
		!candidate.canBe(lemma.Adjective, lemma.Adverb, lemma.Conjunction, lemma.Pronoun) &&
		!isNounAfterDeterminer(getWord(words, index-1), candidate)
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

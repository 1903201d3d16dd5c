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
func (g *grammar) isPlausibleReading(partOfSpeech lemma.PartOfSpeech, words []lemma.Word, index int) bool {
	previous, candidate := lemma.GetWord(words, index-1), words[index]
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

func isPlausibleEnglishVerb(words []lemma.Word, index int) bool {
	previous, candidate := lemma.GetWord(words, index-1), words[index]
	switch {
	case previous.CanBe(lemma.Adjective) && !previous.CanBe(lemma.Noun, lemma.Pronoun, lemma.Verb, lemma.Adverb):
		return !candidate.CanBe(lemma.Noun) // "busy packing", not "a tall building"
	case isMainVerb(words, index-1):
		return !candidate.CanBe(lemma.Adverb) // "the train left", not "turn left"
	default:
		return true
	}
}

func (g *grammar) isPlausibleSpanishVerb(words []lemma.Word, index int) bool {
	previous, candidate := lemma.GetWord(words, index-1), words[index]
	switch {
	case candidate.CanBe(lemma.Preposition, lemma.Conjunction, lemma.Pronoun, lemma.Article):
		return spanishVerbCues.contains(previous.Text) // "yo como", not "alto como"
	case previous.CanBe(lemma.Preposition) && !previous.CanBe(lemma.Conjunction):
		return g.isInfinitive(candidate) // "sin venir", not "con vino"
	case candidate.CanBe(lemma.Noun) && candidate.HasTense(lemma.Participle):
		return previous.HasLemma("haber") // "he pedido", not "quiero comida"
	case candidate.CanBe(lemma.Noun, lemma.Adverb) && isMainVerb(words, index-1):
		return g.isInfinitive(candidate) // "quiero poder", not "quiero vino"
	default:
		return true
	}
}

// isMainVerb reports whether words[index] is a verb other than an auxiliary.
func isMainVerb(words []lemma.Word, index int) bool {
	previous, candidate := lemma.GetWord(words, index-1), lemma.GetWord(words, index)
	isNoun := isNounAfterDeterminer(previous, candidate) || (previous.CanBe(lemma.Determiner) && candidate.CanBe(lemma.Noun))
	return !isNoun && candidate.CanBe(lemma.Verb) && !candidate.HasLemma(auxiliaryLemmas...) &&
		!candidate.CanBe(lemma.Adjective, lemma.Adverb, lemma.Conjunction, lemma.Pronoun)
}

// isNounAfterDeterminer uses gender to separate "la cuenta" (the bill) from "la pago" (I pay it).
func isNounAfterDeterminer(previous, candidate lemma.Word) bool {
	// These stand alone in "this works" and "lo pago".
	if previous.Text == "lo" || (previous.CanBe(lemma.Pronoun, lemma.Adverb) && !previous.CanBe(lemma.Article)) {
		return false
	}
	return slices.ContainsFunc(previous.Readings, func(determiner lemma.Analysis) bool {
		isDeterminer := determiner.PartOfSpeech == lemma.Article || determiner.PartOfSpeech == lemma.Determiner
		return isDeterminer && slices.ContainsFunc(candidate.Readings, func(noun lemma.Analysis) bool {
			return noun.PartOfSpeech == lemma.Noun && haveCompatibleGender(determiner, noun)
		})
	})
}

// isUnaccentedNoun accepts "un te" for "el té": after an article, the pronoun "te" is impossible.
func isUnaccentedNoun(e element, previous, candidate lemma.Word) bool {
	return previous.CanBe(lemma.Article) && e.CanBe(lemma.Noun) && !candidate.CanBe(lemma.Noun) &&
		candidate.Text == lemma.FoldAccents(e.Text)
}

// hasReflexivePronoun separates "me llamo" (llamarse) from "llamo" (llamar).
func hasReflexivePronoun(words []lemma.Word, index int) bool {
	verb := words[index]
	canHaveEnclitic := len(verb.Readings) == 0 || verb.Readings[0].HasEnclitic
	if canHaveEnclitic && reflexiveEncliticPattern.MatchString(verb.Text) {
		return true
	}
	return slices.ContainsFunc(words[max(0, index-maxPronounDistance):index], func(w lemma.Word) bool {
		return reflexivePronouns.contains(w.Text)
	})
}

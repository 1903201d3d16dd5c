package detection

import (
	"regexp"
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// maxPronounDistance covers "me voy a levantar" and "me tengo que levantar".
const maxPronounDistance = 3

var reflexiveEncliticPattern = regexp.MustCompile(`(?:me|te|se|nos|ros|doos)(?:l[ao]s?)?$`)

// isVerbInContext rejects a verb form that is more probably another word: "de nada", "la cuenta".
func (g *grammar) isVerbInContext(previous, candidate word) bool {
	if candidate.canBe(lemma.Preposition, lemma.Conjunction, lemma.Pronoun, lemma.Article) && g.lang == language.Spanish {
		return g.verbCues.contains(previous.Text)
	}
	// A Spanish preposition takes no verb form but the infinitive: "en casa", "con vino".
	if g.lang == language.Spanish && previous.canBe(lemma.Preposition) && !previous.canBe(lemma.Conjunction) {
		return g.isInfinitive(candidate)
	}
	return !isNounAfterDeterminer(previous, candidate)
}

// isNounAfterDeterminer uses gender to separate "la cuenta" (the bill) from "la pago" (I pay it).
func isNounAfterDeterminer(previous, candidate word) bool {
	// "this works", "este funciona": the determiner is the subject.
	if previous.canBe(lemma.Pronoun, lemma.Adverb) && !previous.canBe(lemma.Article) {
		return false
	}
	for _, determiner := range previous.analyses {
		if determiner.PartOfSpeech != lemma.Article && determiner.PartOfSpeech != lemma.Determiner || determiner.Form == "lo" {
			continue
		}
		for _, noun := range candidate.analyses {
			if noun.PartOfSpeech == lemma.Noun && (determiner.Gender == "" || determiner.Gender == noun.Gender) {
				return true
			}
		}
	}
	return false
}

// isUnaccentedNoun accepts "un te" for "el té": after an article, the pronoun "te" is impossible.
func isUnaccentedNoun(e element, previous, candidate word) bool {
	return previous.canBe(lemma.Article) && e.canBe(lemma.Noun) && !candidate.canBe(lemma.Noun) &&
		candidate.Text == lemma.FoldAccents(e.Text)
}

// hasReflexivePronoun separates "me llamo" (llamarse) from "llamo" (llamar).
func (g *grammar) hasReflexivePronoun(words []word, index int) bool {
	verb := words[index]
	canHaveEnclitic := verb.analyses == nil || verb.analyses[0].HasEnclitic
	if canHaveEnclitic && reflexiveEncliticPattern.MatchString(verb.Text) {
		return true
	}
	return slices.ContainsFunc(words[max(0, index-maxPronounDistance):index], func(w word) bool {
		return g.reflexivePronouns.contains(w.Text)
	})
}

package spanish

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkInfinitive corrects "puedo pago", "me gusta nadando" and "para aprendiendo".
func checkInfinitive(verb *syntax.Word) *syntax.Fix {
	isGerund := verb.Has(tag.Gerund) && !verb.Has(tag.Enclitic)
	isConjugated := (isLikelyVerb(verb) || canStartPredicate(verb)) && verb.Has(tag.Verb, tag.Noun, tag.Adjective)
	if isGerund && rejectsGerund(verb) || isConjugated && rejectsConjugatedVerb(verb) {
		return verb.Replace(verb.Inflect(tag.Verb | tag.Infinitive))
	}
	return nil
}

func rejectsGerund(gerund *syntax.Word) bool {
	governor := gerund.SkipBack(func(w *syntax.Word) bool { return w.Is("mucho") })
	isSkipped := func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Conjunction) }
	if governor.Is("y", "o") {
		earlier := governor.SkipBack(isSkipped)
		return earlier.Has(tag.Infinitive) && isLikingVerb(earlier.Previous)
	}
	if governor.Is("que") && governor.Previous.Is("más") { // "me gusta jugar más que mirando"
		return governor.SkipBack(isSkipped).Has(tag.Infinitive)
	}
	// A gerund cannot be a subject.
	if copula := gerund.SkipForward(isSkipped); gerund.StartsClause && copula.Is("es") &&
		!strings.HasSuffix(gerund.Previous.Form, "mente") {
		complement := findComplement(copula)
		return complement.Has(tag.Adjective) && complement.EndsPhrase() || complement.In("possessive", "indefinite")
	}
	if governor.Has(tag.Preposition) {
		return governor.In("infinitive_preposition")
	}
	return governor.In("rejects_gerund") && !isInRelativeClause(governor)
}

func rejectsConjugatedVerb(verb *syntax.Word) bool {
	governor := verb.SkipBack(func(w *syntax.Word) bool {
		return w.Is("mucho") && isLikingVerb(w.Previous) && !verb.Has(tag.Finite|tag.First)
	})
	switch {
	case governor.Is("que"):
		return governor.Previous.IsFormOf("tener", "hay") && isLikelyVerb(verb) && !isInRelativeClause(governor.Previous)
	case governor.Has(tag.Preposition):
		return prepositionNeedsInfinitive(governor, verb)
	case !verb.Can(tag.Present) && !verb.Is("vaya", "haga"): // Another tense is likelier to start a new sentence.
		return false
	case governor.Is("y", "o"):
		return continuesInfinitives(verb)
	case governor.In("evaluation"):
		copula := governor.SkipBack(syntax.IsDegree)
		return copula.Is("es") && copula.StartsClause && !canBeNominal(verb) && verb.Has(tag.Third|tag.Singular) && verb.In("pastime")
	case !governor.Has(tag.Finite, tag.Participle) || verb.In("like_gustar") || governor.Form == verb.Form:
		return false
	}
	hasObject := isInRelativeClause(governor) || governor.Previous.In("object_pronoun") // "si puedo voy"
	return !hasObject && verbNeedsInfinitive(governor, verb)
}

func prepositionNeedsInfinitive(preposition, verb *syntax.Word) bool {
	governor := preposition.Previous
	switch {
	case preposition.Is(governor.Lookup("infinitive_link")):
		return !canBeNominal(verb) || governor.Has(tag.Verb) && isLikelyVerb(verb) && !verb.In("usual_noun") && !verb.Has(tag.Plural)
	case canBeNominal(verb) || !verb.In("usual_verb", "stative"):
		// The form table lacks many nouns, and reads them only as verbs.
		return false
	}
	rejectsPresent := preposition.Is("sin", "de") || preposition.Is("a") && governor.Has(tag.Verb)
	return preposition.Is("para") || rejectsPresent && verb.Can(tag.Present)
}

func verbNeedsInfinitive(governor, verb *syntax.Word) bool {
	pronoun := governor.Previous
	switch {
	case governor.IsFormOf("hacer"):
		return pronoun.In("dative") && verb.CanBeIn("reaction")
	case verb.In("reporting_verb", "impersonal"):
		return false
	case isLikingVerb(governor) && governor.Has(tag.Conditional):
		return pronoun.Is("me", "nos") && !verb.Is("es", "son") && !verb.Has(tag.Noun|tag.Plural)
	case isLikingVerb(governor):
		// Without punctuation, a new sentence often follows: "me gusta es divertido".
		isAction := isLikelyVerb(verb) && (verb.In("pastime") || !verb.In("stative", "motion"))
		return governor.Has(tag.Singular) && pronoun.In("dative") && isAction && (!canBeNominal(verb) || !verb.Has(tag.Plural))
	case !governor.In("modal") && (!governor.In("intention") || !governor.Has(tag.Finite)):
		return false
	}
	hasOwnObject := isLikelyVerb(verb) && !verb.In("usual_noun") && (canStartPredicate(verb) || verb.Next.In("region"))
	canBeObject := !governor.In("auxiliary_modal") && verb.Can(tag.Noun) && !verb.Is("pago") && !hasOwnObject
	canBeAdverb := verb.In("adverb") || verb.In("manner") && (!verb.Is("vivo") || !verb.Next.Is("en", "con"))
	return !canBeObject && !canBeAdverb && !canFollowCompleteModal(verb)
}

func canBeNominal(w *syntax.Word) bool {
	return w.Can(tag.Noun, tag.Adjective)
}

// continuesInfinitives covers "me gusta correr y escribe", where a third person has no subject to refer to.
func continuesInfinitives(verb *syntax.Word) bool {
	earlier := verb.Previous.SkipBack(func(w *syntax.Word) bool {
		return !w.Has(tag.Verb, tag.Name, tag.Pronoun) && !w.In("person", "pet")
	})
	governor := earlier.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Infinitive) || w.Is("mucho") })
	isFirstPerson := isLikingVerb(governor) && governor.Previous.Is("me", "nos") || governor.In("modal") && !governor.Has(tag.Third)
	return earlier.Has(tag.Infinitive) && isFirstPerson && verb.In("pastime") && verb.Has(tag.Present|tag.Third|tag.Singular)
}

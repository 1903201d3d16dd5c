package spanish

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPerfectParticiple corrects "he comer" and "ha llegada".
func checkPerfectParticiple(verb *syntax.Word) *syntax.Fix {
	if !verb.Previous.Is("he", "has", "ha", "hemos", "han") || !verb.Has(tag.Verb) || verb.Has(tag.Enclitic) {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Participle | tag.Masculine | tag.Singular))
}

// checkProgressive corrects "soy estudiando" and "estoy aprender".
func checkProgressive(verb *syntax.Word) *syntax.Fix {
	if !isCopula(verb) || verb.Next.Has(tag.Enclitic) || isInRelativeClause(verb) {
		return nil
	}
	if verb.IsFormOf("estar") && verb.Next.Has(tag.Infinitive) &&
		(hasPersonalSubject(verb) || verb.Has(tag.Participle, tag.Imperfect)) {
		return verb.Next.Replace(verb.Next.Inflect(tag.Gerund))
	}
	if !verb.IsFormOf("ir") && verb.Next.Has(tag.Gerund) && (hasPersonalSubject(verb) || findGroupStart(verb).StartsClause) {
		return verb.Replace(verb.InflectLemma("estar"))
	}
	return nil
}

// checkInfinitive corrects "puedo pago", "me gusta nadando" and "para aprendiendo".
func checkInfinitive(verb *syntax.Word) *syntax.Fix {
	isGerund := verb.Has(tag.Gerund) && !verb.Has(tag.Enclitic)
	// Without a linking word such as "a" in "voy a", a verb in another tense is likelier to start a new sentence.
	isLinked := verb.Previous.Is("para", verb.Previous.Previous.Lookup("infinitive_link"))
	isConjugated := (verb.Can(tag.Present) || verb.Is("vaya", "haga") || isLinked) && isLikelyVerb(verb) && verb.Has(tag.Verb, tag.Noun, tag.Adjective)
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
		return governor.Is("para", "sin", "por", "de", "a", "al", "sobre", "en")
	}
	return governor.IsFormOf("gustar", "encantar", "preferir", "poder") && !isInRelativeClause(governor)
}

func rejectsConjugatedVerb(verb *syntax.Word) bool {
	link := verb.SkipBack(func(w *syntax.Word) bool {
		return w.Is("mucho") && isLikingVerb(w.Previous) && !verb.Has(tag.Finite|tag.First)
	})
	governor := link.Previous
	canBeNominal := verb.Can(tag.Noun, tag.Adjective)
	switch {
	case link.Is("que"):
		return (governor.IsFormOf("tener") || governor.Is("hay")) && !isInRelativeClause(governor)
	case link.Is("y", "o"):
		return continuesInfinitives(verb)
	case link.In("judgement") || link.Is("difícil", "fácil", "divertido"):
		copula := link.SkipBack(syntax.IsDegree)
		return copula.Is("es") && copula.StartsClause && !canBeNominal && verb.Has(tag.Third|tag.Singular) && verb.In("pastime")
	case link.Has(tag.Preposition) && canBeNominal:
		isLinked := governor.Has(tag.Verb) && governor.Lookup("infinitive_link") == link.Form
		return isLinked && !verb.In("usual_noun") && !verb.Has(tag.Plural)
	case link.Has(tag.Preposition):
		// The form table lacks many nouns, such as "soborno", and reads them only as verbs.
		return verb.In("usual_verb", "stative") && (link.Is("para", "sin", "de") || link.Is("a") && governor.Has(tag.Verb))
	case !link.Has(tag.Finite, tag.Participle) || verb.In("like_gustar") || link.Form == verb.Form:
		return false
	case isInRelativeClause(link) || link.Previous.In("object_pronoun"): // "si puedo voy"
		return false
	case link.IsFormOf("hacer"):
		return governor.In("dative") && verb.HasLemma("sentir", "reír", "sonreír", "llorar", "pensar")
	case link.IsFormOf("gustar", "encantar") && link.Has(tag.Conditional):
		return governor.Is("me", "nos") && !verb.In("reporting_verb", "impersonal") && !verb.Is("es", "son") &&
			!verb.Has(tag.Noun|tag.Plural)
	case link.IsFormOf("gustar", "encantar"):
		// Without punctuation, a new sentence often follows: "me gusta es divertido".
		return link.Has(tag.Singular) && link.Previous.In("dative") && !verb.In("stative", "reporting_verb", "impersonal") &&
			!verb.IsFormOf("ir") && (!canBeNominal || !verb.Has(tag.Plural))
	case link.In("modal") || link.Has(tag.Finite) && link.IsFormOf("decidir", "planear", "intentar"):
		isTransitive := !link.IsFormOf("poder", "soler", "deber")
		canBeObject := isTransitive && verb.Can(tag.Noun) && !verb.Is("pago")
		canBeAdverb := verb.In("adverb") || verb.In("manner") && (!verb.Is("vivo") || !verb.Next.Is("en", "con"))
		return !canBeObject && !canBeAdverb && !canFollowCompleteModal(verb) && !verb.In("stative", "reporting_verb", "impersonal")
	}
	return false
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

// checkInfinitiveLink corrects "voy estudiar" and "trato a estudiar".
func checkInfinitiveLink(governor *syntax.Word) *syntax.Fix {
	expected, next := governor.Lookup("infinitive_link"), governor.Next
	switch {
	case expected == "" || governor.IsFormOf("ser") || !takesLink(governor):
		return nil
	case next.Has(tag.Infinitive) && !next.Is("poder", "deber"):
		return governor.InsertAfter(expected)
	case !next.Next.Has(tag.Infinitive) || next.Next.Is("pesar", "partir", "ver"):
		return nil
	case next.Is("a", "de") || next.Is("para") && governor.Is("ganas"):
		return next.Replace(expected)
	}
	return nil
}

// takesLink reports whether the infinitive after governor certainly depends on it.
func takesLink(governor *syntax.Word) bool {
	switch {
	case governor.Is("antes", "después"): // "quiero comer y después dormir"
		opensList := func(w *syntax.Word) bool { return w.Has(tag.Infinitive) || w.In("takes_infinitive") }
		return governor.FindBefore(12, opensList) == nil && !governor.Previous.Is(",", "y")
	case governor.IsFormOf("ayudar", "enseñar"): // The infinitive is the subject in "me ayuda hablar".
		return !governor.Has(tag.Finite|tag.Third|tag.Singular) || findSubject(governor) != nil
	case governor.IsFormOf("tener"):
		return hasSubjectPosition(governor) && !isInRelativeClause(governor) && !governor.Next.Next.Is("comer", "beber", "cenar")
	case governor.Is("va") && governor.Next.Is("de"), // "la cosa va de memorizar"
		governor.IsFormOf("ir") && governor.Has(tag.Enclitic): // "debo irme dormir es importante"
		return false
	case governor.Is("ganas", "oportunidad"):
		return governor.SkipBack(isModifier).IsFormOf("tener")
	}
	return governor.Has(tag.Verb) || governor.SkipBack(syntax.IsDegree).IsFormOf("estar")
}

// checkExtraLink corrects "quiero a comer" and "es importante de estudiar".
func checkExtraLink(link *syntax.Word) *syntax.Fix {
	infinitive := link.Next
	isSetPhrase := infinitive.Is("pesar", "partir") || infinitive.Is("ver") && infinitive.Next.Is("si", "qué")
	if !link.Is("a", "de", "que", "para") || !infinitive.Has(tag.Infinitive) || isSetPhrase || !isExtraLink(link) {
		return nil
	}
	return link.Delete()
}

func isExtraLink(link *syntax.Word) bool {
	governor := link.Previous
	hasObject := isInRelativeClause(governor) || governor.Previous.In("object_pronoun") || governor.Previous.Is("se")
	hasPronoun := isClitic(governor.Previous) || governor.Has(tag.Enclitic)
	switch {
	case governor.In("judgement"): // "Es imposible de creer" is correct.
		copula := governor.SkipBack(syntax.IsDegree)
		return copula.IsFormOf("ser") && copula.StartsClause && link.Is("a", "de") && !governor.Is("imposible", "bueno")
	case !governor.Has(tag.Verb) || governor.Has(tag.Participle) || hasObject:
		return false
	case link.Is("para"):
		return governor.IsFormOf("necesitar") && governor.Has(tag.First) && hasSubjectPosition(governor) && !hasPronoun
	case link.Is("de") && governor.IsFormOf("deber", "querer", "necesitar"):
		return false
	case governor.IsFormOf("decidir"):
		return !hasPronoun && !link.Is("que")
	case governor.IsFormOf("esperar"):
		return link.Is("que")
	}
	return governor.In("modal") || governor.IsFormOf("gustar", "encantar", "intentar")
}

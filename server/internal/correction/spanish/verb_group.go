package spanish

import (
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
	if verb.IsFormOf("estar") && verb.Next.Has(tag.Infinitive) && (hasPersonalSubject(verb) || verb.Has(tag.Participle)) {
		return verb.Next.Replace(verb.Next.Inflect(tag.Gerund))
	}
	if !verb.IsFormOf("ir") && verb.Next.Has(tag.Gerund) && (hasPersonalSubject(verb) || verb.Next.IsFormOf("llover")) {
		return verb.Replace(verb.InflectLemma("estar"))
	}
	return nil
}

// checkInfinitive corrects "puedo pago", "me gusta nadando" and "para aprendiendo".
func checkInfinitive(verb *syntax.Word) *syntax.Fix {
	isGerund := verb.Has(tag.Gerund) && !verb.Has(tag.Enclitic)
	isConjugated := (verb.Can(tag.Present) || verb.Is("vaya", "haga")) && isLikelyVerb(verb) && verb.Has(tag.Verb, tag.Noun, tag.Adjective)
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
	// A gerund cannot be a subject.
	if copula := gerund.SkipForward(isSkipped); gerund.StartsClause && copula.Is("es") {
		return findComplement(copula).Has(tag.Adjective) && findComplement(copula).EndsPhrase() || copula.Next.In("possessive", "indefinite")
	}
	if governor.Has(tag.Preposition) {
		return governor.Is("para", "sin", "por", "de", "a", "al", "sobre", "en")
	}
	return governor.IsFormOf("gustar", "encantar", "preferir", "poder") && !isInRelativeClause(governor)
}

func rejectsConjugatedVerb(verb *syntax.Word) bool {
	link, governor := verb.Previous, verb.Previous.Previous
	canBeNominal := verb.Can(tag.Noun, tag.Adjective)
	switch {
	case link.Is("que"):
		return (governor.IsFormOf("tener") || governor.Is("hay")) && !isInRelativeClause(governor)
	case link.Has(tag.Preposition) && canBeNominal:
		return governor.Has(tag.Verb) && governor.Lookup("infinitive_link") == link.Form && !verb.In("usual_noun") && !verb.Has(tag.Plural)
	case link.Has(tag.Preposition):
		// The form table lacks many nouns, such as "soborno", and reads them only as verbs.
		return verb.In("usual_verb", "stative") && (link.Is("para", "sin", "de") || link.Is("a") && governor.Has(tag.Verb))
	case !link.Has(tag.Finite, tag.Participle) || isInRelativeClause(link) || link.Previous.In("object_pronoun") || verb.In("like_gustar") || link.Form == verb.Form:
		return false
	case link.IsFormOf("gustar", "encantar"):
		// Without punctuation, a new sentence often follows: "me gusta es divertido".
		return link.Has(tag.Singular) && link.Previous.In("dative") && !verb.In("stative", "reporting_verb", "impersonal") &&
			!verb.IsFormOf("ir") && (!canBeNominal || !verb.Has(tag.Plural))
	case link.In("modal"):
		isTransitive := !link.IsFormOf("poder", "soler", "deber")
		startsSentence := verb.In("stative", "reporting_verb", "impersonal") || link.Previous.Is("no", "sí", "te", "se") && !verb.Has(tag.Third)
		return !startsSentence && !(isTransitive && verb.Can(tag.Noun) && !verb.Is("pago")) && !verb.In("adverb") && (!verb.In("manner") || verb.Is("vivo") && verb.Next.Is("en", "con"))
	}
	return false
}

// checkMissingLink corrects "voy estudiar" and "tengo trabajar".
func checkMissingLink(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.Next.Has(tag.Infinitive) || verb.Next.Is("poder", "deber") && verb.IsFormOf("tener") || verb.IsFormOf("ser") {
		return nil
	}
	// The infinitive can be the subject: "me ayuda hablar".
	isSubjectNext := verb.IsFormOf("ayudar", "enseñar") && verb.Has(tag.Finite|tag.Third|tag.Singular) && findSubject(verb) == nil
	if isSubjectNext || verb.IsFormOf("tener") && (isInRelativeClause(verb) || !hasSubjectPosition(verb)) {
		return nil
	}
	return verb.InsertAfter(verb.Lookup("infinitive_link"))
}

// checkExtraLink corrects "quiero a comer" and "es importante de estudiar".
func checkExtraLink(link *syntax.Word) *syntax.Fix {
	governor, infinitive := link.Previous, link.Next
	if !link.Is("a", "de", "que", "para") || !infinitive.Has(tag.Infinitive) || infinitive.Is("pesar", "partir") || link.Is("a") && infinitive.Is("ver") && infinitive.Next.Is("si", "qué") {
		return nil
	}
	var isExtra bool
	switch copula := governor.SkipBack(syntax.IsDegree); {
	case governor.In("judgement"):
		isExtra = copula.IsFormOf("ser") && copula.StartsClause && link.Is("a", "de") && !governor.Is("imposible", "bueno")
	case !governor.Has(tag.Verb) || governor.Has(tag.Participle) || isInRelativeClause(governor) || governor.Previous.In("object_pronoun") || governor.Previous.Is("se"):
	case link.Is("para"):
		isExtra = governor.IsFormOf("necesitar") && !governor.Has(tag.Second) && hasSubjectPosition(governor) && !isClitic(governor.Previous)
	case link.Is("de") && governor.IsFormOf("deber", "querer", "necesitar"):
	default:
		isExtra = governor.In("modal") || governor.IsFormOf("gustar", "encantar", "intentar") ||
			governor.IsFormOf("decidir") && !isClitic(governor.Previous) && !link.Is("que") && !governor.Has(tag.Enclitic) || governor.IsFormOf("esperar") && link.Is("que")
	}
	if !isExtra {
		return nil
	}
	return link.Delete()
}

// checkInfinitivePronoun corrects "quiero te decir" and "para ayudar me".
func checkInfinitivePronoun(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Infinitive) || verb.Has(tag.Enclitic) {
		return nil
	}
	before, after := verb.Previous, verb.Next
	isGoverned := before.Previous.In("modal") || before.Previous.Is("para", "a", "de", "gusta", "encanta")
	if (before.In("dative") || before.In("object_pronoun") && !verb.Can(tag.Noun)) && isGoverned {
		return syntax.ReplaceRange(before, verb, verb.Form+before.Form)
	}
	if after.Is("me", "nos", "le", "les") && after.Next.Has(tag.Boundary, tag.Preposition, tag.Conjunction) {
		return syntax.ReplaceRange(verb, after, verb.Form+after.Form)
	}
	return nil
}

// checkMissingQue corrects "creo es bueno".
func checkMissingQue(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite) || !verb.IsFormOf("creer", "pensar") && !verb.Is("espero", "sabía") || !verb.Has(tag.First) {
		return nil
	}
	if isInRelativeClause(verb) || isClitic(verb.Previous) || verb.Previous.Is("no", "eso") || !hasSubjectPosition(verb) {
		return nil
	}
	next := verb.SkipForward(func(w *syntax.Word) bool {
		return isClitic(w) || w.In("negation", "possessive", "article") || w.In("subject") && !w.Is("yo") || w.Has(tag.Noun) && isDeterminer(w.Previous)
	})
	if !next.Has(tag.Finite) || next.Is("acerca") || next.Previous.In("clitic") && next.Previous != verb.Next || next.Can(tag.PresentSubjunctive, tag.PastSubjunctive) {
		return nil
	}
	return verb.InsertAfter("que")
}

// checkPersonalA corrects "visito mi abuela".
func checkPersonalA(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.In("personal_object") || verb.Has(tag.Enclitic) || verb.Has(tag.Participle) && !verb.Previous.IsFormOf("haber") {
		return nil
	}
	auxiliary := verb.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Verb) && !w.Next.Has(tag.Finite) || w.Is("a") }).Next
	if isClitic(auxiliary.Previous) && !auxiliary.In("like_gustar") || verb.Previous.Is("al") {
		return nil
	}
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("mucho") })
	head := first
	if first.In("possessive") || first.In("article") && !first.In("indefinite") {
		head = first.SkipForward(isModifier)
	}
	isPerson := head != first && head.Has(tag.Noun) && (head.In("person") && !head.In("nationality") || head.Is("familia") && first.In("possessive")) || head.In("personal_pronoun", "first_name")
	if verb.IsFormOf("ayudar") {
		isPerson = isPerson || head.Is("gente", "personas", "otros", "niños")
	}
	canBeSubject := auxiliary.Has(tag.Finite) && auxiliary.AgreesWith(tag.Third|head.Get(tag.Number)) && findSubject(auxiliary) == nil
	following := head.SkipForward(func(w *syntax.Word) bool { return isMidAdverb(w) || isClitic(w) || w.Has(tag.Adjective) })
	if !isPerson || canBeSubject || following.Has(tag.Finite) || following.Is("y") && following.Next.Is("yo") {
		return nil
	}
	return first.InsertBefore("a")
}

// checkDoubleNegative corrects "entiendo nada" and "no tengo algo".
func checkDoubleNegative(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite) || verb.Has(tag.Third) && !verb.Is("hay") {
		return nil
	}
	object := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("a") })
	if verb.Previous.Is("no") && object.In("negative_word") && object.Next.Is(".") {
		return object.Replace(object.Lookup("negative_word"))
	}
	opener := verb.SkipBack(isSubjectPronoun)
	if object.Is("nada", "nadie", "ningún", "ninguna") && !object.Next.Is("más", "menos") && opener.Is("", ".", "pero", "porque") {
		return verb.InsertBefore("no")
	}
	return nil
}

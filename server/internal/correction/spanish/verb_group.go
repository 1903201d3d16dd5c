package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPerfectParticiple corrects "he comer" and "ha llegada".
func checkPerfectParticiple(verb *syntax.Word) *syntax.Fix {
	if !verb.Previous.In("perfect_auxiliary") || !verb.Has(tag.Verb) || verb.Has(tag.Enclitic) {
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

// checkInfinitiveLink corrects "voy estudiar" and "trato a estudiar".
func checkInfinitiveLink(governor *syntax.Word) *syntax.Fix {
	expected, next := governor.Lookup("infinitive_link"), governor.Next
	switch {
	case expected == "" || governor.IsFormOf("ser") || !takesLink(governor):
		return nil
	case next.Has(tag.Infinitive) && !next.Is("poder", "deber") && !canStartSubject(next):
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
	case governor.In("motion") && governor.Next.Is("de"): // "volvió de pescar"
		return false
	case governor.IsFormOf("ir") && governor.Has(tag.Enclitic): // "debo irme dormir es importante"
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
	case governor.In("evaluation"):
		copula := governor.SkipBack(syntax.IsDegree)
		takesDe := !governor.In("judgement") || governor.Is("imposible", "bueno") // "es difícil de creer"
		return copula.IsFormOf("ser") && findGroupStart(copula).StartsClause && (link.Is("a") || link.Is("de") && !takesDe)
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
	return governor.In("modal", "intention", "rejects_gerund")
}

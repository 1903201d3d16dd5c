package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// hasPersonalSubject reports whether the verb is certainly about a person.
func hasPersonalSubject(verb *syntax.Word) bool {
	if governor := verb.Previous; verb.Has(tag.Infinitive) {
		return governor.In("modal") && hasPersonalSubject(governor) || isLikingVerb(governor)
	} else if !verb.Has(tag.Finite) {
		return false
	}
	s := findSubject(verb)
	return !verb.Has(tag.Third) || s != nil && s.isPerson()
}

func findComplement(copula *syntax.Word) *syntax.Word {
	return copula.SkipForward(func(w *syntax.Word) bool {
		return w.In("degree", "mid_adverb") || w.Is("un") && w.Next.Is("poco")
	})
}

// checkStateWithSer corrects "soy cansado" and "soy bien".
func checkStateWithSer(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.IsFormOf("ser") || verb.Has(tag.Participle) || verb.Is("sé") {
		return nil
	}
	complement := findComplement(verb)
	// "Fue" can be a passive or a form of "ir": "fue ocupado", "fue bien".
	if verb.IsFormOf("ir") && !(complement.In("state") && complement.Previous.In("degree")) {
		return nil
	}
	s := findSubject(verb)
	var isState bool
	switch {
	case complement.Is("de"):
		isState = complement.Next.Is("acuerdo", "vacaciones", "viaje", "pie") && hasPersonalSubject(verb)
	case complement.Is("bien", "mal"):
		isState = (verb.Has(tag.Finite) || verb.Previous.Is("a")) && (s == nil || s.isPerson()) && complement.EndsPhrase() && !complement.Next.Can(tag.Adjective) && !complement.Previous.Is("más") && !complement.Next.Is("tarde", "temprano")
	case !complement.EndsPhrase() && !complement.Next.Is("de") || complement.Next.Is("por") && verb.Has(tag.Third):
	case complement.In("state"):
		isState = hasPersonalSubject(verb) || complement.IsFormOf("contento", "enfermo", "emocionado", "enojado", "estresado", "preocupado")
	case complement.In("thing_state"):
		isState = s != nil && verb.Has(tag.Present) && s.head.In("place", "thing")
	case complement.In("mood"):
		isTemporary := complement.Next.Is("hoy", "ahora", "porque") || findGroupStart(verb).SkipBack(isSubjectPronoun).Is("hoy", "ahora")
		isState = hasPersonalSubject(verb) && (isTemporary || complement.IsFormOf("listo") && complement.Next.Is("para") && complement.Previous == verb)
	}
	if !isState {
		return nil
	}
	return verb.Replace(verb.InflectLemma("estar"))
}

func isSubjectPronoun(w *syntax.Word) bool {
	return w.In("subject")
}

// checkLocationWithSer corrects "el hotel es en el centro". An event takes "ser", so the subject must be known.
func checkLocationWithSer(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite, tag.Infinitive) || !verb.IsFormOf("ser") || verb.Has(tag.Past) {
		return nil
	}
	complement := findComplement(verb)
	noun := complement.SkipForward(isModifier)
	if verb.Previous.Is("dónde", "donde") && verb.Previous.StartsClause && isDeterminer(complement) && noun.In("place", "thing", "person") {
		return verb.Replace(verb.InflectLemma("estar"))
	}
	s := findSubject(verb)
	isLocatable := hasPersonalSubject(verb) || s != nil && s.head.In("place", "thing") || verb.Previous.In("region") && verb.Previous.StartsClause
	isLocation := complement.In("location") || complement.Is("en") && noun.In("place", "region") ||
		complement.Is("a", "al") && noun.Is("derecha", "izquierda", "lado", "aire") || complement.Is("con") && noun.In("person", "collective") && !verb.Has(tag.Finite|tag.Third)
	isDistance := s == nil && complement.Is("cerca", "lejos") && complement.Next.Is("de", "del") && complement.Next.Next.In("possessive")
	if isLocatable && isLocation && !isInRelativeClause(verb) || isDistance {
		return verb.Replace(verb.InflectLemma("estar"))
	}
	return nil
}

// checkIdentityWithEstar corrects "estoy estudiante" and "está muy inteligente".
func checkIdentityWithEstar(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite, tag.Infinitive) || !verb.IsFormOf("estar") {
		return nil
	}
	complement := findComplement(verb)
	noun := complement.SkipForward(isModifier)
	var isIdentity bool
	switch {
	case complement.Is("de"):
		isIdentity = noun.In("region") || noun.Is("estados")
	case complement.In("indefinite", "possessive"):
		isEvaluation := findGroupStart(verb).Previous.Is("", ".") && complement.In("indefinite") && complement.Next.In("prenominal") && noun.EndsClause()
		isIdentity = isEvaluation || noun.In("person") && hasPersonalSubject(verb) && !isInRelativeClause(verb)
	default:
		isIdentity = complement.In("job", "nationality", "trait") && !complement.Next.Has(tag.Noun, tag.Participle)
	}
	if !isIdentity {
		return nil
	}
	return verb.Replace(verb.InflectLemma("ser"))
}

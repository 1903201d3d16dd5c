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
	return copula.SkipForward(func(w *syntax.Word) bool { return isDegreeWord(w) || w.In("mid_adverb") })
}

// checkStateWithSer corrects "soy cansado" and "soy bien".
func checkStateWithSer(verb *syntax.Word) *syntax.Fix {
	canBePassive := verb.Has(tag.Participle) && verb.Next.Can(tag.Participle)
	if !verb.Has(tag.Verb) || !verb.IsFormOf("ser") || canBePassive || verb.Is("sé") || !describesState(verb) {
		return nil
	}
	return verb.Replace(verb.InflectLemma("estar"))
}

func describesState(verb *syntax.Word) bool {
	s, complement := findSubject(verb), findComplement(verb)
	next := complement.Next
	switch {
	case verb.IsFormOf("ir") && (!complement.In("state") || !complement.Previous.In("degree")):
		// "Fue" can be a passive or a form of "ir": "fue ocupado", "fue bien".
		return false
	case complement.Is("de"):
		return next.In("state_after_de") && hasPersonalSubject(verb)
	case complement.Is("bien", "mal"):
		isDegree := !complement.EndsPhrase() || next.Can(tag.Adjective, tag.Participle) || next.Is("tarde") ||
			complement.Previous.Is("más")
		finite := findFiniteVerb(verb)
		isAboutSkill := findGroupStart(finite).Previous.In("language") // "mi español es mal"
		return !isDegree && !isAboutSkill && finite.Has(tag.Finite) &&
			(hasPersonalSubject(finite) || findGroupStart(finite).StartsClause)
	case complement.Is("juntos", "juntas"):
		return complement.EndsPhrase()
	case next.Has(tag.Preposition) && next.Is(complement.Lookup("state_preposition")) && !next.Next.Is("sí", "mí", "si"):
		return !next.Next.Has(tag.Infinitive) || hasPersonalSubject(verb)
	case !complement.EndsPhrase() && !next.Is("de"), next.Is("por") && verb.Has(tag.Third) && !next.Next.Is("que"):
		return false
	case complement.In("state"):
		return hasPersonalSubject(verb) || complement.In("personal_state")
	case complement.In("thing_state"):
		return s != nil && verb.Has(tag.Present, tag.Imperfect) && s.head.In("place", "thing")
	case complement.In("mood") && hasPersonalSubject(verb):
		isReady := complement.IsFormOf("listo") && next.Is("para") && complement.Previous == verb
		isOwnSadness := complement.IsFormOf("triste") && !verb.Has(tag.Third)
		return isReady || isOwnSadness || next.In("occasion") || next.Is("porque") || findClauseOpener(verb).In("occasion")
	}
	return false
}

func isSubjectPronoun(w *syntax.Word) bool {
	return w.In("subject")
}

// checkLocationWithSer corrects "el hotel es en el centro". An event takes "ser", so the subject must be known.
func checkLocationWithSer(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite, tag.Infinitive) || !verb.IsFormOf("ser") || verb.IsFormOf("ir") {
		return nil
	}
	s, complement := findSubject(verb), findComplement(verb)
	noun := complement.SkipForward(isModifier)
	asksWhere := verb.Previous.Is("dónde", "donde") && verb.Previous.StartsClause &&
		isDeterminer(complement) && noun.In("place", "thing", "person")
	isDistance := s == nil && complement.Is("cerca", "lejos") && noun.Is("de") && noun.Next.In("possessive")
	isPeriod := findClauseOpener(verb).Is("cuando") && verb.Has(tag.Imperfect) && (s == nil || s.isPerson()) // "cuando era en…"
	isRegion := verb.Previous.In("region") && verb.Previous.StartsClause
	isLocatable := isPeriod || (isRegion || hasConcreteSubject(verb)) && !canLackObject(verb)
	if !asksWhere && !isDistance && (!isLocatable || !describesLocation(verb)) {
		return nil
	}
	return verb.Replace(verb.InflectLemma("estar"))
}

func describesLocation(verb *syntax.Word) bool {
	complement := findComplement(verb)
	noun := complement.SkipForward(isModifier)
	switch complement.Form {
	case "con":
		return noun.In("person", "collective") && !verb.Has(tag.Finite|tag.Third)
	case "en":
		return noun.In("place", "region", "setting")
	case "a", "al":
		return noun.In("position")
	}
	return complement.In("location") && !complement.Next.In("article")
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
	case canStartSubject(complement) && !complement.In("indefinite"): // "en qué año estamos mi hermana lo sabe"
	case complement.Is("de"):
		isIdentity = noun.In("region") || noun.Is("estados")
	case verb.Previous.In("preference"):
		isIdentity = complement.Has(tag.Determiner, tag.Noun, tag.Infinitive) && !noun.In("time_noun", "adverbial_noun")
	case complement.In("indefinite", "possessive") && !complement.Next.Is("de"):
		isDescribed := complement.In("indefinite") && complement.Next.In("prenominal")
		isEvaluation := isDescribed && findGroupStart(verb).StartsSentence() && noun.EndsClause()
		hasOwnSubject := findSubject(verb) != nil || !verb.Has(tag.Finite|tag.Third)
		isIdentity = isEvaluation || noun.In("person") && hasPersonalSubject(verb) && !isInRelativeClause(verb) ||
			complement.In("indefinite") && noun.In("classifier", "person") && hasOwnSubject
	case complement.In("relation"):
		isIdentity = complement.Has(tag.Plural) && verb.Has(tag.Plural) && complement.EndsPhrase()
	case complement.Is("uno", "una") && complement.Next.Is("de"):
		isIdentity = findSubject(verb) != nil
	case complement.In("young") && complement.EndsPhrase():
		isIdentity = findClauseOpener(verb).Is("cuando") && complement.IsFormOf("joven", "niño", "adolescente")
	default:
		isIdentity = complement.In("job", "nationality", "trait") && !complement.Next.Has(tag.Noun, tag.Participle)
	}
	if !isIdentity {
		return nil
	}
	return verb.Replace(verb.InflectLemma("ser"))
}

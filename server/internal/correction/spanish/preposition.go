package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPersonalA corrects "visito mi abuela".
func checkPersonalA(verb *syntax.Word) *syntax.Fix {
	isAdjective := verb.Has(tag.Participle) && !verb.Previous.IsFormOf("haber")
	if !verb.Has(tag.Verb) || verb.Is("quieras", "quieres") || !verb.In("personal_object") || verb.Has(tag.Enclitic) ||
		isAdjective {
		return nil
	}
	auxiliary := verb.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Verb) && !w.Next.Has(tag.Finite) || w.Is("a") }).Next
	if isClitic(auxiliary.Previous) && !auxiliary.In("like_gustar") || verb.Previous.Is("al") {
		return nil
	}
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("mucho") })
	head := first
	takesAnyPerson := verb.In("always_personal_object") && first.Has(tag.Determiner, tag.Adjective) ||
		verb.IsFormOf("conocer") && verb.Has(tag.Past) && first.Is("un", "una")
	if takesAnyPerson || first.In("possessive", "demonstrative") || first.IsFormOf("todo") ||
		first.In("article") && !first.In("indefinite") {
		head = first.SkipForward(isModifier)
	}
	isPersonalNoun := head.In("person") && !head.In("nationality") || head.Is("familia") && first.In("possessive")
	isPerson := head != first && head.Has(tag.Noun) && isPersonalNoun || head.Is("nadie") || head.In("first_name")
	if verb.IsFormOf("ayudar") {
		isPerson = isPerson || head.In("people_in_general")
	}
	lacksSubject := auxiliary.Has(tag.Finite) && !auxiliary.In("like_gustar") && findSubject(auxiliary) == nil
	canBeSubject := lacksSubject && auxiliary.AgreesWith(tag.Third|head.Get(tag.Number))
	canBeNextSubject := canStartSubject(first) || head.Next.Is("y") && head.Next.Next.Is("yo")
	if !isPerson || canBeSubject || canBeNextSubject {
		return nil
	}
	return first.InsertBefore("a")
}

// checkDestination corrects "viajé España" and "voy en la playa".
func checkDestination(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.In("motion") ||
		verb.IsFormOf("ser") && (!verb.Is("fui", "fuimos") || verb.Next.In("indefinite")) {
		return nil
	}
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("en") })
	head := first.Previous.SkipForward(isModifier)
	isPlace := head.In("region") ||
		head.In("place", "event") && first != head && !first.Has(tag.Preposition) && !first.IsFormOf("todo")
	// The place is the subject in "¿cómo va la escuela?".
	canBeSubject := verb.Has(tag.Finite|tag.Third) && findSubject(verb) == nil && !verb.Has(tag.Conditional) ||
		!verb.Has(tag.Finite) && findFiniteVerb(verb).Has(tag.Finite|tag.Third) && !hasPersonalSubject(findFiniteVerb(verb))
	switch {
	case !isPlace || canBeSubject || head.Next.Has(tag.Finite) || canStartSubject(first) || canLackObject(findFiniteVerb(verb)) ||
		verb.Previous.Is("al"):
		return nil
	case first == verb.Next:
		return verb.InsertAfter("a")
	case verb.IsFormOf("ir", "llegar") && !verb.Previous.In("dative") && !head.Is("lugar", "sitio"): // "ir en tu lugar"
		return verb.Next.Replace("a")
	}
	return nil
}

// checkLocation corrects "trabajo a un restaurante": "a" marks a destination, and "en" a location.
func checkLocation(preposition *syntax.Word) *syntax.Fix {
	if !preposition.Is("a", "al") {
		return nil
	}
	noun := preposition.SkipForward(isModifier)
	verb := preposition.SkipBack(func(w *syntax.Word) bool { return w.Is("mucho", "juntos", "juntas") })
	// "Vivo a dos casas" is a distance, and "ceno a las siete" a time.
	isMeasure := preposition.Next.Has(tag.Numeral) || preposition.Next.Next.Has(tag.Numeral) || noun.IsFormOf("puerta")
	// In "voy a comer a un restaurante", the destination belongs to the first verb.
	takesDestination := func(w *syntax.Word) bool { return w.In("motion", "personal_object") || w.IsFormOf("salir") }
	followsMotion := verb.FindBefore(6, takesDestination) != nil
	if !noun.In("place", "region") || isMeasure || !verb.Has(tag.Verb) || !verb.In("stationary") ||
		verb.Has(tag.Infinitive) && (followsMotion || verb.Previous.Is("a")) {
		return nil
	}
	if preposition.Is("al") {
		return preposition.Replace("en el")
	}
	return preposition.Replace("en")
}

// checkDuration corrects "vivimos allí para dos años", but not the plan in "una habitación para dos noches".
func checkDuration(preposition *syntax.Word) *syntax.Fix {
	if !preposition.Is("para") {
		return nil
	}
	noun := preposition.SkipForward(func(w *syntax.Word) bool {
		return w.Has(tag.Numeral) || w.In("approximate_count")
	})
	verb := preposition.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb) && !w.In("indefinite") })
	if noun == preposition.Next || !noun.In("duration") && !noun.Is("tiempo") || !verb.In("stationary", "pastime") ||
		verb.In("provision") && !verb.Is("estado") {
		return nil
	}
	return preposition.Replace("por")
}

// checkPrepositionAfter excludes the subject that follows its verb in "asistió mucha gente".
func checkPrepositionAfter(governor *syntax.Word) *syntax.Fix {
	if governor.IsFormOf("asistir") {
		if noun := governor.SkipForward(isModifier); noun.In("person", "collective", "partitive") || noun.Is("público", "número") {
			return nil
		}
	}
	return syntax.CheckPrepositionAfter(governor)
}

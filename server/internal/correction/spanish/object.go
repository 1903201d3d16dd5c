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
	takesAnyPerson := verb.IsFormOf("ayudar", "invitar", "abrazar", "saludar", "apoyar") && first.Has(tag.Determiner, tag.Adjective)
	if takesAnyPerson || first.In("possessive", "demonstrative") || first.IsFormOf("todo") ||
		first.In("article") && !first.In("indefinite") {
		head = first.SkipForward(isModifier)
	}
	isPersonalNoun := head.In("person") && !head.In("nationality") || head.Is("familia") && first.In("possessive")
	isPerson := head != first && head.Has(tag.Noun) && isPersonalNoun || head.In("personal_pronoun", "first_name")
	if verb.IsFormOf("ayudar") {
		isPerson = isPerson || head.Is("gente", "personas", "otros", "niños")
	}
	lacksSubject := auxiliary.Has(tag.Finite) && findSubject(auxiliary) == nil
	canBeSubject := lacksSubject && auxiliary.AgreesWith(tag.Third|head.Get(tag.Number))
	following := head.SkipForward(func(w *syntax.Word) bool { return isMidAdverb(w) || isClitic(w) || w.Has(tag.Adjective) })
	if !isPerson || canBeSubject || following.Has(tag.Finite) || following.Is("y") && following.Next.Is("yo") {
		return nil
	}
	return first.InsertBefore("a")
}

// checkPronounPosition corrects "ella ayuda me", "quiero te decir" and "para ayudar me".
func checkPronounPosition(verb *syntax.Word) *syntax.Fix {
	if clitic := verb.Next; verb.Has(tag.Finite) && hasSubjectPosition(verb) && !isClitic(verb.Previous) {
		lacksVerb := clitic.Is("me", "nos") && !clitic.Next.Can(tag.Verb, tag.Pronoun, tag.Name, tag.Noun)
		endsSentence := clitic.In("clitic", "object_pronoun") && clitic.Next.Is(".") && verb.Has(tag.First)
		if lacksVerb || endsSentence {
			return syntax.ReplaceRange(verb, clitic, clitic.Form, verb.Form)
		}
	}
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

// checkMissingQue corrects "creo es bueno" and "piensan soy alto".
func checkMissingQue(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite) || !verb.In("takes_clause") || verb.Has(tag.Second) || verb.Is("sé", "espera", "espere") {
		return nil
	}
	if isInRelativeClause(verb) || isClitic(verb.Previous) || verb.Previous.Is("no", "eso") || !hasSubjectPosition(verb) {
		return nil
	}
	next := verb.SkipForward(func(w *syntax.Word) bool {
		isSubject := w.In("subject") && !w.Is("yo") || w.Has(tag.Noun) && isDeterminer(w.Previous)
		return isSubject || isClitic(w) || w.In("negation", "possessive", "article", "demonstrative")
	})
	// The noun can be the object: "sabía la verdad no nos dijo".
	canFollowObject := verb.Next.Has(tag.Determiner) && (!verb.IsFormOf("creer", "pensar") || next.Previous.In("clitic"))
	// Formal Spanish omits "que" before a subjunctive: "espero le guste".
	if !next.Has(tag.Finite) || next.Is("acerca", "hace") || canFollowObject ||
		next.Can(tag.PresentSubjunctive, tag.PastSubjunctive) {
		return nil
	}
	return verb.InsertAfter("que")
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

// checkStressedObject corrects "ella ayuda a mí": a stressed pronoun cannot be the only object.
func checkStressedObject(verb *syntax.Word) *syntax.Fix {
	pronoun := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("a") })
	isStressed := pronoun.Is("mí", "ti") || pronoun.Is("mi") && !canFollowDeterminer(pronoun.Next)
	if !verb.In("personal_object") || !isStressed || verb.Has(tag.Enclitic) || pronoun.Next.Is("y", "o", "mismo", "misma") {
		return nil
	}
	clitic := pronoun.Lookup("clitic_form")
	hasClitic := verb.FindBefore(4, func(w *syntax.Word) bool { return isClitic(w) || w.Has(tag.Enclitic) }) != nil
	switch {
	case hasClitic:
		return nil
	case verb.Has(tag.Finite):
		return syntax.ReplaceRange(verb, pronoun, clitic, verb.Form)
	case verb.Has(tag.Infinitive):
		return syntax.ReplaceRange(verb, pronoun, verb.Form+clitic)
	}
	return nil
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
	case !isPlace || canBeSubject || head.Next.Has(tag.Finite) || verb.Previous.Is("al"):
		return nil
	case first == verb.Next:
		return verb.InsertAfter("a")
	case verb.IsFormOf("ir", "llegar") && !verb.Previous.In("dative") && !head.Is("lugar", "sitio"): // "ir en tu lugar"
		return verb.Next.Replace("a")
	}
	return nil
}

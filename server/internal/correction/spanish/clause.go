package spanish

import (
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkMissingQue corrects "creo es bueno", "piensan soy alto" and "tengo un perro se llama Max".
func checkMissingQue(verb *syntax.Word) *syntax.Fix {
	if lacksRelativePronoun(verb) {
		return findGroupStart(verb).InsertBefore("que")
	}
	if !verb.Has(tag.Finite) || !verb.In("takes_clause") || verb.Has(tag.Second, tag.PresentSubjunctive) || verb.Is("sé", "espera") {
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
	if object.In("negative_object") && !object.Next.Is("más", "menos") && opener.Is("", ".", "pero", "porque") {
		return verb.InsertBefore("no")
	}
	return nil
}

// lacksRelativePronoun covers "tengo un perro se llama Max" and "otra comida me gusta es la pizza".
func lacksRelativePronoun(verb *syntax.Word) bool {
	isNaming := verb.Is("llama", "llaman", "llamaba") && verb.Previous.Is("se")
	if !isNaming && (!isLikingVerb(verb) || !verb.Previous.In("dative")) {
		return false
	}
	s := findNominal(findGroupStart(verb).Previous)
	switch {
	case s == nil || !s.head.Has(tag.Noun):
		return false
	case isNaming:
		// "Tengo un perro. Se llama Max." has the same words.
		return isPunctuated(verb) && s.first.In("indefinite") && s.first.Previous.Has(tag.Verb, tag.Preposition)
	}
	return s.first.StartsClause && !s.first.In("possessive", "demonstrative") && findTheme(verb).Is("es", "son") &&
		findTheme(verb).Next.Has(tag.Determiner, tag.Name, tag.Noun, tag.Infinitive)
}

var (
	iSoundPattern = regexp.MustCompile(`^h?[ií][^aeouáéóú]`)
	oSoundPattern = regexp.MustCompile(`^h?[oó].`)
)

// checkConjunctionSound corrects "español y inglés" and "siete o ocho".
func checkConjunctionSound(w *syntax.Word) *syntax.Fix {
	switch {
	case w.Previous.Has(tag.Boundary) || w.Next.Has(tag.Name) && !w.Next.In("region"):
		return nil
	case w.Is("y") && iSoundPattern.MatchString(w.Next.Form):
		return w.Replace("e")
	case w.Is("o") && oSoundPattern.MatchString(w.Next.Form):
		return w.Replace("u")
	}
	return nil
}

package spanish

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// getReflexivePronoun returns "" when the verb's person is uncertain, as in "levantaba" without a subject.
func getReflexivePronoun(verb *syntax.Word) string {
	tags := verb.Get(tag.Person | tag.Number)
	if s := findSubject(verb); s != nil {
		tags &= s.tags
	}
	return map[tag.Set]string{
		tag.First | tag.Singular: "me", tag.Second | tag.Singular: "te", tag.Third | tag.Singular: "se",
		tag.First | tag.Plural: "nos", tag.Third | tag.Plural: "se",
	}[tags]
}

// findControllingPronoun returns the pronoun for whoever performs an infinitive: "me" in "voy a ducharme".
func findControllingPronoun(infinitive *syntax.Word) string {
	governor := infinitive.Previous
	isLink := governor.Is("a", "que") && governor.Previous.In("linked_auxiliary")
	if isLink {
		governor = governor.Previous
	} else if isLikingVerb(governor) {
		return governor.Previous.Lookup("reflexive_form")
	} else if governor.Is("para", "sin", "y") || governor.Previous.Is("antes", "después") {
		return findEarlierFirstPerson(governor)
	} else if !governor.In("modal") {
		return ""
	}
	if !governor.Has(tag.Finite) || isClitic(governor.Previous) {
		return ""
	}
	return getReflexivePronoun(governor)
}

// findEarlierFirstPerson returns "me" for "leo para …", when no other person is named in between.
func findEarlierFirstPerson(link *syntax.Word) string {
	verb := link.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite) && !w.In("indefinite", "relative") })
	if isLikingVerb(verb) && verb.Previous.Is("me", "nos") {
		return verb.Previous.Form
	}
	if !verb.Has(tag.Finite) || verb.Get(tag.Person) != tag.First || isInRelativeClause(verb) {
		return ""
	}
	return getReflexivePronoun(verb)
}

// checkMissingReflexive corrects "levanto a las seis" and "quiero relajar".
func checkMissingReflexive(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || verb.Has(tag.Enclitic) || isClitic(verb.Previous) || !isUsedReflexively(verb) {
		return nil
	}
	if verb.Has(tag.Infinitive) {
		if pronoun := findControllingPronoun(verb); pronoun != "" {
			return verb.Replace(verb.Form + pronoun)
		}
	}
	finite := verb
	if verb.Has(tag.Gerund) && isCopula(verb.Previous) || isPerfectParticiple(verb) {
		finite = verb.Previous
	}
	if finite.Has(tag.Finite) && !isClitic(finite.Previous) && hasPersonalSubject(finite) && !isInRelativeClause(finite) {
		return finite.InsertBefore(getReflexivePronoun(finite))
	}
	return nil
}

// isUsedReflexively reports whether the verb lacks the object that it would need without a pronoun.
func isUsedReflexively(verb *syntax.Word) bool {
	next := verb.SkipForward(func(w *syntax.Word) bool { return w.In("degree") || w.Is("mucho", "temprano", "tarde") })
	switch {
	case verb.IsFormOf("sentir"):
		isGraded := next.Previous.In("degree") && next.Has(tag.Adjective) && !next.Can(tag.Noun)
		return (next.In("feeling") || isGraded || next.Is("bien", "mal", "mejor")) && next.EndsPhrase()
	case verb.IsFormOf("llamar"):
		return verb.Has(tag.Present) && next.Has(tag.Name) && (next.EndsClause() || next.Next.Has(tag.Name))
	case verb.Lookup("reflexive_preposition") != "":
		return next.Is(verb.Lookup("reflexive_preposition"))
	case verb.IsFormOf("poner"):
		return next.In("feeling") && next.EndsClause()
	case verb.IsFormOf("llevar"):
		return next.Is("bien", "mal") && (next.Next.Is("con") || next.EndsClause())
	case verb.Is("conocimos"):
		return next.Is("en", "cuando", "hace") &&
			verb.SkipForward(func(w *syntax.Word) bool { return !w.Is("a", "al") }).Has(tag.Boundary)
	case verb.IsFormOf("dar"):
		return next.Is("cuenta") && (next.Next.Is("que") || next.Next.Next.Is("que"))
	case verb.IsFormOf("quedar"): // "Quedamos en el hotel" arranges a meeting.
		return next.Is("en") && (next.Next.Is("casa") && next.Next.EndsPhrase() || next.Next.Is("un") && next.Next.Next.Is("hotel"))
	}
	hasPersonalObject := next.Is("a", "al") && !next.Next.Is("las") && !verb.IsFormOf("mudar")
	return verb.In("reflexive") && next.Previous.EndsPhrase() && !next.Has(tag.Adverb) && !hasPersonalObject
}

// checkReflexiveAgreement corrects "yo se llamo" and "vamos a relajarse".
func checkReflexiveAgreement(verb *syntax.Word) *syntax.Fix {
	if stem, found := strings.CutSuffix(verb.Form, "se"); found && verb.Has(tag.Infinitive) {
		if pronoun := findControllingPronoun(verb); pronoun != "" {
			return verb.Replace(stem + pronoun)
		}
	}
	// "Se" can also be "sé" without its accent: "no se tengo que pensar".
	isCertainClitic := verb.Previous.Is("se") && (verb.Has(tag.Plural) || findGroupStart(verb).Previous.Is("yo"))
	if isCertainClitic && verb.In("often_reflexive") && verb.Has(tag.Finite) && !verb.Has(tag.Third) {
		return verb.Previous.Replace(getReflexivePronoun(verb))
	}
	return nil
}

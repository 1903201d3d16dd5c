package english

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPrepositionBefore corrects "in the internet", from the table preposition_before.
func checkPrepositionBefore(noun *syntax.Word) *syntax.Fix {
	expected, mistaken := noun.LookupChoice("preposition_before")
	preposition := noun.SkipBack(func(w *syntax.Word) bool { return w.In("article", "possessive") || w.Is("this") })
	if !slices.Contains(mistaken, preposition.Form) || !noun.EndsPhrase() || preposition.Previous.In("governs_preposition") {
		return nil
	}
	if preposition.Is("at") && preposition.FindBefore(4, func(w *syntax.Word) bool { return w.HasLemma("look") }) != nil {
		return nil
	}
	return preposition.Replace(expected)
}

// checkPrepositionAfter corrects "listen music", but not "I wasn't listening look at me".
func checkPrepositionAfter(governor *syntax.Word) *syntax.Fix {
	fix, next := syntax.CheckPrepositionAfter(governor), governor.Next
	if fix == nil || startsStatement(next) || canHaveObject(next) || next.In("plain_verb") {
		return nil
	}
	return fix
}

// checkPrepositionAfterNoun corrects "the reason of this", from the table preposition_after_noun.
func checkPrepositionAfterNoun(noun *syntax.Word) *syntax.Fix {
	expected, mistaken := noun.LookupChoice("preposition_after_noun")
	preposition, first := noun.Next, noun.Next.Next
	hasComplement := first.Has(tag.Determiner, tag.Pronoun) && !first.In("time_determiner") || first.In("region") || first.Is("people")
	if !slices.Contains(mistaken, preposition.Form) || !noun.Has(tag.Noun) || !hasComplement {
		return nil
	}
	return preposition.Replace(expected)
}

// checkExtraPreposition corrects "discuss about it" and "contact with me", from the table direct_object.
func checkExtraPreposition(governor *syntax.Word) *syntax.Fix {
	preposition := governor.Next
	if !preposition.Has(tag.Preposition) || !preposition.Is(strings.Fields(governor.Lookup("direct_object"))...) {
		return nil
	}
	isVerb := (governor.Has(tag.Verb) && isPredicateVerb(governor) || governor.Previous.Is("please")) &&
		!governor.Previous.Is("and") && !isInRelativeClause(governor)
	object := preposition.Next
	hasObject := object.Has(tag.Determiner, tag.Noun, tag.Name, tag.Pronoun, tag.Adjective, tag.Gerund) && !object.Is("course")
	if !isVerb && !governor.Is("near", "despite") || !hasObject {
		return nil
	}
	return preposition.Delete()
}

// checkPrepositionBeforeTime corrects "in next week", "on last Sunday" and "in this morning".
func checkPrepositionBeforeTime(preposition *syntax.Word) *syntax.Fix {
	if !preposition.Is("in", "on", "at") {
		return nil
	}
	determiner, noun := preposition.Next, preposition.Next.Next
	isRelative := determiner.In("time_determiner") || determiner.Is("these") && noun.Is("days") ||
		determiner.Is("this") && !noun.Is("day", "night", "hour", "minute")
	if !isRelative || !noun.In("time_noun", "month") || noun.Is("time", "minute") || !noun.EndsPhrase() ||
		noun.Next.Has(tag.Finite) {
		return nil
	}
	// After a verb or its pronoun, the word can be a particle: "check in next week", "what's on this weekend".
	governor := preposition.Previous
	endsPhrase := governor.Has(tag.Noun, tag.Name) || governor.In("object", "usual_adjective") ||
		governor.Is("here", "there", "home")
	if !preposition.StartsClause && (!endsPhrase || hasParticleVerb(preposition)) {
		return nil
	}
	return preposition.Delete()
}

func hasParticleVerb(particle *syntax.Word) bool {
	return particle.FindBefore(4, func(w *syntax.Word) bool { return w.In("takes_particle") }) != nil
}

// checkDestination corrects "I went the park", "go school" and "he took me a restaurant".
func checkDestination(verb *syntax.Word) *syntax.Fix {
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("back") })
	isMotion := verb.IsFormOf("go", "come", "commute") || verb.IsFormOf("move", "return", "travel", "fly") && first.In("region")
	if verb.IsFormOf("take", "invite") && first.In("object") && !first.Is("her", "it") {
		isMotion, first = true, first.Next
	}
	if !isMotion || !verb.Has(tag.Verb) || !isPredicateVerb(verb) && !verb.Is("going") || !startsPlace(first) {
		return nil
	}
	return first.Previous.InsertAfter("to")
}

// checkLocation corrects "I live a small town" and "we stayed a hotel", from the table location_preposition.
func checkLocation(verb *syntax.Word) *syntax.Fix {
	preposition := verb.Lookup("location_preposition")
	if preposition != "" && endsPlaceQuestion(verb) {
		return verb.InsertAfter(preposition)
	}
	if preposition == "" || !verb.Has(tag.Verb) || !isPredicateVerb(verb) && !verb.Is("born") || !startsPlace(verb.Next) {
		return nil
	}
	if verb.Next.Has(tag.Noun) && verb.Previous.Has(tag.Noun) { // "the work area"
		return nil
	}
	if verb.Next.In("region") {
		return verb.InsertAfter("in")
	}
	return verb.InsertAfter(preposition)
}

// endsPlaceQuestion covers "which city do you live", but not "in which city do you live".
func endsPlaceQuestion(verb *syntax.Word) bool {
	auxiliary := findAuxiliary(verb)
	noun := auxiliary.Previous
	return verb.EndsSentence() && auxiliary.In("do", "be") && verb.Previous.In("subject") && noun.In("place", "institution") &&
		noun.Previous.Is("which", "what") && !noun.Previous.Previous.Can(tag.Preposition)
}

// startsPlace reports whether a noun phrase at first names a place, and is not the subject of the next clause.
func startsPlace(first *syntax.Word) bool {
	head := findPhraseHead(first)
	if head == nil || !head.EndsPhrase() || precedesFiniteVerb(head) || first.In("time_determiner") ||
		first.Is("any", "some") || first.Can(tag.Infinitive) && first != head {
		return false
	}
	if first == head {
		return head.In("region", "local_place", "institution") || head.Is("bed") || head.In("place") && !head.Can(tag.Verb, tag.Plural)
	}
	return isPlace(head) || first.Has(tag.Determiner) && head.Is("movie", "movies", "class")
}

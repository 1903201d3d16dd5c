package english

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPrepositionBefore corrects "in the internet", from the table preposition_before.
func checkPrepositionBefore(noun *syntax.Word) *syntax.Fix {
	expected, mistaken := noun.LookupPreposition("preposition_before")
	preposition := noun.SkipBack(func(w *syntax.Word) bool { return w.In("article", "possessive") })
	if !slices.Contains(mistaken, preposition.Form) || !noun.EndsPhrase() || preposition.Previous.In("governs_preposition") {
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

// checkDestination corrects "I went the park" and "go school".
func checkDestination(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.IsFormOf("go", "come") || !isPredicateVerb(verb) {
		return nil
	}
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("back") })
	head := findPhraseHead(first)
	if head == nil || !head.EndsPhrase() || precedesFiniteVerb(head) || first.In("time_determiner") {
		return nil
	}
	isBare := first == head && (head.In("region", "local_place") || head.Is("school", "bed", "church", "university", "college"))
	if !isBare &&
		(!first.Has(tag.Determiner) || !head.In("place") && !head.Is("school", "university", "movie", "movies", "country")) {
		return nil
	}
	return first.Previous.InsertAfter("to")
}

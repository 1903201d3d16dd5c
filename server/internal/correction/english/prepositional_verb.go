package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPrepositionalVerb corrects "she smiled me" and "I am waiting the results", from the tables
// preposition_to_person and preposition_to_thing.
func checkPrepositionalVerb(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) && !verb.Previous.Is("let's") {
		return nil
	}
	toPerson, toThing := verb.Lookup("preposition_to_person"), verb.Lookup("preposition_to_thing")
	// "I think my sister" can be a whole answer.
	if toPerson == "" && toThing == "" || !isPredicateVerb(verb) && !isCommand(verb) ||
		verb.In("reporting_verb") && !isDeliberate(verb) {
		return nil
	}
	switch object := findObject(verb); {
	case object == nil || verb.IsFormOf("look") && object.IsFormOf("movie", "film"): // The expected verb is "watch".
		return nil
	case object.In("person") || object.In("object") && !object.Is("it") || object.Is("other", "others"):
		return verb.InsertAfter(toPerson)
	}
	return verb.InsertAfter(toThing)
}

// isDeliberate covers "I am thinking", "I need to think" and "I often think".
func isDeliberate(verb *syntax.Word) bool {
	return verb.Has(tag.Gerund) || verb.Previous.Is("to", "must", "should") || verb.Previous.In("frequency")
}

// findObject returns the head of the phrase after verb, or nil when that phrase can be an adverbial or the next subject.
func findObject(verb *syntax.Word) *syntax.Word {
	first := verb.Next
	head := findPhraseHead(first)
	switch {
	case first.Is("each") && first.Next.Is("other"):
		return first.Next
	case first.Is("me", "him", "us", "them", "others"), first.Is("it") && first.EndsPhrase() && !first.SkipForward(isMidAdverb).Can(tag.Finite):
		head = first
	case head == nil && (first.In("object") || first.Is("something")) && (first.EndsSentence() || first.Next.In("connector")):
		head = first
	case head == nil || head.Has(tag.Name) || head.Previous.In("time_determiner") || head.Previous.Is("same", "other") ||
		first.In("relative", "quantifier"):
		return nil
	case head.In("time_noun", "adverbial_noun", "partitive") || head.Previous.In("time_noun") || precedesFiniteVerb(head) || head.SkipForward(isMidAdverb).Can(tag.Finite):
		return nil
	case isCommand(verb) && !head.EndsSentence() && !verb.Previous.Is("please"): // "wait the bus for London"
		return nil
	case !first.Has(tag.Determiner) && !head.In("person", "experience") && !verb.In("never_transitive"): // "talk business", "look fun"
		return nil
	}
	if head.Next.In("particle") || head.SkipForward(syntax.IsAdverb).Is("in") && verb.IsFormOf("look", "stare") { // "look me in the eye"
		return nil
	}
	return head
}

package english

import (
	"cmp"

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
	case verb.IsFormOf("speak") && object.Is("them"): // "Them" can be languages.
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

// findObject returns the head of the phrase after verb, or nil when the verb can stand before that phrase without a preposition.
func findObject(verb *syntax.Word) *syntax.Word {
	head := cmp.Or(findPronounObject(verb.Next), findNounObject(verb))
	if head == nil || head.Next.In("particle") { // "look it up"
		return nil
	}
	if verb.IsFormOf("look", "stare") && head.SkipForward(syntax.IsAdverb).Is("in") { // "look me in the eye"
		return nil
	}
	return head
}

// findPronounObject excludes a pronoun that can be the next subject.
func findPronounObject(first *syntax.Word) *syntax.Word {
	switch {
	case first.Is("each") && first.Next.Is("other"):
		return first.Next
	case first.Is("me", "him", "us", "them", "others"),
		first.Is("it") && first.EndsPhrase() && !first.SkipForward(isMidAdverb).Can(tag.Finite),
		first.Is("you", "her", "something") && (first.EndsSentence() || first.Next.In("connector")):
		return first
	}
	return nil
}

// findNounObject excludes an adverbial, a predicate and the next subject.
func findNounObject(verb *syntax.Word) *syntax.Word {
	first := verb.Next
	head := findPhraseHead(first)
	switch {
	case head == nil || head.Has(tag.Name) || first.In("relative", "quantifier") || first.Clitic != "":
		return nil
	case head.In("time_noun", "adverbial_noun", "partitive"), head.Previous.In("time_noun", "time_determiner", "adverbial_noun"),
		first.Next.Is("same", "other"): // "wait a minute", "look the other way"
		return nil
	case canPrecedeVerb(head) && !head.Next.Is("to"), head.SkipForward(isMidAdverb).Can(tag.Finite),
		verb.StartsClause && (!head.EndsSentence() || head.In("person") ||
			first.In("indefinite")): // "look the bus is here", "listen my son"
		return nil
	case first.Has(tag.Adjective) && verb.In("linking_verb"),
		!first.Has(tag.Determiner) && !head.In("person", "experience") && !verb.In("never_transitive"): // "look fun", "talk business"
		return nil
	}
	return head
}

package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkDefiniteArticle corrects "I like main character", "movie was great" and "thanks for suggestion".
func checkDefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	switch {
	case noun.Is("one") && noun.Previous.Is("same", "main", "first", "second", "third", "last"):
		first = noun.Previous
	case first == nil || !noun.In("countable", "definite_noun", "part") && !first.Is("same", "most"):
		return nil
	case noun.In("time_noun") && !first.Is("same", "whole") && !first.Previous.Is("during"): // "last week"
		return nil
	}
	if !hasDefiniteModifier(first, noun) && !isDefiniteInContext(first, noun) {
		return nil
	}
	return first.InsertBefore("the")
}

func isSubjectPosition(first *syntax.Word) bool {
	before := first.Previous
	followsOpening := first.StartsClause && (before.In("opening_noun", "opening_adverb") && !before.Is("especially") || before.Is("if", "when"))
	return before.Is("because", "but", "think") || before.Is("and", "so") && before.StartsSentence() || followsOpening ||
		before.Has(tag.Boundary, tag.Interjection) && !before.Is(",") && !before.Previous.In("abbreviation")
}

func isObjectPosition(first *syntax.Word) bool {
	before := first.Previous
	return before.Has(tag.Preposition) || before.Has(tag.Verb) && !before.Has(tag.Participle, tag.Gerund)
}

// hasDefiniteModifier covers "same", "main", "first", "last" and superlatives.
func hasDefiniteModifier(first, noun *syntax.Word) bool {
	switch {
	case first.Is("most"):
		return first.Next.Has(tag.Adjective) && (first.Previous.In("be") || first.Previous.Is("of"))
	case !first.In("definite_modifier") && !first.Has(tag.Superlative), first.Next.Has(tag.Determiner):
		return false
	case noun.Is("thing", "name", "person", "trip", "place", "prize", "century"), first.Is("first", "second", "third") && first.Next != noun: // "first thing tomorrow"
		return false
	case first.Is("best") && (first.Previous.Is("for", "of") || first.Previous.In("liking")) && !first.Previous.Previous.Is("one"),
		first.Is("same") && first.StartsSentence() && !precedesFiniteVerb(noun): // "the Oscar for best actor", "same problem here"
		return false
	case noun.In("also_mass") && !first.Is("same", "main"): // "first class"
		return first.Previous.In("be") && first.Has(tag.Superlative)
	}
	return isSubjectPosition(first) || isObjectPosition(first.SkipBack(isMidAdverb).Next)
}

func isDefiniteInContext(first, noun *syntax.Word) bool {
	governor, next := first.Previous, noun.Next
	switch {
	case noun.In("definite_noun") && first == noun:
		isKind := governor.Is("of") && (governor.Previous.In("partitive") || !noun.Is("internet", "world"))
		isPredicate := governor.In("be") && !noun.Is("weekend")
		isObject := isObjectPosition(noun) && !governor.Is("as") && !governor.In("have") && !isKind && !isPredicate && !isSetPhrase(noun)
		return isObject || isSubjectPosition(noun) && next.Has(tag.Finite) || governor.Previous.Is("because", "beginning", "who")
	case isSubjectPosition(first):
		return isDefiniteSubject(first, noun)
	case noun.In("part") && first == noun && next.Is("of"):
		return isObjectPosition(noun) && !governor.Is("in", "on", "as", "of", "by", "out") && !governor.In("be") && !noun.In("person")
	case noun.In("also_mass", "partitive") &&
		!noun.In("local_place"), noun.Is("hospital", "market"), noun.Previous.Has(tag.Adjective):
		return false
	case governor.In("be"):
		return governor.Previous.Is("where") || governor.Previous.Is("what", "how") && next.Is("of", "about")
	case governor.Has(tag.Verb):
		return isPredicateVerb(governor) &&
			(governor.In("takes_definite_article") || governor.In("liking") && governor.Has(tag.Past))
	case governor.Is("of"):
		return governor.Previous.In("part") || governor.Previous.In("person") && noun.In("place", "two_numbers")
	case governor.Is("after", "before", "during"):
		return noun.In("event")
	case governor.Is("on") && governor.Previous.IsFormOf("depend"):
		return !noun.In("usually_plural")
	case governor.Is("to"):
		return governor.SkipBack(syntax.IsAdverb).In("motion") && noun.In("local_place") &&
			(!noun.Can(tag.Verb) || noun.EndsClause())
	case governor.Is("in", "at", "on", "for", "near", "from") && !isSetPhrase(noun):
		if governor.Is("for") {
			return governor.Previous.Is("thanks", "you")
		}
		return (noun.In("local_place") && !governor.Previous.IsFormOf("work") || noun.In("surface", "event") && governor.Is("in", "on")) && first == noun
	}
	return false
}

// isDefiniteSubject covers "cat is on the bed" and "price of the ticket was high".
func isDefiniteSubject(first, noun *syntax.Word) bool {
	verb := noun.SkipForward(isMidAdverb)
	if noun.In("part") && verb.Is("of") {
		return precedesFiniteVerb(verb)
	}
	isSpecific := isAlwaysCountable(noun) && !noun.In("relation") && !noun.Is("apology") || noun.Is("reason", "room", "taste")
	isSingularVerb := verb.Is("is", "was", "has", "doesn't", "isn't", "wasn't") || verb.Has(tag.Past) && verb.In("usual_verb")
	isPlainNoun := first == noun && (!noun.CanBeIn("usual_verb") || verb.In("be")) ||
		first.Next == noun && (first.In("origin") || first.Has(tag.Noun) && !first.Can(tag.Verb))
	return isSpecific && isPlainNoun && isSingularVerb && !verb.Is("were") && !verb.Next.In("subject")
}

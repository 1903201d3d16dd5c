package english

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkDefiniteArticle corrects "I like main character", "movie was great" and "thanks for suggestion".
func checkDefiniteArticle(noun *syntax.Word) *syntax.Fix {
	if lacksArticleBeforeModifier(noun) {
		return noun.InsertBefore("the")
	}
	first := findBarePhrase(noun)
	switch {
	case noun.Is("one", "ones") && noun.Previous.In("definite_modifier") && !noun.Previous.Is("most"):
		first = noun.Previous
	case first == nil || !noun.In("countable", "definite_noun", "part") && !first.Is("most"):
		return nil
	case noun.In("time_noun") && !first.Previous.Is("during") && !noun.Next.Is("of"), // "last week"
		first.Is("last", "next") && first.Next.In("time_noun") && first.Next != noun,
		first.Previous.In("cardinal"),                   // "the forty first president"
		first.Previous.Is("from") && noun.Next.Is("to"), // "from floor to ceiling"
		first.Previous.Is("to") && first.Previous.Previous.Previous.Is("from"),
		first.Previous.Is("let's"), first.Previous.Is("to") && first.Previous.Previous.In("have", "takes_to"): // "I have to ground you"
		return nil
	}
	if !hasDefiniteModifier(first, noun) && !isDefiniteInContext(first, noun) {
		return nil
	}
	return first.InsertBefore("the")
}

// lacksArticleBeforeModifier covers "same things", "whole day" and "for last three years", with a noun of any class.
func lacksArticleBeforeModifier(modifier *syntax.Word) bool {
	previous := modifier.SkipBack(isMidAdverb)
	if modifier.Is("last", "past", "next", "first") {
		return previous.Is("for", "in", "during", "over") && (modifier.Next.In("cardinal") || modifier.Next.Is("few")) &&
			modifier.Next.Next.In("duration")
	}
	if !modifier.Is("same", "latest", "whole") || previous.Can(tag.Determiner) && !previous.Is("that") ||
		previous.In("degree", "connector") {
		return false
	}
	head := findPhraseHead(modifier.Next)
	if head == nil || modifier.Is("whole") {
		return head != nil && head.In("time_noun", "definite_noun") && getNumber(head) == tag.Singular && !previous.Has(tag.Numeral)
	}
	return previous.Has(tag.Verb, tag.Preposition) || precedesFiniteVerb(head)
}

// hasDefiniteModifier covers "same", "main", "first", "last" and superlatives.
func hasDefiniteModifier(first, noun *syntax.Word) bool {
	switch {
	case first.Is("most"):
		return first.Next.Has(tag.Adjective) && (first.Previous.In("be") || first.Previous.Is("of") ||
			isAlwaysCountable(noun) && isSubjectPosition(first))
	case !first.In("definite_modifier") && !first.Has(tag.Superlative), first.Next.Has(tag.Determiner):
		return false
	case noun.In("bare_after_ordinal") && !noun.Next.In("nominative"),
		first.Is("first", "second", "third") && first.Next != noun:
		return false
	case first.Is("best") && (first.Previous.Is("for", "of") || first.Previous.In("liking")) && !first.Previous.Previous.Is("one"),
		first.Is("same"): // "the Oscar for best actor", "same problem here"
		return false
	case noun.In("also_mass") && !first.Is("main"): // "first class"
		isSubject := isSubjectPosition(first) && noun.Next.Is("is", "was") && !noun.In("time_noun")
		return first.Previous.In("be") && first.Has(tag.Superlative) || isSubject || noun.Next.Is("of")
	}
	return isSubjectPosition(first) || isObjectPosition(first.SkipBack(isMidAdverb).Next)
}

func isDefiniteInContext(first, noun *syntax.Word) bool {
	governor, next := first.Previous, noun.Next
	switch {
	case noun.In("definite_noun") && first == noun:
		isKind := governor.Is("of") && (governor.Previous.In("partitive") || !noun.Is("internet", "world"))
		isPredicate := governor.In("be") && !noun.Is("weekend")
		isObject := isObjectPosition(noun) && !governor.Is("as") && !governor.In("have") && !isKind && !isPredicate &&
			!isSetPhrase(noun)
		return isObject || noun.StartsClause && next.Has(tag.Finite) && !noun.Previous.Previous.Has(tag.Noun) ||
			governor.Previous.Is("because", "beginning", "who")
	case isSubjectPosition(first):
		return isDefiniteSubject(first, noun)
	case noun.In("part") && first == noun && next.Is("of"), noun.Is("difference") && first == noun && next.Is("between"):
		return isObjectPosition(noun) && !governor.In("compound_preposition") && !governor.In("be") && !noun.In("person")
	case followsThanks(governor) && first == noun && noun.Is("conversation", "chat", "talk", "explanation"):
		return true
	case noun.In("also_mass", "partitive") && !noun.In("local_place"),
		noun.Is("hospital", "market"), noun.Previous.Has(tag.Adjective):
		return false
	case governor.In("be"):
		return governor.Previous.Is("where") || governor.Previous.Is("what", "how") && next.Is("of", "about")
	case governor.Has(tag.Verb):
		return isPredicateVerb(governor) && !isSetPhrase(noun) &&
			(governor.In("takes_definite_article") || governor.In("liking") && governor.Has(tag.Past))
	}
	return !isSetPhrase(noun) && isDefiniteAfterPreposition(first, noun)
}

func isDefiniteAfterPreposition(first, noun *syntax.Word) bool {
	preposition := first.Previous
	governor := preposition.Previous
	switch {
	case preposition.Is("of"):
		return governor.In("part") && !governor.Is("title") || governor.In("person") && noun.In("place", "two_numbers")
	case preposition.Is("after", "before", "during"):
		return noun.In("event")
	case preposition.Is("on") && governor.IsFormOf("depend"):
		return !noun.In("usually_plural")
	case preposition.Is("to"):
		return preposition.SkipBack(syntax.IsAdverb).In("motion") && noun.In("local_place") &&
			(!noun.Can(tag.Verb) || noun.EndsClause())
	case preposition.Is("for"):
		return governor.Is("you") || followsThanks(preposition)
	}
	isLocalPlace := preposition.In("place_preposition") && noun.In("local_place") && !governor.IsFormOf("work")
	isLocated := preposition.In("position_preposition") && noun.In("location_noun", "event")
	return first == noun && (isLocalPlace || isLocated)
}

// isDefiniteSubject covers "cat is on the bed" and "price of the ticket was high".
func isDefiniteSubject(first, noun *syntax.Word) bool {
	verb := noun.SkipForward(isMidAdverb)
	if noun.In("part") && verb.Is("of") {
		return precedesFiniteVerb(verb)
	}
	isSpecific := isAlwaysCountable(noun) && !noun.In("relation", "mostly_plural") && !noun.Is("apology", "visa") ||
		noun.Is("reason", "room", "taste")
	isSingularVerb := verb.In("singular_auxiliary") || verb.Has(tag.Past) && verb.In("usual_verb")
	isPlainNoun := first == noun && (!noun.CanBeIn("usual_verb") || verb.In("be")) ||
		first.Next == noun && (first.In("origin") || first.Has(tag.Noun) && !first.Can(tag.Verb))
	return isSpecific && isPlainNoun && isSingularVerb && !verb.Is("were") && !verb.Next.In("subject")
}

// checkExtraDefiniteArticle corrects "at the night" and "I play the tennis", from the table without_the_after.
func checkExtraDefiniteArticle(article *syntax.Word) *syntax.Fix {
	if !article.Is("the") {
		return nil
	}
	noun := article.Next
	classes := strings.Fields(article.Previous.Lookup("without_the_after"))
	// A later phrase can make the noun specific: "the breakfast at the hotel".
	if !noun.In(classes...) || !noun.EndsClause() && (!noun.In("sport") || !noun.EndsPhrase()) {
		return nil
	}
	return syntax.ReplaceRange(article, noun, syntax.JoinRange(noun, noun))
}

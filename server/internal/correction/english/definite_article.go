package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkDefiniteArticle corrects "I like main character", "movie was great" and "thanks for suggestion".
func checkDefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	switch {
	case noun.Is("one") && noun.Previous.Is("same", "main", "first", "last"):
		first = noun.Previous
	case first == nil || !noun.In("countable", "definite_noun") && !first.Is("same", "most"):
		return nil
	case noun.In("time_noun") && !first.Is("same") && !first.Previous.Is("during"): // "last week"
		return nil
	}
	if !hasDefiniteModifier(first, noun) && !isDefiniteInContext(first, noun) {
		return nil
	}
	return first.InsertBefore("the")
}

func isSubjectPosition(first *syntax.Word) bool {
	before := first.Previous
	return before.Is("because", "but", "think") ||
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
	case noun.Is("thing", "name", "person", "trip"), first.Is("first", "second", "third") && first.Next != noun: // "first thing tomorrow"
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
		isObject := isObjectPosition(noun) && !governor.Is("as", "of", "by") && !governor.In("be") && !isSetPhrase(noun)
		return isObject || isSubjectPosition(noun) && next.Has(tag.Finite) || governor.Previous.Is("because", "beginning", "who")
	case isSubjectPosition(first):
		isEvaluated := findComplement(next).Has(tag.Adjective) || next.Next.Is("that", "about")
		isSpecific := !noun.In("also_mass", "person") || noun.Is("plot", "reason", "price", "room", "view")
		return isSpecific && first == noun && next.Is("is", "was") && isEvaluated
	case noun.In("also_mass", "partitive") &&
		!noun.In("local_place"), noun.Is("hospital", "market"), noun.Previous.Has(tag.Adjective):
		return false
	case governor.In("be"):
		return governor.Previous.Is("where") || governor.Previous.Is("what", "how") && next.Is("of", "about")
	case governor.Has(tag.Verb):
		return isPredicateVerb(governor) &&
			(governor.In("takes_definite_article") || governor.In("liking") && governor.Has(tag.Past))
	case governor.Is("of"):
		return governor.Previous.In("part")
	case governor.Is("to"):
		return governor.SkipBack(syntax.IsAdverb).In("motion") && noun.In("local_place") &&
			(!noun.Can(tag.Verb) || noun.EndsClause())
	case governor.Is("in", "at", "on", "for", "near", "from") && !isSetPhrase(noun):
		if governor.Is("for") {
			return governor.Previous.Is("thanks", "you")
		}
		return noun.In("local_place") && first == noun && !governor.Previous.IsFormOf("work")
	}
	return false
}

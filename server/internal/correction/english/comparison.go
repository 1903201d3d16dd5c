package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkShortComparative corrects "more cheap" and "the most big".
func checkShortComparative(adjective *syntax.Word) *syntax.Fix {
	marker, next := adjective.Previous, adjective.Next
	if !marker.Is("more", "most") || !adjective.In("short_adjective") {
		return nil
	}
	switch {
	case next.Can(tag.Gerund, tag.Participle), // "more hard working"
		next.Is("and", "or", ",", "than") && next.Next.Has(tag.Adjective, tag.Participle): // "more sad than angry"
		return nil
	case marker.Is("most") && marker.Previous.In("article", "possessive") &&
		(!next.Has(tag.Noun|tag.Plural) || marker.Previous.Previous.Is("of")):
		return syntax.ReplaceRange(marker, adjective, adjective.Inflect(tag.Adjective|tag.Superlative))
	case marker.Is("more") && (adjective.EndsPhrase() && !adjective.Is("fat") || marker.Previous.Is("a") && isHead(next)):
		return syntax.ReplaceRange(marker, adjective, adjective.Inflect(tag.Adjective|tag.Comparative))
	}
	return nil
}

// checkMissingComparative corrects "he is tall than me".
func checkMissingComparative(adjective *syntax.Word) *syntax.Fix {
	isPositive := adjective.In("usual_adjective") && !adjective.Has(tag.Comparative) && !adjective.Is("different")
	if !adjective.Next.Is("than") || !findGovernor(adjective).In("be", "linking_verb") || adjective.Previous.In("degree") ||
		!isPositive {
		return nil
	}
	isComparative := func(w *syntax.Word) bool { return w.Is("more", "less", "rather") || w.Can(tag.Comparative) }
	if adjective.FindBefore(maxClauseLength, isComparative) != nil {
		return nil
	}
	return adjective.Replace(cmp.Or(adjective.Inflect(tag.Comparative), "more "+adjective.Form))
}

// checkThan corrects "it is cheaper that mine" and "I like tea more then coffee".
func checkThan(link *syntax.Word) *syntax.Fix {
	if !link.Is("that", "then") {
		return nil
	}
	adjective, first := link.Previous, link.Next
	isComparative := adjective.Can(tag.Comparative) && !adjective.Is("later", "earlier") || adjective.Is("more", "less") ||
		adjective.Can(tag.Adjective) && adjective.Previous.Is("more", "less")
	last := cmp.Or(findPhraseHead(first), first)
	isStandard := last.Has(tag.Noun, tag.Name) || last.In("object", "possessive_pronoun") || last.Is("before", "usual", "ever")
	isDeterminer := link.Is("that") && last == first && isSingularHead(last) && !last.In("uncountable") // "better that way"
	if !isComparative || !isStandard || isDeterminer || !last.EndsClause() || canPrecedeVerb(link) || last.Next.Is("and", ",") {
		return nil
	}
	return link.Replace("than")
}

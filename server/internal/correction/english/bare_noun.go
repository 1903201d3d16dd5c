package english

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// findBarePhrase returns the first word of a singular noun's phrase when it has no article or possessive, or nil.
func findBarePhrase(noun *syntax.Word) *syntax.Word {
	isVerb := noun.Can(tag.Gerund) && noun.Next.In("object") || noun.Can(tag.Verb) && noun.Next.Is("me", "us") ||
		noun.In("plain_verb") && noun.Next.Is("to") && noun.Next.Next.In("object")
	isInName := noun.Previous.Has(tag.Name) || noun.In("person") && noun.Next.Clitic == "'s" // "Uncle Tom's"
	isDegree := noun.Is("way") && !noun.Previous.Has(tag.Adjective, tag.Determiner)          // "way too early"
	if !isSingularHead(noun) || isVerb || isDegree || isInName || isVocative(noun) {
		return nil
	}
	first := findPhraseStart(noun)
	isInventory := (first.Previous.In("have") || first.Previous.Previous.Is("there")) && !noun.In("relation")
	if isCoordinated(noun) && (!isInventory && !hasOpinion(noun) && getNumber(noun.Next.Next) != tag.Plural || !isHead(noun.Next.Next)) {
		return nil
	}
	if first.Is("what") && first.Next.In("opinion") || first.Is("such", "quite") && first.Next.In("usual_adjective") {
		first = first.Next
	}
	if first.SkipBack(func(w *syntax.Word) bool { return isMidAdverb(w) || w.Has(tag.Verb) }).In("article") {
		return nil
	}
	hasDeterminer := first.Has(tag.Determiner, tag.Numeral, tag.Name, tag.Comparative) && !first.In("definite_modifier")
	isRepeated := noun.Next.Next.Is(noun.Form) || first == noun && noun.Previous.Previous.Is(noun.Form) // "door to door"
	isFavorite := first.In("favorite") && first.Previous.In("have")
	if hasDeterminer || noun.Previous.Is("one") || isRepeated || first.In("without_article") && !isFavorite {
		return nil
	}
	return first
}

// isVocative covers "I'm sorry man", "that's great man", "here you are officer" and "give me five mom".
func isVocative(noun *syntax.Word) bool {
	if !noun.In("vocative") {
		return false
	}
	previous := noun.Previous
	copula := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree") })
	followsRemark := copula != previous && copula.In("be") && (copula.Previous.Is("that", "it", "this") ||
		copula.Is("are") && !copula.Previous.Is("you"))
	followsFormula := previous.Is("are") && previous.Previous.Previous.Is("here", "there") ||
		previous.Is("five") && previous.Previous.Is("me")
	return followsRemark || followsFormula || previous.In("before_vocative")
}

// isSetPhrase covers "by car", "in person" and "take place".
func isSetPhrase(noun *syntax.Word) bool {
	return noun.Previous.Is("by", "per", "via") || noun.Is(strings.Fields(noun.Previous.Lookup("bare_after"))...)
}

func isAlwaysCountable(noun *syntax.Word) bool {
	return noun.In("countable") && !noun.In("also_mass")
}

// needsDeterminer reports whether the singular noun cannot stand bare, given its adjectives.
func needsDeterminer(noun *syntax.Word) bool {
	adjective := findAdjective(noun)
	isModified := adjective.Has(tag.Adjective) && !adjective.Can(tag.Determiner) &&
		(!noun.In("institution") || !adjective.In("institution_modifier")) &&
		(!noun.Is("language") || adjective.Is("foreign", "new", "second"))
	return isAlwaysCountable(noun) || hasOpinion(noun) && noun.In("described_countable") || isModified && noun.In("modified_countable")
}

// findAdjective returns the word before the noun and its noun modifiers: "nice" for "nice winter vacation".
func findAdjective(noun *syntax.Word) *syntax.Word {
	return noun.SkipBack(func(w *syntax.Word) bool {
		return w.Has(tag.Noun) && !w.Has(tag.Plural) && w.Next == noun && !w.Can(tag.Gerund) && !w.In("uncountable")
	})
}

func hasOpinion(noun *syntax.Word) bool {
	adjective := findAdjective(noun)
	isGraded := adjective.Has(tag.Adjective) && adjective.Previous.Is("very", "really") ||
		adjective.In("usual_adjective") && noun.Is("day")
	return (adjective.In("opinion") || isGraded) && !adjective.Has(tag.Superlative) && !adjective.Is("little", "much")
}

// canBeTitle covers "I watched Toy Story", which a transcript has in lower case.
func canBeTitle(verb, noun *syntax.Word) bool {
	isFavorite := verb.FindBefore(2, func(w *syntax.Word) bool { return w.Is("favorite", "favourite", "name", "title") }) != nil
	takesTitle := isFavorite || verb.In("liking", "takes_title")
	isDescribed := noun.Previous.In("opinion", "genre", "origin") || isPlainAdjective(noun.Previous) && !isFavorite ||
		noun.Is("movie", "film", "song", "novel")
	return takesTitle && noun.Previous.Has(tag.Noun, tag.Name, tag.Adjective) && !isDescribed &&
		!noun.Previous.Is("video", "computer", "tv", "new")
}

func isPlace(noun *syntax.Word) bool {
	return noun.In("place") || noun.In("institution") && noun.Previous.Has(tag.Adjective, tag.Determiner)
}

// isPlainAdjective reports whether w is an adjective that rarely begins a name or a title, unlike "green" or "central".
func isPlainAdjective(w *syntax.Word) bool {
	return w.Has(tag.Adjective) && !w.In("colour", "name_adjective") && (w.In("usual_adjective", "origin") || !w.Can(tag.Noun))
}

package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkAdjectivePosition corrects "I have a car red".
func checkAdjectivePosition(noun *syntax.Word) *syntax.Fix {
	if !noun.Previous.Is("a", "an") || !noun.In("countable") || noun.In("time_noun") {
		return nil
	}
	adjective := noun.SkipForward(func(w *syntax.Word) bool { return w.Is("very") })
	governor := noun.Previous.Previous
	// Other verbs take a result: "I painted a house red".
	isCoordinated := adjective.Next.Is("and") && adjective.Next.Next.Can(tag.Adjective)
	if !adjective.CanBeIn("usual_adjective") || !adjective.EndsClause() || isCoordinated ||
		!governor.IsFormOf("have", "be", "buy", "want", "need", "wear", "in") {
		return nil
	}
	modifiers := syntax.JoinRange(noun.Next, adjective)
	return syntax.ReplaceRange(noun.Previous, adjective, chooseArticle(noun.Next), modifiers, noun.Form)
}

// checkAdverbPosition corrects "I like very much football" and "he speaks very well English".
func checkAdverbPosition(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.In("liking") && !verb.IsFormOf("speak", "play") || isInRelativeClause(verb) {
		return nil
	}
	adverb := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("very", "so", "a") })
	head := findPhraseHead(adverb.Next)
	if adverb.Next.In("language", "sport") {
		head = adverb.Next
	}
	isAdverb := adverb.Is("lot", "well", "fluently") || adverb.Is("much") && !adverb.Previous.Is("a")
	isObject := head != nil && head.EndsPhrase() && !head.Next.Has(tag.Finite) && !head.In("time_noun")
	if !isAdverb || !isObject {
		return nil
	}
	return syntax.ReplaceRange(verb.Next, head, syntax.JoinRange(adverb.Next, head), syntax.JoinRange(verb.Next, adverb))
}

// checkMissingComparative corrects "he is tall than me".
func checkMissingComparative(adjective *syntax.Word) *syntax.Fix {
	isPositive := adjective.In("usual_adjective") && !adjective.Has(tag.Comparative) && !adjective.Is("different")
	if !adjective.Next.Is("than") || !adjective.Previous.In("be") || !isPositive {
		return nil
	}
	isComparative := func(w *syntax.Word) bool { return w.Is("more", "less", "rather") || w.Can(tag.Comparative) }
	if adjective.FindBefore(maxClauseLength, isComparative) != nil {
		return nil
	}
	return adjective.Replace(cmp.Or(adjective.Inflect(tag.Comparative), "more "+adjective.Form))
}

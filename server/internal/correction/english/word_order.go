package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkAdjectivePosition corrects "I have a car red" and "I met people very nice".
func checkAdjectivePosition(noun *syntax.Word) *syntax.Fix {
	adjective := noun.SkipForward(func(w *syntax.Word) bool { return w.Is("very") })
	if !adjective.CanBeIn("usual_adjective") || !noun.Has(tag.Noun) || !noun.In("countable") || noun.In("time_noun", "unit") {
		return nil
	}
	first := noun
	if noun.Previous.Is("a", "an") {
		first = noun.Previous
	} else if noun.Next == adjective || getNumber(noun) != tag.Plural {
		return nil
	}
	isCoordinated := adjective.Next.Is("and") && adjective.Next.Next.Can(tag.Adjective)
	if !adjective.EndsClause() || isCoordinated || !first.Previous.In("takes_no_result") || isInverted(first.Previous) {
		return nil
	}
	modifiers := syntax.JoinRange(noun.Next, adjective)
	if first == noun {
		return syntax.ReplaceRange(noun, adjective, modifiers, noun.Form)
	}
	return syntax.ReplaceRange(first, adjective, chooseArticle(noun.Next), modifiers, noun.Form)
}

// checkAdverbPosition corrects "I like very much football" and "he speaks very well English".
func checkAdverbPosition(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || !verb.In("liking") && !verb.IsFormOf("speak", "play", "miss") || isInRelativeClause(verb) {
		return nil
	}
	adverb := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("very", "so", "a") })
	if !adverb.Is("lot", "well", "fluently") && (!adverb.Is("much") || adverb.Previous.Is("a")) {
		return nil
	}
	first := adverb.Next
	head := findPhraseHead(first)
	if first.In("language", "sport") || first.EndsSentence() && (first.In("object") || first.Has(tag.Gerund)) {
		head = first
	}
	if head == nil || startsCommand(first) || startsStatement(first) || first.Is("anymore") || !head.EndsPhrase() ||
		head.Next.Has(tag.Finite) || head.In("time_noun") && !head.In("season") ||
		head.In("uncountable") && head == first && adverb.Previous.Is("so") { // "I missed so much work"
		return nil
	}
	return syntax.ReplaceRange(verb.Next, head, syntax.JoinRange(first, head), syntax.JoinRange(verb.Next, adverb))
}

// checkFrequencyPosition corrects "I watch often movies" and "I always am tired".
func checkFrequencyPosition(adverb *syntax.Word) *syntax.Fix {
	if !adverb.In("frequency") && !adverb.Is("also", "still") {
		return nil
	}
	previous, next := adverb.Previous, adverb.Next
	if previous.In("nominative") && previous.StartsClause && next.Is("am", "is", "are") && !next.EndsClause() &&
		!next.Next.In("negation", "subject") {
		return syntax.ReplaceRange(adverb, next, next.Form, adverb.Form)
	}
	isMainVerb := previous.Has(tag.Verb) && !previous.In("be", "do", "reporting_verb") && previous.Previous.In("nominative")
	precedesPredicate := previous.In("linking_verb") && findComplement(previous).Has(tag.Adjective)
	precedesPreposition := adverb.Is("always", "usually", "never") && next.Has(tag.Preposition) && (!next.Is("to") || previous.In("motion"))
	if !isMainVerb || previous.Clitic != "" || isInRelativeClause(previous) ||
		!precedesPredicate && !precedesPreposition && !startsObject(next) {
		return nil
	}
	return syntax.ReplaceRange(previous, adverb, adverb.Form, previous.Form)
}

// startsObject reports whether a noun phrase at first is neither a time nor the subject of the next clause.
func startsObject(first *syntax.Word) bool {
	head := findPhraseHead(first)
	return head != nil && !first.Can(tag.Participle) && !head.Has(tag.Name) && !first.In("time_determiner") && !precedesFiniteVerb(head)
}

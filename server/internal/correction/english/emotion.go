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

// checkEmotionAdjective corrects "I am interesting in art", "it makes me boring" and "the film was excited".
func checkEmotionAdjective(adjective *syntax.Word) *syntax.Fix {
	switch {
	case !adjective.CanBeIn("emotion"):
		return nil
	case adjective.Can(tag.Gerund) && describesPerson(adjective):
		return adjective.Replace(adjective.Inflect(tag.Verb | tag.Participle))
	case adjective.Is("interest", "excite", "amaze", "bore") && adjective.Next.In("experience") && isHead(adjective.Next),
		adjective.Is("interest") && adjective.Previous.Is("more", "most") && adjective.Previous.Previous.In("be", "article"),
		adjective.Can(tag.Participle) && describesCause(adjective):
		return adjective.Replace(adjective.Inflect(tag.Verb | tag.Gerund))
	}
	return nil
}

// findGovernor returns the word before an adjective and its adverbs.
func findGovernor(adjective *syntax.Word) *syntax.Word {
	return adjective.SkipBack(func(w *syntax.Word) bool {
		return w.In("degree", "mid_adverb") || w.Is("bit", "little") || w.Is("a") && w.Next.Is("bit", "little")
	})
}

// describesPerson excludes a person who causes the feeling: "he is boring", "am I boring you".
func describesPerson(adjective *syntax.Word) bool {
	governor := findGovernor(adjective)
	if !adjective.EndsPhrase() {
		return false
	}
	if governor.Is("me", "us") {
		return governor.Previous.IsFormOf("make")
	}
	if governor.IsFormOf("feel") && governor.Previous.Is("me", "us") {
		return !adjective.Is("amazing")
	}
	s := findSubject(governor)
	isContinuous := adjective.Is("relaxing") && governor.In("be") && !adjective.Previous.Is("very", "so")
	if s == nil || !s.isPerson() || !governor.IsFormOf("be", "feel", "get") || isContinuous || adjective.Is("amazing") {
		return false
	}
	hasCause := adjective.Next.Is("in", "about", "with") && !adjective.Next.Next.Is("that", "a", "his", "her", "their")
	isOwnFeeling := s.head.Is("i", "we") && !s.head.Previous.In("reporting_verb") && !governor.Next.Is("not")
	return hasCause || isOwnFeeling || governor.IsFormOf("feel")
}

func describesCause(adjective *syntax.Word) bool {
	if adjective.Is("relaxed") {
		return false
	}
	governor := findGovernor(adjective)
	if governor.In("article") || governor.Is("most") {
		return adjective.Next.In("experience") && isHead(adjective.Next)
	}
	s := findSubject(governor)
	isCause := s != nil && (s.head.Is("it", "this", "that") || s.head.In("experience") && !s.head.Is("class", "party"))
	isComplete := adjective.EndsClause() || adjective.Next.Is("for", "to") && adjective.Next.Next.Is("me", "watch", "read")
	return isCause && governor.IsFormOf("be", "sound") && isComplete
}

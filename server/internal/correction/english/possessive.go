package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkPossessiveDeterminer corrects "he name is Tom" and "thanks for you help".
func checkPossessiveDeterminer(pronoun *syntax.Word) *syntax.Fix {
	if !pronoun.In("possessive_form") {
		return nil
	}
	last := pronoun
	if pronoun.Next.Clitic != "" && pronoun.Next.In("be") { // "how was you're day"
		last = pronoun.Next
	}
	noun := last.SkipForward(func(w *syntax.Word) bool { return w.In("possessed_modifier") })
	isNoun := noun.Can(tag.Noun) && noun.CanBeIn("possessed") || last.Next != noun && !last.Next.Can(tag.Verb, tag.Adverb)
	if !isNoun || !isPossessivePosition(pronoun, last, noun) {
		return nil
	}
	return syntax.ReplaceRange(pronoun, last, pronoun.Lookup("possessive_form"))
}

// isPossessivePosition reports whether the words from pronoun to last can be neither a subject nor an object before noun.
func isPossessivePosition(pronoun, last, noun *syntax.Word) bool {
	governor := pronoun.Previous
	switch {
	case noun.Next.Is("is", "was"):
		return isSubjectPosition(pronoun) && (pronoun == last || !pronoun.Is("it") || noun.Is("name")) && !noun.Next.Next.In("subject")
	case pronoun.Is("i", "it") && !last.Next.In("possessed_modifier"), !noun.EndsPhrase() && !noun.Has(tag.Boundary),
		noun.CanBeIn("usual_verb") && (pronoun.In("nominative") || governor.Is("of")):
		return false
	case governor.Is("is", "was"):
		return governor.Previous.In("question_word") && !pronoun.Is("he", "she") || last.Next != noun
	case governor.Has(tag.Preposition) || governor.Is("about"):
		return (!governor.In("relative_time") || last.Next != noun) && (!noun.In("person") || pronoun.In("nominative")) &&
			!noun.Next.Has(tag.Finite)
	}
	return governor.In("liking") && !noun.In("person") && !noun.CanBeIn("usual_verb") && noun.EndsClause()
}

// checkOwnerNoun corrects "at my friend house".
func checkOwnerNoun(owner *syntax.Word) *syntax.Fix {
	noun := owner.Next
	if !owner.In("relation") || getNumber(owner) != tag.Singular || !noun.In("possessed", "place") || noun.In("person") ||
		!isSingularHead(noun) {
		return nil
	}
	first := findPhraseStart(owner)
	// After a verb, the nouns can be two objects: "I gave my friend advice".
	isOnePhrase := first.Previous.Has(tag.Preposition) && !noun.Next.Has(tag.Finite) || first.Previous.In("be") ||
		first.StartsClause && noun.Next.In("be") || first.Previous.Has(tag.Verb) && isAlwaysCountable(noun)
	if !first.In("possessive") || !isOnePhrase || first.Previous.In("takes_two_objects") {
		return nil
	}
	return owner.Replace(owner.Form + "'s")
}

// checkMissingPossessive corrects "I live with wife".
func checkMissingPossessive(noun *syntax.Word) *syntax.Fix {
	governor := noun.Previous
	if !noun.In("needs_owner") || !isHead(noun) || noun.Next.In("noun_link", "object") ||
		isCoordinated(noun) && noun.Next.Next.In("needs_owner") ||
		!governor.In("takes_known_object") {
		return nil
	}
	owner := noun.FindBefore(maxClauseLength, func(w *syntax.Word) bool { return w.StartsClause })
	if owner == nil || !owner.In("nominative") {
		return nil
	}
	return noun.InsertBefore(owner.Lookup("possessive_form"))
}

// checkItsAsSubject corrects "its animated movie" and "its two years", where no verb follows.
func checkItsAsSubject(its *syntax.Word) *syntax.Fix {
	if !its.Is("its") || !isSubjectPosition(its) || canPrecedeVerb(its.Next) {
		return nil
	}
	first := its.Next
	head := findPhraseHead(first)
	// A noun phrase can be a whole answer: "its beautiful music".
	isPredicate := first.In("degree", "mid_adverb") || first.Has(tag.Preposition) ||
		head != nil && (first.Has(tag.Adjective) && head.Is("movie", "film", "book") || first.Has(tag.Numeral) && head.In("time_noun"))
	if !isPredicate || first.Next.Is("own") {
		return nil
	}
	return its.Replace("it's")
}

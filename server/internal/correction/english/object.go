package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkMissingObject corrects "yes, I like" and "I watched yesterday".
func checkMissingObject(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || verb.Has(tag.Gerund) || !lacksObject(verb) || isInRelativeClause(verb) {
		return nil
	}
	pronoun := verb.SkipBack(func(w *syntax.Word) bool {
		return w.In("mid_adverb", "do", "have") || w.In("modal") && !w.Is("would") ||
			w.Is("to") && w.Previous.In("takes_to") || w.In("takes_to") && w.Next.Is("to")
	})
	isAsked := pronoun.Previous.In("do") && pronoun.Previous.StartsSentence()
	// The object can stand far ahead: "which film do you think I like".
	earlierObject := pronoun.FindBefore(6, func(w *syntax.Word) bool {
		isRelative := w.In("relative") && !w.Previous.In("reporting_verb")
		next := w.SkipForward(func(word *syntax.Word) bool { return word.Is("here", "there") })
		isEmbedded := w.Is("think") && startsQuestion(w.Previous.Previous)
		return isRelative || isEmbedded || w.Is("most") || (w.Has(tag.Noun) || w.Previous.In("article")) && next.In("subject")
	})
	if !pronoun.In("subject") || !pronoun.StartsClause && !isAsked || earlierObject != nil {
		return nil
	}
	return verb.InsertAfter("it")
}

func lacksObject(verb *syntax.Word) bool {
	if verb.In("needs_object") && !verb.In("liking") && verb.Next.Is("to", "for", "in", "with", "well") {
		return !verb.Can(tag.Participle) && !verb.Next.Next.Can(tag.Verb, tag.Adverb)
	}
	last := verb.SkipForward(func(w *syntax.Word) bool {
		return w.In("after_object") || w.Is("a") && w.Next.Is("lot") || w.In("time_noun") && w.Previous.Is("last")
	}).Previous
	precedesClause := last != verb && last.Next.In("nominative") ||
		last.Next.Is("and", "so") && last.Next.Next.In("subject") && last.Next.Next.SkipForward(isMidAdverb).Has(tag.Finite)
	switch {
	case !last.EndsSentence() && !last.Next.In("after_clause") && !precedesClause:
		return false
	case verb.In("needs_object"):
		return true
	case last.Is("much", "lot"): // "I have seen a lot" is complete.
		return verb.IsFormOf("miss") && last.Is("much")
	case verb.Is("seen", "watched") && last == verb: // So is "I just watched".
		return verb.Previous.In("mid_adverb", "have") && !verb.Previous.Is("just", "only")
	case verb.IsFormOf("watch", "see") || verb.Is("read") && last.Is("again"):
		return last != verb && !verb.Previous.Is("will") || last.Is("again", "later", "tonight") && !verb.Is("see")
	case verb.Is("believe", "do"):
		return verb.Previous.Is("can't", "cannot", "couldn't") && !last.Is("so")
	}
	return verb.In("usually_transitive") && verb.Has(tag.Infinitive, tag.Past) && (last != verb || !verb.Is("buy"))
}

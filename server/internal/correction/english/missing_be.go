package english

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkMissingBe corrects "she very tired", "they working", "it will difficult" and "what your name".
func checkMissingBe(complement *syntax.Word) *syntax.Fix {
	if complement.In("degree", "mid_adverb") {
		return nil
	}
	first := complement.SkipBack(func(w *syntax.Word) bool { return w.In("degree") || w.Is("not") }).Next
	before := first.SkipBack(isMidAdverb)
	switch {
	case isVerblessQuestion(before, complement), isVerblessExistential(before, complement):
		return before.InsertAfter("is")
	case lacksInfinitiveBe(before, complement):
		return complement.SkipBack(syntax.IsDegree).Next.InsertBefore("be")
	case !isPredicateAdjective(complement) && !startsPredicatePhrase(complement):
		return nil
	}
	s := findSubjectWithoutVerb(first, complement)
	switch {
	case s == nil || isQuestion(complement) || precedesFiniteVerb(complement):
		return nil
	case before.Is("that"):
		return before.InsertAfter("'s")
	}
	return before.InsertAfter(s.selectForm("am", "is", "are"))
}

// isVerblessQuestion covers "what your name" and "what the name of the film".
func isVerblessQuestion(questionWord, determiner *syntax.Word) bool {
	isAsked := questionWord.In("asks_identity") && determiner.In("possessive") ||
		questionWord.Is("what") && determiner.Is("the") && determiner.Next.In("part", "definite_modifier")
	if !isAsked || !opensSentence(questionWord) {
		return false
	}
	head := findPhraseHead(determiner)
	if head == nil {
		return false
	}
	canBeVerb := head.Can(tag.Finite) && head.Has(tag.Plural) && head.Previous.Has(tag.Noun) // "what your sister needs"
	return !canBeVerb && !canPrecedeVerb(head)
}

// isVerblessExistential covers "there a bank near here".
func isVerblessExistential(there, determiner *syntax.Word) bool {
	if !there.Is("there") || !isSubjectPosition(there) || !determiner.In("indefinite", "cardinal") {
		return false
	}
	head := findPhraseHead(determiner)
	return head != nil && !head.In("time_noun") && !canPrecedeVerb(determiner)
}

// lacksInfinitiveBe covers "it will difficult" and "I want to happy".
func lacksInfinitiveBe(governor, complement *syntax.Word) bool {
	isModal := governor.Has(tag.Modal) && hasSubject(governor)
	if !isModal && (!governor.Is("to") || !governor.Previous.IsFormOf("want", "need", "have") || isInRelativeClause(governor.Previous)) {
		return false
	}
	if complement.Is("a", "an") {
		next := complement.SkipForward(syntax.IsDegree)
		return (next.In("job") || next.In("opinion") && isModal) && !precedesFiniteVerb(complement)
	}
	return isPredicateAdjective(complement) && (isModal || complement.In("opinion", "state")) &&
		!complement.Can(tag.Infinitive, tag.Interjection) &&
		!complement.In("after_modal")
}

// isPredicateAdjective excludes a word that can be the verb itself: "he married", "I tidy my room".
func isPredicateAdjective(w *syntax.Word) bool {
	if w.Is("worth") {
		return w.Next.Has(tag.Gerund) || w.Next.Is("it")
	}
	canBePast := strings.HasSuffix(w.Form, "ed") && !w.Previous.In("degree", "negation") && !w.CanBeIn("emotion")
	isOnlyAdjective := w.Can(tag.Adjective) && !w.Can(tag.Verb, tag.Adverb, tag.Noun, tag.Determiner, tag.Pronoun)
	isPassive := w.Can(tag.Participle) && w.CanBeIn("emotion") && !w.Is("relaxed")
	isGraded := w.Can(tag.Adjective) && w.Previous.Is("very") && !w.Can(tag.Determiner, tag.Adverb)
	if canBePast || !isOnlyAdjective && !isPassive && !isGraded && !w.In("state", "opinion") {
		return false
	}
	return (w.EndsPhrase() || w.Next.Is("of", "thank")) && !w.Next.In("possessive") && !w.Next.Is("like")
}

// startsPredicatePhrase covers a gerund, a noun phrase and a prepositional phrase.
func startsPredicatePhrase(w *syntax.Word) bool {
	switch {
	case w.In("predicate_preposition"):
		return !w.Next.In("adverbial_noun", "opening_noun") && !canPrecedeVerb(w)
	case w.Has(tag.Determiner) && (w.Is("the") || w.In("possessive")):
		return !w.Previous.Is("i", "we") && !canPrecedeVerb(w)
	case w.Has(tag.Numeral):
		return w.Is("one") && w.Next.Is("of") || w.Next.Is("years") && w.Next.Next.Is("old")
	}
	return w.Is("a", "an") || w.Has(tag.Gerund) && !w.Is("being")
}

// findSubjectWithoutVerb excludes words that form one phrase with the complement: "that big", "my friend from Peru".
func findSubjectWithoutVerb(first, complement *syntax.Word) *subject {
	last := first.SkipBack(isMidAdverb)
	s := findSubject(first)
	if last.Is("that", "this") && last.StartsClause ||
		s != nil && (s.head.Has(tag.Name) && !s.first.Has(tag.Determiner) || s.head.In("collective")) {
		s = &subject{first: findPhraseStart(last), head: last, tags: tag.Third | tag.Singular}
	}
	if s == nil || s.tags&tag.Number == 0 || s.first.Previous.Is("than", "as", "about") || s.first.Previous.Has(tag.Determiner) {
		return nil
	}
	opener := s.first.SkipBack(func(w *syntax.Word) bool { return w.Is("that") })
	canBeObject := s.head.Is("it") && !complement.EndsClause() || s.head.Has(tag.Name) // "I think it important to ask"
	isReported := opener.In("reporting_verb") && opener.Next.Is("that") && opener.Next != s.first || opener.Is("think") && !canBeObject
	opensStatement := isReported || opensSentence(s.first) || opener.Is("because") || opener.Is("but", "so") && s.head.Is("it")
	if opensStatement && isStatement(s, first, complement) || s.head.In("nominative") && (opensStatement || !opener.Is(",", "and")) {
		return s
	}
	return nil
}

// isStatement reports whether a subject that can also stand alone, as an answer does, needs a verb before complement.
func isStatement(s *subject, first, complement *syntax.Word) bool {
	isDefinite := !s.head.Has(tag.Noun) || s.first.In("possessive") || s.first.Is("the", "this")
	switch {
	case s.head.Can(tag.Finite) && s.head.Previous.Has(tag.Noun, tag.Numeral) && s.head.Has(tag.Plural), // "this one looks good"
		s.head.CanBeIn("linking_verb") && s.first.Is("this"), // "this sound very good"
		s.head.In("everyone"):                                // "nothing really serious"
		return false
	case s.head.Is("it"):
		return true
	case complement.Has(tag.Gerund):
		return complement.In("activity") && s.isPerson() && s.first != s.head && !s.first.Is("a", "an") && !canPrecedeVerb(complement)
	case s.head.Is("you"): // "you okay" is a question.
		return first.Is("very") && complement.Has(tag.Adjective) || complement.Is("right", "welcome") && complement.Next.Has(tag.Boundary)
	case complement.Is("a", "an"):
		next := complement.SkipForward(syntax.IsDegree)
		return isDefinite && (next.In("opinion") || next.In("job") && s.isPerson())
	case complement.Has(tag.Determiner):
		return s.head.Is("this") && skipComplements(complement).Has(tag.Boundary)
	case !isPredicateAdjective(complement):
		return false
	case first != complement:
		return isDefinite || first.Is("very")
	case s.head.Has(tag.Noun):
		return isDefinite && s.head.In("countable", "uncountable") && complement.In("opinion", "state") &&
			!complement.Can(tag.Adverb, tag.Noun, tag.Past) &&
			!canPrecedeVerb(complement)
	}
	return s.head.Is("that", "this") && complement.In("praise") && complement.EndsClause()
}

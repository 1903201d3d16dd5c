package english

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkMissingBe corrects "she very tired", "they working", "it will difficult" and "what your name".
func checkMissingBe(complement *syntax.Word) *syntax.Fix {
	first := complement.SkipBack(func(w *syntax.Word) bool { return w.In("degree") || w.Is("not") }).Next
	before := first.SkipBack(isMidAdverb)
	if isVerblessEquation(before, complement) {
		return before.InsertAfter("is")
	}
	if before.Has(tag.Modal) && hasSubject(before) && isPredicateAdjective(complement) {
		if complement.Can(tag.Infinitive, tag.Interjection) || complement.Is("sure", "right", "best", "better", "sorry") {
			return nil
		}
		return complement.SkipBack(syntax.IsDegree).Next.InsertBefore("be")
	}
	if before.Is("to") && before.Previous.IsFormOf("want", "need", "have") && complement.In("opinion", "state") &&
		!complement.Can(tag.Infinitive) && complement.EndsPhrase() && !isInRelativeClause(before.Previous) {
		return before.InsertAfter("be")
	}
	isGerund := complement.Has(tag.Gerund) && !complement.Is("being")
	isLocation := complement.Is("at", "in") && before.In("nominative") && before.StartsSentence() &&
		skipComplements(complement).Has(tag.Boundary)
	if !isPredicateAdjective(complement) && !isGerund && !isLocation && !complement.Is("from", "a", "an") {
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

// isVerblessEquation covers "what your name" and "this my book".
func isVerblessEquation(pronoun, determiner *syntax.Word) bool {
	isAsked := pronoun.Is("what", "who", "where", "which") && determiner.In("possessive")
	isStated := pronoun.Is("this", "it", "he", "she") && (determiner.In("possessive") || determiner.Is("the"))
	if !isAsked && !isStated || !opensSentence(pronoun) {
		return false
	}
	head := findPhraseHead(determiner)
	return head != nil && head.Has(tag.Singular) && head.EndsSentence() && (isAsked || !head.Next.Is("?"))
}

// isPredicateAdjective excludes a word that can be the verb itself: "he married", "I tidy my room".
func isPredicateAdjective(w *syntax.Word) bool {
	if w.Is("worth") {
		return w.Next.Has(tag.Gerund) || w.Next.Is("it")
	}
	canBePast := strings.HasSuffix(w.Form, "ed") && !w.Previous.In("degree", "negation") && !w.CanBeIn("emotion")
	if canBePast || w.Is("relaxed") || !w.EndsPhrase() && !w.Next.Is("of") || w.Next.In("possessive") || w.Next.Is("like") {
		return false
	}
	isOnlyAdjective := w.Can(tag.Adjective) && !w.Can(tag.Verb, tag.Adverb, tag.Noun, tag.Determiner, tag.Pronoun)
	isPassive := w.Can(tag.Participle) && w.CanBeIn("emotion")
	return isOnlyAdjective || isPassive || w.In("state", "opinion")
}

// findSubjectWithoutVerb excludes words that form one phrase with the complement: "that big", "my friend from Peru".
func findSubjectWithoutVerb(first, complement *syntax.Word) *subject {
	last := first.SkipBack(isMidAdverb)
	s := findSubject(first)
	if last.Is("that", "this") && last.StartsClause || s != nil && s.head.Has(tag.Name) && !s.first.Has(tag.Determiner) {
		s = &subject{first: findPhraseStart(last), head: last, tags: tag.Third | tag.Singular}
	}
	if s == nil || s.tags&tag.Number == 0 || s.first.Previous.Is("and", "than", "as", "about") || s.first.Previous.Has(tag.Determiner) {
		return nil
	}
	isDefinite := !s.head.Has(tag.Noun) || s.first.In("possessive") || s.first.Is("the", "this")
	isOpinion := s.first.Previous.Is("think", "because") && complement.EndsClause()
	isInProgress := complement.Has(tag.Gerund) && complement.In("activity") && s.isPerson() && s.first != s.head &&
		!s.first.Is("a", "an") && !hasLaterVerb(complement)
	isRemark := (isOpinion || opensSentence(s.first)) &&
		(isInProgress || (isDefinite || first.Is("very")) && isEvaluation(s, first, complement))
	if isRemark || s.head.In("nominative") && !s.first.Previous.Is(",") {
		return s
	}
	return nil
}

func isEvaluation(s *subject, first, complement *syntax.Word) bool {
	switch {
	case s.head.Can(tag.Finite) && s.head.Previous.Has(tag.Noun, tag.Numeral) && s.head.Has(tag.Plural): // "this one looks good"
		return false
	case s.head.CanBeIn("linking_verb") && s.first.Is("this"): // "this sound very good"
		return false
	case s.head.Is("nothing", "something", "anything"): // "nothing really serious"
		return false
	case s.head.Is("it"):
		return !complement.Is("from")
	case complement.Is("a", "an"):
		return complement.SkipForward(syntax.IsDegree).In("opinion")
	case first.Is("very", "really", "so", "too", "not") && !s.head.Is("you"), first.Is("very", "really"):
		return complement.Has(tag.Adjective)
	case s.head.Is("you"):
		return complement.Is("right", "welcome") && complement.Next.Has(tag.Boundary)
	}
	if s.head.Has(tag.Noun) {
		return s.head.In("countable", "uncountable") && complement.In("opinion") && complement.EndsClause() &&
			!complement.Can(tag.Adverb, tag.Noun)
	}
	isPraise := complement.Is("great", "awesome", "cool", "nice", "amazing", "interesting", "true")
	return s.head.Is("that") && isPraise && complement.EndsClause()
}

// hasLaterVerb covers "the girl carrying a box looks tired", where the tagger can miss the verb.
func hasLaterVerb(gerund *syntax.Word) bool {
	return !gerund.SkipForward(func(w *syntax.Word) bool { return !w.Can(tag.Finite) || !w.CanBeIn("usual_verb") }).Has(tag.Boundary)
}

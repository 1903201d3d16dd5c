package english

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

func findComplement(verb *syntax.Word) *syntax.Word {
	return verb.SkipForward(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") })
}

// checkMissingIt corrects "is a very good movie" and "I think was fun".
func checkMissingIt(verb *syntax.Word) *syntax.Fix {
	isCopula := verb.Is("is", "was", "isn't", "wasn't")
	isImpersonal := verb.Is("depends") && !verb.Next.Is("on") && verb.Next.Has(tag.Preposition) || verb.Is("depends") && verb.Previous.Is("think") ||
		verb.Is("has") && findComplement(verb).Is("been", "changed") || verb.Is("will", "would", "can") && verb.Next.Is("be") && findComplement(verb.Next).In("opinion")
	if !isCopula && !isImpersonal || !lacksSubject(verb) || isQuestion(verb) || isCopula && !hasPredicate(verb) {
		return nil
	}
	return verb.InsertBefore("it")
}

// hasPredicate excludes a question, in which the subject follows: "is cold water okay".
func hasPredicate(copula *syntax.Word) bool {
	complement := findComplement(copula)
	switch head := findPhraseHead(complement); {
	case complement.In("subject", "language") || complement.Is("there", "that", "this"):
		return false
	case copula.Previous.Is("because", "think") || complement.Is("because", "about", "like") || copula.Next.Is("not"):
		return true
	case complement.In("article", "possessive"):
		return head != nil && head.EndsClause() && (head.Previous.In("opinion") || head.Is("favorite") || head.Previous.Is("favorite") && complement.Is("my")) ||
			complement.Next.Is("bit", "little") && complement.Next.Next.In("opinion") || complement.Next.Is("best", "same") && complement.Next.EndsClause()
	case complement.Can(tag.Gerund) && !complement.In("opinion"):
		return complement.Is("raining", "snowing") || complement.Has(tag.Adjective) && complement.EndsClause()
	}
	return (complement.Has(tag.Adjective) || complement.Is("fun", "ok", "okay")) && complement.EndsPhrase() && !complement.Next.Is("or") || complement.Next.Is("o'clock") || complement.Is("one") && complement.Next.Is("of") && !copula.Previous.Is("")
}

func lacksSubject(verb *syntax.Word) bool {
	opener := verb.Previous
	switch {
	case opener.Is(","):
		return opener.Previous.Has(tag.Interjection) && opener.Previous.StartsClause
	case opener.Is("so", "and", "here", "also", "no") && opener.Previous.Has(tag.Boundary, tag.Interjection) && !opener.Previous.Is(","):
		return !opener.Is("here") || findComplement(verb).Has(tag.Adjective)
	case opener.Is("me") && opener.Previous.Is("for"), opener.In("region") && opener.Previous.Is("in"):
		return opener.Previous.StartsClause
	case opener.Is("but"):
		// The subject can be shared: "he is tall but is thin".
		earlier := opener.FindBefore(12, func(w *syntax.Word) bool { return w.StartsClause })
		return opener.Previous.Is("", ".") || earlier != nil && verb.Has(tag.Present) && (earlier.Is("i", "we") || earlier.Has(tag.Interjection))
	}
	return verb.StartsClause && !opener.In("question_word") && !opener.Is("and", "that", "so", "also", "then", "today", "tomorrow", "yesterday", "thinking") && !opener.IsFormOf("say", "mean") && !(opener.Is("now") && !findComplement(verb).Has(tag.Adjective)) && !strings.ContainsAny(opener.Form, `"”')’`)
}

// checkMissingBe corrects "she very tired", "they working", "it will difficult" and "what your name".
func checkMissingBe(complement *syntax.Word) *syntax.Fix {
	isAdjective := complement.EndsPhrase() && !complement.Next.In("possessive") && !complement.Next.Is("like") && (complement.In("state", "opinion") || complement.Can(tag.Adjective) && !complement.Can(tag.Verb, tag.Adverb, tag.Noun, tag.Determiner, tag.Pronoun))
	first := complement.SkipBack(func(w *syntax.Word) bool { return w.In("degree") || w.Is("not") }).Next
	before := first.SkipBack(isMidAdverb)
	switch {
	case strings.HasSuffix(complement.Form, "ed") && first == complement && !complement.Is("tired", "interested") || complement.Is("being"):
		return nil
	case isAdjective && before.Has(tag.Modal) && hasSubject(before) && !complement.Can(tag.Infinitive) && !complement.Has(tag.Interjection) && !complement.Is("sure", "right", "best", "better", "sorry"):
		return first.InsertBefore("be")
	case complement.In("possessive") && before.Is("what") && before.Previous.Has(tag.Boundary):
		if head := findPhraseHead(complement); head != nil && head.Next.Is("", "?") && head.Has(tag.Singular) {
			return before.InsertAfter("is")
		}
	}
	if !isAdjective && !complement.Has(tag.Gerund) && !complement.Is("from", "a", "an") {
		return nil
	}
	if s := findSubjectWithoutVerb(first, complement); s != nil && !isQuestion(complement) && !precedesFiniteVerb(complement) {
		if before.Is("that") {
			return before.InsertAfter("'s")
		}
		return before.InsertAfter(s.selectForm("am", "is", "are"))
	}
	return nil
}

// findSubjectWithoutVerb excludes the words that can form one phrase with the complement: "that big", "my friend from Peru".
func findSubjectWithoutVerb(first, complement *syntax.Word) *subject {
	last := first.SkipBack(isMidAdverb)
	s := findSubject(first)
	if last.Is("that", "this") && last.StartsClause || s != nil && s.head.Has(tag.Name) {
		s = &subject{first: findPhraseStart(last), head: last, tags: tag.Third | tag.Singular}
	}
	if s == nil || s.tags&tag.Number == 0 || s.first.Previous.Is("and", "than", "as") || s.first.Previous.Has(tag.Determiner) {
		return nil
	}
	if s.head.In("nominative") && !s.first.Previous.Is(",") {
		return s
	}
	isEvaluation := complement.Is("a", "an") && complement.SkipForward(syntax.IsDegree).In("opinion") || first.Is("very", "really") && complement.Has(tag.Adjective)
	isShortRemark := s.head.Is("it") && !complement.Is("from") || s.head.Is("you") && complement.Is("right", "welcome") && complement.Next.Has(tag.Boundary) ||
		s.head.Is("that") && complement.Is("great", "awesome", "cool", "nice", "amazing", "interesting", "true") && complement.EndsClause()
	if s.first.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Interjection) || w.Is("but", "because") }).Is("", ".", "!") && (isEvaluation || isShortRemark) &&
		(s.first.In("possessive") || s.first.Is("the", "this") || !s.head.Has(tag.Noun)) {
		return s
	}
	return nil
}

// checkMissingHave corrects "I never seen it".
func checkMissingHave(verb *syntax.Word) *syntax.Fix {
	if !verb.Is("seen", "been", "done", "gone", "eaten", "taken") {
		return nil
	}
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || s.first.Previous.Is("and") || verb.Next.Is("was") {
		return nil
	}
	return s.head.InsertAfter(s.selectForm("have", "has", "have"))
}

// checkMissingObject corrects "yes, I like" and "I watched yesterday".
func checkMissingObject(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb) || verb.Has(tag.Gerund) || isInRelativeClause(verb) {
		return nil
	}
	end := verb.SkipForward(func(w *syntax.Word) bool {
		return w.Is("too", "yet", "very", "so", "much", "lot") || w.Is("a") && w.Next.Is("lot")
	})
	endsClause := end.Is("", ".", "!", "?", "because", "but")
	lacksObject := verb.In("needs_object") && endsClause || verb.IsFormOf("miss") && endsClause && end.Previous.Is("much") ||
		verb.Is("seen", "watched") && endsClause && !end.Previous.Is("much", "lot") && verb.Previous.In("mid_adverb", "have") && !verb.Previous.Is("just", "only") ||
		(verb.IsFormOf("watch") || verb.Is("saw")) && verb.Next.In("later_time") && (verb.Next.EndsClause() || verb.Next.Next.In("time_noun"))
	pronoun := verb.SkipBack(func(w *syntax.Word) bool { return w.In("mid_adverb", "do", "have") || w.Is("will", "should", "might") })
	if !lacksObject || !pronoun.In("subject") || !pronoun.StartsClause && !(pronoun.Previous.In("do") && pronoun.Previous.Previous.Has(tag.Boundary)) {
		return nil
	}
	// The object can stand far ahead: "which film do you think I like".
	holdsObject := func(w *syntax.Word) bool {
		return w.In("relative") && !w.Previous.In("reporting_verb") || w.Is("most") || w.Has(tag.Noun) && w.Next.In("subject")
	}
	if pronoun.FindBefore(6, holdsObject) != nil {
		return nil
	}
	return verb.InsertAfter("it")
}

// checkNegation corrects "she no like" and "I not went".
func checkNegation(negation *syntax.Word) *syntax.Fix {
	verb := negation.Next
	if !negation.Is("no", "not") || !verb.Can(tag.Verb|tag.Finite) || verb.In("be") || !verb.CanBeIn("usual_verb") && verb.Can(tag.Noun, tag.Adjective) {
		return nil
	}
	s := findSubject(negation)
	if s == nil || !s.isPerson() && !s.isPronoun() || isSubjunctive(verb, s) {
		return nil
	}
	auxiliary := s.selectForm("don't", "doesn't", "don't")
	if !verb.Can(tag.Present) {
		auxiliary = "didn't"
	}
	return syntax.ReplaceRange(negation, verb, auxiliary, verb.Inflect(tag.Verb|tag.Infinitive))
}

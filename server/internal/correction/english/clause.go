package english

import (
	"cmp"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

func isQuestion(w *syntax.Word) bool {
	for w.Next != w && !strings.ContainsAny(w.Form, ".?!") {
		w = w.Next
	}
	return strings.Contains(w.Form, "?")
}

func findComplement(verb *syntax.Word) *syntax.Word {
	return verb.SkipForward(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") })
}

// checkMissingIt corrects "is a very good movie" and "I think was fun".
func checkMissingIt(verb *syntax.Word) *syntax.Fix {
	if !verb.Is("is", "was", "isn't", "wasn't") || !lacksSubject(verb) || isQuestion(verb) {
		return nil
	}
	// In a question, the subject follows: "is cold water okay".
	complement := findComplement(verb)
	head := findPhraseHead(complement)
	isPredicate := (complement.Has(tag.Adjective) || complement.Is("raining", "snowing", "fun")) && complement.EndsPhrase() && !complement.Next.Is("or") &&
		(!complement.Can(tag.Gerund) || complement.In("opinion") || !complement.Next.Has(tag.Preposition)) ||
		complement.In("article") && head != nil && head.EndsClause() && head.Previous.In("opinion") ||
		complement.Has(tag.Numeral) && complement.Next.Is("o'clock") || complement.Is("because", "about", "like")
	if !isPredicate && !(verb.Previous.Is("because", "think") && !complement.In("subject") && !complement.Is("there", "that", "this")) {
		return nil
	}
	return verb.InsertBefore("it")
}

func lacksSubject(verb *syntax.Word) bool {
	opener := verb.Previous
	switch {
	case opener.Is(","):
		return opener.Previous.Has(tag.Interjection) && opener.Previous.StartsClause
	case opener.Is("but"):
		// The subject can be shared: "he is tall but is thin".
		earlier := opener.FindBefore(12, func(w *syntax.Word) bool { return w.StartsClause })
		return opener.Previous.Is("", ".") || earlier != nil && earlier.Is("i", "we")
	}
	return verb.StartsClause && !opener.In("question_word") && !opener.Is("and", "that", "so", "also", "then") && !strings.ContainsAny(opener.Form, `"”')’`)
}

// checkMissingBe corrects "she very tired", "they working" and "I from Peru".
func checkMissingBe(complement *syntax.Word) *syntax.Fix {
	isAdjective := complement.Can(tag.Adjective) && complement.EndsPhrase() && (complement.In("state") || !complement.Can(tag.Finite, tag.Adverb, tag.Noun))
	if !isAdjective && !complement.Has(tag.Gerund) && !complement.Is("from", "a", "an") || complement.Is("being") || complement.Can(tag.Past) && !complement.Previous.In("degree") && !complement.Is("tired", "interested") {
		return nil
	}
	first := complement.SkipBack(func(w *syntax.Word) bool { return w.In("degree") || w.Is("not") }).Next
	s := findSubject(first)
	if s == nil || s.tags&tag.Number == 0 || s.first.Previous.Is("and", "than", "as", ",") || isQuestion(complement) || precedesFiniteVerb(complement) {
		return nil
	}
	isPronoun := s.isPronoun() && (s.head.In("nominative") || s.first.Previous.Has(tag.Boundary, tag.Interjection) && s.head.Is("it"))
	if !isPronoun && !(first.Is("very") && isAdjective && s.first.Previous.Has(tag.Boundary, tag.Conjunction) && s.first.In("possessive")) {
		return nil
	}
	return first.SkipBack(isMidAdverb).InsertAfter(s.selectForm("am", "is", "are"))
}

// checkMissingObject corrects "yes, I like" and "I enjoyed a lot".
func checkMissingObject(verb *syntax.Word) *syntax.Fix {
	needsObject := verb.In("needs_object") && !verb.Has(tag.Participle, tag.Gerund) || verb.Is("seen", "watched") && verb.Previous.In("negation", "negative")
	if !verb.Has(tag.Verb) || !needsObject || isInRelativeClause(verb) {
		return nil
	}
	last := verb.SkipForward(func(w *syntax.Word) bool { return w.Is("too", "yet") }).Previous
	if verb.Next.Is("very", "so") && verb.Next.Next.Is("much") || verb.Next.Is("a") && verb.Next.Next.Is("lot") {
		last = verb.Next.Next
	}
	pronoun := verb.SkipBack(func(w *syntax.Word) bool { return w.In("mid_adverb", "do", "have") || w.Is("will", "should", "might") })
	isRelative := pronoun.FindBefore(6, func(w *syntax.Word) bool {
		return w.In("relative") && !w.Previous.In("reporting_verb") || w.Has(tag.Noun) && w.Next.In("subject")
	}) != nil
	if !last.Next.Is("", ".", "!") && !last.Next.Is("because", "but") || !pronoun.In("subject") || !pronoun.StartsClause || isRelative {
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

// checkQuestionOrder corrects "where you live?" and "where you are from?".
func checkQuestionOrder(questionWord *syntax.Word) *syntax.Fix {
	if !questionWord.In("question_word") && !questionWord.Is("which") || !questionWord.SkipBack(isFiller).Is("", ".", "?", "!") {
		return nil
	}
	first := questionWord.SkipForward(func(w *syntax.Word) bool {
		return w.In("question_modifier") || w.Has(tag.Noun) && w.Previous.Is("many", "much", "which", "what", "of")
	})
	last := cmp.Or(findPhraseHead(first), first)
	s, verb := findNominal(last), last.Next
	if s == nil || s.first != first || !s.isPronoun() && !first.In("possessive", "article") || !isSimpleQuestion(verb) {
		return nil
	}
	subjectText := syntax.JoinRange(first, last)
	switch {
	case verb.In("be", "modal", "negative") || verb.In("have") && findComplement(verb).Has(tag.Participle):
		return syntax.ReplaceRange(first, verb, verb.Form, subjectText)
	case s.isPronoun() && (verb.Is("from") || verb.Has(tag.Gerund)):
		return first.InsertBefore(s.selectForm("am", "is", "are"))
	case verb.Can(tag.Verb | tag.Present):
		return syntax.ReplaceRange(first, verb, s.selectForm("do", "does", "do"), subjectText, verb.Inflect(tag.Verb|tag.Infinitive))
	case verb.Can(tag.Verb | tag.Past):
		return syntax.ReplaceRange(first, verb, "did", subjectText, verb.Inflect(tag.Verb|tag.Infinitive))
	}
	return nil
}

func isFiller(w *syntax.Word) bool {
	return w.In("connector") || w.Has(tag.Interjection)
}

// isSimpleQuestion excludes "when you come, can you call?" and "what you need is rest". Without a
// question mark, only a whole turn about "you" counts.
func isSimpleQuestion(verb *syntax.Word) bool {
	end := verb.SkipForward(func(w *syntax.Word) bool {
		return !w.In("nominative") && !w.Has(tag.Finite) && !(w.Can(tag.Finite|tag.Singular) && !w.Can(tag.Infinitive, tag.Noun))
	})
	return end.Is("?") || end.Is("") && verb.Previous.Is("you") && !verb.Previous.Previous.Is("when") && verb.Has(tag.Present) && !(verb.In("be") && verb.Next == end)
}

// checkIndirectQuestion corrects "do you know where is the station" and "tell me where do you live".
func checkIndirectQuestion(auxiliary *syntax.Word) *syntax.Fix {
	questionWord := auxiliary.SkipBack(func(w *syntax.Word) bool { return w.In("question_modifier") })
	governor := questionWord.SkipBack(func(w *syntax.Word) bool { return w.Is("me") })
	isEmbedded := governor.IsFormOf("know") && !governor.Has(tag.Finite) || governor.IsFormOf("tell") && governor.Previous.Is("you") || governor.Is("asked")
	if !auxiliary.In("be", "do") || !questionWord.In("question_word") || !isEmbedded || governor.Previous.Is("don't") && (isQuestion(auxiliary) || auxiliary.Next.Is("you", "your")) {
		return nil
	}
	first := auxiliary.Next
	last := cmp.Or(findPhraseHead(first), first)
	s := findNominal(last)
	switch {
	case s == nil || last.Is("matter", "problem") || !s.isPronoun() && !first.Has(tag.Determiner):
		return nil
	case auxiliary.In("be") && last.EndsClause():
		return syntax.ReplaceRange(auxiliary, last, syntax.JoinRange(first, last), auxiliary.Form)
	case auxiliary.Is("do", "does") && last.Next.Can(tag.Infinitive):
		return syntax.ReplaceRange(auxiliary, last.Next, syntax.JoinRange(first, last), conjugate(last.Next, s))
	}
	return nil
}

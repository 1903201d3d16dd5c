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

// checkQuestionOrder corrects "where you live?" and "where you are from?".
func checkQuestionOrder(questionWord *syntax.Word) *syntax.Fix {
	if !questionWord.In("question_word") && !questionWord.Is("which") || !opensSentence(questionWord) {
		return nil
	}
	first := questionWord.SkipForward(func(w *syntax.Word) bool {
		takesNoun := questionWord.Is("which", "what") || questionWord.Next.Is("many", "much")
		return w.In("question_modifier") || takesNoun && (w.Has(tag.Noun) || w.Is("other"))
	})
	last := cmp.Or(findPhraseHead(first), first)
	s, verb := findNominal(last), last.SkipForward(func(w *syntax.Word) bool { return w.In("frequency") })
	isSubject := s != nil && s.first == first && (s.isPronoun() || first.In("possessive", "article"))
	if !isSubject || first.Previous.In("noun_link", "modal") || first.Is("a") || !isSimpleQuestion(verb) {
		return nil
	}
	subjectText := syntax.JoinRange(first, verb.Previous)
	switch {
	case verb.In("be", "modal", "negative") || verb.In("have") && findComplement(verb).Has(tag.Participle):
		return syntax.ReplaceRange(first, verb, verb.Form, subjectText)
	case s.isPronoun() && (verb.Is("from") || verb.Has(tag.Gerund)):
		return first.InsertBefore(s.selectForm("am", "is", "are"))
	case verb.Can(tag.Verb | tag.Present):
		auxiliary := s.selectForm("do", "does", "do")
		return syntax.ReplaceRange(first, verb, auxiliary, subjectText, verb.Inflect(tag.Verb|tag.Infinitive))
	case verb.Can(tag.Verb | tag.Past):
		return syntax.ReplaceRange(first, verb, "did", subjectText, verb.Inflect(tag.Verb|tag.Infinitive))
	}
	return nil
}

// embedsQuestion excludes two sentences in a row: "I don't know what do you think".
func embedsQuestion(governor, auxiliary *syntax.Word) bool {
	switch {
	case governor.Previous.Is("don't") && (isQuestion(auxiliary) || auxiliary.Next.Is("you", "your")):
		return false
	case governor.IsFormOf("know", "understand", "remember", "decide"):
		return !governor.Has(tag.Finite)
	case governor.IsFormOf("wonder", "forget"), governor.Is("sure") && governor.Previous.Is("not"),
		governor.Is("idea") && governor.Previous.Is("no"):
		return !isQuestion(auxiliary) && !auxiliary.Next.Is("you", "your")
	}
	return governor.Is("asked") || governor.IsFormOf("tell") && governor.Previous.Is("you") && governor.Previous.Previous.In("modal")
}

// isSimpleQuestion excludes "when you come, can you call?" and "what you need is rest". Without a
// question mark, only a whole turn counts that is about "you", or like "how I can" or "why it isn't".
func isSimpleQuestion(verb *syntax.Word) bool {
	end := verb.SkipForward(func(w *syntax.Word) bool {
		isVerb := w.Has(tag.Finite) || w.Can(tag.Finite|tag.Singular) && !w.Can(tag.Infinitive, tag.Noun)
		return !isVerb && !w.In("nominative")
	})
	pronoun := verb.SkipBack(isMidAdverb)
	addressesListener := pronoun.Is("you") && (verb.Has(tag.Present, tag.Gerund) || verb.Is("from")) && !verb.Previous.Previous.Is("when")
	asksForAdvice := pronoun.Is("i", "we") && verb.Is("can", "should") && pronoun.Previous.Is("how", "where", "else")
	asksForReason := pronoun.In("subject") && !pronoun.Is("i") && pronoun.Previous.Is("why") && (verb.In("negative") || verb.Next.Is("not"))
	isFragment := verb.In("be") && verb.Next == end && !pronoun.Previous.Is("old")
	return end.Is("?") || end.Is("") && (addressesListener || asksForAdvice || asksForReason) && !isFragment
}

// checkIndirectQuestion corrects "do you know where is the station" and "tell me where do you live".
func checkIndirectQuestion(auxiliary *syntax.Word) *syntax.Fix {
	questionWord := auxiliary.SkipBack(func(w *syntax.Word) bool { return w.In("question_modifier") })
	governor := questionWord.SkipBack(func(w *syntax.Word) bool { return w.Is("me") })
	if !auxiliary.In("be", "do", "modal") || !questionWord.In("question_word") && !questionWord.Is("who") ||
		!embedsQuestion(governor, auxiliary) {
		return nil
	}
	first := auxiliary.Next
	last := cmp.Or(findPhraseHead(first), first)
	s := findNominal(last)
	switch {
	case governor.Has(tag.Participle), governor.Previous.Previous.Previous.Is("what"), // "what do you know what is your job"
		governor.Next.Is("me") && !governor.IsFormOf("tell", "ask", "show"): // "they remember me why should I go"
		return nil
	case s == nil || last.Is("matter", "problem") || !s.isPronoun() && !first.Has(tag.Determiner):
		return nil
	case auxiliary.In("be") && (last.EndsClause() || last.Next.Is("about", "from") && last.Next.EndsClause()),
		auxiliary.Has(tag.Modal) && last.Is("i", "we") && !isQuestion(auxiliary):
		return syntax.ReplaceRange(auxiliary, last, syntax.JoinRange(first, last), auxiliary.Form)
	case auxiliary.Is("do", "does") && last.Next.Can(tag.Infinitive):
		return syntax.ReplaceRange(auxiliary, last.Next, syntax.JoinRange(first, last), conjugate(last.Next, s))
	}
	return nil
}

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
	if !questionWord.In("question_word") && !questionWord.Is("which") || !questionWord.SkipBack(isFiller).Is("", ".", "?", "!") {
		return nil
	}
	first := questionWord.SkipForward(func(w *syntax.Word) bool {
		return w.In("question_modifier") || w.Has(tag.Noun) && w.Previous.Is("many", "much", "which", "what", "of")
	})
	last := cmp.Or(findPhraseHead(first), first)
	s, verb := findNominal(last), last.Next
	if s == nil || s.first != first || first.Previous.Is("of") || first.Previous.In("modal") || !s.isPronoun() && !first.In("possessive", "article") || !isSimpleQuestion(verb) {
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

package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkNegation corrects "she no like" and "I not went".
func checkNegation(negation *syntax.Word) *syntax.Fix {
	verb := negation.SkipForward(func(w *syntax.Word) bool { return w.Is("really", "always") })
	isMainVerb := verb.Can(tag.Verb|tag.Finite) && !verb.In("be")
	canBeNominal := verb.Can(tag.Noun, tag.Adjective) && !verb.CanBeIn("usual_verb")
	if !negation.Is("no", "not") || !isMainVerb || canBeNominal {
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
	if verb != negation.Next {
		return negation.Replace(auxiliary)
	}
	return syntax.ReplaceRange(negation, verb, auxiliary, verb.Inflect(tag.Verb|tag.Infinitive))
}

// checkDoubleNegative corrects "I don't know nothing" and "we didn't have no time", from the table any_word.
func checkDoubleNegative(second *syntax.Word) *syntax.Fix {
	if !second.In("any_word") {
		return nil
	}
	last := second
	if second.Is("no") {
		last = findPhraseHead(second)
	}
	first := second.SkipBack(func(w *syntax.Word) bool {
		return w.Has(tag.Verb) && !w.In("negative") || w.Is("to", "really") || w.Is("with", "about") && w.Next == second
	})
	// The word can open the next sentence: "I don't know nobody told me", "I don't no problem".
	isObject := last != nil && (last.Next.Is("to") || !canPrecedeVerb(last)) && !last.Next.Has(tag.Adjective, tag.Determiner) &&
		(first != second.Previous || first.Is("without"))
	if !isObject || !first.In("negative") && !first.Is("never", "without") ||
		second.Is("no") && !second.Previous.IsFormOf("have", "want", "need") {
		return nil
	}
	return second.Replace(second.Lookup("any_word"))
}

package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkExperience corrects "I never see it before" and "I don't watch it yet".
func checkExperience(negation *syntax.Word) *syntax.Fix {
	pronoun, verb := negation.Previous, negation.Next
	if verb.In("completed_verb") && skipComplements(verb).Is("yet") {
		return replaceWithNegativePerfect(negation)
	}
	if !negation.Is("never") || !pronoun.Is("i", "we") || !pronoun.StartsClause || !verb.Has(tag.Present) || verb.Can(tag.Past) {
		return nil
	}
	if end := skipComplements(verb); !end.Is("before") || !end.EndsSentence() && !end.Next.Is("but") {
		return nil
	}
	return syntax.ReplaceRange(negation, verb, "have never", verb.Inflect(tag.Participle))
}

// checkSince corrects "I live here since 2015", "I am working here since March" and "I don't go out since May".
func checkSince(verb *syntax.Word) *syntax.Fix {
	if verb.In("do") && (verb.Next.In("activity") || verb.Next.Is("see")) {
		if link := skipComplements(verb.Next); link.Is("since") && isPointInTime(link.Next) && !link.Next.Is("i") {
			return replaceWithNegativePerfect(verb)
		}
	}
	if !verb.Has(tag.Verb|tag.Present) || verb.In("negative") || !verb.In("be", "continuing") {
		return nil
	}
	main := verb
	if verb.Next.Has(tag.Gerund) || verb.In("be") && verb.Next.Has(tag.Participle) {
		main = verb.Next
	}
	link, s := skipComplements(main), findSubject(verb)
	startsAtTime := link.Is("since") && isPointInTime(link.Next)
	unit := link.SkipForward(func(w *syntax.Word) bool {
		return w.Has(tag.Numeral) || w.In("approximation")
	})
	lastsYears := link.Is("for") && unit.Is("years") && main.CanBeIn("continuing")
	// "It is a year since" and "it is better since" are correct.
	isImpersonal := s == nil || s.head.Is("it", "this") || !s.isPerson() && verb.In("be")
	if isImpersonal || verb.Next.Has(tag.Comparative) || !startsAtTime && !lastsYears {
		return nil
	}
	return verb.Replace(s.selectForm("have", "has", "have"), verb.Inflect(tag.Participle))
}

func isPointInTime(first *syntax.Word) bool {
	isDate := first.Has(tag.Numeral) || first.In("weekday", "month") || first.Is("last", "yesterday")
	return isDate || first.Next.Is("beginning") || first.Is("i") && first.Next.Is("was")
}

// replaceWithNegativePerfect turns "don't go" into "haven't gone". It returns nil for any other auxiliary.
func replaceWithNegativePerfect(auxiliary *syntax.Word) *syntax.Fix {
	if !auxiliary.Is("don't", "doesn't") {
		return nil
	}
	s, verb := findSubject(auxiliary), auxiliary.Next
	if s == nil || !s.head.In("nominative") {
		return nil
	}
	return syntax.ReplaceRange(auxiliary, verb, s.selectForm("haven't", "hasn't", "haven't"), verb.Inflect(tag.Verb|tag.Participle))
}

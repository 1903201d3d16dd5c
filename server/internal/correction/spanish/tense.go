package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/lemma"
)

// checkPastTime corrects "ayer voy al cine" and "voy al cine ayer".
func checkPastTime(verb *syntax.Word) *syntax.Fix {
	canDescribePast := verb.In("impersonal", "reporting_verb") || verb.IsFormOf("haber", "ser", "parecer")
	if !verb.Has(tag.Present) || verb.Can(tag.Past) || canDescribePast {
		return nil
	}
	start := findClauseOpener(verb).Next
	end := verb.SkipForward(func(w *syntax.Word) bool {
		return w.Has(tag.Noun, tag.Determiner, tag.Name) || w.Is("a", "al", "en", "con")
	})
	isPast := opensWithPastTime(start) || start.StartsClause && end.Is("ayer", "anoche") && end.Next.Has(tag.Boundary)
	// "Ayer hablo conmigo" can be "habló" without its accent.
	if !isPast || lemma.FoldAccents(verb.Inflect(tag.Past|tag.Third)) == verb.Form && !start.Is("yo") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Past))
}

// opensWithPastTime reports whether "ayer" or "el año pasado" stands before the clause at start.
func opensWithPastTime(start *syntax.Word) bool {
	marker := start.SkipCommaBack()
	if marker.Is("pasado", "pasada") && marker.Previous.In("time_noun") {
		marker = marker.Previous.SkipBack(func(w *syntax.Word) bool { return w.Is("fin") || w.Is("de") && w.Previous.Is("fin") })
	} else if !marker.Is("ayer", "anoche") {
		return false
	}
	return marker.StartsClause && !marker.Previous.Is("que")
}

// checkChildhoodImperfect corrects "cuando fui niño", "ella fue alta" and "cuando era niña quiero ser doctora".
func checkChildhoodImperfect(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Present, tag.Past) {
		return nil
	}
	start := findClauseOpener(verb).Next
	if start.Previous.Is("cuando") && verb.Next.In("young") {
		return verb.Replace(verb.Lookup("imperfect_of_ser"))
	}
	if complement := findComplement(verb); complement.In("appearance") && complement.EndsClause() && hasConcreteSubject(verb) {
		return verb.Replace(verb.Lookup("imperfect_of_ser"))
	}
	age := start.SkipCommaBack()
	opener := age.Previous.SkipBack(isSubjectPronoun)
	followsFrame := age.In("young") && age.Previous.Has(tag.Imperfect) && opener.Is("cuando") && opener.StartsSentence()
	if !followsFrame || verb.Can(tag.Past) || verb.In("reporting_verb", "impersonal") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Imperfect))
}

func hasConcreteSubject(verb *syntax.Word) bool {
	s := findSubject(verb)
	return hasPersonalSubject(verb) || s != nil && s.head.In("thing", "place")
}

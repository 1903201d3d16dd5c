package correction

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

type clause []*syntax.Word

// splitClauses divides words at punctuation, and where a second clause begins without any.
func splitClauses(words []*syntax.Word) []clause {
	var clauses []clause
	hasVerb := false
	for _, word := range words {
		if word.Has(tag.Boundary) {
			continue
		}
		if word.Previous.Has(tag.Boundary) || hasVerb && beginsNextClause(word) {
			clauses, hasVerb = append(clauses, nil), false
		}
		clauses[len(clauses)-1] = append(clauses[len(clauses)-1], word)
		// A clause that "that" or "que" introduces stays with the one before it.
		hasVerb = (hasVerb || word.Has(tag.Finite)) && !word.In("subordinator")
	}
	return clauses
}

// beginsNextClause reports whether an optional conjunction, an optional subject and a finite verb begin at w.
func beginsNextClause(w *syntax.Word) bool {
	opensClause := w.StartsClause || w.Has(tag.Conjunction, tag.Finite) || w.In("clitic")
	isObject := !opensClause && w.SkipBack(syntax.IsAdverb).Has(tag.Verb)
	if isObject || w.In("subordinator") || w.Previous.Has(tag.Preposition, tag.Determiner) || w.Previous.In("article") ||
		w.Previous.Is("there") && w.Has(tag.Finite) {
		return false
	}
	var subject tag.Set
	isCoordinated := w.In("connector") || w.Previous.In("connector")
	for w.Has(tag.Conjunction) || w.In("opening_adverb") || w.Is("there") && w.Next.Has(tag.Finite) {
		w = w.Next
	}
	if w.Has(tag.Determiner) || w.StartsClause && isNominal(w) {
		w = w.SkipForward(isNominal)
		subject = w.Previous.Get(tag.Number) | tag.Third
	} else if w.Has(tag.Pronoun) && !w.In("clitic") {
		subject, w = w.Get(tag.Number|tag.Person), w.Next
	}
	for w.In("clitic", "mid_adverb") {
		w = w.Next
	}
	// A phrase that disagrees with the verb is the end of a longer subject: "mi hermana y yo vamos".
	return w.Has(tag.Finite) && (!isCoordinated || agreesWithSubject(w, subject))
}

// agreesWithSubject also covers the English verb forms that are unmarked for number, such as "were" and "live".
func agreesWithSubject(verb *syntax.Word, subject tag.Set) bool {
	isPluralBe := verb.Is("are", "aren't", "were", "weren't")
	isBaseForm := verb.Has(tag.Verb|tag.Present|tag.Number) && !verb.Can(tag.Past)
	if isPluralBe && subject == tag.First|tag.Singular || (isPluralBe || isBaseForm) && subject == tag.Third|tag.Singular {
		return false
	}
	return verb.AgreesWith(subject & tag.Number)
}

func isNominal(w *syntax.Word) bool {
	return w.Has(tag.Noun, tag.Name, tag.Adjective, tag.Numeral)
}

package syntax

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/tag"
)

// noPreposition stands in a table for the mistake of leaving the preposition out.
const noPreposition = "_"

// LookupChoice reads a table value such as "on, not of from _".
func (w *Word) LookupChoice(table string) (expected string, mistaken []string) {
	expected, others, _ := strings.Cut(w.Lookup(table), ", not ")
	return expected, strings.Fields(others)
}

// CheckPrepositionAfter corrects "it depends of the day" and "listen music", from the table preposition_after.
func CheckPrepositionAfter(governor *Word) *Fix {
	expected, mistaken := governor.LookupChoice("preposition_after")
	if expected == "" || governor.Previous.Has(tag.Determiner, tag.Adjective) && !governor.Previous.In("degree") {
		return nil
	}
	next := governor.Next
	startsInfinitive := next.Is("to") && next.Next.Can(tag.Infinitive) // "it is popular to cycle"
	if slices.Contains(mistaken, next.Form) && !startsInfinitive && startsComplement(next.Next) {
		return next.Replace(expected)
	}
	canBeModified := (governor.Has(tag.Adjective) || governor.Has(tag.Gerund) && governor.Previous.Has(tag.Noun, tag.Numeral)) &&
		!next.Has(tag.Determiner, tag.Pronoun) // "proud parents", "English listening test"
	startsObject := !next.Has(tag.Verb, tag.Name) && !next.In("subject") && !canBeModified && startsComplement(next)
	if slices.Contains(mistaken, noPreposition) && startsObject && (!governor.StartsClause || next.Has(tag.Pronoun)) {
		return governor.InsertAfter(expected)
	}
	return nil
}

// startsComplement excludes a time, a set phrase such as "of course", and the subject of the next clause.
func startsComplement(first *Word) bool {
	head := first.Previous.SkipForward(func(w *Word) bool { return w.Has(tag.Determiner, tag.Adjective, tag.Numeral) })
	isTime := first.In("time_determiner") || head.In("time_noun") && !first.Previous.In("noun_link")
	isSetPhrase := head.In("adverbial_noun", "relative") || head.In("partitive") && !head.Next.In("noun_link")
	if isTime || isSetPhrase || head.Next.Has(tag.Finite) {
		return false
	}
	return head.Has(tag.Noun, tag.Name, tag.Pronoun, tag.Gerund, tag.Infinitive)
}

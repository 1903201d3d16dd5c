package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isHead reports whether w is the last noun of its phrase.
func isHead(w *syntax.Word) bool {
	isPossessive := w.Next.Is("'", "’")
	continuesPhrase := w.Next.Has(tag.Noun, tag.Name, tag.Gerund, tag.Numeral, tag.Adjective, tag.Participle)
	startsAdjunct := w.Next.Is("called", "named", "alone") || w.Next.Has(tag.Numeral, tag.Adjective) && w.Next.Next.In("time_noun") ||
		w.Next.Has(tag.Numeral) && w.Previous.Has(tag.Numeral)
	return w.Has(tag.Noun) && (!continuesPhrase || startsAdjunct) && !isPossessive
}

func isSingularHead(w *syntax.Word) bool {
	return isHead(w) && w.Get(tag.Number) == tag.Singular && !canHaveObject(w)
}

// precedesPluralNoun covers "phone calls", where the tagger can read the head as a verb.
func precedesPluralNoun(noun *syntax.Word) bool {
	return noun.Next.Can(tag.Noun|tag.Plural) && noun.Next.CanBeIn("countable") && noun.Next.EndsClause()
}

// isCoordinated covers nouns that share their article or a later head: "husband and wife", "bus and train tickets".
func isCoordinated(noun *syntax.Word) bool {
	return noun.Next.Is("and", "or", ",") && noun.Next.Next.Has(tag.Noun, tag.Name, tag.Adjective)
}

// findPhraseStart returns the first word of the noun's phrase.
func findPhraseStart(noun *syntax.Word) *syntax.Word {
	first := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Noun, tag.Name) && !w.Next.StartsClause }).Next
	first = first.SkipBack(func(w *syntax.Word) bool {
		joinsAdjectives := w.Is("and") && w.Previous.Has(tag.Adjective) && w.Next.Has(tag.Adjective) && !noun.Next.Can(tag.Finite)
		return w.Has(tag.Adjective, tag.Numeral) || w.In("degree") && w.Next.Has(tag.Adjective, tag.Adverb) || joinsAdjectives
	}).Next
	return first.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Determiner) }).Next
}

// findPhraseHead returns the last noun of the phrase that starts at first, or nil.
func findPhraseHead(first *syntax.Word) *syntax.Word {
	head := first.Previous.SkipForward(func(w *syntax.Word) bool {
		return w.Has(tag.Determiner, tag.Adjective, tag.Numeral) || w.In("degree")
	})
	if !head.Has(tag.Noun, tag.Name) {
		return nil
	}
	return head.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Noun, tag.Name) }).Previous
}

// getNumber returns no tag for a noun that takes either number, such as "family" or "fish".
func getNumber(noun *syntax.Word) tag.Set {
	switch {
	case noun.Is("news"):
		return tag.Singular
	case noun.Is("police"):
		return tag.Plural
	case noun.In("two_numbers") || noun.Get(tag.Number) == tag.Number:
		return 0
	case noun.Can(tag.Adjective) && !noun.In("countable", "uncountable"): // "the rich"
		return 0
	}
	return noun.Get(tag.Number)
}

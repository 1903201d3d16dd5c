package english

import (
	"slices"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// newCollocationCheck corrects "do a mistake" and "make my homework", from the table collocation. With
// expectedVerbs, the check covers only the nouns that take one of them.
func newCollocationCheck(expectedVerbs ...string) syntax.Check {
	return func(noun *syntax.Word) *syntax.Fix {
		expected, mistaken := noun.LookupChoice("collocation")
		if expected == "" || len(expectedVerbs) > 0 && !slices.Contains(expectedVerbs, expected) {
			return nil
		}
		verb := findGoverningVerb(noun)
		if verb == nil || !verb.IsFormOf(mistaken...) {
			return nil
		}
		return verb.Replace(verb.InflectLemma(expected))
	}
}

// findGoverningVerb returns the verb whose whole object ends at noun, or nil.
func findGoverningVerb(noun *syntax.Word) *syntax.Word {
	// A result can follow the object: "make homework fun".
	next := noun.SkipForward(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") || w.Is("more", "less") })
	if !noun.EndsPhrase() || next.Has(tag.Finite) || next.Can(tag.Adjective) && !next.Can(tag.Preposition, tag.Determiner) {
		return nil
	}
	verb := findPhraseStart(noun).Previous
	if verb.Is("of") && verb.Previous.Is("lot", "lots") {
		verb = findPhraseStart(verb.Previous).Previous
	}
	if !noun.Has(tag.Noun, tag.Name) || !verb.Has(tag.Verb) || verb.In("negative") || isInverted(verb) ||
		verb.Previous.In("do") && !verb.Previous.In("negative") ||

		!isPredicateVerb(verb) && !isCommand(verb) && !verb.Previous.In("liking") {
		return nil
	}
	return verb
}

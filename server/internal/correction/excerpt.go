package correction

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// maxContextWordCount limits an excerpt on each side of its edit. Each further word can hold an undetected mistake.
const maxContextWordCount = 4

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
	if isObject || w.In("subordinator") || w.Previous.Has(tag.Preposition, tag.Determiner) || w.Previous.In("article") {
		return false
	}
	var subject tag.Set
	isCoordinated := w.In("connector")
	for w.Has(tag.Conjunction) || w.In("opening_adverb") {
		w = w.Next
	}
	if w.Has(tag.Determiner) || w.StartsClause && isNominal(w) {
		w = w.SkipForward(isNominal)
	} else if w.Has(tag.Pronoun) {
		// A pronoun that disagrees with the verb is the end of a longer subject: "mi hermana y yo vamos".
		subject, w = w.Get(tag.Number), w.Next
	}
	for w.In("clitic", "mid_adverb") {
		w = w.Next
	}
	return w.Has(tag.Finite) && (!isCoordinated || w.AgreesWith(subject))
}

func isNominal(w *syntax.Word) bool {
	return w.Has(tag.Noun, tag.Name, tag.Adjective, tag.Numeral)
}

// findExcerpt returns the first and last word of the whole phrases around m, within its clause.
func (r *revision) findExcerpt(m mistake) (first, last *syntax.Word) {
	isEdited := func(w *syntax.Word) bool { return r.findOrigin(w, w).overlaps(m.origin) }
	var words []*syntax.Word
	for _, c := range r.clauses {
		if slices.ContainsFunc(c, isEdited) {
			words = append(words, c...)
		}
	}
	if words[0].In("connector") && !isEdited(words[0]) {
		words = words[1:]
	}
	editStart := slices.IndexFunc(words, isEdited)
	editEnd := editStart
	for editEnd+1 < len(words) && isEdited(words[editEnd+1]) {
		editEnd++
	}

	start, end := max(editStart-maxContextWordCount, 0), editEnd
	if len(words)-1-editEnd < maxContextWordCount {
		end = len(words) - 1
	}
	for start > 0 && start < editStart && !startsPhrase(words[start]) {
		start++
	}
	// The edit itself can stand inside a phrase.
	for start > 0 && !startsPhrase(words[start]) {
		start--
	}
	for end < len(words)-1 && !completesPhrase(words[end]) {
		end++
	}
	return r.includeWholeFixes(words[start], words[end])
}

func startsPhrase(w *syntax.Word) bool {
	if w.Previous.Has(tag.Determiner, tag.Preposition) || w.Previous.In("clitic", "subject", "negation", "connector") {
		return false
	}
	if w.Has(tag.Finite) && isNominal(w.Previous) {
		return false
	}
	isPhraseOpener := w.Has(tag.Determiner, tag.Preposition, tag.Verb) && !w.In("noun_link")
	return isPhraseOpener || w.In("clitic") || w.StartsClause && !w.Has(tag.Adjective)
}

func completesPhrase(w *syntax.Word) bool {
	if w.Has(tag.Determiner, tag.Preposition, tag.Conjunction, tag.Finite) || w.Has(tag.Verb) && !w.Next.Has(tag.Conjunction) ||
		w.In("degree", "clitic", "subject", "negation", "subordinator") {
		return false
	}
	return w.EndsPhrase() || isNominal(w) && w.Next.Has(tag.Determiner, tag.Preposition, tag.Conjunction) && !w.In("partitive")
}

// includeWholeFixes widens a range of words until it divides no replacement.
func (r *revision) includeWholeFixes(first, last *syntax.Word) (*syntax.Word, *syntax.Word) {
	sharesOrigin := func(w *syntax.Word) bool { return r.findOrigin(w, w).overlaps(r.findOrigin(first, last)) }
	return first.SkipBack(sharesOrigin).Next, last.SkipForward(sharesOrigin).Previous
}

// formatExcerpt returns the words from first to last as the learner gave them and as corrected.
// A whole sentence keeps its punctuation.
func (r *revision) formatExcerpt(first, last *syntax.Word) (original, corrected string) {
	origin := r.findOrigin(first, last)
	original, corrected = r.turn.Text[origin.start:origin.end], first.RestoreSpelling()
	for word := first; word != last; word = word.Next {
		if word.Next.Has(tag.Boundary) {
			corrected += r.text[word.End:word.Next.End]
		} else {
			corrected += r.text[word.End:word.Next.Start] + word.Next.RestoreSpelling()
		}
	}
	if first.Previous.Has(tag.Boundary) && !first.Previous.Is(",") && last.Next.Is(".", "?", "!") && r.text[last.End] != ' ' {
		before := r.text[:first.Start]
		opening := before[len(strings.TrimRight(before, "¿¡")):]
		return opening + original + last.Next.Form, opening + corrected + last.Next.Form
	}
	return original, corrected
}

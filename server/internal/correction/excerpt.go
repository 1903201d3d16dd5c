package correction

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// An excerpt has at most this much context, besides the phrase of its edit. Each word can hold an undetected mistake.
const (
	maxLeadingWordCount  = 3
	maxTrailingWordCount = 1
)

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
	first, last = findExcerptStart(words[:editStart+1]), findExcerptEnd(words[editEnd:])
	// The verb explains an edit of its subject, as in "a ella le gusta leer".
	if index := slices.Index(words, last.Next); index >= 0 && endsSubject(last, words[0]) {
		last = findExcerptEnd(words[index:])
	}
	if first == words[editStart] {
		first = findCoordinatedSubjectStart(first)
	}
	// One word alone is no model.
	if first == last {
		first, last = words[max(editStart-1, 0)], findExcerptEnd(words[min(editEnd+1, len(words)-1):])
	}
	return r.includeWholeFixes(first, last)
}

// findExcerptStart takes the words of a clause up to the first edited one.
func findExcerptStart(words []*syntax.Word) *syntax.Word {
	editIndex := len(words) - 1
	start := editIndex
	for start > 0 && editIndex-start < maxLeadingWordCount && !isMalformed(words[start]) {
		start--
	}
	for start > 0 && start < editIndex && !startsPhrase(words[start]) {
		start++
	}
	// The edit itself can stand inside a phrase.
	for start > 0 && !startsPhrase(words[start]) {
		start--
	}
	return words[start]
}

// findCoordinatedSubjectStart returns "my" for the verb of "my mother and I were", and w itself for any other word.
func findCoordinatedSubjectStart(w *syntax.Word) *syntax.Word {
	findStart := func(last *syntax.Word) *syntax.Word {
		if last.Has(tag.Pronoun, tag.Name) {
			return last
		}
		return last.Next.SkipBack(isNominal).Next.SkipBack(func(word *syntax.Word) bool { return word.Has(tag.Determiner) }).Next
	}
	last := w.SkipBack(func(word *syntax.Word) bool { return word.In("mid_adverb") })
	connector := findStart(last).Previous
	if !w.Can(tag.Finite) || !connector.Is("and") || connector == last || last.Has(tag.Pronoun) && !last.In("subject") {
		return w
	}
	return findStart(connector.Previous)
}

// findExcerptEnd takes the words of a clause from the last edited one.
func findExcerptEnd(words []*syntax.Word) *syntax.Word {
	last := words[len(words)-1]
	includesRest := len(words)-1 <= maxTrailingWordCount && !slices.ContainsFunc(words[1:], isMalformed) && !isDangling(last)
	if index := slices.IndexFunc(words, completesPhrase); index >= 0 && !includesRest {
		return words[index]
	}
	for last != words[0] && isDangling(last) {
		last = last.Previous
	}
	return last
}

// endsSubject reports whether a verb follows last, and none precedes it since clauseStart or a subordinator.
func endsSubject(last, clauseStart *syntax.Word) bool {
	verb := last.SkipForward(func(w *syntax.Word) bool { return w.In("clitic", "mid_adverb") })
	earlier := last.Next.SkipBack(func(w *syntax.Word) bool {
		return w != clauseStart && !w.In("subordinator") && !w.Has(tag.Verb, tag.Modal)
	})
	return verb.Has(tag.Finite|tag.Third) && !earlier.Has(tag.Verb, tag.Modal)
}

func startsPhrase(w *syntax.Word) bool {
	if w.Previous.Has(tag.Determiner, tag.Preposition) || w.Previous.In("clitic", "subject", "negation", "connector") {
		return false
	}
	if w.Has(tag.Finite) && (isNominal(w.Previous) || w.Previous.Is("there") || w.Clitic != "") ||
		w.Previous.Is("how") {
		return false
	}
	isPhraseOpener := w.Has(tag.Determiner, tag.Preposition, tag.Verb) && !w.In("noun_link")
	return isPhraseOpener || w.In("clitic") || w.Is("how") || w.StartsClause && !w.Has(tag.Adjective)
}

func completesPhrase(w *syntax.Word) bool {
	if w.Has(tag.Determiner, tag.Preposition, tag.Conjunction, tag.Finite) || w.Has(tag.Verb) && !w.Next.Has(tag.Conjunction) ||
		w.In("degree", "clitic", "subject", "negation", "subordinator") {
		return false
	}
	precedesPhrase := w.Next.Has(tag.Determiner, tag.Preposition, tag.Conjunction, tag.Pronoun, tag.Infinitive, tag.Numeral)
	return w.EndsPhrase() || precedesPhrase && isNominal(w) && !w.Has(tag.Numeral) && !w.In("partitive")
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

// isDangling reports whether w cannot end an excerpt. A preposition can end only a sentence.
func isDangling(w *syntax.Word) bool {
	return w.Has(tag.Conjunction, tag.Interjection) || w.In("connector") ||
		w.Has(tag.Determiner, tag.Preposition) && !w.Next.Has(tag.Boundary)
}

func containsMalformedWord(first, last *syntax.Word) bool {
	for w := last; w != first; w = w.Previous {
		if isMalformed(w) {
			return true
		}
	}
	return false
}

// isMalformed reports whether w cannot follow the previous word in either language. It finds mistakes
// that no rule could correct, so that they are not shown as a model.
func isMalformed(w *syntax.Word) bool {
	previous := w.Previous
	isOnlyFinite := w.Has(tag.Finite) && !w.Can(tag.Noun, tag.Adjective, tag.Infinitive, tag.Participle)
	switch {
	case previous.Has(tag.Determiner) && previous.In("article", "possessive"):
		disagrees := w.Has(tag.Noun) && w.EndsPhrase() && !previous.AgreesWith(w.Get(tag.Number)) && !w.In("two_numbers")
		return w.In("article", "possessive", "subject") || disagrees
	case previous.In("clitic"):
		return !w.Can(tag.Finite, tag.Name, tag.Pronoun)
	case previous.Has(tag.Preposition) && !previous.Can(tag.Conjunction, tag.Adverb, tag.Verb):
		return isOnlyFinite && previous.Previous.Has(tag.Noun) || w.Is(previous.Form)
	case previous.In("subject") && previous.StartsClause:
		return w.Has(tag.Gerund) || w.Has(tag.Infinitive) && !w.Can(tag.Finite) || w.In("article") && w.Has(tag.Determiner)
	}
	return false
}

package syntax

import (
	"slices"

	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/lemma"
)

// Word is a word or a run of punctuation in a tagged text. The text begins and ends with a
// tag.Boundary that links to itself, so Previous and Next are never nil.
type Word struct {
	lemma.Word
	Previous, Next *Word
	// StartsClause reports that a subject, or a verb without one, can stand here.
	StartsClause bool

	grammar         *Grammar
	formClasses     []string
	isInFixedPhrase bool
	// possible holds every reading, and selected those that the tagger chose in context.
	possible, selected []reading
}

type reading struct {
	lemma        string
	tags         tag.Set
	lemmaClasses []string
}

// Is reports whether the word's form is one of forms. Unlike lemma.Word.Is, it does not copy the word.
func (w *Word) Is(forms ...string) bool {
	return slices.Contains(forms, w.Form)
}

// Has reports whether a selected reading has all the tags of one of alternatives.
func (w *Word) Has(alternatives ...tag.Set) bool {
	return hasTags(w.selected, alternatives)
}

// Can is like Has, over every possible reading.
func (w *Word) Can(alternatives ...tag.Set) bool {
	return hasTags(w.possible, alternatives)
}

func hasTags(readings []reading, alternatives []tag.Set) bool {
	for index := range readings {
		if slices.ContainsFunc(alternatives, readings[index].tags.Has) {
			return true
		}
	}
	return false
}

// Get returns the values that the selected readings have in categories.
func (w *Word) Get(categories tag.Set) tag.Set {
	var tags tag.Set
	for _, r := range w.selected {
		tags |= r.tags
	}
	return tags & categories
}

// AgreesWith reports whether a selected reading agrees with tags in gender, number and person.
func (w *Word) AgreesWith(tags tag.Set) bool {
	return slices.ContainsFunc(w.selected, func(r reading) bool { return r.tags.AgreesWith(tags) })
}

// IsFormOf reports whether a selected reading belongs to one of lemmas.
func (w *Word) IsFormOf(lemmas ...string) bool {
	return slices.ContainsFunc(w.selected, func(r reading) bool { return slices.Contains(lemmas, r.lemma) })
}

// In reports whether the word's form, or the lemma of a selected reading, is in one of the lexicon's classes.
func (w *Word) In(classes ...string) bool {
	return w.hasClass(w.selected, classes)
}

// CanBeIn is like In, over every possible reading.
func (w *Word) CanBeIn(classes ...string) bool {
	return w.hasClass(w.possible, classes)
}

func (w *Word) hasClass(readings []reading, classes []string) bool {
	for _, name := range classes {
		if slices.Contains(w.formClasses, name) {
			return true
		}
		for index := range readings {
			if slices.Contains(readings[index].lemmaClasses, name) {
				return true
			}
		}
	}
	return false
}

// IsInLexicon reports whether any class or table lists the word's form.
func (w *Word) IsInLexicon() bool {
	return len(w.formClasses) > 0
}

// IsLemmaInLexicon reports whether any class or table lists one of the word's possible lemmas.
func (w *Word) IsLemmaInLexicon() bool {
	return slices.ContainsFunc(w.possible, func(r reading) bool { return len(w.grammar.Lexicon.classesByForm[r.lemma]) > 0 })
}

// AppendKeys appends the word's form, and the lemmas and classes for which IsFormOf and In are true.
func (w *Word) AppendKeys(keys []string) []string {
	keys = append(append(keys, w.Form), w.formClasses...)
	for _, r := range w.selected {
		keys = append(append(keys, r.lemma), r.lemmaClasses...)
	}
	return keys
}

// Lookup returns the table's value for the word's form or lemma, or "".
func (w *Word) Lookup(table string) string {
	values := w.grammar.Lexicon.tables[table]
	if value, found := values[w.Form]; found {
		return value
	}
	for _, r := range w.selected {
		if value, found := values[r.lemma]; found {
			return value
		}
	}
	return ""
}

// Select keeps the readings that have the first possible one of preferences. When none is
// possible, it keeps the part of speech of the first reading.
func (w *Word) Select(preferences ...tag.Set) {
	tags := w.possible[0].tags & tag.PartOfSpeech
	if index := slices.IndexFunc(preferences, func(preference tag.Set) bool { return w.Can(preference) }); index >= 0 {
		tags = preferences[index]
	}
	isRejected := func(r reading) bool { return !r.tags.Has(tags) }
	if w.selected = w.possible; slices.ContainsFunc(w.possible, isRejected) {
		w.selected = slices.DeleteFunc(slices.Clone(w.possible), isRejected)
	}
}

// SkipBack returns the nearest word before w that does not satisfy isSkipped. It stops at a boundary.
func (w *Word) SkipBack(isSkipped func(*Word) bool) *Word {
	word := w.Previous
	for !word.Has(tag.Boundary) && isSkipped(word) {
		word = word.Previous
	}
	return word
}

// SkipForward returns the nearest word after w that does not satisfy isSkipped. It stops at a boundary.
func (w *Word) SkipForward(isSkipped func(*Word) bool) *Word {
	word := w.Next
	for !word.Has(tag.Boundary) && isSkipped(word) {
		word = word.Next
	}
	return word
}

// FindBefore returns the nearest of the maxDistance words before w that satisfies matches, or nil.
// It does not cross a boundary.
func (w *Word) FindBefore(maxDistance int, matches func(*Word) bool) *Word {
	for word := w.Previous; maxDistance > 0 && !word.Has(tag.Boundary); word, maxDistance = word.Previous, maxDistance-1 {
		if matches(word) {
			return word
		}
	}
	return nil
}

// SkipCommaBack returns the previous word, or the one before it when that is a comma.
func (w *Word) SkipCommaBack() *Word {
	if w.Previous.Is(",") {
		return w.Previous.Previous
	}
	return w.Previous
}

// StartsSentence reports whether the word opens the text or follows final punctuation.
func (w *Word) StartsSentence() bool {
	return w.Previous.Is("", ".", "!", "?")
}

// EndsSentence reports whether the word closes the text or precedes final punctuation.
func (w *Word) EndsSentence() bool {
	return w.Next.Is("", ".", "!", "?")
}

// EndsClause reports whether punctuation, a conjunction or another clause follows.
func (w *Word) EndsClause() bool {
	return w.Next.Has(tag.Boundary, tag.Interjection) || w.Next.In("connector") || w.Next.StartsClause
}

// EndsPhrase reports whether the next word cannot continue a noun phrase or an adjective phrase.
func (w *Word) EndsPhrase() bool {
	return w.EndsClause() || w.Next.In("time_determiner") ||
		w.Next.Has(tag.Preposition, tag.Conjunction, tag.Adverb, tag.Finite) && !w.Next.In("noun_link", "degree")
}

// IsAdverb is a predicate for SkipBack and SkipForward.
func IsAdverb(w *Word) bool {
	return w.Has(tag.Adverb)
}

// IsDegree reports whether w is an adverb of degree, such as "very" or "muy".
func IsDegree(w *Word) bool {
	return w.In("degree")
}

package syntax

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dilo.app/server/internal/correction/tag"
)

var cliticJoiner = strings.NewReplacer(" '", "'")

// Fix replaces the words from First to Last with Text. Neither side is empty: an insertion or a
// deletion includes a neighbouring word.
type Fix struct {
	First, Last *Word
	Text        string
}

// ChangesFixedPhrase reports whether First and Last both belong to fixed phrases of the lexicon.
func (f *Fix) ChangesFixedPhrase() bool {
	return f.First.isInFixedPhrase && f.Last.isInFixedPhrase
}

// ReplaceRange returns the fix that replaces the words from first to last with parts. It returns nil
// when that changes nothing or a part is empty, as the result of a failed Inflect or Lookup is.
func ReplaceRange(first, last *Word, parts ...string) *Fix {
	text := cliticJoiner.Replace(strings.Join(parts, " "))
	if slices.Contains(parts, "") || strings.EqualFold(text, JoinRange(first, last)) || first == last && text == first.Form {
		return nil
	}
	// The rest of a contraction would attach to another word: "always I'm" to "I always'm".
	if last.Next.isClitic() && !strings.HasSuffix(strings.ToLower(text), last.Form) {
		return nil
	}
	if first.hasSentenceCapital() && (!first.Is("i") || first.Previous.Previous == first.Previous) {
		text = capitalize(text)
	}
	if first.isClitic() && !strings.HasPrefix(text, "'") {
		text = " " + text
	}
	return &Fix{First: first, Last: last, Text: text}
}

// Replace is ReplaceRange for one word.
func (w *Word) Replace(parts ...string) *Fix {
	return ReplaceRange(w, w, parts...)
}

// InsertBefore returns the fix that puts text in front of the word.
func (w *Word) InsertBefore(text string) *Fix {
	return w.Replace(text, JoinRange(w, w))
}

// InsertAfter returns the fix that puts text behind the word.
func (w *Word) InsertAfter(text string) *Fix {
	return w.Replace(JoinRange(w, w), text)
}

// Delete returns the fix that removes the word.
func (w *Word) Delete() *Fix {
	if w.Previous.Has(tag.Boundary) {
		return ReplaceRange(w, w.Next, JoinRange(w.Next, w.Next))
	}
	return ReplaceRange(w.Previous, w, JoinRange(w.Previous, w.Previous))
}

// JoinRange returns the words from first to last as a part of a replacement. The first word of a
// sentence loses its capital letter, since the replacement can move it.
func JoinRange(first, last *Word) string {
	var spellings []string
	for word := first; ; word = word.Next {
		if word.hasSentenceCapital() && !word.Has(tag.Name) && !word.In("capitalized") {
			spellings = append(spellings, word.Form)
		} else {
			spellings = append(spellings, word.RestoreSpelling())
		}
		if word == last || word == word.Next {
			return cliticJoiner.Replace(strings.Join(spellings, " "))
		}
	}
}

// RestoreSpelling returns the word as written, with its missing accent or apostrophe.
func (w *Word) RestoreSpelling() string {
	switch {
	case w.isClitic():
		return w.Clitic
	case w.Form == w.Text:
		return w.Written
	case isCapitalized(w.Written):
		return capitalize(w.Form)
	}
	return w.Form
}

// isClitic reports whether the word is the second part of a split contraction.
func (w *Word) isClitic() bool {
	return w.Clitic != "" && w.Previous.End == w.Start && !w.Previous.Has(tag.Boundary)
}

func (w *Word) hasSentenceCapital() bool {
	return isCapitalized(w.Written) && w.Previous.Has(tag.Boundary) && !w.Previous.Is(",")
}

func isCapitalized(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}

func capitalize(text string) string {
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}

package lemma

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

// contractions are those that spell no other common word without their apostrophe, unlike "we're" or "it's".
var contractions = indexByFoldedForm(`aren't can't couldn't didn't doesn't don't hadn't hasn't haven't isn't shouldn't wasn't weren't
	won't wouldn't i'd i'm i've you'd you'll you're you've he's she's we've they'd they'll they're they've
	that's there's what's where's who's how's`)

func indexByFoldedForm(forms string) map[string]string {
	index := map[string]string{}
	for form := range strings.FieldsSeq(forms) {
		index[foldForm(form)] = form
	}
	return index
}

func foldForm(form string) string {
	return strings.ReplaceAll(FoldAccents(form), "'", "")
}

// Word is a token with its grammatical readings. The zero Word has none, so every predicate is false for it.
type Word struct {
	Token
	// Written is the word exactly as it stands in the text.
	Written string
	// Folded is Text without accents and apostrophes, for tolerant comparison.
	Folded string
	// Form is Text with a missing accent, tilde or apostrophe restored, when only one spelling is possible.
	Form string
	// Clitic is the part of an English contraction or possessive from its apostrophe on, such as "'m" or "'s".
	// Readings then describe the part before it. A negative ("don't") has its auxiliary's readings and no Clitic.
	Clitic string
	// IsKnown reports that the form table has Text exactly as it is spelled.
	IsKnown bool
	// Readings are those of Text or, when it is unknown, of every spelling that restores one accent, tilde or apostrophe.
	Readings []Analysis
}

// AnalyzeText returns the analyzed tokens of FindTokens.
func AnalyzeText(lang language.Code, text string) []Word {
	tokens := FindTokens(text)
	words := make([]Word, len(tokens))
	for index, token := range tokens {
		words[index] = NewWord(lang, token)
		words[index].Written = text[token.Start:token.End]
	}
	return words
}

// NewWord analyzes a token whose Text is normalized.
func NewWord(lang language.Code, token Token) Word {
	word := Word{
		Token: token, Written: token.Text, Form: token.Text,
		Folded: foldForm(token.Text), Readings: Analyze(lang, token.Text),
	}
	word.IsKnown = word.Readings != nil
	if lang == language.English {
		word.restoreEnglishSpelling()
	} else if lang == language.Spanish && !word.IsKnown {
		word.restoreSpanishSpelling()
	}
	return word
}

func (w *Word) restoreEnglishSpelling() {
	if contraction, found := contractions[w.Text]; found {
		w.Form = contraction
	} else if w.IsKnown {
		return
	}
	// Accents are optional in English: "café", "cafe".
	w.Readings = Analyze(language.English, FoldAccents(w.Form))
	if host, clitic, found := strings.Cut(w.Form, "'"); found && w.Readings == nil {
		w.Clitic, w.Readings = "'"+clitic, Analyze(language.English, FoldAccents(host))
	}
}

func (w *Word) restoreSpanishSpelling() {
	forms := RestoreAccents(language.Spanish, w.Text)
	if withTilde := strings.Replace(w.Text, "n", "ñ", 1); Analyze(language.Spanish, withTilde) != nil {
		forms = append(forms, withTilde)
	}
	for _, form := range forms {
		w.Readings = append(w.Readings, Analyze(language.Spanish, form)...)
	}
	if len(forms) == 1 {
		w.Form = forms[0]
	}
}

// Is reports whether Form is one of forms.
func (w Word) Is(forms ...string) bool {
	return slices.Contains(forms, w.Form)
}

// HasLemma reports whether the word is a form of one of lemmas.
func (w Word) HasLemma(lemmas ...string) bool {
	return w.HasReading(func(reading Analysis) bool { return slices.Contains(lemmas, reading.Lemma) })
}

// CanBe reports whether the word has a reading in one of partsOfSpeech.
func (w Word) CanBe(partsOfSpeech ...PartOfSpeech) bool {
	return w.HasReading(func(reading Analysis) bool { return slices.Contains(partsOfSpeech, reading.PartOfSpeech) })
}

// HasTense reports whether the word has a reading in one of tenses.
func (w Word) HasTense(tenses ...Tense) bool {
	return w.HasReading(func(reading Analysis) bool { return slices.Contains(tenses, reading.Tense) })
}

// HasReading reports whether one reading satisfies matches.
func (w Word) HasReading(matches func(Analysis) bool) bool {
	return slices.ContainsFunc(w.Readings, matches)
}

// GetWord returns the zero Word for an index outside words.
func GetWord(words []Word, index int) Word {
	if index < 0 || index >= len(words) {
		return Word{}
	}
	return words[index]
}

// Package syntax tags the words of a learner's text, and gives grammar checks the means to inspect and replace them.
package syntax

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// Check inspects one word in its context. It returns nil unless it is sure of a mistake.
type Check func(*Word) *Fix

// Grammar is what the checker knows about one language.
type Grammar struct {
	Lang    language.Code
	Lexicon *Lexicon
	// Rules is the YAML list of rules, and Checks holds their Go checks by rule ID.
	Rules  []byte
	Checks map[string]Check
	// SplitWord separates the parts of a contraction. It is optional. For the first word, previous is its own token.
	SplitWord func(word lemma.Word, previous lemma.Token) []lemma.Word
	// TagWord selects a word's readings and sets StartsClause. The words before it are already tagged.
	TagWord func(*Word)
}

// AnalysisCache holds analyzed words by their text, for parsing several versions of one turn.
type AnalysisCache map[string]lemma.Word

func (c AnalysisCache) analyzeToken(lang language.Code, token lemma.Token) lemma.Word {
	word, found := c[token.Text]
	if !found {
		word = lemma.NewWord(lang, token)
		c[token.Text] = word
	}
	word.Token = token
	return word
}

// Parse returns the tagged words of text, with a boundary at each end and for each run of punctuation.
func (g *Grammar) Parse(text string) []*Word {
	return g.ParseWithCache(text, AnalysisCache{})
}

// ParseWithCache is Parse with a cache that it reads and extends.
func (g *Grammar) ParseWithCache(text string, cache AnalysisCache) []*Word {
	var words []*Word
	offset := 0
	hasLowerCase := strings.ContainsFunc(text, unicode.IsLower)
	for index, source := range g.findWords(text, cache) {
		gap := text[offset:source.Start]
		if index == 0 || strings.TrimSpace(gap) != "" {
			words = append(words, g.newBoundary(gap, offset))
		}
		startsSentence := index == 0 || strings.ContainsAny(gap, ".!?¿¡:\"“«\n")
		words = append(words, g.newWord(source, hasLowerCase && !startsSentence))
		offset = source.End
	}
	words = append(words, g.newBoundary(text[offset:], offset))

	for index, word := range words {
		word.Previous, word.Next = words[max(index-1, 0)], words[min(index+1, len(words)-1)]
		g.Lexicon.markFixedPhrases(words[index:])
	}
	for _, word := range words {
		if !word.Has(tag.Boundary) {
			g.TagWord(word)
		}
	}
	return words
}

// findWords keeps "check-in" and "9:30" whole, so that no check matches a part of them.
func (g *Grammar) findWords(text string, cache AnalysisCache) []lemma.Word {
	var tokens []lemma.Token
	for _, token := range lemma.FindTokens(text) {
		last := len(tokens) - 1
		if last < 0 || !slices.Contains([]string{"-", ":", "/", ".", "&"}, text[tokens[last].End:token.Start]) {
			tokens = append(tokens, token)
			continue
		}
		tokens[last].End = token.End
		tokens[last].Text = lemma.Normalize(text[tokens[last].Start:token.End])
	}
	words := make([]lemma.Word, 0, len(tokens))
	for index, token := range tokens {
		word := cache.analyzeToken(g.Lang, token)
		word.Written = text[token.Start:token.End]
		if g.SplitWord == nil {
			words = append(words, word)
		} else {
			words = append(words, g.SplitWord(word, tokens[max(index-1, 0)])...)
		}
	}
	return words
}

func (g *Grammar) newBoundary(text string, start int) *Word {
	punctuation := strings.TrimSpace(text)
	token := lemma.Token{Text: punctuation, Start: start, End: start + len(text)}
	word := &Word{Word: lemma.Word{Token: token, Written: punctuation, Form: punctuation}, grammar: g}
	word.SetTags(tag.Boundary)
	return word
}

func (g *Grammar) newWord(source lemma.Word, capitalMarksName bool) *Word {
	word := &Word{Word: source, grammar: g, formClasses: g.Lexicon.classesByForm[source.Form]}
	switch {
	case !strings.ContainsFunc(source.Text, unicode.IsLetter):
		word.SetTags(tag.Numeral)
	case capitalMarksName && isCapitalized(source.Written) && !word.In("capitalized"), word.In("name"):
		word.Form = word.Text
		word.SetTags(tag.Name)
	default:
		word.setReadings(source.Readings)
	}
	return word
}

// SetTags replaces the word's readings with one that has tags.
func (w *Word) SetTags(tags tag.Set) {
	w.possible = []reading{{lemma: w.Form, tags: tags}}
	w.selected = w.possible
}

// Respell reads the word as form, for a spelling that the context decides: "el" for "él".
func (w *Word) Respell(form string) {
	w.Form, w.formClasses = form, w.grammar.Lexicon.classesByForm[form]
	w.setReadings(lemma.Analyze(w.grammar.Lang, form))
}

// setReadings puts the likeliest readings first, since Inflect starts from the first one.
func (w *Word) setReadings(analyses []lemma.Analysis) {
	if len(analyses) == 0 {
		w.SetTags(tag.Name)
		return
	}
	w.possible = make([]reading, len(analyses))
	for index, analysis := range analyses {
		w.possible[index] = reading{analysis.Lemma, tag.FromAnalysis(analysis), w.grammar.Lexicon.classesByLemma[analysis.Lemma]}
	}
	const rareTenses = tag.Past | tag.Imperative | tag.PresentSubjunctive
	slices.SortStableFunc(w.possible, func(a, b reading) int { return cmp.Compare(a.tags&rareTenses, b.tags&rareTenses) })
	w.selected = w.possible
}

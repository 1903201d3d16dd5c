package help

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const (
	// unlistedWordLevel applies to a word outside the built-in content, which covers levels A best.
	unlistedWordLevel language.Level = "B1"
	// minNewWordLength leaves out the auxiliaries and the other shortest words, which every course teaches first.
	minNewWordLength = 5
)

// SelectNewWord returns the hardest content word of line, if it is at or above level. It considers only senses that
// line.Translation confirms, because the learner can add the word as a card.
func (p *Provider) SelectNewWord(learner Learner, line Line, level language.Level) (Meaning, bool) {
	current := p.analyzeLine(learner, line)
	var best candidate
	for index, word := range current.words {
		if !isContentWord(word) {
			continue
		}
		selected, found := current.selectSense(index)
		if !found || selected.source == sourceCard || current.measureSupport(selected) == 0 {
			continue
		}
		if wordLevel := p.getLevel(learner.Lang, selected.sense); wordLevel > level || (wordLevel == level && len(selected.term) > len(best.term)) {
			best, level = selected, wordLevel
		}
	}
	if best.term == "" {
		return Meaning{}, false
	}
	return current.buildMeaning(best), true
}

// IsBelowLevel reports whether the built-in content teaches termText before level.
func (p *Provider) IsBelowLevel(lang language.Code, termText string, level language.Level) bool {
	return slices.ContainsFunc(p.builtinWords[newTermKey(lang, termText)], func(word content.Word) bool { return word.Level < level })
}

// getLevel gives an unlisted phrase the level of its hardest word.
func (p *Provider) getLevel(lang language.Code, s sense) (level language.Level) {
	if words := p.builtinWords[newTermKey(lang, s.term)]; len(words) > 0 {
		return slices.MinFunc(words, func(a, b content.Word) int { return cmp.Compare(a.Level, b.Level) }).Level
	}
	if len(s.tokens) == 1 {
		return unlistedWordLevel
	}
	for _, word := range lemma.AnalyzeText(lang, s.term) {
		if isContentWord(word) {
			level = max(level, p.getLevel(lang, sense{term: word.Readings[0].Lemma, tokens: []string{word.Text}}))
		}
	}
	return level
}

func isContentWord(word lemma.Word) bool {
	return utf8.RuneCountInString(word.Text) >= minNewWordLength && word.CanBe(lemma.Noun, lemma.Verb, lemma.Adjective) &&
		!strings.Contains(word.Text, "'") &&
		!word.CanBe(lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Numeral, lemma.Interjection, lemma.Modal)
}

package help

import (
	"maps"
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
	indexesByLevel := map[language.Level][]int{}
	for index, word := range current.words {
		if isContentWord(word) {
			wordLevel := p.getLevel(learner.Lang, word)
			indexesByLevel[wordLevel] = append(indexesByLevel[wordLevel], index)
		}
	}
	for _, wordLevel := range slices.Backward(slices.Sorted(maps.Keys(indexesByLevel))) {
		if wordLevel < level {
			break
		}
		// The end of a line is its question, whose words are more specific than those of the reaction.
		for _, index := range slices.Backward(indexesByLevel[wordLevel]) {
			selected, found := current.selectSense(index)
			if found && selected.source != sourceCard && current.measureSupport(selected) > 0 && !p.IsBelowLevel(learner.Lang, selected.term, level) {
				return current.buildMeaning(selected), true
			}
		}
	}
	return Meaning{}, false
}

// IsBelowLevel reports whether the built-in content teaches termText before level.
func (p *Provider) IsBelowLevel(lang language.Code, termText string, level language.Level) bool {
	return slices.ContainsFunc(p.builtinWords[newTermKey(lang, termText)], func(word *content.Word) bool { return word.Level < level })
}

// getLevel returns the lowest level at which the built-in content has a base form of word.
func (p *Provider) getLevel(lang language.Code, word lemma.Word) language.Level {
	var levels []language.Level
	for _, form := range ListBaseForms(word) {
		for _, builtinWord := range p.builtinWords[newTermKey(lang, form)] {
			levels = append(levels, builtinWord.Level)
		}
	}
	if len(levels) == 0 {
		return unlistedWordLevel
	}
	return slices.Min(levels)
}

func isContentWord(word lemma.Word) bool {
	return utf8.RuneCountInString(word.Text) >= minNewWordLength && word.CanBe(lemma.Noun, lemma.Verb, lemma.Adjective) &&
		!strings.Contains(word.Text, "'") &&
		!word.CanBe(lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Numeral, lemma.Interjection, lemma.Modal)
}

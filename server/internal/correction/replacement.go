package correction

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"dilo.app/server/internal/lemma"
)

// placeholderSyntax matches "{source}", "{source/table}" and "{source:inflection}".
var placeholderSyntax = regexp.MustCompile(`^\{([\pL_]+)(?:/([a-z_]+)|:([a-z_.]+))?\}$`)

// match is one occurrence of a pattern in a sentence.
type match struct {
	sentence
	pattern pattern
	offsets []int
}

// fragment renders one part of a replacement. It fails when the required word form is unknown.
type fragment func(m match) (text string, ok bool)

func (v *vocabulary) compileReplacement(source string, target pattern) ([]fragment, error) {
	var fragments []fragment
	for field := range strings.FieldsSeq(source) {
		compiled, err := v.compileFragment(field, target)
		if err != nil {
			return nil, fmt.Errorf("placeholder %q: %w", field, err)
		}
		fragments = append(fragments, compiled)
	}
	return fragments, nil
}

func (v *vocabulary) compileFragment(field string, target pattern) (fragment, error) {
	if !strings.ContainsAny(field, "{}") {
		return func(match) (string, bool) { return field, true }, nil
	}
	groups := placeholderSyntax.FindStringSubmatch(field)
	if groups == nil {
		return nil, errors.New("invalid syntax")
	}
	name, tableName, inflection := groups[1], groups[2], groups[3]
	index, isCapture := target.indexByName[name]
	switch {
	case inflection != "":
		return compileInflection(name, strings.Split(inflection, "."), target)
	case !isCapture:
		return nil, fmt.Errorf("unknown capture %q", name)
	case tableName == "":
		return func(m match) (string, bool) { return m.getText(index), true }, nil
	case v.tables[tableName] == nil:
		return nil, fmt.Errorf("unknown table %q", tableName)
	}
	return func(m match) (string, bool) {
		text, found := v.tables[tableName][m.tokens[m.offsets[index]].form]
		return text, found
	}, nil
}

// compileInflection inflects source, which is a capture or a lemma. Each modifier is a capture to
// agree with or a tag, and later modifiers take precedence.
func compileInflection(source string, modifiers []string, target pattern) (fragment, error) {
	for _, modifier := range modifiers {
		if _, isCapture := target.indexByName[modifier]; !isCapture && tagBits[modifier] == 0 {
			return nil, fmt.Errorf("unknown tag or capture %q", modifier)
		}
	}
	return func(m match) (string, bool) {
		word, tags := lemma.Analysis{Form: source, Lemma: source}, tagSet(0)
		if captured := m.getReading(source); captured != nil {
			word, tags = captured.Analysis, captured.tags
		}
		partOfSpeech := tags & partOfSpeechMask
		for _, modifier := range modifiers {
			if captured := m.getReading(modifier); captured != nil {
				tags = tags.override(captured.tags).override(partOfSpeech)
			} else {
				tags = tags.override(tagBits[modifier])
			}
		}
		return inflectWord(m.code, word, tags)
	}, nil
}

// getReading returns the reading that the named element matched, or nil.
func (m match) getReading(name string) *reading {
	index, found := m.pattern.indexByName[name]
	if !found || m.offsets[index] == m.offsets[index+1] {
		return nil
	}
	return m.pattern.elements[index].condition.findReading(&m.tokens[m.offsets[index]])
}

// getText returns the words that an element matched. The first word of the sentence loses its
// capital letter, since the replacement can move it.
func (m match) getText(elementIndex int) string {
	var words []string
	for _, word := range m.tokens[m.offsets[elementIndex]:m.offsets[elementIndex+1]] {
		if word.readings[0].tags&tagBits[tagInitial] != 0 {
			word.text = word.form
		}
		words = append(words, word.text)
	}
	return strings.Join(words, " ")
}

func renderReplacement(fragments []fragment, m match) (string, bool) {
	var words []string
	for _, render := range fragments {
		text, ok := render(m)
		if !ok {
			return "", false
		}
		words = append(words, strings.Fields(text)...)
	}
	return strings.Join(words, " "), len(words) > 0
}

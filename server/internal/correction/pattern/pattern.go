// Package pattern compiles the one-line patterns that describe mistakes with specific words, such
// as "~depend [of|from] => on". docs/corrections.md describes the syntax.
package pattern

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// patternSyntax splits "left context [span] right context => replacement".
var patternSyntax = regexp.MustCompile(`^([^\[\]]*)\[([^\[\]]+)\]([^\[\]]*) => (.+)$`)

type condition func(*syntax.Word) bool

// anchors test the position in front of a word, and consume nothing.
var anchors = map[string]condition{
	"^": func(w *syntax.Word) bool { return w.StartsClause },
	"$": func(w *syntax.Word) bool { return w.Previous.EndsClause() },
	"/": func(w *syntax.Word) bool { return w.Previous.EndsPhrase() },
}

// Pattern is a compiled pattern.
type Pattern struct {
	Check syntax.Check
	// Keys are forms, lemmas and class names. Unless it is empty, every match has a word with one of them.
	Keys []string
}

type element struct {
	matches condition
	// keys is empty unless the element requires one of its forms, lemmas or classes.
	keys                           []string
	isAnchor, isOptional, isInSpan bool
}

// Compile parses source. The pattern's Check applies it at a word.
func Compile(source string, lexicon *syntax.Lexicon) (*Pattern, error) {
	sections := patternSyntax.FindStringSubmatch(source)
	if sections == nil {
		return nil, errors.New(`expected "context [span] context => replacement"`)
	}
	var elements []element
	for index, section := range sections[1:4] {
		for field := range strings.FieldsSeq(section) {
			compiled, err := compileElement(field, lexicon)
			if err != nil {
				return nil, err
			}
			compiled.isInSpan = index == 1
			elements = append(elements, compiled)
		}
	}
	fragments, err := compileReplacement(sections[4], len(strings.Fields(sections[2])), lexicon)
	if err != nil {
		return nil, err
	}
	// A check runs only at words, but a leading negation also matches the boundary before one.
	startsWithNegation := strings.HasPrefix(source, "!")
	check := func(w *syntax.Word) *syntax.Fix {
		if startsWithNegation {
			w = w.Previous
		}
		if span, found := matchElements(elements, w); found {
			return replaceSpan(span, fragments)
		}
		return nil
	}
	return &Pattern{Check: check, Keys: selectKeys(elements)}, nil
}

// selectKeys prefers an element of the span, whose words are usually rarer than those of the context.
func selectKeys(elements []element) []string {
	var keys []string
	for _, e := range elements {
		if e.isInSpan && e.keys != nil {
			return e.keys
		} else if keys == nil {
			keys = e.keys
		}
	}
	return keys
}

func compileElement(source string, lexicon *syntax.Lexicon) (element, error) {
	if anchor, found := anchors[source]; found {
		return element{matches: anchor, isAnchor: true}, nil
	}
	source, isOptional := strings.CutSuffix(source, "?")
	source, isNegated := strings.CutPrefix(source, "!")
	var alternatives []condition
	var keys []string
	for alternative := range strings.SplitSeq(source, "|") {
		compiled, err := compileCondition(alternative, lexicon)
		if err != nil {
			return element{}, err
		}
		alternatives, keys = append(alternatives, compiled), append(keys, strings.TrimLeft(alternative, "~@"))
	}
	if isOptional || isNegated || strings.Contains(source, "<") {
		keys = nil
	}
	matches := func(w *syntax.Word) bool {
		return slices.ContainsFunc(alternatives, func(alternative condition) bool { return alternative(w) }) != isNegated
	}
	return element{matches: matches, keys: keys, isOptional: isOptional}, nil
}

func compileCondition(source string, lexicon *syntax.Lexicon) (condition, error) {
	if source == "" {
		return nil, errors.New("empty alternative")
	}
	switch name := source[1:]; source[0] {
	case '~':
		return func(w *syntax.Word) bool { return w.IsFormOf(name) }, nil
	case '@':
		if !lexicon.HasClass(name) {
			return nil, fmt.Errorf("unknown class %q", name)
		}
		return func(w *syntax.Word) bool { return w.In(name) }, nil
	case '<':
		tags, err := tag.Parse(strings.TrimSuffix(name, ">"))
		return func(w *syntax.Word) bool { return w.Has(tags) }, err
	}
	return func(w *syntax.Word) bool { return w.Form == source }, nil
}

// matchElements returns one word for each element in the span, which is nil for an absent optional one.
func matchElements(elements []element, w *syntax.Word) (span []*syntax.Word, found bool) {
	if len(elements) == 0 {
		return nil, true
	}
	current, matchedWord := elements[0], w
	if current.matches(w) {
		if current.isAnchor {
			return matchElements(elements[1:], w)
		}
		span, found = matchElements(elements[1:], w.Next)
	}
	if !found && current.isOptional {
		matchedWord = nil
		span, found = matchElements(elements[1:], w)
	}
	if found && current.isInSpan {
		span = slices.Insert(span, 0, matchedWord)
	}
	return span, found
}

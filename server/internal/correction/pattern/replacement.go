package pattern

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// fragment is one part of a replacement, rendered from the word at index in the span.
type fragment struct {
	index  int
	render func(*syntax.Word) string
	// isLiteral reports that the fragment is rendered even when that word is optional and absent.
	isLiteral bool
}

func compileReplacement(source string, spanLength int, lexicon *syntax.Lexicon) ([]fragment, error) {
	var fragments []fragment
	for field := range strings.FieldsSeq(source) {
		compiled, err := compileFragment(field, lexicon)
		if err != nil {
			return nil, err
		}
		if compiled.index < 0 || compiled.index >= spanLength {
			return nil, fmt.Errorf("%q is outside the span of %d elements", field, spanLength)
		}
		fragments = append(fragments, compiled)
	}
	return fragments, nil
}

func compileFragment(source string, lexicon *syntax.Lexicon) (fragment, error) {
	if lemma, found := strings.CutPrefix(source, "~"); found {
		return fragment{render: func(w *syntax.Word) string { return w.InflectLemma(lemma) }}, nil
	}
	reference, isReference := strings.CutPrefix(source, "$")
	if !isReference {
		return fragment{render: func(*syntax.Word) string { return source }, isLiteral: true}, nil
	}
	digits, modifier, _ := strings.Cut(reference, ":")
	position, err := strconv.Atoi(digits)
	if err != nil {
		return fragment{}, err
	}
	compiled := fragment{index: position - 1}
	switch {
	case modifier == "":
		compiled.render = func(w *syntax.Word) string { return syntax.JoinRange(w, w) }
	case lexicon.HasClass(modifier):
		compiled.render = func(w *syntax.Word) string { return w.Lookup(modifier) }
	case strings.HasPrefix(modifier, "<"):
		var tags tag.Set
		tags, err = tag.Parse(strings.Trim(modifier, "<>"))
		compiled.render = func(w *syntax.Word) string { return w.Inflect(tags) }
	default:
		err = fmt.Errorf("unknown table %q", modifier)
	}
	return compiled, err
}

func replaceSpan(span []*syntax.Word, fragments []fragment) *syntax.Fix {
	var parts []string
	for _, part := range fragments {
		if word := span[part.index]; word != nil || part.isLiteral {
			parts = append(parts, part.render(word))
		}
	}
	words := slices.DeleteFunc(span, func(w *syntax.Word) bool { return w == nil })
	return syntax.ReplaceRange(words[0], words[len(words)-1], parts...)
}

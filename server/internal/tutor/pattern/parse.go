// Package pattern matches the phrase patterns of the dialogue data against a learner's turn.
// docs/tutor.md describes the notation.
package pattern

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	symbolPattern = regexp.MustCompile(`\.\.\.|<[\w:-]+>|[\pL\pN]+(?:['’-][\pL\pN]+)*\+?|\S`)
	wordPattern   = regexp.MustCompile(`^[\pL\pN]`)
)

// Pattern is a list of alternative phrases in one language. The zero Pattern matches nothing.
type Pattern struct {
	phrases    []phrase
	references []*referenceNode
	words      []string
}

// phrase holds the operands of "&", each of which must match somewhere.
type phrase []node

// Class is a named list of patterns. A match of "<name>" captures the index of the one that matched.
type Class struct {
	Name    string
	Members map[language.Code][]*Pattern
}

// Parse compiles comma-separated phrases. Call Link before matching a Pattern that refers to classes.
func Parse(lang language.Code, source string) (*Pattern, error) {
	p := parser{lang: lang, symbols: symbolPattern.FindAllString(source, -1), pattern: &Pattern{}}
	for hasPhrase := true; hasPhrase; hasPhrase = p.acceptSymbol(",") {
		var operands phrase
		for hasOperand := true; hasOperand; hasOperand = p.acceptSymbol("&") {
			operands = append(operands, p.parseSequence(false))
		}
		p.pattern.phrases = append(p.pattern.phrases, operands)
	}
	if p.err == nil && len(p.symbols) > 0 {
		p.err = fmt.Errorf("unexpected %q", p.symbols[0])
	}
	if p.err != nil {
		return nil, fmt.Errorf("pattern %q: %w", source, p.err)
	}
	return p.pattern, nil
}

// Link resolves each "<name>" with findClass, which returns nil for an unknown name.
func (p *Pattern) Link(findClass func(name string) *Class) error {
	for _, reference := range p.references {
		if reference.class = findClass(reference.name); reference.class == nil {
			return fmt.Errorf("unknown class or list <%s>", reference.name)
		}
	}
	return nil
}

type parser struct {
	lang    language.Code
	symbols []string
	pattern *Pattern
	err     error
}

func (p *parser) acceptSymbol(symbol string) bool {
	if p.err != nil || len(p.symbols) == 0 || p.symbols[0] != symbol {
		return false
	}
	p.symbols = p.symbols[1:]
	return true
}

// parseSequence reads "/" as a choice between single elements, except in a group, where it ends the sequence.
func (p *parser) parseSequence(isInGroup bool) node {
	var sequence sequenceNode
	for p.hasElement() {
		choice := choiceNode{p.parseElement()}
		for !isInGroup && p.acceptSymbol("/") {
			choice = append(choice, p.parseElement())
		}
		if len(choice) == 1 {
			sequence = append(sequence, choice[0])
		} else {
			sequence = append(sequence, choice)
		}
	}
	if len(sequence) == 0 && p.err == nil {
		p.err = errors.New("empty phrase or alternative")
	}
	if len(sequence) == 1 {
		return sequence[0]
	}
	return sequence
}

func (p *parser) hasElement() bool {
	return p.err == nil && len(p.symbols) > 0 && !slices.Contains([]string{",", "&", "/", ")", "]"}, p.symbols[0])
}

func (p *parser) parseElement() node {
	if !p.hasElement() {
		p.err = errors.New(`nothing follows "/"`)
		return nil
	}
	symbol := p.symbols[0]
	p.symbols = p.symbols[1:]
	switch {
	case symbol == "(":
		return p.parseGroup(")")
	case symbol == "[":
		return append(p.parseGroup("]"), emptyNode{})
	case symbol == "...":
		return gapNode{}
	case symbol == "^":
		return clauseStartNode{}
	case symbol == "$":
		return clauseEndNode{}
	case len(symbol) > 1 && symbol[0] == '<':
		return p.parseReference(strings.Trim(symbol, "<>"))
	case wordPattern.MatchString(symbol):
		return p.parseWord(symbol)
	default:
		p.err = fmt.Errorf("unexpected %q", symbol)
		return nil
	}
}

func (p *parser) parseGroup(closingSymbol string) choiceNode {
	choice := choiceNode{p.parseSequence(true)}
	for p.acceptSymbol("/") {
		choice = append(choice, p.parseSequence(true))
	}
	if !p.acceptSymbol(closingSymbol) && p.err == nil {
		p.err = fmt.Errorf("missing %q", closingSymbol)
	}
	return choice
}

func (p *parser) parseReference(name string) node {
	if predicate, found := tokenPredicates[name]; found {
		return predicateNode{name: name, predicate: predicate}
	}
	number := numberNode{maximum: maxNumber}
	if _, err := fmt.Sscanf(name, "number:%d-%d", &number.minimum, &number.maximum); err == nil || name == "number" {
		return number
	}
	reference := &referenceNode{name: name}
	p.pattern.references = append(p.pattern.references, reference)
	return reference
}

// parseWord expands symbol like a word of a turn, so that "don't" matches "do not" and "dont".
func (p *parser) parseWord(symbol string) node {
	text, isLemma := strings.CutSuffix(symbol, "+")
	var sequence sequenceNode
	if strings.ContainsAny(text, "0123456789") {
		text = rewriteSymbols(text)
	}
	for part := range strings.FieldsSeq(strings.ReplaceAll(lemma.Normalize(text), "-", " ")) {
		for _, word := range expandWord(p.lang, part) {
			key := foldWord(word)
			sequence, p.pattern.words = append(sequence, wordNode{key: key, isLemma: isLemma}), append(p.pattern.words, key)
		}
	}
	if len(sequence) == 1 {
		return sequence[0]
	}
	return sequence
}

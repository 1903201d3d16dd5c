package dialogue

import (
	"fmt"
	"slices"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/pattern"
)

// noPattern stands for the side of a language that needs no phrases.
const noPattern = "-"

// Phrases is a pattern for each language, written in YAML as "English phrases | Spanish phrases".
type Phrases struct {
	source   Line
	patterns map[language.Code]*pattern.Pattern
}

func parsePhrases(source Line) (Phrases, error) {
	phrases := Phrases{source: source, patterns: map[language.Code]*pattern.Pattern{}}
	for _, lang := range languages {
		if source.Text(lang) == noPattern {
			continue
		}
		parsed, err := pattern.Parse(lang, source.Text(lang))
		if err != nil {
			return Phrases{}, err
		}
		phrases.patterns[lang] = parsed
	}
	return phrases, nil
}

// UnmarshalYAML implements yaml.Unmarshaler.
func (p *Phrases) UnmarshalYAML(node *yaml.Node) error {
	var source Line
	err := node.Decode(&source)
	if err != nil {
		return err
	}
	if *p, err = parsePhrases(source); err != nil {
		return fmt.Errorf("line %d: %w", node.Line, err)
	}
	return nil
}

// IsEmpty reports whether no phrases were given.
func (p Phrases) IsEmpty() bool {
	return p.patterns == nil
}

func (p Phrases) getPattern(lang language.Code) *pattern.Pattern {
	if parsed, found := p.patterns[lang]; found {
		return parsed
	}
	return &pattern.Pattern{}
}

// FindAll returns every match in input, including negated ones, ordered by start.
func (p Phrases) FindAll(input *pattern.Input) []pattern.Match {
	return p.FindWithin(input, input.GetSpan())
}

// FindWithin is FindAll for a part of input.
func (p Phrases) FindWithin(input *pattern.Input, span pattern.Span) []pattern.Match {
	return input.FindAll(p.getPattern(input.Lang), span)
}

// FindAffirmed returns the matches of FindAll that are not negated.
func (p Phrases) FindAffirmed(input *pattern.Input) []pattern.Match {
	return slices.DeleteFunc(p.FindAll(input), func(match pattern.Match) bool { return match.IsNegated })
}

// Matches reports whether input has a match that is not negated.
func (p Phrases) Matches(input *pattern.Input) bool {
	return len(p.FindAffirmed(input)) > 0
}

package correction

import (
	"bytes"
	"fmt"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/correction/pattern"
	"dilo.app/server/internal/correction/syntax"
)

// rule is one class of mistake, as written in rules.yaml.
type rule struct {
	ID string `yaml:"id"`
	// Importance is 1 for a mistake that can obscure the meaning, -1 for a slight one, and otherwise 0.
	Importance         int      `yaml:"importance"`
	EnglishExplanation string   `yaml:"en"`
	SpanishExplanation string   `yaml:"es"`
	Patterns           []string `yaml:"patterns"`

	// checks holds the compiled Patterns, followed by the grammar's Go check for ID.
	checks []syntax.Check
}

// ruleSet holds the rules of one language, in the order in which they are tried.
type ruleSet struct {
	grammar *syntax.Grammar
	rules   []*rule
}

func newRuleSet(grammar *syntax.Grammar) (*ruleSet, error) {
	set := &ruleSet{grammar: grammar}
	decoder := yaml.NewDecoder(bytes.NewReader(grammar.Rules))
	decoder.KnownFields(true)
	if err := decoder.Decode(&set.rules); err != nil {
		return nil, err
	}
	for _, r := range set.rules {
		for _, source := range r.Patterns {
			check, err := pattern.Compile(source, grammar.Lexicon)
			if err != nil {
				return nil, fmt.Errorf("rule %q: pattern %q: %w", r.ID, source, err)
			}
			r.checks = append(r.checks, check)
		}
		if check, found := grammar.Checks[r.ID]; found {
			r.checks = append(r.checks, check)
		}
		if r.checks == nil {
			return nil, fmt.Errorf("rule %q has neither patterns nor a check", r.ID)
		}
	}
	return set, nil
}

// findFix returns the first fix in the clause, from the first rule that has any.
func (s *ruleSet) findFix(c clause) (*rule, *syntax.Fix) {
	for _, r := range s.rules {
		for _, check := range r.checks {
			for _, word := range c {
				if fix := check(word); fix != nil {
					return r, fix
				}
			}
		}
	}
	return nil, nil
}

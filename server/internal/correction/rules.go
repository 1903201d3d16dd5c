package correction

import (
	"bytes"
	"fmt"
	"slices"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/correction/pattern"
	"dilo.app/server/internal/correction/syntax"
)

// lookaheadWordCount is the number of words after a clause in which a pattern that starts inside it can have its key.
const lookaheadWordCount = 3

// rule is one class of mistake, as written in rules.yaml.
type rule struct {
	ID string `yaml:"id"`
	// Importance is 1 for a mistake that can obscure the meaning, -1 for a slight one, and otherwise 0.
	Importance int `yaml:"importance"`
	// IsTypedOnly disables the rule for speech, where the recognizer chose the spelling.
	IsTypedOnly        bool     `yaml:"typed_only"`
	EnglishExplanation string   `yaml:"en"`
	SpanishExplanation string   `yaml:"es"`
	Patterns           []string `yaml:"patterns"`
}

// ruleCheck is one of a rule's patterns, or its Go check, for which source is empty.
type ruleCheck struct {
	rule   *rule
	source string
	run    syntax.Check
}

// ruleSet holds the rules of one language, in the order in which they are tried.
type ruleSet struct {
	grammar *syntax.Grammar
	rules   []*rule
	checks  []ruleCheck
	// indexesByKey lists the checks that a word with the key can trigger, and unkeyedIndexes those that always run.
	indexesByKey   map[string][]int
	unkeyedIndexes []int
}

func newRuleSet(grammar *syntax.Grammar) (*ruleSet, error) {
	set := &ruleSet{grammar: grammar, indexesByKey: map[string][]int{}}
	decoder := yaml.NewDecoder(bytes.NewReader(grammar.Rules))
	decoder.KnownFields(true)
	if err := decoder.Decode(&set.rules); err != nil {
		return nil, err
	}
	for _, r := range set.rules {
		for _, source := range r.Patterns {
			compiled, err := pattern.Compile(source, grammar.Lexicon)
			if err != nil {
				return nil, fmt.Errorf("rule %q: pattern %q: %w", r.ID, source, err)
			}
			set.addCheck(ruleCheck{rule: r, source: source, run: compiled.Check}, compiled.Keys)
		}
		if check, found := grammar.Checks[r.ID]; found {
			set.addCheck(ruleCheck{rule: r, run: check}, nil)
		} else if r.Patterns == nil {
			return nil, fmt.Errorf("rule %q has neither patterns nor a check", r.ID)
		}
	}
	return set, nil
}

func (s *ruleSet) addCheck(check ruleCheck, keys []string) {
	if len(keys) == 0 {
		s.unkeyedIndexes = append(s.unkeyedIndexes, len(s.checks))
	}
	for _, key := range keys {
		s.indexesByKey[key] = append(s.indexesByKey[key], len(s.checks))
	}
	s.checks = append(s.checks, check)
}

// findFix returns the first fix in the clause, from the first rule that has any.
func (s *ruleSet) findFix(c clause, isSpoken bool) (*rule, *syntax.Fix) {
	for _, index := range s.listCandidates(c) {
		check := s.checks[index]
		if isSpoken && check.rule.IsTypedOnly {
			continue
		}
		for _, word := range c {
			if fix := check.run(word); fix != nil && !fix.ChangesFixedPhrase() {
				return check.rule, fix
			}
		}
	}
	return nil, nil
}

// listCandidates returns the sorted indexes of the checks that can match at a word of the clause.
func (s *ruleSet) listCandidates(c clause) []int {
	indexes := slices.Clone(s.unkeyedIndexes)
	var keys []string
	word := c[0]
	for range len(c) + lookaheadWordCount {
		keys = word.AppendKeys(keys[:0])
		for _, key := range keys {
			indexes = append(indexes, s.indexesByKey[key]...)
		}
		word = word.Next
	}
	slices.Sort(indexes)
	return slices.Compact(indexes)
}

// Package correction finds and corrects common learner mistakes. docs/corrections.md describes how.
package correction

import (
	"cmp"
	"fmt"
	"slices"

	"dilo.app/server/internal/correction/english"
	"dilo.app/server/internal/correction/spanish"
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/language"
)

// Turn is the text of one learner turn.
type Turn struct {
	Lang language.Code
	Text string
	// IsSpoken reports that Text is a transcript, whose spelling the learner did not choose.
	IsSpoken bool
}

// Edit identifies a corrected mistake regardless of its offset, so that transcripts can be compared.
type Edit struct {
	RuleID string
	// Original and Replacement are the changed words, normalized.
	Original, Replacement string
}

// Correction is the short clause around one Edit.
type Correction struct {
	// OriginalText is a substring of the turn.
	OriginalText  string
	CorrectedText string
	// Explanations holds the explanation of Edit in English and in Spanish.
	Explanations map[language.Code]string
	Edit         Edit
	// ClauseEdits lists every edit that CorrectedText includes, Edit among them.
	ClauseEdits []Edit
}

// Checker holds the compiled rules. It is safe for concurrent use.
type Checker struct {
	ruleSets map[language.Code]*ruleSet
}

// NewChecker compiles the embedded rules.
func NewChecker() (*Checker, error) {
	checker := &Checker{ruleSets: map[language.Code]*ruleSet{}}
	for _, newGrammar := range []func() (*syntax.Grammar, error){english.NewGrammar, spanish.NewGrammar} {
		grammar, err := newGrammar()
		if err != nil {
			return nil, fmt.Errorf("load grammar: %w", err)
		}
		if checker.ruleSets[grammar.Lang], err = newRuleSet(grammar); err != nil {
			return nil, fmt.Errorf("load correction rules for %q: %w", grammar.Lang, err)
		}
	}
	return checker, nil
}

// FindCorrections returns one correction for each mistake in the turn, the most important first.
// It omits a correction whose excerpt would still be malformed.
func (c *Checker) FindCorrections(turn Turn) []Correction {
	rules, found := c.ruleSets[turn.Lang]
	if !found {
		return nil
	}
	revised := rules.reviseTurn(turn)
	slices.SortStableFunc(revised.mistakes, func(a, b mistake) int {
		return cmp.Or(cmp.Compare(b.rule.Importance, a.rule.Importance), cmp.Compare(a.origin.start, b.origin.start))
	})

	var corrections []Correction
	for _, m := range revised.mistakes {
		first, last := revised.findExcerpt(m)
		if containsMalformedWord(first, last) {
			continue
		}
		correction := revised.buildCorrection(m, first, last)
		isRepeated := slices.ContainsFunc(corrections, func(other Correction) bool {
			return other.Edit.RuleID == m.RuleID && other.OriginalText == correction.OriginalText
		})
		if !isRepeated {
			corrections = append(corrections, correction)
		}
	}
	return corrections
}

func (r *revision) buildCorrection(m mistake, first, last *syntax.Word) Correction {
	correction := Correction{Edit: m.Edit, Explanations: map[language.Code]string{
		language.English: m.rule.EnglishExplanation,
		language.Spanish: m.rule.SpanishExplanation,
	}}
	correction.OriginalText, correction.CorrectedText = r.formatExcerpt(first, last)
	for _, other := range r.mistakes {
		if other.origin.overlaps(r.findOrigin(first, last)) {
			correction.ClauseEdits = append(correction.ClauseEdits, other.Edit)
		}
	}
	return correction
}

// CorrectText returns the whole turn with every edit applied. It can still hold undetected
// mistakes, so it is for measurement and not for showing to a learner.
func (c *Checker) CorrectText(turn Turn) string {
	if rules, found := c.ruleSets[turn.Lang]; found {
		if revised := rules.reviseTurn(turn); len(revised.mistakes) > 0 {
			return revised.text
		}
	}
	return turn.Text
}

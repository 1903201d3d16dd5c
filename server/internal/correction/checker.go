// Package correction finds and corrects common learner mistakes with the pattern rules in rules/.
// docs/corrections.md describes the rule syntax.
package correction

import (
	"embed"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

const (
	leadingAlternativeCount = 3
	maxExplanationCount     = 2
	// maxEditsPerSentence also ends the loop when two rules undo each other.
	maxEditsPerSentence = 8
)

//go:embed rules
var ruleFiles embed.FS

var sentencePattern = regexp.MustCompile(`(?s).+?(?:[.!?]+\s+|$)`)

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

// Correction is the clause around one Edit.
type Correction struct {
	OriginalText  string
	CorrectedText string
	// Explanations holds the explanation of Edit in English and in Spanish.
	Explanations map[language.Code]string
	Edit         Edit
	// ClauseEdits lists every edit that CorrectedText includes, Edit among them.
	ClauseEdits []Edit
	// Explanation is in Spanish for English text, and in English for Spanish text.
	Explanation string
}

// Checker holds the compiled rules. It is safe for concurrent use.
type Checker struct {
	rewrites map[language.Code][]rewrite
}

// NewChecker compiles the embedded rules.
func NewChecker() (*Checker, error) {
	checker := &Checker{rewrites: map[language.Code][]rewrite{}}
	for _, code := range []language.Code{language.English, language.Spanish} {
		rewrites, err := loadRewrites(ruleFiles, "rules/"+string(code))
		if err != nil {
			return nil, fmt.Errorf("load correction rules for %q: %w", code, err)
		}
		checker.rewrites[code] = rewrites
	}
	return checker, nil
}

// FindCorrections returns one correction for each mistake in the turn, the most important first.
func (c *Checker) FindCorrections(turn Turn) []Correction {
	var corrections []Correction
	for _, sentence := range sentencePattern.FindAllString(turn.Text, -1) {
		correctedText, edits := c.correctSentence(turn.Lang, sentence)
		var clauseEdits []Edit
		for _, applied := range edits {
			clauseEdits = append(clauseEdits, Edit{applied.explanation, applied.originalText, applied.correctedText})
		}
		for index, applied := range edits {
			corrections = append(corrections, Correction{
				OriginalText: strings.TrimSpace(sentence), CorrectedText: strings.TrimSpace(correctedText),
				Explanations: map[language.Code]string{language.English: applied.explanation, language.Spanish: applied.explanation},
				Edit:         clauseEdits[index], ClauseEdits: clauseEdits,
			})
		}
	}
	return corrections
}

// Check corrects text and reports whether it has a mistake. alternatives holds the recognizer's
// transcripts, best first, and is empty for typed text. A mistake that is missing from one of the
// leading alternatives is probably a recognition error, so it does not produce a correction.
func (c *Checker) Check(code language.Code, text string, alternatives []string) (Correction, bool) {
	correction, edits := c.correctText(code, text)
	for _, alternative := range alternatives[:min(len(alternatives), leadingAlternativeCount)] {
		if len(edits) == 0 {
			break
		}
		_, alternativeEdits := c.correctText(code, alternative)
		edits = slices.DeleteFunc(edits, func(e edit) bool { return !slices.Contains(alternativeEdits, e) })
	}
	if len(edits) == 0 {
		return Correction{}, false
	}
	correction.Explanation = joinExplanations(edits)
	return correction, true
}

func (c *Checker) correctText(code language.Code, text string) (Correction, []edit) {
	var original, corrected string
	var correction Correction
	var edits []edit
	for _, sentence := range sentencePattern.FindAllString(text, -1) {
		correctedSentence, sentenceEdits := c.correctSentence(code, sentence)
		edits = append(edits, sentenceEdits...)
		if len(edits) > 0 {
			original += sentence
			corrected += correctedSentence
		}
		if len(sentenceEdits) > 0 {
			correction.OriginalText = strings.TrimSpace(original)
			correction.CorrectedText = strings.TrimSpace(corrected)
		}
	}
	return correction, edits
}

// correctSentence applies the first matching rewrite until none matches, because one edit can
// expose another: "she no like it" becomes "she don't like it" and then "she doesn't like it".
func (c *Checker) correctSentence(code language.Code, text string) (string, []edit) {
	var edits []edit
	current := parseSentence(code, text)
	for len(edits) <= maxEditsPerSentence {
		rewritten, applied, found := applyFirstRewrite(c.rewrites[code], current)
		if !found {
			return current.restoreAccents(), edits
		}
		edits = append(edits, applied)
		current = parseSentence(code, rewritten)
	}
	return text, nil
}

func joinExplanations(edits []edit) string {
	var explanations []string
	for _, applied := range edits {
		if len(explanations) < maxExplanationCount && !slices.Contains(explanations, applied.explanation) {
			explanations = append(explanations, applied.explanation)
		}
	}
	return strings.Join(explanations, " ")
}

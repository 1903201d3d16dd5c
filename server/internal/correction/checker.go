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

// Correction is a learner's phrase with every detected mistake corrected.
type Correction struct {
	// OriginalText runs from the first to the last sentence that has a mistake.
	OriginalText  string
	CorrectedText string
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

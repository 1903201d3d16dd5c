package correction

import (
	"cmp"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/language"
)

// readTestLines returns the model-written sentences of a file in testdata.
func readTestLines(t *testing.T, pathFormat string, lang language.Code) []string {
	t.Helper()
	data, err := os.ReadFile(fmt.Sprintf(pathFormat, lang))
	require.NoError(t, err)
	return strings.Split(strings.TrimSpace(string(data)), "\n")
}

// readExamples returns the corrected sentence for each sentence with a mistake.
func readExamples(t *testing.T, lang language.Code) map[string]string {
	t.Helper()
	examples := map[string]string{}
	for _, line := range readTestLines(t, "testdata/mistakes-%s.tsv", lang) {
		text, expected, _ := strings.Cut(line, "\t")
		examples[text] = expected
	}
	return examples
}

func TestExampleMistakesAreCorrected(t *testing.T) {
	checker := createChecker(t)
	for lang := range checker.ruleSets {
		for text, expected := range readExamples(t, lang) {
			assert.Equal(t, expected, checker.CorrectText(Turn{Lang: lang, Text: text}))
		}
	}
}

func TestCorrectedExamplesAreUnchangedTypedOrSpoken(t *testing.T) {
	checker := createChecker(t)
	for lang := range checker.ruleSets {
		for _, text := range readExamples(t, lang) {
			assertNotCorrected(t, checker, lang, text)
			assert.Empty(t, listClauses(checker, createSpokenTurn(lang, text)))
		}
	}
}

func TestSentencesThatResembleMistakesAreNotCorrected(t *testing.T) {
	checker := createChecker(t)
	for lang := range checker.ruleSets {
		for _, text := range readTestLines(t, "testdata/correct-%s.txt", lang) {
			assertNotCorrected(t, checker, lang, text)
		}
	}
}

func TestEachPatternAndCheckHasAnExample(t *testing.T) {
	for lang, set := range createChecker(t).ruleSets {
		var words []*syntax.Word
		for text := range readExamples(t, lang) {
			words = append(words, set.grammar.Parse(text)...)
		}
		for _, check := range set.checks {
			hasExample := slices.ContainsFunc(words, func(w *syntax.Word) bool { return check.run(w) != nil })
			assert.True(t, hasExample, "%s/%s has no example for %s", lang, check.rule.ID, cmp.Or(check.source, "the Go check"))
		}
	}
}

func TestEachCheckBelongsToARule(t *testing.T) {
	for _, set := range createChecker(t).ruleSets {
		for ruleID := range set.grammar.Checks {
			assert.True(t, slices.ContainsFunc(set.rules, func(r *rule) bool { return r.ID == ruleID }), ruleID)
		}
	}
}

func TestEachRuleHasAOneLineExplanationInBothLanguages(t *testing.T) {
	for _, set := range createChecker(t).ruleSets {
		for _, r := range set.rules {
			assert.Regexp(t, `^.{10,110}$`, r.EnglishExplanation, r.ID)
			assert.Regexp(t, `^.{10,110}$`, r.SpanishExplanation, r.ID)
		}
	}
}

func TestNoPatternExceeds100Characters(t *testing.T) {
	for _, set := range createChecker(t).ruleSets {
		for _, r := range set.rules {
			for _, source := range r.Patterns {
				assert.LessOrEqual(t, utf8.RuneCountInString(source), 100, source)
			}
		}
	}
}

func TestEachClassThatACheckNamesExists(t *testing.T) {
	callPattern := regexp.MustCompile(`\.(?:In|CanBeIn|Lookup)\("([^)]+)"\)`)
	directories := map[language.Code]string{language.English: "english", language.Spanish: "spanish"}
	for lang, set := range createChecker(t).ruleSets {
		for _, directory := range []string{".", "syntax", directories[lang]} {
			paths, err := filepath.Glob(directory + "/*.go")
			require.NoError(t, err)
			for _, path := range paths {
				source, err := os.ReadFile(path)
				require.NoError(t, err)
				for _, call := range callPattern.FindAllStringSubmatch(string(source), -1) {
					for name := range strings.SplitSeq(call[1], `", "`) {
						assert.True(t, set.grammar.Lexicon.HasClass(name), "%s: %s has no class %q", path, lang, name)
					}
				}
			}
		}
	}
}

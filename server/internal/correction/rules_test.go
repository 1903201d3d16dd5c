package correction

import (
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

func createChecker(t testing.TB) *Checker {
	t.Helper()
	checker, err := NewChecker()
	require.NoError(t, err)
	return checker
}

func runForEachCase(t *testing.T, checker *Checker, test func(*testing.T, language.Code, rewrite)) {
	for code, rewrites := range checker.rewrites {
		for _, compiled := range rewrites {
			t.Run(string(code)+"/"+compiled.rule.ID, func(t *testing.T) { test(t, code, compiled) })
		}
	}
}

func TestEachCaseMatchesItsWrongExample(t *testing.T) {
	runForEachCase(t, createChecker(t), func(t *testing.T, code language.Code, compiled rewrite) {
		_, _, found := applyFirstRewrite([]rewrite{compiled}, parseSentence(code, compiled.source.Wrong))

		assert.True(t, found, "no match in %q", compiled.source.Wrong)
	})
}

func TestWrongExamplesBecomeTheRightExamples(t *testing.T) {
	checker := createChecker(t)
	runForEachCase(t, checker, func(t *testing.T, code language.Code, compiled rewrite) {
		correction, _ := checker.Check(code, compiled.source.Wrong, nil)

		assert.Equal(t, compiled.source.Right, correction.CorrectedText)
	})
}

func TestRightExamplesAreNotCorrectedTypedOrRecognized(t *testing.T) {
	checker := createChecker(t)
	runForEachCase(t, checker, func(t *testing.T, code language.Code, compiled rewrite) {
		assertNotCorrected(t, checker, code, compiled.source.Right)
		assertNotCorrected(t, checker, code, strings.Join(lemma.Tokenize(compiled.source.Right), " "))
	})
}

func TestEachRuleHasAOneLineExplanation(t *testing.T) {
	runForEachCase(t, createChecker(t), func(t *testing.T, _ language.Code, compiled rewrite) {
		assert.Regexp(t, `^.{10,110}$`, compiled.rule.Explanation)
	})
}

func TestEachLanguageHasAtLeastSixtyRules(t *testing.T) {
	checker := createChecker(t)
	for _, code := range []language.Code{language.English, language.Spanish} {
		ruleIDs := map[string]bool{}
		for _, compiled := range checker.rewrites[code] {
			ruleIDs[compiled.rule.ID] = true
		}
		assert.GreaterOrEqual(t, len(ruleIDs), 60, code)
	}
}

func TestInvalidRuleIsReportedWithItsFile(t *testing.T) {
	for ruleCase, expectedError := range map[string]string{
		`{match: "@missing", replace: a}`:       `unknown class "missing"`,
		`{match: "@cycle", replace: a}`:         `class "cycle" refers to itself`,
		`{match: "<verb.pst>", replace: a}`:     `unknown tag "pst"`,
		`{match: "a||b", replace: a}`:           `invalid condition ""`,
		`{match: "[a b", replace: a}`:           "unbalanced brackets",
		`{match: a, replace: "{word}"}`:         `unknown capture "word"`,
		`{match: word=a, replace: "{word/x}"}`:  `unknown table "x"`,
		`{match: word=a, replace: "{word:x}"}`:  `unknown tag or capture "x"`,
		`{match: word=a, replace: "{word"}`:     "invalid syntax",
		`{match: word=a, replacement: "other"}`: "field replacement not found",
	} {
		t.Run(expectedError, func(t *testing.T) {
			files := fstest.MapFS{
				"en/classes.yaml": {Data: []byte(`cycle: "@cycle"`)},
				"en/tables.yaml":  {Data: []byte("{}")},
				"en/01-test.yaml": {Data: []byte("- {id: test, cases: [" + ruleCase + "]}")},
			}

			_, err := loadRewrites(files, "en")

			assert.ErrorContains(t, err, "en/01-test.yaml")
			assert.ErrorContains(t, err, expectedError)
		})
	}
}

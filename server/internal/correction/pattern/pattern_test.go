package pattern_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/correction/english"
	"dilo.app/server/internal/correction/pattern"
)

func TestPatternReplacesItsSpan(t *testing.T) {
	grammar, err := english.NewGrammar()
	require.NoError(t, err)
	for _, testCase := range []struct{ name, source, text, expected string }{
		{"any form of a lemma", "~depend [of|from] => on", "it depended of you", "on"},
		{"absent optional word", "[very? cold] => $1 hot", "it is cold", "hot"},
		{"lemma in the first word's form", "[~say] me => ~tell", "he said me", "told"},
		{"inflection", "[<noun>] => $1:<plural>", "the child", "children"},
		{"table", "[@irregular_past] => $1:irregular_past", "i goed", "went"},
		{"negation at the start of the text", "!the [cat] => dog", "cat", "dog"},
		{"clause edges without punctuation", "^ [i agree] $ => yes", "it is good i agree we can go", "yes"},
		{"no phrase end before a noun", "[music] / => songs", "a music teacher", ""},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			compiled, err := pattern.Compile(testCase.source, grammar.Lexicon)
			require.NoError(t, err)

			var replacement string
			for _, word := range grammar.Parse(testCase.text) {
				if fix := compiled.Check(word); fix != nil {
					replacement = fix.Text
				}
			}

			assert.Equal(t, testCase.expected, replacement)
		})
	}
}

func TestInvalidPatternIsRejected(t *testing.T) {
	grammar, err := english.NewGrammar()
	require.NoError(t, err)
	for source, expectedError := range map[string]string{
		"[@missing] => a":   `unknown class "missing"`,
		"[<verb.pst>] => a": `unknown tag "pst"`,
		"[a||b] => a":       "empty alternative",
		"[a b => a":         "[span]",
		"[a] => $2":         "outside the span",
		"[a] => $1:missing": `unknown table "missing"`,
	} {
		t.Run(source, func(t *testing.T) {
			_, err := pattern.Compile(source, grammar.Lexicon)

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestKeysComeFromARequiredElement(t *testing.T) {
	grammar, err := english.NewGrammar()
	require.NoError(t, err)
	for source, expected := range map[string][]string{
		"~depend [of|from] => on":          {"of", "from"},
		"~enjoy|@liking [<verb>] => $1":    {"enjoy", "liking"},
		"!the [very? cold|<noun>] $ => $2": nil,
	} {
		t.Run(source, func(t *testing.T) {
			compiled, err := pattern.Compile(source, grammar.Lexicon)

			require.NoError(t, err)
			assert.Equal(t, expected, compiled.Keys)
		})
	}
}

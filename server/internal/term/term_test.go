package term_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

func readFixture(t *testing.T, name string) [][]string {
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	var rows [][]string
	for _, line := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
		rows = append(rows, strings.Split(line, "\t"))
	}
	return rows
}

func formatForms(forms []term.Form) string {
	var texts []string
	for _, form := range forms {
		texts = append(texts, form.String())
	}
	return strings.ToLower(strings.Join(texts, "|"))
}

func TestParseTermAgreesWithTheFixture(t *testing.T) {
	for _, row := range readFixture(t, "terms.tsv") {
		lang, text, article, gender, otherVariants, alternatives := language.Code(row[0]), row[1], row[2], row[3], row[4], row[5]
		t.Run(text, func(t *testing.T) {
			parsed := term.ParseTerm(lang, text)

			assert.Equal(t, strings.ToLower(alternatives), formatForms(parsed.Alternatives))
			assert.Equal(t, otherVariants, formatForms(parsed.Variants[len(parsed.Alternatives):]))
			assert.Equal(t, article, parsed.Alternatives[0].Article)
			assert.Equal(t, lemma.Gender(gender), parsed.Gender)
			assert.Equal(t, strings.ReplaceAll(alternatives, "|", ", "), parsed.SpokenText)
		})
	}
}

func TestStandardizeTokensAgreesWithTheFixture(t *testing.T) {
	for _, row := range readFixture(t, "spellings.tsv") {
		t.Run(row[1], func(t *testing.T) {
			var words []string
			for _, token := range term.StandardizeTokens(language.Code(row[0]), lemma.FindTokens(row[1])) {
				words = append(words, token.Text)
			}

			assert.Equal(t, row[2], strings.Join(words, " "))
		})
	}
}

func TestVariantCountIsBounded(t *testing.T) {
	parsed := term.ParseTerm(language.English, strings.Repeat("on/off (up) ", 40))

	assert.LessOrEqual(t, len(parsed.Variants), 32)
}

func FuzzParseTermReturnsAnAlternative(f *testing.F) {
	for _, text := range []string{"", "/", " / a", "el/", "a, ", ", ,", "((a)", "el/la", "+", "\xff"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		for _, lang := range []language.Code{language.English, language.Spanish, "fr"} {
			assert.NotEmpty(t, term.ParseTerm(lang, text).Alternatives)
		}
	})
}

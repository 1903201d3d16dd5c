package help

import (
	"regexp"
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/dialogue"
)

var placeholderPattern = regexp.MustCompile(`\{[^}]*\}`)

func TestEveryWordOfTheDialogueHasAMeaning(t *testing.T) {
	provider := createProvider(t)
	script, err := dialogue.Load()
	require.NoError(t, err)
	for _, learner := range []Learner{englishLearner, spanishLearner} {
		isChecked := map[string]bool{}
		for _, source := range script.ListLines() {
			line := Line{Text: placeholderPattern.ReplaceAllString(source.Text(learner.Lang), ","), Translation: source.Translation(learner.Lang)}
			for _, token := range lemma.FindTokens(line.Text) {
				// A name or loanword is the same in both languages.
				if isChecked[token.Text] || strings.ContainsFunc(token.Text, unicode.IsDigit) || (Line{Text: line.Translation}).Contains(learner.Lang, token.Text) {
					continue
				}
				// Without its line, a word needs no search for phrases, which takes most of the time.
				if _, isChecked[token.Text] = provider.FindMeaningAt(learner, Line{Text: token.Text}, 0); isChecked[token.Text] {
					continue
				}
				meaning, found := provider.FindMeaningAt(learner, line, token.Start)
				// A word that had its meaning from a phrase needs one in its other lines too.
				isChecked[token.Text] = len(lemma.Tokenize(meaning.Text)) <= 1
				if !found {
					t.Errorf("add %s %q to internal/help/glossary: %s | %s", learner.Lang, token.Text, line.Text, line.Translation)
				}
			}
		}
	}
}

package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
	"dilo.app/server/test/testspeech"
)

func TestFirstAlternativeOfEveryBuiltinTermIsInTheRecognizerVocabulary(t *testing.T) {
	t.Parallel()
	catalog, err := content.Load()
	require.NoError(t, err)

	for _, collection := range catalog.ListCollections() {
		model := testspeech.LoadModel(t, collection.Lang)
		for _, word := range collection.Words {
			alternative := term.ParseTerm(word.Lang, word.Term).Alternatives[0]
			for _, token := range lemma.Tokenize(alternative.String()) {
				assert.True(t, model.ContainsWord(token), "the %s model lacks %q of term %q", collection.Lang, token, word.Term)
			}
		}
	}
}

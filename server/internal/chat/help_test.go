package chat_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

func formatHelp(originalText, correctedText string) string {
	return fmt.Sprintf(`{
		"translation": "Très bien. Voulez-vous du sucre ?",
		"hints": [{"text": "Sí, gracias.", "translation": "Oui, merci."}],
		"corrections": [{"originalText": %q, "correctedText": %q, "explanation": "Café est masculin."}],
		"newWords": [{"term": "el azúcar", "translation": "le sucre", "example": "Sin azúcar."}]
	}`, originalText, correctedText)
}

func loadHelp(t *testing.T, request tutor.Request, content string) tutor.Help {
	t.Helper()
	config, _ := startModelServer(t, serveContent(validLine), serveContent(content))
	reply := getReply(t, config, request)
	require.NotNil(t, reply.LoadHelp)
	help, err := reply.LoadHelp(t.Context())
	require.NoError(t, err)
	return help
}

func TestHelpIsLoadedInTheNativeLanguage(t *testing.T) {
	help := loadHelp(t, createRequest(), formatHelp("una café", "un café"))

	assert.Equal(t, tutor.Help{
		Language:    "fr",
		Translation: "Très bien. Voulez-vous du sucre ?",
		Hints:       []api.Hint{{Text: "Sí, gracias.", Translation: new("Oui, merci.")}},
		Correction:  &api.Correction{OriginalText: "una café", CorrectedText: "un café", Explanation: "Café est masculin."},
		NewWords:    []api.NewWord{{Term: "el azúcar", Translation: "le sucre", Example: new("Sin azúcar.")}},
	}, help)
}

func TestUnsupportedCorrectionIsDropped(t *testing.T) {
	for name, content := range map[string]string{
		"phrase not in the utterance": formatHelp("una té", "un té"),
		"part of a word":              formatHelp("na café", "un café"),
		"only case and punctuation":   formatHelp("quiero una café", "Quiero una café."),
		"no words":                    formatHelp("una café", "..."),
	} {
		assert.Nil(t, loadHelp(t, createRequest(), content).Correction, name)
	}
}

func TestCorrectionIsDroppedWhenAlternativesDisagree(t *testing.T) {
	request := createRequest()
	request.Utterance.Alternatives = []string{"quiero una café", "quiero un café"}

	assert.Nil(t, loadHelp(t, request, formatHelp("una café", "un café")).Correction)
}

func TestInvalidHelpKeepsOnlyTheFallbackCorrection(t *testing.T) {
	expected := tutor.Help{Language: language.English, Correction: fallbackReply.Help.Correction}
	for name, content := range map[string]string{
		"truncated":      `{"translation": "Très`,
		"missing fields": `{"translation": "Très bien."}`,
		"text too long":  formatHelp("una café", strings.Repeat("a", 301)),
	} {
		assert.Equal(t, expected, loadHelp(t, createRequest(), content), name)
	}
}

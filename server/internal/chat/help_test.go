package chat_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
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

func loadHelp(t *testing.T, content string) (tutor.Help, error) {
	t.Helper()
	config, _ := startModelServer(t, serveContent(validLine), serveContent(content))
	reply := getReply(t, config, createRequest())
	require.NotNil(t, reply.LoadHelp)
	return reply.LoadHelp(t.Context())
}

func TestHelpIsLoadedInTheNativeLanguage(t *testing.T) {
	help, err := loadHelp(t, formatHelp("una café", "un café"))

	require.NoError(t, err)
	assert.Equal(t, tutor.Help{
		Language:    "fr",
		Translation: "Très bien. Voulez-vous du sucre ?",
		Hints:       []api.Hint{{Text: "Sí, gracias.", Translation: new("Oui, merci.")}},
		Correction:  &api.Correction{OriginalText: "una café", CorrectedText: "un café", Explanation: "Café est masculin."},
		NewWords:    []api.NewWord{{Term: "el azúcar", Translation: "le sucre", Example: new("Sin azúcar.")}},
	}, help)
}

func TestInvalidHelpIsAnError(t *testing.T) {
	for name, content := range map[string]string{
		"truncated":      `{"translation": "Très`,
		"missing fields": `{"translation": "Très bien."}`,
		"text too long":  formatHelp("una café", strings.Repeat("a", 301)),
	} {
		_, err := loadHelp(t, content)

		assert.Error(t, err, name)
	}
}

package punctuation

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
)

func loadModel(t *testing.T, lang language.Code) *Model {
	t.Helper()
	model, err := Load(lang)
	require.NoError(t, err)
	return model
}

func formatSentences(sentences []Sentence) string {
	var texts []string
	for _, part := range sentences {
		mark := "."
		if part.QuestionProbability > 0.5 {
			mark = "?"
		}
		texts = append(texts, strings.TrimSpace(part.Text)+mark)
	}
	return strings.Join(texts, " ")
}

func TestSplitTurnRestoresSentences(t *testing.T) {
	for lang, turns := range map[language.Code][]string{
		language.English: {"three nights. is the parking free?", "when i was a child.", "the man who lives here is my uncle."},
		language.Spanish: {"dos noches. dónde puedo aparcar?", "cuando era pequeña.", "no tengo hermanos."},
	} {
		model := loadModel(t, lang)
		for _, expected := range turns {
			transcript := strings.NewReplacer(".", "", "?", "").Replace(expected)

			assert.Equal(t, expected, formatSentences(model.SplitTurn(transcript, true)))
		}
	}
}

func TestSplitTurnKeepsEveryByteOfALongTurn(t *testing.T) {
	text := "«" + strings.Repeat("sí claro, 3 € 🙂 ", 60)

	var joined strings.Builder
	for _, part := range loadModel(t, language.Spanish).SplitTurn(text, false) {
		joined.WriteString(part.Text)
	}

	assert.Equal(t, text, joined.String())
}

func TestTextWithoutWordsHasNoSentence(t *testing.T) {
	assert.Empty(t, loadModel(t, language.English).SplitTurn("…", false))
}

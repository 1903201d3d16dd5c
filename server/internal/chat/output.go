package chat

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"dilo.app/server/api"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor"
)

var (
	//go:embed prompts/line.schema.json
	lineSchema []byte
	//go:embed prompts/help.schema.json
	helpSchema []byte

	lineFormat = outputFormat[lineOutput]{name: "tutor_line", schemaJSON: lineSchema, maxTokens: 250}
	helpFormat = outputFormat[helpOutput]{name: "tutor_help", schemaJSON: helpSchema, maxTokens: 900}
)

// outputFormat describes an output of type T. One schema both constrains the model and validates
// its output, because a server can ignore response_format.
type outputFormat[T any] struct {
	name       string
	schemaJSON json.RawMessage
	maxTokens  int64
}

type lineOutput struct {
	Text      string `json:"text"`
	IsSlow    bool   `json:"isSlow"`
	IsGoodbye bool   `json:"isGoodbye"`
}

type helpOutput struct {
	Translation string           `json:"translation"`
	Hints       []api.Hint       `json:"hints"`
	Corrections []api.Correction `json:"corrections"`
	NewWords    []api.NewWord    `json:"newWords"`
}

// parseOutput does not wrap the parser's errors: they quote content, which must stay out of logs.
func (f outputFormat[T]) parseOutput(content string) (output T, err error) {
	var schema openapi3.Schema
	if err := json.Unmarshal(f.schemaJSON, &schema); err != nil {
		return output, fmt.Errorf("parse schema of %s: %w", f.name, err)
	}
	var document map[string]any
	if json.Unmarshal([]byte(content), &document) != nil {
		return output, fmt.Errorf("%s is not a JSON object", f.name)
	}
	if schema.VisitJSON(document) != nil {
		return output, fmt.Errorf("%s does not match its schema", f.name)
	}
	// PostgreSQL rejects U+0000 in text and jsonb values.
	if strings.Contains(content, `\u0000`) {
		return output, fmt.Errorf("%s contains U+0000", f.name)
	}
	err = json.Unmarshal([]byte(content), &output)
	return output, err
}

// isCorrectionSupported reports whether correction changes words that the learner said: its
// original phrase must occur in the utterance and in each leading recognizer alternative.
func isCorrectionSupported(correction api.Correction, utterance tutor.Utterance) bool {
	original, corrected := normalizePhrase(correction.OriginalText), normalizePhrase(correction.CorrectedText)
	if original == "" || corrected == "" || original == corrected {
		return false
	}
	lacksOriginal := func(transcript string) bool {
		return !strings.Contains(" "+normalizePhrase(transcript)+" ", " "+original+" ")
	}
	return !lacksOriginal(utterance.Text) && !slices.ContainsFunc(utterance.Alternatives, lacksOriginal)
}

// normalizePhrase removes case, punctuation and accents, which speech does not have.
func normalizePhrase(text string) string {
	return lemma.FoldAccents(strings.Join(lemma.Tokenize(text), " "))
}

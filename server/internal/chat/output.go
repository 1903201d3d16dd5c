package chat

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"dilo.app/server/api"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/sentence"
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

// unfinishedTextPattern captures the text of a tutor_line whose closing quotation mark has not arrived.
var unfinishedTextPattern = regexp.MustCompile(`^\s*\{[^{]*?"text"\s*:\s*("(?:[^"\\]|\\.){1,400})$`)

// parseCompleteSentences returns the sentences of an unfinished tutor_line that another one already follows, or "".
func parseCompleteSentences(content string) string {
	var text string
	groups := unfinishedTextPattern.FindStringSubmatch(content)
	if groups == nil || json.Unmarshal([]byte(groups[1]+`"`), &text) != nil || strings.ContainsRune(text, 0) {
		return ""
	}
	sentences := sentence.SplitText(text)
	if len(sentences) < 2 || len(lemma.Tokenize(sentences[0])) == 0 {
		return ""
	}
	return strings.Join(sentences[:len(sentences)-1], " ")
}

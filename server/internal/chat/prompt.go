package chat

import (
	"embed"
	"encoding/json"
	"fmt"
	"strings"
	"text/template"

	"github.com/openai/openai-go/v3"
	textlanguage "golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

// maxHistoryTurns keeps a typical prompt within a 4,096-token context window.
const maxHistoryTurns = 24

//go:embed prompts/*.tmpl
var promptFiles embed.FS

var prompts = template.Must(template.New("").
	Funcs(template.FuncMap{"getLanguageName": getLanguageName}).
	ParseFS(promptFiles, "prompts/*.tmpl"))

type message = openai.ChatCompletionMessageParamUnion

// promptSettings is the input of the system message. It has no field that holds free text.
type promptSettings struct {
	Scenario                 api.Scenario
	Language, NativeLanguage language.Code
	Level                    language.Level
}

// promptData is the user message. Everything that a learner wrote or said is a JSON string in it.
// The fields that change on each turn come last, so that the server can reuse its cached prefix.
type promptData struct {
	CustomScenario string         `json:"customScenario,omitempty"`
	SuggestedWords []string       `json:"suggestedWords,omitempty"`
	History        []promptTurn   `json:"history,omitempty"`
	Utterance      string         `json:"utterance,omitempty"`
	TurnKind       tutor.TurnKind `json:"turnKind"`
	WordToPrompt   string         `json:"wordToPrompt,omitempty"`
	TutorLine      string         `json:"tutorLine,omitempty"`
}

type promptTurn struct {
	Speaker api.Speaker `json:"speaker"`
	Text    string      `json:"text"`
}

// buildMessages renders one prompt. tutorLine is empty when the prompt asks for the line itself.
func buildMessages(templateName string, request tutor.Request, tutorLine string) ([]message, error) {
	var instructions strings.Builder
	settings := promptSettings{request.Scenario, request.Language, request.NativeLanguage, request.Level}
	if err := prompts.ExecuteTemplate(&instructions, templateName, settings); err != nil {
		return nil, fmt.Errorf("render %s: %w", templateName, err)
	}
	data, err := json.Marshal(newPromptData(request, tutorLine))
	if err != nil {
		return nil, fmt.Errorf("encode prompt data: %w", err)
	}
	return []message{openai.SystemMessage(instructions.String()), openai.UserMessage(string(data))}, nil
}

func newPromptData(request tutor.Request, tutorLine string) promptData {
	data := promptData{
		CustomScenario: request.CustomScenario,
		Utterance:      request.Utterance.Text,
		TurnKind:       request.Kind,
		TutorLine:      tutorLine,
	}
	for _, word := range request.SuggestedWords {
		data.SuggestedWords = append(data.SuggestedWords, word.Term)
	}
	for _, turn := range request.History[max(0, len(request.History)-maxHistoryTurns):] {
		data.History = append(data.History, promptTurn{Speaker: turn.Speaker, Text: turn.Text})
	}
	if request.WordToPrompt != nil {
		data.WordToPrompt = request.WordToPrompt.Term
	}
	return data
}

func getLanguageName(code language.Code) string {
	return display.English.Languages().Name(textlanguage.Make(string(code)))
}

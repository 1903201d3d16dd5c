package chat

import (
	"embed"
	"encoding/json"
	"fmt"
	"slices"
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
	IsFromMemory             bool
}

// promptData is the user message. Everything that a learner wrote or said is a JSON string in it.
// The fields that change on each turn come last, so that the server can reuse its cached prefix.
type promptData struct {
	CustomScenario string                    `json:"customScenario,omitempty"`
	Mission        *promptMission            `json:"mission,omitempty"`
	Facts          map[tutor.FactKind]string `json:"facts,omitempty"`
	SuggestedWords []string                  `json:"suggestedWords,omitempty"`
	History        []promptTurn              `json:"history,omitempty"`
	Utterance      string                    `json:"utterance,omitempty"`
	OpenGoals      []string                  `json:"openGoals,omitempty"`
	TurnKind       tutor.TurnKind            `json:"turnKind"`
	WordToPrompt   string                    `json:"wordToPrompt,omitempty"`
	Explanation    promptExplanation         `json:"explanation,omitzero"`
	TutorLine      string                    `json:"tutorLine,omitempty"`
}

type promptMission struct {
	Situation string   `json:"situation"`
	Goals     []string `json:"goals"`
}

type promptExplanation struct {
	Kind tutor.ExplanationKind `json:"kind"`
	Term string                `json:"term"`
	Text string                `json:"text,omitempty"`
}

type promptTurn struct {
	Speaker api.Speaker `json:"speaker"`
	Text    string      `json:"text"`
}

// buildMessages renders one prompt. tutorLine is empty when the prompt asks for the line itself.
func (r *Responder) buildMessages(templateName string, request tutor.Request, tutorLine string) ([]message, error) {
	var instructions strings.Builder
	settings := promptSettings{request.Scenario, request.Language, request.NativeLanguage, request.Level, request.IsFromMemory}
	if err := prompts.ExecuteTemplate(&instructions, templateName, settings); err != nil {
		return nil, fmt.Errorf("render %s: %w", templateName, err)
	}
	mission, _ := r.builtin.FindMission(request.Setup)
	data, err := json.Marshal(newPromptData(request, mission, tutorLine))
	if err != nil {
		return nil, fmt.Errorf("encode prompt data: %w", err)
	}
	return []message{openai.SystemMessage(instructions.String()), openai.UserMessage(string(data))}, nil
}

func newPromptData(request tutor.Request, mission tutor.Mission, tutorLine string) promptData {
	data := promptData{
		CustomScenario: request.CustomScenario,
		Utterance:      request.Utterance.Text,
		TurnKind:       request.Kind,
		Facts:          map[tutor.FactKind]string{},
		WordToPrompt:   getWordToPrompt(request).Term,
		Explanation:    promptExplanation(request.Explanation),
		TutorLine:      tutorLine,
	}
	if mission.ID != "" {
		data.Mission = &promptMission{Situation: mission.Situation.English}
	}
	for _, goal := range mission.Goals {
		data.Mission.Goals = append(data.Mission.Goals, goal.Title.English)
		if !slices.Contains(request.CompletedGoalIDs, goal.ID) {
			data.OpenGoals = append(data.OpenGoals, goal.Title.English)
		}
	}
	for _, fact := range request.Facts {
		data.Facts[fact.Kind] = fact.Value.Text(request.Language)
	}
	for _, word := range request.SuggestedWords {
		data.SuggestedWords = append(data.SuggestedWords, word.Term)
	}
	for _, turn := range request.History[max(0, len(request.History)-maxHistoryTurns):] {
		data.History = append(data.History, promptTurn{Speaker: turn.Speaker, Text: turn.Text})
	}
	return data
}

func getLanguageName(lang language.Code) string {
	return display.English.Languages().Name(textlanguage.Make(string(lang)))
}

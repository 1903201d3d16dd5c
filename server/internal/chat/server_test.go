package chat_test

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/chat"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
	"dilo.app/server/test/chattest"
)

const validLine = `{"text": "Muy bien. ¿Quiere azúcar?", "isGoodbye": false}`

var fallbackReply = tutor.Reply{Text: "¿Algo más?"}

type fallbackResponder struct{}

func (fallbackResponder) Respond(context.Context, tutor.Request) (tutor.Reply, error) {
	return fallbackReply, nil
}

func (fallbackResponder) FindMission(tutor.Setup) (tutor.Mission, bool) {
	return tutor.Mission{
		ID: "cafe.first_order", Situation: tutor.Text{English: "You are thirsty."},
		Goals: []tutor.Goal{{ID: "order", Title: tutor.Text{English: "Order a drink"}}, {ID: "pay", Title: tutor.Text{English: "Pay"}}},
	}, true
}

// completionRequest is a request as the loopback server received it.
type completionRequest struct {
	Header            http.Header `json:"-"`
	Model             string
	Messages          []struct{ Role, Content string }
	MaxTokens         int `json:"max_tokens"`
	Stream            bool
	ReasoningEffort   string          `json:"reasoning_effort"`
	TemplateArguments map[string]bool `json:"chat_template_kwargs"`
	ResponseFormat    struct {
		Type       string
		JSONSchema struct {
			Schema struct{ Required []string }
		} `json:"json_schema"`
	} `json:"response_format"`
}

// startModelServer serves each handler once, in order, and records the requests.
func startModelServer(t *testing.T, handlers ...http.HandlerFunc) (chat.Config, <-chan completionRequest) {
	t.Helper()
	requests := make(chan completionRequest, len(handlers))
	pendingHandlers := make(chan http.HandlerFunc, len(handlers))
	for _, handler := range handlers {
		pendingHandlers <- handler
	}
	close(pendingHandlers)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/chat/completions", func(writer http.ResponseWriter, request *http.Request) {
		handler, isExpected := <-pendingHandlers
		if !assert.True(t, isExpected, "more requests than handlers") {
			return
		}
		received := completionRequest{Header: request.Header}
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&received))
		requests <- received
		handler(writer, request)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return chat.Config{URL: server.URL, Model: "test-model", Timeout: time.Minute}, requests
}

func serveJSON(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json; charset=utf-8")
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}
}

func serveContent(content string) http.HandlerFunc {
	return serveEvents(chattest.FormatChunk(content, "") + chattest.FormatChunk("", "stop"))
}

func serveEvents(events string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { chattest.SendEvents(writer, events) }
}

func waitForDisconnect(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

func createRequest() tutor.Request {
	return tutor.Request{
		Setup:     tutor.Setup{Scenario: api.ScenarioCafe, Language: language.Spanish, NativeLanguage: "fr", Level: "A2"},
		Kind:      tutor.KindReply,
		History:   []tutor.Turn{{Speaker: api.SpeakerTutor, Text: "¿Qué le pongo?"}},
		Utterance: tutor.Utterance{Text: "quiero una café"},
	}
}

func getReply(t *testing.T, config chat.Config, request tutor.Request) tutor.Reply {
	t.Helper()
	responder, err := chat.NewResponder(config, fallbackResponder{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	reply, err := responder.Respond(t.Context(), request)
	require.NoError(t, err)
	return reply
}

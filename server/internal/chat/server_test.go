package chat_test

import (
	"context"
	"encoding/json"
	"fmt"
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
)

const validLine = `{"text": "Muy bien. ¿Quiere azúcar?", "isSlow": false, "isGoodbye": false}`

var fallbackReply = tutor.Reply{
	Text: "¿Algo más?",
	Help: tutor.Help{
		Language:    language.English,
		Translation: "Anything else?",
		Correction:  &api.Correction{OriginalText: "quiero una café", CorrectedText: "quiero un café"},
	},
}

type fallbackResponder struct{}

func (fallbackResponder) Respond(context.Context, tutor.Request) (tutor.Reply, error) {
	return fallbackReply, nil
}

// completionRequest is a request as the loopback server received it.
type completionRequest struct {
	Header         http.Header `json:"-"`
	Model          string
	Messages       []struct{ Role, Content string }
	MaxTokens      int `json:"max_tokens"`
	ResponseFormat struct {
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

func formatCompletion(content, finishReason string) string {
	return fmt.Sprintf(`{"id": "chatcmpl-1", "object": "chat.completion", "created": 1, "model": "test-model",
		"choices": [{"index": 0, "message": {"role": "assistant", "content": %q}, "finish_reason": %q}],
		"usage": {"prompt_tokens": 300, "completion_tokens": 20, "total_tokens": 320}}`, content, finishReason)
}

func serveContent(content string) http.HandlerFunc {
	return serveJSON(http.StatusOK, formatCompletion(content, "stop"))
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
	responder, err := chat.NewResponder(config, fallbackResponder{})
	require.NoError(t, err)
	reply, err := responder.Respond(t.Context(), request)
	require.NoError(t, err)
	return reply
}

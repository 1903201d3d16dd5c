package chat_test

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/chat"
	"dilo.app/server/internal/tutor"
	"dilo.app/server/test/chattest"
)

func serveLine(text string, isGoodbye bool) http.HandlerFunc {
	return serveContent(fmt.Sprintf(`{"text": "%s", "isGoodbye": %t}`, text, isGoodbye))
}

func TestLineIsReturnedBeforeHelpIsRequested(t *testing.T) {
	config, requests := startModelServer(t, serveContent(validLine), waitForDisconnect)

	reply := getReply(t, config, createRequest())

	assert.Equal(t, "Muy bien. ¿Quiere azúcar?", reply.Text)
	assert.Len(t, requests, 1)
}

func TestFailedCompletionUsesTheFallback(t *testing.T) {
	validCompletion := chattest.FormatChunk(validLine, "stop")
	for name, handler := range map[string]http.HandlerFunc{
		"llama.cpp numeric code": serveJSON(503, `{"error": {"code": 503, "message": "Loading model", "type": "unavailable_error"}}`),
		"Ollama null code":       serveJSON(404, `{"error": {"message": "model not found", "type": "api_error", "param": null, "code": null}}`),
		"string code":            serveJSON(400, `{"error": {"message": "too long", "type": "invalid_request_error", "code": "context_length_exceeded"}}`),
		"proxy error page":       serveJSON(502, "<html>Bad Gateway</html>"),
		"truncated body":         serveEvents(validCompletion[:150]),
		"oversized body":         serveEvents(strings.Repeat(": comment\n", 1<<17) + validCompletion),
		"null body":              serveEvents("data: null\n\n"),
		"no choices":             serveEvents(`data: {"choices": []}` + "\n\n"),
		"token limit":            serveEvents(chattest.FormatChunk(validLine, "length")),
		"dropped connection":     func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"plain text":             serveContent("Hola, ¿qué tal?"),
		"wrong type":             serveContent(`{"text": 7, "isGoodbye": false}`),
		"claim of a used word":   serveContent(`{"text": "Bien.", "isGoodbye": false, "usedWords": ["azúcar"]}`),
		"line without words":     serveLine(" ... ", false),
		"line too long":          serveLine(strings.Repeat("hola ", 81), false),
		"line with U+0000":       serveLine(`Hola\u0000`, false),
	} {
		t.Run(name, func(t *testing.T) {
			config, _ := startModelServer(t, handler)

			assert.Equal(t, fallbackReply, getReply(t, config, createRequest()))
		})
	}
}

func TestTimeoutUsesTheFallback(t *testing.T) {
	config, _ := startModelServer(t, waitForDisconnect)
	config.Timeout = 20 * time.Millisecond

	assert.Equal(t, fallbackReply, getReply(t, config, createRequest()))
}

func TestModelAnswersTheTurnAfterAFailure(t *testing.T) {
	config, _ := startModelServer(t, serveContent("invalid"), serveLine("Claro.", false))
	responder, err := chat.NewResponder(config, fallbackResponder{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	_, err = responder.Respond(t.Context(), createRequest())
	require.NoError(t, err)

	reply, err := responder.Respond(t.Context(), createRequest())

	require.NoError(t, err)
	assert.Equal(t, "Claro.", reply.Text)
}

func TestCancellationDoesNotUseTheFallback(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	config, _ := startModelServer(t, func(http.ResponseWriter, *http.Request) { cancel() })
	responder, err := chat.NewResponder(config, fallbackResponder{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)

	_, err = responder.Respond(ctx, createRequest())

	assert.ErrorIs(t, err, context.Canceled)
}

func TestWordPromptCountsOnlyWhenTheLineHasTheWord(t *testing.T) {
	for term, expected := range map[string]bool{"el azúcar": true, "la cuenta": false} {
		config, _ := startModelServer(t, serveContent(validLine))
		request := createRequest()
		request.WordsToPrompt = []tutor.Word{{Term: term}}

		assert.Equal(t, expected, getReply(t, config, request).PromptedTerm == term, term)
	}
}

func TestOnlyAFarewellOrAWrapUpEndsTheCall(t *testing.T) {
	for name, test := range map[string]struct {
		kind     tutor.TurnKind
		handler  http.HandlerFunc
		expected bool
	}{
		"farewell":          {tutor.KindReply, serveLine("Adiós.", true), true},
		"flagged question":  {tutor.KindReply, serveLine("¿Algo más?", true), false},
		"flagged greeting":  {tutor.KindGreeting, serveLine("Hola.", true), false},
		"unflagged wrap-up": {tutor.KindWrapUp, serveLine("Adiós.", false), true},
	} {
		config, _ := startModelServer(t, test.handler)
		request := createRequest()
		request.Kind = test.kind

		assert.Equal(t, test.expected, getReply(t, config, request).IsGoodbye, name)
	}
}

func TestInvalidConfigIsRejected(t *testing.T) {
	for config, expectedError := range map[chat.Config]string{
		{Model: "model", Timeout: time.Second}:                        "CHAT_API_URL is not",
		{URL: "localhost:9140", Model: "model", Timeout: time.Second}: "CHAT_API_URL is not",
		{URL: "http://localhost:9140", Timeout: time.Second}:          "CHAT_MODEL",
		{URL: "http://localhost:9140", Model: "model"}:                "CHAT_TIMEOUT",
	} {
		_, err := chat.NewResponder(config, fallbackResponder{}, slog.New(slog.DiscardHandler))

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestFirstSentenceIsReturnedWhileTheRestIsGenerated(t *testing.T) {
	for remainingEvents, expectedText := range map[string]string{
		chattest.FormatChunk(` azúcar?", "isGoodbye": false}`, "stop"): "Muy bien. ¿Quiere azúcar?",
		chattest.FormatChunk(" azúcar y", "length"):                    "Muy bien.",
	} {
		isReturned := make(chan struct{})
		config, _ := startModelServer(t, func(writer http.ResponseWriter, _ *http.Request) {
			chattest.SendEvents(writer, chattest.FormatChunk(`{"text": "Muy`, "")+chattest.FormatChunk(" bien. ¿Quiere", ""))
			<-isReturned
			chattest.SendEvents(writer, remainingEvents)
		})

		reply := getReply(t, config, createRequest())
		close(isReturned)

		assert.Equal(t, "Muy bien.", reply.Text)
		assert.Equal(t, expectedText, (<-reply.Completion).Text)
	}
}

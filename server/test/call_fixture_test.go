package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
	"dilo.app/server/test/testaudio"
)

// testCall is a call of user. Stream is nil until the call is connected.
type testCall struct {
	api.Call
	*calltest.Stream
	t    *testing.T
	user apitest.User
}

func newCallRequest(wordIDs ...uuid.UUID) api.CallRequest {
	return api.CallRequest{
		Scenario:         api.ScenarioCafe,
		LengthMinutes:    5,
		InputMode:        api.InputModeVoice,
		SuggestedWordIds: append([]uuid.UUID{}, wordIDs...),
	}
}

func createCall(t *testing.T, user apitest.User, wordIDs ...uuid.UUID) *testCall {
	t.Helper()
	return &testCall{t: t, user: user, Call: apitest.Decode[api.Call](user.Post("/calls", newCallRequest(wordIDs...)), http.StatusCreated)}
}

// startCall creates and connects a call, and returns after the text of the greeting.
func startCall(t *testing.T, user apitest.User, wordIDs ...uuid.UUID) *testCall {
	t.Helper()
	c := createCall(t, user, wordIDs...)
	c.connectStream(&websocket.Dialer{})
	return c
}

func (c *testCall) connectStream(dialer *websocket.Dialer) {
	c.t.Helper()
	c.Stream = c.dialStream(dialer, c.user.URL)
	c.SendToken(c.user.Token)
	c.readEvent(calltest.HasType("tutor_text"))
}

func (c *testCall) dialStream(dialer *websocket.Dialer, serverURL string) *calltest.Stream {
	c.t.Helper()
	stream, err := calltest.Dial(dialer, serverURL, c.ID)
	require.NoError(c.t, err)
	c.t.Cleanup(stream.Close)
	return stream
}

func (c *testCall) readEvent(isMatch func(calltest.Event) bool) calltest.Event {
	c.t.Helper()
	event, err := c.ReadUntil(isMatch)
	require.NoError(c.t, err)
	return event
}

// completeTextTurn returns the tutor's reply to text.
func (c *testCall) completeTextTurn(text string) string {
	c.t.Helper()
	c.SendText(text)
	return c.readEvent(calltest.HasType("tutor_text")).Text
}

func (c *testCall) readEndReason() api.EndReason {
	c.t.Helper()
	return c.readEvent(calltest.HasType("ended")).Reason
}

func (c *testCall) getPath() string {
	return "/calls/" + c.ID.String()
}

func (c *testCall) getSummary() api.Call {
	c.t.Helper()
	return apitest.Decode[api.Call](c.user.Get(c.getPath()), http.StatusOK)
}

func (c *testCall) endCall() api.Call {
	c.t.Helper()
	return apitest.Decode[api.Call](c.user.Post(c.getPath()+"/end", nil), http.StatusOK)
}

// dropSocket returns once the server has noticed the lost connection.
func (c *testCall) dropSocket(server *apitest.Server) {
	c.t.Helper()
	c.Close()
	server.WaitUntil(func() bool { return c.getSummary().EndedAt != nil })
}

func requireCallCloseReason(t *testing.T, stream *calltest.Stream, expected api.ErrorCode) {
	t.Helper()
	reason, err := stream.ReadCloseReason()
	require.NoError(t, err)
	require.Equal(t, expected, reason)
}

func listCallTexts(summary api.Call, speaker api.Speaker) (texts []string) {
	for _, turn := range summary.Turns {
		if turn.Speaker == speaker {
			texts = append(texts, turn.Text)
		}
	}
	return texts
}

func getCafeWordID(t *testing.T, server *apitest.Server, lang language.Code, key string) uuid.UUID {
	t.Helper()
	for _, word := range server.App.Catalog.ListThemeWords(lang, "cafe") {
		if word.Key == key {
			return word.ID
		}
	}
	t.Fatalf("theme cafe has no word with key %q", key)
	return uuid.Nil
}

func createCallWord(user apitest.User, term string) uuid.UUID {
	return createOwnWord(user, term, "word").ID
}

// createOwnWord stores a word of user in a new Spanish collection.
func createOwnWord(user apitest.User, term, translation string) api.Word {
	now := time.Now()
	collection := api.Collection{ID: uuid.New(), Lang: api.TargetLanguageEs, Title: "Mine", UpdatedAt: now}
	word := api.Word{ID: uuid.New(), CollectionID: collection.ID, Term: term, Translation: translation, Source: api.WordSourceManual, CreatedAt: now, UpdatedAt: now}
	user.Put("/collections", api.CollectionBatch{Collections: []api.Collection{collection}}).RequireStatus(http.StatusOK)
	user.Put("/words", api.WordBatch{Words: []api.Word{word}}).RequireStatus(http.StatusOK)
	return word
}

func withScriptedSession(turns ...calltest.ScriptedTurn) apitest.Option {
	return func(options *app.Options) { options.TutorSession = calltest.ScriptedSession(turns) }
}

func withRecognizerURL(url string) apitest.Option {
	return func(options *app.Options) { options.Config.EnglishVoskURL, options.Config.SpanishVoskURL = url, url }
}

func generateCallSilence(duration time.Duration) []byte {
	return testaudio.GenerateSilence(duration, calltest.SampleRate)
}

// sendIncompleteUtterance leaves a turn open after the scripted recognizer's third word.
func (c *testCall) sendIncompleteUtterance() (transcript string) {
	c.t.Helper()
	c.StartTurn()
	c.SendAudio(testaudio.GenerateSpeech(600*time.Millisecond, calltest.SampleRate))
	return c.readEvent(func(event calltest.Event) bool { return len(strings.Fields(event.Text)) == 3 }).Text
}

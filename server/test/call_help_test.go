package test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
	"dilo.app/server/test/chattest"
)

// requestMeaning taps the first character of word in the tutor's last line.
func (c *testCall) requestMeaning(word string) apitest.Response {
	turns := c.getSummary().Turns
	prefix, _, found := strings.Cut(turns[len(turns)-1].Text, word)
	require.True(c.t, found, "line %q lacks %q", prefix, word)
	return c.user.Get(fmt.Sprintf("%s/meaning?turnId=%s&offset=%d", c.getPath(), turns[len(turns)-1].ID, len([]rune(prefix))))
}

// withLanguageModel serves a model that says one line, and holds back its end until isReleased is closed.
func withLanguageModel(t *testing.T, isReleased <-chan struct{}) apitest.Option {
	const help = `{"translation": "Very good. Anything else?", "hints": [], "corrections": [], "newWords": []}`
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if body, _ := io.ReadAll(request.Body); strings.Contains(string(body), "tutor_help") {
			chattest.SendEvents(writer, chattest.FormatChunk(help, "stop"))
			return
		}
		chattest.SendEvents(writer, chattest.FormatChunk(`{"text": "Muy bien. ¿Algo`, ""))
		<-isReleased
		chattest.SendEvents(writer, chattest.FormatChunk(` más?", "isGoodbye": false}`, "stop"))
	}))
	t.Cleanup(server.Close)
	return func(options *app.Options) {
		options.Config.ChatAPIURL, options.Config.ChatModel, options.Config.ChatTimeout = server.URL, "test-model", time.Minute
	}
}

func TestTappedWordHasItsDictionaryFormAndANativeTranslation(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for nativeLang, expected := range map[string]string{"en": "tea", "fr": "le thé"} {
		user := server.CreateSubscriber()
		user.Patch("/me", api.UserPatch{NativeLang: &nativeLang}).RequireStatus(http.StatusOK)
		c := startCall(t, user)
		c.completeTextTurn("Dos tés, por favor.")

		meaning := apitest.Decode[api.WordMeaning](c.requestMeaning("tés"), http.StatusOK)

		assert.Equal(t, []string{"el té", expected, nativeLang}, []string{meaning.Term, meaning.Translation, meaning.TranslationLang})
	}
}

func TestMeaningOutsideAnyWordIsNotFound(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())
	path := c.getPath() + "/meaning?offset=9999&turnId="

	c.user.Get(path+c.getSummary().Turns[0].ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeTermNotFound)
	c.user.Get(path+uuid.NewString()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTutorExplainsAWordFromAnOwnCardThatIsNotSuggested(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	createOwnWord(user, "las esposas", "handcuffs")

	assert.Contains(t, startCall(t, user).completeTextTurn("¿Qué significa esposas?"), "handcuffs")
}

func TestLostCommandGetsASlowLine(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	c.SendCommand(api.SimplifyLineCommand{Type: api.SimplifyLineCommandTypeSimplifyLine})

	assert.True(t, c.readEvent(calltest.HasType("tutor_text")).IsSlow)
}

func TestSummaryCountsHints(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	c.SendCommand(api.UseHintCommand{Type: api.UseHintCommandTypeUseHint})
	c.completeTextTurn("Un té, por favor.")

	assert.Equal(t, new(1), c.endCall().HintCount)
}

func TestSummaryCountsSpokenWords(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	c.completeTextTurn("Un té, por favor.")

	assert.Equal(t, new(4), c.endCall().SpokenWordCount)
}

func TestSummaryListsEveryCorrectionOfATurn(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	c.completeTextTurn("Yo soy veinte años. Quiero un otro café.")

	summary := c.endCall()
	require.Len(t, summary.Corrections, 2)
	assert.Equal(t, &summary.Corrections[0].CorrectedText, summary.Turns[1].Correction)
}

func TestSummaryKeepsASuggestedWordAsItWas(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	word := createOwnWord(user, "la cucharilla", "teaspoon")
	c := startCall(t, user, word.ID)
	c.endCall()

	word.Term, word.UpdatedAt = "el tenedor", time.Now()
	user.PushWords(word)

	assert.Equal(t, &[]api.SuggestedWord{{ID: word.ID, Term: "la cucharilla", Translation: "teaspoon"}}, c.getSummary().SuggestedWords)
}

func TestLanguageModelLineIsSpokenEarlyAndStoredWholeWithItsTranslation(t *testing.T) {
	t.Parallel()
	isReleased := make(chan struct{})
	c := startCall(t, apitest.StartServer(t, withLanguageModel(t, isReleased)).CreateSubscriber())
	c.readEvent(calltest.HasType("tutor_audio"))

	close(isReleased)
	c.readEvent(calltest.HasType("tutor_help"))

	turn := c.endCall().Turns[0]
	assert.Equal(t, "Muy bien. ¿Algo más?", turn.Text)
	assert.Equal(t, new("Very good. Anything else?"), turn.Translation)
}

func TestGoalsAreDetectedWithALanguageModel(t *testing.T) {
	t.Parallel()
	isReleased := make(chan struct{})
	close(isReleased)
	c := startCall(t, apitest.StartServer(t, withLanguageModel(t, isReleased)).CreateSubscriber())

	c.completeTextTurn("Quiero un café con leche.")

	assert.Equal(t, &[]string{c.Mission.Goals[0].ID}, c.endCall().CompletedGoalIds)
}

func TestLanguageModelPlaysAnUnmatchedScenario(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t, withLanguageModel(t, nil)).CreateSubscriber()

	assert.Equal(t, api.ScenarioMatchKindLanguageModel, matchScenario(user, "xqzt vrrk").Kind)
}

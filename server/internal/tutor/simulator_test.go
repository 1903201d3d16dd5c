package tutor

import (
	"fmt"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup"
)

const (
	longCallTurnCount  = 45
	wordPromptInterval = 3
)

var targetLanguages = []language.Code{language.English, language.Spanish}

var loadTestTutor = sync.OnceValues(func() (*BuiltIn, error) {
	catalog, err := content.Load()
	if err != nil {
		return nil, err
	}
	dictionary, err := lookup.Load(catalog)
	if err != nil {
		return nil, err
	}
	return NewBuiltIn(catalog, dictionary)
})

func getTestTutor(t testing.TB) *BuiltIn {
	t.Helper()
	tutor, err := loadTestTutor()
	require.NoError(t, err)
	return tutor
}

func createSetup(scenario api.Scenario, lang language.Code, level language.Level) Setup {
	return Setup{Scenario: scenario, Language: lang, NativeLanguage: getOtherLanguage(lang), Level: level}
}

// runForEachSetup runs test for every scenario, language and band.
func runForEachSetup(t *testing.T, test func(t *testing.T, setup Setup)) {
	for scenario := range getTestTutor(t).script.Scenes {
		for _, lang := range targetLanguages {
			for _, level := range []language.Level{"A1", "B1", "C1"} {
				t.Run(fmt.Sprintf("%s_%s_%s", scenario, lang, level), func(t *testing.T) {
					t.Parallel()
					test(t, createSetup(scenario, lang, level))
				})
			}
		}
	}
}

// testCall keeps the history of a call, as the call session does.
type testCall struct {
	t       testing.TB
	setup   Setup
	words   []Word
	history []Turn
	replies []Reply
}

func startCall(t testing.TB, setup Setup, words ...Word) *testCall {
	call := &testCall{t: t, setup: setup, words: words}
	call.sendRequest(Request{Kind: KindGreeting})
	return call
}

func startCafeCall(t testing.TB, lang language.Code, words ...Word) *testCall {
	return startCall(t, createSetup(api.ScenarioCafe, lang, "A1"), words...)
}

func (call *testCall) sendRequest(request Request) Reply {
	call.t.Helper()
	request.Setup, request.SuggestedWords, request.History = call.setup, call.words, call.history
	reply, err := getTestTutor(call.t).Respond(call.t.Context(), request)
	require.NoError(call.t, err)

	if request.Utterance.Text != "" {
		call.history = append(call.history, Turn{Speaker: api.SpeakerUser, Text: request.Utterance.Text})
	}
	call.history = append(call.history, Turn{Speaker: api.SpeakerTutor, Text: reply.Text})
	call.replies = append(call.replies, reply)
	return reply
}

// sendTexts sends one typed turn for each text and returns the last reply.
func (call *testCall) sendTexts(texts ...string) Reply {
	for _, text := range texts {
		call.markUsedWords(text)
		call.sendRequest(Request{Kind: KindReply, Utterance: Utterance{Text: text}})
	}
	return call.getLastReply()
}

func (call *testCall) sendSpeech(alternatives ...string) Reply {
	return call.sendRequest(Request{Kind: KindReply, Utterance: Utterance{Text: alternatives[0], Alternatives: alternatives}})
}

func (call *testCall) sendTextWithWordPrompt(text string) Reply {
	return call.sendRequest(Request{Kind: KindReply, Utterance: Utterance{Text: text}, WordToPrompt: &call.words[0]})
}

func (call *testCall) markUsedWords(text string) {
	for index, word := range call.words {
		if !word.IsUsed {
			_, call.words[index].IsUsed = detection.FindTerm(call.setup.Language, word.Term, text)
		}
	}
}

func (call *testCall) getLastReply() Reply {
	return call.replies[len(call.replies)-1]
}

// runUntilTurn continues the call until it has turnCount tutor turns.
func (call *testCall) runUntilTurn(turnCount int, createAnswer func(*testCall) string) *testCall {
	for turnNumber := len(call.replies) + 1; turnNumber <= turnCount; turnNumber++ {
		request := Request{Kind: KindReply, Utterance: Utterance{Text: createAnswer(call)}}
		call.markUsedWords(request.Utterance.Text)
		if turnNumber%wordPromptInterval == 0 {
			request.WordToPrompt = call.findUnusedWord(turnNumber/wordPromptInterval - 1)
		}
		call.sendRequest(request)
	}
	return call
}

func (call *testCall) findUnusedWord(startIndex int) *Word {
	for offset := range call.words {
		if word := &call.words[(startIndex+offset)%len(call.words)]; !word.IsUsed {
			return word
		}
	}
	return nil
}

// listAskedQuestions returns the scripted question of each tutor turn, without its reaction.
func (call *testCall) listAskedQuestions() []string {
	c := getTestTutor(call.t).restoreConversation(Request{Setup: call.setup, SuggestedWords: call.words})
	questions := c.listQuestions()
	var asked []string
	for _, reply := range call.replies {
		c.applyTutorTurn(reply.Text, questions)
		require.NotEqual(call.t, questionKindExternal, c.current.kind, reply.Text)
		asked = append(asked, c.current.line.Text(c.Language))
	}
	return asked
}

// answerStrategies simulate learners.
var answerStrategies = map[string]func(*testCall) string{
	"hint":    createHintAnswer,
	"garbled": createGarbledAnswer,
	"no":      func(*testCall) string { return "no" },
}

func createHintAnswer(call *testCall) string {
	return call.getLastReply().Help.Hints[0].Text
}

func createGarbledAnswer(call *testCall) string {
	tokens := strings.Fields(map[language.Code]string{
		language.English: "the wood like of copy police and then he sink so far tree ship",
		language.Spanish: "kilo una cabe con les favor de la mesón esta yo cero por ala",
	}[call.setup.Language])
	start := len(call.replies) % (len(tokens) / 2)
	return strings.Join(tokens[start:start+len(tokens)/2], " ")
}

// findThemeWords returns the built-in words of theme that have the given entry keys.
func findThemeWords(t testing.TB, lang language.Code, theme string, keys ...string) []Word {
	t.Helper()
	var words []Word
	for _, key := range keys {
		for _, word := range getTestTutor(t).catalog.ListThemeWords(lang, theme) {
			if word.Key == key {
				translation, _ := word.Translate(getOtherLanguage(lang))
				words = append(words, Word{Term: word.Term, Translation: translation, Example: word.Example, Definition: word.Definition})
			}
		}
	}
	require.Len(t, words, len(keys))
	return words
}

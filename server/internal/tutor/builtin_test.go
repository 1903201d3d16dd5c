package tutor_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/textcall"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

// createReplyRequest returns the request for the learner's first turn, after the greeting.
func createReplyRequest(tb testing.TB, builtin *tutor.Builtin, scenario api.Scenario, text string) tutor.Request {
	tb.Helper()
	request := tutor.Request{Setup: tutor.Setup{Scenario: scenario, Language: language.English, Level: "A2"}, Kind: tutor.KindGreeting}
	greeting, err := builtin.Respond(tb.Context(), request)
	require.NoError(tb, err)
	request.Kind, request.State, request.Utterance = tutor.KindReply, greeting.State, tutor.Utterance{Text: text}
	return request
}

func getReply(t *testing.T, builtin *tutor.Builtin, request tutor.Request) tutor.Reply {
	t.Helper()
	reply, err := builtin.Respond(t.Context(), request)
	require.NoError(t, err)
	return reply
}

func TestRespondLeavesItsStateUnchanged(t *testing.T) {
	builtin := createBuiltin(t)
	request := createReplyRequest(t, builtin, api.ScenarioCafe, "two large lattes to go")

	assert.Equal(t, getReply(t, builtin, request), getReply(t, builtin, request))
}

func TestExpectedPhrasesHoldBothSidesOfAChoice(t *testing.T) {
	builtin := createBuiltin(t)

	reply := getReply(t, builtin, createReplyRequest(t, builtin, api.ScenarioCafe, "a coffee"))

	assert.Subset(t, reply.ExpectedPhrases, []string{"with milk please", "with milk", "without milk", "how much is it", "no thank you"})
}

func TestWrapUpAnswersTheLastTurn(t *testing.T) {
	builtin := createBuiltin(t)
	request := createReplyRequest(t, builtin, api.ScenarioCafe, "where is the toilet")
	request.Kind = tutor.KindWrapUp

	reply := getReply(t, builtin, request)

	assert.True(t, reply.IsGoodbye)
	assert.Contains(t, reply.Text, "on the left. Our time is up.")
}

func TestFactsAreOnlyTheLearnersOwn(t *testing.T) {
	builtin := createBuiltin(t)
	for text, expected := range map[string][]tutor.Fact{
		"i have a dog":        {{Kind: tutor.FactPet, Value: tutor.Text{English: "a dog", Spanish: "un perro"}}},
		"i dont have a dog":   nil,
		"my sister has a dog": nil,
	} {
		assert.Equal(t, expected, builtin.DetectProgress(createReplyRequest(t, builtin, api.ScenarioFreeTalk, text)).Facts, text)
	}
}

func TestPromptFromMemoryHidesTheTerm(t *testing.T) {
	request := tutor.Request{
		Setup:          tutor.Setup{Scenario: api.ScenarioMyWords, Language: language.Spanish, NativeLanguage: language.English, Level: "A1", IsFromMemory: true},
		Kind:           tutor.KindGreeting,
		SuggestedWords: []tutor.Word{{Term: "la cuenta", Translation: "bill", Example: "La cuenta, por favor."}},
	}

	reply := getReply(t, createBuiltin(t), request)

	assert.Contains(t, reply.Text, `la palabra que significa "bill"`)
	assert.NotContains(t, reply.Text, "cuenta")
}

func TestLessonOmitsTheSymbolsOfACard(t *testing.T) {
	call := startCall(t, textcall.Options{Scenario: "my_words", Words: []string{"★", "**happy** 😀"}})

	assert.Contains(t, call.Last.Text, `Let's look at "happy".`)
}

func TestLongCallRepeatsNoReply(t *testing.T) {
	t.Parallel()
	const turnCount = 25
	wordsByLanguage := map[string][]string{"en": {"water", "washing machine"}, "es": {"el agua", "la lavadora"}}
	for scenario, scene := range loadScript(t).Scenes {
		if scene.IsUnlisted {
			continue
		}
		for index, lang := range languages {
			t.Run(scenario+"_"+lang, func(t *testing.T) {
				call := startCall(t, textcall.Options{Scenario: scenario, Language: lang, Level: levels[index*2], Words: wordsByLanguage[lang]})

				var replies []string
				for range turnCount {
					text := sayTurn(t, call, "/hint").Text
					require.NotContains(t, replies, text)
					assert.NotRegexp(t, `^$|[{}\[\]]`, text)
					replies = append(replies, text)
				}
			})
		}
	}
}

func BenchmarkRespond(b *testing.B) {
	builtin := createBuiltin(b)
	for _, repeatCount := range []int{1, 8} {
		text := strings.Repeat("i would like two large lattes with oat milk and do you have wifi ", repeatCount)
		request := createReplyRequest(b, builtin, api.ScenarioCafe, text)
		b.Run(fmt.Sprintf("%d_words", len(strings.Fields(text))), func(b *testing.B) {
			for b.Loop() {
				_, err := builtin.Respond(b.Context(), request)
				require.NoError(b, err)
			}
		})
	}
}

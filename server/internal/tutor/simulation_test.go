package tutor

import (
	"flag"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
)

var printsTranscripts = flag.Bool("transcripts", false, "log the transcripts of TestLongCallRepeatsNoQuestion")

func createMixedWords(t testing.TB, lang language.Code) []Word {
	return slices.Concat(
		findThemeWords(t, lang, "cafe", "tip"),
		findThemeWords(t, lang, "interview", "hire"),
		findThemeWords(t, lang, "airport", "boarding_pass"),
		findThemeWords(t, lang, "doctor", "swollen"),
		[]Word{{Term: "kayak", Translation: "canoa"}},
	)
}

func logTranscript(call *testCall) {
	for _, turn := range call.history {
		call.t.Logf("%5s: %s", turn.Speaker, turn.Text)
	}
}

func assertNoDuplicates(t *testing.T, texts []string) {
	t.Helper()
	for index, text := range texts {
		assert.False(t, slices.Contains(texts[:index], text), "turn %d repeats %q", index+1, text)
	}
}

func TestLongCallRepeatsNoQuestion(t *testing.T) {
	runForEachSetup(t, func(t *testing.T, setup Setup) {
		for name, createAnswer := range answerStrategies {
			t.Run(name, func(t *testing.T) {
				call := startCall(t, setup, createMixedWords(t, setup.Language)...)

				call.runUntilTurn(longCallTurnCount, createAnswer)

				assertNoDuplicates(t, call.listAskedQuestions())
				if *printsTranscripts {
					logTranscript(call)
				}
			})
		}
	})
}

func TestUnusedWordGetsADifferentPromptOnEveryThirdTurn(t *testing.T) {
	runForEachSetup(t, func(t *testing.T, setup Setup) {
		call := startCall(t, setup, Word{Term: "kayak", Translation: "canoa"})

		call.runUntilTurn(longCallTurnCount, createGarbledAnswer)

		assertNoDuplicates(t, call.listAskedQuestions())
		for index := wordPromptInterval - 1; index < longCallTurnCount; index += wordPromptInterval {
			assert.True(t, call.replies[index].HasWordPrompt)
			assert.Contains(t, call.replies[index].Text, "kayak")
		}
	})
}

func TestConsecutiveCallsShareAtMostHalfOfTheirQuestions(t *testing.T) {
	const callCount = 3
	runForEachSetup(t, func(t *testing.T, setup Setup) {
		var previous []string
		for setup.Variation = range callCount {
			call := startCall(t, setup, createMixedWords(t, setup.Language)...)
			current := call.runUntilTurn(longCallTurnCount, createHintAnswer).listAskedQuestions()

			for turnCount := range len(previous) + 1 {
				shared := slices.DeleteFunc(slices.Clone(current[:turnCount]), func(question string) bool {
					return !slices.Contains(previous[:turnCount], question)
				})
				require.LessOrEqual(t, 2*len(shared), turnCount, "variation %d shares %q", setup.Variation, shared)
			}
			previous = current
		}
	})
}

func TestEveryTurnHasATranslationAndATranslatedHint(t *testing.T) {
	runForEachSetup(t, func(t *testing.T, setup Setup) {
		call := startCall(t, setup, createMixedWords(t, setup.Language)...)

		call.runUntilTurn(longCallTurnCount, createGarbledAnswer)
		call.sendRequest(Request{Kind: KindSilencePrompt})
		call.sendRequest(Request{Kind: KindWrapUp})

		for _, reply := range call.replies {
			assert.NotEmpty(t, reply.Help.Translation, reply.Text)
			require.Len(t, reply.Help.Hints, 1, reply.Text)
			assert.NotEmpty(t, *reply.Help.Hints[0].Translation, reply.Text)
			assert.NotContains(t, reply.Text+reply.Help.Translation+reply.Help.Hints[0].Text, "{")
		}
	})
}

func TestCallContinuesAfterTheScriptIsExhausted(t *testing.T) {
	const turnCount = 150

	questions := startCafeCall(t, language.English).runUntilTurn(turnCount, createGarbledAnswer).listAskedQuestions()

	assertNoDuplicates(t, questions[turnCount-longCallTurnCount:])
}

func BenchmarkRespondAtEndOfLongCall(b *testing.B) {
	call := startCafeCall(b, language.Spanish, createMixedWords(b, language.Spanish)...)
	call.runUntilTurn(longCallTurnCount-1, createHintAnswer)
	request := Request{
		Setup:          call.setup,
		Kind:           KindReply,
		SuggestedWords: call.words,
		History:        call.history,
		Utterance:      Utterance{Text: createHintAnswer(call)},
	}
	tutor := getTestTutor(b)

	for b.Loop() {
		_, err := tutor.Respond(b.Context(), request)
		require.NoError(b, err)
	}
}

package session

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/tutor"
)

func listSlowFlags(c *testCall) (flags []bool) {
	for _, line := range listEvents[api.TutorTextEvent](c) {
		flags = append(flags, line.IsSlow)
	}
	return flags
}

func TestHelpRequestSelectsTheKindOfTheTutorTurn(t *testing.T) {
	for text, expectedKind := range map[string]tutor.TurnKind{
		"repeat that":               tutor.KindRepeat,
		"más despacio":              tutor.KindSlower,
		"sorry i dont understand":   tutor.KindLost,
		"what does la cuenta mean?": tutor.KindExplanation,
	} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.startSession()

			c.sendText(text)

			assert.Equal(t, expectedKind, getLast(c.responder.listKinds()), text)
		})
	}
}

func TestWordThatIsAskedAboutIsNotUsed(t *testing.T) {
	for _, text := range []string{"what does la leche mean?", "leche?", "I don't know what leche is", "dame un ejemplo con leche"} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.startSession()

			c.sendText(text)

			assert.Empty(t, c.recorder.usedWords, text)
			assert.NotEmpty(t, getLast(c.responder.requests).Explanation.Text, text)
		})
	}
}

func TestWordOfAnEarlierLineKeepsTheSenseThatItHadThere(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.reply = tutor.Reply{Text: "¿Qué pasa?", Help: tutor.Help{Translation: "What is happening?"}}
		c.startSession()
		c.responder.reply = tutor.Reply{Text: "Vale."}
		c.sendText("nada")

		c.sendText("¿Qué significa pasa?")

		assert.Equal(t, "to happen", getLast(c.responder.requests).Explanation.Text)
		assert.Equal(t, "pasar", getLast(c.recorder.newWords).Term)
	})
}

func TestRequestThatCompletesAGoalIsAnsweredAsATurn(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.progress["¿Puede repetir?"] = tutor.Progress{GoalIDs: []string{"check"}}
		c.startSession()

		c.sendText("¿Puede repetir?")

		assert.Equal(t, tutor.KindReply, getLast(c.responder.listKinds()))
	})
}

func TestRequestSpokenInTheNativeLanguageIsAnswered(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("hay don ander están")
		c.recognizer.nativeText = "i don't understand"

		c.endTurn()

		assert.Equal(t, tutor.KindLost, getLast(c.responder.listKinds()))
		assert.Equal(t, []string{"i don't understand"}, c.recorder.learnerTexts)
	})
}

func TestSpeechStaysSlowAfterARequestForIt(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		c.sendText("slower please")
		c.sendText("un café")

		assert.Equal(t, []bool{false, true, true}, listSlowFlags(c))
	})
}

func TestLostButtonSlowsOneLineAndDiscardsTheOpenTurn(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("quiero un")

		c.sendInput(socket.Input{Type: socket.InputSimplifyLine})
		c.sendText("un café")

		assert.Equal(t, []bool{false, true, false}, listSlowFlags(c))
		assert.Equal(t, []string{"un café"}, c.recorder.learnerTexts)
	})
}

func TestHintCountsOncePerLine(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		c.sendInput(socket.Input{Type: socket.InputUseHint})
		c.sendInput(socket.Input{Type: socket.InputUseHint})
		c.sendText("un café")
		c.sendInput(socket.Input{Type: socket.InputUseHint})

		assert.Equal(t, 2, c.recorder.hintCount)
	})
}

func TestRecognizerExpectsTheStepsAnswersAndTheHelpRequests(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.reply.ExpectedPhrases = []string{"pequeño", "grande"}

		c.startSessionAndTurn()

		assert.Subset(t, c.recognizer.config.Keywords, []string{"pequeño", "grande", "no entiendo", "qué significa leche"})
		assert.Contains(t, c.recognizer.config.NativeKeywords, "i don't understand")
	})
}

package session

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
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

func TestWordThatIsAskedAboutInSpeechIsNotUsed(t *testing.T) {
	for name, testCase := range map[string]struct {
		partials   []string
		nativeText string
	}{
		"question before the word":        {partials: []string{"qué significa la leche"}},
		"question after the word":         {partials: []string{"la leche", "la leche que si", "la leche qué significa"}},
		"ambiguous question":              {partials: []string{"no entiendo la leche"}},
		"native question around the word": {[]string{"guardas todas la leche", "guardas todas la leche min"}, "what does lot let mean"},
		"native question without its end": {[]string{"guardas todas la leche"}, "what does lot let"},
		"indirect native question":        {[]string{"sabe ironía la leche"}, "sorry i don't know what [unk]"},
		"native question after the word":  {[]string{"la leche", "la leche guardas la min"}, "lot let what does that mean"},
	} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.startSessionAndTurn()
			c.recognizer.nativeText = testCase.nativeText

			for _, partial := range testCase.partials {
				c.sendSpeech(partial)
			}
			c.endTurn()

			assert.Empty(t, c.recorder.usedWords, name)
			assert.Contains(t, getLast(c.responder.requests).Explanation.Term, "leche", name)
		})
	}
}

func TestWordThatOnlyTheKeywordRecognizerFindsInARequestIsNotUsed(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("qué significa")
		c.recognizer.keywordText = "si la leche"

		c.endTurn()

		assert.Empty(t, c.recorder.usedWords)
	})
}

func TestKeywordRecognizerSuppliesAMisrecognizedSubject(t *testing.T) {
	for _, transcript := range []string{"qué quiere decir", "qué quiere decir le eché", "qué es le eché"} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.startSessionAndTurn()
			c.sendSpeech(transcript)
			c.recognizer.keywordText = "qué quiere decir leche"

			c.endTurn()

			assert.Equal(t, "leche", getLast(c.responder.requests).Explanation.Term, transcript)
		})
	}
}

func TestKeywordRecognizerDoesNotReplaceASubjectThatHasAMeaning(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("qué quiere decir lechuga")
		c.recognizer.keywordText = "qué quiere decir leche"

		c.endTurn()

		assert.Equal(t, "lechuga", getLast(c.responder.requests).Explanation.Term)
	})
}

func TestNativeQuestionWithoutARecognizedSubjectAsksAboutTheLine(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("muertos mi")
		c.recognizer.nativeText = "what does phone lot mean"

		c.endTurn()

		assert.Equal(t, tutor.KindLost, getLast(c.responder.listKinds()))
	})
}

func TestWordThatIsAWholeSpokenTurnIsUsed(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()
		c.sendSpeech("la leche")

		c.endTurn()

		assert.Len(t, c.recorder.usedWords, 1)
	})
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

func TestRequestForTheCallLanguageDefinesTheExplainedWord(t *testing.T) {
	for _, text := range []string{"I don't speak Spanish, can you explain it in English?", "in english please"} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.setup.Language, c.setup.NativeLanguage = language.English, language.Spanish
			c.startSession()
			c.sendText("what does receipt mean")

			c.sendText(text)

			explanation := getLast(c.responder.requests).Explanation
			assert.Equal(t, "receipt", explanation.Term, text)
			assert.Equal(t, "a paper that proves you have paid", explanation.Text, text)
		})
	}
}

func TestRequestForTheCallLanguageAfterAnotherLineAsksAboutThatLine(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.setup.Language, c.setup.NativeLanguage = language.English, language.Spanish
		c.startSession()
		c.sendText("what does receipt mean")
		c.sendText("a coffee")

		c.sendText("can you explain it in English?")

		assert.Equal(t, tutor.KindLost, getLast(c.responder.listKinds()))
	})
}

package session

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

func createEnglishHelp() tutor.Help {
	return tutor.Help{
		Language:    language.English,
		Translation: "Very good.",
		Hints:       []api.Hint{{Text: "Nada más.", Translation: new("Nothing else.")}},
		Correction:  &api.Correction{OriginalText: "soy veinte años", CorrectedText: "tengo veinte años", Explanation: "Age uses tener."},
		NewWords:    []api.NewWord{{Term: "el año", Translation: "year"}},
	}
}

func loadHelpInOneSecond(ctx context.Context) (tutor.Help, error) {
	select {
	case <-time.After(time.Second):
		return createEnglishHelp(), nil
	case <-ctx.Done():
		return tutor.Help{}, ctx.Err()
	}
}

func TestHelpIsSentOnlyInTheNativeOrInterfaceLanguage(t *testing.T) {
	for name, testCase := range map[string]struct {
		nativeLanguage, interfaceLanguage language.Code
		isReadable                        bool
	}{
		"native language":    {"en", "es", true},
		"interface language": {"fr", "en", true},
		"neither":            {"fr", "es", false},
	} {
		t.Run(name, func(t *testing.T) {
			runCallTest(t, func(t *testing.T, c *testCall) {
				c.setup.NativeLanguage, c.setup.InterfaceLanguage = testCase.nativeLanguage, testCase.interfaceLanguage
				c.responder.reply.Help = createEnglishHelp()
				c.startSession()

				c.sendText("soy veinte años")

				line := getLast(listEvents[api.TutorTextEvent](c))
				assert.Equal(t, testCase.isReadable, line.Translation != nil)
				assert.Equal(t, testCase.isReadable, line.Hints[0].Translation != nil)
			})
		})
	}
}

func TestSpeechDoesNotWaitForLateHelp(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.reply.LoadHelp = loadHelpInOneSecond

		c.startSession()

		assert.True(t, getLast(listEvents[api.TutorAudioEvent](c)).IsLast)
		assert.Empty(t, listEvents[api.TutorHelpEvent](c))
	})
}

func TestLateHelpIsStored(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.responder.reply.LoadHelp = loadHelpInOneSecond
		c.sendText("soy veinte años")

		advanceClock(time.Second)

		assert.Equal(t, []string{"Very good."}, c.recorder.translations)
		assert.Equal(t, createEnglishHelp().NewWords, c.recorder.newWords)
		assert.Len(t, c.recorder.corrections, 1)
	})
}

func TestLateHelpRefersToItsOwnTurnsAfterFurtherTurns(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.responder.reply.LoadHelp = loadHelpInOneSecond
		c.sendText("soy veinte años")
		c.responder.reply.LoadHelp = nil
		c.sendText("gracias")

		advanceClock(time.Second)

		assert.Equal(t, listEvents[api.TutorTextEvent](c)[1].TurnID, listEvents[api.TutorHelpEvent](c)[0].TurnID)
		assert.Equal(t, listEvents[api.TranscriptEvent](c)[0].TurnID, listEvents[api.CorrectionEvent](c)[0].TurnID)
	})
}

func TestCallContinuesWhenLateHelpFails(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.reply.LoadHelp = func(context.Context) (tutor.Help, error) { return tutor.Help{}, errUnavailable }
		c.startSession()

		c.sendText("hola")

		assert.Len(t, listEvents[api.TutorTextEvent](c), 2)
	})
}

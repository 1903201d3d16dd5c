package session

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
)

// getPromptedWordIDs returns the prompted words by tutor turn number, which starts at 1.
func getPromptedWordIDs(c *testCall) map[int]uuid.UUID {
	wordIDs := map[int]uuid.UUID{}
	for index, line := range listEvents[api.TutorTextEvent](c) {
		if line.PromptedWordID != nil {
			wordIDs[index+1] = *line.PromptedWordID
		}
	}
	return wordIDs
}

func sendTextTurns(c *testCall, turnCount int) {
	for range turnCount {
		c.sendText("sí")
	}
}

func TestSpokenWordIsReportedBeforeTheTurnEnds(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSessionAndTurn()

		c.sendSpeech("un café con leche por")

		events := listEvents[api.WordUsedEvent](c)
		require.Len(t, events, 1)
		expected := api.UsedWord{WordID: milk.ID, MatchedText: "leche", ReviewLogID: events[0].ReviewLogID, UsedAt: events[0].UsedAt}
		assert.Equal(t, []api.UsedWord{expected}, c.recorder.usedWords)
	})
}

func TestWordIsReportedOncePerCall(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		c.sendText("con leche")
		c.sendText("más leche")

		assert.Len(t, listEvents[api.WordUsedEvent](c), 1)
	})
}

func TestWordThatCannotBeStoredIsNotReported(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()
		c.recorder.err = errUnavailable

		c.sendText("con leche")

		assert.Empty(t, listEvents[api.WordUsedEvent](c))
	})
}

func TestWordInATutorLineIsNotUsed(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.reply.Text = "¿Con leche?"
		c.startSession()

		c.sendText("sí")

		assert.Empty(t, c.recorder.usedWords)
	})
}

func TestEveryThirdTutorTurnPromptsForTheUnusedWordsInRotation(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		sendTextTurns(c, 9)

		assert.Equal(t, map[int]uuid.UUID{3: milk.ID, 6: sugar.ID, 9: milk.ID}, getPromptedWordIDs(c))
	})
}

func TestUsedWordsAreNotPrompted(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.startSession()

		c.sendText("con leche")
		sendTextTurns(c, 3)
		c.sendText("sin azúcar")
		sendTextTurns(c, 3)

		assert.Equal(t, map[int]uuid.UUID{3: sugar.ID}, getPromptedWordIDs(c))
	})
}

func TestPromptThatTheResponderSkipsMovesToTheNextTurn(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.responder.skipsPrompts = true
		c.startSession()
		sendTextTurns(c, 2)

		c.responder.skipsPrompts = false
		sendTextTurns(c, 3)

		assert.Equal(t, map[int]uuid.UUID{4: milk.ID, 6: sugar.ID}, getPromptedWordIDs(c))
	})
}

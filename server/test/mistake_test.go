package test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/review"
	"dilo.app/server/test/apitest"
)

// createMistake holds a call in which text is corrected once.
func createMistake(t *testing.T, user apitest.User, text string) uuid.UUID {
	t.Helper()
	current := startCall(t, user)
	current.completeTextTurn(text)
	corrections := current.endCall().Corrections
	require.Len(t, corrections, 1)
	return *corrections[0].MistakeID
}

func TestMistakes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("a repeated mistake has the same ID", func(t *testing.T) {
		user := server.CreateSubscriber()

		assert.Equal(t, createMistake(t, user, "Yo soy veinte años."), createMistake(t, user, "yo soy veinte años"))
	})
	t.Run("the reviews of a trial call's mistake sync", func(t *testing.T) {
		user := server.CreateUser()
		mistakeID := createMistake(t, user, "Yo soy veinte años")

		assert.Empty(t, user.PushLogs(apitest.BuildLog(mistakeID)))
		assert.Empty(t, user.PushStates(apitest.BuildState(mistakeID)))
	})
	t.Run("a review of another user's mistake is rejected", func(t *testing.T) {
		log := apitest.BuildLog(createMistake(t, server.CreateUser(), "Yo soy veinte años"))

		assert.Equal(t, []api.RejectedRow{{ID: log.ID, Code: api.RejectionCodeMissingParent}}, server.CreateUser().PushLogs(log))
	})
	t.Run("a mistake is not a newly learned word", func(t *testing.T) {
		user := server.CreateUser()
		user.PushLogs(apitest.BuildLog(createMistake(t, user, "Yo soy veinte años")))

		runPeriodicTask(t, server, review.UpdateDailyStatsTask)

		assert.Equal(t, dailyStat{Reviews: 1}, listDailyStats(t, server, user.ID)[0])
	})
}

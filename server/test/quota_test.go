package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

func setQuotaUsage(t *testing.T, server *apitest.Server, user apitest.User, resource string, amount int) {
	require.NoError(t, server.App.DB.Exec(`INSERT INTO quota_usage VALUES (?, ?, ?)
		ON CONFLICT (user_id, resource) DO UPDATE SET amount = excluded.amount`, user.ID, resource, amount).Error)
}

func buildQuotaRejection(id uuid.UUID) []api.RejectedRow {
	return []api.RejectedRow{{ID: id, Code: api.RejectionCodeQuotaExceeded}}
}

func TestQuota(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	t.Run("counts deleted words across batches", func(t *testing.T) {
		user := server.CreateUser()
		words := apitest.BuildWords(user.CreateCollection().ID, 2)
		words[0].DeletedAt, words[1].DeletedAt = &apitest.BaseTime, &apitest.BaseTime
		setQuotaUsage(t, server, user, "words", 199_999)

		assert.Empty(t, user.PushWords(words[0]))
		assert.Equal(t, buildQuotaRejection(words[1].ID), user.PushWords(words[1]))
	})
	t.Run("limits collections", func(t *testing.T) {
		user, excess := server.CreateUser(), apitest.BuildCollection()
		setQuotaUsage(t, server, user, "collections", 9_999)

		assert.Equal(t, buildQuotaRejection(excess.ID), user.PushCollections(apitest.BuildCollection(), excess))
	})
	t.Run("limits review logs", func(t *testing.T) {
		user := server.CreateUser()
		excess := apitest.BuildLog(user.CreateWord().ID)
		setQuotaUsage(t, server, user, "review_logs", 1_999_999)

		assert.Equal(t, buildQuotaRejection(excess.ID), user.PushLogs(apitest.BuildLog(excess.WordID), excess))
	})
	t.Run("limits edits with a future time", func(t *testing.T) {
		user := server.CreateUser()
		word := user.CreateWord()
		setQuotaUsage(t, server, user, "clamped_writes", 1_000_000)
		word.UpdatedAt = time.Now().Add(time.Hour)

		assert.Equal(t, buildQuotaRejection(word.ID), user.PushWords(word))
	})
	t.Run("still allows edits when it is reached", func(t *testing.T) {
		user := server.CreateUser()
		word := user.CreateWord()
		setQuotaUsage(t, server, user, "words", 200_000)
		word.Translation, word.UpdatedAt = "green roof", word.UpdatedAt.Add(time.Hour)

		user.PushWords(word)

		assert.Equal(t, []api.Word{word}, user.PullWords("").Words)
	})
}

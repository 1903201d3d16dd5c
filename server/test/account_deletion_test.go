package test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
)

func TestAccountDeletionRevokesToken(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccountDeletionRemovesAllRows(t *testing.T) {
	server := apitest.StartServer(t)
	owner := createDataOwner(server)
	receiveResetCode(server, owner.Email)
	pushReviewAfterFutureState(t, owner.User)

	owner.Delete("/me").RequireStatus(http.StatusNoContent)

	// A purchase remains without its user, so that a refund stays known.
	var tables []string
	require.NoError(t, server.App.DB.Table("pg_tables").
		Where("schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'purchases')").Pluck("tablename", &tables).Error)
	require.Contains(t, tables, "words")
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.App.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestAccountDeletionRemovesOnlyAudioOfThatUser(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateUser()
	requestAudio(user, builtinAudioText)
	requestAudio(server.CreateUser(), privateAudioText)
	expectedKeys := listAudioKeys(t, server)
	requestAudio(user, privateAudioText)
	require.Len(t, listAudioKeys(t, server), 3)

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expectedKeys, listAudioKeys(t, server))
}

func TestAudioSynthesizedDuringAccountDeletionIsNotKept(t *testing.T) {
	users := make(chan apitest.User, 1)
	server := startServerWithWordSynthesizer(t, wordSynthesizerFunc(func(context.Context, language.Code, string) ([]byte, error) {
		(<-users).Delete("/me")
		return []byte("audio"), nil
	}))
	user := server.CreateUser()
	users <- user

	requestAudio(user, privateAudioText).RequireStatus(http.StatusOK)

	assert.Empty(t, listAudioKeys(t, server))
}

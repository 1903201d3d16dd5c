package test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
)

func TestAccountDeletionRevokesToken(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccountDeletionIsReportedToEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	tokens := map[string]string{
		"same session":  user.Token,
		"other session": server.SignIn(user.Email, apitest.Password).Token,
		"expired":       signSessionToken(t, user, jwt.SigningMethodHS256, []byte(server.Config.JWTSecret), -time.Minute),
	}

	user.Delete("/me").RequireStatus(http.StatusNoContent)

	for name, token := range tokens {
		assert.True(t, apitest.Decode[api.ErrorBody](server.WithToken(token).Get("/me"), http.StatusUnauthorized).IsAccountDeleted, name)
	}
}

func TestUserMissingFromRestoredBackupIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()

	require.NoError(t, server.App.DB.Exec("DELETE FROM users").Error)

	assert.False(t, apitest.Decode[api.ErrorBody](user.Get("/me"), http.StatusUnauthorized).IsAccountDeleted)
}

func TestAccountDeletionRemovesAllRows(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	owner := createDataOwner(server)
	receiveResetCode(server, owner.Email)
	pushReviewAfterFutureState(t, owner.User)

	owner.Delete("/me").RequireStatus(http.StatusNoContent)

	// A purchase remains without its user, so that a refund stays known. deleted_users holds only the ID.
	var tables []string
	require.NoError(t, server.App.DB.Table("pg_tables").
		Where("schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'purchases', 'deleted_users')").Pluck("tablename", &tables).Error)
	require.Contains(t, tables, "words")
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.App.DB.Table(table).Count(&rowCount).Error)
		assert.Zero(t, rowCount, table)
	}
}

func TestAccountDeletionRemovesOnlyAudioOfThatUser(t *testing.T) {
	t.Parallel()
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
	t.Parallel()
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

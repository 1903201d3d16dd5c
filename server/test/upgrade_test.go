package test

import (
	_ "embed"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
)

//go:embed testdata/release-1.0.sql
var releasedDump string

// signInReleasedUser starts a server on the database of release 1.0, which applies all later migrations.
func signInReleasedUser(t *testing.T) apitest.User {
	server := apitest.StartServer(t, func(options *app.Options) {
		connection, err := pgx.Connect(t.Context(), options.Config.DatabaseURL)
		require.NoError(t, err)
		defer connection.Close(t.Context())
		_, err = connection.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;"+releasedDump)
		require.NoError(t, err)
	})
	return server.SignIn("release@example.com", apitest.Password)
}

func TestUpgradeKeepsSettingsAndPurchase(t *testing.T) {
	t.Parallel()
	user := signInReleasedUser(t)

	assert.Equal(t, api.LevelA2, user.Level)
	assert.Equal(t, new("19:00"), user.ReminderTime)
	assert.Equal(t, "dilo_annual", apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK).ProductID)
}

func TestUpgradeKeepsSyncedRows(t *testing.T) {
	t.Parallel()
	user := signInReleasedUser(t)

	assert.Len(t, user.PullCollections("").Collections, 4)
	assert.Len(t, user.PullEnrollments("").Enrollments, 1)
	assert.Len(t, user.PullWords("").Words, 7)
	assert.Len(t, user.PullReviews("").States, 3)
	assert.Len(t, user.PullReviews("").Logs, 4)
}

func TestUpgradeKeepsCalls(t *testing.T) {
	t.Parallel()
	user := signInReleasedUser(t)

	calls := apitest.Decode[api.CallPage](user.Get("/calls"), http.StatusOK).Calls

	require.Len(t, calls, 1)
	assert.Len(t, calls[0].Turns, 7)
	assert.Equal(t, "leche", calls[0].UsedWords[0].MatchedText)
	require.Len(t, calls[0].Corrections, 2)
	assert.Equal(t, "Yo quiere una tostada", calls[0].Corrections[0].OriginalText)
	assert.Equal(t, "Yo quiero una tostada", calls[0].Corrections[0].CorrectedText)
	assert.Equal(t, "The verb ending must match the subject.", calls[0].Corrections[0].Explanation)
}

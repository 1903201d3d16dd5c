package test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/test/apitest"
)

func setQuotaUsage(t *testing.T, server *apitest.Server, user apitest.User, resource string, amount int) {
	require.NoError(t, server.App.DB.Exec(`INSERT INTO quota_usage VALUES (?, ?, ?)
		ON CONFLICT (user_id, resource) DO UPDATE SET amount = excluded.amount`, user.ID, resource, amount).Error)
}

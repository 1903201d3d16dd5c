package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/database"
	"dilo.app/server/test/testdb"
)

func listTables(t *testing.T, url string) []string {
	db, err := database.Open(url)
	require.NoError(t, err)
	var tables []string
	require.NoError(t, db.Raw("SELECT table_name FROM information_schema.tables WHERE table_schema = 'public'").Scan(&tables).Error)
	require.NoError(t, database.Close(db))
	return tables
}

func TestMigrationsAreReversible(t *testing.T) {
	url := testdb.CreateDatabase(t)
	expectedTables := listTables(t, url)
	migrator, err := database.NewMigrator(url)
	require.NoError(t, err)
	defer migrator.Close()

	require.NoError(t, migrator.Down())
	assert.Equal(t, []string{"schema_migrations"}, listTables(t, url))

	require.NoError(t, migrator.Up())
	assert.ElementsMatch(t, expectedTables, listTables(t, url))
}

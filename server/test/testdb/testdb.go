// Package testdb gives each test a migrated database of its own on the PostgreSQL server of DATABASE_URL, or of the
// default Unix socket.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"dilo.app/server/dev/envfile"
	"dilo.app/server/internal/database"
	"dilo.app/server/migrations"
)

// CreateDatabase returns the URL of a new database, which is dropped after the test unless the test fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	require.NoError(t, envfile.Load())
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	server, err := pgconn.ParseConfig(serverURL.String())
	require.NoError(t, err)

	// pgtestdb does not escape the URL's authority, which therefore cannot hold a socket path or a password.
	options := serverURL.Query()
	options.Set("host", server.Host)
	options.Set("password", server.Password)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		User:       server.User,
		Port:       strconv.Itoa(int(server.Port)),
		Database:   "postgres",
		Options:    options.Encode(),
		// Peer authentication on a Unix socket accepts only the developer's own role.
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// SetAvailability starts or ends an outage of the test database at url, which closes and refuses its connections.
func SetAvailability(t testing.TB, url string, isAvailable bool) {
	t.Helper()
	connectionConfig, err := pgx.ParseConfig(url)
	require.NoError(t, err)
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(t.Context(), connectionConfig)
	require.NoError(t, err)
	defer connection.Close(t.Context())

	_, err = connection.Exec(t.Context(), fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{name}.Sanitize(), isAvailable))
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND NOT $2", name, isAvailable)
	require.NoError(t, err)
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, template pgtestdb.Config) error {
	return database.Migrate(template.URL())
}

package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"dilo.app/server/migrations"
)

// Migrate applies the pending migrations. golang-migrate holds an advisory lock, so instances may start together.
func Migrate(url string) error {
	migrator, err := NewMigrator(url)
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// NewMigrator returns a migrator of the embedded migrations for the database at url. The caller closes it.
func NewMigrator(url string) (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	pool, err := sql.Open("pgx", url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	target, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx", target)
}

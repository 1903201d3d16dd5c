package main

import (
	"context"
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const databaseRemedy = `
The database is not available. Check that PostgreSQL is running, then do one of these:
  - give your user a role:    sudo -u postgres createuser --superuser "$USER"
  - set the address in .env:  DATABASE_URL=postgres://user:password@localhost:5432/dilo`

func createMissingDatabase(ctx context.Context, url string) error {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); !isServerError || serverError.Code != pgerrcode.InvalidCatalogName {
		return err
	}

	databaseName := pgx.Identifier{connectionConfig.Database}
	connectionConfig.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+databaseName.Sanitize())
	return errors.Join(err, connection.Close(ctx))
}

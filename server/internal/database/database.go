// Package database connects to PostgreSQL, migrates it, and orders each user's changes for sync.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount       = 20
	descriptionCacheCapacity = 64
	maxIdleTime              = time.Minute
	connectTimeout           = 5 * time.Second
)

// Open connects to the database at url. Timestamps are read in UTC.
func Open(url string) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	// The text of a batch statement depends on its row count. The default mode would keep hundreds of large prepared
	// statements on each connection.
	connectionConfig.DefaultQueryExecMode = pgx.QueryExecModeCacheDescribe
	connectionConfig.DescriptionCacheCapacity = descriptionCacheCapacity
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxIdleTime)

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints statement parameters, which include password hashes and transcripts.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		NowFunc:                Now,
	})
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Now returns the current time in UTC with millisecond precision, which both PostgreSQL and the app store exactly.
func Now() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}

// IsUnavailable reports whether err is a refused, lost or timed-out connection rather than a failed statement.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return pgerrcode.IsConnectionException(serverError.Code) || pgerrcode.IsOperatorIntervention(serverError.Code)
	}
	// context.DeadlineExceeded is a net.Error. A transaction reports it as sql.ErrTxDone after its automatic rollback.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, sql.ErrTxDone)
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	timeCodec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: timeCodec})
	// The driver value of a uuid.UUID is a string, which pgx converts to binary only after a slow, failed attempt.
	uuidCodec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec})
	return nil
}

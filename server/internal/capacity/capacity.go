// Package capacity limits the streams that use the speech recognizer, on all instances together. A stream is a
// connected voice call or a speaking exercise.
package capacity

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/database"
)

const (
	// maxUserSpeakingStreamCount allows for a support check and an abandoned attempt beside the current one.
	maxUserSpeakingStreamCount = 3
	// reservationLifetime exceeds the longest speaking stream.
	reservationLifetime = time.Minute
	releaseTimeout      = time.Second
)

// ErrReached means that the recognizer has no capacity for another stream.
var ErrReached = apierror.New(api.ErrorCodeCallCapacityReached, "speech recognizer has its maximum number of streams")

var errUserLimitReached = apierror.New(api.ErrorCodeRateLimited, "user has %d speaking streams already", maxUserSpeakingStreamCount)

type speakingStream struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Limiter counts the streams in PostgreSQL.
type Limiter struct {
	db             *gorm.DB
	maxStreamCount int
	logger         *slog.Logger
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, maxStreamCount int, logger *slog.Logger) *Limiter {
	return &Limiter{db: db, maxStreamCount: maxStreamCount, logger: logger}
}

// CheckAvailability returns ErrReached if another stream would be refused now. It reserves nothing.
func (l *Limiter) CheckAvailability(db *gorm.DB) error {
	return checkStreamCount(db, l.maxStreamCount-1)
}

// AdmitStream returns ErrReached if the stream that tx has added exceeds the limit. It holds an advisory lock until
// tx ends, so the limit holds under concurrent requests.
func (l *Limiter) AdmitStream(tx *gorm.DB) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('recognizer_capacity'))").Error; err != nil {
		return fmt.Errorf("lock recognizer capacity: %w", err)
	}
	return checkStreamCount(tx, l.maxStreamCount)
}

func checkStreamCount(db *gorm.DB, maxCount int) error {
	var streamCount int
	err := db.Raw(`SELECT (SELECT count(*) FROM calls WHERE ended_at IS NULL AND status = ? AND input_mode = ?)
		+ (SELECT count(*) FROM speaking_streams WHERE expires_at > ?)`,
		api.CallStatusActive, api.InputModeVoice, database.Now()).Scan(&streamCount).Error
	if err != nil {
		return fmt.Errorf("count recognizer streams: %w", err)
	}
	if streamCount > maxCount {
		return ErrReached
	}
	return nil
}

// ReserveSpeakingStream counts a stream of userID until release is called.
func (l *Limiter) ReserveSpeakingStream(ctx context.Context, userID uuid.UUID) (release func(), err error) {
	stream := speakingStream{ID: uuid.New(), UserID: userID, ExpiresAt: database.Now().Add(reservationLifetime)}
	err = database.WithUserLock(ctx, l.db, userID, func(tx database.UserTx) error {
		if err := insertSpeakingStream(tx, stream); err != nil {
			return fmt.Errorf("reserve speaking stream: %w", err)
		}
		return l.AdmitStream(tx.DB)
	})
	if err != nil {
		return nil, err
	}
	return func() { l.releaseSpeakingStream(ctx, stream) }, nil
}

func insertSpeakingStream(tx database.UserTx, stream speakingStream) error {
	if err := tx.Delete(&speakingStream{}, "user_id = ? AND expires_at <= ?", tx.UserID, database.Now()).Error; err != nil {
		return err
	}
	var streamCount int64
	if err := tx.Model(&speakingStream{}).Where("user_id = ?", tx.UserID).Count(&streamCount).Error; err != nil {
		return err
	}
	if streamCount >= maxUserSpeakingStreamCount {
		return errUserLimitReached
	}
	return tx.Create(&stream).Error
}

// releaseSpeakingStream only logs a failure, because the reservation then expires.
func (l *Limiter) releaseSpeakingStream(ctx context.Context, stream speakingStream) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	if err := l.db.WithContext(ctx).Delete(&stream).Error; err != nil {
		l.logger.WarnContext(ctx, "speaking stream was not released", "error", err)
	}
}

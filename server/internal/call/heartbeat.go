package call

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"dilo.app/server/api"
)

const (
	heartbeatInterval = 2 * time.Second
	// heartbeatTimeout is the age of the heartbeat at which an active call has lost its instance.
	heartbeatTimeout = 15 * time.Second
	// connectTimeout limits the time between the creation of a call and its stream.
	connectTimeout = time.Minute
)

var errShutdown = errors.New("server is shutting down")

// Run keeps this instance's streams and the stored calls consistent until ctx is canceled.
// It then fails the running calls, and returns after their transcripts and outcomes are stored.
func (s *Service) Run(ctx context.Context) {
	ticks := time.Tick(heartbeatInterval)
	for {
		s.reconcileCalls(ctx)
		select {
		case <-ticks:
		case <-ctx.Done():
			s.stopStreams(ctx)
			return
		}
	}
}

func (s *Service) reconcileCalls(ctx context.Context) {
	ctx, cancel := createStorageContext(ctx)
	defer cancel()
	if err := s.renewRunningCalls(ctx); err != nil {
		// Without the renewal, this instance's own calls would look expired.
		s.options.Logger.ErrorContext(ctx, "call heartbeat failed", "error", err)
		return
	}
	err := errors.Join(
		s.failExpiredCalls(ctx, api.CallStatusActive, heartbeatTimeout, new(api.EndReasonServerError)),
		s.failExpiredCalls(ctx, api.CallStatusConnecting, connectTimeout, nil),
	)
	if err != nil {
		s.options.Logger.ErrorContext(ctx, "call expiry failed", "error", err)
	}
}

// renewRunningCalls also stops each stream whose call was ended, replaced or deleted on any instance.
func (s *Service) renewRunningCalls(ctx context.Context) error {
	streams := s.streams.getSnapshot()
	activeIDs, err := renewHeartbeats(s.options.DB.WithContext(ctx), slices.Collect(maps.Keys(streams)))
	if err != nil {
		return err
	}
	for callID, stream := range streams {
		if !slices.Contains(activeIDs, callID) {
			stream.cancel(ErrFinished)
		}
	}
	return nil
}

// failExpiredCalls fails the calls with status whose heartbeat is older than timeout.
func (s *Service) failExpiredCalls(ctx context.Context, status api.CallStatus, timeout time.Duration, reason *api.EndReason) error {
	conditions := []any{"ended_at IS NULL AND status = ? AND heartbeat_at < ?", status, time.Now().Add(-timeout)}
	var rows []callRow
	if err := s.options.DB.WithContext(ctx).Select("user_id").Find(&rows, conditions...).Error; err != nil {
		return fmt.Errorf("list expired calls with status %s: %w", status, err)
	}
	result := outcome{status: api.CallStatusFailed, reason: reason}
	var err error
	for _, row := range rows {
		err = errors.Join(err, s.lockAndFinishCall(ctx, row.UserID, result, conditions...))
	}
	return err
}

func (s *Service) stopStreams(ctx context.Context) {
	ctx, cancel := createStorageContext(ctx)
	defer cancel()
	s.streams.close()
	for _, stream := range s.streams.getSnapshot() {
		stream.waitUntilDone(ctx)
	}
}

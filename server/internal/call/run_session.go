package call

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/socket"
)

// runSession runs the TutorSession, then stores the outcome, and only then reports it to the app.
func (s *Service) runSession(ctx context.Context, stream *socket.Socket, token string, row callRow, setup Setup) error {
	// net/http can cancel the request's context when the socket fails, which would hide the cause.
	ctx, cancel := context.WithCancelCause(context.WithoutCancel(ctx))
	defer cancel(nil)
	unregister := s.streams.register(row.ID, row.UserID, cancel)
	defer unregister()
	go func() {
		s.options.Accounts.WaitForSessionEnd(ctx, token)
		cancel(ErrFinished)
	}()

	sendEvent := func(event any) {
		if err := stream.WriteEvent(event); err != nil {
			cancel(err)
		}
	}
	reason, err := s.options.TutorSession.Run(ctx, ActiveCall{
		Setup:     setup,
		Inputs:    stream.StartWorkers(ctx, cancel),
		SendEvent: sendEvent,
		Recorder:  databaseRecorder{db: s.options.DB, callID: row.ID, userID: row.UserID},
		FindOwnCards: func(ctx context.Context, text string) ([]help.Card, error) {
			return s.findOwnCards(ctx, row, text)
		},
	})
	if err != nil {
		err = cmp.Or(context.Cause(ctx), err)
	}
	if errors.Is(err, ErrFinished) {
		reason, err = api.EndReasonUserEnded, nil
	}

	result := outcome{status: api.CallStatusFailed, endedAt: database.Now()}
	if err == nil {
		result.status, result.reason = api.CallStatusEnded, &reason
	} else if !isClientFailure(err) {
		result.reason = new(api.EndReasonServerError)
		s.options.Logger.ErrorContext(ctx, "call failed", "callId", setup.CallID, "error", err)
	}
	s.saveOutcome(ctx, row.UserID, row.ID, result)
	if result.reason != nil {
		sendEvent(api.EndedEvent{Type: api.EndedEventTypeEnded, Reason: *result.reason})
	}
	return err
}

// saveOutcome only logs a failure, because the call then expires after heartbeatTimeout.
func (s *Service) saveOutcome(ctx context.Context, userID, callID uuid.UUID, result outcome) {
	ctx, cancel := createStorageContext(ctx)
	defer cancel()
	err := s.lockAndFinishCall(ctx, userID, result, "id = ?", callID)
	if err != nil && !errors.Is(err, database.ErrUserDeleted) {
		s.options.Logger.ErrorContext(ctx, "call outcome was not saved", "callId", callID, "error", err)
	}
}

// isClientFailure reports whether err is a refused frame or a lost connection.
func isClientFailure(err error) bool {
	_, isRefusal := errors.AsType[*apierror.Error](err)
	return isRefusal || errors.Is(err, socket.ErrConnectionLost)
}

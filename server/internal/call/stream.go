package call

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

var errAlreadyStreaming = apierror.New(api.ErrorCodeInvalidRequest, "call already has a stream")

// ServeStream authenticates connection, holds the call on it and closes it.
// It returns the reason why the stream was refused or failed.
func (service *Service) ServeStream(ctx context.Context, connection *websocket.Conn, callID uuid.UUID) (err error) {
	stream := &socket{connection: connection}
	defer func() { stream.close(getCloseReason(err)) }()

	token, err := stream.readToken()
	if err != nil {
		return err
	}
	user, err := service.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	setup, err := service.loadSetup(ctx, user, callID)
	if err != nil {
		return err
	}
	if err := service.activateCall(ctx, callID); err != nil {
		return err
	}
	return service.runSession(ctx, stream, user.ID, setup)
}

func (service *Service) loadSetup(ctx context.Context, user api.User, callID uuid.UUID) (Setup, error) {
	row, err := findCall(service.DB.WithContext(ctx), user.ID, callID)
	if err != nil {
		return Setup{}, err
	}
	if row.EndedAt != nil {
		return Setup{}, ErrFinished
	}
	words, err := service.findSuggestedWords(ctx, row, language.Code(user.NativeLang))
	if err != nil {
		return Setup{}, err
	}
	var earlierCallCount int64
	err = service.DB.WithContext(ctx).Model(&callRow{}).
		Where("user_id = ? AND scenario = ? AND lang = ?", user.ID, row.Scenario, row.Lang).
		Where("EXISTS (SELECT FROM call_turns WHERE call_id = calls.id)").Count(&earlierCallCount).Error
	if err != nil {
		return Setup{}, fmt.Errorf("count earlier calls: %w", err)
	}
	return Setup{
		Setup: tutor.Setup{
			Scenario:       row.Scenario,
			CustomScenario: getValueOrEmpty(row.CustomScenario),
			Language:       language.Code(row.Lang),
			NativeLanguage: language.Code(user.NativeLang),
			Level:          language.Level(row.Level),
			Variation:      int(earlierCallCount),
		},
		CallID:            callID,
		InterfaceLanguage: language.Code(user.InterfaceLang),
		InputMode:         row.InputMode,
		LengthMinutes:     row.LengthMinutes,
		SuggestedWords:    words,
	}, nil
}

// activateCall succeeds for one stream per call, on all instances together.
func (service *Service) activateCall(ctx context.Context, callID uuid.UUID) error {
	result := service.DB.WithContext(ctx).Where("status = ?", api.CallStatusConnecting).
		Updates(&callRow{ID: callID, Status: api.CallStatusActive, HeartbeatAt: database.Now()})
	if result.Error != nil {
		return fmt.Errorf("activate call %s: %w", callID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errAlreadyStreaming
	}
	return nil
}

// runSession runs the TutorSession, then stores the outcome, and only then reports it to the app.
func (service *Service) runSession(ctx context.Context, stream *socket, userID uuid.UUID, setup Setup) error {
	// net/http can cancel ctx when the socket fails, which would hide the cause.
	sessionCtx, cancel := context.WithCancelCause(context.WithoutCancel(ctx))
	defer cancel(nil)
	unregister := service.streams.register(setup.CallID, userID, cancel)
	defer unregister()

	sendEvent := func(event any) {
		if err := stream.writeEvent(event); err != nil {
			cancel(err)
		}
	}
	reason, err := service.TutorSession.Run(sessionCtx, ActiveCall{
		Setup:     setup,
		Inputs:    stream.startWorkers(sessionCtx, cancel),
		SendEvent: sendEvent,
		Recorder:  databaseRecorder{db: service.DB, callID: setup.CallID},
	})
	if err != nil {
		err = cmp.Or(context.Cause(sessionCtx), err)
	}
	if errors.Is(err, ErrFinished) {
		reason, err = api.EndReasonUserEnded, nil
	}

	result := getOutcome(reason, err)
	storageCtx, cancelStorage := createStorageContext(ctx)
	defer cancelStorage()
	finishErr := service.lockAndFinishCall(storageCtx, userID, result, "id = ?", setup.CallID)
	if result.reason != nil {
		sendEvent(api.EndedEvent{Type: api.EndedEventTypeEnded, Reason: *result.reason})
	}
	return errors.Join(err, finishErr)
}

func getOutcome(reason api.EndReason, err error) outcome {
	result := outcome{status: api.CallStatusFailed, endedAt: database.Now()}
	_, isRefusal := errors.AsType[*apierror.Error](err)
	if err == nil {
		result.status, result.reason = api.CallStatusEnded, &reason
	} else if !isRefusal && !errors.Is(err, errConnectionLost) {
		result.reason = new(api.EndReasonServerError)
	}
	return result
}

// getCloseReason returns the empty code for a nil err.
func getCloseReason(err error) api.ErrorCode {
	if refusal, isRefusal := errors.AsType[*apierror.Error](err); isRefusal {
		return refusal.Code
	}
	if err != nil {
		return api.ErrorCodeServiceUnavailable
	}
	return ""
}

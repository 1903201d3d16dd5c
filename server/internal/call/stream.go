package call

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/capacity"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/tutor"
)

var errAlreadyStreaming = apierror.New(api.ErrorCodeInvalidRequest, "call already has a stream")

// ServeStream authenticates stream and holds the call on it.
// It returns the reason why the stream was refused or failed.
func (s *Service) ServeStream(ctx context.Context, stream *socket.Socket, callID uuid.UUID) error {
	token, err := stream.ReadToken()
	if err != nil {
		return err
	}
	user, err := s.options.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	row, err := findCall(s.options.DB.WithContext(ctx), user.ID, callID)
	if err != nil {
		return err
	}
	setup, err := s.loadSetup(ctx, user, row)
	if err != nil {
		return err
	}
	err = s.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.activateCall(tx, row) })
	if errors.Is(err, capacity.ErrReached) {
		s.saveOutcome(ctx, row.UserID, callID, outcome{status: api.CallStatusFailed, reason: new(api.EndReasonCapacityReached)})
		return errors.Join(err, stream.WriteEvent(api.EndedEvent{Type: api.EndedEventTypeEnded, Reason: api.EndReasonCapacityReached}))
	}
	if err != nil {
		return err
	}
	return s.runSession(ctx, stream, token, row, setup)
}

func (s *Service) loadSetup(ctx context.Context, user api.User, row callRow) (Setup, error) {
	if row.EndedAt != nil {
		return Setup{}, ErrFinished
	}
	words, err := s.findSuggestedWords(ctx, row, language.Code(user.NativeLang))
	if err != nil {
		return Setup{}, err
	}
	var earlierCallCount int64
	err = s.options.DB.WithContext(ctx).Model(&callRow{}).
		Where("user_id = ? AND scenario = ? AND lang = ?", user.ID, row.Scenario, row.Lang).
		Where("EXISTS (SELECT FROM call_turns WHERE call_id = calls.id)").Count(&earlierCallCount).Error
	if err != nil {
		return Setup{}, fmt.Errorf("count earlier calls: %w", err)
	}
	facts, err := s.ListFacts(ctx, user.ID)
	if err != nil {
		return Setup{}, err
	}
	mission := getValueOrZero(row.Mission)
	setup := Setup{
		Setup: tutor.Setup{
			Scenario:       row.Scenario,
			CustomScenario: getValueOrZero(row.CustomScenario),
			MissionID:      mission.ID,
			IsFromMemory:   row.IsFromMemory,
			Language:       language.Code(row.Lang),
			NativeLanguage: language.Code(user.NativeLang),
			Level:          language.Level(row.Level),
			Variation:      int(earlierCallCount),
		},
		CallID:            row.ID,
		Scene:             mission.Scenario,
		InterfaceLanguage: language.Code(user.InterfaceLang),
		InputMode:         row.InputMode,
		LengthMinutes:     row.LengthMinutes,
		SuggestedWords:    words,
	}
	for _, fact := range facts {
		value := tutor.Text{English: fact.Value.En, Spanish: fact.Value.Es}
		setup.Facts = append(setup.Facts, tutor.Fact{Kind: tutor.FactKind(fact.Kind), Value: value})
	}
	return setup, nil
}

// activateCall succeeds for one stream per call, on all instances together.
func (s *Service) activateCall(tx *gorm.DB, row callRow) error {
	result := tx.Where("status = ?", api.CallStatusConnecting).
		Updates(&callRow{ID: row.ID, Status: api.CallStatusActive, HeartbeatAt: database.Now()})
	if result.Error != nil {
		return fmt.Errorf("activate call %s: %w", row.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errAlreadyStreaming
	}
	if row.InputMode == api.InputModeVoice {
		return s.options.Capacity.AdmitStream(tx)
	}
	return nil
}

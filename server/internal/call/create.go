package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/sentence"
)

var (
	errMissingCustomScenario = apierror.New(api.ErrorCodeInvalidRequest, "customScenario is required when scenario is custom")
	errSpeechUnavailable     = apierror.New(api.ErrorCodeSpeechUnavailable, "speech recognizer is unavailable")
)

// CreateCall creates a call with the status connecting, which replaces the user's unfinished call.
// A refusal changes nothing.
func (s *Service) CreateCall(ctx context.Context, user api.User, request api.CallRequest) (api.Call, error) {
	row, err := newCallRow(user, request)
	if err != nil {
		return api.Call{}, err
	}
	if request.InputMode == api.InputModeVoice {
		if err := s.options.Recognizer.CheckAvailability(ctx, language.Code(row.Lang)); err != nil {
			return api.Call{}, fmt.Errorf("%w: %w", errSpeechUnavailable, err)
		}
	}
	words, err := s.findSuggestedWords(ctx, row, language.Code(user.NativeLang))
	if err != nil {
		return api.Call{}, err
	}
	row.SuggestedWordIDs, row.SuggestedWords = make([]uuid.UUID, len(words)), make([]api.SuggestedWord, len(words))
	for index, word := range words {
		row.SuggestedWordIDs[index] = word.ID
		row.SuggestedWords[index] = api.SuggestedWord{ID: word.ID, Term: word.Term, Translation: word.Translation}
	}
	if row.Mission, err = s.selectMission(ctx, row, getValueOrZero(request.MissionID)); err != nil {
		return api.Call{}, err
	}
	err = database.WithUserLock(ctx, s.options.DB, user.ID, func(tx database.UserTx) error {
		return s.insertCall(ctx, tx, &row)
	})
	return row.toAPI(), err
}

func (s *Service) insertCall(ctx context.Context, tx database.UserTx, row *callRow) error {
	if err := s.finishCall(tx, outcome{status: api.CallStatusFailed}); err != nil {
		return err
	}
	if err := applyEntitlement(ctx, tx, row); err != nil {
		return err
	}
	if row.InputMode == api.InputModeVoice {
		if err := s.options.Capacity.CheckAvailability(tx.DB); err != nil {
			return err
		}
	}
	return tx.Create(row).Error
}

func newCallRow(user api.User, request api.CallRequest) (callRow, error) {
	now := database.Now()
	row := callRow{
		ID:               uuid.New(),
		UserID:           user.ID,
		Scenario:         request.Scenario,
		Lang:             user.TargetLang,
		Level:            user.Level,
		InputMode:        request.InputMode,
		LengthMinutes:    int(request.LengthMinutes),
		SuggestedWordIDs: request.SuggestedWordIds,
		IsFromMemory:     getValueOrZero(request.IsFromMemory),
		CompletedGoalIDs: []string{},
		NewWords:         []api.NewWord{},
		Status:           api.CallStatusConnecting,
		LocalDate:        now,
		StartedAt:        now,
		HeartbeatAt:      now,
	}
	if request.LocalDate != nil {
		row.LocalDate = request.LocalDate.Time
	}
	if request.Scenario != api.ScenarioCustom {
		return row, nil
	}
	description := sentence.NormalizeWhitespace(getValueOrZero(request.CustomScenario))
	if description == "" {
		return callRow{}, errMissingCustomScenario
	}
	row.CustomScenario = &description
	return row, nil
}

func getValueOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

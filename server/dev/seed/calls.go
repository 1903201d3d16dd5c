package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
)

const callLengthMinutes = 5

// GORM maps callRow, callTurn and callUsedWord to the tables of package call.
type callRow struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	Scenario         api.Scenario
	Lang             api.TargetLanguage
	Level            api.Level
	InputMode        api.InputMode
	LengthMinutes    int
	SuggestedWordIDs []uuid.UUID   `gorm:"serializer:json"`
	NewWords         []api.NewWord `gorm:"serializer:json"`
	Status           api.CallStatus
	EndReason        api.EndReason
	LocalDate        time.Time
	StartedAt        time.Time
	EndedAt          time.Time
	DurationSec      int
	ChangeNumber     int64
	Turns            []callTurn     `gorm:"foreignKey:CallID"`
	UsedWords        []callUsedWord `gorm:"foreignKey:CallID"`
}

func (callRow) TableName() string { return "calls" }

type callTurn struct {
	ID          uuid.UUID
	CallID      uuid.UUID
	Speaker     api.Speaker
	Text        string
	Translation *string
	Corrections []api.Correction `gorm:"serializer:json"`
	At          time.Time
}

type callUsedWord struct {
	CallID      uuid.UUID `gorm:"primaryKey"`
	WordID      uuid.UUID `gorm:"primaryKey"`
	ReviewLogID uuid.UUID
	UsedAt      time.Time
	MatchedText string
}

func (s subscriber) saveCalls(ctx context.Context) error {
	var batch api.ReviewBatch
	for _, source := range s.Calls {
		row := s.buildCall(source)
		err := database.WithUserLock(ctx, s.server.DB, s.userID, func(tx database.UserTx) (err error) {
			if row.ChangeNumber, err = tx.ReserveChangeNumbers(1); err != nil {
				return err
			}
			return tx.Create(&row).Error
		})
		if err != nil {
			return err
		}
		for _, word := range row.UsedWords {
			batch.Logs = append(batch.Logs, api.ReviewLog{
				ID: word.ReviewLogID, WordID: word.WordID, Grade: gradeGood, Mechanic: api.MechanicCall,
				At: word.UsedAt, LocalDate: s.getPastDate(source.DaysAgo),
			})
		}
	}
	return s.syncReviews(ctx, batch)
}

func (s subscriber) buildCall(source pastCall) callRow {
	startedAt := s.getPastTime(source.DaysAgo)
	duration := time.Duration(source.DurationSec) * time.Second
	row := callRow{
		ID:               uuid.New(),
		UserID:           s.userID,
		Scenario:         source.Scenario,
		Lang:             s.TargetLang,
		Level:            s.Level,
		InputMode:        api.InputModeVoice,
		LengthMinutes:    callLengthMinutes,
		SuggestedWordIDs: s.findWordIDs(string(source.Scenario), source.SuggestedKeys),
		NewWords:         source.NewWords,
		Status:           api.CallStatusEnded,
		EndReason:        api.EndReasonUserEnded,
		LocalDate:        s.getPastDate(source.DaysAgo).Time,
		StartedAt:        startedAt,
		EndedAt:          startedAt.Add(duration),
		DurationSec:      source.DurationSec,
	}
	turnDuration := (duration / time.Duration(len(source.Turns))).Truncate(time.Second)
	for index, turn := range source.Turns {
		at := startedAt.Add(time.Duration(index) * turnDuration)
		row.Turns = append(row.Turns, buildTurn(language.Code(s.TargetLang), turn, at))
		for key, matchedText := range turn.MatchedTexts {
			wordID := row.SuggestedWordIDs[slices.Index(source.SuggestedKeys, key)]
			row.UsedWords = append(row.UsedWords, callUsedWord{WordID: wordID, ReviewLogID: uuid.New(), UsedAt: at, MatchedText: matchedText})
		}
	}
	return row
}

func buildTurn(lang language.Code, source pastTurn, at time.Time) callTurn {
	turn := callTurn{ID: uuid.New(), Speaker: source.Speaker, Text: source.Text, Translation: source.Translation, At: at}
	if source.CorrectedText != "" {
		turn.Corrections = []api.Correction{{
			TurnID: turn.ID, OriginalText: source.Text, CorrectedText: source.CorrectedText, Explanation: source.Explanation,
		}}
		turn.Corrections[0].MistakeID = new(call.DeriveMistakeID(lang, turn.Corrections[0]))
	}
	return turn
}

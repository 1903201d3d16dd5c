package call

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
)

type callRow struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	Scenario         api.Scenario
	CustomScenario   *string
	Lang             api.TargetLanguage
	Level            api.Level
	InputMode        api.InputMode
	LengthMinutes    int
	IsTrial          bool
	SuggestedWordIDs []uuid.UUID         `gorm:"serializer:json"`
	SuggestedWords   []api.SuggestedWord `gorm:"serializer:json"`
	IsFromMemory     bool
	Mission          *api.Mission `gorm:"serializer:json"`
	CompletedGoalIDs []string     `gorm:"serializer:json"`
	HintCount        int
	NewWords         []api.NewWord `gorm:"serializer:json"`
	Status           api.CallStatus
	EndReason        *api.EndReason
	LocalDate        time.Time
	StartedAt        time.Time
	HeartbeatAt      time.Time
	EndedAt          *time.Time
	DurationSec      int
	ChangeNumber     *int64

	Turns     []turnRow     `gorm:"foreignKey:CallID"`
	UsedWords []usedWordRow `gorm:"foreignKey:CallID"`
}

func (callRow) TableName() string { return "calls" }

type turnRow struct {
	ID                uuid.UUID
	CallID            uuid.UUID
	Speaker           api.Speaker
	Text              string
	Translation       *string
	HiddenTranslation *string
	Corrections       []api.Correction `gorm:"serializer:json"`
	At                time.Time
}

func (turnRow) TableName() string { return "call_turns" }

type usedWordRow struct {
	CallID uuid.UUID
	api.UsedWord
}

func (usedWordRow) TableName() string { return "call_used_words" }

func (row callRow) toAPI() api.Call {
	result := api.Call{
		ID:               row.ID,
		Scenario:         row.Scenario,
		CustomScenario:   row.CustomScenario,
		Lang:             row.Lang,
		Level:            row.Level,
		InputMode:        row.InputMode,
		LengthMinutes:    row.LengthMinutes,
		IsTrial:          row.IsTrial,
		Status:           row.Status,
		EndReason:        row.EndReason,
		StartedAt:        row.StartedAt,
		EndedAt:          row.EndedAt,
		LocalDate:        api.LocalDate{Time: row.LocalDate},
		DurationSec:      row.DurationSec,
		SuggestedWordIds: row.SuggestedWordIDs,
		UsedWordIds:      []uuid.UUID{},
		UsedWords:        []api.UsedWord{},
		Turns:            []api.CallTurn{},
		Corrections:      []api.Correction{},
		NewWords:         []api.NewWord{},
		Mission:          row.Mission,
		CompletedGoalIds: &row.CompletedGoalIDs,
		SuggestedWords:   &row.SuggestedWords,
		HintCount:        &row.HintCount,
		SpokenWordCount:  new(0),
	}
	if row.EndedAt != nil {
		result.NewWords = row.NewWords
	}
	for _, usedWord := range row.UsedWords {
		result.UsedWordIds = append(result.UsedWordIds, usedWord.WordID)
		result.UsedWords = append(result.UsedWords, usedWord.UsedWord)
	}
	for _, turn := range row.Turns {
		result.Turns = append(result.Turns, turn.toAPI())
		result.Corrections = append(result.Corrections, turn.Corrections...)
		if turn.Speaker == api.SpeakerUser {
			*result.SpokenWordCount += len(strings.Fields(turn.Text))
		}
	}
	return result
}

func (row turnRow) toAPI() api.CallTurn {
	turn := api.CallTurn{ID: row.ID, Speaker: row.Speaker, Text: row.Text, Translation: row.Translation, At: row.At}
	if len(row.Corrections) > 0 {
		turn.Correction = &row.Corrections[0].CorrectedText
	}
	return turn
}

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

func (r callRow) toAPI() api.Call {
	result := api.Call{
		ID:               r.ID,
		Scenario:         r.Scenario,
		CustomScenario:   r.CustomScenario,
		Lang:             r.Lang,
		Level:            r.Level,
		InputMode:        r.InputMode,
		LengthMinutes:    r.LengthMinutes,
		IsTrial:          r.IsTrial,
		Status:           r.Status,
		EndReason:        r.EndReason,
		StartedAt:        r.StartedAt,
		EndedAt:          r.EndedAt,
		LocalDate:        api.LocalDate{Time: r.LocalDate},
		DurationSec:      r.DurationSec,
		SuggestedWordIds: r.SuggestedWordIDs,
		UsedWordIds:      []uuid.UUID{},
		UsedWords:        []api.UsedWord{},
		Turns:            []api.CallTurn{},
		Corrections:      []api.Correction{},
		NewWords:         []api.NewWord{},
		Mission:          r.Mission,
		CompletedGoalIds: &r.CompletedGoalIDs,
		SuggestedWords:   &r.SuggestedWords,
		HintCount:        &r.HintCount,
		SpokenWordCount:  new(0),
	}
	if r.EndedAt != nil {
		result.NewWords = r.NewWords
	}
	for _, usedWord := range r.UsedWords {
		result.UsedWordIds = append(result.UsedWordIds, usedWord.WordID)
		result.UsedWords = append(result.UsedWords, usedWord.UsedWord)
	}
	for _, turn := range r.Turns {
		result.Turns = append(result.Turns, turn.toAPI())
		result.Corrections = append(result.Corrections, turn.Corrections...)
		if turn.Speaker == api.SpeakerUser {
			*result.SpokenWordCount += len(strings.Fields(turn.Text))
		}
	}
	return result
}

func (r turnRow) toAPI() api.CallTurn {
	turn := api.CallTurn{ID: r.ID, Speaker: r.Speaker, Text: r.Text, Translation: r.Translation, At: r.At}
	if len(r.Corrections) > 0 {
		turn.Correction = &r.Corrections[0].CorrectedText
	}
	return turn
}

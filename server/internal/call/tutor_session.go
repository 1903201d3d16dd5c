// Package call stores tutor calls, controls their lifecycle and serves their WebSocket streams.
package call

import (
	"context"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/tutor"
)

// TutorSession holds the conversation of a call. One value serves all calls concurrently.
type TutorSession interface {
	// Run returns when the conversation ends or ctx is canceled, and leaves no goroutine running.
	// An error marks the call as failed.
	Run(ctx context.Context, activeCall ActiveCall) (api.EndReason, error)
}

// ActiveCall connects a TutorSession to the stream and the storage of one call.
type ActiveCall struct {
	Setup
	// Inputs delivers the app's validated frames in order. It is never closed.
	Inputs <-chan socket.Input
	// SendEvent writes one variant of api.CallEvent and must not be called concurrently.
	// A write failure cancels the context of Run.
	SendEvent func(event any)
	Recorder  Recorder
	// FindOwnCards returns the learner's own words that can be a form of text.
	FindOwnCards func(ctx context.Context, text string) ([]help.Card, error)
}

// Setup holds the values that are constant during a call.
type Setup struct {
	tutor.Setup
	CallID uuid.UUID
	// Scene is the scenario of the mission, also in a custom call. It is empty without a mission.
	Scene             api.Scenario
	InterfaceLanguage language.Code
	InputMode         api.InputMode
	LengthMinutes     int
	SuggestedWords    []SuggestedWord
}

// SuggestedWord is a word that the learner is asked to use.
type SuggestedWord struct {
	ID uuid.UUID
	tutor.Word
}

// Turn is a turn to store.
type Turn struct {
	api.CallTurn
	// HiddenTranslation is in a language that the learner does not read. It selects the senses of the line's words.
	HiddenTranslation *string
}

// Recorder stores the content of one call. Each method but SaveFact returns ErrFinished once the call is finished.
type Recorder interface {
	SaveTurn(ctx context.Context, turn Turn) error
	// SaveText replaces the text of a turn.
	SaveText(ctx context.Context, turnID uuid.UUID, text string) error
	SaveTranslation(ctx context.Context, turnID uuid.UUID, translation string) error
	// SaveCorrection appends to the corrections of its turn.
	SaveCorrection(ctx context.Context, correction api.Correction) error
	SaveUsedWord(ctx context.Context, usedWord api.UsedWord) error
	SaveCompletedGoal(ctx context.Context, goalID string) error
	// SaveFact replaces the user's fact of the same kind.
	SaveFact(ctx context.Context, fact tutor.Fact) error
	SaveHintUse(ctx context.Context) error
	// SaveNewWords adds candidates for the summary, which omits duplicates and words that the learner has.
	SaveNewWords(ctx context.Context, candidates []api.NewWord) error
}

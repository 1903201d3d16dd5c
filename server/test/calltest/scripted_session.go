package calltest

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/socket"
)

// ScriptedSession is a call.TutorSession without engines. It plays the first turn at once and each
// further turn after an end_turn or text_turn. The learner turn after the last one ends the call.
type ScriptedSession []ScriptedTurn

// ScriptedTurn is one tutor turn.
type ScriptedTurn struct {
	Text     string
	NewWords []api.NewWord
}

// Run implements call.TutorSession.
func (s ScriptedSession) Run(ctx context.Context, activeCall call.ActiveCall) (api.EndReason, error) {
	for _, scriptedTurn := range s {
		turn := api.CallTurn{ID: uuid.New(), Speaker: api.SpeakerTutor, Text: scriptedTurn.Text, At: time.Now()}
		if err := activeCall.Recorder.SaveTurn(ctx, call.Turn{CallTurn: turn}); err != nil {
			return "", err
		}
		if err := activeCall.Recorder.SaveNewWords(ctx, scriptedTurn.NewWords); err != nil {
			return "", err
		}
		activeCall.SendEvent(api.TutorTextEvent{Type: api.TutorTextEventTypeTutorText, TurnID: turn.ID, Text: turn.Text, Hints: []api.Hint{}})
		if err := waitForLearnerTurn(ctx, activeCall.Inputs); err != nil {
			return "", err
		}
	}
	return api.EndReasonTimeLimit, nil
}

func waitForLearnerTurn(ctx context.Context, inputs <-chan socket.Input) error {
	for {
		select {
		case input := <-inputs:
			if input.Type == socket.InputEndTurn || input.Type == socket.InputTextTurn {
				return nil
			}
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

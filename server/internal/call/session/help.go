package session

import (
	"context"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor"
)

// turnHelp is the help of one tutor turn, with the turns that it refers to.
type turnHelp struct {
	tutor.Help
	tutorTurnID uuid.UUID
	// learnerTurnID is uuid.Nil when the tutor turn answers no utterance.
	learnerTurnID uuid.UUID
}

// filterHelp returns a copy of help without the text in a language that the learner does not read.
func (c *conversation) filterHelp(help tutor.Help) tutor.Help {
	help.Hints = append([]api.Hint{}, help.Hints...)
	if help.Language == c.NativeLanguage || help.Language == c.InterfaceLanguage {
		return help
	}
	help.Translation = ""
	for index := range help.Hints {
		help.Hints[index].Translation = nil
	}
	if help.Correction != nil {
		help.Correction = &api.Correction{OriginalText: help.Correction.OriginalText, CorrectedText: help.Correction.CorrectedText}
	}
	return help
}

// startHelpLoader runs loadHelp in the background and delivers its result to c.lateHelp.
func (c *conversation) startHelpLoader(ctx context.Context, loadHelp func(context.Context) (tutor.Help, error), help turnHelp) {
	c.helpLoaders.Go(func() {
		var err error
		if help.Help, err = loadHelp(ctx); err != nil {
			c.logEngineFailure(ctx, "load tutor help", err)
			return
		}
		select {
		case c.lateHelp <- help:
		case <-ctx.Done():
		}
	})
}

func (c *conversation) handleLateHelp(ctx context.Context, help turnHelp) error {
	help.Help = c.filterHelp(help.Help)
	if err := c.publishCorrection(ctx, help); err != nil {
		return err
	}
	if help.Translation != "" {
		if err := c.Recorder.SaveTranslation(ctx, help.tutorTurnID, help.Translation); err != nil {
			return err
		}
	}
	c.SendEvent(api.TutorHelpEvent{
		Type:        api.TutorHelpEventTypeTutorHelp,
		TurnID:      help.tutorTurnID,
		Translation: toNullable(help.Translation),
		Hints:       help.Hints,
	})
	return c.Recorder.SaveNewWords(ctx, help.NewWords)
}

func (c *conversation) publishCorrection(ctx context.Context, help turnHelp) error {
	if help.Correction == nil || help.learnerTurnID == uuid.Nil {
		return nil
	}
	correction := *help.Correction
	correction.TurnID = help.learnerTurnID
	if err := c.Recorder.SaveCorrection(ctx, correction); err != nil {
		return err
	}
	c.SendEvent(api.CorrectionEvent{
		Type:          api.CorrectionEventTypeCorrection,
		TurnID:        correction.TurnID,
		OriginalText:  correction.OriginalText,
		CorrectedText: correction.CorrectedText,
		Explanation:   correction.Explanation,
	})
	return nil
}

// logEngineFailure logs an error after which the call continues. Cancellation is not a failure.
func (c *conversation) logEngineFailure(ctx context.Context, operation string, err error) {
	if ctx.Err() == nil {
		c.engines.Logger.WarnContext(ctx, "call engine failed", "operation", operation, "callId", c.CallID, "error", err)
	}
}

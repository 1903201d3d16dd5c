package session

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/tutor"
)

// lateHelp is the help that a responder supplies after the speech, with the turns that it refers to.
type lateHelp struct {
	tutor.Help
	tutorTurnID uuid.UUID
	// assessedUtterance is zero unless the tutor turn answers an utterance that can be corrected.
	assessedUtterance utterance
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
	return help
}

// startHelpLoader runs loadHelp in the background and delivers its result to c.lateHelp.
func (c *conversation) startHelpLoader(ctx context.Context, loadHelp func(context.Context) (tutor.Help, error), help lateHelp) {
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

func (c *conversation) handleLateHelp(ctx context.Context, help lateHelp) error {
	help.Help = c.filterHelp(help.Help)
	if help.Correction != nil {
		if err := c.publishResponderCorrection(ctx, *help.Correction, help.assessedUtterance); err != nil {
			return err
		}
	}
	if help.Translation != "" {
		if err := c.Recorder.SaveTranslation(ctx, help.tutorTurnID, help.Translation); err != nil {
			return err
		}
	}
	if help.tutorTurnID == c.lastTutorTurnID {
		c.lastReply.Help = help.Help
	}
	c.SendEvent(api.TutorHelpEvent{
		Type:        api.TutorHelpEventTypeTutorHelp,
		TurnID:      help.tutorTurnID,
		Translation: api.ConvertEmptyToNil(help.Translation),
		Hints:       help.Hints,
	})
	return c.Recorder.SaveNewWords(ctx, slices.DeleteFunc(slices.Clone(help.NewWords), func(word api.NewWord) bool {
		return c.engines.Help.IsBelowLevel(c.Language, word.Term, c.Level)
	}))
}

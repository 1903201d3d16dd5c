package session

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/tutor"
)

// runTutorTurn gets the tutor's next line, stores it and sends it with its audio.
func (c *conversation) runTutorTurn(ctx context.Context, kind tutor.TurnKind, learnerUtterance utterance) error {
	reply, promptedWordID, err := c.requestReply(ctx, kind, learnerUtterance.Utterance)
	if err != nil {
		return err
	}
	help := turnHelp{Help: c.filterHelp(reply.Help), tutorTurnID: uuid.New(), learnerTurnID: learnerUtterance.turnID}
	if err := c.publishCorrection(ctx, help); err != nil {
		return err
	}
	line := api.TutorTextEvent{
		Type:           api.TutorTextEventTypeTutorText,
		TurnID:         help.tutorTurnID,
		Text:           reply.Text,
		Translation:    toNullable(help.Translation),
		Hints:          help.Hints,
		PromptedWordID: promptedWordID,
		IsSlow:         reply.IsSlow,
	}
	storedTurn := api.CallTurn{ID: line.TurnID, Speaker: api.SpeakerTutor, Text: line.Text, Translation: line.Translation, At: database.Now()}
	if err := c.Recorder.SaveTurn(ctx, storedTurn); err != nil {
		return err
	}
	if reply.LoadHelp != nil {
		c.startHelpLoader(ctx, reply.LoadHelp, help)
	}
	c.sendTutorLine(ctx, line)
	c.idleSince = time.Now()
	c.endReason = getEndReason(kind, reply)
	return c.Recorder.SaveNewWords(ctx, help.NewWords)
}

// requestReply calls the responder and appends the exchange to the history.
func (c *conversation) requestReply(
	ctx context.Context, kind tutor.TurnKind, learnerUtterance tutor.Utterance,
) (reply tutor.Reply, promptedWordID *uuid.UUID, err error) {
	request := tutor.Request{
		Setup:          c.Setup.Setup,
		Kind:           kind,
		SuggestedWords: c.words.listTutorWords(),
		History:        slices.Clip(c.history),
		Utterance:      learnerUtterance,
	}
	wordToPrompt := c.words.startTutorTurn(kind)
	if wordToPrompt != nil {
		request.WordToPrompt = new(wordToPrompt.Word)
	}
	reply, err = c.engines.Responder.Respond(ctx, request)
	if err != nil {
		return tutor.Reply{}, nil, fmt.Errorf("get tutor turn of kind %s: %w", kind, err)
	}
	if wordToPrompt != nil && reply.HasWordPrompt {
		c.words.recordPrompt(wordToPrompt)
		promptedWordID = &wordToPrompt.ID
	}
	if learnerUtterance.Text != "" {
		c.history = append(c.history, tutor.Turn{Speaker: api.SpeakerUser, Text: learnerUtterance.Text})
	}
	c.history = append(c.history, tutor.Turn{Speaker: api.SpeakerTutor, Text: reply.Text})
	return reply, promptedWordID, nil
}

// getEndReason returns the empty reason unless the tutor turn is the last of the call.
func getEndReason(kind tutor.TurnKind, reply tutor.Reply) api.EndReason {
	switch {
	case kind == tutor.KindWrapUp:
		return api.EndReasonTimeLimit
	case reply.IsGoodbye:
		return api.EndReasonUserEnded
	default:
		return ""
	}
}

func toNullable(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}

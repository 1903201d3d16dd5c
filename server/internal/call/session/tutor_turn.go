package session

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/tutor"
)

// tutorTurn is the occasion for the tutor's next line.
type tutorTurn struct {
	kind              tutor.TurnKind
	answeredUtterance utterance
	explanation       tutor.Explanation
}

// advancesConversation is false for the turns that only help with the previous line.
func (t tutorTurn) advancesConversation() bool {
	return t.kind == tutor.KindGreeting || t.kind == tutor.KindReply || t.kind == tutor.KindWrapUp
}

// runTutorTurn gets the tutor's next line, stores it and sends it with its audio.
func (c *conversation) runTutorTurn(ctx context.Context, turn tutorTurn) error {
	request := c.buildRequest(turn.kind, turn.answeredUtterance.Utterance)
	request.WordsToPrompt, request.Explanation = c.words.listWordsToPrompt(turn.kind), turn.explanation
	reply, err := c.engines.Responder.Respond(ctx, request)
	if err != nil {
		return fmt.Errorf("get tutor turn of kind %s: %w", turn.kind, err)
	}
	c.lastTutorTurnID = uuid.New()
	if reply, err = c.speakReply(ctx, reply, c.prefersSlowSpeech || turn.kind == tutor.KindLost); err != nil {
		return err
	}
	c.rememberExchange(turn, reply)
	if reply.LoadHelp != nil {
		pendingHelp := lateHelp{tutorTurnID: c.lastTutorTurnID}
		if turn.advancesConversation() {
			pendingHelp.assessedUtterance = turn.answeredUtterance
		}
		c.startHelpLoader(ctx, reply.LoadHelp, pendingHelp)
	}
	if !turn.advancesConversation() {
		return nil
	}
	if meaning, found := c.engines.Help.SelectNewWord(c.getLearner(), convertReply(reply), c.Level); found {
		return c.Recorder.SaveNewWords(ctx, []api.NewWord{convertMeaning(meaning)})
	}
	return nil
}

func (c *conversation) buildRequest(kind tutor.TurnKind, learnerUtterance tutor.Utterance) tutor.Request {
	return tutor.Request{
		Setup:            c.Setup.Setup,
		Kind:             kind,
		State:            c.lastReply.State,
		SuggestedWords:   listTutorWords(c.words.words),
		History:          slices.Clip(c.history),
		Utterance:        learnerUtterance,
		CompletedGoalIDs: slices.Clip(c.completedGoalIDs),
	}
}

func (c *conversation) rememberExchange(turn tutorTurn, reply tutor.Reply) {
	if text := turn.answeredUtterance.Text; text != "" {
		c.history = append(c.history, tutor.Turn{Speaker: api.SpeakerUser, Text: text})
	}
	c.history = append(c.history, tutor.Turn{Speaker: api.SpeakerTutor, Text: reply.Text})
	// An explanation quotes its word without the context that gave it its sense.
	if turn.kind != tutor.KindExplanation {
		c.tutorLines, c.explainedMeaning = append(c.tutorLines, convertReply(reply)), help.Meaning{}
	}
	c.words.recordTutorTurn(reply.PromptedTerm)
	c.lastReply, c.isHintUsed, c.idleSince = reply, false, time.Now()
	if turn.kind == tutor.KindWrapUp {
		c.endReason = api.EndReasonTimeLimit
	} else if reply.IsGoodbye {
		c.endReason = api.EndReasonUserEnded
	}
}

// publishLine stores and then sends the text of reply.
func (c *conversation) publishLine(ctx context.Context, reply tutor.Reply, line api.TutorTextEvent) error {
	readableHelp := c.filterHelp(reply.Help)
	line.Type, line.TurnID, line.Text = api.TutorTextEventTypeTutorText, c.lastTutorTurnID, reply.Text
	line.Translation, line.Hints = api.ConvertEmptyToNil(readableHelp.Translation), readableHelp.Hints
	if word, found := c.words.findTerm(reply.PromptedTerm); found {
		line.PromptedWordID = &word.ID
	}
	stored := call.Turn{CallTurn: api.CallTurn{ID: line.TurnID, Speaker: api.SpeakerTutor, Text: line.Text, Translation: line.Translation, At: database.Now()}}
	if line.Translation == nil {
		stored.HiddenTranslation = api.ConvertEmptyToNil(reply.Help.Translation)
	}
	if err := c.Recorder.SaveTurn(ctx, stored); err != nil {
		return err
	}
	c.SendEvent(line)
	return nil
}

func convertReply(reply tutor.Reply) help.Line {
	return help.Line{Text: reply.Text, Translation: reply.Help.Translation}
}

package session

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/turn"
	"dilo.app/server/internal/tutor"
)

// utterance is a stored learner turn. The zero value means that the learner said nothing.
type utterance struct {
	turnID uuid.UUID
	tutor.Utterance
}

// startTurn does nothing in a typed call, which must not depend on the recognizer.
func (c *conversation) startTurn(ctx context.Context, input call.Input) error {
	if c.InputMode != api.InputModeVoice {
		return nil
	}
	if c.turn.recognition == nil {
		c.turn.recognition = turn.New(turn.Config{
			Recognizer: c.engines.Recognizer,
			Language:   c.Language,
			Level:      c.Level,
			Matcher:    c.words.matcher,
			Options:    turn.DefaultOptions(),
		})
	}
	update, err := c.turn.recognition.Resume(ctx, turn.Input{SampleRate: input.SampleRate, IsManual: input.IsManual})
	if err != nil {
		return fmt.Errorf("resume turn: %w", err)
	}
	c.turn.markOpen()
	return c.publishUpdate(ctx, update)
}

// processAudio drops audio outside an open turn, where it can be the tutor's own voice.
func (c *conversation) processAudio(ctx context.Context, pcm []byte) error {
	if !c.turn.isOpen() {
		return nil
	}
	update, err := c.turn.recognition.ProcessAudio(pcm)
	if err != nil {
		return fmt.Errorf("process audio: %w", err)
	}
	if err := c.publishUpdate(ctx, update); err != nil || !update.IsEnded {
		return err
	}
	return c.replyToTurn(ctx, "")
}

func (c *conversation) pauseTurn(ctx context.Context) error {
	if !c.turn.isOpen() {
		return nil
	}
	c.turn.markClosed()
	c.idleSince = time.Now()
	update, err := c.turn.recognition.Pause()
	if err != nil {
		return fmt.Errorf("pause turn: %w", err)
	}
	return c.publishUpdate(ctx, update)
}

// endTurn ignores an end_turn that was sent while silence was closing the turn. Its empty final
// transcript would make the app open the microphone during the tutor's reply.
func (c *conversation) endTurn(ctx context.Context) error {
	if c.turn.recognition == nil {
		return nil
	}
	return c.completeTurn(ctx, "")
}

// completeTurn ends the learner's turn with typedText appended to the speech so far.
func (c *conversation) completeTurn(ctx context.Context, typedText string) error {
	if c.turn.recognition != nil {
		update, err := c.turn.recognition.Finish()
		if err != nil {
			return fmt.Errorf("finish turn: %w", err)
		}
		if err := c.publishUpdate(ctx, update); err != nil {
			return err
		}
	}
	if err := c.publishUsedWords(ctx, c.words.matcher.FindMatches(typedText)); err != nil {
		return err
	}
	return c.replyToTurn(ctx, typedText)
}

func (c *conversation) publishUpdate(ctx context.Context, update turn.Update) error {
	c.turn.applyUpdate(update)
	if update.IsTranscriptChanged && !update.IsEnded {
		c.sendTranscript(update.Transcript, false)
	}
	return c.publishUsedWords(ctx, update.Matches)
}

func (c *conversation) replyToTurn(ctx context.Context, typedText string) error {
	learnerUtterance, err := c.saveLearnerTurn(ctx, typedText)
	switch {
	case err != nil:
		return err
	case c.isPastTimeLimit():
		return c.runTutorTurn(ctx, tutor.KindWrapUp, learnerUtterance)
	case learnerUtterance.Text == "":
		// An empty final transcript makes the app reopen the turn.
		c.sendTranscript("", true)
		c.idleSince = time.Now()
		return nil
	default:
		return c.runTutorTurn(ctx, tutor.KindReply, learnerUtterance)
	}
}

// saveLearnerTurn closes the turn. Unless it is empty, it stores and then acknowledges it.
func (c *conversation) saveLearnerTurn(ctx context.Context, typedText string) (utterance, error) {
	result := utterance{turnID: c.turn.id}
	result.Text = strings.TrimSpace(c.turn.transcript + " " + typedText)
	if typedText == "" {
		result.Alternatives = c.turn.alternatives
	}
	c.turn.discardAudio()
	if result.Text == "" {
		return utterance{}, nil
	}
	err := c.Recorder.SaveTurn(ctx, api.CallTurn{ID: result.turnID, Speaker: api.SpeakerUser, Text: result.Text, At: database.Now()})
	if err != nil {
		return utterance{}, err
	}
	c.sendTranscript(result.Text, true)
	c.turn = newLearnerTurn()
	return result, nil
}

func (c *conversation) sendTranscript(text string, isFinal bool) {
	c.SendEvent(api.TranscriptEvent{Type: api.TranscriptEventTypeTranscript, TurnID: c.turn.id, Text: text, IsFinal: isFinal})
}

// Package textcall holds a typed call through the real call session, without storage or speech.
package textcall

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/socket"
)

// lengthMinutes is long enough that no call reaches its time limit.
const lengthMinutes = 24 * 60

// Exchange is what the app receives for one learner turn, or for the greeting.
type Exchange struct {
	Text  string
	Hints []string
	// UsedTerms are the suggested words that the turn used.
	UsedTerms    []string
	PromptedTerm string
	GoalIDs      []string
}

// Call is a running call. Close it to stop the session's goroutine.
type Call struct {
	// Last is the latest exchange.
	Last Exchange

	words  []call.SuggestedWord
	inputs chan socket.Input
	events chan any
	ctx    context.Context
	cancel context.CancelCauseFunc
}

var errEnded = errors.New("the call has ended")

func startCall(session call.TutorSession, setup call.Setup) (*Call, error) {
	setup.CallID, setup.InputMode, setup.LengthMinutes = uuid.New(), api.InputModeText, lengthMinutes
	c := &Call{words: setup.SuggestedWords, inputs: make(chan socket.Input), events: make(chan any)}
	c.ctx, c.cancel = context.WithCancelCause(context.Background())
	go func() {
		_, err := session.Run(c.ctx, call.ActiveCall{
			Setup: setup, Inputs: c.inputs, SendEvent: c.receiveEvent, Recorder: discardingRecorder{},
			FindOwnCards: func(context.Context, string) ([]help.Card, error) { return nil, nil },
		})
		c.cancel(errors.Join(errEnded, err))
	}()
	return c, c.waitForExchange()
}

// Say sends a typed turn and waits for the tutor's reply.
func (c *Call) Say(text string) (Exchange, error) {
	select {
	case c.inputs <- socket.Input{Type: socket.InputTextTurn, Text: text}:
		err := c.waitForExchange()
		return c.Last, err
	case <-c.ctx.Done():
		return Exchange{}, fmt.Errorf("say %q: %w", text, context.Cause(c.ctx))
	}
}

// Close ends the call.
func (c *Call) Close() {
	c.cancel(errEnded)
}

func (c *Call) receiveEvent(event any) {
	switch event.(type) {
	case api.WordUsedEvent, api.GoalCompletedEvent, api.TutorTextEvent:
		select {
		case c.events <- event:
		case <-c.ctx.Done():
		}
	}
}

// waitForExchange collects events up to the tutor's line, which is the last of a turn that Exchange holds.
func (c *Call) waitForExchange() error {
	c.Last = Exchange{}
	for {
		select {
		case <-c.ctx.Done():
			return context.Cause(c.ctx)
		case event := <-c.events:
			switch event := event.(type) {
			case api.WordUsedEvent:
				c.Last.UsedTerms = append(c.Last.UsedTerms, c.getTerm(event.WordID))
			case api.GoalCompletedEvent:
				c.Last.GoalIDs = append(c.Last.GoalIDs, event.GoalID)
			case api.TutorTextEvent:
				c.recordTutorLine(event)
				return nil
			}
		}
	}
}

func (c *Call) recordTutorLine(event api.TutorTextEvent) {
	c.Last.Text = event.Text
	for _, hint := range event.Hints {
		c.Last.Hints = append(c.Last.Hints, hint.Text)
	}
	if event.PromptedWordID != nil {
		c.Last.PromptedTerm = c.getTerm(*event.PromptedWordID)
	}
}

func (c *Call) getTerm(wordID uuid.UUID) string {
	return c.words[slices.IndexFunc(c.words, func(word call.SuggestedWord) bool { return word.ID == wordID })].Term
}

// Package session implements call.TutorSession: turn-taking, timeouts, word prompts and wrap-up.
package session

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/tutor"
)

// TutorSession applies the call rules to the engines that it is given.
type TutorSession struct {
	Recognizer  speech.Recognizer
	Synthesizer speech.Synthesizer
	Responder   tutor.Responder
	Logger      *slog.Logger
}

// conversation is the state of one call. Only the goroutine of runLoop accesses it.
type conversation struct {
	call.ActiveCall
	engines TutorSession

	words   *wordTracker
	history []tutor.Turn
	turn    learnerTurn
	// timeLimit is the time at which the chosen length is reached.
	timeLimit time.Time
	// idleSince is the time at which the current wait without an open voice turn began.
	idleSince time.Time
	// endReason is empty until the conversation is over.
	endReason api.EndReason

	lateHelp    chan turnHelp
	helpLoaders sync.WaitGroup
}

// Run implements call.TutorSession.
func (session TutorSession) Run(ctx context.Context, activeCall call.ActiveCall) (api.EndReason, error) {
	c := &conversation{
		ActiveCall: activeCall,
		engines:    session,
		words:      newWordTracker(activeCall.Language, activeCall.SuggestedWords),
		turn:       newLearnerTurn(),
		timeLimit:  time.Now().Add(time.Duration(activeCall.LengthMinutes) * time.Minute),
		lateHelp:   make(chan turnHelp),
	}
	ctx, cancel := context.WithCancel(ctx)
	defer c.helpLoaders.Wait()
	defer cancel()

	loopErr := c.runLoop(ctx)
	// An utterance that the end of the call interrupted belongs to the transcript too.
	_, saveErr := c.saveLearnerTurn(ctx, "")
	return c.endReason, errors.Join(loopErr, saveErr)
}

// runLoop handles one event at a time. Inputs that arrive during a tutor turn wait in c.Inputs.
func (c *conversation) runLoop(ctx context.Context) error {
	err := c.runTutorTurn(ctx, tutor.KindGreeting, utterance{})
	for err == nil && c.endReason == "" {
		err = c.handleNextEvent(ctx)
	}
	return err
}

func (c *conversation) handleNextEvent(ctx context.Context) error {
	// Cancellation takes precedence over queued inputs.
	if ctx.Err() != nil {
		return ctx.Err()
	}
	timeout := c.getNextTimeout()
	select {
	case input := <-c.Inputs:
		return c.handleInput(ctx, input)
	case help := <-c.lateHelp:
		return c.handleLateHelp(ctx, help)
	case <-time.After(timeout.delay):
		return timeout.handle(ctx)
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (c *conversation) handleInput(ctx context.Context, input call.Input) error {
	switch input.Type {
	case call.InputStartTurn:
		return c.startTurn(ctx, input)
	case call.InputAudio:
		return c.processAudio(ctx, input.PCM)
	case call.InputPauseTurn:
		return c.pauseTurn(ctx)
	case call.InputTextTurn:
		return c.completeTurn(ctx, input.Text)
	case call.InputEndTurn:
		return c.endTurn(ctx)
	default:
		return fmt.Errorf("unsupported input type %q", input.Type)
	}
}

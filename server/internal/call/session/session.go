// Package session implements call.TutorSession: turn-taking, timeouts, help requests, goals and word prompts.
package session

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/correction"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/tutor"
)

// TutorSession applies the call rules to the engines that it is given.
type TutorSession struct {
	Recognizer  speech.Recognizer
	Synthesizer speech.Synthesizer
	Responder   tutor.Responder
	Progress    ProgressDetector
	Corrector   Corrector
	Help        *help.Provider
	Logger      *slog.Logger
	// Predictor is optional. It returns the reply that Responder would give, so that a Synthesizer with a cache can
	// start before the turn ends.
	Predictor tutor.Responder
}

// ProgressDetector finds the goals that an utterance completes and the facts that it states.
type ProgressDetector interface {
	DetectProgress(request tutor.Request) tutor.Progress
}

// Corrector finds the mistakes of a learner turn, the most important first.
type Corrector interface {
	FindCorrections(turn correction.Turn) []correction.Correction
}

// NewTutorSession returns a session in which builtin responds. The caller sets Recognizer and Synthesizer.
func NewTutorSession(builtin *tutor.Builtin, helpProvider *help.Provider, logger *slog.Logger) (TutorSession, error) {
	checker, err := correction.NewChecker()
	if err != nil {
		return TutorSession{}, fmt.Errorf("create correction checker: %w", err)
	}
	return TutorSession{Responder: builtin, Predictor: builtin, Progress: builtin, Corrector: checker, Help: helpProvider, Logger: logger}, nil
}

// conversation is the state of one call. Other goroutines than that of runLoop read only Setup and engines.
type conversation struct {
	call.ActiveCall
	engines TutorSession

	words   *wordTracker
	history []tutor.Turn
	turn    learnerTurn
	// tutorLines are the lines whose words the learner can ask about.
	tutorLines      []help.Line
	lastReply       tutor.Reply
	lastTutorTurnID uuid.UUID
	// explainedMeaning is the meaning that lastReply gives, or the zero value.
	explainedMeaning help.Meaning
	// isHintUsed refers to the hint of lastReply.
	isHintUsed        bool
	prefersSlowSpeech bool
	completedGoalIDs  []string
	correctedTurnIDs  map[uuid.UUID]bool
	// timeLimit is the time at which the chosen length is reached.
	timeLimit time.Time
	// idleSince is the time at which the current wait without an open voice turn began.
	idleSince time.Time
	// endReason is empty until the conversation is over.
	endReason api.EndReason

	lateHelp    chan lateHelp
	helpLoaders sync.WaitGroup
	prefetcher  errgroup.Group
}

// Run implements call.TutorSession.
func (s TutorSession) Run(ctx context.Context, activeCall call.ActiveCall) (api.EndReason, error) {
	c := &conversation{
		ActiveCall:       activeCall,
		engines:          s,
		words:            newWordTracker(activeCall.Language, activeCall.SuggestedWords),
		turn:             newLearnerTurn(),
		timeLimit:        time.Now().Add(time.Duration(activeCall.LengthMinutes) * time.Minute),
		lateHelp:         make(chan lateHelp),
		correctedTurnIDs: map[uuid.UUID]bool{},
	}
	c.prefetcher.SetLimit(1)
	defer c.waitForPrefetch(ctx)
	ctx, cancel := context.WithCancel(ctx)
	defer c.helpLoaders.Wait()
	defer cancel()

	loopErr := c.runLoop(ctx)
	// An utterance that the end of the call interrupted belongs to the transcript too.
	saveErr := c.saveLearnerTurn(ctx, c.turn.transcript)
	return c.endReason, errors.Join(loopErr, saveErr)
}

// runLoop handles one event at a time. Inputs that arrive during a tutor turn wait in c.Inputs.
func (c *conversation) runLoop(ctx context.Context) error {
	err := c.runTutorTurn(ctx, tutorTurn{kind: tutor.KindGreeting})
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
	case loadedHelp := <-c.lateHelp:
		return c.handleLateHelp(ctx, loadedHelp)
	case <-time.After(timeout.delay):
		return timeout.handle(ctx)
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (c *conversation) handleInput(ctx context.Context, input socket.Input) error {
	switch input.Type {
	case socket.InputStartTurn:
		return c.startTurn(ctx, input)
	case socket.InputAudio:
		return c.processAudio(ctx, input.PCM)
	case socket.InputPauseTurn:
		return c.pauseTurn(ctx)
	case socket.InputTextTurn:
		return c.completeTurn(ctx, input.Text)
	case socket.InputEndTurn:
		return c.endTurn(ctx)
	case socket.InputAwaitTurn:
		c.awaitTurn(input)
		return nil
	case socket.InputSimplifyLine:
		return c.simplifyLine(ctx)
	case socket.InputUseHint:
		return c.recordHintUse(ctx)
	default:
		return fmt.Errorf("unsupported input type %q", input.Type)
	}
}

// logEngineFailure logs an error after which the call continues. Cancellation is not a failure.
func (c *conversation) logEngineFailure(ctx context.Context, operation string, err error) {
	if ctx.Err() == nil {
		c.engines.Logger.WarnContext(ctx, "call engine failed", "operation", operation, "callId", c.CallID, "error", err)
	}
}

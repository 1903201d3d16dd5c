// Package speaking checks whether a learner says an expected sentence or term. It stores nothing.
package speaking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/capacity"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/speech"
)

// streamTimeout ends a stream whose audio stops arriving. It exceeds maxDuration.
const streamTimeout = 45 * time.Second

var (
	errRecognizerFailed = apierror.New(api.ErrorCodeSpeechUnavailable, "speech recognition is unavailable")
	errStreamTimeout    = apierror.New(api.ErrorCodeInvalidRequest, "attempt did not end within %s", streamTimeout)
)

// Options holds the dependencies of a Service.
type Options struct {
	Accounts    *account.Service
	Recognizer  speech.Recognizer
	Synthesizer speech.Synthesizer
	Capacity    *capacity.Limiter
}

// Service serves the speaking exercises. It is safe for concurrent use.
type Service struct {
	options Options
}

// NewService returns a Service.
func NewService(options Options) *Service {
	return &Service{options: options}
}

// ServeStream authenticates stream and assesses one attempt on it.
// It returns the reason why the stream was refused or failed.
func (s *Service) ServeStream(ctx context.Context, stream *socket.Socket) error {
	token, err := stream.ReadToken()
	if err != nil {
		return err
	}
	user, err := s.options.Accounts.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	var command api.ExpectCommand
	if !stream.ReadOpeningCommand(&command) || !command.Type.Valid() {
		return apierror.New(api.ErrorCodeInvalidRequest, "second frame is not an expect command")
	}
	release, err := s.reserveStream(ctx, user.ID)
	if err != nil {
		return err
	}
	defer release()
	expected, err := parseExpectation(command.Expectation)
	if err != nil {
		return err
	}
	return s.runAttempt(ctx, stream, expected)
}

func (s *Service) runAttempt(ctx context.Context, stream *socket.Socket, expected expectation) error {
	// net/http can cancel the request's context when the socket fails, which would hide the cause.
	ctx, cancel := context.WithCancelCause(context.WithoutCancel(ctx))
	defer cancel(nil)
	defer time.AfterFunc(streamTimeout, func() { cancel(errStreamTimeout) }).Stop()
	current := newAttempt(s.options.Recognizer, expected)
	defer current.recognition.Close()

	inputs := stream.StartWorkers(ctx, cancel)
	for {
		var event any
		var err error
		select {
		case input := <-inputs:
			event, err = current.processInput(ctx, input)
		case <-ctx.Done():
		}
		if ctx.Err() != nil {
			return context.Cause(ctx)
		}
		if err != nil {
			return fmt.Errorf("%w: %w", errRecognizerFailed, err)
		}
		if event != nil {
			err = stream.WriteEvent(event)
		}
		if _, isVerdict := event.(api.VerdictEvent); isVerdict || err != nil {
			return err
		}
	}
}

func (s *Service) reserveStream(ctx context.Context, userID uuid.UUID) (release func(), err error) {
	release, err = s.options.Capacity.ReserveSpeakingStream(ctx, userID)
	if errors.Is(err, capacity.ErrReached) {
		return nil, fmt.Errorf("%w: %w", errRecognizerFailed, err)
	}
	return release, err
}

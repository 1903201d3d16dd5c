// Package chat implements tutor.Responder with a self-hosted, OpenAI-compatible language model server.
package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/tutor"
)

// helpTimeoutFactor scales Config.Timeout for the help, which is longer and does not delay speech.
const helpTimeoutFactor = 3

// Config selects the server and the model.
type Config struct {
	// URL is the API's base URL. "/v1" is added when it has no path.
	URL   string
	Model string
	// APIKey is optional.
	APIKey string
	// Timeout limits the wait for a spoken line.
	Timeout time.Duration
}

// Responder asks the model for each tutor turn. It is safe for concurrent use.
type Responder struct {
	client   *client
	timeout  time.Duration
	fallback tutor.Responder
}

// NewResponder returns a Responder that uses fallback for each turn that the model fails to answer.
func NewResponder(config Config, fallback tutor.Responder) (*Responder, error) {
	if config.Timeout <= 0 {
		return nil, fmt.Errorf("chat timeout is %s, expected a positive duration", config.Timeout)
	}
	modelClient, err := newClient(config)
	if err != nil {
		return nil, err
	}
	return &Responder{client: modelClient, timeout: config.Timeout, fallback: fallback}, nil
}

// Respond returns as soon as the spoken line is ready. Reply.LoadHelp makes a second request.
func (r *Responder) Respond(ctx context.Context, request tutor.Request) (tutor.Reply, error) {
	line, err := r.requestLine(ctx, request)
	if ctx.Err() != nil {
		return tutor.Reply{}, ctx.Err()
	}
	if err != nil {
		slog.WarnContext(ctx, "chat completion failed, using the fallback responder", "error", err)
		return r.fallback.Respond(ctx, request)
	}
	reply := tutor.Reply{
		Text:      line.Text,
		IsSlow:    line.IsSlow,
		IsGoodbye: request.Kind == tutor.KindWrapUp || (request.Kind == tutor.KindReply && isFarewell(line)),
		LoadHelp: func(ctx context.Context) (tutor.Help, error) {
			return r.loadHelp(ctx, request, line.Text)
		},
	}
	if request.WordToPrompt != nil {
		_, reply.HasWordPrompt = detection.FindTerm(request.Language, request.WordToPrompt.Term, line.Text)
	}
	return reply, nil
}

// isFarewell ignores the model's flag on a line that still asks the learner something.
func isFarewell(line lineOutput) bool {
	return line.IsGoodbye && !strings.Contains(line.Text, "?")
}

func (r *Responder) requestLine(ctx context.Context, request tutor.Request) (lineOutput, error) {
	ctx, cancel := context.WithTimeout(ctx, r.timeout)
	defer cancel()
	messages, err := buildMessages("line.tmpl", request, "")
	if err != nil {
		return lineOutput{}, err
	}
	line, err := requestOutput(ctx, r.client, lineFormat, messages)
	if err != nil {
		return lineOutput{}, err
	}
	if normalizePhrase(line.Text) == "" {
		return lineOutput{}, errors.New("tutor_line text has no words")
	}
	line.Text = strings.Join(strings.Fields(line.Text), " ")
	return line, nil
}

// loadHelp keeps only the fallback's correction on failure, since its other help is for another line.
func (r *Responder) loadHelp(ctx context.Context, request tutor.Request, tutorLine string) (tutor.Help, error) {
	help, err := r.requestHelp(ctx, request, tutorLine)
	if err == nil || ctx.Err() != nil {
		return help, err
	}
	slog.WarnContext(ctx, "chat help failed, using the fallback correction", "error", err)
	reply, err := r.fallback.Respond(ctx, request)
	return tutor.Help{Language: reply.Help.Language, Correction: reply.Help.Correction}, err
}

func (r *Responder) requestHelp(ctx context.Context, request tutor.Request, tutorLine string) (tutor.Help, error) {
	ctx, cancel := context.WithTimeout(ctx, helpTimeoutFactor*r.timeout)
	defer cancel()
	messages, err := buildMessages("help.tmpl", request, tutorLine)
	if err != nil {
		return tutor.Help{}, err
	}
	output, err := requestOutput(ctx, r.client, helpFormat, messages)
	if err != nil {
		return tutor.Help{}, err
	}
	help := tutor.Help{
		Language:    request.NativeLanguage,
		Translation: output.Translation,
		Hints:       output.Hints,
		NewWords:    output.NewWords,
	}
	if len(output.Corrections) > 0 && isCorrectionSupported(output.Corrections[0], request.Utterance) {
		help.Correction = &output.Corrections[0]
	}
	return help, nil
}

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
	"dilo.app/server/internal/lemma"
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

// BuiltinTutor supplies the missions, and answers each turn that the model fails to answer.
type BuiltinTutor interface {
	tutor.Responder
	FindMission(setup tutor.Setup) (tutor.Mission, bool)
}

// Responder asks the model for each tutor turn. It is safe for concurrent use.
type Responder struct {
	client  *client
	timeout time.Duration
	builtin BuiltinTutor
	logger  *slog.Logger
}

// NewResponder validates config. It does not contact the server.
func NewResponder(config Config, builtin BuiltinTutor, logger *slog.Logger) (*Responder, error) {
	if config.Timeout <= 0 {
		return nil, fmt.Errorf("CHAT_TIMEOUT is %s, expected a positive duration", config.Timeout)
	}
	modelClient, err := newClient(config)
	if err != nil {
		return nil, err
	}
	return &Responder{client: modelClient, timeout: config.Timeout, builtin: builtin, logger: logger}, nil
}

// Respond returns as soon as the line's first sentence is complete. Reply.LoadHelp makes a second request.
func (r *Responder) Respond(ctx context.Context, request tutor.Request) (tutor.Reply, error) {
	replies := make(chan tutor.Reply, 2)
	go r.streamReplies(ctx, request, replies)
	reply, isAnswered := <-replies
	if ctx.Err() != nil {
		return tutor.Reply{}, ctx.Err()
	}
	if !isAnswered {
		return r.builtin.Respond(ctx, request)
	}
	return reply, nil
}

// streamReplies sends the start of the line if it is ready early, and then the whole line. It sends nothing when
// the model fails before the start, and only the start again when it fails after it.
func (r *Responder) streamReplies(ctx context.Context, request tutor.Request, replies chan tutor.Reply) {
	defer close(replies)
	var start string
	line, err := r.requestLine(ctx, request, func(content string) {
		if start != "" {
			return
		}
		if start = parseCompleteSentences(content); start != "" {
			replies <- tutor.Reply{Text: start, PromptedTerm: getWordToPrompt(request).Term, Completion: replies}
		}
	})
	if err == nil && !strings.HasPrefix(line.Text, start) {
		err = errors.New("tutor_line has more than one text")
	}
	if err != nil && ctx.Err() == nil {
		r.logger.WarnContext(ctx, "chat completion failed", "error", err)
	}
	if err == nil {
		replies <- r.buildReply(request, line)
	} else if start != "" {
		replies <- r.buildReply(request, lineOutput{Text: start})
	}
}

func (r *Responder) buildReply(request tutor.Request, line lineOutput) tutor.Reply {
	// The model's flag does not count on a line that still asks the learner something.
	isFarewell := line.IsGoodbye && !strings.Contains(line.Text, "?")
	// State stays zero, so that goal detection does not assume the pending step of an earlier fallback.
	reply := tutor.Reply{
		Text:      line.Text,
		IsGoodbye: request.Kind == tutor.KindWrapUp || (request.Kind == tutor.KindReply && isFarewell),
		LoadHelp:  func(ctx context.Context) (tutor.Help, error) { return r.requestHelp(ctx, request, line.Text) },
	}
	word := getWordToPrompt(request)
	if _, isNamed := detection.FindTerm(request.Language, word.Term, line.Text); isNamed || request.IsFromMemory {
		reply.PromptedTerm = word.Term
	}
	mission, _ := r.builtin.FindMission(request.Setup)
	for _, goal := range mission.Goals {
		reply.ExpectedPhrases = append(reply.ExpectedPhrases, goal.Hint.Text(request.Language))
	}
	return reply
}

// getWordToPrompt returns the zero Word when no prompt is due.
func getWordToPrompt(request tutor.Request) tutor.Word {
	if len(request.WordsToPrompt) == 0 {
		return tutor.Word{}
	}
	return request.WordsToPrompt[0]
}

func (r *Responder) requestLine(ctx context.Context, request tutor.Request, handleProgress func(content string)) (lineOutput, error) {
	ctx, cancel := context.WithTimeout(ctx, r.timeout)
	defer cancel()
	messages, err := r.buildMessages("line.tmpl", request, "")
	if err != nil {
		return lineOutput{}, err
	}
	line, err := requestOutput(ctx, r.client, lineFormat, messages, handleProgress)
	if err != nil {
		return lineOutput{}, err
	}
	if len(lemma.Tokenize(line.Text)) == 0 {
		return lineOutput{}, errors.New("tutor_line text has no words")
	}
	line.Text = strings.Join(strings.Fields(line.Text), " ")
	return line, nil
}

func (r *Responder) requestHelp(ctx context.Context, request tutor.Request, tutorLine string) (tutor.Help, error) {
	ctx, cancel := context.WithTimeout(ctx, helpTimeoutFactor*r.timeout)
	defer cancel()
	messages, err := r.buildMessages("help.tmpl", request, tutorLine)
	if err != nil {
		return tutor.Help{}, err
	}
	output, err := requestOutput(ctx, r.client, helpFormat, messages, func(string) {})
	if err != nil {
		return tutor.Help{}, err
	}
	help := tutor.Help{Language: request.NativeLanguage, Translation: output.Translation, Hints: output.Hints, NewWords: output.NewWords}
	if len(output.Corrections) > 0 {
		help.Correction = &output.Corrections[0]
	}
	return help, nil
}

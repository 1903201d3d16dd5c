package speaking

import (
	"context"
	"slices"
	"time"

	"dilo.app/server/api"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/turn"
)

// The durations are in audio time.
const (
	// verdictStability is how long a partial result must stay acceptable, because the start of another word can match.
	verdictStability = 200 * time.Millisecond
	noSpeechTimeout  = 8 * time.Second
	maxDuration      = 30 * time.Second
)

// attempt is one learner turn that is compared with an expectation.
type attempt struct {
	expectation expectation
	recognition *turn.Turn
	sampleRate  int
	assessment  assessment
	position    time.Duration
	// acceptedPosition is the position since which every transcript has been accepted and complete.
	acceptedPosition time.Duration
}

// biasedRecognizer opens every stream with one phrase list.
type biasedRecognizer struct {
	speech.Recognizer
	phraseList []string
}

func (r biasedRecognizer) OpenStream(ctx context.Context, config speech.StreamConfig) (speech.Stream, error) {
	config.PhraseList = r.phraseList
	return r.Recognizer.OpenStream(ctx, config)
}

func newAttempt(recognizer speech.Recognizer, expected expectation) *attempt {
	return &attempt{
		expectation: expected,
		assessment:  expected.assessTranscript(""),
		recognition: turn.New(turn.Config{
			Recognizer: biasedRecognizer{Recognizer: recognizer, phraseList: expected.buildPhraseList()},
			Language:   expected.lang,
			// The lowest level allows the longest pause. Only a miss waits for it.
			Level:           language.Level(api.LevelA1),
			Matcher:         detection.NewMatcher(expected.lang, nil),
			Options:         turn.DefaultOptions(),
			ExpectedPhrases: expected.listPhrases(),
		}),
	}
}

// processInput returns the variant of api.SpeakingEvent that input causes, or nil.
func (a *attempt) processInput(ctx context.Context, input socket.Input) (event any, err error) {
	update, err := a.updateTurn(ctx, input)
	if err != nil {
		return nil, err
	}
	previous := a.assessment
	if update.IsTranscriptChanged {
		a.assessment = a.expectation.assessTranscript(update.Transcript)
	}
	if !previous.isAccepted || !previous.isComplete {
		a.acceptedPosition = a.position
	}
	isStable := a.assessment.isComplete && a.position-a.acceptedPosition >= verdictStability

	switch {
	case a.assessment.isAccepted && (isStable || update.IsEnded):
		return a.buildVerdict(api.SpeakingVerdictAccepted), nil
	case update.IsEnded && (update.HasSpeech || update.IsUnrecognized):
		return a.buildVerdict(api.SpeakingVerdictMissed), nil
	case update.IsEnded:
		return a.buildVerdict(api.SpeakingVerdictNoSpeech), nil
	case !slices.Equal(previous.wordIndexes, a.assessment.wordIndexes):
		return api.ProgressEvent{Type: api.ProgressEventTypeProgress, WordIndexes: a.assessment.wordIndexes}, nil
	default:
		return nil, nil
	}
}

// updateTurn ignores audio before start_turn, and the commands that only a call has.
func (a *attempt) updateTurn(ctx context.Context, input socket.Input) (turn.Update, error) {
	switch {
	case input.Type == socket.InputStartTurn && a.sampleRate == 0:
		a.sampleRate = input.SampleRate
		return a.recognition.Resume(ctx, turn.Input{SampleRate: input.SampleRate, IsManual: input.IsManual})
	case input.Type == socket.InputEndTurn || input.Type == socket.InputPauseTurn:
		return a.recognition.Finish()
	case input.Type == socket.InputAudio && a.sampleRate > 0:
		a.position += speech.MeasureDuration(input.PCM, a.sampleRate)
		update, err := a.recognition.ProcessAudio(input.PCM)
		if err == nil && (a.position >= maxDuration || (!update.HasSpeech && a.position >= noSpeechTimeout)) {
			return a.recognition.Finish()
		}
		return update, err
	default:
		return turn.Update{}, nil
	}
}

func (a *attempt) buildVerdict(verdict api.SpeakingVerdict) api.VerdictEvent {
	return api.VerdictEvent{Type: api.VerdictEventTypeVerdict, Verdict: verdict, WordIndexes: a.assessment.wordIndexes}
}

// Package turn converts the audio of one learner turn into a transcript, used terms and the end of the turn.
// It counts time in samples and starts no goroutine, so the same audio always gives the same result.
package turn

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

const (
	minSampleRate = 16000
	maxSampleRate = 48000
)

// ErrInvalidAudio marks an error of the client. Any other error is a recognizer failure.
var ErrInvalidAudio = errors.New("invalid audio")

// Config describes the call and what the learner is likely to say.
type Config struct {
	Recognizer speech.Recognizer
	Language   language.Code
	Level      language.Level
	Matcher    *detection.Matcher
	Options    Options
	// ExpectedPhrases are the likely whole turns, the likeliest first: hints, answers and requests for help.
	ExpectedPhrases []string
	// NativePhrases are the requests for help that the learner may say in NativeLanguage.
	NativePhrases  []string
	NativeLanguage language.Code
}

// Input describes the microphone from one Resume to the next Pause.
type Input struct {
	SampleRate int
	// IsManual keeps silence from ending the turn.
	IsManual bool
}

// Update is the state of a turn after one operation.
type Update struct {
	// Transcript is the whole turn so far, without what was recognized in noise.
	Transcript          string
	IsTranscriptChanged bool
	// Matches holds the terms that became used in this update. A turn reports each term once.
	Matches []detection.Match
	// HasSpeech reports that Transcript is not empty. It reverts if the recognizer retracts its only words.
	HasSpeech bool
	IsEnded   bool
	// Alternatives holds the leading transcripts of an ended turn, best first.
	Alternatives []string
	// ExpectedPhrase is set when the second recognizer understood an ended turn better than Transcript does.
	// It is biased towards correct language, so it is no evidence about grammar or pronunciation.
	ExpectedPhrase string
	// NativeTranscript is an ended turn as it sounds in Config.NativeLanguage, unless it is clearly in Config.Language.
	NativeTranscript string
	// IsUnrecognized reports that an ended turn had speech, and Transcript is empty.
	IsUnrecognized bool
}

// Turn is one learner voice turn. It starts paused, and is not safe for concurrent use.
type Turn struct {
	config Config
	input  Input
	// stream is nil while the turn is paused or ended.
	stream    speech.Stream
	gain      gainControl
	utterance *utterance
	// preRoll holds the latest samples that were withheld from the recognizer.
	preRoll []float64
	// reportedTranscript is the Transcript of the previous Update.
	reportedTranscript string
	isEnded            bool
}

// New returns a paused turn. The caller must Close it.
func New(config Config) *Turn {
	return &Turn{config: config, utterance: newUtterance(config)}
}

// Resume opens a recognizer stream and keeps the transcript so far. Cancelling ctx aborts the stream.
func (turn *Turn) Resume(ctx context.Context, input Input) (Update, error) {
	if input.SampleRate < minSampleRate || input.SampleRate > maxSampleRate {
		return turn.buildUpdate(), fmt.Errorf("%w: sample rate is %d, valid range is %d to %d",
			ErrInvalidAudio, input.SampleRate, minSampleRate, maxSampleRate)
	}
	if err := turn.finishStream(); err != nil || turn.isEnded {
		return turn.buildUpdate(), err
	}
	stream, err := turn.config.Recognizer.OpenStream(ctx, speech.StreamConfig{
		Language:       turn.config.Language,
		SampleRate:     input.SampleRate,
		Keywords:       listKeywords(turn.config),
		NativeKeywords: turn.config.NativePhrases,
		NativeLanguage: turn.config.NativeLanguage,
	})
	if err != nil {
		return turn.buildUpdate(), err
	}
	turn.stream, turn.input, turn.gain, turn.preRoll = stream, input, gainControl{}, nil
	turn.utterance.restartAudio(input.SampleRate)
	return turn.buildUpdate(), nil
}

// ProcessAudio takes 16-bit little-endian mono PCM. It drops audio while the turn is paused or ended.
func (turn *Turn) ProcessAudio(pcm []byte) (Update, error) {
	if len(pcm)%speech.BytesPerSample != 0 {
		return turn.buildUpdate(), fmt.Errorf("%w: frame length is %d bytes, must be even", ErrInvalidAudio, len(pcm))
	}
	if turn.stream == nil || len(pcm) == 0 {
		return turn.buildUpdate(), nil
	}
	samples := speech.DecodePCM(pcm)
	turn.utterance.addSamples(samples, speech.MeasureDuration(pcm, turn.input.SampleRate))
	if err := turn.recognizeSamples(samples); err != nil {
		turn.Close()
		return turn.buildUpdate(), err
	}
	if turn.utterance.isAtMaxDuration() || (!turn.input.IsManual && turn.utterance.isFollowedBySilence()) {
		return turn.Finish()
	}
	return turn.buildUpdate(), nil
}

// recognizeSamples withholds the silence before speech, which costs a recognizer as much CPU time as speech does.
func (turn *Turn) recognizeSamples(samples []float64) error {
	options := turn.config.Options
	turn.preRoll = append(turn.preRoll, samples...)
	if !turn.utterance.hasSpeech() && !turn.utterance.activity.hasRecentSound(options.SoundTimeout) {
		turn.preRoll = turn.preRoll[max(0, len(turn.preRoll)-speech.CountSamples(options.PreRoll, turn.input.SampleRate)):]
		return nil
	}
	result, err := turn.stream.Recognize(speech.EncodePCM(turn.gain.amplifySamples(turn.preRoll)))
	if err != nil {
		return err
	}
	turn.preRoll = nil
	turn.utterance.addResult(result)
	return nil
}

// Pause transcribes the remaining audio and closes the recognizer stream.
func (turn *Turn) Pause() (Update, error) {
	err := turn.finishStream()
	return turn.buildUpdate(), err
}

// Finish ends the turn, with or without speech.
func (turn *Turn) Finish() (Update, error) {
	err := turn.finishStream()
	turn.utterance.confirmTurnMatches()
	turn.isEnded = true
	return turn.buildUpdate(), err
}

// Close releases the recognizer stream. It is idempotent.
func (turn *Turn) Close() {
	if turn.stream != nil {
		turn.stream.Close()
		turn.stream = nil
	}
}

func (turn *Turn) finishStream() error {
	if turn.stream == nil {
		return nil
	}
	defer turn.Close()
	result, err := turn.stream.Finish()
	if err != nil {
		return err
	}
	// The words that caused the end of a turn are kept, so that silence never ends an empty turn.
	if partial := turn.utterance.transcript.partial; !isSpeech(result.Alternatives[0], true) && partial != "" {
		result.Alternatives = []string{partial}
	}
	turn.utterance.addResult(result)
	return nil
}

func (turn *Turn) buildUpdate() Update {
	text := turn.utterance.transcript.joinText(0)
	update := Update{
		Transcript:          text,
		IsTranscriptChanged: text != turn.reportedTranscript,
		Matches:             turn.utterance.usage.takeUnreported(),
		HasSpeech:           text != "",
		IsEnded:             turn.isEnded,
	}
	if turn.isEnded {
		update.Alternatives = turn.utterance.transcript.listAlternatives(leadingAlternativeCount)
		update.ExpectedPhrase = turn.utterance.findExpectedPhrase()
		update.NativeTranscript = strings.Join(turn.utterance.nativeWords, " ")
		update.IsUnrecognized = turn.utterance.isUnrecognized()
	}
	turn.reportedTranscript = text
	return update
}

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
	// Matches holds the terms that became used in this update. A turn reports each term once. A term that the
	// learner may only be asking about is reported when the turn has ended.
	Matches []detection.Match
	// HasSpeech reports that Transcript is not empty. It reverts if the recognizer retracts its only words.
	HasSpeech bool
	// IsAfterSpeech reports that Options.MinPauseDuration of silence follows the speech of an open turn.
	IsAfterSpeech bool
	IsEnded       bool
	// Alternatives holds the leading transcripts of an ended turn, best first.
	Alternatives []string
	// ExpectedPhrase is set when the second recognizer understood an ended turn better than Transcript does.
	// It is biased towards correct language, so it is no evidence about grammar or pronunciation.
	ExpectedPhrase string
	// KeywordTranscript is the second recognizer's transcript of an ended turn.
	KeywordTranscript string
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
func (t *Turn) Resume(ctx context.Context, input Input) (Update, error) {
	if input.SampleRate < minSampleRate || input.SampleRate > maxSampleRate {
		return t.buildUpdate(), fmt.Errorf("%w: sample rate is %d, valid range is %d to %d",
			ErrInvalidAudio, input.SampleRate, minSampleRate, maxSampleRate)
	}
	if err := t.finishStream(); err != nil || t.isEnded {
		return t.buildUpdate(), err
	}
	stream, err := t.config.Recognizer.OpenStream(ctx, speech.StreamConfig{
		Language:       t.config.Language,
		SampleRate:     input.SampleRate,
		Keywords:       listKeywords(t.config),
		NativeKeywords: t.config.NativePhrases,
		NativeLanguage: t.config.NativeLanguage,
	})
	if err != nil {
		return t.buildUpdate(), err
	}
	t.stream, t.input, t.gain, t.preRoll = stream, input, gainControl{}, nil
	t.utterance.restartAudio(input.SampleRate)
	return t.buildUpdate(), nil
}

// ProcessAudio takes 16-bit little-endian mono PCM. It drops audio while the turn is paused or ended.
func (t *Turn) ProcessAudio(pcm []byte) (Update, error) {
	if len(pcm)%speech.BytesPerSample != 0 {
		return t.buildUpdate(), fmt.Errorf("%w: frame length is %d bytes, must be even", ErrInvalidAudio, len(pcm))
	}
	if t.stream == nil || len(pcm) == 0 {
		return t.buildUpdate(), nil
	}
	samples := speech.DecodePCM(pcm)
	t.utterance.addSamples(samples, speech.MeasureDuration(pcm, t.input.SampleRate))
	if err := t.recognizeSamples(samples); err != nil {
		t.Close()
		return t.buildUpdate(), err
	}
	if t.utterance.isAtMaxDuration() || (!t.input.IsManual && t.utterance.isFollowedBySilence()) {
		return t.Finish()
	}
	return t.buildUpdate(), nil
}

// recognizeSamples withholds the silence before speech, which costs a recognizer as much CPU time as speech does.
func (t *Turn) recognizeSamples(samples []float64) error {
	options := t.config.Options
	t.preRoll = append(t.preRoll, samples...)
	if !t.utterance.hasSpeech() && !t.utterance.activity.hasRecentSound(options.SoundTimeout) {
		t.preRoll = t.preRoll[max(0, len(t.preRoll)-speech.CountSamples(options.PreRoll, t.input.SampleRate)):]
		return nil
	}
	result, err := t.stream.Recognize(speech.EncodePCM(t.gain.amplifySamples(t.preRoll)))
	if err != nil {
		return err
	}
	t.preRoll = nil
	t.utterance.addResult(result)
	return nil
}

// Pause transcribes the remaining audio and closes the recognizer stream.
func (t *Turn) Pause() (Update, error) {
	err := t.finishStream()
	return t.buildUpdate(), err
}

// Finish ends the turn, with or without speech.
func (t *Turn) Finish() (Update, error) {
	err := t.finishStream()
	t.utterance.confirmTurnMatches()
	t.isEnded = true
	return t.buildUpdate(), err
}

// Close releases the recognizer stream. It is idempotent.
func (t *Turn) Close() {
	if t.stream != nil {
		t.stream.Close()
		t.stream = nil
	}
}

func (t *Turn) finishStream() error {
	if t.stream == nil {
		return nil
	}
	defer t.Close()
	// Vosk needs up to 130 ms to finish a segment, even an empty one.
	if t.utterance.isFullyTranscribed() {
		return nil
	}
	result, err := t.stream.Finish()
	if err != nil {
		return err
	}
	// The words that caused the end of a turn are kept, so that silence never ends an empty turn.
	if partial := t.utterance.transcript.partial; !isSpeech(result.Alternatives[0], true) && partial != "" {
		result.Alternatives = []string{partial}
	}
	t.utterance.addResult(result)
	return nil
}

func (t *Turn) buildUpdate() Update {
	text := t.utterance.transcript.joinText(0)
	isDeferred := func(match detection.Match) bool { return !t.isEnded && t.utterance.mayAskAbout(match) }
	update := Update{
		Transcript:          text,
		IsTranscriptChanged: text != t.reportedTranscript,
		Matches:             t.utterance.usage.takeUnreported(isDeferred),
		HasSpeech:           text != "",
		IsAfterSpeech:       t.stream != nil && t.utterance.hasTrailingSilence(t.config.Options.MinPauseDuration),
		IsEnded:             t.isEnded,
	}
	if t.isEnded {
		update.Alternatives = t.utterance.transcript.listAlternatives(leadingAlternativeCount)
		update.ExpectedPhrase = t.utterance.findExpectedPhrase()
		update.KeywordTranscript = strings.Join(t.utterance.keywordWords, " ")
		update.NativeTranscript = strings.Join(t.utterance.nativeWords, " ")
		update.IsUnrecognized = t.utterance.isUnrecognized()
	}
	t.reportedTranscript = text
	return update
}

package turn

import (
	"time"

	"dilo.app/server/internal/language"
)

// Options holds every timeout of a turn. All are measured in audio time, never by a clock.
type Options struct {
	// SilenceTimeouts is the silence after speech that ends a turn, by level band.
	SilenceTimeouts map[language.Band]time.Duration
	// IncompleteUtteranceTimeout replaces SilenceTimeouts after a function word or filler.
	IncompleteUtteranceTimeout time.Duration
	// UnchangedTranscriptTimeout ends a turn whose background noise is too irregular to measure as silence.
	UnchangedTranscriptTimeout time.Duration
	// RecognizerLatency is the longest expected delay from the end of a word to its first result.
	RecognizerLatency time.Duration
	// PartialStability is how long a term must stay in the partial result to count as used.
	PartialStability time.Duration
	// MinPauseDuration is the silence after speech that is longer than a gap between two words.
	MinPauseDuration time.Duration
	// PreRoll is the audio before a sound that the recognizer gets with it. Earlier silence is dropped.
	PreRoll time.Duration
	// SoundTimeout is how long the recognizer gets audio after a sound in which it has found no words.
	SoundTimeout time.Duration
	// MinUnrecognizedDuration is the voiced audio from which a turn without words counts as speech.
	MinUnrecognizedDuration time.Duration
	// MaxDuration limits a turn, manual or not, from its first speech.
	MaxDuration time.Duration
}

// DefaultOptions returns the production timeouts.
func DefaultOptions() Options {
	return Options{
		SilenceTimeouts: map[language.Band]time.Duration{
			language.BandA: 1600 * time.Millisecond,
			language.BandB: 1200 * time.Millisecond,
			language.BandC: 900 * time.Millisecond,
		},
		IncompleteUtteranceTimeout: 3 * time.Second,
		UnchangedTranscriptTimeout: 5 * time.Second,
		RecognizerLatency:          700 * time.Millisecond,
		PartialStability:           300 * time.Millisecond,
		MinPauseDuration:           200 * time.Millisecond,
		PreRoll:                    500 * time.Millisecond,
		SoundTimeout:               1500 * time.Millisecond,
		MinUnrecognizedDuration:    400 * time.Millisecond,
		MaxDuration:                time.Minute,
	}
}

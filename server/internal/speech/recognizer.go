// Package speech holds the speech recognition and synthesis engines.
package speech

import (
	"context"

	"dilo.app/server/internal/language"
)

// MaxAlternatives is the number of transcripts requested for each final result.
const MaxAlternatives = 30

// Recognizer transcribes audio.
type Recognizer interface {
	// CheckAvailability returns an error when no stream can be opened for lang.
	CheckAvailability(ctx context.Context, lang language.Code) error
	// OpenStream starts a transcription. Cancelling ctx aborts the stream.
	OpenStream(ctx context.Context, config StreamConfig) (Stream, error)
}

// StreamConfig describes the audio of a Stream.
type StreamConfig struct {
	Language   language.Code
	SampleRate int
	// Keywords are the lower-case words and phrases that the speaker is likely to say, the likeliest first.
	Keywords []string
	// PhraseList restricts the vocabulary, if the model allows that. Each phrase is weighted by its count.
	PhraseList []string
	// NativeKeywords are the phrases that the speaker may say in NativeLanguage instead.
	NativeKeywords []string
	NativeLanguage language.Code
}

// Stream is one transcription, which the recognizer splits into segments. It is not safe for concurrent use.
type Stream interface {
	// Recognize takes 16-bit little-endian mono PCM and returns the result for the current segment.
	Recognize(pcm []byte) (Result, error)
	// Finish returns the final result of the current segment. Only Close may follow it.
	Finish() (Result, error)
	// Close releases the stream. It is idempotent.
	Close()
}

// Result is the transcription of one segment.
type Result struct {
	// IsFinal reports that the segment is complete, and that the next result starts a new one.
	IsFinal bool
	// Alternatives holds at least one transcript, best first. A partial result has exactly one.
	Alternatives []string
	// KeywordText is the transcript of a segment that KeywordRecognizer has just completed, or empty.
	KeywordText string
	// NativeText is the same in StreamConfig.NativeLanguage.
	NativeText string
	// NativePartial is the transcript of the segment in StreamConfig.NativeLanguage that is not complete yet.
	NativePartial string
	// HasSpotterPartial reports that a later result will have a KeywordText or NativeText for the audio so far.
	HasSpotterPartial bool
}

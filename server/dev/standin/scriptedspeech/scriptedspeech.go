// Package scriptedspeech is a recognizer without a model: it answers any sound with a line that it is given.
package scriptedspeech

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"dilo.app/server/dev/standin/voskserver"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

const (
	// minSpeechLevel is an RMS amplitude of -30 dBFS. A turn amplifies quiet speech beyond it.
	minSpeechLevel  = 1000
	wordInterval    = 200 * time.Millisecond
	endpointSilence = 500 * time.Millisecond
)

var cafeScripts = map[language.Code][]string{
	language.English: {
		"i would like a coffee with milk please",
		"a large one with no sugar",
		"it is to go thank you",
		"can i have the bill please",
	},
	language.Spanish: {
		"quisiera un café con leche por favor",
		"uno grande y sin azúcar",
		"es para llevar gracias",
		"la cuenta por favor",
	},
}

// GetCafeScript returns a learner's lines for the café scenario.
func GetCafeScript(lang language.Code) []string {
	return cafeScripts[lang]
}

// NewHandler serves the vosk-server protocol. Each connection that receives sound takes the next of lines,
// cyclically. The line grows by one word per 200 ms, and is final after 500 ms of silence.
func NewHandler(lines []string) http.Handler {
	var takenCount atomic.Int64
	takeLine := func() string {
		return lines[int(takenCount.Add(1)-1)%len(lines)]
	}
	return voskserver.Handler(func(config voskserver.Config) (voskserver.Decoder, error) {
		return decoder{&stream{sampleRate: config.SampleRate, takeLine: takeLine}}, nil
	})
}

// Recognizer answers any sound with the likeliest phrase of its stream: the hint in a call, and the expected text in a
// speaking exercise. It runs in the server, because the vosk-server protocol does not rank phrases.
type Recognizer struct{}

// CheckAvailability implements speech.Recognizer.
func (Recognizer) CheckAvailability(context.Context, language.Code) error {
	return nil
}

// OpenStream implements speech.Recognizer.
func (Recognizer) OpenStream(_ context.Context, config speech.StreamConfig) (speech.Stream, error) {
	line := slices.Concat(config.Keywords, config.PhraseList, GetCafeScript(config.Language))[0]
	return &stream{sampleRate: config.SampleRate, takeLine: func() string { return line }}, nil
}

type stream struct {
	sampleRate int
	takeLine   func() string
	hasStarted bool
	// words is the current line. It is empty before the first sound and after the final result.
	words            []string
	elapsed, silence time.Duration
}

func (s *stream) Recognize(pcm []byte) (speech.Result, error) {
	duration := speech.MeasureDuration(pcm, s.sampleRate)
	s.elapsed += duration
	s.silence += duration
	if speech.MeasureLevel(speech.DecodePCM(pcm)) >= minSpeechLevel {
		s.silence = 0
		if !s.hasStarted {
			s.hasStarted, s.words, s.elapsed = true, strings.Fields(s.takeLine()), duration
		}
	}
	if len(s.words) > 0 && s.silence >= endpointSilence {
		return s.Finish()
	}
	wordCount := min(len(s.words), int(s.elapsed/wordInterval))
	return speech.Result{Alternatives: []string{strings.Join(s.words[:wordCount], " ")}}, nil
}

func (s *stream) Finish() (speech.Result, error) {
	text := strings.Join(s.words, " ")
	s.words = nil
	return speech.Result{IsFinal: true, Alternatives: []string{text}}, nil
}

func (s *stream) Close() {}

// decoder gives the results of a stream in Vosk's JSON format.
type decoder struct {
	*stream
}

func (d decoder) AcceptAudio(pcm []byte) ([]byte, error) {
	return encodeResult(d.Recognize(pcm))
}

func (d decoder) Finish() ([]byte, error) {
	return encodeResult(d.stream.Finish())
}

func encodeResult(result speech.Result, err error) ([]byte, error) {
	if err != nil {
		return nil, err
	}
	if result.IsFinal {
		return json.Marshal(map[string][]map[string]string{"alternatives": {{"text": result.Alternatives[0]}}})
	}
	return json.Marshal(map[string]string{"partial": result.Alternatives[0]})
}

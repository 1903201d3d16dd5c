// Package scriptedspeech is a recognizer without a model: it answers any sound with the next line of a script.
package scriptedspeech

import (
	"encoding/json"
	"net/http"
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
		return &decoder{sampleRate: config.SampleRate, takeLine: takeLine}, nil
	})
}

type decoder struct {
	sampleRate int
	takeLine   func() string
	hasStarted bool
	// words is the current line. It is empty before the first sound and after the final result.
	words            []string
	elapsed, silence time.Duration
}

func (d *decoder) AcceptAudio(pcm []byte) ([]byte, error) {
	duration := speech.MeasureDuration(pcm, d.sampleRate)
	d.elapsed += duration
	d.silence += duration
	if speech.MeasureLevel(speech.DecodePCM(pcm)) >= minSpeechLevel {
		d.silence = 0
		if !d.hasStarted {
			d.hasStarted, d.words, d.elapsed = true, strings.Fields(d.takeLine()), duration
		}
	}
	if len(d.words) > 0 && d.silence >= endpointSilence {
		return d.Finish()
	}
	wordCount := min(len(d.words), int(d.elapsed/wordInterval))
	return json.Marshal(map[string]string{"partial": strings.Join(d.words[:wordCount], " ")})
}

func (d *decoder) Finish() ([]byte, error) {
	text := strings.Join(d.words, " ")
	d.words = nil
	return json.Marshal(map[string][]map[string]string{"alternatives": {{"text": text}}})
}

func (d *decoder) Close() {}

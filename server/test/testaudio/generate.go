// Package testaudio generates and reads 16-bit little-endian mono PCM for tests and benchmarks.
package testaudio

import (
	"math"
	"math/rand/v2"
	"time"

	"dilo.app/server/internal/speech"
)

// GenerateSpeech returns a 150 Hz tone whose loudness rises and falls like five syllables a second.
func GenerateSpeech(duration time.Duration, sampleRate int) []byte {
	return generatePCM(speech.CountSamples(duration, sampleRate), func(index int) float64 {
		seconds := float64(index) / float64(sampleRate)
		envelope := math.Pow(math.Sin(5*math.Pi*seconds), 2)
		return (500 + 8000*envelope) * math.Sin(2*math.Pi*150*seconds)
	})
}

// GenerateSilence returns digital silence.
func GenerateSilence(duration time.Duration, sampleRate int) []byte {
	return make([]byte, speech.CountSamples(duration, sampleRate)*speech.BytesPerSample)
}

// GenerateNoise returns the same white noise on every call. amplitude is its RMS, of at most 32767.
func GenerateNoise(duration time.Duration, sampleRate int, amplitude float64) []byte {
	return AddNoise(GenerateSilence(duration, sampleRate), amplitude)
}

// AddNoise mixes white noise of the given RMS amplitude into pcm.
func AddNoise(pcm []byte, amplitude float64) []byte {
	random := rand.New(rand.NewPCG(1, 1))
	samples := speech.DecodePCM(pcm)
	return generatePCM(len(samples), func(index int) float64 { return samples[index] + amplitude*random.NormFloat64() })
}

// ApplyGain multiplies every sample of pcm by gain.
func ApplyGain(pcm []byte, gain float64) []byte {
	samples := speech.DecodePCM(pcm)
	return generatePCM(len(samples), func(index int) float64 { return samples[index] * gain })
}

func generatePCM(sampleCount int, getSample func(index int) float64) []byte {
	samples := make([]float64, sampleCount)
	for index := range samples {
		samples[index] = getSample(index)
	}
	return speech.EncodePCM(samples)
}

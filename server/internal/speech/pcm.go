package speech

import (
	"encoding/binary"
	"math"
	"time"
)

// BytesPerSample is the sample size of the PCM that a Stream takes.
const BytesPerSample = 2

// DecodePCM returns the samples of 16-bit little-endian PCM, from -32768 to 32767.
func DecodePCM(pcm []byte) []float64 {
	samples := make([]float64, len(pcm)/BytesPerSample)
	for index := range samples {
		samples[index] = float64(int16(binary.LittleEndian.Uint16(pcm[index*BytesPerSample:])))
	}
	return samples
}

// EncodePCM is the inverse of DecodePCM. It clips samples outside the 16-bit range.
func EncodePCM(samples []float64) []byte {
	pcm := make([]byte, 0, len(samples)*BytesPerSample)
	for _, sample := range samples {
		pcm = binary.LittleEndian.AppendUint16(pcm, uint16(int16(min(max(sample, math.MinInt16), math.MaxInt16))))
	}
	return pcm
}

// MeasureDuration returns the playing time of mono PCM.
func MeasureDuration(pcm []byte, sampleRate int) time.Duration {
	return time.Duration(len(pcm)/BytesPerSample) * time.Second / time.Duration(sampleRate)
}

// CountSamples returns the number of samples in duration.
func CountSamples(duration time.Duration, sampleRate int) int {
	return int(duration * time.Duration(sampleRate) / time.Second)
}

// MeasureLevel returns the RMS amplitude of samples without their DC offset.
func MeasureLevel(samples []float64) float64 {
	if len(samples) == 0 {
		return 0
	}
	var sum, squareSum float64
	for _, sample := range samples {
		sum += sample
		squareSum += sample * sample
	}
	mean := sum / float64(len(samples))
	return math.Sqrt(max(0, squareSum/float64(len(samples))-mean*mean))
}

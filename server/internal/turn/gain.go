package turn

import "math"

const (
	// targetPeak is -12 dBFS.
	targetPeak = 8000
	maxGain    = 8
)

// gainControl amplifies quiet audio for the recognizer, because the small Spanish model drops quiet words.
// The gain only falls, so it does not raise the noise in pauses.
type gainControl struct {
	peak float64
}

func (c *gainControl) amplifySamples(samples []float64) []float64 {
	for _, sample := range samples {
		c.peak = max(c.peak, math.Abs(sample))
	}
	gain := max(1, targetPeak/max(c.peak, targetPeak/maxGain))
	amplified := make([]float64, len(samples))
	for index, sample := range samples {
		amplified[index] = sample * gain
	}
	return amplified
}

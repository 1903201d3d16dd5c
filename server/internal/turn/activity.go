package turn

import (
	"math"
	"slices"
	"time"

	"dilo.app/server/internal/speech"
)

const (
	frameDuration = 40 * time.Millisecond
	// historyFrames covers 6 s, which exceeds every silence timeout.
	historyFrames = 150
	// minRunFrames is the shortest sound that counts. A click or a tap is shorter.
	minRunFrames = 2

	// A frame is active above all of: 8 dB over the noise floor, 30 dB under the speech level, and -60 dBFS.
	noiseFloorPercentile  = 10
	noiseFloorRatio       = 2.5
	speechLevelPercentile = 90
	speechLevelRatio      = 1.0 / 32
	minActiveLevel        = 32
	// onsetRatio is 3.5 dB over the noise floor, so that the recognizer also gets speech too quiet to be active.
	onsetRatio = 1.5
)

type frame struct {
	// level is the RMS amplitude without the DC offset.
	level    float64
	isVoiced bool
}

// activityDetector measures speech and silence against the noise floor. It reclassifies its whole history on
// each query, because audio that starts with speech reveals its noise floor only at the first pause.
type activityDetector struct {
	frameSampleCount int
	pendingSamples   []float64
	frames           []frame
}

func newActivityDetector(sampleRate int) *activityDetector {
	return &activityDetector{frameSampleCount: speech.CountSamples(frameDuration, sampleRate)}
}

func (d *activityDetector) addSamples(newSamples []float64) {
	samples := slices.Concat(d.pendingSamples, newSamples)
	for ; len(samples) >= d.frameSampleCount; samples = samples[d.frameSampleCount:] {
		frameSamples := samples[:d.frameSampleCount]
		level := speech.MeasureLevel(frameSamples)
		d.frames = append(d.frames, frame{level: level, isVoiced: level > minActiveLevel && hasPitch(frameSamples)})
	}
	d.pendingSamples = samples
	d.frames = d.frames[max(0, len(d.frames)-historyFrames):]
}

// measureSilence returns the time since the last sound.
func (d *activityDetector) measureSilence() time.Duration {
	threshold := d.computeThreshold(noiseFloorRatio)
	elapsed, _ := d.findLastRun(func(f frame) bool { return f.level > threshold })
	return elapsed
}

// hasRecentVoice reports whether the last period contains a pitched sound, which noise and coughs lack.
func (d *activityDetector) hasRecentVoice(period time.Duration) bool {
	threshold := d.computeThreshold(noiseFloorRatio)
	elapsed, found := d.findLastRun(func(f frame) bool { return f.isVoiced && f.level > threshold })
	return found && elapsed < period
}

// measureVoice returns the total duration of pitched sound in the history.
func (d *activityDetector) measureVoice() (duration time.Duration) {
	threshold := d.computeThreshold(noiseFloorRatio)
	for _, f := range d.frames {
		if f.isVoiced && f.level > threshold {
			duration += frameDuration
		}
	}
	return duration
}

// hasRecentSound reports whether anything in the last period rose above the background noise.
func (d *activityDetector) hasRecentSound(period time.Duration) bool {
	threshold := d.computeThreshold(onsetRatio)
	elapsed, found := d.findLastRun(func(f frame) bool { return f.level > threshold })
	return found && elapsed < period
}

// findLastRun returns the time since the last minRunFrames consecutive matching frames, or the whole history.
func (d *activityDetector) findLastRun(isMatch func(frame) bool) (elapsed time.Duration, found bool) {
	runLength, runEnd := 0, 0
	for index, candidate := range d.frames {
		if !isMatch(candidate) {
			runLength = 0
		} else if runLength++; runLength >= minRunFrames {
			runEnd = index + 1
		}
	}
	return time.Duration(len(d.frames)-runEnd) * frameDuration, runEnd > 0
}

func (d *activityDetector) computeThreshold(minNoiseRatio float64) float64 {
	if len(d.frames) == 0 {
		return math.Inf(1)
	}
	levels := make([]float64, len(d.frames))
	for index, f := range d.frames {
		levels[index] = f.level
	}
	slices.Sort(levels)
	noiseFloor := levels[len(levels)*noiseFloorPercentile/100]
	speechLevel := levels[len(levels)*speechLevelPercentile/100]
	return max(noiseFloor*minNoiseRatio, speechLevel*speechLevelRatio, minActiveLevel)
}

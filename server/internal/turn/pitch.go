package turn

const (
	// A 40 ms frame is downsampled to 160 samples (4 kHz), where lags of 8 to 60 are pitches of 500 to 67 Hz.
	downsampledLength = 160
	minPitchLag       = 8
	maxPitchLag       = 60
	maxAperiodicity   = 0.35
)

// hasPitch reports whether one frame is periodic, by the cumulative mean normalized difference of
// the YIN estimator (de Cheveigné and Kawahara, 2002).
func hasPitch(frameSamples []float64) bool {
	samples := downsampleFrame(frameSamples)
	differenceSum := 0.0
	for lag := 1; lag <= maxPitchLag; lag++ {
		difference := 0.0
		for index := range downsampledLength - maxPitchLag {
			delta := samples[index] - samples[index+lag]
			difference += delta * delta
		}
		differenceSum += difference
		if lag >= minPitchLag && difference*float64(lag) < maxAperiodicity*differenceSum {
			return true
		}
	}
	return false
}

func downsampleFrame(frameSamples []float64) (samples [downsampledLength]float64) {
	for index := range samples {
		group := frameSamples[index*len(frameSamples)/downsampledLength : (index+1)*len(frameSamples)/downsampledLength]
		for _, sample := range group {
			samples[index] += sample
		}
		samples[index] /= float64(len(group))
	}
	return samples
}

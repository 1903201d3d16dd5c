package turn_test

import (
	"bytes"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/turn"
	"dilo.app/server/test/testaudio"
)

func TestSilenceTimeoutDependsOnTheLevel(t *testing.T) {
	for level, expectedSeconds := range map[language.Level]float64{"A2": 1.6, "B1": 1.2, "C2": 0.9} {
		t.Run(string(level), func(t *testing.T) {
			current := openFakeTurn(t, level)
			current.sendSpeech("a coffee please", time.Second)

			assert.InDelta(t, expectedSeconds, current.sendSilence(5*time.Second).Seconds(), frameDuration.Seconds())
		})
	}
}

func TestSilenceTimeoutIsTheSameAtAnySampleRate(t *testing.T) {
	for _, sampleRate := range []int{22050, 44100, 48000} {
		current := openFakeTurn(t, "A1")
		current.resumeInput(turn.Input{SampleRate: sampleRate})
		current.sendSpeech("yes", time.Second)

		assert.Equal(t, 1600*time.Millisecond, current.sendSilence(5*time.Second), "sample rate %d", sampleRate)
	}
}

func TestAFunctionWordOrFillerExtendsTheSilenceTimeout(t *testing.T) {
	for _, lastSegment := range []string{"with", "and", "and the", "um"} {
		t.Run(lastSegment, func(t *testing.T) {
			current := openFakeTurn(t, "C1")
			current.sendSegment("a coffee")
			current.sendSegment(lastSegment)

			assert.Equal(t, 3*time.Second, current.sendSilence(5*time.Second))
		})
	}
}

func TestSteadyNoiseCountsAsSilence(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSilence(200 * time.Millisecond)
	current.recognizer.partial = "yes"
	current.sendAudio(testaudio.AddNoise(testaudio.GenerateSpeech(time.Second, defaultSampleRate), 500))

	noiseDuration := current.sendAudio(testaudio.GenerateNoise(5*time.Second, defaultSampleRate, 500))

	assert.Equal(t, 1600*time.Millisecond, noiseDuration)
}

func TestIrregularNoiseEndsTheTurnOnceTheTranscriptStopsGrowing(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSegment("a coffee please")
	burst := slices.Concat(testaudio.GenerateNoise(500*time.Millisecond, defaultSampleRate, 3000), testaudio.GenerateSilence(500*time.Millisecond, defaultSampleRate))

	assert.Equal(t, 5*time.Second, current.sendAudio(bytes.Repeat(burst, 20)))
}

func TestNewWordsKeepATurnOpenWhenSpeechIsBarelyLouderThanTheNoise(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendAudio(testaudio.GenerateNoise(time.Second, defaultSampleRate, 600))

	for _, partial := range []string{"i would like", "i would like one", "i would like one large", "i would like one large tea"} {
		current.recognizer.partial = partial
		current.sendAudio(testaudio.GenerateNoise(800*time.Millisecond, defaultSampleRate, 1000))
	}

	assert.False(t, current.lastUpdate.IsEnded)
}

func TestSilenceWithoutSpeechNeverEndsATurn(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSilence(70 * time.Second)

	assert.Zero(t, current.lastUpdate)
}

func TestWordsRecognizedInACoughMakeNoTurnAndUseNoTerm(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSilence(5 * time.Second)

	current.recognizer.partial = "bill"
	current.sendAudio(testaudio.GenerateNoise(500*time.Millisecond, defaultSampleRate, 8000))
	current.recognizer.finalAlternatives = []string{"hi", "bill"}
	current.sendSilence(10 * time.Second)

	assert.Zero(t, current.lastUpdate)
	assert.Empty(t, current.usedTerms)
}

func TestAFillerAloneMakesNoTurn(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSegment("um")
	current.sendSilence(10 * time.Second)

	assert.Zero(t, current.lastUpdate)
}

func TestSilenceDoesNotEndAManualTurn(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.resumeInput(turn.Input{SampleRate: defaultSampleRate, IsManual: true})
	current.sendSegment("a coffee please")

	current.sendSilence(30 * time.Second)

	assert.False(t, current.lastUpdate.IsEnded)
}

func TestATurnEndsSixtySecondsAfterItsFirstSpeech(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.resumeInput(turn.Input{SampleRate: defaultSampleRate, IsManual: true})
	current.sendSilence(15 * time.Second)
	current.sendSegment("well")

	assert.Equal(t, time.Minute, current.sendSpeech("it is a long story", 70*time.Second))
}

func TestAFullyTranscribedTurnEndsWithoutAnotherRequestToTheRecognizer(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSegment("a coffee please")
	current.sendSilence(time.Second)
	current.recognizer.err = assert.AnError

	_, err := current.Finish()

	assert.NoError(t, err)
}

func TestTheEndOfATurnCollectsAPendingKeywordResult(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSegment("an or range jews")
	current.recognizer.keywordText, current.recognizer.hasSpotterPartial = "an orange juice", true

	current.sendSilence(2 * time.Second)

	assert.Equal(t, []string{"orange juice"}, current.usedTerms)
}

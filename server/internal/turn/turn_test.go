package turn_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/turn"
	"dilo.app/server/test/testaudio"
)

func TestOnlyANewTranscriptIsMarkedAsChanged(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSegment("hello")
	assert.True(t, current.lastUpdate.IsTranscriptChanged)

	current.sendSilence(frameDuration)
	assert.False(t, current.lastUpdate.IsTranscriptChanged)
}

func TestAnEndedTurnHasItsLeadingAlternatives(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSegment("hello")
	current.sendSegment("she go", "she goes", "we go", "he go")

	current.recordUpdate(current.Finish())

	assert.Equal(t, []string{"hello she go", "hello she goes", "hello we go"}, current.lastUpdate.Alternatives)
}

func TestFinishWithoutSpeechEndsAnEmptyTurn(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.recordUpdate(current.Finish())

	assert.Equal(t, turn.Update{IsEnded: true}, current.lastUpdate)
}

func TestResumeAtAnotherSampleRateKeepsTheTranscript(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSpeech("a coffee", time.Second)
	current.recordUpdate(current.Pause())

	current.resumeInput(turn.Input{SampleRate: 48000})
	current.sendSpeech("please", time.Second)

	assert.Equal(t, "a coffee please", current.lastUpdate.Transcript)
	assert.Equal(t, []int{16000, 48000}, current.recognizer.sampleRates)
}

func TestResumeRestartsTheSilenceTimeout(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSpeech("a coffee", time.Second)
	current.sendSilence(time.Second)
	current.recordUpdate(current.Pause())

	current.resumeInput(turn.Input{SampleRate: defaultSampleRate})

	assert.Equal(t, 1600*time.Millisecond, current.sendSilence(5*time.Second))
}

func TestAudioIsDroppedWhilePaused(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.recordUpdate(current.Pause())

	current.sendSpeech("would you like milk", time.Second)

	assert.Zero(t, current.lastUpdate)
	assert.Empty(t, current.usedTerms)
}

func TestNoStreamStaysOpenAfterTheTurnEnds(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.resumeInput(turn.Input{SampleRate: 44100})

	current.recordUpdate(current.Finish())
	current.resumeInput(turn.Input{SampleRate: 44100})

	assert.Zero(t, current.recognizer.openStreamCount)
}

func TestARecognizerFailureKeepsTheTranscript(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSpeech("a coffee", time.Second)
	current.recognizer.err = assert.AnError

	update, err := current.ProcessAudio([]byte{0, 0})

	assert.ErrorIs(t, err, assert.AnError)
	assert.Equal(t, "a coffee", update.Transcript)
}

func TestASampleRateOutsideTheValidRangeIsRefused(t *testing.T) {
	for _, sampleRate := range []int{-1, 0, 1, 15999, 48001} {
		_, err := openFakeTurn(t, "A1").Resume(t.Context(), turn.Input{SampleRate: sampleRate})

		assert.ErrorIs(t, err, turn.ErrInvalidAudio, "sample rate %d", sampleRate)
	}
}

func TestAFrameOfOddLengthIsRefused(t *testing.T) {
	_, err := openFakeTurn(t, "A1").ProcessAudio([]byte{0, 0, 0})

	assert.ErrorIs(t, err, turn.ErrInvalidAudio)
}

func TestRecognizerGetsOnlyThePreRollOfTheSilenceBeforeSpeech(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendAudio(testaudio.GenerateNoise(10*time.Second, defaultSampleRate, 100))
	current.sendSpeech("a coffee", time.Second)

	assert.Equal(t, len(testaudio.GenerateSilence(1500*time.Millisecond, defaultSampleRate)), current.recognizer.receivedByteCount)
}

func TestSpeechWithoutWordsEndsTheTurnAsUnrecognized(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSpeech("", time.Second)
	current.sendSilence(4 * time.Second)

	assert.Equal(t, turn.Update{IsEnded: true, IsUnrecognized: true}, current.lastUpdate)
}

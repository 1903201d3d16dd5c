package turn_test

import (
	"context"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/turn"
	"dilo.app/server/test/testaudio"
)

const (
	defaultSampleRate = 16000
	frameDuration     = 100 * time.Millisecond
)

// fakeRecognizer is its own stream. It repeats partial until a test sets finalAlternatives.
type fakeRecognizer struct {
	partial           string
	finalAlternatives []string
	keywordText       string
	receivedByteCount int
	err               error
	sampleRates       []int
	openStreamCount   int
}

func (fake *fakeRecognizer) CheckAvailability(context.Context, language.Code) error {
	return fake.err
}

func (fake *fakeRecognizer) OpenStream(_ context.Context, config speech.StreamConfig) (speech.Stream, error) {
	fake.sampleRates = append(fake.sampleRates, config.SampleRate)
	fake.openStreamCount++
	return fake, nil
}

func (fake *fakeRecognizer) Recognize(pcm []byte) (speech.Result, error) {
	fake.receivedByteCount += len(pcm)
	if fake.finalAlternatives != nil {
		return fake.Finish()
	}
	return speech.Result{Alternatives: []string{fake.partial}}, fake.err
}

func (fake *fakeRecognizer) Finish() (speech.Result, error) {
	result := speech.Result{IsFinal: true, Alternatives: fake.finalAlternatives, KeywordText: fake.keywordText}
	if result.Alternatives == nil {
		result.Alternatives = []string{fake.partial}
	}
	fake.partial, fake.finalAlternatives = "", nil
	return result, fake.err
}

func (fake *fakeRecognizer) Close() {
	fake.openStreamCount--
}

// testTurn drives a Turn and accumulates its updates.
type testTurn struct {
	*turn.Turn
	t          *testing.T
	recognizer *fakeRecognizer
	sampleRate int
	lastUpdate turn.Update
	usedTerms  []string
}

func openTurn(t *testing.T, config turn.Config, terms ...string) *testTurn {
	var matcherTerms []detection.Term
	for _, term := range terms {
		matcherTerms = append(matcherTerms, detection.Term{ID: term, Text: term})
	}
	config.Matcher, config.Options = detection.NewMatcher(config.Language, matcherTerms), turn.DefaultOptions()
	current := &testTurn{Turn: turn.New(config), t: t}
	t.Cleanup(current.Close)
	current.resumeInput(turn.Input{SampleRate: defaultSampleRate})
	return current
}

// openFakeTurn opens an English turn whose suggested words are "milk", "bill" and "orange juice".
func openFakeTurn(t *testing.T, level language.Level, expectedPhrases ...string) *testTurn {
	recognizer := &fakeRecognizer{}
	config := turn.Config{Recognizer: recognizer, Language: language.English, Level: level, ExpectedPhrases: expectedPhrases}
	current := openTurn(t, config, "milk", "bill", "orange juice")
	current.recognizer = recognizer
	return current
}

func (current *testTurn) recordUpdate(update turn.Update, err error) {
	require.NoError(current.t, err)
	current.lastUpdate = update
	for _, match := range update.Matches {
		current.usedTerms = append(current.usedTerms, match.TermID)
	}
}

func (current *testTurn) resumeInput(input turn.Input) {
	current.sampleRate = input.SampleRate
	current.recordUpdate(current.Resume(current.t.Context(), input))
}

// sendAudio returns the duration that was sent before pcm or the turn ended.
func (current *testTurn) sendAudio(pcm []byte) (sentDuration time.Duration) {
	for frame := range slices.Chunk(pcm, speech.CountSamples(frameDuration, current.sampleRate)*speech.BytesPerSample) {
		if current.lastUpdate.IsEnded {
			break
		}
		current.recordUpdate(current.ProcessAudio(frame))
		sentDuration += speech.MeasureDuration(frame, current.sampleRate)
	}
	return sentDuration
}

func (current *testTurn) sendSilence(duration time.Duration) time.Duration {
	return current.sendAudio(testaudio.GenerateSilence(duration, current.sampleRate))
}

func (current *testTurn) sendSpeech(partial string, duration time.Duration) time.Duration {
	current.recognizer.partial = partial
	return current.sendAudio(testaudio.GenerateSpeech(duration, current.sampleRate))
}

// sendSegment sends 1 s of speech whose last frame gets a final result.
func (current *testTurn) sendSegment(alternatives ...string) {
	current.sendSpeech("", time.Second-frameDuration)
	current.recognizer.finalAlternatives = alternatives
	current.sendSpeech("", frameDuration)
}

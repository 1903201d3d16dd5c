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
	hasSpotterPartial bool
	receivedByteCount int
	err               error
	sampleRates       []int
	openStreamCount   int
}

func (r *fakeRecognizer) CheckAvailability(context.Context, language.Code) error {
	return r.err
}

func (r *fakeRecognizer) OpenStream(_ context.Context, config speech.StreamConfig) (speech.Stream, error) {
	r.sampleRates = append(r.sampleRates, config.SampleRate)
	r.openStreamCount++
	return r, nil
}

func (r *fakeRecognizer) Recognize(pcm []byte) (speech.Result, error) {
	r.receivedByteCount += len(pcm)
	if r.finalAlternatives != nil {
		return r.Finish()
	}
	return speech.Result{Alternatives: []string{r.partial}, HasSpotterPartial: r.hasSpotterPartial}, r.err
}

func (r *fakeRecognizer) Finish() (speech.Result, error) {
	result := speech.Result{IsFinal: true, Alternatives: r.finalAlternatives, KeywordText: r.keywordText}
	if result.Alternatives == nil {
		result.Alternatives = []string{r.partial}
	}
	r.partial, r.finalAlternatives = "", nil
	return result, r.err
}

func (r *fakeRecognizer) Close() {
	r.openStreamCount--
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

func (tu *testTurn) recordUpdate(update turn.Update, err error) {
	require.NoError(tu.t, err)
	tu.lastUpdate = update
	for _, match := range update.Matches {
		tu.usedTerms = append(tu.usedTerms, match.TermID)
	}
}

func (tu *testTurn) resumeInput(input turn.Input) {
	tu.sampleRate = input.SampleRate
	tu.recordUpdate(tu.Resume(tu.t.Context(), input))
}

// sendAudio returns the duration that was sent before pcm or the turn ended.
func (tu *testTurn) sendAudio(pcm []byte) (sentDuration time.Duration) {
	for frame := range slices.Chunk(pcm, speech.CountSamples(frameDuration, tu.sampleRate)*speech.BytesPerSample) {
		if tu.lastUpdate.IsEnded {
			break
		}
		tu.recordUpdate(tu.ProcessAudio(frame))
		sentDuration += speech.MeasureDuration(frame, tu.sampleRate)
	}
	return sentDuration
}

func (tu *testTurn) sendSilence(duration time.Duration) time.Duration {
	return tu.sendAudio(testaudio.GenerateSilence(duration, tu.sampleRate))
}

func (tu *testTurn) sendSpeech(partial string, duration time.Duration) time.Duration {
	tu.recognizer.partial = partial
	return tu.sendAudio(testaudio.GenerateSpeech(duration, tu.sampleRate))
}

// sendSegment sends 1 s of speech whose last frame gets a final result.
func (tu *testTurn) sendSegment(alternatives ...string) {
	tu.sendSpeech("", time.Second-frameDuration)
	tu.recognizer.finalAlternatives = alternatives
	tu.sendSpeech("", frameDuration)
}

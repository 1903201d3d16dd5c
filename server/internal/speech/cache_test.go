package speech_test

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

// slowSynthesizer returns its arguments as the audio, after one second of the fake clock.
type slowSynthesizer struct {
	callCount atomic.Int32
	err       error
}

func (s *slowSynthesizer) Synthesize(ctx context.Context, lang language.Code, text string) ([]byte, error) {
	s.callCount.Add(1)
	select {
	case <-time.After(time.Second):
		return []byte(string(lang) + " " + text), s.err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func runCacheTest(t *testing.T, test func(t *testing.T, cache speech.Synthesizer, source *slowSynthesizer)) {
	synctest.Test(t, func(t *testing.T) {
		source := &slowSynthesizer{}
		test(t, speech.NewCachingSynthesizer(source), source)
	})
}

func requireAudio(t *testing.T, synthesizer speech.Synthesizer, lang language.Code, text string) string {
	wav, err := synthesizer.Synthesize(t.Context(), lang, text)
	require.NoError(t, err)
	return string(wav)
}

func startSynthesis(ctx context.Context, synthesizer speech.Synthesizer, text string) {
	go func() { _, _ = synthesizer.Synthesize(ctx, language.English, text) }()
	synctest.Wait()
}

func TestCacheSynthesizesARepeatedTextOnce(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache speech.Synthesizer, source *slowSynthesizer) {
		requireAudio(t, cache, language.English, "No.")
		requireAudio(t, cache, language.English, "No.")

		assert.EqualValues(t, 1, source.callCount.Load())
	})
}

func TestCacheSeparatesLanguages(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache speech.Synthesizer, _ *slowSynthesizer) {
		requireAudio(t, cache, language.English, "No.")

		assert.Equal(t, "es No.", requireAudio(t, cache, language.Spanish, "No."))
	})
}

func TestCacheDoesNotKeepAFailure(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache speech.Synthesizer, source *slowSynthesizer) {
		source.err = assert.AnError
		_, err := cache.Synthesize(t.Context(), language.English, "No.")
		require.ErrorIs(t, err, assert.AnError)

		source.err = nil

		assert.Equal(t, "en No.", requireAudio(t, cache, language.English, "No."))
	})
}

func TestCacheSharesARunningSynthesis(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache speech.Synthesizer, source *slowSynthesizer) {
		startSynthesis(t.Context(), cache, "No.")

		requireAudio(t, cache, language.English, "No.")

		assert.EqualValues(t, 1, source.callCount.Load())
	})
}

func TestCacheRepeatsASharedSynthesisThatAnotherCallerAborted(t *testing.T) {
	runCacheTest(t, func(t *testing.T, cache speech.Synthesizer, _ *slowSynthesizer) {
		ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
		defer cancel()
		startSynthesis(ctx, cache, "No.")

		assert.Equal(t, "en No.", requireAudio(t, cache, language.English, "No."))
	})
}

package speech_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

// recognizeWithSpotter sends one frame, whose primary result is the partial transcript "a lay of".
func recognizeWithSpotter(t *testing.T, spotter fakeVoskServer) speech.Result {
	recognizer := speech.KeywordRecognizer{
		Recognizer: startFakeVoskServer(t, `{"partial": "a lay of"}`).recognizer,
		Spotter:    spotter.recognizer,
		Logger:     slog.New(slog.DiscardHandler),
	}
	config := speech.StreamConfig{Language: language.English, SampleRate: 16000, Keywords: []string{"layover"}}
	stream, err := recognizer.OpenStream(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(stream.Close)
	result, err := stream.Recognize([]byte("pcm!"))
	require.NoError(t, err)
	return result
}

func TestSpotterGetsTheKeywordsAmongCommonWords(t *testing.T) {
	spotter := startFakeVoskServer(t, `{"partial": ""}`)

	recognizeWithSpotter(t, spotter)

	assert.Regexp(t, `"phrase_list":\["\[unk\]",.*"layover",.*"the",`, <-spotter.messages)
}

func TestFinalSpotterResultAccompaniesThePrimaryResult(t *testing.T) {
	result := recognizeWithSpotter(t, startFakeVoskServer(t, `{"alternatives": [{"text": "a layover"}]}`))

	assert.Equal(t, speech.Result{Alternatives: []string{"a lay of"}, KeywordText: "a layover"}, result)
}

func TestPartialSpotterResultIsIgnored(t *testing.T) {
	result := recognizeWithSpotter(t, startFakeVoskServer(t, `{"partial": "a layover"}`))

	assert.Empty(t, result.KeywordText)
}

func TestPartialSpotterResultIsAnnounced(t *testing.T) {
	result := recognizeWithSpotter(t, startFakeVoskServer(t, `{"partial": "a layover"}`))

	assert.True(t, result.HasSpotterPartial)
}

func TestStreamWorksWhileTheSpotterIsUnavailable(t *testing.T) {
	spotter := startFakeVoskServer(t)
	spotter.Close()

	result := recognizeWithSpotter(t, spotter)

	assert.Equal(t, []string{"a lay of"}, result.Alternatives)
}

func TestStreamContinuesAfterTheSpotterFails(t *testing.T) {
	result := recognizeWithSpotter(t, startFakeVoskServer(t, "not JSON"))

	assert.Equal(t, []string{"a lay of"}, result.Alternatives)
}

package devspeech

import (
	"os/exec"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
	"dilo.app/server/test/testaudio"
)

const sampleRate = 16000

var utteranceAudio = slices.Concat(testaudio.GenerateSpeech(400*time.Millisecond, sampleRate), testaudio.GenerateSilence(time.Second, sampleRate))

func startScriptedRecognizer(t *testing.T) speech.Recognizer {
	t.Setenv(modelDirectoryVariable, t.TempDir()+"/missing")
	url, stop, err := StartRecognizer(language.Spanish)
	require.NoError(t, err)
	t.Cleanup(stop)
	return speech.NewVoskRecognizer(map[language.Code]string{language.Spanish: url})
}

// transcribeAudio returns the non-empty results of one stream, in 200 ms frames.
func transcribeAudio(t *testing.T, recognizer speech.Recognizer, pcm []byte) []string {
	stream, err := recognizer.OpenStream(t.Context(), speech.StreamConfig{Language: language.Spanish, SampleRate: sampleRate})
	require.NoError(t, err)
	defer stream.Close()
	var transcripts []string
	for frame := range slices.Chunk(pcm, 6400) {
		result, err := stream.Recognize(frame)
		require.NoError(t, err)
		if result.Alternatives[0] != "" {
			transcripts = append(transcripts, result.Alternatives[0])
		}
	}
	return transcripts
}

func TestWithoutVoskTheScriptIsRecognizedWordByWord(t *testing.T) {
	transcripts := transcribeAudio(t, startScriptedRecognizer(t), utteranceAudio)

	assert.Equal(t, []string{
		"quisiera", "quisiera un", "quisiera un café", "quisiera un café con", "quisiera un café con leche por favor",
	}, transcripts)
}

func TestOnlyAStreamWithSoundAdvancesTheScript(t *testing.T) {
	recognizer := startScriptedRecognizer(t)
	transcribeAudio(t, recognizer, utteranceAudio)
	transcribeAudio(t, recognizer, testaudio.GenerateSilence(time.Second, sampleRate))

	assert.Contains(t, transcribeAudio(t, recognizer, utteranceAudio), "uno grande y sin azúcar")
}

func TestAMissingVoskLibraryNamesItsVariable(t *testing.T) {
	t.Setenv(libraryPathVariable, t.TempDir()+"/libvosk.so")
	t.Setenv(modelDirectoryVariable, t.TempDir())

	_, _, err := StartRecognizer(language.English)

	assert.ErrorContains(t, err, "VOSK_LIBRARY_PATH")
}

func TestWithoutASynthesisProgramThereIsNoAudio(t *testing.T) {
	t.Setenv("PATH", t.TempDir())
	tutorSynthesizer, _ := NewSynthesizers(nil)

	_, err := tutorSynthesizer.Synthesize(t.Context(), language.Spanish, "Hola.")

	assert.ErrorIs(t, err, exec.ErrNotFound)
}

func TestAConfiguredCommandOverridesTheInstalledPrograms(t *testing.T) {
	tutorSynthesizer, _ := NewSynthesizers(map[language.Code]string{language.Spanish: "false"})

	_, err := tutorSynthesizer.Synthesize(t.Context(), language.Spanish, "Hola.")

	assert.ErrorContains(t, err, "run false")
}

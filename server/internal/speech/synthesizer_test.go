package speech_test

import (
	"context"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
	"dilo.app/server/test/testspeech"
)

// copyCommand writes its standard input to the output file.
const copyCommand = "dd of={output}"

var fakeWAV = "RIFF" + strings.Repeat(".", 50)

func synthesizeEnglish(ctx context.Context, command, text string) ([]byte, error) {
	synthesizer := speech.NewCommandSynthesizer(map[language.Code]string{language.English: command})
	return synthesizer.Synthesize(ctx, language.English, text)
}

func TestTextReachesTheProgramUninterpreted(t *testing.T) {
	text := fakeWAV + ` --help "$HOME"; {output}`

	wav, err := synthesizeEnglish(t.Context(), copyCommand, text)

	require.NoError(t, err)
	assert.Equal(t, text+"\n", string(wav))
}

func TestSynthesisLeavesNoTemporaryFile(t *testing.T) {
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	_, err := synthesizeEnglish(t.Context(), copyCommand, fakeWAV)

	require.NoError(t, err)
	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestSynthesisErrorsNameTheirCause(t *testing.T) {
	for _, testCase := range []struct{ command, text, expected string }{
		{"false", "Hello", "run false: exit status 1"},
		{"true", "Hello", "read {output} file of true"},
		{copyCommand, "Hello", "6 bytes that are not WAV audio"},
		{copyCommand, " ", "text to synthesize is empty"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			_, err := synthesizeEnglish(t.Context(), testCase.command, testCase.text)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestSynthesisStopsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := synthesizeEnglish(ctx, copyCommand, fakeWAV)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestAnInvalidLanguageCodeIsRefused(t *testing.T) {
	_, err := speech.NewCommandSynthesizer(nil).Synthesize(t.Context(), "--help", "Hello")

	assert.EqualError(t, err, `language "--help" is not an ISO 639 code`)
}

func TestALanguageWithoutACommandUsesEspeak(t *testing.T) {
	if _, err := exec.LookPath("espeak-ng"); err != nil {
		testspeech.SkipOutsideCI(t, "espeak-ng is not installed")
	}

	wav, err := speech.NewCommandSynthesizer(nil).Synthesize(t.Context(), "de", "Guten Morgen")

	require.NoError(t, err)
	assert.Greater(t, len(wav), 10_000)
}

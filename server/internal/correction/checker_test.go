package correction

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
)

func assertNotCorrected(t *testing.T, checker *Checker, code language.Code, text string) {
	t.Helper()
	correction, found := checker.Check(code, text, nil)
	assert.False(t, found, "%q was corrected to %q", text, correction.CorrectedText)
}

func TestCorrectedText(t *testing.T) {
	checker := createChecker(t)
	for _, test := range []struct {
		name           string
		code           language.Code
		text, expected string
	}{
		{"fixes every mistake", language.English, "She have two brother.", "She has two brothers."},
		{"keeps names and punctuation", language.English, "Well, Ana, he don't know!", "Well, Ana, he doesn't know!"},
		{"accepts a curly apostrophe", language.English, "He don’t know.", "He doesn't know."},
		{"accepts run-together sentences", language.English, "hello i have twenty years", "hello i am twenty years old"},
		{"restores missing accents", language.Spanish, "Tambien soy cansado.", "También estoy cansado."},
		{"capitalizes after an opening mark", language.Spanish, "¿Eres cansada?", "¿Estás cansada?"},
		{"propagates agreement", language.Spanish, "El casa es bonito.", "La casa es bonita."},
	} {
		t.Run(test.name, func(t *testing.T) {
			correction, _ := checker.Check(test.code, test.text, nil)

			assert.Equal(t, test.expected, correction.CorrectedText)
		})
	}
}

func TestCorrectionOmitsSurroundingCorrectSentences(t *testing.T) {
	correction, _ := createChecker(t).Check(language.English, "Hello. I am agree. Thank you.", nil)

	assert.Equal(t, "I am agree.", correction.OriginalText)
	assert.Equal(t, "I agree.", correction.CorrectedText)
}

func TestRepeatedMistakeIsExplainedOnce(t *testing.T) {
	correction, _ := createChecker(t).Check(language.English, "I goed out and buyed bread.", nil)

	assert.Equal(t, "Este verbo tiene una forma especial en pasado.", correction.Explanation)
}

func TestMissingAccentsAloneAreNotCorrected(t *testing.T) {
	assertNotCorrected(t, createChecker(t), language.Spanish, "el esta aqui y tu estas en el cafe")
}

func TestTextWithoutWordsIsNotCorrected(t *testing.T) {
	checker := createChecker(t)
	for _, text := range []string{"", " \n", "¿?", "🙂", "\xff"} {
		assertNotCorrected(t, checker, language.Spanish, text)
	}
}

func TestSpokenTextIsCorrectedOnlyWhenLeadingAlternativesAgree(t *testing.T) {
	const transcript = "she work in a bank"
	checker := createChecker(t)
	for _, test := range []struct {
		name              string
		otherAlternatives []string
		isCorrected       bool
	}{
		{"only alternative", nil, true},
		{"same mistake in all", []string{"she work in the bank", "and she work in a bank"}, true},
		{"one is correct", []string{"she works in a bank"}, false},
		{"different mistake", []string{"she walk in a bank"}, false},
		{"fourth is ignored", []string{"she work in a tank", "she work in a band", "she works in a bank"}, true},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, found := checker.Check(language.English, transcript, append([]string{transcript}, test.otherAlternatives...))

			assert.Equal(t, test.isCorrected, found)
		})
	}
}

func TestCorrectSpeechClipTranscriptsAreNotCorrected(t *testing.T) {
	// This transcript has a real mistake, "he want".
	const ungrammaticalClip = "en/so_008110247.flac"
	directory := os.Getenv("SPEECH_CLIP_DIRECTORY")
	if directory == "" {
		t.Skip("SPEECH_CLIP_DIRECTORY is not set")
	}
	manifest, err := os.ReadFile(filepath.Join(directory, "manifest.tsv"))
	require.NoError(t, err)
	rows := strings.Split(strings.TrimSpace(string(manifest)), "\n")[1:]
	require.NotEmpty(t, rows)
	checker := createChecker(t)

	for _, row := range rows {
		columns := strings.Split(row, "\t")
		fileName, setName, transcript := columns[0], columns[1], columns[2]
		if fileName != ungrammaticalClip {
			assertNotCorrected(t, checker, language.Code(setName[:2]), transcript)
		}
	}
}

// The model-written sentences in testdata are correct but resemble mistakes.
func TestSentencesThatResembleMistakesAreNotCorrected(t *testing.T) {
	checker := createChecker(t)
	for code := range checker.rewrites {
		sentences, err := os.ReadFile("testdata/correct-" + string(code) + ".txt")
		require.NoError(t, err)

		for text := range strings.Lines(string(sentences)) {
			assertNotCorrected(t, checker, code, text)
		}
	}
}

func TestBuiltInExamplesAreNotCorrected(t *testing.T) {
	catalog, err := content.Load()
	require.NoError(t, err)
	checker := createChecker(t)

	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			assertNotCorrected(t, checker, word.Lang, word.Example)
		}
	}
}

func BenchmarkCheck(b *testing.B) {
	checker := createChecker(b)
	for b.Loop() {
		checker.Check(language.Spanish, "Hola, yo soy veinte años y me gusta los perros de mi hermana.", nil)
	}
}

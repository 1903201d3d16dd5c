package turn_test

import (
	"log/slog"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/turn"
	"dilo.app/server/test/testaudio"
	"dilo.app/server/test/testspeech"
)

func openVoskTurn(t *testing.T, lang language.Code, terms ...string) *testTurn {
	vosk := speech.NewVoskRecognizer(map[language.Code]string{lang: testspeech.StartVosk(t, lang)})
	recognizer := speech.KeywordRecognizer{Recognizer: vosk, Spotter: vosk, Logger: slog.Default()}
	return openTurn(t, turn.Config{Recognizer: recognizer, Language: lang, Level: "B1"}, terms...)
}

func TestVoskDetectsOnlyTheSpokenTerms(t *testing.T) {
	for _, testCase := range []struct {
		lang             language.Code
		clip, distractor string
		expected         []string
	}{
		{language.English, "en-cafe-order.wav", "sugar", []string{"I would like", "milk"}},
		{language.English, "en-airport.wav", "passport", []string{"boarding pass", "suitcase"}},
		{language.Spanish, "es-cafe-bill.wav", "la leche", []string{"el azúcar", "la cuenta"}},
		{language.Spanish, "es-airport.wav", "el barco", []string{"la tarjeta de embarque", "la maleta"}},
	} {
		t.Run(testCase.clip, func(t *testing.T) {
			current := openVoskTurn(t, testCase.lang, append(testCase.expected, testCase.distractor)...)

			current.sendAudio(testspeech.ReadFixture(t, testCase.clip))
			current.sendSilence(2 * time.Second)

			assert.ElementsMatch(t, testCase.expected, current.usedTerms)
		})
	}
}

func TestVoskKeepsAnIncompleteSentenceAndItsContinuationInOneTurn(t *testing.T) {
	for lang, expected := range map[language.Code]string{
		language.Spanish: "quiero un café con leche por favor",
		language.English: "i would like some orange juice please",
	} {
		t.Run(string(lang), func(t *testing.T) {
			current := openVoskTurn(t, lang)

			current.sendAudio(testspeech.ReadFixture(t, string(lang)+"-incomplete.wav"))
			current.sendSilence(2 * time.Second)
			current.sendAudio(testspeech.ReadFixture(t, string(lang)+"-continuation.wav"))
			current.sendSilence(2 * time.Second)

			assert.Equal(t, expected, current.lastUpdate.Transcript)
			assert.True(t, current.lastUpdate.IsEnded)
		})
	}
}

func TestVoskCompletesATurnInPoorConditions(t *testing.T) {
	for name, degradeAudio := range map[string]func([]byte) []byte{
		"quiet speaker": func(pcm []byte) []byte { return testaudio.AddNoise(testaudio.ApplyGain(pcm, 0.03), 5) },
		"steady noise":  func(pcm []byte) []byte { return testaudio.AddNoise(pcm, 400) },
	} {
		t.Run(name, func(t *testing.T) {
			current := openVoskTurn(t, language.Spanish, "la leche")
			pcm := slices.Concat(testspeech.ReadFixture(t, "es-cafe-order.wav"), testaudio.GenerateSilence(1500*time.Millisecond, defaultSampleRate))

			current.sendAudio(degradeAudio(pcm))

			assert.Equal(t, []string{"la leche"}, current.usedTerms)
			assert.True(t, current.lastUpdate.IsEnded)
		})
	}
}

func TestVoskFindsNoSpeechInNoise(t *testing.T) {
	for _, lang := range []language.Code{language.English, language.Spanish} {
		t.Run(string(lang), func(t *testing.T) {
			current := openVoskTurn(t, lang, "hi", "fresh", "fiesta")

			for _, duration := range []time.Duration{150 * time.Millisecond, 400 * time.Millisecond, 3 * time.Second} {
				current.sendSilence(time.Second)
				current.sendAudio(testaudio.GenerateNoise(duration, defaultSampleRate, 6000))
			}
			current.recordUpdate(current.Finish())

			assert.False(t, current.lastUpdate.HasSpeech)
			assert.Empty(t, current.usedTerms)
		})
	}
}

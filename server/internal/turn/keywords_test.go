package turn_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestKeywordText(t *testing.T) {
	for _, testCase := range []struct {
		name, transcript, keywordText string
		expected                      []string
	}{
		{"marks a misrecognized term as used", "an or range jews please", "an orange juice please", []string{"orange juice"}},
		{"does not count for a short term", "i will be there", "i bill be there", nil},
		{"does not count in a question about a meaning", "what does or range jews mean", "what orange juice me", nil},
		{"does not replace a dissimilar word in a clear sentence", "i would like some water now please", "i would like some orange juice now please", nil},
		{"replaces a similar word in a clear sentence", "i would like some or range jews now please", "i would like some orange juice now please", []string{"orange juice"}},
		{"supplies a word that a clear sentence lacks", "i would like some now please", "i would like some orange juice now please", []string{"orange juice"}},
		{"does not count without speech", "", "orange juice", nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			current := openFakeTurn(t, "B1")
			current.recognizer.partial, current.recognizer.keywordText = testCase.transcript, testCase.keywordText

			current.recordUpdate(current.Finish())

			assert.Equal(t, testCase.expected, current.usedTerms)
		})
	}
}

func TestExpectedPhrase(t *testing.T) {
	const hint = "i would like a small coffee"
	for _, testCase := range []struct {
		name                  string
		alternatives          []string
		keywordText, expected string
	}{
		{"replaces a garbled transcript", []string{"i wood lie cause more coffee"}, hint, hint},
		{"replaces one word that an alternative has", []string{"i would like a smell coffee", "i would like small coffee"}, hint, hint},
		{"does not replace another choice", []string{"i would like a tall coffee"}, hint, ""},
		{"does not hide a mistake", []string{"i would likes small coffee"}, hint, ""},
		{"must be recognized exactly", []string{"i wood lie cause more kombucha"}, "i would like a small [unk]", ""},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			current := openFakeTurn(t, "B1", "I would like a small coffee.")
			current.sendSegment(testCase.alternatives...)
			current.recognizer.keywordText = testCase.keywordText

			current.recordUpdate(current.Finish())

			assert.Equal(t, testCase.expected, current.lastUpdate.ExpectedPhrase)
		})
	}
}

func TestExpectedQuestionReplacesOneWithAMisrecognizedEnd(t *testing.T) {
	const question = "what does milk mean"
	current := openFakeTurn(t, "B1", question)
	current.sendSegment("what does milk me")
	current.recognizer.keywordText = question

	current.recordUpdate(current.Finish())

	assert.Equal(t, question, current.lastUpdate.ExpectedPhrase)
}

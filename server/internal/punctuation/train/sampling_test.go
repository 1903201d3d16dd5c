package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/punctuation"
)

func TestSampledQuestionsLoseTheirAuxiliaryAndKeepTheirMark(t *testing.T) {
	turns := []punctuation.Example{{Text: "What do I need?"}}

	examples := sampleExamples(language.English, corpora{learner: turns, builtin: turns, public: turns}, 100)

	assert.Contains(t, examples, punctuation.Example{Text: "what i need?"})
}

func TestReadTurnsRejectsADirectoryWithoutCorpora(t *testing.T) {
	_, err := readTurns(language.Spanish, t.TempDir())

	assert.ErrorContains(t, err, "no corpus file matches")
}

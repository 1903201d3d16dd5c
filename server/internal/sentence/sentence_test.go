package sentence

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSentencesEndAtPunctuationExceptInAbbreviationsAndNumbers(t *testing.T) {
	for text, expected := range map[string][]string{
		"¡Hola! ¿Qué tal?":                   {"¡Hola!", "¿Qué tal?"},
		"I'm Dr. Luna. Come at 9 a.m. sharp": {"I'm Dr. Luna.", "Come at 9 a.m. sharp"},
		"That's $3.50. Say “milk.” Good.":    {"That's $3.50.", "Say “milk.”", "Good."},
		" ":                                  nil,
	} {
		assert.Equal(t, expected, SplitText(text))
	}
}

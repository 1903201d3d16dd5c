package speaking

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
)

func assessTranscript(t *testing.T, source api.Expectation, transcript string) assessment {
	t.Helper()
	expected, err := parseExpectation(source)
	require.NoError(t, err)
	return expected.assessTranscript(transcript)
}

func TestAcceptance(t *testing.T) {
	room := api.Expectation{Lang: "es", Sentence: "Quisiera una habitación con 2 camas.", Term: "la cama"}
	tea := api.Expectation{Lang: "es", Sentence: "Quiero otro té", IncorrectSentence: "quiero un otro té"}
	card := api.Expectation{Lang: "es", Sentence: "¿Puedo pagar con tarjeta?", IncorrectSentence: "puedo pago con tarjeta"}
	for _, testCase := range []struct {
		name        string
		expectation api.Expectation
		transcript  string
		isAccepted  bool
	}{
		{"the whole sentence", room, "quisiera una habitación con dos camas", true},
		{"one unrecognized word", room, "[unk] una habitación con dos camas", true},
		{"half of the sentence", room, "con dos camas", false},
		{"the words in another order", room, "camas dos con habitación una quisiera", false},
		{"everything but the term", room, "quisiera una habitación con dos", false},
		{"a sentence that lacks its term", api.Expectation{Lang: "es", Sentence: "Buenos días", Term: "saludo"}, "buenos días", true},
		{"a contraction for its expansion", api.Expectation{Lang: "en", Sentence: "I am here"}, "i'm here", true},
		{"a homophone", api.Expectation{Lang: "en", Sentence: "Good night"}, "good knight", true},
		{"a term without its article", api.Expectation{Lang: "es", Term: "la cuenta"}, "cuenta", true},
		{"a term's second alternative", api.Expectation{Lang: "es", Term: "el zumo / el jugo"}, "el jugo", true},
		{"only a term's article", api.Expectation{Lang: "es", Term: "la cuenta"}, "la [unk]", false},
		{"a corrected sentence", tea, "quiero otro té", true},
		{"the extra word again", tea, "quiero un otro té", false},
		{"the wrong form again", card, "puedo pago con tarjeta", false},
		{"neither form", card, "puedo con tarjeta", false},
		{"a corrected spelling", api.Expectation{Lang: "es", Sentence: "Hola, Luna", IncorrectSentence: "Ola, Luna"}, "hola luna", true},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.isAccepted, assessTranscript(t, testCase.expectation, testCase.transcript).isAccepted)
		})
	}
}

func TestWordIndexes(t *testing.T) {
	for _, testCase := range []struct {
		name, sentence, transcript string
		expected                   []int
	}{
		{"a repeated word matches its first position", "The cat and the dog", "the", []int{0}},
		{"a contraction is one word", "I’d like a room", "i'd like", []int{0, 1}},
		{"separate punctuation has an index", "Yes – thank you", "yes thank", []int{0, 2}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			result := assessTranscript(t, api.Expectation{Lang: "en", Sentence: testCase.sentence}, testCase.transcript)

			assert.Equal(t, testCase.expected, result.wordIndexes)
		})
	}
}

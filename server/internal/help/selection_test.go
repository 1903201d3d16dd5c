package help

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// assertMeaning checks the term and the translation that a tap on the first occurrence of subject gives.
func assertMeaning(t *testing.T, learner Learner, line Line, subject, expected string) {
	t.Helper()
	meaning, _ := createProvider(t).FindMeaningAt(learner, line, strings.Index(line.Text, subject))
	assert.Equal(t, expected, meaning.Term+" = "+meaning.Translation)
}

func TestConstructionNeedsItsInfinitive(t *testing.T) {
	assertMeaning(t, spanishLearner, Line{"Vaya a la izquierda.", "Go left."}, "Vaya", "ir = to go")
	assertMeaning(t, spanishLearner, Line{"Voy a mirar.", "I'll check."}, "Voy", "ir a + infinitivo = going to")
}

func TestPhraseAppliesWhenTheTranslationHasNoneOfItsWords(t *testing.T) {
	assertMeaning(t, englishLearner, Line{"They look after you.", "Le atienden."}, "after", "to look after = cuidar")
}

func TestAdjacentWordsAreNoPhraseWhenTheyAreTranslatedLiterally(t *testing.T) {
	assertMeaning(t, englishLearner, Line{"Do you go on Sundays?", "¿Vas los domingos?"}, "go", "to go = ir")
}

func TestWordBeforeAnObjectIsAVerb(t *testing.T) {
	assertMeaning(t, englishLearner, Line{"Milk makes it smoother.", "Con leche es más suave."}, "makes", "to make = hacer")
}

func TestWordAfterAnArticleAndAnAdjectiveIsANoun(t *testing.T) {
	assertMeaning(t, spanishLearner, Line{"Es un nuevo comienzo.", "It's a fresh start."}, "comienzo", "el comienzo = beginning")
}

func TestUndecidedGlossaryWordHasSeveralSenses(t *testing.T) {
	assertMeaning(t, englishLearner, Line{"I'm late.", "Llego tarde."}, "I'm", "I'm = soy / estoy")
}

func TestNameDoesNotGetTheMeaningOfACommonWord(t *testing.T) {
	line := Line{"Me encanta Nina Simone.", "I love Nina Simone."}

	_, found := createProvider(t).FindMeaningAt(spanishLearner, line, strings.Index(line.Text, "Nina"))

	assert.False(t, found)
}

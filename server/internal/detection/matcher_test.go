package detection_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
)

// runFixture runs a subtest for each row of a file with the columns lang, term, utterance and expected result.
func runFixture(t *testing.T, path string, isUsed func(lang language.Code, term, utterance string) bool) {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	for _, line := range strings.Split(strings.TrimSpace(string(content)), "\n")[1:] {
		fields := strings.Split(line, "\t")
		lang, term, utterance, expected := language.Code(fields[0]), fields[1], fields[2], fields[3] == "true"
		t.Run(term+" in "+utterance, func(t *testing.T) {
			assert.Equal(t, expected, isUsed(lang, term, utterance))
		})
	}
}

func TestFindTermAgreesWithTheFixtures(t *testing.T) {
	for _, path := range []string{"testdata/word-detection.tsv", "testdata/general-rules.tsv", "../term/testdata/answers.tsv"} {
		runFixture(t, path, func(lang language.Code, term, utterance string) bool {
			_, isUsed := detection.FindTerm(lang, term, utterance)
			return isUsed
		})
	}
}

func TestTranscriptsAgreeWithTheFixtures(t *testing.T) {
	for _, path := range []string{"testdata/homophones.tsv", "testdata/word-detection.tsv", "testdata/general-rules.tsv"} {
		runFixture(t, path, func(lang language.Code, term, utterance string) bool {
			return detection.NewMatcher(lang, []detection.Term{{Text: term}}).FindMatchesInAlternatives([]string{utterance}, true) != nil
		})
	}
}

func TestATypedHomophoneIsNoUse(t *testing.T) {
	_, isUsed := detection.FindTerm(language.English, "knight", "night")

	assert.False(t, isUsed)
}

func TestAHomophoneAtTheStartOfAnUnfinishedUtteranceIsNoUse(t *testing.T) {
	matcher := detection.NewMatcher(language.English, []detection.Term{{Text: "eye"}})

	assert.Empty(t, matcher.FindMatchesInAlternatives([]string{"i"}, false))
}

func TestTheTranslationSeparatesAFixedPhraseFromAVerb(t *testing.T) {
	matcher := detection.NewMatcher(language.English, []detection.Term{{Text: "to go", Translation: "para llevar"}})
	for utterance, expected := range map[string]bool{
		"to go please": true, "i want a latte to go": true, "can i have it to go": true,
		"I want to go to the toilet": false, "i have to go": false, "a bus to go home": false, "she went home": false,
	} {
		assert.Equal(t, expected, matcher.FindMatches(utterance) != nil, utterance)
	}
}

func TestPhrasesListEachVariantAsARecognizerSpellsIt(t *testing.T) {
	matcher := detection.NewMatcher(language.English, []detection.Term{{Text: "cup/mug"}, {Text: "2nd colour"}, {Text: "to look after sb"}})

	assert.Equal(t, []string{"cup", "mug", "second color", "look after"}, matcher.ListPhrases())
}

func TestMatchesHoldTheTextAsWritten(t *testing.T) {
	matcher := detection.NewMatcher(language.Spanish, []detection.Term{
		{ID: "1", Text: "pedir"}, {ID: "2", Text: "la leche"}, {ID: "3", Text: "el café solo"},
	})

	matches := matcher.FindMatches("¡PEDÍ dos cafe\u0301s solos!")

	assert.Equal(t, []detection.Match{{TermID: "1", Text: "PEDÍ"}, {TermID: "3", Text: "cafés solos"}}, matches)
}

func createBillMatcher() *detection.Matcher {
	return detection.NewMatcher(language.English, []detection.Term{{ID: "1", Text: "bill"}})
}

func TestAnyAlternativeCanUseATerm(t *testing.T) {
	matches := createBillMatcher().FindMatchesInAlternatives([]string{"the bell", "the bill"}, true)

	assert.Equal(t, []detection.Match{{TermID: "1", Text: "bill"}}, matches)
}

func TestAQuestionInOneAlternativeOverridesTheOthers(t *testing.T) {
	matches := createBillMatcher().FindMatchesInAlternatives([]string{"what does bill men", "what does bill mean"}, true)

	assert.Empty(t, matches)
}

func TestAnUnfinishedQuestionDoesNotUseItsSubject(t *testing.T) {
	matches := createBillMatcher().FindMatchesInAlternatives([]string{"what does bill"}, false)

	assert.Empty(t, matches)
}

func FuzzFindTermReturnsTextOnlyForAUse(f *testing.F) {
	for _, term := range []string{"", "to", "the", "to a", "el /", "()", "-", "¿?", "'s", "n't", "to n't", "rse", "日本語", "\xff"} {
		f.Add(term, "to the "+term)
	}
	f.Fuzz(func(t *testing.T, term, utterance string) {
		for _, lang := range []language.Code{language.English, language.Spanish} {
			matchedText, isUsed := detection.FindTerm(lang, term, utterance)

			assert.Equal(t, isUsed, matchedText != "")
		}
	})
}

func BenchmarkFindMatches(b *testing.B) {
	var terms []detection.Term
	for text := range strings.SplitSeq("la leche,quisiera,el azúcar,la cuenta,para llevar,levantarse,tener hambre,el cruasán", ",") {
		terms = append(terms, detection.Term{ID: text, Text: text})
	}
	matcher := detection.NewMatcher(language.Spanish, terms)
	for b.Loop() {
		matcher.FindMatches("buenos días quisiera un café con leche y dos cruasanes para llevar por favor")
	}
}

package session

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/correction"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

var (
	genderCorrections = []correction.Correction{{
		OriginalText: "una café", CorrectedText: "un café",
		Explanations: map[language.Code]string{"en": "Café is masculine.", "es": "Café es masculino."},
		ClauseEdits:  []correction.Edit{{Original: "una", Replacement: "un"}},
	}}
	petFact = tutor.Fact{Kind: tutor.FactPet, Value: tutor.Text{English: "a dog", Spanish: "un perro"}}
)

// sendSpokenTurn completes a turn with the given leading transcripts.
func (c *testCall) sendSpokenTurn(transcript string, otherTranscripts ...string) {
	c.startTurn()
	c.recognizer.otherAlternatives = otherTranscripts
	c.sendSpeech(transcript)
	c.endTurn()
}

func TestResponderKnowsTheGoalThatTheTurnCompleted(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.progress["un café"] = tutor.Progress{GoalIDs: []string{"drink"}}
		c.startSession()

		c.sendText("un café")

		assert.Equal(t, []string{"drink"}, c.recorder.goalIDs)
		assert.Equal(t, []string{"drink"}, getLast(c.responder.requests).CompletedGoalIDs)
	})
}

func TestFactIsStoredOnlyWhenTheLeadingTranscriptsAgree(t *testing.T) {
	for otherTranscript, expected := range map[string][]tutor.Fact{"tengo el perro": {petFact}, "tengo un pero": nil} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.progress["tengo un perro"] = tutor.Progress{Facts: []tutor.Fact{petFact}}
			c.progress["tengo el perro"] = tutor.Progress{Facts: []tutor.Fact{petFact}}
			c.startSession()

			c.sendSpokenTurn("tengo un perro", otherTranscript)

			assert.Equal(t, expected, c.recorder.facts, otherTranscript)
		})
	}
}

func TestSpeechIsCorrectedOnlyWhenTheLeadingTranscriptsAgree(t *testing.T) {
	for otherTranscript, expectedCount := range map[string]int{"quiere una café": 1, "quiero un café": 0} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.corrector["quiero una café"], c.corrector["quiere una café"] = genderCorrections, genderCorrections
			c.startSession()

			c.sendSpokenTurn("quiero una café", otherTranscript)

			assert.Len(t, c.recorder.corrections, expectedCount, otherTranscript)
		})
	}
}

func TestExpectedPhraseIsAnsweredAndNeverCorrected(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		const hint, garbledText = "quiero un café grande", "cero una fe gran de"
		c.corrector[hint], c.corrector[garbledText] = genderCorrections, genderCorrections
		c.responder.reply.ExpectedPhrases, c.recognizer.keywordText = []string{hint}, hint
		c.startSession()

		c.sendSpokenTurn(garbledText)

		assert.Equal(t, hint, getLast(c.responder.requests).Utterance.Text)
		assert.Empty(t, c.recorder.corrections)
	})
}

func TestCorrectionIsSentBetweenTheTurnAndItsReply(t *testing.T) {
	runCallTest(t, func(t *testing.T, c *testCall) {
		c.corrector["una café"] = genderCorrections
		c.startSession()
		c.events = nil

		c.sendText("una café")

		require.IsType(t, api.CorrectionEvent{}, c.events[1])
		assert.Equal(t, c.events[0].(api.TranscriptEvent).TurnID, c.events[1].(api.CorrectionEvent).TurnID)
		assert.IsType(t, api.TutorTextEvent{}, c.events[2])
	})
}

func TestCorrectionIsExplainedInALanguageThatTheLearnerReads(t *testing.T) {
	for nativeLanguage, expected := range map[language.Code]string{"en": "Café is masculine.", "fr": "Café es masculino."} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.setup.NativeLanguage, c.setup.InterfaceLanguage = nativeLanguage, language.Spanish
			c.corrector["una café"] = genderCorrections
			c.startSession()

			c.sendText("una café")

			assert.Equal(t, expected, c.recorder.corrections[0].Explanation)
		})
	}
}

func TestRespondersCorrectionMustQuoteEveryLeadingTranscript(t *testing.T) {
	for otherTranscript, expectedCount := range map[string]int{"yo soy veinte años": 1, "son veinte años": 0} {
		runCallTest(t, func(t *testing.T, c *testCall) {
			c.startSession()
			c.responder.reply.LoadHelp = loadHelpInOneSecond

			c.sendSpokenTurn("soy veinte años", otherTranscript)
			advanceClock(time.Second)

			assert.Len(t, c.recorder.corrections, expectedCount, otherTranscript)
		})
	}
}

package tutor

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
)

func startCustomCall(t *testing.T, customScenario string) *testCall {
	setup := createSetup(api.ScenarioCustom, language.English, "A1")
	setup.CustomScenario = customScenario
	return startCall(t, setup)
}

func mapNewWordTranslations(reply Reply) map[string]string {
	translations := map[string]string{}
	for _, word := range reply.Help.NewWords {
		translations[word.Term] = word.Translation
	}
	return translations
}

func TestCustomScenarioSelectsItsOpening(t *testing.T) {
	tests := map[string]string{
		"My flight was canceled":                                     "Luna Airlines",
		"Una cita con el médico":                                     "Doctor Luna",
		"Talking to my *landlord*":                                   `You wrote "Talking to my landlord".`,
		"I want to explain to a very old friend why I sold the boat": "Today you chose the topic. Why",
	}
	for customScenario, expected := range tests {
		assert.Contains(t, startCustomCall(t, customScenario).getLastReply().Text, expected)
	}
}

func TestCustomTopicContinuesWithRelatedSmallTalk(t *testing.T) {
	openingStepCount := len(getTestTutor(t).script.Scenes[api.ScenarioCustom].Opening)

	call := startCustomCall(t, "Playing the guitar").runUntilTurn(openingStepCount+1, createHintAnswer)

	assert.Contains(t, call.getLastReply().Text, "Let's talk about music.")
}

func TestSilencePromptSuggestsAnAnswer(t *testing.T) {
	reply := startCafeCall(t, language.English).sendRequest(Request{Kind: KindSilencePrompt})

	assert.Equal(t, "Take your time. You can say: A coffee, please.", reply.Text)
}

func TestSilencePromptKeepsTheCurrentQuestion(t *testing.T) {
	call := startCafeCall(t, language.English)
	call.sendRequest(Request{Kind: KindSilencePrompt})

	assert.Contains(t, call.sendTexts("Pardon?").Text, firstCafeQuestions[language.English])
}

func TestWrapUpSaysGoodbyeInRole(t *testing.T) {
	call := startCall(t, createSetup(api.ScenarioAirport, language.Spanish, "B1"))

	reply := call.sendRequest(Request{Kind: KindWrapUp})

	assert.True(t, reply.IsGoodbye)
	assert.Contains(t, reply.Text, "¡Buen vuelo!")
}

func TestTutorContinuesACallOfAnotherResponder(t *testing.T) {
	call := &testCall{t: t, setup: createSetup(api.ScenarioCafe, language.English, "A1"), history: []Turn{
		{Speaker: api.SpeakerTutor, Text: "Morning! What'll it be?"},
		{Speaker: api.SpeakerUser, Text: "A tea."},
		{Speaker: api.SpeakerTutor, Text: "Lovely. How big?"},
	}}

	assert.Equal(t, "A large tea, then. Do you want milk in your drink?", call.sendTexts("Large.").Text)
}

func TestMistakeIsCorrectedInTheHelpOnly(t *testing.T) {
	reply := startCafeCall(t, language.English).sendTexts("She don't like it.")

	require.NotNil(t, reply.Help.Correction)
	assert.Contains(t, reply.Help.Correction.CorrectedText, "doesn't")
	assert.NotContains(t, reply.Text, "doesn't")
}

func TestNewWordsAreTranslatedIntoTheNativeLanguage(t *testing.T) {
	setup := createSetup(api.ScenarioCafe, language.English, "A1")
	setup.NativeLanguage = "de"

	reply := startCall(t, setup).sendTexts("A large tea.")

	assert.Equal(t, "die Milch", mapNewWordTranslations(reply)["milk"])
}

func TestNewWordsMatchTheLearnersBand(t *testing.T) {
	setup := createSetup(api.ScenarioCafe, language.English, "B1")
	setup.Variation = 1

	reply := startCall(t, setup).sendTexts("A large coffee.")

	assert.Contains(t, reply.Text, "a splash of milk")
	assert.Equal(t, map[string]string{"splash": "el chorrito"}, mapNewWordTranslations(reply))
}

func TestExplainedWordIsANewWord(t *testing.T) {
	reply := startCafeCall(t, language.Spanish).sendTexts("¿Qué significa propina?")

	assert.Equal(t, "tip", mapNewWordTranslations(reply)["la propina"])
}

func TestUnknownTurnKindIsAnError(t *testing.T) {
	request := Request{Setup: createSetup(api.ScenarioCafe, language.English, "A1"), Kind: "song"}

	_, err := getTestTutor(t).Respond(t.Context(), request)

	assert.ErrorContains(t, err, `"song"`)
}

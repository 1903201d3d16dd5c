package tutor

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
)

func TestTutorConfirmsTheOrder(t *testing.T) {
	tests := []struct {
		name     string
		lang     language.Code
		texts    []string
		expected string
	}{
		{"in one turn", "en", []string{"a large tea please"}, "A large tea, then."},
		{"across turns", "en", []string{"an orange juice", "small"}, "A small orange juice, then."},
		{"masculine", "es", []string{"un cafe pequeño"}, "Un café pequeño, entonces."},
		{"feminine", "es", []string{"una limonada", "pequeño"}, "Una limonada pequeña, entonces."},
		{"negated drink", "en", []string{"i don't want coffee i want tea"}, "Sure, a tea."},
		{"negated addition", "es", []string{"un café", "grande", "no quiero leche"}, "Vale, sin leche."},
		{"corrected drink", "en", []string{"coffee", "no i said tea"}, "Sure, a tea."},
		{"corrected without punctuation", "es", []string{"un café", "no un té"}, "Claro, un té."},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Contains(t, startCafeCall(t, test.lang).sendTexts(test.texts...).Text, test.expected)
		})
	}
}

func TestTutorSkipsAnsweredQuestions(t *testing.T) {
	reply := startCafeCall(t, language.English).sendTexts("A large coffee with milk and no sugar, please.")

	assert.Equal(t, "A large coffee, then. Do you want something to eat?", reply.Text)
}

func TestTutorOffersNoMilkWithJuice(t *testing.T) {
	reply := startCafeCall(t, language.English).sendTexts("A small juice.")

	assert.Contains(t, reply.Text, "something to eat")
}

func TestTutorSkipsAFollowUpAfterNo(t *testing.T) {
	call := startCall(t, createSetup(api.ScenarioAirport, language.English, "A1"))

	reply := call.sendTexts("To Rome, on vacation.", "Here it is.", "No, I don't.")

	assert.Equal(t, "You travel light. Do you have liquids in your carry-on?", reply.Text)
}

func TestMentionAfterTheOpeningLeavesTheOrderUnchanged(t *testing.T) {
	call := startCafeCall(t, language.English).runUntilTurn(20, createHintAnswer)

	reply := call.sendTexts("Actually, I have a small family.")

	assert.NotContains(t, reply.Text, "A small")
}

func TestOrderInAnswerToAWordPromptIsRemembered(t *testing.T) {
	call := startCafeCall(t, language.English, Word{Term: "kayak"})
	call.sendTextWithWordPrompt("A tea.")

	assert.Contains(t, call.sendTexts("A large one, please.").Text, "A large tea, then.")
}

func TestGarbledAnswerGetsANeutralReactionAndTheNextQuestion(t *testing.T) {
	reply := startCafeCall(t, language.English).sendSpeech("wood like of copy police")

	assert.Equal(t, "All right. We have coffee, tea and juice. Which one would you like?", reply.Text)
}

func TestTutorEchoesAnAllergy(t *testing.T) {
	call := startCall(t, createSetup(api.ScenarioDoctor, language.Spanish, "A1"))

	reply := call.sendTexts("Tengo fiebre desde ayer.", "Un seis.", "No.", "Tengo alergia al polen.")

	assert.Contains(t, reply.Text, "Tendremos cuidado con el polen.")
}

func TestTutorAnswersAQuestionAndRewordsHerOwn(t *testing.T) {
	reply := startCafeCall(t, language.English).sendSpeech("where is the toilet")

	assert.Equal(t, "The restroom is at the back, on the left. What drink can I get you?", reply.Text)
}

func TestTutorAdmitsThatSheHasNoAnswerInFreeTalk(t *testing.T) {
	reply := startCall(t, createSetup(api.ScenarioFreeTalk, language.English, "A1")).sendSpeech("who is the president of france")

	assert.Contains(t, reply.Text, "Sorry, I don't know.")
}

func TestTutorAnswersAndYou(t *testing.T) {
	call := startCall(t, createSetup(api.ScenarioFreeTalk, language.English, "A1"))

	reply := call.sendSpeech("not very good and you")

	assert.Contains(t, reply.Text, "I'm sorry to hear that. I'm having a good day, thanks.")
}

func TestGreetingIsReturnedAndTheQuestionReworded(t *testing.T) {
	reply := startCafeCall(t, language.Spanish).sendSpeech("hola buenos días")

	assert.Equal(t, "Qué gusto verte. ¿Qué te pongo de beber?", reply.Text)
}

func TestUnknownQuestionIsAnsweredInRole(t *testing.T) {
	reply := startCafeCall(t, language.English).sendTexts("Do you have pizza?")

	assert.Contains(t, reply.Text, "I'll ask in the kitchen.")
}

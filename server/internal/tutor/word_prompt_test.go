package tutor

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
)

func TestThemeWordGetsAnInSceneQuestion(t *testing.T) {
	call := startCafeCall(t, language.Spanish, findThemeWords(t, language.Spanish, "cafe", "bill")...)

	assert.Contains(t, call.sendTextWithWordPrompt("Un té.").Text, "¿quién paga la cuenta?")
}

func TestInvitationHintIsTheBuiltInExample(t *testing.T) {
	words := findThemeWords(t, language.English, "doctor", "swollen")

	reply := startCafeCall(t, language.English, words...).sendTextWithWordPrompt("A tea.")

	assert.Equal(t, words[0].Example, reply.Help.Hints[0].Text)
}

func TestInvitationOmitsTheSymbolsOfATerm(t *testing.T) {
	call := startCafeCall(t, language.English, Word{Term: "<kayak> {drink} *"})

	assert.Contains(t, call.sendTextWithWordPrompt("A tea.").Text, `"kayak drink"`)
}

func TestTermWithoutLettersIsNotPrompted(t *testing.T) {
	for _, scenario := range []api.Scenario{api.ScenarioCafe, api.ScenarioFreeTalk} {
		call := startCall(t, createSetup(scenario, language.English, "A1"), Word{Term: "***", Translation: "stars"})

		reply := call.sendTextWithWordPrompt("Hello.")

		assert.False(t, reply.HasWordPrompt)
		assert.Regexp(t, `\?$`, reply.Text)
	}
}

func TestRepeatRequestPostponesTheWordPrompt(t *testing.T) {
	call := startCafeCall(t, language.English, Word{Term: "kayak"})

	assert.False(t, call.sendTextWithWordPrompt("Can you repeat that?").HasWordPrompt)
}

func TestWordUseIsAcknowledgedOnlyWhenTheWordIsUsed(t *testing.T) {
	for text, expected := range map[string]string{"I have a kayak.": "Yes, that's the word.", "I have a boat.": "All right."} {
		call := startCafeCall(t, language.English, Word{Term: "kayak"})
		call.sendTextWithWordPrompt("A tea.")

		assert.Contains(t, call.sendTexts(text).Text, expected)
	}
}

func TestFreeTalkTeachesEachSuggestedWordInOrder(t *testing.T) {
	words := findThemeWords(t, language.English, "doctor", "fever", "cough", "pill")
	call := startCall(t, createSetup(api.ScenarioFreeTalk, language.English, "B1"), words...)

	for _, word := range words {
		assert.Contains(t, call.sendTexts("Okay.").Text, word.Definition)
	}
}

func TestLessonExplainsTheLearnersOwnSenseOfAWord(t *testing.T) {
	tests := map[string]Word{
		`For example, "She gave me a useful tip".`: {Term: "tip", Translation: "consejo", Example: "She gave me a useful tip."},
		`It means "a piece of advice".`:            {Term: "tip", Translation: "consejo", Definition: "a piece of advice"},
		`Your card says "consejo".`:                {Term: "tip", Translation: "consejo"},
	}
	for expected, word := range tests {
		reply := startCall(t, createSetup(api.ScenarioFreeTalk, language.English, "A1"), word).sendTexts("Fine.")

		assert.Contains(t, reply.Text, expected)
		assert.NotContains(t, reply.Text, "café")
	}
}

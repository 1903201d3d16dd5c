package tutor

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/language"
)

var firstCafeQuestions = map[language.Code]string{"en": "What would you like to drink?", "es": "¿Qué quieres beber?"}

// runForEachText answers the café greeting with each text in a new call.
func runForEachText(t *testing.T, texts map[language.Code][]string, test func(*testing.T, language.Code, Reply)) {
	for lang, languageTexts := range texts {
		for _, text := range languageTexts {
			t.Run(text, func(t *testing.T) { test(t, lang, startCafeCall(t, lang).sendTexts(text)) })
		}
	}
}

func TestRepeatRequestRepeatsTheQuestion(t *testing.T) {
	runForEachText(t, map[language.Code][]string{
		"en": {"Can you repeat that, please?", "sorry", "say that again", "could you repeat the last part"},
		"es": {"¿Puedes repetir?", "otra vez por favor", "¿Cómo?", "¿Me lo puedes repetir, por favor?"},
	}, func(t *testing.T, lang language.Code, reply Reply) {
		assert.Contains(t, reply.Text, firstCafeQuestions[lang])
		assert.False(t, reply.IsSlow)
	})
}

func TestSlowDownRequestRepeatsTheQuestionSlowly(t *testing.T) {
	runForEachText(t, map[language.Code][]string{
		"en": {"More slowly, please.", "can you speak a little slower", "could you repeat that more slowly"},
		"es": {"mas despacio", "¿Puedes hablar un poco más despacio?", "repite más despacio"},
	}, func(t *testing.T, lang language.Code, reply Reply) {
		assert.Contains(t, reply.Text, firstCafeQuestions[lang])
		assert.True(t, reply.IsSlow)
	})
}

func TestSpeechStaysSlowAfterASlowDownRequest(t *testing.T) {
	assert.True(t, startCafeCall(t, language.English).sendTexts("slower please", "A tea.").IsSlow)
}

func TestRepeatIncludesThePreviousAnswer(t *testing.T) {
	reply := startCafeCall(t, language.English).sendTexts("What time do you close?", "Pardon?")

	assert.Contains(t, reply.Text, "from seven to eight")
}

func TestNotUnderstoodGetsTheQuestionAndASampleAnswer(t *testing.T) {
	runForEachText(t, map[language.Code][]string{
		"en": {"Sorry, I don’t understand.", "i dont understand you", "What does that mean?"},
		"es": {"No entiendo.", "lo siento no te he entendido", "¿Qué significa eso?"},
	}, func(t *testing.T, lang language.Code, reply Reply) {
		assert.Contains(t, reply.Text, firstCafeQuestions[lang])
		assert.Contains(t, reply.Text, reply.Help.Hints[0].Text)
	})
}

func TestQuestionIsSkippedWhenNotUnderstoodTwice(t *testing.T) {
	reply := startCafeCall(t, language.Spanish).sendTexts("No entiendo.", "No entiendo.")

	assert.Contains(t, reply.Text, "Tenemos café, té y zumo.")
}

func TestSentenceThatContainsAnIntentPhraseIsAnAnswer(t *testing.T) {
	runForEachText(t, map[language.Code][]string{
		"en": {"I don't understand why people drink it cold.", "Nice to see you", "I have to go to work later"},
		"es": {"Quiero otra vez lo de siempre.", "Tengo que irme a trabajar luego."},
	}, func(t *testing.T, _ language.Code, reply Reply) {
		assert.Regexp(t, "We have coffee|Tenemos café", reply.Text)
	})
}

func TestMeaningQuestionGetsTheTranslationAndTheQuestion(t *testing.T) {
	runForEachText(t, map[language.Code][]string{
		"en": {"What does bill mean?", `What does "the bill" mean?`, "How do you say la cuenta in English?"},
		"es": {"¿Qué significa cuenta?", "que significa la cuenta por favor", "¿Qué significa cuenta en inglés?"},
	}, func(t *testing.T, lang language.Code, reply Reply) {
		assert.Regexp(t, `"bill" means "la cuenta"|"la cuenta" significa "bill"`, reply.Text)
		assert.Contains(t, reply.Text, firstCafeQuestions[lang])
	})
}

func TestMeaningQuestionPrefersTheAlternativeThatTheTutorSaid(t *testing.T) {
	reply := startCafeCall(t, language.English).sendSpeech("what does think mean", "what does drink mean")

	assert.Contains(t, reply.Text, `"drink" means`)
}

func TestMeaningOfAnUnknownWordIsNotInvented(t *testing.T) {
	reply := startCafeCall(t, language.English).sendTexts("What does blorptax mean?")

	assert.Contains(t, reply.Text, "I didn't recognize that word")
}

func TestGoodbyeEndsTheCall(t *testing.T) {
	runForEachText(t, map[language.Code][]string{
		"en": {"Goodbye", "okay thank you bye bye", "Sorry, I have to go now.", "That's all, thanks. Bye, Luna!"},
		"es": {"Adiós", "muchas gracias hasta luego", "Lo siento, me tengo que ir."},
	}, func(t *testing.T, _ language.Code, reply Reply) {
		assert.True(t, reply.IsGoodbye)
	})
}

func TestUncertainGoodbyeIsChecked(t *testing.T) {
	for _, alternatives := range [][]string{{"bye", "pie", "by"}, {"i want to bye", "i want to buy"}} {
		reply := startCafeCall(t, language.English).sendSpeech(alternatives...)

		assert.False(t, reply.IsGoodbye)
		assert.Equal(t, "Do you want to end our call now?", reply.Text)
	}
}

func TestGoodbyeCheckEndsTheCallOnlyWhenConfirmed(t *testing.T) {
	for answer, expected := range map[string]bool{"yes": true, "bye": true, "no": false, "a tea": false} {
		call := startCafeCall(t, language.English)
		call.sendSpeech("bye", "pie")

		assert.Equal(t, expected, call.sendSpeech(answer, "pie").IsGoodbye, answer)
	}
}

func TestGoodbyeAsASuggestedWordDoesNotEndTheCall(t *testing.T) {
	call := startCafeCall(t, language.Spanish, Word{Term: "adiós"})

	assert.False(t, call.sendTexts("Adiós.").IsGoodbye)
}

func TestPromptedWordIsNotTakenForAnIntent(t *testing.T) {
	call := startCafeCall(t, language.Spanish, Word{Term: "despacio"})
	call.sendTextWithWordPrompt("Un té.")

	assert.False(t, call.sendTexts("Despacio.").IsSlow)
}

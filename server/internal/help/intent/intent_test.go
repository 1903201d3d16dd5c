package intent_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/language"
)

var (
	englishCall = intent.Context{
		Lang:      language.English,
		TutorText: "Good morning! Breakfast is included. Would you like sugar or a pastry? The price is five euros. And you?",
		Terms:     []string{"tip", "disingenuous", "boarding pass", "bill"},
	}
	spanishCall = intent.Context{
		Lang:      language.Spanish,
		TutorText: "¿Qué te pasa hoy? ¿Quieres una taza mediana? ¿Y tú?",
		Terms:     []string{"la cuenta", "el azúcar"},
	}
)

func assertRequests(t *testing.T, call intent.Context, kind intent.Kind, subjectsByText map[string]string) {
	t.Helper()
	for text, subject := range subjectsByText {
		request, _ := call.DetectRequest(text)
		assert.Equal(t, intent.Request{Kind: kind, Subject: subject}, request, text)
	}
}

func TestMeaningIsAskedInEitherLanguage(t *testing.T) {
	assertRequests(t, englishCall, intent.KindMeaning, map[string]string{
		"Sorry, what does 'boarding pass' mean?": "boarding pass",
		"what do you mean by receipt":            "receipt",
		"I don't know what tip is":               "tip",
		"i dont know what a pastry is":           "pastry",
		"what means pastry please":               "pastry",
		"whats a tip":                            "tip",
		"what is disingenuous?":                  "disingenuous",
		"Pastry? What's that?":                   "Pastry",
		"pastry meaning":                         "pastry",
		"sugar?":                                 "sugar",
		"boarding pass??":                        "boarding pass",
		"que significa tip":                      "tip",
		"¿qué es pastry?":                        "pastry",
		"how do you say pastry in Spanish":       "pastry",
		"I don't understand the word would":      "would",
	})
	assertRequests(t, spanishCall, intent.KindMeaning, map[string]string{
		"what does la cuenta mean?":                 "la cuenta",
		"what is la cuenta":                         "la cuenta",
		"qué significa la palabra cuenta por favor": "cuenta",
		"¿Qué quiere decir «por favor»?":            "por favor",
		"no sé qué es una taza":                     "taza",
		"no entiendo mediana":                       "mediana",
		"¿mediana?":                                 "mediana",
		"azucar?":                                   "azucar",
		"what's taza in english":                    "taza",
	})
}

func TestTranslationIsAskedInEitherLanguage(t *testing.T) {
	assertRequests(t, spanishCall, intent.KindTranslation, map[string]string{
		"¿Cómo se dice red?":                  "red",
		"como se dice to go en español":       "to go",
		"how do you say thank you":            "thank you",
		"how do you say thank you in spanish": "thank you",
		"How do I say spoon in Spanish?":      "spoon",
		"spoon in spanish?":                   "spoon",
		"what's the word for napkin":          "napkin",
	})
}

func TestExampleIsAskedInEitherLanguage(t *testing.T) {
	assertRequests(t, englishCall, intent.KindExample, map[string]string{
		"could you give me an example with disingenuous": "disingenuous",
		"can you use tip in a sentence":                  "tip",
		"un ejemplo con tip por favor":                   "tip",
	})
}

func TestRequestsAboutTheLineCountInBothLanguages(t *testing.T) {
	for kind, texts := range map[intent.Kind][]string{
		intent.KindRepeat: {"repeat that", "sorry, my english is not good, can you repeat?", "Sorry?", "can you say that again please", "¿Puede repetir, por favor?", "¿cómo?"},
		intent.KindSlower: {"slower please", "you are speaking too quickly", "can you repeat more slowly", "mas despacio porfa", "hablas muy rápido"},
		intent.KindLost: {
			"sorry i dont understand", "i dont undestand", "??", "no entiendo", "What does that mean?", "what do you mean", "¿Qué significa eso?",
			"what did you mean", "what did that mean",
			"I don't understand what you are saying", "I'm lost", "no sé qué decir", "in English please",
		},
	} {
		for _, text := range texts {
			assertRequests(t, englishCall, kind, map[string]string{text: ""})
			assertRequests(t, spanishCall, kind, map[string]string{text: ""})
		}
	}
}

func TestOrdinaryTurnsAreNotRequests(t *testing.T) {
	for _, text := range []string{
		"sugar", "what is the price?", "what is included?", "It is my first time here, what's good?",
		"what is your name", "five?", "and you?", "the bill?", "what is the bill",
		"I don't understand why people like football", "I had to repeat a year", "the bus is slower", "can you help me",
		"what I mean is milk", "I read books in English", "I don't know", "",
	} {
		assertRequests(t, englishCall, "", map[string]string{text: ""})
	}
	for _, text := range []string{"¿La cuenta?", "¿y tú?", "creo que es mediana", "no sé", "¿cómo estás?", "por ejemplo con leche"} {
		assertRequests(t, spanishCall, "", map[string]string{text: ""})
	}
}

func TestBeingLostBelongsToTheDirectionsScene(t *testing.T) {
	_, found := intent.Context{Lang: language.English, Scenario: api.ScenarioDirections}.DetectRequest("Excuse me, I'm lost")

	assert.False(t, found)
}

func TestSubjectComesFromTheTranscriptThatHasTheTutorsWord(t *testing.T) {
	request, _ := englishCall.DetectRequest("what does paste tree mean", "what does pastry mean")

	assert.Equal(t, "pastry", request.Subject)
}

func TestNativeQuestionTakesItsSubjectFromTheTargetTranscript(t *testing.T) {
	text, _ := spanishCall.TranscribeNativeRequest("what does like went mean", "guardas la cuenta min")

	assert.Equal(t, "what does cuenta mean", text)
}

func TestNativeQuestionMustStartTheTurn(t *testing.T) {
	for nativeText, expected := range map[string]bool{
		"sorry what does lot when": true, "i don't understand lot when": true, "don't understand lot when": false, "key what does": false,
	} {
		_, found := spanishCall.TranscribeNativeRequest(nativeText, "la cuenta", "cuenta")

		assert.Equal(t, expected, found, nativeText)
	}
}

func TestBareNativeCopulaOpensNoQuestion(t *testing.T) {
	_, found := intent.Context{Lang: "en"}.TranscribeNativeRequest("qué es falta repite", "the case was found", "case")

	assert.False(t, found)
}

func TestNativeRequestMustBeTheWholeTurn(t *testing.T) {
	for nativeText, expected := range map[string]bool{"no entiendo": true, "no entiendo mesa": false, "qué": false} {
		_, found := englishCall.TranscribeNativeRequest(nativeText, "no in the end")

		assert.Equal(t, expected, found, nativeText)
	}
}

func TestOnlyTheSubjectOfAQuestionIsAskedAbout(t *testing.T) {
	for text, expected := range map[string]bool{
		"I don't know what tip is": true, "qué significa tip": true, "give me an example with tip": true,
		"what is the tip": false, "what is a good tip": false, "What does bill mean? A tip for you.": false,
	} {
		start := strings.Index(text, "tip")

		assert.Equal(t, expected, intent.IsAskedAbout(language.English, text, intent.Span{Start: start, End: start + len("tip")}, true), text)
	}
}

func TestRemarkAfterTheSubjectIsNotPartOfIt(t *testing.T) {
	assertRequests(t, spanishCall, intent.KindMeaning, map[string]string{"que significa mediana no recuerdo": "mediana"})
	assertRequests(t, spanishCall, intent.KindTranslation, map[string]string{"cómo se dice leak en español lo necesito": "leak"})
}

func TestCueAmongRequestWordsIsARequest(t *testing.T) {
	for kind, texts := range map[intent.Kind][]string{
		intent.KindRepeat: {"can you say that one more time", "what you say?", "me lo puedes decir otra vez", "repeat me please"},
		intent.KindSlower: {"please more slow i am beginner", "whoa thats way too fast", "puedes hablar un poco mas despacio? soy principiante"},
		intent.KindLost:   {"sorry my english is not good i dont understand", "idk what that means", "no se que significa eso", "how do i answer that"},
	} {
		for _, text := range texts {
			assertRequests(t, spanishCall, kind, map[string]string{text: ""})
		}
	}
}

func TestCueInAStatementIsNoRequest(t *testing.T) {
	for _, text := range []string{
		"it is too slow", "I want to go again", "I speak English very slowly", "can you make it again", "I translate English",
		"I mean a pastry", "for example a pastry", "can you explain the bill", "I would like a Spanish tortilla", "quiero repetir",
	} {
		assertRequests(t, englishCall, "", map[string]string{text: ""})
	}
}

func TestQuestionCanHaveAnyWordOrder(t *testing.T) {
	assertRequests(t, englishCall, intent.KindMeaning, map[string]string{"what's the meaning tip": "tip", "tip what mean": "tip"})
	assertRequests(t, englishCall, intent.KindExample, map[string]string{"pastry in a sentence?": "pastry", "how i can use tip": "tip"})
	assertRequests(t, englishCall, intent.KindTranslation, map[string]string{
		"how i can say leche": "leche", "how do you say in english leche": "leche", "i want to say leche but i dont know in english": "leche",
	})
}

func TestSpellingQuestionAsksAboutItsWord(t *testing.T) {
	assertRequests(t, englishCall, intent.KindMeaning, map[string]string{"can you spell pastry please": "pastry", "cómo se escribe tip": "tip"})
}

func TestMisspelledRequestIsRecognized(t *testing.T) {
	assertRequests(t, englishCall, intent.KindRepeat, map[string]string{"reapeat please": "", "sry what did u say": "", "wat?": ""})
}

func TestMisspelledSubjectIsTheWordOfTheCall(t *testing.T) {
	assertRequests(t, englishCall, intent.KindMeaning, map[string]string{"what does patsry mean": "pastry", "what does pantry mean": "pantry"})
}

func TestNativeRequestIsCompletedFromItsStart(t *testing.T) {
	for nativeText, expected := range map[string]string{"puedes hablar más yo": "puedes hablar más despacio", "cómo se dice [unk]": "cómo se dice"} {
		text, found := englishCall.TranscribeNativeRequest(nativeText, "where this out loud")

		assert.True(t, found, nativeText)
		assert.Equal(t, expected, text)
	}
}

func TestTalkAboutAMeaningOrTheTutorsWordsIsNoRequest(t *testing.T) {
	for _, text := range []string{
		"what is the meaning of your name", "what does your name mean", "qué significa tu nombre", "what is the meaning of life",
		"what does family mean to you", "interesting what you said", "I understand what you said", "I know what you mean",
		"you don't know pastry really", "el está muy confundido",
	} {
		assertRequests(t, englishCall, "", map[string]string{text: ""})
	}
	assertRequests(t, englishCall, intent.KindRepeat, map[string]string{"sorry what you said": "", "I didn't hear what you said": ""})
}

func TestSuggestedWordIsAskedAboutInATopicPhrase(t *testing.T) {
	call := intent.Context{Lang: language.English, Terms: []string{"life"}}

	assertRequests(t, call, intent.KindMeaning, map[string]string{"what is the meaning of life": "life"})
}

func TestOpeningFillerIsNoSubject(t *testing.T) {
	call := intent.Context{Lang: language.English, TutorText: "Sorry, we have no oat milk."}

	assertRequests(t, call, intent.KindLost, map[string]string{"Sorry, I don't understand": ""})
	assertRequests(t, call, intent.KindMeaning, map[string]string{"what is sorry": "sorry"})
}

func TestAlternativeTranscriptRestoresTheOpeningOfAQuestion(t *testing.T) {
	call := intent.Context{Lang: language.Spanish, Terms: []string{"la actividad"}}

	request, _ := call.DetectRequest("que esa actividad", "que esa actividad", "actividad", "que es actividad")

	assert.Equal(t, intent.Request{Kind: intent.KindMeaning, Subject: "actividad"}, request)
	assert.True(t, intent.MayAskAbout(language.Spanish, "que esa actividad", "actividad"))
}

func TestAlternativeTranscriptWithoutTheArticleIsNoRequest(t *testing.T) {
	_, found := englishCall.DetectRequest("what is the bill", "what is the bill", "what is bill")

	assert.False(t, found)
}

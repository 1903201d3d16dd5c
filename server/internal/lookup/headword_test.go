package lookup

import "testing"

func TestCasePunctuationAndSpacingAreIgnored(t *testing.T) {
	assertTranslations(t, "en", map[string]string{" Boarding  PASS ": "la tarjeta de embarque", "You’re welcome!": "de nada"})
	assertTranslations(t, "es", map[string]string{"¿Qué hora es?": "what time is it?", "azu\u0301car": "sugar"})
}

func TestLeadingArticleIsOptional(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"maleta": "suitcase", "la maleta": "suitcase", "una maleta": "suitcase"})
	assertTranslations(t, "en", map[string]string{"a suitcase": "la maleta", "eat": "comer"})
}

func TestPrefixSelectsTheSense(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"to book": "reservar", "a book": "el libro", "season": "la estación"})
	assertTranslations(t, "es", map[string]string{"mañana": "tomorrow", "la mañana": "morning", "el policía": "police officer"})
}

func TestMissingAccentsAreTolerated(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"azucar": "sugar", "medico": "doctor", "montana": "mountain", "comi": "to eat", "pequenas": "small"})
}

func TestAccentsDistinguishWords(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"papa": "potato", "papá": "dad", "si": "if", "sí": "yes", "trabajó": "to work"})
}

func TestInflectedWordGivesItsBaseForm(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"went": "ir", "booked": "reservar", "knives": "el cuchillo", "blueberries": "el arándano"})
	assertTranslations(t, "es", map[string]string{
		"comimos": "to eat", "dámelo": "to give", "bonitas": "pretty", "niñas": "girl", "razones": "reason",
	})
}

func TestCommonVerbFormRanksBeforeARareNoun(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"felt": "sentir", "makes": "hacer", "drawing": "el dibujo"})
}

func TestInflectedPhraseGivesItsBaseForm(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"woke up": "despertarse", "boarding passes": "la tarjeta de embarque"})
	assertTranslations(t, "es", map[string]string{"me di cuenta": "to realize", "tengo hambre": "to be hungry"})
}

func TestPhrasalVerbIsFoundAroundItsObject(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"give it up": "rendirse", "picked me up": "recoger"})
}

func TestAttachedReflexivePronounSelectsThePronominalVerb(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"levantándose": "to get up", "quédate": "to stay"})
}

func TestSuperlativeAndDiminutiveGiveTheirBaseWord(t *testing.T) {
	assertTranslations(t, "es", map[string]string{"grandísimo": "big", "cansadísimas": "tired", "ventanita": "window"})
}

func TestMisspelledOrForeignWordIsNotFound(t *testing.T) {
	assertTranslations(t, "en", map[string]string{"recieve": "", "perro": ""})
	assertTranslations(t, "es", map[string]string{"ablar": "", "dog": ""})
}

package detection

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

type wordList []string

func (l wordList) contains(text string) bool {
	return slices.Contains(l, text)
}

// paradigm names a lemma that inflects like most words with the same ending.
type paradigm struct {
	partOfSpeech  lemma.PartOfSpeech
	ending, lemma string
}

// grammar holds the closed word classes of one language.
type grammar struct {
	lang language.Code
	// particles can follow the object of a phrasal verb: "pick it up".
	particles wordList
	// prepositionalParticles are the particles that more often start a phrase: "put it on the table".
	prepositionalParticles wordList
	// verbCues directly precede a verb, and never a noun.
	verbCues wordList
	// nameCues directly precede a person's name.
	nameCues []string
	// fullForms maps each shortened adjective to its dictionary form.
	fullForms map[string]string
	// paradigms inflect the words that the form table lacks.
	paradigms []paradigm
}

var grammars = map[language.Code]*grammar{
	language.English: {
		lang:                   language.English,
		particles:              strings.Fields("up down out off on in back away over around through together"),
		prepositionalParticles: strings.Fields("off on in over around through"),
		verbCues:               strings.Fields("i he she we they will would could should must might"),
		nameCues:               []string{"name is", "am called", "named", "mister", "mrs", "ms"},
		paradigms: []paradigm{
			{lemma.Noun, "", "book"}, {lemma.Noun, "", "box"}, {lemma.Noun, "y", "city"},
			{lemma.Verb, "", "work"}, {lemma.Verb, "e", "like"}, {lemma.Verb, "y", "study"},
			{lemma.Verb, "g", "beg"}, {lemma.Verb, "p", "stop"}, {lemma.Verb, "t", "admit"}, {lemma.Verb, "h", "wash"},
			{lemma.Verb, "b", "rob"}, {lemma.Verb, "m", "slam"}, {lemma.Verb, "n", "plan"},
		},
	},
	language.Spanish: {
		lang:      language.Spanish,
		verbCues:  strings.Fields("yo tú él ella me se nos le les"),
		nameCues:  []string{"me llamo", "se llama", "nombre es", "apellido es", "don", "doña"},
		fullForms: map[string]string{"buen": "bueno", "gran": "grande", "primer": "primero", "tercer": "tercero"},
		paradigms: []paradigm{
			{lemma.Noun, "", "libro"}, {lemma.Noun, "", "hotel"}, {lemma.Noun, "ón", "razón"},
			{lemma.Noun, "ín", "jardín"}, {lemma.Noun, "án", "volcán"}, {lemma.Noun, "z", "luz"},
			{lemma.Adjective, "o", "alto"},
			{lemma.Verb, "ar", "hablar"}, {lemma.Verb, "car", "tocar"}, {lemma.Verb, "gar", "pagar"},
			{lemma.Verb, "zar", "cruzar"}, {lemma.Verb, "er", "comer"}, {lemma.Verb, "ir", "vivir"},
			{lemma.Verb, "iar", "enviar"}, {lemma.Verb, "uar", "actuar"}, {lemma.Verb, "ecer", "parecer"},
			{lemma.Verb, "uir", "incluir"},
		},
	},
}

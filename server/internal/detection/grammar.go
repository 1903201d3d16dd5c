package detection

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

type wordList []string

func (list wordList) contains(text string) bool {
	return slices.Contains(list, text)
}

// paradigm names a lemma that inflects like most words with the same ending.
type paradigm struct {
	partOfSpeech  lemma.PartOfSpeech
	ending, lemma string
}

// grammar holds the closed word classes of one language.
type grammar struct {
	lang     language.Code
	articles wordList
	// infinitiveMarker precedes a verb in dictionary form.
	infinitiveMarker string
	// placeholders stand for the learner's own words in a verb phrase: "to brush one's teeth".
	placeholders wordList
	// particles can follow the object of a phrasal verb: "pick it up".
	particles wordList
	// prepositionalParticles are the particles that more often start a phrase: "put it on the table".
	prepositionalParticles wordList
	// contractions expands tokens that are delimited by ^ and $.
	contractions *strings.Replacer
	// paradigms inflect the words that the form table lacks.
	paradigms []paradigm
}

var grammars = map[language.Code]*grammar{
	language.English: {
		lang:                   language.English,
		articles:               strings.Fields("a an the"),
		infinitiveMarker:       "to",
		placeholders:           strings.Fields("something someone somebody sth sb one's someone's somebody's oneself yourself my your"),
		particles:              strings.Fields("up down out off on in back away over around through together"),
		prepositionalParticles: strings.Fields("off on in over around through"),
		contractions: strings.NewReplacer(
			"^can't$", "can not", "^cannot$", "can not", "^won't$", "will not", "^let's$", "let us",
			"n't$", " not", "'m$", " am", "'re$", " are", "'s$", " is", "'ve$", " have", "'ll$", " will", "'d$", " would",
			"^ok$", "okay",
		),
		paradigms: []paradigm{
			{lemma.Noun, "", "book"}, {lemma.Noun, "", "box"}, {lemma.Noun, "y", "city"},
			{lemma.Verb, "", "work"}, {lemma.Verb, "e", "like"}, {lemma.Verb, "y", "study"},
			{lemma.Verb, "g", "beg"}, {lemma.Verb, "p", "stop"}, {lemma.Verb, "t", "admit"}, {lemma.Verb, "h", "wash"},
			{lemma.Verb, "b", "rob"}, {lemma.Verb, "m", "slam"}, {lemma.Verb, "n", "plan"},
		},
	},
	language.Spanish: {
		lang:         language.Spanish,
		articles:     strings.Fields("el la los las un una unos unas"),
		placeholders: strings.Fields("algo alguien mi mis tu tus su sus"),
		contractions: strings.NewReplacer(
			"^al$", "a el", "^del$", "de el", "^buen$", "bueno", "^gran$", "grande", "^primer$", "primero", "^tercer$", "tercero",
		),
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

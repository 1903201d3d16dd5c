package lemma

import (
	"slices"
)

// Analysis is one grammatical reading of a form. An empty feature is unmarked or has either value.
type Analysis struct {
	Form         string
	Lemma        string
	PartOfSpeech PartOfSpeech
	Gender       Gender
	Number       Number
	Person       Person
	Tense        Tense
	Degree       Degree
	HasEnclitic  bool
}

// PartOfSpeech is a word class.
type PartOfSpeech string

// The parts of speech. Modal occurs only in English.
const (
	Noun         PartOfSpeech = "noun"
	Verb         PartOfSpeech = "verb"
	Modal        PartOfSpeech = "modal"
	Adjective    PartOfSpeech = "adjective"
	Adverb       PartOfSpeech = "adverb"
	Article      PartOfSpeech = "article"
	Determiner   PartOfSpeech = "determiner"
	Pronoun      PartOfSpeech = "pronoun"
	Preposition  PartOfSpeech = "preposition"
	Conjunction  PartOfSpeech = "conjunction"
	Numeral      PartOfSpeech = "numeral"
	Interjection PartOfSpeech = "interjection"
)

// Gender is a grammatical gender.
type Gender string

// The genders.
const (
	Masculine Gender = "masculine"
	Feminine  Gender = "feminine"
)

// Number is a grammatical number.
type Number string

// The numbers.
const (
	Singular Number = "singular"
	Plural   Number = "plural"
)

// Person is a grammatical person.
type Person string

// The persons.
const (
	FirstPerson  Person = "first"
	SecondPerson Person = "second"
	ThirdPerson  Person = "third"
)

// Tense is a verb's tense, mood or non-finite form.
type Tense string

// The tenses. In Spanish, Past is the preterite.
const (
	Infinitive         Tense = "infinitive"
	Gerund             Tense = "gerund"
	Participle         Tense = "participle"
	Present            Tense = "present"
	Past               Tense = "past"
	Imperfect          Tense = "imperfect"
	Future             Tense = "future"
	Conditional        Tense = "conditional"
	Imperative         Tense = "imperative"
	PresentSubjunctive Tense = "present_subjunctive"
	PastSubjunctive    Tense = "past_subjunctive"
)

// Degree is an adjective's degree of comparison.
type Degree string

// The degrees.
const (
	Comparative Degree = "comparative"
	Superlative Degree = "superlative"
)

// The features by Apertium tag.
var (
	partOfSpeechByTag = map[string]PartOfSpeech{
		"n": Noun, "vblex": Verb, "vbser": Verb, "vbhaver": Verb, "vbmod": Verb, "vbdo": Verb, "vaux": Modal,
		"adj": Adjective, "adv": Adverb, "preadv": Adverb, "det": Determiner, "predet": Determiner,
		"prn": Pronoun, "rel": Pronoun, "pr": Preposition, "num": Numeral, "ij": Interjection,
		"cnjcoo": Conjunction, "cnjsub": Conjunction, "cnjadv": Conjunction,
	}
	tenseByTag = map[string]Tense{
		"inf": Infinitive, "ger": Gerund, "pprs": Gerund, "subs": Gerund, "pp": Participle,
		"pri": Present, "pres": Present, "past": Past, "ifi": Past, "pii": Imperfect, "fti": Future,
		"cni": Conditional, "imp": Imperative, "prs": PresentSubjunctive, "pis": PastSubjunctive,
	}
	genderByTag = map[string]Gender{"m": Masculine, "f": Feminine}
	numberByTag = map[string]Number{"sg": Singular, "pl": Plural}
	personByTag = map[string]Person{"p1": FirstPerson, "p2": SecondPerson, "p3": ThirdPerson}
	degreeByTag = map[string]Degree{"comp": Comparative, "sup": Superlative}
)

// articleLemmas separates the articles from the other determiners, which share their tags.
var articleLemmas = []string{"a", "the", "el", "lo", "uno"}

func parseFeatures(tags []string) *Analysis {
	return &Analysis{
		PartOfSpeech: findFeature(tags, partOfSpeechByTag),
		Gender:       findFeature(tags, genderByTag),
		Number:       findFeature(tags, numberByTag),
		Person:       findFeature(tags, personByTag),
		Tense:        findFeature(tags, tenseByTag),
		Degree:       findFeature(tags, degreeByTag),
	}
}

func newAnalysis(form, lemma string, features *Analysis) Analysis {
	analysis := *features
	analysis.Form, analysis.Lemma = form, lemma
	if analysis.PartOfSpeech == Determiner && slices.Contains(articleLemmas, lemma) {
		analysis.PartOfSpeech = Article
	}
	return analysis
}

func findFeature[Feature ~string](tags []string, featureByTag map[string]Feature) Feature {
	for _, tag := range tags {
		if feature, found := featureByTag[tag]; found {
			return feature
		}
	}
	return ""
}

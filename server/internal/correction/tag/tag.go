// Package tag represents the grammatical features of a word as a bit set.
package tag

import (
	"fmt"
	"strings"

	"dilo.app/server/internal/lemma"
)

// Set holds any number of tags. A word that is unmarked for gender, number or person has every
// value of that category, so two words agree when their sets overlap in each category.
type Set uint64

// The tags. An article is a Determiner, and a Name is any capitalized or unknown word.
const (
	Noun Set = 1 << iota
	Verb
	Modal
	Adjective
	Adverb
	Determiner
	Pronoun
	Preposition
	Conjunction
	Numeral
	Interjection
	Name
	Boundary

	Infinitive
	Gerund
	Participle
	Present
	Past
	Imperfect
	Future
	Conditional
	Imperative
	PresentSubjunctive
	PastSubjunctive

	Comparative
	Superlative
	Masculine
	Feminine
	Singular
	Plural
	First
	Second
	Third

	// Finite accompanies every indicative and subjunctive tense.
	Finite
	Enclitic
)

// The categories.
const (
	PartOfSpeech = Infinitive - Noun
	Tense        = Comparative - Infinitive
	Degree       = Comparative | Superlative
	Gender       = Masculine | Feminine
	Number       = Singular | Plural
	Person       = First | Second | Third
)

var tagsByName = map[string]Set{
	"noun": Noun, "verb": Verb, "modal": Modal | Finite, "adjective": Adjective, "adverb": Adverb, "article": Determiner,
	"determiner": Determiner, "pronoun": Pronoun, "preposition": Preposition, "conjunction": Conjunction,
	"numeral": Numeral, "interjection": Interjection, "name": Name,
	"infinitive": Infinitive, "gerund": Gerund, "participle": Participle, "imperative": Imperative, "finite": Finite,
	"present": Present | Finite, "past": Past | Finite, "imperfect": Imperfect | Finite, "future": Future | Finite,
	"conditional": Conditional | Finite, "present_subjunctive": PresentSubjunctive | Finite,
	"past_subjunctive": PastSubjunctive | Finite, "comparative": Comparative, "superlative": Superlative,
	"masculine": Masculine, "feminine": Feminine, "singular": Singular, "plural": Plural,
	"first": First, "second": Second, "third": Third,
}

// Parse parses a dot-separated list of names, such as "verb.past".
func Parse(source string) (Set, error) {
	var tags Set
	for name := range strings.SplitSeq(source, ".") {
		if tagsByName[name] == 0 {
			return 0, fmt.Errorf("unknown tag %q", name)
		}
		tags |= tagsByName[name]
	}
	return tags, nil
}

// FromAnalysis returns the tags of one reading.
func FromAnalysis(analysis lemma.Analysis) Set {
	tags := tagsByName[string(analysis.PartOfSpeech)] | tagsByName[string(analysis.Tense)] | tagsByName[string(analysis.Degree)]
	if analysis.HasEnclitic {
		tags |= Enclitic
	}
	marked := tagsByName[string(analysis.Gender)] | tagsByName[string(analysis.Number)] | tagsByName[string(analysis.Person)]
	return tags | (Gender | Number | Person).Override(marked)
}

// Has reports whether s contains all of tags.
func (s Set) Has(tags Set) bool {
	return s&tags == tags
}

// Override returns s with the values of changes, in each category that changes has a value for.
func (s Set) Override(changes Set) Set {
	for _, category := range []Set{PartOfSpeech, Tense, Degree, Gender, Number, Person} {
		if changes&category != 0 {
			s = s&^category | changes&category
		}
	}
	return s
}

// AgreesWith reports whether the sets share a gender, a number and a person, where both have one.
func (s Set) AgreesWith(other Set) bool {
	for _, category := range []Set{Gender, Number, Person} {
		if s&category != 0 && other&category != 0 && s&other&category == 0 {
			return false
		}
	}
	return true
}

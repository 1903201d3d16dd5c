package detection

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// element is one word of a term, with the data that identifies its inflections.
type element struct {
	lemma.Word
	// dictionaryReadings is empty for a word that is already inflected ("quisiera"), which must be said as it is.
	dictionaryReadings []lemma.Analysis
	// paradigms replaces dictionaryReadings for a word that the form table lacks.
	paradigms []paradigm
	// partOfSpeech is empty unless the form of the term determines it: "la cuenta", "to book".
	partOfSpeech lemma.PartOfSpeech
	isReflexive  bool
	gap          gapKind
}

func (g *grammar) newElement(termWord lemma.Word, partsOfSpeech ...lemma.PartOfSpeech) element {
	result := element{Word: termWord}
	if len(partsOfSpeech) == 1 {
		result.partOfSpeech = partsOfSpeech[0]
	}
	for _, analysis := range termWord.Readings {
		// A Spanish participle agrees like an adjective: "reservado", "reservadas".
		isAdjectivalParticiple := analysis.Tense == lemma.Participle && analysis.Number == lemma.Singular &&
			slices.Contains(partsOfSpeech, lemma.Adjective) && !termWord.CanBe(lemma.Noun)
		if isAdjectivalParticiple || (slices.Contains(partsOfSpeech, analysis.PartOfSpeech) && isDictionaryForm(analysis)) {
			result.dictionaryReadings = append(result.dictionaryReadings, analysis)
		}
	}
	// A single part of speech is certain, so the table lacks that reading: "to text".
	isMissing := len(termWord.Readings) == 0 || (len(partsOfSpeech) == 1 && !termWord.CanBe(partsOfSpeech...))
	for _, candidate := range g.paradigms {
		if isMissing && slices.Contains(partsOfSpeech, candidate.partOfSpeech) && strings.HasSuffix(termWord.Text, candidate.ending) {
			result.paradigms = append(result.paradigms, candidate)
		}
	}
	return result
}

func isDictionaryForm(analysis lemma.Analysis) bool {
	if analysis.PartOfSpeech == lemma.Verb {
		return analysis.Tense == lemma.Infinitive && !analysis.HasEnclitic
	}
	return analysis.Number != lemma.Plural && analysis.Degree == ""
}

// listInflectedPartsOfSpeech returns the parts of speech in which candidate is a form of the element.
func (g *grammar) listInflectedPartsOfSpeech(e element, candidate lemma.Word) []lemma.PartOfSpeech {
	var partsOfSpeech []lemma.PartOfSpeech
	for _, reading := range e.dictionaryReadings {
		if slices.ContainsFunc(candidate.Readings, func(form lemma.Analysis) bool { return isFormOf(form, reading) }) {
			partsOfSpeech = append(partsOfSpeech, reading.PartOfSpeech)
		}
	}
	for _, model := range e.paradigms {
		if g.followsParadigm(e.Text, candidate.Text, model) {
			partsOfSpeech = append(partsOfSpeech, model.partOfSpeech)
		}
	}
	return partsOfSpeech
}

// isFormOf treats nouns of different gender as different words: "el hermano", "la hermana".
func isFormOf(form, reading lemma.Analysis) bool {
	isOtherNoun := form.PartOfSpeech == lemma.Noun && !haveCompatibleGender(form, reading)
	isOtherTense := reading.Tense == lemma.Participle && form.Tense != lemma.Participle
	return form.Lemma == reading.Lemma && form.PartOfSpeech == reading.PartOfSpeech && !isOtherNoun && !isOtherTense
}

func haveCompatibleGender(a, b lemma.Analysis) bool {
	return a.Gender == "" || b.Gender == "" || a.Gender == b.Gender
}

// followsParadigm moves the ending of form onto the model's stem, and looks the result up.
func (g *grammar) followsParadigm(dictionaryForm, form string, model paradigm) bool {
	stems := []string{strings.TrimSuffix(dictionaryForm, model.ending)}
	if g.lang == language.Spanish && model.partOfSpeech == lemma.Verb {
		stems = append(stems, listChangedStems(stems[0], model.ending)...)
	}
	return slices.ContainsFunc(stems, func(stem string) bool {
		ending, hasStem := strings.CutPrefix(form, stem)
		return hasStem && g.hasModelEnding(model, ending)
	})
}

func (g *grammar) hasModelEnding(model paradigm, ending string) bool {
	modelForm := g.analyzeToken(lemma.Token{Text: strings.TrimSuffix(model.lemma, model.ending) + ending})
	return slices.ContainsFunc(modelForm.Readings, func(analysis lemma.Analysis) bool {
		return analysis.Lemma == model.lemma && analysis.PartOfSpeech == model.partOfSpeech
	})
}

// listChangedStems returns the stems that a stem-changing Spanish verb would have: "suelt", "mient", "mint".
func listChangedStems(stem, infinitiveEnding string) []string {
	index := strings.LastIndexAny(stem, "aeiou")
	if index < 0 {
		return nil
	}
	prefix, suffix := stem[:index], stem[index+1:]
	switch {
	case stem[index] == 'o':
		return []string{prefix + "ue" + suffix}
	case stem[index] == 'e' && infinitiveEnding == "ir":
		return []string{prefix + "ie" + suffix, prefix + "i" + suffix}
	case stem[index] == 'e':
		return []string{prefix + "ie" + suffix}
	default:
		return nil
	}
}

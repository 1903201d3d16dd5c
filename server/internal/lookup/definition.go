package lookup

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// certainty says which translations of a word, within one part of speech, its WordNet definition fits. An unlisted value fits none.
type certainty string

const (
	// onlySense fits every translation.
	onlySense certainty = "only"
	// mainSense fits the first translation.
	mainSense certainty = "main"
	// likelySense fits a translation that has no competitor.
	likelySense certainty = "likely"
)

var functionWordClasses = []lemma.PartOfSpeech{
	lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Modal,
}

// addDefinitions gives WordNet's definition and example to the senses that have none and that they fit.
func (d *Dictionary) addDefinitions(senses []sense, lang language.Code) {
	for index, meaning := range senses {
		// WordNet has no function words: its "but" is the adverb that means "only".
		if meaning.definition != "" || (meaning.partOfSpeech == "" && isFunctionWord(meaning.text)) {
			continue
		}
		defined := d.sources.findDefinition(meaning.headword, lang)
		isFirst := countSameClass(senses[:index], meaning) == 0
		if defined.certainty == onlySense || (defined.certainty == mainSense && isFirst) ||
			(defined.certainty == likelySense && countSameClass(senses, meaning) == 1) {
			senses[index].definition, senses[index].example = defined.definition, defined.example
		}
	}
}

// countSameClass counts the senses that have the text and the part of speech of meaning.
func countSameClass(senses []sense, meaning sense) int {
	matches, _ := partitionItems(senses, func(other sense) bool {
		return other.text == meaning.text && other.partOfSpeech == meaning.partOfSpeech
	})
	return len(matches)
}

func isFunctionWord(englishWord string) bool {
	return slices.ContainsFunc(lemma.Analyze(language.English, englishWord), func(analysis lemma.Analysis) bool {
		return slices.Contains(functionWordClasses, analysis.PartOfSpeech)
	})
}

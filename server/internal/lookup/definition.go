package lookup

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

// anyTranslationKey marks the only sense of a word, which fits each of its translations.
const anyTranslationKey = "*"

var functionWordClasses = []lemma.PartOfSpeech{
	lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Modal,
}

// wordNetSense is an untranslated sense. Its weight is the frequency of the word in that part of speech.
type wordNetSense struct {
	sense
	// isMain marks the everyday sense of each part of speech.
	isMain bool
	// translationKeys holds the search keys of the Spanish translations that the definition fits.
	translationKeys []string
}

// wordNetSenses holds the senses of one word, the most used part of speech first.
type wordNetSenses []wordNetSense

// findWordNetSenses returns nil for Spanish.
func (s sources) findWordNetSenses(text string, lang language.Code) wordNetSenses {
	var senses wordNetSenses
	// The fields are: part of speech, role, definition, example, translations.
	for _, row := range s.findRows("wordnet", string(lang), text) {
		word := headword{text: text, partOfSpeech: lemma.PartOfSpeech(row.Fields[0])}
		senses = append(senses, wordNetSense{
			sense:           sense{headword: word, definition: row.Fields[2], example: row.Fields[3], weight: row.Weight},
			isMain:          row.Fields[1] == "main",
			translationKeys: strings.Split(row.Fields[4], ";"),
		})
	}
	slices.SortStableFunc(senses, func(a, b wordNetSense) int { return compareWeights(a.sense, b.sense) })
	return senses
}

func (w wordNetSenses) listMainSenses() []sense {
	var senses []sense
	for _, defined := range w {
		if defined.isMain {
			senses = append(senses, defined.sense)
		}
	}
	return senses
}

// findMainSense returns the zero sense when the word lacks partOfSpeech.
func (w wordNetSenses) findMainSense(partOfSpeech lemma.PartOfSpeech) sense {
	for _, defined := range w.listMainSenses() {
		if defined.partOfSpeech == partOfSpeech {
			return defined
		}
	}
	return sense{}
}

// findFittingSense returns the zero sense when no definition is known to fit the translation of meaning.
func (w wordNetSenses) findFittingSense(meaning sense) sense {
	key := table.FormatKey(meaning.pairedText)
	for _, defined := range w {
		isListed := slices.Contains(defined.translationKeys, key) || slices.Contains(defined.translationKeys, anyTranslationKey)
		if isListed && defined.partOfSpeech == meaning.partOfSpeech {
			return defined.sense
		}
	}
	return sense{}
}

// addDefinitions gives WordNet's definition and example to the senses that have none and that they fit.
func (s sources) addDefinitions(senses []sense, lang language.Code) {
	for index, meaning := range senses {
		// WordNet has no function words: its "but" is the adverb that means "only".
		if meaning.definition == "" && (meaning.partOfSpeech != "" || !isFunctionWord(meaning.text)) {
			defined := s.findWordNetSenses(meaning.text, lang).findFittingSense(meaning)
			senses[index].definition, senses[index].example = defined.definition, defined.example
		}
	}
}

func isFunctionWord(englishWord string) bool {
	return slices.ContainsFunc(lemma.Analyze(language.English, englishWord), func(analysis lemma.Analysis) bool {
		return slices.Contains(functionWordClasses, analysis.PartOfSpeech)
	})
}

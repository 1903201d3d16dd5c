package lookup

import (
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

// findSenses returns the senses of Apertium and WikDict, weighted by agreement across all three dictionaries.
// FreeDict is less accurate, so its own senses are returned only for a part of speech that the others lack.
func (s sources) findSenses(text string, lang language.Code) []sense {
	var senses, freeDictSenses []sense
	// The fields of Apertium and FreeDict are: term, translation.
	for _, row := range s.findRows("apertium", string(lang), text) {
		meaning := newSense(row.Fields[0], row.Fields[1], lang)
		meaning.weight = row.Weight
		senses = append(senses, meaning)
	}
	for _, row := range s.findRows("wikdict", formatTableName(lang, pairedLanguages[lang]), text) {
		if meaning := newWikDictSense(row, lang); !addPairWeight(senses, meaning) {
			senses = append(senses, meaning)
		}
	}
	for _, row := range s.findRows("freedict", string(lang), text) {
		if meaning := newFreeDictSense(row, lang); !addPairWeight(senses, meaning) && !slices.ContainsFunc(senses, meaning.matchesPartOfSpeech) {
			freeDictSenses = append(freeDictSenses, meaning)
		}
	}
	return append(senses, freeDictSenses...)
}

// addPairWeight adds the weight of meaning to the senses that have its pair of words, and reports whether there is one.
func addPairWeight(senses []sense, meaning sense) (found bool) {
	for index := range senses {
		if senses[index].isSamePair(meaning) {
			senses[index].weight += meaning.weight
			found = true
		}
	}
	return found
}

// newWikDictSense halves the weight, because WikDict favours a concrete sense: "staff" as the lines for musical notes.
func newWikDictSense(row table.Row, lang language.Code) sense {
	row.Weight /= 2
	if wordClass := row.Fields[2]; wordClass != otherWordClass {
		return newClassifiedSense(row, lang, lemma.PartOfSpeech(wordClass))
	}
	return newClassifiedSense(row, lang, "")
}

// newFreeDictSense takes the part of speech, which FreeDict lacks, from the Spanish word.
func newFreeDictSense(row table.Row, lang language.Code) sense {
	spanishText := row.Fields[1]
	if lang == language.Spanish {
		spanishText = row.Fields[0]
	}
	switch word := lemma.GetWord(lemma.AnalyzeText(language.Spanish, spanishText), 0); {
	case word.HasTense(lemma.Infinitive) && !word.CanBe(lemma.Noun):
		return newClassifiedSense(row, lang, lemma.Verb)
	case word.CanBe(lemma.Noun) && !word.CanBe(lemma.Adjective):
		return newClassifiedSense(row, lang, lemma.Noun)
	default:
		return newClassifiedSense(row, lang, "")
	}
}

// newClassifiedSense converts a row that starts with a term and its translation, in which an English verb has no "to".
func newClassifiedSense(row table.Row, lang language.Code, partOfSpeech lemma.PartOfSpeech) sense {
	texts := map[language.Code]string{lang: row.Fields[0], pairedLanguages[lang]: row.Fields[1]}
	if partOfSpeech == lemma.Verb {
		texts[language.English] = "to " + texts[language.English]
	}
	meaning := newSense(texts[lang], texts[pairedLanguages[lang]], lang)
	meaning.partOfSpeech, meaning.weight = partOfSpeech, row.Weight
	return meaning
}

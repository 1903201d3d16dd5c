package lookup

import (
	"cmp"
	"regexp"
	"slices"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

// otherWordClass is the class of a row that is neither a noun nor a verb. An empty class is unknown.
const otherWordClass = "other"

const (
	// agreementWeight is added when the dictionaries of both target languages give a translation.
	agreementWeight = 5
	// directWeight is added when a dictionary of the term's own language gives a translation.
	directWeight = 2
	// infinitivePenalty applies to an untagged translation that looks like a verb when the sense is none.
	infinitivePenalty = 3
)

// infinitivePatterns find the verbs among the translations that have no word class.
var infinitivePatterns = map[language.Code]*regexp.Regexp{
	// Arabic nouns are listed with the article.
	"ar": regexp.MustCompile(`^([^\x{627}]|.[^\x{644}])`),
	"el": regexp.MustCompile(`(ω|ώ|μαι)( |$)`),
	"fr": regexp.MustCompile(`(er|[iï]r|re)( |$)`),
	"it": regexp.MustCompile(`([aeir]re|rsi)( |$)`),
	"nl": regexp.MustCompile(`(en|aan|zijn)( |$)`),
	"pl": regexp.MustCompile(`(ć|[eó]c)( |$)`),
	"pt": regexp.MustCompile(`([aei]r|p[oô]r)([ -]|$)`),
	"ro": regexp.MustCompile(`^a `),
	"ru": regexp.MustCompile(`(ть|ти|чь)(ся|сь)?( |$)`),
	"sv": regexp.MustCompile(`[aåeoy]s?( |$)`),
	"tr": regexp.MustCompile(`m[ae]k$`),
}

func formatTableName(lang, to language.Code) string {
	return string(lang + "-" + to)
}

// HasDictionary reports whether terms in lang can be translated into to.
func (d *Dictionary) HasDictionary(lang, to language.Code) bool {
	pairedLang := pairedLanguages[lang]
	return lang != to && len(d.sources[formatTableName(lang, to)])+len(d.sources[formatTableName(pairedLang, to)]) > 0
}

// findNativeRows returns the rows of all sources for exactly text. Their fields are: term, translation, word class.
func (s sources) findNativeRows(text string, lang, to language.Code) []table.Row {
	tableName := formatTableName(lang, to)
	var rows []table.Row
	for sourceName := range s[tableName] {
		rows = append(rows, s.findRows(sourceName, tableName, text)...)
	}
	return slices.DeleteFunc(rows, func(row table.Row) bool { return normalizeText(row.Fields[0]) != text })
}

// candidate is a possible translation of a sense into a native language.
type candidate struct {
	text   string
	weight int
	// isDirect marks a translation of the term, and isIndirect one of the sense's word in the other target language.
	isDirect, isIndirect bool
}

// translateSenses returns the translation that each sense has, or else finds one in the native dictionaries.
func (s sources) translateSenses(senses []sense, lang, to language.Code) []Sense {
	if to == lang {
		return nil
	}
	var translated, further []Sense
	for index, meaning := range senses {
		translation := meaning.translations[to]
		if to == pairedLanguages[lang] {
			translation = meaning.pairedTerm
		}
		if translation != "" {
			translated = append(translated, meaning.describe(translation))
			continue
		}
		candidates := s.rankCandidates(meaning, lang, to)
		if len(candidates) == 0 {
			continue
		}
		best := candidates[0]
		hasDirect := slices.ContainsFunc(candidates, func(c candidate) bool { return c.isDirect })
		switch {
		// A translation of the sense's other word has that sense. One of the term alone can have any of its senses.
		case best.isIndirect && (best.isDirect || !hasDirect), index == 0 && countSameClass(senses, meaning) == 1:
			translated = append(translated, meaning.describe(best.text))
		case index == 0:
			translated = append(translated, Sense{Translation: best.text})
		}
		for _, other := range candidates {
			if other.isDirect && other.weight*2 > best.weight {
				further = append(further, Sense{Translation: other.text})
			}
		}
	}
	return append(translated, further...)
}

// countSameClass counts the senses that have the text and the part of speech of meaning.
func countSameClass(senses []sense, meaning sense) int {
	matches, _ := partitionItems(senses, func(other sense) bool {
		return other.text == meaning.text && other.partOfSpeech == meaning.partOfSpeech
	})
	return len(matches)
}

// listUnpairedSenses returns a sense per part of speech for a word that only the native dictionaries may have.
func listUnpairedSenses(word headword) []sense {
	var senses []sense
	for _, partOfSpeech := range []lemma.PartOfSpeech{lemma.Verb, lemma.Noun, ""} {
		if meaning := (sense{headword: headword{text: word.text, partOfSpeech: partOfSpeech}}); word.matchesPartOfSpeech(meaning) {
			senses = append(senses, meaning)
		}
	}
	return senses
}

// rankCandidates favours the translations that the English and the Spanish word of a sense share:
// French has "dame" and "reine" for "queen", and mainly "reine" for "reina".
func (s sources) rankCandidates(meaning sense, lang, to language.Code) []candidate {
	pairedLang := pairedLanguages[lang]
	pairedWord := headword{text: meaning.pairedText, partOfSpeech: meaning.partOfSpeech}
	directWeights, indirectWeights := s.weighTranslations(meaning.headword, lang, to), s.weighTranslations(pairedWord, pairedLang, to)

	var candidates []candidate
	for text, weight := range directWeights {
		indirectWeight, isIndirect := indirectWeights[text]
		if isIndirect {
			weight += indirectWeight + agreementWeight
		}
		candidates = append(candidates, candidate{text: text, weight: weight + directWeight, isDirect: true, isIndirect: isIndirect})
	}
	for text, weight := range indirectWeights {
		if _, isDirect := directWeights[text]; !isDirect {
			candidates = append(candidates, candidate{text: text, weight: weight, isIndirect: true})
		}
	}
	return slices.SortedFunc(slices.Values(candidates), func(a, b candidate) int {
		return cmp.Or(cmp.Compare(b.weight, a.weight), cmp.Compare(len(a.text), len(b.text)), cmp.Compare(a.text, b.text))
	})
}

// weighTranslations sums, over all sources, the weights of the translations that have the part of speech of word.
func (s sources) weighTranslations(word headword, lang, to language.Code) map[string]int {
	weights := map[string]int{}
	isVerb, infinitivePattern := word.partOfSpeech == lemma.Verb, infinitivePatterns[to]
	for _, row := range s.findNativeRows(word.text, lang, to) {
		translation, wordClass := row.Fields[1], row.Fields[2]
		if wordClass != "" && wordClass != cmp.Or(string(word.partOfSpeech), otherWordClass) {
			continue
		}
		if wordClass != "" || infinitivePattern == nil || infinitivePattern.MatchString(translation) == isVerb {
			weights[translation] += row.Weight
		} else if !isVerb {
			weights[translation] += row.Weight - infinitivePenalty
		}
	}
	return weights
}

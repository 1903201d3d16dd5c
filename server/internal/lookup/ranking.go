package lookup

import (
	"cmp"
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

// These weights are added to those of the dictionaries, where a pair has up to 10, and its frequency up to 9.
const (
	// lexiconWeight is that of the first translation in the lexicon files. Each later one has laterSynonymPenalty less.
	lexiconWeight       = 21
	laterSynonymPenalty = 3
	// preferenceWeight is added to a translation that the lexicon lists before other ones.
	preferenceWeight = 4
	// narrowSensePenalty applies to a built-in term with a note, such as "trunk (of a car)".
	narrowSensePenalty = 15
	// scenePenalty applies to a theme for a call scene, which teaches the sense that the scene needs.
	scenePenalty = 2
	// cognateWeight favours "presidente" = "president" over "chairman". It does not apply
	// from English, where it would favour anglicisms such as "remark" = "remarcar".
	cognateWeight       = 2
	cognatePrefixLength = 4
	// commonUsageWeight stands for the frequency of a sense that WordNet does not measure.
	commonUsageWeight = 8
	// prefixWeight distinguishes "el orden" from "la orden".
	prefixWeight = 30
	// bareTermWeight distinguishes "season" from "to season", and "mañana" from "la mañana".
	bareTermWeight = 5
	// rareSenseFactor is the ratio of weights from which a base form or an accented spelling precedes the word as it is written.
	rareSenseFactor = 4
)

// levelWeights fall with the level, because an advanced theme often teaches a narrow sense of a common word.
var levelWeights = map[language.Level]int{"A1": 25, "A2": 21, "B1": 15, "B2": 12, "C1": 10, "C2": 10}

// weighBuiltinWord estimates how likely word is to be the everyday sense of its term.
func weighBuiltinWord(word content.Word, collection content.Collection) int {
	weight := levelWeights[word.Level]
	if strings.HasSuffix(word.Term, ")") && word.Level.Band() != language.BandA {
		weight -= narrowSensePenalty
	}
	if collection.Scene != "" {
		weight -= scenePenalty
	}
	return weight
}

// findTranslatedSenses merges the project's senses with those of the dictionaries, and sorts them by their summed weight.
func (d *Dictionary) findTranslatedSenses(word headword, lang language.Code) []sense {
	senses := slices.Clone(d.lexicon.findSenses(word.text, lang))
	isMerged := make([]bool, len(senses))
	for _, meaning := range sortByWeight(d.sources.findSenses(word.text, lang)) {
		index := slices.IndexFunc(senses[:len(isMerged)], meaning.isSamePair)
		if index < 0 {
			senses = append(senses, meaning)
		} else if !isMerged[index] {
			// The dictionaries favour formal words, so they count less between the project's own senses.
			senses[index].weight += meaning.weight / 2
			isMerged[index] = true
		}
	}
	wordNetCache := map[string]wordNetSenses{}
	for index, meaning := range senses {
		senses[index].weight += d.estimateUsage(meaning, lang, wordNetCache)
		if word.prefix != "" && word.prefix == meaning.prefix {
			senses[index].weight += prefixWeight
		} else if word.prefix == meaning.prefix && meaning.isFromLexicon {
			senses[index].weight += bareTermWeight
		}
	}
	// The regional variants of a built-in word stay in their order.
	for index := len(senses) - 1; index > 0; index-- {
		if previous := &senses[index-1]; previous.definition != "" && previous.definition == senses[index].definition {
			previous.weight = max(previous.weight, senses[index].weight)
		}
	}
	return sortByWeight(senses)
}

// estimateUsage weighs a sense by the frequency of its English word in that part of speech. Senses often share
// that word, so wordNetCache keeps the result of each search, which decompresses a block.
func (d *Dictionary) estimateUsage(meaning sense, lang language.Code, wordNetCache map[string]wordNetSenses) int {
	if meaning.isFromLexicon && (lang == language.Spanish || (meaning.partOfSpeech != lemma.Noun && isFunctionWord(meaning.text))) {
		return commonUsageWeight
	}
	englishText := meaning.text
	if lang == language.Spanish {
		englishText = meaning.pairedText
	}
	if _, isCached := wordNetCache[englishText]; !isCached {
		wordNetCache[englishText] = d.sources.findWordNetSenses(englishText, language.English)
	}
	weight := wordNetCache[englishText].findMainSense(meaning.partOfSpeech).weight
	if lang == language.Spanish && areCognates(meaning.text, meaning.pairedText) {
		weight += cognateWeight
	}
	return weight
}

// areMuchRarer compares the first of senses, which can be empty, with the first of others.
func areMuchRarer(senses, others []sense) bool {
	return len(others) > 0 && (len(senses) == 0 || senses[0].weight*rareSenseFactor < others[0].weight)
}

func sortByWeight(senses []sense) []sense {
	return slices.SortedStableFunc(slices.Values(senses), compareWeights)
}

// compareWeights orders the higher weight first.
func compareWeights(a, b sense) int {
	return cmp.Compare(b.weight, a.weight)
}

func areCognates(text, translation string) bool {
	key := table.FormatKey(text)
	return len(key) >= cognatePrefixLength && strings.HasPrefix(table.FormatKey(translation), key[:cognatePrefixLength])
}

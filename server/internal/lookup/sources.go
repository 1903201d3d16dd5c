package lookup

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	"slices"
	"sync"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

//go:embed data/*/*.tsv.gz
var dataFiles embed.FS

// sources holds the third-party data that scripts/dictionary builds.
type sources struct {
	// The fields of apertium and freeDict are: term, translation.
	apertium, freeDict map[language.Code]table.Table
	// The fields of wordNet are: part of speech, definition, example, certainty.
	wordNet map[language.Code]table.Table
}

// loadSources decodes the files once per process.
var loadSources = sync.OnceValues(func() (sources, error) {
	var errs []error
	readTables := func(source string, langs ...language.Code) map[language.Code]table.Table {
		tables := map[language.Code]table.Table{}
		for _, lang := range langs {
			rows, err := readTable(fmt.Sprintf("data/%s/%s.tsv.gz", source, lang))
			tables[lang], errs = rows, append(errs, err)
		}
		return tables
	}
	data := sources{
		apertium: readTables("apertium", language.English, language.Spanish),
		freeDict: readTables("freedict", language.English, language.Spanish),
		wordNet:  readTables("wordnet", language.English),
	}
	return data, errors.Join(errs...)
})

func readTable(path string) (table.Table, error) {
	data, err := dataFiles.ReadFile(path)
	if err != nil {
		return nil, err
	}
	rows, err := table.Decode(data)
	if err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return rows, nil
}

// findSenses returns Apertium's senses, weighted by agreement across both directions of both dictionaries.
// FreeDict is less accurate, so its own senses are returned only for a part of speech that Apertium lacks.
func (s sources) findSenses(text string, lang language.Code) []sense {
	var senses, freeDictSenses []sense
	for _, row := range s.apertium[lang].FindRows(text) {
		meaning := newSense(row.Fields[0], row.Fields[1], lang)
		meaning.weight = row.Weight
		senses = append(senses, meaning)
	}
	for _, row := range s.freeDict[lang].FindRows(text) {
		meaning := newFreeDictSense(row, lang)
		for index := range senses {
			if senses[index].isSamePair(meaning) {
				senses[index].weight += row.Weight
			}
		}
		if len(senses) == 0 || !slices.ContainsFunc(senses, meaning.matchesPartOfSpeech) {
			freeDictSenses = append(freeDictSenses, meaning)
		}
	}
	return append(senses, freeDictSenses...)
}

// newFreeDictSense takes the part of speech, which FreeDict lacks, from the Spanish word.
func newFreeDictSense(row table.Row, lang language.Code) sense {
	texts := map[language.Code]string{lang: row.Fields[0], pairedLanguages[lang]: row.Fields[1]}
	spanishWord := lemma.GetWord(lemma.AnalyzeText(language.Spanish, texts[language.Spanish]), 0)
	if spanishWord.HasTense(lemma.Infinitive) && !spanishWord.CanBe(lemma.Noun) {
		texts[language.English] = "to " + texts[language.English]
	}
	meaning := newSense(texts[lang], texts[pairedLanguages[lang]], lang)
	if spanishWord.CanBe(lemma.Noun) && !spanishWord.CanBe(lemma.Adjective) {
		meaning.partOfSpeech = lemma.Noun
	}
	meaning.weight = row.Weight
	return meaning
}

// findDefinitions returns one untranslated sense per part of speech, the most used first.
func (s sources) findDefinitions(text string, lang language.Code) []sense {
	var senses []sense
	for _, row := range s.wordNet[lang].FindRows(text) {
		word := headword{text: text, partOfSpeech: lemma.PartOfSpeech(row.Fields[0])}
		senses = append(senses, sense{
			headword: word, definition: row.Fields[1], example: row.Fields[2], certainty: certainty(row.Fields[3]), weight: row.Weight,
		})
	}
	return sortByWeight(senses)
}

// findDefinition returns the most used sense with the part of speech of word, or the zero sense.
func (s sources) findDefinition(word headword, lang language.Code) sense {
	for _, meaning := range s.findDefinitions(word.text, lang) {
		if meaning.partOfSpeech == word.partOfSpeech {
			return meaning
		}
	}
	return sense{}
}

func sortByWeight(senses []sense) []sense {
	return slices.SortedStableFunc(slices.Values(senses), func(a, b sense) int { return cmp.Compare(b.weight, a.weight) })
}

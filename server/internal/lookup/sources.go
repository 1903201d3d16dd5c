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

// usualPartOfSpeechWeight is added for a sense in the part of speech that WordNet ranks first.
const usualPartOfSpeechWeight = 2

// sources holds the third-party data that scripts/dictionary builds.
type sources struct {
	// The fields of apertium and freeDict are: term, translation.
	apertium, freeDict map[language.Code]table.Table
	// The fields of wordNet are: part of speech, definition, example.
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

// findSenses returns Apertium's senses, ranked by their agreement across both directions of both dictionaries.
// FreeDict is less accurate, so its own senses are returned only when Apertium has none.
func (data sources) findSenses(text string, lang language.Code) []sense {
	rows, freeDictRows := data.apertium[lang].FindRows(text), data.freeDict[lang].FindRows(text)
	if len(rows) == 0 {
		rows = freeDictRows
	}
	freeDictWeights := map[string]int{}
	for _, row := range freeDictRows {
		freeDictWeights[lemma.Normalize(row.Fields[1])] = row.Weight
	}
	definitions := data.findDefinitions(text, lang)

	senses := make([]sense, len(rows))
	for index, row := range rows {
		term, translation := row.Fields[0], row.Fields[1]
		meaning := newSense(term, translation, lang)
		meaning.weight = row.Weight + freeDictWeights[parseHeadword(translation, pairedLanguages[lang]).text]
		if len(definitions) > 0 && meaning.partOfSpeech == definitions[0].partOfSpeech {
			meaning.weight += usualPartOfSpeechWeight
		}
		senses[index] = meaning
	}
	return sortByWeight(senses)
}

// findDefinitions returns one untranslated sense per part of speech, the most used first.
func (data sources) findDefinitions(text string, lang language.Code) []sense {
	var senses []sense
	for _, row := range data.wordNet[lang].FindRows(text) {
		word := headword{text: text, partOfSpeech: lemma.PartOfSpeech(row.Fields[0])}
		senses = append(senses, sense{headword: word, definition: row.Fields[1], example: row.Fields[2], weight: row.Weight})
	}
	return sortByWeight(senses)
}

func sortByWeight(senses []sense) []sense {
	return slices.SortedStableFunc(slices.Values(senses), func(a, b sense) int { return cmp.Compare(b.weight, a.weight) })
}

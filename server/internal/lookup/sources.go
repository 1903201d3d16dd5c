package lookup

import (
	"cmp"
	"embed"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

//go:embed data/*/*.tsv.gz
var dataFiles embed.FS

const (
	// cognateWeight favours "presidente" = "president" over "chairman". It does not apply
	// from English, where it would favour anglicisms such as "remark" = "remarcar".
	cognateWeight       = 2
	cognatePrefixLength = 4
)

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

// findSenses returns Apertium's senses, ranked by agreement across both directions of both dictionaries.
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

	senses := make([]sense, len(rows))
	for index, row := range rows {
		meaning := newSense(row.Fields[0], row.Fields[1], lang)
		translation := parseHeadword(row.Fields[1], pairedLanguages[lang]).text
		meaning.weight = row.Weight + freeDictWeights[translation] + data.estimateUsage(meaning.headword, translation, lang)
		senses[index] = meaning
	}
	return sortByWeight(senses)
}

// estimateUsage weighs a pair by the frequency of its English word in that part of speech.
func (data sources) estimateUsage(word headword, translation string, lang language.Code) int {
	if lang == language.English {
		return data.findDefinition(word, lang).weight
	}
	weight := data.findDefinition(headword{text: translation, partOfSpeech: word.partOfSpeech}, language.English).weight
	if areCognates(word.text, translation) {
		weight += cognateWeight
	}
	return weight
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

// findDefinition returns the most used sense with the part of speech of word, or the zero sense.
func (data sources) findDefinition(word headword, lang language.Code) sense {
	for _, meaning := range data.findDefinitions(word.text, lang) {
		if meaning.partOfSpeech == word.partOfSpeech {
			return meaning
		}
	}
	return sense{}
}

func areCognates(text, translation string) bool {
	key := table.FormatKey(text)
	return len(key) >= cognatePrefixLength && strings.HasPrefix(table.FormatKey(translation), key[:cognatePrefixLength])
}

func sortByWeight(senses []sense) []sense {
	return slices.SortedStableFunc(slices.Values(senses), func(a, b sense) int { return cmp.Compare(b.weight, a.weight) })
}

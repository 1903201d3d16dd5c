package main

import (
	"cmp"
	"fmt"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

const (
	// maxEntryTranslationCount omits rare senses, and the idioms that some sources append to an entry.
	maxEntryTranslationCount = 6
	maxWordRowCount          = 3
)

// languageCodes maps the ISO 639-3 codes in FreeDict's names to the app's. Its "rom" is Romanian.
var languageCodes = map[string]language.Code{
	"ara": "ar", "deu": "de", "ell": "el", "eng": "en", "fra": "fr", "hin": "hi", "ind": "id", "ita": "it", "jpn": "ja",
	"nld": "nl", "pol": "pl", "por": "pt", "rom": "ro", "rus": "ru", "spa": "es", "swe": "sv", "tur": "tr",
}

var nativeFreeDictNames = strings.Fields(`
	eng-ara ara-eng spa-deu eng-ell eng-fra fra-eng eng-hin eng-ita ita-eng eng-nld nld-eng eng-pol eng-por por-eng
	eng-rom eng-rus eng-swe swe-eng eng-tur tur-eng`)

// apertiumPackage names the two directions of a dictionary between Spanish and nativeLang.
type apertiumPackage struct {
	name, fromSpanish, toSpanish string
	nativeLang                   language.Code
}

var nativeApertiumPackages = []apertiumPackage{
	{"apertium-spa-cat", "spa-cat", "cat-spa", "ca"},
	{"apertium-fr-es", "es-fr", "fr-es", "fr"},
	{"apertium-spa-ita", "spa-ita", "ita-spa", "it"},
	{"apertium-es-pt", "es-pt_BR", "pt-es", "pt"},
	{"apertium-es-ro", "es-ro", "ro-es", "ro"},
}

// nativePair translates a term of a target language into another native language.
type nativePair struct {
	term, translation string
	// wordClass is "noun", "verb", "other", or empty when the source does not give it.
	wordClass string
}

// nativeWeights holds the weight of each pair of one source.
type nativeWeights map[nativePair]int

// listRows returns the best translations of each term in each word class, except for the terms that isKnownTerm rejects.
func (w nativeWeights) listRows(isKnownTerm func(string) bool) []table.Row {
	pairs := slices.SortedFunc(maps.Keys(w), func(a, b nativePair) int {
		return cmp.Or(cmp.Compare(w[b], w[a]), cmp.Compare(len(a.translation), len(b.translation)), cmp.Compare(a.translation, b.translation))
	})
	var rows []table.Row
	rowCounts := map[nativePair]int{}
	for _, wordPair := range pairs {
		word := nativePair{term: wordPair.term, wordClass: wordPair.wordClass}
		// Rows without a word class can belong to several.
		if rowCounts[word]++; isKnownTerm(word.term) && (word.wordClass == "" || rowCounts[word] <= maxWordRowCount) {
			fields := []string{wordPair.term, wordPair.translation, wordPair.wordClass}
			rows = append(rows, table.Row{Term: wordPair.term, Weight: w[wordPair], Fields: fields})
		}
	}
	return rows
}

// direction identifies a table by the language of its terms and that of its translations.
type direction struct {
	from, to language.Code
}

// nativeTables holds the tables of one source.
type nativeTables map[direction]nativeWeights

func (t nativeTables) addTable(from, to language.Code) nativeWeights {
	if t[direction{from, to}] == nil {
		t[direction{from, to}] = nativeWeights{}
	}
	return t[direction{from, to}]
}

func (b builder) writeNativeSources() error {
	for _, name := range nativeFreeDictNames {
		if err := b.writeFreeDict(name); err != nil {
			return fmt.Errorf("build freedict-%s: %w", name, err)
		}
	}
	for _, source := range nativeApertiumPackages {
		if err := b.writeApertium(source); err != nil {
			return fmt.Errorf("build %s: %w", source.name, err)
		}
	}
	notice, weights, err := readCEDICT(b.cedictPath, filepath.Join(b.prefixDirectory, "lib/python3/dist-packages/jieba/dict.txt"))
	if err != nil {
		return fmt.Errorf("build cc-cedict: %w", err)
	}
	return b.writeSource("cc-cedict", notice, nativeTables{{language.English, "zh"}: weights})
}

func (b builder) writeFreeDict(name string) error {
	notice, entries, err := readDictd(b.getSourcePath("dictd", "freedict-"+name))
	if err != nil {
		return err
	}
	from, to, _ := strings.Cut(name, "-")
	lang, nativeLang := languageCodes[from], languageCodes[to]
	isReversed := nativeLang == language.English || nativeLang == language.Spanish
	if isReversed {
		lang, nativeLang = nativeLang, lang
	}
	return b.writeSource("freedict-"+name, notice, nativeTables{{lang, nativeLang}: weighEntries(entries, isReversed)})
}

// weighEntries favours an early translation, a pair that recurs, and a long entry, which marks a common word.
func weighEntries(entries []dictdEntry, isReversed bool) nativeWeights {
	const maxPositionWeight, maxLengthWeight, linesPerLengthWeight, maxWeight = 3, 2, 4, 6
	weights := nativeWeights{}
	for _, entry := range entries {
		translations := entry.listTranslations()
		for index, translation := range translations[:min(len(translations), maxEntryTranslationCount)] {
			wordPair := nativePair{strings.ToLower(entry.headword), translation, entry.wordClass}
			if isReversed {
				wordPair = nativePair{strings.ToLower(translation), entry.headword, entry.wordClass}
			}
			weight := max(maxPositionWeight-index, 1) + min(entry.lineCount/linesPerLengthWeight, maxLengthWeight)
			weights[wordPair] = min(max(weight, weights[wordPair]+1), maxWeight)
		}
	}
	return weights
}

func (b builder) writeApertium(source apertiumPackage) error {
	weights := nativeWeights{}
	for fileName, weight := range map[string]int{source.fromSpanish: forwardWeight, source.toSpanish: reverseWeight} {
		isCounted := map[nativePair]bool{}
		err := walkApertium(b.getSourcePath("apertium", source.name), fileName, func(input, output string) {
			if fileName == source.toSpanish {
				input, output = output, input
			}
			spanish, isSpanishValid := parseLexicalUnit(input)
			native, isNativeValid := parseLexicalUnit(output)
			wordPair := nativePair{strings.ToLower(spanish.text), native.text, classifyTags(spanish.partOfSpeech)}
			if isSpanishValid && isNativeValid && !isCounted[wordPair] {
				isCounted[wordPair] = true
				weights[wordPair] += weight
			}
		})
		if err != nil {
			return err
		}
	}
	notice, err := os.ReadFile(b.getSourcePath("doc", source.name, "copyright"))
	if err != nil {
		return err
	}
	return b.writeSource(source.name, string(notice), nativeTables{{language.Spanish, source.nativeLang}: weights})
}

// writeSource writes a directory with a LICENSE and one table "<from>-<to>.zip" per direction.
func (b builder) writeSource(name, notice string, tables nativeTables) error {
	directory := filepath.Join(b.outputDirectory, name)
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return err
	}
	license := fmt.Sprintf("The data in this directory is derived from %s by server/scripts/dictionary.\n"+
		"The GNU licences are in ../licenses. The source's own notice follows.\n\n%s", name, notice)
	if err := os.WriteFile(filepath.Join(directory, "LICENSE"), []byte(license), 0o644); err != nil {
		return err
	}
	for languages, weights := range tables {
		rows := weights.listRows(func(text string) bool {
			return b.knownTerms[languages.from][text] || lemma.Analyze(languages.from, text) != nil
		})
		if err := b.writeTable(name, fmt.Sprintf("%s-%s", languages.from, languages.to), rows); err != nil {
			return err
		}
	}
	return nil
}

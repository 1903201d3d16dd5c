package main

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

// languageCodes maps the ISO 639-3 codes in FreeDict's names to the app's. Its "rom" is Romanian.
var languageCodes = map[string]language.Code{
	"ara": "ar", "deu": "de", "ell": "el", "eng": "en", "fra": "fr", "hin": "hi", "ind": "id", "ita": "it", "jpn": "ja",
	"nld": "nl", "pol": "pl", "por": "pt", "rom": "ro", "rus": "ru", "spa": "es", "swe": "sv", "tur": "tr",
}

var nativeFreeDictNames = strings.Fields(`
	eng-ara ara-eng eng-deu spa-deu deu-spa eng-ell ell-eng ell-spa eng-fra fra-eng fra-spa eng-hin eng-ind
	eng-ita ita-eng ita-spa eng-jpn eng-nld nld-eng nld-spa eng-pol pol-eng pol-spa eng-por por-eng por-spa
	eng-rom eng-rus eng-swe swe-eng swe-spa eng-tur tur-eng`)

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

func (w nativeWeights) listRows() []table.Row {
	var rows []table.Row
	for wordPair, weight := range w {
		fields := []string{wordPair.term, wordPair.translation, wordPair.wordClass}
		rows = append(rows, table.Row{Term: wordPair.term, Weight: weight, Fields: fields})
	}
	return rows
}

// nativeBuilder writes one directory per source, with its LICENSE and the table "<target language>-<native language>.tsv.gz".
type nativeBuilder struct {
	sourceDirectory, outputDirectory string
	// isEnglishTerm limits the size of the tables: eng-deu alone has 460,000 headwords.
	isEnglishTerm map[string]bool
}

func (b nativeBuilder) writeSources() error {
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
	return nil
}

func (b nativeBuilder) writeFreeDict(name string) error {
	notice, entries, err := readDictd(filepath.Join(b.sourceDirectory, "dictd", "freedict-"+name))
	if err != nil {
		return err
	}
	from, to, _ := strings.Cut(name, "-")
	lang, nativeLang := languageCodes[from], languageCodes[to]
	isReversed := nativeLang == language.English || nativeLang == language.Spanish
	if isReversed {
		lang, nativeLang = nativeLang, lang
	}
	rows := slices.DeleteFunc(weighEntries(entries, isReversed).listRows(), func(row table.Row) bool {
		return lang == language.English && !b.isEnglishTerm[row.Term] && lemma.Analyze(lang, row.Term) == nil
	})
	return b.writeSource("freedict-"+name, lang, nativeLang, notice, rows)
}

// weighEntries favours an early translation, a pair that recurs, and a long entry, which marks a common word.
func weighEntries(entries []dictdEntry, isReversed bool) nativeWeights {
	const maxPositionWeight, maxLengthWeight, linesPerLengthWeight, maxWeight = 3, 2, 4, 6
	weights := nativeWeights{}
	for _, entry := range entries {
		for index, translation := range entry.translations {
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

func (b nativeBuilder) writeApertium(source apertiumPackage) error {
	weights := nativeWeights{}
	for direction, weight := range map[string]int{source.fromSpanish: forwardWeight, source.toSpanish: reverseWeight} {
		isCounted := map[nativePair]bool{}
		err := walkApertium(filepath.Join(b.sourceDirectory, "apertium", source.name), direction, func(input, output string) {
			if direction == source.toSpanish {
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
	notice, err := os.ReadFile(filepath.Join(b.sourceDirectory, "doc", source.name, "copyright"))
	if err != nil {
		return err
	}
	return b.writeSource(source.name, language.Spanish, source.nativeLang, string(notice), weights.listRows())
}

func (b nativeBuilder) writeSource(name string, lang, nativeLang language.Code, notice string, rows []table.Row) error {
	directory := filepath.Join(b.outputDirectory, name)
	if err := os.MkdirAll(directory, 0o755); err != nil {
		return err
	}
	license := fmt.Sprintf("The table in this directory is derived from %s by server/scripts/dictionary.\n"+
		"The GNU licences are in ../licenses. The source's own notice follows.\n\n%s", name, notice)
	if err := os.WriteFile(filepath.Join(directory, "LICENSE"), []byte(license), 0o644); err != nil {
		return err
	}
	return writeTable(filepath.Join(directory, fmt.Sprintf("%s-%s.tsv.gz", lang, nativeLang)), rows)
}

package main

import (
	"fmt"
	"math"
	"path/filepath"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
)

const (
	// minVoteCount rejects an indirect translation that depends on one ambiguous word.
	minVoteCount = 0.75
	// certainVoteCount is the vote count from which a translation can have table.MaxWeight.
	certainVoteCount    = 2.5
	minTranslationScore = 0.3
)

// wikDictNames lists the FreeDict dictionaries that WikDict extracts from Wiktionary. They share one licence.
var wikDictNames = strings.Fields(`
	deu-bul deu-ell deu-fin deu-fra deu-ind deu-pol deu-rus deu-spa deu-swe ell-eng ell-fra ell-ind ell-ita ell-por ell-rus
	ell-spa eng-bul eng-fin eng-ind eng-jpn eng-nor fin-deu fin-eng fin-fra fin-ind fin-ita fin-por fra-bul fra-deu fra-ell
	fra-fin fra-ita fra-jpn fra-pol fra-por fra-rus fra-spa fra-swe fra-tur ita-bul ita-ell ita-fin ita-ind ita-jpn ita-nor
	ita-pol ita-por ita-rus ita-spa ita-swe ita-tur nld-ind nld-ita nld-por nld-rus nld-spa pol-deu pol-eng pol-fra pol-ind
	pol-ita pol-por pol-rus pol-spa por-fra por-spa swe-deu swe-fra swe-ita swe-por swe-rus swe-spa`)

// wikDict joins all WikDict dictionaries, because Debian has none between English and the main native languages.
type wikDict struct {
	graph translationGraph
	// englishSenses holds the senses of the English Wiktionary, once per language into which it translates them.
	englishSenses map[graphWord][]translatedSense
	notice        string
}

type translatedSense struct {
	dictdSense
	lang string
}

func readWikDict(directory string) (wikDict, error) {
	source := wikDict{graph: translationGraph{}, englishSenses: map[graphWord][]translatedSense{}}
	for _, name := range wikDictNames {
		notice, entries, err := readDictd(filepath.Join(directory, "freedict-"+name))
		if err != nil {
			return wikDict{}, fmt.Errorf("read freedict-%s: %w", name, err)
		}
		from, to, _ := strings.Cut(name, "-")
		source.addEntries(from, to, entries)
		source.notice = notice
	}
	source.graph.computeStrengths()
	return source, nil
}

func (w wikDict) addEntries(from, to string, entries []dictdEntry) {
	w.graph.addEntries(from, to, entries)
	if from != "eng" {
		return
	}
	for _, entry := range entries {
		word := graphWord{from, entry.headword, entry.wordClass}
		for _, sense := range entry.senses {
			w.englishSenses[word] = append(w.englishSenses[word], translatedSense{sense, to})
		}
	}
}

// triangulate returns the translations of each English and Spanish word into every language of languageCodes.
func (w wikDict) triangulate() nativeTables {
	tables := nativeTables{}
	for word := range w.graph {
		lang := languageCodes[word.lang]
		if lang != language.English && lang != language.Spanish {
			continue
		}
		for _, translation := range w.graph.findTranslations(word) {
			to := languageCodes[translation.lang]
			if to == "" || translation.voteCount < minVoteCount || translation.score < minTranslationScore {
				continue
			}
			weights := tables.addTable(lang, to)
			wordPair := nativePair{strings.ToLower(word.text), translation.text, word.wordClass}
			if to == language.Spanish && word.wordClass == "noun" {
				noun := formatSpanishTerm(lexicalUnit{text: translation.text, partOfSpeech: "n"})
				wordPair.translation = noun.prefix + noun.text
			}
			weight := table.MaxWeight * min(translation.score, translation.voteCount/certainVoteCount)
			if wordPair.term != word.text {
				// The name "Pan" must not outweigh the noun "pan".
				weight /= 2
			}
			weights[wordPair] = max(weights[wordPair], int(math.Round(weight)))
		}
	}
	return tables
}

package main

import (
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup/table"
)

// A pair earns forwardWeight when its source lists it in the direction of the look-up,
// and reverseWeight when the source lists it in the opposite direction.
const (
	forwardWeight = 3
	reverseWeight = 2
)

// directionNames holds the file name stem of the direction that starts from each language.
var directionNames = map[language.Code]string{language.English: "eng-spa", language.Spanish: "spa-eng"}

// term is a headword with the article or "to " that a card shows before it.
type term struct {
	prefix, text string
}

type pair struct {
	english, spanish term
}

// pairSet records the languages from which a source translates each pair.
type pairSet map[pair]map[language.Code]bool

func (s pairSet) addPair(newPair pair, from language.Code) {
	if s[newPair] == nil {
		s[newPair] = map[language.Code]bool{}
	}
	s[newPair][from] = true
}

// listRows returns the "term, translation" rows for look-ups of terms in lang.
func (s pairSet) listRows(lang language.Code) []table.Row {
	var rows []table.Row
	for wordPair, directions := range s {
		weight := 0
		for from := range directions {
			if from == lang {
				weight += forwardWeight
			} else {
				weight += reverseWeight
			}
		}
		source, target := swapIfSpanish(lang, wordPair.english, wordPair.spanish)
		fields := []string{source.prefix + source.text, target.prefix + target.text}
		rows = append(rows, table.Row{Term: source.text, Weight: weight, Fields: fields})
	}
	return rows
}

// swapIfSpanish converts between the orders (English, Spanish) and (source, target).
func swapIfSpanish[T any](sourceLang language.Code, first, second T) (T, T) {
	if sourceLang == language.Spanish {
		return second, first
	}
	return first, second
}

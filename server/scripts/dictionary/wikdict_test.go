package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// triangulateIntoFrench joins entries that each have two languages, a noun and its translations.
func triangulateIntoFrench(entries ...string) nativeWeights {
	source := wikDict{graph: translationGraph{}}
	for _, entry := range entries {
		fields := strings.Fields(entry)
		source.graph.addEntries(fields[0], fields[1], []dictdEntry{{headword: fields[2], wordClass: "noun", senses: []dictdSense{{translations: fields[3:]}}}})
	}
	source.graph.computeStrengths()
	return source.triangulate()[direction{"en", "fr"}]
}

func TestSharedSenseOutvotesAHomonymOfOneLanguage(t *testing.T) {
	weights := triangulateIntoFrench("pol eng zamek castle", "pol fra zamek serrure château", "eng fin castle linna", "fin fra linna château")

	assert.Contains(t, weights, nativePair{"castle", "château", "noun"})
	assert.NotContains(t, weights, nativePair{"castle", "serrure", "noun"})
}

func TestOneAmbiguousIntermediateWordGivesNoTranslation(t *testing.T) {
	weights := triangulateIntoFrench("pol eng zamek castle lock zipper", "pol fra zamek château")

	assert.Empty(t, weights)
}

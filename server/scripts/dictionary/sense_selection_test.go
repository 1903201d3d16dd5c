package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestGlossOfATranslationOverridesTheCountsOfWordNet(t *testing.T) {
	senses := []synset{{definition: "an insect that lays eggs", tagCount: 16}, {definition: "a female ruler", tagCount: 4}}
	evidence := senseEvidence{glossScores: map[string]float64{"female ruler": 1, "insect": 0.3}}

	index, isClear := selectSense("queen", senses, evidence)

	assert.Equal(t, 1, index)
	assert.True(t, isClear)
}

func TestSenseIsUnclearWithoutEvidence(t *testing.T) {
	_, isClear := selectSense("seal", []synset{{definition: "a stamp", tagCount: 9}, {definition: "a sea mammal"}}, senseEvidence{})

	assert.False(t, isClear)
}

func TestRareSenseIsUnclearWhileAFrequentOneHasNoGloss(t *testing.T) {
	senses := []synset{{definition: "a thin cord", tagCount: 9}, {definition: "a bowed instrument"}}

	_, isClear := selectSense("string", senses, senseEvidence{glossScores: map[string]float64{"instrument": 1}})

	assert.False(t, isClear)
}

func TestMainSenseIsTheFirstWhileAGlossIsUnmatched(t *testing.T) {
	senses := []synset{{definition: "a plan of action"}, {definition: "a contract of insurance"}}
	evidence := senseEvidence{glossScores: map[string]float64{"principle of conduct": 1, "insurance contract": 1}}

	assert.Zero(t, selectMainSense("policy", senses, evidence))
}

package main

import (
	"cmp"
	"math/bits"
	"os"
	"regexp"
	"strconv"
	"strings"
)

var (
	// cedictLinePattern captures the simplified word and the senses of "女王 女王 [nu:3 wang2] /queen/".
	cedictLinePattern = regexp.MustCompile(`(?m)^\S+ (\p{Han}+) \[[^\]]*\] /(.*)/`)
	// markedSensePattern matches the labels of senses that are not standard modern Mandarin.
	markedSensePattern = regexp.MustCompile(`\((?:literary|old|archaic|dialect|Tw|Cantonese|slang|classical|bound form)\)`)
	// frequencyLinePattern captures the word, the count and the first letter of the part of speech in "女王 519 n".
	frequencyLinePattern = regexp.MustCompile(`(?m)^(\S+) (\d+) (\w)`)
)

// jiebaWordClasses maps the first letter of a Jieba tag. Any other letter is "other".
var jiebaWordClasses = map[string]string{"n": "noun", "v": "verb"}

// wordUsage describes a Chinese word in Jieba's corpus.
type wordUsage struct {
	count     uint64
	wordClass string
}

// readCEDICT returns the licence notice of CC-CEDICT, and its entries as translations from English into Chinese.
func readCEDICT(path, frequencyPath string) (string, nativeWeights, error) {
	text, err := os.ReadFile(path)
	if err != nil {
		return "", nil, err
	}
	frequencies, err := os.ReadFile(frequencyPath)
	if err != nil {
		return "", nil, err
	}
	usages := map[string]wordUsage{}
	for _, groups := range frequencyLinePattern.FindAllStringSubmatch(string(frequencies), -1) {
		count, err := strconv.ParseUint(groups[2], 10, 64)
		if err != nil {
			return "", nil, err
		}
		usages[groups[1]] = wordUsage{count, cmp.Or(jiebaWordClasses[groups[3]], "other")}
	}
	header, _, _ := strings.Cut(string(text), "#!")
	_, notice, _ := strings.Cut(header, "#")
	return "#" + notice, parseCEDICT(string(text), usages), nil
}

// parseCEDICT favours a frequent word, and an early sense of an entry that has few. It omits the words that usages lacks.
func parseCEDICT(text string, usages map[string]wordUsage) nativeWeights {
	// A single character is frequent as a part of other words, and often cannot stand alone.
	const maxFrequencyWeight, maxSensePenalty, singleCharacterPenalty, otherClassPenalty = 13, 4, 5, 2
	weights := nativeWeights{}
	for _, groups := range cedictLinePattern.FindAllStringSubmatch(text, -1) {
		word, usage := groups[1], usages[groups[1]]
		wordWeight := min(bits.Len64(usage.count), maxFrequencyWeight) + maxSensePenalty + otherClassPenalty
		if len([]rune(word)) == 1 {
			wordWeight -= singleCharacterPenalty
		}
		for index, sense := range strings.Split(strings.ReplaceAll(groups[2], ";", "/"), "/") {
			english, isVerb := strings.CutPrefix(strings.ToLower(removeAnnotations(sense)), "to ")
			if usage.count == 0 || markedSensePattern.MatchString(sense) || !shortPhrasePattern.MatchString(english) {
				continue
			}
			// Only a verb is marked, so any other sense gets a row for each class.
			wordClasses := []string{"noun", "other"}
			if isVerb {
				wordClasses = []string{"verb"}
			}
			for _, wordClass := range wordClasses {
				weight := wordWeight - min(index+2*strings.Count(sense, "("), maxSensePenalty)
				if wordClass != usage.wordClass {
					weight -= otherClassPenalty
				}
				wordPair := nativePair{english, word, wordClass}
				weights[wordPair] = max(weights[wordPair], weight/2)
			}
		}
	}
	return weights
}

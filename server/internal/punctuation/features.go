package punctuation

import (
	"cmp"
	"hash/crc32"
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

// feature is an index into the weights.
type feature uint32

// position is where a word stands in its sentence.
type position int

const (
	positionFirst position = iota
	positionInside
	positionLast
	positionCount
)

// symbol is the hash of a word or word class, or a small count.
type symbol uint32

type wordFeatures struct {
	class                symbol
	isFiniteVerb, isLink bool
	byPosition           [positionCount][]feature
}

type turnFeatures struct {
	words []wordFeatures
}

func newSymbol(text string) symbol {
	return symbol(crc32.ChecksumIEEE([]byte(text)))
}

func convertFlag(flag bool) symbol {
	if flag {
		return 1
	}
	return 0
}

// newFeatures hashes the symbols of each template with its group and index, so that equal symbols in two templates are different features.
func newFeatures(group position, templates [][]symbol) []feature {
	const multiplier = 0x9E3779B97F4A7C15
	features := make([]feature, len(templates))
	for index, symbols := range templates {
		hash := uint64(index*int(positionCount+1)+int(group)+1) * multiplier
		for _, value := range symbols {
			hash = (hash + uint64(value) + 1) * multiplier
		}
		features[index] = feature(hash >> (64 - bucketBitCount))
	}
	return features
}

func extractFeatures(words []lemma.Word, isRolePlay bool) turnFeatures {
	// The padding stands for the edges of the turn.
	const padding = 4
	listSymbols := func(describe func(lemma.Word) string) []symbol {
		symbols := make([]symbol, len(words)+2*padding)
		for index, word := range words {
			symbols[index+padding] = newSymbol(describe(word))
		}
		return symbols
	}
	spellings, forms := listSymbols(func(word lemma.Word) string { return word.Text }), listSymbols(func(word lemma.Word) string { return word.Folded })
	classes, tags, setting := listSymbols(getWordClass), listSymbols(getTag), convertFlag(isRolePlay)
	features := turnFeatures{words: make([]wordFeatures, len(words))}
	for index, word := range words {
		i := index + padding
		boundary := [][]symbol{
			{}, {spellings[i]}, {spellings[i-1]}, {forms[i], spellings[i+1]},
			{forms[i-2]}, {forms[i-1]}, {forms[i]}, {forms[i+1]}, {tags[i-1]}, {tags[i]}, {tags[i+1]},
			forms[i-2 : i], forms[i-1 : i+1], forms[i : i+2], forms[i+1 : i+3], forms[i-1 : i+2], forms[i : i+3],
			classes[i-2 : i], classes[i-1 : i+1], classes[i : i+2], classes[i-3 : i], classes[i-2 : i+1], classes[i-1 : i+2], classes[i : i+3], classes[i : i+4],
			tags[i-1 : i+1], tags[i-2 : i+1], tags[i-1 : i+2], tags[i : i+3], tags[i : i+4],
			{forms[i-1], tags[i]}, {tags[i-1], forms[i]}, {forms[i], tags[i+1]}, {tags[i-1], forms[i], forms[i+1]},
			{forms[i], tags[i+1], tags[i+2]}, {tags[i], tags[i+1], forms[i+2]}, {forms[i-2], tags[i-1]},
			{setting, forms[i]}, {setting, tags[i]}, {setting, classes[i], classes[i+1]},
		}
		features.words[index] = wordFeatures{class: classes[i], isFiniteVerb: isFiniteVerb(word), isLink: slices.Contains(linkWords, word.Folded)}
		features.words[index].byPosition = [positionCount][]feature{
			positionFirst:  newFeatures(positionFirst, boundary),
			positionInside: newFeatures(positionInside, [][]symbol{{spellings[i]}, {setting, forms[i]}, {setting, tags[i]}, forms[i-1 : i+1], classes[i-1 : i+1]}),
			positionLast:   newFeatures(positionLast, [][]symbol{{forms[i]}, {tags[i]}, forms[i-1 : i+1], {classes[i+1]}, forms[i+1 : i+3]}),
		}
	}
	return features
}

// listSegmentFeatures describes a sentence as a whole. One with two finite verbs and no link between them is improbable.
func (f turnFeatures) listSegmentFeatures(candidate segment) []feature {
	clauseCount, isLinked := 0, false
	for index := candidate.start; index < candidate.end; index++ {
		switch word := f.words[index]; {
		case word.isLink:
			isLinked = true
		case word.isFiniteVerb && (index == candidate.start || !f.words[index-1].isFiniteVerb):
			if !isLinked || clauseCount == 0 {
				clauseCount++
			}
			isLinked = false
		}
	}
	clauses, length := symbol(min(clauseCount, 3)), symbol(min(candidate.end-candidate.start, 16))
	edges := 2*convertFlag(candidate.start == 0) + convertFlag(candidate.end == len(f.words))
	first := f.words[candidate.start].class
	return newFeatures(positionCount, [][]symbol{{edges, length}, {edges, clauses}, {first, clauses}, {clauses, length}, {first, edges}})
}

var linkWords = strings.Fields(`and but because so or if that when where which who what how why while although until since before after think
	y pero porque o si que cuando donde como cuanto quien aunque mientras`)

func isFiniteVerb(word lemma.Word) bool {
	isFinite := word.HasTense(lemma.Present, lemma.Past, lemma.Imperfect, lemma.Future, lemma.Conditional, lemma.PresentSubjunctive)
	return word.CanBe(lemma.Modal) || (isFinite && (isAuxiliary(word) || !word.CanBe(lemma.Noun, lemma.Adjective, lemma.Preposition, lemma.Article, lemma.Pronoun)))
}

func isAuxiliary(word lemma.Word) bool {
	return word.HasLemma("be", "do", "have", "ser", "estar", "haber", "tener", "poder")
}

func getWordClass(word lemma.Word) string {
	isFunctionWord := word.CanBe(lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Modal, lemma.Interjection)
	if isFunctionWord || isAuxiliary(word) || word.Is("no", "not") || slices.Contains(linkWords, word.Folded) {
		return word.Folded
	}
	return getTag(word)
}

// getTag names all parts of speech of word, with the person or non-finite form of a verb.
func getTag(word lemma.Word) string {
	var names []string
	for _, reading := range word.Readings {
		if reading.Tense != lemma.Imperative {
			names = append(names, string(reading.PartOfSpeech)+cmp.Or(string(reading.Person), string(reading.Tense)))
		}
	}
	slices.Sort(names)
	return "<" + strings.Join(slices.Compact(names), ",") + word.Clitic + ">"
}

package main

import (
	"slices"
	"strings"

	"dilo.app/server/internal/lemma"
)

const (
	stemLength = 5
	// tagCountSmoothing lowers the share of a sense of a word that has few tagged uses.
	tagCountSmoothing = 2
	// minGlossScore ignores the glosses that a translation reaches only through a homonym in another language.
	minGlossScore = 0.7
	// A sense fits a translation when it has minSenseScore, and minSenseMargin more than any other.
	minSenseScore, minSenseMargin = 0.55, 0.1
)

var glossStopWords = strings.Fields(`a an and any are as at be being by especially etc for from has have having in into is it its not of
	on one or other something someone such that the to used usually when which who with`)

// synset is one WordNet sense of a word.
type synset struct {
	// synonyms excludes the word itself.
	synonyms            []string
	definition, example string
	tagCount            uint64
}

// senseEvidence describes what one translation of an English word means. Each score is at most 1.
type senseEvidence struct {
	// glossScores is indexed by Wiktionary's glosses of the word, and synonymScores by the English words for the translation.
	glossScores, synonymScores map[string]float64
}

// findEvidence scores each gloss of word by how well its translations into other languages match the Spanish one.
func (w wikDict) findEvidence(word graphWord, spanishText string) senseEvidence {
	spanishWord := graphWord{"spa", spanishText, word.wordClass}
	scores := map[graphWord]float64{}
	// A path through English would reach every sense of word.
	for _, translation := range w.graph.findTranslations(spanishWord, "eng") {
		scores[translation.graphWord] = translation.score
	}
	evidence := w.scoreGlosses(word, func(translation graphWord) float64 { return scores[translation] })
	for _, translation := range w.graph.findTranslations(spanishWord) {
		if translation.lang == "eng" {
			evidence.synonymScores[translation.text] = translation.score
		}
	}
	return evidence
}

// findGeneralEvidence favours the glosses of word that are translated into the most languages.
func (w wikDict) findGeneralEvidence(word graphWord) senseEvidence {
	return w.scoreGlosses(word, func(graphWord) float64 { return 1 })
}

func (w wikDict) scoreGlosses(word graphWord, getScore func(translation graphWord) float64) senseEvidence {
	scores, maxScore := map[string]float64{}, 1.0
	for _, sense := range w.englishSenses[word] {
		score := 0.0
		for _, text := range sense.translations {
			score = max(score, getScore(graphWord{sense.lang, text, word.wordClass}))
		}
		for _, gloss := range sense.glosses {
			scores[gloss] += score
			maxScore = max(maxScore, scores[gloss])
		}
	}
	for gloss := range scores {
		scores[gloss] /= maxScore
	}
	return senseEvidence{glossScores: scores, synonymScores: map[string]float64{}}
}

// selectSense returns the index of the sense that evidence supports most, and whether that support is clear.
// WordNet's counts are not enough: they come from a small corpus, in which a queen is mostly an insect.
func selectSense(word string, senses []synset, evidence senseEvidence) (bestIndex int, isClear bool) {
	matches, hasUnmatchedGloss := matchGlosses(word, senses, evidence.glossScores)
	scores := make([]float64, len(senses))
	totalTagCount := float64(sumTagCounts(senses) + tagCountSmoothing)
	for index, sense := range senses {
		synonymScore := 0.0
		for _, synonym := range sense.synonyms {
			synonymScore = max(synonymScore, evidence.synonymScores[synonym])
		}
		scores[index] = matches[index].support + synonymScore/2 + float64(sense.tagCount)/totalTagCount/2
	}
	bestScore := slices.Max(scores)
	bestIndex = slices.Index(scores, bestScore)
	for index, sense := range senses {
		isFrequent := !matches[index].isRefuted() && sense.tagCount > 2*senses[bestIndex].tagCount+1
		if index != bestIndex && (isFrequent || bestScore-scores[index] < minSenseMargin) {
			return bestIndex, false
		}
	}
	// An unmatched gloss can describe WordNet's first sense in other words.
	mayOverrideFirst := !hasUnmatchedGloss && matches[bestIndex].support >= minGlossScore
	return bestIndex, bestScore >= minSenseScore && (bestIndex == 0 || mayOverrideFirst)
}

// selectMainSense keeps WordNet's first sense, unless another one wins clearly, or wins although the first has a gloss too.
func selectMainSense(word string, senses []synset, evidence senseEvidence) int {
	matches, _ := matchGlosses(word, senses, evidence.glossScores)
	if index, isClear := selectSense(word, senses, evidence); isClear || matches[0].hasGloss {
		return index
	}
	return 0
}

// glossMatch summarizes the glosses that resemble one sense.
type glossMatch struct {
	hasGloss bool
	// score is the best score of those glosses. support also considers their similarity, and is 0 below minGlossScore.
	score, support float64
}

// isRefuted reports whether Wiktionary translates the sense with other words.
func (m glossMatch) isRefuted() bool {
	return m.hasGloss && m.score < minGlossScore/2
}

// matchGlosses returns one match per sense, and whether a gloss with minGlossScore resembles none.
func matchGlosses(word string, senses []synset, glossScores map[string]float64) (matches []glossMatch, hasUnmatchedGloss bool) {
	matches = make([]glossMatch, len(senses))
	for gloss, score := range glossScores {
		index, similarity := matchGloss(word, gloss, senses)
		if similarity == 0 {
			hasUnmatchedGloss = hasUnmatchedGloss || score >= minGlossScore
			continue
		}
		match := &matches[index]
		match.hasGloss, match.score = true, max(match.score, score)
		if score >= minGlossScore {
			match.support = max(match.support, score*similarity)
		}
	}
	return matches, hasUnmatchedGloss
}

// matchGloss returns the first of the senses that share the most words with gloss, and a similarity from 0 to 1.
func matchGloss(word, gloss string, senses []synset) (bestIndex int, similarity float64) {
	glossStems, maxSharedCount := listStems(gloss, word), 0
	for index, sense := range senses {
		stems := listStems(strings.Join(sense.synonyms, " ")+" "+sense.definition, word)
		sharedStems := slices.DeleteFunc(stems, func(stem string) bool { return !slices.Contains(glossStems, stem) })
		if len(sharedStems) > maxSharedCount {
			bestIndex, maxSharedCount = index, len(sharedStems)
		}
	}
	// Two shared words are a full match, and so is the only word of a gloss.
	return bestIndex, min(float64(maxSharedCount)/float64(min(max(len(glossStems), 1), 2)), 1)
}

func sumTagCounts(senses []synset) (sum uint64) {
	for _, sense := range senses {
		sum += sense.tagCount
	}
	return sum
}

// listStems returns the distinct beginnings of the content words in text other than word.
func listStems(text, word string) []string {
	var stems []string
	for _, token := range lemma.Tokenize(text) {
		if stem := strings.TrimSuffix(token, "s"); token != word && stem != word && !slices.Contains(glossStopWords, token) {
			stems = append(stems, stem[:min(len(stem), stemLength)])
		}
	}
	return slices.Compact(slices.Sorted(slices.Values(stems)))
}

package main

import (
	"cmp"
	"math"
	"slices"
)

const (
	// propagationRoundCount lets a Finnish translation of an English word reach Spanish through French.
	propagationRoundCount = 2
	// directVoteCount is the vote of a dictionary that lists a pair itself. An intermediate word has one vote.
	directVoteCount = 1.5
	// originScore makes the word at which a propagation starts count as much as two other languages.
	originScore = 2
	// minRelativeScore drops the words that have few votes beside the best word of their language.
	minRelativeScore = 0.1
)

// graphWord identifies a node. Its lang is an ISO 639-3 code.
type graphWord struct {
	lang, text, wordClass string
}

type graphNode struct {
	graphWord
	edges []graphEdge
}

type graphEdge struct {
	target *graphNode
	// weight counts the listings of the pair. strength, from 0 to 1, is low when either word has many other translations.
	weight, strength float64
}

// scoredWord is a translation that propagation has reached.
type scoredWord struct {
	*graphNode
	// score is 1 for the best word of a language, unless even that has few votes.
	score, voteCount float64
}

// translationGraph links the words that any dictionary gives as translations of each other.
type translationGraph map[graphWord]*graphNode

// addEntries adds a dictionary. An early translation of an entry weighs more.
func (g translationGraph) addEntries(from, to string, entries []dictdEntry) {
	for _, entry := range entries {
		for index, translation := range entry.listTranslations() {
			source := g.addNode(graphWord{from, entry.headword, entry.wordClass})
			target := g.addNode(graphWord{to, translation, entry.wordClass})
			weight := 2 / float64(2+index)
			source.addEdge(target, weight)
			target.addEdge(source, weight)
		}
	}
}

func (g translationGraph) addNode(word graphWord) *graphNode {
	if g[word] == nil {
		g[word] = &graphNode{graphWord: word}
	}
	return g[word]
}

func (n *graphNode) addEdge(target *graphNode, weight float64) {
	if index := slices.IndexFunc(n.edges, func(edge graphEdge) bool { return edge.target == target }); index >= 0 {
		n.edges[index].weight += weight
		return
	}
	n.edges = append(n.edges, graphEdge{target: target, weight: weight})
}

// computeStrengths must follow the last call of addEntries.
func (g translationGraph) computeStrengths() {
	for _, node := range g {
		for index, edge := range node.edges {
			share, reverseShare := edge.weight/node.sumWeights(edge.target.lang), edge.weight/edge.target.sumWeights(node.lang)
			node.edges[index].strength = math.Sqrt(share * reverseShare)
		}
	}
}

func (n *graphNode) sumWeights(lang string) (sum float64) {
	for _, edge := range n.edges {
		if edge.target.lang == lang {
			sum += edge.weight
		}
	}
	return sum
}

// findTranslations returns the translations of word, best first, without passing through excludedLangs. Each direct
// translation votes for the words that it reaches, so a sense that several languages share outvotes the homonyms of one.
func (g translationGraph) findTranslations(word graphWord, excludedLangs ...string) []scoredWord {
	if g[word] == nil {
		return nil
	}
	voteCounts := map[*graphNode]float64{}
	for _, edge := range g[word].edges {
		if slices.Contains(excludedLangs, edge.target.lang) {
			continue
		}
		voteCounts[edge.target] += directVoteCount * edge.strength
		for _, reached := range edge.target.propagateVotes(slices.Concat(excludedLangs, []string{word.lang, edge.target.lang})) {
			voteCounts[reached.graphNode] += reached.score * edge.strength
		}
	}
	return scoreVotes(voteCounts, 1)
}

// propagateVotes returns the equivalents of n. In each round, n and every word found so far vote for their neighbours.
func (n *graphNode) propagateVotes(excludedLangs []string) []scoredWord {
	var words []scoredWord
	for range propagationRoundCount {
		voteCounts := map[*graphNode]float64{}
		for _, voter := range append(words, scoredWord{graphNode: n, score: originScore}) {
			for _, edge := range voter.edges {
				if !slices.Contains(excludedLangs, edge.target.lang) {
					voteCounts[edge.target] += voter.score * edge.strength
				}
			}
		}
		words = scoreVotes(voteCounts, originScore)
	}
	return words
}

// scoreVotes gives a score of 1 to the best word of each language if it has fullVoteCount, and sorts the words by score.
func scoreVotes(voteCounts map[*graphNode]float64, fullVoteCount float64) []scoredWord {
	maxVoteCounts := map[string]float64{}
	for node, voteCount := range voteCounts {
		maxVoteCounts[node.lang] = max(maxVoteCounts[node.lang], voteCount)
	}
	var words []scoredWord
	for node, voteCount := range voteCounts {
		ratio := voteCount / maxVoteCounts[node.lang]
		if relativeScore := ratio * ratio; relativeScore > minRelativeScore {
			words = append(words, scoredWord{node, relativeScore * min(maxVoteCounts[node.lang]/fullVoteCount, 1), voteCount})
		}
	}
	slices.SortFunc(words, func(a, b scoredWord) int {
		return cmp.Or(cmp.Compare(b.score, a.score), cmp.Compare(a.lang, b.lang), cmp.Compare(a.text, b.text))
	})
	return words
}

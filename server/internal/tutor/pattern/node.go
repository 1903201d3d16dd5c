package pattern

import (
	"slices"
	"strconv"

	"dilo.app/server/internal/lemma"
)

// maxGapLength is the number of tokens that "..." can skip.
const maxGapLength = 5

// node is an element of a compiled phrase.
type node interface {
	// matchAt returns every match that begins at the token index start.
	matchAt(input *Input, start int) []Match
}

// tokenPredicates are the built-in classes that match one token.
var tokenPredicates = map[string]func(*Token) bool{
	"word": func(t *Token) bool { return !t.isNegator },
	"name": (*Token).canBeName,
	"noun": func(t *Token) bool { return t.IsContentWord() && (t.CanBe(lemma.Noun) || len(t.Readings) == 0) },
	"onlyNoun": func(t *Token) bool {
		return t.IsContentWord() && t.CanBe(lemma.Noun) && !t.CanBe(lemma.Verb, lemma.Adverb, lemma.Interjection) && t.Key != "gracias"
	},
	"adjective":  func(t *Token) bool { return t.CanBe(lemma.Adjective) },
	"verb":       func(t *Token) bool { return t.CanBe(lemma.Verb, lemma.Modal) },
	"infinitive": func(t *Token) bool { return t.HasTense(lemma.Infinitive) },
	"gerund":     func(t *Token) bool { return t.HasTense(lemma.Gerund) },
	"participle": func(t *Token) bool { return t.HasTense(lemma.Participle) },
	"pastVerb":   func(t *Token) bool { return t.HasTense(lemma.Past, lemma.Imperfect) },
	"subjunctive": func(t *Token) bool {
		return t.HasTense(lemma.PresentSubjunctive) && !t.CanBe(lemma.Noun, lemma.Adjective) && t.IsContentWord() &&
			!t.hasIndicativeReading(lemma.SecondPerson, lemma.ThirdPerson)
	},
	"firstPersonVerb": func(t *Token) bool {
		return t.IsContentWord() && t.hasIndicativeReading(lemma.FirstPerson)
	},
	"secondPersonVerb": func(t *Token) bool {
		return t.IsContentWord() && !t.CanBe(lemma.Noun, lemma.Adjective) && t.hasIndicativeReading(lemma.SecondPerson)
	},
}

func newMatches(start, end int) []Match {
	return []Match{{Span: Span{Start: start, End: end}, WordCount: end - start}}
}

type wordNode struct {
	key     string
	isLemma bool
}

func (n wordNode) matchAt(input *Input, start int) []Match {
	if start == len(input.Tokens) {
		return nil
	}
	token := &input.Tokens[start]
	if slices.Contains(token.literalKeys, n.key) || (n.isLemma && slices.Contains(token.lemmaKeys, n.key)) {
		return newMatches(start, start+1)
	}
	return nil
}

type predicateNode struct {
	name      string
	predicate func(*Token) bool
}

func (n predicateNode) matchAt(input *Input, start int) []Match {
	if start == len(input.Tokens) || !n.predicate(&input.Tokens[start]) {
		return nil
	}
	span := Span{Start: start, End: start + 1}
	return []Match{{Span: span, Captures: []Capture{{Span: span, Name: n.name, Text: input.Tokens[start].Written}}}}
}

type numberNode struct{ minimum, maximum int }

func (n numberNode) matchAt(input *Input, start int) []Match {
	number, found := input.numbersByStart[start]
	if !found || number.value < n.minimum || number.value > n.maximum {
		return nil
	}
	matches := newMatches(start, number.end)
	matches[0].Captures = []Capture{{Span: matches[0].Span, Name: "number", Text: strconv.Itoa(number.value), Number: number.value}}
	return matches
}

type referenceNode struct {
	name  string
	class *Class
}

func (n *referenceNode) matchAt(input *Input, start int) []Match {
	key := classPosition{class: n.class, start: start}
	matches, found := input.classMatches[key]
	if found {
		return matches
	}
	// The empty entry ends the recursion of a class that starts with itself.
	input.classMatches[key] = nil
	for _, member := range input.listClassPhrases(n.class) {
		for _, match := range member.matchAt(input, start, input.GetSpan()) {
			match.Captures = []Capture{{Span: match.Span, Name: n.class.Name, Class: n.class, MemberIndex: member.memberIndex, Captures: match.Captures}}
			matches = append(matches, match)
		}
	}
	input.classMatches[key] = matches
	return matches
}

type sequenceNode []node

func (n sequenceNode) matchAt(input *Input, start int) []Match {
	prefixes := n[0].matchAt(input, start)
	for _, element := range n[1:] {
		if len(prefixes) == 0 {
			return nil
		}
		var extended []Match
		for _, prefix := range prefixes {
			for _, suffix := range element.matchAt(input, prefix.End) {
				extended = appendBestMatch(extended, joinMatches(prefix, suffix))
			}
		}
		prefixes = extended
	}
	return prefixes
}

// appendBestMatch keeps one match for each end index, which bounds the work of consecutive gaps.
func appendBestMatch(matches []Match, match Match) []Match {
	index := slices.IndexFunc(matches, func(other Match) bool { return other.End == match.End })
	if index < 0 {
		return append(matches, match)
	}
	if match.WordCount > matches[index].WordCount {
		matches[index] = match
	}
	return matches
}

type choiceNode []node

func (n choiceNode) matchAt(input *Input, start int) []Match {
	var matches []Match
	for _, alternative := range n {
		matches = append(matches, alternative.matchAt(input, start)...)
	}
	return matches
}

type emptyNode struct{}

func (emptyNode) matchAt(_ *Input, start int) []Match {
	return newMatches(start, start)
}

// gapNode skips neither a negator nor the end of a sentence.
type gapNode struct{}

func (gapNode) matchAt(input *Input, start int) []Match {
	matches := newMatches(start, start)
	for index := start; index < min(start+maxGapLength, len(input.Tokens)); index++ {
		if token := &input.Tokens[index]; token.isNegator || (index > 0 && token.StartsSentence) {
			break
		}
		matches = append(matches, Match{Span: Span{Start: start, End: index + 1}})
	}
	return matches
}

type clauseStartNode struct{}

func (clauseStartNode) matchAt(input *Input, start int) []Match {
	if start < len(input.Tokens) && input.Tokens[start].StartsClause {
		return newMatches(start, start)
	}
	return nil
}

type clauseEndNode struct{}

func (clauseEndNode) matchAt(input *Input, start int) []Match {
	if start > 0 && input.Tokens[start-1].endsClause {
		return newMatches(start, start)
	}
	return nil
}

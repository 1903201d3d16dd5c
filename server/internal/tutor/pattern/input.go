package pattern

import (
	"slices"

	"dilo.app/server/internal/language"
)

// maxTokenCount bounds the matching time. Later tokens of a turn are ignored.
const maxTokenCount = 100

// Input is an analyzed turn. It caches matches, so it must not be used concurrently.
type Input struct {
	Lang   language.Code
	Tokens []Token

	// keys holds every spelling and lemma of the tokens.
	keys           wordSet
	numbersByStart map[int]number
	classPhrases   map[*Class][]memberPhrase
	classMatches   map[classPosition][]Match
}

type classPosition struct {
	class *Class
	start int
}

type memberPhrase struct {
	phrase
	memberIndex int
}

// Span is a half-open range of token indexes.
type Span struct{ Start, End int }

// Overlaps reports whether the spans share a token.
func (s Span) Overlaps(other Span) bool {
	return max(s.Start, other.Start) < min(s.End, other.End)
}

// Length returns the number of tokens.
func (s Span) Length() int {
	return s.End - s.Start
}

// Match is one occurrence of a pattern.
type Match struct {
	Span
	// WordCount is the number of tokens that the pattern names, which excludes gaps and parts of speech.
	WordCount int
	Captures  []Capture
	// IsNegated reports that the match starts in the scope of a negator.
	IsNegated bool
}

// Capture is the part of a Match that one "<name>" matched.
type Capture struct {
	Span
	Name string
	// Class is nil for a built-in class, which sets Text, and Number for "<number>".
	Class       *Class
	MemberIndex int
	Text        string
	Number      int
	Captures    []Capture
}

// NewInput analyzes text. speller can be nil.
func NewInput(lang language.Code, text string, speller *Speller) *Input {
	tokens := tokenizeText(lang, text)
	if speller != nil {
		speller.correctTokens(lang, tokens)
	}
	markClauses(lang, tokens)
	markNegations(lang, tokens)
	keys := wordSet{}
	for _, token := range tokens {
		for _, key := range slices.Concat(token.literalKeys, token.lemmaKeys) {
			keys[key] = true
		}
	}
	return &Input{Lang: lang, Tokens: tokens, keys: keys, numbersByStart: findNumbers(lang, tokens),
		classPhrases: map[*Class][]memberPhrase{}, classMatches: map[classPosition][]Match{}}
}

// GetSpan returns the span of all tokens.
func (i *Input) GetSpan() Span {
	return Span{End: len(i.Tokens)}
}

// FindFirstWord returns the index of the first token that is no filler, or -1.
func (i *Input) FindFirstWord() int {
	return slices.IndexFunc(i.Tokens, func(token Token) bool { return !token.IsFiller })
}

// ListSentences returns the span of each sentence.
func (i *Input) ListSentences() []Span {
	var spans []Span
	for index := range i.Tokens {
		if i.Tokens[index].StartsSentence {
			spans = append(spans, Span{Start: index})
		}
		spans[len(spans)-1].End = index + 1
	}
	return spans
}

// GetLastSentence returns the span of the last sentence, which is empty without tokens.
func (i *Input) GetLastSentence() Span {
	if spans := i.ListSentences(); len(spans) > 0 {
		return spans[len(spans)-1]
	}
	return Span{}
}

// FindAll returns the non-empty matches of pattern inside span, including negated ones, ordered by start.
func (i *Input) FindAll(pattern *Pattern, span Span) []Match {
	var candidates []phrase
	for _, operands := range pattern.phrases {
		if i.hasAllWords(operands) {
			candidates = append(candidates, operands)
		}
	}
	var matches []Match
	for start := span.Start; start < span.End; start++ {
		for _, operands := range candidates {
			matches = append(matches, operands.matchAt(i, start, span)...)
		}
	}
	return matches
}

// hasWords reports whether the input has the words that root requires, anywhere. It rejects most phrases cheaply.
func (i *Input) hasWords(root node) bool {
	switch n := root.(type) {
	case wordNode:
		return i.keys[n.key]
	case choiceNode:
		return slices.ContainsFunc(n, i.hasWords)
	case sequenceNode:
		return i.hasAllWords(n)
	default:
		return true
	}
}

func (i *Input) hasAllWords(nodes []node) bool {
	return !slices.ContainsFunc(nodes, func(element node) bool { return !i.hasWords(element) })
}

// listClassPhrases returns the phrases of class whose words the input has.
func (i *Input) listClassPhrases(class *Class) []memberPhrase {
	candidates, found := i.classPhrases[class]
	if found {
		return candidates
	}
	for index, member := range class.Members[i.Lang] {
		for _, operands := range member.phrases {
			if i.hasAllWords(operands) {
				candidates = append(candidates, memberPhrase{phrase: operands, memberIndex: index})
			}
		}
	}
	i.classPhrases[class] = candidates
	return candidates
}

// FindClass returns the matches of every member of class. Each has one Capture.
func (i *Input) FindClass(class *Class) []Match {
	return i.FindAll(&Pattern{phrases: []phrase{{&referenceNode{class: class}}}}, i.GetSpan())
}

// FindNumberBefore returns the number whose last token precedes the token index end.
func (i *Input) FindNumberBefore(end int) (value int, found bool) {
	for _, number := range i.numbersByStart {
		if number.end == end {
			return number.value, true
		}
	}
	return 0, false
}

// SelectLongest returns the first of the matches with the highest WordCount.
func SelectLongest(matches []Match) (Match, bool) {
	if len(matches) == 0 {
		return Match{}, false
	}
	return slices.MaxFunc(matches, func(a, b Match) int { return a.WordCount - b.WordCount }), true
}

// matchAt anchors the first operand at start, and searches span for the others.
func (p phrase) matchAt(input *Input, start int, span Span) []Match {
	var matches []Match
	for _, match := range p[0].matchAt(input, start) {
		if match.Length() > 0 && match.End <= span.End {
			match.IsNegated = input.Tokens[start].IsNegated
			matches = append(matches, match)
		}
	}
	if len(matches) == 0 || len(p) == 1 {
		return matches
	}
	rest, found := SelectLongest(input.FindAll(&Pattern{phrases: []phrase{p[1:]}}, span))
	if !found {
		return nil
	}
	for index, match := range matches {
		matches[index] = joinMatches(match, rest)
	}
	return matches
}

func joinMatches(a, b Match) Match {
	return Match{
		Span:      Span{Start: min(a.Start, b.Start), End: max(a.End, b.End)},
		WordCount: a.WordCount + b.WordCount,
		Captures:  slices.Concat(a.Captures, b.Captures),
		IsNegated: a.IsNegated || b.IsNegated,
	}
}

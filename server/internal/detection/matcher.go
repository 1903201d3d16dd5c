// Package detection finds the vocabulary terms that an utterance uses, in any inflection.
package detection

import (
	"slices"

	"golang.org/x/text/unicode/norm"

	"dilo.app/server/internal/help/intent"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// Term is a vocabulary entry as it is written on a card: "la leche", "to pack (a suitcase)", "padre / papá".
type Term struct {
	ID   string
	Text string
	// Translation is optional. A Spanish one separates "to go" as "para llevar" from the verb.
	Translation string
}

// Match is the first use of a term. Text is the part of the utterance that matched.
type Match struct {
	TermID string
	Text   string
}

// Matcher finds a fixed list of terms. It is safe for concurrent use.
type Matcher struct {
	grammar *grammar
	terms   []compiledTerm
}

type compiledTerm struct {
	id       string
	patterns []pattern
	// idioms are the fixed phrases in which the term has another sense.
	idioms []pattern
}

type parsedUtterance struct {
	text       string
	words      []lemma.Word
	isSpoken   bool
	isComplete bool
}

// NewMatcher compiles terms. lang must be a target language.
func NewMatcher(lang language.Code, terms []Term) *Matcher {
	matcher := &Matcher{grammar: grammars[lang]}
	for _, term := range terms {
		patterns := matcher.grammar.compileTerm(term)
		matcher.terms = append(matcher.terms, compiledTerm{id: term.ID, patterns: patterns, idioms: matcher.grammar.compileIdioms(patterns)})
	}
	return matcher
}

// ListPhrases returns each way to say a term, in lower case and without its optional words.
func (m *Matcher) ListPhrases() []string {
	var phrases []string
	for _, term := range m.terms {
		for _, elements := range term.patterns {
			if phrase := elements.String(); !slices.Contains(phrases, phrase) {
				phrases = append(phrases, phrase)
			}
		}
	}
	return phrases
}

// FindTerm reports whether a complete utterance uses one term.
func FindTerm(lang language.Code, term, utterance string) (matchedText string, isUsed bool) {
	matches := NewMatcher(lang, []Term{{Text: term}}).FindMatches(utterance)
	if len(matches) == 0 {
		return "", false
	}
	return matches[0].Text, true
}

// FindMatches returns the terms that a complete written utterance uses, in the order given to NewMatcher.
func (m *Matcher) FindMatches(utterance string) []Match {
	return m.findMatches([]parsedUtterance{m.parseUtterance(utterance, true)})
}

// FindMatchesInAlternatives returns the terms that any transcript of one spoken utterance uses, unless another
// transcript only asks about them. A homophone of a term counts. While isComplete is false, the start of a question
// counts as one.
func (m *Matcher) FindMatchesInAlternatives(alternatives []string, isComplete bool) []Match {
	var utterances []parsedUtterance
	for _, alternative := range alternatives {
		utterance := m.parseUtterance(alternative, isComplete)
		utterance.isSpoken = true
		utterances = append(utterances, utterance)
	}
	return m.findMatches(utterances)
}

func (m *Matcher) parseUtterance(text string, isComplete bool) parsedUtterance {
	text = norm.NFC.String(text)
	return parsedUtterance{text: text, words: m.grammar.parseWords(text), isComplete: isComplete}
}

func (m *Matcher) findMatches(utterances []parsedUtterance) []Match {
	var matches []Match
	for _, term := range m.terms {
		if text := m.findFirstUse(term, utterances); text != "" {
			matches = append(matches, Match{TermID: term.id, Text: text})
		}
	}
	return matches
}

func (m *Matcher) findFirstUse(term compiledTerm, utterances []parsedUtterance) string {
	firstUse := ""
	for _, utterance := range utterances {
		occurrences := m.grammar.findOccurrences(term, utterance)
		index := slices.IndexFunc(occurrences, func(occurrence intent.Span) bool {
			return !intent.IsAskedAbout(m.grammar.lang, utterance.text, occurrence, utterance.isComplete)
		})
		if index < 0 && len(occurrences) > 0 {
			return ""
		}
		if index >= 0 && firstUse == "" {
			firstUse = utterance.text[occurrences[index].Start:occurrences[index].End]
		}
	}
	return firstUse
}

// findOccurrences omits the matches in which the words have another sense than in term.
func (g *grammar) findOccurrences(term compiledTerm, utterance parsedUtterance) []intent.Span {
	var occurrences []intent.Span
	for _, elements := range term.patterns {
		words := utterance.words
		if utterance.isSpoken {
			words = g.replaceHomophones(elements, utterance)
		}
		for start := range words {
			end, found := g.matchPattern(elements, words, start)
			if found && !g.contradictsSyntax(elements, words, start, end) && !g.isInIdiom(term.idioms, words, start) {
				occurrences = append(occurrences, intent.Span{Start: words[start].Start, End: words[end-1].End})
			}
		}
	}
	slices.SortStableFunc(occurrences, func(a, b intent.Span) int { return a.Start - b.Start })
	return occurrences
}

// Package detection finds the vocabulary terms that an utterance uses, in any inflection.
package detection

import (
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// Term is a vocabulary entry as it is written on a card: "la leche", "to pack (a suitcase)", "padre / papá".
type Term struct {
	ID   string
	Text string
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
}

type parsedUtterance struct {
	text             string
	words            []word
	questionSubjects []span
}

// NewMatcher compiles terms. lang must be a target language.
func NewMatcher(lang language.Code, terms []Term) *Matcher {
	matcher := &Matcher{grammar: grammars[lang]}
	for _, term := range terms {
		matcher.terms = append(matcher.terms, compiledTerm{id: term.ID, patterns: matcher.grammar.compileTerm(term.Text)})
	}
	return matcher
}

// ListPhrases returns each way to say a term, in lower case and without its optional words.
func (matcher *Matcher) ListPhrases() []string {
	var phrases []string
	for _, term := range matcher.terms {
		for _, elements := range term.patterns {
			var texts []string
			for _, current := range elements {
				texts = append(texts, current.Text)
			}
			phrases = append(phrases, strings.Join(texts, " "))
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

// FindMatches returns the terms that a complete utterance uses, in the order given to NewMatcher.
func (matcher *Matcher) FindMatches(utterance string) []Match {
	return matcher.FindMatchesInAlternatives([]string{utterance}, true)
}

// FindMatchesInAlternatives returns the terms that any transcript of one utterance uses, unless another
// transcript only asks about them. While isComplete is false, the start of such a question counts as one.
func (matcher *Matcher) FindMatchesInAlternatives(alternatives []string, isComplete bool) []Match {
	var utterances []parsedUtterance
	for _, alternative := range alternatives {
		text := norm.NFC.String(alternative)
		utterances = append(utterances, parsedUtterance{
			text:             text,
			words:            matcher.grammar.parseWords(lemma.FindTokens(text)),
			questionSubjects: findQuestionSubjects(matcher.grammar.lang, text, isComplete),
		})
	}
	var matches []Match
	for _, term := range matcher.terms {
		if text := matcher.findFirstUse(term, utterances); text != "" {
			matches = append(matches, Match{TermID: term.id, Text: text})
		}
	}
	return matches
}

func (matcher *Matcher) findFirstUse(term compiledTerm, utterances []parsedUtterance) string {
	firstUse := ""
	for _, utterance := range utterances {
		occurrences := matcher.findOccurrences(term, utterance.words)
		index := slices.IndexFunc(occurrences, utterance.isOutsideQuestions)
		if index < 0 && len(occurrences) > 0 {
			return ""
		}
		if index >= 0 && firstUse == "" {
			firstUse = utterance.text[occurrences[index].start:occurrences[index].end]
		}
	}
	return firstUse
}

func (matcher *Matcher) findOccurrences(term compiledTerm, words []word) []span {
	var occurrences []span
	for start := range words {
		for _, elements := range term.patterns {
			if end, found := matcher.grammar.matchPattern(elements, words, start); found {
				occurrences = append(occurrences, span{start: words[start].Start, end: words[end-1].End})
			}
		}
	}
	return occurrences
}

func (utterance parsedUtterance) isOutsideQuestions(occurrence span) bool {
	return !slices.ContainsFunc(utterance.questionSubjects, func(subject span) bool {
		return subject.start <= occurrence.start && occurrence.start < subject.end
	})
}

package intent

import (
	"slices"
	"strings"
)

// maxOtherWordCount tolerates misrecognized words around a request, but not a whole sentence such as
// "I don't understand why people like football".
const maxOtherWordCount = 2

// requestForm holds the ways to make one kind of request about the tutor's last line.
type requestForm struct {
	Kind                           Kind
	Anywhere, Phrases, Cues, Alone phraseList
}

func (c Context) detectLineRequest(text string) (Request, bool) {
	words := listFoldedWords(text)
	if len(words) == 0 && strings.Contains(text, "?") {
		return Request{Kind: KindLost}, true
	}
	isStatement := grammar.ScenePhrases[c.Scenario].occursIn(words) || grammar.Statements.occursIn(words)
	for _, form := range grammar.Requests {
		if form.isStatedIn(words) || (form.isImpliedBy(words) && !isStatement) {
			return Request{Kind: form.Kind}, true
		}
	}
	return Request{}, false
}

func (f requestForm) isStatedIn(words []string) bool {
	return f.Anywhere.occursIn(words) || consistsOf(words, f.Phrases, maxOtherWordCount)
}

func (f requestForm) isImpliedBy(words []string) bool {
	cues := slices.Concat(f.Phrases, f.Cues)
	return consistsOf(words, f.Alone, 0) || (cues.occursIn(words) && addRequestWords(cues).countOtherWords(words) == 0)
}

// addRequestWords returns cues with the phrases that any request can have.
func addRequestWords(cues phraseList) phraseList {
	return slices.Concat(cues, grammar.Fillers, grammar.RequestWords)
}

// consistsOf reports whether words has one of phrases, and at most maxOtherCount words beside them and fillers.
func consistsOf(words []string, phrases phraseList, maxOtherCount int) bool {
	return phrases.occursIn(words) && slices.Concat(phrases, grammar.Fillers).countOtherWords(words) <= maxOtherCount
}

package session

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor"
)

// wordPromptInterval is the number of tutor turns per word prompt.
const wordPromptInterval = 3

type trackedWord struct {
	call.SuggestedWord
	promptCount int
}

// wordTracker records which suggested words are used, and schedules the prompts for the others.
type wordTracker struct {
	matcher *detection.Matcher
	words   []*trackedWord

	tutorTurnCount int
	isPromptDue    bool
}

func newWordTracker(lang language.Code, suggestedWords []call.SuggestedWord) *wordTracker {
	var words []*trackedWord
	var terms []detection.Term
	for _, word := range suggestedWords {
		words = append(words, &trackedWord{SuggestedWord: word})
		terms = append(terms, detection.Term{ID: word.ID.String(), Text: word.Term, Translation: word.Translation})
	}
	return &wordTracker{matcher: detection.NewMatcher(lang, terms), words: words}
}

// listWordsToPrompt returns the words of which the next tutor turn should prompt for one.
// Only a reply can carry a prompt; one that falls on another turn stays due.
func (t *wordTracker) listWordsToPrompt(kind tutor.TurnKind) []tutor.Word {
	if !t.isPromptDue || kind != tutor.KindReply {
		return nil
	}
	// Rotate, so that a word that the recognizer keeps missing does not take every prompt.
	unusedWords := slices.DeleteFunc(slices.Clone(t.words), func(word *trackedWord) bool { return word.IsUsed })
	slices.SortStableFunc(unusedWords, func(a, b *trackedWord) int { return a.promptCount - b.promptCount })
	return listTutorWords(unusedWords)
}

// recordTutorTurn leaves a due prompt due when promptedTerm is empty.
func (t *wordTracker) recordTutorTurn(promptedTerm string) {
	if word, found := t.findTerm(promptedTerm); found {
		word.promptCount++
		t.isPromptDue = false
	}
	t.tutorTurnCount++
	if nextTurnNumber := t.tutorTurnCount + 1; nextTurnNumber%wordPromptInterval == 0 {
		t.isPromptDue = true
	}
}

func (t *wordTracker) findTerm(term string) (*trackedWord, bool) {
	for _, word := range t.words {
		if word.Term == term {
			return word, true
		}
	}
	return nil, false
}

func (t *wordTracker) findUnusedWord(termID string) (*trackedWord, bool) {
	for _, word := range t.words {
		if word.ID.String() == termID && !word.IsUsed {
			return word, true
		}
	}
	return nil, false
}

func listTutorWords(words []*trackedWord) []tutor.Word {
	tutorWords := make([]tutor.Word, len(words))
	for index, word := range words {
		tutorWords[index] = word.Word
	}
	return tutorWords
}

// publishUsedWords stores and then reports each matched word, once per call.
func (c *conversation) publishUsedWords(ctx context.Context, matches []detection.Match) error {
	for _, match := range matches {
		word, found := c.words.findUnusedWord(match.TermID)
		if !found {
			continue
		}
		usedWord := api.UsedWord{WordID: word.ID, ReviewLogID: uuid.New(), UsedAt: database.Now(), MatchedText: match.Text}
		if err := c.Recorder.SaveUsedWord(ctx, usedWord); err != nil {
			return err
		}
		word.IsUsed = true
		c.SendEvent(api.WordUsedEvent{
			Type:        api.WordUsedEventTypeWordUsed,
			WordID:      usedWord.WordID,
			ReviewLogID: usedWord.ReviewLogID,
			UsedAt:      usedWord.UsedAt,
			MatchedText: usedWord.MatchedText,
		})
	}
	return nil
}

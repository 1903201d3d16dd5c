package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
)

const (
	gradeAgain = 0
	gradeGood  = 2
	gradeEasy  = 3

	studiedWordsPerTheme = 24
	newOwnWordCount      = 2
	timeBetweenReviews   = 10 * time.Second
)

// history is a sequence of reviews and the state that the app's scheduler computes from it.
type history struct {
	grades []int
	// daysBeforeLast holds, for each grade, the days between that review and the last one.
	daysBeforeLast []int
	state          api.ReviewState
}

var (
	learningHistory = history{[]int{gradeGood}, []int{0},
		api.ReviewState{Stage: api.StageLearning, Ease: 2.5, IntervalDays: 1}}
	lapsedHistory = history{[]int{gradeGood, gradeGood, gradeAgain, gradeGood}, []int{5, 4, 1, 0},
		api.ReviewState{Stage: api.StageLearning, Ease: 2.3, IntervalDays: 1, Lapses: 1}}
	shortHistory = history{[]int{gradeGood, gradeGood}, []int{1, 0},
		api.ReviewState{Stage: api.StageReview, Ease: 2.5, IntervalDays: 2.5}}
	mediumHistory = history{[]int{gradeGood, gradeGood, gradeGood}, []int{4, 3, 0},
		api.ReviewState{Stage: api.StageReview, Ease: 2.5, IntervalDays: 6.25}}
	longHistory = history{[]int{gradeGood, gradeGood, gradeGood, gradeGood}, []int{11, 10, 7, 0},
		api.ReviewState{Stage: api.StageReview, Ease: 2.5, IntervalDays: 15.625}}
	masteredHistory = history{[]int{gradeEasy, gradeGood, gradeGood}, []int{13, 9, 0},
		api.ReviewState{Stage: api.StageMastered, Ease: 2.65, IntervalDays: 22.823125}}
)

// scriptedKeys are the café words that the scripted recognizer and the end-to-end tests say. They are the oldest due
// words, so a café call suggests them.
var scriptedKeys = []string{"milk", "i_would_like", "sugar", "bill", "to_go"}

var mechanics = []api.Mechanic{api.MechanicFlip, api.MechanicChoice, api.MechanicType, api.MechanicListen}

func (s subscriber) saveReviews(ctx context.Context) error {
	wordIDs := s.listStudiedWordIDs()
	var batch api.ReviewBatch
	for wordIndex, wordID := range wordIDs {
		history, lastDaysAgo := selectHistory(wordIndex)
		offset := time.Duration(wordIndex-len(wordIDs)) * timeBetweenReviews
		for index, grade := range history.grades {
			daysAgo := lastDaysAgo + history.daysBeforeLast[index]
			batch.Logs = append(batch.Logs, api.ReviewLog{
				ID: uuid.New(), WordID: wordID, Grade: grade, Mechanic: mechanics[index],
				At: s.getPastTime(daysAgo).Add(offset), LocalDate: s.getPastDate(daysAgo),
			})
		}
		state := history.state
		state.WordID = wordID
		state.Reps = len(history.grades)
		state.UpdatedAt = s.getPastTime(lastDaysAgo).Add(offset)
		state.DueAt = state.UpdatedAt.Add(time.Duration(state.IntervalDays * float64(24*time.Hour))).Round(time.Millisecond)
		batch.States = append(batch.States, state)
	}
	return s.syncReviews(ctx, batch)
}

// selectHistory makes the scripted words and every eighth other word due. No further word becomes due within a day.
func selectHistory(wordIndex int) (selected history, lastDaysAgo int) {
	switch {
	case wordIndex < len(scriptedKeys):
		return learningHistory, 2
	case wordIndex%16 == 0:
		return lapsedHistory, 1
	case wordIndex%8 == 0:
		return shortHistory, 3
	case wordIndex%4 == 1:
		return masteredHistory, 1 + wordIndex%17
	case wordIndex%4 == 2:
		return mediumHistory, 1 + wordIndex%5
	default:
		return longHistory, 1 + wordIndex%13
	}
}

// listStudiedWordIDs starts with the scripted words, in their order.
func (s subscriber) listStudiedWordIDs() []uuid.UUID {
	wordIDs := s.findWordIDs("cafe", scriptedKeys)
	for _, theme := range enrolledThemes {
		for _, word := range s.listThemeWords(theme)[:studiedWordsPerTheme] {
			if !slices.Contains(wordIDs, word.ID) {
				wordIDs = append(wordIDs, word.ID)
			}
		}
	}
	for _, word := range s.OwnWords[newOwnWordCount:] {
		wordIDs = append(wordIDs, s.getOwnWordID(word))
	}
	return wordIDs
}

// findWordIDs returns the nil ID for a key that theme lacks, which a review sync then rejects.
func (s subscriber) findWordIDs(theme string, keys []string) []uuid.UUID {
	wordIDs := make([]uuid.UUID, len(keys))
	for _, word := range s.listThemeWords(theme) {
		if index := slices.Index(keys, word.Key); index >= 0 {
			wordIDs[index] = word.ID
		}
	}
	return wordIDs
}

package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

var year2099 = time.Date(2099, time.January, 1, 0, 0, 0, 0, time.UTC)

func editWord(word api.Word, translation string, timeOffset time.Duration) api.Word {
	word.Translation, word.UpdatedAt = translation, word.UpdatedAt.Add(timeOffset)
	return word
}

func markWordDeleted(word api.Word) api.Word {
	word.DeletedAt = &apitest.BaseTime
	return word
}

// pushReviewAfterFutureState stores a state dated 2099, then the review of a device with a correct clock.
func pushReviewAfterFutureState(t *testing.T, user apitest.User) (futureState, laterState api.ReviewState) {
	futureState = apitest.BuildState(user.CreateWord().ID)
	futureState.UpdatedAt = year2099
	require.Empty(t, user.PushStates(futureState))
	laterState = user.PullReviews("").States[0]
	laterState.Reps++
	laterState.UpdatedAt = laterState.UpdatedAt.Add(time.Millisecond)
	require.Empty(t, user.PushStates(laterState))
	return futureState, laterState
}

func TestLaterEditWins(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	editedWord := editWord(user.CreateWord(), "later", time.Millisecond)

	assert.Empty(t, user.PushWords(editedWord))

	assert.Equal(t, []api.Word{editedWord}, user.PullWords("").Words)
}

func TestDeviceWhoseEditLostPullsWinnerAgain(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	for name, timeOffset := range map[string]time.Duration{"earlier updatedAt": -time.Second, "equal updatedAt": 0} {
		word := user.CreateWord()
		cursor := user.PullWords("").Cursor

		assert.Empty(t, user.PushWords(editWord(word, "loser", timeOffset)), name)

		assert.Equal(t, []api.Word{word}, user.PullWords(cursor).Words, name)
	}
}

func TestReplayedBatchChangesNothing(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	wordID := user.CreateWord().ID
	batch := api.ReviewBatch{States: []api.ReviewState{apitest.BuildState(wordID)}, Logs: []api.ReviewLog{apitest.BuildLog(wordID)}}
	firstPage := user.SyncReviews(batch)

	secondPage := user.SyncReviews(batch)

	assert.Equal(t, firstPage.Cursor, secondPage.Cursor)
	assert.Equal(t, batch.States, secondPage.States)
	assert.Equal(t, batch.Logs, secondPage.Logs)
}

func TestDeletionReplacesLaterEdit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := user.CreateWord()
	user.PushWords(editWord(word, "later", time.Hour))

	user.PushWords(markWordDeleted(word))

	assert.Equal(t, []api.Word{markWordDeleted(word)}, user.PullWords("").Words)
}

func TestLaterEditDoesNotRestoreDeletedWord(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := user.CreateWord()
	user.PushWords(markWordDeleted(word))
	cursor := user.PullWords("").Cursor

	user.PushWords(editWord(word, "later", time.Hour))

	assert.Equal(t, []api.Word{markWordDeleted(word)}, user.PullWords(cursor).Words)
}

func TestDeletionWithCollectionLosesOnlyToLaterVersionInAnotherCollection(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	otherCollectionID := user.CreateCollection().ID
	for name, testCase := range map[string]struct {
		deletionDelay, editDelay time.Duration
		isMoved, isKept          bool
	}{
		"later move":                         {time.Hour, time.Second, true, true},
		"earlier version elsewhere":          {time.Hour, -time.Second, true, false},
		"later edit in the collection":       {time.Hour, time.Second, false, false},
		"later move of a word deleted alone": {0, time.Second, true, false},
	} {
		for _, isDeletionFirst := range []bool{true, false} {
			tombstone := apitest.BuildWord(user.CreateCollection().ID)
			editedWord := editWord(tombstone, "edited", testCase.editDelay)
			if testCase.isMoved {
				editedWord.CollectionID = otherCollectionID
			}
			tombstone.DeletedAt = new(tombstone.UpdatedAt.Add(testCase.deletionDelay))
			first, second := editedWord, tombstone
			if isDeletionFirst {
				first, second = second, first
			}
			cursor := user.PullWords("").Cursor

			user.PushWords(first)
			user.PushWords(second)

			assert.Equal(t, testCase.isKept, user.PullWords(cursor).Words[0].DeletedAt == nil, name)
		}
	}
}

func TestLatestOfDuplicateIDsInOneBatchWins(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := apitest.BuildWord(user.CreateCollection().ID)
	latestWord := editWord(word, "latest", time.Hour)

	assert.Empty(t, user.PushWords(word, latestWord, editWord(word, "later", time.Minute), word))

	assert.Equal(t, []api.Word{latestWord}, user.PullWords("").Words)
}

func TestFutureUpdatedAtIsClampedToServerTime(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	collection := apitest.BuildCollection()
	collection.UpdatedAt = year2099
	startTime := user.PullCollections("").ServerTime

	user.PushCollections(collection)

	page := user.PullCollections("")
	assert.WithinRange(t, page.Collections[0].UpdatedAt, startTime, page.ServerTime)
}

func TestRealReviewWinsOverStateDatedInFuture(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()

	_, laterState := pushReviewAfterFutureState(t, user)

	assert.True(t, laterState.UpdatedAt.Before(year2099))
	assert.Equal(t, laterState.Reps, user.PullReviews("").States[0].Reps)
}

func TestReplayOfClampedStateDoesNotReplaceLaterReview(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	futureState, laterState := pushReviewAfterFutureState(t, user)

	user.PushStates(futureState)

	assert.Equal(t, laterState.Reps, user.PullReviews("").States[0].Reps)
}

func TestLogsOfTwoDevicesAreBothKept(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	wordID := user.CreateWord().ID
	firstLog, secondLog := apitest.BuildLog(wordID), apitest.BuildLog(wordID)

	user.PushLogs(firstLog)
	user.PushLogs(secondLog)

	assert.Equal(t, []api.ReviewLog{firstLog, secondLog}, user.PullReviews("").Logs)
}

func TestReplayDoesNotRestoreUndoneLog(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	log := apitest.BuildLog(user.CreateWord().ID)
	undoneLog := log
	undoneLog.DeletedAt = &apitest.BaseTime
	user.PushLogs(log)
	user.PushLogs(undoneLog)

	user.PushLogs(log)

	assert.Equal(t, []api.ReviewLog{undoneLog}, user.PullReviews("").Logs)
}

func TestLaterChangeOfEachSettingWins(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Patch("/me", api.UserPatch{Level: new(api.LevelC1)})

	response := user.Patch("/me", api.UserPatch{
		Level: new(api.LevelA2), Appearance: new(api.AppearanceDark),
		SettingTimes: api.SettingTimes{"level": apitest.BaseTime, "appearance": apitest.BaseTime},
	})

	updatedUser := apitest.Decode[api.User](response, http.StatusOK)
	assert.Equal(t, api.LevelC1, updatedUser.Level)
	assert.Equal(t, api.AppearanceDark, updatedUser.Appearance)
}

func TestSettingDatedInFutureLosesToLaterChange(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.Patch("/me", api.UserPatch{Level: new(api.LevelA2), SettingTimes: api.SettingTimes{"level": year2099}})

	response := user.Patch("/me", api.UserPatch{Level: new(api.LevelC1)})

	assert.Equal(t, api.LevelC1, apitest.Decode[api.User](response, http.StatusOK).Level)
}

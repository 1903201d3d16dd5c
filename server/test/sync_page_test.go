package test

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/internal/rowsync"
	"dilo.app/server/test/apitest"
)

func buildReviewBatch(words []api.Word) api.ReviewBatch {
	var batch api.ReviewBatch
	for _, word := range words {
		batch.States = append(batch.States, apitest.BuildState(word.ID))
		batch.Logs = append(batch.Logs, apitest.BuildLog(word.ID))
	}
	return batch
}

func runInParallel(count int, run func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { run(index) })
	}
	group.Wait()
}

func TestPullReturnsOnlyChangesAfterCursor(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()
	user.CreateWord()
	cursor := user.PullWords("").Cursor

	word := user.CreateWord()

	assert.Equal(t, []api.Word{word}, user.PullWords(cursor).Words)
}

func TestPullWithoutChangesKeepsCursor(t *testing.T) {
	user := apitest.StartServer(t).CreateUser()
	user.CreateWord()
	cursor := user.PullWords("").Cursor

	page := user.PullWords(cursor)

	assert.Equal(t, api.WordPage{Words: []api.Word{}, Cursor: cursor, ServerTime: page.ServerTime}, page)
}

func TestPagesContainEachStateAndLogOnce(t *testing.T) {
	user := apitest.StartServer(t).CreateSubscriber()
	batch := buildReviewBatch(user.CreateWords(rowsync.PageSize/2 + 1))

	firstPage := user.SyncReviews(batch)
	secondPage := user.PullReviews(firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	assert.Equal(t, batch.States, append(firstPage.States, secondPage.States...))
	assert.Equal(t, batch.Logs, append(firstPage.Logs, secondPage.Logs...))
}

func TestPullsDuringConcurrentPushesMissNothing(t *testing.T) {
	user := apitest.StartServer(t).CreateSubscriber()
	words := apitest.BuildWords(user.CreateCollection().ID, 12)
	var isPushFinished atomic.Bool
	go func() {
		runInParallel(len(words), func(index int) { user.PushWords(words[index]) })
		isPushFinished.Store(true)
	}()

	var pulledWords []api.Word
	var page api.WordPage
	for isLastPull := false; !isLastPull; {
		isLastPull = isPushFinished.Load()
		page = user.PullWords(page.Cursor)
		pulledWords = append(pulledWords, page.Words...)
	}

	assert.ElementsMatch(t, words, pulledWords)
}

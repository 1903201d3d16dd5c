package test

import (
	"net/http"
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
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.CreateWord()
	cursor := user.PullWords("").Cursor

	word := user.CreateWord()

	assert.Equal(t, []api.Word{word}, user.PullWords(cursor).Words)
}

func TestPullWithoutChangesKeepsCursor(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	user.CreateWord()
	cursor := user.PullWords("").Cursor

	page := user.PullWords(cursor)

	assert.Equal(t, api.WordPage{Words: []api.Word{}, Cursor: cursor, ServerTime: page.ServerTime}, page)
}

func TestPagesContainEachStateAndLogOnce(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	batch := buildReviewBatch(user.CreateWords(rowsync.PageSize/2 + 1))

	firstPage := user.SyncReviews(batch)
	secondPage := user.PullReviews(firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	assert.Equal(t, batch.States, append(firstPage.States, secondPage.States...))
	assert.Equal(t, batch.Logs, append(firstPage.Logs, secondPage.Logs...))
}

func TestStatesCanBePulledWithoutLogs(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	batch := buildReviewBatch(user.CreateWords(2))
	batch.OmitLogs = new(true)

	page := user.SyncReviews(batch)

	assert.Equal(t, batch.States, page.States)
	assert.Empty(t, page.Logs)
}

func TestLogsCanBePulledWithoutStates(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	batch := buildReviewBatch(user.CreateWords(2))
	user.SyncReviews(batch)

	page := apitest.Decode[api.ReviewLogPage](user.Get("/reviews/logs"), http.StatusOK)

	assert.Equal(t, batch.Logs, page.Logs)
}

func TestMinLocalDateOmitsEarlierLogs(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	logs := buildReviewBatch(user.CreateWords(2)).Logs
	logs[0].LocalDate.Time = logs[0].LocalDate.AddDate(0, 0, -1)
	user.PushLogs(logs...)

	response := user.Get("/reviews/logs?minLocalDate=" + logs[1].LocalDate.String())

	assert.Equal(t, logs[1:], apitest.Decode[api.ReviewLogPage](response, http.StatusOK).Logs)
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

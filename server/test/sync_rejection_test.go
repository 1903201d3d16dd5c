package test

import (
	"math"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

// year10000 is encoded in the year 9999 with an offset.
var year10000 = time.Date(9999, time.December, 31, 23, 0, 0, 0, time.FixedZone("", -10*60*60))

func buildRejection(id uuid.UUID, code api.RejectionCode) []api.RejectedRow {
	return []api.RejectedRow{{ID: id, Code: code}}
}

func TestInvalidWordDoesNotBlockOthers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for name, invalidate := range map[string]func(*api.Word){
		"blank term":       func(word *api.Word) { word.Term = "  " },
		"long term":        func(word *api.Word) { word.Term = strings.Repeat("a", 61) },
		"long translation": func(word *api.Word) { word.Translation = strings.Repeat("a", 121) },
		"long example":     func(word *api.Word) { word.Example = new(strings.Repeat("a", 201)) },
		"long definition":  func(word *api.Word) { word.Definition = new(strings.Repeat("a", 501)) },
		"NUL byte":         func(word *api.Word) { word.Example = new("a\x00b") },
		"zero updatedAt":   func(word *api.Word) { word.UpdatedAt = time.Time{} },
		"year 10000":       func(word *api.Word) { word.CreatedAt = year10000 },
	} {
		user := server.CreateUser()
		words := apitest.BuildWords(user.CreateCollection().ID, 2)
		invalidate(&words[0])

		assert.Equal(t, buildRejection(words[0].ID, api.RejectionCodeInvalidRow), user.PushWords(words...), name)
		assert.Equal(t, words[1:], user.PullWords("").Words, name)
	}
}

func TestWordTextIsStoredUnchanged(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := apitest.BuildWord(user.CreateCollection().ID)
	word.Term, word.Translation = strings.Repeat("ñ", 60), `'); DROP TABLE words; -- ? @user $1 \`

	assert.Empty(t, user.PushWords(word))

	assert.Equal(t, []api.Word{word}, user.PullWords("").Words)
}

func TestCollectionWithInvalidTitleIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	for _, title := range []string{"", strings.Repeat("a", 51), "a\x00"} {
		collection := apitest.BuildCollection()
		collection.Title = title

		assert.Equal(t, buildRejection(collection.ID, api.RejectionCodeInvalidRow), user.PushCollections(collection))
	}
}

func TestStateWithValueOutOfRangeIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	wordID := user.CreateWord().ID
	for name, invalidate := range map[string]func(*api.ReviewState){
		"ease":         func(state *api.ReviewState) { state.Ease = 3.1 },
		"intervalDays": func(state *api.ReviewState) { state.IntervalDays = -1 },
		"reps":         func(state *api.ReviewState) { state.Reps = math.MaxInt32 + 1 },
		"lapses":       func(state *api.ReviewState) { state.Lapses = -1 },
		"dueAt":        func(state *api.ReviewState) { state.DueAt = year10000 },
	} {
		state := apitest.BuildState(wordID)
		invalidate(&state)

		assert.Equal(t, buildRejection(wordID, api.RejectionCodeInvalidRow), user.PushStates(state), name)
	}
}

func TestLogWithGradeOutOfRangeIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	log := apitest.BuildLog(user.CreateWord().ID)
	log.Grade = 4

	assert.Equal(t, buildRejection(log.ID, api.RejectionCodeInvalidRow), user.PushLogs(log))
}

func TestWordInCollectionOfAnotherUserIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	word := apitest.BuildWord(server.CreateUser().CreateCollection().ID)

	assert.Equal(t, buildRejection(word.ID, api.RejectionCodeMissingParent), server.CreateUser().PushWords(word))
}

func TestReviewOfWordOfAnotherUserIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	log := apitest.BuildLog(server.CreateUser().CreateWord().ID)

	assert.Equal(t, buildRejection(log.ID, api.RejectionCodeMissingParent), server.CreateUser().PushLogs(log))
}

func TestWordWithIDOfAnotherOwnerIsRejected(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	word := apitest.BuildWord(user.CreateCollection().ID)
	for owner, wordID := range map[string]uuid.UUID{
		"another user": server.CreateUser().CreateWord().ID,
		"catalog":      server.App.Catalog.ListCollections()[0].Words[0].ID,
	} {
		word.ID = wordID

		assert.Equal(t, buildRejection(wordID, api.RejectionCodeNotFound), user.PushWords(word), owner)
	}
}

func TestEnrollmentInUnknownCollectionIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	enrollment := api.Enrollment{CollectionID: uuid.New(), IsEnrolled: true, UpdatedAt: apitest.BaseTime}

	assert.Equal(t, buildRejection(enrollment.CollectionID, api.RejectionCodeMissingParent), user.PushEnrollments(enrollment))
}

func TestReviewOfDeletedWordIsAccepted(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := user.CreateWord()
	user.PushWords(markWordDeleted(word))

	assert.Empty(t, user.PushLogs(apitest.BuildLog(word.ID)))
}

func TestEachUserHasOwnStateOfBuiltinWord(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstUser, secondUser := server.CreateUser(), server.CreateUser()
	firstState := apitest.BuildState(server.App.Catalog.ListCollections()[0].Words[0].ID)
	secondState := firstState
	secondState.Reps = 9

	firstUser.PushStates(firstState)
	secondUser.PushStates(secondState)

	assert.Equal(t, []api.ReviewState{firstState}, firstUser.PullReviews("").States)
	assert.Equal(t, []api.ReviewState{secondState}, secondUser.PullReviews("").States)
}

func TestOnlyOneOfUsersWhoPushSameIDAtOnceIsAccepted(t *testing.T) {
	server := apitest.StartServer(t)
	users := []apitest.User{server.CreateUser(), server.CreateUser()}
	for range 20 {
		collection := apitest.BuildCollection()
		var rejectedRows [2][]api.RejectedRow

		runInParallel(len(users), func(index int) { rejectedRows[index] = users[index].PushCollections(collection) })

		assert.Equal(t, buildRejection(collection.ID, api.RejectionCodeNotFound), append(rejectedRows[0], rejectedRows[1]...))
	}
}

package seed_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/seed"
	"dilo.app/server/test/apitest"
)

func startSeededServer(t *testing.T) *apitest.Server {
	server := apitest.StartServer(t)
	require.NoError(t, seed.CreateLogins(t.Context(), server.App))
	return server
}

func TestScriptedCafeWordsAreOldestOfFourteenDueWords(t *testing.T) {
	server := startSeededServer(t)
	// The app counts a word as due from the start of its due date, which is up to a day before DueAt.
	dueCutoff := time.Now().Add(24 * time.Hour)
	for email, expectedTerms := range map[string][]string{
		"spanish@dilo.test": {"la leche", "quisiera", "el azúcar", "la cuenta", "para llevar"},
		"english@dilo.test": {"milk", "I would like", "sugar", "bill", "to go"},
	} {
		states := server.SignIn(email, seed.Password).PullReviews("").States

		dueStates := slices.DeleteFunc(states, func(state api.ReviewState) bool { return state.DueAt.After(dueCutoff) })
		slices.SortFunc(dueStates, func(left, right api.ReviewState) int { return left.DueAt.Compare(right.DueAt) })
		require.Len(t, dueStates, 14)
		for index, expectedTerm := range expectedTerms {
			word, _ := server.App.Catalog.FindWord(dueStates[index].WordID)
			assert.Equal(t, expectedTerm, word.Term)
		}
	}
}

func TestSubscriberHasStreakOfAtLeastTwoWeeks(t *testing.T) {
	startTime := time.Now()
	logs := startSeededServer(t).SignIn("spanish@dilo.test", seed.Password).PullReviews("").Logs

	reviewCounts := map[string]int{}
	for _, log := range logs {
		reviewCounts[log.LocalDate.String()]++
	}
	for daysAgo := 1; daysAgo <= 14; daysAgo++ {
		assert.Contains(t, reviewCounts, startTime.AddDate(0, 0, -daysAgo).Format(time.DateOnly))
	}
}

func TestPastCallsHaveTranscriptsAndUsedWords(t *testing.T) {
	user := startSeededServer(t).SignIn("english@dilo.test", seed.Password)

	calls := apitest.Decode[api.CallPage](user.Get("/calls"), http.StatusOK).Calls

	require.Len(t, calls, 3)
	assert.Len(t, calls[0].Turns, 7)
	assert.Len(t, calls[0].UsedWords, 3)
	assert.Len(t, calls[0].Corrections, 1)
}

func TestSecondRunChangesNothing(t *testing.T) {
	server := startSeededServer(t)
	user := server.SignIn("spanish@dilo.test", seed.Password)
	expectedLogs := user.PullReviews("").Logs

	require.NoError(t, seed.CreateLogins(t.Context(), server.App))

	assert.Equal(t, expectedLogs, user.PullReviews("").Logs)
}

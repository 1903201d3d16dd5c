package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/test/apitest"
	"dilo.app/server/test/calltest"
)

func listCallPage(user apitest.User, cursor string) api.CallPage {
	return apitest.Decode[api.CallPage](user.Get("/calls?cursor="+cursor), http.StatusOK)
}

func TestCallIsStoredAsEndedBeforeTheEndedEvent(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, withScriptedSession(calltest.ScriptedTurn{Text: "Hola."}, calltest.ScriptedTurn{Text: "Adiós."}))
	c := startCall(t, server.CreateSubscriber())

	c.completeTextTurn("Hola.")
	c.SendText("Gracias.")

	require.Equal(t, api.EndReasonTimeLimit, c.readEndReason())
	summary := c.getSummary()
	assert.Equal(t, api.CallStatusEnded, summary.Status)
	assert.Equal(t, []string{"Hola.", "Adiós."}, listCallTexts(summary, api.SpeakerTutor))
}

func TestEndCallClosesTheStreamNormally(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())

	summary := c.endCall()

	assert.Equal(t, api.CallStatusEnded, summary.Status)
	assert.Equal(t, api.EndReasonUserEnded, c.readEndReason())
	requireCallCloseReason(t, c.Stream, "")
}

func TestEndCallIsIdempotent(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	first := startCall(t, user)
	summary := first.endCall()
	second := startCall(t, user)

	assert.Equal(t, summary, first.endCall())
	assert.Equal(t, api.CallStatusActive, second.getSummary().Status)
}

func TestEndCallKeepsTheUtteranceInProgress(t *testing.T) {
	t.Parallel()
	c := startCall(t, apitest.StartServer(t).CreateSubscriber())
	expectedText := c.sendIncompleteUtterance()

	summary := c.endCall()

	assert.Equal(t, []string{expectedText}, listCallTexts(summary, api.SpeakerUser))
}

func TestCallOfAnotherUserCannotBeReadOrEnded(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c, otherUser := startCall(t, server.CreateSubscriber()), server.CreateSubscriber()

	otherUser.Get(c.getPath()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	otherUser.Post(c.getPath()+"/end", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, api.CallStatusActive, c.getSummary().Status)
}

func TestCallSummaryListsATypedOwnWordAsUsed(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	wordID := createCallWord(user, "la cucharilla")
	c := startCall(t, user, wordID)

	c.completeTextTurn("Necesito una cucharilla.")

	assert.Equal(t, []uuid.UUID{wordID}, c.endCall().UsedWordIds)
}

func TestCallSummaryOffersOnlyDistinctWordsThatTheLearnerLacks(t *testing.T) {
	t.Parallel()
	candidates := []api.NewWord{{Term: "la cucharilla"}, {Term: "la leche"}, {Term: "el trueno"}, {Term: "Trueno"}}
	server := apitest.StartServer(t, withScriptedSession(calltest.ScriptedTurn{Text: "Hola.", NewWords: candidates}))
	user := server.CreateSubscriber()
	createCallWord(user, "Cucharilla")
	cafeID := server.App.Catalog.ListThemeWords(language.Spanish, "cafe")[0].CollectionID
	enrollments := []api.Enrollment{{CollectionID: cafeID, IsEnrolled: true, UpdatedAt: time.Now()}}
	user.Put("/enrollments", api.EnrollmentBatch{Enrollments: enrollments}).RequireStatus(http.StatusOK)

	summary := startCall(t, user).endCall()

	assert.Equal(t, []api.NewWord{{Term: "el trueno"}}, summary.NewWords)
}

func TestListCallsReturnsOnlyTheUsersFinishedCalls(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	finished := startCall(t, user).endCall()
	startCall(t, user)
	startCall(t, server.CreateSubscriber()).endCall()

	assert.Equal(t, []api.Call{finished}, listCallPage(user, "").Calls)
}

func TestListCallsContinuesFromItsCursor(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateSubscriber()
	var lastCall api.Call
	for range 51 {
		lastCall = createCall(t, user).endCall()
	}

	firstPage := listCallPage(user, "")

	assert.True(t, firstPage.HasMore)
	assert.Equal(t, []api.Call{lastCall}, listCallPage(user, firstPage.Cursor).Calls)
}

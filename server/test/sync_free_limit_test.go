package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/api"
	"dilo.app/server/test/apitest"
)

func TestAcceptanceCheck10FourthWordOfNonSubscriberIsRejected(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	words := apitest.BuildWords(user.CreateCollection().ID, 4)

	assert.Equal(t, buildRejection(words[3].ID, api.RejectionCodeSubscriptionRequired), user.PushWords(words...))
}

func TestWordLimitAppliesToEverySource(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := apitest.BuildWord(user.CreateWords(3)[0].CollectionID)
	for _, source := range []api.WordSource{api.WordSourceBuiltin, api.WordSourceCall, api.WordSourceImport} {
		word.Source = source

		assert.Equal(t, buildRejection(word.ID, api.RejectionCodeSubscriptionRequired), user.PushWords(word), source)
	}
}

func TestWordLimitHoldsForConcurrentRequestsToTwoInstances(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateUser()
	devices := []apitest.User{user, apitest.StartInstance(t, server.Config).SignIn(user.Email, apitest.Password)}
	collectionID := user.CreateCollection().ID

	runInParallel(10, func(index int) { devices[index%2].PushWords(apitest.BuildWord(collectionID)) })

	assert.Len(t, user.PullWords("").Words, 3)
}

func TestDeletionFreesWordLimitWithinItsBatch(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := user.CreateWords(3)[0]

	assert.Empty(t, user.PushWords(apitest.BuildWord(word.CollectionID), markWordDeleted(word)))
}

func TestMovingWordOutOfDeletedCollectionCountsAsAddition(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	word := user.CreateWord()
	collection := user.PullCollections("").Collections[0]
	collection.DeletedAt = &apitest.BaseTime
	user.PushCollections(collection)
	movedWord := editWord(word, "moved", time.Second)
	movedWord.CollectionID = user.CreateWords(3)[0].CollectionID

	assert.Equal(t, buildRejection(word.ID, api.RejectionCodeSubscriptionRequired), user.PushWords(movedWord))
}

func TestRejectedWordSyncsAfterPurchase(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).CreateUser()
	words := apitest.BuildWords(user.CreateCollection().ID, 4)
	user.PushWords(words...)

	user.SetSubscriptionStatus(api.EntitlementStatusTrial)

	assert.Empty(t, user.PushWords(words[3]))
	assert.Equal(t, words, user.PullWords("").Words)
}

func TestExistingRowsKeepSyncingAfterExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	word := user.CreateWords(5)[4]
	enrollment := server.BuildEnrollment(1)
	user.PushEnrollments(server.BuildEnrollment(0), enrollment)
	enrollment.UpdatedAt = enrollment.UpdatedAt.Add(time.Second)

	user.SetSubscriptionStatus(api.EntitlementStatusExpired)

	assert.Empty(t, user.PushWords(editWord(word, "edited", time.Second)))
	assert.Empty(t, user.PushEnrollments(enrollment))
	assert.Empty(t, user.PushLogs(apitest.BuildLog(word.ID)))
}

func TestEarliestEnrollmentBecomesFreeCollection(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	earlier, later := server.BuildEnrollment(0), server.BuildEnrollment(1)
	later.UpdatedAt = later.UpdatedAt.Add(time.Second)

	rejectedRows := user.PushEnrollments(later, earlier)

	assert.Equal(t, buildRejection(later.CollectionID, api.RejectionCodeSubscriptionRequired), rejectedRows)
	assert.Equal(t, &earlier.CollectionID, apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK).FreeCollectionID)
}

func TestLeavingFreeCollectionDoesNotUnlockAnother(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateUser()
	first, second := server.BuildEnrollment(0), server.BuildEnrollment(1)
	user.PushEnrollments(first)
	first.IsEnrolled, first.UpdatedAt = false, first.UpdatedAt.Add(time.Second)
	user.PushEnrollments(first)

	assert.Equal(t, buildRejection(second.CollectionID, api.RejectionCodeSubscriptionRequired), user.PushEnrollments(second))
	assert.Equal(t, []api.Enrollment{first}, user.PullEnrollments("").Enrollments)
}

func TestFreeCollectionAfterExpiryIsAnEnrolledOne(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	dropped, enrolled := server.BuildEnrollment(1), server.BuildEnrollment(3)
	user.PushEnrollments(dropped)
	dropped.IsEnrolled, dropped.UpdatedAt = false, dropped.UpdatedAt.Add(time.Second)
	user.PushEnrollments(dropped, enrolled)
	dropped.IsEnrolled, dropped.UpdatedAt = true, dropped.UpdatedAt.Add(time.Second)

	user.SetSubscriptionStatus(api.EntitlementStatusExpired)

	assert.Equal(t, &enrolled.CollectionID, apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK).FreeCollectionID)
	assert.Equal(t, buildRejection(dropped.CollectionID, api.RejectionCodeSubscriptionRequired), user.PushEnrollments(dropped))
}

func TestFreeCollectionAfterExpiryIsInTargetLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.CreateSubscriber()
	english, spanish := server.BuildEnrollment(0), server.BuildEnrollment(1)
	user.PushEnrollments(english)
	user.PushEnrollments(spanish)

	user.SetSubscriptionStatus(api.EntitlementStatusExpired)

	assert.Equal(t, &spanish.CollectionID, apitest.Decode[api.Entitlement](user.Get("/entitlement"), http.StatusOK).FreeCollectionID)
}

func TestEnrollmentLimitHoldsForConcurrentRequests(t *testing.T) {
	server := apitest.StartServer(t)
	user := server.CreateUser()

	runInParallel(8, func(index int) { user.PushEnrollments(server.BuildEnrollment(index)) })

	assert.Len(t, user.PullEnrollments("").Enrollments, 1)
}

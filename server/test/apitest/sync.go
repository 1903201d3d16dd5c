package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
)

// PushCollections sends collections and returns the rejected ones.
func (u User) PushCollections(collections ...api.Collection) []api.RejectedRow {
	return Decode[api.SaveResult](u.Put("/collections", api.CollectionBatch{Collections: collections}), http.StatusOK).RejectedRows
}

// PushWords sends words and returns the rejected ones.
func (u User) PushWords(words ...api.Word) []api.RejectedRow {
	return Decode[api.SaveResult](u.Put("/words", api.WordBatch{Words: words}), http.StatusOK).RejectedRows
}

// PushEnrollments sends enrollments and returns the rejected ones.
func (u User) PushEnrollments(enrollments ...api.Enrollment) []api.RejectedRow {
	return Decode[api.SaveResult](u.Put("/enrollments", api.EnrollmentBatch{Enrollments: enrollments}), http.StatusOK).RejectedRows
}

// PushStates sends review states and returns the rejected ones.
func (u User) PushStates(states ...api.ReviewState) []api.RejectedRow {
	return u.SyncReviews(api.ReviewBatch{States: states, Logs: []api.ReviewLog{}}).RejectedRows
}

// PushLogs sends review logs and returns the rejected ones.
func (u User) PushLogs(logs ...api.ReviewLog) []api.RejectedRow {
	return u.SyncReviews(api.ReviewBatch{States: []api.ReviewState{}, Logs: logs}).RejectedRows
}

// PullCollections returns the page of collections after cursor.
func (u User) PullCollections(cursor api.Cursor) api.CollectionPage {
	return Decode[api.CollectionPage](u.Get("/collections?cursor="+cursor), http.StatusOK)
}

// PullWords returns the page of words after cursor.
func (u User) PullWords(cursor api.Cursor) api.WordPage {
	return Decode[api.WordPage](u.Get("/words?cursor="+cursor), http.StatusOK)
}

// PullEnrollments returns the page of enrollments after cursor.
func (u User) PullEnrollments(cursor api.Cursor) api.EnrollmentPage {
	return Decode[api.EnrollmentPage](u.Get("/enrollments?cursor="+cursor), http.StatusOK)
}

// PullReviews returns the page of review states and logs after cursor.
func (u User) PullReviews(cursor api.Cursor) api.ReviewPage {
	return u.SyncReviews(api.ReviewBatch{Cursor: &cursor, States: []api.ReviewState{}, Logs: []api.ReviewLog{}})
}

// SyncReviews sends batch and returns the server's page.
func (u User) SyncReviews(batch api.ReviewBatch) api.ReviewPage {
	return Decode[api.ReviewPage](u.Post("/reviews/sync", batch), http.StatusOK)
}

// CreateCollection stores a new collection.
func (u User) CreateCollection() api.Collection {
	collection := BuildCollection()
	require.Empty(u.t, u.PushCollections(collection))
	return collection
}

// CreateWords stores count words in a new collection.
func (u User) CreateWords(count int) []api.Word {
	words := BuildWords(u.CreateCollection().ID, count)
	require.Empty(u.t, u.PushWords(words...))
	return words
}

// CreateWord stores one word in a new collection.
func (u User) CreateWord() api.Word {
	return u.CreateWords(1)[0]
}

package apitest

import (
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
)

// BaseTime is the past time at which built rows were written.
var BaseTime = time.Date(2025, time.March, 10, 9, 30, 0, 0, time.UTC)

// BuildCollection returns a valid Spanish collection with a new ID.
func BuildCollection() api.Collection {
	return api.Collection{ID: uuid.New(), Lang: api.TargetLanguageEs, Title: "Travel", Theme: "custom", UpdatedAt: BaseTime}
}

// BuildWord returns a valid word with a new ID, whose texts are not built in.
func BuildWord(collectionID uuid.UUID) api.Word {
	return api.Word{
		ID: uuid.New(), CollectionID: collectionID, Term: "la azotea verde", Translation: "green rooftop",
		Source: api.WordSourceManual, CreatedAt: BaseTime, UpdatedAt: BaseTime,
	}
}

// BuildWords returns count words from BuildWord.
func BuildWords(collectionID uuid.UUID, count int) []api.Word {
	words := make([]api.Word, count)
	for index := range words {
		words[index] = BuildWord(collectionID)
	}
	return words
}

// BuildState returns the state of a word after its first Good review.
func BuildState(wordID uuid.UUID) api.ReviewState {
	return api.ReviewState{
		WordID: wordID, Stage: api.StageLearning, Ease: 2.5, IntervalDays: 1, Reps: 1,
		DueAt: BaseTime.AddDate(0, 0, 1), UpdatedAt: BaseTime,
	}
}

// BuildLog returns the log of a Good review with a new ID.
func BuildLog(wordID uuid.UUID) api.ReviewLog {
	return api.ReviewLog{
		ID: uuid.New(), WordID: wordID, Grade: 2, Mechanic: api.MechanicFlip,
		At: BaseTime, LocalDate: api.LocalDate{Time: BaseTime.Truncate(24 * time.Hour)},
	}
}

// BuildEnrollment returns an enrollment in the built-in collection at collectionIndex of the catalog.
func (s *Server) BuildEnrollment(collectionIndex int) api.Enrollment {
	return api.Enrollment{CollectionID: s.App.Catalog.ListCollections()[collectionIndex].ID, IsEnrolled: true, UpdatedAt: BaseTime}
}

package review

import (
	"cmp"
	"math"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/rowsync"
)

// The ranges of the app's scheduler.
const (
	minEase         = 1.3
	maxEase         = 3.0
	maxIntervalDays = 100 * 366
	maxGrade        = 3
)

type wordSet map[uuid.UUID]bool

func (s wordSet) checkState(state api.ReviewState, _ *api.ReviewState) api.RejectionCode {
	isValid := isInRange(state.Ease, minEase, maxEase) &&
		isInRange(state.IntervalDays, 0, maxIntervalDays) &&
		isInRange(state.Reps, 0, math.MaxInt32) &&
		isInRange(state.Lapses, 0, math.MaxInt32) &&
		rowsync.IsValidTime(&state.DueAt)
	return s.checkRow(state.WordID, isValid)
}

func (s wordSet) checkLog(log logRow, _ *logRow) api.RejectionCode {
	isValid := isInRange(log.Grade, 0, maxGrade) &&
		rowsync.IsValidTime(&log.At) &&
		rowsync.IsValidTime(&log.LocalDate) &&
		rowsync.IsValidTime(log.DeletedAt)
	return s.checkRow(log.WordID, isValid)
}

func (s wordSet) checkRow(wordID uuid.UUID, isValid bool) api.RejectionCode {
	switch {
	case !isValid:
		return api.RejectionCodeInvalidRow
	case !s[wordID]:
		return api.RejectionCodeMissingParent
	default:
		return rowsync.Accepted
	}
}

func isInRange[T cmp.Ordered](value, minimum, maximum T) bool {
	return minimum <= value && value <= maximum
}

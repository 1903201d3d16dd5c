package review

import (
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/rowsync"
)

var stateTable = rowsync.Table[api.ReviewState]{
	Name:        "review_states",
	PrimaryKey:  []string{"user_id", "word_id"},
	MaxRowCount: 300_000,
	GetVersion: func(state *api.ReviewState) rowsync.Version {
		return rowsync.Version{ID: state.WordID, UpdatedAt: &state.UpdatedAt}
	},
}

var logTable = rowsync.Table[logRow]{
	Name:        "review_logs",
	PrimaryKey:  []string{"id"},
	MaxRowCount: 2_000_000,
	GetVersion: func(log *logRow) rowsync.Version {
		// With a constant UpdatedAt, only a deletion replaces a stored log.
		return rowsync.Version{ID: log.ID, UpdatedAt: new(time.Unix(0, 0)), IsDeleted: log.DeletedAt != nil}
	},
}

// logRow is api.ReviewLog with a LocalDate type that GORM can store.
type logRow struct {
	ID        uuid.UUID
	WordID    uuid.UUID
	Grade     int
	Mechanic  api.Mechanic
	At        time.Time
	LocalDate time.Time
	DeletedAt *time.Time
}

func convertToLogRows(logs []api.ReviewLog) []logRow {
	rows := make([]logRow, len(logs))
	for index, log := range logs {
		rows[index] = logRow{
			ID: log.ID, WordID: log.WordID, Grade: log.Grade, Mechanic: log.Mechanic,
			At: log.At, LocalDate: log.LocalDate.Time, DeletedAt: log.DeletedAt,
		}
	}
	return rows
}

func convertToLogs(rows []logRow) []api.ReviewLog {
	logs := make([]api.ReviewLog, len(rows))
	for index, row := range rows {
		logs[index] = api.ReviewLog{
			ID: row.ID, WordID: row.WordID, Grade: row.Grade, Mechanic: row.Mechanic,
			At: row.At, LocalDate: api.LocalDate{Time: row.LocalDate}, DeletedAt: row.DeletedAt,
		}
	}
	return logs
}

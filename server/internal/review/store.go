// Package review stores the review states and logs that the app computes, and the daily totals derived from them.
package review

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/rowsync"
)

// Store reads and writes the reviews of one user per call.
type Store struct {
	db      *gorm.DB
	catalog *content.Catalog
}

// NewStore returns a Store.
func NewStore(db *gorm.DB, catalog *content.Catalog) *Store {
	return &Store{db: db, catalog: catalog}
}

// SyncReviews merges the states and logs of batch, then returns those that changed after its cursor.
func (s *Store) SyncReviews(ctx context.Context, userID uuid.UUID, batch api.ReviewBatch) (api.ReviewPage, error) {
	rejectedRows := []api.RejectedRow{}
	if len(batch.States) > 0 || len(batch.Logs) > 0 {
		err := database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) (err error) {
			rejectedRows, err = s.mergeBatch(tx, batch)
			return err
		})
		if err != nil {
			return api.ReviewPage{}, err
		}
	}
	page, err := listChanges(s.db.WithContext(ctx), userID, batch)
	page.RejectedRows = rejectedRows
	return page, err
}

// ListLogs returns the user's logs that changed after the cursor of params.
func (s *Store) ListLogs(ctx context.Context, userID uuid.UUID, params api.ListReviewLogsParams) (api.ReviewLogPage, error) {
	query := s.db
	if params.MinLocalDate != nil {
		query = query.Where("local_date >= ?", params.MinLocalDate.Time)
	}
	rows, page, err := logTable.ListChanges(query.WithContext(ctx), userID, params.Cursor)
	return api.ReviewLogPage{Logs: convertToLogs(rows), Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime}, err
}

func (s *Store) mergeBatch(tx database.UserTx, batch api.ReviewBatch) ([]api.RejectedRow, error) {
	knownWords, err := s.findKnownWords(tx, batch)
	if err != nil {
		return nil, err
	}
	rejectedStates, err := stateTable.Merge(tx, batch.States, knownWords.checkState)
	if err != nil {
		return nil, err
	}
	rejectedLogs, err := logTable.Merge(tx, convertToLogRows(batch.Logs), knownWords.checkLog)
	return append(rejectedStates, rejectedLogs...), err
}

// findKnownWords returns the words of batch that are built in, the user's own, deleted ones included, or their mistakes.
func (s *Store) findKnownWords(tx database.UserTx, batch api.ReviewBatch) (wordSet, error) {
	var wordIDs []uuid.UUID
	for _, state := range batch.States {
		wordIDs = append(wordIDs, state.WordID)
	}
	for _, log := range batch.Logs {
		wordIDs = append(wordIDs, log.WordID)
	}
	var ownWordIDs []uuid.UUID
	err := tx.Table("words").Where("user_id = ? AND id = ANY(?)", tx.UserID, database.NewIDArray(wordIDs)).
		Pluck("id", &ownWordIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find reviewed words: %w", err)
	}
	knownWords := wordSet{}
	for _, wordID := range wordIDs {
		_, knownWords[wordID] = s.catalog.FindWord(wordID)
	}
	for _, wordID := range ownWordIDs {
		knownWords[wordID] = true
	}
	return knownWords, knownWords.addMistakes(tx, slices.DeleteFunc(wordIDs, func(id uuid.UUID) bool { return knownWords[id] }))
}

// addMistakes adds those of candidateIDs that identify a correction in a call of the user.
func (s wordSet) addMistakes(tx database.UserTx, candidateIDs []uuid.UUID) error {
	if len(candidateIDs) == 0 {
		return nil
	}
	var mistakeIDs []uuid.UUID
	err := tx.Table("mistakes").Where("user_id = ? AND id = ANY(?)", tx.UserID, database.NewIDArray(candidateIDs)).
		Pluck("id", &mistakeIDs).Error
	if err != nil {
		return fmt.Errorf("find reviewed mistakes: %w", err)
	}
	for _, mistakeID := range mistakeIDs {
		s[mistakeID] = true
	}
	return nil
}

func listChanges(db *gorm.DB, userID uuid.UUID, batch api.ReviewBatch) (api.ReviewPage, error) {
	if batch.OmitLogs != nil && *batch.OmitLogs {
		states, page, err := stateTable.ListChanges(db, userID, batch.Cursor)
		return api.ReviewPage{
			States: states, Logs: []api.ReviewLog{}, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime,
		}, err
	}
	page, err := database.FindChangePage(db, userID, batch.Cursor, rowsync.PageSize, stateTable.Name, logTable.Name)
	if err != nil {
		return api.ReviewPage{}, err
	}
	states, err := stateTable.ListRows(db, page)
	if err != nil {
		return api.ReviewPage{}, err
	}
	logRows, err := logTable.ListRows(db, page)
	return api.ReviewPage{
		States: states, Logs: convertToLogs(logRows), Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime,
	}, err
}

package vocabulary

import (
	"context"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/rowsync"
)

var wordTable = rowsync.Table[api.Word]{
	Name:        "words",
	PrimaryKey:  []string{"id"},
	MaxRowCount: 200_000,
	GetVersion: func(word *api.Word) rowsync.Version {
		return rowsync.Version{
			ID: word.ID, UpdatedAt: &word.UpdatedAt, IsDeleted: word.DeletedAt != nil,
			ParentID: word.CollectionID, IsDeletedWithParent: word.DeletedAt != nil && word.DeletedAt.After(word.UpdatedAt),
		}
	},
}

// ListWords returns the user's words that changed after cursor.
func (s *Store) ListWords(ctx context.Context, userID uuid.UUID, cursor *api.Cursor) (api.WordPage, error) {
	words, page, err := wordTable.ListChanges(s.db.WithContext(ctx), userID, cursor)
	return api.WordPage{Words: words, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime}, err
}

// SaveWords merges words into those of the user.
func (s *Store) SaveWords(ctx context.Context, userID uuid.UUID, words []api.Word) (result api.SaveResult, err error) {
	err = database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		checker, err := s.loadWordChecker(ctx, tx, words)
		if err != nil {
			return err
		}
		result.RejectedRows, err = wordTable.Merge(tx, moveDeletionsFirst(words), checker.checkWord)
		return err
	})
	return result, err
}

// moveDeletionsFirst lets a non-subscriber at the word limit replace a word in one batch.
func moveDeletionsFirst(words []api.Word) []api.Word {
	var deletions, edits []api.Word
	for _, word := range words {
		if word.DeletedAt != nil {
			deletions = append(deletions, word)
		} else {
			edits = append(edits, word)
		}
	}
	return append(deletions, edits...)
}

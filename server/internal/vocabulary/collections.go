package vocabulary

import (
	"context"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/rowsync"
)

var collectionTable = rowsync.Table[api.Collection]{
	Name:        "collections",
	PrimaryKey:  []string{"id"},
	MaxRowCount: 10_000,
	GetVersion: func(collection *api.Collection) rowsync.Version {
		return rowsync.Version{ID: collection.ID, UpdatedAt: &collection.UpdatedAt, IsDeleted: collection.DeletedAt != nil}
	},
}

// ListCollections returns the user's collections that changed after cursor.
func (s *Store) ListCollections(ctx context.Context, userID uuid.UUID, cursor *api.Cursor) (api.CollectionPage, error) {
	collections, page, err := collectionTable.ListChanges(s.db.WithContext(ctx), userID, cursor)
	return api.CollectionPage{Collections: collections, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime}, err
}

// SaveCollections merges collections into those of the user.
func (s *Store) SaveCollections(ctx context.Context, userID uuid.UUID, collections []api.Collection) (result api.SaveResult, err error) {
	err = database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		result.RejectedRows, err = collectionTable.Merge(tx, collections, s.checkCollection)
		return err
	})
	return result, err
}

func (s *Store) checkCollection(collection api.Collection, _ *api.Collection) api.RejectionCode {
	if _, isBuiltin := s.catalog.FindCollection(collection.ID); isBuiltin {
		return api.RejectionCodeNotFound
	}
	isValid := isValidRequiredText(collection.Title, api.MaxTitleLength) &&
		isValidOptionalText(&collection.Theme, api.MaxThemeLength) &&
		rowsync.IsValidTime(collection.DeletedAt)
	if !isValid {
		return api.RejectionCodeInvalidRow
	}
	return rowsync.Accepted
}

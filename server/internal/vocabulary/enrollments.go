package vocabulary

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/rowsync"
)

var enrollmentTable = rowsync.Table[api.Enrollment]{
	Name:       "enrollments",
	PrimaryKey: []string{"user_id", "collection_id"},
	GetVersion: func(enrollment *api.Enrollment) rowsync.Version {
		return rowsync.Version{ID: enrollment.CollectionID, UpdatedAt: &enrollment.UpdatedAt}
	},
}

// ListEnrollments returns the user's enrollments that changed after cursor.
func (store *Store) ListEnrollments(ctx context.Context, userID uuid.UUID, cursor *api.Cursor) (api.EnrollmentPage, error) {
	enrollments, page, err := enrollmentTable.ListChanges(store.db.WithContext(ctx), userID, cursor)
	return api.EnrollmentPage{Enrollments: enrollments, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime}, err
}

// SaveEnrollments merges enrollments into those of the user. The user's first one becomes their free collection.
func (store *Store) SaveEnrollments(ctx context.Context, userID uuid.UUID, enrollments []api.Enrollment) (result api.SaveResult, err error) {
	enrollments = slices.SortedStableFunc(slices.Values(enrollments), func(left, right api.Enrollment) int {
		return left.UpdatedAt.Compare(right.UpdatedAt)
	})
	err = database.WithUserLock(ctx, store.db, userID, func(tx database.UserTx) error {
		checker, err := store.loadEnrollmentChecker(ctx, tx)
		if err != nil {
			return err
		}
		if result.RejectedRows, err = enrollmentTable.Merge(tx, enrollments, checker.checkEnrollment); err != nil {
			return err
		}
		return tx.Exec("UPDATE users SET free_collection_id = ? WHERE id = ?", checker.freeCollectionID, userID).Error
	})
	return result, err
}

type enrollmentChecker struct {
	catalog          *content.Catalog
	hasSubscription  bool
	freeCollectionID *uuid.UUID
}

func (store *Store) loadEnrollmentChecker(ctx context.Context, tx database.UserTx) (*enrollmentChecker, error) {
	hasSubscription, err := billing.HasSubscription(ctx, tx.DB, tx.UserID)
	if err != nil {
		return nil, err
	}
	var user struct{ FreeCollectionID *uuid.UUID }
	if err := tx.Table("users").Select("free_collection_id").Take(&user, "id = ?", tx.UserID).Error; err != nil {
		return nil, fmt.Errorf("read free collection: %w", err)
	}
	return &enrollmentChecker{catalog: store.catalog, hasSubscription: hasSubscription, freeCollectionID: user.FreeCollectionID}, nil
}

func (checker *enrollmentChecker) checkEnrollment(enrollment api.Enrollment, stored *api.Enrollment) api.RejectionCode {
	if _, isBuiltin := checker.catalog.FindCollection(enrollment.CollectionID); !isBuiltin {
		return api.RejectionCodeMissingParent
	}
	if isAddition := enrollment.IsEnrolled && (stored == nil || !stored.IsEnrolled); !isAddition {
		return rowsync.Accepted
	}
	if checker.freeCollectionID == nil {
		checker.freeCollectionID = &enrollment.CollectionID
	}
	if !checker.hasSubscription && *checker.freeCollectionID != enrollment.CollectionID {
		return api.RejectionCodeSubscriptionRequired
	}
	return rowsync.Accepted
}

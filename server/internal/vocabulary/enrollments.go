package vocabulary

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/rowsync"
)

var enrollmentTable = rowsync.Table[api.Enrollment]{
	Name:        "enrollments",
	PrimaryKey:  []string{"user_id", "collection_id"},
	MaxRowCount: 10_000,
	GetVersion: func(enrollment *api.Enrollment) rowsync.Version {
		return rowsync.Version{ID: enrollment.CollectionID, UpdatedAt: &enrollment.UpdatedAt}
	},
}

// ListEnrollments returns the user's enrollments that changed after cursor.
func (s *Store) ListEnrollments(ctx context.Context, userID uuid.UUID, cursor *api.Cursor) (api.EnrollmentPage, error) {
	enrollments, page, err := enrollmentTable.ListChanges(s.db.WithContext(ctx), userID, cursor)
	return api.EnrollmentPage{Enrollments: enrollments, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime}, err
}

// SaveEnrollments merges enrollments into those of the user. It stores their free collection,
// so that dropping it frees no other.
func (s *Store) SaveEnrollments(ctx context.Context, userID uuid.UUID, enrollments []api.Enrollment) (result api.SaveResult, err error) {
	enrollments = slices.SortedStableFunc(slices.Values(enrollments), func(left, right api.Enrollment) int {
		return left.UpdatedAt.Compare(right.UpdatedAt)
	})
	err = database.WithUserLock(ctx, s.db, userID, func(tx database.UserTx) error {
		checker, err := s.loadEnrollmentChecker(ctx, tx)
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

// GetFreeCollectionID returns the built-in collection that userID may study without a subscription,
// or nil before their first enrollment.
func (s *Store) GetFreeCollectionID(ctx context.Context, userID uuid.UUID) (*uuid.UUID, error) {
	return s.selectFreeCollectionID(s.db.WithContext(ctx), userID)
}

// selectFreeCollectionID ranks the enrolled collections: those of the target language first, then the stored free
// collection, then the earliest enrollment. Without any it returns the stored one. The app applies the same rule offline.
func (s *Store) selectFreeCollectionID(db *gorm.DB, userID uuid.UUID) (*uuid.UUID, error) {
	var user struct {
		TargetLang       language.Code
		FreeCollectionID *uuid.UUID
	}
	if err := db.Table("users").Select("target_lang", "free_collection_id").Take(&user, "id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("read free collection of user %s: %w", userID, err)
	}
	var enrolledIDs []uuid.UUID
	err := db.Raw(`SELECT collection_id FROM enrollments WHERE user_id = ? AND is_enrolled
		ORDER BY collection_id IS DISTINCT FROM ?, updated_at, collection_id`, userID, user.FreeCollectionID).Scan(&enrolledIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list enrolled collections of user %s: %w", userID, err)
	}
	if len(enrolledIDs) == 0 {
		return user.FreeCollectionID, nil
	}
	for _, id := range enrolledIDs {
		if collection, _ := s.catalog.FindCollection(id); collection.Lang == user.TargetLang {
			return &id, nil
		}
	}
	return &enrolledIDs[0], nil
}

type enrollmentChecker struct {
	catalog          *content.Catalog
	hasSubscription  bool
	freeCollectionID *uuid.UUID
}

func (s *Store) loadEnrollmentChecker(ctx context.Context, tx database.UserTx) (*enrollmentChecker, error) {
	hasSubscription, err := billing.HasSubscription(ctx, tx.DB, tx.UserID)
	if err != nil {
		return nil, err
	}
	freeCollectionID, err := s.selectFreeCollectionID(tx.DB, tx.UserID)
	if err != nil {
		return nil, err
	}
	return &enrollmentChecker{catalog: s.catalog, hasSubscription: hasSubscription, freeCollectionID: freeCollectionID}, nil
}

func (c *enrollmentChecker) checkEnrollment(enrollment api.Enrollment, stored *api.Enrollment) api.RejectionCode {
	if _, isBuiltin := c.catalog.FindCollection(enrollment.CollectionID); !isBuiltin {
		return api.RejectionCodeMissingParent
	}
	if isAddition := enrollment.IsEnrolled && (stored == nil || !stored.IsEnrolled); !isAddition {
		return rowsync.Accepted
	}
	if c.freeCollectionID == nil {
		c.freeCollectionID = &enrollment.CollectionID
	}
	if !c.hasSubscription && *c.freeCollectionID != enrollment.CollectionID {
		return api.RejectionCodeSubscriptionRequired
	}
	return rowsync.Accepted
}

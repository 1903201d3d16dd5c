package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dilo.app/server/api"
)

type factRow struct {
	UserID uuid.UUID         `gorm:"primaryKey"`
	Kind   api.FactKind      `gorm:"primaryKey"`
	Value  api.LocalizedText `gorm:"serializer:json"`
}

func (factRow) TableName() string { return "user_facts" }

// ListFacts returns what the tutor remembers about userID.
func (s *Service) ListFacts(ctx context.Context, userID uuid.UUID) ([]api.Fact, error) {
	var rows []factRow
	if err := s.options.DB.WithContext(ctx).Order("kind").Find(&rows, "user_id = ?", userID).Error; err != nil {
		return nil, fmt.Errorf("list facts: %w", err)
	}
	facts := make([]api.Fact, len(rows))
	for index, row := range rows {
		facts[index] = api.Fact{Kind: row.Kind, Value: row.Value}
	}
	return facts, nil
}

// DeleteFacts erases the fact of kind, or all facts of userID when kind is nil.
func (s *Service) DeleteFacts(ctx context.Context, userID uuid.UUID, kind *api.FactKind) error {
	query := s.options.DB.WithContext(ctx).Where("user_id = ?", userID)
	if kind != nil {
		query = query.Where("kind = ?", *kind)
	}
	if err := query.Delete(&factRow{}).Error; err != nil {
		return fmt.Errorf("delete facts: %w", err)
	}
	return nil
}

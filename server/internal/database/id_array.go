package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// NewIDArray returns ids as one parameter for "= ANY(?)". GORM would expand a slice to one parameter per element.
func NewIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	elements := make([]pgtype.UUID, len(ids))
	for index, id := range ids {
		elements[index] = pgtype.UUID{Bytes: id, Valid: true}
	}
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(ids)), LowerBound: 1}}
	return pgtype.Array[pgtype.UUID]{Elements: elements, Dims: dimensions, Valid: true}
}

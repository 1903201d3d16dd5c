package rowsync

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dilo.app/server/internal/database"
	"dilo.app/server/internal/quota"
)

var clampedWriteQuota = quota.Quota{Resource: "clamped_writes", MaxAmount: 1_000_000}

type clampedWrite struct {
	UserID             uuid.UUID
	RowTable           string
	RowID              uuid.UUID
	SubmittedUpdatedAt time.Time
}

// clamper replaces a future updatedAt with the server's time. It stores the submitted value, because a replay that
// was clamped again would win over every write made since.
type clamper struct {
	userID    uuid.UUID
	tableName string
	now       time.Time
	isClamped map[clampedWrite]bool
	newWrites []clampedWrite
}

func loadClamper(tx database.UserTx, tableName string, ids []uuid.UUID) (*clamper, error) {
	var writes []clampedWrite
	err := tx.Find(&writes, "user_id = ? AND row_table = ? AND row_id = ANY(?)", tx.UserID, tableName, database.NewIDArray(ids)).Error
	if err != nil {
		return nil, fmt.Errorf("find clamped writes of %s: %w", tableName, err)
	}
	isClamped := make(map[clampedWrite]bool, len(writes))
	for _, write := range writes {
		isClamped[write] = true
	}
	return &clamper{userID: tx.UserID, tableName: tableName, now: database.Now(), isClamped: isClamped}, nil
}

func (c *clamper) isReplay(version Version) bool {
	return c.isClamped[c.describeWrite(version)]
}

// mustClamp leaves a tombstone out, because its updatedAt tells whether it was deleted with its parent.
func (c *clamper) mustClamp(version Version) bool {
	return !version.IsDeleted && version.UpdatedAt.After(c.now)
}

func (c *clamper) clampUpdatedAt(version Version) {
	c.newWrites = append(c.newWrites, c.describeWrite(version))
	*version.UpdatedAt = c.now
}

func (c *clamper) saveWrites(tx database.UserTx) error {
	if len(c.newWrites) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&c.newWrites).Error; err != nil {
		return fmt.Errorf("save clamped writes of %s: %w", c.tableName, err)
	}
	return nil
}

func (c *clamper) describeWrite(version Version) clampedWrite {
	return clampedWrite{
		UserID: c.userID, RowTable: c.tableName, RowID: version.ID, SubmittedUpdatedAt: version.UpdatedAt.UTC(),
	}
}

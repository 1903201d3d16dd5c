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

func (clamper *clamper) isReplay(version Version) bool {
	return clamper.isClamped[clamper.describeWrite(version)]
}

// mustClamp leaves a tombstone out, because its updatedAt tells whether it was deleted with its parent.
func (clamper *clamper) mustClamp(version Version) bool {
	return !version.IsDeleted && version.UpdatedAt.After(clamper.now)
}

func (clamper *clamper) clampUpdatedAt(version Version) {
	clamper.newWrites = append(clamper.newWrites, clamper.describeWrite(version))
	*version.UpdatedAt = clamper.now
}

func (clamper *clamper) saveWrites(tx database.UserTx) error {
	if len(clamper.newWrites) == 0 {
		return nil
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&clamper.newWrites).Error; err != nil {
		return fmt.Errorf("save clamped writes of %s: %w", clamper.tableName, err)
	}
	return nil
}

func (clamper *clamper) describeWrite(version Version) clampedWrite {
	return clampedWrite{
		UserID: clamper.userID, RowTable: clamper.tableName, RowID: version.ID, SubmittedUpdatedAt: version.UpdatedAt.UTC(),
	}
}

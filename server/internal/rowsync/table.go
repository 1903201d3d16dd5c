// Package rowsync merges the rows that a user's devices submit, with one conflict rule for every synced table.
package rowsync

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
)

// PageSize is the maximum number of rows in one pull.
const PageSize = 2000

// Table describes a synced table, whose columns are the fields of Row, user_id and change_number.
type Table[Row any] struct {
	Name string
	// PrimaryKey ends with the column of Version.ID. Without user_id before it, an ID belongs to one user.
	PrimaryKey []string
	// MaxRowCount is the quota of each user, which includes tombstones.
	MaxRowCount int
	GetVersion  func(row *Row) Version
}

// Version holds the fields of a row that decide a conflict.
type Version struct {
	ID uuid.UUID
	// UpdatedAt points into the row, so that Merge can clamp it.
	UpdatedAt *time.Time
	IsDeleted bool
	ParentID  uuid.UUID
	// IsDeletedWithParent marks a tombstone whose UpdatedAt is that of the version that the deleting device had.
	IsDeletedWithParent bool
}

// survives reports whether a version that is not deleted wins over tombstone. It does if it has left the deleted parent.
func (v Version) survives(tombstone Version) bool {
	return tombstone.IsDeletedWithParent && v.ParentID != tombstone.ParentID && v.UpdatedAt.After(*tombstone.UpdatedAt)
}

type record[Row any] struct {
	Row          Row `gorm:"embedded"`
	UserID       uuid.UUID
	ChangeNumber int64
}

// ListChanges returns the page of the user's rows that follows cursor.
func (t Table[Row]) ListChanges(db *gorm.DB, userID uuid.UUID, cursor *api.Cursor) ([]Row, api.PageInfo, error) {
	page, err := database.FindChangePage(db, userID, cursor, PageSize, t.Name)
	if err != nil {
		return nil, api.PageInfo{}, err
	}
	rows, err := t.ListRows(db, page)
	return rows, page.PageInfo, err
}

// ListRows returns the table's rows in page, tombstones included.
func (t Table[Row]) ListRows(db *gorm.DB, page database.ChangePage) ([]Row, error) {
	rows := []Row{}
	if err := db.Table(t.Name).Scopes(page.FilterRows).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list %s: %w", t.Name, err)
	}
	return rows, nil
}

// findRecords returns the stored records that conflict with ids, which can include those of other users.
func (t Table[Row]) findRecords(tx database.UserTx, ids []uuid.UUID) (map[uuid.UUID]record[Row], error) {
	query := tx.Table(t.Name).Where(t.PrimaryKey[len(t.PrimaryKey)-1]+" = ANY(?)", database.NewIDArray(ids))
	if t.PrimaryKey[0] == "user_id" {
		query = query.Where("user_id = ?", tx.UserID)
	}
	var records []record[Row]
	if err := query.Find(&records).Error; err != nil {
		return nil, fmt.Errorf("find stored %s: %w", t.Name, err)
	}
	recordsByID := make(map[uuid.UUID]record[Row], len(ids))
	for _, record := range records {
		recordsByID[t.GetVersion(&record.Row).ID] = record
	}
	return recordsByID, nil
}

// writeRecords gives records new change numbers and upserts them in one statement. It rejects those whose ID another
// user, whose lock is not held, has inserted since findRecords.
func (t Table[Row]) writeRecords(tx database.UserTx, records []record[Row]) ([]api.RejectedRow, error) {
	if len(records) == 0 {
		return nil, nil
	}
	firstNumber, err := tx.ReserveChangeNumbers(len(records))
	if err != nil {
		return nil, err
	}
	ids := make([]uuid.UUID, len(records))
	for index := range records {
		ids[index] = t.GetVersion(&records[index].Row).ID
		records[index].ChangeNumber = firstNumber + int64(index)
	}
	query := tx.Table(t.Name)
	if err := query.Statement.Parse(records); err != nil {
		return nil, err
	}
	upsert := clause.OnConflict{
		// UpdateAll would replace updated_at with the current time.
		DoUpdates: clause.AssignmentColumns(query.Statement.Schema.DBNames),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr(t.Name + ".user_id = excluded.user_id")}},
	}
	for _, name := range t.PrimaryKey {
		upsert.Columns = append(upsert.Columns, clause.Column{Name: name})
	}
	result := query.Clauses(upsert).Create(&records)
	if result.Error != nil {
		return nil, fmt.Errorf("write %d %s: %w", len(records), t.Name, result.Error)
	}
	if result.RowsAffected == int64(len(records)) {
		return nil, nil
	}
	return t.rejectForeignRecords(tx, ids)
}

func (t Table[Row]) rejectForeignRecords(tx database.UserTx, ids []uuid.UUID) ([]api.RejectedRow, error) {
	records, err := t.findRecords(tx, ids)
	var rejectedRows []api.RejectedRow
	for id, record := range records {
		if record.UserID != tx.UserID {
			rejectedRows = append(rejectedRows, api.RejectedRow{ID: id, Code: api.RejectionCodeNotFound})
		}
	}
	return rejectedRows, err
}

package database

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

// ChangePage is a range of one user's change numbers.
type ChangePage struct {
	api.PageInfo
	userID      uuid.UUID
	afterNumber int64
	lastNumber  int64
}

// FindChangePage returns the range of the next pageSize changes after cursor in tables, which have the columns
// user_id and change_number. A row that changes before it is read leaves the range and appears in a later page.
func FindChangePage(db *gorm.DB, userID uuid.UUID, cursor *api.Cursor, pageSize int, tables ...string) (ChangePage, error) {
	afterNumber, err := parseCursor(cursor)
	if err != nil {
		return ChangePage{}, err
	}
	numbers, err := listChangeNumbers(db, userID, afterNumber, pageSize+1, tables)
	if err != nil {
		return ChangePage{}, fmt.Errorf("list changes of %v after cursor %d: %w", tables, afterNumber, err)
	}
	lastNumber := afterNumber
	if len(numbers) > 0 {
		lastNumber = numbers[min(len(numbers), pageSize)-1]
	}
	info := api.PageInfo{Cursor: strconv.FormatInt(lastNumber, 10), HasMore: len(numbers) > pageSize, ServerTime: Now()}
	return ChangePage{PageInfo: info, userID: userID, afterNumber: afterNumber, lastNumber: lastNumber}, nil
}

// FilterRows is a GORM scope that selects the rows of the page in change order.
func (p ChangePage) FilterRows(db *gorm.DB) *gorm.DB {
	return db.Where("user_id = ? AND change_number > ? AND change_number <= ?", p.userID, p.afterNumber, p.lastNumber).
		Order("change_number")
}

// listChangeNumbers reads all tables in one statement, and therefore from one snapshot.
func listChangeNumbers(db *gorm.DB, userID uuid.UUID, afterNumber int64, limit int, tables []string) ([]int64, error) {
	var arguments []any
	for _, table := range tables {
		arguments = append(arguments, db.Table(table).Select("change_number").
			Where("user_id = ? AND change_number > ?", userID, afterNumber).Order("change_number").Limit(limit))
	}
	query := "SELECT * FROM ((?)" + strings.Repeat(" UNION ALL (?)", len(tables)-1) + ") AS changes ORDER BY 1 LIMIT ?"
	var numbers []int64
	err := db.Raw(query, append(arguments, limit)...).Scan(&numbers).Error
	return numbers, err
}

func parseCursor(cursor *api.Cursor) (int64, error) {
	if cursor == nil || *cursor == "" {
		return 0, nil
	}
	number, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, apierror.New(api.ErrorCodeInvalidRequest, "cursor %q is not a change number", *cursor)
	}
	return number, nil
}

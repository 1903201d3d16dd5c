package rowsync

import (
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/quota"
)

// Accepted is the result of a CheckFunc for a row that may be stored.
const Accepted api.RejectionCode = ""

// CheckFunc accepts or rejects a row that would replace stored, which is nil for a new row.
// Every accepted row is stored, so a CheckFunc can count rows toward a limit.
type CheckFunc[Row any] func(row Row, stored *Row) api.RejectionCode

// An offset can move a valid RFC 3339 time into a UTC year that JSON cannot encode, which would fail every later pull.
const (
	minYear = 1900
	maxYear = 9999
)

// IsValidTime reports whether value is nil or can be stored and returned.
func IsValidTime(value *time.Time) bool {
	return value == nil || (value.UTC().Year() >= minYear && value.UTC().Year() <= maxYear)
}

// Merge applies rows in order and returns the rejected ones. A deletion wins over an edit, unless the edit took the
// row out of a parent that was deleted; otherwise the later updatedAt wins, and the stored row wins a tie.
//
// A row that loses is not rejected. Its winner gets a new change number instead, because the device may have pulled
// past the winner while its own row was pending.
func (t Table[Row]) Merge(tx database.UserTx, rows []Row, checkRow CheckFunc[Row]) ([]api.RejectedRow, error) {
	rejectedRows := []api.RejectedRow{}
	if len(rows) == 0 {
		return rejectedRows, nil
	}
	ids := make([]uuid.UUID, len(rows))
	for index := range rows {
		ids[index] = t.GetVersion(&rows[index]).ID
	}
	records, err := t.findRecords(tx, ids)
	if err != nil {
		return nil, err
	}
	clamper, err := loadClamper(tx, t.Name, ids)
	if err != nil {
		return nil, err
	}
	usage, err := quota.LoadUsage(tx.DB, tx.UserID)
	if err != nil {
		return nil, err
	}

	merger := merger[Row]{
		table: t, userID: tx.UserID, checkRow: checkRow, clamper: clamper, usage: usage,
		records: records, isChanged: map[uuid.UUID]bool{},
	}
	for index, row := range rows {
		if code := merger.mergeRow(row); code != Accepted {
			rejectedRows = append(rejectedRows, api.RejectedRow{ID: ids[index], Code: code})
		}
	}
	foreignRows, err := t.writeRecords(tx, merger.takeChangedRecords(ids))
	if err != nil {
		return nil, err
	}
	if err := clamper.saveWrites(tx); err != nil {
		return nil, err
	}
	return append(rejectedRows, foreignRows...), usage.Save(tx.DB)
}

// merger holds the state of one batch in memory.
type merger[Row any] struct {
	table     Table[Row]
	userID    uuid.UUID
	checkRow  CheckFunc[Row]
	clamper   *clamper
	usage     quota.Usage
	records   map[uuid.UUID]record[Row]
	isChanged map[uuid.UUID]bool
}

func (m merger[Row]) mergeRow(row Row) api.RejectionCode {
	version := m.table.GetVersion(&row)
	if !IsValidTime(version.UpdatedAt) {
		return api.RejectionCodeInvalidRow
	}
	// PostgreSQL keeps microseconds, and a replay must compare equal to what was stored.
	*version.UpdatedAt = version.UpdatedAt.UTC().Truncate(time.Microsecond)

	var storedRow *Row
	if stored, isStored := m.records[version.ID]; isStored {
		if stored.UserID != m.userID {
			return api.RejectionCodeNotFound
		}
		storedRow = &stored.Row
	}
	if storedRow != nil && !m.isWinner(version, m.table.GetVersion(storedRow)) {
		if !reflect.DeepEqual(row, *storedRow) {
			m.isChanged[version.ID] = true
		}
		return Accepted
	}
	quotas := m.listAffectedQuotas(version, storedRow == nil)
	if slices.ContainsFunc(quotas, m.usage.HasReached) {
		return api.RejectionCodeQuotaExceeded
	}
	if code := m.checkRow(row, storedRow); code != Accepted {
		return code
	}
	for _, affectedQuota := range quotas {
		m.usage.AddAmount(affectedQuota, 1)
	}
	if m.clamper.mustClamp(version) {
		m.clamper.clampUpdatedAt(version)
	}
	m.records[version.ID] = record[Row]{Row: row, UserID: m.userID}
	m.isChanged[version.ID] = true
	return Accepted
}

// listAffectedQuotas returns the quota of each table to which storing version adds a row.
func (m merger[Row]) listAffectedQuotas(version Version, isNew bool) (quotas []quota.Quota) {
	if isNew {
		quotas = append(quotas, quota.Quota{Resource: m.table.Name, MaxAmount: m.table.MaxRowCount})
	}
	if m.clamper.mustClamp(version) {
		quotas = append(quotas, clampedWriteQuota)
	}
	return quotas
}

func (m merger[Row]) isWinner(submitted, stored Version) bool {
	switch {
	case m.clamper.isReplay(submitted):
		return false
	case submitted.IsDeleted == stored.IsDeleted:
		return submitted.UpdatedAt.After(*stored.UpdatedAt)
	case submitted.IsDeleted:
		return !stored.survives(submitted)
	default:
		return submitted.survives(stored)
	}
}

// takeChangedRecords returns each changed record once, in the order of ids.
func (m merger[Row]) takeChangedRecords(ids []uuid.UUID) []record[Row] {
	var records []record[Row]
	for _, id := range ids {
		if m.isChanged[id] {
			records = append(records, m.records[id])
			delete(m.isChanged, id)
		}
	}
	return records
}

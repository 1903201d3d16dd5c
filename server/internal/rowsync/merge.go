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

// Merge applies rows in order and returns the rejected ones. A deletion wins over an edit, unless the edit took the
// row out of a parent that was deleted; otherwise the later updatedAt wins, and the stored row wins a tie.
//
// A row that loses is not rejected. Its winner gets a new change number instead, because the device may have pulled
// past the winner while its own row was pending.
func (table Table[Row]) Merge(tx database.UserTx, rows []Row, checkRow CheckFunc[Row]) ([]api.RejectedRow, error) {
	rejectedRows := []api.RejectedRow{}
	if len(rows) == 0 {
		return rejectedRows, nil
	}
	ids := make([]uuid.UUID, len(rows))
	for index := range rows {
		ids[index] = table.GetVersion(&rows[index]).ID
	}
	records, err := table.findRecords(tx, ids)
	if err != nil {
		return nil, err
	}
	clamper, err := loadClamper(tx, table.Name, ids)
	if err != nil {
		return nil, err
	}
	usage, err := quota.LoadUsage(tx.DB, tx.UserID)
	if err != nil {
		return nil, err
	}

	merger := merger[Row]{
		table: table, userID: tx.UserID, checkRow: checkRow, clamper: clamper, usage: usage,
		records: records, isChanged: map[uuid.UUID]bool{},
	}
	for index, row := range rows {
		if code := merger.mergeRow(row); code != Accepted {
			rejectedRows = append(rejectedRows, api.RejectedRow{ID: ids[index], Code: code})
		}
	}
	foreignRows, err := table.writeRecords(tx, merger.takeChangedRecords(ids))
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

func (merger merger[Row]) mergeRow(row Row) api.RejectionCode {
	version := merger.table.GetVersion(&row)
	if !IsValidTime(version.UpdatedAt) {
		return api.RejectionCodeInvalidRow
	}
	// PostgreSQL keeps microseconds, and a replay must compare equal to what was stored.
	*version.UpdatedAt = version.UpdatedAt.UTC().Truncate(time.Microsecond)

	var storedRow *Row
	if stored, isStored := merger.records[version.ID]; isStored {
		if stored.UserID != merger.userID {
			return api.RejectionCodeNotFound
		}
		storedRow = &stored.Row
	}
	if storedRow != nil && !merger.isWinner(version, merger.table.GetVersion(storedRow)) {
		if !reflect.DeepEqual(row, *storedRow) {
			merger.isChanged[version.ID] = true
		}
		return Accepted
	}
	quotas := merger.listAffectedQuotas(version, storedRow == nil)
	if slices.ContainsFunc(quotas, merger.usage.HasReached) {
		return api.RejectionCodeQuotaExceeded
	}
	if code := merger.checkRow(row, storedRow); code != Accepted {
		return code
	}
	for _, affectedQuota := range quotas {
		merger.usage.AddAmount(affectedQuota, 1)
	}
	if merger.clamper.mustClamp(version) {
		merger.clamper.clampUpdatedAt(version)
	}
	merger.records[version.ID] = record[Row]{Row: row, UserID: merger.userID}
	merger.isChanged[version.ID] = true
	return Accepted
}

// listAffectedQuotas returns the quota of each table to which storing version adds a row.
func (merger merger[Row]) listAffectedQuotas(version Version, isNew bool) (quotas []quota.Quota) {
	if isNew {
		quotas = append(quotas, quota.Quota{Resource: merger.table.Name, MaxAmount: merger.table.MaxRowCount})
	}
	if merger.clamper.mustClamp(version) {
		quotas = append(quotas, clampedWriteQuota)
	}
	return quotas
}

func (merger merger[Row]) isWinner(submitted, stored Version) bool {
	switch {
	case merger.clamper.isReplay(submitted):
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
func (merger merger[Row]) takeChangedRecords(ids []uuid.UUID) []record[Row] {
	var records []record[Row]
	for _, id := range ids {
		if merger.isChanged[id] {
			records = append(records, merger.records[id])
			delete(merger.isChanged, id)
		}
	}
	return records
}

package database

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"dilo.app/server/api"
)

// GetSyncStatus returns the server's time and the epoch of its data, which changes when a backup is restored.
func GetSyncStatus(ctx context.Context, db *gorm.DB) (api.SyncStatus, error) {
	var status api.SyncStatus
	if err := db.WithContext(ctx).Table("sync_epoch").Take(&status).Error; err != nil {
		return api.SyncStatus{}, fmt.Errorf("read sync epoch: %w", err)
	}
	status.ServerTime = Now()
	return status, nil
}

package call

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
)

// streamStopTimeout limits the wait for a stream that is blocked in a write.
const streamStopTimeout = 2 * time.Second

// outcome describes how a call finished.
type outcome struct {
	status api.CallStatus
	// reason is nil when the app dropped or abandoned the call.
	reason *api.EndReason
	// endedAt is zero when the time is unknown; the call's last heartbeat is then used.
	endedAt time.Time
}

// EndCall ends a call of userID unless it is finished already, and returns it.
func (s *Service) EndCall(ctx context.Context, userID, callID uuid.UUID) (api.Call, error) {
	// A stream on this instance stores the utterance in progress and finishes the call itself.
	// A stream on another instance stops at its next heartbeat.
	if stream, found := s.streams.getSnapshot()[callID]; found && stream.userID == userID {
		stream.cancel(ErrFinished)
		stopCtx, cancel := context.WithTimeout(ctx, streamStopTimeout)
		defer cancel()
		stream.waitUntilDone(stopCtx)
	}
	result := outcome{status: api.CallStatusEnded, reason: new(api.EndReasonUserEnded)}
	if err := s.lockAndFinishCall(ctx, userID, result, "id = ?", callID); err != nil {
		return api.Call{}, err
	}
	return s.GetCall(ctx, userID, callID)
}

func (s *Service) lockAndFinishCall(ctx context.Context, userID uuid.UUID, result outcome, conditions ...any) error {
	return database.WithUserLock(ctx, s.options.DB, userID, func(tx database.UserTx) error {
		return s.finishCall(tx, result, conditions...)
	})
}

// finishCall finishes the user's unfinished call, if there is one that meets the GORM conditions.
// A finished call never changes, so it needs only one change number.
func (s *Service) finishCall(tx database.UserTx, result outcome, conditions ...any) error {
	var row callRow
	query := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("user_id = ? AND ended_at IS NULL", tx.UserID).Find(&row, conditions...)
	if query.Error != nil {
		return fmt.Errorf("find unfinished call: %w", query.Error)
	}
	if query.RowsAffected == 0 {
		return nil
	}
	changeNumber, err := tx.ReserveChangeNumbers(1)
	if err != nil {
		return err
	}
	if row.NewWords, err = s.selectNewWords(tx.DB, row); err != nil {
		return err
	}
	row.Status, row.EndReason, row.ChangeNumber = result.status, result.reason, &changeNumber
	row.EndedAt = new(cmp.Or(result.endedAt, row.HeartbeatAt))
	row.DurationSec = max(0, int(row.EndedAt.Sub(row.StartedAt).Round(time.Second).Seconds()))
	return tx.Save(&row).Error
}

package call

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/tutor"
)

const storageTimeout = 10 * time.Second

// databaseRecorder implements Recorder for one active call.
type databaseRecorder struct {
	db             *gorm.DB
	callID, userID uuid.UUID
}

func (r databaseRecorder) SaveTurn(ctx context.Context, turn Turn) error {
	row := turnRow{
		ID: turn.ID, CallID: r.callID, Speaker: turn.Speaker, Text: turn.Text, At: turn.At,
		Translation: turn.Translation, HiddenTranslation: turn.HiddenTranslation,
	}
	return r.writeWhileActive(ctx, "turn", func(tx *gorm.DB) error { return tx.Create(&row).Error })
}

func (r databaseRecorder) SaveText(ctx context.Context, turnID uuid.UUID, text string) error {
	return r.writeWhileActive(ctx, "text", func(tx *gorm.DB) error { return tx.Updates(&turnRow{ID: turnID, Text: text}).Error })
}

func (r databaseRecorder) SaveTranslation(ctx context.Context, turnID uuid.UUID, translation string) error {
	return r.writeWhileActive(ctx, "translation", func(tx *gorm.DB) error {
		return tx.Updates(&turnRow{ID: turnID, Translation: &translation}).Error
	})
}

func (r databaseRecorder) SaveCorrection(ctx context.Context, correction api.Correction) error {
	return r.writeWhileActive(ctx, "correction", func(tx *gorm.DB) error {
		return appendToArray(tx.Model(&turnRow{ID: correction.TurnID}), "corrections", correction)
	})
}

func (r databaseRecorder) SaveUsedWord(ctx context.Context, usedWord api.UsedWord) error {
	return r.writeWhileActive(ctx, "used word", func(tx *gorm.DB) error {
		return tx.Create(&usedWordRow{CallID: r.callID, UsedWord: usedWord}).Error
	})
}

func (r databaseRecorder) SaveCompletedGoal(ctx context.Context, goalID string) error {
	return r.writeWhileActive(ctx, "goal", func(tx *gorm.DB) error {
		return appendToArray(tx.Model(&callRow{ID: r.callID}), "completed_goal_ids", goalID)
	})
}

func (r databaseRecorder) SaveFact(ctx context.Context, fact tutor.Fact) error {
	row := factRow{UserID: r.userID, Kind: api.FactKind(fact.Kind), Value: convertText(fact.Value)}
	return r.writeWhileActive(ctx, "fact", func(tx *gorm.DB) error {
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
}

func (r databaseRecorder) SaveHintUse(ctx context.Context) error {
	return r.writeWhileActive(ctx, "hint use", func(tx *gorm.DB) error {
		return tx.Model(&callRow{ID: r.callID}).Update("hint_count", gorm.Expr("hint_count + 1")).Error
	})
}

func (r databaseRecorder) SaveNewWords(ctx context.Context, candidates []api.NewWord) error {
	if len(candidates) == 0 {
		return nil
	}
	return r.writeWhileActive(ctx, "new words", func(tx *gorm.DB) error {
		return appendToArray(tx.Model(&callRow{ID: r.callID}), "new_words", candidates...)
	})
}

// appendToArray appends items to a jsonb column of the row that query selects.
func appendToArray[Item any](query *gorm.DB, column string, items ...Item) error {
	encoded, err := json.Marshal(items)
	if err != nil {
		return err
	}
	return query.Update(column, gorm.Expr("coalesce(?, '[]') || ?::jsonb", clause.Column{Name: column}, string(encoded))).Error
}

// writeWhileActive runs write under the call's row lock, so nothing is added after any instance
// has finished the call.
func (r databaseRecorder) writeWhileActive(ctx context.Context, subject string, write func(tx *gorm.DB) error) error {
	ctx, cancel := createStorageContext(ctx)
	defer cancel()
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A foreign key check of write can lock the user's row. Account deletion locks that row before the call's, so this must too.
		if err := tx.Exec("SELECT FROM users WHERE id = ? FOR KEY SHARE", r.userID).Error; err != nil {
			return err
		}
		activeIDs, err := renewHeartbeats(tx, []uuid.UUID{r.callID})
		if err != nil {
			return err
		}
		if len(activeIDs) == 0 {
			return ErrFinished
		}
		return write(tx)
	})
	if err != nil {
		return fmt.Errorf("save %s: %w", subject, err)
	}
	return nil
}

// renewHeartbeats returns the IDs among callIDs whose calls are still active.
func renewHeartbeats(db *gorm.DB, callIDs []uuid.UUID) (activeIDs []uuid.UUID, err error) {
	err = db.Raw("UPDATE calls SET heartbeat_at = ? WHERE id IN ? AND status = ? RETURNING id",
		database.Now(), callIDs, api.CallStatusActive).Scan(&activeIDs).Error
	return activeIDs, err
}

// createStorageContext outlives ctx, so that the end of a call does not abort its last writes.
func createStorageContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), storageTimeout)
}

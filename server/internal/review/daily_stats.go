package review

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/internal/jobs"
)

const (
	// UpdateDailyStatsTask is the periodic task that keeps daily_stats.
	UpdateDailyStatsTask = "review:update-daily-stats"
	dailyStatsInterval   = 10 * time.Minute
)

// A word is newly learned on the date of its first review. A mistake is not a word.
const replaceDailyStatsQuery = `
	WITH logs AS (
		SELECT word_id, local_date FROM review_logs WHERE user_id = @user AND deleted_at IS NULL
			AND mechanic NOT IN ('known', 'pause', 'resume', 'reset')
	), totals AS (
		SELECT date, sum(reviews) AS reviews, sum(new_learned) AS new_learned, round(sum(call_seconds) / 60.0) AS call_minutes
		FROM (
			SELECT local_date, count(*), 0, 0 FROM logs GROUP BY local_date
			UNION ALL SELECT min(local_date), 0, 1, 0 FROM logs
				WHERE word_id NOT IN (SELECT id FROM mistakes WHERE user_id = @user) GROUP BY word_id
			UNION ALL SELECT local_date, 0, 0, duration_sec FROM calls WHERE user_id = @user AND duration_sec > 0
		) AS activity (date, reviews, new_learned, call_seconds)
		GROUP BY date
	), emptied AS (
		DELETE FROM daily_stats WHERE user_id = @user AND date NOT IN (SELECT date FROM totals)
	)
	INSERT INTO daily_stats (user_id, date, reviews, new_learned, call_minutes)
	SELECT @user, date, reviews, new_learned, call_minutes FROM totals ORDER BY date
	ON CONFLICT (user_id, date) DO UPDATE
	SET reviews = excluded.reviews, new_learned = excluded.new_learned, call_minutes = excluded.call_minutes`

// RegisterTasks makes worker keep daily_stats.
func (s *Store) RegisterTasks(worker *jobs.Worker) error {
	return worker.ScheduleTask(UpdateDailyStatsTask, dailyStatsInterval, s.updateDailyStats)
}

type changedUser struct {
	ID            uuid.UUID
	ChangeCounter int64
}

// updateDailyStats finds its work from the change counters, so a sync queues nothing and a missed run loses nothing.
func (s *Store) updateDailyStats(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	var users []changedUser
	if err := db.Raw("SELECT id, change_counter FROM users WHERE change_counter <> stats_change_counter").Scan(&users).Error; err != nil {
		return fmt.Errorf("list users with outdated daily stats: %w", err)
	}
	for _, user := range users {
		if err := replaceDailyStats(db, user); err != nil {
			return fmt.Errorf("update daily stats of user %s: %w", user.ID, err)
		}
	}
	return nil
}

// replaceDailyStats takes no user lock, so it never delays a sync. A concurrent change leaves the counters unequal.
func replaceDailyStats(db *gorm.DB, user changedUser) error {
	if err := db.Exec(replaceDailyStatsQuery, sql.Named("user", user.ID)).Error; err != nil {
		return err
	}
	return db.Exec("UPDATE users SET stats_change_counter = ? WHERE id = ?", user.ChangeCounter, user.ID).Error
}

package account

import (
	"context"
	"errors"
	"time"

	"dilo.app/server/internal/jobs"
)

const (
	// DeleteExpiredRowsTask is the periodic task that deletes expired reset codes and revocations of expired tokens.
	DeleteExpiredRowsTask = "account:delete-expired-rows"
	// CheckTrialsTask is the periodic task that finds the trials which end soon.
	CheckTrialsTask       = "account:check-trials"
	sendTrialReminderTask = "account:send-trial-reminder"
	sendResetCodeTask     = "account:send-reset-code"

	trialCheckInterval = 10 * time.Minute
	cleanupInterval    = time.Hour
)

// RegisterTasks makes worker send the account emails and delete expired rows.
func (s *Service) RegisterTasks(worker *jobs.Worker) error {
	jobs.RegisterHandler(worker, sendResetCodeTask, s.sendResetCode)
	jobs.RegisterHandler(worker, sendTrialReminderTask, s.sendTrialReminder)
	return errors.Join(
		worker.ScheduleTask(CheckTrialsTask, trialCheckInterval, s.queueTrialReminders),
		worker.ScheduleTask(DeleteExpiredRowsTask, cleanupInterval, s.deleteExpiredRows),
	)
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db := s.options.DB.WithContext(ctx)
	return errors.Join(
		db.Exec("DELETE FROM password_resets WHERE expires_at < now()").Error,
		db.Exec("DELETE FROM revoked_sessions WHERE revoked_at < ?", time.Now().Add(-tokenLifetime)).Error,
	)
}

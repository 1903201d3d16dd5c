package account

import (
	"time"

	"dilo.app/server/internal/jobs"
)

const (
	// CheckTrialsTask is the periodic task that finds the trials which end soon.
	CheckTrialsTask       = "account:check-trials"
	sendTrialReminderTask = "account:send-trial-reminder"
	sendResetCodeTask     = "account:send-reset-code"

	trialCheckInterval = 10 * time.Minute
)

// RegisterTasks makes worker send the account emails.
func (service *Service) RegisterTasks(worker *jobs.Worker) error {
	jobs.RegisterHandler(worker, sendResetCodeTask, service.sendResetCode)
	jobs.RegisterHandler(worker, sendTrialReminderTask, service.sendTrialReminder)
	return worker.ScheduleTask(CheckTrialsTask, trialCheckInterval, service.queueTrialReminders)
}

package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/mail"
)

func filterUsersDueForTrialReminder(db *gorm.DB) *gorm.DB {
	return db.Table("users").Where(`EXISTS (
		SELECT FROM entitlements
		WHERE user_id = users.id AND status = 'trial'
			AND expires_at - interval '2 days' BETWEEN coalesce(users.trial_reminder_sent_at, '-infinity') AND now())`)
}

func (s *Service) queueTrialReminders(ctx context.Context) error {
	var userIDs []uuid.UUID
	if err := filterUsersDueForTrialReminder(s.options.DB.WithContext(ctx)).Pluck("id", &userIDs).Error; err != nil {
		return fmt.Errorf("list ending trials: %w", err)
	}
	for _, userID := range userIDs {
		if err := s.queueTrialReminder(ctx, userID); err != nil {
			return fmt.Errorf("queue trial reminder of user %s: %w", userID, err)
		}
	}
	return nil
}

// queueTrialReminder commits the marker only if the task was queued. Of several instances, only one updates the row.
func (s *Service) queueTrialReminder(ctx context.Context, userID uuid.UUID) error {
	return s.options.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := filterUsersDueForTrialReminder(tx).Where("id = ?", userID).Update("trial_reminder_sent_at", gorm.Expr("now()"))
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.options.Queue.Enqueue(ctx, sendTrialReminderTask, userID)
	})
}

// sendTrialReminder sends nothing if the account was deleted or the trial ended while the task was being retried.
func (s *Service) sendTrialReminder(ctx context.Context, userID uuid.UUID) error {
	var user api.User
	err := s.options.DB.WithContext(ctx).Joins("JOIN entitlements ON entitlements.user_id = users.id").
		Take(&user, "users.id = ? AND status = 'trial'", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find user %s: %w", userID, err)
	}
	return s.options.MailSender.SendMessage(ctx, user.Email, mail.ComposeTrialReminder(user.InterfaceLang))
}

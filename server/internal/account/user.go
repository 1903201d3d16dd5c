package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
)

// deletionTimeout replaces the deadline of the request, which the deletion of a large account can exceed.
const deletionTimeout = time.Minute

// UpdateUser changes the fields that are present in patch, except those that another device changed later.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch api.UserPatch) (api.User, error) {
	var user api.User
	err := database.WithUserLock(ctx, s.options.DB, userID, func(tx database.UserTx) error {
		if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
			return err
		}
		if user.SettingTimes == nil {
			user.SettingTimes = api.SettingTimes{}
		}
		times := settingTimes{stored: user.SettingTimes, submitted: patch.SettingTimes}
		patchField(times, "targetLang", &user.TargetLang, patch.TargetLang)
		patchField(times, "nativeLang", &user.NativeLang, patch.NativeLang)
		patchField(times, "interfaceLang", &user.InterfaceLang, patch.InterfaceLang)
		patchField(times, "level", &user.Level, patch.Level)
		patchField(times, "appearance", &user.Appearance, patch.Appearance)
		patchField(times, "isOnboarded", &user.IsOnboarded, patch.IsOnboarded)
		patchNullableField(times, "reminderTime", &user.ReminderTime, patch.ReminderTime)
		patchNullableField(times, "widgetCollectionId", &user.WidgetCollectionID, patch.WidgetCollectionID)
		if patch.DailyNewWordCount != nil && times.acceptChange("dailyNewWordCount") {
			user.DailyNewWordCount = patch.DailyNewWordCount
		}
		return tx.Save(&user).Error
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return user, nil
}

// DeleteUser replaces the user's row with a tombstone. Foreign keys cascade to all other rows of the user.
func (s *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deletionTimeout)
	defer cancel()
	return s.options.DB.WithContext(ctx).Exec(`
		WITH deleted AS (DELETE FROM users WHERE id = ? RETURNING id)
		INSERT INTO deleted_users SELECT id FROM deleted`, userID).Error
}

type settingTimes struct {
	stored, submitted api.SettingTimes
}

// acceptChange reports whether the submitted change of a setting is its latest one, and if so stores its time.
func (s settingTimes) acceptChange(name string) bool {
	changedAt, isSubmitted := s.submitted[name]
	if now := database.Now(); !isSubmitted || changedAt.After(now) {
		changedAt = now
	}
	if changedAt.Before(s.stored[name]) {
		return false
	}
	s.stored[name] = changedAt.UTC()
	return true
}

func patchField[T any](times settingTimes, name string, field, value *T) {
	if value != nil && times.acceptChange(name) {
		*field = *value
	}
}

func patchNullableField[T any](times settingTimes, name string, field **T, value nullable.Nullable[T]) {
	if !value.IsSpecified() || !times.acceptChange(name) {
		return
	}
	*field = nil
	if !value.IsNull() {
		*field = new(value.MustGet())
	}
}

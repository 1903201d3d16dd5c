package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"dilo.app/server/api"
	"dilo.app/server/internal/database"
)

// UpdateUser changes the fields that are present in patch.
func (service *Service) UpdateUser(ctx context.Context, userID uuid.UUID, patch api.UserPatch) (api.User, error) {
	var user api.User
	err := database.WithUserLock(ctx, service.db, userID, func(tx database.UserTx) error {
		if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
			return err
		}
		patchField(&user.TargetLang, patch.TargetLang)
		patchField(&user.NativeLang, patch.NativeLang)
		patchField(&user.InterfaceLang, patch.InterfaceLang)
		patchField(&user.Level, patch.Level)
		patchField(&user.Appearance, patch.Appearance)
		patchField(&user.IsOnboarded, patch.IsOnboarded)
		patchNullableField(&user.ReminderTime, patch.ReminderTime)
		patchNullableField(&user.WidgetCollectionID, patch.WidgetCollectionID)
		return tx.Save(&user).Error
	})
	if err != nil {
		return api.User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return user, nil
}

// DeleteUser deletes the user's row. Foreign keys cascade to all other rows of the user.
func (service *Service) DeleteUser(ctx context.Context, userID uuid.UUID) error {
	return service.db.WithContext(ctx).Delete(&userRecord{}, "id = ?", userID).Error
}

func patchField[T any](field, value *T) {
	if value != nil {
		*field = *value
	}
}

func patchNullableField[T any](field **T, value nullable.Nullable[T]) {
	switch {
	case value.IsNull():
		*field = nil
	case value.IsSpecified():
		*field = new(value.MustGet())
	}
}

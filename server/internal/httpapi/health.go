package httpapi

import (
	"context"

	"gorm.io/gorm"

	"dilo.app/server/api"
)

// HealthHandler serves the readiness check.
type HealthHandler struct {
	DB *gorm.DB
}

// GetHealth checks only PostgreSQL, because sign-in and sync work without the other services.
func (h HealthHandler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	err := h.DB.WithContext(ctx).Exec("SELECT 1").Error
	return api.GetHealth200JSONResponse{Status: "ok"}, err
}

package httpapi

import (
	"context"

	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/audio"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/review"
	"dilo.app/server/internal/vocabulary"
)

// SyncHandler serves the routes through which devices push and pull their rows.
type SyncHandler struct {
	DB         *gorm.DB
	Vocabulary *vocabulary.Store
	Reviews    *review.Store
	Audio      *audio.Service
}

// GetSyncStatus serves GET /sync/status.
func (h SyncHandler) GetSyncStatus(ctx context.Context, _ api.GetSyncStatusRequestObject) (api.GetSyncStatusResponseObject, error) {
	status, err := database.GetSyncStatus(ctx, h.DB)
	return api.GetSyncStatus200JSONResponse(status), err
}

// ListCollections serves GET /collections.
func (h SyncHandler) ListCollections(ctx context.Context, request api.ListCollectionsRequestObject) (api.ListCollectionsResponseObject, error) {
	page, err := h.Vocabulary.ListCollections(ctx, getCurrentUser(ctx).ID, request.Params.Cursor)
	return api.ListCollections200JSONResponse(page), err
}

// SaveCollections serves PUT /collections.
func (h SyncHandler) SaveCollections(ctx context.Context, request api.SaveCollectionsRequestObject) (api.SaveCollectionsResponseObject, error) {
	result, err := h.Vocabulary.SaveCollections(ctx, getCurrentUser(ctx).ID, request.Body.Collections)
	return api.SaveCollections200JSONResponse(result), err
}

// ListEnrollments serves GET /enrollments.
func (h SyncHandler) ListEnrollments(ctx context.Context, request api.ListEnrollmentsRequestObject) (api.ListEnrollmentsResponseObject, error) {
	page, err := h.Vocabulary.ListEnrollments(ctx, getCurrentUser(ctx).ID, request.Params.Cursor)
	return api.ListEnrollments200JSONResponse(page), err
}

// SaveEnrollments serves PUT /enrollments.
func (h SyncHandler) SaveEnrollments(ctx context.Context, request api.SaveEnrollmentsRequestObject) (api.SaveEnrollmentsResponseObject, error) {
	result, err := h.Vocabulary.SaveEnrollments(ctx, getCurrentUser(ctx).ID, request.Body.Enrollments)
	return api.SaveEnrollments200JSONResponse(result), err
}

// ListWords serves GET /words.
func (h SyncHandler) ListWords(ctx context.Context, request api.ListWordsRequestObject) (api.ListWordsResponseObject, error) {
	page, err := h.Vocabulary.ListWords(ctx, getCurrentUser(ctx).ID, request.Params.Cursor)
	return api.ListWords200JSONResponse(page), err
}

// SaveWords serves PUT /words.
func (h SyncHandler) SaveWords(ctx context.Context, request api.SaveWordsRequestObject) (api.SaveWordsResponseObject, error) {
	userID := getCurrentUser(ctx).ID
	result, err := h.Vocabulary.SaveWords(ctx, userID, request.Body.Words)
	if err != nil {
		return nil, err
	}
	h.Audio.QueuePreparation(ctx, userID, request.Body.Words)
	return api.SaveWords200JSONResponse(result), nil
}

// SyncReviews serves POST /reviews/sync.
func (h SyncHandler) SyncReviews(ctx context.Context, request api.SyncReviewsRequestObject) (api.SyncReviewsResponseObject, error) {
	page, err := h.Reviews.SyncReviews(ctx, getCurrentUser(ctx).ID, *request.Body)
	return api.SyncReviews200JSONResponse(page), err
}

// ListReviewLogs serves GET /reviews/logs.
func (h SyncHandler) ListReviewLogs(ctx context.Context, request api.ListReviewLogsRequestObject) (api.ListReviewLogsResponseObject, error) {
	page, err := h.Reviews.ListLogs(ctx, getCurrentUser(ctx).ID, request.Params)
	return api.ListReviewLogs200JSONResponse(page), err
}

package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// SyncHandler serves the sync routes.
type SyncHandler struct{}

// ListCollections is not implemented yet.
func (SyncHandler) ListCollections(context.Context, api.ListCollectionsRequestObject) (api.ListCollectionsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// SaveCollections is not implemented yet.
func (SyncHandler) SaveCollections(context.Context, api.SaveCollectionsRequestObject) (api.SaveCollectionsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// ListWords is not implemented yet.
func (SyncHandler) ListWords(context.Context, api.ListWordsRequestObject) (api.ListWordsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// SaveWords is not implemented yet.
func (SyncHandler) SaveWords(context.Context, api.SaveWordsRequestObject) (api.SaveWordsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// ListEnrollments is not implemented yet.
func (SyncHandler) ListEnrollments(context.Context, api.ListEnrollmentsRequestObject) (api.ListEnrollmentsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// SaveEnrollments is not implemented yet.
func (SyncHandler) SaveEnrollments(context.Context, api.SaveEnrollmentsRequestObject) (api.SaveEnrollmentsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// SyncReviews is not implemented yet.
func (SyncHandler) SyncReviews(context.Context, api.SyncReviewsRequestObject) (api.SyncReviewsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

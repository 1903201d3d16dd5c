package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// ContentHandler serves /builtin-collections.
type ContentHandler struct{}

// ListBuiltinCollections is not implemented yet.
func (ContentHandler) ListBuiltinCollections(context.Context, api.ListBuiltinCollectionsRequestObject) (api.ListBuiltinCollectionsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

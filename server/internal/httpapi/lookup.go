package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// LookupHandler serves /lookup.
type LookupHandler struct{}

// LookUpTerm is not implemented yet.
func (LookupHandler) LookUpTerm(context.Context, api.LookUpTermRequestObject) (api.LookUpTermResponseObject, error) {
	return nil, errors.ErrUnsupported
}

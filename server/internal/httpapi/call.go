package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// CallHandler serves /calls.
type CallHandler struct{}

// ListCalls is not implemented yet.
func (CallHandler) ListCalls(context.Context, api.ListCallsRequestObject) (api.ListCallsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CreateCall is not implemented yet.
func (CallHandler) CreateCall(context.Context, api.CreateCallRequestObject) (api.CreateCallResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetCall is not implemented yet.
func (CallHandler) GetCall(context.Context, api.GetCallRequestObject) (api.GetCallResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// EndCall is not implemented yet.
func (CallHandler) EndCall(context.Context, api.EndCallRequestObject) (api.EndCallResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// StreamCall is not implemented yet.
func (CallHandler) StreamCall(context.Context, api.StreamCallRequestObject) (api.StreamCallResponseObject, error) {
	return nil, errors.ErrUnsupported
}

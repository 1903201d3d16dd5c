package httpapi

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/socket"
)

// CallHandler serves /calls, /scenes and /me/facts.
type CallHandler struct {
	Calls *call.Service
}

// ListCalls serves GET /calls.
func (h CallHandler) ListCalls(ctx context.Context, request api.ListCallsRequestObject) (api.ListCallsResponseObject, error) {
	page, err := h.Calls.ListCalls(ctx, getCurrentUser(ctx).ID, request.Params.Cursor)
	return api.ListCalls200JSONResponse(page), err
}

// CreateCall serves POST /calls.
func (h CallHandler) CreateCall(ctx context.Context, request api.CreateCallRequestObject) (api.CreateCallResponseObject, error) {
	createdCall, err := h.Calls.CreateCall(ctx, getCurrentUser(ctx), *request.Body)
	return api.CreateCall201JSONResponse(createdCall), err
}

// GetCall serves GET /calls/{id}.
func (h CallHandler) GetCall(ctx context.Context, request api.GetCallRequestObject) (api.GetCallResponseObject, error) {
	storedCall, err := h.Calls.GetCall(ctx, getCurrentUser(ctx).ID, request.ID)
	return api.GetCall200JSONResponse(storedCall), err
}

// EndCall serves POST /calls/{id}/end.
func (h CallHandler) EndCall(ctx context.Context, request api.EndCallRequestObject) (api.EndCallResponseObject, error) {
	endedCall, err := h.Calls.EndCall(ctx, getCurrentUser(ctx).ID, request.ID)
	return api.EndCall200JSONResponse(endedCall), err
}

// GetWordMeaning serves GET /calls/{id}/meaning.
func (h CallHandler) GetWordMeaning(ctx context.Context, request api.GetWordMeaningRequestObject) (api.GetWordMeaningResponseObject, error) {
	meaning, err := h.Calls.GetWordMeaning(ctx, getCurrentUser(ctx), request.ID, request.Params.TurnID, request.Params.Offset)
	return api.GetWordMeaning200JSONResponse(meaning), err
}

// ListScenes serves GET /scenes.
func (h CallHandler) ListScenes(context.Context, api.ListScenesRequestObject) (api.ListScenesResponseObject, error) {
	return api.ListScenes200JSONResponse(h.Calls.ListScenes()), nil
}

// MatchScenario serves POST /scenes/match.
func (h CallHandler) MatchScenario(_ context.Context, request api.MatchScenarioRequestObject) (api.MatchScenarioResponseObject, error) {
	match, err := h.Calls.MatchScenario(request.Body.CustomScenario)
	return api.MatchScenario200JSONResponse(match), err
}

// ListFacts serves GET /me/facts.
func (h CallHandler) ListFacts(ctx context.Context, _ api.ListFactsRequestObject) (api.ListFactsResponseObject, error) {
	facts, err := h.Calls.ListFacts(ctx, getCurrentUser(ctx).ID)
	return api.ListFacts200JSONResponse{Facts: facts}, err
}

// DeleteFacts serves DELETE /me/facts.
func (h CallHandler) DeleteFacts(ctx context.Context, request api.DeleteFactsRequestObject) (api.DeleteFactsResponseObject, error) {
	return api.DeleteFacts204Response{}, h.Calls.DeleteFacts(ctx, getCurrentUser(ctx).ID, request.Params.Kind)
}

// StreamCall serves GET /calls/{id}/stream.
func (h CallHandler) StreamCall(ctx context.Context, request api.StreamCallRequestObject) (api.StreamCallResponseObject, error) {
	return newSocketResponse(ctx, func(stream *socket.Socket) error { return h.Calls.ServeStream(ctx, stream, request.ID) }), nil
}

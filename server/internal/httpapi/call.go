package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gorilla/websocket"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/call"
)

var errInvalidUpgrade = apierror.New(api.ErrorCodeInvalidRequest, "request is not a WebSocket handshake")

var callUpgrader = websocket.Upgrader{
	// The token is in the first frame and not in a cookie, so another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
	// writeError sends the response for a failed handshake.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// CallHandler serves /calls, /scenes and /me/facts.
type CallHandler struct {
	Calls *call.Service
}

// ListCalls serves GET /calls.
func (handler CallHandler) ListCalls(ctx context.Context, request api.ListCallsRequestObject) (api.ListCallsResponseObject, error) {
	page, err := handler.Calls.ListCalls(ctx, getCurrentUser(ctx).ID, request.Params.Cursor)
	return api.ListCalls200JSONResponse(page), err
}

// CreateCall serves POST /calls.
func (handler CallHandler) CreateCall(ctx context.Context, request api.CreateCallRequestObject) (api.CreateCallResponseObject, error) {
	createdCall, err := handler.Calls.CreateCall(ctx, getCurrentUser(ctx), *request.Body)
	return api.CreateCall201JSONResponse(createdCall), err
}

// GetCall serves GET /calls/{id}.
func (handler CallHandler) GetCall(ctx context.Context, request api.GetCallRequestObject) (api.GetCallResponseObject, error) {
	storedCall, err := handler.Calls.GetCall(ctx, getCurrentUser(ctx).ID, request.ID)
	return api.GetCall200JSONResponse(storedCall), err
}

// EndCall serves POST /calls/{id}/end.
func (handler CallHandler) EndCall(ctx context.Context, request api.EndCallRequestObject) (api.EndCallResponseObject, error) {
	endedCall, err := handler.Calls.EndCall(ctx, getCurrentUser(ctx).ID, request.ID)
	return api.EndCall200JSONResponse(endedCall), err
}

// GetWordMeaning serves GET /calls/{id}/meaning.
func (handler CallHandler) GetWordMeaning(ctx context.Context, request api.GetWordMeaningRequestObject) (api.GetWordMeaningResponseObject, error) {
	meaning, err := handler.Calls.GetWordMeaning(ctx, getCurrentUser(ctx), request.ID, request.Params.TurnID, request.Params.Offset)
	return api.GetWordMeaning200JSONResponse(meaning), err
}

// ListScenes serves GET /scenes.
func (handler CallHandler) ListScenes(context.Context, api.ListScenesRequestObject) (api.ListScenesResponseObject, error) {
	return api.ListScenes200JSONResponse(handler.Calls.ListScenes()), nil
}

// MatchScenario serves POST /scenes/match.
func (handler CallHandler) MatchScenario(_ context.Context, request api.MatchScenarioRequestObject) (api.MatchScenarioResponseObject, error) {
	match, err := handler.Calls.MatchScenario(request.Body.CustomScenario)
	return api.MatchScenario200JSONResponse(match), err
}

// ListFacts serves GET /me/facts.
func (handler CallHandler) ListFacts(ctx context.Context, _ api.ListFactsRequestObject) (api.ListFactsResponseObject, error) {
	facts, err := handler.Calls.ListFacts(ctx, getCurrentUser(ctx).ID)
	return api.ListFacts200JSONResponse{Facts: facts}, err
}

// DeleteFacts serves DELETE /me/facts.
func (handler CallHandler) DeleteFacts(ctx context.Context, request api.DeleteFactsRequestObject) (api.DeleteFactsResponseObject, error) {
	return api.DeleteFacts204Response{}, handler.Calls.DeleteFacts(ctx, getCurrentUser(ctx).ID, request.Params.Kind)
}

// StreamCall serves GET /calls/{id}/stream.
func (handler CallHandler) StreamCall(ctx context.Context, request api.StreamCallRequestObject) (api.StreamCallResponseObject, error) {
	return streamCallResponse(func(writer http.ResponseWriter) error {
		// Gin only records this status, for the access log; Upgrade writes the response.
		writer.WriteHeader(http.StatusSwitchingProtocols)
		connection, err := callUpgrader.Upgrade(writer, getHTTPRequest(ctx), nil)
		if err != nil {
			return fmt.Errorf("%w: %w", errInvalidUpgrade, err)
		}
		err = handler.Calls.ServeStream(ctx, connection, request.ID)
		if errors.Is(err, call.ErrConnectionLost) {
			return nil // The access log would report a phone that lost its network as a server error.
		}
		return err
	}), nil
}

// streamCallResponse gives StreamCall access to the response writer, which the upgrade needs.
type streamCallResponse func(writer http.ResponseWriter) error

func (serve streamCallResponse) VisitStreamCallResponse(writer http.ResponseWriter) error {
	return serve(writer)
}

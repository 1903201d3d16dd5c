package httpapi

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/speaking"
)

// SpeakingHandler serves /speaking.
type SpeakingHandler struct {
	Speaking *speaking.Service
}

// GetSpeakingSupport serves GET /speaking/support.
func (h SpeakingHandler) GetSpeakingSupport(ctx context.Context, request api.GetSpeakingSupportRequestObject) (api.GetSpeakingSupportResponseObject, error) {
	isSupported, err := h.Speaking.CheckSupport(ctx, getCurrentUser(ctx).ID, language.Code(request.Params.Lang), request.Params.Term)
	return api.GetSpeakingSupport200JSONResponse{IsSupported: isSupported}, err
}

// StreamSpeaking serves GET /speaking/stream.
func (h SpeakingHandler) StreamSpeaking(ctx context.Context, _ api.StreamSpeakingRequestObject) (api.StreamSpeakingResponseObject, error) {
	return newSocketResponse(ctx, func(stream *socket.Socket) error { return h.Speaking.ServeStream(ctx, stream) }), nil
}

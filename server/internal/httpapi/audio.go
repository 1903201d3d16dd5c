package httpapi

import (
	"bytes"
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/audio"
	"dilo.app/server/internal/language"
)

// AudioHandler serves word audio.
type AudioHandler struct {
	Audio *audio.Service
}

// GetAudio serves GET /audio.
func (h AudioHandler) GetAudio(ctx context.Context, request api.GetAudioRequestObject) (api.GetAudioResponseObject, error) {
	wav, err := h.Audio.GetAudio(ctx, getCurrentUser(ctx).ID, language.Code(request.Params.Lang), request.Params.Text)
	return api.GetAudio200AudioWavResponse{Body: bytes.NewReader(wav), ContentLength: int64(len(wav))}, err
}

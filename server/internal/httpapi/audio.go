package httpapi

import (
	"context"
	"errors"

	"dilo.app/server/api"
)

// AudioHandler serves /audio.
type AudioHandler struct{}

// GetAudio is not implemented yet.
func (AudioHandler) GetAudio(context.Context, api.GetAudioRequestObject) (api.GetAudioResponseObject, error) {
	return nil, errors.ErrUnsupported
}

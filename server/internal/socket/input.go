package socket

import "dilo.app/server/api"

// InputType identifies a frame from the app.
type InputType string

// The input types. InputAudio is a binary frame; the others are the type values of api.CallCommand.
const (
	InputStartTurn    = InputType(api.StartTurnCommandTypeStartTurn)
	InputPauseTurn    = InputType(api.PauseTurnCommandTypePauseTurn)
	InputEndTurn      = InputType(api.EndTurnCommandTypeEndTurn)
	InputTextTurn     = InputType(api.TextTurnCommandTypeTextTurn)
	InputAwaitTurn    = InputType(api.AwaitTurnCommandTypeAwaitTurn)
	InputSimplifyLine = InputType(api.SimplifyLineCommandTypeSimplifyLine)
	InputUseHint      = InputType(api.UseHintCommandTypeUseHint)
	InputAudio        = InputType("audio")
)

// Input is one frame from the app, after authentication.
type Input struct {
	Type InputType `json:"type"`
	// SampleRate and IsManual belong to InputStartTurn.
	SampleRate int  `json:"sampleRate"`
	IsManual   bool `json:"isManual"`
	// HasExtendedTimeout belongs to InputAwaitTurn.
	HasExtendedTimeout bool `json:"hasExtendedTimeout"`
	// Text belongs to InputTextTurn.
	Text string `json:"text"`
	// PCM belongs to InputAudio.
	PCM []byte `json:"-"`
}

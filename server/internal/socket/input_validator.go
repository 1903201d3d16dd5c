package socket

import (
	"encoding/json"
	"time"
	"unicode/utf8"

	"golang.org/x/time/rate"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/speech"
)

const (
	minSampleRate = 16_000
	maxSampleRate = 48_000

	// maxAudioSpeed is the sustained limit as a multiple of real time. audioBurst allows for the
	// backlog that arrives after a network stall.
	maxAudioSpeed = 2
	audioBurst    = 30 * time.Second
	// minAudioFrameCost makes a flood of tiny frames exceed maxAudioSpeed too.
	minAudioFrameCost = 4 * time.Millisecond

	commandsPerSecond  = 5
	commandBurst       = 200
	textTurnsPerSecond = 0.5
	textTurnBurst      = 60
)

// inputValidator converts the frames of one stream to inputs, and enforces their limits.
type inputValidator struct {
	sampleRate int
	// audioLimiter counts microseconds of audio.
	audioLimiter    *rate.Limiter
	commandLimiter  *rate.Limiter
	textTurnLimiter *rate.Limiter
}

func newInputValidator() *inputValidator {
	return &inputValidator{
		// Until start_turn gives the rate, assume the one that makes a frame shortest.
		sampleRate:      maxSampleRate,
		audioLimiter:    rate.NewLimiter(maxAudioSpeed*rate.Every(time.Microsecond), int(audioBurst.Microseconds())),
		commandLimiter:  rate.NewLimiter(commandsPerSecond, commandBurst),
		textTurnLimiter: rate.NewLimiter(textTurnsPerSecond, textTurnBurst),
	}
}

func (v *inputValidator) parseFrame(received frame) (Input, error) {
	if received.isBinary {
		return v.parseAudio(received.data)
	}
	if !v.commandLimiter.Allow() {
		return Input{}, apierror.New(api.ErrorCodeRateLimited, "more than %d commands per second", commandsPerSecond)
	}
	var input Input
	if json.Unmarshal(received.data, &input) != nil {
		return Input{}, apierror.New(api.ErrorCodeInvalidRequest, "text frame is not a CallCommand")
	}
	switch input.Type {
	case InputStartTurn:
		return v.parseStartTurn(input)
	case InputTextTurn:
		return v.parseTextTurn(input)
	case InputSimplifyLine:
		return input, v.countTextTurn()
	case InputPauseTurn, InputEndTurn, InputAwaitTurn, InputUseHint:
		return input, nil
	default:
		return Input{}, apierror.New(api.ErrorCodeInvalidRequest, "command type is unsupported")
	}
}

func (v *inputValidator) parseAudio(pcm []byte) (Input, error) {
	if len(pcm)%speech.BytesPerSample != 0 {
		return Input{}, apierror.New(api.ErrorCodeInvalidRequest, "PCM frame has odd length %d", len(pcm))
	}
	duration := speech.MeasureDuration(pcm, v.sampleRate)
	if !v.audioLimiter.AllowN(time.Now(), int(max(duration, minAudioFrameCost).Microseconds())) {
		return Input{}, apierror.New(api.ErrorCodeRateLimited, "audio is faster than %d times real time", maxAudioSpeed)
	}
	return Input{Type: InputAudio, PCM: pcm}, nil
}

func (v *inputValidator) parseStartTurn(input Input) (Input, error) {
	if input.SampleRate < minSampleRate || input.SampleRate > maxSampleRate {
		return Input{}, apierror.New(api.ErrorCodeInvalidRequest,
			"sampleRate is %d, range is %d to %d", input.SampleRate, minSampleRate, maxSampleRate)
	}
	v.sampleRate = input.SampleRate
	return input, nil
}

func (v *inputValidator) parseTextTurn(input Input) (Input, error) {
	if length := utf8.RuneCountInString(input.Text); length == 0 || length > api.MaxTypedTurnLength {
		return Input{}, apierror.New(api.ErrorCodeInvalidRequest, "text has %d characters, range is 1 to %d", length, api.MaxTypedTurnLength)
	}
	input.Text = sentence.NormalizeWhitespace(input.Text)
	return input, v.countTextTurn()
}

// countTextTurn limits the commands that cause a tutor turn without any audio.
func (v *inputValidator) countTextTurn() error {
	if !v.textTurnLimiter.Allow() {
		return apierror.New(api.ErrorCodeRateLimited, "more than %g text turns per second", textTurnsPerSecond)
	}
	return nil
}

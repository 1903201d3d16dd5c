// Package calltest provides a client of the call stream and a scripted TutorSession to tests and benchmarks.
package calltest

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dilo.app/server/api"
	"dilo.app/server/internal/speech"
)

// The format of the audio that a Stream sends.
const (
	SampleRate    = 16_000
	FrameDuration = 100 * time.Millisecond
)

const (
	eventTimeout     = time.Minute
	maxPendingEvents = 1000
)

// Event has the fields of all api.CallEvent and api.SpeakingEvent variants that tests inspect.
type Event struct {
	api.UsedWord
	Type        string
	TurnID      uuid.UUID
	GoalID      string
	Hints       []api.Hint
	IsSlow      bool
	Text        string
	IsFinal     bool
	IsLast      bool
	Reason      api.EndReason
	Verdict     api.SpeakingVerdict
	WordIndexes []int
	ReceivedAt  time.Time
}

// Stream is the app's side of a WebSocket. The read methods report the failure of a send.
type Stream struct {
	connection *websocket.Conn
	events     chan Event
	// readErr is set before events is closed.
	readErr error
}

// Dial opens the stream of callID without authenticating.
func Dial(dialer *websocket.Dialer, serverURL string, callID uuid.UUID) (*Stream, error) {
	return dialURL(dialer, fmt.Sprintf("%s/calls/%s/stream", serverURL, callID))
}

// StartSpeaking opens a speaking stream and sends the commands that precede its audio.
func StartSpeaking(serverURL, token string, expectation api.Expectation) (*Stream, error) {
	stream, err := dialURL(websocket.DefaultDialer, serverURL+"/speaking/stream")
	if err != nil {
		return nil, err
	}
	stream.SendToken(token)
	stream.SendCommand(api.ExpectCommand{Type: api.ExpectCommandTypeExpect, Expectation: expectation})
	stream.StartTurn()
	return stream, nil
}

func dialURL(dialer *websocket.Dialer, httpURL string) (*Stream, error) {
	connection, _, err := dialer.Dial("ws"+strings.TrimPrefix(httpURL, "http"), nil)
	if err != nil {
		return nil, fmt.Errorf("open stream %s: %w", httpURL, err)
	}
	stream := &Stream{connection: connection, events: make(chan Event, maxPendingEvents)}
	go stream.receiveEvents()
	return stream, nil
}

func (s *Stream) receiveEvents() {
	defer close(s.events)
	for {
		var event Event
		if s.readErr = s.connection.ReadJSON(&event); s.readErr != nil {
			return
		}
		event.ReceivedAt = time.Now()
		s.events <- event
	}
}

// Close drops the connection without a closing handshake.
func (s *Stream) Close() {
	s.connection.Close()
}

// SendFrame sends data as one frame of websocket.TextMessage or websocket.BinaryMessage.
func (s *Stream) SendFrame(messageType int, data []byte) {
	_ = s.connection.WriteMessage(messageType, data)
}

// SendCommand sends one variant of api.CallCommand.
func (s *Stream) SendCommand(command any) {
	_ = s.connection.WriteJSON(command)
}

// SendToken sends authenticate.
func (s *Stream) SendToken(token string) {
	s.SendCommand(api.AuthenticateCommand{Type: api.AuthenticateCommandTypeAuthenticate, Token: token})
}

// StartTurn sends start_turn.
func (s *Stream) StartTurn() {
	s.SendCommand(api.StartTurnCommand{Type: api.StartTurnCommandTypeStartTurn, SampleRate: SampleRate})
}

// SendText sends text_turn.
func (s *Stream) SendText(text string) {
	s.SendCommand(api.TextTurnCommand{Type: api.TextTurnCommandTypeTextTurn, Text: text})
}

// SendAudio sends the concatenated clips in frames of FrameDuration, with no delay between them.
func (s *Stream) SendAudio(clips ...[]byte) {
	for _, frame := range SplitFrames(slices.Concat(clips...)) {
		s.SendFrame(websocket.BinaryMessage, frame)
	}
}

// SplitFrames splits pcm into frames of FrameDuration.
func SplitFrames(pcm []byte) [][]byte {
	return slices.Collect(slices.Chunk(pcm, speech.CountSamples(FrameDuration, SampleRate)*speech.BytesPerSample))
}

// ReadUntil discards events up to the first one that satisfies isMatch, and returns that one.
func (s *Stream) ReadUntil(isMatch func(Event) bool) (Event, error) {
	timeout := time.After(eventTimeout)
	for {
		select {
		case event, isOpen := <-s.events:
			if !isOpen {
				return Event{}, s.readErr
			}
			if isMatch(event) {
				return event, nil
			}
		case <-timeout:
			return Event{}, fmt.Errorf("no matching event within %s", eventTimeout)
		}
	}
}

// ReadCloseReason discards all events and returns the reason in the server's close frame.
func (s *Stream) ReadCloseReason() (api.ErrorCode, error) {
	_, err := s.ReadUntil(func(Event) bool { return false })
	if closeError, isClosed := errors.AsType[*websocket.CloseError](err); isClosed {
		return api.ErrorCode(closeError.Text), nil
	}
	return "", err
}

// HasType returns a ReadUntil predicate for eventType.
func HasType(eventType string) func(Event) bool {
	return func(event Event) bool { return event.Type == eventType }
}

// IsFinalTranscript is a ReadUntil predicate for the end of a learner turn.
func IsFinalTranscript(event Event) bool { return event.IsFinal }

// IsLastAudio is a ReadUntil predicate for the end of a tutor turn.
func IsLastAudio(event Event) bool { return event.IsLast }

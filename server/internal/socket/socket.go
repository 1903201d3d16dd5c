// Package socket serves the WebSockets that carry the learner's speech, and enforces their limits.
package socket

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

const (
	openingCommandTimeout = 5 * time.Second
	pingInterval          = 10 * time.Second
	// readTimeout is the time without a frame or a pong after which the socket is dead.
	readTimeout = 30 * time.Second
	// pausedReadTimeout applies after pause_turn, because a suspended app sends no pongs. It exceeds the
	// session's idle timeout, so that a call that is never resumed ends and does not fail.
	pausedReadTimeout = 3*time.Minute + readTimeout
	writeTimeout      = 15 * time.Second
	closeTimeout      = 5 * time.Second
	// maxFrameSize holds more than one second of audio at maxSampleRate.
	maxFrameSize = 128 << 10
	// inputQueueLength lets the reader detect a closed socket or a flood while the session is busy.
	inputQueueLength = 512
)

// ErrConnectionLost marks a stream whose client stopped responding or disconnected.
var ErrConnectionLost = errors.New("connection lost")

type frame struct {
	isBinary bool
	data     []byte
}

// Socket adds timeouts, pings and size limits to a WebSocket.
type Socket struct {
	connection *websocket.Conn
	workers    sync.WaitGroup
}

// NewSocket takes over connection. The caller must Close the result.
func NewSocket(connection *websocket.Conn) *Socket {
	return &Socket{connection: connection}
}

// ReadToken reads the authenticate command, which must be the first frame.
func (s *Socket) ReadToken() (string, error) {
	var command api.AuthenticateCommand
	if !s.ReadOpeningCommand(&command) || !command.Type.Valid() {
		return "", apierror.New(api.ErrorCodeUnauthorized, "no authenticate command within %s", openingCommandTimeout)
	}
	return command.Token, nil
}

// ReadOpeningCommand decodes the next frame into command, and reports whether that succeeded in time.
// It must precede StartWorkers.
func (s *Socket) ReadOpeningCommand(command any) bool {
	received, err := s.readFrame(openingCommandTimeout)
	return err == nil && !received.isBinary && json.Unmarshal(received.data, command) == nil
}

// StartWorkers reads inputs and sends pings until ctx is done. It passes any failure to cancel.
func (s *Socket) StartWorkers(ctx context.Context, cancel context.CancelCauseFunc) <-chan Input {
	inputs := make(chan Input, inputQueueLength)
	s.workers.Go(func() { cancel(s.readInputs(ctx, inputs)) })
	s.workers.Go(func() { cancel(s.sendPings(ctx)) })
	return inputs
}

func (s *Socket) readInputs(ctx context.Context, inputs chan<- Input) error {
	validator, timeout := newInputValidator(), readTimeout
	s.connection.SetPongHandler(func(string) error { return s.connection.SetReadDeadline(time.Now().Add(timeout)) })
	for {
		received, err := s.readFrame(timeout)
		if err != nil {
			return err
		}
		input, err := validator.parseFrame(received)
		if err != nil {
			return err
		}
		timeout = readTimeout
		if input.Type == InputPauseTurn {
			timeout = pausedReadTimeout
		}
		select {
		case inputs <- input:
		case <-ctx.Done():
			return nil
		}
	}
}

func (s *Socket) readFrame(timeout time.Duration) (frame, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return frame{}, wrapConnectionError(err)
	}
	messageType, reader, err := s.connection.NextReader()
	if err != nil {
		return frame{}, wrapConnectionError(err)
	}
	// Conn.SetReadLimit would close the connection without an ErrorCode.
	data, err := io.ReadAll(io.LimitReader(reader, maxFrameSize+1))
	if len(data) > maxFrameSize {
		return frame{}, apierror.New(api.ErrorCodeRequestTooLarge, "frame exceeds %d bytes", maxFrameSize)
	}
	return frame{isBinary: messageType == websocket.BinaryMessage, data: data}, wrapConnectionError(err)
}

func (s *Socket) sendPings(ctx context.Context) error {
	for {
		select {
		case <-time.After(pingInterval):
			if err := s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
				return wrapConnectionError(err)
			}
		case <-ctx.Done():
			return nil
		}
	}
}

// WriteEvent sends event as JSON. It must not be called concurrently.
func (s *Socket) WriteEvent(event any) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return wrapConnectionError(err)
	}
	return wrapConnectionError(s.connection.WriteJSON(event))
}

// Close performs the closing handshake, with the ErrorCode of cause as the reason. A nil cause means a normal closure.
// The context of StartWorkers must be done.
func (s *Socket) Close(cause error) {
	defer s.connection.Close()
	defer time.AfterFunc(closeTimeout, func() { s.connection.Close() }).Stop()

	message := websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")
	if cause != nil {
		message = websocket.FormatCloseMessage(websocket.ClosePolicyViolation, string(getErrorCode(cause)))
	}
	err := s.connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	s.workers.Wait()
	// Closing with unread data resets the TCP connection, which discards the events still in transit.
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

func getErrorCode(err error) api.ErrorCode {
	if refusal, isRefusal := errors.AsType[*apierror.Error](err); isRefusal {
		return refusal.Code
	}
	return api.ErrorCodeServiceUnavailable
}

func wrapConnectionError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", ErrConnectionLost, err)
}

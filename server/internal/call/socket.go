package call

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
	authenticationTimeout = 5 * time.Second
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

// socket adds timeouts, pings and size limits to the WebSocket of a call.
type socket struct {
	connection *websocket.Conn
	workers    sync.WaitGroup
}

// readToken reads the authenticate command, which must be the first frame.
func (s *socket) readToken() (string, error) {
	received, err := s.readFrame(authenticationTimeout)
	var command api.AuthenticateCommand
	if err != nil || received.isBinary || json.Unmarshal(received.data, &command) != nil || !command.Type.Valid() {
		return "", apierror.New(api.ErrorCodeUnauthorized, "no authenticate command within %s", authenticationTimeout)
	}
	return command.Token, nil
}

// startWorkers reads inputs and sends pings until ctx is done. It passes any failure to cancel.
func (s *socket) startWorkers(ctx context.Context, cancel context.CancelCauseFunc) <-chan Input {
	inputs := make(chan Input, inputQueueLength)
	s.workers.Go(func() { cancel(s.readInputs(ctx, inputs)) })
	s.workers.Go(func() { cancel(s.sendPings(ctx)) })
	return inputs
}

func (s *socket) readInputs(ctx context.Context, inputs chan<- Input) error {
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
		if timeout = readTimeout; input.Type == InputPauseTurn {
			timeout = pausedReadTimeout
		}
		select {
		case inputs <- input:
		case <-ctx.Done():
			return nil
		}
	}
}

func (s *socket) readFrame(timeout time.Duration) (frame, error) {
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

func (s *socket) sendPings(ctx context.Context) error {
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

func (s *socket) writeEvent(event any) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return wrapConnectionError(err)
	}
	return wrapConnectionError(s.connection.WriteJSON(event))
}

// close performs the closing handshake. An empty errorCode means a normal closure.
// The context of startWorkers must be done.
func (s *socket) close(errorCode api.ErrorCode) {
	defer s.connection.Close()
	defer time.AfterFunc(closeTimeout, func() { s.connection.Close() }).Stop()

	closeCode := websocket.CloseNormalClosure
	if errorCode != "" {
		closeCode = websocket.ClosePolicyViolation
	}
	message := websocket.FormatCloseMessage(closeCode, string(errorCode))
	err := s.connection.WriteControl(websocket.CloseMessage, message, time.Now().Add(closeTimeout))
	s.workers.Wait()
	// Closing with unread data resets the TCP connection, which discards the events still in transit.
	for err == nil {
		_, _, err = s.connection.NextReader()
	}
}

func wrapConnectionError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", ErrConnectionLost, err)
}

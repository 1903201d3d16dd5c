// Package voskserver serves the WebSocket protocol of alphacep/vosk-server over any decoder.
package voskserver

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gorilla/websocket"
)

const (
	eofMessage        = `{"eof" : 1}`
	defaultSampleRate = 8000
	maxMessageBytes   = 1 << 20
)

// Config is the body of the client's "config" message.
type Config struct {
	SampleRate      int  `json:"sample_rate"`
	Words           bool `json:"words"`
	MaxAlternatives int  `json:"max_alternatives"`
	// PhraseList is a JSON array of the only phrases to recognize.
	PhraseList json.RawMessage `json:"phrase_list"`
}

// Decoder transcribes the audio of one connection. Its results are in Vosk's JSON format.
type Decoder interface {
	// AcceptAudio returns a partial result, or a final one at the end of a segment.
	AcceptAudio(pcm []byte) ([]byte, error)
	// Finish returns the final result of the current segment.
	Finish() ([]byte, error)
	Close()
}

// Handler creates the decoder of each connection, at its first message other than "config".
type Handler func(Config) (Decoder, error)

// ServeHTTP implements http.Handler.
func (h Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has sent the HTTP error.
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageBytes)

	current := session{connection: connection, newDecoder: h, config: Config{SampleRate: defaultSampleRate}}
	defer current.closeDecoder()
	for {
		messageType, message, err := connection.ReadMessage()
		if err != nil {
			return // The client has disconnected.
		}
		if err := current.handleMessage(messageType, message); err != nil {
			slog.Warn("vosk-server stand-in closed a connection", "error", err)
			return
		}
		if messageType == websocket.TextMessage && string(message) == eofMessage {
			return
		}
	}
}

type session struct {
	connection *websocket.Conn
	newDecoder Handler
	config     Config
	decoder    Decoder
}

func (s *session) handleMessage(messageType int, message []byte) (err error) {
	if messageType == websocket.TextMessage && string(message) != eofMessage {
		return s.applyConfig(message)
	}
	if s.decoder == nil {
		if s.decoder, err = s.newDecoder(s.config); err != nil {
			return err
		}
	}
	var reply []byte
	if messageType == websocket.TextMessage {
		reply, err = s.decoder.Finish()
	} else {
		reply, err = s.decoder.AcceptAudio(message)
	}
	if err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, reply)
}

func (s *session) applyConfig(message []byte) error {
	envelope := struct {
		Config *Config `json:"config"`
	}{Config: &s.config}
	if err := json.Unmarshal(message, &envelope); err != nil {
		return fmt.Errorf("parse config message: %w", err)
	}
	// libvosk hangs on very low sample rates.
	if s.config.SampleRate < defaultSampleRate {
		return fmt.Errorf("sample_rate is %d, minimum is %d", s.config.SampleRate, defaultSampleRate)
	}
	return nil
}

func (s *session) closeDecoder() {
	if s.decoder != nil {
		s.decoder.Close()
	}
}

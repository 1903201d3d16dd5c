package speech

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"dilo.app/server/internal/language"
)

const (
	maxReplyBytes = 1 << 20
	dialTimeout   = 3 * time.Second
	replyTimeout  = 10 * time.Second
	// eofMessage keeps its spaces because vosk-server compares it as a string.
	eofMessage = `{"eof" : 1}`
)

// VoskRecognizer is a client of the vosk-server WebSocket protocol. Each stream has its own connection.
type VoskRecognizer struct {
	urls   map[language.Code]string
	dialer websocket.Dialer
}

type voskConfig struct {
	SampleRate      int      `json:"sample_rate"`
	Words           bool     `json:"words"`
	MaxAlternatives int      `json:"max_alternatives"`
	PhraseList      []string `json:"phrase_list,omitempty"`
}

type voskReply struct {
	Partial      *string `json:"partial"`
	Text         string  `json:"text"`
	Alternatives []struct {
		Text string `json:"text"`
	} `json:"alternatives"`
}

// NewVoskRecognizer returns a client of the vosk-server at each language's ws:// URL.
func NewVoskRecognizer(urls map[language.Code]string) *VoskRecognizer {
	return &VoskRecognizer{urls: urls, dialer: websocket.Dialer{HandshakeTimeout: dialTimeout}}
}

// CheckAvailability opens and closes a connection. vosk-server allocates no decoder until audio arrives.
func (r *VoskRecognizer) CheckAvailability(ctx context.Context, lang language.Code) error {
	stream, err := r.dialServer(ctx, lang)
	if err != nil {
		return err
	}
	stream.Close()
	return nil
}

// OpenStream implements Recognizer.
func (r *VoskRecognizer) OpenStream(ctx context.Context, config StreamConfig) (Stream, error) {
	return r.openStream(ctx, config.Language, voskConfig{
		SampleRate: config.SampleRate, Words: true, MaxAlternatives: MaxAlternatives, PhraseList: config.PhraseList,
	})
}

func (r *VoskRecognizer) openStream(ctx context.Context, lang language.Code, config voskConfig) (Stream, error) {
	stream, err := r.dialServer(ctx, lang)
	if err != nil {
		return nil, err
	}
	if err := stream.connection.WriteJSON(map[string]voskConfig{"config": config}); err != nil {
		stream.Close()
		return nil, fmt.Errorf("send config to vosk-server: %w", err)
	}
	return stream, nil
}

func (r *VoskRecognizer) dialServer(ctx context.Context, lang language.Code) (*voskStream, error) {
	url := r.urls[lang]
	if url == "" {
		return nil, fmt.Errorf("no vosk-server URL for language %q", lang)
	}
	connection, _, err := r.dialer.DialContext(ctx, url, nil)
	if err != nil {
		return nil, fmt.Errorf("connect to vosk-server for language %q: %w", lang, err)
	}
	connection.SetReadLimit(maxReplyBytes)
	// Closing the connection is the only way to interrupt a blocked read.
	detachContext := context.AfterFunc(ctx, func() { connection.Close() })
	return &voskStream{connection: connection, detachContext: detachContext}, nil
}

type voskStream struct {
	connection    *websocket.Conn
	detachContext func() bool
}

func (s *voskStream) Recognize(pcm []byte) (Result, error) {
	return s.exchangeMessage(websocket.BinaryMessage, pcm)
}

func (s *voskStream) Finish() (Result, error) {
	return s.exchangeMessage(websocket.TextMessage, []byte(eofMessage))
}

func (s *voskStream) Close() {
	s.detachContext()
	// The close frame is best effort: after Finish, the server may have closed the connection.
	closeFrame := websocket.FormatCloseMessage(websocket.CloseNormalClosure, "")
	_ = s.connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(time.Second))
	s.connection.Close()
}

// exchangeMessage sends one message and reads its single reply.
func (s *voskStream) exchangeMessage(messageType int, payload []byte) (Result, error) {
	deadline := time.Now().Add(replyTimeout)
	if err := errors.Join(s.connection.SetWriteDeadline(deadline), s.connection.SetReadDeadline(deadline)); err != nil {
		return Result{}, fmt.Errorf("set vosk-server deadline: %w", err)
	}
	if err := s.connection.WriteMessage(messageType, payload); err != nil {
		return Result{}, fmt.Errorf("send %d bytes to vosk-server: %w", len(payload), err)
	}
	var reply voskReply
	if err := s.connection.ReadJSON(&reply); err != nil {
		return Result{}, fmt.Errorf("read vosk-server reply: %w", err)
	}
	return convertReply(reply), nil
}

func convertReply(reply voskReply) Result {
	if reply.Partial != nil {
		return Result{Alternatives: []string{*reply.Partial}}
	}
	// Vosk answers {"text": ""} for a segment without decoded audio.
	if len(reply.Alternatives) == 0 {
		return Result{IsFinal: true, Alternatives: []string{reply.Text}}
	}
	result := Result{IsFinal: true}
	for _, alternative := range reply.Alternatives {
		result.Alternatives = append(result.Alternatives, strings.TrimSpace(alternative.Text))
	}
	return result
}

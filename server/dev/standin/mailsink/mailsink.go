// Package mailsink is a loopback SMTP server that passes each message to a callback instead of delivering it.
package mailsink

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"

	"github.com/emersion/go-smtp"
)

// Message is a received plain-text email.
type Message struct {
	Recipient string
	Subject   string
	Body      string
}

// Start returns the server's SMTP_URL and a function that stops it. An error from handleMessage refuses the message.
func Start(handleMessage func(Message) error) (url string, stop func(), err error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", nil, fmt.Errorf("start mail sink: %w", err)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{handleMessage: handleMessage}, nil
	}))
	// Serve returns an error only once the listener is closed.
	go func() { _ = server.Serve(listener) }()
	return "smtp://" + listener.Addr().String(), func() { listener.Close() }, nil
}

type session struct {
	handleMessage func(Message) error
	recipient     string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Logout() error                        { return nil }
func (*session) Reset()                               {}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	return s.handleMessage(Message{Recipient: s.recipient, Subject: subject, Body: string(body)})
}

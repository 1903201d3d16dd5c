// Package mail writes the server's emails and sends them through an SMTP relay.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// Config holds the relay's address and the sender of all messages.
type Config struct {
	URL  string `env:"SMTP_URL,notEmpty"`
	From string `env:"MAIL_FROM" envDefault:"Dilo <no-reply@dilo.app>"`
}

// Sender opens one connection per message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender. It makes no network request.
func NewSender(config Config) (*Sender, error) {
	relayURL, err := url.Parse(config.URL)
	if err != nil || (relayURL.Scheme != "smtp" && relayURL.Scheme != "smtps") {
		// The parser's error would quote the password.
		return nil, errors.New("SMTP_URL does not have the form smtp[s]://[user:password@]host[:port]")
	}
	client, err := gomail.NewClient(relayURL.Hostname(), listClientOptions(relayURL)...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

func listClientOptions(relayURL *url.URL) []gomail.Option {
	var options []gomail.Option
	if relayURL.Scheme == "smtps" {
		options = append(options, gomail.WithSSLPort(false))
	}
	if port, err := strconv.Atoi(relayURL.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if relayURL.User == nil {
		// A relay without credentials is on a private network and may lack TLS. Credentials always require TLS.
		return append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	}
	password, _ := relayURL.User.Password()
	return append(options, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
		gomail.WithUsername(relayURL.User.Username()), gomail.WithPassword(password))
}

// SendMessage delivers message to the relay as plain text.
func (s *Sender) SendMessage(ctx context.Context, recipient string, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.From(s.from), email.To(recipient)); err != nil {
		return fmt.Errorf("set mail addresses: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)
	if err := s.client.DialAndSendWithContext(ctx, email); err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

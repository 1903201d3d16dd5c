package mail

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/dev/standin/mailsink"
)

func TestInvalidRelayURLIsNotQuoted(t *testing.T) {
	_, err := NewSender(Config{URL: "smtp://dilo:secret@localhost:port"})

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestCredentialsAreNotSentWithoutTLS(t *testing.T) {
	url, stop, err := mailsink.Start(func(mailsink.Message) error {
		t.Error("relay received a message")
		return nil
	})
	require.NoError(t, err)
	defer stop()
	sender, err := NewSender(Config{URL: strings.Replace(url, "//", "//dilo:secret@", 1), From: "dilo@dilo.test"})
	require.NoError(t, err)

	err = sender.SendMessage(t.Context(), "ana@dilo.test", Message{Subject: "Subject", Body: "Body"})

	assert.ErrorContains(t, err, "STARTTLS")
}

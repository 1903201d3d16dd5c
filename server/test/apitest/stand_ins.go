package apitest

import (
	"maps"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/mailsink"
	"dilo.app/server/dev/standin/memorys3"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/internal/language"
)

const (
	waitTimeout     = 10 * time.Second
	pollInterval    = 5 * time.Millisecond
	maxPendingMails = 100
)

// StandIns holds the loopback servers that replace every dependency except PostgreSQL.
type StandIns struct {
	Redis   *miniredis.Miniredis
	Storage *memorys3.Server
	Mails   <-chan mailsink.Message
}

func startStandIns(t testing.TB) (standIns StandIns, environment map[string]string) {
	redis := miniredis.RunT(t)
	storage, err := memorys3.Start()
	require.NoError(t, err)
	t.Cleanup(storage.Close)
	mails := make(chan mailsink.Message, maxPendingMails)
	smtpURL, stopMailSink, err := mailsink.Start(func(message mailsink.Message) error {
		mails <- message
		return nil
	})
	require.NoError(t, err)
	t.Cleanup(stopMailSink)

	environment = map[string]string{
		"REDIS_URL":   "redis://" + redis.Addr(),
		"SMTP_URL":    smtpURL,
		"VOSK_URL_EN": startScriptedRecognizer(t, language.English),
		"VOSK_URL_ES": startScriptedRecognizer(t, language.Spanish),
	}
	maps.Copy(environment, storage.GetEnvironment())
	return StandIns{Redis: redis, Storage: storage, Mails: mails}, environment
}

func startScriptedRecognizer(t testing.TB, lang language.Code) string {
	url, stop := devspeech.StartServer(scriptedspeech.NewHandler(scriptedspeech.GetCafeScript(lang)))
	t.Cleanup(stop)
	return url
}

// WaitForMail returns the next message that the server sends.
func (s *Server) WaitForMail() mailsink.Message {
	s.t.Helper()
	s.WaitUntil(func() bool { return len(s.Mails) > 0 })
	return <-s.Mails
}

// WaitUntil waits for the effect of a background task.
func (s *Server) WaitUntil(isDone func() bool) {
	s.t.Helper()
	require.Eventually(s.t, isDone, waitTimeout, pollInterval)
}

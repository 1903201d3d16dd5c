// Package apitest runs the composed server on loopback, with real PostgreSQL, for tests that go through HTTP.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/devstore"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/config"
	"dilo.app/server/test/testdb"
)

// Server is a running server. Its embedded Client sends requests without a token.
type Server struct {
	*Client
	StandIns
	App    *app.App
	Config config.Config
	Logs   *LogBuffer
	// Stop shuts the server down gracefully. It also runs at the end of the test.
	Stop func()
}

// Option changes the server's options before it starts.
type Option func(*app.Options)

// StartServer starts a server with an empty database.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	standIns, environment := startStandIns(t)
	maps.Copy(environment, map[string]string{
		"DATABASE_URL":          testdb.CreateDatabase(t),
		"JWT_SECRET":            "a-secret-of-32-bytes-for-api-tests",
		"BCRYPT_COST":           "4",
		"JOB_POLL_INTERVAL":     "20ms",
		"RATE_LIMIT_MULTIPLIER": "1000",
		"MAX_CONCURRENT_CALLS":  "200",
	})
	settings, err := config.Load(environment)
	require.NoError(t, err)
	server := StartInstance(t, settings, options...)
	server.StandIns = standIns
	return server
}

// StartInstance starts a server with settings. The Config of another Server gives a second instance of it.
func StartInstance(t testing.TB, settings config.Config, options ...Option) *Server {
	t.Helper()
	logs := newLogBuffer(t)
	appOptions := app.Options{
		Config:           settings,
		Logger:           slog.New(slog.NewJSONHandler(logs, nil)),
		TutorSynthesizer: &FakeSynthesizer{},
		WordSynthesizer:  &FakeSynthesizer{},
		ExtraVerifiers:   billing.Verifiers{api.StoreDev: devstore.Verifier{}},
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	application, err := app.New(appOptions)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- application.Serve(ctx, listener) }()
	client := NewClient(t, "http://"+listener.Addr().String(), &http.Client{Transport: &http.Transport{}})
	stop := sync.OnceFunc(func() {
		client.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveErrors)
	})
	t.Cleanup(stop)
	return &Server{Client: client, App: application, Config: appOptions.Config, Logs: logs, Stop: stop}
}

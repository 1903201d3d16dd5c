package test

import (
	"bufio"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/call/session"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/socket"
	"dilo.app/server/internal/speech"
	"dilo.app/server/test/apitest"
)

// pipeResponseWriter lets an Upgrader hijack one end of a net.Pipe.
type pipeResponseWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

// runWithFakeClock replaces server with a call service in a synctest bubble that has the same database.
// The dialer connects through net.Pipe, because a read from a TCP socket stops the fake clock.
func (c *testCall) runWithFakeClock(server *apitest.Server, test func(t *testing.T, dialer *websocket.Dialer)) {
	server.Stop()
	synctest.Test(c.t, func(t *testing.T) {
		c.t = t
		db, err := database.Open(server.Config.DatabaseURL)
		require.NoError(t, err)
		service := newCallService(t, server, db)

		var workers sync.WaitGroup
		workers.Go(func() { service.Run(t.Context()) })
		t.Cleanup(func() {
			workers.Wait()
			assert.NoError(t, database.Close(db))
		})
		test(t, &websocket.Dialer{NetDial: func(string, string) (net.Conn, error) {
			clientEnd, serverEnd := net.Pipe()
			// The tests observe the result of ServeStream as the close reason.
			workers.Go(func() {
				serverSocket := socket.NewSocket(upgradePipe(t, serverEnd))
				serverSocket.Close(service.ServeStream(t.Context(), serverSocket, c.ID))
			})
			return clientEnd, nil
		}})
	})
}

func newCallService(t *testing.T, server *apitest.Server, db *gorm.DB) *call.Service {
	t.Helper()
	logger := slog.New(slog.NewJSONHandler(server.Logs, nil))
	accounts, err := account.NewService(account.Options{DB: db, Secret: []byte(server.Config.JWTSecret), BcryptCost: server.Config.BcryptCost})
	require.NoError(t, err)
	tutorSession, err := session.NewTutorSession(server.App.Tutor, server.App.Help, logger)
	require.NoError(t, err)
	tutorSession.Recognizer = speech.NewVoskRecognizer(server.Config.GetVoskURLs())
	tutorSession.Synthesizer = &apitest.FakeSynthesizer{}
	return call.NewService(call.Options{
		DB: db, Accounts: accounts, Catalog: server.App.Catalog, Capacity: server.App.Capacity, TutorSession: tutorSession, Logger: logger,
	})
}

func upgradePipe(t *testing.T, serverEnd net.Conn) *websocket.Conn {
	request, err := http.ReadRequest(bufio.NewReader(serverEnd))
	require.NoError(t, err)
	connection, err := new(websocket.Upgrader).Upgrade(pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request, nil)
	require.NoError(t, err)
	return connection
}

// lossyConnection discards what is written while isOffline is set.
type lossyConnection struct {
	net.Conn
	isOffline *atomic.Bool
}

func (c lossyConnection) Write(data []byte) (int, error) {
	if c.isOffline.Load() {
		return len(data), nil
	}
	return c.Conn.Write(data)
}

func (c *testCall) connectLossyStream(dialer *websocket.Dialer) (isOffline *atomic.Bool) {
	isOffline = new(atomic.Bool)
	c.connectStream(&websocket.Dialer{NetDial: func(network, address string) (net.Conn, error) {
		connection, err := dialer.NetDial(network, address)
		return lossyConnection{connection, isOffline}, err
	}})
	return isOffline
}

func TestCallStreamRequiresTheTokenWithin5Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())
	c.runWithFakeClock(server, func(t *testing.T, dialer *websocket.Dialer) {
		startTime := time.Now()

		stream := c.dialStream(dialer, server.URL)

		requireCallCloseReason(t, stream, api.ErrorCodeUnauthorized)
		assert.Equal(t, 5*time.Second, time.Since(startTime))
	})
}

func TestIdleCallThatAnswersPingsStaysActive(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())
	c.runWithFakeClock(server, func(t *testing.T, dialer *websocket.Dialer) {
		c.connectStream(dialer)

		<-time.After(2 * time.Minute)

		assert.NotEmpty(t, c.completeTextTurn("Buenos días."))
	})
}

func TestCallStreamWithoutPongsClosesAfter30Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())
	c.runWithFakeClock(server, func(t *testing.T, dialer *websocket.Dialer) {
		isOffline := c.connectLossyStream(dialer)
		startTime := time.Now()

		isOffline.Store(true)

		requireCallCloseReason(t, c.Stream, api.ErrorCodeServiceUnavailable)
		assert.Equal(t, 30*time.Second, time.Since(startTime))
	})
}

func TestPausedCallWithoutPongsCanBeResumed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	c := createCall(t, server.CreateSubscriber())
	c.runWithFakeClock(server, func(t *testing.T, dialer *websocket.Dialer) {
		isOffline := c.connectLossyStream(dialer)
		c.SendCommand(api.PauseTurnCommand{Type: api.PauseTurnCommandTypePauseTurn})

		isOffline.Store(true)
		<-time.After(2*time.Minute + time.Second)
		isOffline.Store(false)

		assert.NotEmpty(t, c.completeTextTurn("Buenos días."))
	})
}

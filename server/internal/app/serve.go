package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"dilo.app/server/internal/database"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = time.Minute
	writeTimeout      = time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve handles requests on listener until ctx is canceled, then shuts down gracefully.
func (app *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           app.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()

	select {
	case err := <-serveErrors:
		return errors.Join(err, app.shutDown(server))
	case <-ctx.Done():
		return app.shutDown(server)
	}
}

func (app *App) shutDown(server *http.Server) error {
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(ctx), database.Close(app.DB))
}

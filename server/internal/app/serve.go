package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	// readTimeout is the app's request timeout. A stalled upload holds one of its user's request slots until then.
	readTimeout     = 10 * time.Second
	writeTimeout    = time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Serve handles requests and tasks until ctx is canceled. It then ends calls, requests and tasks, in that order.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:        a.Handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
	}
	if err := a.worker.Start(); err != nil {
		return errors.Join(err, a.closeConnections())
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})

	// Run returns once ctx is canceled and the running calls are stored. Server.Shutdown does not wait for WebSockets.
	a.Calls.Run(ctx)

	shutdownContext, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	shutdownError := server.Shutdown(shutdownContext)
	a.worker.Shutdown()
	return errors.Join(group.Wait(), shutdownError, a.closeConnections())
}

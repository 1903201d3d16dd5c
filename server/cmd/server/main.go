// Command server is the production entry point. docs/configuration.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"dilo.app/server/internal/app"
	"dilo.app/server/internal/config"
	"dilo.app/server/internal/speech"
)

// defaultMemoryLimitBytes is a soft limit. Without it, the heap doubles between collections, although its 80 MB of
// language data never change.
const defaultMemoryLimitBytes = 220 << 20

// redisLogger keeps the messages of go-redis in the structured log.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.WarnContext(ctx, fmt.Sprintf(format, arguments...))
}

var logLevel slog.LevelVar

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: &logLevel})))
	redis.SetLogger(redisLogger{})
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	if err := runServer(); err != nil {
		slog.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)
	server, err := app.New(app.Options{
		Config:           settings,
		Logger:           slog.Default(),
		TutorSynthesizer: speech.NewCommandSynthesizer(settings.GetTTSCommands()),
		WordSynthesizer:  speech.NewWordSynthesizer(settings.GetTTSCommands()),
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.GetListenAddress())
	if err != nil {
		return err
	}
	slog.Info("server is listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

// Package app composes the server. The production entry point, the dev entry point and the API tests all use it.
package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/config"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/httpapi"
	"dilo.app/server/internal/jobs"
	"dilo.app/server/internal/ratelimit"
	"dilo.app/server/internal/speech"
)

// Options holds what an entry point passes to the server.
type Options struct {
	Config           config.Config
	Logger           *slog.Logger
	TutorSynthesizer speech.Synthesizer
	WordSynthesizer  speech.Synthesizer
	// ExtraVerifiers adds stores to those of Apple and Google. Production passes none.
	ExtraVerifiers billing.Verifiers
	// TutorSession replaces the real session when it is not nil.
	TutorSession call.TutorSession
	// Recognizer replaces the vosk-server clients when it is not nil.
	Recognizer speech.Recognizer
}

// App is a composed server.
type App struct {
	Services
	Handler http.Handler
	DB      *gorm.DB
	Queue   *jobs.Queue

	redisClient *redis.Client
	worker      *jobs.Worker
}

// New migrates the database and creates all services. Of the servers in Config, only PostgreSQL must be reachable.
func New(options Options) (*App, error) {
	app, err := openConnections(options.Config)
	if err != nil {
		return nil, err
	}
	for _, createPart := range []func(Options) error{app.createServices, app.createHandler, app.createWorker} {
		if err := createPart(options); err != nil {
			return nil, errors.Join(err, app.closeConnections())
		}
	}
	return app, nil
}

func openConnections(settings config.Config) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error would quote the password.
		return nil, errors.New("REDIS_URL does not have the form redis[s]://[:password@]host:port[/database]")
	}
	// Requests use this client and continue without Redis, so it must fail quickly.
	redisOptions.ContextTimeoutEnabled = true
	redisOptions.DialerRetries = 1
	redisOptions.MaxRetries = 1

	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return nil, err
	}
	db, err := database.Open(settings.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	redisClient := redis.NewClient(redisOptions)
	return &App{DB: db, Queue: jobs.NewQueue(redisClient), redisClient: redisClient}, nil
}

func (a *App) closeConnections() error {
	return errors.Join(a.redisClient.Close(), database.Close(a.DB))
}

func (a *App) createHandler(options Options) (err error) {
	a.Handler, err = httpapi.NewRouter(httpapi.Handlers{
		HealthHandler:   httpapi.HealthHandler{DB: a.DB},
		AccountHandler:  httpapi.AccountHandler{Accounts: a.Accounts, Audio: a.Audio},
		SyncHandler:     httpapi.SyncHandler{DB: a.DB, Vocabulary: a.Vocabulary, Reviews: a.Reviews, Audio: a.Audio},
		AudioHandler:    httpapi.AudioHandler{Audio: a.Audio},
		BillingHandler:  httpapi.BillingHandler{DB: a.DB, Billing: a.Billing, Vocabulary: a.Vocabulary},
		CallHandler:     httpapi.CallHandler{Calls: a.Calls},
		ContentHandler:  httpapi.ContentHandler{Catalog: a.Catalog},
		SpeakingHandler: httpapi.SpeakingHandler{Speaking: a.Speaking},
		LegalHandler:    httpapi.LegalHandler{ContactEmail: options.Config.ContactEmail},
		LookupHandler:   httpapi.LookupHandler{Dictionary: a.Dictionary},
	}, httpapi.RouterOptions{
		Accounts:       a.Accounts,
		Limiter:        ratelimit.NewLimiter(a.redisClient, options.Config.RateLimitMultiplier, options.Logger),
		Logger:         options.Logger,
		TrustedProxies: options.Config.TrustedProxies,
	})
	return err
}

func (a *App) createWorker(options Options) (err error) {
	a.worker, err = jobs.NewWorker(options.Config.RedisURL, options.Config.JobPollInterval, options.Logger)
	if err != nil {
		return err
	}
	a.Audio.RegisterTasks(a.worker)
	return errors.Join(a.Accounts.RegisterTasks(a.worker), a.Billing.RegisterTasks(a.worker), a.Reviews.RegisterTasks(a.worker))
}

// Package app composes the server. The production entry point, the dev entry point and the API tests all use it.
package app

import (
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net/http"

	"gorm.io/gorm"

	"dilo.app/server/internal/account"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/config"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/httpapi"
	"dilo.app/server/internal/review"
	"dilo.app/server/internal/vocabulary"
)

// Options holds what an entry point passes to the server.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	// ExtraVerifiers adds stores to those of Apple and Google. Production passes none.
	ExtraVerifiers billing.Verifiers
}

// App is a composed server.
type App struct {
	Handler    http.Handler
	DB         *gorm.DB
	Accounts   *account.Service
	Billing    *billing.Service
	Catalog    *content.Catalog
	Vocabulary *vocabulary.Store
	Reviews    *review.Store
}

// New migrates the database and creates all services. Serve releases them when it returns.
func New(options Options) (*App, error) {
	if err := database.Migrate(options.Config.DatabaseURL); err != nil {
		return nil, err
	}
	db, err := database.Open(options.Config.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	app := &App{DB: db}
	if err := app.createServices(options); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}
	return app, nil
}

func (app *App) createServices(options Options) (err error) {
	app.Accounts, err = account.NewService(app.DB, options.Config.JWTSecret, options.Config.BcryptCost)
	if err != nil {
		return err
	}
	verifiers, err := billing.NewVerifiers(options.Config.Billing)
	if err != nil {
		return err
	}
	maps.Copy(verifiers, options.ExtraVerifiers)
	app.Billing = billing.NewService(app.DB, verifiers)
	if app.Catalog, err = content.Load(); err != nil {
		return err
	}
	app.Vocabulary = vocabulary.NewStore(app.DB, app.Catalog)
	app.Reviews = review.NewStore(app.DB, app.Catalog)
	app.Handler, err = httpapi.NewRouter(httpapi.Handlers{
		HealthHandler:  httpapi.HealthHandler{DB: app.DB},
		AccountHandler: httpapi.AccountHandler{Accounts: app.Accounts},
		SyncHandler:    httpapi.SyncHandler{Vocabulary: app.Vocabulary, Reviews: app.Reviews},
	}, httpapi.RouterOptions{Logger: options.Logger, TrustedProxies: options.Config.TrustedProxies})
	return err
}

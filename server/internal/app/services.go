package app

import (
	"cmp"
	"maps"

	"dilo.app/server/internal/account"
	"dilo.app/server/internal/audio"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/capacity"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/lookup"
	"dilo.app/server/internal/mail"
	"dilo.app/server/internal/review"
	"dilo.app/server/internal/speaking"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/vocabulary"
)

// Services holds the service of each area.
type Services struct {
	Accounts   *account.Service
	Audio      *audio.Service
	Billing    *billing.Service
	Calls      *call.Service
	Capacity   *capacity.Limiter
	Catalog    *content.Catalog
	Dictionary *lookup.Dictionary
	Reviews    *review.Store
	Speaking   *speaking.Service
	Vocabulary *vocabulary.Store
}

func (app *App) createServices(options Options) (err error) {
	if app.Catalog, err = content.Load(); err != nil {
		return err
	}
	if app.Dictionary, err = lookup.Load(app.Catalog); err != nil {
		return err
	}
	if app.Accounts, err = app.createAccountService(options); err != nil {
		return err
	}
	if app.Billing, err = app.createBillingService(options); err != nil {
		return err
	}
	app.Vocabulary = vocabulary.NewStore(app.DB, app.Catalog)
	app.Reviews = review.NewStore(app.DB, app.Catalog)
	app.Audio = audio.NewService(audio.Options{
		DB:          app.DB,
		Catalog:     app.Catalog,
		Synthesizer: options.WordSynthesizer,
		Storage:     options.Config.Storage,
		Queue:       app.Queue,
		Logger:      options.Logger,
	})
	app.Capacity = capacity.NewLimiter(app.DB, options.Config.MaxConcurrentCalls, options.Logger)
	app.Speaking = speaking.NewService(speaking.Options{
		Accounts:    app.Accounts,
		Recognizer:  cmp.Or[speech.Recognizer](options.Recognizer, speech.NewVoskRecognizer(options.Config.GetSpeakingURLs())),
		Synthesizer: options.WordSynthesizer,
		Capacity:    app.Capacity,
	})
	app.Calls, err = app.createCallService(options)
	return err
}

func (app *App) createAccountService(options Options) (*account.Service, error) {
	mailSender, err := mail.NewSender(options.Config.Mail)
	if err != nil {
		return nil, err
	}
	return account.NewService(account.Options{
		DB:         app.DB,
		Queue:      app.Queue,
		MailSender: mailSender,
		Secret:     options.Config.JWTSecret,
		BcryptCost: options.Config.BcryptCost,
	})
}

func (app *App) createBillingService(options Options) (*billing.Service, error) {
	verifiers, err := billing.NewVerifiers(options.Config.Billing)
	if err != nil {
		return nil, err
	}
	maps.Copy(verifiers, options.ExtraVerifiers)
	return billing.NewService(app.DB, verifiers), nil
}

package app

import (
	"cmp"
	"maps"

	"dilo.app/server/internal/account"
	"dilo.app/server/internal/audio"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/capacity"
	"dilo.app/server/internal/mail"
	"dilo.app/server/internal/review"
	"dilo.app/server/internal/speaking"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/vocabulary"
)

// Services holds the service of each area.
type Services struct {
	EmbeddedData
	Accounts   *account.Service
	Audio      *audio.Service
	Billing    *billing.Service
	Calls      *call.Service
	Capacity   *capacity.Limiter
	Reviews    *review.Store
	Speaking   *speaking.Service
	Vocabulary *vocabulary.Store
}

func (a *App) createServices(options Options) (err error) {
	if a.EmbeddedData, err = loadEmbeddedData(); err != nil {
		return err
	}
	if a.Accounts, err = a.createAccountService(options); err != nil {
		return err
	}
	if a.Billing, err = a.createBillingService(options); err != nil {
		return err
	}
	a.Vocabulary = vocabulary.NewStore(a.DB, a.Catalog)
	a.Reviews = review.NewStore(a.DB, a.Catalog)
	a.Audio = audio.NewService(audio.Options{
		DB:          a.DB,
		Catalog:     a.Catalog,
		Synthesizer: options.WordSynthesizer,
		Storage:     options.Config.Storage,
		Queue:       a.Queue,
		Logger:      options.Logger,
	})
	a.Capacity = capacity.NewLimiter(a.DB, options.Config.MaxConcurrentCalls, options.Logger)
	a.Speaking = speaking.NewService(speaking.Options{
		Accounts:    a.Accounts,
		Recognizer:  cmp.Or[speech.Recognizer](options.Recognizer, speech.NewVoskRecognizer(options.Config.GetSpeakingURLs())),
		Synthesizer: options.WordSynthesizer,
		Capacity:    a.Capacity,
	})
	a.Calls, err = a.createCallService(options)
	return err
}

func (a *App) createAccountService(options Options) (*account.Service, error) {
	mailSender, err := mail.NewSender(options.Config.Mail)
	if err != nil {
		return nil, err
	}
	return account.NewService(account.Options{
		DB:         a.DB,
		Queue:      a.Queue,
		MailSender: mailSender,
		Secret:     []byte(options.Config.JWTSecret),
		BcryptCost: options.Config.BcryptCost,
	})
}

func (a *App) createBillingService(options Options) (*billing.Service, error) {
	verifiers, err := billing.NewVerifiers(options.Config.Billing)
	if err != nil {
		return nil, err
	}
	maps.Copy(verifiers, options.ExtraVerifiers)
	return billing.NewService(billing.Options{DB: a.DB, Verifiers: verifiers}), nil
}

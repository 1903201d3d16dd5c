package app

import (
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/call/session"
	"dilo.app/server/internal/chat"
	"dilo.app/server/internal/config"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/tutor"
)

func (app *App) createCallService(options Options) (*call.Service, error) {
	recognizer := speech.KeywordRecognizer{
		Recognizer: speech.NewVoskRecognizer(options.Config.GetVoskURLs()),
		Spotter:    speech.NewVoskRecognizer(options.Config.GetKeywordURLs()),
		Logger:     options.Logger,
	}
	tutorSession := options.TutorSession
	if tutorSession == nil {
		responder, err := app.createResponder(options.Config)
		if err != nil {
			return nil, err
		}
		tutorSession = session.TutorSession{
			Recognizer:  recognizer,
			Synthesizer: options.TutorSynthesizer,
			Responder:   responder,
			Logger:      options.Logger,
		}
	}
	return &call.Service{
		DB:                 app.DB,
		Accounts:           app.Accounts,
		Catalog:            app.Catalog,
		Recognizer:         recognizer,
		TutorSession:       tutorSession,
		Logger:             options.Logger,
		MaxConcurrentCalls: options.Config.MaxConcurrentCalls,
	}, nil
}

func (app *App) createResponder(settings config.Config) (tutor.Responder, error) {
	builtIn, err := tutor.NewBuiltIn(app.Catalog, app.Dictionary)
	if err != nil || settings.ChatAPIURL == "" {
		return builtIn, err
	}
	return chat.NewResponder(chat.Config{
		URL:     settings.ChatAPIURL,
		Model:   settings.ChatModel,
		APIKey:  settings.ChatAPIKey,
		Timeout: settings.ChatTimeout,
	}, builtIn)
}

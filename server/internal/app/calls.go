package app

import (
	"cmp"

	"dilo.app/server/internal/call"
	"dilo.app/server/internal/call/session"
	"dilo.app/server/internal/chat"
	"dilo.app/server/internal/speech"
)

func (a *App) createCallService(options Options) (*call.Service, error) {
	recognizer := speech.KeywordRecognizer{
		Recognizer: speech.NewVoskRecognizer(options.Config.GetVoskURLs()),
		Spotter:    speech.NewVoskRecognizer(options.Config.GetKeywordURLs()),
		Logger:     options.Logger,
	}
	callOptions := call.Options{
		DB:               a.DB,
		Accounts:         a.Accounts,
		Catalog:          a.Catalog,
		Tutor:            a.Tutor,
		Help:             a.Help,
		Recognizer:       cmp.Or[speech.Recognizer](options.Recognizer, recognizer),
		TutorSession:     options.TutorSession,
		Logger:           options.Logger,
		Capacity:         a.Capacity,
		HasLanguageModel: options.Config.ChatAPIURL != "",
	}
	var err error
	if callOptions.TutorSession == nil {
		callOptions.TutorSession, err = createTutorSession(callOptions, options)
	}
	return call.NewService(callOptions), err
}

func createTutorSession(callOptions call.Options, options Options) (call.TutorSession, error) {
	tutorSession, err := session.NewTutorSession(callOptions.Tutor, callOptions.Help, options.Logger)
	if err != nil {
		return nil, err
	}
	tutorSession.Recognizer, tutorSession.Synthesizer = callOptions.Recognizer, speech.NewCachingSynthesizer(options.TutorSynthesizer)
	if settings := options.Config; callOptions.HasLanguageModel {
		chatConfig := chat.Config{URL: settings.ChatAPIURL, Model: settings.ChatModel, APIKey: settings.ChatAPIKey, Timeout: settings.ChatTimeout}
		tutorSession.Predictor = nil
		tutorSession.Responder, err = chat.NewResponder(chatConfig, callOptions.Tutor, options.Logger)
	}
	return tutorSession, err
}

package main

import (
	"fmt"
	"maps"
	"os"

	"github.com/alicebob/miniredis/v2"
	"github.com/caarlos0/env/v11"

	"dilo.app/server/dev/envfile"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/mailsink"
	"dilo.app/server/dev/standin/memorys3"
	"dilo.app/server/internal/config"
	"dilo.app/server/internal/language"
)

type variables = map[string]string

var defaultVariables = variables{
	"DATABASE_URL":          "postgres:///dilo",
	"LOG_LEVEL":             "warn",
	"JWT_SECRET":            "a-public-secret-for-development-only",
	"BCRYPT_COST":           "10",
	"JOB_POLL_INTERVAL":     "250ms",
	"RATE_LIMIT_MULTIPLIER": "1000",
	"MAX_CONCURRENT_CALLS":  "200",
}

// standIns lists what starts when a variable is unset. Each stand-in runs until the process exits.
var standIns = []struct {
	variableName string
	start        func() (variables, error)
}{
	{"REDIS_URL", startRedis},
	{"S3_ENDPOINT", startStorage},
	{"SMTP_URL", startMailSink},
	{"VOSK_URL_EN", func() (variables, error) { return startRecognizer("EN", language.English) }},
	{"VOSK_URL_ES", func() (variables, error) { return startRecognizer("ES", language.Spanish) }},
}

func loadConfig() (config.Config, error) {
	if err := envfile.Load(); err != nil {
		return config.Config{}, fmt.Errorf("read .env: %w", err)
	}
	environment := maps.Clone(defaultVariables)
	for name, value := range env.ToMap(os.Environ()) {
		if value != "" {
			environment[name] = value
		}
	}
	for _, standIn := range standIns {
		if environment[standIn.variableName] != "" {
			continue
		}
		standInVariables, err := standIn.start()
		if err != nil {
			return config.Config{}, fmt.Errorf("start the stand-in for %s: %w", standIn.variableName, err)
		}
		maps.Copy(environment, standInVariables)
	}
	return config.Load(environment)
}

func isSpeechScripted() bool {
	hasVoskServers := os.Getenv("VOSK_URL_EN") != "" && os.Getenv("VOSK_URL_ES") != ""
	return !hasVoskServers && !devspeech.IsVoskConfigured()
}

func startRedis() (variables, error) {
	server, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	return variables{"REDIS_URL": "redis://" + server.Addr()}, nil
}

func startStorage() (variables, error) {
	server, err := memorys3.Start()
	if err != nil {
		return nil, err
	}
	return server.GetEnvironment(), nil
}

func startMailSink() (variables, error) {
	url, _, err := mailsink.Start(func(message mailsink.Message) error {
		fmt.Printf("\nMail to %s: %s\n\n%s\n", message.Recipient, message.Subject, message.Body)
		return nil
	})
	return variables{"SMTP_URL": url}, err
}

func startRecognizer(variableSuffix string, lang language.Code) (variables, error) {
	url, _, err := devspeech.StartRecognizer(lang)
	result := variables{"VOSK_URL_" + variableSuffix: url}
	if devspeech.IsVoskConfigured() {
		result["VOSK_KEYWORD_URL_"+variableSuffix] = url
	}
	return result, err
}

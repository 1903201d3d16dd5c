// Package config reads the server's settings from environment variables.
package config

import (
	"cmp"
	"fmt"
	"log/slog"
	"net"
	"strconv"
	"time"

	"github.com/caarlos0/env/v11"

	"dilo.app/server/internal/audio"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/mail"
)

const minJWTSecretBytes = 32

// Config holds every setting. docs/configuration.md describes each variable.
type Config struct {
	ListenHost          string        `env:"LISTEN_HOST"`
	Port                int           `env:"PORT" envDefault:"8080"`
	LogLevel            slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies      []string      `env:"TRUSTED_PROXIES"`
	ContactEmail        string        `env:"CONTACT_EMAIL" envDefault:"support@dilo.app"`
	DatabaseURL         string        `env:"DATABASE_URL,notEmpty"`
	JWTSecret           string        `env:"JWT_SECRET,notEmpty"`
	BcryptCost          int           `env:"BCRYPT_COST" envDefault:"11"`
	RedisURL            string        `env:"REDIS_URL,notEmpty"`
	JobPollInterval     time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"1s"`
	RateLimitMultiplier int           `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
	MaxConcurrentCalls  int           `env:"MAX_CONCURRENT_CALLS" envDefault:"16"`
	EnglishVoskURL      string        `env:"VOSK_URL_EN,notEmpty"`
	SpanishVoskURL      string        `env:"VOSK_URL_ES,notEmpty"`
	EnglishKeywordURL   string        `env:"VOSK_KEYWORD_URL_EN"`
	SpanishKeywordURL   string        `env:"VOSK_KEYWORD_URL_ES"`
	EnglishTTSCommand   string        `env:"TTS_COMMAND_EN"`
	SpanishTTSCommand   string        `env:"TTS_COMMAND_ES"`
	ChatAPIURL          string        `env:"CHAT_API_URL"`
	ChatModel           string        `env:"CHAT_MODEL"`
	ChatAPIKey          string        `env:"CHAT_API_KEY"`
	ChatTimeout         time.Duration `env:"CHAT_TIMEOUT" envDefault:"8s"`

	Storage audio.StorageConfig
	Mail    mail.Config
	Billing billing.Config
}

// Load parses the variables in environment. Its error names every required variable that is missing.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.JWTSecret) < minJWTSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, minimum is %d", len(config.JWTSecret), minJWTSecretBytes)
	}
	if config.RateLimitMultiplier < 1 {
		return Config{}, fmt.Errorf("RATE_LIMIT_MULTIPLIER is %d, minimum is 1", config.RateLimitMultiplier)
	}
	return config, nil
}

// GetListenAddress returns the host and port of the HTTP listener. An empty host means all interfaces.
func (c Config) GetListenAddress() string {
	return net.JoinHostPort(c.ListenHost, strconv.Itoa(c.Port))
}

// GetKeywordURLs returns the keyword recognizer address of each target language, which can be empty.
func (c Config) GetKeywordURLs() map[language.Code]string {
	return map[language.Code]string{language.English: c.EnglishKeywordURL, language.Spanish: c.SpanishKeywordURL}
}

// GetVoskURLs returns the recognizer address of each target language.
func (c Config) GetVoskURLs() map[language.Code]string {
	return map[language.Code]string{language.English: c.EnglishVoskURL, language.Spanish: c.SpanishVoskURL}
}

// GetSpeakingURLs returns the recognizer address of each target language for speaking exercises. It prefers the
// keyword recognizer, whose model accepts a phrase list.
func (c Config) GetSpeakingURLs() map[language.Code]string {
	return map[language.Code]string{
		language.English: cmp.Or(c.EnglishKeywordURL, c.EnglishVoskURL),
		language.Spanish: cmp.Or(c.SpanishKeywordURL, c.SpanishVoskURL),
	}
}

// GetTTSCommands returns the synthesis command of each target language, which is empty for the default.
func (c Config) GetTTSCommands() map[language.Code]string {
	return map[language.Code]string{language.English: c.EnglishTTSCommand, language.Spanish: c.SpanishTTSCommand}
}

// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"dilo.app/server/internal/billing"
)

const minJWTSecretBytes = 32

// Config holds every setting. docs/configuration.md describes each variable.
type Config struct {
	Port           int      `env:"PORT" envDefault:"8080"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	BcryptCost     int      `env:"BCRYPT_COST" envDefault:"11"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	MailFrom       string   `env:"MAIL_FROM" envDefault:"Dilo <no-reply@dilo.app>"`
	Billing        billing.Config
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
	return config, nil
}

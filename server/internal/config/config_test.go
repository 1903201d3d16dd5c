package config

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariableNames = []string{
	"DATABASE_URL", "JWT_SECRET", "REDIS_URL", "S3_ENDPOINT", "S3_BUCKET", "SMTP_URL", "VOSK_URL_EN", "VOSK_URL_ES",
}

func buildEnvironment() map[string]string {
	environment := map[string]string{}
	for _, name := range requiredVariableNames {
		environment[name] = strings.Repeat("a", minJWTSecretBytes)
	}
	return environment
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := Load(map[string]string{"DATABASE_URL": ""})

	for _, name := range requiredVariableNames {
		assert.ErrorContains(t, err, name)
	}
}

func TestRequiredVariablesAreSufficient(t *testing.T) {
	config, err := Load(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, 8080, config.Port)
}

func TestShortJWTSecretIsRefused(t *testing.T) {
	environment := buildEnvironment()
	environment["JWT_SECRET"] = "short"

	_, err := Load(environment)

	assert.EqualError(t, err, "JWT_SECRET has 5 bytes, minimum is 32")
}

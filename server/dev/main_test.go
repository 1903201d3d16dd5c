package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/config"
)

func TestTutorIsBuiltinWithoutAChatURL(t *testing.T) {
	assert.Equal(t, "built-in", getTutorName(config.Config{ChatModel: "test-model"}))
}

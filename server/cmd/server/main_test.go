package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestProductionServerLinksNoDevOrTestPackage(t *testing.T) {
	output, err := exec.Command("go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	assert.Contains(t, string(output), "dilo.app/server/internal/app\n")
	assert.NotRegexp(t, `dilo\.app/server/(dev|test|bench)\b`, string(output))
}

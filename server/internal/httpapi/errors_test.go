package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
)

func TestEveryErrorCodeHasStatus(t *testing.T) {
	specification, err := openapi3.NewLoader().LoadFromData(api.Specification)
	require.NoError(t, err)

	for _, code := range specification.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, api.ErrorCode(code.(string)))
	}
}

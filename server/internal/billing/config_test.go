package billing_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/internal/billing"
)

func verifyReceipt(t *testing.T, config billing.Config, store api.Store, receipt string) (billing.Purchase, error) {
	verifiers, err := billing.NewVerifiers(config)
	require.NoError(t, err)
	return verifiers[store].VerifyReceipt(t.Context(), uuid.New(), receipt)
}

func requireInvalidReceipt(t *testing.T, err error, expectedMessage string) {
	t.Helper()
	require.ErrorIs(t, err, billing.ErrInvalidReceipt)
	require.ErrorContains(t, err, expectedMessage)
}

func TestNewVerifiersNamesTheInvalidVariable(t *testing.T) {
	malformedFile := filepath.Join(t.TempDir(), "malformed")
	require.NoError(t, os.WriteFile(malformedFile, []byte("{}"), 0o600))

	for expectedMessage, config := range map[string]billing.Config{
		"APPLE_BUNDLE_ID is required":          {AppleRootCertificateFile: malformedFile},
		"load APPLE_ROOT_CERTIFICATE_FILE":     {AppleRootCertificateFile: malformedFile, AppleBundleID: "app.dilo"},
		"GOOGLE_PLAY_PACKAGE_NAME is required": {GooglePlayKeyFile: malformedFile},
		"load GOOGLE_PLAY_KEY_FILE":            {GooglePlayKeyFile: malformedFile, GooglePlayPackageName: "app.dilo"},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			_, err := billing.NewVerifiers(config)

			require.ErrorContains(t, err, expectedMessage)
		})
	}
}

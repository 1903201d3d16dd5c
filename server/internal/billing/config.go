package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

// Config holds the credentials of both stores. A store whose file is unset is unavailable.
type Config struct {
	AppleRootCertificateFile string `env:"APPLE_ROOT_CERTIFICATE_FILE"`
	AppleBundleID            string `env:"APPLE_BUNDLE_ID"`
	GooglePlayKeyFile        string `env:"GOOGLE_PLAY_KEY_FILE"`
	GooglePlayPackageName    string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	GooglePlayAPIURL         string `env:"GOOGLE_PLAY_API_URL" envDefault:"https://androidpublisher.googleapis.com"`
	// AllowTestPurchases also accepts purchases from Apple's sandbox, which App Review uses, and Google's license testers.
	AllowTestPurchases bool `env:"ALLOW_TEST_PURCHASES" envDefault:"true"`
}

// NewVerifiers returns the verifiers of the App Store and Google Play. It makes no network request.
func NewVerifiers(config Config) (Verifiers, error) {
	apple, err := newAppleVerifier(config)
	if err != nil {
		return nil, err
	}
	google, err := newGoogleVerifier(config)
	if err != nil {
		return nil, err
	}
	return Verifiers{api.StoreApple: apple, api.StoreGoogle: google}, nil
}

var errStoreNotConfigured = apierror.New(api.ErrorCodeStoreUnavailable, "store is not configured on this server")

type unconfiguredVerifier struct {
	variableName string
}

func (v unconfiguredVerifier) VerifyReceipt(context.Context, uuid.UUID, string) (Purchase, error) {
	return Purchase{}, fmt.Errorf("%w: %s is not set", errStoreNotConfigured, v.variableName)
}

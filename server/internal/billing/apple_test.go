package billing_test

import (
	"crypto/x509"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
	"dilo.app/server/dev/standin/appstore"
)

func createTransaction() appstore.Transaction {
	return appstore.NewTransaction(time.Now().AddDate(0, 0, -10), time.Now().AddDate(0, 0, 20))
}

func verifyTransaction(t *testing.T, signer *appstore.Signer, transaction appstore.Transaction) error {
	_, err := verifyReceipt(t, signer.Config, api.StoreApple, signer.SignTransaction(transaction))
	return err
}

func TestAppleRejectsInvalidPayload(t *testing.T) {
	for name, testCase := range map[string]struct {
		modifyTransaction func(*appstore.Transaction)
		expectedMessage   string
	}{
		"another app":       {func(payload *appstore.Transaction) { payload.BundleID = "com.example" }, "bundleId"},
		"sandbox":           {func(payload *appstore.Transaction) { payload.Environment = "Sandbox" }, "environment"},
		"no expiry":         {func(payload *appstore.Transaction) { payload.ExpiresDate = 0 }, "expiresDate"},
		"no transaction ID": {func(payload *appstore.Transaction) { payload.OriginalTransactionID = "" }, "originalTransactionId"},
	} {
		t.Run(name, func(t *testing.T) {
			transaction := createTransaction()
			testCase.modifyTransaction(&transaction)

			requireInvalidReceipt(t, verifyTransaction(t, appstore.NewSigner(t), transaction), testCase.expectedMessage)
		})
	}
}

func TestAppleAcceptsSandboxByDefault(t *testing.T) {
	signer := appstore.NewSigner(t)
	require.NoError(t, env.ParseWithOptions(&signer.Config, env.Options{Environment: map[string]string{}}))
	transaction := createTransaction()
	transaction.Environment = "Sandbox"

	require.NoError(t, verifyTransaction(t, signer, transaction))
}

func TestAppleRejectsInvalidCertificate(t *testing.T) {
	for expectedMessage, option := range map[string]appstore.Option{
		"lacks extension 1.2.840.113635.100.6.11.1": func(leaf, _ *x509.Certificate) { leaf.ExtraExtensions = nil },
		"lacks extension 1.2.840.113635.100.6.2.1":  func(_, intermediate *x509.Certificate) { intermediate.ExtraExtensions = nil },
		"cannot sign this kind of certificate":      func(_, intermediate *x509.Certificate) { intermediate.IsCA = false },
		"certificate has expired":                   func(leaf, _ *x509.Certificate) { leaf.NotAfter = time.Now().AddDate(-1, 0, 0) },
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			signer := appstore.NewSigner(t, option)

			requireInvalidReceipt(t, verifyTransaction(t, signer, createTransaction()), expectedMessage)
		})
	}
}

func TestAppleAcceptsCertificateThatExpiredAfterSigning(t *testing.T) {
	signer := appstore.NewSigner(t, func(leaf, _ *x509.Certificate) { leaf.NotAfter = time.Now().AddDate(0, 0, -1) })

	require.NoError(t, verifyTransaction(t, signer, createTransaction()))
}

func TestAppleRejectsChainOfAnotherRoot(t *testing.T) {
	signer := appstore.NewSigner(t)
	signer.Config = appstore.NewSigner(t).Config

	requireInvalidReceipt(t, verifyTransaction(t, signer, createTransaction()), "unknown authority")
}

func TestAppleRejectsMalformedChain(t *testing.T) {
	signer := appstore.NewSigner(t)
	for expectedMessage, chain := range map[string][][]byte{
		"x5c has 0 certificates": nil,
		"x5c has 2 certificates": signer.Chain[:2],
		"parse x5c[1]":           {signer.Chain[0], []byte("malformed"), signer.Chain[2]},
	} {
		t.Run(expectedMessage, func(t *testing.T) {
			signer.Chain = chain

			requireInvalidReceipt(t, verifyTransaction(t, signer, createTransaction()), expectedMessage)
		})
	}
}

func TestAppleRejectsPayloadChangedAfterSigning(t *testing.T) {
	signer := appstore.NewSigner(t)
	extendedTransaction := appstore.NewTransaction(time.Now(), time.Now().AddDate(10, 0, 0))
	segments := strings.Split(signer.SignTransaction(createTransaction()), ".")
	segments[1] = strings.Split(signer.SignTransaction(extendedTransaction), ".")[1]

	_, err := verifyReceipt(t, signer.Config, api.StoreApple, strings.Join(segments, "."))

	requireInvalidReceipt(t, err, "signature is invalid")
}

func TestAppleRejectsAlgorithmOtherThanES256(t *testing.T) {
	signer := appstore.NewSigner(t)
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, createTransaction())
	token.Header["x5c"] = signer.Chain
	receipt, err := token.SignedString(signer.Chain[0])
	require.NoError(t, err)

	_, err = verifyReceipt(t, signer.Config, api.StoreApple, receipt)

	requireInvalidReceipt(t, err, "signing method HS256 is invalid")
}

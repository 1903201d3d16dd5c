// Package appstore signs transactions and notifications as the App Store does, with a generated certificate chain.
package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/billing"
)

const bundleID = "app.dilo.test"

// Transaction is the payload of a signed transaction. Dates are Unix milliseconds.
type Transaction struct {
	jwt.RegisteredClaims
	OriginalTransactionID string `json:"originalTransactionId,omitempty"`
	AppAccountToken       string `json:"appAccountToken,omitempty"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	OfferDiscountType     string `json:"offerDiscountType,omitempty"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate,omitempty"`
	RevocationDate        int64  `json:"revocationDate,omitempty"`
	SignedDate            int64  `json:"signedDate"`
}

// NewTransaction returns one paid period of a monthly subscription, signed at purchasedAt.
func NewTransaction(purchasedAt, expiresAt time.Time) Transaction {
	return Transaction{
		OriginalTransactionID: "2000000000000001",
		BundleID:              bundleID,
		ProductID:             billing.MonthlyProductID,
		Environment:           "Production",
		PurchaseDate:          purchasedAt.UnixMilli(),
		ExpiresDate:           expiresAt.UnixMilli(),
		SignedDate:            purchasedAt.UnixMilli(),
	}
}

// Signer holds a leaf, an intermediate and a root certificate.
type Signer struct {
	// Config trusts the signer's root certificate.
	Config billing.Config
	// Chain is the x5c header, as DER certificates from leaf to root.
	Chain   [][]byte
	t       testing.TB
	leafKey *ecdsa.PrivateKey
}

// Option changes the certificate templates before they are issued.
type Option func(leaf, intermediate *x509.Certificate)

// NewSigner generates a chain with the App Store's marker extensions.
func NewSigner(t testing.TB, options ...Option) *Signer {
	root := newTemplate("Test Root", true)
	intermediate := newTemplate("Test Intermediate", true)
	intermediate.ExtraExtensions = []pkix.Extension{{Id: []int{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}}
	leaf := newTemplate("Test Leaf", false)
	leaf.ExtraExtensions = []pkix.Extension{{Id: []int{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}}
	for _, applyOption := range options {
		applyOption(leaf, intermediate)
	}

	rootKey, intermediateKey, leafKey := generateKey(t), generateKey(t), generateKey(t)
	rootDER := issueCertificate(t, root, root, rootKey, rootKey)
	rootFile := filepath.Join(t.TempDir(), "root.cer")
	require.NoError(t, os.WriteFile(rootFile, rootDER, 0o600))
	return &Signer{
		Config: billing.Config{AppleRootCertificateFile: rootFile, AppleBundleID: bundleID},
		Chain: [][]byte{
			issueCertificate(t, leaf, intermediate, leafKey, intermediateKey),
			issueCertificate(t, intermediate, root, intermediateKey, rootKey),
			rootDER,
		},
		t:       t,
		leafKey: leafKey,
	}
}

// SignTransaction returns transaction as a compact JWS.
func (s *Signer) SignTransaction(transaction Transaction) string {
	return s.signPayload(transaction)
}

func (s *Signer) signPayload(payload jwt.Claims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = s.Chain
	signedPayload, err := token.SignedString(s.leafKey)
	require.NoError(s.t, err)
	return signedPayload
}

func newTemplate(commonName string, isCA bool) *x509.Certificate {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: commonName},
		NotBefore:             time.Now().AddDate(-2, 0, 0),
		NotAfter:              time.Now().AddDate(2, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
}

func generateKey(t testing.TB) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

func issueCertificate(t testing.TB, subject, issuer *x509.Certificate, subjectKey, issuerKey *ecdsa.PrivateKey) []byte {
	der, err := x509.CreateCertificate(rand.Reader, subject, issuer, &subjectKey.PublicKey, issuerKey)
	require.NoError(t, err)
	return der
}

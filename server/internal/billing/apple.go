package billing

import (
	"context"
	"crypto/x509"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// applePayload is a transaction, a notification or renewal info. Its dates are Unix milliseconds.
type applePayload interface {
	jwt.Claims
	getSigningTime() time.Time
}

type appleClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c appleClaims) getSigningTime() time.Time {
	return time.UnixMilli(c.SignedDate)
}

// appleTransaction holds the fields of Apple's JWSTransactionDecodedPayload.
type appleTransaction struct {
	appleClaims
	OriginalTransactionID string `json:"originalTransactionId"`
	AppAccountToken       string `json:"appAccountToken"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	OfferDiscountType     string `json:"offerDiscountType"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

// appleVerifier checks StoreKit 2 signed transactions without contacting Apple.
type appleVerifier struct {
	roots        *x509.CertPool
	bundleID     string
	environments []string
}

func newAppleVerifier(config Config) (Verifier, error) {
	if config.AppleRootCertificateFile == "" {
		return unconfiguredVerifier{variableName: "APPLE_ROOT_CERTIFICATE_FILE"}, nil
	}
	if config.AppleBundleID == "" {
		return nil, errors.New("APPLE_BUNDLE_ID is required when APPLE_ROOT_CERTIFICATE_FILE is set")
	}
	roots, err := loadRootCertificate(config.AppleRootCertificateFile)
	if err != nil {
		return nil, fmt.Errorf("load APPLE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	environments := []string{"Production"}
	if config.AllowTestPurchases {
		environments = append(environments, "Sandbox")
	}
	return appleVerifier{roots: roots, bundleID: config.AppleBundleID, environments: environments}, nil
}

func (v appleVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (Purchase, error) {
	return v.verifyTransaction(receipt)
}

func (v appleVerifier) verifyTransaction(signedTransaction string) (Purchase, error) {
	var transaction appleTransaction
	if err := v.decodePayload(signedTransaction, &transaction); err != nil {
		return Purchase{}, err
	}
	if err := v.validateTransaction(transaction); err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	expiresDate, isRevoked := transaction.ExpiresDate, transaction.RevocationDate != 0
	if isRevoked {
		expiresDate = min(expiresDate, transaction.RevocationDate)
	}
	return Purchase{
		ID:              transaction.Environment + ":" + transaction.OriginalTransactionID,
		BuyerID:         parseBuyerID(transaction.AppAccountToken),
		ProductID:       transaction.ProductID,
		IsTrial:         transaction.OfferDiscountType == "FREE_TRIAL",
		IsRevoked:       isRevoked,
		ExpiresAt:       new(time.UnixMilli(expiresDate)),
		PeriodStartedAt: time.UnixMilli(transaction.PurchaseDate),
		ReportedAt:      transaction.getSigningTime(),
	}, nil
}

// decodePayload verifies the signature of a compact JWS, and decodes it into payload.
func (v appleVerifier) decodePayload(signedPayload string, payload applePayload) error {
	getSigningKey := func(token *jwt.Token) (any, error) {
		// The chain is checked at signedDate, because a subscription can outlast the signing certificate.
		return verifyAppleChain(token.Header["x5c"], v.roots, payload.getSigningTime())
	}
	if _, err := jwt.ParseWithClaims(signedPayload, payload, getSigningKey, jwt.WithValidMethods([]string{"ES256"})); err != nil {
		return fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	return nil
}

func (v appleVerifier) validateTransaction(transaction appleTransaction) error {
	if transaction.BundleID != v.bundleID {
		return fmt.Errorf("bundleId is %q, expected %q", transaction.BundleID, v.bundleID)
	}
	if !slices.Contains(v.environments, transaction.Environment) {
		return fmt.Errorf("environment is %q, expected one of %q", transaction.Environment, v.environments)
	}
	if transaction.OriginalTransactionID == "" || transaction.ExpiresDate == 0 {
		return errors.New("originalTransactionId and expiresDate are required")
	}
	return nil
}

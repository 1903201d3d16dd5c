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

// appleTransaction holds the fields of Apple's JWSTransactionDecodedPayload. Dates are Unix milliseconds.
type appleTransaction struct {
	jwt.RegisteredClaims
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	OfferDiscountType     string `json:"offerDiscountType"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	SignedDate            int64  `json:"signedDate"`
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
	transaction, err := v.decodeTransaction(receipt)
	if err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	if err := v.validateTransaction(transaction); err != nil {
		return Purchase{}, fmt.Errorf("%w: %w", ErrInvalidReceipt, err)
	}
	expiresDate := transaction.ExpiresDate
	if transaction.RevocationDate != 0 {
		expiresDate = min(expiresDate, transaction.RevocationDate)
	}
	return Purchase{
		ID:              transaction.Environment + ":" + transaction.OriginalTransactionID,
		ProductID:       transaction.ProductID,
		IsTrial:         transaction.OfferDiscountType == "FREE_TRIAL",
		ExpiresAt:       new(time.UnixMilli(expiresDate)),
		PeriodStartedAt: time.UnixMilli(transaction.PurchaseDate),
		ReportedAt:      time.UnixMilli(transaction.SignedDate),
	}, nil
}

func (v appleVerifier) decodeTransaction(receipt string) (appleTransaction, error) {
	var transaction appleTransaction
	getSigningKey := func(token *jwt.Token) (any, error) {
		// The chain is checked at signedDate, because a subscription can outlast the signing certificate.
		return verifyAppleChain(token.Header["x5c"], v.roots, time.UnixMilli(transaction.SignedDate))
	}
	_, err := jwt.ParseWithClaims(receipt, &transaction, getSigningKey, jwt.WithValidMethods([]string{"ES256"}))
	return transaction, err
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

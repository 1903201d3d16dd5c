package billing

import (
	"crypto"
	"crypto/x509"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"os"
	"time"
)

// appleChainLength counts the leaf, intermediate and root certificates.
const appleChainLength = 3

// Apple's root also certifies developers' keys. These extensions mark the App Store's own certificates.
var (
	appleLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

func loadRootCertificate(path string) (*x509.CertPool, error) {
	der, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, fmt.Errorf("parse %s as a DER certificate: %w", path, err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(certificate)
	return roots, nil
}

// verifyAppleChain returns the leaf's public key. It trusts roots, never the root in x5cHeader.
func verifyAppleChain(x5cHeader any, roots *x509.CertPool, signedAt time.Time) (crypto.PublicKey, error) {
	certificates, err := parseCertificateChain(x5cHeader)
	if err != nil {
		return nil, err
	}
	leaf, intermediate := certificates[0], certificates[1]
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	if len(chains[0]) != appleChainLength {
		return nil, fmt.Errorf("verified chain has %d certificates, expected %d", len(chains[0]), appleChainLength)
	}
	if err := requireExtension(leaf, appleLeafOID); err != nil {
		return nil, err
	}
	if err := requireExtension(intermediate, appleIntermediateOID); err != nil {
		return nil, err
	}
	return leaf.PublicKey, nil
}

func parseCertificateChain(x5cHeader any) ([]*x509.Certificate, error) {
	entries, _ := x5cHeader.([]any)
	if len(entries) != appleChainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), appleChainLength)
	}
	certificates := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if certificates[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return certificates, nil
}

func requireExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) error {
	for _, extension := range certificate.Extensions {
		if extension.Id.Equal(oid) {
			return nil
		}
	}
	return fmt.Errorf("certificate %q lacks extension %s", certificate.Subject.CommonName, oid)
}

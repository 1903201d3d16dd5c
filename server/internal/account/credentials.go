package account

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

const (
	minPasswordLength = 8
	// bcrypt ignores input past this length.
	maxPasswordBytes = 72
)

// NormalizeEmail returns the form in which an address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func parseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	// ParseAddress also accepts a display name or a comment, which the comparison refuses.
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", apierror.New(api.ErrorCodeInvalidEmail, "email is not a valid address")
	}
	return email, nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if length := utf8.RuneCountInString(password); length < minPasswordLength {
		return nil, apierror.New(api.ErrorCodePasswordTooShort,
			"password has %d characters, minimum is %d", length, minPasswordLength)
	}
	if err := checkMaxPasswordLength(password); err != nil {
		return nil, err
	}
	return bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
}

func checkMaxPasswordLength(password string) error {
	if len(password) > maxPasswordBytes {
		return apierror.New(api.ErrorCodePasswordTooLong,
			"password has %d bytes, maximum is %d", len(password), maxPasswordBytes)
	}
	return nil
}

package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
)

const tokenLifetime = 60 * 24 * time.Hour

var errInvalidToken = apierror.New(api.ErrorCodeUnauthorized, "token is missing, invalid, expired or revoked")

type tokenClaims struct {
	jwt.RegisteredClaims
	TokenVersion int `json:"ver"`
}

// Authenticate returns the user of a session token.
func (service *Service) Authenticate(ctx context.Context, token string) (api.User, error) {
	record, err := service.findByToken(ctx, token)
	return record.User, err
}

// RefreshSession exchanges a valid token for one with a full lifetime.
func (service *Service) RefreshSession(ctx context.Context, token string) (api.Session, error) {
	record, err := service.findByToken(ctx, token)
	if err != nil {
		return api.Session{}, err
	}
	return service.createSession(record)
}

func (service *Service) createSession(record userRecord) (api.Session, error) {
	now := time.Now()
	claims := tokenClaims{TokenVersion: record.TokenVersion, RegisteredClaims: jwt.RegisteredClaims{
		Subject:   record.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(service.secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: record.User}, nil
}

// ParseUserID returns the user of a signed token without a query, and therefore also that of a revoked token.
func (service *Service) ParseUserID(token string) (string, error) {
	claims, err := service.parseToken(token)
	return claims.Subject, err
}

func (service *Service) parseToken(token string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return service.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return tokenClaims{}, errInvalidToken
	}
	return claims, nil
}

func (service *Service) findByToken(ctx context.Context, token string) (userRecord, error) {
	claims, err := service.parseToken(token)
	if err != nil {
		return userRecord{}, err
	}
	var record userRecord
	err = service.db.WithContext(ctx).Take(&record, "id = ? AND token_version = ?", claims.Subject, claims.TokenVersion).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return userRecord{}, errInvalidToken
	}
	if err != nil {
		return userRecord{}, fmt.Errorf("find user %s: %w", claims.Subject, err)
	}
	return record, nil
}

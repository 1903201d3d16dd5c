package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/database"
)

const (
	tokenLifetime        = 60 * 24 * time.Hour
	sessionCheckInterval = 2 * time.Second
)

var errInvalidToken = apierror.New(api.ErrorCodeUnauthorized, "token is missing, invalid, expired or revoked")

type tokenClaims struct {
	jwt.RegisteredClaims
	TokenVersion int `json:"ver"`
	// SessionID is shared by the token of a sign-in and all tokens that are refreshed from it.
	SessionID uuid.UUID `json:"sid"`
}

// Authenticate returns the user of a session token.
func (s *Service) Authenticate(ctx context.Context, token string) (api.User, error) {
	record, _, err := s.findSession(ctx, token)
	return record.User, err
}

// RefreshSession exchanges a valid token for one with a full lifetime.
func (s *Service) RefreshSession(ctx context.Context, token string) (api.Session, error) {
	record, sessionID, err := s.findSession(ctx, token)
	if err != nil {
		return api.Session{}, err
	}
	return s.signSession(record, sessionID)
}

// SignOut revokes every token of the session of token.
func (s *Service) SignOut(ctx context.Context, token string) error {
	claims, err := s.parseToken(token)
	if err != nil {
		return err
	}
	return s.options.DB.WithContext(ctx).
		Exec("INSERT INTO revoked_sessions (id, user_id) VALUES (?, ?) ON CONFLICT DO NOTHING", claims.SessionID, claims.Subject).Error
}

// WaitForSessionEnd returns when token is refused or ctx is done. A failed query is not a refusal.
func (s *Service) WaitForSessionEnd(ctx context.Context, token string) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(sessionCheckInterval):
		}
		_, err := s.Authenticate(ctx, token)
		if _, isRefused := errors.AsType[*apierror.Error](err); isRefused {
			return
		}
	}
}

// ParseUserID returns the user of a signed token without a query, and therefore also that of a revoked token.
func (s *Service) ParseUserID(token string) (string, error) {
	claims, err := s.parseToken(token)
	return claims.Subject, err
}

func (s *Service) signSession(record userRecord, sessionID uuid.UUID) (api.Session, error) {
	now := time.Now()
	claims := tokenClaims{TokenVersion: record.TokenVersion, SessionID: sessionID, RegisteredClaims: jwt.RegisteredClaims{
		Subject:   record.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.Secret)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: record.User}, nil
}

// parseToken returns the claims of an expired token together with an error that wraps jwt.ErrTokenExpired.
func (s *Service) parseToken(token string) (tokenClaims, error) {
	// A token of release 1.0 has no sid claim, and is a session of its own.
	claims := tokenClaims{SessionID: uuid.NewSHA1(uuid.Nil, []byte(token))}
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.options.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithStrictDecoding())
	if errors.Is(err, jwt.ErrTokenExpired) {
		return claims, fmt.Errorf("%w: %w", errInvalidToken, err)
	}
	if err != nil {
		return tokenClaims{}, errInvalidToken
	}
	return claims, nil
}

func (s *Service) findSession(ctx context.Context, token string) (record userRecord, sessionID uuid.UUID, err error) {
	claims, err := s.parseToken(token)
	if err == nil {
		err = s.options.DB.WithContext(ctx).Where("NOT EXISTS (SELECT FROM revoked_sessions WHERE id = ?)", claims.SessionID).
			Take(&record, "id = ? AND token_version = ?", claims.Subject, claims.TokenVersion).Error
	}
	if errors.Is(err, jwt.ErrTokenExpired) || errors.Is(err, gorm.ErrRecordNotFound) {
		err = s.findRefusalCause(ctx, claims.Subject)
	}
	return record, claims.SessionID, err
}

// findRefusalCause reports only a recorded deletion as one. A user can also be missing from a restored backup, and
// that user's phone then has the only copy of the data.
func (s *Service) findRefusalCause(ctx context.Context, userID string) error {
	var isDeleted bool
	err := s.options.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM deleted_users WHERE id = ?)", userID).Scan(&isDeleted).Error
	if err != nil {
		return fmt.Errorf("find deletion of user %s: %w", userID, err)
	}
	if isDeleted {
		return database.ErrUserDeleted
	}
	return errInvalidToken
}

package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/mail"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	// The retries end after about ten minutes, when the user no longer expects the email.
	maxResetMailRetryCount = 5
)

var errInvalidResetCode = apierror.New(api.ErrorCodeInvalidResetCode, "code is incorrect, expired or out of attempts")

// passwordReset is the code of one client. A client that lacks ResetID can neither replace it nor use its attempts.
type passwordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	ResetID      uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestPasswordReset queues the email with a reset code. Only the task looks the account up, so neither the
// response nor its duration depends on whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.PasswordResetRequest) error {
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	request.Email = email
	return s.options.Queue.Enqueue(ctx, sendResetCodeTask, request, asynq.MaxRetry(maxResetMailRetryCount))
}

// ConfirmPasswordReset sets a new password and revokes all earlier tokens and reset codes.
func (s *Service) ConfirmPasswordReset(ctx context.Context, confirmation api.PasswordResetConfirmation) (api.Session, error) {
	email, err := parseEmail(confirmation.Email)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword(confirmation.Password)
	if err != nil {
		return api.Session{}, err
	}
	reset, err := s.verifyResetCode(ctx, email, confirmation.ResetID, strings.TrimSpace(confirmation.Code))
	if err != nil {
		return api.Session{}, err
	}
	var record userRecord
	result := s.options.DB.WithContext(ctx).Raw(`
		WITH used AS (DELETE FROM password_resets WHERE user_id = ? RETURNING user_id, code_hash)
		UPDATE users SET password_hash = ?, token_version = token_version + 1
		FROM used WHERE users.id = used.user_id AND used.code_hash = ?
		RETURNING users.*`, reset.UserID, passwordHash, reset.CodeHash).Scan(&record)
	if result.Error != nil {
		return api.Session{}, fmt.Errorf("replace password: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Session{}, errInvalidResetCode
	}
	return s.signSession(record, uuid.New())
}

// verifyResetCode counts the attempt before it compares, so that concurrent attempts cannot exceed the limit.
func (s *Service) verifyResetCode(ctx context.Context, email string, resetID uuid.UUID, code string) (passwordReset, error) {
	var reset passwordReset
	err := s.options.DB.WithContext(ctx).Raw(`
		UPDATE password_resets SET attempt_count = attempt_count + 1
		WHERE user_id = (SELECT id FROM users WHERE email = ?) AND reset_id = ? AND attempt_count < ? AND expires_at > now()
		RETURNING *`, email, resetID, maxResetAttemptCount).Scan(&reset).Error
	if err != nil {
		return passwordReset{}, fmt.Errorf("count reset attempt: %w", err)
	}
	if !hmac.Equal(reset.CodeHash, s.hashResetCode(email, code)) {
		return passwordReset{}, errInvalidResetCode
	}
	return reset, nil
}

func (s *Service) sendResetCode(ctx context.Context, request api.PasswordResetRequest) error {
	var user api.User
	err := s.options.DB.WithContext(ctx).Take(&user, "email = ?", request.Email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find user by email: %w", err)
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	reset := passwordReset{
		UserID:    user.ID,
		ResetID:   request.ResetID,
		CodeHash:  s.hashResetCode(user.Email, code),
		ExpiresAt: time.Now().Add(resetCodeLifetime),
	}
	if err := s.options.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("store reset code: %w", err)
	}
	return s.options.MailSender.SendMessage(ctx, user.Email, mail.ComposePasswordReset(user.InterfaceLang, code, resetCodeLifetime))
}

// hashResetCode is keyed, because an unkeyed hash of six digits can be reversed by enumeration.
func (s *Service) hashResetCode(email, code string) []byte {
	hash := hmac.New(sha256.New, s.options.Secret)
	hash.Write([]byte("password-reset " + email + " " + code))
	return hash.Sum(nil)
}

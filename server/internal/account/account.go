// Package account manages users, their passwords and their session tokens.
package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/jobs"
	"dilo.app/server/internal/mail"
)

var (
	errEmailTaken         = apierror.New(api.ErrorCodeEmailTaken, "email already has an account")
	errInvalidCredentials = apierror.New(api.ErrorCodeInvalidCredentials, "email or password is incorrect")
)

type userRecord struct {
	api.User
	PasswordHash []byte
	TokenVersion int
}

func (userRecord) TableName() string { return "users" }

// Options holds the dependencies of a Service.
type Options struct {
	DB         *gorm.DB
	Queue      *jobs.Queue
	MailSender *mail.Sender
	// Secret signs tokens and reset codes.
	Secret     []byte
	BcryptCost int
}

// Service stores accounts, issues their session tokens and sends their emails.
type Service struct {
	options Options
	// placeholderHash is compared for an unknown email, so that sign-in takes as long as for a known one.
	placeholderHash []byte
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	placeholderHash, err := bcrypt.GenerateFromPassword(nil, options.BcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash with BCRYPT_COST %d: %w", options.BcryptCost, err)
	}
	return &Service{options: options, placeholderHash: placeholderHash}, nil
}

// SignUp creates an account whose preferences are defaults until onboarding replaces them.
func (s *Service) SignUp(ctx context.Context, credentials api.Credentials) (api.Session, error) {
	email, err := parseEmail(credentials.Email)
	if err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hashPassword(credentials.Password)
	if err != nil {
		return api.Session{}, err
	}
	record := userRecord{PasswordHash: passwordHash, User: api.User{
		ID:            uuid.New(),
		Email:         email,
		TargetLang:    api.TargetLanguageEs,
		NativeLang:    "en",
		InterfaceLang: api.TargetLanguageEn,
		Level:         api.LevelA1,
		Appearance:    api.AppearanceSystem,
	}}
	err = s.options.DB.WithContext(ctx).Create(&record).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.Session{}, errEmailTaken
	}
	if err != nil {
		return api.Session{}, fmt.Errorf("create user: %w", err)
	}
	return s.signSession(record, uuid.New())
}

// SignIn returns a new session. An unknown email and an incorrect password give the same error.
func (s *Service) SignIn(ctx context.Context, credentials api.Credentials) (api.Session, error) {
	email, err := parseEmail(credentials.Email)
	if err != nil {
		return api.Session{}, err
	}
	if err := checkMaxPasswordLength(credentials.Password); err != nil {
		return api.Session{}, err
	}
	record := userRecord{PasswordHash: s.placeholderHash}
	result := s.options.DB.WithContext(ctx).Find(&record, "email = ?", email)
	if result.Error != nil {
		return api.Session{}, fmt.Errorf("find user by email: %w", result.Error)
	}
	isMatch := bcrypt.CompareHashAndPassword(record.PasswordHash, []byte(credentials.Password)) == nil
	if !isMatch || result.RowsAffected == 0 {
		return api.Session{}, errInvalidCredentials
	}
	return s.signSession(record, uuid.New())
}

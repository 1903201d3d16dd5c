// Package audio synthesizes the speech of terms and translations once and keeps it in S3.
package audio

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/jobs"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/term"
)

const builtinKeyPrefix = "builtin/"

var errAudioUnavailable = apierror.New(api.ErrorCodeAudioUnavailable, "speech synthesis failed")

// Options holds the dependencies of a Service.
type Options struct {
	DB          *gorm.DB
	Catalog     *content.Catalog
	Synthesizer speech.Synthesizer
	Storage     StorageConfig
	Queue       *jobs.Queue
	Logger      *slog.Logger
}

// Service stores built-in text under keys that all users share, and other text under the keys of one user, which are
// deleted with the account.
type Service struct {
	options Options
	storage storage
	loads   singleflight.Group
}

// recording is the result of a load. storageError is set when wav was synthesized but S3 does not hold it.
type recording struct {
	wav          []byte
	storageError error
}

// NewService returns a Service. It makes no network request.
func NewService(options Options) *Service {
	return &Service{options: options, storage: newStorage(options.Storage)}
}

// GetAudio returns the spoken form of a term or translation as a WAV file.
// While S3 is down, it synthesizes on every request.
func (service *Service) GetAudio(ctx context.Context, userID uuid.UUID, lang language.Code, text string) ([]byte, error) {
	if strings.TrimSpace(text) == "" {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "text has only white space")
	}
	result, err := service.loadRecording(ctx, userID, lang, text)
	if result.storageError != nil {
		service.options.Logger.WarnContext(ctx, "audio was not stored", "error", result.storageError)
	}
	return result.wav, err
}

func (service *Service) loadRecording(ctx context.Context, userID uuid.UUID, lang language.Code, text string) (recording, error) {
	text = norm.NFC.String(strings.TrimSpace(text))
	keyPrefix := getUserKeyPrefix(userID)
	if service.options.Catalog.ContainsText(lang, text) {
		keyPrefix = builtinKeyPrefix
	}
	spokenText := term.ParseTerm(lang, text).SpokenText
	key := fmt.Sprintf("%s%s/%x.wav", keyPrefix, lang, sha256.Sum256([]byte(spokenText)))

	// Concurrent callers share one load, which therefore must outlive the caller that started it.
	ctx = context.WithoutCancel(ctx)
	result, err, _ := service.loads.Do(key, func() (any, error) {
		wav, storageError := service.storage.readObject(ctx, key)
		if storageError == nil {
			return recording{wav: wav}, nil
		}
		wav, err := service.options.Synthesizer.Synthesize(ctx, lang, spokenText)
		if err != nil {
			return recording{}, fmt.Errorf("%w: %w", errAudioUnavailable, err)
		}
		if errors.Is(storageError, errObjectNotFound) {
			storageError = service.storeAudio(ctx, userID, key, wav)
		}
		return recording{wav: wav, storageError: storageError}, nil
	})
	return result.(recording), err
}

// storeAudio repeats the deletion of the user's audio if the account was deleted during synthesis.
func (service *Service) storeAudio(ctx context.Context, userID uuid.UUID, key string, wav []byte) error {
	if err := service.storage.writeObject(ctx, key, wav); err != nil {
		return err
	}
	err := service.options.DB.WithContext(ctx).Take(&api.User{}, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errors.Join(fmt.Errorf("user %s was deleted", userID), service.deleteObjects(ctx, userID))
	}
	return err
}

func getUserKeyPrefix(userID uuid.UUID) string {
	return "users/" + userID.String() + "/"
}

// Package audio synthesizes the speech of terms and translations once and keeps it in S3.
package audio

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/singleflight"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/jobs"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/quota"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/term"
)

const (
	builtinKeyPrefix = "builtin/"
	// loadTimeout covers the storage requests and the synthesis of one text.
	loadTimeout = 8 * time.Second
	// maxSampleBytes holds 23 s at 22,050 Hz. The longest example takes about 14 s, but 200 digits take minutes.
	maxSampleBytes = 1 << 20
	// chunkHeaderBytes is the size of a RIFF chunk's four-letter ID and its length field.
	chunkHeaderBytes = 8
)

var (
	freeQuota       = quota.Quota{Resource: "audio_bytes", MaxAmount: 25 << 20}
	subscriberQuota = quota.Quota{Resource: freeQuota.Resource, MaxAmount: 1 << 30}

	errAudioUnavailable = apierror.New(api.ErrorCodeAudioUnavailable, "speech synthesis failed")
	errQuotaReached     = errors.New("audio quota of the user is reached")
)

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
// While S3 is down, and for text past the user's quota, it synthesizes on every request.
func (s *Service) GetAudio(ctx context.Context, userID uuid.UUID, lang language.Code, text string) ([]byte, error) {
	if sentence.NormalizeWhitespace(text) == "" {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "text has only white space and control characters")
	}
	result, err := s.loadRecording(ctx, userID, lang, text)
	if result.storageError != nil && !errors.Is(result.storageError, errQuotaReached) {
		s.options.Logger.WarnContext(ctx, "audio was not stored", "error", result.storageError)
	}
	return result.wav, err
}

func (s *Service) loadRecording(ctx context.Context, userID uuid.UUID, lang language.Code, text string) (recording, error) {
	text = norm.NFC.String(sentence.NormalizeWhitespace(text))
	keyPrefix := getUserKeyPrefix(userID)
	isBuiltin := s.options.Catalog.ContainsText(lang, text)
	if isBuiltin {
		keyPrefix = builtinKeyPrefix
	}
	spokenText := term.ParseTerm(lang, text).SpokenText
	key := fmt.Sprintf("%s%s/%x.wav", keyPrefix, lang, sha256.Sum256([]byte(spokenText)))

	// Concurrent callers share one load, which therefore must outlive the caller that started it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
	defer cancel()
	result, err, _ := s.loads.Do(key, func() (any, error) {
		wav, storageError := s.storage.readObject(ctx, key)
		if storageError == nil {
			return recording{wav: wav}, nil
		}
		wav, err := s.options.Synthesizer.Synthesize(ctx, lang, spokenText)
		if err != nil {
			return recording{}, fmt.Errorf("%w: %w", errAudioUnavailable, err)
		}
		wav = truncateWAV(wav)
		if isMissing := errors.Is(storageError, errObjectNotFound); isMissing && isBuiltin {
			storageError = s.storage.writeObject(ctx, key, wav)
		} else if isMissing {
			storageError = s.storeUserAudio(ctx, userID, key, wav)
		}
		return recording{wav: wav, storageError: storageError}, nil
	})
	return result.(recording), err
}

// truncateWAV cuts the samples of wav to maxSampleBytes, and corrects the lengths of the RIFF and data chunks.
func truncateWAV(wav []byte) []byte {
	dataOffset := bytes.Index(wav, []byte("data"))
	maxFileBytes := dataOffset + chunkHeaderBytes + maxSampleBytes
	if len(wav) <= maxFileBytes {
		return wav
	}
	wav = bytes.Clone(wav[:maxFileBytes])
	binary.LittleEndian.PutUint32(wav[len("RIFF"):], uint32(maxFileBytes-chunkHeaderBytes))
	binary.LittleEndian.PutUint32(wav[dataOffset+len("data"):], maxSampleBytes)
	return wav
}

// storeUserAudio repeats the deletion of the user's audio if the account was deleted during synthesis.
func (s *Service) storeUserAudio(ctx context.Context, userID uuid.UUID, key string, wav []byte) error {
	db := s.options.DB.WithContext(ctx)
	userQuota, err := s.selectQuota(ctx, userID)
	if err != nil {
		return err
	}
	usage, err := quota.LoadUsage(db, userID)
	if err != nil {
		return err
	}
	if usage.HasReached(userQuota) {
		return errQuotaReached
	}
	if err := s.storage.writeObject(ctx, key, wav); err != nil {
		return err
	}
	usage.AddAmount(userQuota, len(wav))
	err = usage.Save(db)
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return errors.Join(fmt.Errorf("user %s was deleted", userID), s.deleteObjects(ctx, userID))
	}
	return err
}

func (s *Service) selectQuota(ctx context.Context, userID uuid.UUID) (quota.Quota, error) {
	hasSubscription, err := billing.HasSubscription(ctx, s.options.DB, userID)
	if hasSubscription {
		return subscriberQuota, err
	}
	return freeQuota, err
}

func getUserKeyPrefix(userID uuid.UUID) string {
	return "users/" + userID.String() + "/"
}

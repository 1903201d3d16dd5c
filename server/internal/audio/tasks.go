package audio

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"dilo.app/server/api"
	"dilo.app/server/internal/jobs"
	"dilo.app/server/internal/language"
)

const (
	prepareWordsTask = "audio:prepare-words"
	deleteAudioTask  = "audio:delete-user-audio"

	maxPreparationRetryCount = 5
)

type preparationPayload struct {
	UserID  uuid.UUID
	WordIDs []uuid.UUID
}

type localizedText struct {
	Lang language.Code
	Text string
}

// RegisterTasks makes worker prepare and delete audio.
func (s *Service) RegisterTasks(worker *jobs.Worker) {
	jobs.RegisterHandler(worker, prepareWordsTask, s.prepareWords)
	jobs.RegisterHandler(worker, deleteAudioTask, s.deleteObjects)
}

// QueuePreparation queues the synthesis of each word's term and translation. A failure is only logged, because
// GetAudio synthesizes whatever is missing.
func (s *Service) QueuePreparation(ctx context.Context, userID uuid.UUID, words []api.Word) {
	payload := preparationPayload{UserID: userID}
	for _, word := range words {
		if word.DeletedAt == nil {
			payload.WordIDs = append(payload.WordIDs, word.ID)
		}
	}
	if len(payload.WordIDs) == 0 {
		return
	}
	err := s.options.Queue.Enqueue(ctx, prepareWordsTask, payload, asynq.Queue(jobs.BulkQueue), asynq.MaxRetry(maxPreparationRetryCount))
	if err != nil {
		s.options.Logger.WarnContext(ctx, "audio preparation was not queued", "error", err)
	}
}

// DeleteUserAudio removes the audio of a deleted account. While S3 is down, it leaves the removal to a task.
func (s *Service) DeleteUserAudio(ctx context.Context, userID uuid.UUID) {
	storageError := s.deleteObjects(ctx, userID)
	if storageError == nil {
		return
	}
	if err := s.options.Queue.Enqueue(ctx, deleteAudioTask, userID); err != nil {
		s.options.Logger.ErrorContext(ctx, "audio of a deleted user remains in storage",
			"keyPrefix", getUserKeyPrefix(userID), "error", errors.Join(storageError, err))
	}
}

func (s *Service) deleteObjects(ctx context.Context, userID uuid.UUID) error {
	return s.storage.deleteObjects(ctx, getUserKeyPrefix(userID))
}

// prepareWords stops at a storage error or the quota. It continues after a synthesis error, since the synthesizer may
// lack only the user's native language.
func (s *Service) prepareWords(ctx context.Context, payload preparationPayload) error {
	texts, err := s.listWordTexts(ctx, payload)
	if err != nil {
		return err
	}
	var synthesisError error
	for _, text := range texts {
		result, err := s.loadRecording(ctx, payload.UserID, text.Lang, text.Text)
		if err != nil {
			synthesisError = errors.Join(err, asynq.SkipRetry)
		}
		if errors.Is(result.storageError, errQuotaReached) {
			break
		}
		if err := errors.Join(result.storageError, ctx.Err()); err != nil {
			return err
		}
	}
	return synthesisError
}

// listWordTexts reads the stored words, which leaves out rejected rows and edits that lost.
func (s *Service) listWordTexts(ctx context.Context, payload preparationPayload) ([]localizedText, error) {
	var texts []localizedText
	err := s.options.DB.WithContext(ctx).Raw(`
		SELECT DISTINCT texts.lang, texts.text
		FROM words
		JOIN collections ON collections.id = words.collection_id
		JOIN users ON users.id = words.user_id,
		LATERAL (VALUES (collections.lang, words.term), (users.native_lang, words.translation)) AS texts (lang, text)
		WHERE words.user_id = ? AND words.id IN ? AND words.deleted_at IS NULL AND collections.deleted_at IS NULL`,
		payload.UserID, payload.WordIDs).Scan(&texts).Error
	if err != nil {
		return nil, fmt.Errorf("list texts of %d words: %w", len(payload.WordIDs), err)
	}
	return texts, nil
}

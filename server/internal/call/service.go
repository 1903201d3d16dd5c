package call

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/account"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/capacity"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/speech"
	"dilo.app/server/internal/tutor"
)

// pageSize is small because each call carries its transcript.
const pageSize = 50

// ErrFinished means that the call has the status ended or failed, or was deleted with its account.
var ErrFinished = apierror.New(api.ErrorCodeCallFinished, "call is finished")

var errNotFound = apierror.New(api.ErrorCodeNotFound, "call does not exist")

// Options holds the dependencies of a Service.
type Options struct {
	DB               *gorm.DB
	Accounts         *account.Service
	Catalog          *content.Catalog
	Tutor            *tutor.Builtin
	Help             *help.Provider
	Recognizer       speech.Recognizer
	Capacity         *capacity.Limiter
	TutorSession     TutorSession
	Logger           *slog.Logger
	HasLanguageModel bool
}

// Service creates, streams, ends and lists calls. All state that instances share is in DB.
// Run must be running while streams are served.
type Service struct {
	options Options
	streams streamRegistry
}

// NewService returns a Service with no open streams.
func NewService(options Options) *Service {
	return &Service{options: options}
}

// GetCall returns a call of userID with its summary and transcript.
func (s *Service) GetCall(ctx context.Context, userID, callID uuid.UUID) (api.Call, error) {
	row, err := findCall(s.options.DB.WithContext(ctx).Scopes(preloadContent), userID, callID)
	return row.toAPI(), err
}

// ListCalls returns the calls of userID that finished after cursor.
func (s *Service) ListCalls(ctx context.Context, userID uuid.UUID, cursor *api.Cursor) (api.CallPage, error) {
	db := s.options.DB.WithContext(ctx)
	page, err := database.FindChangePage(db, userID, cursor, pageSize, "calls")
	if err != nil {
		return api.CallPage{}, err
	}
	var rows []callRow
	if err := db.Scopes(page.FilterRows, preloadContent).Find(&rows).Error; err != nil {
		return api.CallPage{}, fmt.Errorf("list calls: %w", err)
	}
	calls := make([]api.Call, len(rows))
	for index, row := range rows {
		calls[index] = row.toAPI()
	}
	return api.CallPage{Calls: calls, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: page.ServerTime}, nil
}

func findCall(db *gorm.DB, userID, callID uuid.UUID) (callRow, error) {
	var row callRow
	err := db.Take(&row, "id = ? AND user_id = ?", callID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return callRow{}, errNotFound
	}
	if err != nil {
		return callRow{}, fmt.Errorf("find call %s: %w", callID, err)
	}
	return row, nil
}

func preloadContent(db *gorm.DB) *gorm.DB {
	return db.
		Preload("Turns", func(turns *gorm.DB) *gorm.DB { return turns.Order("sequence_number") }).
		Preload("UsedWords", func(usedWords *gorm.DB) *gorm.DB { return usedWords.Order("used_at") })
}

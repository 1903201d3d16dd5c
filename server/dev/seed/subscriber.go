package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/language"
)

const historyDayCount = 31

var enrolledThemes = []string{"cafe", "airport", "doctor"}

// subscriber writes the data of one test login.
type subscriber struct {
	profile
	server *app.App
	userID uuid.UUID
	now    time.Time
}

func seedSubscriber(ctx context.Context, server *app.App, userID uuid.UUID, profilePath string) error {
	profile, err := loadProfile(profilePath)
	if err != nil {
		return err
	}
	user := subscriber{profile: profile, server: server, userID: userID, now: database.Now()}
	for _, runStep := range []func(context.Context) error{
		user.savePurchase, user.saveEnrollments, user.saveOwnWords, user.saveReviews, user.saveCalls, user.completeOnboarding,
	} {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}

func (s subscriber) savePurchase(ctx context.Context) error {
	return s.server.Billing.SubmitPurchase(ctx, s.userID, api.StoreDev, string(api.EntitlementStatusActive))
}

func (s subscriber) saveEnrollments(ctx context.Context) error {
	var enrollments []api.Enrollment
	for _, theme := range enrolledThemes {
		enrollments = append(enrollments, api.Enrollment{
			CollectionID: s.listThemeWords(theme)[0].CollectionID, IsEnrolled: true, UpdatedAt: s.getPastTime(historyDayCount),
		})
	}
	result, err := s.server.Vocabulary.SaveEnrollments(ctx, s.userID, enrollments)
	return checkSaveResult(result.RejectedRows, err)
}

func (s subscriber) saveOwnWords(ctx context.Context) error {
	createdAt := s.getPastTime(historyDayCount)
	collection := api.Collection{ID: uuid.New(), Lang: s.TargetLang, Title: s.CollectionTitle, Theme: "custom", UpdatedAt: createdAt}
	if _, err := s.server.Vocabulary.SaveCollections(ctx, s.userID, []api.Collection{collection}); err != nil {
		return err
	}
	var words []api.Word
	for _, word := range s.OwnWords {
		words = append(words, api.Word{
			ID: s.getOwnWordID(word), CollectionID: collection.ID, Term: word.Term, Translation: word.Translation,
			Example: word.Example, Source: api.WordSourceManual, CreatedAt: createdAt, UpdatedAt: createdAt,
		})
	}
	result, err := s.server.Vocabulary.SaveWords(ctx, s.userID, words)
	return checkSaveResult(result.RejectedRows, err)
}

func (s subscriber) completeOnboarding(ctx context.Context) error {
	_, err := s.server.Accounts.UpdateUser(ctx, s.userID, api.UserPatch{
		TargetLang:    &s.TargetLang,
		NativeLang:    new(string(s.NativeLang)),
		InterfaceLang: &s.NativeLang,
		Level:         &s.Level,
		IsOnboarded:   new(true),
	})
	return err
}

func (s subscriber) syncReviews(ctx context.Context, batch api.ReviewBatch) error {
	page, err := s.server.Reviews.SyncReviews(ctx, s.userID, batch)
	return checkSaveResult(page.RejectedRows, err)
}

func (s subscriber) listThemeWords(theme string) []content.Word {
	return s.server.Catalog.ListThemeWords(language.Code(s.TargetLang), theme)
}

func (s subscriber) getOwnWordID(word api.NewWord) uuid.UUID {
	return uuid.NewSHA1(s.userID, []byte(word.Term))
}

func (s subscriber) getPastTime(daysAgo int) time.Time {
	return s.now.AddDate(0, 0, -daysAgo)
}

// getPastDate uses this machine's time zone, which a developer's phone and browser share.
func (s subscriber) getPastDate(daysAgo int) api.LocalDate {
	year, month, day := s.now.Local().Date()
	return api.LocalDate{Time: time.Date(year, month, day-daysAgo, 0, 0, 0, 0, time.UTC)}
}

func checkSaveResult(rejectedRows []api.RejectedRow, err error) error {
	if len(rejectedRows) > 0 {
		return fmt.Errorf("rows were rejected: %v", rejectedRows)
	}
	return err
}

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

func (user subscriber) savePurchase(ctx context.Context) error {
	return user.server.Billing.SubmitPurchase(ctx, user.userID, api.StoreDev, string(api.EntitlementStatusActive))
}

func (user subscriber) saveEnrollments(ctx context.Context) error {
	var enrollments []api.Enrollment
	for _, theme := range enrolledThemes {
		enrollments = append(enrollments, api.Enrollment{
			CollectionID: user.listThemeWords(theme)[0].CollectionID, IsEnrolled: true, UpdatedAt: user.getPastTime(historyDayCount),
		})
	}
	result, err := user.server.Vocabulary.SaveEnrollments(ctx, user.userID, enrollments)
	return checkSaveResult(result.RejectedRows, err)
}

func (user subscriber) saveOwnWords(ctx context.Context) error {
	createdAt := user.getPastTime(historyDayCount)
	collection := api.Collection{ID: uuid.New(), Lang: user.TargetLang, Title: user.CollectionTitle, Theme: "custom", UpdatedAt: createdAt}
	if _, err := user.server.Vocabulary.SaveCollections(ctx, user.userID, []api.Collection{collection}); err != nil {
		return err
	}
	var words []api.Word
	for _, word := range user.OwnWords {
		words = append(words, api.Word{
			ID: user.getOwnWordID(word), CollectionID: collection.ID, Term: word.Term, Translation: word.Translation,
			Example: word.Example, Source: api.WordSourceManual, CreatedAt: createdAt, UpdatedAt: createdAt,
		})
	}
	result, err := user.server.Vocabulary.SaveWords(ctx, user.userID, words)
	return checkSaveResult(result.RejectedRows, err)
}

func (user subscriber) completeOnboarding(ctx context.Context) error {
	_, err := user.server.Accounts.UpdateUser(ctx, user.userID, api.UserPatch{
		TargetLang:    &user.TargetLang,
		NativeLang:    new(string(user.NativeLang)),
		InterfaceLang: &user.NativeLang,
		Level:         &user.Level,
		IsOnboarded:   new(true),
	})
	return err
}

func (user subscriber) syncReviews(ctx context.Context, batch api.ReviewBatch) error {
	page, err := user.server.Reviews.SyncReviews(ctx, user.userID, batch)
	return checkSaveResult(page.RejectedRows, err)
}

func (user subscriber) listThemeWords(theme string) []content.Word {
	return user.server.Catalog.ListThemeWords(language.Code(user.TargetLang), theme)
}

func (user subscriber) getOwnWordID(word api.NewWord) uuid.UUID {
	return uuid.NewSHA1(user.userID, []byte(word.Term))
}

func (user subscriber) getPastTime(daysAgo int) time.Time {
	return user.now.AddDate(0, 0, -daysAgo)
}

// getPastDate uses this machine's time zone, which a developer's phone and browser share.
func (user subscriber) getPastDate(daysAgo int) api.LocalDate {
	year, month, day := user.now.Local().Date()
	return api.LocalDate{Time: time.Date(year, month, day-daysAgo, 0, 0, 0, 0, time.UTC)}
}

func checkSaveResult(rejectedRows []api.RejectedRow, err error) error {
	if len(rejectedRows) > 0 {
		return fmt.Errorf("rows were rejected: %v", rejectedRows)
	}
	return err
}

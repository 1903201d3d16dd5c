// Package seed creates the test logins of the dev server. Their data is model-written.
package seed

import (
	"context"
	"fmt"

	"dilo.app/server/api"
	"dilo.app/server/internal/app"
)

// Password is the password of every test login.
const Password = "dilo-password"

// Login is a test account.
type Login struct {
	Email       string
	Description string
	// profilePath is empty for an account without data.
	profilePath string
}

// Logins lists the test accounts.
var Logins = []Login{
	{"spanish@dilo.test", "subscriber learning Spanish at A2", "profiles/spanish.yaml"},
	{"english@dilo.test", "subscriber learning English at B1", "profiles/english.yaml"},
	{"new@dilo.test", "non-subscriber before onboarding", ""},
}

// CreateLogins creates each login that does not exist, and leaves the others unchanged.
func CreateLogins(ctx context.Context, server *app.App) error {
	for _, login := range Logins {
		if err := createLogin(ctx, server, login); err != nil {
			return fmt.Errorf("seed %s: %w", login.Email, err)
		}
	}
	return nil
}

func createLogin(ctx context.Context, server *app.App, login Login) error {
	var user api.User
	result := server.DB.WithContext(ctx).Find(&user, "email = ?", login.Email)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected > 0 {
		// A subscriber is marked as onboarded last, so one without the mark is from an interrupted run.
		if user.IsOnboarded || login.profilePath == "" {
			return nil
		}
		if err := server.Accounts.DeleteUser(ctx, user.ID); err != nil {
			return err
		}
	}
	session, err := server.Accounts.SignUp(ctx, api.Credentials{Email: login.Email, Password: Password})
	if err != nil || login.profilePath == "" {
		return err
	}
	return seedSubscriber(ctx, server, session.User.ID, login.profilePath)
}

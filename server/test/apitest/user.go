package apitest

import (
	"net/http"

	"github.com/google/uuid"

	"dilo.app/server/api"
)

// Password is the password of every user from CreateUser.
const Password = "test-password"

// User is an account with a Client that sends its token.
type User struct {
	*Client
	api.User
}

// CreateUser signs up a non-subscriber with the default preferences: Spanish at A1, with English as native language.
func (s *Server) CreateUser() User {
	s.t.Helper()
	credentials := api.Credentials{Email: uuid.NewString() + "@dilo.test", Password: Password}
	session := Decode[api.Session](s.Post("/auth/sign-up", credentials), http.StatusCreated)
	return User{Client: s.WithToken(session.Token), User: session.User}
}

// CreateSubscriber signs up a user with an active subscription.
func (s *Server) CreateSubscriber() User {
	s.t.Helper()
	user := s.CreateUser()
	user.SetSubscriptionStatus(api.EntitlementStatusActive)
	return user
}

// SetSubscriptionStatus submits a receipt of the dev store.
func (u User) SetSubscriptionStatus(status api.EntitlementStatus) {
	u.t.Helper()
	u.Post("/entitlement/purchases", api.Purchase{Store: api.StoreDev, Receipt: string(status)}).RequireStatus(http.StatusOK)
}

// SignIn returns an existing user with a new token.
func (s *Server) SignIn(email, password string) User {
	s.t.Helper()
	session := Decode[api.Session](s.Post("/auth/sign-in", api.Credentials{Email: email, Password: password}), http.StatusOK)
	return User{Client: s.WithToken(session.Token), User: session.User}
}

// Package playstore serves the subscription methods of the Play Developer API, and its token endpoint, on loopback.
package playstore

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/billing"
)

const (
	packageName   = "app.dilo.test"
	purchasesPath = "/androidpublisher/v3/applications/" + packageName + "/purchases"
)

// Subscription is the API's SubscriptionPurchaseV2.
type Subscription struct {
	SubscriptionState    string     `json:"subscriptionState"`
	AcknowledgementState string     `json:"acknowledgementState"`
	LinkedPurchaseToken  string     `json:"linkedPurchaseToken,omitempty"`
	TestPurchase         *struct{}  `json:"testPurchase,omitempty"`
	LineItems            []LineItem `json:"lineItems"`

	ExternalAccountIdentifiers map[string]string `json:"externalAccountIdentifiers,omitempty"`
}

// LineItem is the API's SubscriptionPurchaseLineItem.
type LineItem struct {
	ProductID  string              `json:"productId"`
	ExpiryTime time.Time           `json:"expiryTime,omitzero"`
	OfferPhase map[string]struct{} `json:"offerPhase,omitempty"`
}

// NewSubscription returns an active, unacknowledged monthly subscription. offerPhase is "freeTrial" or "basePrice".
func NewSubscription(offerPhase string, expiresAt time.Time) Subscription {
	return Subscription{
		SubscriptionState:    "SUBSCRIPTION_STATE_ACTIVE",
		AcknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
		LineItems: []LineItem{
			{ProductID: billing.MonthlyProductID, ExpiryTime: expiresAt, OfferPhase: map[string]struct{}{offerPhase: {}}},
		},
	}
}

// Server is a running stand-in.
type Server struct {
	*httptest.Server
	// Config directs both token and API requests to this server.
	Config billing.Config

	t                    testing.TB
	mutex                sync.Mutex
	subscriptions        map[string]Subscription
	errorStatusByMethod  map[string]int
	acknowledgementCount int
}

// StartServer starts a server that has no subscriptions and stops at the end of the test.
func StartServer(t testing.TB) *Server {
	mux := http.NewServeMux()
	server := &Server{
		Server:              httptest.NewServer(mux),
		t:                   t,
		subscriptions:       map[string]Subscription{},
		errorStatusByMethod: map[string]int{},
	}
	t.Cleanup(server.Close)
	account := newServiceAccount(t, server.URL+"/token")
	server.Config = billing.Config{
		GooglePlayKeyFile:     account.writeKeyFile(),
		GooglePlayPackageName: packageName,
		GooglePlayAPIURL:      server.URL,
	}
	mux.HandleFunc("POST /token", account.issueAccessToken)
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", server.wrapHandler(server.getSubscription))
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/{productID}/tokens/{token}", server.wrapHandler(server.acknowledgeSubscription))
	return server
}

// SetSubscription sets the subscription of purchaseToken.
func (s *Server) SetSubscription(purchaseToken string, subscription Subscription) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.subscriptions[purchaseToken] = subscription
}

// SetErrorStatus makes API requests with httpMethod fail with status. Status 0 ends the failure.
func (s *Server) SetErrorStatus(httpMethod string, status int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.errorStatusByMethod[httpMethod] = status
}

// CountAcknowledgements returns the number of successful acknowledge requests.
func (s *Server) CountAcknowledgements() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.acknowledgementCount
}

// wrapHandler checks the access token and the error status, and holds the mutex while handler runs.
func (s *Server) wrapHandler(handler http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		switch errorStatus := s.errorStatusByMethod[request.Method]; {
		case request.Header.Get("Authorization") != "Bearer "+accessToken:
			writer.WriteHeader(http.StatusUnauthorized)
		case errorStatus != 0:
			writer.WriteHeader(errorStatus)
		default:
			handler(writer, request)
		}
	}
}

func (s *Server) getSubscription(writer http.ResponseWriter, request *http.Request) {
	subscription, exists := s.subscriptions[request.PathValue("token")]
	if !exists {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	assert.NoError(s.t, json.NewEncoder(writer).Encode(subscription))
}

func (s *Server) acknowledgeSubscription(writer http.ResponseWriter, request *http.Request) {
	purchaseToken, hasVerb := strings.CutSuffix(request.PathValue("token"), ":acknowledge")
	subscription, exists := s.subscriptions[purchaseToken]
	if !hasVerb || !exists {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	subscription.AcknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	s.subscriptions[purchaseToken] = subscription
	s.acknowledgementCount++
	writer.WriteHeader(http.StatusNoContent)
}

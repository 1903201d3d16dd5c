package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
)

const (
	playScope = "https://www.googleapis.com/auth/androidpublisher"
	// playRequestTimeout is shorter than the app's request timeout of 10 s.
	playRequestTimeout = 8 * time.Second
)

// playSubscription holds the fields of the API's SubscriptionPurchaseV2.
type playSubscription struct {
	SubscriptionState    string         `json:"subscriptionState"`
	AcknowledgementState string         `json:"acknowledgementState"`
	LinkedPurchaseToken  string         `json:"linkedPurchaseToken"`
	TestPurchase         *struct{}      `json:"testPurchase"`
	LineItems            []playLineItem `json:"lineItems"`

	ExternalAccountIdentifiers struct {
		ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
}

type playLineItem struct {
	ProductID  string    `json:"productId"`
	ExpiryTime time.Time `json:"expiryTime"`
	OfferPhase struct {
		FreeTrial *struct{} `json:"freeTrial"`
	} `json:"offerPhase"`
}

// grantsAccess reports whether access lasts until expiryTime. CANCELED only means that renewal is off.
func (s playSubscription) grantsAccess() bool {
	return s.SubscriptionState == "SUBSCRIPTION_STATE_ACTIVE" ||
		s.SubscriptionState == "SUBSCRIPTION_STATE_IN_GRACE_PERIOD" ||
		s.SubscriptionState == "SUBSCRIPTION_STATE_CANCELED"
}

// isUnpaid reports whether the first payment is pending or was abandoned.
func (s playSubscription) isUnpaid() bool {
	return s.SubscriptionState == "SUBSCRIPTION_STATE_PENDING" ||
		s.SubscriptionState == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"
}

// playClient calls the Play Developer API for one package, so another app's token is not found.
type playClient struct {
	httpClient   *http.Client
	purchasesURL string
}

func newPlayClient(config Config) (playClient, error) {
	key, err := os.ReadFile(config.GooglePlayKeyFile)
	if err != nil {
		return playClient{}, err
	}
	serviceAccount, err := google.JWTConfigFromJSON(key, playScope)
	if err != nil {
		return playClient{}, err
	}
	// oauth2 applies this client's timeout to both token and API requests.
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: playRequestTimeout})
	return playClient{
		httpClient:   serviceAccount.Client(ctx),
		purchasesURL: config.GooglePlayAPIURL + "/androidpublisher/v3/applications/" + config.GooglePlayPackageName + "/purchases",
	}, nil
}

func (c playClient) getSubscription(ctx context.Context, purchaseToken string) (playSubscription, error) {
	response, err := c.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+purchaseToken, nil)
	if err != nil {
		return playSubscription{}, err
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		var subscription playSubscription
		if err := json.NewDecoder(response.Body).Decode(&subscription); err != nil {
			return playSubscription{}, fmt.Errorf("%w: decode subscriptionsv2.get response: %w", ErrStoreUnavailable, err)
		}
		return subscription, nil
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return playSubscription{}, fmt.Errorf("%w: subscriptionsv2.get returned %s", ErrInvalidReceipt, response.Status)
	default:
		return playSubscription{}, fmt.Errorf("%w: subscriptionsv2.get returned %s", ErrStoreUnavailable, response.Status)
	}
}

func (c playClient) acknowledgeSubscription(ctx context.Context, productID, purchaseToken string) error {
	path := "/subscriptions/" + productID + "/tokens/" + purchaseToken + ":acknowledge"
	response, err := c.sendRequest(ctx, http.MethodPost, path, strings.NewReader("{}"))
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%w: subscriptions.acknowledge returned %s", ErrStoreUnavailable, response.Status)
	}
	return nil
}

func (c playClient) sendRequest(ctx context.Context, method, path string, body io.Reader) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.purchasesURL+path, body)
	if err != nil {
		return nil, wrapRequestError(err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, wrapRequestError(err)
	}
	return response, nil
}

// wrapRequestError omits the request URL, which contains the purchase token.
func wrapRequestError(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	return fmt.Errorf("%w: request to Google Play: %w", ErrStoreUnavailable, err)
}

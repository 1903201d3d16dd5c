package playstore

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const accessToken = "test-access-token"

// All tests share one key, because generating an RSA key is slow.
var getPrivateKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

type serviceAccount struct {
	t          testing.TB
	privateKey *rsa.PrivateKey
	tokenURL   string
}

func newServiceAccount(t testing.TB, tokenURL string) serviceAccount {
	privateKey, err := getPrivateKey()
	require.NoError(t, err)
	return serviceAccount{t: t, privateKey: privateKey, tokenURL: tokenURL}
}

func (a serviceAccount) writeKeyFile() (path string) {
	der, err := x509.MarshalPKCS8PrivateKey(a.privateKey)
	require.NoError(a.t, err)
	content, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"client_email": "billing@dilo.test",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})),
		"token_uri":    a.tokenURL,
	})
	require.NoError(a.t, err)
	path = filepath.Join(a.t.TempDir(), "service-account.json")
	require.NoError(a.t, os.WriteFile(path, content, 0o600))
	return path
}

// issueAccessToken implements the JWT bearer grant of RFC 7523.
func (a serviceAccount) issueAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	getPublicKey := func(*jwt.Token) (any, error) { return &a.privateKey.PublicKey, nil }
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, getPublicKey, jwt.WithAudience(a.tokenURL))
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	token := map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600}
	assert.NoError(a.t, json.NewEncoder(writer).Encode(token))
}

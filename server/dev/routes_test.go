package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func sendFromOrigin(method, url, origin string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, url, nil)
	request.Header.Set("Origin", origin)
	response := httptest.NewRecorder()
	addDevRoutes(http.NotFoundHandler(), defaultPreviewPort, false).ServeHTTP(response, request)
	return response
}

func TestPreviewMaySendToken(t *testing.T) {
	for _, hostName := range []string{"localhost", "laptop.test"} {
		origin := "http://" + hostName + ":8081"

		response := sendFromOrigin(http.MethodOptions, "http://"+hostName+":8080/me", origin)

		assert.Equal(t, origin, response.Header().Get("Access-Control-Allow-Origin"))
		assert.Contains(t, response.Header().Get("Access-Control-Allow-Headers"), "Authorization")
	}
}

func TestForeignOriginCannotSignIn(t *testing.T) {
	for _, origin := range []string{"https://foreign.test", "http://foreign.test:8081", "http://localhost:3000", "null"} {
		response := sendFromOrigin(http.MethodPost, "http://localhost:8080/auth/sign-in", origin)

		assert.Equal(t, http.StatusForbidden, response.Code, origin)
	}
}

func TestStatusReportsScriptedSpeech(t *testing.T) {
	response := httptest.NewRecorder()

	addDevRoutes(http.NotFoundHandler(), defaultPreviewPort, true).ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/dev/status", nil))

	assert.JSONEq(t, `{"isSpeechScripted": true}`, response.Body.String())
}

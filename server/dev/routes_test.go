package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPreviewMaySendTokenFromAnotherOrigin(t *testing.T) {
	request := httptest.NewRequest(http.MethodOptions, "/me", nil)
	request.Header.Set("Origin", "http://localhost:8081")
	response := httptest.NewRecorder()

	addDevRoutes(http.NotFoundHandler(), false).ServeHTTP(response, request)

	assert.Equal(t, "*", response.Header().Get("Access-Control-Allow-Origin"))
	assert.Contains(t, response.Header().Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestStatusReportsScriptedSpeech(t *testing.T) {
	response := httptest.NewRecorder()

	addDevRoutes(http.NotFoundHandler(), true).ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/dev/status", nil))

	assert.JSONEq(t, `{"isSpeechScripted": true}`, response.Body.String())
}

package test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dilo.app/server/internal/app"
	"dilo.app/server/test/apitest"
)

func TestLegalPagesArePublicAndNameContact(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(options *app.Options) { options.Config.ContactEmail = "help@example.com" })

	for path, expectedTitle := range map[string]string{
		"/privacy":                "Privacy policy",
		"/terms":                  "Terms of use",
		"/delete-account":         "Delete your Dilo account",
		"/privacy?lang=es":        "Política de privacidad",
		"/terms?lang=es":          "Condiciones de uso",
		"/delete-account?lang=es": "Elimina tu cuenta de Dilo",
	} {
		response := server.Get(path)

		response.RequireStatus(http.StatusOK)
		assert.Equal(t, "text/html", response.Header.Get("Content-Type"))
		assert.Contains(t, string(response.Body), "<h1>"+expectedTitle+"</h1>")
		assert.Contains(t, string(response.Body), `href="mailto:help@example.com"`)
	}
}

func TestLegalPageLanguageFollowsQueryThenBrowser(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, testCase := range []struct{ query, acceptLanguage, expectedLang string }{
		{"", "es-MX,es;q=0.9,en;q=0.8", "es"},
		{"", "ja", "en"},
		{"?lang=en", "es", "en"},
		{"?lang=malformed!", "es", "es"},
	} {
		request := server.NewRequest(http.MethodGet, "/terms"+testCase.query, nil)
		request.Header.Set("Accept-Language", testCase.acceptLanguage)

		assert.Contains(t, string(server.Do(request).Body), `<html lang="`+testCase.expectedLang+`">`, "%+v", testCase)
	}
}

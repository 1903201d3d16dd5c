// Package legal renders the public pages that the stores require. The app imports the same text from data/.
package legal

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"html/template"
	"io"

	"golang.org/x/text/language"
)

// Document is a key of the files in data/.
type Document string

// The documents that have a page.
const (
	Privacy         Document = "privacy"
	Terms           Document = "terms"
	AccountDeletion Document = "accountDeletion"
)

//go:embed page.html.tmpl data/*.json
var files embed.FS

var (
	pageTemplate = template.Must(template.ParseFS(files, "page.html.tmpl")).Option("missingkey=error")
	// The first language is the default.
	pageLanguages   = []language.Tag{language.English, language.Spanish}
	languageMatcher = language.NewMatcher(pageLanguages)
)

// RenderPage returns document as HTML, in the first of languagePreferences that has a translation.
// Each preference has the syntax of an Accept-Language header.
func RenderPage(document Document, contactEmail string, languagePreferences ...string) (io.Reader, error) {
	_, languageIndex := language.MatchStrings(languageMatcher, languagePreferences...)
	lang := pageLanguages[languageIndex].String()
	content, err := files.ReadFile("data/" + lang + ".json")
	if err != nil {
		return nil, err
	}
	var text map[string]any
	if err := json.Unmarshal(content, &text); err != nil {
		return nil, fmt.Errorf("decode %s.json: %w", lang, err)
	}
	var page bytes.Buffer
	err = pageTemplate.Execute(&page, map[string]any{
		"lang": lang, "text": text, "document": text[string(document)], "contactEmail": contactEmail,
	})
	return &page, err
}

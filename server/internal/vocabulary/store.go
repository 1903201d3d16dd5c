// Package vocabulary stores each user's own collections and words, and their enrollments in built-in collections.
package vocabulary

import (
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"dilo.app/server/internal/content"
)

// Store reads and writes the vocabulary of one user per call.
type Store struct {
	db      *gorm.DB
	catalog *content.Catalog
}

// NewStore returns a Store.
func NewStore(db *gorm.DB, catalog *content.Catalog) *Store {
	return &Store{db: db, catalog: catalog}
}

func isValidRequiredText(text string, maxLength int) bool {
	return strings.TrimSpace(text) != "" && isValidOptionalText(&text, maxLength)
}

// isValidOptionalText refuses NUL, which PostgreSQL cannot store.
func isValidOptionalText(text *string, maxLength int) bool {
	return text == nil || (utf8.RuneCountInString(*text) <= maxLength && !strings.ContainsRune(*text, 0))
}

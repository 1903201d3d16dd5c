// Package content provides the built-in themed collections, which all users share.
package content

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"sync"

	"github.com/google/uuid"

	"dilo.app/server/internal/language"
)

// Catalog indexes the built-in content. It is safe for concurrent use.
// Callers must not modify the slices and maps that it returns.
type Catalog struct {
	collections []Collection
	wordsByID   map[uuid.UUID]*Word
	texts       map[localizedText]bool
	checksum    [sha256.Size]byte
}

type localizedText struct {
	lang language.Code
	text string
}

// Load parses the embedded theme files, once per process.
var Load = sync.OnceValues(func() (*Catalog, error) {
	themes, err := readThemes()
	if err != nil {
		return nil, err
	}
	return newCatalog(themes)
})

func newCatalog(themes []theme) (*Catalog, error) {
	encodedThemes, err := json.Marshal(themes)
	if err != nil {
		return nil, fmt.Errorf("encode themes for the checksum: %w", err)
	}
	catalog := &Catalog{
		wordsByID: map[uuid.UUID]*Word{},
		texts:     map[localizedText]bool{},
		checksum:  sha256.Sum256(encodedThemes),
	}
	for _, source := range themes {
		catalog.addCollection(newCollection(source, language.English))
		catalog.addCollection(newCollection(source, language.Spanish))
	}
	return catalog, nil
}

func (c *Catalog) addCollection(collection Collection) {
	c.collections = append(c.collections, collection)
	for index, word := range collection.Words {
		c.wordsByID[word.ID] = &collection.Words[index]
		c.texts[localizedText{word.Lang, word.Term}] = true
		c.texts[localizedText{word.Lang, word.Definition}] = true
		for lang, translation := range word.Translations {
			c.texts[localizedText{lang, translation}] = true
		}
	}
}

// ListCollections returns the collections of both target languages in teaching order.
func (c *Catalog) ListCollections() []Collection {
	return c.collections
}

// FindCollection returns the built-in collection with the given ID.
func (c *Catalog) FindCollection(id uuid.UUID) (Collection, bool) {
	for _, collection := range c.collections {
		if collection.ID == id {
			return collection, true
		}
	}
	return Collection{}, false
}

// FindWord returns the built-in word with the given ID.
func (c *Catalog) FindWord(id uuid.UUID) (Word, bool) {
	if word := c.wordsByID[id]; word != nil {
		return *word, true
	}
	return Word{}, false
}

// ListThemeWords returns the words of a theme in lang, or nil for an unknown themeKey.
func (c *Catalog) ListThemeWords(lang language.Code, themeKey string) []Word {
	collection, _ := c.FindCollection(deriveID(string(lang), themeKey))
	return collection.Words
}

// ContainsText reports whether text is exactly a built-in term, translation or definition in lang.
func (c *Catalog) ContainsText(lang language.Code, text string) bool {
	return c.texts[localizedText{lang, text}]
}

// Version returns a value that changes with the content and with nativeLang.
func (c *Catalog) Version(nativeLang language.Code) string {
	return fmt.Sprintf("%x-%s", c.checksum[:8], nativeLang)
}

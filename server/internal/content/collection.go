package content

import (
	"maps"
	"strings"

	"github.com/google/uuid"

	"dilo.app/server/internal/language"
)

// idNamespace is the UUIDv5 namespace of built-in IDs. Changing it orphans every user's review states.
var idNamespace = uuid.NewSHA1(uuid.NameSpaceDNS, []byte("content.dilo.app"))

// Collection is one theme in one target language.
type Collection struct {
	ID    uuid.UUID
	Lang  language.Code
	Theme string
	// Titles holds the title in each interface language.
	Titles map[language.Code]string
	// Picture is the name of a Fluent Emoji Flat drawing.
	Picture string
	// Hue is the name of one of the app's hues.
	Hue string
	// Level is the level at which the collection is taught. Its words can have other levels.
	Level language.Level
	// Scene is the key of the call scene in which the words fit, or empty.
	Scene string
	// Words is sorted by level, lowest first.
	Words []Word
}

// Word is one entry of a theme in one target language.
type Word struct {
	ID           uuid.UUID
	CollectionID uuid.UUID
	Lang         language.Code
	Theme        string
	// Key identifies the entry within its theme, and is the same in both target languages.
	Key        string
	Level      language.Level
	Term       string
	Example    string
	Definition string
	// Picture is the name of a Fluent Emoji Flat drawing, or empty.
	Picture string
	// Translations holds the term in each supported language other than Lang.
	Translations map[language.Code]string
	// ExampleTranslations holds the example in the other target language.
	ExampleTranslations map[language.Code]string
}

// LevelRange returns the lowest and the highest level of the collection's words.
func (c Collection) LevelRange() (minLevel, maxLevel language.Level) {
	return c.Words[0].Level, c.Words[len(c.Words)-1].Level
}

// Translate returns the translation for nativeLang and the language of that text.
// It returns the definition when nativeLang is unsupported or equals the word's language.
func (w Word) Translate(nativeLang language.Code) (text string, textLang language.Code) {
	if translation, found := w.Translations[nativeLang]; found {
		return translation, nativeLang
	}
	return w.Definition, w.Lang
}

func newCollection(source theme, lang language.Code) Collection {
	collection := Collection{
		ID:      deriveID(string(lang), source.Key),
		Lang:    lang,
		Theme:   source.Key,
		Titles:  source.Titles,
		Picture: source.Picture,
		Hue:     source.Hue,
		Level:   source.Level,
		Scene:   source.Scene,
	}
	for _, themeEntry := range source.Entries {
		collection.Words = append(collection.Words, newWord(themeEntry, collection))
	}
	return collection
}

func newWord(source entry, collection Collection) Word {
	text, otherText, otherLang := source.English, source.Spanish, language.Spanish
	if collection.Lang == language.Spanish {
		text, otherText, otherLang = source.Spanish, source.English, language.English
	}
	translations := map[language.Code]string{otherLang: otherText.Term}
	maps.Copy(translations, source.Translations)
	return Word{
		ID:                  deriveID(string(collection.Lang), collection.Theme, source.Key),
		CollectionID:        collection.ID,
		Lang:                collection.Lang,
		Theme:               collection.Theme,
		Key:                 source.Key,
		Level:               source.Level,
		Term:                text.Term,
		Example:             text.Example,
		Definition:          text.Definition,
		Picture:             source.Picture,
		Translations:        translations,
		ExampleTranslations: map[language.Code]string{otherLang: otherText.Example},
	}
}

func deriveID(nameParts ...string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(strings.Join(nameParts, "/")))
}

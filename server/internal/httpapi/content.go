package httpapi

import (
	"context"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
)

// ContentHandler serves /builtin-collections.
type ContentHandler struct {
	Catalog *content.Catalog
}

// ListBuiltinCollections returns the built-in content, unless the client has its current version.
func (h ContentHandler) ListBuiltinCollections(_ context.Context, request api.ListBuiltinCollectionsRequestObject) (api.ListBuiltinCollectionsResponseObject, error) {
	nativeLang := language.Code(request.Params.NativeLang)
	version := h.Catalog.Version(nativeLang)
	if knownVersion := request.Params.KnownVersion; knownVersion != nil && *knownVersion == version {
		return api.ListBuiltinCollections204Response{}, nil
	}
	response := api.ListBuiltinCollections200JSONResponse{Version: version}
	for _, collection := range h.Catalog.ListCollections() {
		response.Collections = append(response.Collections, translateCollection(collection, nativeLang))
	}
	return response, nil
}

func translateCollection(collection content.Collection, nativeLang language.Code) api.BuiltinCollection {
	words := make([]api.BuiltinWord, len(collection.Words))
	for index, word := range collection.Words {
		words[index] = translateWord(word, nativeLang)
	}
	minLevel, maxLevel := collection.LevelRange()
	return api.BuiltinCollection{
		ID:       collection.ID,
		Lang:     api.TargetLanguage(collection.Lang),
		Theme:    collection.Theme,
		Titles:   api.LocalizedText{En: collection.Titles[language.English], Es: collection.Titles[language.Spanish]},
		Picture:  collection.Picture,
		Hue:      api.ThemeHue(collection.Hue),
		Scene:    api.ConvertEmptyToNil(collection.Scene),
		Level:    api.Level(collection.Level),
		MinLevel: api.Level(minLevel),
		MaxLevel: api.Level(maxLevel),
		Words:    words,
	}
}

func translateWord(word content.Word, nativeLang language.Code) api.BuiltinWord {
	translation, translationLang := word.Translate(nativeLang)
	return api.BuiltinWord{
		ID:                 word.ID,
		Level:              api.Level(word.Level),
		Term:               word.Term,
		Translation:        translation,
		TranslationLang:    string(translationLang),
		Example:            word.Example,
		ExampleTranslation: api.ConvertEmptyToNil(word.ExampleTranslations[nativeLang]),
		Definition:         word.Definition,
		Picture:            api.ConvertEmptyToNil(word.Picture),
	}
}

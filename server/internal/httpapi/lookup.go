package httpapi

import (
	"context"
	"net/url"
	"strings"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup"
)

// LookupHandler serves /lookup.
type LookupHandler struct {
	Dictionary *lookup.Dictionary
}

// LookUpTerm returns the known fields of a term.
func (h LookupHandler) LookUpTerm(_ context.Context, request api.LookUpTermRequestObject) (api.LookUpTermResponseObject, error) {
	term, lang, to := strings.TrimSpace(request.Params.Term), request.Params.Lang, request.Params.To
	result, found := h.Dictionary.LookUp(term, language.Code(lang), language.Code(to))
	if !found {
		return nil, apierror.New(api.ErrorCodeTermNotFound, "no dictionary has the term for lang %q and to %q", lang, to)
	}
	// A nil slice would be encoded as null.
	senses, translations := []api.LookupSense{}, []string{}
	for _, sense := range append([]lookup.Sense{result.Sense}, result.OtherSenses...) {
		if translation := sense.FormatTranslation(language.Code(to)); translation != "" {
			translations = append(translations, translation)
			senses = append(senses, api.LookupSense{
				Translation: translation, Definition: api.ConvertEmptyToNil(sense.Definition), Example: api.ConvertEmptyToNil(sense.Example),
			})
		}
	}
	return api.LookUpTerm200JSONResponse{
		Translation:       api.ConvertEmptyToNil(result.FormatTranslation(language.Code(to))),
		OtherTranslations: translations[min(1, len(translations)):],
		Senses:            senses,
		HasDictionary:     h.Dictionary.HasDictionary(language.Code(lang), language.Code(to)),
		Definition:        api.ConvertEmptyToNil(result.Definition),
		Example:           api.ConvertEmptyToNil(result.Example),
		AudioURL:          "/audio?" + url.Values{"text": {term}, "lang": {string(lang)}}.Encode(),
	}, nil
}

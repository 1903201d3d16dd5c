package call

import (
	"fmt"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var mistakeNamespace = uuid.MustParse("5f0c2b7e-8d1a-4c63-9e47-3b6a1d92c8f4")

// DeriveMistakeID ignores case and punctuation, so that a repeated mistake is one card.
func DeriveMistakeID(lang language.Code, correction api.Correction) uuid.UUID {
	name := fmt.Append(nil, lang, lemma.Tokenize(correction.OriginalText), lemma.Tokenize(correction.CorrectedText))
	return uuid.NewSHA1(mistakeNamespace, name)
}

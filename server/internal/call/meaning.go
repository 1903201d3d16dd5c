package call

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// maxCardCount limits the cards that are compared with one word. The shortest terms are the likeliest matches.
const maxCardCount = 50

var (
	errTurnNotFound    = apierror.New(api.ErrorCodeNotFound, "call has no tutor turn with turnId")
	errMeaningNotFound = apierror.New(api.ErrorCodeTermNotFound, "turn has no known word at offset")
)

// GetWordMeaning returns the meaning of the word at a code point offset in a tutor turn.
func (s *Service) GetWordMeaning(ctx context.Context, user api.User, callID, turnID uuid.UUID, offset int) (api.WordMeaning, error) {
	row, err := findCall(s.options.DB.WithContext(ctx).Preload("Turns", "id = ? AND speaker = ?", turnID, api.SpeakerTutor), user.ID, callID)
	if err != nil {
		return api.WordMeaning{}, err
	}
	if len(row.Turns) == 0 {
		return api.WordMeaning{}, errTurnNotFound
	}
	turn, characters := row.Turns[0], []rune(row.Turns[0].Text)
	byteOffset := len(string(characters[:min(offset, len(characters))]))
	learner := help.Learner{Lang: language.Code(row.Lang), NativeLang: language.Code(user.NativeLang)}
	for _, word := range row.SuggestedWords {
		learner.Cards = append(learner.Cards, help.Card{Term: word.Term, Translation: word.Translation})
	}
	for _, token := range lemma.FindTokens(turn.Text) {
		if token.Start <= byteOffset && byteOffset < token.End {
			ownCards, err := s.findOwnCards(ctx, row, token.Text)
			if err != nil {
				return api.WordMeaning{}, err
			}
			learner.Cards = append(learner.Cards, ownCards...)
		}
	}
	line := help.Line{Text: turn.Text, Translation: getValueOrZero(cmp.Or(turn.HiddenTranslation, turn.Translation))}
	meaning, found := s.options.Help.FindMeaningAt(learner, line, byteOffset)
	if !found {
		return api.WordMeaning{}, errMeaningNotFound
	}
	return api.WordMeaning{
		Text:            meaning.Text,
		Term:            meaning.Term,
		Translation:     meaning.Translation,
		TranslationLang: string(meaning.TranslationLang),
		Example:         meaning.Example,
	}, nil
}

// findOwnCards returns the learner's own words in which a word starts with a base form of a word of text.
func (s *Service) findOwnCards(ctx context.Context, row callRow, text string) ([]help.Card, error) {
	var forms []string
	for _, word := range lemma.AnalyzeText(language.Code(row.Lang), text) {
		for _, form := range help.ListBaseForms(word) {
			forms = append(forms, regexp.QuoteMeta(lemma.FoldAccents(form)))
		}
	}
	var cards []help.Card
	err := queryOwnWords(s.options.DB.WithContext(ctx), row).
		Where("translate(lower(term), 'áéíóúü', 'aeiouu') ~ ?", `\m(`+strings.Join(forms, "|")+")").
		Order("length(term)").Limit(maxCardCount).Select("term", "translation", "example").Scan(&cards).Error
	if err != nil {
		return nil, fmt.Errorf("find own words: %w", err)
	}
	return cards, nil
}

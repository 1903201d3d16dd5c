package call

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dilo.app/server/api"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/tutor"
)

const maxNewWordCount = 10

// findSuggestedWords returns the built-in and own words in row.SuggestedWordIDs that are in the call's language.
// It omits any other ID, such as that of a word that the phone has not synced yet.
func (s *Service) findSuggestedWords(ctx context.Context, row callRow, nativeLang language.Code) ([]SuggestedWord, error) {
	var ownWords []SuggestedWord
	err := queryOwnWords(s.options.DB.WithContext(ctx), row).Where("words.id IN ?", row.SuggestedWordIDs).
		Select("words.id", "term", "translation", "example", "definition").Scan(&ownWords).Error
	if err != nil {
		return nil, fmt.Errorf("find suggested words: %w", err)
	}
	var words []SuggestedWord
	for _, wordID := range row.SuggestedWordIDs {
		if word, found := s.options.Catalog.FindWord(wordID); found && word.Lang == language.Code(row.Lang) {
			words = append(words, convertBuiltinWord(word, nativeLang))
		} else if index := slices.IndexFunc(ownWords, func(word SuggestedWord) bool { return word.ID == wordID }); index >= 0 {
			words = append(words, ownWords[index])
		}
	}
	return words, nil
}

func convertBuiltinWord(word content.Word, nativeLang language.Code) SuggestedWord {
	translation, _ := word.Translate(nativeLang)
	return SuggestedWord{
		ID:   word.ID,
		Word: tutor.Word{Term: word.Term, Translation: translation, Example: word.Example, Definition: word.Definition},
	}
}

// selectNewWords returns the first distinct candidates in row.NewWords that the learner does not have.
func (s *Service) selectNewWords(db *gorm.DB, row callRow) ([]api.NewWord, error) {
	newWords := []api.NewWord{}
	if len(row.NewWords) == 0 {
		return newWords, nil
	}
	terms, err := s.listLearnerTerms(db, row)
	if err != nil {
		return nil, fmt.Errorf("list terms of user %s: %w", row.UserID, err)
	}
	lang := language.Code(row.Lang)
	isExcluded := map[string]bool{}
	for _, text := range terms {
		isExcluded[term.ParseTerm(lang, text).GetKey()] = true
	}
	for _, candidate := range row.NewWords {
		if key := term.ParseTerm(lang, candidate.Term).GetKey(); !isExcluded[key] && len(newWords) < maxNewWordCount {
			isExcluded[key] = true
			newWords = append(newWords, candidate)
		}
	}
	return newWords, nil
}

// listLearnerTerms returns the terms of the learner's own words, and of the built-in words that are
// in an enrolled collection, reviewed, or suggested in the call.
func (s *Service) listLearnerTerms(db *gorm.DB, row callRow) ([]string, error) {
	var terms []string
	if err := queryOwnWords(db, row).Pluck("term", &terms).Error; err != nil {
		return nil, err
	}
	var studiedIDs []uuid.UUID
	err := db.Raw(`
		SELECT collection_id FROM enrollments WHERE user_id = ? AND is_enrolled
		UNION ALL SELECT word_id FROM review_states WHERE user_id = ?`, row.UserID, row.UserID).Scan(&studiedIDs).Error
	if err != nil {
		return nil, err
	}
	isStudied := map[uuid.UUID]bool{}
	for _, id := range slices.Concat(studiedIDs, row.SuggestedWordIDs) {
		isStudied[id] = true
	}
	for _, collection := range s.options.Catalog.ListCollections() {
		for _, word := range collection.Words {
			if word.Lang == language.Code(row.Lang) && (isStudied[collection.ID] || isStudied[word.ID]) {
				terms = append(terms, word.Term)
			}
		}
	}
	return terms, nil
}

func queryOwnWords(db *gorm.DB, row callRow) *gorm.DB {
	return db.Table("words").Joins("JOIN collections ON collections.id = words.collection_id").
		Where("words.user_id = ? AND collections.lang = ?", row.UserID, row.Lang).
		Where("words.deleted_at IS NULL AND collections.deleted_at IS NULL")
}

package vocabulary

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/database"
	"dilo.app/server/internal/rowsync"
)

// wordChecker checks the words of one batch. A word is active unless it or its collection is deleted.
type wordChecker struct {
	catalog *content.Catalog
	// isCollectionActive has an entry for each of the user's collections that the batch's words are in or move to.
	isCollectionActive map[uuid.UUID]bool
	hasSubscription    bool
	// activeWordCount is loaded only for a non-subscriber.
	activeWordCount int64
}

func (s *Store) loadWordChecker(ctx context.Context, tx database.UserTx, words []api.Word) (*wordChecker, error) {
	hasSubscription, err := billing.HasSubscription(ctx, tx.DB, tx.UserID)
	if err != nil {
		return nil, err
	}
	collections, err := findCollectionsOfWords(tx, words)
	if err != nil {
		return nil, fmt.Errorf("find collections of %d words: %w", len(words), err)
	}
	checker := &wordChecker{catalog: s.catalog, isCollectionActive: map[uuid.UUID]bool{}, hasSubscription: hasSubscription}
	for _, collection := range collections {
		checker.isCollectionActive[collection.ID] = collection.DeletedAt == nil
	}
	if hasSubscription {
		return checker, nil
	}
	err = tx.Table("words").Joins("JOIN collections ON collections.id = words.collection_id").
		Where("words.user_id = ? AND words.deleted_at IS NULL AND collections.deleted_at IS NULL", tx.UserID).
		Count(&checker.activeWordCount).Error
	if err != nil {
		return nil, fmt.Errorf("count active words: %w", err)
	}
	return checker, nil
}

// findCollectionsOfWords returns the user's collections of both the submitted and the stored versions of words.
func findCollectionsOfWords(tx database.UserTx, words []api.Word) (collections []api.Collection, err error) {
	wordIDs, collectionIDs := make([]uuid.UUID, len(words)), make([]uuid.UUID, len(words))
	for index, word := range words {
		wordIDs[index], collectionIDs[index] = word.ID, word.CollectionID
	}
	err = tx.Raw(`SELECT id, deleted_at FROM collections
		WHERE user_id = ? AND id IN (SELECT unnest(?::uuid[]) UNION SELECT collection_id FROM words WHERE id = ANY(?))`,
		tx.UserID, database.NewIDArray(collectionIDs), database.NewIDArray(wordIDs)).Scan(&collections).Error
	return collections, err
}

func (c *wordChecker) checkWord(word api.Word, stored *api.Word) api.RejectionCode {
	if _, isBuiltin := c.catalog.FindWord(word.ID); isBuiltin {
		return api.RejectionCodeNotFound
	}
	if !isValidWord(word) {
		return api.RejectionCodeInvalidRow
	}
	if _, hasCollection := c.isCollectionActive[word.CollectionID]; !hasCollection {
		return api.RejectionCodeMissingParent
	}
	if c.hasSubscription {
		return rowsync.Accepted
	}
	return c.applyWordLimit(c.isActive(stored), c.isActive(&word))
}

// applyWordLimit rejects only additions, so that words from an expired subscription keep syncing.
func (c *wordChecker) applyWordLimit(wasActive, isActive bool) api.RejectionCode {
	switch {
	case wasActive && !isActive:
		c.activeWordCount--
	case !wasActive && isActive:
		if c.activeWordCount >= billing.FreeOwnWordCount {
			return api.RejectionCodeSubscriptionRequired
		}
		c.activeWordCount++
	}
	return rowsync.Accepted
}

func (c *wordChecker) isActive(word *api.Word) bool {
	return word != nil && word.DeletedAt == nil && c.isCollectionActive[word.CollectionID]
}

func isValidWord(word api.Word) bool {
	return isValidRequiredText(word.Term, api.MaxTermLength) &&
		isValidRequiredText(word.Translation, api.MaxTranslationLength) &&
		isValidOptionalText(word.Example, api.MaxExampleLength) &&
		isValidOptionalText(word.Definition, api.MaxDefinitionLength) &&
		rowsync.IsValidTime(&word.CreatedAt) &&
		rowsync.IsValidTime(word.DeletedAt)
}

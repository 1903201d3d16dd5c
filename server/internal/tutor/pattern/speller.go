package pattern

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

const (
	// minCorrectedLength excludes short words, which are too close to each other and to names.
	minCorrectedLength = 5
	// minDeletionLength is the shortest word that is still recognized with one letter missing.
	minDeletionLength = 7
)

var soundReplacer = strings.NewReplacer("ph", "f", "h", "", "x", "s", "z", "s", "v", "b", "y", "i", "k", "c")

// Speller maps a misspelled word to the pattern word that it resembles, such as "capuchino" to "cappuccino".
type Speller struct {
	words      wordSet
	wordsByKey map[string]string
}

// NewSpeller indexes the words of patterns, which are in one language. An earlier word wins a conflict.
func NewSpeller(patterns []*Pattern) *Speller {
	s := &Speller{words: wordSet{}, wordsByKey: map[string]string{}}
	for _, pattern := range patterns {
		for _, word := range pattern.words {
			if !s.words[word] {
				s.addWord(word)
			}
		}
	}
	return s
}

func (s *Speller) addWord(word string) {
	s.words[word] = true
	if len(word) < minCorrectedLength {
		return
	}
	variants := []string{word}
	for index := 1; index < len(word)-1; index++ {
		variants = append(variants, word[:index]+word[index+1:index+2]+word[index:index+1]+word[index+2:])
		if len(word) >= minDeletionLength {
			variants = append(variants, word[:index]+word[index+1:])
		}
	}
	for _, variant := range variants {
		if key := getSpellingKey(variant); s.wordsByKey[key] == "" {
			s.wordsByKey[key] = word
		}
	}
}

// correctTokens changes only tokens that are neither words of lang nor words of a pattern.
func (s *Speller) correctTokens(lang language.Code, tokens []Token) {
	for index := range tokens {
		token := &tokens[index]
		token.isPatternWord = slices.ContainsFunc(token.literalKeys, func(key string) bool { return s.words[key] })
		if !token.IsUnknown() || len(token.Key) < minCorrectedLength {
			continue
		}
		if word, found := s.wordsByKey[getSpellingKey(token.Key)]; found {
			corrected := newToken(lang, word)
			token.isPatternWord = true
			token.literalKeys, token.lemmaKeys = append(token.literalKeys, corrected.literalKeys...), corrected.lemmaKeys
		}
	}
}

// getSpellingKey merges doubled letters and the letters that learners confuse.
func getSpellingKey(word string) string {
	return string(slices.Compact([]byte(soundReplacer.Replace(word))))
}

package lemma

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	tokenPattern       = regexp.MustCompile(`[\pL\pM\pN]+(?:['’‘][\pL\pM]+)*`)
	apostropheReplacer = strings.NewReplacer("’", "'", "‘", "'", "ʼ", "'")
	accentReplacer     = strings.NewReplacer(
		"á", "a", "é", "e", "í", "i", "ó", "o", "ú", "u", "ü", "u",
		"à", "a", "è", "e", "ì", "i", "ò", "o", "ù", "u", "ï", "i", "ê", "e", "ç", "c",
	)
)

// Token is a normalized word with its byte offsets in the original text.
type Token struct {
	Text       string
	Start, End int
}

// Normalize returns text in lower case and Unicode NFC, with ASCII apostrophes.
func Normalize(text string) string {
	return apostropheReplacer.Replace(strings.ToLower(norm.NFC.String(text)))
}

// FoldAccents removes the diacritics from normalized text. It keeps ñ, which is a separate letter.
func FoldAccents(text string) string {
	return accentReplacer.Replace(text)
}

// FindTokens splits text at spaces, hyphens and punctuation. A contraction ("don't") is one token.
func FindTokens(text string) []Token {
	var tokens []Token
	for _, offsets := range tokenPattern.FindAllStringIndex(text, -1) {
		start, end := offsets[0], offsets[1]
		tokens = append(tokens, Token{Text: Normalize(text[start:end]), Start: start, End: end})
	}
	return tokens
}

// Tokenize returns the tokens of FindTokens without their offsets.
func Tokenize(text string) []string {
	return tokenPattern.FindAllString(Normalize(text), -1)
}

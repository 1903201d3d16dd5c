package correction

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

const clausePunctuation = ".,;:!?¿¡…"

// token is a word, a run of punctuation, or an empty marker at either end of a sentence.
type token struct {
	// text is the token as written; form is normalized, with missing accents restored.
	text, form string
	start, end int
	// readings has at least one element.
	readings []reading
}

type sentence struct {
	code   language.Code
	text   string
	tokens []token
}

func parseSentence(code language.Code, text string) sentence {
	var tokens []token
	offset := 0
	for index, word := range findWords(text) {
		gap := text[offset:word.Start]
		if index == 0 || strings.ContainsAny(gap, clausePunctuation) {
			tokens = append(tokens, newSeparator(gap, offset, tagBoundary))
		} else if strings.TrimSpace(gap) != "" {
			tokens = append(tokens, newSeparator(gap, offset, tagSymbol))
		}
		tokens = append(tokens, newWord(code, text, word, index == 0))
		offset = word.End
	}
	tokens = append(tokens, newSeparator(text[offset:], offset, tagBoundary))
	return sentence{code: code, text: text, tokens: tokens}
}

// findWords keeps "check-in" and "9:30" whole, so that no rule matches a part of them.
func findWords(text string) []lemma.Token {
	var words []lemma.Token
	for _, word := range lemma.FindTokens(text) {
		last := len(words) - 1
		if last < 0 || strings.ContainsFunc(text[words[last].End:word.Start], unicode.IsSpace) {
			words = append(words, word)
			continue
		}
		words[last].End = word.End
		words[last].Text = lemma.Normalize(text[words[last].Start:word.End])
	}
	return words
}

func newSeparator(text string, start int, tag string) token {
	return token{
		text: text, form: strings.TrimSpace(text), start: start, end: start + len(text),
		readings: []reading{{tags: tagBits[tag]}},
	}
}

func newWord(code language.Code, text string, word lemma.Token, isFirst bool) token {
	result := token{text: text[word.Start:word.End], form: word.Text, start: word.Start, end: word.End}
	isPronounI := code == language.English && (word.Text == "i" || strings.HasPrefix(word.Text, "i'"))
	var extraTags tagSet
	switch {
	case isPronounI:
	case isFirst:
		extraTags = tagBits[tagInitial]
	case isCapitalized(result.text):
		extraTags = tagBits[tagName]
	}
	if code == language.Spanish && extraTags != tagBits[tagName] {
		result.form = findAccentedForm(word.Text)
	}
	result.readings = listReadings(code, result.form, extraTags)
	return result
}

// restoreAccents returns the text with the accents that parseSentence found missing.
func (s sentence) restoreAccents() string {
	text := s.text
	for _, word := range slices.Backward(s.tokens) {
		if word.form != lemma.Normalize(strings.TrimSpace(word.text)) && word.readings[0].Form != "" {
			text = text[:word.start] + copyCapitalization(word.text, word.form) + text[word.end:]
		}
	}
	return text
}

func isCapitalized(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsUpper(first)
}

func copyCapitalization(source, target string) string {
	if !isCapitalized(source) {
		return target
	}
	first, size := utf8.DecodeRuneInString(target)
	return string(unicode.ToUpper(first)) + target[size:]
}

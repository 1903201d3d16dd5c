package term

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	contractionPattern = regexp.MustCompile(`^(.+?)(n't|'\p{L}+)$`)
	numberPattern      = regexp.MustCompile(`^\d{1,6}$`)
)

// AmericanizeSpelling returns the English text with the American spelling of each of its lower-case words.
func AmericanizeSpelling(text string) string {
	words := strings.Split(text, " ")
	for index, word := range words {
		words[index] = cmp.Or(americanSpellings[word], word)
	}
	return strings.Join(words, " ")
}

// StandardizeTokens spells out contractions and digits, and replaces regional spellings, so that equivalent texts have
// equal tokens. Each word of an expansion has the offsets of its source token.
func StandardizeTokens(lang language.Code, tokens []lemma.Token) []lemma.Token {
	var result []lemma.Token
	for index, token := range tokens {
		nextWord := ""
		if index+1 < len(tokens) {
			nextWord = tokens[index+1].Text
		}
		for word := range strings.FieldsSeq(getNotation(lang).expandWord(token.Text, nextWord)) {
			if lang == language.English {
				word = cmp.Or(americanSpellings[word], word)
			}
			result = append(result, lemma.Token{Text: word, Start: token.Start, End: token.End})
		}
	}
	return result
}

// expandWord uses nextWord to resolve an ambiguous contraction: "he's got", "he's tall".
func (n *notation) expandWord(word, nextWord string) string {
	if spelling, found := n.Spellings[word]; found {
		return spelling
	}
	if numberPattern.MatchString(word) {
		number, _ := strconv.Atoi(word)
		return n.spellNumber(number)
	}
	if groups := contractionPattern.FindStringSubmatch(word); groups != nil {
		if expansion := cmp.Or(n.Contractions[groups[2]+" "+nextWord], n.Contractions[groups[2]]); expansion != "" {
			return n.expandWord(groups[1], "") + " " + expansion
		}
	}
	return word
}

func (n *notation) spellNumber(number int) string {
	switch name, found := n.Numbers[number]; {
	case found:
		return name
	case number < 100:
		return n.spellNumber(number-number%10) + n.TensConjunction + n.spellNumber(number%10)
	case number < 1000:
		return n.spellNumber(number-number%100) + " " + n.spellNumber(number%100)
	case number%1000 == 0:
		return n.spellNumber(number/1000) + " " + n.Thousand
	default:
		return n.spellNumber(number-number%1000) + " " + n.spellNumber(number%1000)
	}
}

package pattern

import (
	"strconv"
	"strings"

	"dilo.app/server/internal/language"
)

const (
	maxNumber      = 999_999_999
	digitWordCount = 3
)

type number struct{ value, end int }

var (
	// smallNumberWords are indexed by value.
	smallNumberWords = map[language.Code][]string{
		language.English: strings.Fields(`zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
			fifteen sixteen seventeen eighteen nineteen twenty`),
		language.Spanish: strings.Fields(`cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince
			dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós veintitrés veinticuatro veinticinco veintiséis
			veintisiete veintiocho veintinueve`),
	}
	numberValues = map[language.Code]map[string]int{
		language.English: addSmallNumbers(language.English, map[string]int{
			"thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90, "hundred": 100, "thousand": 1000,
		}),
		language.Spanish: addSmallNumbers(language.Spanish, map[string]int{
			"veintiun": 21, "treinta": 30, "cuarenta": 40, "cincuenta": 50, "sesenta": 60, "setenta": 70, "ochenta": 80, "noventa": 90,
			"cien": 100, "ciento": 100, "doscientos": 200, "trescientos": 300, "cuatrocientos": 400, "quinientos": 500,
			"seiscientos": 600, "setecientos": 700, "ochocientos": 800, "novecientos": 900, "mil": 1000,
		}),
	}
)

func addSmallNumbers(lang language.Code, values map[string]int) map[string]int {
	for value, word := range smallNumberWords[lang] {
		values[foldWord(word)] = value
	}
	return values
}

// SpellNumber returns a small value as a word, and any other in digits.
func SpellNumber(lang language.Code, value int) string {
	if words := smallNumberWords[lang]; value >= 0 && value < len(words) {
		return words[value]
	}
	return strconv.Itoa(value)
}

func spellDigits(lang language.Code, digits string) (string, bool) {
	value, err := strconv.Atoi(digits)
	return SpellNumber(lang, value), err == nil
}

// findNumbers returns the longest numbers, keyed by the index of their first token.
func findNumbers(lang language.Code, tokens []Token) map[int]number {
	numbers := map[int]number{}
	for start := 0; start < len(tokens); start++ {
		if parsed := parseNumber(lang, tokens, start); parsed.end > start {
			numbers[start] = parsed
			start = parsed.end - 1
		}
	}
	return numbers
}

// parseNumber reads "two hundred and five" as one number, and stops after "seven" in "seven thirty".
func parseNumber(lang language.Code, tokens []Token, start int) number {
	if value, err := strconv.Atoi(tokens[start].Key); err == nil {
		return number{value: value, end: start + 1}
	}
	if value, found := parseDigitWords(lang, tokens[start:]); found {
		return number{value: value, end: start + digitWordCount}
	}
	result := number{end: start}
	// limit is the exclusive maximum of the next addend.
	limit := maxNumber
	for index := start; index < len(tokens); index++ {
		key := tokens[index].Key
		value, found := numberValues[lang][key]
		switch {
		case index > start && index == result.end && (key == "y" || (key == "and" && limit >= 100)):
			continue
		case !found || (index > start && tokens[index].FollowsPunctuation):
			return result
		case index > start && value == 1000 && result.value < 1000:
			result.value *= value
		case key == "hundred" && result.value%100 > 0:
			result.value += result.value % 100 * 99
		case value < limit:
			result.value += value
		default:
			return result
		}
		result.end, limit = index+1, getAddendLimit(value)
	}
	return result
}

// parseDigitWords reads a room or flight number with a zero in the middle: "four oh seven".
func parseDigitWords(lang language.Code, tokens []Token) (value int, found bool) {
	if len(tokens) < digitWordCount || !tokens[1].Is("oh", "zero", "cero") {
		return 0, false
	}
	hundreds, units := numberValues[lang][tokens[0].Key], numberValues[lang][tokens[2].Key]
	return hundreds*100 + units, min(hundreds, units) >= 1 && max(hundreds, units) <= 9
}

func getAddendLimit(previous int) int {
	for _, magnitude := range []int{1000, 100, 10} {
		if previous > 10 && previous%magnitude == 0 {
			return magnitude
		}
	}
	return 0
}

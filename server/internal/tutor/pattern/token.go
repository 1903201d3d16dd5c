package pattern

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// minStemLength keeps "his" from matching "hi", while "lattes" matches "latte" and "tienes" matches "tiene".
const minStemLength = 4

// Token is a word of a turn, with contractions expanded.
type Token struct {
	lemma.Word
	// Key is the word in lower case without diacritics.
	Key            string
	StartsSentence bool
	StartsClause   bool
	// FollowsPunctuation reports a comma or a stronger mark before the token.
	FollowsPunctuation bool
	// PrecedesQuestionMark and PrecedesPeriod report the mark directly after the token. An exclamation mark counts as a period.
	PrecedesQuestionMark, PrecedesPeriod bool
	// IsFiller reports a word such as "well" or "please" at the edge of a clause.
	IsFiller  bool
	IsNegated bool

	endsClause    bool
	isNegator     bool
	isPatternWord bool
	literalKeys   []string
	lemmaKeys     []string
}

type wordSet map[string]bool

func newWordSet(words string) wordSet {
	set := wordSet{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// symbolRewrites spell out the symbols around digits, in order.
var symbolRewrites = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`(\d)[.,](\d{3})\b`), "$1$2"},
	{regexp.MustCompile(`(\d)[.,:]00`), "$1"},
	{regexp.MustCompile(`[$€£] ?(\d+)|(\d+) ?[$€£]`), "$1$2 euros"},
	{regexp.MustCompile(`(\d) ?%`), "$1 percent"},
	{regexp.MustCompile(`(\d)[.,:](\d)`), "$1 $2"},
	{regexp.MustCompile(`(\d)(?:st|nd|rd|th)\b`), "$1"},
	{regexp.MustCompile(`(\d)(\pL)`), "$1 $2"},
	{regexp.MustCompile(`(?i)\b([ap])\.m\b\.?`), "${1}m"},
	{regexp.MustCompile(`(?i)\b(mrs?|ms|dra?|sra?)\.`), "$1"},
	{regexp.MustCompile(`(?i)\bi(d|ll) (like|love|rather|prefer|say|have|take|be|go|get|pay|try|do|just|give|call|need|think|see|come|wait|let|send|bring|ask|tell|check|leave|stay)\b`), "i'$1 $2"},
}

var (
	// expansions are keyed by the folded token.
	expansions = map[language.Code]map[string]string{
		language.English: {
			"dont": "do not", "doesnt": "does not", "didnt": "did not", "isnt": "is not", "arent": "are not",
			"wasnt": "was not", "werent": "were not", "cant": "can not", "cannot": "can not", "couldnt": "could not",
			"wont": "will not", "wouldnt": "would not", "shouldnt": "should not", "havent": "have not", "hasnt": "has not",
			"hadnt": "had not", "im": "i am", "ive": "i have", "youre": "you are", "theyre": "they are", "its": "it is",
			"hes": "he is", "shes": "she is", "thats": "that is", "theres": "there is", "heres": "here is",
			"whats": "what is", "wheres": "where is", "whens": "when is", "hows": "how is", "whos": "who is",
			"lets": "let us", "wanna": "want to", "gonna": "going to", "gotta": "got to", "gimme": "give me",
			"dunno": "do not know", "idk": "i do not know", "u": "you", "ur": "your", "pls": "please", "plz": "please",
			"thx": "thanks", "ok": "okay", "favourite": "favorite", "colour": "color", "fav": "favorite", "wich": "which",
		},
		language.Spanish: {"al": "a el", "del": "de el", "porfa": "por favor", "porfavor": "por favor", "q": "que", "ud": "usted"},
	}
	// cliticWords omits "'s", which is a possessive after any host that expansions does not list.
	cliticWords = map[string]string{"m": "am", "re": "are", "ve": "have", "ll": "will", "d": "would", "s": ""}
)

func rewriteSymbols(text string) string {
	for _, rewrite := range symbolRewrites {
		text = rewrite.pattern.ReplaceAllString(text, rewrite.replacement)
	}
	return text
}

func tokenizeText(lang language.Code, text string) []Token {
	text = rewriteSymbols(text)
	var tokens []Token
	previousEnd := 0
	for _, source := range lemma.FindTokens(text) {
		if len(tokens) >= maxTokenCount {
			break
		}
		firstIndex := len(tokens)
		words := expandWord(lang, source.Text)
		for _, word := range words {
			tokens = append(tokens, newToken(lang, word))
		}
		first, separator := &tokens[firstIndex], text[previousEnd:source.Start]
		if len(words) == 1 {
			first.Written = text[source.Start:source.End]
		}
		first.StartsSentence = firstIndex == 0 || strings.ContainsAny(separator, ".!?¿;\n")
		first.FollowsPunctuation = first.StartsSentence || strings.ContainsAny(separator, ",:¡(—") || strings.Contains(separator, " - ")
		last, rest := &tokens[len(tokens)-1], strings.TrimLeft(text[source.End:], ` !"”)`)
		last.PrecedesQuestionMark, last.PrecedesPeriod = strings.HasPrefix(rest, "?"), strings.HasPrefix(rest, ".") || (strings.HasPrefix(text[source.End:], "!") && !strings.HasPrefix(rest, "?"))
		previousEnd = source.End
	}
	return tokens
}

func expandWord(lang language.Code, word string) []string {
	if expansion, found := expansions[lang][foldWord(word)]; found {
		return strings.Fields(expansion)
	}
	host, clitic, _ := strings.Cut(word, "'")
	if expansion, found := cliticWords[clitic]; found {
		return strings.Fields(host + " " + expansion)
	}
	return []string{word}
}

var keyReplacer = strings.NewReplacer("ñ", "n", "'", "")

func foldWord(word string) string {
	return keyReplacer.Replace(lemma.FoldAccents(word))
}

func newToken(lang language.Code, word string) Token {
	token := Token{Word: lemma.NewWord(lang, lemma.Token{Text: word}), Key: foldWord(word)}
	token.literalKeys = []string{token.Key}
	if stem, found := strings.CutSuffix(token.Key, "s"); found && len(stem) >= minStemLength {
		token.literalKeys = append(token.literalKeys, stem)
	}
	if numberWord, found := spellDigits(lang, token.Key); found {
		token.literalKeys = append(token.literalKeys, foldWord(numberWord))
	}
	readings := token.Readings
	if lang == language.Spanish {
		// A known form can still lack the accent of the intended one: "esta" for "está".
		for _, form := range lemma.RestoreAccents(lang, word) {
			readings = slices.Concat(readings, lemma.Analyze(lang, form))
		}
	}
	for _, reading := range readings {
		token.lemmaKeys = append(token.lemmaKeys, foldWord(reading.Lemma))
		if reading.PartOfSpeech == lemma.Noun && reading.Number == lemma.Plural {
			token.literalKeys = append(token.literalKeys, foldWord(reading.Lemma))
		}
	}
	token.literalKeys, token.lemmaKeys = slices.Compact(token.literalKeys), slices.Compact(token.lemmaKeys)
	return token
}

// IsContentWord reports that the token is neither a filler nor a function word.
func (t *Token) IsContentWord() bool {
	return !t.IsFiller && !t.isNegator &&
		!t.CanBe(lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Preposition, lemma.Conjunction, lemma.Modal)
}

// SharesLemma reports whether the tokens can be forms of one word.
func (t *Token) SharesLemma(other *Token) bool {
	return t.Key == other.Key || slices.ContainsFunc(t.lemmaKeys, func(key string) bool { return slices.Contains(other.lemmaKeys, key) })
}

// IsUnknown reports that the token is not a word of the language or of a pattern, nor digits.
func (t *Token) IsUnknown() bool {
	firstRune, _ := utf8.DecodeRuneInString(t.Key)
	return len(t.Readings) == 0 && !t.IsFiller && !t.isPatternWord && !unicode.IsDigit(firstRune)
}

var unpronounceablePattern = regexp.MustCompile(`^[^aeiouy]+$|[^aeiouy]{5}|q[^u]|sdf|jk|zx|xz`)

// IsPronounceable tells an unknown name from random keystrokes.
func (t *Token) IsPronounceable() bool {
	return !unpronounceablePattern.MatchString(t.Key)
}

func (t *Token) canBeName() bool {
	firstRune, _ := utf8.DecodeRuneInString(t.Written)
	isCapitalized := unicode.IsUpper(firstRune) && t.Written != strings.ToUpper(t.Written)
	return (len(t.Readings) == 0 && !t.IsFiller && t.IsPronounceable()) || (isCapitalized && !t.StartsSentence && t.IsContentWord())
}

func (t *Token) hasIndicativeReading(persons ...lemma.Person) bool {
	tenses := []lemma.Tense{lemma.Present, lemma.Past, lemma.Imperfect, lemma.Future, lemma.Conditional}
	return t.HasReading(func(reading lemma.Analysis) bool {
		return slices.Contains(persons, reading.Person) && slices.Contains(tenses, reading.Tense)
	})
}

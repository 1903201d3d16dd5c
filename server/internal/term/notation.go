package term

import (
	"cmp"
	"embed"
	"encoding/json"
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

// The app imports the same files. See data/README.md for their fields.
//
//go:embed data/*.json
var dataFiles embed.FS

type wordTables struct {
	Articles          []string
	FeminineArticles  map[string]string
	InfinitivePattern string
	Prepositions      []string
	Pronouns          []string
	Conjunctions      []string
	Placeholders      map[string][]string
	Formulas          [][]string
	Contractions      map[string]string
	Spellings         map[string]string
	Numbers           map[int]string
	TensConjunction   string
	Thousand          string
}

type ruleSource struct {
	Lang                 language.Code
	Pattern, Replacement string
}

type rewriteRule struct {
	pattern     *regexp.Regexp
	replacement string
}

// notation holds the word tables and the compiled rewrite rules of one language.
type notation struct {
	wordTables
	rules             []rewriteRule
	infinitivePattern *regexp.Regexp
	// placeholderNames are the sorted keys of Placeholders.
	placeholderNames []string
}

var (
	groupReference    = regexp.MustCompile(`\$(\d)`)
	americanSpellings = readDataFile[map[string]string]("american-spellings.json")
	notations         = map[language.Code]*notation{
		language.English: loadNotation(language.English),
		language.Spanish: loadNotation(language.Spanish),
	}
)

var (
	// plainTextPattern matches English or Spanish words with one space between them.
	plainTextPattern = regexp.MustCompile(`^[A-Za-záéíóúüñ]+(?: [A-Za-záéíóúüñ]+)*$`)
	// ruleAbbreviations are those that rewrite-rules.json matches without any punctuation.
	ruleAbbreviations = strings.Fields("nm nf adj adv sth smth sb smb")
)

// getNotation uses the English notation for a translation into any other language, since it has no gender rules.
func getNotation(lang language.Code) *notation {
	return cmp.Or(notations[lang], notations[language.English])
}

func loadNotation(lang language.Code) *notation {
	n := &notation{wordTables: readDataFile[map[language.Code]wordTables]("word-tables.json")[lang]}
	n.infinitivePattern = regexp.MustCompile("(?i)" + n.InfinitivePattern)
	n.placeholderNames = slices.Sorted(maps.Keys(n.Placeholders))
	macros := strings.NewReplacer(
		"<article>", strings.Join(n.Articles, "|"),
		"<placeholder>", strings.Join(n.placeholderNames, "|"),
		"<end>", `($|[^\p{L}])`,
	)
	for _, source := range readDataFile[[]ruleSource]("rewrite-rules.json") {
		if source.Lang == "" || source.Lang == lang {
			n.rules = append(n.rules, rewriteRule{
				pattern:     regexp.MustCompile("(?i)" + macros.Replace(source.Pattern)),
				replacement: groupReference.ReplaceAllString(source.Replacement, "$${$1}"),
			})
		}
	}
	return n
}

func readDataFile[Content any](name string) Content {
	var content Content
	data, err := dataFiles.ReadFile("data/" + name)
	if err == nil {
		err = json.Unmarshal(data, &content)
	}
	if err != nil {
		panic(fmt.Errorf("read embedded file %s: %w", name, err))
	}
	return content
}

// isPlainText reports whether text certainly has no notation. That holds for most terms, which can skip the slow rules.
func (n *notation) isPlainText(text string) bool {
	lowerText := strings.ToLower(text)
	isInText := func(substring string) bool { return strings.Contains(lowerText, substring) }
	return plainTextPattern.MatchString(text) && !slices.ContainsFunc(ruleAbbreviations, isInText) && !slices.ContainsFunc(n.placeholderNames, isInText)
}

func (n *notation) isArticle(word string) bool {
	return slices.Contains(n.Articles, strings.ToLower(word))
}

func (n *notation) isFunctionWord(word string) bool {
	word = strings.ToLower(strings.Trim(word, "¿?¡!.,"))
	return n.isArticle(word) || slices.Contains(n.Prepositions, word) || slices.Contains(n.Pronouns, word) ||
		slices.Contains(n.Conjunctions, word) || slices.Contains(n.placeholderNames, word)
}

// isClause reports whether text has several words, and starts with a pronoun or a conjunction: "I'm hot", "si llueve".
func (n *notation) isClause(text string) bool {
	firstWord, _, hasSeveralWords := strings.Cut(strings.ToLower(strings.TrimSpace(text)), " ")
	host, _, _ := strings.Cut(firstWord, "'")
	return hasSeveralWords && (slices.Contains(n.Pronouns, host) || slices.Contains(n.Conjunctions, host))
}

// isHeadword reports whether text starts as a dictionary entry does: with an article and a content word, or an infinitive.
func (n *notation) isHeadword(text string) bool {
	if words := strings.Fields(text); len(words) > 1 && n.isArticle(words[0]) {
		return !n.isFunctionWord(words[1])
	}
	return n.infinitivePattern.MatchString(text)
}

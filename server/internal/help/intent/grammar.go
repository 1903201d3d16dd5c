package intent

import (
	_ "embed"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// pauseToken stands for the punctuation between two clauses.
const pauseToken = "."

//go:embed requests.yaml
var grammarFile []byte

var grammar = mustLoadGrammar()

type requestGrammar struct {
	Questions            []questionForm
	UnfinishedQuestions  []string   `yaml:"unfinishedQuestions"`
	QuestionOpenings     phraseList `yaml:"questionOpenings"`
	QuestionCues         phraseList `yaml:"questionCues"`
	TrailingQuestionCues phraseList `yaml:"trailingQuestionCues"`
	CuedQuestions        []struct {
		Kind Kind
		Cues phraseList
	} `yaml:"cuedQuestions"`
	Requests                []requestForm
	RequestWords            phraseList `yaml:"requestWords"`
	Statements              phraseList
	Topics                  phraseList
	SceneDeterminers        phraseList                  `yaml:"sceneDeterminers"`
	ScenePhrases            map[api.Scenario]phraseList `yaml:"scenePhrases"`
	SpellingVariants        map[string][]string         `yaml:"spellingVariants"`
	MisspelledWords         []string                    `yaml:"misspelledWords"`
	Predicates              phraseList
	Fillers                 phraseList
	SubjectPrefixes         phraseList                   `yaml:"subjectPrefixes"`
	EmptySubjects           phraseList                   `yaml:"emptySubjects"`
	LanguageNames           map[language.Code]phraseList `yaml:"languageNames"`
	SpokenRequests          map[language.Code][]string   `yaml:"spokenRequests"`
	SpokenQuestion          map[language.Code]string     `yaml:"spokenQuestion"`
	SpokenLineQuestion      map[language.Code]string     `yaml:"spokenLineQuestion"`
	NativePhrases           map[language.Code][]string   `yaml:"nativePhrases"`
	AmbiguousNativeOpenings phraseList                   `yaml:"ambiguousNativeOpenings"`
	NativeQuestionCues      phraseList                   `yaml:"nativeQuestionCues"`

	unfinishedExpressions []*regexp.Regexp
}

type questionForm struct {
	Kind        Kind
	IsAmbiguous bool `yaml:"isAmbiguous"`
	Patterns    []string

	expressions []*regexp.Regexp
}

func mustLoadGrammar() (g requestGrammar) {
	if err := yaml.Unmarshal(grammarFile, &g); err != nil {
		panic(fmt.Errorf("parse requests.yaml: %w", err))
	}
	for index, form := range g.Questions {
		g.Questions[index].expressions = compilePatterns(form.Patterns, g.Fillers)
	}
	g.unfinishedExpressions = compilePatterns(g.UnfinishedQuestions, g.Fillers)
	return g
}

// compilePatterns returns expressions for foldedText.joined.
func compilePatterns(patterns []string, fillers phraseList) (expressions []*regexp.Regexp) {
	var fillerTexts []string
	for _, filler := range fillers {
		fillerTexts = append(fillerTexts, strings.Join(slices.Concat(filler...), " "))
	}
	syntax := strings.NewReplacer(
		"(", "(?:",
		"SUBJECT", `([^ .]+(?: [^ .]+){0,3})`,
		"PAUSE ", `(?:\. )?`,
		"START", `\.`,
		"END", `(?:(?:`+strings.Join(fillerTexts, "|")+`) )*\.`,
		"$ ", `\. $`,
	)
	for _, pattern := range patterns {
		expressions = append(expressions, regexp.MustCompile(syntax.Replace(" "+pattern+" ")))
	}
	return expressions
}

// foldedText is a text as lower-case words without accents and apostrophes, with a pauseToken around each clause.
type foldedText struct {
	words []string
	// spans holds the offsets of each word in the original text.
	spans []Span
	// joined is words with a space around each.
	joined string
}

func foldText(text string) foldedText {
	folded := foldedText{words: []string{pauseToken}, spans: []Span{{}}}
	tokens := lemma.FindTokens(text)
	for index, token := range tokens {
		folded.words = append(folded.words, correctSpelling(foldWord(token.Text)))
		folded.spans = append(folded.spans, Span{token.Start, token.End})
		if index == len(tokens)-1 || strings.ContainsAny(text[token.End:tokens[index+1].Start], ".,;?!¿") {
			folded.words, folded.spans = append(folded.words, pauseToken), append(folded.spans, Span{})
		}
	}
	folded.joined = " " + strings.Join(folded.words, " ") + " "
	return folded
}

func foldWord(word string) string {
	return strings.ReplaceAll(lemma.FoldAccents(word), "'", "")
}

func listFoldedWords(text string) []string {
	return slices.DeleteFunc(foldText(text).words, func(word string) bool { return word == pauseToken })
}

// phraseList holds phrases as the folded choices for each word. In YAML it is one string: "too fast/quick, slower".
type phraseList [][][]string

// UnmarshalYAML implements yaml.Unmarshaler.
func (l *phraseList) UnmarshalYAML(node *yaml.Node) error {
	for phrase := range strings.SplitSeq(node.Value, ",") {
		var choices [][]string
		for word := range strings.FieldsSeq(phrase) {
			choices = append(choices, strings.Split(foldWord(lemma.Normalize(word)), "/"))
		}
		*l = append(*l, choices)
	}
	return nil
}

// measurePrefix returns the word count of the longest phrase with which words starts, or 0.
func (l phraseList) measurePrefix(words []string) (length int) {
	for _, phrase := range l {
		if len(phrase) <= len(words) && slices.EqualFunc(phrase, words[:len(phrase)], slices.Contains) {
			length = max(length, len(phrase))
		}
	}
	return length
}

// listOtherIndexes returns the indexes of the words that belong to no phrase.
func (l phraseList) listOtherIndexes(words []string) (indexes []int) {
	phraseEnd := 0
	for index := range words {
		if phraseEnd = max(phraseEnd, index+l.measurePrefix(words[index:])); phraseEnd == index {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

func (l phraseList) countOtherWords(words []string) int {
	return len(l.listOtherIndexes(words))
}

func (l phraseList) occursIn(words []string) bool {
	return l.countOtherWords(words) < len(words)
}

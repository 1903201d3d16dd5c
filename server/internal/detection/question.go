package detection

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// questionSyntax expands the patterns below, whose one group captures the subject of the question.
// Speech has no punctuation to end the subject, so SUBJECT is limited to four words.
var questionSyntax = strings.NewReplacer(
	" ", `[\s,:"“”«»¿]+`,
	"SUBJECT", `((?:[\pL'’‘-]+\s+){0,3}[\pL'’‘-]+)`,
	"WORD", `([\pL'’‘-]+)`,
	"END", `["”»\s]*(?:[?.!]|$)`,
)

// questionPatterns recognizes the ways to ask about a word in one language.
type questionPatterns struct {
	complete []*regexp.Regexp
	// definitions ask about a word only when it is a content word: "what is a receipt", not "what is that".
	definitions []*regexp.Regexp
	// unfinished patterns become complete ones if the learner goes on: "what does bill".
	unfinished []*regexp.Regexp
}

var questionsByLanguage = map[language.Code]questionPatterns{
	language.English: {
		complete: compileQuestions(
			`what do you mean by SUBJECT`,
			`what (?:does|do|is) (?:the word )?SUBJECT mean(?:s|ing)?\b`,
			`what['’]s SUBJECT mean\b`,
			`what (?:the word )?SUBJECT means\b`,
			`what (?:does |is )?(?:it )?means? SUBJECT`,
			`(?:meaning|definition) of (?:the word )?SUBJECT`,
			`how (?:do you|do i|to) (?:say|spell|pronounce|translate) SUBJECT`,
			`(?:understand|know|explain) the word SUBJECT`,
		),
		definitions: compileQuestions(
			`what(?: is|['’]s) (?:an? )?WORDEND`,
			`(?:(?:not|n['’]t) understand|you explain|you translate) WORDEND`,
			`WORD what does (?:it|that) meanEND`,
		),
		unfinished: compileQuestions(`(?:what does|(?:know|understand|me) what) (?:the word )?SUBJECT$`),
	},
	language.Spanish: {
		complete: compileQuestions(
			`qu[eé] (?:significan?|quieren? decir) (?:la palabra )?SUBJECT`,
			`(?:significado|definici[oó]n) de (?:la palabra )?SUBJECT`,
			`c[oó]mo se (?:dice|escribe|pronuncia|traduce) SUBJECT`,
			`no (?:entiendo|conozco|s[eé]) la palabra SUBJECT`,
		),
		definitions: compileQuestions(
			`(?:^\W*que|qué) es (?:(?:el|la|una?) )?WORDEND`,
			`no entiendo WORDEND`,
			`WORD qu[eé] (?:significa|quiere decir)END`,
		),
	},
}

func compileQuestions(patterns ...string) []*regexp.Regexp {
	var expressions []*regexp.Regexp
	for _, source := range patterns {
		expressions = append(expressions, regexp.MustCompile("(?i)"+questionSyntax.Replace(source)))
	}
	return expressions
}

// span is a range of byte offsets.
type span struct {
	start, end int
}

// FindMeaningQuestion returns the word or phrase that an utterance asks about, as in "what does bill mean".
func FindMeaningQuestion(lang language.Code, utterance string) (subject string, found bool) {
	utterance = norm.NFC.String(utterance)
	subjects := findQuestionSubjects(lang, utterance, true)
	if len(subjects) == 0 {
		return "", false
	}
	return strings.Trim(utterance[subjects[0].start:subjects[0].end], "'’‘"), true
}

func findQuestionSubjects(lang language.Code, utterance string, isComplete bool) []span {
	questions := questionsByLanguage[lang]
	definitionSubjects := slices.DeleteFunc(findSubjects(questions.definitions, utterance), func(subject span) bool {
		subjectWord := grammars[lang].analyzeToken(lemma.Token{Text: lemma.Normalize(utterance[subject.start:subject.end])})
		return subjectWord.CanBe(lemma.Pronoun, lemma.Adjective) || (subjectWord.IsKnown && !subjectWord.CanBe(lemma.Noun))
	})
	subjects := append(findSubjects(questions.complete, utterance), definitionSubjects...)
	if !isComplete {
		subjects = append(subjects, findSubjects(questions.unfinished, utterance)...)
	}
	return subjects
}

func findSubjects(expressions []*regexp.Regexp, utterance string) []span {
	var subjects []span
	for _, expression := range expressions {
		for _, offsets := range expression.FindAllStringSubmatchIndex(utterance, -1) {
			subjects = append(subjects, span{start: offsets[2], end: offsets[3]})
		}
	}
	return subjects
}

package main

import (
	"math/rand/v2"
	"regexp"

	"dilo.app/server/internal/language"
)

// errorRule rewrites lower-case text. A rule that makes a question look like a statement has a low probability.
type errorRule struct {
	pattern     *regexp.Regexp
	replacement string
	probability float64
}

const (
	questionWord = `\b((?:what|which|how)(?: \w+){0,2}?|where|when|why|who)`
	subject      = `(i|you|we|they|he|she|it)`
)

var errorRules = map[language.Code][]errorRule{
	language.English: {
		{regexp.MustCompile(questionWord + ` (?:do|does|did) (i|you|we|they|he|she|it|the|this|my|your) `), "$1 $2 ", 0.7},
		{regexp.MustCompile(questionWord + ` (can|should|will|would|are|is|have) ` + subject + `\b`), "$1 $3 $2", 0.6},
		{regexp.MustCompile(`(^|[.,?!] )do (you|i) `), "$1$2 ", 0.4},
		{regexp.MustCompile(`(^|[.,?!] )is it `), "${1}is ", 0.4},
		{regexp.MustCompile(`\bit(?:'s| is) `), "is ", 0.5},
		{regexp.MustCompile(`\bit was `), "was ", 0.3},
		{regexp.MustCompile(`\bi'm `), "i am ", 0.7},
		{regexp.MustCompile(` an? `), " ", 0.5},
		{regexp.MustCompile(` the `), " ", 0.4},
		{regexp.MustCompile(` (want|need|like|love|go|prefer|listen) to `), " $1 ", 0.6},
		{regexp.MustCompile(` (like|love|live|work|want|need|say|make|come|cost|start|play|take|leave|open|hurt)s\b`), " $1", 0.6},
		{regexp.MustCompile(` has `), " have ", 0.5},
		{regexp.MustCompile(` doesn't `), " don't ", 0.5},
		{regexp.MustCompile(` (?:don't|didn't) `), " no ", 0.2},
	},
	language.Spanish: {
		{regexp.MustCompile(`(^|[.,?!] |¿)(soy|estoy|tengo|quiero|necesito|puedo|voy|vivo|prefiero|creo) `), "${1}yo $2 ", 0.4},
		{regexp.MustCompile(`(^|[.,?!] |¿)(eres|estás|tienes|quieres|puedes|vives|sabes|conoces|crees) `), "${1}tú $2 ", 0.4},
		{regexp.MustCompile(`(^|[.,?!] )a (él|ella|mi \pL+) `), "$1$2 ", 0.6},
		{regexp.MustCompile(` (?:una?|el|la) `), " ", 0.2},
		{regexp.MustCompile(` una `), " un ", 0.2},
		{regexp.MustCompile(`está `), "es ", 0.3},
		{regexp.MustCompile(`estoy `), "soy ", 0.2},
		{regexp.MustCompile(`gustan `), "gusta ", 0.5},
		{regexp.MustCompile(` para `), " por ", 0.2},
	},
}

// addErrors puts typical learners' errors into text, and keeps its punctuation.
func addErrors(random *rand.Rand, lang language.Code, text string) string {
	for _, rule := range errorRules[lang] {
		if random.Float64() < rule.probability {
			text = rule.pattern.ReplaceAllString(text, rule.replacement)
		}
	}
	return text
}

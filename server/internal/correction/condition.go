package correction

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

// condition tests one reading of a token.
type condition func(word *token, candidate *reading) bool

// vocabulary is the content of a language's classes.yaml and tables.yaml.
type vocabulary struct {
	// classes maps a name to whitespace-separated conditions, of which one must hold.
	classes map[string]string
	// tables maps a name to word substitutions. The keys of a table also form a class.
	tables map[string]map[string]string

	// compiledClasses holds nil for a class while it is being compiled.
	compiledClasses map[string]condition
}

// compileCondition compiles "a|b&!c|d", which means (a or b) and not (c or d). The positive terms
// must hold for one reading, and a negated term for none of the token's readings.
func (v *vocabulary) compileCondition(source string) (condition, error) {
	var terms []condition
	for term := range strings.SplitSeq(source, "&") {
		alternatives, isNegated := strings.CutPrefix(term, "!")
		compiled, err := v.compileAlternatives(strings.Split(alternatives, "|"))
		if err != nil {
			return nil, err
		}
		if isNegated {
			compiled = negateCondition(compiled)
		}
		terms = append(terms, compiled)
	}
	return func(word *token, candidate *reading) bool {
		return !slices.ContainsFunc(terms, func(term condition) bool { return !term(word, candidate) })
	}, nil
}

func (v *vocabulary) compileAlternatives(sources []string) (condition, error) {
	forms := map[string]bool{}
	var others []condition
	for _, source := range sources {
		if source != "" && !strings.ContainsAny(source, "&|@<>^$_") {
			forms[source] = true
			continue
		}
		compiled, err := v.compileAlternative(source)
		if err != nil {
			return nil, err
		}
		others = append(others, compiled)
	}
	return func(word *token, candidate *reading) bool {
		return forms[word.form] || slices.ContainsFunc(others, func(other condition) bool { return other(word, candidate) })
	}, nil
}

func (v *vocabulary) compileAlternative(source string) (condition, error) {
	switch {
	case strings.ContainsAny(source, "&|"):
		return v.compileCondition(source)
	case source == "_":
		return func(*token, *reading) bool { return true }, nil
	case source == "^" || source == "$":
		return compileTagCondition("", tagBoundary)
	case strings.HasPrefix(source, "@"):
		return v.compileClass(source[1:])
	case strings.HasSuffix(source, ">"):
		lemmaText, tags, _ := strings.Cut(strings.TrimSuffix(source, ">"), "<")
		return compileTagCondition(lemmaText, tags)
	}
	return nil, fmt.Errorf("invalid condition %q", source)
}

func (v *vocabulary) compileClass(name string) (condition, error) {
	if compiled, found := v.compiledClasses[name]; found {
		if compiled == nil {
			return nil, fmt.Errorf("class %q refers to itself", name)
		}
		return compiled, nil
	}
	if table, found := v.tables[name]; found {
		return func(word *token, _ *reading) bool { return table[word.form] != "" }, nil
	}
	members, found := v.classes[name]
	if !found {
		return nil, fmt.Errorf("unknown class %q", name)
	}
	v.compiledClasses[name] = nil
	compiled, err := v.compileMembers(members)
	v.compiledClasses[name] = compiled
	return compiled, err
}

// compileMembers compiles a class: a /regular expression/ over the spelling, or a list of conditions.
func (v *vocabulary) compileMembers(members string) (condition, error) {
	if !strings.HasPrefix(members, "/") {
		return v.compileAlternatives(strings.Fields(members))
	}
	expression, err := regexp.Compile(strings.Trim(members, "/"))
	if err != nil {
		return nil, err
	}
	return func(word *token, _ *reading) bool { return expression.MatchString(word.form) }, nil
}

func compileTagCondition(lemmaText, tagSource string) (condition, error) {
	tags, err := parseTags(tagSource)
	if err != nil {
		return nil, err
	}
	return func(_ *token, candidate *reading) bool {
		return candidate.tags&tags == tags && (lemmaText == "" || candidate.Lemma == lemmaText)
	}, nil
}

func negateCondition(positive condition) condition {
	return func(word *token, _ *reading) bool { return positive.findReading(word) == nil }
}

// findReading returns the first reading of word that satisfies the condition, or nil.
func (c condition) findReading(word *token) *reading {
	for index := range word.readings {
		if c(word, &word.readings[index]) {
			return &word.readings[index]
		}
	}
	return nil
}

// Package term parses a vocabulary term as learners write it on a card: "el/la profesor(a)", "to look sth up".
// The app's lib/words/parse-term.ts is its counterpart, and both are tested against testdata/.
package term

import (
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// maxExpansionCount bounds each expansion step, whose output is otherwise exponential in the length of the term.
const maxExpansionCount = 32

const infinitiveMarker = "to"

var (
	apostrophePattern    = regexp.MustCompile("[‘’ʼ´`]")
	genderLabelPattern   = regexp.MustCompile(`(?i)\((?:n\.? ?)?(?:(m|masc)|f|fem)\.?(?:,? ?pl\.?)?\)`)
	parentheticalPattern = regexp.MustCompile(`\(([^()]*)\)`)
	plainWordsPattern    = regexp.MustCompile(`^[\p{L}' ]+$`)
	choiceSeparator      = regexp.MustCompile(` ?[,/] ?`)
)

// Form is one way to say a term.
type Form struct {
	// Article is the leading article or the infinitive's "to", in lower case. It can be empty.
	Article string
	// Text is the remainder as written. "..." marks a position for the learner's own words.
	Text string
}

// String returns the form with its article.
func (f Form) String() string {
	return strings.TrimSpace(f.Article + " " + f.Text)
}

// IsInfinitive reports whether the form starts with the English "to".
func (f Form) IsInfinitive() bool {
	return f.Article == infinitiveMarker
}

// Term is a parsed term.
type Term struct {
	// Alternatives are the synonyms and genders that the term lists, without annotations. There is at least one.
	Alternatives []Form
	// Variants are all forms that count as the term: Alternatives, with and without optional words and placeholders.
	Variants []Form
	// Gender is set by a label such as "(m.)".
	Gender lemma.Gender
	// SpokenText is the input for speech synthesis.
	SpokenText string
}

// GetKey returns the same text for terms whose first alternatives differ only in case, punctuation or article.
func (t Term) GetKey() string {
	return strings.Join(lemma.Tokenize(t.Alternatives[0].Text), " ")
}

// ParseTerm parses a term or a translation. Text without notation is its own only alternative.
func ParseTerm(lang language.Code, text string) Term {
	if !getNotation(lang).isPlainText(text) {
		return parseNotation(lang, text)
	}
	form := SplitArticle(lang, text)
	return Term{Alternatives: []Form{form}, Variants: []Form{form}, SpokenText: text}
}

func parseNotation(lang language.Code, text string) Term {
	n := getNotation(lang)
	rewrittenText := n.rewriteText(text)
	alternatives := n.listAlternatives(n.removeAnnotations(rewrittenText), n.isWordChoice)
	if len(alternatives) == 0 {
		alternatives = []string{collapseSpaces(text)}
	}
	variants := slices.Clone(alternatives)
	for _, reading := range expandMatches(rewrittenText, parentheticalPattern, n.listOptionalTexts) {
		variants = slices.Concat(variants, n.listAlternatives(reading, n.isWordChoice), n.listAlternatives(reading, n.canBeWordChoice))
	}

	result := Term{Gender: findGender(rewrittenText), SpokenText: strings.Join(alternatives, ", ")}
	for _, alternative := range alternatives {
		result.Alternatives = append(result.Alternatives, SplitArticle(lang, alternative))
	}
	result.Variants = slices.Clone(result.Alternatives)
	for _, variant := range limitExpansions(variants) {
		result.Variants = append(result.Variants, n.expandPlaceholders(SplitArticle(lang, variant))...)
	}
	result.Variants = removeDuplicates(result.Variants)
	return result
}

// SplitArticle separates a leading article or "to" from text, and parses no other notation.
func SplitArticle(lang language.Code, text string) Form {
	if article, remainder, found := strings.Cut(text, " "); found && getNotation(lang).isArticle(article) {
		return Form{Article: strings.ToLower(article), Text: remainder}
	}
	return Form{Text: text}
}

// IsArticle reports whether word is a definite or indefinite article.
func IsArticle(lang language.Code, word string) bool {
	return getNotation(lang).isArticle(word) && !strings.EqualFold(word, infinitiveMarker)
}

// IsPlaceholder reports whether a normalized token can stand for the learner's own words: "something", "one's".
func IsPlaceholder(lang language.Code, token string) bool {
	return slices.Contains(getNotation(lang).placeholderNames, token)
}

// rewriteText reduces the many notations to parentheses, semicolons, commas, slashes and "...".
func (n *notation) rewriteText(text string) string {
	text = collapseSpaces(apostrophePattern.ReplaceAllString(norm.NFC.String(text), "'"))
	for _, rule := range n.rules {
		text = rule.pattern.ReplaceAllString(text, rule.replacement)
	}
	return text
}

func findGender(text string) lemma.Gender {
	switch groups := genderLabelPattern.FindAllStringSubmatch(text, -1); {
	case len(groups) != 1:
		return ""
	case groups[0][1] != "":
		return lemma.Masculine
	default:
		return lemma.Feminine
	}
}

// removeAnnotations keeps only the parentheticals that consist of function words: "acordarse (de) (o>ue)".
func (n *notation) removeAnnotations(text string) string {
	return parentheticalPattern.ReplaceAllStringFunc(text, func(parenthetical string) string {
		content := choiceSeparator.ReplaceAllString(strings.Trim(parenthetical, "()"), "/")
		isAcronym := content == strings.ToUpper(content) // "(US)" is no pronoun.
		if !isAcronym && areAll(strings.Fields(strings.ReplaceAll(content, "/", " ")), n.isFunctionWord) {
			return content
		}
		return ""
	})
}

// listOptionalTexts returns what an answer can have in the position of a parenthetical.
func (n *notation) listOptionalTexts(parenthetical string) []string {
	if content := strings.Trim(parenthetical, "()"); plainWordsPattern.MatchString(content) {
		return []string{"", content}
	}
	return []string{"", n.removeAnnotations(parenthetical)}
}

// expandPlaceholders applies only to a verb phrase: "something" is literal in "or something" and "Need something?".
func (n *notation) expandPlaceholders(form Form) []Form {
	forms := []Form{form}
	if firstWord, _, _ := strings.Cut(form.Text, " "); n.isFunctionWord(firstWord) || sentencePattern.MatchString(form.Text) {
		return forms
	}
	for _, placeholder := range n.placeholderNames {
		for _, current := range forms {
			for _, substitute := range n.Placeholders[placeholder] {
				text := strings.ReplaceAll(current.Text+" ", " "+placeholder+" ", " "+substitute+" ")
				forms = append(forms, Form{Article: form.Article, Text: collapseSpaces(text)})
			}
		}
		forms = limitExpansions(forms)
	}
	return forms
}

// expandMatches returns text with every combination of replacements for the matches of pattern.
func expandMatches(text string, pattern *regexp.Regexp, listReplacements func(match string) []string) []string {
	offsets := pattern.FindStringIndex(text)
	if offsets == nil {
		return []string{text}
	}
	suffixes := expandMatches(text[offsets[1]:], pattern, listReplacements)
	var texts []string
	for _, replacement := range listReplacements(text[offsets[0]:offsets[1]]) {
		for _, suffix := range suffixes {
			texts = append(texts, text[:offsets[0]]+replacement+suffix)
		}
	}
	return limitExpansions(texts)
}

func limitExpansions[Item comparable](items []Item) []Item {
	items = removeDuplicates(items)
	return items[:min(len(items), maxExpansionCount)]
}

func removeDuplicates[Item comparable](items []Item) []Item {
	isListed := map[Item]bool{}
	return slices.DeleteFunc(items, func(item Item) bool {
		isDuplicate := isListed[item]
		isListed[item] = true
		return isDuplicate
	})
}

func areAll(texts []string, predicate func(string) bool) bool {
	return !slices.ContainsFunc(texts, func(text string) bool { return !predicate(text) })
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

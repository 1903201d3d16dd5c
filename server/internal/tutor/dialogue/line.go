package dialogue

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

const languageSeparator = " | "

var (
	languages = []language.Code{language.English, language.Spanish}
	bands     = []language.Band{language.BandA, language.BandB, language.BandC}

	placeholderPattern   = regexp.MustCompile(`\{(\w+)(?:\.(\w+))?\}`)
	registerPattern      = regexp.MustCompile(`\[([^\[\]/]*)/([^\[\]/]*)\]`)
	sentenceStartPattern = regexp.MustCompile(`(^|[.!?] )[¿¡]?$`)
	contractionPattern   = regexp.MustCompile(`(^|[ ¿¡])(?:([Aa])|([Dd]e)) $`)
)

// Line is one text in both languages, written in YAML as "English | Spanish".
type Line struct {
	English string
	Spanish string
}

// NewLine builds a line from the text that getText returns for each language.
func NewLine(getText func(lang language.Code) string) Line {
	return Line{English: getText(language.English), Spanish: getText(language.Spanish)}
}

// JoinLines concatenates the non-empty lines.
func JoinLines(lines ...Line) Line {
	return NewLine(func(lang language.Code) (text string) {
		for _, line := range lines {
			text = strings.TrimSpace(text + " " + line.Text(lang))
		}
		return text
	})
}

// UnmarshalYAML implements yaml.Unmarshaler.
func (l *Line) UnmarshalYAML(node *yaml.Node) error {
	texts := strings.Split(strings.Join(strings.Fields(node.Value), " "), languageSeparator)
	if len(texts) != 2 {
		return fmt.Errorf(`line %d: expected "English | Spanish", got %q (quote a text that contains ": " or starts with "{" or "[")`, node.Line, node.Value)
	}
	*l = Line{English: texts[0], Spanish: texts[1]}
	return nil
}

// IsEmpty reports whether the line has no text.
func (l Line) IsEmpty() bool {
	return l == Line{}
}

// Text returns the line in lang.
func (l Line) Text(lang language.Code) string {
	if lang == language.English {
		return l.English
	}
	return l.Spanish
}

// Translation returns the line in the language other than lang.
func (l Line) Translation(lang language.Code) string {
	return Line{English: l.Spanish, Spanish: l.English}.Text(lang)
}

// SelectRegister resolves each "[informal/formal]" choice.
func (l Line) SelectRegister(isFormal bool) Line {
	replacement := "$1"
	if isFormal {
		replacement = "$2"
	}
	return NewLine(func(lang language.Code) string { return registerPattern.ReplaceAllString(l.Text(lang), replacement) })
}

// Render replaces the placeholders, and capitalizes those that start a sentence.
// It returns an empty line when variables lacks a value.
func (l Line) Render(variables Variables) Line {
	return l.replacePlaceholders(variables, true)
}

// RenderFragment is Render for a text that continues a sentence.
func (l Line) RenderFragment(variables Variables) Line {
	return l.replacePlaceholders(variables, false)
}

func (l Line) replacePlaceholders(variables Variables, isSentence bool) Line {
	isComplete := true
	rendered := NewLine(func(lang language.Code) (result string) {
		template := l.Text(lang)
		for _, match := range placeholderPattern.FindAllStringSubmatch(template, -1) {
			prefix, suffix, _ := strings.Cut(template, match[0])
			result, template = result+prefix, suffix
			text := variables.formatPlaceholder(lang, match[1], match[2])
			isComplete = isComplete && text != ""
			if isSentence && sentenceStartPattern.MatchString(result) {
				text = capitalizeText(text)
			}
			if lang == language.Spanish && strings.HasPrefix(text, "el ") && contractionPattern.MatchString(result) {
				result, text = strings.TrimSuffix(result, " "), strings.TrimPrefix(text, "e")
			}
			result += text
		}
		return result + template
	})
	if !isComplete {
		return Line{}
	}
	return rendered
}

func listPlaceholders(text string) []string {
	var names []string
	for _, match := range placeholderPattern.FindAllStringSubmatch(text, -1) {
		names = append(names, match[1])
	}
	return names
}

func capitalizeText(text string) string {
	if text == "" {
		return ""
	}
	first, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(first)) + text[size:]
}

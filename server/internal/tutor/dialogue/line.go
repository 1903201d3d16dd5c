package dialogue

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

const languageSeparator = " | "

var (
	placeholderPattern   = regexp.MustCompile(`\{(\w+)(\.noun)?\}`)
	articlePattern       = regexp.MustCompile(`^(a|an|the|un|una|el|la) `)
	sentenceStartPattern = regexp.MustCompile(`(^|[.!?] )[¿¡]?$`)
)

// Line is one text in both languages, written in YAML as "English | Spanish".
type Line struct {
	English string
	Spanish string
}

// JoinLines concatenates the non-empty lines.
func JoinLines(lines ...Line) Line {
	var joined Line
	for _, line := range lines {
		joined.English = strings.TrimSpace(joined.English + " " + line.English)
		joined.Spanish = strings.TrimSpace(joined.Spanish + " " + line.Spanish)
	}
	return joined
}

// UnmarshalYAML implements yaml.Unmarshaler.
func (line *Line) UnmarshalYAML(node *yaml.Node) error {
	texts := strings.Split(node.Value, languageSeparator)
	if len(texts) != 2 {
		return fmt.Errorf(`line %d: expected "English | Spanish", got %q`, node.Line, node.Value)
	}
	*line = Line{English: texts[0], Spanish: texts[1]}
	return nil
}

// IsEmpty reports whether the line has no text.
func (line Line) IsEmpty() bool {
	return line == Line{}
}

// Text returns the line in lang.
func (line Line) Text(lang language.Code) string {
	if lang == language.English {
		return line.English
	}
	return line.Spanish
}

// Translation returns the line in the language other than lang.
func (line Line) Translation(lang language.Code) string {
	return Line{English: line.Spanish, Spanish: line.English}.Text(lang)
}

// ListPlaceholders returns the names of the line's placeholders.
func (line Line) ListPlaceholders() []string {
	var names []string
	for _, match := range placeholderPattern.FindAllStringSubmatch(line.English, -1) {
		names = append(names, match[1])
	}
	return names
}

// Render replaces the placeholders with values. It returns an empty line when a value is missing.
func (line Line) Render(values Values) Line {
	for _, name := range line.ListPlaceholders() {
		if values[name].Say.IsEmpty() {
			return Line{}
		}
	}
	return Line{
		English: renderText(line.English, language.English, values),
		Spanish: renderText(line.Spanish, language.Spanish, values),
	}
}

func renderText(template string, lang language.Code, values Values) string {
	var rendered string
	isAfterFeminineNoun := false
	for _, match := range placeholderPattern.FindAllStringSubmatch(template, -1) {
		placeholder, value, omitsArticle := match[0], values[match[1]], match[2] != ""
		prefix, suffix, _ := strings.Cut(template, placeholder)
		rendered += prefix

		text := value.Say.Text(lang)
		if isAfterFeminineNoun && value.Feminine != "" {
			text = value.Feminine
		}
		isAfterFeminineNoun = strings.HasPrefix(text, "una ")
		if omitsArticle {
			text = TrimArticle(text)
		}
		if sentenceStartPattern.MatchString(rendered) {
			text = capitalizeText(text)
		}
		rendered, template = rendered+text, suffix
	}
	return rendered + template
}

// TrimArticle removes a leading singular article from text.
func TrimArticle(text string) string {
	return articlePattern.ReplaceAllString(text, "")
}

func capitalizeText(text string) string {
	runes := []rune(text)
	runes[0] = unicode.ToUpper(runes[0])
	return string(runes)
}

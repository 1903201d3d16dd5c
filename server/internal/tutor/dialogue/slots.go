package dialogue

import (
	"strings"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

// Value is one thing that a learner can mention, such as a drink. In YAML a single line sets Say.
type Value struct {
	Say Line `yaml:"say"`
	// Match defaults to Say without its article.
	Match Phrases `yaml:"match"`
	// Feminine replaces the Spanish text after a feminine noun.
	Feminine string `yaml:"feminine"`
	// Negated replaces Say for a negated mention. Without it, a negated mention is ignored.
	Negated Line `yaml:"negated"`
}

// Values maps placeholder names to their values.
type Values map[string]Value

// UnmarshalYAML implements yaml.Unmarshaler.
func (value *Value) UnmarshalYAML(node *yaml.Node) (err error) {
	type valueFields Value
	if node.Kind == yaml.MappingNode {
		err = node.Decode((*valueFields)(value))
	} else {
		err = node.Decode(&value.Say)
	}
	if value.Match == nil {
		value.Match = parsePhrases(Line{English: TrimArticle(value.Say.English), Spanish: TrimArticle(value.Say.Spanish)})
	}
	return err
}

// Negation defines when a mention is negated: it follows a marker, with only links between them.
type Negation struct {
	Markers Phrases `yaml:"markers"`
	Links   Phrases `yaml:"links"`
	// Exceptions start with a marker that negates nothing, as in the unpunctuated "no a tea".
	Exceptions Phrases `yaml:"exceptions"`
}

func (negation Negation) appliesAt(input Input, index int) bool {
	for ; index > 0; index-- {
		prefix := Input{Language: input.Language, Tokens: input.Tokens[:index]}
		switch {
		case negation.Exceptions.MatchesSuffix(prefix):
			return false
		case negation.Markers.MatchesSuffix(prefix):
			return true
		case !negation.Links.MatchesSuffix(prefix):
			return false
		}
	}
	return false
}

// FindMentions returns the values of the slot that text mentions, in order.
func (script *Script) FindMentions(slot string, lang language.Code, text string) []Value {
	var mentions []Value
	for clause := range strings.FieldsFuncSeq(text, isClauseSeparator) {
		input := NewInput(lang, clause)
		for index := 0; index < len(input.Tokens); {
			value, length := findLongestValue(script.Slots[slot], input, index)
			if length > 0 && script.Negation.appliesAt(input, index) {
				value.Say = value.Negated
			}
			if !value.Say.IsEmpty() {
				mentions = append(mentions, value)
			}
			index += max(length, 1)
		}
	}
	return mentions
}

func findLongestValue(values []Value, input Input, index int) (longest Value, tokenCount int) {
	for _, value := range values {
		if length := value.Match.MatchAt(input, index); length > tokenCount {
			longest, tokenCount = value, length
		}
	}
	return longest, tokenCount
}

func isClauseSeparator(character rune) bool {
	return strings.ContainsRune(".,;!?", character)
}

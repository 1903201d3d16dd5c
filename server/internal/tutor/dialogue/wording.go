package dialogue

import (
	"fmt"
	"slices"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

// Wording holds the equivalent lines for one message. In YAML it is a line, a list of lines, or a
// mapping from bands ("A", "BC") to either.
type Wording struct {
	linesByBand map[language.Band][]Line
}

// NewWording returns a wording that is line in every band.
func NewWording(line Line) Wording {
	return newUniformWording([]Line{line})
}

func newUniformWording(lines []Line) Wording {
	return Wording{linesByBand: map[language.Band][]Line{language.BandA: lines, language.BandB: lines, language.BandC: lines}}
}

// UnmarshalYAML implements yaml.Unmarshaler.
func (w *Wording) UnmarshalYAML(node *yaml.Node) error {
	if node.Kind != yaml.MappingNode {
		lines, err := decodeLines(node)
		*w = newUniformWording(lines)
		return err
	}
	w.linesByBand = map[language.Band][]Line{}
	var keys string
	for pair := range slices.Chunk(node.Content, 2) {
		lines, err := decodeLines(pair[1])
		if err != nil {
			return err
		}
		keys += pair[0].Value
		for _, band := range pair[0].Value {
			w.linesByBand[language.Band(band)] = lines
		}
	}
	if keys != "ABC" {
		return fmt.Errorf(`line %d: band keys spell %q, expected "ABC" (quote a text that contains ": ")`, node.Line, keys)
	}
	return nil
}

func decodeLines(node *yaml.Node) ([]Line, error) {
	if node.Kind == yaml.AliasNode {
		node = node.Alias
	}
	lines := make([]Line, 1)
	if node.Kind != yaml.SequenceNode || len(node.Content) == 0 {
		return lines, node.Decode(&lines[0])
	}
	err := node.Decode(&lines)
	return lines, err
}

// IsEmpty reports whether the wording has no lines.
func (w Wording) IsEmpty() bool {
	return w.linesByBand == nil
}

// GetID returns the key under which a call counts the uses of the wording.
func (w Wording) GetID() string {
	if w.IsEmpty() {
		return ""
	}
	return w.linesByBand[language.BandA][0].English
}

// ListLines returns the variants for band.
func (w Wording) ListLines(band language.Band) []Line {
	return w.linesByBand[band]
}

// SelectLine returns the variant at index, which wraps around.
func (w Wording) SelectLine(band language.Band, index int) Line {
	lines := w.linesByBand[band]
	if len(lines) == 0 {
		return Line{}
	}
	return lines[index%len(lines)]
}

// CanRender reports whether variables has a value for each placeholder in band.
func (w Wording) CanRender(band language.Band, variables Variables) bool {
	return !slices.ContainsFunc(w.linesByBand[band], func(line Line) bool { return line.Render(variables).IsEmpty() })
}

// HasPlaceholder reports whether a variant in band says the variable name.
func (w Wording) HasPlaceholder(band language.Band, name string) bool {
	return slices.ContainsFunc(w.linesByBand[band], func(line Line) bool { return slices.Contains(listPlaceholders(line.English), name) })
}

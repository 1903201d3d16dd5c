package dialogue

import (
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

const allBands = "ABC"

// Variants holds the equivalent wordings of a line for each band. In YAML it is one line, a list
// of lines, or a mapping from band letters such as "A" or "BC" to either.
type Variants map[language.Band][]Line

// UnmarshalYAML implements yaml.Unmarshaler.
func (variants *Variants) UnmarshalYAML(node *yaml.Node) error {
	*variants = Variants{}
	if node.Kind != yaml.MappingNode {
		return variants.addLines(allBands, node)
	}
	for index := 0; index < len(node.Content); index += 2 {
		if err := variants.addLines(node.Content[index].Value, node.Content[index+1]); err != nil {
			return err
		}
	}
	return nil
}

func (variants Variants) addLines(bands string, node *yaml.Node) error {
	if !strings.Contains(allBands, bands) {
		return fmt.Errorf("line %d: expected consecutive letters of %q, got %q", node.Line, allBands, bands)
	}
	lineNodes := []*yaml.Node{node}
	if node.Kind == yaml.SequenceNode {
		lineNodes = node.Content
	}
	for _, lineNode := range lineNodes {
		var line Line
		if err := lineNode.Decode(&line); err != nil {
			return err
		}
		for _, letter := range bands {
			band := language.Band(letter)
			variants[band] = append(variants[band], line)
		}
	}
	return nil
}

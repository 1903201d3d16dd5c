package tutor

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/tutor/dialogue"
)

// symbolPattern matches the characters that a synthesizer would spell out or misread.
var symbolPattern = regexp.MustCompile(`[^\p{L}\p{M}\p{N}'’,.?!¿¡-]+`)

// rotateItems shifts items by half of their count per variation, which minimizes the overlap
// between the leading items of consecutive variations.
func rotateItems[Item any](items []Item, variation int) []Item {
	if len(items) == 0 {
		return nil
	}
	offset := variation * max(1, (len(items)-1)/2) % len(items)
	return slices.Concat(items[offset:], items[:offset])
}

func (c *conversation) countOccurrences(line dialogue.Line) int {
	return strings.Count(c.tutorTranscript, line.Text(c.Language))
}

func (c *conversation) isUnspoken(line dialogue.Line) bool {
	return !line.IsEmpty() && c.countOccurrences(line) == 0
}

// selectLine renders the least spoken of templates. It returns an empty line when none renders.
func (c *conversation) selectLine(templates []dialogue.Line, values dialogue.Values) dialogue.Line {
	var selected dialogue.Line
	for _, template := range rotateItems(templates, c.Variation) {
		line := template.Render(values)
		if !line.IsEmpty() && (selected.IsEmpty() || c.countOccurrences(line) < c.countOccurrences(selected)) {
			selected = line
		}
	}
	return selected
}

// selectUnspokenLine is selectLine for optional lines, which are omitted instead of repeated.
func (c *conversation) selectUnspokenLine(templates []dialogue.Line, values dialogue.Values) dialogue.Line {
	return c.findUnspokenLine(c.selectLine(templates, values))
}

// findUnspokenLine returns the first of lines that the tutor has not spoken, or an empty line.
func (c *conversation) findUnspokenLine(lines ...dialogue.Line) dialogue.Line {
	if index := slices.IndexFunc(lines, c.isUnspoken); index >= 0 {
		return lines[index]
	}
	return dialogue.Line{}
}

// newQuotedValue returns a placeholder value that is the same in a line and in its translation.
func newQuotedValue(text string) dialogue.Value {
	return newSanitizedValue(dialogue.Line{English: text, Spanish: text})
}

func newSanitizedValue(line dialogue.Line) dialogue.Value {
	return dialogue.Value{Say: dialogue.Line{English: sanitizeText(line.English), Spanish: sanitizeText(line.Spanish)}}
}

func sanitizeText(text string) string {
	return strings.Trim(symbolPattern.ReplaceAllString(text, " "), " .,")
}

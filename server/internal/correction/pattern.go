package correction

import (
	"fmt"
	"math"
	"regexp"
	"strings"
)

// elementSyntax splits "[name=condition?]" into bracket, name, condition, quantifier and bracket.
var elementSyntax = regexp.MustCompile(`^(\[)?(?:([a-z_]+)=)?(.+?)([?*+])?(\])?$`)

// element matches minCount to maxCount consecutive tokens.
type element struct {
	condition          condition
	minCount, maxCount int
}

// pattern is a sequence of elements. Those from spanStart up to spanEnd are replaced, and the
// others are context.
type pattern struct {
	elements           []element
	indexByName        map[string]int
	spanStart, spanEnd int
}

func (v *vocabulary) compilePattern(source string) (pattern, error) {
	fields := strings.Fields(source)
	result := pattern{indexByName: map[string]int{}, spanEnd: len(fields)}
	for index, field := range fields {
		groups := elementSyntax.FindStringSubmatch(field)
		opening, name, conditionSource, quantifier, closing := groups[1], groups[2], groups[3], groups[4], groups[5]
		compiled, err := v.compileCondition(conditionSource)
		if err != nil {
			return pattern{}, fmt.Errorf("element %q: %w", field, err)
		}
		result.elements = append(result.elements, newElement(compiled, quantifier))
		if name != "" {
			result.indexByName[name] = index
		}
		if opening != "" {
			result.spanStart = index
		}
		if closing != "" {
			result.spanEnd = index + 1
		}
	}
	if result.spanStart >= result.spanEnd || strings.Count(source, "[") != strings.Count(source, "]") {
		return pattern{}, fmt.Errorf("pattern %q is empty or has unbalanced brackets", source)
	}
	return result, nil
}

func newElement(compiled condition, quantifier string) element {
	switch quantifier {
	case "?":
		return element{compiled, 0, 1}
	case "*":
		return element{compiled, 0, math.MaxInt}
	case "+":
		return element{compiled, 1, math.MaxInt}
	}
	return element{compiled, 1, 1}
}

// matchAt matches the pattern at tokens[start]. Element i matched tokens[offsets[i]:offsets[i+1]].
// The result is nil when there is no match.
func (p pattern) matchAt(tokens []token, start int) (offsets []int) {
	return p.matchElements(tokens, 0, start)
}

// matchElements is greedy and backtracks.
func (p pattern) matchElements(tokens []token, elementIndex, start int) []int {
	if elementIndex == len(p.elements) {
		return append(make([]int, elementIndex), start)
	}
	current := p.elements[elementIndex]
	count := 0
	for count < current.maxCount && start+count < len(tokens) && current.condition.findReading(&tokens[start+count]) != nil {
		count++
	}
	for ; count >= current.minCount; count-- {
		if offsets := p.matchElements(tokens, elementIndex+1, start+count); offsets != nil {
			offsets[elementIndex] = start
			return offsets
		}
	}
	return nil
}

// overlapsSpan reports whether the pattern has a match that includes one of tokens[start:end].
func (p pattern) overlapsSpan(tokens []token, start, end int) bool {
	for index := range end {
		if offsets := p.matchAt(tokens, index); offsets != nil && offsets[len(p.elements)] > start {
			return true
		}
	}
	return false
}

package dialogue

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

// The variables that the engine sets. docs/tutor.md describes them.
const (
	VariableAnswer       = "answer"
	VariableBand         = "band"
	VariableDefinition   = "definition"
	VariableDetails      = "details"
	VariableDone         = "done"
	VariableExample      = "example"
	VariableFrame        = "frame"
	VariableGoal         = "goal"
	VariableHint         = "hint"
	VariableMeaning      = "meaning"
	VariableMission      = "mission"
	VariableNew          = "new"
	VariableOpenQuestion = "openQuestion"
	VariableRecalledFact = "recalledFact"
	VariableScene        = "scene"
	VariableSmallTalk    = "smallTalk"
	VariableStep         = "step"
	VariableTerm         = "term"
	VariableTopic        = "topic"
	VariableTotal        = "total"
	VariableTurn         = "turn"
	VariableWordCount    = "wordCount"
	FactVariablePrefix   = "fact_"
)

var (
	conditionPattern  = regexp.MustCompile(`^(no )?(\w+)(?:=([\w/]+)|([<>])(\d+)|=\{(\w+)\})?$`)
	assignmentPattern = regexp.MustCompile(`^(?:no (\w+)|(\w+)(?:(\+?)=(?:([\w.]+)|\{(\w+)\}))?)$`)
)

// Variables holds slots, flags, captures and the engine's variables by name. Its slices are never modified.
type Variables map[string][]Item

// Merge returns a copy of v in which overrides replace the variables of the same name.
func (v Variables) Merge(overrides Variables) Variables {
	merged := make(Variables, len(v)+len(overrides))
	maps.Copy(merged, v)
	maps.Copy(merged, overrides)
	return merged
}

// NewTotalItems returns the variable value that says the price of items.
func NewTotalItems(items []Item) []Item {
	total := sumPrices(items)
	if total == 0 {
		return nil
	}
	say := NewLine(func(lang language.Code) string { return formatPrice(lang, total) })
	return []Item{{Value: &Value{Say: say, Number: int(total)}}}
}

func (v Variables) formatPlaceholder(lang language.Code, name, property string) string {
	return formatItems(lang, v[name], property)
}

// Condition is a comma-separated conjunction, such as "drink=tea/juice, no food, nights>2".
type Condition struct {
	terms []conditionTerm
}

type conditionTerm struct {
	isNegated bool
	name      string
	labels    []string
	// otherName is the variable whose IDs replace labels, or empty.
	otherName string
	// operator is "<", ">" or empty.
	operator string
	operand  int
}

// UnmarshalYAML implements yaml.Unmarshaler.
func (c *Condition) UnmarshalYAML(node *yaml.Node) error {
	for text := range strings.SplitSeq(node.Value, ",") {
		parts := conditionPattern.FindStringSubmatch(strings.TrimSpace(text))
		if parts == nil {
			return fmt.Errorf(`line %d: condition %q is not "[no] name", "[no] name=a/b" or "name>1"`, node.Line, text)
		}
		term := conditionTerm{isNegated: parts[1] != "", name: parts[2], operator: parts[4], otherName: parts[6]}
		if parts[3] != "" {
			term.labels = strings.Split(parts[3], "/")
		}
		term.operand, _ = strconv.Atoi(parts[5])
		c.terms = append(c.terms, term)
	}
	return nil
}

// Requires reports whether the condition has an affirmative term on the variable name.
func (c Condition) Requires(name string) bool {
	return slices.ContainsFunc(c.terms, func(term conditionTerm) bool { return term.name == name && !term.isNegated })
}

// RequiresLabel is Requires for a term that lists label.
func (c Condition) RequiresLabel(name, label string) bool {
	return slices.ContainsFunc(c.terms, func(term conditionTerm) bool {
		return term.name == name && !term.isNegated && slices.Contains(term.labels, label)
	})
}

// Holds reports whether every term is true of variables.
func (c Condition) Holds(variables Variables) bool {
	return !slices.ContainsFunc(c.terms, func(term conditionTerm) bool { return term.matchesVariables(variables) == term.isNegated })
}

func (t conditionTerm) matchesVariables(variables Variables) bool {
	amount := 0
	for _, item := range variables[t.name] {
		isOtherValue := func(other Item) bool { return item.HasLabel(other.ID) }
		if slices.ContainsFunc(t.labels, item.HasLabel) || slices.ContainsFunc(variables[t.otherName], isOtherValue) {
			return true
		}
		amount += max(1, item.Quantity, item.Number)
	}
	switch t.operator {
	case "<":
		return amount > 0 && amount < t.operand
	case ">":
		return amount > t.operand
	default:
		return amount > 0 && t.labels == nil && t.otherName == ""
	}
}

// Assignments is a comma-separated list, such as "paid, size=large, offer=drink.tea, drink+={offer}, no offer".
type Assignments []Assignment

// Assignment changes one slot or flag.
type Assignment struct {
	Name string

	isAppended bool
	// An assignment without valueID, sourceName and items clears the variable.
	valueID    string
	sourceName string
	items      []Item
}

// UnmarshalYAML implements yaml.Unmarshaler.
func (a *Assignments) UnmarshalYAML(node *yaml.Node) error {
	for text := range strings.SplitSeq(node.Value, ",") {
		parts := assignmentPattern.FindStringSubmatch(strings.TrimSpace(text))
		if parts == nil {
			return fmt.Errorf(`line %d: assignment %q is not "name", "no name", "name=id" or "name={other}"`, node.Line, text)
		}
		assignment := Assignment{Name: parts[1] + parts[2], isAppended: parts[3] != "", valueID: parts[4], sourceName: parts[5]}
		if parts[2] != "" && assignment.sourceName == "" {
			assignment.items = []Item{{Value: &Value{ID: assignment.valueID}}}
		}
		*a = append(*a, assignment)
	}
	return nil
}

// Apply changes target. A "{name}" is read from source.
func (a Assignments) Apply(target, source Variables) {
	for _, assignment := range a {
		items := assignment.items
		if assignment.sourceName != "" {
			items = source[assignment.sourceName]
		}
		if assignment.isAppended {
			items = slices.Concat(target[assignment.Name], items)
		}
		target[assignment.Name] = items
	}
}

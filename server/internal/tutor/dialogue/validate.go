package dialogue

import (
	"maps"
	"reflect"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

const goalsPerMission = 3

var (
	factKinds = []string{"job", "pet", "hobby", "usual_order"}
	// openVariables are set by the engine or by a built-in class, with values that the data does not define.
	openVariables = []string{
		VariableDefinition, VariableDetails, VariableExample, VariableHint, VariableMeaning, VariableOpenQuestion, VariableScene,
		VariableSmallTalk, VariableTerm, VariableTotal, VariableWordCount, "number", "name",
	}
)

func (s *scope) validateShared() {
	for _, section := range []any{s.script.Cues, s.script.Responses, s.script.Prompts} {
		for field, value := range reflect.ValueOf(section).Fields() {
			if value.IsZero() {
				s.reportError("%T lacks %q", section, field.Tag.Get("yaml"))
			}
		}
	}
	s.validateContent(nil)
}

func (s *scope) validateScene(scene *Scene) {
	if scene.Farewell.IsEmpty() || (len(scene.Missions) == 0 && scene.Greeting.IsEmpty()) {
		s.reportError(`a scene needs "farewell", and "missions" or "greeting"`)
	}
	for _, id := range scene.SharedTopicIDs {
		if !slices.ContainsFunc(s.script.Topics, func(topic *Topic) bool { return topic.ID == id }) {
			s.reportError(`"sharedTopics" has unknown topic %q`, id)
		}
	}
	for _, mission := range scene.Missions {
		if mission.ID == "" || mission.Title.IsEmpty() || mission.Situation.IsEmpty() || mission.Greeting.IsEmpty() {
			s.reportError(`mission %q needs "id", "title", "situation" and "greeting"`, mission.ID)
		}
		if scene.IsUnlisted {
			continue
		}
		if len(mission.Goals) != goalsPerMission {
			s.reportError("mission %q has %d goals, expected %d", mission.ID, len(mission.Goals), goalsPerMission)
		}
		if !slices.ContainsFunc(mission.Goals, func(goal *Goal) bool { return goal.Pushback != nil }) {
			s.reportError(`mission %q has no goal with "pushback"`, mission.ID)
		}
		for _, goal := range mission.Goals {
			s.validateGoal(mission, goal)
		}
	}
	s.validateContent(scene.Missions)
}

func (s *scope) validateGoal(mission *Mission, goal *Goal) {
	if goal.Name == "" || goal.Title.IsEmpty() || len(goal.When) == 0 || goal.Simple.IsEmpty() {
		s.reportError(`goal %s.%s needs "id", "title", "when" and "simple"`, mission.ID, goal.Name)
	}
	if !slices.ContainsFunc(mission.Plan, func(ref *StepRef) bool { return ref.target == &goal.Step }) {
		s.reportError("goal %s.%s is not in the plan", mission.ID, goal.Name)
	}
	if goal.Pushback != nil && goal.Pushback.Otherwise == nil {
		s.reportError(`the pushback of goal %s.%s needs "otherwise"`, mission.ID, goal.Name)
	}
	if slices.ContainsFunc(goal.When, func(trigger *Trigger) bool { return !trigger.dependsOnTurn() }) {
		s.reportError(`each trigger of goal %s.%s needs "match", or a condition on "new" or "answer"`, mission.ID, goal.Name)
	}
	if slices.ContainsFunc(bands, func(band language.Band) bool { return !goal.Hint.CanRender(band, nil) }) {
		s.reportError("the hint of goal %s.%s has a placeholder", mission.ID, goal.Name)
	}
}

func (t *Trigger) dependsOnTurn() bool {
	return !t.Match.IsEmpty() || t.If.Requires(VariableNew) || t.If.Requires(VariableAnswer)
}

func (s *scope) validateContent(missions []*Mission) {
	labels := s.collectLabels(missions)
	requireLabel := func(variable, label string) {
		if label != "" && !slices.Contains(labels[variable], label) {
			s.reportError("%q is not a value of %q", label, variable)
		}
	}
	visitLines(s.root, func(line Line) { s.validateLine(line, labels) })
	visitAll(s.root, func(condition *Condition) {
		for _, term := range condition.terms {
			name := trimCaptureIndex(term.name, labels)
			if known, found := labels[name]; !found {
				s.reportError("condition on unknown variable %q", term.name)
			} else if known != nil {
				for _, label := range term.labels {
					requireLabel(name, label)
				}
			}
		}
	})
	visitAll(s.root, func(outcome *Outcome) { requireLabel(VariableTopic, outcome.Topic) })
	visitAll(s.root, func(step *Step) {
		if step.Ask.IsEmpty() || step.Hint.IsEmpty() {
			s.reportError(`step %q (%s) needs "ask" and "hint"`, step.Name, step.Ask.GetID())
		}
		requireLabel(VariableFrame, step.Frame)
		s.requireSlots(append([]string{step.Slot}, step.Accepts...)...)
	})
	for _, slot := range s.content.Slots {
		s.requireSlots(slot.Of)
		if slot.Fact != "" && !slices.Contains(factKinds, slot.Fact) {
			s.reportError("slot %q has fact %q, expected one of %v", slot.Name, slot.Fact, factKinds)
		}
	}
	for index, topic := range s.content.Topics {
		if topic.ID == "" || topic.Name.IsEmpty() || len(topic.Steps) == 0 {
			s.reportError(`topic %q needs "id", "name" and "steps"`, topic.ID)
		}
		if slices.ContainsFunc(s.content.Topics[:index], func(other *Topic) bool { return other.ID == topic.ID }) {
			s.reportError("topic %q is defined twice", topic.ID)
		}
		for frameID := range topic.Frames {
			requireLabel(VariableFrame, frameID)
		}
	}
	for _, rule := range slices.Concat(s.content.News, s.content.Answers, s.content.Reactions) {
		if !rule.dependsOnTurn() {
			s.reportError(`rule %q needs "match", or a condition on "new" or "answer"`, rule.Say.GetID())
		}
	}
}

func (s *scope) requireSlots(names ...string) {
	for _, name := range names {
		if name != "" && s.slots[name] == nil {
			s.reportError("unknown slot %q", name)
		}
	}
}

// collectLabels returns the possible labels of each variable. They are nil where any label is possible.
func (s *scope) collectLabels(missions []*Mission) map[string][]string {
	labels := map[string][]string{
		VariableAnswer:  {"yes", "no", "unsure"},
		VariableBand:    {"A", "B", "C"},
		VariableTurn:    {"question", "request", "statement", "term"},
		VariableMission: nil, VariableGoal: nil, VariableRecalledFact: factKinds,
	}
	addLabels := func(name string, values ...string) { labels[name] = append(labels[name], values...) }
	addValues := func(name string, values []*Value) {
		for _, value := range values {
			addLabels(name, append([]string{value.ID, "none"}, value.Tags...)...)
		}
	}
	for name, linked := range s.lists {
		addValues(name, linked.values)
	}
	for name, slot := range s.slots {
		addValues(name, slot.list.values)
		addLabels(VariableNew, name)
	}
	for name, values := range s.labelsByFlag {
		addLabels(name, slices.DeleteFunc(slices.Clone(values), func(label string) bool { return label == "" })...)
	}
	for _, step := range slices.AppendSeq(ListSteps(s.root), maps.Values(s.steps)) {
		addLabels(VariableStep, step.Name)
		addLabels(VariableDone, step.Name)
	}
	for _, topic := range slices.Concat(s.script.Topics, s.content.Topics) {
		addLabels(VariableTopic, topic.ID)
	}
	for _, frame := range s.script.Frames {
		addLabels(VariableFrame, frame.ID)
	}
	for _, mission := range missions {
		addLabels(VariableMission, mission.ID)
		for _, goal := range mission.Goals {
			addLabels(VariableGoal, goal.Name)
		}
	}
	for _, name := range openVariables {
		labels[name] = nil
	}
	for _, kind := range factKinds {
		labels[FactVariablePrefix+kind] = nil
	}
	return labels
}

// trimCaptureIndex turns "number2" into "number".
func trimCaptureIndex(name string, labels map[string][]string) string {
	if _, found := labels[name]; found {
		return name
	}
	return strings.TrimRight(name, "23456789")
}

func (s *scope) validateLine(line Line, labels map[string][]string) {
	for _, lang := range languages {
		text := line.SelectRegister(false).Text(lang)
		for _, name := range listPlaceholders(text) {
			if _, found := labels[trimCaptureIndex(name, labels)]; !found {
				s.reportError("line %q has unknown placeholder {%s}", text, name)
			}
		}
		if strings.ContainsAny(placeholderPattern.ReplaceAllString(text, ""), "{}[]<>|") {
			s.reportError("line %q has a malformed placeholder or register choice", text)
		}
	}
	spanish := line.Spanish
	if strings.Count(spanish, "¿") != strings.Count(spanish, "?") || strings.Count(spanish, "¡") != strings.Count(spanish, "!") {
		s.reportError("line %q has unpaired question or exclamation marks", spanish)
	}
}

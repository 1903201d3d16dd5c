package dialogue

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/tutor/pattern"
)

// list is a linked entry of Content.Lists.
type list struct {
	values            []*Value
	class, shortClass *pattern.Class
}

// scope resolves the names in one directory. A scene's scope starts as a copy of the shared one,
// so its own names hide shared names without affecting shared rules.
type scope struct {
	script *Script
	name   string
	// root is the *Shared or *Scene that holds content.
	root    any
	content *Content

	classes map[string]*pattern.Class
	lists   map[string]*list
	slots   map[string]*Slot
	steps   map[string]*Step
	// labelsByFlag holds the values that assignments give to each variable that is not a slot.
	labelsByFlag map[string][]string
	errs         []error
}

func (s *Script) linkScopes() error {
	shared := &scope{
		script: s, name: sharedDirectory, root: &s.Shared, content: &s.Content,
		classes: map[string]*pattern.Class{}, lists: map[string]*list{}, slots: map[string]*Slot{},
		steps: map[string]*Step{}, labelsByFlag: map[string][]string{},
	}
	shared.linkContent(nil)
	shared.validateShared()
	errs, sharedSteps := shared.errs, ListSteps(&s.Shared)
	for _, key := range slices.Sorted(maps.Keys(s.Scenes)) {
		scene := s.Scenes[key]
		local := &scope{
			script: s, name: key, root: scene, content: &scene.Content,
			classes: maps.Clone(shared.classes), lists: maps.Clone(shared.lists), slots: maps.Clone(shared.slots),
			steps: maps.Clone(shared.steps), labelsByFlag: maps.Clone(shared.labelsByFlag),
		}
		local.linkContent(scene.Missions)
		local.validateScene(scene)
		scene.answerableSteps = slices.DeleteFunc(slices.Concat(sharedSteps, ListSteps(scene)), func(step *Step) bool { return step.AnsweredBy.IsEmpty() })
		scene.selfAnsweredSteps = slices.DeleteFunc(ListSteps(scene), func(step *Step) bool { return step.Self.IsEmpty() })
		errs = append(errs, local.errs...)
	}
	return errors.Join(errs...)
}

func (s *scope) reportError(format string, arguments ...any) {
	s.errs = append(s.errs, fmt.Errorf("%s: %s", s.name, fmt.Sprintf(format, arguments...)))
}

func (s *scope) linkContent(missions []*Mission) {
	s.linkPatterns()
	for _, slot := range s.content.Slots {
		slot.List = cmp.Or(slot.List, slot.Name)
		if slot.list = s.lists[slot.List]; slot.list == nil {
			s.reportError("slot %q has unknown list %q", slot.Name, slot.List)
			continue
		}
		s.slots[slot.Name] = slot
	}
	visitAll(s.root, s.linkAssignment)
	s.registerSteps(len(missions) > 0)
	for _, mission := range missions {
		steps := maps.Clone(s.steps)
		for _, goal := range mission.Goals {
			goal.Kind, steps[goal.Name] = StepGoal, &goal.Step
			if goal.Pushback != nil {
				goal.Pushback.Kind = StepPushback
			}
		}
		s.linkStepRefs(mission, steps)
	}
	s.linkStepRefs(s.root, s.steps)
}

func (s *scope) linkPatterns() {
	for name, phrases := range s.content.Classes {
		s.classes[name] = newClass(name, []Phrases{*phrases})
	}
	for name, values := range s.content.Lists {
		if s.content.Classes[name] != nil {
			s.reportError("%q is both a class and a list", name)
		}
		var phrases, shortPhrases []Phrases
		for _, value := range values {
			if err := value.applyDefaults(); err != nil {
				s.reportError("list %q: %v", name, err)
			}
			phrases, shortPhrases = append(phrases, value.Match), append(shortPhrases, value.Short)
		}
		linked := &list{values: values, class: newClass(name, phrases), shortClass: newClass(name, shortPhrases)}
		s.lists[name], s.classes[name] = linked, linked.class
		s.script.valuesByClass[linked.class], s.script.valuesByClass[linked.shortClass] = values, values
	}
	visitAll(s.root, func(phrases *Phrases) {
		for lang, parsed := range phrases.patterns {
			if err := parsed.Link(func(name string) *pattern.Class { return s.classes[name] }); err != nil {
				s.reportError("pattern %q: %v", phrases.source.Text(lang), err)
			}
		}
	})
}

func newClass(name string, members []Phrases) *pattern.Class {
	class := &pattern.Class{Name: name, Members: map[language.Code][]*pattern.Pattern{}}
	for _, lang := range languages {
		for _, member := range members {
			class.Members[lang] = append(class.Members[lang], member.getPattern(lang))
		}
	}
	return class
}

// applyDefaults derives ID and Match from Say, in which "{number}" stands for "<number>".
func (v *Value) applyDefaults() (err error) {
	v.ID = cmp.Or(v.ID, lemma.FoldAccents(strings.Join(lemma.Tokenize(TrimArticle(v.Say.English)), "_")))
	switch {
	case v.Say.IsEmpty():
		return errors.New(`a value lacks "say"`)
	case !v.Match.IsEmpty() && !v.Also.IsEmpty():
		return fmt.Errorf(`value %q has both "match" and "also"`, v.ID)
	case v.Match.IsEmpty():
		v.Match, err = parsePhrases(NewLine(func(lang language.Code) string {
			source := placeholderPattern.ReplaceAllString(v.Say.Text(lang), "<$1>")
			if lang == language.English || !strings.HasPrefix(source, "a ") {
				source = TrimArticle(source)
			}
			if also := v.Also.source.Text(lang); also != "" && also != noPattern {
				source += ", " + also
			}
			return source
		}))
	}
	return err
}

// linkAssignment resolves "slot=id" in the slot's list, and "flag=list.id" in the named list.
func (s *scope) linkAssignment(assignment *Assignment) {
	listName, valueID, hasList := strings.Cut(assignment.valueID, ".")
	if !hasList {
		listName, valueID = "", assignment.valueID
	}
	source := s.lists[listName]
	if slot, isSlot := s.slots[assignment.Name]; isSlot {
		source = cmp.Or(source, slot.list)
	} else {
		s.labelsByFlag[assignment.Name] = append(slices.Clip(s.labelsByFlag[assignment.Name]), valueID)
	}
	if valueID == "" || (source == nil && !hasList) {
		return
	}
	for _, value := range cmp.Or(source, &list{}).values {
		if value.ID == valueID {
			assignment.items = []Item{{Value: value}}
			return
		}
	}
	s.reportError("set: unknown value in %s=%s", assignment.Name, assignment.valueID)
}

// registerSteps gives each step its ID and kind. Only a scene with missions has task steps.
func (s *scope) registerSteps(hasMissions bool) {
	for name, step := range s.content.Steps {
		step.Name, s.steps[name] = name, step
	}
	for index, step := range ListSteps(s.root) {
		step.ID = fmt.Sprintf("%s.%d.%s", s.name, index, step.Name)
		s.script.stepsByID[step.ID] = step
		if !hasMissions {
			step.Kind = StepSmallTalk
		}
	}
	for _, step := range slices.Concat(ListSteps(&s.content.Topics), ListSteps(&s.content.WordPrompts)) {
		step.Kind = StepSmallTalk
		if step.Name != "" {
			s.steps[step.Name] = step
		}
	}
}

func (s *scope) linkStepRefs(root any, steps map[string]*Step) {
	visitAll(root, func(ref *StepRef) {
		if ref.target = cmp.Or(ref.target, ref.Inline, steps[ref.name]); ref.target == nil {
			s.reportError("unknown step %q", ref.name)
			ref.target = &Step{}
		}
	})
}

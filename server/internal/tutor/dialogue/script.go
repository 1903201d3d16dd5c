// Package dialogue loads and validates the built-in tutor's data. docs/tutor.md describes the files.
package dialogue

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"path"
	"reflect"
	"slices"
	"strconv"
	"sync"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/tutor/pattern"
)

const sharedDirectory = "shared"

//go:embed data
var embeddedFiles embed.FS

// Script is all dialogue data. It is immutable.
type Script struct {
	Shared
	Scenes map[string]*Scene

	stepsByID     map[string]*Step
	valuesByClass map[*pattern.Class][]*Value
	spellers      map[language.Code]*pattern.Speller
}

var loadEmbedded = sync.OnceValues(func() (*Script, error) { return loadScript(embeddedFiles) })

// Load returns the embedded script.
func Load() (*Script, error) {
	return loadEmbedded()
}

func loadScript(files fs.FS) (*Script, error) {
	directories, err := fs.ReadDir(files, "data")
	if err != nil {
		return nil, fmt.Errorf("list dialogue directories: %w", err)
	}
	s := &Script{Scenes: map[string]*Scene{}, stepsByID: map[string]*Step{}, valuesByClass: map[*pattern.Class][]*Value{}}
	for _, directory := range directories {
		if key := directory.Name(); key == sharedDirectory {
			err = errors.Join(err, decodeDirectory(files, key, &s.Shared))
		} else {
			s.Scenes[key] = &Scene{Key: key}
			err = errors.Join(err, decodeDirectory(files, key, s.Scenes[key]))
		}
	}
	if err == nil {
		err = s.linkScopes()
	}
	if err != nil {
		return nil, fmt.Errorf("load dialogue: %w", err)
	}
	s.spellers = map[language.Code]*pattern.Speller{}
	for _, lang := range languages {
		var patterns []*pattern.Pattern
		visitAll(s, func(phrases *Phrases) { patterns = append(patterns, phrases.getPattern(lang)) })
		s.spellers[lang] = pattern.NewSpeller(patterns)
	}
	return s, nil
}

// decodeDirectory merges all files below directory into target, in lexical order.
func decodeDirectory[T any](files fs.FS, directory string, target *T) error {
	return fs.WalkDir(files, path.Join("data", directory), func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		data, err := fs.ReadFile(files, filePath)
		if err != nil {
			return err
		}
		decoder := yaml.NewDecoder(bytes.NewReader(data))
		decoder.KnownFields(true)
		var file T
		if err = decoder.Decode(&file); err == nil {
			err = mergeFields(reflect.ValueOf(target).Elem(), reflect.ValueOf(file))
		}
		if err != nil {
			return fmt.Errorf("%s: %w", filePath, err)
		}
		return nil
	})
}

// NewInput analyzes text, and corrects misspellings of the words that the script's patterns use.
func (s *Script) NewInput(lang language.Code, text string) *pattern.Input {
	return pattern.NewInput(lang, text, s.spellers[lang])
}

// FindStep returns the step whose ID is id, or nil.
func (s *Script) FindStep(id string) *Step {
	return s.stepsByID[id]
}

// ListLines returns every line of the script in both registers, with its placeholders.
func (s *Script) ListLines() []Line {
	var lines []Line
	visitLines(s, func(line Line) { lines = append(lines, line.SelectRegister(false), line.SelectRegister(true)) })
	return slices.Compact(lines)
}

// ListSteps returns every step that root, a part of a Script, defines.
func ListSteps(root any) []*Step {
	var steps []*Step
	visitAll(root, func(step *Step) { steps = append(steps, step) })
	return steps
}

// ResolveCaptures returns the values that a match captured, by list name. A second capture of "number" is "number2".
func (s *Script) ResolveCaptures(captures []pattern.Capture) Variables {
	variables := Variables{}
	for _, capture := range captures {
		value := s.ResolveCapture(capture)
		if value == nil {
			maps.Copy(variables, s.ResolveCaptures(capture.Captures))
			continue
		}
		name := capture.Name
		for count := 2; variables[name] != nil; count++ {
			name = capture.Name + strconv.Itoa(count)
		}
		variables[name] = []Item{{Value: value}}
	}
	return variables
}

// ResolveCapture returns the captured value with its own placeholders filled, or nil for a class of phrases.
func (s *Script) ResolveCapture(capture pattern.Capture) *Value {
	if capture.Class == nil {
		text := capture.Text
		if capture.Name == "name" {
			text = capitalizeText(text)
		}
		return &Value{ID: text, Say: Line{English: text, Spanish: text}, Number: capture.Number}
	}
	values, isList := s.valuesByClass[capture.Class]
	if !isList {
		return nil
	}
	value := *values[capture.MemberIndex]
	parts := s.ResolveCaptures(capture.Captures)
	value.Say = value.Say.RenderFragment(parts)
	if numbers := parts["number"]; value.Number == 0 && numbers != nil {
		value.Number = numbers[0].Number
	}
	return &value
}

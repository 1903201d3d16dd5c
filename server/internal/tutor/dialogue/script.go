// Package dialogue loads the built-in tutor's script from data/ and matches learner text against it.
package dialogue

import (
	"bytes"
	"embed"
	"fmt"
	"io/fs"
	"path"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/api"
)

// sharedDirectory holds the fields of Script. Every other directory holds one Scene.
const sharedDirectory = "shared"

//go:embed data
var dataFiles embed.FS

// Script is the whole dialogue. It is read-only after Load.
type Script struct {
	Scenes map[api.Scenario]*Scene `yaml:"-"`

	SmallTalk map[string]Episode `yaml:"smallTalk"`
	Answers   []Answer           `yaml:"answers"`
	Responses Responses          `yaml:"responses"`
	// Invitations are word prompts that work for any {word}.
	Invitations []Step `yaml:"invitations"`
	Lesson      Lesson `yaml:"lesson"`
	// Expressions are the terms in the script that the summary can offer as new words.
	Expressions Variants `yaml:"expressions"`
	// GoodbyeCheck asks whether an uncertain goodbye was intended.
	GoodbyeCheck Step `yaml:"goodbyeCheck"`
	FarewellHint Line `yaml:"farewellHint"`

	Intents  Intents            `yaml:"intents"`
	Cues     Cues               `yaml:"cues"`
	Negation Negation           `yaml:"negation"`
	Slots    map[string][]Value `yaml:"slots"`
}

// Responses holds equivalent lines for situations that occur in every scene.
type Responses struct {
	Acknowledgement []Line `yaml:"acknowledgement"`
	Greeting        []Line `yaml:"greeting"`
	Aside           []Line `yaml:"aside"`
	WordUsed        []Line `yaml:"wordUsed"`
	Unsure          []Line `yaml:"unsure"`
	AboutTutor      []Line `yaml:"aboutTutor"`
	UnknownQuestion []Line `yaml:"unknownQuestion"`
	Repeat          []Line `yaml:"repeat"`
	SlowDown        []Line `yaml:"slowDown"`
	NotUnderstood   []Line `yaml:"notUnderstood"`
	SkipQuestion    []Line `yaml:"skipQuestion"`
	Suggestion      []Line `yaml:"suggestion"`
	Meaning         []Line `yaml:"meaning"`
	UnknownMeaning  []Line `yaml:"unknownMeaning"`
	Silence         []Line `yaml:"silence"`
	TimeLimit       []Line `yaml:"timeLimit"`
}

// Lesson holds the parts of a vocabulary lesson turn.
type Lesson struct {
	Introductions []Line `yaml:"introductions"`
	Definition    Line   `yaml:"definition"`
	Example       Line   `yaml:"example"`
	Translation   Line   `yaml:"translation"`
	Questions     []Step `yaml:"questions"`
}

// Intents holds the learner's requests about the conversation itself.
type Intents struct {
	Repeat        Intent `yaml:"repeat"`
	SlowDown      Intent `yaml:"slowDown"`
	NotUnderstood Intent `yaml:"notUnderstood"`
	Greeting      Intent `yaml:"greeting"`
	Unsure        Intent `yaml:"unsure"`
}

// Intent holds the ways to make one request.
type Intent struct {
	// Phrases match with a few other tokens in the turn, and Alone only with none.
	Phrases Phrases `yaml:"phrases"`
	Alone   Phrases `yaml:"alone"`
}

// Cues holds the phrases that classify a learner turn.
type Cues struct {
	// Fillers do not count as other tokens in an Intent or a goodbye.
	Fillers Phrases `yaml:"fillers"`
	// Hesitations can precede Yes, No and Question, which match at the start of a turn.
	Hesitations Phrases `yaml:"hesitations"`
	Yes         Phrases `yaml:"yes"`
	No          Phrases `yaml:"no"`
	Question    Phrases `yaml:"question"`
	// AndYou and Goodbye match at the end of a turn.
	AndYou  Phrases `yaml:"andYou"`
	Goodbye Phrases `yaml:"goodbye"`
	// Change allows a mention to overwrite a remembered value.
	Change Phrases `yaml:"change"`
	// Request allows the answer to a word prompt to set a remembered value.
	Request Phrases `yaml:"request"`
	// Pronouns are the subjects of a meaning question that name no word.
	Pronouns Phrases `yaml:"pronouns"`
}

// Load parses the embedded data files. The files of one directory are merged.
func Load() (*Script, error) {
	script := &Script{Scenes: map[api.Scenario]*Scene{}}
	filePaths, err := fs.Glob(dataFiles, "data/*/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list dialogue files: %w", err)
	}
	for _, filePath := range filePaths {
		if err := script.loadFile(filePath); err != nil {
			return nil, fmt.Errorf("load dialogue file %s: %w", filePath, err)
		}
	}
	return script, nil
}

func (script *Script) loadFile(filePath string) error {
	data, err := dataFiles.ReadFile(filePath)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)

	directory := path.Base(path.Dir(filePath))
	if directory == sharedDirectory {
		return decoder.Decode(script)
	}
	scenario := api.Scenario(directory)
	if script.Scenes[scenario] == nil {
		script.Scenes[scenario] = &Scene{}
	}
	return decoder.Decode(script.Scenes[scenario])
}

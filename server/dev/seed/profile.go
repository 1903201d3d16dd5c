package seed

import (
	"embed"
	"fmt"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/api"
)

//go:embed profiles
var profileFiles embed.FS

// profile holds the part of a subscriber's data that depends on the language.
type profile struct {
	TargetLang      api.TargetLanguage `yaml:"targetLang"`
	NativeLang      api.TargetLanguage `yaml:"nativeLang"`
	Level           api.Level          `yaml:"level"`
	CollectionTitle string             `yaml:"collectionTitle"`
	OwnWords        []api.NewWord      `yaml:"ownWords"`
	Calls           []pastCall         `yaml:"calls"`
}

type pastCall struct {
	Scenario    api.Scenario `yaml:"scenario"`
	DaysAgo     int          `yaml:"daysAgo"`
	DurationSec int          `yaml:"durationSec"`
	// SuggestedKeys are entry keys of the scenario's theme.
	SuggestedKeys []string      `yaml:"suggestedKeys"`
	NewWords      []api.NewWord `yaml:"newWords"`
	Turns         []pastTurn    `yaml:"turns"`
}

type pastTurn struct {
	Speaker       api.Speaker `yaml:"speaker"`
	Text          string      `yaml:"text"`
	Translation   *string     `yaml:"translation"`
	CorrectedText string      `yaml:"correctedText"`
	Explanation   string      `yaml:"explanation"`
	// MatchedTexts maps the key of each used word to its form in Text.
	MatchedTexts map[string]string `yaml:"matchedTexts"`
}

func loadProfile(path string) (profile, error) {
	file, err := profileFiles.Open(path)
	if err != nil {
		return profile{}, err
	}
	defer file.Close()
	decoder := yaml.NewDecoder(file)
	decoder.KnownFields(true)
	var result profile
	if err := decoder.Decode(&result); err != nil {
		return profile{}, fmt.Errorf("decode %s: %w", path, err)
	}
	return result, nil
}

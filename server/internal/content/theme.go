package content

import (
	"bytes"
	"embed"
	"fmt"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

//go:embed themes/*.yaml
var themeFiles embed.FS

// themeKeys names the files in themes/, in display order. The app maps each key to an icon.
var themeKeys = []string{
	"basics", "family", "cafe", "airport", "interview", "doctor", "home", "food", "shopping",
	"city", "hotel", "leisure", "nature", "feelings", "technology", "money", "society", "idioms",
}

// theme is the content of one file in themes/.
type theme struct {
	Key     string                   `yaml:"-"`
	Titles  map[language.Code]string `yaml:"titles"`
	Entries []entry                  `yaml:"entries"`
}

// entry is one meaning. It yields one word in each target language.
type entry struct {
	Key          string                   `yaml:"key"`
	Level        language.Level           `yaml:"level"`
	English      entryText                `yaml:"en"`
	Spanish      entryText                `yaml:"es"`
	Translations map[language.Code]string `yaml:"translations"`
}

type entryText struct {
	Term       string `yaml:"term"`
	Example    string `yaml:"example"`
	Definition string `yaml:"definition"`
}

func readThemes() ([]theme, error) {
	themes := make([]theme, len(themeKeys))
	for index, key := range themeKeys {
		data, err := themeFiles.ReadFile("themes/" + key + ".yaml")
		if err != nil {
			return nil, fmt.Errorf("read theme %q: %w", key, err)
		}
		decoder := yaml.NewDecoder(bytes.NewReader(data))
		decoder.KnownFields(true)
		if err := decoder.Decode(&themes[index]); err != nil {
			return nil, fmt.Errorf("decode theme %q: %w", key, err)
		}
		themes[index].Key = key
	}
	return themes, nil
}

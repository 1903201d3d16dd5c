package content

import (
	"bytes"
	"cmp"
	"embed"
	"fmt"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
)

//go:embed themes/*.yaml
var themeFiles embed.FS

// theme is the content of one file in themes/. Key is the file name without its extension.
type theme struct {
	Key     string                   `yaml:"-"`
	Titles  map[language.Code]string `yaml:"titles"`
	Picture string                   `yaml:"picture"`
	Hue     string                   `yaml:"hue"`
	Level   language.Level           `yaml:"level"`
	// Position orders the themes of one level. Values need not be consecutive.
	Position int     `yaml:"position"`
	Scene    string  `yaml:"scene"`
	Entries  []entry `yaml:"entries"`
}

// entry is one meaning. It yields one word in each target language.
type entry struct {
	Key          string                   `yaml:"key"`
	Level        language.Level           `yaml:"level"`
	Picture      string                   `yaml:"picture"`
	English      entryText                `yaml:"en"`
	Spanish      entryText                `yaml:"es"`
	Translations map[language.Code]string `yaml:"translations"`
}

type entryText struct {
	Term       string `yaml:"term"`
	Example    string `yaml:"example"`
	Definition string `yaml:"definition"`
}

// readThemes returns the themes in teaching order.
func readThemes() ([]theme, error) {
	files, err := themeFiles.ReadDir("themes")
	if err != nil {
		return nil, fmt.Errorf("list themes: %w", err)
	}
	themes := make([]theme, len(files))
	for index, file := range files {
		if themes[index], err = readTheme(file.Name()); err != nil {
			return nil, fmt.Errorf("read theme %q: %w", file.Name(), err)
		}
	}
	slices.SortFunc(themes, func(a, b theme) int {
		return cmp.Or(cmp.Compare(a.Level, b.Level), cmp.Compare(a.Position, b.Position))
	})
	return themes, nil
}

func readTheme(fileName string) (theme, error) {
	data, err := themeFiles.ReadFile("themes/" + fileName)
	if err != nil {
		return theme{}, err
	}
	decoded := theme{Key: strings.TrimSuffix(fileName, ".yaml")}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	err = decoder.Decode(&decoded)
	return decoded, err
}

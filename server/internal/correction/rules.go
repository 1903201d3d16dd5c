package correction

import (
	"bytes"
	"fmt"
	"io/fs"
	"path"

	"go.yaml.in/yaml/v3"
)

// rule is one class of mistake, as written in a rule file.
type rule struct {
	ID          string `yaml:"id"`
	Explanation string `yaml:"explanation"`
	// Unless holds patterns of correct usage that no case of the rule changes.
	Unless []string   `yaml:"unless"`
	Cases  []ruleCase `yaml:"cases"`
}

type ruleCase struct {
	Match   string `yaml:"match"`
	Replace string `yaml:"replace"`
	Wrong   string `yaml:"wrong"`
	Right   string `yaml:"right"`
}

// loadRewrites compiles the numbered rule files of directory in name order, which is their priority.
func loadRewrites(files fs.FS, directory string) ([]rewrite, error) {
	words := &vocabulary{compiledClasses: map[string]condition{}}
	if err := decodeFile(files, path.Join(directory, "classes.yaml"), &words.classes); err != nil {
		return nil, err
	}
	if err := decodeFile(files, path.Join(directory, "tables.yaml"), &words.tables); err != nil {
		return nil, err
	}
	fileNames, err := fs.Glob(files, path.Join(directory, "[0-9]*.yaml"))
	if err != nil {
		return nil, err
	}
	var rewrites []rewrite
	for _, fileName := range fileNames {
		var rules []rule
		if err := decodeFile(files, fileName, &rules); err != nil {
			return nil, err
		}
		for _, source := range rules {
			compiled, err := words.compileRule(source)
			if err != nil {
				return nil, fmt.Errorf("%s: rule %q: %w", fileName, source.ID, err)
			}
			rewrites = append(rewrites, compiled...)
		}
	}
	return rewrites, nil
}

func decodeFile[T any](files fs.FS, fileName string, target *T) error {
	data, err := fs.ReadFile(files, fileName)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("%s: %w", fileName, err)
	}
	return nil
}

func (v *vocabulary) compileRule(source rule) ([]rewrite, error) {
	var exceptions []pattern
	for _, exception := range source.Unless {
		compiled, err := v.compilePattern(exception)
		if err != nil {
			return nil, err
		}
		exceptions = append(exceptions, compiled)
	}
	var rewrites []rewrite
	for _, sourceCase := range source.Cases {
		compiled, err := v.compilePattern(sourceCase.Match)
		if err != nil {
			return nil, err
		}
		replacement, err := v.compileReplacement(sourceCase.Replace, compiled)
		if err != nil {
			return nil, err
		}
		rewrites = append(rewrites, rewrite{source, sourceCase, compiled, exceptions, replacement})
	}
	return rewrites, nil
}

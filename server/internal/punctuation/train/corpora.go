package main

import (
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/punctuation"
	"dilo.app/server/internal/tutor/dialogue"
)

var plainTextPattern = regexp.MustCompile(`^[\pL ',.?!¿¡]+[.?!]$`)

type corpora struct {
	learner, builtin, public []punctuation.Example
}

func loadCorpora(lang language.Code, corpusDirectory string) (corpora, error) {
	learner, learnerErr := readTurns(lang, "corpus")
	public, publicErr := readTurns(lang, corpusDirectory)
	builtin, builtinErr := listBuiltinTurns(lang)
	return corpora{learner: learner, builtin: builtin, public: public}, errors.Join(learnerErr, publicErr, builtinErr)
}

// readTurns returns each line of the files of lang in directory.
func readTurns(lang language.Code, directory string) ([]punctuation.Example, error) {
	pattern := filepath.Join(directory, string(lang)+"-*.txt")
	paths, err := filepath.Glob(pattern)
	if err != nil {
		return nil, err
	}
	if len(paths) == 0 {
		return nil, fmt.Errorf("no corpus file matches %s", pattern)
	}
	var turns []punctuation.Example
	for _, path := range paths {
		data, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		for line := range strings.SplitSeq(strings.TrimSpace(string(data)), "\n") {
			turns = append(turns, punctuation.Example{Text: line, IsRolePlay: strings.Contains(filepath.Base(path), "role-play")})
		}
	}
	return turns, nil
}

// listBuiltinTurns returns the tutor's lines that have no placeholder, and the examples of the built-in words.
func listBuiltinTurns(lang language.Code) ([]punctuation.Example, error) {
	script, scriptErr := dialogue.Load()
	catalog, catalogErr := content.Load()
	if err := errors.Join(scriptErr, catalogErr); err != nil {
		return nil, err
	}
	var texts []string
	for _, line := range script.ListLines() {
		texts = append(texts, line.Text(lang))
	}
	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			if word.Lang == lang {
				texts = append(texts, word.Example)
			}
		}
	}
	slices.Sort(texts)
	var turns []punctuation.Example
	for index, text := range slices.Compact(texts) {
		if plainTextPattern.MatchString(text) {
			// Each setting gets half of the texts.
			turns = append(turns, punctuation.Example{Text: text, IsRolePlay: index%2 == 0})
		}
	}
	return turns, nil
}

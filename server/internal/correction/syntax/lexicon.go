package syntax

import (
	"fmt"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"
)

// Lexicon holds a language's word classes, substitution tables and fixed phrases.
type Lexicon struct {
	classNames                    map[string]bool
	classesByForm, classesByLemma map[string][]string
	tables                        map[string]map[string]string
	fixedPhrasesByFirstForm       map[string][][]string
}

// lexiconFile is the format of words.yaml. A class lists its members with spaces between them,
// and "@name" includes another class.
type lexiconFile struct {
	Forms        map[string]string            `yaml:"forms"`
	Lemmas       map[string]string            `yaml:"lemmas"`
	Tables       map[string]map[string]string `yaml:"tables"`
	FixedPhrases []string                     `yaml:"fixed_phrases"`
}

// NewLexicon parses words.yaml. The keys of each table also form a class.
func NewLexicon(source []byte) (*Lexicon, error) {
	var file lexiconFile
	if err := yaml.Unmarshal(source, &file); err != nil {
		return nil, fmt.Errorf("parse lexicon: %w", err)
	}
	lexicon := &Lexicon{
		classNames: map[string]bool{}, tables: file.Tables,
		classesByForm: map[string][]string{}, classesByLemma: map[string][]string{},
		fixedPhrasesByFirstForm: map[string][][]string{},
	}
	for _, phrase := range file.FixedPhrases {
		forms := strings.Split(phrase, " ")
		lexicon.fixedPhrasesByFirstForm[forms[0]] = append(lexicon.fixedPhrasesByFirstForm[forms[0]], forms)
	}
	for _, section := range []map[string]string{file.Forms, file.Lemmas} {
		for name := range section {
			lexicon.classNames[name] = true
			if err := lexicon.addMembers(file, []string{name}); err != nil {
				return nil, err
			}
		}
	}
	for name, table := range file.Tables {
		lexicon.classNames[name] = true
		for key := range table {
			lexicon.classesByForm[key] = append(lexicon.classesByForm[key], name)
		}
	}
	return lexicon, nil
}

// addMembers adds the members of the last class of includePath to its first class.
func (l *Lexicon) addMembers(file lexiconFile, includePath []string) error {
	target, name := includePath[0], includePath[len(includePath)-1]
	forms, hasForms := file.Forms[name]
	lemmas, hasLemmas := file.Lemmas[name]
	if !hasForms && !hasLemmas || slices.Index(includePath, name) < len(includePath)-1 {
		return fmt.Errorf("class %q is unknown or includes itself", name)
	}
	for member := range strings.FieldsSeq(forms + " " + lemmas) {
		if included, isClass := strings.CutPrefix(member, "@"); isClass {
			if err := l.addMembers(file, append(includePath, included)); err != nil {
				return err
			}
			continue
		}
		l.classesByForm[member] = append(l.classesByForm[member], target)
		if hasLemmas {
			l.classesByLemma[member] = append(l.classesByLemma[member], target)
		}
	}
	return nil
}

// HasClass reports whether name is a class or a table.
func (l *Lexicon) HasClass(name string) bool {
	return l.classNames[name]
}

// markFixedPhrases sets isInFixedPhrase on the words of each fixed phrase that starts at words[0].
func (l *Lexicon) markFixedPhrases(words []*Word) {
	for _, forms := range l.fixedPhrasesByFirstForm[words[0].Form] {
		candidate := words[:min(len(forms), len(words))]
		if !slices.EqualFunc(candidate, forms, func(w *Word, form string) bool { return w.Form == form }) {
			continue
		}
		for _, word := range candidate {
			word.isInFixedPhrase = true
		}
	}
}

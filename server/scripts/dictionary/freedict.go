package main

import (
	"compress/gzip"
	"fmt"
	"io"
	"maps"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup/table"
)

var (
	// headwordPattern matches the first line of an entry, such as "box /bɔks/".
	headwordPattern  = regexp.MustCompile(`^(\S.*?) /.+/$`)
	plainTermPattern = regexp.MustCompile(`^\pL[\pL '-]*$`)
)

func readFreeDict(directory string) (pairSet, error) {
	pairs := pairSet{}
	for from, name := range directionNames {
		path := filepath.Join(directory, "freedict-"+name+".dict.dz")
		text, err := readDictzip(path)
		if err != nil {
			return nil, fmt.Errorf("read %s: %w", path, err)
		}
		for _, wordPair := range parseFreeDict(string(text), from) {
			pairs.addPair(wordPair, from)
		}
	}
	return pairs, nil
}

func readDictzip(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return nil, err
	}
	return io.ReadAll(reader)
}

// parseFreeDict reads entries that consist of a headword line and one line per sense, such as "1. arca, caja".
func parseFreeDict(text string, from language.Code) []pair {
	var pairs []pair
	headword := ""
	for line := range strings.SplitSeq(strings.ReplaceAll(text, "\u2010", "-"), "\n") {
		if groups := headwordPattern.FindStringSubmatch(line); groups != nil {
			headword = groups[1]
			continue
		}
		for translation := range strings.SplitSeq(strings.TrimLeft(line, "0123456789. "), ", ") {
			if plainTermPattern.MatchString(headword) && plainTermPattern.MatchString(translation) {
				english, spanish := swapIfSpanish(from, headword, translation)
				pairs = append(pairs, pair{term{text: english}, term{text: spanish}})
			}
		}
	}
	return pairs
}

// removeMisspelledPairs deletes phrases that have lost their spaces, such as "middaymeal" and "bolsadetrabajo".
// They are never headwords, and no other source contains them.
func removeMisspelledPairs(pairs pairSet, definitions []table.Row) {
	isKnown := map[string]bool{}
	for _, row := range definitions {
		isKnown[row.Term] = true
	}
	for wordPair, directions := range pairs {
		for from := range directions {
			headword, _ := swapIfSpanish(from, wordPair.english, wordPair.spanish)
			isKnown[headword.text] = true
		}
	}
	isMisspelled := func(text string, lang language.Code) bool {
		return !isKnown[text] && slices.ContainsFunc(lemma.Tokenize(text), func(token string) bool {
			return lemma.Analyze(lang, token) == nil
		})
	}
	maps.DeleteFunc(pairs, func(wordPair pair, _ map[language.Code]bool) bool {
		return isMisspelled(wordPair.english.text, language.English) || isMisspelled(wordPair.spanish.text, language.Spanish)
	})
}

// Command train writes the weights of package punctuation. It runs in that package's directory.
package main

import (
	"errors"
	"fmt"
	"log"
	"math/rand/v2"
	"os"
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/punctuation"
	"dilo.app/server/internal/sentence"
	"dilo.app/server/internal/tutor/dialogue"
)

var plainTextPattern = regexp.MustCompile(`^[\pL ',.?!¿¡]+[.?!]$`)

// connectors start many spoken sentences, of either mood, and few written ones.
var connectors = map[language.Code][]string{
	language.English: {"", "", "So ", "So ", "And ", "But ", "Then ", "Okay so "},
	language.Spanish: {"", "", "Y ", "Pero ", "Entonces ", "Pues ", "Bueno "},
}

func main() {
	for _, lang := range []language.Code{language.English, language.Spanish} {
		if err := writeWeights(lang); err != nil {
			log.Fatal(err)
		}
	}
}

func writeWeights(lang language.Code) error {
	builtinTexts, err := listBuiltinTexts(lang)
	if err != nil {
		return err
	}
	var examples []punctuation.Example
	// Each setting gets a random half of the built-in texts.
	shuffleTexts(builtinTexts)
	halves := [][]string{builtinTexts[:len(builtinTexts)/2], builtinTexts[len(builtinTexts)/2:]}
	for index, setting := range []string{"chat", "role-play"} {
		data, err := os.ReadFile(fmt.Sprintf("corpus/%s-%s.txt", lang, setting))
		if err != nil {
			return err
		}
		turns := strings.Split(strings.TrimSpace(string(data)), "\n")
		for _, text := range slices.Concat(turns, recombineSentences(turns, halves[index], connectors[lang])) {
			examples = append(examples, punctuation.Example{Text: text, IsRolePlay: setting == "role-play"})
		}
	}
	data, err := punctuation.Train(lang, examples).MarshalBinary()
	if err != nil {
		return err
	}
	return os.WriteFile(fmt.Sprintf("weights/%s.bin", lang), data, 0o644)
}

// listBuiltinTexts returns the tutor's lines that have no placeholder, and the examples of the built-in words.
func listBuiltinTexts(lang language.Code) ([]string, error) {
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
	return slices.DeleteFunc(slices.Compact(texts), func(text string) bool { return !plainTextPattern.MatchString(text) }), nil
}

// recombineSentences puts each sentence into a new turn of one or two. The first sentence of a learner's turn is
// often a fragment ("With my sister."), so it stays first.
func recombineSentences(turns, builtinTexts, connectors []string) []string {
	var openings []string
	others := sentence.SplitText(strings.Join(builtinTexts, " "))
	for _, turn := range turns {
		sentences := sentence.SplitText(turn)
		openings, others = append(openings, sentences[0]), append(others, sentences[1:]...)
	}
	shuffleTexts(others)
	var recombined []string
	for index, opening := range openings {
		recombined = append(recombined, opening+" "+others[index])
	}
	for index, chunk := range slices.Collect(slices.Chunk(others[len(openings):], 3)) {
		recombined = append(recombined, connectors[index%len(connectors)]+strings.TrimLeft(chunk[0], "¿¡"), strings.Join(chunk[1:], " "))
	}
	return recombined
}

func shuffleTexts(texts []string) {
	rand.New(rand.NewPCG(1, 1)).Shuffle(len(texts), func(i, j int) { texts[i], texts[j] = texts[j], texts[i] })
}

// Command train writes the weights of package punctuation. It runs in that package's directory, and reads the public
// corpora that docs/punctuation.md lists.
package main

import (
	"flag"
	"fmt"
	"log"
	"os"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/punctuation"
)

func main() {
	lang := flag.String("language", "en", "language code of the model")
	corpusDirectory := flag.String("corpora", "", "directory of the public corpora")
	exampleCount := flag.Int("examples", 200_000, "number of training examples to sample")
	flag.Parse()
	if err := writeWeights(language.Code(*lang), *corpusDirectory, *exampleCount); err != nil {
		log.Fatal(err)
	}
}

func writeWeights(lang language.Code, corpusDirectory string, exampleCount int) error {
	texts, err := loadCorpora(lang, corpusDirectory)
	if err != nil {
		return err
	}
	data, err := punctuation.Train(lang, sampleExamples(lang, texts, exampleCount)).MarshalBinary()
	if err != nil {
		return err
	}
	return os.WriteFile(fmt.Sprintf("weights/%s.bin", lang), data, 0o644)
}

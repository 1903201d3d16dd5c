package lemma

import (
	"fmt"
	"slices"
	"strings"
	"sync"
)

var loadEnglishSpellings = sync.OnceValue(func() []string {
	text, err := decompressFile("data/en-spellings.txt.gz")
	if err != nil {
		panic(fmt.Errorf("read embedded English spellings: %w", err))
	}
	return strings.Fields(text)
})

// IsEnglishSpelling reports whether the lower-case form is an American or British word or name.
// It knows many words that Analyze does not.
func IsEnglishSpelling(form string) bool {
	_, found := slices.BinarySearch(loadEnglishSpellings(), form)
	return found
}

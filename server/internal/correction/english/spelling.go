package english

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

var compounds = strings.Fields(`something everything anything everybody myself yourself homework online weekend
	superhero superheroes chatbot boyfriend girlfriend lifestyle workplace supermarket soundtrack airport football
	basketball bookstore grandfather grandmother grandparents seafood classmate classmates furthermore
	i'm i've don't didn't doesn't can't isn't`)

// checkSplitWord corrects "super hero" and "don t".
func checkSplitWord(w *syntax.Word) *syntax.Fix {
	joined := w.Text + w.Next.Text
	if w.Next.Is("m", "t", "s", "ve") {
		joined = w.Text + "'" + w.Next.Text
	}
	isAdverb := joined == "maybe" && w.Previous.Has(tag.Boundary, tag.Interjection) && !w.Previous.Is(",")
	isCompound := slices.Contains(compounds, joined) && !w.Next.Next.Has(tag.Numeral) // "on line two"
	isPrefix := w.Next.Is("self") && w.Next.Next.Has(tag.Noun)                        // "my self confidence"
	if w.Next.Has(tag.Boundary) || isPrefix || !isAdverb && !isCompound {
		return nil
	}
	return syntax.ReplaceRange(w, w.Next, joined)
}

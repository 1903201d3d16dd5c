package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// lacksAccent reports whether the context shows that w stands for its accented twin, as in "el esta aqui".
func lacksAccent(w *syntax.Word) bool {
	previous, next := w.Previous, w.Next
	switch w.Form {
	case "el":
		return isPronounEl(w)
	case "tu":
		return !canFollowDeterminer(next) || next.Can(tag.Finite|tag.Second) && isLikelyVerb(next)
	case "mi":
		return previous.Has(tag.Preposition) && !canFollowDeterminer(next)
	case "esta", "estas":
		return isFormOfEstar(w)
	case "mama":
		return previous.In("possessive")
	case "papa", "papas":
		return previous.In("possessive") && (!next.Can(tag.Adjective) || next.Can(tag.Masculine)) // "mis papas fritas"
	case "seria", "sabia", "tenia":
		return !previous.Has(tag.Determiner, tag.Noun, tag.Verb, tag.Conjunction, tag.Adverb, tag.Adjective) || w.Is("tenia")
	}
	return w.In("accented")
}

// isPronounEl tells "el cocina bien" from "el cocina es grande".
func isPronounEl(w *syntax.Word) bool {
	next := w.Next
	switch {
	case next.Is("ama") && next.Next.Is("de"), w.Previous.Is("usted"): // "el ama de casa", "llene usted el pliego"
		return false
	case next.Is("habla", "ama"):
		return true
	case !canFollowDeterminer(next):
		return !next.In("after_article")
	case next.Can(tag.Noun|tag.Masculine) || next.In("stressed_a"):
		return false
	}
	isNounPosition := w.Previous.Has(tag.Verb, tag.Preposition) || next.Next.Has(tag.Boundary) || next.Next.Is("es", "está", "de")
	return isLikelyVerb(next) && next.Can(tag.Verb|tag.Third) && !isNounPosition
}

// isFormOfEstar tells "esta cansada" from "esta casa".
func isFormOfEstar(w *syntax.Word) bool {
	previous, next := w.Previous, w.Next
	followsSubject := previous.In("subject") || previous.Is("no", "dónde", "donde", "cómo")
	if followsSubject || next.In("after_estar") {
		return true
	}
	isNoun := next.Can(tag.Noun) && !next.Can(tag.Adjective, tag.Participle|tag.Masculine) && !next.In("adverb")
	isPredicate := next.Can(tag.Adjective, tag.Gerund, tag.Participle) && !isNoun && !isPrenominal(next)
	return isPredicate && !previous.Has(tag.Preposition)
}

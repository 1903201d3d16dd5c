package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// tagWord never rejects a reading because it disagrees, since agreement is what the learner may have wrong.
func tagWord(w *syntax.Word) {
	if w.In("unaccented") {
		w.Respell(w.Text)
	} else if lacksAccent(w) && !w.Has(tag.Name) {
		w.Respell(w.Lookup("accented"))
	}
	selectReadings(w)
	w.StartsClause = startsClause(w)
}

func canFollowDeterminer(w *syntax.Word) bool {
	isNominal := w.Can(tag.Noun, tag.Adjective, tag.Numeral, tag.Name, tag.Infinitive, tag.Participle)
	return isNominal && !w.Is("son", "era") || w.In("prenominal") || w.Is("muy")
}

func selectReadings(w *syntax.Word) {
	previous := w.Previous
	switch {
	case w.In("fixed_noun") && previous.Has(tag.Preposition):
		w.SetTags(tag.Name)
	case isDiscourseMarker(w):
		w.SetTags(tag.Interjection)
	case w.In("pronoun") && !w.Can(tag.Pronoun):
		w.SetTags(tag.Pronoun)
	case w.Is("como") && previous.Is("yo", "no", "siempre", "nunca"), w.Is("fuera") && previous.Is("si", "que", "yo", "no"):
		w.Select(tag.Verb)
	case w.In("function_word"), w.Is("bajo") && w.Next.Can(tag.Determiner, tag.Noun):
		w.Select(tag.Conjunction, tag.Preposition, tag.Pronoun)
	case w.In("adverb") && !isDeterminer(previous):
		w.Select(tag.Adverb, tag.Interjection)
	case w.In("object_pronoun") && isObjectPronoun(w):
		w.Select(tag.Pronoun)
	case w.Is("cuánto") && isLikelyVerb(w.Next), w.Is("demasiado", "mucho", "poco") && isCopula(previous) && precedesAdjective(w):
		w.Select(tag.Adverb, tag.Pronoun)
	case w.Can(tag.Determiner) && canFollowDeterminer(w.Next) && !w.Is("más", "menos", "cuarto"),
		w.HasLemma("todo") && w.Next.Can(tag.Determiner):
		w.Select(tag.Determiner)
	case w.Can(tag.Determiner) && !isDeterminer(previous):
		w.Select(tag.Adverb, tag.Pronoun, tag.Adjective)
	default:
		selectContentWord(w)
	}
}

func precedesAdjective(w *syntax.Word) bool {
	return w.Next.Can(tag.Adjective) && !w.Next.CanBeIn("usual_noun", "mass_noun") || w.Next.In("adverb")
}

// isPerfectParticiple excludes the noun in "había comida".
func isPerfectParticiple(w *syntax.Word) bool {
	if !w.Previous.IsFormOf("haber") || !w.Can(tag.Participle) {
		return false
	}
	return !w.Can(tag.Noun) || w.Can(tag.Participle|tag.Masculine|tag.Singular) || w.Previous.Has(tag.Present)
}

// isObjectPronoun tells "la visito" from "la casa".
func isObjectPronoun(w *syntax.Word) bool {
	next := w.Next
	if !next.Can(tag.Finite) || w.Previous.Has(tag.Preposition) {
		return false
	}
	if !next.Can(tag.Noun, tag.Adjective) || w.Previous.In("clitic", "subject", "negation") || next.In("verb_after_pronoun") {
		return true
	}
	canBeItsNoun := next.Can(tag.Noun|w.Get(tag.Gender), tag.Noun|w.Get(tag.Number))
	return isLikelyVerb(next) && !canBeItsNoun || w.Is("lo") && !next.Can(tag.Adjective)
}

func selectContentWord(w *syntax.Word) {
	previous := w.Previous
	opener := w.SkipBack(isMidAdverb)
	switch {
	case w.Is("son") || w.Is("era", "eras") && !previous.Is("la", "una", "nueva", "nuestra"):
		w.Select(tag.Finite)
	case isPerfectParticiple(w):
		w.Select(tag.Participle)
	case isClitic(previous) || opener.In("subject") && !opener.Previous.Has(tag.Preposition, tag.Finite) || previous.In("negation"):
		w.Select(tag.Finite, tag.Infinitive, tag.Adverb)
	case isPrenominal(w) && !previous.Has(tag.Noun):
		w.Select(tag.Adjective)
	case isModifier(previous) && !previous.In("degree"):
		w.Select(tag.Numeral, tag.Noun, tag.Adjective)
	case isFavorite(w) && w.CanBeIn("usual_noun"):
		w.Select(tag.Noun)
	case previous.In("degree") && !isLikelyVerb(w), previous.Is("bien") && isCopula(previous.Previous),
		isCopula(w.SkipBack(syntax.IsDegree)), isCopula(opener), previous.IsFormOf("parecer"):
		w.Select(tag.Adjective, tag.Infinitive, tag.Noun)
	case previous.Has(tag.Preposition, tag.Verb):
		w.Select(tag.Infinitive, tag.Noun, tag.Adverb, tag.Adjective)
	case isLikelyVerb(w):
		w.Select(tag.Finite)
	case previous.Has(tag.Noun, tag.Name, tag.Adjective) || isCoordinator(previous) && previous.Previous.Has(tag.Adjective):
		w.Select(tag.Adjective, tag.Infinitive, tag.Noun)
	default:
		w.Select(tag.Interjection, tag.Adverb, tag.Infinitive, tag.Noun, tag.Adjective)
	}
}

func startsClause(w *syntax.Word) bool {
	previous := w.Previous
	if w.In("subject") {
		return !previous.Has(tag.Preposition, tag.Verb) && !previous.Is("según", "todos", "todas") && !isComparisonWord(previous)
	}
	followsOpener := previous.In("clause_opener") && !isComparisonWord(previous) || isDiscourseMarker(previous) ||
		previous.StartsClause && previous.Has(tag.Adverb, tag.Interjection) && !previous.In("degree")
	return previous.Has(tag.Boundary) || followsOpener || followsOpeningPhrase(w) || startsSecondSubject(w)
}

// startsSecondSubject covers "vivo en un piso la cocina es grande".
func startsSecondSubject(w *syntax.Word) bool {
	followsPhrase := w.Previous.Has(tag.Noun, tag.Name, tag.Adjective) && !isModifier(w.Previous)
	return w.Has(tag.Determiner) && followsPhrase && canStartSubject(w) && followsClause(w)
}

// followsOpeningPhrase covers "por la noche mi madre cocina" and "un día la niña salió".
func followsOpeningPhrase(w *syntax.Word) bool {
	last := w.Previous
	if !w.In("possessive", "article") || !last.Has(tag.Noun, tag.Name, tag.Pronoun) || isClitic(last) {
		return false
	}
	first := findPhraseStart(last)
	preposition := first.Previous
	return last.In("time_noun") && first != last && first.StartsClause ||
		preposition.Is("en", "por", "para", "sin", "durante") && preposition.StartsClause
}

// isComparisonWord reports whether w is "como", or "que" in "más alto que".
func isComparisonWord(w *syntax.Word) bool {
	isComparative := func(word *syntax.Word) bool { return word.In("comparative") }
	return w.Is("como", "menos", "excepto", "ni") || w.Is("que") && w.FindBefore(5, isComparative) != nil
}

// isPrenominal reports whether w is an adjective in front of its noun.
func isPrenominal(w *syntax.Word) bool {
	next := w.Next
	isNounNext := next.Can(tag.Noun) && !next.In("adverb") && !next.Is("son", "era", "este", "verdad") && !next.Can(tag.Infinitive)
	if w.CanBeIn("prenominal") {
		return isNounNext
	}
	isVerbNext := isLikelyVerb(next) && next.Can(tag.Finite|tag.Third) // "tu español mejora"
	return isNounNext && w.Previous.Has(tag.Determiner) && w.Can(tag.Adjective) && !next.Can(tag.Adjective) &&
		(!w.Can(tag.Noun) || w.CanBeIn("postnominal")) && !isVerbNext
}

func isLikelyVerb(w *syntax.Word) bool {
	return w.Can(tag.Finite) && (w.CanBeIn("usual_verb") || !w.Can(tag.Noun, tag.Adjective))
}

func isDeterminer(w *syntax.Word) bool {
	return w.Has(tag.Determiner) || w.Is("al", "del")
}

func isClitic(w *syntax.Word) bool {
	return w.In("clitic", "object_pronoun") && w.Has(tag.Pronoun)
}

func isMidAdverb(w *syntax.Word) bool {
	return w.In("mid_adverb") || w.Is("veces", "menudo") && w.Previous.Is("a") || w.Is("a") && w.Next.Is("veces", "menudo")
}

func isCopula(w *syntax.Word) bool {
	return w.Has(tag.Verb) && w.IsFormOf("ser", "estar")
}

func isListSeparator(w *syntax.Word) bool {
	return isCoordinator(w) || w.Is(",", "o", "ni")
}

func isCoordinated(w *syntax.Word) bool {
	return isCoordinator(w.Previous) || isCoordinator(w.Next)
}

func isCoordinator(w *syntax.Word) bool {
	return w.Is("y", "e")
}

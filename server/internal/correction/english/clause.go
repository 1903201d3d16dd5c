package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// maxClauseLength limits a search for an earlier word, in text without punctuation.
const maxClauseLength = 12

func findComplement(verb *syntax.Word) *syntax.Word {
	return verb.SkipForward(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") })
}

// checkDoubleConnector corrects "although it is old but I like it".
func checkDoubleConnector(connector *syntax.Word) *syntax.Fix {
	if !connector.Is("but") || !connector.Next.In("subject", "possessive") {
		return nil
	}
	verb := connector.SkipCommaBack().Next.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite) })
	if s := findSubject(verb); s == nil || !s.first.Previous.Is("although", "though") || !s.first.Previous.StartsSentence() {
		return nil
	}
	return connector.Delete()
}

// opensSentence reports whether w follows the start of a sentence or an interjection, with only connectors in between.
func opensSentence(w *syntax.Word) bool {
	before := w.SkipBack(func(word *syntax.Word) bool { return word.In("connector") })
	return before.Next.StartsSentence() || before.Has(tag.Interjection)
}

func startsClause(w *syntax.Word) bool {
	previous := w.SkipBack(func(word *syntax.Word) bool { return word.Is("not") })
	if w.In("nominative") {
		return !previous.In("be", "do", "modal") && !previous.IsFormOf("have") && !previous.Is("or", "nor", "dare", "need")
	}
	isReported := previous.Has(tag.Verb) && previous.In("reporting_verb") && !isInRelativeClause(previous)
	if previous.Is("how", "what", "that") && (w.Is("many", "much") || w.Can(tag.Finite|tag.Third|tag.Singular)) {
		return false
	}
	// Without punctuation, a clause can follow a complete one: "I live in Lima my sister lives in Quito".
	canBeVerb := previous.Can(tag.Verb) && !previous.Previous.In("article", "possessive", "degree")
	endsClause := previous.Has(tag.Noun, tag.Name, tag.Adjective) && !canBeVerb && !previous.Is("worth")
	followsClause := endsClause && w.Is("my", "your", "his", "our", "their", "it")
	return followsClause || previous.Has(tag.Boundary, tag.Interjection) || previous.In("clause_opener") || isReported ||
		previous.StartsClause && (previous.In("opening_adverb") || previous.Is("since")) || followsOpeningPhrase(w)
}

// followsOpeningPhrase covers "in my opinion cars are useful" and "last week the shop opened".
func followsOpeningPhrase(w *syntax.Word) bool {
	last := w.Previous
	if !last.Has(tag.Noun, tag.Name) && !last.In("opening_noun") || w.Has(tag.Verb, tag.Modal, tag.Preposition, tag.Conjunction) {
		return false
	}
	first := findPhraseStart(last)
	isTime := last.In("time_noun") && (first.In("time_determiner") || first.Is("this", "these", "one")) && first.StartsClause
	preposition := first.Previous
	isPrepositional := preposition.In("opening_preposition") && preposition.StartsClause
	opensPhrase := w.Is("the", "this", "everyone", "everybody", "everything", "many", "people") || w.In("possessive")
	return isTime && opensPhrase || isPrepositional && (opensPhrase || last.In("opening_noun"))
}

func isSubjectPosition(first *syntax.Word) bool {
	before := first.Previous
	followsOpening := first.StartsClause &&
		(before.In("opening_noun", "opening_adverb") && !before.Is("especially") || before.Is("if", "when"))
	return before.Is("because", "but", "think", "so") || before.Is("and") && before.StartsSentence() || followsOpening ||
		before.Has(tag.Boundary, tag.Interjection) && !before.Is(",") && !before.Previous.In("abbreviation")
}

func isObjectPosition(first *syntax.Word) bool {
	before := first.Previous
	return before.Has(tag.Preposition) || before.Has(tag.Verb) && !before.Has(tag.Participle, tag.Gerund)
}

// skipComplements returns the first word after the verb's objects and place phrases.
func skipComplements(verb *syntax.Word) *syntax.Word {
	return verb.SkipForward(func(w *syntax.Word) bool {
		return w.Has(tag.Noun, tag.Name, tag.Adjective, tag.Numeral) || w.In("article", "possessive", "object") ||
			w.In("inside_complement", "degree")
	})
}

// precedesFiniteVerb reports whether the clause has a later verb: "the train stop near here is closed".
func precedesFiniteVerb(w *syntax.Word) bool {
	return w.SkipForward(func(word *syntax.Word) bool {
		return !word.Has(tag.Finite, tag.Conjunction) && !word.StartsClause && !word.In("relative", "subject", "possessive")
	}).Has(tag.Finite)
}

// followsThanks covers "thanks for", "thank you for" and "thank you so much for".
func followsThanks(preposition *syntax.Word) bool {
	before := preposition.SkipBack(func(w *syntax.Word) bool { return w.Is("you", "so", "very", "much", "a", "lot") })
	return preposition.Is("for") && before.Is("thank", "thanks")
}

// canPrecedeVerb is like precedesFiniteVerb, but allows for a verb that the tagger missed: "the girl carrying a box looks tired".
func canPrecedeVerb(w *syntax.Word) bool {
	isVerb := func(word *syntax.Word) bool {
		return word.Has(tag.Finite) || word.Can(tag.Finite) && !word.Previous.Has(tag.Determiner, tag.Preposition) &&
			(word.CanBeIn("usual_verb") || !word.Can(tag.Noun, tag.Adjective, tag.Adverb, tag.Preposition))
	}
	return isVerb(w.SkipForward(func(word *syntax.Word) bool {
		return !isVerb(word) && !word.Is("but", "because") && !word.In("nominative")
	}))
}

// findGovernor returns the word before an adjective and its adverbs.
func findGovernor(adjective *syntax.Word) *syntax.Word {
	return adjective.SkipBack(func(w *syntax.Word) bool {
		return w.In("degree", "mid_adverb") || w.Is("bit", "little") || w.Is("a") && w.Next.Is("bit", "little")
	})
}

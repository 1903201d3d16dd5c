package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkGenericPlural corrects "I like dog", "I like cats and dog" and "I often watch action movie".
func checkGenericPlural(noun *syntax.Word) *syntax.Fix {
	isCountable := needsDeterminer(noun) && !noun.In("relation", "definite_noun") && !noun.Is("time", "season") ||
		noun.In("generic_person", "mostly_plural") || noun.Is("woman")
	if !isCountable || isSetPhrase(noun) || !isSingularHead(noun) ||
		!noun.EndsPhrase() && !noun.Next.Is("very", "so", "which") {
		return nil
	}
	if isCoordinated(noun) && !isHead(noun.Next.Next) || noun.Next.Next.Is(noun.Form) {
		return nil
	}
	first := findPhraseStart(noun)
	if other := first.Previous.Previous; first.Previous.Is("and", "or") && other.Has(tag.Noun) && noun.EndsSentence() &&
		!noun.CanBeIn("usual_verb") && !first.Has(tag.Determiner, tag.Numeral) {
		first = findPhraseStart(other)
	}
	if first.Has(tag.Determiner, tag.Numeral, tag.Name) || first.Next.In("article") || !isGeneric(first, noun) {
		return nil
	}
	return pluralizeNoun(noun)
}

// isGeneric reports whether the bare phrase from first to noun means its things in general.
func isGeneric(first, noun *syntax.Word) bool {
	governor, verb := first.Previous, noun.SkipForward(isMidAdverb)
	switch {
	case verb.Has(tag.Finite):
		isPluralVerb := verb.Has(tag.Verb|tag.Present|tag.Plural) && !verb.Can(tag.Past, tag.Noun) || verb.Is("have", "like", "need")
		return isSubjectPosition(first) && noun.In("generic_person") && (isPluralVerb || verb.Is("can", "should", "must"))
	case first.In("definite_modifier", "without_article") || first.Has(tag.Superlative):
		return false
	case governor.Has(tag.Preposition):
		return isGenericTopic(governor, noun)
	}
	isLiked := governor.Has(tag.Verb) && !governor.Previous.In("possessive", "article") && governor.In("liking") &&
		!findAuxiliary(governor).Is("would")
	isPlural := noun.In("mostly_plural") && first == noun && !noun.Is("word") && takesObject(governor) && !governor.In("be") ||
		noun.Is("friend") && governor.IsFormOf("make")
	return (isLiked || isPlural || isHabit(governor) && !noun.In("single_event")) && !canBeTitle(governor, noun)
}

// isGenericTopic covers "interested in car", "a fan of horror movie" and "hard for beginner".
func isGenericTopic(preposition, noun *syntax.Word) bool {
	governor := preposition.Previous
	switch {
	case noun.In("generic_person"):
		isSought := governor.IsFormOf("look", "wait")
		return preposition.Is("for", "among", "with") && !isSought || preposition.Is("to") && governor.IsFormOf("talk", "speak")
	case preposition.Is("about") && (governor.In("takes_topic", "experience")),
		preposition.Is("as") && governor.Is("such"):
		return noun.In("usually_plural")
	}
	return preposition.Is("in", "of", "about") && governor.In("takes_generic") ||
		preposition.Is("with", "without") && noun.In("mostly_plural") && !noun.Is("word", "skill", "egg") ||
		preposition.Is("into") && governor.In("be", "mid_adverb")
}

func isHabit(verb *syntax.Word) bool {
	if !verb.CanBeIn("pastime") || verb.Has(tag.Past, tag.Participle) {
		return false
	}
	if verb.Can(tag.Gerund) {
		return !verb.Previous.In("be") && !verb.Previous.Can(tag.Determiner) && !verb.Previous.Has(tag.Noun) ||
			verb.Previous.Previous.IsFormOf("hobby")
	}
	marker := verb.FindBefore(2, func(w *syntax.Word) bool { return w.In("liking", "frequency") })
	isRepeated := marker != nil && !findAuxiliary(marker).Is("would")
	return verb.Has(tag.Verb) && isRepeated || verb.Is("watch", "play") && verb.Previous.In("nominative")
}

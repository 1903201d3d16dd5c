package english

import (
	"cmp"
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isHead reports whether w is the last noun of its phrase.
func isHead(w *syntax.Word) bool {
	isPossessive := w.Next.Is("'", "’")
	continuesPhrase := w.Next.Has(tag.Noun, tag.Name, tag.Gerund, tag.Numeral, tag.Adjective, tag.Participle)
	return w.Has(tag.Noun) && !continuesPhrase && !isPossessive
}

func isSingularHead(w *syntax.Word) bool {
	return isHead(w) && w.Get(tag.Number) == tag.Singular
}

// isCoordinated covers nouns that share their article or a later head: "husband and wife", "bus and train tickets".
func isCoordinated(noun *syntax.Word) bool {
	return noun.Next.Is("and", "or", ",") && noun.Next.Next.Has(tag.Noun, tag.Name, tag.Adjective)
}

// checkMissingPlural corrects "two brother", "a lot of friend" and "one of my favorite".
func checkMissingPlural(noun *syntax.Word) *syntax.Fix {
	isAge := noun.Is("year") && noun.Next.Is("old") && noun.Next.EndsClause()
	if !isAge && !isSingularHead(noun) || isCoordinated(noun) && !noun.In("person") || !needsPlural(noun) {
		return nil
	}
	return pluralizeNoun(noun)
}

func pluralizeNoun(noun *syntax.Word) *syntax.Fix {
	return noun.Replace(cmp.Or(noun.Lookup("plural"), noun.Inflect(tag.Plural)))
}

func isAlwaysCountable(noun *syntax.Word) bool {
	return noun.In("countable") && !noun.In("also_mass") || noun.Is("country", "place")
}

func needsPlural(noun *syntax.Word) bool {
	first := findPhraseStart(noun)
	before := first.Previous
	switch {
	case before.Is("of") && before.Previous.Is("one"):
		return first != noun && !noun.Previous.Is("any", "every") &&
			(noun.In("countable") && !noun.In("two_numbers") || noun.Is("favorite", "favourite"))
	case before.Is("of") && before.Previous.In("plural_quantity"):
		return !first.Has(tag.Determiner) && isAlwaysCountable(noun)
	case before.Is("of") && (before.Previous.Is("many", "both", "several", "few") || before.Previous.In("small_number")):
		return first.In("possessive") && noun.In("countable") && !noun.In("two_numbers")
	case before.Is("of") && before.Previous.Is("some", "most", "all"):
		return first.In("possessive") && noun.In("relation", "job")
	case first.Has(tag.Numeral):
		return isCounted(first, noun)
	case !noun.In("countable"):
		isOnlyNoun := !noun.Can(tag.Verb, tag.Adjective, tag.Adverb) && !noun.In("uncountable", "two_numbers")
		return isOnlyNoun && first.Is("many", "several") && first.Previous.Is("are", "were")
	case isPluralSubject(first, noun), isPluralPredicate(first, noun):
		return true
	case first == noun:
		return false
	}
	return hasPluralQuantifier(first, noun)
}

// isPluralSubject covers "action movie are good".
func isPluralSubject(first, noun *syntax.Word) bool {
	verb := noun.Next
	opensClause := first.StartsClause && !first.Previous.Is("and", ",", "if") && !first.Previous.In("question_word")
	isGeneric := !first.Has(tag.Determiner, tag.Name) || first.Is("some", "most", "all") ||
		noun.Previous.Is("favorite", "favourite")
	isAsked := verb.Next.In("subject") || verb.Next.Is("there", "these", "those")
	return verb.Is("are", "were") && opensClause && isGeneric && !isAsked && getNumber(noun) != 0
}

// isPluralPredicate covers "they are good actor" and "what are your favorite movie".
func isPluralPredicate(first, noun *syntax.Word) bool {
	verb := first.SkipBack(isMidAdverb)
	if !verb.Is("are", "were", "become", "became") || noun.Next.Is("and") || !isAlwaysCountable(noun) || getNumber(noun) == 0 {
		return false
	}
	if verb.Previous.Is("what", "who") {
		return first.In("possessive") && noun.EndsSentence()
	}
	isBare := !first.Has(tag.Determiner) || first.In("possessive")
	return isBare && noun.EndsPhrase() &&
		(verb.Previous.Is("they", "these", "those") || verb.Previous.Is("we") && noun.In("person"))
}

// isCounted tells "have two brother" from a label or a time, as in "gate two sir" and "at ten train".
func isCounted(first, noun *syntax.Word) bool {
	number := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) })
	isLabel := first.Previous.Is("at") || first.Previous.In("do") || first.Previous.Is(".") ||
		first.Previous.Has(tag.Noun, tag.Name)
	if isLabel || noun.Previous.In("time_determiner") || !number.In("cardinal") && !countPattern.MatchString(number.Form) {
		return false
	}
	return noun.In("countable") || noun.Is("coffee", "beer", "tea", "pizza")
}

func hasPluralQuantifier(first, noun *syntax.Word) bool {
	isObject := first.Previous.Has(tag.Verb, tag.Preposition) && !first.Previous.In("be")
	switch {
	case first.Is("some", "any") && first.Previous.Is("are", "were") && first.Previous.Previous.Is("there"):
		return isAlwaysCountable(noun)
	case first.Is("some", "more"):
		// After most prepositions, "some" can mean "one or another": "in some book".
		return isObject && noun.In("usually_plural") && (!first.Previous.Is("in", "of", "at", "on") || noun.In("time_noun"))
	case first.Is("any"):
		isListed := first.Previous.IsFormOf("have", "know") && noun.In("usually_plural") || first.Previous.Previous.Is("are")
		return isListed && !noun.Is("problem", "place", "difference", "option", "thing", "comment") && !noun.In("time_noun")
	case first.Is("all"):
		return first.Next.In("possessive") && noun.In("relation")
	case first.Is("other", "different", "various"):
		return isObject && first.Next == noun && isAlwaysCountable(noun) && !noun.In("time_noun") && !noun.Is("question")
	case first.Is("both") && !noun.Next.Has(tag.Boundary, tag.Finite), first.Next.Is("a"): // "both the boy and", "many a day"
		return false
	}
	canBeVerb := noun.CanBeIn("usual_verb") && !noun.Is("book") || noun.Next.In("object")
	isQuantified := first.Is("many", "several", "few", "these", "those", "both") || first.Is("a") && first.Next.Is("few")
	return isQuantified && !canBeVerb && !noun.Next.Is("is", "was")
}

var countPattern = regexp.MustCompile(`^([2-9]|[1-9][0-9]{1,2})$`)

// checkGenericPlural corrects "I like dog", "I like cats and dog" and "I often watch action movie".
func checkGenericPlural(noun *syntax.Word) *syntax.Fix {
	isCountable := noun.In("countable") && !noun.In("also_mass", "relation", "definite_noun")
	if !isCountable || !isSingularHead(noun) || !noun.EndsPhrase() || noun.Next.Has(tag.Finite) {
		return nil
	}
	if isCoordinated(noun) && !isHead(noun.Next.Next) {
		return nil
	}
	first := findPhraseStart(noun)
	governor := first.Previous
	if other := governor.Previous; governor.Is("and", "or") && other.Has(tag.Noun) && noun.EndsSentence() &&
		!noun.CanBeIn("usual_verb") {
		first = findPhraseStart(other)
		governor = first.Previous
	}
	isLiked := governor.Has(tag.Verb) && governor.In("liking") && !findAuxiliary(governor).Is("would")
	isGeneric := isLiked || isHabit(governor) || isGenericTopic(governor)
	if !isGeneric || first.Has(tag.Determiner, tag.Numeral, tag.Name) || first.Next.In("article") || canBeTitle(governor, noun) {
		return nil
	}
	return pluralizeNoun(noun)
}

// isGenericTopic covers "interested in car" and "a fan of horror movie".
func isGenericTopic(preposition *syntax.Word) bool {
	return preposition.Is("in", "of", "about") &&
		preposition.Previous.Is("interested", "fan", "afraid", "scared", "fond", "full", "crazy")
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

// checkDeterminerNumber corrects "this apples", "these book is", "another countries" and "every days".
func checkDeterminerNumber(determiner *syntax.Word) *syntax.Fix {
	if !determiner.Has(tag.Determiner) || !determiner.In("other_number") && !determiner.Is("every", "each") {
		return nil
	}
	noun := findPhraseHead(determiner)
	if noun == nil || !isHead(noun) || noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) }) != determiner {
		return nil
	}
	switch {
	case determiner.Is("every", "each"):
		if getNumber(noun) == tag.Plural && noun.In("countable", "time_noun") && !noun.CanBeIn("usual_verb") {
			return noun.Replace(noun.Inflect(tag.Singular))
		}
	case determiner.Is("these", "those"):
		if getNumber(noun) == tag.Singular && (noun.Next.Is("is", "was") || noun.In("strictly_uncountable")) {
			return determiner.Replace(determiner.Lookup("other_number"))
		}
	case noun.Is("guys") || noun.Next.Is("that", "ago"): // "I did this months ago"
	case getNumber(noun) == tag.Plural && noun.In("countable") && (!determiner.Is("that") || noun.Next.Has(tag.Boundary)):
		return determiner.Replace(determiner.Lookup("other_number"))
	}
	return nil
}

// checkMuchOrMany corrects "too much people" and "how many money".
func checkMuchOrMany(quantifier *syntax.Word) *syntax.Fix {
	noun, previous := quantifier.Next, quantifier.Previous
	if !quantifier.Is("much", "many") || !isHead(noun) || previous.Is("very", "as", "that") {
		return nil
	}
	// "Much" can be an adverb: "I know how much people pay".
	isAdverb := previous.Is("how", "so") && !noun.Next.In("do", "be") && !noun.Next.Has(tag.Boundary)
	var expected string
	if quantifier.Is("much") && getNumber(noun) == tag.Plural && !isAdverb {
		expected = "many"
	} else if quantifier.Is("many") && noun.In("uncountable") && (!noun.Is("time", "work") || previous.In("have", "degree")) {
		expected = "much"
	}
	if expected != "" && (previous.Has(tag.Finite) || previous.In("object")) {
		expected = "a lot of"
	}
	return quantifier.Replace(expected)
}

package english

import (
	"cmp"
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkMissingPlural corrects "two brother", "a lot of friend" and "one of my favorite".
func checkMissingPlural(noun *syntax.Word) *syntax.Fix {
	isAge := noun.Is("year", "month") && noun.Next.Is("old") && noun.Next.EndsPhrase()
	if !isAge && !isSingularHead(noun) {
		return nil
	}
	sharesHead := isCoordinated(noun) && !noun.In("person") && (!isAlwaysCountable(noun) || !isHead(noun.Next.Next))
	if sharesHead || !needsPlural(noun) {
		return nil
	}
	return pluralizeNoun(noun)
}

func pluralizeNoun(noun *syntax.Word) *syntax.Fix {
	return noun.Replace(cmp.Or(noun.Lookup("plural"), noun.Inflect(tag.Plural)))
}

func needsPlural(noun *syntax.Word) bool {
	first := findPhraseStart(noun)
	before := first.Previous
	switch {
	case noun.Previous.Has(tag.Noun) && getNumber(noun.Previous) == tag.Plural, // "many investors pool money"
		noun.Previous.In("time_determiner"),
		noun.Previous.Is("some", "any") && (noun.Next.Is("else") || before.In("motion")), // "go some place"
		isCoordinated(noun) && precedesPluralNoun(noun.Next.Next):                        // "detective and police shows"
		return false
	case before.Is("of") && before.Previous.Is("one"):
		return first != noun && !noun.Previous.Is("any") && !first.Next.In("article") &&
			(noun.In("countable") && (!noun.In("two_numbers") || noun.Previous.Has(tag.Adjective)) || noun.In("favorite")) &&
			!first.Has(tag.Comparative)
	case before.Is("of") && before.Previous.In("plural_quantity"):
		return !first.Has(tag.Determiner) && (isAlwaysCountable(noun) || noun.In("usually_plural") || first.Is("different"))
	case before.Is("of") && (before.Previous.Is("many", "both", "several", "few") || before.Previous.In("small_number")):
		return first.In("possessive") && noun.In("countable") && !noun.In("two_numbers")
	case before.Is("of") && before.Previous.Is("some", "most", "all"):
		return first.In("possessive") && noun.In("relation", "job") || first.Is("the") && noun.In("generic_person")
	case first.Has(tag.Numeral):
		return isCounted(first, noun)
	case !noun.In("countable"):
		isOnlyNoun := !noun.Can(tag.Verb, tag.Adjective, tag.Adverb) && !noun.In("uncountable", "two_numbers")
		return isOnlyNoun && first.Is("many", "several") && !noun.Previous.Has(tag.Noun) && !first.Next.Is("a", "an") &&
			noun.EndsPhrase() && !noun.Next.Is("is", "was")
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
		noun.Previous.In("favorite")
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
	s := findSubject(verb)
	arePeople := s != nil && s.isPerson() && s.tags.Has(tag.Plural) && !s.head.Is("you") && noun.In("person")
	isExistential := verb.Previous.Is("there") && !first.In("possessive") && !isCoordinated(noun)
	return isBare && noun.EndsPhrase() && (verb.Previous.Is("they", "these", "those") || arePeople || isExistential)
}

// isCounted tells "have two brother" from a label or a time, as in "gate two sir" and "at ten train".
func isCounted(first, noun *syntax.Word) bool {
	number := noun.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) })
	isLabel := first.Previous.Is("at") || first.Previous.In("do") || first.Previous.Is(".") ||
		first.Previous.Has(tag.Noun, tag.Name) && !noun.Next.Is("ago") && !noun.In("relation")
	if isLabel || isNumberedModifier(number, noun) || !number.In("cardinal") && !countPattern.MatchString(number.Form) {
		return false
	}
	return noun.In("countable") && !isVocative(noun) && !noun.In("labelled_by_number")
}

// isNumberedModifier covers "ten minute walk", "nine to five job" and "415 Green Street".
func isNumberedModifier(number, noun *syntax.Word) bool {
	next := noun.Next
	if noun.In("time_noun") {
		return next.Has(tag.Verb) && !next.In("be", "do", "have") &&
			(next.Can(tag.Noun|tag.Singular) || next.Can(tag.Participle) && next.Next.Has(tag.Noun))
	}
	isAddress := noun.Is("street", "road", "avenue") && noun.Previous != number || next.Is("drive")
	return isAddress || number.Previous.Is("to") && number.Previous.Previous.Is("nine", "9") && number.Is("five", "5")
}

func hasPluralQuantifier(first, noun *syntax.Word) bool {
	governor := first.SkipBack(func(w *syntax.Word) bool { return w.In("object") && w.Previous.In("takes_two_objects") })
	isObject := governor.Has(tag.Verb, tag.Preposition) && !governor.In("be")
	switch {
	case first.Is("some", "any") && first.Previous.Is("are", "were") && first.Previous.Previous.Is("there"):
		return isAlwaysCountable(noun)
	case first.Is("some", "most", "all", "other") && noun.In("generic_person") && !first.Next.Has(tag.Determiner):
		return first.StartsClause && !noun.Next.Is("is", "was") || isObject
	case first.Is("some", "most", "all") && first.Next == noun && isAlwaysCountable(noun) && isSubjectPosition(first):
		return noun.Next.Has(tag.Present) && noun.Next.Can(tag.Infinitive)
	case first.Is("some", "more"):
		// After most prepositions, "some" can mean "one or another": "in some book".
		return isObject && noun.In("usually_plural") && !first.Next.In("article") &&
			(!governor.Is("in", "of", "at", "on", "without") || noun.In("time_noun"))
	case first.Is("any"):
		isListed := first.Previous.IsFormOf("have", "know") && noun.In("usually_plural") || first.Previous.Previous.Is("are")
		return isListed && !noun.In("singular_after_any") && !noun.In("time_noun")
	case first.Is("all"):
		return first.Next.In("possessive") && noun.In("relation") && !first.Previous.Is("after", "at", "in", "it") // "after all my mother"
	case first.Is("other", "different", "various"):
		isCountable := isAlwaysCountable(noun) || noun.In("plural_after_other")
		return isObject && first.Next == noun && isCountable && !noun.In("time_noun") && !noun.Is("question")
	case first.Is("both") && !noun.Next.Has(tag.Boundary, tag.Finite), first.Next.In("article"): // "both the boy and", "many a day"
		return false
	}
	canBeVerb := noun.CanBeIn("usual_verb") && !noun.Is("book") || noun.Next.In("object") || first.Next.Is("who")
	isQuantified := first.In("plural_determiner") || first.Is("a") && first.Next.Is("few")
	return isQuantified && !canBeVerb && !noun.Is("present") && !noun.Previous.Is("one") && !noun.Next.Is("is", "was") &&
		(!noun.Is("time") || !takesObject(first.Previous))
}

var countPattern = regexp.MustCompile(`^([2-9]|[1-9][0-9]{1,2})$`)

package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkIndefiniteArticle corrects "I have question" and "it was great movie".
func checkIndefiniteArticle(noun *syntax.Word) *syntax.Fix {
	first := findBarePhrase(noun)
	if first == nil || first.In("definite_modifier") || first.Has(tag.Superlative) || noun.Previous.In("time_determiner") ||
		precedesPluralNoun(noun) {
		return nil
	}
	canBeName := noun.In("name_head") && first != noun && !isPlainAdjective(noun.Previous) && !noun.Previous.In("noun_gerund", "season")
	if !needsDeterminer(noun) || isSetPhrase(noun) || canBeName || !isIndefiniteInContext(first, noun) {
		return nil
	}
	return first.InsertBefore(chooseArticle(first))
}

// isIndefiniteInContext excludes the many phrases with a bare noun, such as "by car" and "what kind of book".
func isIndefiniteInContext(first, noun *syntax.Word) bool {
	governor := first.SkipBack(isMidAdverb)
	switch {
	case governor.Has(tag.Verb) && noun.Next.Has(tag.Finite) && !noun.Next.Next.In("subject"): // "I am glad school is over"
		return false
	case isUniqueRole(governor, noun), governor.Is("let's"), isAddressee(governor, noun),
		governor.Is("need") && governor.Next.Is("not"): // "you need not answer"
		return false
	case governor.In("be") && first == noun && noun.Can(tag.Adjective) && noun.Next.Is("to"): // "it is subject to change"
		return false
	case governor.Is("is") && canBeTitle(governor, noun),
		governor.StartsClause && governor.Is("be"), governor.Is("in") && governor.Previous.Is("come"): // "come in young man"
		return false
	case governor.Is("are", "were"):
		return governor.Previous.Is("you") && (hasOpinion(noun) && noun.In("person") || noun.In("job") || noun.Is("robot", "person"))
	case governor.Is("you") && governor.Previous.Is("are"):
		return governor.Previous.StartsClause && !governor.Previous.Previous.In("question_word") &&
			(noun.In("job") || noun.Is("robot", "person") || first == noun && noun.Is("boy", "girl", "woman"))
	case governor.In("be"):
		return (!isInverted(governor) && !governor.Previous.Is("who") || hasOpinion(noun) && noun.In("person")) &&
			(first != noun || noun.In("job") || isClassified(governor) && !noun.Is("present"))
	case governor.Is("it", "there", "he", "she") && governor.Previous.Is("is", "was"):
		return isInverted(governor.Previous) && governor.Is("he", "she") == noun.In("person")
	case governor.In("object"):
		return governor.Previous.In("takes_two_objects") && !governor.Is("her", "it") && !noun.In("person")
	case governor.Is("like"):
		return findAuxiliary(governor).Is("would") ||
			governor.Previous.In("linking_verb", "be") && (!first.Can(tag.Gerund) || first.Has(tag.Noun))
	case governor.Has(tag.Verb):
		isDescribed := isPlainAdjective(findAdjective(noun)) && governor.IsFormOf("do", "learn", "study") && isPredicateVerb(governor)
		return (takesObject(governor) || isDescribed) && !canBeTitle(governor, noun)
	case governor.Is("as"):
		return noun.In("job", "role")
	case governor.Is("what"):
		return hasOpinion(noun) && noun.Next.Has(tag.Boundary)
	}
	return governor.Is("such") || governor.Is("quite") && first != noun || isIndefiniteAfterPreposition(governor, first, noun)
}

// isAddressee covers "the situation is stable doctor", where a person cannot describe the subject.
func isAddressee(copula, noun *syntax.Word) bool {
	s := findSubject(copula)
	return copula.In("be") && noun.In("vocative", "relation") && s != nil && s.head.Has(tag.Noun) && !s.isPerson()
}

// isUniqueRole covers "he is professor of French" and "she served as interpreter".
func isUniqueRole(governor, noun *syntax.Word) bool {
	if governor.Is("as") {
		return governor.FindBefore(3, func(w *syntax.Word) bool { return w.HasLemma("serve", "act", "appoint", "elect") }) != nil
	}
	return governor.In("be") && governor.Next == noun && noun.Next.Is("of") && noun.In("job") && !noun.Is("student")
}

func isIndefiniteAfterPreposition(preposition, first, noun *syntax.Word) bool {
	verb := preposition.Previous
	switch {
	case noun.Next.Is("to") && preposition.Is("from"):
		return false
	case preposition.Is("to"):
		isDestination := verb.In("motion") || verb.IsFormOf("belong", "invite") || verb.Is("been")
		canBeInfinitive := first.Can(tag.Infinitive) && (first == noun || first.CanBeIn("usual_verb"))
		return isDestination && !canBeInfinitive && (isPlace(noun) || noun.Is("movie", "game", "team", "group"))
	}
	// In other phrases, the noun is as likely to lack its plural or "the".
	isDescribed := isPlainAdjective(noun.Previous) && isAlwaysCountable(noun) && !noun.In("usually_plural") ||
		noun.Previous.In("usual_adjective", "origin") || hasOpinion(noun)
	if preposition.Is("with", "without") && noun.In("tool") {
		return true
	}
	isOneThing := isPlace(noun) || isDescribed || noun.Is("trip", "tour", "headache", "interview") ||
		verb.In("seeking")
	return isOneThing && preposition.In("indefinite_preposition")
}

// isClassified tells "this film is thriller" from "my favorite animal is dog", which can lack "the" or the plural.
func isClassified(copula *syntax.Word) bool {
	if s := findSubject(copula); s != nil && s.head.Has(tag.Noun) {
		complement := findComplement(copula)
		return s.first.Is("this", "that") || s.isPerson() && complement.In("person") || complement != copula.Next ||
			complement.In("assessment")
	}
	return copula.Previous.Is("there", "it", "this", "that", "i", "he", "she", "here", "to", "today") || copula.Previous.In("region") ||
		copula.Previous.Has(tag.Modal)
}

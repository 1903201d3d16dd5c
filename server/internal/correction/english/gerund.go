package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkGerundComplement corrects "I like play", "I enjoy to read" and "I spend time watch TV".
func checkGerundComplement(verb *syntax.Word) *syntax.Fix {
	first, governor := verb, verb.Previous
	var needsGerund bool
	switch {
	case !verb.Can(tag.Infinitive):
	case governor.Is("to"):
		first = governor
		needsGerund = verb.Has(tag.Infinitive) && !verb.Is("be") && rejectsInfinitive(governor.Previous)
	case governor.Is("worth"), isSpentTime(governor):
		needsGerund = isActivityVerb(verb) || verb.Is("see", "read")
	case governor.Is("is", "are") &&
		(governor.Previous.IsFormOf("hobby") || governor.Previous.Previous.In("favorite")):
		needsGerund = (verb.In("plain_verb") || verb.CanBeIn("pastime")) &&
			governor.Previous.IsFormOf("hobby", "thing", "activity", "sport")
	case governor.Has(tag.Verb) && governor.In("takes_gerund", "liking") && !governor.StartsClause:
		isRestart := verb.CanBeIn("stative") && !verb.Is("be", "have", "live") // "I like prefer tea"
		needsGerund = verb.CanBeIn("usual_verb") && !verb.Is("rain") && !isRestart &&
			!isFillerLike(governor) && isComplementVerb(verb)
	}
	if !needsGerund {
		return nil
	}
	return syntax.ReplaceRange(first, verb, verb.Inflect(tag.Verb|tag.Gerund))
}

// isFillerLike covers "I have to like make more money" and "to actually like go there".
func isFillerLike(w *syntax.Word) bool {
	governor := w.SkipBack(isMidAdverb)
	return w.Is("like") && (w.Previous.Is("just", "even") || governor.Is("to") || governor.Has(tag.Modal))
}

func rejectsInfinitive(governor *syntax.Word) bool {
	switch {
	case governor.Is("fun", "difficulty", "trouble"):
		return findPhraseStart(governor).Previous.In("have")
	case isSpentTime(governor):
		return true
	case governor.IsFormOf("practice", "practise"): // "I practice to improve" gives a purpose.
		return governor.Has(tag.Verb) && governor.Next.Next.In("pastime", "activity") &&
			!governor.Next.Next.Is("improve", "get", "learn", "pass")
	case governor.Is("stop"):
		return governor.Previous.Is("can't", "cannot", "couldn't")
	}
	return governor.Is("worth") && findGovernor(governor).In("be") ||
		governor.Has(tag.Verb) && governor.In("only_gerund") && isPredicateVerb(governor) &&
			!isInRelativeClause(governor)
}

func isSpentTime(noun *syntax.Word) bool {
	return noun.Is("time", "hours") && noun.FindBefore(5, func(w *syntax.Word) bool { return w.IsFormOf("spend") }) != nil
}

// isAccustomed tells "I am used to" from "I used to" and "it is used to".
func isAccustomed(w *syntax.Word) bool {
	s := findBeSubject(w)
	return w.Is("used") && (findAuxiliary(w).IsFormOf("get") || s != nil && s.isPerson())
}

// checkGerundAfterPreposition corrects "good at cook" and "look forward to see you".
func checkGerundAfterPreposition(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Infinitive) || startsQuestion(verb) || !takesGerund(verb.Previous, verb) {
		return nil
	}
	hasObject := verb.Next.Is("me", "us") || verb.CanBeIn("activity") && verb.Next.In("language", "sport")
	if !isCertainVerb(verb) && !hasObject {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// takesGerund excludes a preposition that ends its own clause: "the people I work with speak English".
func takesGerund(link, verb *syntax.Word) bool {
	governor := link.Previous
	switch {
	case link.Is("without", "by"):
		return (!verb.Can(tag.Noun) || verb.CanBeIn("activity") && !verb.EndsPhrase()) &&
			!governor.IsFormOf("come", "stop", "drop", "go", "close")
	case link.Is("before", "after", "while", "besides"):
		return verb.CanBeIn("activity") && !verb.Is("do", "work", "practice", "use") && !verb.Next.Is("your", "me") &&
			!governor.Is("a", "that") && !verb.Next.Is("ahead")
	case link.Is("to"):
		return governor.Is("forward", "addicted") || isAccustomed(governor)
	case link.Is("for") && governor.Is("you", "much", "lot"):
		return followsThanks(link)
	}
	isOnlyVerb := !verb.Can(tag.Noun, tag.Adjective) && verb.CanBeIn("activity") ||
		verb.Next.In("article", "possessive", "language") && !precedesFiniteVerb(verb.Next) && !startsStatement(verb.Next)
	if link.Is("of", "about", "for", "from") && (governor.Has(tag.Noun, tag.Adjective) || governor.In("object")) && isOnlyVerb {
		isStranded := link.FindBefore(6, func(w *syntax.Word) bool { return w.In("question_word") || w.Is("who", "which") }) != nil
		return !governor.In("partitive") && !verb.In("do") && !isStranded
	}
	expected, _ := governor.LookupChoice("preposition_after")
	return link.Can(tag.Preposition) && !governor.Is("full") && link.Is(expected, governor.Lookup("gerund_preposition")) &&
		(!governor.Has(tag.Verb) || !isInRelativeClause(governor))
}

// checkVerbAsSubject corrects "watch movies is fun".
func checkVerbAsSubject(verb *syntax.Word) *syntax.Fix {
	opensClause := verb.StartsClause && !verb.Previous.Is("and", "that", ",", "please", "then") &&
		!verb.Previous.In("question_word")
	isRequest := verb.Is("look", "wait", "listen") || verb.Next.In("object") || verb.Next.Is("your", "this", "back", "here") ||
		verb.Is("come", "go") && verb.Next.Is("on") && !verb.Next.Next.In("countable", "article")
	if !opensClause || !isActivityVerb(verb) || isRequest {
		return nil
	}
	copula := skipComplements(verb)
	hasEffect := copula.Is("makes", "helps", "gives") && copula.Next.In("object")
	hasPredicate := findComplement(copula).Has(tag.Adjective) || findComplement(copula).Is("fun", "my", "more", "one") ||
		copula.Next.Is("a", "an") && copula != verb.Next && !verb.Next.In("degree", "demonstrative", "indefinite")
	// "Get on the bus this is our stop" has a second subject.
	hasOwnSubject := copula.Previous.In("subject", "demonstrative") || copula.Previous.Is("there") || copula.Clitic != "" ||
		copula.Previous.Previous.Is("this") && !copula.Previous.Previous.Previous.Has(tag.Preposition)
	if hasOwnSubject || !hasEffect && (!copula.Is("is", "was") || !hasPredicate) {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// checkCoordinatedForm corrects "I cook and watching TV" and "my hobby is reading and listen to music".
func checkCoordinatedForm(verb *syntax.Word) *syntax.Fix {
	if continuesGerunds(verb) {
		return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
	}
	if !verb.Previous.Is("and", "or") || !verb.Has(tag.Gerund) || !verb.In("activity") || precedesFiniteVerb(verb) ||
		verb.Previous.Previous.In("sport") && verb.EndsPhrase() {
		return nil
	}
	earlier := verb.Previous.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Conjunction) && !w.Can(tag.Gerund) })
	governor := earlier.SkipBack(isMidAdverb)
	isInfinitive := governor.Is("to") && (takesInfinitive(governor.Previous) || governor.Previous.In("liking"))
	isBaseForm := earlier.Can(tag.Infinitive) && (isInfinitive || governor.Is("i", "we"))
	// The gerund can be an object: "I study music and cooking".
	if !isBaseForm || !earlier.In("activity") || earlier.In("takes_activity_noun") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Infinitive))
}

func isActivityVerb(w *syntax.Word) bool {
	isVerb := w.In("plain_verb") || w.Can(tag.Infinitive) && (w.Next.In("language") || w.Next.Is("abroad", "alone"))
	return isVerb && w.CanBeIn("activity", "pastime") && !w.Is("do", "think", "feel")
}

// continuesGerunds excludes a verb that can share the subject, as in "I like reading and play tennis".
func continuesGerunds(verb *syntax.Word) bool {
	isListed := verb.Previous.Has(tag.Noun) && !verb.Previous.In("person") && (verb.CanBeIn("pastime") || verb.Is("listen"))
	if !isActivityVerb(verb) || !verb.Previous.Is("and", "or") && !isListed {
		return false
	}
	earlier := verb.Previous.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Conjunction) && !w.Can(tag.Gerund) })
	governor := earlier.SkipBack(isMidAdverb)
	isGoverned := governor.In("be") && !governor.Is("am", "are") && !isListed || governor.Previous.IsFormOf("hobby") ||
		governor.In("liking") && (!governor.Can(tag.Infinitive) || isListed)
	isPerceived := isListed && earlier.Is("watching") && !verb.Next.Has(tag.Noun) // "watching planes take off"
	return earlier.Can(tag.Gerund) && earlier.CanBeIn("activity", "pastime") && !earlier.Is("going") && isGoverned && !isPerceived
}

package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkSingularSubject corrects "she work" and "my sister don't".
func checkSingularSubject(verb *syntax.Word) *syntax.Fix {
	if s := findAgreeingSubject(verb); s != nil && s.isThirdSingular() {
		return verb.Replace(conjugate(verb, s))
	}
	return nil
}

// checkOtherSubject corrects "they lives", "I is" and "people here is".
func checkOtherSubject(verb *syntax.Word) *syntax.Fix {
	if s := findAgreeingSubject(verb); s != nil && !s.isThirdSingular() {
		return verb.Replace(conjugate(verb, s))
	}
	return nil
}

// findAgreeingSubject returns the subject that the verb certainly has to agree with, or nil.
func findAgreeingSubject(verb *syntax.Word) *subject {
	if s := cmp.Or(findGerundSubject(verb), findSubjectBeforeRelativeClause(verb)); s != nil {
		return s
	}
	canBePast := verb.Can(tag.Past) || verb.In("same_in_past")
	isInvariable := verb.Is("ain't") || verb.SkipBack(func(w *syntax.Word) bool { return w.In("frequency") }).Is("not") ||
		verb.Is("need") && verb.Next.Is("not") || verb.Is("sort") && verb.Next.Is("of")
	isPresent := verb.Has(tag.Verb|tag.Present) && !canBePast && !isInvariable
	isAuxiliary := verb.In("conjugation") && verb.Has(tag.Finite)
	if !isPresent && !isAuxiliary || startsSingularQuestion(verb) || verb.Is("do", "don't") && verb.Next.Is("you") {
		return nil
	}
	s := findSubject(verb)
	if (s == nil || verb.Next.In("nominative")) && isInverted(verb) {
		return findInvertedSubject(verb)
	}
	if opener := verb.SkipBack(isMidAdverb); opener.Is("who", "that", "which") && opener.Previous.Has(tag.Noun) {
		return findAntecedent(opener)
	} else if opener.Is("who") && opener.Previous.In("everyone") && !verb.Next.In("subject") {
		return findNominal(opener.Previous)
	}
	if verb.Previous.Is("and") {
		return findSharedSubject(verb)
	}
	if s == nil || s.tags&tag.Number == 0 || isSubjunctive(verb, s) || !s.isPronoun() && !isCertainSubject(s, verb) {
		return nil
	}
	if canBeMisparsed(s, verb) {
		return nil
	}
	// "You guys" and "we students" are noun phrases.
	if s.head.Is("you", "we") && verb.Can(tag.Noun|tag.Plural) && !verb.In("usual_verb") {
		return nil
	}
	if s.head.Is("you", "it") && s.first.Previous.Has(tag.Verb) && !s.first.Previous.IsFormOf("think", "hope") {
		return nil
	}
	return s
}

// canBeMisparsed reports whether s can be half of a subject, as in "Sheila and I are",
// or an object before a command, as in "he guessed my weight keep me informed".
func canBeMisparsed(s *subject, verb *syntax.Word) bool {
	before := s.first.Previous
	switch {
	case before.Is("and") && before.Previous.Has(tag.Name, tag.Noun, tag.Pronoun) && !s.head.Is("it"):
		return verb.Is("are", "were") || before.Previous.Is("you") && verb.Can(tag.Infinitive)
	case before.Is("than", "as") && s.head.Is("he", "she"): // "she is younger than he come here"
		return verb.Can(tag.Infinitive)
	case verb.Previous.In("first_name") && verb.Previous.Previous.Has(tag.Noun) && !s.isThirdSingular(): // "in the home Tom has"
		return true
	}
	canBeObject := before.Has(tag.Name, tag.Noun, tag.Verb, tag.Adjective) && !before.IsFormOf("say", "think") ||
		before.Is("but") && before.Previous.Is("nothing")
	isThing := s.first.In("possessive") && !s.isPerson()
	return canBeObject && isThing && (startsCommand(verb) || verb.Is("don't"))
}

// findGerundSubject covers "cooking help me" and "watching movies are fun".
func findGerundSubject(verb *syntax.Word) *subject {
	hasPredicate := verb.Is("are", "were") && verb.Previous.Has(tag.Noun) && !verb.Previous.In("follows_gerund") && !verb.Next.In("subject")
	if !hasPredicate && (!verb.In("thing_verb") || !verb.Next.In("object")) {
		return nil
	}
	gerund := verb.SkipBack(func(w *syntax.Word) bool {
		return !w.Can(tag.Gerund) &&
			(w.Has(tag.Noun, tag.Adjective, tag.Adverb, tag.Determiner) || w.Is("to", "with") && w.Next != verb)
	})
	// Other gerunds can modify a plural noun: "running shoes help me".
	hasObject := gerund.In("verbal_gerund")
	isSubject := gerund.Can(tag.Gerund) && isSubjectPosition(gerund)
	if !isSubject || verb.Previous.Has(tag.Noun) && verb.Previous != gerund && !hasObject {
		return nil
	}
	return &subject{first: gerund, head: gerund, tags: tag.Third | tag.Singular}
}

// findSubjectBeforeRelativeClause covers "the movies that I like is old" and "people who live here is friendly".
func findSubjectBeforeRelativeClause(verb *syntax.Word) *subject {
	if !verb.Is("is", "was") || !findComplement(verb).Has(tag.Adjective) {
		return nil
	}
	last := verb.Previous
	if last.Has(tag.Noun, tag.Name) {
		last = findPhraseStart(last).Previous
	}
	innerVerb := last.Next.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adverb, tag.Preposition) })
	opener := innerVerb.SkipBack(func(w *syntax.Word) bool { return w.In("mid_adverb", "have", "do", "modal") })
	noun := opener.SkipBack(func(w *syntax.Word) bool { return w.Is("that", "which") })
	if !innerVerb.Has(tag.Verb) || innerVerb.In("reporting_verb") || !opener.In("nominative") && !opener.Is("who", "that", "which") {
		return nil
	}
	if s := findNominal(noun); s != nil && noun.Has(tag.Noun) && s.tags.Has(tag.Plural) && isSubjectPosition(s.first) {
		return s
	}
	return nil
}

// findAntecedent covers "people who likes".
func findAntecedent(relative *syntax.Word) *subject {
	noun, verb := relative.Previous, relative.SkipForward(isMidAdverb)
	first := findPhraseStart(noun)
	switch {
	case getNumber(noun) == 0 || !noun.In("countable", "strictly_uncountable") || noun.In("time_noun"):
		return nil
	case relative.Is("who") && (!noun.In("person") || verb.Is("knows")), // "there are two cakes who wants one"
		relative.Is("that") && verb.Can(tag.Noun|tag.Singular) && !verb.Next.Can(tag.Noun) &&
			verb.SkipForward(isMidAdverb).Can(tag.Past, tag.Finite|tag.Third|tag.Singular): // "I have a piano that book is mine"
		return nil
	case relative.Is("who") && first.Previous.Is("about", "for", "with") && !first.Previous.Previous.In("person") &&
		!verb.In("be"):
	case first.Previous.Has(tag.Conjunction), first.Previous.Has(tag.Preposition) && !first.Previous.Previous.Has(tag.Verb):
		// An earlier noun can be the antecedent: "a friend of my parents who lives here".
		return nil
	case verb.In("be", "do") && verb.Next.In("subject") ||
		verb.Clitic != "" && verb.Next.Is("your"): // "she is my friend who do you like"
		return nil
	case first.Previous.IsFormOf("ask", "tell", "show"): // "ask the boys who wants it"
		return nil
	case verb.Is("is", "was") && (verb.Next.Is("the", "your") || verb.Clitic != "" || !noun.In("person")): // "I love jazz who is your idol"
		return nil
	case !relative.Is("who") && verb.In("be", "linking_verb", "do"), verb.Is("makes", "means", "helps", "works", "depends"),
		relative.Is("that") && (verb.Next.Is("nothing") || verb.Next.Is("me") && getNumber(noun) == tag.Plural):
		// "That" can open a new sentence: "I like dogs that is why".
		return nil
	}
	return &subject{first: first, head: noun, tags: tag.Third | getNumber(noun)}
}

// findSharedSubject covers "she lives in Lima and work in a bank" and "it is hard and make me tired".
func findSharedSubject(verb *syntax.Word) *subject {
	earlier := verb.Previous.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Modal) && !w.CanBeIn("usual_verb") })
	s := findSubject(earlier)
	if s == nil || earlier.Get(tag.Tense|tag.Person|tag.Number) != tag.Present|tag.Third|tag.Singular {
		return nil
	}
	hasComplement := verb.Next.In("article", "language", "sport") || verb.Next.Is("in", "to", "for", "at", "with", "his", "her")
	isAction := s.isPerson() && verb.In("activity", "liking") && hasComplement && !earlier.In("be")
	isEffect := verb.Is("make", "give", "help") && verb.Next.Is("me", "us") && (verb.Is("make") || !earlier.In("be"))
	if !isAction && !isEffect {
		return nil
	}
	return s
}

// findInvertedSubject covers "do she like tea" and "where is my keys".
func findInvertedSubject(auxiliary *syntax.Word) *subject {
	last := cmp.Or(findPhraseHead(auxiliary.Next), auxiliary.Next)
	s := findNominal(last)
	if s == nil || s.first != auxiliary.Next || s.tags&tag.Number == 0 || last.Next.Is("and", "or", "of", ",") {
		return nil
	}
	followsQuestionWord := !auxiliary.StartsClause || auxiliary.Previous.In("question_word")
	var isCertain bool
	switch {
	case auxiliary.Clitic != "": // "where's my keys" is common in speech.
	case s.head.In("nominative"):
		hasOwnVerb := auxiliary.In("be") && !auxiliary.StartsClause && last.Next.CanBeIn("liking", "modal") // "what love is I like films"
		isCertain = !auxiliary.Is("were") && !hasOwnVerb
	case auxiliary.In("do") && s.head.Is("it"):
		isCertain = last.Next.Is("have", "mean", "cost", "matter") && !last.Next.Next.In("subject", "article")
	case auxiliary.In("do"):
		hasMainVerb := last.SkipForward(isMidAdverb).Has(tag.Verb)
		isCertain = hasMainVerb && (s.isPerson() || followsQuestionWord) && !auxiliary.Previous.Is("who")
	case auxiliary.In("be") && s.head.Is("you"):
		isCertain = followsQuestionWord && !auxiliary.Previous.Is("one") // "which one is you"
	case auxiliary.In("be"):
		isCertain = auxiliary.Previous.Is("where", "how", "much", "what", "who") && last.Next.Has(tag.Boundary) &&
			s.tags.Has(tag.Plural)
	}
	if !isCertain {
		return nil
	}
	return s
}

// isSubjunctive covers "if it were" and "I suggest that he go".
func isSubjunctive(verb *syntax.Word, s *subject) bool {
	if verb.Is("were", "weren't") {
		return s.first.FindBefore(8, func(w *syntax.Word) bool { return w.CanBeIn("counterfactual") }) != nil
	}
	return verb.Can(tag.Infinitive) && s.first.FindBefore(4, func(w *syntax.Word) bool { return w.CanBeIn("demand") }) != nil
}

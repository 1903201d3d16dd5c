package english

import (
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
	if s := findGerundSubject(verb); s != nil {
		return s
	}
	isPresent := verb.Has(tag.Verb|tag.Present) && !verb.Can(tag.Past) && !verb.In("same_in_past") && !verb.Is("ain't") && !(verb.Is("need") && verb.Next.Is("not"))
	if !isPresent && !(verb.In("conjugation") && verb.Has(tag.Finite)) {
		return nil
	}
	s := findSubject(verb)
	if s == nil && isInverted(verb) {
		return findInvertedSubject(verb)
	}
	if opener := verb.SkipBack(isMidAdverb); opener.Is("who", "that", "which") && opener.Previous.Has(tag.Noun) {
		return findAntecedent(opener)
	}
	if verb.Previous.Is("and") {
		return findSharedSubject(verb)
	}
	if s == nil || s.tags&tag.Number == 0 || isSubjunctive(verb, s) || !s.isPronoun() && !isCertainSubject(s, verb) {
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

// findGerundSubject covers "cooking help me".
func findGerundSubject(verb *syntax.Word) *subject {
	gerund := verb.SkipBack(func(w *syntax.Word) bool { return w.Is("online") || isMidAdverb(w) })
	if !gerund.Can(tag.Gerund) || !gerund.Previous.Is("", ".", "think", "because") || !verb.In("thing_verb") || !verb.Next.In("object") {
		return nil
	}
	return &subject{first: gerund, head: gerund, tags: tag.Third | tag.Singular}
}

// findAntecedent covers "people who likes". After a preposition, an earlier noun can be the antecedent.
func findAntecedent(relative *syntax.Word) *subject {
	noun, verb := relative.Previous, relative.SkipForward(isMidAdverb)
	first := findPhraseStart(noun)
	// "That" can open a new sentence: "I like dogs that is why".
	if first.Previous.Has(tag.Preposition, tag.Conjunction) || getNumber(noun) == 0 || !noun.In("countable") || noun.In("time_noun") ||
		!relative.Is("who") && verb.In("be", "linking_verb", "do") || verb.Is("makes", "means", "helps", "works") || first.Previous.IsFormOf("ask", "tell", "show") {
		return nil
	}
	return &subject{first: first, head: noun, tags: tag.Third | getNumber(noun)}
}

// findSharedSubject covers "she lives in Lima and work in a bank".
func findSharedSubject(verb *syntax.Word) *subject {
	earlier := verb.Previous.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Modal) && !w.CanBeIn("usual_verb") })
	hasComplement := verb.Next.In("article", "language", "sport") || verb.Next.Is("in", "to")
	if !verb.In("activity") || !hasComplement || earlier.Get(tag.Tense|tag.Person|tag.Number) != tag.Present|tag.Third|tag.Singular || earlier.In("be") {
		return nil
	}
	if s := findSubject(earlier); s != nil && s.isPerson() {
		return s
	}
	return nil
}

func findInvertedSubject(auxiliary *syntax.Word) *subject {
	last := auxiliary.Next
	if head := findPhraseHead(last); head != nil {
		last = head
	}
	s := findNominal(last)
	if s == nil || s.first != auxiliary.Next || s.tags&tag.Number == 0 || last.Next.Is("and", "or", "of", ",") || auxiliary.Clitic != "" {
		return nil
	}
	verb := last.SkipForward(isMidAdverb)
	isAsked := !auxiliary.StartsClause || auxiliary.Previous.In("question_word")
	switch {
	case s.head.In("nominative") && !auxiliary.Is("were"):
		return s
	case auxiliary.In("do") && verb.Has(tag.Verb) && (s.isPerson() || isAsked) && !auxiliary.Previous.Is("who"):
		return s
	case auxiliary.In("be") && (s.head.Is("you") && isAsked || auxiliary.Previous.Is("where", "how", "much") && last.Next.Has(tag.Boundary) && s.tags.Has(tag.Plural)):
		return s
	}
	return nil
}

// isSubjunctive covers "if it were" and "I suggest that he go".
func isSubjunctive(verb *syntax.Word, s *subject) bool {
	if verb.Is("were", "weren't") {
		return s.first.FindBefore(8, func(w *syntax.Word) bool { return w.CanBeIn("counterfactual") }) != nil
	}
	return verb.Can(tag.Infinitive) && s.first.FindBefore(4, func(w *syntax.Word) bool { return w.CanBeIn("demand") }) != nil
}

// isCertainSubject excludes a command ("Tom come here"), an amount ("ten years is long") and a compound noun.
func isCertainSubject(s *subject, verb *syntax.Word) bool {
	if s.head.In("time_noun", "partitive") || s.first.Has(tag.Numeral) && !s.first.Is("one") || s.first.Previous.Has(tag.Verb) && !s.first.Previous.IsFormOf("think") {
		return false
	}
	if !s.isThirdSingular() {
		isPredicateNoun := verb.In("be") && (verb.Next.In("article", "possessive") || verb.Next.Is("what", "one")) && !s.isPerson() && !s.head.In("usually_plural")
		return !isPredicateNoun && (s.first.In("first_name") || !s.first.Has(tag.Name)) && !s.first.Is("every") && !verb.Next.In("nominative") && s.first.AgreesWith(getNumber(s.head)) && (!verb.Can(tag.Noun) || s.isPerson() || !verb.Next.Has(tag.Boundary))
	}
	switch {
	case s.head.In("first_name", "everyone"):
		return verb.In("be", "stative") && !verb.Next.Is("a", "some", "fun", "you", "not") && !(verb.In("be") && s.head.In("first_name")) || skipComplements(verb).Is("every") && verb.Next.Is("to") || verb.Is("don't") && verb.Next.In("stative") && s.head.In("first_name")
	case s.head.Has(tag.Pronoun):
		return verb.In("linking_verb", "stative", "do") && !verb.In("be") || verb.Is("make", "help", "give", "keep") && verb.Next.In("object")
	case s.first == s.head && !s.head.In("person") && !s.head.Can(tag.Verb) && s.first.Previous.Has(tag.Boundary, tag.Conjunction, tag.Interjection) && !s.first.Previous.In("relative"):
		return verb.In("conjugation", "thing_verb") && !verb.In("do") && !verb.Next.In("subject") && verb.Next.Has(tag.Pronoun, tag.Participle, tag.Determiner, tag.Adjective, tag.Adverb)
	case !s.first.In("possessive") && !s.first.Is("the", "this", "one", "every") || verb.Can(tag.Participle):
		return false
	}
	canBeCompound := verb.Next.Has(tag.Boundary) || verb.In("uncountable") && verb.Next.Has(tag.Noun) || verb.Next.Is("not")
	return verb.In("conjugation") || !canBeCompound && !precedesFiniteVerb(verb) && (s.isPerson() || !verb.Can(tag.Noun, tag.Adjective) || verb.In("thing_verb"))
}

// precedesFiniteVerb reports whether the clause has a later verb: "the train stop near here is closed".
func precedesFiniteVerb(w *syntax.Word) bool {
	return w.SkipForward(func(word *syntax.Word) bool {
		return !word.Has(tag.Finite, tag.Conjunction) && !word.StartsClause && !word.In("relative", "subject", "possessive")
	}).Has(tag.Finite)
}

// checkExistential corrects "there is many people" and "there are a bank".
func checkExistential(verb *syntax.Word) *syntax.Fix {
	first := verb.SkipForward(func(w *syntax.Word) bool { return w.In("mid_adverb", "degree") || w.Is("there") })
	isExistential := verb.Previous.Is("there") && !verb.Previous.Previous.Has(tag.Gerund, tag.Preposition) || verb.Next.Is("there") && verb.StartsClause
	if !verb.In("be") || !verb.Has(tag.Finite) || verb.Clitic != "" || !isExistential {
		return nil
	}
	head := findPhraseHead(first)
	if head != nil && head.Is("lot", "lots") && head.Next.Is("of") {
		head = findPhraseHead(head.Next.Next)
	}
	if head == nil || head.In("time_noun", "partitive") || !head.In("countable", "uncountable") && (head.Has(tag.Singular) || findPhraseStart(head).Next != head) || getNumber(head) == 0 {
		return nil
	}
	isSingular := getNumber(head) == tag.Singular
	if isSingular && (head.Next.Is("and", "or", ",") || !head.In("uncountable") && findPhraseStart(head) != first || !first.Is("a", "an", "much")) {
		return nil
	}
	return verb.Replace(conjugate(verb, &subject{tags: tag.Third | getNumber(head)}))
}

package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// findBeSubject returns the subject of the "be" that governs verb, or nil.
func findBeSubject(verb *syntax.Word) *subject {
	auxiliary := findAuxiliary(verb)
	if auxiliary.Is("been") {
		auxiliary = findAuxiliary(auxiliary)
	} else if !auxiliary.In("be") {
		return nil
	}
	if isInverted(auxiliary) && auxiliary.Next.In("subject") {
		return findNominal(auxiliary.Next)
	}
	if auxiliary.Previous.Previous.Is("what", "who", "where") {
		// A command can follow without punctuation: "I know who she is take this".
		return nil
	}
	return findSubject(auxiliary)
}

// checkExtraBe corrects "I am agree", "it's sounds good", "I am knowing" and "are you like it".
func checkExtraBe(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Verb) || verb.In("be") {
		return nil
	}
	auxiliary, s := findAuxiliary(verb), findBeSubject(verb)
	if s == nil || !rejectsBe(verb, s) {
		return nil
	}
	if !auxiliary.In("be") || !auxiliary.Has(tag.Present) || verb.Next.In("nominative") || startsQuestion(verb) {
		return nil
	}
	switch between := auxiliary.Next; {
	case between == s.first:
		return auxiliary.Replace(s.selectForm("do", "does", "do"))
	case between.Is("not") || auxiliary.In("negative"):
		negative := s.selectForm("don't", "doesn't", "don't")
		return syntax.ReplaceRange(auxiliary, verb, negative, verb.Inflect(tag.Verb|tag.Infinitive))
	case between != verb:
		return syntax.ReplaceRange(auxiliary, verb, syntax.JoinRange(between, verb.Previous), conjugate(verb, s))
	}
	return syntax.ReplaceRange(auxiliary, verb, conjugate(verb, s))
}

// rejectsBe reports whether the verb is certainly in the simple present, and not a predicate as in "I am like you".
func rejectsBe(verb *syntax.Word, s *subject) bool {
	next := verb.Next
	switch {
	case !verb.Can(tag.Present):
		return verb.In("stative_gerund") && s.isPerson()
	case verb.CanBeIn("linking_verb") && !verb.Is("become"):
		return !s.isPerson() && (findComplement(verb).Can(tag.Adjective) || next.Is("like"))
	case !s.isPerson():
		return !s.head.In("takes_verb_predicate") && isActiveVerb(verb)
	case verb.Is("live", "come"):
		return next.Is("from") || verb.Is("live") && next.Is("in", "with", "?")
	case verb.Is("like", "love"):
		return next.In("sport", "genre") || next.Is("to", "pizza", "coffee", "music", "movies") ||
			next.Is("it") && next.EndsPhrase() && !next.Next.Has(tag.Finite)
	case verb.CanBeIn("stative"):
		return !verb.In("also_predicate")
	}
	// Without a sign of a habit, the verb is likelier to lack "-ing".
	return isActiveVerb(verb) && (verb.Previous.In("frequency") || !verb.Can(tag.Infinitive))
}

// isActiveVerb reports whether a present form after "be" can be neither a predicate nor a passive without its ending.
func isActiveVerb(verb *syntax.Word) bool {
	next := verb.Next
	switch {
	case verb.Can(tag.Participle, tag.Preposition, tag.Adjective, tag.Adverb) || verb.In("same_in_past", "interjection") || verb.Is("thank"):
		return false
	case verb.Can(tag.Noun) && !verb.In("plain_verb"):
		hasComplement := next.Is("me", "us") || next.In("article", "possessive") && !precedesFiniteVerb(next) ||
			verb.HasLemma("talk") && next.Is("about")
		return verb.CanBeIn("usual_verb") && hasComplement
	}
	return verb.CanBeIn("intransitive") || next.In("article", "possessive", "object") && !next.Is("you") ||
		verb.In("have", "thing_verb") && !verb.In("often_passive", "passive_preposition") && !verb.EndsClause() && !verb.In("uncountable")
}

// checkDoForBe corrects "I don't sure" and "do you interested in art".
func checkDoForBe(predicate *syntax.Word) *syntax.Fix {
	if !predicate.In("state") && !predicate.Is("happy", "busy", "able") || predicate.Can(tag.Infinitive) ||
		!predicate.EndsPhrase() {
		return nil
	}
	auxiliary := findGovernor(predicate)
	if auxiliary.Is("you") && auxiliary.Previous.Is("do") && isInverted(auxiliary.Previous) && !predicate.Is("good") {
		return auxiliary.Previous.Replace("are")
	}
	s := findSubject(auxiliary)
	switch {
	case s == nil || !s.isPerson() || predicate.Can(tag.Interjection) || predicate.Is("sorry", "good", "fine"):
	case auxiliary.Is("don't", "doesn't"):
		return auxiliary.Replace(s.selectForm("am not", "isn't", "aren't"))
	case auxiliary.Is("didn't") && !predicate.Is("married", "worried"):
		return auxiliary.Replace(s.selectForm("wasn't", "wasn't", "weren't"))
	}
	return nil
}

// checkBeBeforePast corrects "I was went", "it was happened" and "it has been disappeared".
func checkBeBeforePast(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Verb | tag.Past) {
		return nil
	}
	auxiliary := verb.SkipBack(func(w *syntax.Word) bool { return isMidAdverb(w) && !w.Is("not") })
	isIntransitive := verb.CanBeIn("intransitive") && !verb.Can(tag.Present, tag.Noun) && !verb.Next.Is("by") &&
		(!verb.Next.Has(tag.Preposition) || !verb.Next.EndsPhrase()) // "I was laughed at"
	if auxiliary.Is("been") && isIntransitive {
		return auxiliary.Delete()
	}
	s := findSubject(auxiliary)
	if !auxiliary.Is("am", "was", "were", "is", "are") || auxiliary.Clitic == "'s" || s == nil || isInRelativeClause(auxiliary) {
		return nil
	}
	hasObject := verb.Next.In("article", "possessive") || verb.Next.Is("it") || verb.Next.Has(tag.Gerund) ||
		verb.CanBeIn("takes_to") && verb.Next.Is("to")
	isOnlyPast := !verb.Can(tag.Participle, tag.Noun, tag.Adjective, tag.Present) && !verb.In("be", "do", "have") && !verb.Is("broke", "woke")
	isActive := verb.In("active_past") && s.isPerson() && hasObject || isOnlyPast && s.head.In("nominative") && !verb.Next.Is("by")
	if !isIntransitive && !isActive {
		return nil
	}
	return auxiliary.Delete()
}

// checkBeBeforeBaseForm corrects "I will be cry" and "I am can swim".
func checkBeBeforeBaseForm(be *syntax.Word) *syntax.Fix {
	if !be.In("be") {
		return nil
	}
	governor, verb := be.SkipBack(isMidAdverb), be.Next
	followsAuxiliary := governor.Has(tag.Modal) && hasSubject(governor) && !governor.Previous.In("takes_verb_predicate") ||
		governor.Is("to") && governor.Previous.In("takes_to")
	precedesBaseForm := be.Is("be") && followsAuxiliary && verb.Can(tag.Infinitive) && (isActiveVerb(verb) || verb.Is("come", "become", "do", "end"))
	precedesModal := be.Has(tag.Finite) && governor.In("nominative") && opensSentence(governor) && !be.In("negative") &&
		verb.Has(tag.Modal) && verb.SkipForward(isMidAdverb).Has(tag.Infinitive)
	if !precedesBaseForm && !precedesModal {
		return nil
	}
	return be.Delete()
}

// checkContinuous corrects "she is cook now".
func checkContinuous(verb *syntax.Word) *syntax.Fix {
	canBePassive := verb.Can(tag.Participle) &&
		(!verb.Is("read") || verb.Previous.Clitic == "'s" || !verb.Next.Has(tag.Determiner, tag.Noun))
	isWeather := verb.Is("rain", "snow") && verb.Next.Is("today", "now", "outside", "here", "a", "heavily")
	if !verb.Can(tag.Infinitive) || canBePassive || !verb.CanBeIn("activity", "pastime") && !isWeather || startsQuestion(verb) {
		return nil
	}
	if s := findBeSubject(verb); s == nil || s.isPerson() == isWeather || isWeather && !s.head.Is("it") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// checkPassive corrects "was wrote", "it is base on" and "I feel relax".
func checkPassive(verb *syntax.Word) *syntax.Fix {
	governor := findGovernor(verb)
	if verb.Can(tag.Participle) || !governor.Has(tag.Verb) || !governor.IsFormOf("be", "feel", "get") {
		return nil
	}
	s := findSubject(governor)
	followsBe := s != nil && governor.In("be")
	var isPassive bool
	switch {
	case verb.In("feeling_verb"):
		isPassive = verb.EndsPhrase() && (!verb.Can(tag.Noun) && (s != nil || !governor.Is("is")) || followsBe && s.isPerson())
	case verb.In("passive_preposition") && verb.Next.Is(verb.Lookup("passive_preposition")):
		isPassive = followsBe
	case verb.In("often_passive"):
		isAfterAuxiliary := governor.Is("been") || governor.Is("be") && findAuxiliary(governor).Has(tag.Modal) || governor.IsFormOf("get")
		isPatient := followsBe && (!s.isPerson() || governor.Has(tag.Past) && !verb.CanBeIn("activity", "stative"))
		isPassive = (isPatient || isAfterAuxiliary) && verb.EndsPhrase()
	case verb.Is("call", "name"):
		isPassive = followsBe && verb.Next.Has(tag.Name) && !s.isPerson()
	case verb.Next.Is("by"):
		isPassive = followsBe && verb.Can(tag.Past, tag.Infinitive) && !verb.Can(tag.Noun, tag.Adjective) && !verb.CanBeIn("motion")
	}
	if !isPassive {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Participle))
}

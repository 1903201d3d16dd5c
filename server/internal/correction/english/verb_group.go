package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// hasSubject reports whether an auxiliary belongs to a main clause, so that the next verb belongs with it.
// It does not in "all I did was ask".
func hasSubject(auxiliary *syntax.Word) bool {
	if isInverted(auxiliary) && auxiliary.Next.In("subject") || findSubject(auxiliary) != nil && !isInRelativeClause(auxiliary) {
		return true
	}
	pronoun := auxiliary.Previous
	return pronoun.In("nominative") && !pronoun.Previous.In("relative") && !findComplement(auxiliary).In("be", "have")
}

// startsQuestion covers a question that follows without punctuation: "yes I have do you like it".
func startsQuestion(verb *syntax.Word) bool {
	return verb.In("do", "have") && verb.Next.In("subject") && !verb.Next.Is("it")
}

// checkBaseForm corrects "didn't went", "can speaks", "can to swim" and "want to going".
func checkBaseForm(verb *syntax.Word) *syntax.Fix {
	auxiliary := findAuxiliary(verb)
	isExtraTo := verb.Is("to") && auxiliary.Has(tag.Modal) && verb.Next.Has(tag.Infinitive)
	if isExtraTo && hasSubject(auxiliary) && !isInRelativeClause(auxiliary) {
		return verb.Delete()
	}
	isInflected := verb.Has(tag.Verb) && (!verb.Can(tag.Infinitive) || verb.In("base_form") && auxiliary.In("do"))
	if !isInflected || verb.Is("used", "thanks") || verb.In("negative") || !requiresBaseForm(auxiliary, verb) {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("base_form"), verb.Inflect(tag.Infinitive)))
}

func requiresBaseForm(auxiliary, verb *syntax.Word) bool {
	switch {
	case auxiliary.Is("to"):
		governor := auxiliary.Previous
		canBePreposition := governor.Is("going", "important", "necessary") && !verb.Next.In("object", "article") || isInRelativeClause(governor)
		return (takesInfinitive(governor) || governor.In("liking")) && !canBePreposition && !verb.In("be")
	case verb.In("be", "do", "have") && (verb.Next.In("subject") || verb.Next.Is("there", "that", "this")):
		// A short answer can come before a question: "yes I can is it far".
		return false
	case auxiliary.Is("let's"), auxiliary.Is("me", "us") && auxiliary.Previous.IsFormOf("let", "make"):
		return verb.CanBeIn("activity") && !verb.Can(tag.Adjective) && !verb.Has(tag.Present) || verb.Is("feels")
	case auxiliary.In("do") && !verb.In("be"):
		isSupport := auxiliary.In("negative") || auxiliary.Next.Is("not") || startsQuestion(auxiliary) ||
			auxiliary.Next.Is("it") && auxiliary.Is("does", "did") && isInverted(auxiliary)
		return isSupport && hasSubject(auxiliary)
	}
	return auxiliary.Has(tag.Modal) && hasSubject(auxiliary)
}

// checkPerfect corrects "has came" and "have never be".
func checkPerfect(verb *syntax.Word) *syntax.Fix {
	auxiliary := findAuxiliary(verb)
	if !auxiliary.IsFormOf("have") || verb.Can(tag.Participle) || !isPerfectVerb(auxiliary, verb) {
		return nil
	}
	if !hasSubject(auxiliary) && !auxiliary.Previous.Has(tag.Modal) {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("participle"), verb.Inflect(tag.Verb|tag.Participle)))
}

// isPerfectVerb excludes the object of "have", as in "I have change".
func isPerfectVerb(auxiliary, verb *syntax.Word) bool {
	switch {
	case verb.In("be") && !verb.Is("be"), verb.In("negative"), startsQuestion(verb):
		return false
	case verb.Is("saw", "finish"), verb.Can(tag.Infinitive) && verb.Previous.Is("never", "ever", "already"):
		return true
	case verb.Is("visit", "watch", "try", "gain", "start", "stop", "meet", "play", "use", "talk", "find", "buy", "win"):
		return !verb.Next.Has(tag.Boundary)
	case verb.Is("change"):
		return !auxiliary.Previous.In("nominative") && !auxiliary.Previous.Is("you") && !auxiliary.Next.Is("you")
	case verb.Can(tag.Verb | tag.Past):
		return !verb.Can(tag.Noun, tag.Adjective)
	}
	return isCertainVerb(verb) && !verb.Can(tag.Noun)
}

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
		hasObject := verb.CanBeIn("usual_verb") && !verb.Can(tag.Participle) && !verb.Is("like") && next.Is("me", "us")
		return hasObject || verb.HasLemma("depend") || verb.HasLemma("talk") && next.Is("about")
	case verb.Is("live", "come"):
		return next.Is("from") || verb.Is("live") && next.Is("in", "with", "?")
	case verb.Is("like", "love"):
		return next.In("sport") || next.Is("to", "pizza", "coffee", "music", "movies") || next.Is("it") && next.EndsPhrase() && !next.Next.Has(tag.Finite)
	}
	return verb.CanBeIn("stative") && !verb.In("also_predicate")
}

// checkDoForBe corrects "I don't sure" and "do you interested in art".
func checkDoForBe(predicate *syntax.Word) *syntax.Fix {
	if !predicate.In("state") && !predicate.Is("happy", "busy", "able") || predicate.Can(tag.Infinitive) || !predicate.EndsPhrase() {
		return nil
	}
	auxiliary := findGovernor(predicate)
	if auxiliary.Is("you") && auxiliary.Previous.Is("do") && isInverted(auxiliary.Previous) && !predicate.Is("good") {
		return auxiliary.Previous.Replace("are")
	}
	if s := findSubject(auxiliary); s != nil && s.isPerson() && auxiliary.Is("don't", "doesn't") && !predicate.Can(tag.Interjection) &&
		!predicate.Is("sorry", "good", "fine") {
		return auxiliary.Replace(s.selectForm("am not", "isn't", "aren't"))
	}
	return nil
}

// checkBeBeforePast corrects "I was went" and "it was happened".
func checkBeBeforePast(verb *syntax.Word) *syntax.Fix {
	auxiliary := verb.SkipBack(func(w *syntax.Word) bool { return w.Is("really") })
	s := findSubject(auxiliary)
	if !auxiliary.Is("am", "was", "were", "is", "are") || auxiliary.Clitic == "'s" || s == nil || isInRelativeClause(auxiliary) {
		return nil
	}
	hasObject := verb.Next.In("article", "possessive") || verb.Next.Is("it") || verb.Next.Has(tag.Gerund)
	isOnlyPast := verb.Can(tag.Verb|tag.Past) && !verb.Can(tag.Participle, tag.Noun, tag.Adjective, tag.Present) &&
		!verb.In("be", "do", "have") && !verb.Is("broke", "woke")
	isActive := verb.Is("went", "came", "happened", "died", "arrived", "became", "appeared") ||
		verb.In("active_past") && s.isPerson() && hasObject || isOnlyPast && s.head.In("nominative") && !verb.Next.Is("by")
	if !isActive {
		return nil
	}
	return auxiliary.Delete()
}

// checkContinuous corrects "she is cook now".
func checkContinuous(verb *syntax.Word) *syntax.Fix {
	isWeather := verb.Is("rain", "snow") && verb.Next.Is("today", "now", "outside", "here", "a", "heavily")
	if !verb.Can(tag.Infinitive) || verb.Can(tag.Participle) || !verb.CanBeIn("activity") && !isWeather || startsQuestion(verb) {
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
		isPassive = verb.EndsPhrase() && (!verb.Can(tag.Noun) || followsBe && s.isPerson())
	case verb.In("passive_preposition"):
		isPassive = followsBe && verb.Next.Is(verb.Lookup("passive_preposition"))
	default:
		isPassive = followsBe && verb.Next.Is("by") && verb.Can(tag.Verb|tag.Past) && !verb.Can(tag.Noun, tag.Adjective)
	}
	if !isPassive {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Participle))
}

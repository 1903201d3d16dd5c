package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// hasSubject reports whether an auxiliary belongs to a main clause, so that the next verb belongs with it.
// It does not in "all I did was ask".
func hasSubject(auxiliary *syntax.Word) bool {
	return isInverted(auxiliary) && auxiliary.Next.In("subject") || findSubject(auxiliary) != nil && !isInRelativeClause(auxiliary) ||
		auxiliary.Previous.In("nominative") && !auxiliary.Previous.Previous.In("relative") && !findComplement(auxiliary).In("be", "have")
}

// checkBaseForm corrects "didn't went", "can speaks", "can to swim" and "want to going".
func checkBaseForm(verb *syntax.Word) *syntax.Fix {
	auxiliary := findAuxiliary(verb)
	if verb.Is("to") && auxiliary.Has(tag.Modal) && verb.Next.Has(tag.Infinitive) && hasSubject(auxiliary) && !isInRelativeClause(auxiliary) {
		return verb.Delete()
	}
	if !verb.Has(tag.Verb) || verb.Can(tag.Infinitive) && !(verb.In("base_form") && auxiliary.In("do")) || verb.Is("used", "thanks") || verb.In("negative") {
		return nil
	}
	isDoSupport := auxiliary.In("do") && (auxiliary.In("negative") || auxiliary.Next.Is("not") || auxiliary.Next.In("subject") && !auxiliary.Next.Is("it"))
	// A short answer can come before a question: "yes I can is it far".
	startsQuestion := verb.In("be", "do", "have") && (verb.Next.In("subject") || verb.Next.Is("there", "that", "this"))
	followsAuxiliary := (auxiliary.Has(tag.Modal) || isDoSupport && !verb.In("be")) && hasSubject(auxiliary) && !startsQuestion
	followsTo := auxiliary.Is("to") && (takesInfinitive(auxiliary.Previous) || auxiliary.Previous.In("liking")) && !auxiliary.Previous.Is("going", "important", "necessary") &&
		!verb.In("be") && !isInRelativeClause(auxiliary.Previous)
	if !followsAuxiliary && !followsTo {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("base_form"), verb.Inflect(tag.Infinitive)))
}

// checkPerfect corrects "has came" and "have never be".
func checkPerfect(verb *syntax.Word) *syntax.Fix {
	auxiliary := findAuxiliary(verb)
	if !auxiliary.IsFormOf("have") || verb.Can(tag.Participle) || verb.In("be") && !verb.Is("be") || verb.In("negative") {
		return nil
	}
	isPast := verb.Can(tag.Verb|tag.Past) && (!verb.Can(tag.Noun, tag.Adjective) || verb.Is("saw"))
	isBase := isCertainVerb(verb) && !verb.Can(tag.Noun) || verb.Can(tag.Infinitive) && verb.Previous.Is("never", "ever", "already") ||
		verb.Is("finish", "visit", "watch", "try", "gain", "start", "stop") && !verb.Next.Has(tag.Boundary) || verb.Is("finish") || verb.Is("change") && !auxiliary.Previous.In("nominative") && !auxiliary.Next.Is("you") && !auxiliary.Previous.Is("you")
	if !isPast && !isBase || !hasSubject(auxiliary) && !auxiliary.Previous.Has(tag.Modal) || verb.In("do", "have") && verb.Next.In("subject") && !verb.Next.Is("it") {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("participle"), verb.Inflect(tag.Verb|tag.Participle)))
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

// checkExtraBe corrects "I am agree", "it's depends", "I am knowing" and "are you like".
func checkExtraBe(verb *syntax.Word) *syntax.Fix {
	isSimple := verb.Can(tag.Verb|tag.Present) && verb.CanBeIn("stative") && !verb.In("be", "also_predicate")
	if !isSimple && !verb.In("stative_gerund") && !(verb.Is("live") && verb.Next.Is("in", "with", "?")) {
		return nil
	}
	auxiliary, s := findAuxiliary(verb), findBeSubject(verb)
	if s == nil || !auxiliary.Has(tag.Present) || !auxiliary.In("be") || !s.isPerson() && !verb.HasLemma("depend") || verb.Next.In("nominative") || verb.Is("have") && verb.Next.Is("you") {
		return nil
	}
	switch between := auxiliary.Next; {
	case between == s.first:
		return auxiliary.Replace(s.selectForm("do", "does", "do"))
	case between.Is("not") || auxiliary.In("negative"):
		return syntax.ReplaceRange(auxiliary, verb, s.selectForm("don't", "doesn't", "don't"), verb.Inflect(tag.Verb|tag.Infinitive))
	case between != verb:
		return syntax.ReplaceRange(auxiliary, verb, syntax.JoinRange(between, verb.Previous), conjugate(verb, s))
	}
	return syntax.ReplaceRange(auxiliary, verb, conjugate(verb, s))
}

// checkBeBeforePast corrects "I was went" and "it was happened".
func checkBeBeforePast(verb *syntax.Word) *syntax.Fix {
	auxiliary := verb.SkipBack(func(w *syntax.Word) bool { return w.Is("really") })
	s := findSubject(auxiliary)
	if !auxiliary.Is("am", "was", "were", "is", "are") || auxiliary.Clitic == "'s" || s == nil || isInRelativeClause(auxiliary) {
		return nil
	}
	isActive := verb.Is("went", "came", "happened", "died", "arrived", "became", "appeared") ||
		verb.Is("enjoyed", "liked", "watched", "visited") && s.isPerson() && (verb.Next.In("article", "possessive") || verb.Next.Is("it") || verb.Next.Has(tag.Gerund))
	if !isActive {
		return nil
	}
	return auxiliary.Delete()
}

// checkContinuous corrects "she is cook now".
func checkContinuous(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Infinitive) || verb.Can(tag.Participle) || !verb.CanBeIn("activity") || verb.In("do") && verb.Next.In("subject") {
		return nil
	}
	if s := findBeSubject(verb); s == nil || !s.isPerson() {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// checkPassive corrects "was wrote", "it is base on" and "I feel relax".
func checkPassive(verb *syntax.Word) *syntax.Fix {
	governor := verb.SkipBack(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") })
	if verb.Can(tag.Participle) || !governor.Has(tag.Verb) || !governor.IsFormOf("be", "feel", "get") {
		return nil
	}
	s := findSubject(governor)
	isFeeling := verb.In("feeling_verb") && (s != nil && s.isPerson() || !verb.Can(tag.Noun)) && verb.EndsPhrase() && (governor.In("be") || !verb.Can(tag.Noun))
	isPassive := governor.In("be") && s != nil && (verb.Next.Is(verb.Lookup("passive_preposition")) && verb.In("passive_preposition") ||
		verb.Can(tag.Verb|tag.Past) && !verb.Can(tag.Noun, tag.Adjective) && verb.Next.Is("by"))
	if !isFeeling && !isPassive {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Participle))
}

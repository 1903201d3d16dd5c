package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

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
	case verb.Can(tag.Participle, tag.Preposition, tag.Adjective, tag.Adverb) || verb.In("same_in_past", "interjection") ||
		verb.Is("thank"):
		return false
	case verb.Can(tag.Noun) && !verb.In("plain_verb"):
		hasComplement := next.Is("me", "us") || next.In("article", "possessive") && !precedesFiniteVerb(next) ||
			verb.HasLemma("talk") && next.Is("about")
		return verb.CanBeIn("usual_verb") && hasComplement
	}
	return verb.CanBeIn("intransitive") || next.In("article", "possessive", "object", "language") && !next.Is("you", "your") ||
		verb.In("have", "thing_verb") && !verb.In("often_passive", "passive_preposition") && !verb.EndsClause() && !verb.In("uncountable")
}

// checkBeBeforePast corrects "I was went", "it was happened" and "it has been disappeared".
func checkBeBeforePast(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Verb | tag.Past) {
		return nil
	}
	auxiliary := verb.SkipBack(func(w *syntax.Word) bool { return isMidAdverb(w) && !w.Is("not") })
	isIntransitive := verb.CanBeIn("intransitive") && !verb.Can(tag.Present, tag.Noun) && !verb.Next.Is("by") &&
		(!verb.Next.In("place_preposition") || !verb.Next.EndsClause() && !verb.Next.Next.Is("by")) // "I was laughed at"
	if auxiliary.Is("been") && isIntransitive {
		return auxiliary.Delete()
	}
	s := findSubject(auxiliary)
	if !auxiliary.In("finite_be") || auxiliary.Clitic == "'s" || s == nil || isInRelativeClause(auxiliary) {
		return nil
	}
	hasObject := verb.Next.In("article", "possessive") || verb.Next.Is("it") || verb.Next.Has(tag.Gerund) ||
		verb.CanBeIn("takes_to") && verb.Next.Is("to")
	isOnlyPast := !verb.Can(tag.Participle, tag.Noun, tag.Adjective, tag.Present) && !verb.In("be", "do", "have") &&
		!verb.Is("broke", "woke")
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
	precedesBaseForm := be.Is("be") && followsAuxiliary && verb.Can(tag.Infinitive) &&
		(isActiveVerb(verb) || verb.Is("come", "become", "do", "end"))
	precedesModal := be.Has(tag.Finite) && governor.In("nominative") && opensSentence(governor) && !be.In("negative") &&
		verb.Has(tag.Modal) && verb.SkipForward(isMidAdverb).Has(tag.Infinitive)
	if !precedesBaseForm && !precedesModal {
		return nil
	}
	return be.Delete()
}

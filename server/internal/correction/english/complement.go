package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isComplementVerb reports whether a base form depends on the word before it, and starts no command or question.
func isComplementVerb(verb *syntax.Word) bool {
	governor, next := verb.Previous, verb.Next
	switch {
	case verb.Is("thank", "let", "let's", "please", governor.Form), verb.Is("watch") && governor.IsFormOf("keep"):
		return false
	case verb.Is("see") && next.Is("you") && !governor.In("takes_to"), verb.Is("tell", "excuse") && next.Is("me") &&
		!governor.Is("you"):
		return false
	case governor.Is("started") && governor.Previous.IsFormOf("get"): // "to get started take this list"
		return false
	case startsQuestion(verb), verb.In("do", "have") && !governor.Has(tag.Verb) && !next.Has(tag.Boundary):
		return false
	case governor.FindBefore(3, func(w *syntax.Word) bool { return w.In("completes_verb") && (!w.Is("if") || w.Next.Is("you")) }) != nil:
		// The first verb is complete in "if you want take mine".
		return false
	case canEndSentence(governor) && !verb.Is("see", "meet", "hear", "talk"),
		governor.Has(tag.Verb) && isInRelativeClause(governor) && (startsCommand(verb) || verb.Next.In("particle") || verb.Next.Is("not")):
		return false
	case governor.Is("able", "unable", "supposed", "how"):
		return verb.Can(tag.Infinitive) && verb.CanBeIn("usual_verb") && !verb.Can(tag.Adjective) || isCertainVerb(verb)
	case verb.Is("work", "travel", "live", "dance") && governor.In("intending"):
		return isCertainVerb(verb) || verb.EndsPhrase()
	case verb.Can(tag.Infinitive) && verb.CanBeIn("activity") && next.In("language", "sport"):
		return true
	}
	return isCertainVerb(verb)
}

// canEndSentence reports whether governor is complete without a second verb: "she is happy", "when does it start".
func canEndSentence(governor *syntax.Word) bool {
	before := governor.SkipBack(isMidAdverb)
	if governor.In("object") {
		return before.IsFormOf("invite", "persuade", "convince")
	}
	if before.Is("no", "old") { // "no time to", "old enough to"
		return false
	}
	s := findSubject(governor)
	hasAgent := before.In("nominative") || before.Is("and", "let's", "will", "should", "must") || s != nil && s.isPerson()
	return before.Is("than") || governor.CanBeIn("optional_infinitive") && !hasAgent
}

// takesInfinitive reports whether a verb after governor needs "to" and its base form.
func takesInfinitive(governor *syntax.Word) bool {
	switch before := findGovernor(governor); {
	case governor.In("adjective_with_to"):
		return before.In("be") && (before.SkipBack(func(w *syntax.Word) bool { return w.In("modal") }).In("subject") ||
			governor.Is("able")) ||
			governor.Is("nice", "glad") && governor.StartsClause
	case governor.Is("how", "what", "where"):
		return before.IsFormOf("know", "learn", "decide", "teach") || before.Previous.IsFormOf("teach", "show")
	case governor.Is("me", "him", "us", "them", "you"):
		isRequest := before.In("takes_object_and_to") && (!before.IsFormOf("tell", "ask") || before.Has(tag.Past))
		return isRequest || before.Is("like") && before.Previous.Is("would") ||
			before.Is("for") && before.Previous.In("adjective_with_to")
	case governor.Is("is"):
		return before.In("intention") && findPhraseStart(before).In("possessive")
	case governor.Is("wait"):
		return before.Is("can't", "cannot") && governor.Next.In("anticipated")
	case governor.Is("sorry"):
		return governor.Next.Is("hear", "bother")
	case governor.IsFormOf("seem"):
		return governor.Next.Is("be")
	case governor.Is("enough"):
		return before.In("usual_adjective")
	case governor.Is("order"):
		return before.Is("in") && !before.Previous.CanBeIn("be") && !before.Previous.Is("put")
	case governor.In("noun_with_to"):
		return findPhraseStart(governor).Previous.In("have") && (!hasOpinion(governor) || !governor.Is("time"))
	case governor.Is("way", "place"):
		return governor.Previous.In("opinion") || governor.Previous.Is("only")
	case governor.Is("went"):
		return governor.Next.In("activity", "plain_verb") && !governor.Next.Is("to")
	case governor.Is("not"):
		return governor.Previous.Has(tag.Verb) && governor.Previous.IsFormOf("try", "prefer", "decide")
	case governor.Is("used"):
		return before.In("nominative")
	case governor.Is("going"):
		return findAuxiliary(governor).In("be")
	case governor.Is("have", "has"):
		return (hasSubject(governor) || governor.Previous.Is("don't", "doesn't", "didn't")) && !isInverted(governor)
	}
	isWish := governor.IsFormOf("like", "love") && findAuxiliary(governor).Is("would")
	isPassive := governor.Has(tag.Participle) && governor.Previous.In("be") && governor.IsFormOf("need", "want")
	return governor.Has(tag.Verb) && !isPassive && (isWish || governor.In("takes_to"))
}

// checkMissingTo corrects "I want go" and "it is hard stay at home".
func checkMissingTo(verb *syntax.Word) *syntax.Fix {
	governor := verb.Previous
	if isGerundForInfinitive(verb) {
		return verb.Replace("to", verb.Inflect(tag.Infinitive))
	}
	// After "have", other verbs are likelier to lack their participle ending.
	canBePerfect := governor.Clitic != "" ||
		governor.In("have") && !governor.Previous.In("do") && !verb.In("obligation")
	if !isComplementVerb(verb) || !takesInfinitive(governor) || canBePerfect {
		return nil
	}
	return verb.InsertBefore("to")
}

// isGerundForInfinitive covers "I want going home", but not "I want running shoes".
func isGerundForInfinitive(verb *syntax.Word) bool {
	governor := verb.Previous
	rejectsGerund := governor.In("only_infinitive") ||
		governor.Is("like") && governor.Previous.Is("would") && governor.Previous.Previous.Is("i")
	return verb.Has(tag.Gerund) && verb.In("activity") && governor.Has(tag.Verb) && rejectsGerund &&
		!verb.Next.Has(tag.Noun, tag.Finite) && !isInRelativeClause(governor) && !precedesFiniteVerb(verb)
}

// checkWantThat corrects "I want that you help me".
func checkWantThat(that *syntax.Word) *syntax.Fix {
	governor := that.Previous
	isWish := governor.IsFormOf("want") || governor.Is("like") && governor.Previous.Is("would")
	if !that.Is("that") || !isWish {
		return nil
	}
	last := that.Next
	if head := findPhraseHead(last); head != nil && last.In("possessive") {
		last = head
	} else if !last.In("subject") || last.Is("i", "it") {
		return nil
	}
	verb := last.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Modal) })
	// A statement can follow without punctuation: "they would like that they love music".
	if verb.In("negative") || governor.Is("like") && verb.CanBeIn("liking") || verb.Previous.In("negative") {
		return nil
	}
	object := cmp.Or(last.Lookup("object_form"), syntax.JoinRange(that.Next, last))
	return syntax.ReplaceRange(that, verb, object, "to", verb.Inflect(tag.Verb|tag.Infinitive))
}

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
	case startsQuestion(verb), verb.In("do", "have") && !governor.Has(tag.Verb) && !next.Has(tag.Boundary):
		return false
	case governor.FindBefore(3, func(w *syntax.Word) bool { return w.Is("if", "whatever", "anything", "all", "as") }) != nil:
		// The first verb is complete in "if you want take mine".
		return false
	case verb.Is("work", "travel", "live", "study", "dance") &&
		governor.IsFormOf("want", "decide", "able", "prefer", "plan", "hope"):
		return isCertainVerb(verb) || verb.EndsPhrase() || verb.Is("study")
	case verb.Can(tag.Infinitive) && verb.CanBeIn("activity") && next.In("language", "sport"):
		return true
	}
	return isCertainVerb(verb)
}

func isActivityVerb(w *syntax.Word) bool {
	isVerb := w.In("plain_verb") || w.Can(tag.Infinitive) && (w.Next.In("language") || w.Next.Is("abroad", "alone"))
	return isVerb && w.CanBeIn("activity", "pastime") && !w.Is("do", "think", "feel")
}

// takesInfinitive reports whether a verb after governor needs "to" and its base form.
func takesInfinitive(governor *syntax.Word) bool {
	switch before := findGovernor(governor); {
	case governor.In("adjective_with_to"):
		return before.In("be") && before.Previous.In("subject") || governor.Is("nice", "glad") && governor.StartsClause
	case governor.Is("how", "what", "where"):
		return before.IsFormOf("know", "learn") || before.Previous.IsFormOf("teach", "show")
	case governor.Is("me", "him", "us", "them", "you"):
		isRequest := before.In("takes_object_and_to") && (!before.IsFormOf("tell", "ask") || before.Has(tag.Past))
		return isRequest || before.Is("like") && before.Previous.Is("would") ||
			before.Is("for") && before.Previous.In("adjective_with_to")
	case governor.Is("is"):
		return before.Is("dream", "goal", "plan", "job", "aim", "purpose") && findPhraseStart(before).In("possessive")
	case governor.Is("enough"):
		return before.In("usual_adjective")
	case governor.Is("order"):
		return before.Is("in")
	case governor.Is("time", "chance", "opportunity"):
		return findPhraseStart(governor).Previous.In("have") && !hasOpinion(governor)
	case governor.Is("used"):
		return before.In("nominative")
	case governor.Is("going"):
		return findAuxiliary(governor).In("be")
	case governor.Is("have", "has"):
		return (hasSubject(governor) || governor.Previous.Is("don't", "doesn't", "didn't")) && !isInverted(governor)
	}
	isWish := governor.IsFormOf("like", "love") && findAuxiliary(governor).Is("would")
	return governor.Has(tag.Verb) && (isWish || governor.In("takes_to"))
}

// checkMissingTo corrects "I want go" and "it is hard stay at home".
func checkMissingTo(verb *syntax.Word) *syntax.Fix {
	governor := verb.Previous
	// After "have", other verbs are likelier to lack their participle ending.
	canBePerfect := governor.Clitic != "" ||
		governor.In("have") && !governor.Previous.In("do") && !verb.Is("go", "get", "leave", "make", "stay", "wear", "wait", "pay")
	if !isComplementVerb(verb) || !takesInfinitive(governor) || canBePerfect {
		return nil
	}
	return verb.InsertBefore("to")
}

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
		(governor.Previous.IsFormOf("hobby") || governor.Previous.Previous.Is("favorite", "favourite")):
		needsGerund = (verb.In("plain_verb") || verb.CanBeIn("pastime")) &&
			governor.Previous.IsFormOf("hobby", "thing", "activity", "sport")
	case governor.Has(tag.Verb) && governor.In("takes_gerund", "liking") && !governor.StartsClause:
		needsGerund = verb.CanBeIn("usual_verb") && !verb.Is("rain") && isComplementVerb(verb)
	}
	if !needsGerund {
		return nil
	}
	return syntax.ReplaceRange(first, verb, verb.Inflect(tag.Verb|tag.Gerund))
}

func rejectsInfinitive(governor *syntax.Word) bool {
	switch {
	case governor.Is("fun", "difficulty", "trouble"):
		return findPhraseStart(governor).Previous.In("have")
	case governor.Is("stop"):
		return governor.Previous.Is("can't", "cannot", "couldn't")
	}
	return governor.Is("worth") && findGovernor(governor).In("be") ||
		governor.Has(tag.Verb) && governor.IsFormOf("enjoy", "avoid", "mind", "miss", "finish", "keep") &&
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
		return (!verb.Can(tag.Noun) || verb.CanBeIn("activity") && !verb.EndsPhrase()) && !verb.Is("fail", "leave", "express") &&
			!governor.IsFormOf("come", "stop", "drop", "go")
	case link.Is("before", "after", "while", "besides"):
		return verb.CanBeIn("activity") && !verb.Is("do", "work", "practice", "use") && !verb.Next.Is("your", "me") &&
			!governor.Is("a")
	case link.Is("to"):
		return governor.Is("forward", "addicted") || isAccustomed(governor)
	case link.Is("for") && governor.Is("you"):
		return governor.Previous.Is("thank")
	}
	expected, _ := governor.LookupPreposition("preposition_after")
	return link.Can(tag.Preposition) && !governor.Is("full") && link.Is(expected, governor.Lookup("gerund_preposition")) &&
		(!governor.Has(tag.Verb) || !isInRelativeClause(governor))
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
	if verb.In("negative") || verb.Previous.In("negative") {
		return nil
	}
	object := cmp.Or(last.Lookup("object_form"), syntax.JoinRange(that.Next, last))
	return syntax.ReplaceRange(that, verb, object, "to", verb.Inflect(tag.Verb|tag.Infinitive))
}

// checkVerbAsSubject corrects "watch movies is fun".
func checkVerbAsSubject(verb *syntax.Word) *syntax.Fix {
	opensClause := verb.StartsClause && !verb.Previous.Is("and", "that", ",", "please", "then") &&
		!verb.Previous.In("question_word")
	if !opensClause || !isActivityVerb(verb) || verb.Is("look", "wait", "listen") || verb.Next.In("object") {
		return nil
	}
	copula := skipComplements(verb)
	hasPredicate := findComplement(copula).Has(tag.Adjective) || copula.Next.Is("fun", "my")
	if !copula.Is("is", "was") || copula.Previous.In("subject") || !hasPredicate {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// checkCoordinatedForm corrects "I cook and watching TV".
func checkCoordinatedForm(verb *syntax.Word) *syntax.Fix {
	if !verb.Previous.Is("and", "or") || !verb.Has(tag.Gerund) || !verb.In("activity") || precedesFiniteVerb(verb) {
		return nil
	}
	earlier := verb.Previous.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Conjunction) && !w.Can(tag.Gerund) })
	governor := earlier.SkipBack(isMidAdverb)
	isInfinitive := governor.Is("to") && (takesInfinitive(governor.Previous) || governor.Previous.In("liking"))
	isBaseForm := earlier.Can(tag.Infinitive) && (isInfinitive || governor.Is("i", "we"))
	// The gerund can be an object: "I study music and cooking".
	if !isBaseForm || !earlier.In("activity") || earlier.Is("study", "learn", "go", "do", "try", "start", "finish") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Infinitive))
}

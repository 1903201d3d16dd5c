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
	case verb.Is("thank", "let", "please", governor.Form), verb.Is("watch") && governor.IsFormOf("keep"):
		return false
	case verb.Is("see") && next.Is("you") && !governor.In("takes_to"):
		return false
	case startsQuestion(verb), verb.In("do", "have") && !governor.Has(tag.Verb) && !next.Has(tag.Boundary):
		return false
	case governor.FindBefore(3, func(w *syntax.Word) bool { return w.Is("if", "whatever", "anything", "all", "as") }) != nil:
		// The first verb is complete in "if you want take mine".
		return false
	case verb.Is("work", "travel", "live", "study") && governor.IsFormOf("want", "decide", "able", "prefer"):
		return isCertainVerb(verb) || verb.EndsPhrase() || verb.Is("study")
	}
	return isCertainVerb(verb)
}

func isActivityVerb(w *syntax.Word) bool {
	return w.In("plain_verb") && w.CanBeIn("activity") && !w.Is("do")
}

// takesInfinitive reports whether a verb after governor needs "to" and its base form.
func takesInfinitive(governor *syntax.Word) bool {
	switch before := governor.SkipBack(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") }); {
	case governor.In("adjective_with_to"):
		return before.In("be") && before.Previous.In("subject") || governor.Is("nice") && governor.StartsClause
	case governor.Is("how", "what", "where"):
		return before.IsFormOf("know", "learn")
	case governor.Is("used"):
		return before.In("nominative")
	case governor.Is("going"):
		return findAuxiliary(governor).In("be")
	case governor.Is("have", "has"):
		return hasSubject(governor) && !isInverted(governor)
	}
	isWish := governor.IsFormOf("like", "love") && findAuxiliary(governor).Is("would")
	return governor.Has(tag.Verb) && (isWish || governor.In("takes_to"))
}

// checkMissingTo corrects "I want go" and "it is hard stay at home".
func checkMissingTo(verb *syntax.Word) *syntax.Fix {
	governor := verb.Previous
	// After "have", other verbs are likelier to lack their participle ending.
	canBePerfect := governor.In("have") && !verb.Is("go", "get", "leave", "make", "stay", "wear", "wait", "pay")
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
	case governor.Is("to"):
		first, governor = governor, governor.Previous
		rejectsTo := governor.Has(tag.Verb) && governor.IsFormOf("enjoy", "avoid", "mind")
		needsGerund = rejectsTo && verb.Has(tag.Infinitive) && !verb.Is("be")
	case governor.Is("time"):
		isSpent := governor.FindBefore(5, func(w *syntax.Word) bool { return w.IsFormOf("spend") }) != nil
		needsGerund = isSpent && isActivityVerb(verb)
	case governor.Has(tag.Verb) && governor.In("takes_gerund", "liking") && !governor.StartsClause:
		needsGerund = verb.CanBeIn("usual_verb") && !verb.Is("rain") && isComplementVerb(verb)
	}
	if !needsGerund {
		return nil
	}
	return syntax.ReplaceRange(first, verb, verb.Inflect(tag.Verb|tag.Gerund))
}

// isAccustomed tells "I am used to" from "I used to" and "it is used to".
func isAccustomed(w *syntax.Word) bool {
	s := findBeSubject(w)
	return w.Is("used") && (findAuxiliary(w).IsFormOf("get") || s != nil && s.isPerson())
}

// checkGerundAfterPreposition corrects "good at cook" and "look forward to see you".
func checkGerundAfterPreposition(verb *syntax.Word) *syntax.Fix {
	link, governor := verb.Previous, verb.Previous.Previous
	needsGerund := link.Is("without", "by") && !verb.Can(tag.Noun) && !verb.Is("fail", "leave", "express") ||
		link.Is("before", "after") && verb.CanBeIn("activity") && !verb.Is("do") ||
		governor.In("gerund_preposition") && link.Is(governor.Lookup("gerund_preposition")) ||
		link.Is("for") && governor.Is("you") && governor.Previous.Is("thank") ||
		link.Is("to") && isAccustomed(governor)
	hasObject := verb.Can(tag.Infinitive) && verb.Next.Is("me", "us")
	if !needsGerund || !isCertainVerb(verb) && !hasObject {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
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
	opensClause := verb.StartsClause && !verb.Previous.Is("and", "that", ",") && !verb.Previous.In("question_word")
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

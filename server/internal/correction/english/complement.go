package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// isComplementVerb reports whether a base form depends on the verb before it, rather than starting a command or a question.
func isComplementVerb(verb *syntax.Word) bool {
	startsQuestion := verb.In("do", "have") && (verb.Next.In("subject") && !verb.Next.Is("it") || !verb.Previous.Has(tag.Verb) && !verb.Next.Has(tag.Boundary))
	return (isCertainVerb(verb) || verb.Is("work", "travel", "live", "study") && verb.Previous.IsFormOf("want", "decide", "able", "prefer") && (verb.EndsPhrase() || verb.Is("study"))) &&
		!startsQuestion && !verb.Is("thank", "let", "please", verb.Previous.Form) && !(verb.Is("watch") && verb.Previous.IsFormOf("keep")) && !(verb.Is("see") && verb.Next.Is("you") && !verb.Previous.In("takes_to")) &&
		verb.Previous.FindBefore(3, func(w *syntax.Word) bool { return w.Is("if", "whatever", "anything", "all", "as") }) == nil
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
	return governor.Has(tag.Verb) && (governor.In("takes_to") || governor.IsFormOf("like", "love") && findAuxiliary(governor).Is("would"))
}

// checkMissingTo corrects "I want go" and "it is hard stay at home".
func checkMissingTo(verb *syntax.Word) *syntax.Fix {
	governor := verb.Previous
	// After "have", other verbs are likelier to lack their participle ending.
	if !isComplementVerb(verb) || !takesInfinitive(governor) || governor.In("have") && !verb.Is("go", "get", "leave", "make", "stay", "wear", "wait", "pay") {
		return nil
	}
	return verb.InsertBefore("to")
}

// checkGerundComplement corrects "I like play" and "I enjoy to read".
func checkGerundComplement(verb *syntax.Word) *syntax.Fix {
	governor := verb.Previous
	if governor.Has(tag.Verb) && governor.In("takes_gerund", "liking") && !governor.StartsClause && verb.CanBeIn("usual_verb") && !verb.Is("rain") && isComplementVerb(verb) {
		return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
	}
	if spend := governor.FindBefore(5, func(w *syntax.Word) bool { return w.IsFormOf("spend") }); spend != nil && governor.Is("time") && verb.In("plain_verb") && verb.CanBeIn("activity") && !verb.Is("do") {
		return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
	}
	if governor.Is("to") && verb.Has(tag.Infinitive) && !verb.Is("be") && governor.Previous.Has(tag.Verb) && governor.Previous.IsFormOf("enjoy", "avoid", "mind") {
		return syntax.ReplaceRange(governor, verb, verb.Inflect(tag.Gerund))
	}
	return nil
}

// checkGerundAfterPreposition corrects "good at cook" and "look forward to see you".
func checkGerundAfterPreposition(verb *syntax.Word) *syntax.Fix {
	link, governor := verb.Previous, verb.Previous.Previous
	needsGerund := link.Is("without", "by") && !verb.Can(tag.Noun) && !verb.Is("fail", "leave", "express") ||
		link.Is("before", "after") && verb.CanBeIn("activity") && !verb.Is("do") ||
		governor.In("gerund_preposition") && link.Is(governor.Lookup("gerund_preposition")) ||
		link.Is("for") && governor.Is("you") && governor.Previous.Is("thank") ||
		link.Is("to") && governor.Is("used") && (findAuxiliary(governor).IsFormOf("get") || findBeSubject(governor) != nil && findBeSubject(governor).isPerson())
	if !needsGerund || !isCertainVerb(verb) && !(verb.Can(tag.Infinitive) && verb.Next.Is("me", "us")) {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Verb | tag.Gerund))
}

// checkWantThat corrects "I want that you help me".
func checkWantThat(that *syntax.Word) *syntax.Fix {
	governor := that.Previous
	if !that.Is("that") || !governor.IsFormOf("want") && !(governor.Is("like") && governor.Previous.Is("would")) {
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
	if !verb.StartsClause || verb.Previous.Is("and", "that", ",") || verb.Previous.In("question_word") || !verb.In("plain_verb") || !verb.CanBeIn("activity") || verb.Is("do", "look", "wait", "listen") {
		return nil
	}
	copula := skipComplements(verb)
	if !copula.Is("is", "was") || copula.Previous.In("subject") || !findComplement(copula).Has(tag.Adjective) && !copula.Next.Is("fun", "my") {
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
	isBaseForm := governor.Is("i", "we") || governor.Is("to") && (takesInfinitive(governor.Previous) || governor.Previous.In("liking"))
	// The gerund can be an object: "I study music and cooking".
	if !isBaseForm || !earlier.In("activity") || !earlier.Can(tag.Infinitive) || earlier.Is("study", "learn", "go", "do", "try", "start", "finish") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Infinitive))
}

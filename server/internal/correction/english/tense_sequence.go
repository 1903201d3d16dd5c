package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkTenseSequence corrects "we drank coffee and talk" and "when I was a child I play tennis".
func checkTenseSequence(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Verb|tag.Present) || verb.Can(tag.Past) || verb.CanBeIn("same_in_past", "be") {
		return nil
	}
	isNarrated := !verb.CanBeIn("reporting_verb") &&
		(sharesPastSubject(verb) || followsPastClause(verb) || continuesNarrative(verb) || precedesPastEvent(verb))
	if !isNarrated && !isUninflectedInNarrative(verb) {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("negative_past"), verb.Inflect(tag.Verb|tag.Past)))
}

// isUninflectedInNarrative covers "I walked away but he start to follow me", where the verb lacks "-s" or "-ed".
func isUninflectedInNarrative(verb *syntax.Word) bool {
	if !verb.Has(tag.Present) || !verb.Can(tag.Infinitive) && !verb.Is("don't") {
		return false
	}
	isSkipped := func(w *syntax.Word) bool { return !w.Has(tag.Finite) && !w.In("present_adverb") }
	earlier, later := verb.SkipBack(isSkipped), verb.SkipForward(isSkipped)
	isAction := verb.In("event_verb") || verb.IsFormOf("say", "become", "make", "want")
	if !isAction || !isSimplePast(earlier) && !isSimplePast(later) || earlier.Has(tag.Present) || later.Has(tag.Present) {
		return false
	}
	s := findAgreeingSubject(verb)
	return s != nil && s.isThirdSingular()
}

func isSimplePast(verb *syntax.Word) bool {
	return verb.Has(tag.Verb|tag.Past) && !verb.Can(tag.Present)
}

func sharesPastSubject(verb *syntax.Word) bool {
	conjunction := verb.SkipBack(func(w *syntax.Word) bool { return w.Is("then") })
	if !conjunction.Is("and") || !isCertainVerb(verb) || verb.CanBeIn("stative", "do") && !verb.Is("enjoy") ||
		verb.Is("feel", "thank", "look") {
		return false
	}
	earlier := conjunction.SkipBack(func(w *syntax.Word) bool {
		return !w.Has(tag.Verb, tag.Modal, tag.Conjunction) && !w.In("plain_verb") && !w.StartsClause && !startsCommand(w) &&
			!w.CanBeIn("same_in_past") &&
			(!w.Previous.Is("to") || !w.Can(tag.Infinitive))
	})
	s := findSubject(earlier)
	isPastAction := earlier.Has(tag.Past) && !earlier.Can(tag.Present) && !earlier.In("be", "do") &&
		!earlier.Is("made", "helped", "said")
	governsInfinitive := earlier.In("takes_to") && earlier.Next.Is("to") // "decided to snoop around and see"
	return isPastAction && !governsInfinitive && s != nil && s.isPerson() && !isInRelativeClause(earlier)
}

func followsPastClause(verb *syntax.Word) bool {
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || s.first.Previous.Has(tag.Conjunction) || findComplement(verb).Has(tag.Participle) {
		return false
	}
	earlier := s.first.SkipCommaBack().Next.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb, tag.Modal) && !w.Is("now") })
	earlierSubject := findSubject(earlier)
	if !earlier.Has(tag.Past) || earlier.Can(tag.Present) || earlier.In("reporting_verb", "takes_two_objects") ||
		earlierSubject == nil {
		return false
	}
	opener := earlierSubject.first.Previous
	return opener.Is("when") && opensSentence(opener)
}

// isSingleEvent excludes a habit, a state and a plan.
func isSingleEvent(verb *syntax.Word) bool {
	end := skipComplements(verb)
	return verb.In("event_verb") && !verb.Previous.In("frequency") && !end.In("time_determiner", "frequency", "present_time") &&
		!end.Previous.In("time_noun")
}

// continuesNarrative covers "I went to the mall and then I buy a hat" and "I was happy when I arrive".
func continuesNarrative(verb *syntax.Word) bool {
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || !isSingleEvent(verb) {
		return false
	}
	link := s.first.SkipCommaBack()
	earlier := link.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite) && !w.In("present_time", "present_adverb") })
	if link.In("time_conjunction") {
		// The time can lie ahead: "I promised to call when I arrive".
		hasInfinitive := link.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb) }).Has(tag.Infinitive)
		return isSimplePast(earlier) && !earlier.In("reporting_verb", "takes_whether") && !hasInfinitive &&
			skipComplements(verb).Is("", ".")
	}
	isSequence := link.In("sequence_link") || link.Is("that") && link.Previous.Is("after")
	return isSequence && isSimplePast(earlier) && earlier.In("event_verb")
}

// precedesPastEvent covers "I go to the mall and bought a hat" and "when I arrive I called him".
func precedesPastEvent(verb *syntax.Word) bool {
	s := findSubject(verb)
	if s == nil || !s.isPerson() || s.head.Is("you") || !isSingleEvent(verb) {
		return false
	}
	end := skipComplements(verb)
	if opener := s.first.Previous; opener.Is("when", "after") && opensSentence(opener) {
		pronoun := end.Previous.SkipForward(func(w *syntax.Word) bool { return w.Is(",") })
		main := pronoun.SkipForward(isMidAdverb)
		return pronoun.In("nominative") && isSimplePast(main) && !main.Is("got")
	}
	later := end.SkipForward(func(w *syntax.Word) bool { return w.Is("then") })
	return end.Is("and") && later.Can(tag.Past) && !later.Can(tag.Present, tag.Adjective) && later.CanBeIn("event_verb") &&
		!isInRelativeClause(verb)
}

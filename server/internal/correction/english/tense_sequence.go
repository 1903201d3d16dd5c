package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkTenseSequence corrects "we drank coffee and talk" and "when I was a child I play tennis".
func checkTenseSequence(verb *syntax.Word) *syntax.Fix {
	if !verb.Can(tag.Verb|tag.Present) || verb.Can(tag.Past) || verb.CanBeIn("reporting_verb", "same_in_past", "be") {
		return nil
	}
	if !sharesPastSubject(verb) && !followsPastClause(verb) && !continuesNarrative(verb) && !precedesPastEvent(verb) {
		return nil
	}
	return verb.Replace(cmp.Or(verb.Lookup("negative_past"), verb.Inflect(tag.Verb|tag.Past)))
}

func sharesPastSubject(verb *syntax.Word) bool {
	conjunction := verb.SkipBack(func(w *syntax.Word) bool { return w.Is("then") })
	if !conjunction.Is("and") || !isCertainVerb(verb) || verb.CanBeIn("stative", "do") && !verb.Is("enjoy") ||
		verb.Is("feel", "thank", "look", "seek") || verb.Next.Is("seek") {
		return false
	}
	earlier := conjunction.SkipBack(func(w *syntax.Word) bool {
		return !w.Has(tag.Verb, tag.Modal, tag.Conjunction) && !w.In("plain_verb") && !w.StartsClause &&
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

func isPastEvent(verb *syntax.Word) bool {
	return verb.Has(tag.Verb|tag.Past) && !verb.Can(tag.Present) && verb.In("event_verb")
}

// continuesNarrative covers "I went to the mall and then I buy a hat".
func continuesNarrative(verb *syntax.Word) bool {
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || !isSingleEvent(verb) {
		return false
	}
	link := s.first.SkipCommaBack()
	if !link.Is("and", "then", "so", "suddenly", "finally") && (!link.Is("that") || !link.Previous.Is("after")) {
		return false
	}
	return isPastEvent(link.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite) && !w.In("present_time") }))
}

// precedesPastEvent covers "I go to the mall and bought a hat".
func precedesPastEvent(verb *syntax.Word) bool {
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || !isSingleEvent(verb) || isInRelativeClause(verb) {
		return false
	}
	conjunction := skipComplements(verb)
	later := conjunction.SkipForward(func(w *syntax.Word) bool { return w.Is("then") })
	return conjunction.Is("and") && later.Can(tag.Past) && !later.Can(tag.Present, tag.Adjective) && later.CanBeIn("event_verb")
}

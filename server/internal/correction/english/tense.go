package english

import (
	"cmp"
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

var pastYearPattern = regexp.MustCompile(`^(19\d|20[01])\d$`)

// opensWithPastTime reports whether "yesterday", "last week" or "two days ago" stands before the clause at first.
func opensWithPastTime(first *syntax.Word) bool {
	marker := first.SkipCommaBack()
	switch {
	case marker.Is("ago"):
		marker = findPhraseStart(marker.Previous)
	case marker.In("time_noun") && marker.Previous.Is("last", "yesterday"):
		marker = marker.Previous
	case marker.Is("day") && marker.Previous.Is("other"), pastYearPattern.MatchString(marker.Form) && marker.Previous.Is("in"):
		marker = marker.SkipBack(func(w *syntax.Word) bool { return w.Is("other") })
	case !marker.Is("yesterday"):
		return false
	}
	// Without punctuation, the time can instead end a past clause: "I saw her yesterday she is fine".
	earlier := marker.FindBefore(maxClauseLength, func(w *syntax.Word) bool {
		return w.Has(tag.Finite, tag.Participle) || w.In("relative_time")
	})
	followsPresent := earlier != nil && earlier.Has(tag.Present) && !earlier.Can(tag.Past) && !earlier.IsFormOf("remember")
	hasPastVerb := marker.FindBefore(6, isSimplePast) != nil
	if hasPastVerb && !marker.Previous.Has(tag.Boundary, tag.Interjection) && !marker.Previous.In("connector") || marker.Is("every") {
		return false
	}
	return marker.StartsClause || followsPresent && !marker.Previous.Has(tag.Determiner, tag.Preposition, tag.Verb)
}

func endsWithPastTime(verb *syntax.Word) bool {
	marker := skipComplements(verb)
	for marker.Is("for", "by", "into") && (marker.Next.In("article", "possessive", "object") ||
		marker.Is("by") && marker.Next.In("countable")) {
		marker = skipComplements(marker)
	}
	if marker.Is("last") && marker.Next.In("time_noun") && !marker.Previous.Has(tag.Determiner, tag.Preposition) {
		marker = marker.Next
	} else if marker.Is("when") && marker.Next.In("nominative") && marker.Next.Next.Is("was", "were") {
		return (!verb.In("stative") || verb.In("liking", "continuing")) && !marker.Previous.Has(tag.Preposition) &&
			!precedesFiniteVerb(marker.Next.Next) && skipComplements(marker.Next.Next).Is("", ".")
	} else if !marker.Is("yesterday", "ago") {
		return false
	}
	// A clause that follows can be the one that the time belongs to.
	endsPhrase := marker.EndsSentence() || marker.Next.Is("and", "but", "with", "at") || marker.Next.In("time_noun")
	return endsPhrase && !precedesFiniteVerb(marker)
}

// continuesPastSeries covers "yesterday I went out and buy a hat".
func continuesPastSeries(verb *syntax.Word) bool {
	conjunction := verb.SkipBack(func(w *syntax.Word) bool { return w.In("nominative") || w.Is("then") })
	if !conjunction.Is("and") || verb.In("be", "stative") && !verb.IsFormOf("like", "have") || !verb.CanBeIn("usual_verb") {
		return false
	}
	earlier := conjunction.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb) })
	s := findSubject(earlier)
	return earlier.Has(tag.Past) && s != nil && (opensWithPastTime(s.first) || continuesPastSeries(earlier))
}

// checkPastTime corrects "yesterday I go" and "I have seen him last week".
func checkPastTime(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Verb|tag.Present) || verb.Can(tag.Past) || verb.In("reporting_verb", "same_in_past") {
		return nil
	}
	s := findSubject(verb)
	main := verb
	complement := findComplement(verb)
	if verb.In("have", "do") && complement.Has(tag.Participle, tag.Infinitive) {
		main = complement
	}
	isState := s != nil && s.isPronoun() && complement.In("usual_adjective", "state") && complement.Next == skipComplements(verb)
	isAction := s != nil && (!verb.In("be") || isState) && !s.first.Previous.Has(tag.Noun) && !s.first.Previous.In("relative")
	isPast := s != nil && opensWithPastTime(s.first) || isAction && endsWithPastTime(main)
	switch {
	case !isPast && !continuesPastSeries(verb) || main.Is("got"):
		return nil
	case main.Has(tag.Participle) && (main != verb.Next || verb.In("negative")):
		return nil
	case main.Is("been") && main.Next.Is("to"):
		return syntax.ReplaceRange(verb, main, "went")
	case main.Has(tag.Participle):
		return syntax.ReplaceRange(verb, main, main.Inflect(tag.Past))
	}
	return verb.Replace(cmp.Or(verb.Lookup("negative_past"), verb.Inflect(tag.Past)))
}

// checkConditionModal corrects "if it will rain, we will stay" and "if I would have known".
func checkConditionModal(modal *syntax.Word) *syntax.Fix {
	if !modal.Is("will", "would") || !modal.Next.Has(tag.Infinitive) {
		return nil
	}
	verb, s := modal.Next, findSubject(modal)
	if s == nil || !s.isPronoun() || !s.first.Previous.Is("if", "when") {
		return nil
	}
	// "If" means "whether" in "I wonder if it will rain".
	conjunction := s.first.Previous
	if conjunction.FindBefore(3, func(w *syntax.Word) bool { return w.CanBeIn("takes_whether") }) != nil {
		return nil
	}
	followsFuture := conjunction.FindBefore(4, func(w *syntax.Word) bool { return w.Is("will") && w.Previous.In("subject") }) != nil
	switch {
	case modal.Is("would") && verb.Is("have") && verb.Next.Has(tag.Participle):
		return syntax.ReplaceRange(modal, verb, "had")
	case s.head.Is("you"):
		return nil
	case modal.Is("would") && conjunction.Is("if") && conjunction.StartsClause && verb.Is("have", "know", "be") && !s.head.Is("it"):
		return syntax.ReplaceRange(modal, verb, verb.Inflect(tag.Past))
	case modal.Is("will") && (conjunction.StartsClause && !isSimpleQuestion(modal) || followsFuture) && !verb.Is("help", "make"):
		return syntax.ReplaceRange(modal, verb, conjugate(verb, s))
	}
	return nil
}

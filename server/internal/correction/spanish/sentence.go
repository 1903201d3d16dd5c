package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// A transcript has no full stops. These functions find where one can be missing, so that no check joins the words of
// two sentences. The tagger calls them too, so they use only the possible readings of the words ahead.

// isPunctuated reports whether a punctuation mark follows w anywhere, which shows that sentence boundaries are marked.
func isPunctuated(w *syntax.Word) bool {
	return !w.SkipForward(func(*syntax.Word) bool { return true }).Is("")
}

// followsClause reports whether a finite verb precedes w with no conjunction or relative word in between.
func followsClause(w *syntax.Word) bool {
	return w.SkipBack(func(word *syntax.Word) bool {
		return !word.Has(tag.Finite) && !word.In("relative") && (!word.In("connector") || isCoordinator(word) && word.Next != w)
	}).Has(tag.Finite)
}

// canStartSentence reports whether w can be the first word of a subject or a verb, whatever its selected reading.
func canStartSentence(w *syntax.Word) bool {
	return canStartSubject(w) || canStartPredicate(w)
}

// canStartSubject reports whether a name, an infinitive or a noun phrase starts at first, and an agreeing verb follows.
func canStartSubject(first *syntax.Word) bool {
	switch {
	case first.Has(tag.Infinitive):
		return first.Next.CanBeIn("usual_verb") && first.Next.Can(tag.Present) && canHaveNounSubject(first.Next, tag.Singular)
	case first.In("name", "also_name") || first.Is("nadie"):
		return canHaveNounSubject(first.SkipForward(canPrecedeVerb), tag.Singular)
	case !first.Can(tag.Determiner):
		return false
	}
	head := first.SkipForward(func(w *syntax.Word) bool { return w.Can(tag.Determiner, tag.Numeral) || isPrenominal(w) })
	isNoun := head.Can(tag.Noun, tag.Name) && !head.In("time_noun")
	return isNoun && canHaveNounSubject(head.SkipForward(canPrecedeVerb), first.Get(tag.Number))
}

// canHaveNounSubject excludes words such as "una" and "para", which the form table also lists as verbs.
func canHaveNounSubject(verb *syntax.Word, number tag.Set) bool {
	isVerb := isLikelyVerb(verb) && !verb.Can(tag.Determiner, tag.Preposition)
	return isVerb && !verb.In("impersonal") && verb.Can(tag.Finite|tag.Third|number)
}

// canPrecedeVerb covers the words between a subject's noun and its verb: "blanca de mi tío no se" in "la casa … vende".
func canPrecedeVerb(w *syntax.Word) bool {
	link := w.Previous
	if link.Can(tag.Determiner) {
		link = link.Previous
	}
	isComplement := w.In("noun_link") || link.In("noun_link")
	return isComplement || w.In("clitic", "mid_adverb") || w.Is("lo") || w.Can(tag.Adjective, tag.Name) && !isLikelyVerb(w)
}

// canStartPredicate reports whether w can be a verb in front of its object or subject: "limpia tu cuarto", "cortas tú".
func canStartPredicate(w *syntax.Word) bool {
	next := w.Next
	if next.Is("a") && next.Next.In("possessive") {
		next = next.Next
	}
	return w.Can(tag.Finite) && next.In("after_verb") && !canStartSubject(next)
}

// isDiscourseMarker tells "una tostada bueno mejor un café" from "una tostada bueno y barata".
func isDiscourseMarker(w *syntax.Word) bool {
	previous, next := w.Previous, w.Next
	if !w.In("discourse_marker") || !previous.Has(tag.Noun, tag.Adjective) || isModifier(previous) {
		return false
	}
	endsSubject := (isLikelyVerb(next) || next.In("mid_adverb", "clitic")) && !followsClause(w)
	return !next.Has(tag.Boundary) && !next.In("after_adjective") && !endsSubject
}

// canEndSentence reports whether s can belong to the sentence before the verb, although it stands where a subject does.
func canEndSentence(s *subject, verb *syntax.Word) bool {
	before, after := s.first.Previous, s.last.Next
	switch {
	case before.Is("donde"): // "vamos donde mi tío"
		return s.isPerson() && !before.Previous.In("place")
	case after.Is("solo"): // "lo hice todo yo solo"
		return before.Has(tag.Noun, tag.Pronoun) || before.In("location")
	case !after.In("short_answer") || isPunctuated(verb):
		return false
	case s.first.StartsSentence(): // "yo también deberíamos ir"
		return s.isPronoun() && !after.Is("no") && verb.Has(tag.First|tag.Plural)
	}
	// "Pero yo no" can be a whole clause, unless the verb form that learners default to follows directly.
	isDefaultForm := verb.Has(tag.Present|tag.Singular|tag.Third) || verb.Has(tag.Third) && s.tags.Has(tag.Third|tag.Plural)
	return after.Next != verb || !isDefaultForm
}

// canFollowCompleteModal covers "no puedo trabajo mañana" and "cuánto quiere acabo de cobrar". A learner who
// conjugates a second verb gives it the ending of the modal, or the third person.
func canFollowCompleteModal(verb *syntax.Word) bool {
	modal := verb.Previous
	isShortAnswer := modal.Previous.In("short_answer") || modal.Previous.Is("sí") || isClitic(modal.Previous)
	if verb.In("stative") {
		return isShortAnswer || modal.Get(tag.Person) != tag.First || !hasSubjectPosition(modal)
	}
	if !modal.Has(tag.Finite) || verb.Can(tag.Finite|tag.Third) {
		return false
	}
	return isShortAnswer || !verb.Can(tag.Finite|modal.Get(tag.Person))
}

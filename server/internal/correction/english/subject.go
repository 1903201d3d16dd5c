package english

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// subject is the pronoun or noun phrase in front of a verb group.
type subject struct {
	first, head *syntax.Word
	// tags holds the person, and the number when it is certain.
	tags tag.Set
}

func (s *subject) isPronoun() bool {
	return s.first == s.head && s.head.In("subject")
}

func (s *subject) isPerson() bool {
	return s.head.In("person", "first_name", "everyone") || s.first.Is("no") && s.head.Is("one") ||
		s.head.In("subject") && !s.head.Is("it")
}

func (s *subject) isThirdSingular() bool {
	return s.tags == tag.Third|tag.Singular
}

// findNominal returns the pronoun or noun phrase that ends at last, with its complements: "the people in my city".
func findNominal(last *syntax.Word) *subject {
	if last.Is("here", "there") && last.Previous.Is("people", "food", "weather") {
		last = last.Previous
	}
	switch {
	case last.Is("you"):
		return &subject{first: last, head: last, tags: tag.Second | tag.Plural}
	case last.Is("them", "us") && last.Previous.Is("of") && last.Previous.Previous.In("plural_part"):
		return &subject{first: last.Previous.Previous, head: last, tags: tag.Third | tag.Plural}
	case last.Is("one") && last.Previous.Is("no"):
		return &subject{first: last.Previous, head: last, tags: tag.Third | tag.Singular}
	case last.In("subject"):
		return &subject{first: last, head: last, tags: last.Get(tag.Person | tag.Number)}
	case last.In("everyone") || last.Is("this", "that") && last.Has(tag.Pronoun),
		last.In("first_name") && !last.Previous.Has(tag.Noun), last.In("without_the") && isSubjectPosition(last):
		return &subject{first: last, head: last, tags: tag.Third | tag.Singular}
	case !last.Has(tag.Noun, tag.Name):
		return nil
	}
	first := findPhraseStart(last)
	if link := first.Previous; link.Is("of") && link.Previous.Is("one") {
		return &subject{first: link.Previous, head: last, tags: tag.Third | tag.Singular}
	} else if link.Is("of", "in", "near", "from") && (link.Previous.Has(tag.Noun) || link.Previous.In("everyone")) {
		return findNominal(link.Previous)
	}
	return &subject{first: first, head: last, tags: tag.Third | getNumber(last)}
}

// findSubject returns nil when the verb's subject is omitted, follows it, or is uncertain.
func findSubject(verb *syntax.Word) *subject {
	s := findNominal(verb.SkipBack(isMidAdverb))
	if s == nil || !s.first.StartsClause {
		return nil
	}
	previous := s.first.Previous
	if previous.Is(",") && previous.Previous.Has(tag.Noun, tag.Name, tag.Pronoun) && !s.isPronoun() {
		return nil
	}
	if !previous.Is("and") {
		return s
	}
	// "And" joins two subjects, two objects or two clauses.
	left := findNominal(previous.Previous)
	switch {
	case s.head.Is("you"), // "fine thanks and you"
		s.first.Clitic == "'s" && previous.Previous.In("first_name", "relation"): // "Tom and Mary's son"
		return nil
	case left != nil && left.first.StartsClause && left.isPerson() && s.isPerson() && !left.first.Previous.Has(tag.Verb),
		left != nil && isSubjectPosition(left.first) && left.tags.Has(tag.Plural) && s.tags.Has(tag.Plural) && !s.isPronoun():
		return &subject{first: left.first, head: s.head, tags: tag.Third | tag.Plural}
	case left != nil && left.first.StartsClause, previous.Previous.StartsClause && previous.Previous.Can(tag.Noun),
		previous.Previous.Is(",") && !s.isPronoun():
		return nil
	case left == nil && !previous.Previous.Has(tag.Pronoun, tag.Gerund, tag.Adjective),
		s.head.In("nominative") && followsVerb(previous), left != nil && followsObject(s, left):
		return s
	}
	return nil
}

// followsObject reports whether s cannot be coordinated with left, the object before it: "I like tea and my wife like coffee".
func followsObject(s, left *subject) bool {
	governor := left.first.Previous
	isObject := governor.Has(tag.Verb, tag.Preposition) && !governor.In("takes_bare_infinitive")
	return isObject && (s.head.Is("he", "she") ||
		s.isPerson() && (s.first.In("possessive") || s.first.Is("the")) && !left.isPerson() && !left.head.Has(tag.Name))
}

func followsVerb(w *syntax.Word) bool {
	return w.SkipBack(func(word *syntax.Word) bool { return !word.Has(tag.Finite) && !word.StartsClause }).Has(tag.Finite) &&
		!w.Previous.In("first_name", "person", "subject")
}

// findAuxiliary returns the word that governs the verb's form: the one before it, or before its subject in a question.
func findAuxiliary(verb *syntax.Word) *syntax.Word {
	previous := verb.SkipBack(isMidAdverb)
	s := findNominal(previous)
	if s == nil || !isInverted(s.first.Previous) {
		return previous
	}
	if s.isPronoun() || !s.first.Previous.In("be") && verb.CanBeIn("usual_verb") {
		return s.first.Previous
	}
	return previous
}

// isInverted reports whether w is an auxiliary that opens a question.
func isInverted(w *syntax.Word) bool {
	if !w.In("be", "do", "modal", "have") || !w.Has(tag.Finite) {
		return false
	}
	followsQuestionPhrase := (w.Previous.Previous.Is("how", "what", "which") || skipQuestionPhrase(w).Is("how", "what", "which")) &&
		!w.Previous.In("subject", "demonstrative", "first_name") && !endsIndirectQuestion(w)
	isAfterDay := w.Previous.Is("today", "yesterday", "tomorrow") && !w.Next.In("subject") // "today is a holiday"
	return w.StartsClause && !isAfterDay || w.Previous.In("question_word") || followsQuestionPhrase
}

// endsIndirectQuestion covers "I don't know what love is".
func endsIndirectQuestion(verb *syntax.Word) bool {
	opener := verb.Previous.Previous
	return opener.Is("what") && opener.Previous.IsFormOf("know") && verb.Is("is") && verb.Next.Is("i", "we", "they")
}

// skipQuestionPhrase returns the word before "kind of music" or "many books", when w follows one.
func skipQuestionPhrase(w *syntax.Word) *syntax.Word {
	opener := w.SkipBack(func(word *syntax.Word) bool { return word.Has(tag.Noun) || word.Is("of", "many", "much") })
	if !opener.Next.In("partitive", "question_modifier") {
		return w
	}
	return opener
}

// isInRelativeClause reports whether the verb's object can lie before it, as in "what I want" or "the book I like".
func isInRelativeClause(verb *syntax.Word) bool {
	last := verb.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adverb, tag.Verb, tag.Modal) || w.Is("to") })
	s := findNominal(last)
	if s == nil {
		return last.In("relative")
	}
	opener := s.first.SkipBack(func(w *syntax.Word) bool { return w.In("do", "modal", "be", "have") })
	isReported := opener.Is("that") && opener.Previous.IsFormOf("think", "believe", "hope") && !isInRelativeClause(opener.Previous)
	return opener.In("relative") && !isReported || opener.Has(tag.Noun, tag.Name, tag.Numeral, tag.Pronoun, tag.Superlative)
}

// conjugate returns the verb's form for the subject, in the same tense.
func conjugate(verb *syntax.Word, s *subject) string {
	if forms := strings.Fields(verb.Lookup("conjugation")); len(forms) > 0 {
		return s.selectForm(forms[0], forms[1], forms[2])
	}
	switch {
	case verb.IsFormOf("be"):
		return s.selectForm("am", "is", "are")
	case s.isThirdSingular():
		return verb.Inflect(tag.Verb | tag.Present | tag.Third | tag.Singular)
	case verb.Has(tag.Present) && verb.Can(tag.Infinitive):
		return verb.Form
	}
	return verb.Inflect(tag.Verb | tag.Infinitive)
}

func (s *subject) selectForm(firstSingular, thirdSingular, other string) string {
	switch s.tags {
	case tag.First | tag.Singular:
		return firstSingular
	case tag.Third | tag.Singular:
		return thirdSingular
	}
	return other
}

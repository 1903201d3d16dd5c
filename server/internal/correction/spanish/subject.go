package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// subject is the pronoun or noun phrase in front of a verb group.
type subject struct {
	first, head, last *syntax.Word
	// tags holds the person and number, and the gender when it is certain.
	tags tag.Set
}

// findGroupStart returns the first word of the verb's group, such as "no" in "no me gusta".
func findGroupStart(verb *syntax.Word) *syntax.Word {
	return verb.SkipBack(func(w *syntax.Word) bool { return isClitic(w) || isMidAdverb(w) }).Next
}

// findSubject returns nil when the verb's subject is omitted, follows it, or is uncertain.
func findSubject(verb *syntax.Word) *subject {
	s := findNominal(findGroupStart(verb).Previous)
	if s == nil || s.head.In("time_noun", "partitive") {
		return nil
	}
	if isCoordinator(s.first.Previous) {
		return joinCoordinatedSubject(s)
	}
	if !s.startsClause() {
		return nil
	}
	return s
}

// findAntecedent returns the noun in front of "que" when it must be the subject of an intransitive verb.
func findAntecedent(verb *syntax.Word) *subject {
	relative := findGroupStart(verb).Previous
	hasOwnSubject := verb.Next.Has(tag.Determiner, tag.Pronoun, tag.Name, tag.Noun, tag.Infinitive, tag.Gerund)
	if !relative.Is("que") || isComparisonWord(relative) || !verb.In("without_object") || hasOwnSubject {
		return nil
	}
	head := relative.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) })
	// After a preposition, an earlier noun can be the antecedent.
	before := head.SkipBack(isModifier)
	isSetPhrase := head.In("adverbial_noun", "time_noun", "partitive") || before.Next == head && head.Has(tag.Singular)
	isOnlyNoun := before.In("verb_with_object", "like_gustar") || before.Next.StartsSentence()
	if !head.Has(tag.Noun) || !isOnlyNoun || isSetPhrase {
		return nil
	}
	return &subject{first: head, head: head, last: head, tags: tag.Third | getNumber(head) | getGender(head)}
}

// findNominal returns the pronoun or noun phrase that ends at last, with its complements: "la casa de mi padre".
func findNominal(last *syntax.Word) *subject {
	if last.In("subject") {
		return &subject{first: last, head: last, last: last, tags: last.Get(tag.Person | tag.Number | tag.Gender)}
	}
	if last.In("plural_pronoun") && !last.Has(tag.Determiner) {
		return &subject{first: last, head: last, last: last, tags: tag.Third | tag.Plural}
	}
	if last.Is("dos") && last.Previous.Is("los") {
		return &subject{first: last.Previous, head: last, last: last, tags: tag.Third | tag.Plural}
	}
	head := last.Next.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree") && w != last })
	if head.Has(tag.Name) && head.Previous.In("person") {
		head = head.Previous
	}
	if !head.Has(tag.Noun, tag.Name) {
		return nil
	}
	first := findPhraseStart(head)
	if link := first.Previous; link.Is("de", "del", "en") {
		if owner := findNominal(link.Previous); owner != nil && !owner.head.In("subject") {
			owner.last = last
			return owner
		}
	}
	switch {
	case head.In("first_name"):
		return &subject{first: first, head: head, last: last, tags: tag.Third | tag.Singular | getNameGender(head)}
	case head.Has(tag.Noun) && first != head && !first.Is("lo", "qué") && first.AgreesWith(head.Get(tag.Number)):
		return &subject{first: first, head: head, last: last, tags: tag.Third | getNumber(head) | getGender(head)}
	}
	return nil
}

func getNameGender(name *syntax.Word) tag.Set {
	if name.In("female_name") {
		return tag.Feminine
	}
	return tag.Masculine
}

func (s *subject) startsClause() bool {
	previous := s.first.Previous
	followsNominal := previous.Previous.Has(tag.Noun, tag.Name, tag.Pronoun) && !previous.Previous.In("clause_opener")
	if isListed := previous.Is("o", "u", "ni", "sino") || previous.Is(",") && followsNominal && !s.head.Is("yo"); isListed {
		return false
	}
	// Without punctuation, "mi hermana" starts a clause in "tengo un perro mi hermana tiene un gato".
	followsObject := s.first.In("possessive") && previous.Has(tag.Noun, tag.Adjective) && !previous.In("person")
	return s.first.StartsClause || followsObject
}

// joinCoordinatedSubject reads "mi padre y yo" as one subject, and "… y yo" after a whole clause as a new one.
func joinCoordinatedSubject(right *subject) *subject {
	beforeCoordinator := right.first.Previous.Previous
	left := findNominal(beforeCoordinator)
	canBeName := beforeCoordinator.Has(tag.Noun, tag.Name, tag.Pronoun, tag.Numeral, tag.Determiner) ||
		beforeCoordinator.Previous.Has(tag.Boundary)
	switch {
	case right.head.In("addressee"): // "bien gracias y tú"
		return nil
	case left == nil && !canBeName:
		return right
	case left == nil || !left.startsClause() || !canJoin(left, right):
		return nil
	case left.head != left.last && !left.last.Has(tag.Adjective): // "el hijo de Ana y Luis"
		return nil
	}
	person := tag.Third
	if (left.tags | right.tags).Has(tag.First) {
		person = tag.First
	} else if (left.tags | right.tags).Has(tag.Second) {
		person |= tag.Second
	}
	gender := (left.tags | right.tags) & tag.Gender
	if left.tags&tag.Gender == 0 || right.tags&tag.Gender == 0 {
		gender = 0
	}
	return &subject{first: left.first, head: left.head, last: right.last, tags: person | tag.Plural | gender}
}

// canJoin excludes two singular things, which can take a singular verb: "la oferta y la demanda sube".
func canJoin(left, right *subject) bool {
	return left.isPerson() && right.isPerson() || left.first.StartsSentence() && right.tags.Has(tag.Plural) && !right.isPronoun()
}

func (s *subject) isPerson() bool {
	return s.head.In("subject", "person", "first_name", "collective") || s.first.Is("todo") && s.head.Is("mundo")
}

func (s *subject) isPronoun() bool {
	return s.first == s.last && s.head.In("subject")
}

// hasSubjectPosition reports whether the verb follows its subject or begins a clause.
func hasSubjectPosition(verb *syntax.Word) bool {
	return findGroupStart(verb).StartsClause || findSubject(verb) != nil
}

// isInRelativeClause reports whether the verb's complement can lie before it, as in "lo que quiero" or "si puedo".
func isInRelativeClause(verb *syntax.Word) bool {
	start := findGroupStart(verb)
	if s := findNominal(start.Previous); s != nil {
		start = s.first
	}
	if start.Previous.Is("mí", "ti") {
		start = start.Previous
	}
	opener := start.SkipBack(func(w *syntax.Word) bool { return w.Is("a", "más", "menos") })
	isReported := opener.Is("que") && opener.Previous.In("reporting_verb")
	return opener.In("relative") && !isReported
}

// canLackObject is isInRelativeClause without the clauses of time and condition, whose opener is no object.
func canLackObject(verb *syntax.Word) bool {
	return isInRelativeClause(verb) && !findClauseOpener(verb).Is("cuando", "mientras", "si")
}

// findClauseOpener returns the word before the verb's subject, or before its group when it has none.
func findClauseOpener(verb *syntax.Word) *syntax.Word {
	if s := findSubject(verb); s != nil {
		return s.first.Previous
	}
	return findGroupStart(verb).Previous
}

// findFiniteVerb returns the conjugated verb of a group such as "van a ser" or "ha sido".
func findFiniteVerb(verb *syntax.Word) *syntax.Word {
	switch previous := verb.Previous; {
	case verb.Has(tag.Finite):
	case previous.Is("a") && previous.Previous.IsFormOf("ir"):
		return previous.Previous
	case previous.In("modal") || previous.IsFormOf("haber"):
		return previous
	}
	return verb
}

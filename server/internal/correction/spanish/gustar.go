package spanish

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

func isLikingVerb(w *syntax.Word) bool {
	return w.Has(tag.Finite) && w.IsFormOf("gustar", "encantar")
}

// findTheme returns the first word of what is liked.
func findTheme(verb *syntax.Word) *syntax.Word {
	return verb.SkipForward(func(w *syntax.Word) bool { return w.In("liking_adverb") })
}

func hasTheme(verb *syntax.Word) bool {
	return findTheme(verb).Has(tag.Infinitive, tag.Determiner, tag.Noun, tag.Name, tag.Gerund)
}

// findExperiencer returns the person in front of the verb group, with or without "a".
func findExperiencer(verb *syntax.Word) *subject {
	last := findGroupStart(verb).Previous
	if last.Previous.Is("a") && isComparisonWord(last.Previous.Previous) { // "al igual que a mí le gusta"
		return nil
	}
	if last.Is("mí", "ti") && last.Previous.Is("a") {
		return &subject{first: last, head: last, last: last, tags: last.Get(tag.Person | tag.Number)}
	}
	if name := findName(last); name != nil && verb.Previous.Is("le") && hasTheme(verb) {
		return name
	}
	s := findNominal(last)
	if s == nil || !s.first.Previous.Is("a") || !s.first.Previous.StartsClause || isCoordinator(s.first.Previous.Previous) {
		s = findSubject(verb)
	}
	if s == nil || !s.isPerson() && !s.head.In("pet") {
		return nil
	}
	return s
}

// findName returns the words that end at last and open a clause, when they are "nadie" or unknown and so a name.
func findName(last *syntax.Word) *subject {
	first := last.SkipBack(func(w *syntax.Word) bool { return w.Has(tag.Name) }).Next
	if !last.Has(tag.Name) && !last.Is("nadie") || last.In("region") || !first.StartsClause || isCoordinator(first.Previous) {
		return nil
	}
	return &subject{first: first, head: last, last: last, tags: tag.Third | tag.Singular}
}

func getDativePronoun(person tag.Set) string {
	switch {
	case person.Has(tag.Third | tag.Plural):
		return "les"
	case person.Has(tag.Third):
		return "le"
	case person.Has(tag.First | tag.Plural):
		return "nos"
	case person.Has(tag.First):
		return "me"
	case person.Has(tag.Plural):
		return "os"
	}
	return "te"
}

// checkGustarPronoun corrects "yo gusto el café", "mi madre gusta cocinar" and "a ellos le gusta".
func checkGustarPronoun(verb *syntax.Word) *syntax.Fix {
	if !isLikingVerb(verb) {
		return nil
	}
	clitic := verb.Previous
	s := findExperiencer(verb)
	switch {
	case s != nil && s.first.Previous.Is("a") && clitic.Is("le", "les"):
		return clitic.Replace(getDativePronoun(s.tags))
	case !hasTheme(verb):
		return nil
	case s == nil && clitic.Is("se", "lo", "la"):
		return clitic.Replace("le")
	case s == nil && !isClitic(clitic) && isSpeakersLiking(verb):
		return verb.InsertBefore("me")
	case s == nil:
		return nil
	case !isClitic(clitic):
		first := verb
		if s.isPronoun() && s.head == clitic && !clitic.Previous.Is("a") {
			first = s.head
		}
		number := cmp.Or(getThemeNumber(findTheme(verb)), tag.Singular)
		return syntax.ReplaceRange(first, verb, getDativePronoun(s.tags), verb.Inflect(tag.Third|number))
	case clitic.Is("se", "lo", "la"):
		return clitic.Replace(getDativePronoun(s.tags))
	}
	return nil
}

// isSpeakersLiking covers "también gusta leer", but not the offer "¿gusta un café?".
func isSpeakersLiking(verb *syntax.Word) bool {
	start, theme := findGroupStart(verb), findTheme(verb)
	earlier := start.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite) && !w.In("person") })
	followsSpeaker := start.Previous.In("connector") && earlier.Has(tag.Finite|tag.First|tag.Singular)
	return (start.StartsSentence() || followsSpeaker) && (theme.In("pastime", "definite") || theme.Is("estar", "ir"))
}

// checkMuchoPosition corrects "me gusta el cine mucho".
func checkMuchoPosition(adverb *syntax.Word) *syntax.Fix {
	if !adverb.Is("mucho") || !adverb.Previous.Has(tag.Noun) || !adverb.EndsClause() {
		return nil
	}
	first := findPhraseStart(adverb.Previous)
	if first.Previous.Has(tag.Infinitive) {
		first = first.Previous
	}
	if !first.Previous.IsFormOf("gustar") {
		return nil
	}
	return syntax.ReplaceRange(first, adverb, "mucho", syntax.JoinRange(first, adverb.Previous))
}

// checkGustarPreposition corrects "ella le gusta el cine" and "yo me gusta bailar".
func checkGustarPreposition(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite|tag.Third) || !verb.In("like_gustar") || !verb.Previous.In("dative") {
		return nil
	}
	s := findExperiencer(verb)
	if s == nil || s.first.Previous.Is("a") {
		return nil
	}
	isSamePerson := verb.Previous.Is(getDativePronoun(s.tags)) ||
		verb.Previous.Is("le", "les") && (s.tags.Has(tag.Third) || s.head.Is("nosotros", "nosotras"))
	switch {
	case isSamePerson && s.isPronoun() && s.head.Is("yo", "tú"):
		return syntax.ReplaceRange(s.first, s.first.Next, s.first.Next.Form)
	// "Ella le gusta" alone means that he likes her.
	case isSamePerson && (hasTheme(verb) || !verb.AgreesWith(s.tags)):
		return s.first.InsertBefore("a")
	}
	return nil
}

// checkGustarAgreement corrects "me gusta los perros" and "me gusto hablar".
func checkGustarAgreement(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite) || !verb.In("like_gustar") || !verb.Previous.In("dative") || isInRelativeClause(verb) {
		return nil
	}
	theme := findTheme(verb)
	number := getThemeNumber(theme)
	// "Me gusto la película" can be "gustó" without its accent.
	hasSingularNoun := number == tag.Singular && !theme.Has(tag.Infinitive)
	canLackAccent := verb.Is("gusto", "encanto") && hasSingularNoun && !findGroupStart(verb).Previous.Is("yo")
	// Native speakers commonly say "me gusta el café y el té".
	isEstablished := verb.IsFormOf("gustar") && verb.Has(tag.Third|tag.Singular) && theme.Get(tag.Number) == tag.Singular
	canBeReflexive := !verb.Has(tag.Third) && !isLikingVerb(verb)                              // "me intereso"
	if theme.Is("todos", "todas") && verb.Has(tag.Plural) && !theme.Next.Has(tag.Determiner) { // "le gustamos todos"
		return nil
	}
	if number == 0 || canLackAccent || isEstablished || canBeReflexive || verb.AgreesWith(tag.Third|number) {
		return nil
	}
	inflected := verb.Inflect(tag.Third | number)
	// The fix spans both nouns of "el café y el té", since the plural verb is wrong in an excerpt with only the first.
	if _, next := findPhraseEnd(theme); isCoordinator(next) && !theme.Has(number) {
		second, _ := findPhraseEnd(next.Next)
		return syntax.ReplaceRange(verb, second, inflected, syntax.JoinRange(verb.Next, second))
	}
	return verb.Replace(inflected)
}

// getThemeNumber returns no tag when the phrase at first can be a time or the subject of the next clause.
func getThemeNumber(first *syntax.Word) tag.Set {
	if first.Has(tag.Infinitive) {
		return tag.Singular
	}
	if first.Is("muchos", "muchas", "todos", "todas") && !first.Next.Next.In("time_noun") && !first.Next.In("time_noun") {
		return tag.Plural
	}
	head, next := findPhraseEnd(first)
	nextVerb := next.Previous.SkipForward(func(w *syntax.Word) bool { return w.Is("se") })
	switch {
	case head == nil || head.In("time_noun") && !next.Has(tag.Boundary):
		return 0
	case nextVerb.Has(tag.Finite|tag.Third) && nextVerb.AgreesWith(head.Get(tag.Number)):
		return 0
	case !first.AgreesWith(head.Get(tag.Number)):
		return 0
	case first.Get(tag.Number) == tag.Plural:
		return tag.Plural
	case isCoordinator(next) && next.Next.In("article"):
		if second, end := findPhraseEnd(next.Next); second != nil && (end.Has(tag.Boundary) || end.Is("porque", "pero", "y")) {
			return tag.Plural
		}
	case head.In("partitive"):
	case first.Get(tag.Number) == tag.Singular &&
		(next.Previous.EndsSentence() || next.Is("porque", "pero") || isCoordinator(next) && next.Next.Has(tag.Finite)):
		return tag.Singular
	}
	return 0
}

// findPhraseEnd returns the noun of the phrase that starts at a determiner, or nil, and the word after the phrase.
func findPhraseEnd(determiner *syntax.Word) (head, next *syntax.Word) {
	head = determiner.SkipForward(func(w *syntax.Word) bool { return isModifier(w) && !w.Has(tag.Preposition) })
	if !determiner.Has(tag.Determiner) || !head.Has(tag.Noun, tag.Name) {
		return nil, head
	}
	return head, head.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || w.In("degree") })
}

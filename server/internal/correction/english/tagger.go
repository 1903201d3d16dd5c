package english

import (
	"slices"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	fullForms = map[string]string{"'m": "am", "'re": "are", "'s": "is", "'ve": "have", "'ll": "will", "'d": "would"}
	// hostsOfIs are the words whose "'s" is never a possessive.
	hostsOfIs = strings.Fields("he she it that there here what where who how")
	// wordsBeforeID are the words after which "id" is a noun.
	wordsBeforeID = strings.Fields("a an the my your his her their some any no photo student valid show see need have bring of")
)

// splitContraction reads "I'm" as "I" and "am".
func splitContraction(word lemma.Word, previous lemma.Token) []lemma.Word {
	if word.Text == "id" && slices.Contains(wordsBeforeID, previous.Text) { // lemma.NewWord restores "ID" to "I'd".
		return []lemma.Word{{Token: word.Token, Written: word.Written, Form: word.Text}}
	}
	hostForm := strings.TrimSuffix(word.Form, word.Clitic)
	// Normalization can change the length of the written word.
	hasSameOffsets := strings.EqualFold(word.Written[:min(len(hostForm), len(word.Written))], hostForm)
	isSplittable := fullForms[word.Clitic] != "" && hasSameOffsets
	if !isSplittable || word.Clitic == "'s" && !slices.Contains(hostsOfIs, hostForm) {
		return []lemma.Word{word}
	}
	offset := word.Start + len(hostForm)
	host := lemma.NewWord(language.English, lemma.Token{Text: hostForm, Start: word.Start, End: offset})
	clitic := lemma.NewWord(language.English, lemma.Token{Text: fullForms[word.Clitic], Start: offset, End: word.End})
	host.Written, clitic.Clitic = word.Written[:len(hostForm)], word.Clitic
	return []lemma.Word{host, clitic}
}

// tagWord never relies on agreement, which is what the learner may have wrong.
func tagWord(w *syntax.Word) {
	next := w.SkipForward(isMidAdverb)
	if w.Clitic == "'d" && next.Can(tag.Participle) {
		w.Respell("had")
	} else if w.Clitic == "'s" && w.Is("is") && (next.Is("been", "got", "had") || isIntransitiveParticiple(next)) {
		w.Respell("has")
	}
	expandChatSpelling(w)
	selectReadings(w)
	w.StartsClause = startsClause(w)
}

// expandChatSpelling reads "u r" as "you are", but not the letters of "u s a" or "u turn".
func expandChatSpelling(w *syntax.Word) {
	isLetter := func(word *syntax.Word) bool {
		return len(word.Form) == 1 && !word.Is("r", "a", "i") && !word.Has(tag.Boundary)
	}
	switch {
	case isLetter(w.Previous) || isLetter(w.Next) || w.Previous.In("article") || w.Previous.Is("letter"):
	case w.Previous.In("be") && w.Next.Is("r"): // "what is u r name"
	case w.Is("u"):
		w.Respell("you")
	case w.Is("r") && (w.Previous.Is("you") || w.Next.Is("u", "you")):
		w.Respell("are")
	}
}

func selectReadings(w *syntax.Word) {
	followsDeterminer := w.Previous.Has(tag.Determiner)
	switch {
	case strings.HasSuffix(w.Form, "'s") && !w.Is("let's"):
		w.SetTags(tag.Determiner)
	case w.Clitic == "'t": // Inflecting a misspelled negative such as "have't" would drop its negation.
		w.SetTags(tag.Adverb)
	case isModal(w):
		w.SetTags(tag.Modal | tag.Finite)
	case isInterjection(w):
		w.SetTags(tag.Interjection)
	case w.In("possessive_pronoun") && !followsDeterminer:
		w.Select(tag.Pronoun)
	case w.Is("like") && !isVerbPosition(w):
		w.Select(tag.Preposition)
	case w.Is("that") && (w.Previous.Has(tag.Noun, tag.Adjective) || w.Previous.In("reporting_verb", "demand")):
		w.Select(tag.Conjunction)
	case w.In("function_word") && !followsDeterminer:
		w.Select(tag.Pronoun, tag.Conjunction, tag.Preposition)
	case w.In("adverb") && !followsDeterminer, w.Is("pretty") && w.Next.Can(tag.Adjective, tag.Adverb):
		w.SetTags(tag.Adverb)
	case w.Can(tag.Preposition) && !w.Can(tag.Verb, tag.Noun, tag.Conjunction) && w.Next.Can(tag.Noun, tag.Determiner, tag.Name):
		w.Select(tag.Preposition)
	case w.Can(tag.Determiner) && precedesNominal(w):
		w.Select(tag.Determiner)
	case w.Can(tag.Determiner), w.Is("one"):
		w.Select(tag.Numeral, tag.Pronoun, tag.Adverb)
	default:
		selectContentWord(w)
	}
}

// isModal excludes the nouns in "a can", "at will" and "free will".
func isModal(w *syntax.Word) bool {
	isNoun := w.Previous.Has(tag.Determiner) || w.Previous.Is("free", "good") ||
		w.Previous.Has(tag.Preposition) && (!w.Next.In("subject") || w.Is("may"))
	return w.In("modal") && !isNoun && !w.Has(tag.Name)
}

// precedesNominal tells "this book" from "this sounds good".
func precedesNominal(determiner *syntax.Word) bool {
	next := determiner.SkipForward(syntax.IsDegree)
	isLikelyVerb := next.Can(tag.Finite) && (next.CanBeIn("usual_verb") || next.Next.In("relative", "article"))
	canBeItsNoun := next.Can(tag.Noun|tag.Singular) || next.Can(tag.Noun) && determiner.Is("many", "several", "some", "these", "those")
	isVerbNext := next.In("modal") || isLikelyVerb && !canBeItsNoun && !next.Next.In("be")
	isLinkingVerbNext := next.CanBeIn("linking_verb") && next.SkipForward(syntax.IsDegree).Can(tag.Adjective) &&
		determiner.Is("this", "that")
	return next.Can(tag.Noun, tag.Adjective, tag.Numeral, tag.Name, tag.Determiner, tag.Gerund) &&
		(!determiner.Can(tag.Pronoun) || !isVerbNext) && !isLinkingVerbNext
}

func isVerbPosition(w *syntax.Word) bool {
	previous := w.SkipBack(func(word *syntax.Word) bool { return isMidAdverb(word) || word.Is("very", "no") })
	if s := findNominal(previous); s != nil {
		// "People like you" can be a comparison, but "people also like you" cannot.
		isComparison := (w.Next.Can(tag.Pronoun, tag.Name) || w.Next.In("possessive")) && !w.Previous.Is("also", "really")
		isSubject := s.first.StartsClause || s.first.Previous.In("do", "modal") || s.head.Is("you") && s.head.Previous.Has(tag.Noun)
		return isSubject && s.isPerson() && (s.isPronoun() || !isComparison)
	}
	return previous.In("do", "modal") || previous.Is("to", "who")
}

func selectContentWord(w *syntax.Word) {
	previous := w.SkipBack(isMidAdverb)
	auxiliary := findAuxiliary(w)
	switch {
	case w.In("be", "do") && !w.Is("be", "do"), w.Is("has"):
		w.Select(tag.Finite)
	case auxiliary.In("modal") || auxiliary.In("do") && (auxiliary != w.Previous || auxiliary.In("negative")):
		w.Select(tag.Infinitive, tag.Adverb, tag.Verb)
	case previous.Is("to") && w.Can(tag.Infinitive) && (w.CanBeIn("usual_verb") || isCertainVerb(w)):
		w.Select(tag.Infinitive)
	case auxiliary.IsFormOf("have") && w.Can(tag.Participle):
		w.Select(tag.Participle)
	case previous.Has(tag.Pronoun) && (previous.StartsClause || previous.Is("who", "which")):
		w.Select(tag.Finite, tag.Adverb, tag.Gerund, tag.Adjective)
	case w.Is("kind") && w.Next.Is("of") && w.Previous.Can(tag.Determiner):
		w.Select(tag.Noun)
	case previous.Has(tag.Noun) && w.CanBeIn("usual_verb") && followsSubject(w):
		w.Select(tag.Finite)
	case w.In("activity_noun") && w.Previous.Is("the", "his", "her") && w.Next.In("be"),
		w.In("noun_gerund") && w.Next.CanBeIn("countable") && !w.Next.Can(tag.Plural|tag.Noun):
		w.SetTags(tag.Noun | tag.Singular | tag.Third)
	case isAttributive(w):
		w.Select(tag.Adjective)
	case w.Previous.Has(tag.Determiner, tag.Numeral) || w.Previous.Has(tag.Adjective) && isAttributive(w.Previous):
		w.Select(tag.Numeral, tag.Noun, tag.Adjective, tag.Finite)
	case w.CanBeIn("countable") && auxiliary.IsFormOf("be") && !w.Can(tag.Gerund):
		w.Select(tag.Noun)
	case auxiliary.IsFormOf("be") && w.CanBeIn("activity") && w.Can(tag.Gerund) && !w.Previous.In("degree"):
		w.Select(tag.Gerund)
	case auxiliary.IsFormOf("be") || w.Previous.In("degree") || previous.In("linking_verb"):
		w.Select(tag.Adjective, tag.Gerund, tag.Participle, tag.Noun)
	case w.CanBeIn("countable") && previous.In("object") && previous.Previous.In("takes_two_objects"):
		w.Select(tag.Noun)
	case previous.Has(tag.Noun, tag.Name) && followsSubject(w):
		w.Select(tag.Finite)
	case previous.Has(tag.Noun, tag.Name, tag.Preposition, tag.Verb):
		w.Select(tag.Gerund, tag.Adverb, tag.Noun, tag.Adjective, tag.Participle, tag.Infinitive)
	case w.CanBeIn("usual_verb"):
		w.Select(tag.Finite, tag.Gerund)
	case w.CanBeIn("person"):
		w.Select(tag.Noun)
	default:
		w.Select(tag.Adverb, tag.Adjective, tag.Noun, tag.Finite)
	}
}

// followsSubject tells the verb in "my brother work here" from the noun in "my dog walk takes an hour".
func followsSubject(w *syntax.Word) bool {
	s := findNominal(w.SkipBack(isMidAdverb))
	if s == nil || !s.first.StartsClause && !s.first.Previous.Previous.Is("what") || !w.Can(tag.Finite) {
		return w.Is("have", "do")
	}
	if !w.Can(tag.Noun, tag.Adjective, tag.Adverb) {
		return true
	}
	isVerbNext := w.Next.In("be", "modal", "do") || w.Next.Can(tag.Finite) && !w.Next.Can(tag.Noun, tag.Adjective, tag.Preposition)
	hasObject := w.Next.Is("me", "us", "him", "them") || s.isPerson() && w.Next.In("article", "possessive") && !w.Can(tag.Preposition)
	isLikelyVerb := w.CanBeIn("usual_verb") || hasObject || w.Previous.In("frequency") || w.Next.In("degree") && w.Can(tag.Plural)
	return isLikelyVerb && !isVerbNext && !w.Next.Is("of")
}

// isAttributive reports whether w is an adjective in front of its noun.
func isAttributive(w *syntax.Word) bool {
	next := w.Next
	if !w.Can(tag.Adjective) || w.CanBeIn("countable", "uncountable") && !w.CanBeIn("usual_adjective") {
		return false
	}
	return next.Can(tag.Noun, tag.Adjective) && !next.In("adverb", "function_word", "modal") && !next.Can(tag.Determiner)
}

// isCertainVerb reports whether w is a base form that cannot be a noun here: "play" but not "work", unless an object follows.
func isCertainVerb(w *syntax.Word) bool {
	if !w.Can(tag.Verb|tag.Infinitive) || w.Has(tag.Preposition) || w.Can(tag.Determiner) {
		return false
	}
	hasObject := w.Next.In("possessive", "article", "object") && !w.Next.Is("you") && !w.Can(tag.Adjective)
	hasPronounObject := w.Next.Is("me", "him", "us", "them") || w.Next.Is("it") && !w.Next.SkipForward(isMidAdverb).Can(tag.Finite)
	isTransitive := hasObject && (w.CanBeIn("usual_verb") && !w.In("uncountable") || hasPronounObject && !w.Can(tag.Past))
	return isTransitive || w.In("plain_verb") || !w.Can(tag.Noun, tag.Adjective, tag.Adverb)
}

func isInterjection(w *syntax.Word) bool {
	canOpenReply := w.Is("no") || w.Is("well") && w.Previous.Has(tag.Boundary, tag.Interjection)
	precedesClause := w.Next.Can(tag.Pronoun, tag.Boundary) && !w.Next.Is("one") || w.Next.In("possessive", "be", "article")
	return w.In("interjection") || canOpenReply && precedesClause
}

func isMidAdverb(w *syntax.Word) bool {
	return w.In("mid_adverb")
}

// isIntransitiveParticiple excludes a form that is also a present or an adjective: "come", "gone".
func isIntransitiveParticiple(w *syntax.Word) bool {
	return w.CanBeIn("intransitive") && strings.HasSuffix(w.Form, "ed") && w.Can(tag.Participle)
}

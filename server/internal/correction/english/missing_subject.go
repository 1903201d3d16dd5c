package english

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkMissingIt corrects "is a very good movie" and "I think was fun".
func checkMissingIt(verb *syntax.Word) *syntax.Fix {
	if !isImpersonal(verb) || !lacksSubject(verb) || isQuestion(verb) {
		return nil
	}
	if verb.Is("is") && verb.Clitic == "" {
		return verb.Replace("it's")
	}
	return verb.InsertBefore("it")
}

func isImpersonal(verb *syntax.Word) bool {
	switch verb.Form {
	case "is", "was", "isn't", "wasn't":
		return hasPredicate(verb)
	case "has":
		return findComplement(verb).Is("been", "changed")
	case "will", "would", "can", "could", "should":
		return verb.Next.Is("be") && findComplement(verb.Next).In("opinion") && (verb.Is("will", "would", "can") || !verb.StartsSentence())
	case "depends": // "Depends on the day" is common in speech.
		return verb.Previous.Is("think", "because") || verb.Next.Is("of", "from")
	}
	// After other words, the omission is common in speech: "sounds good".
	return verb.Previous.Is("because", "think", "sometimes") && verb.Can(tag.Present|tag.Third) && !verb.Can(tag.Infinitive) &&
		(verb.Next.Is("me", "us") || verb.CanBeIn("linking_verb") && findComplement(verb).Can(tag.Adjective))
}

// hasPredicate excludes a question, in which the subject follows: "is cold water okay".
func hasPredicate(copula *syntax.Word) bool {
	complement := findComplement(copula)
	next := complement.Next
	switch {
	case complement.In("subject", "language") || complement.Is("there", "that", "this"):
		return false
	case copula.Previous.Is("because", "think", "if"), copula.Next.In("negation", "frequency"), complement.Is("because", "about", "like", "called"),
		complement.Is("one") && next.Is("of") && (next.Next.Is("my") || next.Next.Next.Is("best", "most")):
		return true
	case next.Is("o'clock") && next.EndsPhrase() && !next.Next.Is("ok", "okay"), complement.Is("kind") && next.Is("of"),
		next.Is("bit", "little") && next.Next.Can(tag.Adjective) && next.Next.EndsPhrase(), next.Is("best", "same") && next.EndsClause(),
		complement.Is("more", "less") && next.Can(tag.Adjective) && next.EndsPhrase(), complement.Is("time") && next.Is("to"),
		complement.Has(tag.Participle) && next.Can(tag.Preposition):
		return true
	case complement.Is("my"):
		return next.Is("favorite", "favourite") && cmp.Or(findPhraseHead(complement), next).EndsClause()
	case complement.In("article"):
		head := findPhraseHead(complement)
		if head == nil || complement.Is("the") {
			return head != nil && head.Previous.Is("best")
		}
		return next.In("opinion", "degree") && (head.EndsPhrase() && !head.Next.Has(tag.Adverb)) || head.EndsSentence() && head.In("countable") &&
			!head.Previous.Has(tag.Noun) && !head.Can(tag.Adjective) || head.Next.Is("about") || head.Previous.In("genre") && head.EndsClause()
	}
	isAdjective := complement.Has(tag.Adjective) || complement.Is("fun", "ok", "okay", "raining", "snowing")
	canBeSubject := complement.Can(tag.Gerund) && complement.Next.Has(tag.Preposition) && !complement.In("opinion")
	endsPhrase := complement.EndsPhrase() || complement.In("adjective_with_to") && next.In("plain_verb") && !next.Can(tag.Noun)
	return isAdjective && !canBeSubject && endsPhrase && !next.Is("or")
}

func lacksSubject(verb *syntax.Word) bool {
	opener := verb.Previous
	before := opener.Previous
	switch {
	case opener.Is(","):
		return before.Has(tag.Interjection) && before.StartsClause
	case opener.Has(tag.Boundary):
		return verb.StartsSentence() && !before.In("abbreviation")
	case opener.Is("when") && opener.StartsSentence(), opener.Is("today") && verb.Next.Is("raining", "snowing"):
		return !findComplement(verb).Can(tag.Noun, tag.Determiner) || findComplement(verb).In("usual_adjective")
	case opener.Has(tag.Noun) && opener.In("place", "season") && findPhraseStart(opener).Previous.Is("in"):
		return opensSentence(findPhraseStart(opener).Previous) && findComplement(verb).Has(tag.Adjective)
	case opener.Is("here", "now"): // "Here is a good idea" has its subject.
		return opener.StartsClause && findComplement(verb).Has(tag.Adjective)
	case opener.Is("also", "no"):
		return opener.StartsSentence() || before.Has(tag.Interjection)
	case opener.Is("me") && before.Is("for"), opener.In("region") && before.Is("in"):
		return before.StartsClause
	case opener.Is("opinion") && before.Previous.Is("in"):
		return opensSentence(before.Previous)
	case opener.Is("agree", "mean") && before.Is("i"):
		return opensSentence(before)
	case opener.Is("but", "so", "and"):
		// The subject can be shared: "he is tall but is thin".
		earlier := opener.FindBefore(maxClauseLength, func(w *syntax.Word) bool { return w.StartsClause })
		hasOtherSubject := earlier != nil && (earlier.Is("i", "we") || earlier.Has(tag.Interjection))
		isShared := opener.FindBefore(maxClauseLength, func(w *syntax.Word) bool { return w.Is("who", "which", "that") }) != nil
		return opener.StartsSentence() || before.Has(tag.Interjection) || hasOtherSubject && !isShared && verb.Has(tag.Present)
	}
	canEndSubject := opener.Is("that", "then", "today", "tomorrow", "yesterday", "thinking") || opener.IsFormOf("say", "mean") ||
		opener.Has(tag.Verb) && (opener.StartsClause || before.CanBeIn("opinion"))
	return verb.StartsClause && !canEndSubject && !opener.In("question_word")
}

// checkRepeatedSubject corrects "because the plot it's about time".
func checkRepeatedSubject(pronoun *syntax.Word) *syntax.Fix {
	verb := pronoun.Next
	if !pronoun.Is("it", "they", "he", "she") || !verb.Has(tag.Finite) || !pronoun.Previous.Has(tag.Noun) {
		return nil
	}
	s := findNominal(pronoun.Previous)
	// At the start of a turn, the phrase can be an answer of its own: "the beach it is lovely".
	if !s.first.Previous.Is("because", "but", "if", "when", "so") || s.head.In("time_noun", "adverbial_noun", "partitive", "vocative") ||
		!s.first.In("possessive") && !s.first.Is("the", "this", "these", "people") {
		return nil
	}
	isSameReferent := s.tags&tag.Number == pronoun.Get(tag.Number) && (pronoun.Is("they") || s.isPerson() != pronoun.Is("it"))
	if !isSameReferent || !verb.In("be") && !s.isPerson() || precedesFiniteVerb(verb) {
		return nil
	}
	return syntax.ReplaceRange(pronoun.Previous, verb, pronoun.Previous.Form, verb.Form)
}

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
	case "will", "would", "can":
		return verb.Next.Is("be") && findComplement(verb.Next).In("opinion")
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
	case complement.In("subject", "language", "demonstrative"), complement.Is("there"),
		complement.CanBeIn("emotion") && complement.Can(tag.Participle):
		return false
	case copula.Previous.Is("because", "think", "if"), copula.Next.In("negation", "frequency"), startsOnlyPredicate(complement):
		return true
	case complement.In("article"):
		return isPredicateNounPhrase(complement)
	}
	isAdjective := complement.Has(tag.Adjective) || complement.In("impersonal_predicate")
	canBeSubject := complement.Can(tag.Gerund) && next.Has(tag.Preposition) && !complement.In("opinion")
	endsPhrase := complement.EndsPhrase() || complement.In("adjective_with_to") && next.In("plain_verb") && !next.Can(tag.Noun)
	return isAdjective && !canBeSubject && endsPhrase && !next.Is("or")
}

// startsOnlyPredicate reports whether the phrase at first cannot be the subject of a question: "about love", "a bit sad".
func startsOnlyPredicate(first *syntax.Word) bool {
	second, third := first.Next, first.Next.Next
	switch {
	case first.Is("one") && second.Is("of"):
		return third.Is("my") || third.Next.Is("best", "most")
	case first.Is("my"):
		return second.In("favorite") && cmp.Or(findPhraseHead(first), second).EndsClause()
	case first.Is("more", "less"):
		return second.Can(tag.Adjective) && second.EndsPhrase()
	case second.Is("bit", "little"):
		return third.Can(tag.Adjective) && third.EndsPhrase()
	case second.Is("o'clock"):
		return second.EndsPhrase() && !third.Has(tag.Interjection)
	case first.Has(tag.Participle):
		return second.Can(tag.Preposition) || first.Is("called")
	}
	return first.Is("because", "about", "like") || first.Is("kind") && second.Is("of") || first.Is("time") && second.Is("to")
}

// isPredicateNounPhrase tells "is a good movie" from "is a ticket expensive".
func isPredicateNounPhrase(article *syntax.Word) bool {
	head := findPhraseHead(article)
	if article.Is("the") || head == nil {
		return article.Next.Is("best", "same") && (head != nil || article.Next.EndsClause())
	}
	isDescribed := article.Next.In("opinion", "degree", "genre") && head.EndsPhrase() && !head.Next.Has(tag.Adverb)
	isLast := head.EndsSentence() && head.In("countable") && !head.Previous.Has(tag.Noun) && !head.Can(tag.Adjective)
	return isDescribed || isLast || head.Next.Is("about")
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
		isShared := opener.FindBefore(maxClauseLength, func(w *syntax.Word) bool { return w.In("relative") }) != nil
		return opener.StartsSentence() || before.Has(tag.Interjection) || hasOtherSubject && !isShared && verb.Has(tag.Present)
	}
	canEndSubject := opener.Is("that", "then", "today", "tomorrow", "yesterday", "thinking") || opener.IsFormOf("say", "mean") ||
		opener.Has(tag.Verb) && (opener.StartsClause || before.CanBeIn("opinion"))
	return verb.StartsClause && !canEndSubject && !opener.In("question_word")
}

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
		return verb.Previous.Is("think") || verb.Next.Is("of", "from")
	}
	return false
}

// hasPredicate excludes a question, in which the subject follows: "is cold water okay".
func hasPredicate(copula *syntax.Word) bool {
	complement := findComplement(copula)
	next := complement.Next
	switch {
	case complement.In("subject", "language") || complement.Is("there", "that", "this"):
		return false
	case copula.Previous.Is("because", "think"), copula.Next.Is("not"), complement.Is("because", "about", "like"),
		complement.Is("one") && next.Is("of") && (next.Next.Is("my") || next.Next.Next.Is("best", "most")):
		return true
	case next.Is("o'clock") && next.EndsPhrase() && !next.Next.Is("ok", "okay"),
		next.Is("bit", "little") && next.Next.In("opinion"), next.Is("best", "same") && next.EndsClause():
		return true
	case complement.Is("my"):
		return next.Is("favorite") && cmp.Or(findPhraseHead(complement), next).EndsClause()
	case complement.In("article"):
		head := findPhraseHead(complement)
		return head != nil && head.Previous.In("usual_adjective", "genre") && head.EndsClause() && !complement.Is("the") ||
			head != nil && head.Previous.Is("best")
	}
	isAdjective := complement.Has(tag.Adjective) || complement.Is("fun", "ok", "okay", "raining", "snowing")
	canBeSubject := complement.Can(tag.Gerund) && complement.Next.Has(tag.Preposition) && !complement.In("opinion")
	return isAdjective && !canBeSubject && complement.EndsPhrase() && !next.Is("or")
}

func lacksSubject(verb *syntax.Word) bool {
	opener := verb.Previous
	before := opener.Previous
	switch {
	case opener.Is(","):
		return before.Has(tag.Interjection) && before.StartsClause
	case opener.Has(tag.Boundary):
		return verb.StartsSentence() && !before.In("abbreviation")
	case opener.Is("here", "now"): // "Here is a good idea" has its subject.
		return opener.StartsClause && findComplement(verb).Has(tag.Adjective)
	case opener.Is("so", "and", "also", "no"):
		return opener.StartsSentence() || before.Has(tag.Interjection)
	case opener.Is("me") && before.Is("for"), opener.In("region") && before.Is("in"):
		return before.StartsClause
	case opener.Is("opinion") && before.Previous.Is("in"):
		return opensSentence(before.Previous)
	case opener.Is("but"):
		// The subject can be shared: "he is tall but is thin".
		earlier := opener.FindBefore(maxClauseLength, func(w *syntax.Word) bool { return w.StartsClause })
		hasOtherSubject := earlier != nil && (earlier.Is("i", "we") || earlier.Has(tag.Interjection))
		return opener.StartsSentence() || hasOtherSubject && verb.Has(tag.Present)
	}
	canEndSubject := opener.Is("that", "then", "today", "tomorrow", "yesterday", "thinking") || opener.IsFormOf("say", "mean") ||
		opener.Is("think") && before.CanBeIn("opinion")
	return verb.StartsClause && !canEndSubject && !opener.In("question_word")
}

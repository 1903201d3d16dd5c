package english

import (
	"cmp"
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// maxClauseLength limits a search for an earlier word, in text without punctuation.
const maxClauseLength = 12

func findComplement(verb *syntax.Word) *syntax.Word {
	return verb.SkipForward(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") })
}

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
	case opener.Is("but"):
		// The subject can be shared: "he is tall but is thin".
		earlier := opener.FindBefore(maxClauseLength, func(w *syntax.Word) bool { return w.StartsClause })
		hasOtherSubject := earlier != nil && (earlier.Is("i", "we") || earlier.Has(tag.Interjection))
		return opener.StartsSentence() || hasOtherSubject && verb.Has(tag.Present)
	}
	canEndSubject := opener.Is("that", "then", "today", "tomorrow", "yesterday", "thinking") || opener.IsFormOf("say", "mean")
	return verb.StartsClause && !canEndSubject && !opener.In("question_word")
}

// checkMissingBe corrects "she very tired", "they working", "it will difficult" and "what your name".
func checkMissingBe(complement *syntax.Word) *syntax.Fix {
	first := complement.SkipBack(func(w *syntax.Word) bool { return w.In("degree") || w.Is("not") }).Next
	before := first.SkipBack(isMidAdverb)
	if isVerblessEquation(before, complement) {
		return before.InsertAfter("is")
	}
	if before.Has(tag.Modal) && hasSubject(before) && isPredicateAdjective(complement) {
		if complement.Can(tag.Infinitive, tag.Interjection) || complement.Is("sure", "right", "best", "better", "sorry") {
			return nil
		}
		return complement.SkipBack(syntax.IsDegree).Next.InsertBefore("be")
	}
	isGerund := complement.Has(tag.Gerund) && !complement.Is("being")
	isLocation := complement.Is("at", "in") && before.In("nominative") && before.StartsSentence() &&
		skipComplements(complement).Has(tag.Boundary)
	if !isPredicateAdjective(complement) && !isGerund && !isLocation && !complement.Is("from", "a", "an") {
		return nil
	}
	s := findSubjectWithoutVerb(first, complement)
	switch {
	case s == nil || isQuestion(complement) || precedesFiniteVerb(complement):
		return nil
	case before.Is("that"):
		return before.InsertAfter("'s")
	}
	return before.InsertAfter(s.selectForm("am", "is", "are"))
}

// isVerblessEquation covers "what your name" and "this my book".
func isVerblessEquation(pronoun, determiner *syntax.Word) bool {
	isAsked := pronoun.Is("what", "who", "where", "which") && determiner.In("possessive")
	isStated := pronoun.Is("this", "it", "he", "she") && (determiner.In("possessive") || determiner.Is("the"))
	if !isAsked && !isStated || !pronoun.SkipBack(isFiller).Next.StartsSentence() {
		return false
	}
	head := findPhraseHead(determiner)
	return head != nil && head.Has(tag.Singular) && head.EndsSentence() && (isAsked || !head.Next.Is("?"))
}

// isPredicateAdjective excludes a word that can be the verb itself: "he married", "I tidy my room".
func isPredicateAdjective(w *syntax.Word) bool {
	canBePast := strings.HasSuffix(w.Form, "ed") && !w.Previous.In("degree", "negation") && !w.CanBeIn("emotion")
	if canBePast || w.Is("relaxed") || !w.EndsPhrase() && !w.Next.Is("of") || w.Next.In("possessive") || w.Next.Is("like") {
		return false
	}
	isOnlyAdjective := w.Can(tag.Adjective) && !w.Can(tag.Verb, tag.Adverb, tag.Noun, tag.Determiner, tag.Pronoun)
	isPassive := w.Can(tag.Participle) && w.CanBeIn("emotion")
	return isOnlyAdjective || isPassive || w.In("state", "opinion")
}

// findSubjectWithoutVerb excludes words that form one phrase with the complement: "that big", "my friend from Peru".
func findSubjectWithoutVerb(first, complement *syntax.Word) *subject {
	last := first.SkipBack(isMidAdverb)
	s := findSubject(first)
	if last.Is("that", "this") && last.StartsClause || s != nil && s.head.Has(tag.Name) && !s.first.Has(tag.Determiner) {
		s = &subject{first: findPhraseStart(last), head: last, tags: tag.Third | tag.Singular}
	}
	if s == nil || s.tags&tag.Number == 0 || s.first.Previous.Is("and", "than", "as") || s.first.Previous.Has(tag.Determiner) {
		return nil
	}
	isDefinite := !s.head.Has(tag.Noun) || s.first.In("possessive") || s.first.Is("the", "this")
	isOpinion := s.first.Previous.Is("think") && complement.EndsClause()
	isRemark := isDefinite && (isOpinion || s.first.SkipBack(isFiller).Next.StartsSentence()) && isEvaluation(s, first, complement)
	if isRemark || s.head.In("nominative") && !s.first.Previous.Is(",") {
		return s
	}
	return nil
}

func isEvaluation(s *subject, first, complement *syntax.Word) bool {
	switch {
	case s.head.Can(tag.Finite) && s.head.Previous.Has(tag.Noun, tag.Numeral) && s.head.Has(tag.Plural): // "this one looks good"
		return false
	case s.head.Is("it"):
		return !complement.Is("from")
	case complement.Is("a", "an"):
		return complement.SkipForward(syntax.IsDegree).In("opinion")
	case first.Is("very", "really", "so", "too", "not") && !s.head.Is("you"), first.Is("very", "really"):
		return complement.Has(tag.Adjective)
	case s.head.Is("you"):
		return complement.Is("right", "welcome") && complement.Next.Has(tag.Boundary)
	}
	if s.head.Has(tag.Noun) {
		return s.head.In("countable", "uncountable") && complement.In("opinion") && complement.EndsClause() &&
			!complement.Can(tag.Adverb, tag.Noun)
	}
	isPraise := complement.Is("great", "awesome", "cool", "nice", "amazing", "interesting", "true")
	return s.head.Is("that") && isPraise && complement.EndsClause()
}

// checkMissingHave corrects "I never seen it".
func checkMissingHave(verb *syntax.Word) *syntax.Fix {
	if !verb.Is("seen", "been", "done", "gone", "eaten", "taken") {
		return nil
	}
	s := findSubject(verb)
	if s == nil || !s.head.In("nominative") || s.first.Previous.Is("and") || verb.Next.Is("was") {
		return nil
	}
	return s.head.InsertAfter(s.selectForm("have", "has", "have"))
}

// checkNegation corrects "she no like" and "I not went".
func checkNegation(negation *syntax.Word) *syntax.Fix {
	verb := negation.Next
	isMainVerb := verb.Can(tag.Verb|tag.Finite) && !verb.In("be")
	canBeNominal := verb.Can(tag.Noun, tag.Adjective) && !verb.CanBeIn("usual_verb")
	if !negation.Is("no", "not") || !isMainVerb || canBeNominal {
		return nil
	}
	s := findSubject(negation)
	if s == nil || !s.isPerson() && !s.isPronoun() || isSubjunctive(verb, s) {
		return nil
	}
	auxiliary := s.selectForm("don't", "doesn't", "don't")
	if !verb.Can(tag.Present) {
		auxiliary = "didn't"
	}
	return syntax.ReplaceRange(negation, verb, auxiliary, verb.Inflect(tag.Verb|tag.Infinitive))
}

// checkDoubleConnector corrects "although it is old but I like it".
func checkDoubleConnector(connector *syntax.Word) *syntax.Fix {
	if !connector.Is("but") || !connector.Next.In("subject", "possessive") {
		return nil
	}
	verb := connector.SkipCommaBack().Next.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Finite) })
	if s := findSubject(verb); s == nil || !s.first.Previous.Is("although", "though") || !s.first.Previous.StartsSentence() {
		return nil
	}
	return connector.Delete()
}

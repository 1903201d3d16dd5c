package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkGenericArticle corrects "me gusta música", "perros son leales" and "mi comida favorita es pizza".
func checkGenericArticle(noun *syntax.Word) *syntax.Fix {
	isColour := noun.In("colour") && noun.Previous.Previous.Previous.Is("color") && noun.EndsClause()
	if isColour && isFavorite(noun) {
		return noun.InsertBefore("el")
	}
	canBeVerb := isLikelyVerb(noun) || noun.Can(tag.Infinitive) || canStartPredicate(noun)
	canBeAdjective := noun.Can(tag.Adjective) && !noun.In("usual_noun", "language")
	if !noun.Has(tag.Noun) || canBeVerb || canBeAdjective || noun.In("without_article", "adverb") || noun.Next.Is("como") {
		return nil
	}
	if !isLiked(noun) && !lacksOwnArticle(noun) && !isGenericSubject(noun) &&
		(!isFavorite(noun) || !noun.In("generic_subject")) || getGender(noun) == 0 {
		return nil
	}
	return noun.InsertBefore(chooseArticle(noun))
}

func isLiked(noun *syntax.Word) bool {
	verb := noun.SkipBack(func(w *syntax.Word) bool { return w.Is("mucho", "muchísimo") })
	if verb.In("attitude") {
		return verb.Has(tag.Finite) && !isClitic(verb.Previous) && noun.In("generic_subject") && !isInRelativeClause(verb)
	}
	isLiking := verb.In("dative_attitude") && verb.Previous.In("dative")
	isQuestionTag := noun.Is("verdad") // "te gusta verdad"
	return isLiking && !isQuestionTag && verb.Has(tag.Finite|tag.Third) && !verb.Has(tag.Conditional) && !isInRelativeClause(verb)
}

// lacksOwnArticle covers "me gustan el chocolate y pasta", where the first article cannot serve both nouns.
func lacksOwnArticle(noun *syntax.Word) bool {
	other := noun.Previous.Previous
	article := other.Previous
	if !isCoordinator(noun.Previous) || !other.Has(tag.Noun) || !article.In("definite") || !noun.EndsClause() {
		return false
	}
	return (isLiked(article) || isFavorite(article)) && !article.AgreesWith(getGender(noun)|getNumber(noun))
}

func isGenericSubject(noun *syntax.Word) bool {
	opener := noun.Previous
	opensClause := opener.Is("", ".", "porque", "cuando") || opener.Is("que") && opener.Previous.In("reporting_verb")
	verb := noun.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) || isMidAdverb(w) })
	isAgent := noun.Is("gente", "personas") && !noun.Next.Has(tag.Adjective) &&
		(verb.Has(tag.Finite) || verb.Is("que") && noun.StartsSentence())
	isDescribed := isCopula(verb) && verb.Has(tag.Finite|tag.Third|noun.Get(tag.Number)) && noun.In("generic_subject", "place")
	return opensClause && (isAgent || isDescribed)
}

func isFavorite(noun *syntax.Word) bool {
	// A school subject can be the name of a class: "mi clase favorita es matemáticas".
	return noun.Previous.IsFormOf("ser") && noun.Previous.Previous.In("preference") && !noun.In("school_subject")
}

func chooseArticle(noun *syntax.Word) string {
	if noun.In("stressed_a") {
		return "el"
	}
	return selectForm([]string{"el", "la", "los", "las"}, noun.Get(tag.Gender|tag.Number))
}

// checkDefiniteArticle corrects "todos días", "voy a cine" and "próxima semana".
func checkDefiniteArticle(noun *syntax.Word) *syntax.Fix {
	if !noun.Has(tag.Noun) || noun.In("without_article") {
		return nil
	}
	first := findPhraseStart(noun)
	switch {
	case first.IsFormOf("todo") && first.Next == noun && needsArticleAfterTodo(noun):
		return first.InsertAfter(chooseArticle(noun))
	case first == noun && isDefiniteInContext(noun), first.Next == noun && hasDefiniteModifier(noun):
		return first.InsertBefore(chooseArticle(noun))
	}
	return nil
}

func needsArticleAfterTodo(noun *syntax.Word) bool {
	before := noun.Previous.Previous
	switch {
	case noun.Has(tag.Singular): // "en todo momento" is correct.
		return noun.In("whole_with_article") && !before.Has(tag.Preposition)
	case noun.Can(tag.Adjective) || isLikelyVerb(noun) || noun.In("bare_after_todos"):
		return false
	}
	// "Todos" is a pronoun in "son todos amigos" and "a todos gracias".
	isPronoun := isCopula(before) || before.Is("a", "para") && !noun.In("person")
	return noun.Previous.Is("todos", "todas") && !isPronoun
}

// hasDefiniteModifier covers "próxima semana" and "es mejor madre del mundo".
func hasDefiniteModifier(noun *syntax.Word) bool {
	modifier := noun.Previous
	if modifier.Is("mejor") {
		return modifier.Previous.IsFormOf("ser") && noun.Next.Is("del")
	}
	if modifier.IsFormOf("mismo") {
		return modifier.Previous.Is("en", "a", "de", "con") || modifier.Previous.IsFormOf("tener")
	}
	isAdverbial := modifier.StartsSentence() && !noun.Next.Is("de", "del") && !noun.EndsSentence()
	return modifier.In("ordinal") && noun.In("time_noun") && (isAdverbial || modifier.Previous.Is("durante"))
}

// isDefiniteInContext takes a noun without modifiers in front of it.
func isDefiniteInContext(noun *syntax.Word) bool {
	before, next := noun.Previous, noun.Next
	switch {
	case noun.StartsClause:
		return noun.In("time_noun") && next.IsFormOf("pasado") && !next.Next.Is("mañana") || noun.Is("mayoría")
	case before.Is("durante"):
		return noun.In("time_noun") && noun.Has(tag.Singular) && !next.Is("y", "santa") || noun.Is("vacaciones")
	case before.Is("por"):
		return noun.Is("noche", "mundo") && before.Previous.Has(tag.Verb) && !before.Previous.In("price_verb")
	case before.IsFormOf("ser"):
		return (noun.In("classifier") || noun.Is("persona", "parte")) && noun.Has(tag.Singular) && next.Is("más")
	case noun.Is("escuela") && next.Is("primaria", "secundaria"):
		return before.Is("en", "desde", "a", "durante")
	case !noun.Has(tag.Singular) || next.Has(tag.Adjective, tag.Name, tag.Noun):
		return false
	case before.Is("a"):
		verb := before.Previous
		isDestination := noun.In("place") && !noun.Is("casa", "ciudad") || noun.Is("médico", "cama")
		return verb.IsFormOf("ir") && isDestination || (verb.In("motion") || verb.IsFormOf("asistir")) && noun.In("definite_noun")
	}
	return before.Is("en", "desde") && noun.In("definite_noun") && (noun.EndsPhrase() || next.Is("de") && next.Next.Has(tag.Name))
}

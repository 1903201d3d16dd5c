package spanish

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkGenericArticle corrects "me gusta música" and "mi comida favorita es pizza".
func checkGenericArticle(noun *syntax.Word) *syntax.Fix {
	canBeVerb := isLikelyVerb(noun) || noun.Can(tag.Infinitive)
	canBeAdjective := noun.Can(tag.Adjective) && !noun.In("usual_noun", "language")
	if !noun.Has(tag.Noun) || canBeVerb || canBeAdjective || noun.In("without_article", "adverb") || noun.Next.Is("como") {
		return nil
	}
	verb := noun.SkipBack(func(w *syntax.Word) bool { return w.Is("mucho", "muchísimo") })
	isLiking := verb.IsFormOf("gustar", "encantar", "fascinar", "interesar") && verb.Previous.In("dative")
	isLiked := isLiking && verb.Has(tag.Finite|tag.Third) && !verb.Has(tag.Conditional) && !isInRelativeClause(verb)
	following := noun.SkipForward(func(w *syntax.Word) bool { return w.Has(tag.Adjective) })
	isSubject := (noun.Previous.Is("", ".", "porque") || noun.Previous.Is("que") && noun.Previous.Previous.In("reporting_verb")) &&
		following.Is("es", "son") && noun.In("generic_subject")
	if !isLiked && !isSubject || getGender(noun) == 0 {
		return nil
	}
	return noun.InsertBefore(chooseArticle(noun))
}

func chooseArticle(noun *syntax.Word) string {
	if noun.In("stressed_a") {
		return "el"
	}
	return selectForm([]string{"el", "la", "los", "las"}, noun.Get(tag.Gender|tag.Number))
}

// checkTodoArticle corrects "todos días".
func checkTodoArticle(noun *syntax.Word) *syntax.Fix {
	quantifier := noun.Previous
	isPluralNoun := noun.Has(tag.Noun|tag.Plural) && !noun.Can(tag.Adjective) && !isLikelyVerb(noun)
	if !quantifier.Is("todos", "todas") || !isPluralNoun || noun.In("bare_after_todos") {
		return nil
	}
	// "Todos" is a pronoun in "son todos amigos" and "a todos gracias".
	if isCopula(quantifier.Previous) || quantifier.Previous.Is("a", "para") && !noun.In("person") {
		return nil
	}
	return quantifier.InsertAfter(chooseArticle(noun))
}

package english

import (
	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkNounForm corrects "I made a decide" and "the different between them", from the table noun_form.
func checkNounForm(w *syntax.Word) *syntax.Fix {
	if !w.In("noun_form") || !w.EndsPhrase() && !w.Next.Is("of") || w.Next.In("particle") {
		return nil
	}
	determiner := w.SkipBack(func(word *syntax.Word) bool { return word.Has(tag.Adjective) && !word.In("demonym", "group_adjective") })
	isNoun := determiner.In("article", "possessive") && !determiner.Is("her") || w.Previous.Is("daily", "real")
	if w.Can(tag.Adjective) {
		// The adjective's own noun can follow or be omitted: "my healthy and happy dog", "the difficult and the easy".
		isOwned := determiner.In("possessive") && !w.Next.Is("and", "or", "but", ",") && !w.Next.Has(tag.Adverb)
		isNoun = isNoun && (isOwned || w.Next.Is("of", "between") && determiner == w.Previous)
	}
	if !isNoun {
		return nil
	}
	return w.Replace(w.Lookup("noun_form"))
}

// checkVerbForm corrects "I will success" and "we need to communication", from the table verb_form.
func checkVerbForm(w *syntax.Word) *syntax.Fix {
	if !w.In("verb_form") || w.Next.Has(tag.Finite) {
		return nil
	}
	governor := findAuxiliary(w)
	followsAuxiliary := (governor.Has(tag.Modal) || governor.In("do") && (governor.In("negative") || startsQuestion(governor))) &&
		hasSubject(governor)
	followsTo := governor.Is("to") && governor.Previous.Has(tag.Verb) && governor.Previous.In("takes_to", "have", "liking")
	if !followsAuxiliary && !followsTo && (!governor.In("nominative") || !governor.StartsClause) {
		return nil
	}
	return w.Replace(w.Lookup("verb_form"))
}

// checkAdjectiveForm corrects "it is very danger" and "a slowly train", from the tables adjective_form and adverb_stem.
func checkAdjectiveForm(w *syntax.Word) *syntax.Fix {
	if !w.In("adjective_form", "adverb_stem") {
		return nil
	}
	governor := w.SkipBack(func(word *syntax.Word) bool { return word.In("degree", "mid_adverb") || word.Is("more", "most") })
	isGraded := w.Previous.In("degree") && !w.Previous.Is("really")
	if w.In("adverb_stem") {
		isPredicate := (governor.In("be") && isGraded || governor.In("linking_verb") && !governor.IsFormOf("look", "feel", "taste")) &&
			w.EndsClause()
		isAttribute := governor.In("article", "possessive") && !governor.Is("her") && w.Next.CanBeIn("countable", "uncountable") &&
			!w.Next.Can(tag.Adjective, tag.Participle, tag.Gerund)
		if !isPredicate && !isAttribute {
			return nil
		}
		return w.Replace(w.Lookup("adverb_stem"))
	}
	if isGraded && governor.Is("a", "an") && !w.Next.Has(tag.Adjective) || isNounForPredicateAdjective(governor, w, isGraded) {
		return w.Replace(w.Lookup("adjective_form"))
	}
	return nil
}

// isNounForPredicateAdjective covers "it is so beauty", "I am luck" and "it is more convenience".
func isNounForPredicateAdjective(copula, noun *syntax.Word, isGraded bool) bool {
	if !copula.In("be", "linking_verb") || !noun.EndsPhrase() || noun.Next.Has(tag.Finite) || noun.Next.Is("enough") {
		return false
	}
	s := findSubject(copula)
	if isGraded || s == nil || !copula.In("be") {
		return isGraded
	}
	isAbstract := !noun.CanBeIn("countable", "usual_verb", "feeling_verb", "preposition_to_thing")
	return isAbstract && (s.head.In("nominative") || noun.Previous.Is("more")) || s.head.Is("it") && noun.In("rare_predicate")
}

// checkAdverbForm corrects "you can learn it easy", "I usual walk" and "it is absolute amazing", from the table adverb_form.
func checkAdverbForm(w *syntax.Word) *syntax.Fix {
	if !w.In("adverb_form") {
		return nil
	}
	previous, next := w.Previous, w.Next
	precedesVerb := (previous.In("nominative") && previous.StartsClause || previous.Has(tag.Modal) && hasSubject(previous)) &&
		next.Can(tag.Finite) && next.CanBeIn("usual_verb", "do") && !w.In("opinion")
	precedesAdjective := w.In("intensifier") && findGovernor(w).In("be") && next.CanBeIn("usual_adjective", "state") && next.EndsPhrase()
	if !precedesVerb && !precedesAdjective && !describesManner(w) {
		return nil
	}
	return w.Replace(w.Lookup("adverb_form"))
}

func describesManner(adjective *syntax.Word) bool {
	last := adjective.SkipBack(func(w *syntax.Word) bool { return w.In("degree") || w.Is("more") })
	verb := last.Next.SkipBack(func(w *syntax.Word) bool { return w.In("language", "sport") || w.Is("it", "them") })
	isComplete := adjective.EndsSentence() || adjective.Next.In("connector", "nominative") && !adjective.Next.Next.Can(tag.Adjective)
	return verb.Has(tag.Verb) && verb.In("manner_verb") && isPredicateVerb(verb) && isComplete && !adjective.In("intensifier")
}

package spanish

import (
	"regexp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
)

// checkSubjunctive corrects "quiero que vienes" and "para que puedo".
func checkSubjunctive(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Present, tag.Imperfect) || verb.Can(tag.PresentSubjunctive) {
		return nil
	}
	opener := findClauseOpener(verb).Next.SkipBack(isTimeAdverbial)
	trigger := opener.Previous
	isRequired := opener.Is("ojalá", "ojala") || opener.Is("que") && requiresSubjunctive(trigger)
	if !isRequired {
		return nil
	}
	switch {
	case verb.Is("hay"):
		return verb.Replace("haya")
	case verb.Has(tag.Imperfect) || trigger.Has(tag.Imperfect, tag.Conditional):
		return verb.Replace(inflectPastSubjunctive(verb))
	}
	return verb.Replace(verb.Inflect(tag.PresentSubjunctive))
}

// isTimeAdverbial covers the words of "algún día" and "pronto".
func isTimeAdverbial(w *syntax.Word) bool {
	return w.Is("pronto", "hoy", "mañana", "día") || w.Is("un", "algún") && w.Next.Is("día")
}

// requiresSubjunctive takes the word in front of "que".
func requiresSubjunctive(trigger *syntax.Word) bool {
	before := trigger.SkipBack(syntax.IsDegree)
	switch {
	case trigger.Is("para"):
		// "Para que" can be "para qué" without its accent.
		return !trigger.StartsClause && !before.CanBeIn("reporting_verb") && !before.Is("se")
	case trigger.Is("de"):
		return before.Is("antes", "miedo")
	case trigger.Is("a"):
		return before.IsFormOf("esperar")
	case trigger.Is("ojalá", "ojala", "sin"):
		return true
	case trigger.In("judgement"):
		return before.IsFormOf("ser") && findGroupStart(before).StartsClause && !trigger.Previous.Is("tan", "más")
	case !trigger.Has(tag.Finite), trigger.Is("espera") && trigger.StartsClause: // "espera que llamo a Ana"
		return false
	case trigger.Is("creo", "pienso"):
		return before.Is("no")
	case trigger.IsFormOf("gustar", "encantar", "molestar"):
		return before.In("dative") && !isInRelativeClause(trigger)
	}
	return trigger.In("wish") && !before.In("object_pronoun", "relative") && !isComparisonWord(trigger.Next)
}

// inflectPastSubjunctive chooses "tuviera" over the rarer "tuviese".
func inflectPastSubjunctive(verb *syntax.Word) string {
	return rareSubjunctiveEnding.ReplaceAllString(verb.Inflect(tag.PastSubjunctive), "ra$1")
}

var rareSubjunctiveEnding = regexp.MustCompile(`se(s|mos|is|n)?$`)

// findMainVerb returns the next finite verb of the sentence, after at most one comma and no conjunction.
func findMainVerb(subordinateVerb *syntax.Word) *syntax.Word {
	isSkipped := func(w *syntax.Word) bool { return !w.Has(tag.Finite, tag.Conjunction) }
	next := subordinateVerb.SkipForward(isSkipped)
	if next.Is(",") {
		return next.SkipForward(isSkipped)
	}
	return next
}

// checkFutureCuando corrects "cuando tengo dinero, viajaré".
func checkFutureCuando(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Present) || verb.Can(tag.PresentSubjunctive) {
		return nil
	}
	if opener := findClauseOpener(verb); !opener.Is("cuando") || !opener.StartsClause || !findMainVerb(verb).Has(tag.Future) {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.PresentSubjunctive))
}

// checkImaginaryCondition corrects "si tendría dinero, viajaría" and "si tuviera dinero, viajo".
func checkImaginaryCondition(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Conditional, tag.Imperfect, tag.PastSubjunctive) {
		return nil
	}
	if opener := findClauseOpener(verb); !opener.Is("si") || !opener.StartsClause || opener.Previous.Is("que", "incluso") {
		return nil
	}
	mainVerb := findMainVerb(verb)
	switch {
	case verb.Has(tag.Imperfect) && verb.IsFormOf("querer"): // "si querías venir, deberías haberlo dicho"
	case !verb.Has(tag.PastSubjunctive) && mainVerb.Has(tag.Conditional):
		return verb.Replace(inflectPastSubjunctive(verb))
	case mainVerb.In("reporting_verb", "stative", "wish"): // "si pudiera, creo que iría"
	case verb.Has(tag.PastSubjunctive) && mainVerb.Has(tag.Present|tag.First, tag.Future|tag.First):
		return mainVerb.Replace(mainVerb.Inflect(tag.Conditional))
	}
	return nil
}

package spanish

import (
	"strings"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// checkSubjectAgreement corrects "yo tiene" and "mis padres vive".
func checkSubjectAgreement(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite) || verb.In("impersonal", "like_gustar") {
		return nil
	}
	s := findSubject(verb)
	if antecedent := findAntecedent(verb); antecedent != nil && verb.Has(tag.Third) && !verb.AgreesWith(antecedent.tags) && !findComplement(verb).In("judgement") {
		return verb.Replace(verb.Inflect(antecedent.tags & tag.Number))
	}
	if s == nil {
		return checkPluralPredicate(verb)
	}
	if s.first.Previous.Is("que") && s.first.Previous.Previous.Is("yo") || !isLikelyVerb(verb) || canAgree(verb, s) || !s.isPronoun() && !isCertainSubject(s, verb) {
		return nil
	}
	target := s.tags & (tag.Person | tag.Number)
	if target.Has(tag.Third) {
		target &^= tag.Second
	}
	return verb.Replace(verb.Inflect(target))
}

// checkPluralPredicate corrects "es muy aburridas" and "amigos que es simpáticos".
func checkPluralPredicate(verb *syntax.Word) *syntax.Fix {
	complement := findComplement(verb)
	if !isCopula(verb) || !verb.Has(tag.Third|tag.Singular) || !isInflectedAdjective(complement) || complement.Get(tag.Number) != tag.Plural || !findGroupStart(verb).StartsClause {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Third | tag.Plural))
}

// canAgree allows for a missing accent ("ella hablo"), a command ("tú come") and "los estudiantes somos".
func canAgree(verb *syntax.Word, s *subject) bool {
	if verb.AgreesWith(s.tags) || s.head.Is("tú") && verb.Can(tag.Imperative) && !verb.In("stative") && !verb.Next.In("language") {
		return true
	}
	if !s.isPronoun() && s.tags.Has(tag.Third|tag.Plural) && verb.Has(tag.Plural) {
		return true
	}
	for _, form := range lemma.RestoreAccents(language.Spanish, verb.Form) {
		for _, analysis := range lemma.Analyze(language.Spanish, form) {
			if tags := tag.FromAnalysis(analysis); tags.Has(tag.Finite) && tags.AgreesWith(s.tags) && !verb.Next.In("language") && !verb.In("stative") {
				return true
			}
		}
	}
	return false
}

// isCertainSubject excludes a fronted object ("las manzanas las compro") and "el problema son los precios".
func isCertainSubject(s *subject, verb *syntax.Word) bool {
	if verb.Previous.In("object_pronoun") && (verb.Previous.AgreesWith(s.tags) || !s.isPerson()) || s.first.In("cardinal") || s.first.IsFormOf("cuánto") {
		return false
	}
	complement := verb.SkipForward(func(w *syntax.Word) bool { return w.In("degree", "mid_adverb") })
	describesSubject := isCopula(verb) && (complement.Has(tag.Adjective, tag.Gerund) && !isPrenominal(complement) || complement.Is("en"))
	if verb.Next.Is("que") || complement.Next.Has(tag.Infinitive) || complement.Is("mejor") {
		return s.isPerson() && !verb.Is("parece", "es")
	}
	if verb.IsFormOf("ser") && !describesSubject && (s.tags.Has(tag.Singular) || !s.isPerson() && complement.Has(tag.Determiner, tag.Pronoun)) {
		return false
	}
	if s.isPerson() {
		return verb.Has(tag.Third) || s.first.In("possessive") && s.first.StartsClause
	}
	return verb.Has(tag.Third) && (isCopula(verb) || s.tags.Has(tag.Plural) && s.first.In("possessive", "article") && !isClitic(verb.Previous)) ||
		verb.Is("fui", "estuve") && describesSubject
}

// checkUnconjugatedVerb corrects "yo hablar español" and "usa gafas y tener un perro".
func checkUnconjugatedVerb(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Infinitive) || verb.Has(tag.Enclitic) {
		return nil
	}
	s := findSubject(verb)
	if s == nil {
		return conjugateLikePreviousVerb(verb)
	}
	if !s.isPerson() || s.first.Previous.Is("¿", "¡") || !s.first.Previous.Has(tag.Boundary, tag.Conjunction, tag.Adverb) && !s.head.Is("yo") {
		return nil
	}
	if isCoordinator(s.first.Previous) || s.first.Previous.Is("que") && !s.first.Previous.Previous.In("wish", "reporting_verb") || s.first.Previous.Has(tag.Verb) {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Present | s.tags&(tag.Person|tag.Number)))
}

// conjugateLikePreviousVerb handles an infinitive that continues a clause with no other infinitive to join.
func conjugateLikePreviousVerb(verb *syntax.Word) *syntax.Fix {
	conjunction := verb.SkipBack(func(w *syntax.Word) bool { return w.Is("siempre", "luego", "después", "finalmente", "también") })
	model := conjunction.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb) && !w.Can(tag.Infinitive) })
	if !conjunction.Is("y", "cuando", "mientras") || !model.Has(tag.Finite) || !hasSubjectPosition(model) || isInRelativeClause(model) {
		return nil
	}
	// The infinitive can be an object of the first verb, or the subject of a later one.
	takesInfinitive := model.In("modal", "like_gustar", "wish", "reporting_verb", "impersonal") || model.IsFormOf("ser", "odiar", "amar", "significar", "incluir", "requerir")
	if takesInfinitive || verb.Can(tag.Noun) || verb.SkipForward(func(w *syntax.Word) bool { return !w.Has(tag.Finite) }).Has(tag.Finite) ||
		model.FindBefore(12, func(w *syntax.Word) bool { return w.Has(tag.Infinitive) }) != nil {
		return nil
	}
	return verb.Replace(model.InflectLemma(verb.Form))
}

// checkPastTime corrects "ayer voy al cine" and "voy al cine ayer".
func checkPastTime(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Present) || verb.Can(tag.Past) || verb.In("impersonal", "reporting_verb") || verb.IsFormOf("haber", "ser", "parecer") {
		return nil
	}
	start := findGroupStart(verb)
	s := findSubject(verb)
	if s != nil {
		start = s.first
	}
	// "Ayer hablo conmigo" can be "habló" without its accent.
	if strings.HasSuffix(verb.Form, "o") && verb.Inflect(tag.Past|tag.Third) == strings.TrimSuffix(verb.Form, "o")+"ó" && !start.Is("yo") {
		return nil
	}
	marker := start.Previous
	if marker.Is(",") {
		marker = marker.Previous
	}
	opensWithTime := marker.Is("ayer", "anoche") && marker.StartsClause && !marker.Previous.Is("que") ||
		marker.Is("pasado", "pasada") && marker.Previous.In("time_noun") && marker.Previous.Previous.StartsClause && !marker.Previous.Previous.Previous.Is("que")
	end := verb.SkipForward(func(w *syntax.Word) bool {
		return w.Has(tag.Noun, tag.Determiner, tag.Name) || w.Is("a", "al", "en", "con")
	})
	if opensWithTime || start.StartsClause && end.Is("ayer", "anoche") && end.Next.Has(tag.Boundary) {
		return verb.Replace(verb.Inflect(tag.Past))
	}
	return nil
}

// checkChildhoodImperfect corrects "cuando fui niño" and "cuando era niña quiero ser doctora".
func checkChildhoodImperfect(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Present, tag.Past) {
		return nil
	}
	start := findGroupStart(verb)
	if s := findSubject(verb); s != nil {
		start = s.first
	}
	age := start.Previous
	if age.Is(",") {
		age = age.Previous
	}
	opener := age.Previous.SkipBack(func(w *syntax.Word) bool { return w.In("subject") })
	isFrame := verb.Has(tag.Past) && verb.IsFormOf("ser") && start.Previous.Is("cuando") && verb.Next.In("young")
	if isFrame {
		return verb.Replace(verb.Lookup("imperfect_of_ser"))
	}
	followsFrame := age.In("young") && age.Previous.Has(tag.Imperfect) && opener.Is("cuando") && opener.Previous.Has(tag.Boundary)
	if followsFrame && !verb.Can(tag.Past) && !verb.In("reporting_verb", "impersonal") {
		return verb.Replace(verb.Inflect(tag.Imperfect))
	}
	return nil
}

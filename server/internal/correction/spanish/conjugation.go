package spanish

import (
	"cmp"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/correction/tag"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// checkSubjectAgreement corrects "yo tiene", "mis padres vive" and "amigos que vive".
func checkSubjectAgreement(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Finite) || verb.In("impersonal", "like_gustar") {
		return nil
	}
	if precedesPluralNoun(verb) {
		return verb.Replace(verb.Inflect(tag.Third | tag.Plural))
	}
	s := findAntecedent(verb)
	if s != nil && verb.Has(tag.Third) && !verb.AgreesWith(s.tags) && !findComplement(verb).In("judgement") {
		return verb.Replace(verb.Inflect(tag.Third | s.tags&tag.Number))
	}
	if s = findSubject(verb); s == nil {
		return cmp.Or(checkPluralPredicate(verb), checkCoordinatedPerson(verb))
	}
	isIfIWereYou := s.first.Previous.Is("que") && s.first.Previous.Previous.Is("yo") // "yo que tú iría"
	if isIfIWereYou || canEndSentence(s, verb) || !isLikelyVerb(verb) || canAgree(verb, s) ||
		!s.isPronoun() && !isCertainSubject(s, verb) {
		return nil
	}
	target := s.tags & (tag.Person | tag.Number)
	if target.Has(tag.Third) {
		target &^= tag.Second
	}
	return verb.Replace(verb.Inflect(target))
}

// precedesPluralNoun covers "mi comida favorita es los tacos", where "ser" agrees with its predicate.
func precedesPluralNoun(verb *syntax.Word) bool {
	first := verb.Next
	isSingularCopula := verb.IsFormOf("ser") && verb.Has(tag.Third|tag.Singular)
	if !isSingularCopula || !first.In("article", "possessive") || first.Has(tag.Singular) || canStartSubject(first) {
		return false
	}
	head, _ := findPhraseEnd(first)
	isPlural := head != nil && head.Has(tag.Noun) && getNumber(head) == tag.Plural && !head.In("time_noun", "school_subject")
	followsSubject := verb.Previous.Has(tag.Noun, tag.Adjective, tag.Infinitive) || verb.Previous.In("demonstrative")
	return isPlural && !first.Next.Has(tag.Numeral) && (followsSubject || verb.StartsSentence())
}

// checkPluralPredicate corrects "es muy aburridas" and "amigos que es simpáticos".
func checkPluralPredicate(verb *syntax.Word) *syntax.Fix {
	complement := findComplement(verb)
	isPlural := isInflectedAdjective(complement) && complement.Get(tag.Number) == tag.Plural
	if !isCopula(verb) || !verb.Has(tag.Third|tag.Singular) || !isPlural || !findGroupStart(verb).StartsClause {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Third | tag.Plural))
}

// checkCoordinatedPerson corrects "toco el piano y canta", where a third person has no subject to refer to.
func checkCoordinatedPerson(verb *syntax.Word) *syntax.Fix {
	conjunction := verb.SkipBack(isMidAdverb)
	needsPerson := verb.In("pastime") || verb.IsFormOf("tener") && verb.SkipForward(isModifier).In("body_part")
	if !conjunction.Is("y", "pero", "cuando") || !needsPerson || !verb.Has(tag.Present|tag.Third|tag.Singular) {
		return nil
	}
	earlier := conjunction.SkipBack(func(w *syntax.Word) bool {
		return !w.Has(tag.Finite, tag.Name, tag.Pronoun, tag.Enclitic) &&
			!w.In("person", "pet", "collective", "indefinite", "possessive")
	})
	isOwnAction := (earlier.In("pastime") || isCopula(earlier)) && earlier.Has(tag.Present|tag.First|tag.Singular) &&
		!isClitic(earlier.Previous)
	if !isOwnAction || verb.Next.In("subject", "possessive", "first_name") {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.First))
}

func canAgree(verb *syntax.Word, s *subject) bool {
	switch {
	case verb.AgreesWith(s.tags):
		return true
	case !s.isPronoun() && s.tags.Has(tag.Third|tag.Plural) && verb.Has(tag.Plural): // "los estudiantes somos"
		return true
	case verb.In("stative") || verb.Next.In("language"): // A state is rarely a command or a past event.
		return false
	case s.head.Is("tú") && verb.Can(tag.Imperative): // "tú come y calla"
		return true
	}
	// "Ella hablo" can be "habló" without its accent.
	for _, form := range lemma.RestoreAccents(language.Spanish, verb.Form) {
		for _, analysis := range lemma.Analyze(language.Spanish, form) {
			if tags := tag.FromAnalysis(analysis); tags.Has(tag.Finite) && tags.AgreesWith(s.tags) {
				return true
			}
		}
	}
	return false
}

// isCertainSubject reports whether a noun phrase in front of the verb can be nothing but its subject.
func isCertainSubject(s *subject, verb *syntax.Word) bool {
	clitic, complement := verb.Previous, findComplement(verb)
	isPredicate := complement.Has(tag.Adjective, tag.Gerund) && !isPrenominal(complement) || complement.Is("en")
	isEquation := verb.IsFormOf("ser") && !isPredicate
	switch {
	case clitic.In("object_pronoun") && (clitic.AgreesWith(s.tags) || !s.isPerson()): // "las manzanas las compro"
		return false
	case s.first == s.last && s.head.In("first_name") && verb.Has(tag.Second): // "Pedro vas a venir"
		return false
	case s.first.In("cardinal") || s.first.Has(tag.Numeral) || s.first.IsFormOf("cuánto"): // "dos euros es poco"
		return false
	case verb.Next.Is("que") || complement.Next.Has(tag.Infinitive) || complement.Is("mejor"): // "esas cosas es mejor…"
		return s.isPerson() && !verb.Is("parece", "es") && (verb.Has(tag.Third) || s.head == s.last)
	case isEquation && s.tags.Has(tag.Plural) && (s.last.In("preference") || complement.Get(tag.Number) == tag.Plural):
		return true
	case isEquation && (s.tags.Has(tag.Singular) || !s.isPerson() && complement.Has(tag.Determiner, tag.Pronoun)):
		// The verb agrees with the predicate in "el problema son los precios".
		return false
	case s.isPerson():
		return verb.Has(tag.Third) || s.first.In("possessive") && s.first.StartsClause && !isClitic(clitic) && s.head == s.last
	case s.first.StartsSentence() && s.head.In("place", "pet") && verb.IsFormOf("tener") && !isClitic(clitic):
		return true
	case isCopula(verb):
		return verb.Has(tag.Third) || verb.Is("fui", "estuve") && isPredicate
	}
	return verb.Has(tag.Third) && s.tags.Has(tag.Plural) && s.first.In("phrase_opener", "plural_pronoun") &&
		!clitic.In("dative", "object_pronoun")
}

// requiresFiniteVerb excludes "¿yo trabajar?" and "quiere leer y yo dormir".
func requiresFiniteVerb(s *subject) bool {
	switch before := s.first.Previous; {
	case before.Is("¿", "¡") || isCoordinator(before) || before.Has(tag.Verb):
		return false
	case before.Is("que"):
		return before.Previous.In("wish", "reporting_verb")
	default:
		return before.Has(tag.Boundary, tag.Conjunction, tag.Adverb) || before.In("time_noun") || s.head.Is("yo")
	}
}

// checkUnconjugatedVerb corrects "yo hablar español" and "usa gafas y tener un perro".
func checkUnconjugatedVerb(verb *syntax.Word) *syntax.Fix {
	if !verb.Has(tag.Infinitive) || verb.Has(tag.Enclitic) {
		return nil
	}
	s := findSubject(verb)
	if verb.In("like_gustar") && verb.Previous.In("dative") && findGroupStart(verb).StartsClause {
		return verb.Replace(verb.Inflect(tag.Present | tag.Third | tag.Singular))
	}
	if s == nil {
		return conjugateLikePreviousVerb(verb)
	}
	if !s.isPerson() || !requiresFiniteVerb(s) {
		return nil
	}
	return verb.Replace(verb.Inflect(tag.Present | s.tags&(tag.Person|tag.Number)))
}

// conjugateLikePreviousVerb handles an infinitive that continues a clause with no other infinitive to join.
func conjugateLikePreviousVerb(verb *syntax.Word) *syntax.Fix {
	conjunction := verb.SkipBack(func(w *syntax.Word) bool { return w.In("sequence_adverb") })
	model := conjunction.SkipBack(func(w *syntax.Word) bool { return !w.Has(tag.Verb) && !w.Can(tag.Infinitive) })
	isProgressive := model.Has(tag.Gerund) && isCopula(model.Previous)
	if !conjunction.In("same_subject_conjunction") || !model.Has(tag.Finite) && !isProgressive {
		return nil
	}
	// The infinitive can be an object of the first verb, or the subject of a later one.
	canBeObject := model.In("takes_infinitive") || verb.Can(tag.Noun)
	canBeSubject := verb.SkipForward(func(w *syntax.Word) bool { return !w.Has(tag.Finite) }).Has(tag.Finite)
	earlierInfinitive := model.FindBefore(12, func(w *syntax.Word) bool { return w.Has(tag.Infinitive) })
	if canBeObject || canBeSubject || earlierInfinitive != nil {
		return nil
	}
	return verb.Replace(model.InflectLemma(verb.Form))
}

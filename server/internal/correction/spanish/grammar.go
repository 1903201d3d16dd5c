// Package spanish checks the Spanish of learners.
package spanish

import (
	_ "embed"

	"dilo.app/server/internal/correction/syntax"
	"dilo.app/server/internal/language"
)

var (
	//go:embed rules.yaml
	rules []byte
	//go:embed words.yaml
	words []byte
)

var checks = map[string]syntax.Check{
	"gustar-needs-pronoun":   checkGustarPronoun,
	"gustar-needs-a":         checkGustarPreposition,
	"gustar-agreement":       checkGustarAgreement,
	"generic-article":        checkGenericArticle,
	"conjugate-the-verb":     checkUnconjugatedVerb,
	"subject-agreement":      checkSubjectAgreement,
	"past-time-needs-past":   checkPastTime,
	"childhood-imperfect":    checkChildhoodImperfect,
	"perfect-participle":     checkPerfectParticiple,
	"progressive":            checkProgressive,
	"second-verb-infinitive": checkInfinitive,
	"verb-needs-link":        checkInfinitiveLink,
	"subjunctive":            checkSubjunctive,
	"future-subjunctive":     checkFutureCuando,
	"imaginary-condition":    checkImaginaryCondition,
	"missing-que":            checkMissingQue,
	"state-with-estar":       checkStateWithSer,
	"location-with-estar":    checkLocationWithSer,
	"identity-with-ser":      checkIdentityWithEstar,
	"reflexive-verb":         checkMissingReflexive,
	"reflexive-agreement":    checkReflexiveAgreement,
	"noun-gender":            checkModifierGender,
	"noun-number":            checkModifierNumber,
	"short-form":             checkShortForm,
	"adjective-after-noun":   checkAdjectivePosition,
	"adjective-agreement":    checkAdjectiveAgreement,
	"predicate-agreement":    checkPredicateAgreement,
	"muy-or-mucho":           checkMuyOrMucho,
	"bien-or-bueno":          checkBien,
	"verb-without-link":      checkExtraLink,
	"pronoun-position":       checkPronounPosition,
	"needs-article":          checkDefiniteArticle,
	"personal-a":             checkPersonalA,
	"negative-needs-no":      checkDoubleNegative,
	"conjunction-sound":      checkConjunctionSound,
	"verb-preposition":       checkPrepositionAfter,
	"object-pronoun":         checkStressedObject,
	"feminine-predicate":     checkPredicateNounGender,
	"ir-a":                   checkDestination,
	"partitive-gender":       checkPartitiveGender,
	"mucho-after-verb":       checkMuchoPosition,
	"location-with-en":       checkLocation,
	"por-not-para":           checkDuration,
}

// NewGrammar loads the embedded word tables.
func NewGrammar() (*syntax.Grammar, error) {
	lexicon, err := syntax.NewLexicon(words)
	if err != nil {
		return nil, err
	}
	return &syntax.Grammar{Lang: language.Spanish, Lexicon: lexicon, Rules: rules, Checks: checks, TagWord: tagWord}, nil
}

// Package english checks the English of learners.
package english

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
	"missing-it":                 checkMissingIt,
	"missing-be":                 checkMissingBe,
	"missing-object":             checkMissingObject,
	"be-before-main-verb":        checkExtraBe,
	"continuous-needs-ing":       checkContinuous,
	"passive-needs-participle":   checkPassive,
	"perfect-needs-participle":   checkPerfect,
	"base-form":                  checkBaseForm,
	"verb-needs-to":              checkMissingTo,
	"verb-needs-ing":             checkGerundComplement,
	"preposition-needs-ing":      checkGerundAfterPreposition,
	"want-someone-to":            checkWantThat,
	"past-time-needs-past":       checkPastTime,
	"duration-needs-perfect":     checkSince,
	"no-will-after-if":           checkConditionModal,
	"negation-needs-do":          checkNegation,
	"question-word-order":        checkQuestionOrder,
	"indirect-question":          checkIndirectQuestion,
	"singular-subject":           checkSingularSubject,
	"subject-agreement":          checkOtherSubject,
	"there-is-or-are":            checkExistential,
	"plural-noun":                checkMissingPlural,
	"generic-plural":             checkGenericPlural,
	"determiner-number":          checkDeterminerNumber,
	"much-or-many":               checkMuchOrMany,
	"singular-needs-article":     checkIndefiniteArticle,
	"no-indefinite-article":      checkExtraArticle,
	"a-or-an":                    checkArticleSound,
	"adjective-before-noun":      checkAdjectivePosition,
	"adverb-after-object":        checkAdverbPosition,
	"comparative-before-than":    checkMissingComparative,
	"be-before-past":             checkBeBeforePast,
	"subject-needs-ing":          checkVerbAsSubject,
	"verb-preposition":           checkPrepositionAfter,
	"fixed-preposition":          checkPrepositionBefore,
	"needs-the":                  checkDefiniteArticle,
	"missing-have":               checkMissingHave,
	"split-word":                 checkSplitWord,
	"same-verb-form":             checkCoordinatedForm,
	"feeling-with-ed":            checkEmotionAdjective,
	"verb-without-preposition":   checkExtraPreposition,
	"no-preposition-before-next": checkPrepositionBeforeTime,
	"go-to":                      checkDestination,
	"same-tense":                 checkTenseSequence,
	"experience-needs-perfect":   checkExperience,
	"singular-after-a":           checkPluralAfterArticle,
	"be-not-do":                  checkDoForBe,
	"double-connector":           checkDoubleConnector,
	"missing-preposition":        checkLocation,
	"possessive-or-contraction":  checkItsAsSubject,
	"no-the":                     checkExtraDefiniteArticle,
	"double-negative":            checkDoubleNegative,
	"comparison-word":            checkThan,
	"short-comparative":          checkShortComparative,
	"noun-preposition":           checkPrepositionAfterNoun,
	"fixed-verb":                 newCollocationCheck(),
	"do-not-make":                newCollocationCheck("do"),
	"make-not-do":                newCollocationCheck("make"),
	"spelling":                   checkSpelling,
	"missing-of":                 checkMissingOf,
	"repeated-subject":           checkRepeatedSubject,
	"be-with-modal":              checkBeBeforeBaseForm,
	"frequency-position":         checkFrequencyPosition,
	"verb-needs-preposition":     checkPrepositionalVerb,
	"missing-possessive":         checkMissingPossessive,
	"possessive-s":               checkOwnerNoun,
	"possessive-determiner":      checkPossessiveDeterminer,
	"manner-adverb":              checkAdverbForm,
	"adjective-form":             checkAdjectiveForm,
	"verb-form":                  checkVerbForm,
	"noun-form":                  checkNounForm,
}

// NewGrammar loads the embedded word tables.
func NewGrammar() (*syntax.Grammar, error) {
	lexicon, err := syntax.NewLexicon(words)
	if err != nil {
		return nil, err
	}
	return &syntax.Grammar{
		Lang: language.English, Lexicon: lexicon, Rules: rules, Checks: checks, SplitWord: splitContraction, TagWord: tagWord,
	}, nil
}

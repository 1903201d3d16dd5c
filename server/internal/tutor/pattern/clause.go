package pattern

import (
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// maxNegationLength is the number of tokens that a negated verb puts in its scope.
const maxNegationLength = 10

// clauseGrammar holds the function words that delimit clauses and negations. "_" joins a two-word entry.
type clauseGrammar struct {
	conjunctions    wordSet
	leadingFillers  wordSet
	trailingFillers wordSet
	// subjects start a clause in unpunctuated speech, unless they follow an auxiliary.
	subjects    wordSet
	auxiliaries wordSet
	// verbNegators negate the rest of their clause, and nounNegators one noun phrase.
	verbNegators wordSet
	nounNegators wordSet
	// scopeLimits end a negation, and scopeExtenders continue it with another noun phrase.
	scopeLimits    wordSet
	scopeExtenders wordSet
	clitics        wordSet
}

var clauseGrammars = map[language.Code]clauseGrammar{
	language.English: {
		conjunctions: newWordSet("and but because although"),
		leadingFillers: newWordSet(`okay well oh ah um uh er hmm so yes yeah yep sure hi hello hey please sorry thanks luna actually
			also then now anyway great perfect cool wow alright thank_you excuse_me good_morning good_afternoon good_evening all_right`),
		trailingFillers: newWordSet("please thanks luna then too though anyway sir madam thank_you i_think i_guess"),
		subjects:        newWordSet("i we"),
		auxiliaries:     newWordSet("am are was were do did can could may shall should will would must have"),
		verbNegators:    newWordSet("not never hate hates dislike dislikes"),
		nounNegators:    newWordSet("no non without neither nor except cancel forget instead_of rather_than allergic_to"),
		scopeLimits:     newWordSet("just only with so please until"),
		scopeExtenders:  newWordSet("or"),
	},
	language.Spanish: {
		conjunctions: newWordSet("y pero porque aunque sino"),
		leadingFillers: newWordSet(`vale bueno pues ah oh eh ay si claro hola oye oiga mira mire perdon perdona perdone disculpa disculpe
			gracias luna entonces tambien ahora perfecto genial ok okay por_favor lo_siento buenos_dias buenas_tardes buenas_noches
			muchas_gracias de_acuerdo por_cierto una_pregunta`),
		trailingFillers: newWordSet("gracias luna entonces tambien senora senorita por_favor muchas_gracias"),
		verbNegators:    newWordSet("nunca tampoco jamas odio odia detesto detesta"),
		nounNegators:    newWordSet("no sin ni excepto salvo cancele cancela cancelar quite quita olvide vez_de lugar_de nada_de alergico_a alergica_a alergia_a"),
		scopeLimits:     newWordSet("solo solamente mejor con gracias hasta"),
		scopeExtenders:  newWordSet("o"),
		clitics:         newWordSet("me te se le les lo la los las nos"),
	},
}

// measureEntry returns the token count of the entry of s that starts at index, or 0.
func (s wordSet) measureEntry(tokens []Token, index int) int {
	switch {
	case index+1 < len(tokens) && s[tokens[index].Key+"_"+tokens[index+1].Key]:
		return 2
	case s[tokens[index].Key]:
		return 1
	default:
		return 0
	}
}

func markClauses(lang language.Code, tokens []Token) {
	grammar := clauseGrammars[lang]
	for index := range tokens {
		token := &tokens[index]
		isSubject := index > 0 && grammar.subjects[token.Key] && !grammar.auxiliaries[tokens[index-1].Key]
		if token.FollowsPunctuation || isSubject || grammar.conjunctions[token.Key] {
			token.StartsClause = true
			if index > 0 {
				tokens[index-1].endsClause = true
			}
		}
		length := max(grammar.leadingFillers.measureEntry(tokens, index), grammar.conjunctions.measureEntry(tokens, index))
		if token.StartsClause && length > 0 {
			token.IsFiller, tokens[index+length-1].IsFiller = true, true
			if index+length < len(tokens) {
				tokens[index+length].StartsClause = true
			}
		}
		token.endsClause = index == len(tokens)-1
	}
	for index := len(tokens) - 1; index > 0; index-- {
		if length := grammar.trailingFillers.measureEntry(tokens, index); length > 0 && tokens[index+length-1].endsClause {
			tokens[index].IsFiller, tokens[index+length-1].IsFiller, tokens[index-1].endsClause = true, true, true
		}
	}
}

func markNegations(lang language.Code, tokens []Token) {
	grammar := clauseGrammars[lang]
	for index := range tokens {
		token, rest := &tokens[index], tokens[index+1:]
		length := grammar.nounNegators.measureEntry(tokens, index)
		switch {
		case grammar.verbNegators[token.Key], token.Key == "no" && grammar.negatesVerb(tokens, index):
			token.isNegator = true
			grammar.negateClause(rest)
		case token.Key == "no" && token.StartsClause && len(rest) > 0 && !canFollowDeterminer(&rest[0]):
			// This "no" is an answer: "no a tea please".
			rest[0].StartsClause = true
		case length > 0:
			token.isNegator = true
			grammar.negateNounPhrase(tokens[index+length:])
		}
	}
}

func canFollowDeterminer(token *Token) bool {
	return token.Key == "more" || (token.IsContentWord() && (len(token.Readings) == 0 || token.CanBe(lemma.Noun, lemma.Adjective)))
}

// negatesVerb reports whether the "no" at index is that of "no quiero" or "no me cobre", or of the learner's "I no want".
func (g clauseGrammar) negatesVerb(tokens []Token, index int) bool {
	isCommand := g.clitics != nil && index+2 < len(tokens) && tokens[index+1].Is("me", "nos", "le") && tokens[index+2].CanBe(lemma.Verb)
	return isCommand || (index > 0 && g.subjects[tokens[index-1].Key]) || g.startsVerbGroup(tokens[index+1:], true)
}

// startsVerbGroup reports whether tokens begin with a finite verb after any clitics. It is false in a language without clitics.
func (g clauseGrammar) startsVerbGroup(tokens []Token, allowsNounReading bool) bool {
	for index := range tokens {
		if token := &tokens[index]; !g.clitics[token.Key] {
			return g.clitics != nil && (allowsNounReading || (token.IsContentWord() && !token.CanBe(lemma.Noun, lemma.Adjective))) &&
				!token.CanBe(lemma.Preposition) && token.hasIndicativeReading(lemma.FirstPerson, lemma.SecondPerson, lemma.ThirdPerson)
		}
	}
	return false
}

func (g clauseGrammar) negateClause(tokens []Token) {
	hasVerb := false
	for index := range min(len(tokens), maxNegationLength) {
		token := &tokens[index]
		// A second finite verb starts a new clause: "no quiero café quiero té".
		isNewClause := hasVerb && tokens[index-1].Key != "que" && g.startsVerbGroup(tokens[index:], false)
		// So does a subject with its verb: "this is not tea it is coffee".
		isNewClause = isNewClause || (index > 0 && index+1 < len(tokens) && tokens[index+1].Is("is", "are", "hurts") && token.CanBe(lemma.Pronoun))
		isNewClause = isNewClause || (index > 0 && index+1 < len(tokens) && g.auxiliaries[token.Key] && tokens[index+1].Is("i", "you"))
		// Before a first-person verb, "se" is the verb "sé" and not a clitic: "no se estoy nerviosa".
		isNewClause = isNewClause || (index > 0 && tokens[index-1].Key == "se" && !token.CanBe(lemma.Noun, lemma.Adverb) &&
			token.hasIndicativeReading(lemma.FirstPerson) && !token.hasIndicativeReading(lemma.ThirdPerson))
		if token.StartsClause || g.scopeLimits[token.Key] || isNewClause {
			return
		}
		token.IsNegated = true
		hasVerb = hasVerb || (!g.clitics[token.Key] && token.CanBe(lemma.Verb))
	}
}

func (g clauseGrammar) negateNounPhrase(tokens []Token) {
	for index := range tokens {
		token := &tokens[index]
		if token.StartsClause || g.scopeLimits[token.Key] {
			return
		}
		token.IsNegated = true
		if token.IsContentWord() && (index+1 == len(tokens) || !g.scopeExtenders[tokens[index+1].Key]) {
			return
		}
	}
}

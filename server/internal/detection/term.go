package detection

import (
	"regexp"
	"slices"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

var (
	// annotationPattern matches notes and gender endings: "to pack (a suitcase)", "cansado/a", "alto, -a".
	annotationPattern = regexp.MustCompile(`\([^)]*\)|\[[^\]]*\]|(?:/-?|, ?-)[ao]s?(?:\s|$)`)
	synonymSeparator  = regexp.MustCompile(`[/;]`)
	spanishInfinitive = regexp.MustCompile(`[aeií]r(?:[mts]e|n?os)?(?:l[aeo]s?)?$`)

	nominalPartsOfSpeech = []lemma.PartOfSpeech{lemma.Noun, lemma.Adjective}
)

// compileTerm returns one pattern for each way to say a term.
func (g *grammar) compileTerm(term string) []pattern {
	synonyms := synonymSeparator.Split(annotationPattern.ReplaceAllString(lemma.Normalize(term), " "), -1)
	var patterns []pattern
	for _, synonym := range synonyms {
		// "el/la estudiante" lists articles, not synonyms.
		if len(synonyms) > 1 && g.articles.contains(strings.TrimSpace(synonym)) {
			continue
		}
		for _, spelling := range slices.Compact([]string{synonym, strings.ReplaceAll(synonym, "-", "")}) {
			if tokens := lemma.FindTokens(spelling); len(tokens) > 0 {
				patterns = append(patterns, g.compilePattern(tokens))
			}
		}
	}
	return patterns
}

// compilePattern takes the part of speech from a leading article or infinitive marker, which need not be said.
func (g *grammar) compilePattern(tokens []lemma.Token) pattern {
	words := g.parseWords(tokens)
	first, isPhrase := g.analyzeToken(tokens[0]), len(tokens) > 1
	switch {
	case isPhrase && g.articles.contains(first.Text) && len(words) == 2:
		return pattern{g.newElement(words[1], lemma.Noun)}
	case isPhrase && g.articles.contains(first.Text):
		return g.compileNominalPhrase(words[1:])
	case isPhrase && first.Text == g.infinitiveMarker && !words[1].canBe(lemma.Article):
		return g.compileVerbPhrase(tokens[1:])
	case !g.isInfinitive(first):
		return g.compileNominalPhrase(words)
	case g.canBeNominal(words):
		head := g.newElement(first, lemma.Noun, lemma.Adjective, lemma.Verb)
		return append(pattern{head}, g.compileNominalPhrase(words[1:])...)
	default:
		return g.compileVerbPhrase(tokens)
	}
}

// canBeNominal reports whether a term that starts with an infinitive may be no verb at all: "train station".
func (g *grammar) canBeNominal(words []word) bool {
	return !slices.ContainsFunc(words, func(w word) bool {
		return !w.canBe(nominalPartsOfSpeech...) || g.particles.contains(w.Text)
	})
}

func (g *grammar) compileNominalPhrase(words []word) pattern {
	var elements pattern
	for _, termWord := range words {
		elements = append(elements, g.newElement(termWord, nominalPartsOfSpeech...))
	}
	return elements
}

// compileVerbPhrase drops inner articles and placeholders, and lets modifiers take their position.
func (g *grammar) compileVerbPhrase(tokens []lemma.Token) pattern {
	verbToken := tokens[0]
	isReflexive := g.isReflexiveInfinitive(g.analyzeToken(verbToken))
	if isReflexive {
		verbToken.Text = strings.TrimSuffix(verbToken.Text, "se")
	}
	verb := g.newElement(g.analyzeToken(verbToken), lemma.Verb)
	verb.isReflexive = isReflexive

	complement := slices.DeleteFunc(slices.Clone(tokens[1:]), func(token lemma.Token) bool {
		return g.articles.contains(token.Text) || g.placeholders.contains(token.Text)
	})
	elements := pattern{verb}
	for _, complementElement := range g.compileNominalPhrase(g.parseWords(complement)) {
		complementElement.allowsGap = true
		elements = append(elements, complementElement)
	}
	return elements
}

func (g *grammar) isInfinitive(w word) bool {
	if w.analyses == nil {
		return g.lang == language.Spanish && spanishInfinitive.MatchString(w.Text)
	}
	return w.canBe(lemma.Verb) && w.hasTense(lemma.Infinitive)
}

func (g *grammar) isReflexiveInfinitive(w word) bool {
	return g.lang == language.Spanish && strings.HasSuffix(w.Text, "rse") && g.isInfinitive(w)
}

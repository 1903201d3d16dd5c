package dialogue

import (
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
)

// Input is learner text prepared for phrase matching.
type Input struct {
	Language language.Code
	Tokens   []string
}

// NewInput tokenizes text, ignoring case, accents and apostrophes.
func NewInput(lang language.Code, text string) Input {
	tokens := lemma.Tokenize(text)
	for index, token := range tokens {
		// Folding "té" would make it equal to the pronoun "te".
		if token != "té" {
			tokens[index] = strings.ReplaceAll(lemma.FoldAccents(token), "'", "")
		}
	}
	return Input{Language: lang, Tokens: tokens}
}

// Phrases holds tokenized phrases for each language, written in YAML as "yes, sure | sí, claro".
type Phrases map[language.Code][][]string

// UnmarshalYAML implements yaml.Unmarshaler.
func (phrases *Phrases) UnmarshalYAML(node *yaml.Node) error {
	var line Line
	if err := node.Decode(&line); err != nil {
		return err
	}
	*phrases = parsePhrases(line)
	return nil
}

func parsePhrases(line Line) Phrases {
	phrases := Phrases{}
	for _, lang := range []language.Code{language.English, language.Spanish} {
		for phrase := range strings.SplitSeq(line.Text(lang), ",") {
			phrases[lang] = append(phrases[lang], NewInput(lang, phrase).Tokens)
		}
	}
	return phrases
}

// MatchAt returns the token count of the longest phrase that starts at token index, or 0.
func (phrases Phrases) MatchAt(input Input, index int) int {
	remaining := input.Tokens[index:]
	length := 0
	for _, phrase := range phrases[input.Language] {
		if len(phrase) <= len(remaining) && slices.Equal(phrase, remaining[:len(phrase)]) {
			length = max(length, len(phrase))
		}
	}
	return length
}

// CountMatches returns the number of token indexes at which a phrase starts.
func (phrases Phrases) CountMatches(input Input) int {
	count := 0
	for index := range input.Tokens {
		if phrases.MatchAt(input, index) > 0 {
			count++
		}
	}
	return count
}

// MatchesAnywhere reports whether input contains a phrase.
func (phrases Phrases) MatchesAnywhere(input Input) bool {
	return phrases.CountMatches(input) > 0
}

// MatchesSuffix reports whether input ends with a phrase.
func (phrases Phrases) MatchesSuffix(input Input) bool {
	for index := range input.Tokens {
		if index+phrases.MatchAt(input, index) == len(input.Tokens) {
			return true
		}
	}
	return false
}

// MatchesWhole reports whether input contains a phrase and at most maxOtherTokens tokens that
// belong neither to phrases nor to ignored.
func (phrases Phrases) MatchesWhole(input Input, ignored Phrases, maxOtherTokens int) bool {
	otherTokenCount, matchEnd := 0, 0
	for index := range input.Tokens {
		matchEnd = max(matchEnd, index+phrases.MatchAt(input, index), index+ignored.MatchAt(input, index))
		if matchEnd == index {
			otherTokenCount++
		}
	}
	return otherTokenCount <= maxOtherTokens && phrases.MatchesAnywhere(input)
}

package main

import (
	"math/rand/v2"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/punctuation"
	"dilo.app/server/internal/sentence"
)

const (
	// builtinShare is a share of the turns that are not public.
	builtinShare = 0.2
	// These are the shares of turns that get each augmentation.
	recombinationRate, openerRate, errorRate, accentFoldingRate = 0.35, 0.12, 0.3, 0.2
	// rolePlayRate is the share of chat turns that count as role play, whose own corpus has few statements about other people.
	rolePlayRate = 0.15
)

// publicShares fall during training, so that the model ends with the learners' rate of questions. English has fewer learner turns.
var publicShares = map[language.Code]struct{ initial, final float64 }{
	language.English: {0.85, 0.45},
	language.Spanish: {0.8, 0.35},
}

// openers start many spoken turns, before a statement or a question, and few written ones.
var openers = map[language.Code][]string{
	language.English: {"yes.", "yes.", "no.", "ok.", "okay.", "sorry.", "thanks.", "oh,", "well,", "um,", "so", "and", "but", "then", "ok so"},
	language.Spanish: {"sí.", "sí.", "vale.", "perdón.", "gracias.", "bueno,", "ah,", "eh,", "y", "pero", "entonces", "pues"},
}

// sampleExamples draws count turns from texts and augments them. Its random seed is fixed.
func sampleExamples(lang language.Code, texts corpora, count int) []punctuation.Example {
	random := rand.New(rand.NewPCG(1, 1))
	share := publicShares[lang]
	examples := make([]punctuation.Example, count)
	for index := range examples {
		turns := texts.learner
		if random.Float64() < share.initial+(share.final-share.initial)*float64(index)/float64(count) {
			turns = texts.public
		} else if random.Float64() < builtinShare {
			turns = texts.builtin
		}
		example := selectRandom(random, turns)
		if random.Float64() < recombinationRate {
			example.Text = recombineSentences(random, example, turns)
		}
		example.Text = augmentText(random, lang, lemma.Normalize(example.Text))
		example.IsRolePlay = example.IsRolePlay || random.Float64() < rolePlayRate
		examples[index] = example
	}
	return examples
}

// recombineSentences keeps a random number of the first sentences of example, and appends the last sentence of another
// turn of the same setting. It skips a short turn, which is often a fragment that only starts one: "With my sister."
func recombineSentences(random *rand.Rand, example punctuation.Example, turns []punctuation.Example) string {
	const minWordCount = 5
	other := selectRandom(random, turns)
	for other != example && (other.IsRolePlay != example.IsRolePlay || len(strings.Fields(other.Text)) < minWordCount) {
		other = selectRandom(random, turns)
	}
	sentences, otherSentences := sentence.SplitText(example.Text), sentence.SplitText(other.Text)
	return strings.Join(append(sentences[:random.IntN(len(sentences)+1)], otherSentences[len(otherSentences)-1]), " ")
}

func augmentText(random *rand.Rand, lang language.Code, text string) string {
	if random.Float64() < errorRate {
		text = addErrors(random, lang, text)
	}
	if random.Float64() < openerRate {
		text = selectRandom(random, openers[lang]) + " " + strings.TrimLeft(text, "¿¡")
	}
	// Learners omit accents, and the recognizer confuses "qué" and "que".
	if random.Float64() < accentFoldingRate {
		text = lemma.FoldAccents(text)
	}
	return text
}

func selectRandom[T any](random *rand.Rand, values []T) T {
	return values[random.IntN(len(values))]
}

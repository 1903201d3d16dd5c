package turn

import (
	"slices"
	"strings"

	"dilo.app/server/internal/language"
)

// profanity lists the offensive words that a recognizer can return for ordinary speech, as "shit or" for "sugar".
var profanity = map[language.Code][]string{
	language.English: strings.Fields(`ass asses asshole assholes bastard bastards bitch bitches bullshit cock cocks cum cunt
		dick dicks fag faggot fuck fucked fucker fuckin fucking fucks motherfucker nigga nigger piss pussy retard
		shit shits shitty slut tit tits twat whore whores`),
	language.Spanish: strings.Fields(`cabrón cabrona cabrones carajo cojones coño culo follar gilipollas joder jodido marica
		maricón mierda pendeja pendejo polla pollas puta putas puto putos verga zorra`),
}

// listUnexpectedProfanity omits the words of the learner's own terms.
func listUnexpectedProfanity(config Config) []string {
	expectedWords := strings.Fields(strings.Join(slices.Concat(listKeywords(config), config.Matcher.ListPhrases()), " "))
	return slices.DeleteFunc(slices.Clone(profanity[config.Language]), func(word string) bool { return slices.Contains(expectedWords, word) })
}

// removeWords removes blockedWords from alternatives, and moves the alternatives that had one to the end.
func removeWords(alternatives, blockedWords []string) []string {
	var unchanged, changed []string
	for _, text := range alternatives {
		words := strings.Fields(text)
		keptWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool { return slices.Contains(blockedWords, word) })
		if len(keptWords) == len(words) {
			unchanged = append(unchanged, text)
		} else {
			changed = append(changed, strings.Join(keptWords, " "))
		}
	}
	return append(unchanged, changed...)
}

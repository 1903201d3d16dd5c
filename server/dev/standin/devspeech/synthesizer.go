package devspeech

import (
	"cmp"
	"os/exec"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

// candidateCommands lists the synthesis programs from the most natural voice to the least.
var candidateCommands = map[language.Code][]string{
	language.English: {
		"say -v Samantha --data-format=LEI16@22050 -o {output}",
		"pico2wave -l en-US -w {output}",
		"flite -voice slt -o {output}",
		"espeak-ng -v en-us --stdin -w {output}",
	},
	language.Spanish: {
		"say -v Paulina --data-format=LEI16@22050 -o {output}",
		"pico2wave -l es-ES -w {output}",
		"espeak-ng -v es --stdin -w {output}",
	},
}

// SelectCommands completes commands with the best installed programs. A language without one has an empty command.
func SelectCommands(commands map[language.Code]string) map[language.Code]string {
	selectedCommands := map[language.Code]string{}
	for lang, candidates := range candidateCommands {
		selectedCommands[lang] = cmp.Or(commands[lang], findInstalledCommand(candidates))
	}
	return selectedCommands
}

// NewSynthesizers runs the commands of SelectCommands. Without a program they fail, so that the phone speaks the text.
func NewSynthesizers(commands map[language.Code]string) (tutorSynthesizer, wordSynthesizer speech.Synthesizer) {
	selectedCommands := SelectCommands(commands)
	return speech.NewCommandSynthesizer(selectedCommands), speech.NewWordSynthesizer(selectedCommands)
}

func findInstalledCommand(candidates []string) string {
	for _, command := range candidates {
		if _, err := exec.LookPath(strings.Fields(command)[0]); err == nil {
			return command
		}
	}
	return ""
}

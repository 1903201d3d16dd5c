package devspeech

import (
	"cmp"
	"context"
	_ "embed"
	"errors"
	"log/slog"
	"os/exec"
	"strings"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

// placeholderTone is 400 ms at 440 Hz.
//
//go:embed placeholder-tone.wav
var placeholderTone []byte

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

// NewSynthesizers completes commands with the best installed programs. Where none is installed, word audio is
// a placeholder tone, and tutorSynthesizer fails so that the phone speaks the line.
func NewSynthesizers(commands map[language.Code]string) (tutorSynthesizer, wordSynthesizer speech.Synthesizer) {
	selectedCommands := map[language.Code]string{}
	for lang, candidates := range candidateCommands {
		command := cmp.Or(commands[lang], findInstalledCommand(candidates))
		if command == "" {
			slog.Warn("No speech synthesis program: word audio is a placeholder tone. Install espeak-ng.", "language", lang)
		}
		selectedCommands[lang] = command
	}
	return speech.NewCommandSynthesizer(selectedCommands), toneFallback{synthesizer: speech.NewWordSynthesizer(selectedCommands)}
}

func findInstalledCommand(candidates []string) string {
	for _, command := range candidates {
		if _, err := exec.LookPath(strings.Fields(command)[0]); err == nil {
			return command
		}
	}
	return ""
}

type toneFallback struct {
	synthesizer speech.Synthesizer
}

func (fallback toneFallback) Synthesize(ctx context.Context, lang language.Code, text string) ([]byte, error) {
	wav, err := fallback.synthesizer.Synthesize(ctx, lang, text)
	if errors.Is(err, exec.ErrNotFound) {
		return placeholderTone, nil
	}
	return wav, err
}

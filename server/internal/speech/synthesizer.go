package speech

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"runtime"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"dilo.app/server/internal/language"
	"dilo.app/server/internal/sentence"
)

const (
	outputPlaceholder = "{output}"
	// synthesisTimeout includes the wait for a free process slot.
	synthesisTimeout = 15 * time.Second
	wavHeaderBytes   = 44
)

var languageCodePattern = regexp.MustCompile(`^[a-z]{2,3}(-[A-Za-z0-9]{2,8})?$`)

// Synthesizer converts text to speech.
type Synthesizer interface {
	// Synthesize returns text as a WAV file. lang is any ISO 639 code.
	Synthesize(ctx context.Context, lang language.Code, text string) (wav []byte, err error)
}

// CommandSynthesizer runs one process per text, and limits the number of its running processes.
type CommandSynthesizer struct {
	commands     map[language.Code]string
	processSlots *semaphore.Weighted
}

// NewCommandSynthesizer takes a command line for each language; other languages use espeak-ng.
// A command line is split at spaces and run without a shell. The program reads the text from
// standard input and writes a WAV file to the path that replaces {output}. One process per CPU can run at a time.
func NewCommandSynthesizer(commands map[language.Code]string) *CommandSynthesizer {
	return &CommandSynthesizer{commands: commands, processSlots: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
}

// NewWordSynthesizer is NewCommandSynthesizer for half of the CPUs, so that downloads cannot delay the speech of calls.
func NewWordSynthesizer(commands map[language.Code]string) *CommandSynthesizer {
	return &CommandSynthesizer{commands: commands, processSlots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
}

// Synthesize implements Synthesizer.
func (s *CommandSynthesizer) Synthesize(ctx context.Context, lang language.Code, text string) ([]byte, error) {
	if !languageCodePattern.MatchString(string(lang)) {
		return nil, fmt.Errorf("language %q is not an ISO 639 code", lang)
	}
	// espeak-ng reads U+0001 as the start of a command, which can slow its speech down.
	if text = sentence.NormalizeWhitespace(text); text == "" {
		return nil, errors.New("text to synthesize is empty")
	}
	ctx, cancel := context.WithTimeout(ctx, synthesisTimeout)
	defer cancel()
	if err := s.processSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a synthesis process slot: %w", err)
	}
	defer s.processSlots.Release(1)

	arguments := strings.Fields(s.commands[lang])
	if len(arguments) == 0 {
		arguments = []string{"espeak-ng", "-v", string(lang), "--stdin", "-w", outputPlaceholder}
	}
	return runSynthesisProgram(ctx, arguments, text)
}

func runSynthesisProgram(ctx context.Context, arguments []string, text string) ([]byte, error) {
	outputDirectory, err := os.MkdirTemp("", "dilo-synthesis-")
	if err != nil {
		return nil, fmt.Errorf("create synthesis output directory: %w", err)
	}
	defer os.RemoveAll(outputDirectory)
	outputPath := filepath.Join(outputDirectory, "speech.wav")

	program := arguments[0]
	command := exec.CommandContext(ctx, program)
	for _, argument := range arguments[1:] {
		command.Args = append(command.Args, strings.ReplaceAll(argument, outputPlaceholder, outputPath))
	}
	// Standard error is discarded because it can quote the text, which must stay out of logs.
	command.Stdin = strings.NewReader(text + "\n")
	if err := command.Run(); err != nil {
		return nil, fmt.Errorf("run %s: %w", program, err)
	}
	wav, err := os.ReadFile(outputPath)
	if err != nil {
		return nil, fmt.Errorf("read %s file of %s: %w", outputPlaceholder, program, err)
	}
	if len(wav) <= wavHeaderBytes || !bytes.HasPrefix(wav, []byte("RIFF")) {
		return nil, fmt.Errorf("%s wrote %d bytes that are not WAV audio", program, len(wav))
	}
	return wav, nil
}

package speaking

import (
	"bytes"
	"context"
	"fmt"
	"slices"

	"github.com/go-audio/wav"
	"github.com/google/uuid"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/speech"
)

// CheckSupport reports whether the recognizer can recognize term. vosk-server has no query for its vocabulary, so the
// term is synthesized and decoded with no competing word, which fails only for a word that the model lacks.
func (s *Service) CheckSupport(ctx context.Context, userID uuid.UUID, lang language.Code, term string) (bool, error) {
	release, err := s.reserveStream(ctx, userID)
	if err != nil {
		return false, err
	}
	defer release()
	matcher := detection.NewMatcher(lang, []detection.Term{{Text: term}})
	phrases := matcher.ListPhrases()
	if len(phrases) == 0 {
		return false, nil
	}
	transcripts, err := s.recognizeSynthesizedSpeech(ctx, lang, phrases)
	if err != nil {
		return false, fmt.Errorf("%w: %w", errRecognizerFailed, err)
	}
	return len(matcher.FindMatchesInAlternatives(transcripts, true)) > 0, nil
}

// recognizeSynthesizedSpeech returns the transcripts of the first of phrases.
func (s *Service) recognizeSynthesizedSpeech(ctx context.Context, lang language.Code, phrases []string) ([]string, error) {
	file, err := s.options.Synthesizer.Synthesize(ctx, lang, phrases[0])
	if err != nil {
		return nil, err
	}
	buffer, err := wav.NewDecoder(bytes.NewReader(file)).FullPCMBuffer()
	if err != nil {
		return nil, fmt.Errorf("decode synthesized WAV: %w", err)
	}
	config := speech.StreamConfig{Language: lang, SampleRate: buffer.Format.SampleRate, PhraseList: phrases}
	stream, err := s.options.Recognizer.OpenStream(ctx, config)
	if err != nil {
		return nil, err
	}
	defer stream.Close()
	result, err := stream.Recognize(speech.EncodePCM(buffer.AsFloatBuffer().Data))
	if err != nil {
		return nil, err
	}
	finalResult, err := stream.Finish()
	return slices.Concat(result.Alternatives, finalResult.Alternatives), err
}

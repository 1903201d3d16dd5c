package speech

import (
	"context"
	_ "embed"
	"errors"
	"log/slog"
	"slices"
	"strings"

	"golang.org/x/sync/errgroup"

	"dilo.app/server/internal/language"
)

// unknownWord is Vosk's token for speech outside a phrase list.
const unknownWord = "[unk]"

// The 300 most frequent words of the tutor's dialogue. Without competing words, any speech would match a keyword.
var (
	//go:embed commonwords/en.txt
	englishCommonWords string
	//go:embed commonwords/es.txt
	spanishCommonWords string

	commonWords = map[language.Code][]string{
		language.English: strings.Fields(englishCommonWords),
		language.Spanish: strings.Fields(spanishCommonWords),
	}
)

// KeywordRecognizer also decodes each stream with a vocabulary of only its keywords and common words, which finds
// keywords that are said with a strong accent.
type KeywordRecognizer struct {
	Recognizer
	// Spotter must serve models that accept a phrase list. A language without a URL gets no second decoding.
	Spotter *VoskRecognizer
	Logger  *slog.Logger
}

// OpenStream implements Recognizer. If Spotter is unavailable, the stream has no KeywordText.
func (recognizer KeywordRecognizer) OpenStream(ctx context.Context, config StreamConfig) (Stream, error) {
	primary, err := recognizer.Recognizer.OpenStream(ctx, config)
	if err != nil || len(config.Keywords) == 0 || recognizer.Spotter.urls[config.Language] == "" {
		return primary, err
	}
	spotter, err := recognizer.Spotter.openStream(ctx, config.Language, voskConfig{
		SampleRate:      config.SampleRate,
		MaxAlternatives: 1,
		PhraseList:      buildPhraseList(config),
	})
	if err != nil {
		recognizer.Logger.WarnContext(ctx, "keyword recognizer is unavailable", "error", err)
		return primary, nil
	}
	return keywordStream{primary: primary, spotter: spotter}, nil
}

// buildPhraseList lists each phrase once, because Vosk weights a phrase by its count.
func buildPhraseList(config StreamConfig) []string {
	phrases := slices.Concat(commonWords[config.Language], config.Keywords, []string{unknownWord})
	slices.Sort(phrases)
	return slices.Compact(phrases)
}

type keywordStream struct {
	primary, spotter Stream
}

func (stream keywordStream) Recognize(pcm []byte) (Result, error) {
	return stream.combineResults(func(current Stream) (Result, error) { return current.Recognize(pcm) })
}

func (stream keywordStream) Finish() (Result, error) {
	return stream.combineResults(Stream.Finish)
}

func (stream keywordStream) Close() {
	stream.primary.Close()
	stream.spotter.Close()
}

// combineResults runs getResult on both streams concurrently.
func (stream keywordStream) combineResults(getResult func(Stream) (Result, error)) (Result, error) {
	var spotterResult Result
	var group errgroup.Group
	group.Go(func() (err error) {
		spotterResult, err = getResult(stream.spotter)
		return err
	})
	result, err := getResult(stream.primary)
	if err := errors.Join(err, group.Wait()); err != nil {
		return Result{}, err
	}
	if spotterResult.IsFinal {
		result.KeywordText = spotterResult.Alternatives[0]
	}
	return result, nil
}

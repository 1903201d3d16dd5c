package speech

import (
	"context"
	_ "embed"
	"errors"
	"log/slog"
	"net"
	"slices"
	"strings"
	"sync"
	"time"

	"dilo.app/server/internal/language"
)

const (
	// unknownWord is Vosk's token for speech outside a phrase list.
	unknownWord = "[unk]"
	// maxNativeDuration exceeds a request for help with the audio before it.
	maxNativeDuration = 4 * time.Second
	// sharedWordCount is the number of words on which two decodings must agree to show that speech is in their language.
	sharedWordCount = 3
)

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

// AddCompetingWords returns a phrase list in which speech other than phrases has words to match.
func AddCompetingWords(lang language.Code, phrases []string) []string {
	return slices.Concat(phrases, commonWords[lang], []string{unknownWord})
}

// KeywordRecognizer also decodes each stream with a vocabulary of only its keywords and common words, which finds
// keywords that are said with a strong accent. It decodes the start of the stream in the native language too.
type KeywordRecognizer struct {
	Recognizer
	// Spotter must serve models that accept a phrase list. A language without a URL gets no such decoding.
	Spotter *VoskRecognizer
	Logger  *slog.Logger
}

// OpenStream implements Recognizer. If Spotter fails, the stream continues without KeywordText and NativeText.
func (r KeywordRecognizer) OpenStream(ctx context.Context, config StreamConfig) (Stream, error) {
	primary, err := r.Recognizer.OpenStream(ctx, config)
	if err != nil {
		return nil, err
	}
	return &keywordStream{
		primary:       primary,
		spotter:       r.openSpotter(ctx, config.Language, config.SampleRate, config.Keywords),
		nativeSpotter: r.openSpotter(ctx, config.NativeLanguage, config.SampleRate, config.NativeKeywords),
		sampleRate:    config.SampleRate,
	}, nil
}

func (r KeywordRecognizer) openSpotter(ctx context.Context, lang language.Code, sampleRate int, keywords []string) *spotterStream {
	spotter := &spotterStream{logger: r.Logger}
	if len(keywords) == 0 || r.Spotter.urls[lang] == "" {
		return spotter
	}
	// Each phrase is listed once, because Vosk weights a phrase by its count.
	phrases := slices.Compact(slices.Sorted(slices.Values(AddCompetingWords(lang, keywords))))
	var err error
	spotter.stream, err = r.Spotter.openStream(ctx, lang, voskConfig{SampleRate: sampleRate, MaxAlternatives: 1, PhraseList: phrases})
	if err != nil {
		r.Logger.WarnContext(ctx, "keyword recognizer is unavailable", "error", err)
	}
	return spotter
}

// spotterStream is an optional decoding. Once closed, it yields no text.
type spotterStream struct {
	stream Stream
	logger *slog.Logger
	// segmentText is the latest transcript of the current segment.
	segmentText string
	isFinal     bool
}

// getPartialText returns the words that no final result has had yet.
func (s *spotterStream) getPartialText() string {
	if s.stream == nil || s.isFinal {
		return ""
	}
	return s.segmentText
}

// readFinalText returns "" unless getResult completes a segment. A failure closes the stream.
func (s *spotterStream) readFinalText(getResult func(Stream) (Result, error)) string {
	if s.stream == nil {
		return ""
	}
	result, err := getResult(s.stream)
	if err != nil {
		if !errors.Is(err, net.ErrClosed) { // The end of the call closes the connection.
			s.logger.Warn("keyword recognizer failed", "error", err)
		}
		s.close()
		return ""
	}
	if s.segmentText, s.isFinal = result.Alternatives[0], result.IsFinal; !s.isFinal {
		return ""
	}
	return s.segmentText
}

func (s *spotterStream) close() {
	if s.stream != nil {
		s.stream.Close()
		s.stream = nil
	}
}

type keywordStream struct {
	primary                Stream
	spotter, nativeSpotter *spotterStream
	sampleRate             int
	duration               time.Duration
}

func (s *keywordStream) Recognize(pcm []byte) (Result, error) {
	s.duration += MeasureDuration(pcm, s.sampleRate)
	result, err := s.combineResults(func(current Stream) (Result, error) { return current.Recognize(pcm) })
	if err != nil {
		return Result{}, err
	}
	if haveSameWords(result.Alternatives[0], s.spotter.segmentText) {
		s.nativeSpotter.close()
	} else if s.duration >= maxNativeDuration && result.NativeText == "" {
		result.NativeText = s.nativeSpotter.readFinalText(Stream.Finish)
		s.nativeSpotter.close()
	}
	result.NativePartial = s.nativeSpotter.getPartialText()
	result.HasSpotterPartial = result.NativePartial != "" || s.spotter.getPartialText() != ""
	return result, nil
}

func (s *keywordStream) Finish() (Result, error) {
	return s.combineResults(Stream.Finish)
}

func (s *keywordStream) Close() {
	s.primary.Close()
	s.spotter.close()
	s.nativeSpotter.close()
}

// combineResults runs getResult on all streams concurrently.
func (s *keywordStream) combineResults(getResult func(Stream) (Result, error)) (Result, error) {
	var keywordText, nativeText string
	var group sync.WaitGroup
	group.Go(func() { keywordText = s.spotter.readFinalText(getResult) })
	group.Go(func() { nativeText = s.nativeSpotter.readFinalText(getResult) })
	result, err := getResult(s.primary)
	group.Wait()
	result.KeywordText, result.NativeText = keywordText, nativeText
	return result, err
}

// haveSameWords requires sharedWordCount words, the first one included: a question in the native language can have a
// subject of that length.
func haveSameWords(first, second string) bool {
	firstWords, secondWords := strings.Fields(first), strings.Fields(second)
	sharedWords := slices.DeleteFunc(slices.Clone(firstWords), func(word string) bool { return !slices.Contains(secondWords, word) })
	return len(sharedWords) >= sharedWordCount && firstWords[0] == secondWords[0]
}

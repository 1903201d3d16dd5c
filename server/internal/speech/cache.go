package speech

import (
	"context"
	"errors"
	"fmt"

	"github.com/maypok86/otter/v2"

	"dilo.app/server/internal/language"
)

// maxCacheBytes holds about 1,000 sentences at 16 kHz.
const maxCacheBytes = 64 << 20

// errLoadAborted reports that the context of the caller that started a synthesis has ended.
var errLoadAborted = errors.New("synthesis was aborted")

// CachingSynthesizer keeps the most used audio in memory. Concurrent calls for one text share a synthesis.
type CachingSynthesizer struct {
	synthesizer Synthesizer
	cache       *otter.Cache[cacheKey, []byte]
}

type cacheKey struct {
	lang language.Code
	text string
}

// NewCachingSynthesizer returns an empty cache of the audio of synthesizer.
func NewCachingSynthesizer(synthesizer Synthesizer) *CachingSynthesizer {
	return &CachingSynthesizer{synthesizer: synthesizer, cache: otter.Must(&otter.Options[cacheKey, []byte]{
		MaximumWeight: maxCacheBytes,
		Weigher:       func(key cacheKey, wav []byte) uint32 { return uint32(len(key.text) + len(wav)) },
	})}
}

// Synthesize implements Synthesizer. The caller must not modify the result.
func (s *CachingSynthesizer) Synthesize(ctx context.Context, lang language.Code, text string) ([]byte, error) {
	for {
		wav, err := s.cache.Get(ctx, cacheKey{lang, text}, otter.LoaderFunc[cacheKey, []byte](s.loadAudio))
		// Repeat a shared synthesis that another caller's context aborted.
		if !errors.Is(err, errLoadAborted) || ctx.Err() != nil {
			return wav, err
		}
	}
}

func (s *CachingSynthesizer) loadAudio(ctx context.Context, key cacheKey) ([]byte, error) {
	wav, err := s.synthesizer.Synthesize(ctx, key.lang, key.text)
	if err != nil && ctx.Err() != nil {
		return nil, fmt.Errorf("%w: %w", errLoadAborted, err)
	}
	return wav, err
}

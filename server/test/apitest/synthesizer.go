package apitest

import (
	"context"
	"fmt"
	"sync/atomic"

	"dilo.app/server/internal/language"
)

// FakeSynthesizer returns its arguments as text in place of audio, and counts its calls.
type FakeSynthesizer struct {
	CallCount atomic.Int64
}

// Synthesize implements speech.Synthesizer.
func (s *FakeSynthesizer) Synthesize(_ context.Context, lang language.Code, text string) ([]byte, error) {
	s.CallCount.Add(1)
	return fmt.Appendf(nil, "%s:%s", lang, text), nil
}

package session

import (
	"context"
	_ "embed"
	"regexp"
	"strings"
	"time"

	"dilo.app/server/api"
)

const synthesisTimeout = 5 * time.Second

// silentWAV is 50 ms of silence, 16-bit mono at 16 kHz.
//
//go:embed silence.wav
var silentWAV []byte

var (
	sentenceEndPattern  = regexp.MustCompile(`[.!?…]["'”’»)]*$`)
	abbreviationPattern = regexp.MustCompile(`^(Mrs?|Ms|Dra?|Sra?|Srta|St|Uds?|(\pL\.)+\pL)\.$`)
)

// sendTutorLine sends line, and then each sentence's audio as soon as it is synthesized.
// HasAudio is true only when the first sentence succeeded, and then an event with IsLast always follows.
func (c *conversation) sendTutorLine(ctx context.Context, line api.TutorTextEvent) {
	sentences := splitSentences(line.Text)
	var wav []byte
	if len(sentences) > 0 {
		wav, line.HasAudio = c.synthesizeSentence(ctx, sentences[0])
	}
	c.SendEvent(line)

	for index, hasAudio := 0, line.HasAudio; hasAudio && index < len(sentences); index++ {
		if index > 0 {
			wav, hasAudio = c.synthesizeSentence(ctx, sentences[index])
		}
		c.SendEvent(api.TutorAudioEvent{
			Type:          api.TutorAudioEventTypeTutorAudio,
			TurnID:        line.TurnID,
			SentenceIndex: index,
			IsLast:        index == len(sentences)-1 || !hasAudio,
			WavBase64:     wav,
		})
	}
}

// synthesizeSentence returns silentWAV and false when the synthesizer fails.
func (c *conversation) synthesizeSentence(ctx context.Context, sentence string) (wav []byte, ok bool) {
	synthesisCtx, cancel := context.WithTimeout(ctx, synthesisTimeout)
	defer cancel()
	wav, err := c.engines.Synthesizer.Synthesize(synthesisCtx, c.Language, sentence)
	if err != nil {
		c.logEngineFailure(ctx, "synthesize sentence", err)
		return silentWAV, false
	}
	return wav, true
}

func splitSentences(text string) []string {
	var sentences []string
	words := strings.Fields(text)
	startIndex := 0
	for index, word := range words {
		isSentenceEnd := sentenceEndPattern.MatchString(word) && !abbreviationPattern.MatchString(word)
		if isSentenceEnd || index == len(words)-1 {
			sentences = append(sentences, strings.Join(words[startIndex:index+1], " "))
			startIndex = index + 1
		}
	}
	return sentences
}

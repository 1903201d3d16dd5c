package turn_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestATermThatStaysInThePartialResultIsUsed(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSpeech("with", time.Second)

	current.sendSpeech("with milk", 200*time.Millisecond)
	current.sendSpeech("with milk please", 200*time.Millisecond)

	assert.Equal(t, []string{"milk"}, current.usedTerms)
}

func TestATermThatIsRevisedWithinThePartialStabilityIsNotUsed(t *testing.T) {
	current := openFakeTurn(t, "A1")
	current.sendSpeech("a", time.Second)

	current.sendSpeech("a bill", 300*time.Millisecond)
	current.sendSpeech("a billion", time.Second)
	current.recordUpdate(current.Finish())

	assert.Empty(t, current.usedTerms)
}

func TestATermInAnyFinalAlternativeIsUsed(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSegment("the bell", "the bull", "the ball", "the pill", "the bill")
	current.recordUpdate(current.Finish())

	assert.Equal(t, []string{"bill"}, current.usedTerms)
}

func TestATermIsReportedOncePerTurn(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSpeech("milk", time.Second)
	current.sendSegment("milk")
	current.sendSegment("more milk")

	assert.Equal(t, []string{"milk"}, current.usedTerms)
}

func TestATermCanSpanSegments(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSegment("we want an orange")
	current.sendSegment("juice")

	assert.Equal(t, []string{"orange juice"}, current.usedTerms)
}

func TestASlowQuestionAboutATermDoesNotUseIt(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSpeech("what does bill", time.Second)
	current.sendSegment("what does bill")
	current.sendSegment("mean")
	current.recordUpdate(current.Finish())

	assert.Empty(t, current.usedTerms)
}

func TestAnotherKindOfQuestionUsesItsTermWhenTheTurnEnds(t *testing.T) {
	current := openFakeTurn(t, "A1")

	current.sendSegment("what does the bill include")
	current.recordUpdate(current.Finish())

	assert.Equal(t, []string{"bill"}, current.usedTerms)
}

func TestATermThatStartsTheTurnIsReportedAfterTwoMoreWords(t *testing.T) {
	for partial, expected := range map[string][]string{"the bill": nil, "okay the bill for": nil, "the bill for us": {"bill"}} {
		current := openFakeTurn(t, "A1")

		current.sendSpeech(partial, time.Second)

		assert.Equal(t, expected, current.usedTerms, partial)
	}
}

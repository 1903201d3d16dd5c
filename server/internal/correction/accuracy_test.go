package correction

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/internal/language"
)

// BenchmarkAccuracy reports how many model-written mistakes get exactly the expected correction.
// The sentences were written without reference to the rules. Tuning a rule to them invalidates the result.
func BenchmarkAccuracy(b *testing.B) {
	checker := createChecker(b)
	for _, code := range []language.Code{language.English, language.Spanish} {
		b.Run(string(code), func(b *testing.B) {
			data, err := os.ReadFile("testdata/mistakes-" + string(code) + ".tsv")
			require.NoError(b, err)

			var mistakeCount, correctedCount float64
			for line := range strings.Lines(string(data)) {
				text, expectedText, _ := strings.Cut(strings.TrimSpace(line), "\t")
				mistakeCount++
				if correction, _ := checker.Check(code, text, nil); correction.CorrectedText == expectedText {
					correctedCount++
				}
			}
			b.ReportMetric(0, "ns/op")
			b.ReportMetric(mistakeCount, "mistakes")
			b.ReportMetric(correctedCount, "corrected")
		})
	}
}

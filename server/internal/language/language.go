// Package language defines the target languages and proficiency levels.
package language

// Code is an ISO 639 language code.
type Code string

// The target languages.
const (
	English Code = "en"
	Spanish Code = "es"
)

// OtherTarget returns the target language that c is not.
func (c Code) OtherTarget() Code {
	if c == English {
		return Spanish
	}
	return English
}

// Level is a CEFR level from "A1" to "C2". Levels sort as strings.
type Level string

// Band groups the two levels that share a letter.
type Band string

// The level bands.
const (
	BandA Band = "A"
	BandB Band = "B"
	BandC Band = "C"
)

// Band returns the band that contains the level.
func (l Level) Band() Band {
	return Band(l[:1])
}

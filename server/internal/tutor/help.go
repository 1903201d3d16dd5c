package tutor

import (
	"dilo.app/server/api"
	"dilo.app/server/internal/language"
)

func (c *conversation) buildHelp(result response) Help {
	help := Help{
		Language:    getOtherLanguage(c.Language),
		Translation: result.line.Translation(c.Language),
		NewWords:    c.listNewWords(result),
	}
	if !result.hint.IsEmpty() {
		help.Hints = []api.Hint{{Text: result.hint.Text(c.Language), Translation: new(result.hint.Translation(c.Language))}}
	}
	if corrected, found := c.checker.Check(c.Language, c.Utterance.Text, c.Utterance.Alternatives); found {
		help.Correction = &api.Correction{
			OriginalText:  corrected.OriginalText,
			CorrectedText: corrected.CorrectedText,
			Explanation:   corrected.Explanation,
		}
	}
	return help
}

func getOtherLanguage(lang language.Code) language.Code {
	if lang == language.English {
		return language.Spanish
	}
	return language.English
}

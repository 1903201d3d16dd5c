// Package intent recognizes a learner's requests for help, in English and Spanish, by the patterns in requests.yaml.
package intent

import (
	"slices"
	"strings"

	"dilo.app/server/api"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/term"
)

// Kind is what a learner asks for.
type Kind string

// The kinds of request. The last three have a subject.
const (
	KindRepeat Kind = "repeat"
	KindSlower Kind = "slower"
	KindLost   Kind = "lost"
	// KindMeaning asks about a word of the target language, and KindTranslation asks for one.
	KindMeaning     Kind = "meaning"
	KindTranslation Kind = "translation"
	KindExample     Kind = "example"
)

// Request is a request for help.
type Request struct {
	Kind Kind
	// Subject is the word or phrase asked about, as the learner gave it.
	Subject string
}

// Context is the state of the call that decides whether a turn is a request.
type Context struct {
	Lang     language.Code
	Scenario api.Scenario
	// TutorText is the tutor's last line.
	TutorText string
	// Terms are the suggested words.
	Terms []string
}

// ListSpokenRequests returns the likeliest requests in c.Lang, for a recognizer to expect.
func (c Context) ListSpokenRequests() []string {
	requests := slices.Clone(grammar.SpokenRequests[c.Lang])
	for _, subject := range c.listSubjects() {
		requests = append(requests, strings.Replace(grammar.SpokenQuestion[c.Lang], "SUBJECT", subject, 1))
	}
	return requests
}

// listSubjects returns the words that the learner is likely to ask about.
func (c Context) listSubjects() []string {
	subjects := slices.DeleteFunc(lemma.Tokenize(c.TutorText), func(word string) bool { return !isContentWord(c.Lang, word) })
	for _, text := range c.Terms {
		subjects = append(subjects, term.ParseTerm(c.Lang, text).Alternatives[0].Text)
	}
	return subjects
}

// DetectRequest returns the request that text makes. alternatives are the other transcripts of a spoken turn.
func (c Context) DetectRequest(text string, alternatives ...string) (Request, bool) {
	request, found := c.detectQuestion(text)
	if grammar.Topics.occursIn(listFoldedWords(text)) && (!found || !c.isTerm(request.Subject)) {
		return Request{}, false
	}
	if !found {
		if request, found = c.detectLineRequest(text); found {
			return request, true
		}
		if request, found = c.detectCuedQuestion(text); found {
			return request, true
		}
		return c.detectAlternativeQuestion(text, alternatives)
	}
	// An unfamiliar word is the likeliest one to be misrecognized, so prefer a subject that the call has introduced.
	for _, alternative := range alternatives {
		if other, found := c.detectQuestion(alternative); found && !c.isIntroduced(request.Subject) && c.isIntroduced(other.Subject) {
			request = other
		}
	}
	return request, true
}

// detectAlternativeQuestion recovers a question about a suggested word whose opening is misrecognized in text:
// "que esa actividad". If text has an opening, an alternative may only lack the article of "what is the bill".
func (c Context) detectAlternativeQuestion(text string, alternatives []string) (Request, bool) {
	for _, alternative := range alternatives {
		if !hasQuestionOpening(alternative) || hasQuestionOpening(text) {
			continue
		}
		if request, found := c.DetectTermQuestion(alternative); found {
			return request, true
		}
	}
	return Request{}, false
}

// DetectTermQuestion returns the question that text asks about a suggested word.
func (c Context) DetectTermQuestion(text string) (Request, bool) {
	request, found := c.detectQuestion(text)
	return request, found && c.isTerm(request.Subject)
}

// FindTerm returns the longest suggested word that text has in its dictionary form, also as the subject of a question.
func (c Context) FindTerm(text string) (subject string, found bool) {
	for _, termText := range c.Terms {
		for _, form := range term.ParseTerm(c.Lang, termText).Variants {
			if len(form.Text) > len(subject) && containsWords(text, form.Text) {
				subject = form.Text
			}
		}
	}
	return subject, subject != ""
}

func (c Context) detectQuestion(text string) (Request, bool) {
	folded := foldText(text)
	for _, current := range findQuestions(folded) {
		request := Request{Kind: current.kind, Subject: correctTypo(text[current.subject.Start:current.subject.End], c.listSubjects())}
		if request.Kind == KindMeaning && !current.isAmbiguous {
			request.Subject = c.trimRemark(request.Subject)
		}
		isForeign := request.Kind == KindTranslation && c.isForeignWord(request.Subject)
		if current.isAmbiguous && !isForeign && !c.isIntroduced(request.Subject) {
			continue
		}
		// "Sorry, I don't understand" is not about "sorry", even if the tutor has just said that word.
		isOpeningFiller := current.subject.Start == folded.spans[1].Start && len(trimFillers(listFoldedWords(request.Subject))) == 0
		if current.isAmbiguous && request.Kind == KindMeaning && isOpeningFiller {
			continue
		}
		if request.Kind == KindTranslation && c.namesOtherLanguage(folded.words) {
			request.Kind = KindMeaning
		}
		return request, true
	}
	return c.detectEcho(text)
}

// detectCuedQuestion recognizes a question in any word order: a cue, a subject, and otherwise only request words.
func (c Context) detectCuedQuestion(text string) (Request, bool) {
	words, tokens := listFoldedWords(text), lemma.FindTokens(text)
	for _, form := range grammar.CuedQuestions {
		if !form.Cues.occursIn(words) || grammar.Statements.occursIn(words) {
			continue
		}
		indexes := addRequestWords(form.Cues).listOtherIndexes(words)
		if len(indexes) == 0 || grammar.SceneDeterminers.occursIn(words[max(0, indexes[0]-1):indexes[0]]) {
			continue
		}
		subject := correctTypo(text[tokens[indexes[0]].Start:tokens[indexes[len(indexes)-1]].End], c.listSubjects())
		if form.Kind == KindTranslation && c.isForeignWord(subject) || form.Kind != KindTranslation && c.isIntroduced(subject) {
			return Request{Kind: form.Kind, Subject: subject}, true
		}
	}
	return Request{}, false
}

// detectEcho recognizes a word that is repeated with a question mark: "sugar?". With an article, a word that the
// tutor has not just said asks for the thing: "¿La cuenta?".
func (c Context) detectEcho(text string) (Request, bool) {
	subject := strings.Trim(text, `¿?!.…"'“”‘’«» `)
	form := term.SplitArticle(c.Lang, subject)
	isEcho := c.isTerm(subject) && form.Article == "" ||
		containsWords(c.TutorText, subject) && (c.isTerm(subject) || isContentWord(c.Lang, correctSpelling(form.Text)))
	if !isEcho || !strings.Contains(text, "?") || grammar.Fillers.countOtherWords(listFoldedWords(subject)) == 0 {
		return Request{}, false
	}
	return Request{Kind: KindMeaning, Subject: subject}, true
}

// NamesCallLanguage reports whether text asks for an answer in c.Lang, as "explain it in English" does in an English call.
func (c Context) NamesCallLanguage(text string) bool {
	return grammar.LanguageNames[c.Lang].occursIn(listFoldedWords(text))
}

func (c Context) namesOtherLanguage(words []string) bool {
	for lang, names := range grammar.LanguageNames {
		if lang != c.Lang && names.occursIn(words) {
			return true
		}
	}
	return false
}

// isIntroduced reports whether subject is vocabulary of the call. After a determiner it is a thing in the scene:
// "what is the price".
func (c Context) isIntroduced(subject string) bool {
	first := lemma.GetWord(lemma.AnalyzeText(c.Lang, subject), 0)
	// The first word of "round trip" can also be a preposition.
	isCompound := c.Lang == language.English && strings.Contains(subject, " ") && first.CanBe(lemma.Noun) && first.CanBe(lemma.Verb)
	return (c.isTerm(subject) && !first.Is("the")) ||
		(containsWords(c.TutorText, subject) && (isCompound || isContentWord(c.Lang, first.Text)) && !isOnlyParticiple(first))
}

// trimRemark removes a clause that follows a word of the call without punctuation: "barato no recuerdo".
func (c Context) trimRemark(subject string) string {
	for _, word := range lemma.AnalyzeText(c.Lang, subject) {
		if before := strings.TrimSpace(subject[:word.Start]); before != "" && word.Is("no", "yo", "nunca", "es", "i", "it") && c.isIntroduced(before) && !c.isIntroduced(subject) {
			return before
		}
	}
	return subject
}

func (c Context) isForeignWord(subject string) bool {
	return !isKnownWord(c.Lang, subject) && (isKnownWord(language.English, subject) || isKnownWord(language.Spanish, subject))
}

func (c Context) isTerm(subject string) bool {
	words := listFoldedWords(term.SplitArticle(c.Lang, subject).Text)
	return slices.ContainsFunc(c.Terms, func(text string) bool {
		return slices.ContainsFunc(term.ParseTerm(c.Lang, text).Variants, func(form term.Form) bool {
			return slices.Equal(listFoldedWords(form.Text), words)
		})
	})
}

func containsWords(text, phrase string) bool {
	return strings.Contains(foldText(text).joined, " "+strings.Join(listFoldedWords(phrase), " ")+" ")
}

func isContentWord(lang language.Code, text string) bool {
	words := lemma.AnalyzeText(lang, text)
	if len(words) != 1 || strings.ContainsAny(text, "0123456789") {
		return false
	}
	return (words[0].Readings == nil || words[0].CanBe(lemma.Noun, lemma.Verb, lemma.Adjective)) &&
		!words[0].CanBe(lemma.Article, lemma.Determiner, lemma.Pronoun, lemma.Numeral, lemma.Preposition)
}

// isOnlyParticiple recognizes the passive in "what is included".
func isOnlyParticiple(word lemma.Word) bool {
	return word.HasTense(lemma.Participle) && !word.CanBe(lemma.Noun)
}

package tutor

import (
	"slices"

	"dilo.app/server/internal/detection"
	"dilo.app/server/internal/tutor/dialogue"
	"dilo.app/server/internal/tutor/pattern"
)

// The labels of the variable "turn".
const (
	turnQuestion  = "question"
	turnRequest   = "request"
	turnStatement = "statement"
	turnTerm      = "term"
)

const (
	// minLongTurnLength is the token count from which an unrecognized turn gets a follow-up instead of a new topic.
	minLongTurnLength       = 7
	minDetailedKeywordCount = 3
)

// analysis lists the dialogue acts of one utterance.
type analysis struct {
	requests conversationRequests
	polarity polarity
	slots    slotUpdate
	goals    []goalMatch
	// answeredSteps are the steps whose answeredBy phrases occur.
	answeredSteps []*dialogue.Step
	// keywords are the content words of the statements.
	keywords []*pattern.Token
	// troubleSpans are the words that report something unpleasant.
	troubleSpans   []pattern.Span
	isTroubleMinor bool
	// contrast is a statement that qualifies the answer before it, or empty.
	contrast pattern.Span

	news      *ruleMatch
	stepReply *ruleMatch
	reactions []*ruleMatch
	answers   []*ruleMatch
	frame     *frameMatch
	fallback  *ruleMatch
	remainder remainder

	// hasStatement reports words outside questions and courtesies, which can answer an open question.
	hasStatement bool
	// startsWithOpenAnswer reports a first clause that is a statement and has no reaction.
	startsWithOpenAnswer bool
	// isRepair reports that the learner corrects the tutor: "no, I mean the driving test".
	isRepair                       bool
	hasRequest, hasWish, hasThanks bool
	// hasAnsweredWish reports that one of the answers is to a wish: "I want something salty".
	hasAnsweredWish bool
	// hasUnknownQuestion reports that one of the answers is a fallback. A statement beside it is probably its context.
	hasUnknownQuestion bool
	// usesTerm reports the suggested word that the pending step elicits.
	usesTerm bool
	// isOffTopic reports a turn that the "otherwise" of a topic's step would not fit.
	isOffTopic          bool
	isLong              bool
	hasSeveralSentences bool
	// endsAsStatement is false when the last sentence can be a question.
	endsAsStatement bool
	// isDetailed reports enough specific words for a story of the learner's own.
	isDetailed bool
	// isBarePolarity reports a yes or no without content words.
	isBarePolarity   bool
	isUnintelligible bool
	isOtherLanguage  bool
}

// analyzer holds the intermediate results of analyzeUtterance.
type analyzer struct {
	*conversation
	analysis
	state     State
	step      *dialogue.Step
	cues      *dialogue.Cues
	input     *pattern.Input
	questions []question
	variables dialogue.Variables
	// claimedSpans are the parts of the utterance that already have a reaction.
	claimedSpans []pattern.Span
}

// analyzeUtterance is the first stage of a turn. Specific rules claim their words before general ones.
func (c *conversation) analyzeUtterance(state State, text string) analysis {
	a := &analyzer{conversation: c, state: state, step: c.getPendingStep(state), cues: &c.script.Cues}
	a.input, a.variables = c.script.NewInput(c.Language, a.punctuateTurn(text)), c.collectVariables(state)
	a.slots = slotUpdate{variables: state.variables.Merge(nil), changes: dialogue.Variables{}}
	if len(a.input.Tokens) == 0 {
		a.isUnintelligible = text != ""
		return a.analysis
	}
	if a.isOtherLanguage = a.detectOtherLanguage(text); a.isOtherLanguage {
		return a.analysis
	}
	if state.pending.term != "" {
		_, a.usesTerm = detection.FindTerm(c.Language, state.pending.term, text)
	}
	a.hasSeveralSentences, a.endsAsStatement = len(a.input.ListSentences()) > 1, a.getFinalToken(a.input.GetSpan()).PrecedesPeriod
	a.negateRuledOutValues()
	a.affirmRepairs()
	a.questions = a.findQuestions()
	a.answeredSteps = a.listAnsweredSteps()
	if a.requests = a.detectRequests(); a.requests.changesSubject() {
		a.matchLaterQuestions()
		return a.analysis
	}
	a.polarity, a.isBarePolarity = a.detectPolarity()
	a.fillSlots()
	a.updateVariables()
	a.keywords, a.troubleSpans, a.contrast = a.listStatedKeywords(), a.listTroubleSpans(), a.findContrast()
	a.isTroubleMinor = !a.isService() && !slices.ContainsFunc(a.troubleSpans, func(span pattern.Span) bool { return !a.hasCue(span, a.cues.MinorTrouble) })
	a.isRepair = a.cues.Misunderstanding.Matches(a.input)
	a.isOffTopic, a.isLong = a.detectOffTopic(), len(a.input.Tokens) >= minLongTurnLength
	a.isDetailed = len(a.listSpecificKeywords(a.input.GetSpan(), a.claimedSpans)) >= minDetailedKeywordCount
	goodbyeSpans := slices.Clone(a.claimedSpans)
	a.matchRules()
	// At the hotel's desk, "me voy" checks out.
	if slices.ContainsFunc(goodbyeSpans, func(span pattern.Span) bool { return overlapsGoal(span, a.goals) }) {
		a.requests = conversationRequests{}
	}
	a.remainder = a.analyzeRemainder()
	a.hasWish, a.hasThanks = a.cues.Want.Matches(a.input), a.hasCue(a.input.GetSpan(), a.cues.Thanks)
	a.hasRequest = slices.ContainsFunc(a.questions, func(q question) bool { return q.kind == questionRequest })
	a.hasStatement, a.startsWithOpenAnswer = a.detectStatement(), a.detectOpenAnswer()
	a.isUnintelligible = !a.usesTerm && countUnknownTokens(a.input)*2 > len(a.input.Tokens) && !a.canBeProperName()
	return a.analysis
}

func (a *analyzer) updateVariables() {
	state := a.state
	state.variables = a.slots.variables
	a.variables = a.collectVariables(state)
	a.variables[dialogue.VariableAnswer] = dialogue.NewLabelItems(string(a.polarity))
	a.variables[dialogue.VariableNew] = dialogue.NewLabelItems(a.slots.newNames...)
	a.variables[dialogue.VariableWordCount] = []dialogue.Item{{Value: &dialogue.Value{Number: len(a.input.Tokens)}}}
}

// hasCue reports whether span holds a phrase of one of cues, negated or not.
func (a *analyzer) hasCue(span pattern.Span, cues ...dialogue.Phrases) bool {
	return slices.ContainsFunc(cues, func(cue dialogue.Phrases) bool { return len(cue.FindWithin(a.input, span)) > 0 })
}

// coversTurn reports whether there are matches, and only fillers outside them.
func (a *analyzer) coversTurn(matches []pattern.Match) bool {
	return len(matches) > 0 && len(a.listTokensOutside(listSpans(matches))) == 0
}

// listTokensOutside omits fillers.
func (a *analyzer) listTokensOutside(spans []pattern.Span) []*pattern.Token {
	var tokens []*pattern.Token
	for index := range a.input.Tokens {
		if token := &a.input.Tokens[index]; !token.IsFiller && !overlapsAny(pattern.Span{Start: index, End: index + 1}, spans) {
			tokens = append(tokens, token)
		}
	}
	return tokens
}

func (a *analyzer) detectStatement() bool {
	var spans []pattern.Span
	for _, question := range a.questions {
		if question.kind != questionPossible || overlapsAny(question.Span, a.claimedSpans) {
			spans = append(spans, question.Span)
		}
	}
	for _, match := range slices.Concat(a.reactions, a.answers) {
		if match.KeepsStep {
			spans = append(spans, a.expandToClause(match.span))
		}
	}
	return a.polarity != "" || len(a.listTokensOutside(spans)) > 0
}

func (a *analyzer) detectOpenAnswer() bool {
	const minLength = 3
	start := a.input.FindFirstWord()
	if start < 0 {
		return false
	}
	clause := a.expandToClause(pattern.Span{Start: start, End: start + 1})
	return clause.Length() >= minLength && !a.isInQuestion(clause) && !overlapsAny(clause, slices.Concat(a.claimedSpans, a.slots.spans))
}

func (a *analyzer) listStatedKeywords() (keywords []*pattern.Token) {
	for _, span := range a.input.ListSentences() {
		if !a.isInQuestion(span) {
			keywords = append(keywords, a.listKeywords(a.input, span, nil)...)
		}
	}
	return keywords
}

// expandToClause widens span to the clauses that it touches. A span of fillers stays as it is.
func (a *analyzer) expandToClause(span pattern.Span) pattern.Span {
	tokens := a.input.Tokens
	if !slices.ContainsFunc(tokens[span.Start:span.End], func(token pattern.Token) bool { return !token.IsFiller }) {
		return span
	}
	for span.Start > 0 && !tokens[span.Start].StartsClause {
		span.Start--
	}
	for span.End < len(tokens) && !tokens[span.End].StartsClause {
		span.End++
	}
	return span
}

func (a *analyzer) listAnsweredSteps() []*dialogue.Step {
	var steps []*dialogue.Step
	for _, step := range a.scene.ListAnswerableSteps() {
		if slices.ContainsFunc(step.AnsweredBy.FindAll(a.input), func(match pattern.Match) bool { return !a.isInInquiry(match.Span) }) {
			steps = append(steps, step)
		}
	}
	return steps
}

// canBeProperName accepts a short answer of unknown words to an open question, such as a band or a town.
func (a *analyzer) canBeProperName() bool {
	const maxNameLength = 2
	isOpenQuestion := a.step.Kind == dialogue.StepSmallTalk && a.step.IfYes == nil && a.state.pending.term == ""
	return isOpenQuestion && countUnknownTokens(a.input) <= maxNameLength &&
		!slices.ContainsFunc(a.input.Tokens, func(token pattern.Token) bool { return token.IsUnknown() && !token.IsPronounceable() })
}

func (a *analyzer) detectOtherLanguage(text string) bool {
	const minUnknownCount = 2
	unknownCount := countUnknownTokens(a.input)
	return unknownCount >= minUnknownCount && unknownCount*2 >= len(a.input.Tokens) &&
		countUnknownTokens(a.script.NewInput(a.Language.OtherTarget(), text))*3 <= unknownCount
}

func countUnknownTokens(input *pattern.Input) (count int) {
	for index := range input.Tokens {
		if input.Tokens[index].IsUnknown() {
			count++
		}
	}
	return count
}

func listSpans(matches []pattern.Match) []pattern.Span {
	spans := make([]pattern.Span, len(matches))
	for index, match := range matches {
		spans[index] = match.Span
	}
	return spans
}

func overlapsAny(span pattern.Span, others []pattern.Span) bool {
	return slices.ContainsFunc(others, span.Overlaps)
}

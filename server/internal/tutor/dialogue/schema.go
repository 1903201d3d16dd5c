package dialogue

import (
	"slices"
	"strings"

	"dilo.app/server/internal/tutor/pattern"
)

// Content is what the shared directory and a scene's directory can both define.
type Content struct {
	Classes map[string]*Phrases `yaml:"classes"`
	Lists   map[string][]*Value `yaml:"lists"`
	Slots   []*Slot             `yaml:"slots"`
	Steps   map[string]*Step    `yaml:"steps"`
	Topics  []*Topic            `yaml:"topics"`
	// WordPrompts are keyed by "theme.key" of a built-in word.
	WordPrompts map[string]*Step `yaml:"wordPrompts"`

	// News is said before anything else.
	News []*Rule `yaml:"news"`
	// Answers apply to questions, and Reactions to any part of a turn.
	Answers   []*Rule `yaml:"answers"`
	Reactions []*Rule `yaml:"reactions"`
	// The fallbacks apply when nothing else does.
	FallbackAnswers   []*Rule `yaml:"fallbackAnswers"`
	FallbackReactions []*Rule `yaml:"fallbackReactions"`
}

// Scene is the merged files of one scenario's directory.
type Scene struct {
	Content `yaml:",inline"`
	// Key is the directory name, which is the API's scenario value unless IsUnlisted is set.
	Key      string `yaml:"-"`
	IsFormal bool   `yaml:"formal"`
	// IsUnlisted marks a scene whose missions have no goals, and are played only for a custom scenario.
	IsUnlisted bool `yaml:"unlisted"`
	// AnswersKeywords applies Answers to a statement that no other rule matches.
	AnswersKeywords bool `yaml:"answersKeywords"`
	// KeywordExceptions marks a statement that AnswersKeywords skips, unless it completes a goal.
	KeywordExceptions Phrases `yaml:"keywordExceptions"`
	// About, Related and NotAbout match the text of a custom scenario.
	About    Phrases `yaml:"about"`
	Related  Phrases `yaml:"related"`
	NotAbout Phrases `yaml:"notAbout"`
	// SharedTopicIDs limits the shared topics that the tutor raises herself. When empty, she can raise any.
	SharedTopicIDs []string `yaml:"sharedTopics"`
	// Greeting and Plan are for a scene without missions.
	Greeting Wording    `yaml:"greeting"`
	Plan     []*StepRef `yaml:"plan"`
	Farewell Wording    `yaml:"farewell"`
	Missions []*Mission `yaml:"missions"`

	answerableSteps, selfAnsweredSteps []*Step
}

// ListSelfAnsweredSteps returns the scene's own steps that have Self.
func (s *Scene) ListSelfAnsweredSteps() []*Step {
	return s.selfAnsweredSteps
}

// ListAnswerableSteps returns the steps that have AnsweredBy, including the shared ones.
func (s *Scene) ListAnswerableSteps() []*Step {
	return s.answerableSteps
}

// Mission is one task in a scene.
type Mission struct {
	ID        string      `yaml:"id"`
	Title     Line        `yaml:"title"`
	Situation Line        `yaml:"situation"`
	Picture   string      `yaml:"picture"`
	About     Phrases     `yaml:"about"`
	Greeting  Wording     `yaml:"greeting"`
	Set       Assignments `yaml:"set"`
	Goals     []*Goal     `yaml:"goals"`
	// IsSocial marks a mission of a formal scene in which the tutor provides no service.
	IsSocial bool `yaml:"social"`
	// Plan orders the goals and the scene's steps.
	Plan []*StepRef `yaml:"plan"`
	// Closing is said once, between the last step of Plan and the small talk.
	Closing Wording `yaml:"closing"`
}

// Goal is something that the learner must say. Its Step creates the opening, and its Outcome follows it.
type Goal struct {
	Step    `yaml:",inline"`
	Outcome `yaml:",inline"`
	Title   Line       `yaml:"title"`
	When    []*Trigger `yaml:"when"`
	// Pushback replaces Say and Then in band C.
	Pushback *Step `yaml:"pushback"`
}

// Step is a question of the tutor, with her reactions to its answers.
type Step struct {
	// Name is the key in "steps", or a goal's ID. It is empty for most inline steps.
	Name string `yaml:"id"`
	// Lead precedes Ask the first time.
	Lead Wording `yaml:"lead"`
	Ask  Wording `yaml:"ask"`
	// Again is the wording after a digression, and Simple the one after "I'm lost".
	Again  Wording `yaml:"again"`
	Simple Wording `yaml:"simple"`
	Hint   Wording `yaml:"hint"`
	// Self is the tutor's own answer, for "And you?".
	Self Wording   `yaml:"self"`
	If   Condition `yaml:"if"`
	// Slot is the expected slot. The step is skipped when the slot has a value.
	Slot string `yaml:"slot"`
	// Accepts names more slots that an answer can fill without a cue.
	Accepts []string `yaml:"accepts"`
	// Frame is the frame in which an answer that only names a topic is read.
	Frame string `yaml:"frame"`
	// AnsweredBy marks the step as done when any turn matches.
	AnsweredBy Phrases       `yaml:"answeredBy"`
	Replies    []*Rule       `yaml:"replies"`
	IfYes      *ShortOutcome `yaml:"ifYes"`
	IfNo       *ShortOutcome `yaml:"ifNo"`
	Otherwise  *ShortOutcome `yaml:"otherwise"`

	// ID is unique in the script.
	ID   string   `yaml:"-"`
	Kind StepKind `yaml:"-"`
}

// StepKind is the role of a step, derived from where the data defines it.
type StepKind int

// The kinds of step.
const (
	StepTask StepKind = iota
	StepGoal
	StepPushback
	StepSmallTalk
)

// StepRef is a step's name, or an inline step.
type StepRef struct {
	Inline *Step
	name   string
	target *Step
}

// UnmarshalYAML uses the callback form, which keeps the decoder's check for unknown fields.
func (r *StepRef) UnmarshalYAML(unmarshal func(any) error) error {
	if unmarshal(&r.name) == nil {
		return nil
	}
	return unmarshal(&r.Inline)
}

// NewStepRef returns a reference to step.
func NewStepRef(step *Step) *StepRef {
	return &StepRef{target: step}
}

// GetStep returns nil for a nil reference.
func (r *StepRef) GetStep() *Step {
	if r == nil {
		return nil
	}
	return r.target
}

// Trigger selects turns.
type Trigger struct {
	Match  Phrases   `yaml:"match"`
	Unless Phrases   `yaml:"unless"`
	If     Condition `yaml:"if"`
}

// Outcome is what the tutor says and does.
type Outcome struct {
	Say  Wording     `yaml:"say"`
	Set  Assignments `yaml:"set"`
	Then *StepRef    `yaml:"then"`
	// Topic is the ID of the topic with which small talk continues.
	Topic string `yaml:"topic"`
	// KeepsStep reports that the matched words do not answer the pending step.
	KeepsStep bool `yaml:"stay"`
	// OmitsPrompt ends the turn without a question.
	OmitsPrompt bool `yaml:"wait"`
	// IsExclusive suppresses every other reaction to the turn.
	IsExclusive bool `yaml:"alone"`
	EndsCall    bool `yaml:"end"`
}

// ShortOutcome is an Outcome that YAML can also give as only its wording.
type ShortOutcome struct {
	Outcome
}

// UnmarshalYAML uses the callback form, which keeps the decoder's check for unknown fields.
func (o *ShortOutcome) UnmarshalYAML(unmarshal func(any) error) error {
	var fields map[string]any
	if unmarshal(&fields) == nil {
		for key := range fields {
			if key == strings.ToLower(key) {
				return unmarshal(&o.Outcome)
			}
		}
	}
	return unmarshal(&o.Say)
}

// Rule pairs a Trigger with its Outcome.
type Rule struct {
	Trigger `yaml:",inline"`
	Outcome `yaml:",inline"`
}

// Slot is a value that the tutor remembers during a call.
type Slot struct {
	Name string `yaml:"name"`
	// List defaults to Name.
	List string `yaml:"list"`
	// Cue selects the turns that fill the slot when no step expects it.
	Cue Phrases `yaml:"cue"`
	// Except holds phrases in which a value has another sense.
	Except Phrases `yaml:"except"`
	IsMany bool    `yaml:"many"`
	// Of names the slot whose items this one describes, and For the label that they need.
	Of  string `yaml:"of"`
	For string `yaml:"for"`
	// Echo is the fragment with which a new value is confirmed.
	Echo Line   `yaml:"echo"`
	Fact string `yaml:"fact"`
	// IsFromScenario lets the text of a custom scenario give the initial value.
	IsFromScenario bool `yaml:"fromScenario"`

	list *list
}

// FindValues returns the occurrences of the slot's values. Each match has one capture.
func (s *Slot) FindValues(input *pattern.Input, isExpected bool) []pattern.Match {
	matches := input.FindClass(s.list.class)
	if isExpected {
		matches = append(matches, input.FindClass(s.list.shortClass)...)
	}
	if len(matches) == 0 {
		return nil
	}
	exceptions := s.Except.FindAll(input)
	return slices.DeleteFunc(matches, func(match pattern.Match) bool {
		return slices.ContainsFunc(exceptions, func(exception pattern.Match) bool { return exception.Overlaps(match.Span) })
	})
}

// ListValues returns the values of the slot's list.
func (s *Slot) ListValues() []*Value {
	return s.list.values
}

// Describes reports whether the slot can be a detail of value.
func (s *Slot) Describes(value *Value) bool {
	return s.For == "" || value.HasLabel(s.For)
}

// Topic is a subject of small talk.
type Topic struct {
	ID      string  `yaml:"id"`
	Name    Line    `yaml:"name"`
	Match   Phrases `yaml:"match"`
	Unless  Phrases `yaml:"unless"`
	IsHobby bool    `yaml:"hobby"`
	// Opinion answers "Do you like ...?", and Favorite answers "What is your favorite ...?".
	Opinion  Wording `yaml:"opinion"`
	Favorite Wording `yaml:"favorite"`
	// Frames replace the frames' own reactions, by frame ID.
	Frames map[string]*ShortOutcome `yaml:"frames"`
	// Opener is asked when the tutor raises the topic. Steps assume that the learner is interested.
	Opener *Step   `yaml:"opener"`
	Steps  []*Step `yaml:"steps"`
}
